// A phone zooms by touch alone; the web twin adds the wheel and buttons.
import type { ReactNode } from 'react'

import type { Zoom } from '@/lib/viewer/useZoom'
import type { Stage } from '@/lib/viewer/zoomMath'

export interface PointerZoomProps {
  zoom: Zoom
  stage: Stage
  children: ReactNode
}

export const PointerZoom = ({ children }: PointerZoomProps): ReactNode => children
