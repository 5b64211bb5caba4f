// One chart's zoomable picture, or its loading or failed state.
import { formatInZone, type ChartDef } from '@chart-viewer/core'
import { useState, type ReactNode } from 'react'
import { ScrollView, StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { colors, radius, space } from '@/constants/theme'
import { useDownloadProgress, type ChartImageState } from '@/lib/charts/useChartImage'
import { useWords } from '@/lib/i18n/language'
import type { Zoom } from '@/lib/viewer/useZoom'
import { pictureWords } from '@/lib/viewer/wording'
import type { Stage } from '@/lib/viewer/zoomMath'

import { ChartFailure } from './ChartFailure'
import { LandTint } from './LandTint'
import { StoredImage } from './StoredImage'
import { ZoomSurface } from './ZoomSurface'

interface Props {
  chart: ChartDef
  state: ChartImageState
  zoom: Zoom
  /** Opens another issue: with it, an older saved sheet is offered beside a preview. */
  onTime?: (time: string) => void
  onSwipe?: (step: 1 | -1) => void
  onStage?: (stage: Stage) => void
}

export function ChartPicture({ chart, state, zoom, onTime, ...surface }: Props): ReactNode {
  const words = useWords()
  const { image, preview, earlier, failure, download } = state
  const [sharpPath, setSharpPath] = useState<string>()
  const thumbnail = preview && <StoredImage path={preview.localUri} contentFit="contain" />
  const progress = download && <DownloadBar download={download} />
  if (image) {
    const label = pictureWords(chart, image.issue, words)
    return (
      <View style={styles.fill}>
        <ZoomSurface
          zoom={zoom}
          picture={image}
          {...surface}
          whileCovered={thumbnail}
          testID="chart-image"
          label={label}
        >
          {() => (
            <View style={styles.paper}>
              {sharpPath !== image.localUri && thumbnail}
              <StoredImage path={image.localUri} onDisplay={() => setSharpPath(image.localUri)} />
              <LandTint picture={image} />
            </View>
          )}
        </ZoomSurface>
        {progress}
      </View>
    )
  }
  const marked = preview && (
    <View testID="chart-preview" style={styles.preview}>
      {thumbnail}
      <LandTint picture={preview} contentFit="contain" />
      <View style={styles.mark}>
        <Pill label={words.t(failure ? 'viewer.preview' : 'viewer.downloading')} icon="image-outline" tone="warning" />
      </View>
    </View>
  )
  const openEarlier = earlier && onTime && (
    <Button
      label={words.t('offline.openEarlier', { time: formatInZone(earlier.issue.issueTimeUtc, 'UTC', words.language) })}
      icon="download-outline"
      testID="chart-earlier"
      onPress={() => onTime(earlier.issue.issueTimeUtc)}
    />
  )
  if (failure) {
    return (
      <ScrollView style={styles.fill} contentContainerStyle={styles.grow}>
        {marked}
        <ChartFailure chart={chart} failure={failure} onRetry={state.retry}>
          {openEarlier}
        </ChartFailure>
      </ScrollView>
    )
  }
  return (
    <View testID="chart-loading" style={styles.fill}>
      {marked ?? <Skeleton style={styles.skeleton} />}
      {openEarlier && <View style={styles.offer}>{openEarlier}</View>}
      <DownloadBar download={download} />
    </View>
  )
}

function DownloadBar({ download }: Pick<ChartImageState, 'download'>): ReactNode {
  const { t } = useWords()
  const percent = Math.round(100 * (useDownloadProgress(download) ?? 0))
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('viewer.downloading')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      testID="chart-progress"
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  paper: { flex: 1, backgroundColor: colors.paper },
  preview: { flexGrow: 8, minHeight: 200 },
  mark: { position: 'absolute', top: space.sm, left: space.md, right: space.md },
  offer: { alignItems: 'center', padding: space.md },
  skeleton: { flex: 1, margin: space.lg, borderRadius: radius.card },
  track: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: colors.pressed, pointerEvents: 'none' },
  bar: { height: 4, backgroundColor: colors.accent },
})
