// What the chart routes do with bad, odd and simultaneous requests.
import { ERROR_STATUS, errorReplySchema } from '@chart-viewer/core'
import * as fc from 'fast-check'
import { describe, expect, test } from 'vitest'

import { register } from '../../e2e/support/chart-client'
import { march, refusal, SLOWLY, sharedStack, type Opened } from './support/charts'

let stack: Opened['stack']
let agency: Opened['agency']
let client: Opened['client']
sharedStack((opened) => ({ stack, agency, client } = opened), { env: { TRUSTED_PROXIES: '1' } })

const downloadsOf = (name: string) => agency.requests.filter(({ status, url }) => status === 200 && url.includes(name))

test.each([
  ['/charts/nope/times', 'unknown_chart', 'nope'],
  ['/charts/radar/image', 'unknown_chart', 'map page'],
  ['/charts/asas/image?time=yesterday', 'bad_time', 'yesterday'],
  ['/charts/asas/image?time=2026-02-30T00:00:00Z', 'bad_time', 'ISO 8601'],
  ['/charts/asas/image?time=2026-03-10T00:00:00', 'bad_time', 'zone'],
  ['/charts/asas/image?time=2026-03-10T03:00:00Z', 'unknown_time', '03:00'],
  ['/charts/aupq35/image?time=2026-03-09T00:00:00Z', 'unknown_time', 'aupq35'],
  ['/charts/asas/image?size=huge', 'bad_request', 'huge'],
  ['/charts/aupq35/image?size=small', 'bad_request', 'surface'],
  ['/charts/latest', 'bad_request', 'ids'],
  [`/charts/latest?ids=${'a,'.repeat(201)}`, 'bad_request', '200'],
  ['/charts/%zz/times', 'bad_request', 'percent'],
  ['/nothing', 'not_found', 'route'],
] as const)('%.50s is refused as %s', async (path, code, words) => {
  expect(await refusal(client.get(path))).toEqual({
    status: ERROR_STATUS[code],
    code,
    message: expect.stringContaining(words),
  })
})

test.each([
  [() => '', 'missing'],
  [() => `Bearer ${client.token.replace('v1.', 'v1.0')}`, 'not valid'],
])('a token that is missing or altered is refused', async (authorization, words) => {
  const reply = await refusal(
    fetch(`${stack.url}/api/charts/asas/times`, { headers: { authorization: authorization() } }),
  )
  expect(reply).toMatchObject({ status: 401, message: expect.stringContaining(words) })
})

test.each(['2026-03-10T09:00+09:00', '2026-03-10t00:00:00z', '２０２６－０３－１０Ｔ００：００Ｚ'])(
  '%s is a time',
  async (time) => {
    const response = await client.get(`/charts/ＡＳＡＳ/image?size=Thumb&time=${time}`)
    expect(response.headers.get('x-chart-issue')).toContain(march('10T00:00'))
  },
)

test('however many ask at once, an issue is downloaded once', async () => {
  const sizes = Array.from({ length: 200 }, (_, reader) => (reader % 20 ? 'thumb' : 'full'))
  const pictures = await Promise.all(sizes.map((size) => client.image('fxfe502', { size })))
  expect(new Set(pictures.map(({ issue }) => issue.revision)).size).toBe(1)
  expect(downloadsOf('fxfe502')).toHaveLength(1)
})

test("a picture's headers can be asked for alone, and its route needs a token too", async () => {
  const address = `${stack.url}/api/charts/asas/image`
  const { headers } = await fetch(address, { method: 'HEAD', headers: { authorization: `Bearer ${client.token}` } })
  expect(Number(headers.get('content-length'))).toBe((await client.image('asas')).bytes.length)
  expect(await refusal(fetch(address))).toMatchObject({ status: 401, code: 'unauthorized' })
})

describe('a download that broke off', () => {
  async function ask(headers: Record<string, string>, query = '') {
    const reply = await fetch(`${stack.url}/api/charts/asas/image${query}`, {
      headers: { authorization: `Bearer ${client.token}`, ...headers },
    })
    expect(reply.headers.get('x-chart-issue')).toContain(march('10T00:00'))
    return {
      status: reply.status,
      range: reply.headers.get('content-range'),
      bytes: Buffer.from(await reply.arrayBuffer()),
    }
  }

  test('carries on from any byte', async () => {
    const { bytes, headers } = await client.image('asas')
    const { length } = bytes
    expect([headers.get('accept-ranges'), headers.get('content-length')]).toEqual(['bytes', String(length)])
    for (const [range, first, last] of [
      ['1000-', 1000, length - 1],
      ['0-0', 0, 0],
      ['-10', length - 10, length - 1],
      [`5-${length * 2}`, 5, length - 1],
    ] as const) {
      const part = await ask({ range: `bytes=${range}`, 'if-range': headers.get('etag')! })
      expect([part.status, part.range]).toEqual([206, `bytes ${first}-${last}/${length}`])
      expect(part.bytes.equals(bytes.subarray(first, last + 1))).toBe(true)
    }
    expect(await ask({ range: `bytes=${length}-` })).toMatchObject({ status: 416, range: `bytes */${length}` })
    expect((await ask({ 'if-none-match': headers.get('etag')! })).status).toBe(304)
  })

  test('starts again where the picture is another, or the range makes no sense', async () => {
    const { bytes } = await client.image('asas')
    const other = (await client.image('asas', { size: 'thumb' })).headers.get('etag')!
    for (const reply of [
      await ask({ range: 'bytes=1000-', 'if-range': other }),
      await ask({ range: 'bytes=1000-' }, '?revision=replaced'),
      await ask({ range: 'bytes=5-2' }),
      await ask({ range: 'bytes=0-1,5-9' }),
    ]) {
      expect([reply.status, reply.bytes.equals(bytes)]).toEqual([200, true])
    }
  })
})

test('the status names each asked chart with its last success and failure, and needs no token', async () => {
  agency.setFault('qyya83', 'html')
  await Promise.all([client.times('fefe19'), client.get('/charts/qyya83/times')])
  expect(await (await fetch(`${stack.url}/api/status`)).json()).toMatchObject({
    ok: false,
    database: 'up',
    pausedHosts: [],
    charts: {
      fefe19: {
        newest: march('09T23:20'),
        lateMinutes: 0,
        isFailing: false,
        lastSuccess: expect.any(String),
        lastFailure: null,
      },
      qyya83: { newest: null, isFailing: true, lastSuccess: null, lastFailure: { code: 'source_invalid' } },
    },
  })
})

test('asking for the latest starts on its picture', async () => {
  await client.latest('fbjp')
  await expect.poll(() => downloadsOf('fbjp.png'), SLOWLY).toHaveLength(1)
})

test("another origin may call the API and read a picture's headers", async () => {
  const preflight = await fetch(`${stack.url}/api/charts/asas/image`, { method: 'OPTIONS' })
  expect(preflight.headers.get('access-control-allow-headers')).toContain('authorization, range, if-range')
  const { headers } = await client.image('asas')
  expect(['allow-origin', 'expose-headers'].map((name) => headers.get(`access-control-${name}`))).toEqual(['*', '*'])
})

test.each(['charts/asas/image', 'charts/latest'])('%s refuses another method with 405', async (path) => {
  expect((await fetch(`${stack.url}/api/${path}`, { method: 'DELETE' })).status).toBe(405)
})

test('arbitrary ids and parameters get a picture or a named refusal, never a failure', async () => {
  const text = fc.oneof(fc.string({ unit: 'grapheme' }), fc.string(), fc.constantFrom('__proto__', 'constructor', '\0'))
  const time = fc.oneof(
    text,
    fc.date({ noInvalidDate: true }).map((date) => date.toISOString()),
    fc.constantFrom('0000-01-01T00:00+23:59', '9999-12-31T23:59-23:59'),
  )
  const query = fc.record(
    { time, size: fc.oneof(text, fc.constant('thumb')), revision: text, ids: text },
    { requiredKeys: [] },
  )
  const path = fc.oneof(
    fc.constantFrom('asas/image', 'asas/times', 'latest'),
    text.map((id) => `${encodeURIComponent(`x${id}`)}/image`),
  )
  const answered = fc.asyncProperty(path, query, async (route, parameters) => {
    const response = await client.get(`/charts/${route}`, parameters)
    const body = await response.text()
    expect(response.status).toBeLessThan(500)
    if (!response.ok) errorReplySchema.parse(JSON.parse(body))
  })
  await fc.assert(answered, { seed: 4, numRuns: 500 })
})

async function statusesOf(count: number, call: () => Promise<Response>) {
  const statuses: number[] = []
  while (statuses.length < count) {
    const batch = Array.from({ length: 20 }, () => call().then(async (reply) => (await reply.text(), reply.status)))
    statuses.push(...(await Promise.all(batch)))
  }
  return [...new Set(statuses)]
}

test('installs are limited for each address behind the proxy', async () => {
  let claim = 0
  const install = (address: string) =>
    fetch(`${stack.url}/api/installs`, {
      method: 'POST',
      headers: { 'x-forwarded-for': `claim-${claim++}, ${address}` },
    })
  expect(await statusesOf(1240, () => install('first'))).toEqual([200, 429])
  expect((await install('second')).status).toBe(200)
})

test('an install that keeps failing is refused, and others are not', async () => {
  const noisy = await register(stack.url)
  expect(await statusesOf(3040, () => noisy.get('/charts/nope/times'))).toEqual([404, 429])
  expect((await client.get('/charts/asas/times')).status).toBe(200)
})
