// Hands /api to Next.js, open to any origin: callers prove themselves by a header, never by a cookie.
import type { RequestListener } from 'node:http'

import { stampClientAddress } from '../lib/http/client-address'
import { SERVER_ROOT } from '../lib/paths'

const PREFLIGHT = {
  'access-control-allow-methods': 'GET, POST, PUT, DELETE',
  'access-control-allow-headers': 'authorization, *',
  'access-control-max-age': '86400',
}

function isDecodable(url: string): boolean {
  try {
    return typeof decodeURIComponent(url.split('?', 1)[0]!) === 'string'
  } catch {
    return false
  }
}

export async function api(trustedProxies: number): Promise<RequestListener> {
  Object.assign(process.env, { NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1' })
  const { default: next } = await import('next')
  const app = next({ dir: SERVER_ROOT, dev: false, quiet: true })
  // Even when quiet, Next.js reports how long its config took to load.
  const { log } = console
  console.log = (): void => {}
  await app.prepare().finally(() => (console.log = log))
  const handle = app.getRequestHandler()
  return (request, response) => {
    response.setHeader('access-control-allow-origin', '*')
    response.setHeader('access-control-expose-headers', '*')
    if (request.method === 'OPTIONS') return void response.writeHead(204, PREFLIGHT).end()
    stampClientAddress(request, trustedProxies)
    if (isDecodable(request.url ?? '')) return void handle(request, response)
    // Next.js would answer with a page of its own.
    const error = { code: 'bad_request', message: 'The path has a malformed percent escape.' }
    response.writeHead(400, { 'content-type': 'application/json' }).end(JSON.stringify({ error }))
  }
}
