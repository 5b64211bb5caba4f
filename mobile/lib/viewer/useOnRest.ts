// Tells when a zoom has stopped moving.
import { useEffect, useState } from 'react'
import { useAnimatedReaction } from 'react-native-reanimated'
import { scheduleOnRN } from 'react-native-worklets'

import type { Zoom } from './useZoom'
import type { ZoomView } from './zoomMath'

/** How long a view must hold still, in ms, before it is acted on. */
const REST = 120

export function useOnRest(zoom: Zoom, onRest: (view: ZoomView) => void): void {
  const [moves] = useState(() => {
    let timer: ReturnType<typeof setTimeout> | undefined
    const stop = (): void => clearTimeout(timer)
    const note = (): void => {
      stop()
      timer = setTimeout(() => onRest(zoom.get()), REST)
    }
    return { note, stop }
  })
  const { note, stop } = moves
  useAnimatedReaction(
    () => zoom.get(),
    (_, before) => {
      if (before) scheduleOnRN(note)
    },
    [zoom, note],
  )
  useEffect(() => stop, [stop])
}
