// All the charts' feeds, and the answer to Home's one call.
import type { ChartDef, LatestEntry } from '@chart-viewer/core'
import pLimit from 'p-limit'

import { readChart } from '../http/chart-params'
import { errorBody } from '../http/refusal'
import { waitAtMost } from '../wait'
import { Feed, type FeedParts } from './feed'
import { Turns } from './turns'

/** Leaves room to answer within a second. */
const LATEST_WAIT = 700
const PREPARED_AT_ONCE = 3

function latestOf(feed: Feed): LatestEntry {
  feed.prepareNewest()
  return feed.issues[0] ?? (feed.failure ? errorBody(feed.failure, feed.chart.id) : { pending: true })
}

export class Charts {
  private readonly feeds = new Map<string, Feed>()
  private readonly parts: FeedParts

  constructor(parts: Omit<FeedParts, 'ahead' | 'turns'>) {
    this.parts = { ...parts, ahead: pLimit(PREPARED_AT_ONCE), turns: new Turns() }
  }

  /** The feeds that readers have asked for since the server started. */
  get asked(): Feed[] {
    return [...this.feeds.values()]
  }

  feed(chart: ChartDef): Feed {
    const feed = this.feeds.get(chart.id) ?? new Feed(chart, this.parts)
    this.feeds.set(chart.id, feed)
    feed.askedAt = this.parts.now()
    return feed
  }

  /** Keyed by the ids as they were given. */
  async latest(ids: string[]): Promise<Record<string, LatestEntry>> {
    const renewals: Promise<void>[] = []
    const answers = ids.map((id): (() => LatestEntry) => {
      try {
        const feed = this.feed(readChart(id))
        const renewal = feed.renewList()
        if (renewal) renewals.push(renewal.then(() => feed.prepareNewest()))
        return () => latestOf(feed)
      } catch (error) {
        return () => errorBody(error, 'The latest issues')
      }
    })
    if (renewals.length > 0) await waitAtMost(LATEST_WAIT, Promise.all(renewals))
    return Object.fromEntries(ids.map((id, index) => [id, answers[index]!()]))
  }
}
