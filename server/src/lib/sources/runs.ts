// Which run a file is of, where its address does not say. A timetable is a guess, so in doubt the answer is none.
import { hours, latestAt, MINUTE, type Run } from '@chart-viewer/core'

import { writtenAt, type SeenFile } from './source-reader'

/** A long delay is often only known as a bound, as FEAS's is. No chart is held to more than the model's own half. */
const LONGEST_EARLIEST = hours(1, 48)
const [LITTLE_EARLY, LITTLE_LATE] = [10 * MINUTE, 30 * MINUTE]

/** How soon after its hour a run can be out. */
export const earliestOf = ({ delay }: Run): number => Math.min(delay / 2, LONGEST_EARLIEST)

/** Where a moment falls in a run's timetable. `run` is the last run hour that is not after it. */
export interface Timing {
  run: number
  phase: 'tooSoon' | 'early' | 'onTime' | 'late'
}

export function timingOf(written: number, timetable: Run, period: number): Timing {
  const run = latestAt(timetable.at, period, written)
  const lateness = written - run - timetable.delay
  if (written - run < earliestOf(timetable)) return { run, phase: 'tooSoon' }
  return { run, phase: lateness < -LITTLE_EARLY ? 'early' : lateness <= LITTLE_LATE ? 'onTime' : 'late' }
}

/** `Last-Modified` alone can be a redeploy's. It is the file's own if other bytes were there after the run's hour. */
const isOwnTime = (file: SeenFile, run: number): boolean => file.stated != null || (file.replacedAfter ?? 0) > run

/** The run whose file this is, or null. A header that may be a redeploy's counts only in the `believed` phases. */
export function runOf(file: SeenFile, timetable: Run, period: number, believed: Timing['phase'][]): number | null {
  const { run, phase } = timingOf(writtenAt(file), timetable, period)
  return (isOwnTime(file, run) ? phase !== 'tooSoon' : believed.includes(phase)) ? run : null
}
