// The newest issue of several charts, keyed by the ids as they were given: Home's one call.
import { toIso, type LatestEntry, type LatestReply } from '@chart-viewer/core'

import { findPictureChart, readIds, unknownChart } from '@/lib/http/chart-params'
import { errorBody } from '@/lib/http/refusal'
import { route } from '@/lib/http/route'

export const GET = route(async ({ query, services }) => {
  const ids = readIds(query.get('ids'))
  const latest = await services.charts.latest(ids.flatMap((id) => findPictureChart(id) ?? []))
  const entryOf = (id: string): LatestEntry =>
    latest.get(findPictureChart(id)?.id ?? '') ?? errorBody(unknownChart(id), id)
  const charts = Object.fromEntries(ids.map((id) => [id, entryOf(id)]))
  return Response.json({ serverTime: toIso(services.now()), demo: services.isDemo, charts } satisfies LatestReply)
})
