// A phone zooms by touch alone; the web twin adds the wheel.
import type { ReactNode } from 'react'

import type { Zoom } from '@/lib/viewer/useZoom'
import type { Stage } from '@/lib/viewer/zoomMath'

export interface WheelZoomProps {
  zoom: Zoom
  stage: Stage
  children: ReactNode
}

export const WheelZoom = ({ children }: WheelZoomProps): ReactNode => children
