// An unlocked chart's latest thumbnail, with its own time.
import type { ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { DemoPill } from '@/components/ui/DemoPill'
import { Pill } from '@/components/ui/Pill'
import { Skeleton } from '@/components/ui/Skeleton'
import { Text } from '@/components/ui/Text'
import { StoredImage } from '@/components/viewer/StoredImage'
import { colors } from '@/constants/theme'
import { newestPreview, useImagesOf } from '@/lib/charts/cacheIndex'
import { useThumbnails } from '@/lib/charts/useThumbnails'
import { cachedWords, issueWords } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'

export function LatestPreview({ chart }: { chart: ChartDef }): ReactNode {
  const words = useWords()
  const { t } = words
  const failure = useThumbnails([chart]).failureOf(chart.id)
  const preview = newestPreview(useImagesOf(chart.id))
  if (!preview) {
    return failure ? (
      <Pill label={t(`charts.failure.${failure}`)} icon="cloud-offline" tone="warning" />
    ) : (
      <Skeleton style={styles.picture} />
    )
  }
  return (
    <Card testID="info-preview">
      <View style={[styles.picture, styles.paper]}>
        <StoredImage path={preview.localUri} contentFit="contain" />
      </View>
      <Text size="small" face="strong">
        {issueWords(chart, preview.issue, words)}
      </Text>
      {preview.demo && <DemoPill />}
      {failure && <Pill label={cachedWords(preview.issue, words)} icon="cloud-offline" tone="warning" />}
    </Card>
  )
}

const styles = StyleSheet.create({ picture: { height: 200 }, paper: { backgroundColor: colors.paper } })
