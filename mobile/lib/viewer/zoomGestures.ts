// Pinch, pan, double tap and swipe, as changes to a zoom state.
import type { Point } from '@chart-viewer/core'
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { makeMutable, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Zoom } from './useZoom'
import { moved, WHOLE_VIEW, type Stage } from './zoomMath'

const DOUBLE_TAP_SCALE = 3
const SWIPE_DISTANCE = 60

export interface ZoomOptions {
  /** Leaves one finger to the caller, for ink: only two fingers move the chart. */
  twoFingers?: boolean
  /** A sideways swipe while the whole chart is in view. */
  onSwipe?: (step: 1 | -1) => void
}

export function zoomGestures(zoom: Zoom, stage: Stage, { twoFingers = false, onSwipe }: ZoomOptions): ComposedGesture {
  const lastFocus = makeMutable<Point | null>(null)
  const lastTouch = makeMutable<Point | null>(null)
  const maySwipe = makeMutable(false)

  const pinch = Gesture.Pinch()
    .withTestId('zoom-pinch')
    .onStart(({ focalX, focalY }) => {
      lastFocus.set({ x: focalX, y: focalY })
      maySwipe.set(false)
    })
    .onChange(({ focalX, focalY, scaleChange, numberOfPointers }) => {
      // As a finger lifts, the focus leaps to the one that is left.
      const focus = numberOfPointers === 2 ? { x: focalX, y: focalY } : null
      const from = lastFocus.get()
      if (from && focus) zoom.set(moved(zoom.get(), stage, from, focus, scaleChange))
      lastFocus.set(focus)
      lastTouch.set(null)
    })

  const pan = Gesture.Pan()
    .withTestId('zoom-pan')
    .enabled(!twoFingers)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      lastTouch.set({ x, y })
      maySwipe.set(zoom.get().scale < 1.01)
    })
    .onUpdate(({ x, y }) => {
      const from = lastTouch.get()
      if (from) zoom.set(moved(zoom.get(), stage, from, { x, y }, 1))
      lastTouch.set({ x, y })
    })
    .onEnd(({ translationX, translationY }, completed) => {
      const isSideways = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(translationY))
      if (onSwipe && completed && maySwipe.get() && isSideways) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1)
    })

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .enabled(!twoFingers)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }) => {
      const view = zoom.get()
      const target = view.scale > 1.01 ? WHOLE_VIEW : moved(view, stage, { x, y }, { x, y }, DOUBLE_TAP_SCALE)
      zoom.set(withTiming({ ...target }, { duration: 200 }))
    })

  return Gesture.Simultaneous(pinch, pan, doubleTap)
}
