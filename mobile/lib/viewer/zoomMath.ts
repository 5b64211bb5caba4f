// The arithmetic of zoom and pan. A view is kept in the picture's own terms, so panes of any size can share one.
import type { Point, Size } from '@chart-viewer/core'

/** `x` and `y` are the point of the picture, as fractions, that lies at the pane's centre. */
export interface ZoomView extends Point {
  scale: number
}

export interface Stage {
  pane: Size
  /** The picture's size on screen at scale 1. */
  fitted: Size
  maxScale: number
}

export const WHOLE_VIEW: ZoomView = { scale: 1, x: 0.5, y: 0.5 }

export function stageFor(pane: Size, picture: Size): Stage {
  const fit = Math.min(pane.width / picture.width, pane.height / picture.height)
  return { pane, fitted: { width: picture.width * fit, height: picture.height * fit }, maxScale: Math.max(6, 2 / fit) }
}

function holdAxis(centre: number, pane: number, drawn: number): number {
  'worklet'
  const margin = Math.min(0.5, pane / drawn / 2)
  return Math.min(Math.max(centre, margin), 1 - margin)
}

/** Keeps the picture's edges from coming inside the pane. */
export function held({ scale, x, y }: ZoomView, { pane, fitted }: Stage): ZoomView {
  'worklet'
  return { scale, x: holdAxis(x, pane.width, fitted.width * scale), y: holdAxis(y, pane.height, fitted.height * scale) }
}

/** The point of the picture, as fractions, under a point of the pane. */
export function pictureAt(view: ZoomView, stage: Stage, point: Point): Point {
  'worklet'
  const { scale, x, y } = held(view, stage)
  return {
    x: x + (point.x - stage.pane.width / 2) / (stage.fitted.width * scale),
    y: y + (point.y - stage.pane.height / 2) / (stage.fitted.height * scale),
  }
}

/** Scales by `factor`, and carries the part of the picture under `from` to `to`. */
export function moved(view: ZoomView, stage: Stage, from: Point, to: Point, factor: number): ZoomView {
  'worklet'
  const anchor = pictureAt(view, stage, from)
  const scale = Math.min(Math.max(view.scale * factor, 1), stage.maxScale)
  const x = anchor.x - (to.x - stage.pane.width / 2) / (stage.fitted.width * scale)
  const y = anchor.y - (to.y - stage.pane.height / 2) / (stage.fitted.height * scale)
  return held({ scale, x, y }, stage)
}

const ZOOM_STEP = 1.6

/** One press of a button or a key, in or out, about the pane's centre. */
export function zoomedByStep(view: ZoomView, stage: Stage, step: 1 | -1): ZoomView {
  const centre = { x: stage.pane.width / 2, y: stage.pane.height / 2 }
  return moved(view, stage, centre, centre, ZOOM_STEP ** step)
}

export function isWhole({ scale }: ZoomView): boolean {
  'worklet'
  return scale < 1.01
}

const SWIPE_DISTANCE = 60
/** In points a second: faster than a finger that is placing a map. */
const FLING_SPEED = 1500

/**
 * Whether a sideways drag from this view asks for the next chart. It does where the sheet could go no further that
 * way, as a whole one cannot, or where it was flung across half the pane.
 */
export function isSwipe(from: ZoomView, stage: Stage, travel: Point, speed: number): boolean {
  'worklet'
  const distance = Math.abs(travel.x)
  if (distance <= Math.max(SWIPE_DISTANCE, 2 * Math.abs(travel.y))) return false
  const to = moved(from, stage, { x: 0, y: 0 }, { x: travel.x, y: 0 }, 1)
  const isAtEdge = Math.abs(to.x - held(from, stage).x) * stage.fitted.width * from.scale < 4
  return isAtEdge || (distance > stage.pane.width / 2 && Math.abs(speed) > FLING_SPEED)
}

/** The fingers on a pane: their middle, and their mean distance from it. */
export interface Grip extends Point {
  fingers: number
  spread: number
}

export function gripOf(touches: Point[]): Grip {
  'worklet'
  const fingers = touches.length
  const x = touches.reduce((sum, touch) => sum + touch.x, 0) / fingers
  const y = touches.reduce((sum, touch) => sum + touch.y, 0) / fingers
  const spread = touches.reduce((sum, touch) => sum + Math.hypot(touch.x - x, touch.y - y), 0) / fingers
  return { fingers, x, y, spread }
}

/** The view once the same fingers have gone from one grip to another. */
export function dragged(view: ZoomView, stage: Stage, from: Grip, to: Grip): ZoomView {
  'worklet'
  return moved(view, stage, from, to, from.spread > 0 && to.spread > 0 ? to.spread / from.spread : 1)
}
