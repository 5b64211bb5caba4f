// Every pressable thing. It ignores the second tap of a double tap, which would land on whatever the first one moved there.
import type { MouseEvent, ReactNode, Ref } from 'react'
import {
  Platform,
  Pressable as NativePressable,
  type GestureResponderEvent,
  type PressableProps,
  type View,
} from 'react-native'

/** From one finger's landing to the next. */
const DOUBLE_TAP_MS = 450
/** Less than the distance between two neighbouring buttons. */
const DOUBLE_TAP_REACH = 30

interface Touch {
  x: number
  y: number
  at: number
}

let current: { touch?: Touch; isSecond: boolean } | undefined
let lastAdmitted: { touch?: Touch; name?: string } | undefined

const follows = (first: Touch | undefined, second: Touch): boolean =>
  !!first &&
  Math.abs(second.at - first.at) < DOUBLE_TAP_MS &&
  Math.hypot(second.x - first.x, second.y - first.y) < DOUBLE_TAP_REACH

/** Props for the app's root view, to which touches bubble from every screen and dialog. */
export const tapWatch = {
  onTouchStart({ nativeEvent, timeStamp }: GestureResponderEvent): void {
    const { pageX, pageY } = nativeEvent.changedTouches[0] ?? nativeEvent
    // The touch's own time: the first tap's work can hold the second up for any length.
    const touch = { x: pageX, y: pageY, at: nativeEvent.timestamp ?? timeStamp }
    current = { touch, isSecond: follows(lastAdmitted?.touch, touch) }
  },
  // The system counts a mouse's clicks. A browser also sends this after a finger's tap.
  onMouseDown({ detail }: MouseEvent): void {
    const touch = current?.touch
    current = { touch, isSecond: detail > 1 || (!!touch && follows(lastAdmitted?.touch, touch)) }
  },
  // A browser's click that no pressable took, such as a double click on a chart, must not count against the next key.
  onClick: Platform.OS === 'web' ? (): void => (current = undefined) : undefined,
}

/**
 * Whether the tap that has just ended should act. A control that is meant to be tapped again and again gives its name.
 * A key or a screen reader is always admitted.
 */
export function admitTap(repeatingName?: string): boolean {
  const tap = current
  current = undefined
  if (tap?.isSecond && (repeatingName === undefined || repeatingName !== lastAdmitted?.name)) return false
  lastAdmitted = { touch: tap?.touch, name: repeatingName }
  return true
}

export interface TapProps extends PressableProps {
  /** For zoom, next or undo. The control is known by its `testID` or label, so it may be redrawn between taps. */
  repeats?: boolean
  ref?: Ref<View>
}

export function Pressable({ repeats, onPress, ...props }: TapProps): ReactNode {
  const name = repeats ? (props.testID ?? props['aria-label']) : undefined
  return <NativePressable {...props} onPress={(event) => admitTap(name) && onPress?.(event)} />
}
