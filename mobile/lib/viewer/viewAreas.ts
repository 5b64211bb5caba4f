// Between a view and the part of the Earth that it shows.
import { areaOf, spotOf, type Area, type FramedPanel, type MapFrame } from '@chart-viewer/core'

import { keptInside, panelUnder } from './viewBoxes'
import { held, type Stage, type ZoomView } from './zoomMath'

/** How many of the page's pixels span the pane's shorter side at scale 1. */
const spanAtFit = ({ page }: MapFrame, { pane, fitted }: Stage): number =>
  (Math.min(pane.width, pane.height) * page.width) / fitted.width

/** Undefined unless the view is zoomed into a map. */
export function areaInView(view: ZoomView, maps: FramedPanel[], stage: Stage): Area | undefined {
  const { x, y, scale } = held(view, stage)
  const frame = panelUnder({ x, y, scale }, maps)?.frame
  return (
    frame && areaOf(frame, { x: x * frame.page.width, y: y * frame.page.height, span: spanAtFit(frame, stage) / scale })
  )
}

/** Undefined where the map does not reach the area. */
export function viewOfArea(area: Area, { frame, box }: FramedPanel, stage: Stage): ZoomView | undefined {
  const spot = spotOf(frame, area)
  if (!spot) return
  const view = {
    x: spot.x / frame.page.width,
    y: spot.y / frame.page.height,
    scale: spanAtFit(frame, stage) / spot.span,
  }
  return keptInside(box, view, stage)
}
