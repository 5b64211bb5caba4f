// GET /api/charts/{id}/image: one issue's picture, with the issue that it shows. Most requests are for pictures, and
// Next.js spends several times longer on one than its answer takes, so the launcher calls this route itself.
import type { IncomingMessage, ServerResponse } from 'node:http'

import { DEMO_HEADER, ISSUE_HEADER } from '@chart-viewer/core'

import type { Services } from '../services'
import { asInstall } from './bearer'
import { readChart, readSize, readTime } from './chart-params'

export const PICTURE_PATH = /^\/api\/charts\/([^/]+)\/image\/?$/

interface PictureCall {
  request: IncomingMessage
  id: string
  query: URLSearchParams
  services: Services
}

export const sendPicture = ({ request, id, query, services }: PictureCall, response: ServerResponse): Promise<void> =>
  asInstall(services, request.headers.authorization, async () => {
    const feed = services.charts.feed(readChart(id))
    const wanted = {
      time: readTime(query.get('time')),
      size: readSize(query.get('size')),
      revision: query.get('revision') ?? undefined,
    }
    const { issue, bytes } = await feed.image(wanted)
    response.writeHead(200, {
      'content-type': wanted.size === 'thumb' ? 'image/webp' : 'image/png',
      'content-length': bytes.length,
      'cache-control': wanted.revision === issue.revision ? 'public, max-age=31536000, immutable' : 'no-store',
      [ISSUE_HEADER]: JSON.stringify(issue),
      [DEMO_HEADER]: String(services.isDemo),
    })
    response.end(bytes)
  })
