// A chart's name and an issue's times, in words.
import {
  chartLabel,
  findChart,
  formatClock,
  formatDay,
  formatTime,
  type ChartDef,
  type Issue,
} from '@chart-viewer/core'

import { words, type Words } from '@/lib/i18n/language'

/** Says which kind of time it is: an analysis, a forecast's run, or only a publication. */
export function issueWords(chart: ChartDef, issue: Issue, { t, language }: Words, format = formatTime): string {
  const time = format(issue.issueTimeUtc, language)
  if (chart.timeBasis === 'published') return t('charts.published', { time })
  return issue.validFrom ? t('charts.run', { time }) : time
}

export function validWords({ validFrom, validTo }: Issue, { t, language }: Words, format = formatTime): string | null {
  if (!validFrom) return null
  const from = format(validFrom, language)
  return validTo && validTo !== validFrom
    ? t('charts.validSpan', { from, to: format(validTo, language) })
    : t('charts.valid', { time: from })
}

export const cachedWords = ({ issueTimeUtc }: Issue, { t, language }: Words): string =>
  t('charts.cached', { clock: formatClock(issueTimeUtc, 'UTC'), day: formatDay(issueTimeUtc, 'UTC', language) })

/** Also names a chart that has left the catalogue. */
export function labelOf(chartId: string): string {
  const chart = findChart(chartId)
  return chart ? chartLabel(chart, words().language) : chartId.toUpperCase()
}
