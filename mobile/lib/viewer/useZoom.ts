// A zoom state. Panes that are given the same one move together, and a screen can hand its view to the next.
import { hasProportions, type Size } from '@chart-viewer/core'
import { useEffect, useState } from 'react'
import { useSharedValue, type SharedValue } from 'react-native-reanimated'

import type { PageView } from '@/lib/pins/views'

import { WHOLE_VIEW, type ZoomView } from './zoomMath'

export type Zoom = SharedValue<ZoomView>

export const useZoom = (first = WHOLE_VIEW): Zoom => useSharedValue(first)

/** A view means something only on a page of its own proportions. */
export const viewOn = (picture: Size, kept: PageView | null | undefined): ZoomView | undefined =>
  kept && hasProportions(picture, kept.page) ? kept.view : undefined

let handed: PageView | null = null

/** For the screen that is about to open. */
export function handViewOn(zoom: Zoom, { width, height }: Size): void {
  handed = { page: { width, height }, view: zoom.get() }
}

/** What the screen before handed on. Only one screen gets it. */
function useHandedView(): PageView | null {
  const [view] = useState(handed)
  useEffect(() => void (handed = null), [])
  return view
}

/** A zoom that starts where the screen before left this picture. */
export function useHandedZoom(picture: Size | undefined): Zoom {
  const handedView = useHandedView()
  return useZoom(picture && viewOn(picture, handedView))
}
