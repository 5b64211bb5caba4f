// A browser scales a picture down well, so it needs no small copy.
import { createContext } from 'react'

export const SurfaceZoom = createContext(null)

export { Bitmap as WithSmallCopy } from './Bitmap'
