// A link that a test can slow, cut or tamper with. Unlike Playwright's routes, it also carries a service worker's requests.
import { once } from 'node:events'
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'

import { afterAll, beforeAll, beforeEach } from 'vitest'

interface Conditions {
  isDown: boolean
  /** Paths whose connection is dropped. */
  drops: RegExp
  /** Shared by every reply under way. */
  bitsPerSecond: number
  /** Answers a request in the server's place, if it returns true. */
  intercept?: (incoming: IncomingMessage, outgoing: ServerResponse) => boolean
  /** Changes the text of the app's page and of its worker. */
  rewrite?: (text: string) => string
  /** Every path that was asked for. */
  paths: string[]
}

export interface TestProxy extends Conditions {
  origin: string
}

const PACKET_BYTES = 8192
const isPageOrWorker = (path: string): boolean => /^\/(sw\.js|index\.html|(?!api\/)[^.]*)(\?|$)/.test(path)
const goodLink = (): Conditions => ({
  isDown: false,
  drops: /^$/,
  bitsPerSecond: Infinity,
  intercept: undefined,
  rewrite: undefined,
  paths: [],
})

/** One for a test file, before its server. Each test starts on a good link. */
export function proxyFor(serverUrl: () => string): TestProxy {
  const link: TestProxy = { origin: '', ...goodLink() }
  let freeAt = 0

  async function send(body: Buffer, outgoing: ServerResponse): Promise<void> {
    for (let start = 0; start < body.length; start += PACKET_BYTES) {
      const packet = body.subarray(start, start + PACKET_BYTES)
      freeAt = Math.max(freeAt, Date.now()) + (8000 * packet.length) / link.bitsPerSecond
      if (link.bitsPerSecond < Infinity) await sleep(freeAt - Date.now())
      if (link.isDown || outgoing.destroyed) return void outgoing.destroy()
      outgoing.write(packet)
    }
    outgoing.end()
  }

  async function pass(incoming: IncomingMessage, outgoing: ServerResponse): Promise<void> {
    const { url = '', method } = incoming
    const rewrite = isPageOrWorker(url) ? link.rewrite : undefined
    const headers = { ...incoming.headers, ...(rewrite && { 'accept-encoding': 'identity', 'if-none-match': '' }) }
    const [reply] = (await once(incoming.pipe(request(serverUrl() + url, { method, headers })), 'response')) as [
      IncomingMessage,
    ]
    const whole = await buffer(reply)
    const body = rewrite ? Buffer.from(rewrite(String(whole))) : whole
    const { 'transfer-encoding': _, ...replyHeaders } = reply.headers
    outgoing.writeHead(reply.statusCode ?? 502, { ...replyHeaders, 'content-length': body.length })
    await send(body, outgoing)
  }

  const server = createServer((incoming, outgoing) => {
    const { url = '' } = incoming
    link.paths.push(url)
    if (link.isDown || link.drops.test(url)) outgoing.destroy()
    else if (!link.intercept?.(incoming, outgoing)) pass(incoming, outgoing).catch(() => outgoing.destroy())
  })
  beforeAll(async () => {
    await once(server.listen(0, '127.0.0.1'), 'listening')
    link.origin = `http://127.0.0.1:${(server.address() as AddressInfo).port}`
  })
  beforeEach(() => void Object.assign(link, goodLink()))
  afterAll(() => server.close().closeAllConnections())
  return link
}
