// When a chart is made, and when it usually comes out.
import {
  DAY,
  formatClock,
  formatInZone,
  formatWeekday,
  HOUR,
  MINUTE,
  nextReleaseAfter,
  toDigits,
} from '@chart-viewer/core'
import type { ChartDef, Run, Zone } from '@chart-viewer/core'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Card } from '@/components/ui/Card'
import { Text } from '@/components/ui/Text'
import { space } from '@/constants/theme'
import { useByServerTime } from '@/lib/charts/serverState'
import { useZone } from '@/lib/charts/zone'
import { useWords, type Words } from '@/lib/i18n/language'

/** A sentence, where the timetable has no hours to list; otherwise its runs. */
function timetableOf({ schedule, isWholeDay }: ChartDef, { t, language }: Words): string | Run[] {
  if (schedule.kind === 'irregular') return t('guide.irregular')
  const { period } = schedule
  if (schedule.kind === 'interval') {
    if (period < HOUR) return t('guide.everyMinutes', { minutes: period / MINUTE })
    return period === HOUR ? t('guide.hourly') : t('guide.everyHours', { hours: period / HOUR })
  }
  const [{ at, delay }] = schedule.runs as [Run]
  if (isWholeDay) return t('guide.daily', { days: Math.ceil(delay / DAY) })
  return period > DAY ? t('guide.weekly', { weekday: formatWeekday(at, 'JST', language) }) : schedule.runs
}

function Runs({ chart, runs }: { chart: ChartDef; runs: Run[] }): ReactNode {
  const { t, language } = useWords()
  const zone = useZone()
  const zones: Zone[] = zone === 'JST' ? ['JST', 'UTC'] : ['UTC', 'JST']
  const next = useByServerTime((now) => nextReleaseAfter(chart.schedule, now))
  const hasOwnTime = chart.schedule.kind === 'runs'
  const heads = [
    ...(hasOwnTime ? [t(chart.leadHours.length > 0 ? 'guide.runTime' : 'guide.analysisTime')] : []),
    t('guide.published'),
  ]

  const clock = (at: number, delay: number, where: Zone): string => {
    const time = `${formatClock(at + delay, where)} ${where}`
    const [from, to] = [at, at + delay].map((instant) => toDigits(instant, where).slice(0, 8))
    return from === to ? time : t('guide.nextDay', { time })
  }
  const inOrder = [...runs].sort((a, b) => formatClock(a.at, zone).localeCompare(formatClock(b.at, zone)))
  return (
    <>
      <View style={styles.row}>
        {heads.map((head) => (
          <Text key={head} size="caption" tone="quiet" style={styles.cell}>
            {head}
          </Text>
        ))}
      </View>
      {inOrder.map(({ at, delay }) => (
        <View key={at} accessible style={styles.row}>
          {(hasOwnTime ? [0, delay] : [delay]).map((after) => (
            <View key={after} style={[styles.cell, styles.zones]}>
              {zones.map((where) => (
                <Text key={where} size="small" tone={where === zone ? 'text' : 'quiet'} style={styles.clock}>
                  {clock(at, after, where)}
                </Text>
              ))}
            </View>
          ))}
        </View>
      ))}
      {next !== null && <Text size="small">{t('guide.next', { time: formatInZone(next, zone, language) })}</Text>}
    </>
  )
}

export function Timetable({ chart }: { chart: ChartDef }): ReactNode {
  const words = useWords()
  const timetable = timetableOf(chart, words)
  return (
    <Card heading={words.t('guide.timetable')} testID="guide-timetable">
      {typeof timetable === 'string' ? <Text>{timetable}</Text> : <Runs chart={chart} runs={timetable} />}
    </Card>
  )
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md },
  cell: { flex: 1 },
  zones: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  clock: { minWidth: 88, fontVariant: ['tabular-nums'] },
})
