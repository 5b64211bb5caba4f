// The pen in hand, and the gesture that turns one finger's path into strokes.
import type { Point, Stroke } from '@chart-viewer/core'
import { Gesture, type GestureType } from 'react-native-gesture-handler'
import { createStore, type StoreApi } from 'zustand'

import type { Zoom } from '@/lib/viewer/useZoom'
import { pictureAt, type Stage } from '@/lib/viewer/zoomMath'

import { POINTS_ACROSS } from './geometry'

export const pen = createStore<Omit<Stroke, 'points'>>(() => ({ color: 'red', width: 2, tool: 'pen' }))

/** On screen, whatever the zoom. */
const ERASER_SIZE = 20
const WIDEST_STROKE = 100
/** A second finger this early in a stroke is the start of a pinch. */
const PINCH_POINTS = 10

const toFraction = (value: number): number => Math.round(Math.min(Math.max(value, 0), 1) * 1e4) / 1e4

type Touch = Point & { numberOfPointers: number }

interface Hand {
  begin: (touch: Touch) => void
  land: (touches: { numberOfTouches: number }) => void
  move: (touch: Touch) => void
  lift: () => void
}

/** `live` holds the stroke under the finger. */
export function drawingHand(
  zoom: Zoom,
  stage: Stage,
  live: StoreApi<Stroke | null>,
  onStroke: (stroke: Stroke) => void,
): Hand {
  let isDrawing = false

  function newStroke(): Stroke {
    const held = pen.getState()
    const eraserWidth = (ERASER_SIZE * POINTS_ACROSS) / (stage.fitted.width * zoom.get().scale)
    return { ...held, width: held.tool === 'pen' ? held.width : Math.min(eraserWidth, WIDEST_STROKE), points: [] }
  }

  function lift(): void {
    const stroke = live.getState()
    live.setState(null, true)
    if (stroke) onStroke(stroke)
  }

  function reach(touch: Point): void {
    if (!isDrawing) return
    const { x, y } = pictureAt(zoom.get(), stage, touch)
    const isOnChart = x >= 0 && x <= 1 && y >= 0 && y <= 1
    const stroke = live.getState() ?? (isOnChart ? newStroke() : null)
    if (!stroke) return
    const point: [number, number] = [toFraction(x), toFraction(y)]
    if (String(point) !== String(stroke.points.at(-1)))
      live.setState({ ...stroke, points: [...stroke.points, point] }, true)
    if (!isOnChart) lift()
  }

  function yieldToPinch(): void {
    if ((live.getState()?.points.length ?? 0) < PINCH_POINTS) live.setState(null, true)
    isDrawing = false
    lift()
  }

  return {
    begin(touch) {
      isDrawing = touch.numberOfPointers <= 1
      reach(touch)
    },
    land: ({ numberOfTouches }) => numberOfTouches > 1 && yieldToPinch(),
    move: (touch) => (touch.numberOfPointers > 1 ? yieldToPinch() : reach(touch)),
    lift,
  }
}

// Callbacks written in place here would be compiled to worklets, each with its own copy of the hand's state.
export const inkGesture = (hand: Hand): GestureType =>
  Gesture.Pan()
    .withTestId('ink-pan')
    .runOnJS(true)
    .minDistance(0)
    .onBegin(hand.begin)
    .onTouchesDown(hand.land)
    .onUpdate(hand.move)
    .onFinalize(hand.lift)
