// Zoom by a mouse's wheel or a trackpad's pinch.
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { moved } from '@/lib/viewer/zoomMath'

import type { WheelZoomProps } from './WheelZoom'

export function WheelZoom({ zoom, stage, children }: WheelZoomProps): ReactNode {
  const pane = useRef<View>(null)

  useEffect(() => {
    const element = pane.current as unknown as HTMLElement
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault()
      const { left, top } = element.getBoundingClientRect()
      const point = { x: event.clientX - left, y: event.clientY - top }
      // A trackpad's pinch arrives as small wheel steps with the control key.
      zoom.set(moved(zoom.get(), stage, point, point, Math.exp(-event.deltaY * (event.ctrlKey ? 0.01 : 0.002))))
    }
    element.addEventListener('wheel', onWheel, { passive: false })
    return () => element.removeEventListener('wheel', onWheel)
  }, [zoom, stage])

  return (
    <View ref={pane} style={StyleSheet.absoluteFill}>
      {children}
    </View>
  )
}
