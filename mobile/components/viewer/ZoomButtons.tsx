// Zoom for a mouse or a keyboard. A phone zooms by touch alone.
import type { ReactNode } from 'react'
import { Platform, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native'

import { IconButton } from '@/components/ui/IconButton'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { zoomedByStep, type Stage } from '@/lib/viewer/zoomMath'

interface Props {
  zoom: Zoom
  stage: Stage
  style?: StyleProp<ViewStyle>
}

export function ZoomButtons({ zoom, stage, style }: Props): ReactNode {
  const { t } = useWords()
  if (Platform.OS !== 'web') return null
  const zoomBy = (step: 1 | -1): void => zoom.set(zoomedByStep(zoom.get(), stage, step))
  return (
    <View style={[styles.buttons, style]}>
      <IconButton icon="remove" label={t('viewer.zoomOut')} testID="zoom-out" onPress={() => zoomBy(-1)} />
      <IconButton icon="add" label={t('viewer.zoomIn')} testID="zoom-in" onPress={() => zoomBy(1)} />
    </View>
  )
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row' } })
