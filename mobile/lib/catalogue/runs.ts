// The present run of the charts whose valid times the catalogue gives.
import { issueTimes, MINUTE, toMillis, type ChartDef } from '@chart-viewer/core'
import { scheduledRun, type RunOf } from '@chart-viewer/core/runs'

import { useLatestIssues } from '@/lib/charts/issues'
import { useByServerTime } from '@/lib/charts/serverState'

export const useServerMinute = (): number => useByServerTime((now) => Math.floor(now / MINUTE) * MINUTE)

interface Runs {
  /** As the server has it, or else by the timetable. */
  runOf: RunOf
  /** The server has answered for every chart. */
  isConfirmed: boolean
  /** A chart is earlier or later than its timetable says. */
  isOffTimetable: boolean
}

export function useRuns(charts: ChartDef[]): Runs {
  const now = useServerMinute()
  const latest = useLatestIssues(charts.map(({ id }) => id))
  const runOf: RunOf = (chart) => {
    const issue = latest[chart.id]
    if (!issue) return scheduledRun(chart, now)
    return issueTimes(chart, issue).basis === 'base' ? toMillis(issue.issueTimeUtc) : null
  }
  return {
    runOf,
    isConfirmed: charts.every(({ id }) => latest[id]),
    isOffTimetable: charts.some((chart) => runOf(chart) !== scheduledRun(chart, now)),
  }
}
