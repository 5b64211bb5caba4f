// Wraps a route handler with the token check, error replies and the default of no caching.
import { ERROR_STATUS, type ErrorCode } from '@chart-viewer/core'

import { isStoreFailure } from '../db/failure'
import { ApiError, isApiError } from '../errors'
import { logFailure } from '../log'
import { currentServices, type Services } from '../services'

export interface Call<Params> {
  request: Request
  params: Params
  query: URLSearchParams
  services: Services
}

type Handler<Input> = (call: Input) => Response | Promise<Response>
type NextHandler<Params> = (request: Request, context: { params: Promise<Params> }) => Promise<Response>

const errorReply = (code: ErrorCode, message: string): Response =>
  Response.json({ error: { code, message } }, { status: ERROR_STATUS[code] })

function replyToFailure(error: unknown, what: string): Response {
  if (isApiError(error)) return errorReply(error.code, error.message)
  logFailure(what, error)
  return isStoreFailure(error)
    ? errorReply('store_unavailable', 'The database is full or not answering. Try again shortly.')
    : errorReply('internal', 'The server failed. Its log has the cause.')
}

/** A route that needs no token. */
export function publicRoute<Params = unknown>(handle: Handler<Call<Params>>): NextHandler<Params> {
  return async (request, context) => {
    const { pathname, searchParams: query } = new URL(request.url)
    let response: Response
    try {
      response = await handle({ request, params: await context.params, query, services: currentServices() })
    } catch (error) {
      response = replyToFailure(error, `${request.method} ${pathname}`)
    }
    if (!response.headers.has('cache-control')) response.headers.set('cache-control', 'no-store')
    return response
  }
}

export function route<Params = unknown>(handle: Handler<Call<Params> & { installId: string }>): NextHandler<Params> {
  return publicRoute<Params>(async (call) => {
    const token = /^Bearer +(\S+)$/i.exec(call.request.headers.get('authorization') ?? '')?.[1]
    if (!token) throw new ApiError('unauthorized', 'The bearer token is missing. Get one from POST /api/installs.')
    const installId = call.services.tokens.verify(token)
    if (!installId) throw new ApiError('unauthorized', 'The token is not valid here. Get one from POST /api/installs.')
    // What succeeds is answered from a cache or bounded by a quota, so only failures are counted.
    const { failures } = call.services.limits
    await failures.check(installId)
    try {
      return await handle({ ...call, installId })
    } catch (error) {
      await failures.count(installId)
      throw error
    }
  })
}
