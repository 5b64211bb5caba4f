// When a chart's next issue is expected, and whether the one in hand is still current.
import { clamp } from './basics'
import { DAY, HOUR, MINUTE, toMillis, type Instant } from './time'

/** `at` is counted from the start of the period, and `delay` from `at` to publication. Milliseconds. */
export interface Run {
  at: number
  delay: number
}

export type Schedule =
  /** Issues carry the time of a run. Periods start at the epoch: 00:00 UTC on a Thursday. */
  | { kind: 'runs'; period: number; runs: Run[] }
  /** Issues carry their publication time, which falls near a run but on either side of it. */
  | { kind: 'releases'; period: number; runs: Run[] }
  /** Only the spacing is known. */
  | { kind: 'interval'; period: number; delay: number }
  | { kind: 'irregular' }

/** How often to ask about a chart that keeps no schedule, such as SIGMET: a warning can come at any minute. */
export const UNSCHEDULED_INTERVAL = 10 * MINUTE

export type Freshness = 'current' | 'due' | 'late'

export const hours = (whole: number, minutes = 0): number => whole * HOUR + minutes * MINUTE

export const everyHours = (step: number, first = 0): number[] =>
  Array.from({ length: 24 / step }, (_, index) => first + index * step * HOUR)

export const dailyRuns = (times: number[], delay: number): Schedule => ({
  kind: 'runs',
  period: DAY,
  runs: times.map((at) => ({ at, delay })),
})

export const dailyReleases = (times: number[]): Schedule => ({
  kind: 'releases',
  period: DAY,
  runs: times.map((at) => ({ at, delay: 0 })),
})

/** The average time from one issue to the next. */
export function spacing(schedule: Schedule): number {
  if (schedule.kind === 'irregular') return Infinity
  return schedule.kind === 'interval' ? schedule.period : schedule.period / schedule.runs.length
}

/** The latest moment at this offset into a period that is not after `time`. */
export const latestAt = (offset: number, period: number, time: number): number =>
  Math.floor((time - offset) / period) * period + offset

const firstAfter = (time: number, offset: number, period: number): number => latestAt(offset, period, time) + period

/** When the issue after this one should be out, or null where the chart keeps no schedule. */
export function nextExpectedAt(schedule: Schedule, issueTime: Instant): number | null {
  if (schedule.kind === 'irregular') return null
  const issued = toMillis(issueTime)
  if (schedule.kind === 'interval') return issued + schedule.period + schedule.delay
  const after = schedule.kind === 'releases' ? issued + spacing(schedule) / 2 : issued
  return Math.min(...schedule.runs.map(({ at, delay }) => firstAfter(after, at, schedule.period) + delay))
}

/** A source is late once the next issue is overdue by a quarter of the spacing, kept between 1 and 12 hours. */
export function lateAt(schedule: Schedule, issueTime: Instant): number | null {
  const expected = nextExpectedAt(schedule, issueTime)
  if (expected === null) return null
  return expected + clamp(spacing(schedule) / 4, HOUR, 12 * HOUR)
}

export function freshness(schedule: Schedule, issueTime: Instant, now: number): Freshness {
  if (now >= (lateAt(schedule, issueTime) ?? Infinity)) return 'late'
  return now >= (nextExpectedAt(schedule, issueTime) ?? Infinity) ? 'due' : 'current'
}

/** The first publication that the timetable promises after `now`, whatever has been issued so far. */
export function nextReleaseAfter(schedule: Schedule, now: number): number | null {
  if (schedule.kind === 'irregular' || schedule.kind === 'interval') return null
  return Math.min(...schedule.runs.map(({ at, delay }) => firstAfter(now, at + delay, schedule.period)))
}
