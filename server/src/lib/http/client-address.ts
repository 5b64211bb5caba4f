// Who is calling. A route cannot see the connection, so the launcher writes the address into a header.
import type { IncomingMessage } from 'node:http'

const HEADER = 'x-client-address'

/** Each trusted proxy has added one address to X-Forwarded-For. Any before those are the caller's own claim. */
export function stampClientAddress({ headers, socket }: IncomingMessage, trustedProxies: number): void {
  const forwarded = headers['x-forwarded-for']?.toString().split(',') ?? []
  const hops = [...forwarded, socket.remoteAddress ?? '']
  headers[HEADER] = hops[Math.max(0, hops.length - 1 - trustedProxies)]!.trim()
}

export const clientAddress = (request: Request): string => request.headers.get(HEADER) ?? ''
