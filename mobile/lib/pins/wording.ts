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
  const valid = t('charts.valid', { time: formatInZone(validFrom, 'UTC', language) })
  const isSpan = validTo !== undefined && validTo !== validFrom
  return [...lines, valid, ...(isSpan ? [t('pins.validUntil', { time: formatInZone(validTo, 'UTC', language) })] : [])]
}

/** The most lines that can stand under a tile's issue time: JST, the valid times, and the next issue. */
export const detailLineCount = (chart: ChartDef | undefined): number =>
  2 + (chart?.timeBasis === 'base' ? Math.min(chart.leadHours.length, 2) : 0)

export function nextWords({ chart, preview, state }: Tile, { t, language }: Words): string | null {
  const next =
    state === 'current' && chart && preview ? nextExpectedAt(chart.schedule, preview.issue.issueTimeUtc) : null
  return next === null
    ? null
    : t('pins.nextExpected', { day: formatDay(next, 'UTC', language), clock: formatClock(next, 'UTC') })
}
