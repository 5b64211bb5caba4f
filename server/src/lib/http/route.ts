// Wraps a route handler with the token check, error replies and the default of no caching.
import { currentServices, type Services } from '../services'
import { asInstall } from './bearer'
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

export function route<Params = unknown>(handle: Handler<Call<Params> & { installId: string }>): NextHandler<Params> {
  return publicRoute<Params>((call) =>
    asInstall(call.services, call.request.headers.get('authorization'), (installId) => handle({ ...call, installId })),
  )
}
