// Uploads or downloads one of a report's files: strokes, render, thumb, base or layer.
import { digestSchema, mediaTypeOf } from '@chart-viewer/core/sync'
import * as z from 'zod/mini'

import { checked } from '@/lib/http/body'
import { readPart, readReportId, syncRoute } from '@/lib/http/sync-route'

type Params = { id: string; part: string }

const querySchema = z.object({ digest: z.optional(digestSchema) })

export const GET = syncRoute<Params>(async ({ services, space, params, query }) => {
  const part = readPart(params.part)
  const { digest } = checked(Object.fromEntries(query), querySchema)
  const { size, body } = await services.reports.download({ space, report: readReportId(params.id) }, part, digest)
  return new Response(body, { headers: { 'content-type': mediaTypeOf(part), 'content-length': String(size) } })
})

export const PUT = syncRoute<Params>(async ({ services, space, params, request }) => {
  const [report, part] = [readReportId(params.id), readPart(params.part)]
  const digest = await services.uploads.receive(space, request, (bytes) =>
    services.reports.upload({ space, report }, part, bytes),
  )
  return Response.json({ digest })
})
