// Times as readers see them: always with the date, in UTC and JST, whatever the device's zone.
import type { Language } from './language'

export const MINUTE = 60_000
export const HOUR = 60 * MINUTE
export const DAY = 24 * HOUR

export type Zone = 'UTC' | 'JST'
/** An ISO string or epoch milliseconds. */
export type Instant = string | number

// Japan keeps no daylight saving, so a fixed offset is exact.
const OFFSET: Record<Zone, number> = { UTC: 0, JST: 9 * HOUR }
const MONTHS = 'Jan Feb Mar Apr May Jun Jul Aug Sep Oct Nov Dec'.split(' ')
const WEEKDAYS: Record<Language, string[]> = { en: 'Sun Mon Tue Wed Thu Fri Sat'.split(' '), ja: [...'日月火水木金土'] }

export const toMillis = (instant: Instant): number => new Date(instant).getTime()
export const toIso = (instant: Instant): string => new Date(instant).toISOString()

const wallClock = (instant: Instant, zone: Zone): Date => new Date(toMillis(instant) + OFFSET[zone])

/** `YYYYMMDDHHmmss` on the zone's wall clock. */
export const toDigits = (instant: Instant, zone: Zone = 'UTC'): string =>
  wallClock(instant, zone).toISOString().replace(/\D/g, '').slice(0, 14)

export const formatClock = (instant: Instant, zone: Zone): string =>
  wallClock(instant, zone).toISOString().slice(11, 16)

export function formatDay(instant: Instant, zone: Zone, language: Language): string {
  const wall = wallClock(instant, zone)
  return language === 'ja'
    ? `${wall.getUTCMonth() + 1}月${wall.getUTCDate()}日`
    : `${wall.getUTCDate()} ${MONTHS[wall.getUTCMonth()]}`
}

export const formatWeekday = (instant: Instant, zone: Zone, language: Language): string =>
  WEEKDAYS[language][wallClock(instant, zone).getUTCDay()] ?? ''

/** `21 Jan 00:00 UTC` */
export const formatInZone = (instant: Instant, zone: Zone, language: Language): string =>
  `${formatDay(instant, zone, language)} ${formatClock(instant, zone)} ${zone}`

/** `21 Jan 00:00 UTC (09:00 JST)`. JST carries its own date where that differs. */
export function formatTime(instant: Instant, language: Language): string {
  const sameDay = formatDay(instant, 'UTC', language) === formatDay(instant, 'JST', language)
  const japan = sameDay ? `${formatClock(instant, 'JST')} JST` : formatInZone(instant, 'JST', language)
  return `${formatInZone(instant, 'UTC', language)} (${japan})`
}

const withYear = (written: string, instant: Instant, language: Language): string => {
  const year = wallClock(instant, 'UTC').getUTCFullYear()
  return language === 'ja' ? `${year}年${written}` : written.replace(/^\d+ \w+/, `$& ${year}`)
}

/** For what outlives the week, such as reports and exports: `21 Jan 2026 00:00 UTC (09:00 JST)`. */
export const formatTimeWithYear = (instant: Instant, language: Language): string =>
  withYear(formatTime(instant, language), instant, language)

/** `21 Jan 2026`, for a chart of a whole day. */
export const formatDayWithYear = (instant: Instant, language: Language): string =>
  withYear(formatDay(instant, 'UTC', language), instant, language)

/** Separate instants, each date written once: `21 Jan 06:00, 12:00 · 22 Jan 00:00 UTC`. */
export function formatInstants(instants: Instant[], zone: Zone, language: Language): string {
  const clocksByDay = new Map<string, string[]>()
  for (const instant of instants) {
    const day = formatDay(instant, zone, language)
    clocksByDay.set(day, [...(clocksByDay.get(day) ?? []), formatClock(instant, zone)])
  }
  const days = [...clocksByDay].map(([day, clocks]) => `${day} ${clocks.join(language === 'ja' ? '、' : ', ')}`)
  return `${days.join(' · ')} ${zone}`
}
