// Routes /api, open to any origin: callers prove themselves by a header, never by a cookie.
import type { IncomingMessage, RequestListener, ServerResponse } from 'node:http'

import { ApiError } from '../lib/errors'
import { asInstall } from '../lib/http/bearer'
import { findBusyRoute, jsonReply, type Reply } from '../lib/http/busy-routes'
import { stampClientAddress } from '../lib/http/client-address'
import { errorBody, statusOf } from '../lib/http/refusal'
import type { Services } from '../lib/services'
import type { NextRoutes } from './next-routes'

const PREFLIGHT = {
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, *',
  'access-control-max-age': '86400',
}

/** Next.js would answer a malformed path with a page of its own. */
function decoded(path: string): string {
  try {
    return decodeURIComponent(path)
  } catch {
    throw new ApiError('bad_request', 'The path has a malformed percent escape.')
  }
}

function send(response: ServerResponse, status: number, { headers, body }: Reply): void {
  response.writeHead(status, { ...headers, 'content-length': Buffer.byteLength(body) }).end(body)
}

export function api(services: Services, nextRoutes: NextRoutes, trustedProxies: number): RequestListener {
  async function answer(request: IncomingMessage, response: ServerResponse, path: string): Promise<void> {
    const route = findBusyRoute(request.method, decoded(path))
    if (route) {
      const query = new URLSearchParams(request.url!.slice(path.length))
      return send(response, 200, await asInstall(services, request.headers.authorization, () => route(services, query)))
    }
    stampClientAddress(request, trustedProxies)
    return nextRoutes(request, response)
  }

  return (request, response) => {
    response.setHeader('access-control-allow-origin', '*')
    response.setHeader('access-control-expose-headers', '*')
    if (request.method === 'OPTIONS') return void response.writeHead(204, PREFLIGHT).end()
    const path = request.url!.split('?', 1)[0]!
    answer(request, response, path).catch((error: unknown) => {
      const body = errorBody(error, `${request.method} ${path}`)
      if (response.headersSent) return void response.destroy()
      send(response, statusOf(body), jsonReply(body))
    })
  }
}
