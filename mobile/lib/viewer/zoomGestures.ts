// Pinch, pan, double tap and swipe, as changes to a zoom state.
import { Gesture, type ComposedGesture } from 'react-native-gesture-handler'
import { makeMutable, withTiming } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Zoom } from './useZoom'
import { dragged, gripOf, isWhole, moved, WHOLE_VIEW, type Grip, type Stage, type ZoomView } from './zoomMath'

const DOUBLE_TAP_SCALE = 3
const SWIPE_DISTANCE = 60

export interface ZoomOptions {
  /** Leaves one finger to the caller, for ink: only two fingers move the chart. */
  twoFingers?: boolean
  /** A sideways swipe while the whole chart is in view. */
  onSwipe?: (step: 1 | -1) => void
}

export function zoomGestures(zoom: Zoom, stage: Stage, { twoFingers = false, onSwipe }: ZoomOptions): ComposedGesture {
  const fewestFingers = twoFingers ? 2 : 1
  const hold = makeMutable<{ grip: Grip; view: ZoomView } | null>(null)
  const wasPinched = makeMutable(false)

  // The fingers are read directly. The library's pinch waits for them to part, so two cannot simply drag;
  // its focus leaps as one lifts; and on the web that focus is measured from the page, not the pane.
  const drag = Gesture.Pan()
    .withTestId('zoom-pan')
    .minPointers(fewestFingers)
    .onTouchesDown(({ allTouches }) => {
      hold.set({ grip: gripOf(allTouches), view: zoom.get() })
      if (allTouches.length > 1) wasPinched.set(true)
    })
    .onTouchesMove(({ allTouches }) => {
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
    .onEnd(({ translationX, translationY }, completed) => {
      const isSideways = Math.abs(translationX) > Math.max(SWIPE_DISTANCE, 2 * Math.abs(translationY))
      const isSwipe = completed && isSideways && !wasPinched.get() && isWhole(zoom.get())
      if (onSwipe && isSwipe) scheduleOnRN(onSwipe, translationX < 0 ? 1 : -1)
    })
    .onFinalize(() => wasPinched.set(false))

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
