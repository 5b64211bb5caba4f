// Which run of a chart the timetable says is out, for a screen that has not heard from the server.
import type { ChartDef } from './catalogue/chart'
import { latestAt } from './schedule'

/** A chart's present run in epoch milliseconds, or null where its issues carry none to add a lead to. */
export type RunOf = (chart: ChartDef) => number | null

export function scheduledRun({ schedule, timeBasis, isWholeDay }: ChartDef, now: number): number | null {
  if (timeBasis !== 'base' || isWholeDay) return null
  if (schedule.kind === 'interval') return latestAt(0, schedule.period, now - schedule.delay)
  if (schedule.kind !== 'runs') return null
  return schedule.runs.reduce((last, { at, delay }) => Math.max(last, latestAt(at, schedule.period, now - delay)), 0)
}
