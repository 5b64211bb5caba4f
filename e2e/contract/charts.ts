// What the install and chart routes promise, at 07:00 UTC on 21 January 2026.
import {
  DEMO_HEADER,
  ISSUE_HEADER,
  isWholeWebp,
  latestReplySchema,
  timesReplySchema,
  wholePngSize,
} from '@chart-viewer/core'
import { beforeAll, describe, expect, test, vi } from 'vitest'

import { newInstall, type ApiClient, type Transport } from '../support/apiClient'

const RUN = '2026-01-21T00:00:00.000Z'

export const chartContract = (transport: Transport) =>
  describe('charts', () => {
    let api: ApiClient
    beforeAll(async () => void (api = await newInstall(transport)))
    const issuesOf = async (id: string) =>
      timesReplySchema.parse((await api.call(`GET /charts/${id}/times`)).json).issues

    test('health needs no token, and the rest needs a real one', async () => {
      expect((await api.call('GET /health', undefined, { authorization: '' })).json).toEqual({ ok: true })
      for (const path of ['/charts/asas/times', '/reports', '/weather/stations']) {
        for (const authorization of ['', 'Bearer made-up']) {
          expect((await api.call(`GET ${path}`, undefined, { authorization })).outcome).toBe('401 unauthorized')
        }
      }
    })

    test('past times come newest first, and other charts have one issue with its valid times', async () => {
      const times = (await issuesOf('asas')).map(({ issueTimeUtc }) => issueTimeUtc)
      expect([times.length, times[0], times[1]]).toEqual([13, RUN, '2026-01-20T18:00:00.000Z'])
      expect(await issuesOf('fxfe502')).toMatchObject([
        { issueTimeUtc: RUN, validFrom: '2026-01-21T12:00:00.000Z', validTo: '2026-01-22T00:00:00.000Z' },
      ])
    })

    test('an image names its own issue, and is cacheable only under its current revision', async () => {
      const address = `GET /charts/asas/image?time=${RUN}`
      const image = await api.call(address)
      const [issue] = await issuesOf('asas')
      expect(wholePngSize(image.bytes)).toEqual({ width: 3309, height: 2339 })
      expect(JSON.parse(image.headers.get(ISSUE_HEADER)!)).toEqual(issue)
      expect(image.headers.get(DEMO_HEADER)).toMatch(/^(true|false)$/)
      expect((await api.call(`${address}&revision=${issue.revision}`)).headers.get('cache-control')).toMatch(
        'immutable',
      )
      const replaced = await api.call(`${address}&revision=replaced`)
      expect([replaced.headers.get('cache-control'), replaced.bytes.equals(image.bytes)]).toEqual(['no-store', true])
      expect(isWholeWebp((await api.call(`${address}&size=thumb`)).bytes)).toBe(true)
      expect(wholePngSize((await api.call(`${address}&size=small`)).bytes)).toEqual({ width: 600, height: 512 })
    })

    test('the rest of an image is sent only to one who has the start of the same bytes', async () => {
      const address = `GET /charts/asas/image?time=${RUN}&revision=${(await issuesOf('asas'))[0].revision}`
      const { bytes, headers } = await api.call(address)
      const restOf = (tag: string) => api.call(address, undefined, { range: 'bytes=100-', 'if-range': tag })
      const rest = await restOf(headers.get('etag')!)
      expect(rest.headers.get('content-range')).toBe(`bytes 100-${bytes.length - 1}/${bytes.length}`)
      expect(rest.headers.get('cache-control')).toBe('no-store')
      expect(rest.bytes.equals(bytes.subarray(100))).toBe(true)
      expect((await restOf('"other"')).bytes.equals(bytes)).toBe(true)
    })

    test('latest answers for each id by itself', () =>
      vi.waitFor(
        async () => {
          const { charts } = latestReplySchema.parse((await api.call('GET /charts/latest?ids=asas,nothing')).json)
          expect(charts).toMatchObject({ asas: { issueTimeUtc: RUN }, nothing: { error: { code: 'unknown_chart' } } })
        },
        { timeout: 60_000 },
      ))

    test.each([
      ['/charts/nothing/times', '404 unknown_chart'],
      ['/charts/radar/times', '404 unknown_chart'],
      ['/charts/asas/image?time=yesterday', '400 bad_time'],
      ['/charts/asas/image?time=2026-01-21T01:00:00Z', '404 unknown_time'],
      [`/charts/asas/image?time=${RUN}&size=huge`, '400 bad_request'],
      ['/charts/latest', '400 bad_request'],
      ['/nothing', '404 not_found'],
    ])('%s is %s', async (path, outcome) => expect((await api.call(`GET ${path}`)).outcome).toBe(outcome))
  })
