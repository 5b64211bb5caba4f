// Bad links: a slow one for a page, and one that breaks in the middle of replies.
import { once } from 'node:events'
import { createServer, request } from 'node:http'
import type { AddressInfo } from 'node:net'
import { buffer } from 'node:stream/consumers'

import type { Page } from 'playwright-core'

export const LATENCY = 60

export async function throttle(page: Page, bitsPerSecond: number): Promise<void> {
  const session = await page.context().newCDPSession(page)
  const speed = { latency: LATENCY, downloadThroughput: bitsPerSecond / 8, uploadThroughput: bitsPerSecond / 8 }
  await session.send('Network.enable')
  await session.send('Network.emulateNetworkConditions', { offline: false, ...speed })
}

export interface Relay {
  url: string
  /** Of the replies that matched. */
  statuses: number[]
  close: () => void
}

/**
 * Stands before a test's server. A matching reply stops after `bytes`, and the connection is left open and silent, as
 * on a link that has faded. Chromium's own offline switch lets a transfer under way finish.
 */
export async function startBreakingRelay(origin: string, match: RegExp, bytes: number): Promise<Relay> {
  const statuses: number[] = []
  const relay = createServer((asked, response) => {
    const { url = '', method, headers } = asked
    const passed = request(origin + url, { method, headers }, async (reply) => {
      response.writeHead(reply.statusCode ?? 502, reply.headers)
      if (!match.test(url)) return void reply.pipe(response)
      statuses.push(reply.statusCode ?? 502)
      const body = await buffer(reply)
      if (body.length > bytes) response.write(body.subarray(0, bytes))
      else response.end(body)
    })
    asked.pipe(passed).on('error', () => response.destroy())
  })
  await once(relay.listen(0, '127.0.0.1'), 'listening')
  const url = `http://127.0.0.1:${(relay.address() as AddressInfo).port}`
  return { url, statuses, close: () => relay.close().closeAllConnections() }
}
