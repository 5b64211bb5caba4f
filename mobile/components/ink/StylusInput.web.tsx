// Takes a stylus's events before the gestures do: in a browser they would count it and a palm as a pinch.
import { useRef, type PointerEvent, type ReactNode } from 'react'
import { PointerType } from 'react-native-gesture-handler'

import type { Hand, Touch } from '@/lib/ink/pen'

export function StylusInput({ hand, children }: { hand: Hand; children: ReactNode }): ReactNode {
  const isDown = useRef(false)

  function pass(event: PointerEvent, to: (touch: Touch) => void): void {
    event.stopPropagation()
    const { left, top } = event.currentTarget.getBoundingClientRect()
    to({ x: event.clientX - left, y: event.clientY - top, numberOfPointers: 1, pointerType: PointerType.STYLUS })
  }
  function down(event: PointerEvent): void {
    if (event.pointerType !== 'pen' || (event.target as Element).closest('button')) return
    isDown.current = true
    event.currentTarget.setPointerCapture(event.pointerId)
    pass(event, hand.begin)
  }
  function move(event: PointerEvent): void {
    if (!isDown.current) return
    if (event.pointerType === 'pen') pass(event, hand.move)
    // The chart holds still under the line, whatever the palm does.
    else event.stopPropagation()
  }
  function up(event: PointerEvent): void {
    if (event.pointerType !== 'pen' || !isDown.current) return
    isDown.current = false
    pass(event, hand.lift)
  }

  return (
    <div
      onPointerDownCapture={down}
      onPointerMoveCapture={move}
      onPointerUpCapture={up}
      onPointerCancelCapture={up}
      style={{ display: 'flex', flexDirection: 'column', flex: 1, minHeight: 0 }}
    >
      {children}
    </div>
  )
}
