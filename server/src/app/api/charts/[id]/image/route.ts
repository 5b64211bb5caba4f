// One issue's picture, with the issue that it shows.
import { DEMO_HEADER, ISSUE_HEADER } from '@chart-viewer/core'

import { readChart, readSize, readTime } from '@/lib/http/chart-params'
import { resumableReply } from '@/lib/http/resumable'
import { route } from '@/lib/http/route'

export const GET = route<{ id: string }>(async ({ request, params, query, services }) => {
  const chart = readChart(params.id)
  const [time, size] = [readTime(query.get('time')), readSize(query.get('size'))]
  const revision = query.get('revision') ?? undefined
  const { issue, bytes } = await services.charts.image(chart, { time, size, revision })
  const headers = {
    'content-type': size === 'thumb' ? 'image/webp' : 'image/png',
    'cache-control': revision === issue.revision ? 'public, max-age=31536000, immutable' : 'no-store',
    [ISSUE_HEADER]: JSON.stringify(issue),
    [DEMO_HEADER]: String(services.isDemo),
  }
  return resumableReply(request, bytes, headers, revision !== undefined && revision !== issue.revision)
})
