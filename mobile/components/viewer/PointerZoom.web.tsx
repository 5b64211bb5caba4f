// Zoom by wheel and by buttons, for a mouse or a keyboard.
import { useEffect, useRef, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { colors, radius, space } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { moved } from '@/lib/viewer/zoomMath'

import type { PointerZoomProps } from './PointerZoom'

export function PointerZoom({ zoom, stage, children }: PointerZoomProps): ReactNode {
  const { t } = useWords()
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

  function zoomBy(factor: number): void {
    const centre = { x: stage.pane.width / 2, y: stage.pane.height / 2 }
    zoom.set(moved(zoom.get(), stage, centre, centre, factor))
  }

  return (
    <View ref={pane} style={StyleSheet.absoluteFill}>
      {children}
      <View style={styles.buttons}>
        <IconButton icon="remove" label={t('viewer.zoomOut')} testID="zoom-out" onPress={() => zoomBy(1 / 1.6)} />
        <IconButton icon="add" label={t('viewer.zoomIn')} testID="zoom-in" onPress={() => zoomBy(1.6)} />
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  buttons: {
    position: 'absolute',
    right: space.sm,
    bottom: space.sm,
    flexDirection: 'row',
    borderRadius: radius.card,
    backgroundColor: colors.raised,
  },
})
