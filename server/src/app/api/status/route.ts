// How the database and the sources are doing, for the owner's monitor. It names nothing that is not public.
import { toIso, type StatusReply } from '@chart-viewer/core'

import { publicRoute } from '@/lib/http/route'

export const GET = publicRoute(async ({ services }) => {
  const database = (await services.isDatabaseUp()) ? 'up' : 'down'
  const charts = services.charts.status()
  return Response.json({
    ok: database === 'up' && Object.values(charts).every(({ isFailing, lateMinutes }) => !isFailing && !lateMinutes),
    serverTime: toIso(services.now()),
    demo: services.isDemo,
    database,
    pausedHosts: services.upstream.pausedHosts.map(({ host, pausedUntil }) => ({ host, until: toIso(pausedUntil) })),
    charts,
  } satisfies StatusReply)
})
