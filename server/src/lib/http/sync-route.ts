// Wraps the report routes with the checks of plan, key and rate, and reads their parameters.
import { ENTITLEMENT_HEADER, REPORT_PARTS, SYNC_KEY_HEADER, type ReportPart } from '@chart-viewer/core/sync'
import { readRecoveryCode } from '@chart-viewer/core/syncKey'
import * as z from 'zod/mini'

import { ApiError } from '../errors'
import type { Caller } from '../sync/access'
import { clientAddress } from './client-address'
import { route, type Call } from './route'

export function readCaller({ request, installId }: { request: Request; installId: string }): Caller {
  const key = readRecoveryCode(request.headers.get(SYNC_KEY_HEADER) ?? '')
  if (!key) throw new ApiError('bad_request', `${SYNC_KEY_HEADER} must hold a sync key of 24 letters and digits.`)
  return { key, installId, address: clientAddress(request), proofOfPlan: request.headers.get(ENTITLEMENT_HEADER) }
}

export const syncRoute = <Params = unknown>(
  handle: (call: Call<Params> & { space: string }) => Promise<Response>,
): ReturnType<typeof route<Params>> =>
  route<Params>(async (call) => handle({ ...call, space: await call.services.syncAccess.enter(readCaller(call)) }))

export function readReportId(id: string): string {
  if (z.validate(z.uuid(), id)) return id
  throw new ApiError('bad_request', "A report's id must be a UUID.")
}

export function readPart(name: string): ReportPart {
  const part = REPORT_PARTS.find((known) => known === name)
  if (part) return part
  throw new ApiError('not_found', `A report's files are ${REPORT_PARTS.join(', ')}.`)
}
