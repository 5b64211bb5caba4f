// A browser scales a picture down well, so it needs no small copy.
import { createContext, type ReactNode } from 'react'

export const SurfaceZoom = createContext(null)

export const SmallCopy = ({ children }: { children: ReactNode }): ReactNode => children
