// A tile's time and state, in words.
import { formatClock, formatDay, formatInZone, nextExpectedAt, type ChartDef, type Issue } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'

import type { Tile } from './useTile'

/** The lines under a tile's name: the issue in UTC and JST, then a forecast's valid time. */
export function timeLines(
  chart: ChartDef,
  { issueTimeUtc, validFrom, validTo }: Issue,
  { t, language }: Words,
): string[] {
  const utc = formatInZone(issueTimeUtc, 'UTC', language)
  const lines = [
    chart.timeBasis === 'published' ? t('charts.published', { time: utc }) : utc,
    formatInZone(issueTimeUtc, 'JST', language),
  ]
  if (!validFrom) return lines
  const from = formatInZone(validFrom, 'UTC', language)
  const isSpan = validTo !== undefined && validTo !== validFrom
  return [
    ...lines,
    isSpan
      ? t('charts.validSpan', { from, to: formatInZone(validTo, 'UTC', language) })
      : t('charts.valid', { time: from }),
  ]
}

export function nextWords({ chart, preview, state }: Tile, { t, language }: Words): string | null {
  const next =
    state === 'current' && chart && preview ? nextExpectedAt(chart.schedule, preview.issue.issueTimeUtc) : null
  return next === null
    ? null
    : t('pins.nextExpected', { day: formatDay(next, 'UTC', language), clock: formatClock(next, 'UTC') })
}
