import { existsSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { findChart, project, wholePngSize } from '@chart-viewer/core'
import sharp from 'sharp'
import { afterAll, beforeAll, describe, expect, test } from 'vitest'

import { sampleFile, startAgency, type Agency } from '../src/agency'
import { encode } from '../src/sheets/encode'
import { ASIA_SURFACE, ASIA_UPPER, PACIFIC_UPPER } from '../src/sheets/layouts'
import { sampleSheet } from '../src/sheets/sample'
import { CROSSINGS, findCrossing, readStamp, type Crossing } from '../src/stamp'

const MODEL = 'www.jma.go.jp/bosai/numericmap/data/nwpmap'
const FBJP = 'www.data.jma.go.jp/airinfo/data/pict/fbjp/fbjp.png'
const TIME = '2026-01-21T00:00:00.000Z'

let agency: Agency
beforeAll(async () => void (agency = await startAgency({ clockStart: '2026-01-21T02:40Z' })))
afterAll(() => agency.close())

const get = (path: string, init?: RequestInit, from = agency) => fetch(`${from.url}/${path}`, init)
const bytesOf = async (path: string) => new Uint8Array(await (await get(path)).arrayBuffer())
const modified = async (path: string, from = agency) =>
  new Date((await get(path, { method: 'HEAD' }, from)).headers.get('last-modified')!).toISOString()

test("a slot holds yesterday's run until today's is out", async () => {
  expect(await modified(`${MODEL}/aupq35_00.pdf`)).toBe('2026-01-20T03:36:00.000Z')
  agency.setClock('2026-01-21T07:00Z')
  expect(await modified(`${MODEL}/aupq35_00.pdf`)).toBe('2026-01-21T03:36:00.000Z')
  expect((await get(`${MODEL}/auxn50_00.pdf`)).status).toBe(404)
})

test('the index lists 72 hours, and each name serves a picture of its own time', async () => {
  agency.setClock('2026-01-21T07:00Z')
  const list = await (await get('www.jma.go.jp/bosai/weather_map/data/list.json')).json()
  expect([list.asia.now.length, list.near.now.length, list.near.ft48.length]).toEqual([13, 22, 1])
  const png = await bytesOf(`www.jma.go.jp/bosai/weather_map/data/png/${list.asia.now.at(-1)}`)
  expect(await readStamp(png)).toEqual({ id: 'asas', time: TIME })
})

test('faults and overrides apply until they are lifted', async () => {
  agency.setFault('fbjp', 'notFound')
  expect((await get(FBJP)).status).toBe(404)
  agency.setFault('fbjp', 'html')
  expect(await (await get(FBJP)).text()).toContain('<html>')
  agency.setFault('fbjp', 'half')
  expect(wholePngSize(await bytesOf(FBJP))).toBeNull()
  agency.setFault('fbjp', 'cutOff')
  await expect(bytesOf(FBJP)).rejects.toThrow()
  agency.setFault('fbjp', 'hang')
  await expect(get(FBJP, { signal: AbortSignal.timeout(200) })).rejects.toThrow()
  agency.setFault('fbjp', null)
  agency.override(`https://${FBJP}`, { body: await sampleFile('fbjp', TIME, 'png'), lastModified: TIME })
  expect([await modified(FBJP), (await readStamp(await bytesOf(FBJP)))?.time]).toEqual([TIME, TIME])
  agency.override(`https://${FBJP}`, null)
  expect(wholePngSize(await bytesOf(FBJP))).toEqual({ width: 1525, height: 1130 })
}, 60_000)

test.each([
  ['asas', ASIA_SURFACE],
  ['aupq35', ASIA_UPPER],
  ['aupa20', PACIFIC_UPPER],
])(
  "%s is drawn in core's frame, and its stamp survives a thumbnail",
  async (id, layout) => {
    const png = await encode('png', sampleSheet(id, Date.parse(TIME), layout))
    for (const [name, { latitude, longitude }] of Object.entries(CROSSINGS)) {
      const expected = project(findChart(id)!.panels[0]!.frame!, { latitude, longitude })
      const found = (await findCrossing(png, name as Crossing))!
      expect(Math.hypot(found.x - expected.x, found.y - expected.y)).toBeLessThan(1)
    }
    const thumbnail = await sharp(png).resize(480, 480, { fit: 'inside' }).webp({ quality: 60 }).toBuffer()
    expect(await readStamp(thumbnail)).toEqual({ id, time: TIME })
  },
  60_000,
)

const recording = fileURLToPath(new URL('../../../shared/recording', import.meta.url))

describe.skipIf(!existsSync(recording))('with a recording', () => {
  test('recorded addresses follow the manifest, and the rest get samples', async () => {
    const replay = await startAgency({ recording })
    expect(await modified(FBJP, replay)).toBe('2026-01-21T06:24:00.000Z')
    expect(await modified(`${MODEL}/aupa20_00.pdf`, replay)).toBe('2026-01-21T03:36:00.000Z')
    replay.setClock('2026-01-20T21:00Z')
    expect((await get(FBJP, undefined, replay)).status).toBe(404)
    await replay.close()
  })
})
