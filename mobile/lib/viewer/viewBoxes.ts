// Between a view and the box of the sheet that it shows. Boxes are in fractions of the sheet.
import { clamp, WHOLE_BOX, type Box, type PlacedPanel, type Point } from '@chart-viewer/core'

import { TILE_ASPECT } from '@/lib/charts/views'

import { held, isWhole, pictureAt, type Stage, type ZoomView } from './zoomMath'

/** A panel is shown whole where it then takes this much of the pane. */
const ENOUGH = 0.85

const middleOf = ({ left, top, right, bottom }: Box): Point => ({ x: (left + right) / 2, y: (top + bottom) / 2 })

/** The part of the sheet that shows in the pane, less a margin in points. */
export function boxInView(view: ZoomView, stage: Stage, margin = 0): Box {
  const from = pictureAt(view, stage, { x: margin, y: margin })
  const to = pictureAt(view, stage, { x: stage.pane.width - margin, y: stage.pane.height - margin })
  return { left: Math.max(from.x, 0), top: Math.max(from.y, 0), right: Math.min(to.x, 1), bottom: Math.min(to.y, 1) }
}

/** Fills the pane with a panel. One of quite another shape than the pane runs off two sides, with Japan kept in view. */
export function viewOfPanel({ box, tileBox }: Pick<PlacedPanel, 'box' | 'tileBox'>, stage: Stage): ZoomView {
  const { pane, fitted } = stage
  const fits = [
    pane.width / (fitted.width * (box.right - box.left)),
    pane.height / (fitted.height * (box.bottom - box.top)),
  ]
  const [whole, filling] = [Math.min(...fits), Math.max(...fits)]
  const scale = Math.min(whole / filling >= ENOUGH ? whole : filling, stage.maxScale)
  const centre = (japan: number, from: number, to: number, seen: number): number => {
    const reach = Math.min(seen, to - from) / 2
    return clamp(japan, from + reach, to - reach)
  }
  const japan = middleOf(tileBox)
  const x = centre(japan.x, box.left, box.right, pane.width / (fitted.width * scale))
  const y = centre(japan.y, box.top, box.bottom, pane.height / (fitted.height * scale))
  return held({ scale, x, y }, stage)
}

/** The middle of what is in view, in a tile's shape; or all of the sheet, where that is in view. */
export function tileBoxOf(view: ZoomView, stage: Stage): Box {
  if (isWhole(view)) return WHOLE_BOX
  const seen = boxInView(view, stage)
  const { x, y } = middleOf(seen)
  const downPerAcross = stage.fitted.width / stage.fitted.height / TILE_ASPECT
  const across = Math.min(seen.right - seen.left, (seen.bottom - seen.top) / downPerAcross) / 2
  const down = across * downPerAcross
  const inSheet = (edge: number): number => clamp(edge, 0, 1)
  return { left: inSheet(x - across), top: inSheet(y - down), right: inSheet(x + across), bottom: inSheet(y + down) }
}

export const isSameView = (a: ZoomView, b: ZoomView): boolean =>
  Math.abs(a.scale - b.scale) + Math.abs(a.x - b.x) + Math.abs(a.y - b.y) < 0.001
