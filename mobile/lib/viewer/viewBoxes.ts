// Between a view and the box of the sheet that it shows. Boxes are in fractions of the sheet.
import { clamp, isInside, shiftBetween, WHOLE_BOX, type Box, type PlacedPanel, type Point } from '@chart-viewer/core'

import { TILE_ASPECT } from '@/lib/pins/views'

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

/** The scales at which a box fits the pane whole, and at which it fills it. */
function scalesFor({ left, top, right, bottom }: Box, { pane, fitted }: Stage): [whole: number, filling: number] {
  const fits = [pane.width / (fitted.width * (right - left)), pane.height / (fitted.height * (bottom - top))]
  return [Math.min(...fits), Math.max(...fits)]
}

/** The nearest view that shows little but this panel, since its neighbours are of other times or levels. */
export function keptInside(box: Box, view: ZoomView, stage: Stage): ZoomView {
  const { pane, fitted } = stage
  const [whole, filling] = scalesFor(box, stage)
  const scale = clamp(view.scale, whole / filling >= ENOUGH ? whole : filling, stage.maxScale)
  const centre = (wanted: number, from: number, to: number, seen: number): number => {
    const reach = Math.min(seen, to - from) / 2
    return clamp(wanted, from + reach, to - reach)
  }
  const x = centre(view.x, box.left, box.right, pane.width / (fitted.width * scale))
  const y = centre(view.y, box.top, box.bottom, pane.height / (fitted.height * scale))
  return held({ scale, x, y }, stage)
}

/** All of the box, as large as the pane allows. */
export const viewOfBox = (box: Box, stage: Stage): ZoomView =>
  held({ ...middleOf(box), scale: clamp(scalesFor(box, stage)[0], 1, stage.maxScale) }, stage)

/**
 * Fills the pane with a panel. One of quite another shape runs off two sides: a map keeps Japan in view, and a table or
 * a section keeps its top left corner, where its axes and period are printed.
 */
export const viewOfPanel = ({ box, tileBox, frame }: PlacedPanel, stage: Stage): ZoomView =>
  keptInside(box, { ...(frame ? middleOf(tileBox) : { x: box.left, y: box.top }), scale: 0 }, stage)

export const panelUnder = <T extends PlacedPanel>(view: ZoomView, panels: T[]): T | undefined =>
  isWhole(view) ? undefined : panels.find(({ box }) => isInside(view, box))

/** The same area of another panel, where the view is zoomed into one like it; else that panel. */
export function viewMovedTo(panel: PlacedPanel, view: ZoomView, panels: PlacedPanel[], stage: Stage): ZoomView {
  const from = panelUnder(held(view, stage), panels)
  const shift = from && shiftBetween(from, panel)
  if (from?.id === panel.id) return view
  if (!shift) return viewOfPanel(panel, stage)
  return keptInside(panel.box, { scale: view.scale, x: view.x + shift.x, y: view.y + shift.y }, stage)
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
