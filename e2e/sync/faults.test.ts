import { ERROR_STATUS } from '@chart-viewer/core'
import { ENTITLEMENT_HEADER, REPORT_PARTS, SYNC_KEY_HEADER } from '@chart-viewer/core/sync'
import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import { canRunPostgres } from '@chart-viewer/stand-ins/postgres'
import * as fc from 'fast-check'
import { expect, onTestFinished, test, vi } from 'vitest'

import { edited, joinedInstall, transportTo } from '../support/apiClient'
import { startCluster } from '../support/cluster'
import { startStack } from '../support/stack'
import { createDevice, newKey, picture, strokesFile, type TestDevice } from '../support/syncDevice'

vi.setConfig({ testTimeout: 600_000 })

const deviceOn = (url: string, key: string) => createDevice({ baseURL: `${url}/api` }, key)
const renders = (device: TestDevice) =>
  Object.fromEntries(device.live().map(({ id, renderUri }) => [id, labelOf(device.disk.get(renderUri)!)]))

/** Breaks the server during uploads, and checks on a fresh device that what was acknowledged is all there. */
async function expectSurvival([writeUrl, readUrl = writeUrl]: string[], crash: () => unknown, mend: () => unknown) {
  const key = newKey()
  const writer = deviceOn(writeUrl, key)
  for (let count = 0; count < 16; count++) writer.save({ note: `report ${count}` })
  const acknowledged: Record<string, string> = {}
  let crashed: unknown
  const { store } = writer.cloud
  writer.cloud.store = async (change) => {
    await store(change)
    if ('content' in change) acknowledged[change.content.id] = change.content.note
    if (Object.keys(acknowledged).length === 5) await (crashed ??= crash())
  }
  await expect(writer.sync()).rejects.toMatchObject({ code: expect.stringMatching(/unreachable|store_unavailable/) })
  await crashed
  await mend()

  const reader = deviceOn(readUrl, key)
  expect((await reader.sync()).failures.size).toBe(0)
  expect(renders(reader)).toMatchObject(acknowledged)
  await writer.sync()
  await reader.sync()
  expect(renders(reader)).toEqual(renders(writer))
  expect(reader.live()).toHaveLength(16)
}

test('killing the server in mid-sync loses no acknowledged report', async () => {
  const stack = await startStack()
  onTestFinished(stack.stop)
  await expectSurvival([stack.url], () => stack.server.stop('SIGKILL'), stack.restart)
})

test.skipIf(!canRunPostgres)('nor does a crash of PostgreSQL, and both servers recover by themselves', async () => {
  const { urls, postgres, stop } = await startCluster()
  onTestFinished(stop)
  await expectSurvival(urls, postgres.stop, postgres.start)
})

test('no request to the sync or weather routes gets anything but success or a named refusal', async () => {
  const stack = await startStack({ env: { NODE_OPTIONS: '--max-old-space-size=256' } })
  onTestFinished(stack.stop)
  const api = await joinedInstall(transportTo(stack.url))
  const report = await api.draft()
  await api.store(report)

  const text = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.constantFrom('\0', "'--", '__proto__', '99999999999-a', '1e9'),
  )
  const segment = text.map((raw) => `${encodeURIComponent(raw)}x`)
  const id = fc.oneof(fc.constant(report.content.id), fc.constant(report.content.id), fc.uuid(), segment)
  const path = fc.oneof(
    fc.constantFrom('/reports', '/weather/summary', '/weather/stations'),
    id.map((one) => `/reports/${one}`),
    fc.tuple(id, fc.oneof(fc.constantFrom(...REPORT_PARTS), segment)).map((parts) => `/reports/${parts.join('/')}`),
  )
  const names = fc.constantFrom('since', 'digest', 'revision', 'ancestors', 'lat', 'lon')
  const query = fc.dictionary(names, fc.oneof(text, fc.double().map(String))).map((one) => new URLSearchParams(one))
  const flipped = fc
    .tuple(fc.constantFrom(picture('a'), strokesFile(4), Buffer.from(JSON.stringify(report))), fc.nat(), fc.nat(255))
    .map(([bytes, where, value]) => Uint8Array.from(bytes).with(where % bytes.length, value))
  const misfilled = fc
    .tuple(fc.constantFrom(...Object.keys(report.content)), fc.jsonValue())
    .map(([field, value]) => edited(report, { [field]: value }))
  const body = fc.oneof(flipped, misfilled, fc.jsonValue(), fc.constant(Buffer.from('['.repeat(60_000))))
  const header = fc.dictionary(fc.constantFrom(SYNC_KEY_HEADER, ENTITLEMENT_HEADER), fc.string(), { maxKeys: 1 })
  const headers = fc.oneof({ weight: 6, arbitrary: fc.constant({}) }, { weight: 1, arbitrary: header })

  const request = fc.record({ verb: fc.constantFrom('GET', 'PUT', 'PUT', 'DELETE'), path, query, body, headers })
  await fc.assert(
    fc.asyncProperty(request, async (one) => {
      const method = /^\/reports\//.test(one.path) ? one.verb : 'GET'
      const content = method === 'PUT' ? one.body : undefined
      const { status, json } = await api.call(`${method} ${one.path}?${one.query}`, content, one.headers)
      expect(status).toBeLessThan(500)
      // Next.js answers a method that a route lacks by itself.
      if (status !== 200 && status !== 405)
        expect(ERROR_STATUS[json.error.code as keyof typeof ERROR_STATUS]).toBe(status)
    }),
    { seed: 8, numRuns: 800 },
  )
  expect((await api.call(`GET /reports/${report.content.id}/render`)).bytes).toEqual(picture('render'))
})
