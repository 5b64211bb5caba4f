// What every kind of source provides: which issues there are, and the files of each.
import { createHash } from 'node:crypto'

import { toIso, type Issue } from '@chart-viewer/core'

import type { RenderJob } from '../render/job'
import type { Errand } from '../upstream/errand'
import type { Upstream } from '../upstream/upstream'

export interface Visit {
  upstream: Upstream
  errand: Errand
  now: number
}

export interface Fetched {
  /** What the files turned out to be. An overwritten address can have moved on since it was listed. */
  issue: Issue
  job: RenderJob
}

export interface Listed {
  issue: Issue
  fetch: (visit: Visit) => Promise<Fetched>
  /** A surface chart's index picture. */
  fetchSmall?: (visit: Visit) => Promise<RenderJob>
  /** A lesser picture of the same issue, to serve while `fetch` fails. */
  fetchFallback?: (visit: Visit) => Promise<RenderJob>
}

export interface Source {
  kind: 'index' | 'slot' | 'fixed' | 'probe'
  /** For the docs, with the parts that vary in braces. */
  address: string
  /** In any order. Finding nothing is an empty list or a `not_published` error. */
  list: (visit: Visit) => Promise<Listed[]>
}

/** `identity` is whatever changes when the picture does. */
export const issueOf = (time: number, published: number, identity: unknown): Issue => ({
  issueTimeUtc: toIso(time),
  publishedAt: toIso(published),
  revision: createHash('sha256')
    .update(JSON.stringify([time, identity]))
    .digest('hex')
    .slice(0, 16),
})

/** Newest first. Where a time appears twice, the later publication is a correction and wins. */
export function newestFirst(listed: Listed[]): Listed[] {
  const sortKey = ({ issue }: Listed): string => issue.issueTimeUtc + issue.publishedAt
  return listed
    .toSorted((a, b) => sortKey(b).localeCompare(sortKey(a)))
    .filter(({ issue }, index, sorted) => issue.issueTimeUtc !== sorted[index - 1]?.issue.issueTimeUtc)
}
