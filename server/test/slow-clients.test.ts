// Slow and stopped clients: they keep nobody waiting, and are dropped only once they have stopped.
import { once } from 'node:events'
import { createServer, type RequestListener } from 'node:http'
import { connect, type AddressInfo } from 'node:net'
import { setImmediate as nextTurn } from 'node:timers/promises'

import { SYNC_LIMITS } from '@chart-viewer/core/sync'
import { describe, expect, onTestFinished, test } from 'vitest'

import { dropStalledClients } from '@/lib/http/stalls'
import { UploadReceiver, USUAL_BYTES } from '@/lib/sync/bodies'

const LARGE = USUAL_BYTES + 1

const request = (body: BodyInit, declared?: number) =>
  new Request('http://localhost/', {
    method: 'PUT',
    headers: declared ? { 'content-length': String(declared) } : {},
    body,
    duplex: 'half',
  } as RequestInit)
const sizeOf = async (bytes: Buffer) => bytes.length

describe('uploads', () => {
  test.each([
    [16, USUAL_BYTES],
    [2, SYNC_LIMITS.fileBytes],
  ])('%i slow ones of %i bytes keep no other waiting, and arrive whole', async (count, declared) => {
    const uploads = new UploadReceiver()
    const links = Array.from({ length: count }, () => new TransformStream())
    const slow = links.map(({ readable }) =>
      uploads.receive('slow', request(readable, declared), async (bytes) => String(bytes)),
    )
    const writers = links.map(({ writable }) => writable.getWriter())
    await Promise.all(writers.map((writer) => writer.write(Buffer.from('begun '))))
    for (const key of ['other', 'slow']) {
      expect(await uploads.receive(key, request(new Uint8Array(declared), declared), sizeOf)).toBe(declared)
    }
    await Promise.all(writers.map((writer) => writer.write(Buffer.from('and ended')).then(() => writer.close())))
    expect(await Promise.all(slow)).toEqual(Array(count).fill('begun and ended'))
  })

  test('have one large file in memory at a time, which a small one passes', async () => {
    const uploads = new UploadReceiver()
    const gate = new EventTarget()
    const opened = once(gate, 'open')
    const inMemory = { now: 0, most: 0 }
    const hold = async () => {
      inMemory.most = Math.max(inMemory.most, ++inMemory.now)
      await opened.then(() => nextTurn())
      inMemory.now--
    }
    const large = ['a', 'b', 'c', 'd'].map((key) => uploads.receive(key, request(new Uint8Array(LARGE)), hold))
    while (inMemory.now === 0) await nextTurn()
    expect(await uploads.receive('e', request('x'), sizeOf)).toBe(1)
    gate.dispatchEvent(new Event('open'))
    await Promise.all(large)
    expect(inMemory.most).toBe(1)
  })

  test('are refused past a limit or when cut off, and give their room back', async () => {
    const uploads = new UploadReceiver({ perKey: 10, total: 15 })
    const outcome = (key: string, body: BodyInit, declared?: number) =>
      uploads.receive(key, request(body, declared), sizeOf).catch(({ code }) => code)
    const whileHeld = await uploads.receive('a', request('8 bytes.'), async () => [
      await outcome('a', 'abc'),
      await outcome('b', 'abc'),
      await outcome('b', '8 bytes.'),
    ])
    expect(whileHeld).toEqual(['rate_limited', 3, 'rate_limited'])
    expect(await outcome('a', 'x', SYNC_LIMITS.fileBytes + 1)).toBe('too_large')
    expect(await outcome('a', new Uint8Array(SYNC_LIMITS.fileBytes + 1))).toBe('too_large')
    expect(await outcome('a', new ReadableStream({ pull: (link) => link.error() }))).toBe('bad_request')
    expect(await outcome('a', 'ten bytes.')).toBe(10)
  })
})

describe('a connection', () => {
  async function open(sent: string, answer: RequestListener) {
    const server = createServer(answer)
    dropStalledClients(server, 100)
    await once(server.listen(0, '127.0.0.1'), 'listening')
    onTestFinished(() => server.close().closeAllConnections())
    const client = connect((server.address() as AddressInfo).port, '127.0.0.1').on('error', () => {})
    onTestFinished(() => void client.destroy())
    const asked = once(server, 'request')
    // The limit runs from the connection, so it is held off until this process has read the request.
    server
      .on('connection', (socket) => socket.setTimeout(0))
      .on('request', ({ socket }) => socket.setTimeout(server.timeout))
    client.write(sent)
    const [, response] = await asked
    return { client, response }
  }
  const GET = 'GET / HTTP/1.1\r\nHost: localhost\r\n\r\n'

  test('is dropped when its client stops inside a body', async () => {
    const { response } = await open('PUT / HTTP/1.1\r\nHost: localhost\r\nContent-Length: 99\r\n\r\n{"a', (asked) =>
      asked.resume(),
    )
    await once(response, 'close')
    expect(response.req.complete).toBe(false)
  })

  test('is dropped when its client stops reading', async () => {
    const { response } = await open(GET, (_, reply) => reply.write(Buffer.alloc(40e6)))
    await once(response, 'close')
    expect(response.req.socket.destroyed).toBe(true)
  })

  test('is kept while its client waits for the server', async () => {
    const { client, response } = await open(GET, () => {})
    await once(response, 'timeout')
    response.end('late')
    expect(String(await once(client, 'data'))).toMatch(/late$/)
  })
})
