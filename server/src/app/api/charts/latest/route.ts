// The newest issue of several charts: Home's one call.
import { toIso, type LatestReply } from '@chart-viewer/core'

import { readIds } from '@/lib/http/chart-params'
import { route } from '@/lib/http/route'

export const GET = route(async ({ query, services }) => {
  const charts = await services.charts.latest(readIds(query.get('ids')))
  return Response.json({ serverTime: toIso(services.now()), demo: services.isDemo, charts } satisfies LatestReply)
})
