// Starts Next.js on the built route handlers.
import type { IncomingMessage, ServerResponse } from 'node:http'

import { SERVER_ROOT } from '../lib/paths'

export type NextRoutes = (request: IncomingMessage, response: ServerResponse) => Promise<void>

export async function startNextRoutes(): Promise<NextRoutes> {
  Object.assign(process.env, { NODE_ENV: 'production', NEXT_TELEMETRY_DISABLED: '1' })
  const { default: next } = await import('next')
  const app = next({ dir: SERVER_ROOT, dev: false, quiet: true })
  // Even when quiet, Next.js reports how long its config took to load.
  const { log } = console
  console.log = (): void => {}
  await app.prepare().finally(() => (console.log = log))
  return app.getRequestHandler()
}
