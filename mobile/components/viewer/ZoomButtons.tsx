// Zoom for a mouse or a keyboard. A phone zooms by touch alone.
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { moved, type Stage } from '@/lib/viewer/zoomMath'

const STEP = 1.6

interface Props {
  zoom: Zoom
  stage: Stage
  style?: StyleProp<ViewStyle>
}

export function ZoomButtons({ zoom, stage, style }: Props): ReactNode {
  const { t } = useWords()
  if (Platform.OS !== 'web') return null
  function zoomBy(factor: number): void {
    const centre = { x: stage.pane.width / 2, y: stage.pane.height / 2 }
    zoom.set(moved(zoom.get(), stage, centre, centre, factor))
  }
  return (
    <View style={[styles.buttons, style]}>
      <IconButton icon="remove" label={t('viewer.zoomOut')} testID="zoom-out" onPress={() => zoomBy(1 / STEP)} />
      <IconButton icon="add" label={t('viewer.zoomIn')} testID="zoom-in" onPress={() => zoomBy(STEP)} />
    </View>
  )
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } })
