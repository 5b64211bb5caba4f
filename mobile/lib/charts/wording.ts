// A chart's name and an issue's times, in words.
import {
  chartLabel,
  findChart,
  formatClock,
  formatDay,
  formatDayWithYear,
  formatInstants,
  formatTime,
  formatTimeWithYear,
  formatWeekday,
  HOUR,
  issueTimes,
  toDigits,
  toMillis,
  type Age,
  type ChartDef,
  type Instant,
  type Issue,
  type Language,
  type Zone,
} from '@chart-viewer/core'

import { useWords, type Words } from '@/lib/i18n/language'

import { useByServerTime } from './serverState'

/** With `thisYear`, a date in any other year is written with its year. */
export type DatedWords = Words & { thisYear?: string }

const yearOf = (instant: Instant, zone: Zone = 'UTC'): string => toDigits(instant, zone).slice(0, 4)

export const useDatedWords = (): DatedWords => ({ ...useWords(), thisYear: useByServerTime(yearOf) })

const needsYear = (instant: Instant, { thisYear }: DatedWords, zone?: Zone): boolean =>
  thisYear !== undefined && yearOf(instant, zone) !== thisYear

function dayWords(instant: Instant, zone: Zone, words: DatedWords): string {
  const day = formatDay(instant, zone, words.language)
  if (!needsYear(instant, words, zone)) return day
  return words.language === 'ja' ? `${yearOf(instant, zone)}年${day}` : `${day} ${yearOf(instant, zone)}`
}

/** "Expired 4 days ago", or "5 days old". */
export const ageWords = ({ kind, count, unit }: Age, { t }: Words): string =>
  t(`charts.age.${kind}`, { span: t(`charts.age.${unit}`, { count }) })

/** Also names a chart that has left the catalogue. */
export function labelIn(language: Language, chartId: string): string {
  const chart = findChart(chartId)
  return chart ? chartLabel(chart, language) : chartId.toUpperCase()
}

function kindOf(chart: ChartDef, issue: Issue): 'analysis' | 'run' | 'published' | 'day' {
  const { basis, valid } = issueTimes(chart, issue)
  if (basis !== 'base') return basis
  return valid.length > 0 ? 'run' : 'analysis'
}

/** In both zones, saying which kind of time it is unless it is an analysis's. */
export function issueWords(
  chart: ChartDef,
  issue: Issue,
  words: DatedWords,
  { withYear = needsYear(issue.issueTimeUtc, words) } = {},
): string {
  const { t, language } = words
  const kind = kindOf(chart, issue)
  const { issueTimeUtc } = issue
  if (kind === 'day')
    return withYear ? formatDayWithYear(issueTimeUtc, language) : formatDay(issueTimeUtc, 'UTC', language)
  const time = (withYear ? formatTimeWithYear : formatTime)(issueTimeUtc, language)
  return kind === 'analysis' ? time : t(`charts.${kind}`, { time })
}

/** The sheet's valid times, or only that of the panel with this lead, where the issue has it. */
function validTimesOf(chart: ChartDef, issue: Issue, leadHours?: number): string[] {
  const { basis, valid } = issueTimes(chart, issue)
  const isOfLead = (time: string): boolean =>
    basis === 'base' && (toMillis(time) - toMillis(issue.issueTimeUtc)) / HOUR === leadHours
  return valid.some(isOfLead) ? valid.filter(isOfLead) : valid
}

/** In both zones. Several panels are several instants, never a period. */
export function validWords(chart: ChartDef, issue: Issue, words: DatedWords, leadHours?: number): string | null {
  const { t, language } = words
  const valid = validTimesOf(chart, issue, leadHours)
  if (valid[0] === undefined) return null
  const time =
    valid.length === 1
      ? (needsYear(valid[0], words) ? formatTimeWithYear : formatTime)(valid[0], language)
      : `${formatInstants(valid, 'UTC', language)} (${formatInstants(valid, 'JST', language)})`
  return t('charts.valid', { time })
}

export function cachedWords({ issueTimeUtc, basis }: Issue, words: DatedWords): string {
  const day = dayWords(issueTimeUtc, 'UTC', words)
  return words.t(basis === 'day' ? 'charts.cachedDay' : 'charts.cached', {
    clock: formatClock(issueTimeUtc, 'UTC'),
    day,
  })
}

/** Japanese says `9時` on the hour. */
function briefClock(instant: Instant, zone: Zone, language: Language): string {
  const clock = formatClock(instant, zone)
  return language === 'ja' && clock.endsWith(':00') ? `${Number(clock.slice(0, 2))}時` : clock
}

const briefTime = (instant: Instant, zone: Zone, words: DatedWords): string =>
  `${dayWords(instant, zone, words)} ${briefClock(instant, zone, words.language)} ${zone}`

/** A forecast is read by its weekday: `Thu 22 00:00 UTC`, `22日(木) 9時`. Japan's own time needs no zone in Japanese. */
function briefValidTime(instant: Instant, zone: Zone, words: DatedWords): string {
  if (needsYear(instant, words, zone)) return briefTime(instant, zone, words)
  const { language } = words
  const weekday = formatWeekday(instant, zone, language)
  const date = parseInt(formatDay(instant, zone, 'en'), 10)
  const clock = briefClock(instant, zone, language)
  if (language === 'en') return `${weekday} ${date} ${clock} ${zone}`
  return `${date}日(${weekday}) ${clock}${zone === 'JST' ? '' : ` ${zone}`}`
}

/** `22 Jan 00Z`, `1/22 9時`. */
function terseTime(instant: Instant, zone: Zone, words: DatedWords): string {
  const { language } = words
  const day = dayWords(instant, zone, words)
    .replace(/[年月]/g, '/')
    .replace('日', '')
  const hour = formatClock(instant, zone).replace(/:00$/, '')
  if (zone === 'UTC') return `${day} ${hour}Z`
  return `${day} ${language === 'ja' ? briefClock(instant, zone, language) : `${hour} ${zone}`}`
}

export interface BriefTimes {
  issue: string
  valid: string | null
}

/** For tiles and rows: a line for the issue, and one for a forecast's first valid time, each saying which it is. */
export function briefTimes(
  chart: ChartDef,
  issue: Issue,
  words: DatedWords,
  zone: Zone,
  leadHours?: number,
  /** For a compact tile. */
  isTerse = false,
): BriefTimes {
  const { t } = words
  const kind = kindOf(chart, issue)
  const at = issue.issueTimeUtc
  const time = kind === 'day' ? dayWords(at, 'UTC', words) : (isTerse ? terseTime : briefTime)(at, zone, words)
  const [first, ...later] = validTimesOf(chart, issue, leadHours)
  const validTime = isTerse ? terseTime : briefValidTime
  const valid = first === undefined ? null : t('charts.brief.valid', { time: validTime(first, zone, words) })
  return {
    issue: t(`charts.brief.${kind}`, { time }),
    valid: later.length > 0 ? t('charts.brief.moreValid', { valid, more: later.length }) : valid,
  }
}
