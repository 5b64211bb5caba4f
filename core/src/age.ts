// Whether an issue is too old to be taken for today's, judged by the clock alone.
import type { ChartDef } from './catalogue/chart'
import { issueTimes, type Issue } from './issue'
import { panelTimes } from './panelTimes'
import { nextExpectedAt, nextReleaseAfter, type Schedule } from './schedule'
import { DAY, HOUR, MINUTE, toMillis } from './time'

export interface Age {
  /** `expired` is counted from a forecast's last valid time, and `old` from the issue's own time. */
  kind: 'expired' | 'old'
  /** Whole units, rounded down, and at least one. */
  count: number
  unit: 'minute' | 'hour' | 'day'
}

/** The end of the last time that a forecast is valid for. Null for an analysis, and where that time is not known. */
function expiresAt(chart: ChartDef, issue: Issue): number | null {
  const ends = [...issueTimes(chart, issue).valid.map(toMillis), ...panelTimes(chart, issue).map(({ to }) => to)]
  const last = Math.max(...ends)
  return last > toMillis(issue.issueTimeUtc) ? last : null
}

/** When the timetable has put out two later issues. A chart that has no timetable is given a day. */
export function twiceReplacedAt(schedule: Schedule, issueTime: string): number {
  const next = nextExpectedAt(schedule, issueTime)
  if (next === null) return toMillis(issueTime) + DAY
  return schedule.kind === 'interval' ? next + schedule.period : (nextReleaseAfter(schedule, next) ?? next)
}

function inUnits(span: number): Pick<Age, 'count' | 'unit'> {
  if (span >= 2 * DAY) return { count: Math.floor(span / DAY), unit: 'day' }
  if (span >= HOUR) return { count: Math.floor(span / HOUR), unit: 'hour' }
  return { count: Math.max(1, Math.floor(span / MINUTE)), unit: 'minute' }
}

/** Null while the issue has neither expired nor been replaced twice. */
export function ageOf(chart: ChartDef, issue: Issue, now: number): Age | null {
  const expiry = expiresAt(chart, issue)
  if (expiry !== null && now > expiry) return { kind: 'expired', ...inUnits(now - expiry) }
  if (now < twiceReplacedAt(chart.schedule, issue.issueTimeUtc)) return null
  return { kind: 'old', ...inUnits(now - toMillis(issue.issueTimeUtc)) }
}
