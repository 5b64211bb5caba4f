// Hands /api to Next.js, open to any origin: callers prove themselves by a header, never by a cookie.
import type { RequestListener } from 'node:http'

import { stampClientAddress } from '../lib/http/client-address'
import type { ErrorBody } from '../lib/http/refusal'
import { keepContentLength } from '../lib/http/resumable'
import { logFailure } from '../lib/log'
import { SERVER_ROOT } from '../lib/paths'

const PREFLIGHT = {
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, range, if-range, *',
  'access-control-max-age': '86400',
}
const MALFORMED: ErrorBody = { error: { code: 'bad_request', message: 'The path has a malformed percent escape.' } }

/** Next.js would answer a malformed path with a page of its own. */
function isMalformed(path: string): boolean {
  try {
    return !decodeURIComponent(path)
  } catch {
    return true
  }
}

/** With `isReloading`, the routes are compiled from their source as they are asked for. */
export async function startApi(trustedProxies: number, isReloading: boolean): Promise<RequestListener> {
  Object.assign(process.env, { NODE_ENV: isReloading ? 'development' : 'production', NEXT_TELEMETRY_DISABLED: '1' })
  const { default: next } = await import('next')
  const app = next({ dir: SERVER_ROOT, dev: isReloading, quiet: true })
  // Even when quiet, Next.js reports how long its config took to load.
  const { log } = console
  console.log = (): void => {}
  await app.prepare().finally(() => (console.log = log))
  const handle = app.getRequestHandler()

  return (request, response) => {
    response.setHeader('access-control-allow-origin', '*')
    response.setHeader('access-control-expose-headers', '*')
    if (request.method === 'OPTIONS') return void response.writeHead(204, PREFLIGHT).end()
    if (isMalformed(request.url!.split('?', 1)[0]!)) {
      return void response.writeHead(400, { 'content-type': 'application/json' }).end(JSON.stringify(MALFORMED))
    }
    stampClientAddress(request, trustedProxies)
    keepContentLength(response)
    handle(request, response).catch((error: unknown) => {
      logFailure('Next.js', error)
      response.destroy()
    })
  }
}
