// Uploads or downloads one of a report's files: strokes, render, thumb, base or layer.
import { digestSchema, mediaTypeOf, SYNC_LIMITS } from '@chart-viewer/core/sync'
import * as z from 'zod/mini'

import { checked, readBytes } from '@/lib/http/body'
import { readPart, readReportId, syncRoute } from '@/lib/http/sync-route'

type Params = { id: string; part: string }

const querySchema = z.object({ digest: z.optional(digestSchema) })

export const GET = syncRoute<Params>(async ({ services, space, params, query }) => {
  const part = readPart(params.part)
  const { digest } = checked(Object.fromEntries(query), querySchema)
  const bytes = await services.reports.download({ space, report: readReportId(params.id) }, part, digest)
  return new Response(bytes as Uint8Array<ArrayBuffer>, { headers: { 'content-type': mediaTypeOf(part) } })
})

export const PUT = syncRoute<Params>(async ({ services, space, params, request }) => {
  const [report, part] = [readReportId(params.id), readPart(params.part)]
  const bytes = await readBytes(request, SYNC_LIMITS.fileBytes)
  return Response.json({ digest: await services.reports.upload({ space, report }, part, bytes) })
})
