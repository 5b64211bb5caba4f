// One chart's zoomable picture, or its loading or failed state.
import type { ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Skeleton } from '@/components/ui/Skeleton'
import { colors, radius, space } from '@/constants/theme'
import type { ChartImageState } from '@/lib/charts/useChartImage'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { pictureWords } from '@/lib/viewer/wording'
import type { Stage } from '@/lib/viewer/zoomMath'

import { ChartFailure } from './ChartFailure'
import { StoredImage } from './StoredImage'
import { ZoomSurface } from './ZoomSurface'

interface Props {
  chart: ChartDef
  state: ChartImageState
  zoom: Zoom
  onSwipe?: (step: 1 | -1) => void
  onStage?: (stage: Stage) => void
}

export function ChartPicture({ chart, state, zoom, ...surface }: Props): ReactNode {
  const words = useWords()
  const { image, preview, failure } = state
  const [sharpPath, setSharpPath] = useState<string>()
  const thumbnail = preview && <StoredImage path={preview.localUri} contentFit="contain" />
  if (image) {
    const label = pictureWords(chart, image.issue, words)
    return (
      <ZoomSurface zoom={zoom} picture={image} {...surface} whileCovered={thumbnail} testID="chart-image" label={label}>
        {() => (
          <View style={styles.paper}>
            {sharpPath !== image.localUri && thumbnail}
            <StoredImage path={image.localUri} onDisplay={() => setSharpPath(image.localUri)} />
          </View>
        )}
      </ZoomSurface>
    )
  }
  if (failure) {
    return (
      <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
        <ChartFailure chart={chart} failure={failure} onRetry={state.retry} />
      </ScrollView>
    )
  }
  return (
    <View
      accessible
      role="progressbar"
      aria-label={words.t('common.loading')}
      testID="chart-loading"
      style={styles.fill}
    >
      {thumbnail ?? <Skeleton style={styles.skeleton} />}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  paper: { flex: 1, backgroundColor: colors.paper },
  skeleton: { flex: 1, margin: space.lg, borderRadius: radius.card },
})
