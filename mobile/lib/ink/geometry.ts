// A stroke as a line in the picture's pixels.
import type { Box, Size, Stroke } from '@chart-viewer/core'

import { A4 } from '@/constants/paper'

export type Spot = [x: number, y: number]

/** A run of ink, in the picture's pixels. */
export interface Line {
  color: Stroke['color']
  width: number
  spots: Spot[]
  /** With the line's width. */
  box: Box
}

/** A stroke's width is in points of the chart printed across A4, so it is the same on every screen. */
export const POINTS_ACROSS = A4.short

export function lineThrough(spots: Spot[], { color, width }: Pick<Line, 'color' | 'width'>): Line {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const [x, y] of spots) {
    box.left = Math.min(box.left, x - width / 2)
    box.top = Math.min(box.top, y - width / 2)
    box.right = Math.max(box.right, x + width / 2)
    box.bottom = Math.max(box.bottom, y + width / 2)
  }
  return { color, width, spots, box }
}

export const lineOf = ({ color, width, points }: Stroke, picture: Size): Line =>
  lineThrough(
    points.map(([x, y]) => [x * picture.width, y * picture.height]),
    { color, width: (width * picture.width) / POINTS_ACROSS },
  )

/** SVG path data. It begins with a hair of a line, since a canvas draws no dot for a path of no length. */
export function pathOf({ spots }: Line): string {
  const pairs = spots.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`)
  return `M${pairs[0]}h0.1L${pairs.join(' ')}`
}
