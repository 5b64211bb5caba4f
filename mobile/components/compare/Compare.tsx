// Compare: the latest chart and an earlier one, zoomed together. Offline it works from cached pictures.
import { chartLabel, hasProportions, type ChartDef } from '@chart-viewer/core'
import { router } from 'expo-router'
import { useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useSharedValue } from 'react-native-reanimated'

import { Notice } from '@/components/ui/Notice'
import { Action } from '@/components/viewer/ActionBar'
import { ChartCaption } from '@/components/viewer/ChartCaption'
import { ChartLayout } from '@/components/viewer/ChartLayout'
import { ChartPicture } from '@/components/viewer/ChartPicture'
import { Credit } from '@/components/viewer/Credit'
import { Remark, TrialRemark } from '@/components/viewer/Remark'
import { TimePicker } from '@/components/viewer/TimePicker'
import { useComparison } from '@/lib/compare/useComparison'
import { useWords } from '@/lib/i18n/language'
import { useSpendTrial } from '@/lib/viewer/trialVisit'
import { useHandedZoom } from '@/lib/viewer/useZoom'
import { hoursApart } from '@/lib/viewer/wording'

import { DividedCharts } from './DividedCharts'
import { Panes, SideBySide } from './Panes'

export function Compare({ chart, time }: { chart: ChartDef; time: string | undefined }): ReactNode {
  const { t, language } = useWords()
  const [wantsDivider, setWantsDivider] = useState(false)
  const [isPicking, setIsPicking] = useState(false)
  // Held here, since the divided view goes while another earlier chart loads.
  const divider = useSharedValue(0.5)
  const { latest, earlier, choices, latestTime, earlierTime } = useComparison(chart, time)
  const zoom = useHandedZoom(latest.image ?? earlier.image)
  const both = latest.image && earlier.image && { latest: latest.image, earlier: earlier.image }
  useSpendTrial('compare', both !== undefined)

  const isMisfit = both !== undefined && !hasProportions(both.earlier, both.latest)
  const earlierName = both
    ? t('viewer.hoursEarlier', { hours: hoursApart(both.earlier.issue.issueTimeUtc, both.latest.issue.issueTimeUtc) })
    : t('compare.earlier')
  const latestName = t(latest.hasNewer || latest.failure ? 'viewer.newestCached' : 'viewer.latest')
  const captions = [
    <ChartCaption key="latest" chart={chart} state={latest} name={latestName} testID="latest-caption" />,
    <ChartCaption key="earlier" chart={chart} state={earlier} name={earlierName} testID="earlier-caption" />,
  ] as const
  const pictures = [
    <View key="latest" testID="latest-pane" style={styles.fill}>
      <ChartPicture chart={chart} state={latest} zoom={zoom} />
    </View>,
    <View key="earlier" testID="earlier-pane" style={styles.fill}>
      {choices.isListed && !earlierTime ? (
        <Notice icon="time-outline" title={t('compare.noEarlier')} />
      ) : (
        <ChartPicture chart={chart} state={earlier} zoom={zoom} />
      )}
    </View>,
  ] as const

  return (
    <ChartLayout
      testID="compare"
      title={`${t('compare.title')} · ${chartLabel(chart, language)}`}
      credit={<Credit chart={chart} edited={wantsDivider} />}
      actions={
        <>
          <Action
            icon="time-outline"
            label={t('compare.earlier')}
            testID="action-times"
            onPress={() => setIsPicking(true)}
          />
          <Action
            icon={wantsDivider ? 'code-working' : 'code'}
            label={t('compare.divider')}
            testID="compare-mode"
            checked={wantsDivider}
            onPress={() => setWantsDivider(!wantsDivider)}
          />
        </>
      }
    >
      <TrialRemark />
      {isMisfit && <Remark testID="compare-misfit" text={t('compare.misfit')} />}
      {wantsDivider && both && !isMisfit ? (
        <>
          <SideBySide>{captions}</SideBySide>
          <DividedCharts chart={chart} {...both} zoom={zoom} position={divider} />
        </>
      ) : (
        <Panes captions={captions} pictures={pictures} />
      )}
      {isPicking && (
        <TimePicker
          title={t('compare.earlierTime')}
          choices={choices}
          chosen={earlierTime}
          before={latestTime}
          onChoose={(chosen) => router.setParams({ time: chosen })}
          onClose={() => setIsPicking(false)}
        />
      )}
    </ChartLayout>
  )
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
})
