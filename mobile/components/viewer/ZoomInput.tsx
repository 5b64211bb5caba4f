// A phone zooms by touch alone; the web twin adds the wheel and the keyboard.
import type { ReactNode } from 'react'

import type { Zoom } from '@/lib/viewer/useZoom'
import type { Stage } from '@/lib/viewer/zoomMath'

export interface ZoomInputProps {
  zoom: Zoom
  stage: Stage
  children: ReactNode
}

export const ZoomInput = ({ children }: ZoomInputProps): ReactNode => children
