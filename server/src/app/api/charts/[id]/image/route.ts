// One issue's picture, with the issue that it shows.
import { DEMO_HEADER, ISSUE_HEADER } from '@chart-viewer/core'

import { readChart, readSize, readTime } from '@/lib/http/chart-params'
import { route } from '@/lib/http/route'

export const GET = route<{ id: string }>(async ({ params, query, services }) => {
  const feed = services.charts.feed(readChart(params.id))
  const wanted = {
    time: readTime(query.get('time')),
    size: readSize(query.get('size')),
    revision: query.get('revision') ?? undefined,
  }
  const { issue, bytes } = await feed.image(wanted)
  return new Response(bytes as Uint8Array<ArrayBuffer>, {
    headers: {
      'content-type': wanted.size === 'thumb' ? 'image/webp' : 'image/png',
      'cache-control': wanted.revision === issue.revision ? 'public, max-age=31536000, immutable' : 'no-store',
      [ISSUE_HEADER]: JSON.stringify(issue),
      [DEMO_HEADER]: String(services.isDemo),
    },
  })
})
