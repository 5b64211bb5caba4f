// Wraps a route handler with the token check, error replies and the default of no caching.
import { ApiError } from '../errors'
import { currentServices, type Services } from '../services'
import { errorBody, statusOf } from './refusal'

export interface Call<Params> {
  request: Request
  params: Params
  query: URLSearchParams
  services: Services
}

type Handler<Input> = (call: Input) => Response | Promise<Response>
type NextHandler<Params> = (request: Request, context: { params: Promise<Params> }) => Promise<Response>

/** A route that needs no token. */
export function publicRoute<Params = unknown>(handle: Handler<Call<Params>>): NextHandler<Params> {
  return async (request, context) => {
    const { pathname, searchParams: query } = new URL(request.url)
    let response: Response
    try {
      response = await handle({ request, params: await context.params, query, services: currentServices() })
    } catch (error) {
      const body = errorBody(error, `${request.method} ${pathname}`)
      response = Response.json(body, { status: statusOf(body) })
    }
    if (!response.headers.has('cache-control')) response.headers.set('cache-control', 'no-store')
    return response
  }
}

function installOf({ request, services }: Call<unknown>): string {
  const token = /^Bearer +(\S+)$/i.exec(request.headers.get('authorization') ?? '')?.[1]
  if (!token) throw new ApiError('unauthorized', 'The bearer token is missing. Get one from POST /api/installs.')
  const installId = services.tokens.verify(token)
  if (!installId) throw new ApiError('unauthorized', 'The token is not valid here. Get one from POST /api/installs.')
  return installId
}

/** What succeeds is answered from a cache or bounded by a quota, so only an install's failures are counted. */
export function route<Params = unknown>(handle: Handler<Call<Params> & { installId: string }>): NextHandler<Params> {
  return publicRoute<Params>(async (call) => {
    const installId = installOf(call)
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
