// Renews the charts that were asked for lately as they fall due, one at a time, so that no reader waits for a render.
import { setTimeout as sleep } from 'node:timers/promises'

import { DAY, freshness, MINUTE, type Freshness } from '@chart-viewer/core'

import type { Charts } from './charts'
import type { Feed } from './feed'

const ASKED_LATELY = 2 * DAY
const LOOK_EVERY = 1000
/** A current chart is still looked at now and then, for corrections and for charts that keep no schedule. */
const RENEW_AFTER: Record<Freshness, number> = { due: 2 * MINUTE, late: 15 * MINUTE, current: 60 * MINUTE }

type Watched = Pick<Feed, 'chart' | 'issues' | 'askedAt' | 'listAge'>

export function needsRenewal({ chart, issues: [newest], askedAt, listAge }: Watched, now: number): boolean {
  if (now - askedAt > ASKED_LATELY) return false
  if (!newest) return listAge > RENEW_AFTER.late
  const state = freshness(chart.schedule, newest.issueTimeUtc, now)
  const fellDueSinceListed =
    state !== 'current' && freshness(chart.schedule, newest.issueTimeUtc, now - listAge) === 'current'
  return fellDueSinceListed || listAge > RENEW_AFTER[state]
}

export async function refreshInBackground(charts: Charts, now: () => number, stop: AbortSignal): Promise<void> {
  while (!stop.aborted) {
    await sleep(LOOK_EVERY, undefined, { ref: false })
    for (const feed of charts.asked) {
      if (!stop.aborted && needsRenewal(feed, now())) await feed.refreshInBackground()
    }
  }
}
