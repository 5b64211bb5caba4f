// A picture's own time, and every reason not to take it for the latest.
import { freshness, type ChartDef } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { DemoPill } from '@/components/ui/DemoPill'
import { IconButton } from '@/components/ui/IconButton'
import { Pill } from '@/components/ui/Pill'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import type { ChartImage } from '@/lib/charts/cacheIndex'
import { useByServerTime } from '@/lib/charts/serverState'
import type { ChartImageState } from '@/lib/charts/useChartImage'
import { cachedWords, issueWords, validWords } from '@/lib/charts/wording'
import { useWords } from '@/lib/i18n/language'
import { openPage } from '@/lib/platform/openPage'

interface Props {
  chart: ChartDef
  state: ChartImageState
  /** Tells it from another chart on the same screen. */
  name?: string
  /** The lead of the one panel in view, whose valid time is then the only one given. */
  leadHours?: number
  testID?: string
}

export function ChartCaption(props: Props): ReactNode {
  const { state, name, testID } = props
  const shown = state.image ?? (state.failure ? undefined : state.preview)
  return (
    <View testID={testID} style={styles.caption}>
      {shown ? <Times {...props} shown={shown} /> : <Name name={name} />}
    </View>
  )
}

const Name = ({ name }: Pick<Props, 'name'>): ReactNode =>
  name && (
    <Text size="caption" tone="quiet" style={styles.time}>
      {name}
    </Text>
  )

function Times({ chart, shown, state, name, leadHours }: Props & { shown: ChartImage }): ReactNode {
  const { failure, hasNewer, isLoading, retry } = state
  const words = useWords()
  const { t, language } = words
  const age = useByServerTime((now) => freshness(chart.schedule, shown.issue.issueTimeUtc, now))
  const valid = validWords(chart, shown.issue, words, leadHours)
  return (
    <>
      <View style={styles.line}>
        <Name name={name} />
        <Text testID="chart-time" size="small" face="strong" style={styles.time}>
          {issueWords(chart, shown.issue, words)}
        </Text>
        {shown.demo && <DemoPill />}
        {hasNewer && <Pill label={t('charts.notLatest')} icon="time" tone="warning" testID="not-latest" />}
        {!hasNewer && !failure && age !== 'current' && (
          <Pill
            label={t(isLoading ? 'charts.state.checking' : `charts.state.${age}`)}
            tone={age === 'late' && !isLoading ? 'danger' : 'warning'}
          />
        )}
      </View>
      {valid && (
        <Text testID="chart-valid" size="micro" tone="quiet">
          {valid}
        </Text>
      )}
      {failure && (
        <View style={styles.line}>
          <View style={styles.reason}>
            <Pill label={cachedWords(shown.issue, words)} icon="cloud-offline" tone="warning" testID="chart-cached" />
            <Text size="caption" tone="quiet">
              {t(`charts.failure.${failure}`)}
            </Text>
          </View>
          {failure !== 'offline' && (
            <IconButton
              icon="open-outline"
              label={t('charts.officialPage')}
              onPress={() => openPage(chart.pages[language])}
            />
          )}
          <Button kind="plain" label={t('common.retry')} onPress={retry} testID="chart-retry" />
        </View>
      )}
    </>
  )
}

const styles = StyleSheet.create({
  caption: { paddingLeft: space.md, paddingVertical: 2 },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm, rowGap: 2 },
  time: { flexShrink: 1 },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 200, gap: 2 },
})
