// How long to wait before asking about a chart again.
import { HOUR, MINUTE, nextExpectedAt, type ChartDef, type Issue } from '@chart-viewer/core'

import { serverNow } from './serverState'

export const RETRY_WAIT = 2 * MINUTE

export function waitBeforeAsking(chart: ChartDef, issue: Issue): number {
  const expected = nextExpectedAt(chart.schedule, issue.issueTimeUtc)
  const untilDue = expected === null ? 0 : expected - serverNow()
  // Corrections and early issues keep no schedule, so even a current chart is asked about now and then.
  return untilDue > 0 ? Math.min(untilDue + 1000, HOUR / 4) : RETRY_WAIT
}
