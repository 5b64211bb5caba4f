// Pinch, pan, double tap and swipe, as changes to a zoom state.
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Zoom } from './useZoom'
import { dragged, gripOf, isSwipe, isWhole, moved, WHOLE_VIEW, type Grip, type Stage, type ZoomView } from './zoomMath'

const DOUBLE_TAP_SCALE = 3

export interface ZoomOptions {
  /** Leaves one finger to the caller, for ink: only two fingers move the chart. */
  twoFingers?: boolean
  /** While it is true no touch moves the chart, as when a stylus is drawing. */
  isHeldStill?: SharedValue<boolean>
  /** A sideways swipe, which leaves the view as it was. */
  onSwipe?: (step: 1 | -1) => void
}

export function useZoomGestures(
  zoom: Zoom,
  stage: Stage,
  { twoFingers = false, isHeldStill, onSwipe }: ZoomOptions,
): ComposedGesture {
  const fewestFingers = twoFingers ? 2 : 1
  // These outlast the gestures, which are made again when the screen is redrawn, even under a finger.
  const hold = useSharedValue<{ grip: Grip; view: ZoomView } | null>(null)
  // The view that a single finger landed on. A second finger makes the touch a pinch, and never a swipe.
  const swipeFrom = useSharedValue<ZoomView | null>(null)

  // The fingers are read directly. The library's pinch waits for them to part, so two cannot simply drag;
  // its focus leaps as one lifts; and on the web that focus is measured from the page, not the pane.
  const drag = Gesture.Pan()
    .withTestId('zoom-pan')
    .minPointers(fewestFingers)
    .onTouchesDown(({ allTouches }) => {
      hold.set({ grip: gripOf(allTouches), view: zoom.get() })
      swipeFrom.set(allTouches.length === 1 ? zoom.get() : null)
    })
    .onTouchesMove(({ allTouches }) => {
      if (isHeldStill?.get()) return hold.set(null)
      const from = hold.get()
      const grip = gripOf(allTouches)
      if (grip.fingers < fewestFingers) return
      const isSameGrip = from?.grip.fingers === grip.fingers
      const view = from && isSameGrip ? dragged(from.view, stage, from.grip, grip) : zoom.get()
      zoom.set(view)
      // A pinch is measured from its start, so that its spot is still under the fingers once the chart fills the pane.
      if (grip.fingers === 1 || !isSameGrip) hold.set({ grip, view })
    })
    .onTouchesUp(() => hold.set(null))
    .onEnd(({ translationX: x, translationY: y, velocityX }, completed) => {
      const from = swipeFrom.get()
      if (!onSwipe || !completed || !from || !isSwipe(from, stage, { x, y }, velocityX)) return
      zoom.set(from)
      scheduleOnRN(onSwipe, x < 0 ? 1 : -1)
    })

  const doubleTap = Gesture.Tap()
    .withTestId('zoom-double-tap')
    .enabled(!twoFingers)
    .numberOfTaps(2)
    .maxDistance(24)
    .onEnd(({ x, y }, completed) => {
      const view = zoom.get()
      const target = isWhole(view) ? moved(view, stage, { x, y }, { x, y }, DOUBLE_TAP_SCALE) : WHOLE_VIEW
      if (completed) zoom.set(withTiming({ ...target }, { duration: 200 }))
    })

  return Gesture.Simultaneous(drag, doubleTap)
}
