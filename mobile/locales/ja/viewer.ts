import type { viewer as english } from '../en/viewer'

export const viewer: typeof english = {
  zoomIn: '拡大',
  zoomOut: '縮小',
}
