// How the database and the sources are doing, for the owner's monitor. It names nothing that is not public.
import { toIso, type StatusReply } from '@chart-viewer/core'

import { publicRoute } from '@/lib/http/route'

export const GET = publicRoute(async ({ services }) => {
  const { database, sync } = await services.storageState()
  const charts = services.charts.status()
  return Response.json({
    ok:
      database === 'up' &&
      sync === 'up' &&
      Object.values(charts).every((chart) => !chart.isFailing && !chart.lateMinutes && !chart.isOffFrame),
    serverTime: toIso(services.now()),
    demo: services.isDemo,
    database,
    sync,
    pausedHosts: services.upstream.pausedHosts.map(({ host, pausedUntil }) => ({ host, until: toIso(pausedUntil) })),
    charts,
  } satisfies StatusReply)
})
