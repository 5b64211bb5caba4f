// A chart's issues, newest first.
import { toIso, type TimesReply } from '@chart-viewer/core'

import { readChart } from '@/lib/http/chart-params'
import { route } from '@/lib/http/route'

export const GET = route<{ id: string }>(async ({ params, services }) => {
  const issues = await services.charts.times(readChart(params.id))
  return Response.json({ serverTime: toIso(services.now()), demo: services.isDemo, issues } satisfies TimesReply)
})
