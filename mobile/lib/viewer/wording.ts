// What the viewing screens say of a picture.
import {
  formatClock,
  formatDay,
  HOUR,
  toMillis,
  type ChartDef,
  type Issue,
  type PanelTime,
  type Zone,
} from '@chart-viewer/core'

import { issueWords } from '@/lib/charts/wording'
import type { Words } from '@/lib/i18n/language'

export const pictureWords = (chart: ChartDef, issue: Issue, words: Words): string =>
  `${chart.names[words.language]}, ${issueWords(chart, issue, words)}`

/** `Valid 21 Jan 06:00–09:00 UTC (21 Jan 15:00–18:00 JST)` */
export function periodWords({ from, to }: PanelTime, { t, language }: Words): string {
  const inZone = (zone: Zone): string =>
    `${formatDay(from, zone, language)} ${formatClock(from, zone)}–${formatClock(to, zone)} ${zone}`
  return t('charts.valid', { time: `${inZone('UTC')} (${inZone('JST')})` })
}

export const hoursApart = (a: string, b: string): number => Math.round(Math.abs(toMillis(a) - toMillis(b)) / HOUR)
