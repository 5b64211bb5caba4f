// Joins an install to a sync key, or deletes the key's cloud copy.
import { joinRequestSchema, SYNC_LIMITS } from '@chart-viewer/core/sync'

import { readJson } from '@/lib/http/body'
import { route } from '@/lib/http/route'
import { readCaller } from '@/lib/http/sync-route'

export const PUT = route(async (call) => {
  const { create } = await readJson(call.request, SYNC_LIMITS.recordBytes, joinRequestSchema)
  await call.services.syncAccess.join(readCaller(call), create)
  return Response.json({ ok: true })
})

export const DELETE = route(async (call) => {
  await call.services.syncAccess.erase(readCaller(call))
  return Response.json({ ok: true })
})
