// How often a chart's source is checked: by its timetable, however many readers it has.
import {
  doublingWait,
  HOUR,
  lateAt,
  MINUTE,
  nextExpectedAt,
  spacing,
  toMillis,
  type ChartDef,
  type Issue,
} from '@chart-viewer/core'

import type { Source } from '../sources/source'
import type { ChartRecord } from './chart-record'

/** Each leaves room for the queue and the render within the promised 2 and 10 minutes. */
const OFTEN = 1.5 * MINUTE
const NOW_AND_THEN = 9.5 * MINUTE
const SELDOM = HOUR
const FIRST_RETRY = 5000
const LONGEST_WAIT = 2 * HOUR
/** An issue that can be earlier than this is not watched for all that time, but at the time that the last one came. */
const LONGEST_WATCH = 2 * HOUR

export const retryPause = (failures: number, longest = NOW_AND_THEN): number =>
  doublingWait(failures, FIRST_RETRY, longest)

type Phase = 'quiet' | 'possible' | 'expected' | 'late'

function phaseOf({ schedule }: ChartDef, { early = 0 }: Source, newest: Issue, now: number): Phase {
  // A file of unknown run is taken for the last run that was due when it was written.
  const delay = schedule.kind === 'runs' && newest.basis === 'published' ? schedule.runs[0]!.delay : 0
  const time = toMillis(newest.issueTimeUtc) - delay
  const due = nextExpectedAt(schedule, time)
  if (due === null) return 'quiet'
  if (now >= lateAt(schedule, time)!) return 'late'
  const margin = Math.min(15 * MINUTE, spacing(schedule) / 10)
  const likeTheLast = toMillis(newest.publishedAt) + spacing(schedule)
  if (now >= likeTheLast - margin && now < likeTheLast + 30 * MINUTE) return 'expected'
  const watchFrom = due - Math.max(margin, early + (early > 0 ? 5 * MINUTE : 0))
  if (now < watchFrom) return 'quiet'
  return early <= LONGEST_WATCH || now >= due - margin ? 'expected' : 'possible'
}

export interface Watched {
  chart: ChartDef
  source: Source
  record: Pick<ChartRecord, 'failuresInARow' | 'requestCount'>
  newest: Issue | undefined
  hasReaders: boolean
}

/** The time from one check to the next, as things stand now. */
export function checkInterval({ chart, source, record, newest, hasReaders }: Watched, now: number): number {
  const phase = newest ? phaseOf(chart, source, newest, now) : 'late'
  // Trouble can last for weeks, so there a check that takes more requests waits longer.
  const byCost = (interval: number): number => Math.min(interval * Math.max(1, record.requestCount), LONGEST_WAIT)
  if (record.failuresInARow > 0) {
    return retryPause(record.failuresInARow, phase === 'expected' ? OFTEN : byCost(NOW_AND_THEN))
  }
  if (phase === 'expected') return OFTEN
  if (phase === 'possible' || (source.isAmended && hasReaders)) return NOW_AND_THEN
  return phase === 'late' ? byCost(NOW_AND_THEN) : SELDOM
}
