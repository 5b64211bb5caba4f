// The pen in hand, and how the path of a finger or a stylus becomes strokes.
import { clamp, type Box, type Point, type Stroke } from '@chart-viewer/core'
import { Gesture, PointerType, State, type GestureTouchEvent, type GestureType } from 'react-native-gesture-handler'
import { makeMutable, type SharedValue } from 'react-native-reanimated'
import { createStore, type StoreApi } from 'zustand'

import type { Zoom } from '@/lib/viewer/useZoom'
import { boxInView } from '@/lib/viewer/viewBoxes'
import { pictureAt, type Stage } from '@/lib/viewer/zoomMath'

import { POINTS_ACROSS } from './lines'

export const pen = createStore<Omit<Stroke, 'points'>>(() => ({ color: 'red', width: 2, tool: 'pen' }))

/** Once a stylus has been used, fingers only zoom and pan, until the user lets them draw again. */
export const stylus = createStore(() => ({ wasUsed: false, fingersDraw: true }))

/** On screen, whatever the zoom. */
const ERASER_SIZE = 20
const WIDEST_STROKE = 100
/** A second finger this early in a stroke is the start of a pinch. */
const PINCH_POINTS = 10

const toFraction = (value: number): number => Math.round(clamp(value, 0, 1) * 1e4) / 1e4
const isInside = (box: Box, { x, y }: Point): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom
const heldIn = (box: Box, { x, y }: Point): Point => ({
  x: clamp(x, box.left, box.right),
  y: clamp(y, box.top, box.bottom),
})

/** Where the way from a point inside the box to one outside crosses its edge. */
function exitFrom(box: Box, inside: Point, outside: Point): Point {
  const edge = heldIn(box, outside)
  const shareOf = (axis: 'x' | 'y'): number =>
    edge[axis] === outside[axis] ? 1 : (edge[axis] - inside[axis]) / (outside[axis] - inside[axis])
  const share = Math.min(shareOf('x'), shareOf('y'))
  return { x: inside.x + share * (outside.x - inside.x), y: inside.y + share * (outside.y - inside.y) }
}

/** In the pane's points. */
export type Touch = Point & { numberOfPointers: number; pointerType: PointerType; state?: State }

type Touches = Pick<GestureTouchEvent, 'changedTouches' | 'numberOfTouches' | 'pointerType'>

export interface Hand {
  /** The chart holds still meanwhile, whatever else touches it. */
  isStylusDown: SharedValue<boolean>
  /** The gesture for a pane of this size. */
  gestureOn: (stage: Stage) => GestureType
  begin: (touch: Touch) => void
  move: (touch: Touch) => void
  lift: (touch: Touch) => void
}

/** `live` holds the stroke being drawn. */
export function drawingHand(zoom: Zoom, live: StoreApi<Stroke | null>, onStroke: (stroke: Stroke) => void): Hand {
  let stage: Stage
  let holder: 'stylus' | 'finger' | null = null
  let last: Point
  /** On a phone, the touch that is the stylus. The gesture has one kind for all its touches, and gives their middle. */
  let stylusId: number | null = null

  const isStylusDown = makeMutable(false)

  const kindOf = ({ pointerType }: Pick<Touch, 'pointerType'>): typeof holder =>
    pointerType === PointerType.STYLUS ? 'stylus' : 'finger'

  const inView = (margin: number): Box => boxInView(zoom.get(), stage, margin)

  function newStroke(): Stroke {
    const held = pen.getState()
    const eraserWidth = (ERASER_SIZE * POINTS_ACROSS) / (stage.fitted.width * zoom.get().scale)
    const width = held.tool === 'pen' ? held.width : Math.min(eraserWidth, WIDEST_STROKE)
    return { color: held.color, width, tool: held.tool, points: [] }
  }

  function endStroke(isKept = true): void {
    const stroke = live.getState()
    live.setState(null, true)
    if (stroke && isKept) onStroke(stroke)
  }

  function reach(touch: Point): void {
    const at = pictureAt(zoom.get(), stage, touch)
    const box = inView(0)
    const isInView = isInside(box, at)
    const stroke = live.getState() ?? (isInView ? newStroke() : null)
    if (!stroke) return
    last = isInView ? at : exitFrom(box, last, at)
    // The eraser's rim stops at the edge, and not its middle: ink that cannot be seen is never cut.
    const { x, y } = stroke.tool === 'eraser' ? heldIn(inView(ERASER_SIZE / 2), last) : last
    const point: [number, number] = [toFraction(x), toFraction(y)]
    if (String(point) !== String(stroke.points.at(-1)))
      live.setState({ ...stroke, points: [...stroke.points, point] }, true)
    if (!isInView) endStroke()
  }

  function letGo(isKept: boolean): void {
    endStroke(isKept)
    holder = null
    stylusId = null
    isStylusDown.set(false)
  }

  const yieldToPinch = (): void => letGo((live.getState()?.points.length ?? 0) >= PINCH_POINTS)

  function begin(touch: Touch): void {
    if (stylusId !== null) return
    if (kindOf(touch) === 'stylus') {
      // Whatever was already on the glass is a palm.
      endStroke(false)
      isStylusDown.set(true)
      stylus.setState({ wasUsed: true, fingersDraw: stylus.getState().wasUsed && stylus.getState().fingersDraw })
    } else {
      const mayDraw = stylus.getState().fingersDraw || touch.pointerType === PointerType.MOUSE
      if (holder === 'stylus' || !mayDraw || touch.numberOfPointers > 1) return
    }
    holder = kindOf(touch)
    reach(touch)
  }

  function move(touch: Touch): void {
    if (stylusId !== null || kindOf(touch) !== holder) return
    if (touch.numberOfPointers === 1) reach(touch)
    else if (holder === 'finger') yieldToPinch()
  }

  function lift(touch: Touch): void {
    if (stylusId === null && kindOf(touch) !== holder) return
    // A system cancels the touch that it takes for a palm.
    letGo(holder === 'stylus' || touch.state !== State.CANCELLED)
  }

  function land({ changedTouches: [touch, ...others], numberOfTouches, pointerType }: Touches): void {
    if (stylusId === null && touch && others.length === 0 && kindOf({ pointerType }) === 'stylus') {
      begin({ ...touch, pointerType, numberOfPointers: 1 })
      stylusId = touch.id
    } else if (holder === 'finger' && numberOfTouches > 1) yieldToPinch()
  }

  const stylusIn = ({ changedTouches }: Touches): Point | undefined => changedTouches.find(({ id }) => id === stylusId)

  function slide(touches: Touches): void {
    const tip = stylusIn(touches)
    if (tip) reach(tip)
  }

  function cancel(touches: Touches): void {
    if (stylusIn(touches)) letGo(true)
  }

  function release(touches: Touches): void {
    const [touch] = touches.changedTouches
    slide(touches)
    cancel(touches)
    // A browser reports no move for the step that leaves the pane, so a flick would stop short of the edge.
    if (holder === 'finger' && touch && !isInside(inView(0), pictureAt(zoom.get(), stage, touch))) reach(touch)
  }

  const listeners = { begin, move, lift, land, slide, release, cancel }
  return {
    ...listeners,
    isStylusDown,
    gestureOn(given) {
      stage = given
      // Callbacks written in place here would be compiled to worklets, each with its own copy of the hand's state.
      return Gesture.Pan()
        .withTestId('ink-pan')
        .runOnJS(true)
        .minDistance(0)
        .onBegin(listeners.begin)
        .onTouchesDown(listeners.land)
        .onUpdate(listeners.move)
        .onTouchesMove(listeners.slide)
        .onTouchesUp(listeners.release)
        .onTouchesCancelled(listeners.cancel)
        .onFinalize(listeners.lift)
    },
  }
}
