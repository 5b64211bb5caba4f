// One chart with its time: loading, failed, cached or fresh.
import type { ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Skeleton } from '@/components/ui/Skeleton'
import { colors, radius, space } from '@/constants/theme'
import type { ChartImageState } from '@/lib/charts/useChartImage'
import { issueWords } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'

import { ChartCaption } from './ChartCaption'
import { ChartFailure } from './ChartFailure'
import { StoredImage } from './StoredImage'
import { ZoomSurface } from './ZoomSurface'

interface Props {
  chart: ChartDef
  state: ChartImageState
  zoom: Zoom
  onSwipe?: (step: 1 | -1) => void
}

export function ChartPane({ chart, state, zoom, onSwipe }: Props): ReactNode {
  const words = useWords()
  const { image, preview, failure } = state
  const [sharpPath, setSharpPath] = useState<string>()
  if (!image && failure) return <ChartFailure chart={chart} failure={failure} onRetry={state.retry} />
  const shown = image ?? preview
  return (
    <View style={styles.fill}>
      {shown && <ChartCaption chart={chart} shown={shown} state={state} />}
      {image ? (
        <ZoomSurface
          zoom={zoom}
          picture={image}
          onSwipe={onSwipe}
          testID="chart-image"
          label={`${chart.names[words.language]}, ${issueWords(chart, image.issue, words)}`}
        >
          {() => (
            <View style={styles.paper}>
              {preview && sharpPath !== image.localUri && <StoredImage path={preview.localUri} />}
              <StoredImage path={image.localUri} onDisplay={() => setSharpPath(image.localUri)} />
            </View>
          )}
        </ZoomSurface>
      ) : (
        <View
          accessible
          role="progressbar"
          aria-label={words.t('common.loading')}
          testID="chart-loading"
          style={styles.fill}
        >
          {preview ? (
            <StoredImage path={preview.localUri} contentFit="contain" />
          ) : (
            <Skeleton style={styles.skeleton} />
          )}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  paper: { flex: 1, backgroundColor: colors.paper },
  skeleton: { flex: 1, margin: space.lg, borderRadius: radius.card },
})
