// A browser shrinks pictures well. This twin also keeps the animation library out of the code that comes before Home.
import { createContext } from 'react'

export const SurfaceZoom = createContext(null)

export const SmallCopy = (): null => null
