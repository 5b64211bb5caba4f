// The two routes that take nearly all requests. Next.js spends several times longer on a request than their answers
// take, so the launcher calls them itself.
import { DEMO_HEADER, ISSUE_HEADER, toIso, type LatestReply } from '@chart-viewer/core'

import type { Services } from '../services'
import { readChart, readIds, readSize, readTime } from './chart-params'

export interface Reply {
  headers: Record<string, string>
  body: Buffer | string
}

type BusyRoute = (services: Services, query: URLSearchParams) => Promise<Reply>

export const jsonReply = (value: unknown): Reply => ({
  headers: { 'content-type': 'application/json', 'cache-control': 'no-store' },
  body: JSON.stringify(value),
})

/** The newest issue of several charts: Home's one call. */
const latest: BusyRoute = async (services, query) => {
  const charts = await services.charts.latest(readIds(query.get('ids')))
  return jsonReply({ serverTime: toIso(services.now()), demo: services.isDemo, charts } satisfies LatestReply)
}

/** One issue's picture, with the issue that it shows. */
const pictureOf =
  (id: string): BusyRoute =>
  async (services, query) => {
    const feed = services.charts.feed(readChart(id))
    const wanted = {
      time: readTime(query.get('time')),
      size: readSize(query.get('size')),
      revision: query.get('revision') ?? undefined,
    }
    const { issue, bytes } = await feed.image(wanted)
    const headers = {
      'content-type': wanted.size === 'thumb' ? 'image/webp' : 'image/png',
      'cache-control': wanted.revision === issue.revision ? 'public, max-age=31536000, immutable' : 'no-store',
      [ISSUE_HEADER]: JSON.stringify(issue),
      [DEMO_HEADER]: String(services.isDemo),
    }
    return { headers, body: bytes }
  }

export function findBusyRoute(method: string | undefined, path: string): BusyRoute | undefined {
  if (method !== 'GET' && method !== 'HEAD') return undefined
  if (path === '/api/charts/latest') return latest
  const id = /^\/api\/charts\/([^/]+)\/image$/.exec(path)?.[1]
  return id ? pictureOf(id) : undefined
}
