// What the app asks to have flattened into a PNG: a whole scene at its base's pixel size, with ink or a caption.
import type { Line } from './geometry'
import type { Scene } from '@/lib/viewer/scene'

export interface Paragraph {
  text: string
  isStrong?: boolean
}

export interface CaptureJob {
  scene: Scene
  lines?: Line[]
  /** Goes under the chart, and makes the picture taller. */
  caption?: Paragraph[]
  /** Asks for a small copy too. */
  thumbWidth?: number
}

export interface Captured {
  picture: Uint8Array
  thumb?: Uint8Array
}

/** In pixels, for a picture of this width. */
export function captionMetrics(width: number): { fontSize: number; lineHeight: number; margin: number } {
  const fontSize = Math.max(12, Math.round(width / 72))
  return { fontSize, lineHeight: Math.round(fontSize * 1.45), margin: fontSize }
}
