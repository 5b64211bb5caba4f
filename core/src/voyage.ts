// The charts that reach to the end of a voyage.
import { findChart } from './catalogue'
import type { ChartDef } from './catalogue/chart'
import { stepsOf } from './catalogue/series'
import { scheduledRun } from './runs'
import { spacing } from './schedule'
import { DAY, HOUR } from './time'

const lastLead = ({ leadHours }: ChartDef): number => Math.max(0, ...leadHours) * HOUR

/** How far ahead a chart still reaches just before its next issue, when its run is at its oldest. */
function leastReach(chart: ChartDef): number {
  const { schedule } = chart
  const delay = 'runs' in schedule ? Math.max(...schedule.runs.map((run) => run.delay)) : 0
  return lastLead(chart) - delay - spacing(schedule)
}

const seriesOf = (id: string): ChartDef[] => [findChart(id)].flatMap((chart) => (chart ? stepsOf(chart) : []))

/** The forecasters' surface charts, then the model's, up to the first that covers these days at any hour of any day. */
export function surfaceChartsFor(days: number): ChartDef[] {
  const drawn = seriesOf('asas')
  const all = [...drawn, ...seriesOf('feas50').filter((chart) => drawn.every((one) => lastLead(chart) > lastLead(one)))]
  const last = all.findIndex((chart) => leastReach(chart) >= days * DAY)
  return last < 0 ? all : all.slice(0, last + 1)
}

/** When the run that the timetable has out now is last valid. */
export function lastValidTime(chart: ChartDef, now: number): number | undefined {
  const run = scheduledRun(chart, now)
  return run === null ? undefined : run + lastLead(chart)
}
