// Reads, stores or deletes one report.
import { lineageSchema, SYNC_LIMITS, syncedReportSchema } from '@chart-viewer/core/sync'

import { ApiError } from '@/lib/errors'
import { checked, readJson } from '@/lib/http/body'
import { readReportId, syncRoute } from '@/lib/http/sync-route'

type Params = { id: string }

export const GET = syncRoute<Params>(async ({ services, space, params }) =>
  Response.json(await services.reports.read(space, readReportId(params.id))),
)

export const PUT = syncRoute<Params>(async ({ services, space, params, request }) => {
  const report = await readJson(request, SYNC_LIMITS.recordBytes, syncedReportSchema)
  if (report.content.id !== params.id) throw new ApiError('bad_request', 'content.id is not the id in the path.')
  await services.reports.store(space, report)
  return Response.json({ ok: true })
})

export const DELETE = syncRoute<Params>(async ({ services, space, params, query }) => {
  const lineage = { revision: query.get('revision'), ancestors: query.get('ancestors')?.split(',') }
  await services.reports.store(space, {
    ...checked(lineage, lineageSchema),
    id: readReportId(params.id),
    deleted: true,
  })
  return Response.json({ ok: true })
})
