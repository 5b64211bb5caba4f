import { existsSync, readFileSync } from 'node:fs'
import { fileURLToPath } from 'node:url'

import { summarySchema } from '@chart-viewer/core/weather'
import { startAgency, type Agency } from '@chart-viewer/stand-ins/agency'
import * as fc from 'fast-check'
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest'

import { isApiError } from '@/lib/errors'
import { Upstream } from '@/lib/upstream/upstream'
import { Weather } from '@/lib/weather/weather'

const BOSAI = 'https://www.jma.go.jp/bosai'
const TOKYO = { lat: 35.69, lon: 139.75 }
const MAP = 'amedas/data/map/20260121155000.json'

vi.spyOn(console, 'error').mockImplementation(() => {})

let agency: Agency
let weather: Weather
const newWeather = () => new Weather(new Upstream({ mirror: agency.url, now: agency.now }), agency.now)
beforeEach(async () => {
  agency = await startAgency({ clockStart: '2026-01-21T06:56Z' })
  weather = newWeather()
})
afterEach(() => agency.close())

const serve = (path: string, content: unknown) =>
  agency.override(`${BOSAI}/${path}`, { body: typeof content === 'string' ? content : JSON.stringify(content) })
const fetched = (part: string) => agency.requests.map(({ url }) => url).filter((url) => url.includes(part))
const reading = (temp: unknown, windDirection = [16, 0]) => ({ temp, wind: [2.5, 1], windDirection })

test('the list leaves out summits and rain gauges, and every listed station has a summary', async () => {
  const stations = await weather.stations()
  expect(stations.map(({ names }) => names.en)).not.toEqual(
    expect.arrayContaining([expect.stringMatching(/Fuji|Seta/)]),
  )
  for (const station of stations) expect(summarySchema.parse(await weather.summary(station)).station).toEqual(station)
})

test("where towns' boxes overlap, the outline decides the area", async () => {
  const square = [0, 1, 2, 3, 0].map((corner) => [139 + Number(corner % 3 > 0), 35 + (corner >> 1)])
  const outline = (coordinates: unknown) => ({ features: [{ geometry: { type: 'Polygon', coordinates } }] })
  serve('common/const/geojson/class20s/4413200.json', outline([]))
  serve('common/const/geojson/class20s/4610600.json', outline([square]))
  await weather.summary(TOKYO)
  expect(fetched('/forecast/')).toEqual([`${BOSAI}/forecast/data/forecast/140000.json`])
})

test('a flagged or missing value passes to the next station, which is named', async () => {
  for (const temp of [[9, 2], [null, 0], undefined]) {
    serve(MAP, { 44132: reading(temp), 46106: reading([0, 0]) })
    const summary = await newWeather().summary(TOKYO)
    expect(summary).toMatchObject({ temperatureC: 0, windSpeedMs: 2.5, windDirDeg: 360, station: { id: '46106' } })
  }
})

test('a crowd costs the agency one request for each file', async () => {
  await Promise.all(Array.from({ length: 50 }, () => weather.summary(TOKYO)))
  await weather.summary(TOKYO)
  expect(fetched('')).toHaveLength(new Set(fetched('')).size)
})

test('a feed that has stopped is an error, never an old reading', async () => {
  await weather.summary(TOKYO)
  agency.setClock('2026-01-21T10:00Z')
  await expect(weather.summary(TOKYO)).rejects.toThrow('no reading since 2026-01-21T06:50')
})

test('the reading is given while only the forecast fails, and a failure is not remembered', async () => {
  agency.setFault('/forecast/', 'html')
  const { condition, precipChance, ...reading } = await weather.summary(TOKYO)
  expect([condition, precipChance, reading.asOf]).toEqual([undefined, undefined, '2026-01-21T06:50:00.000Z'])
  agency.setFault('/forecast/', null)
  expect(await weather.summary(TOKYO)).toMatchObject({ ...reading, condition: expect.any(String) })
})

test('a forecast that keeps failing is not asked for by every reader', async () => {
  agency.setFault('/forecast/', 'notFound')
  for (let reader = 0; reader < 20; reader++) await weather.summary(TOKYO)
  expect(fetched('/forecast/').length).toBeLessThan(10)
})

test('readings that are announced but not there yet give way to those ten minutes earlier', async () => {
  agency.setFault(MAP, 'notFound')
  expect((await weather.summary(TOKYO)).asOf).toBe('2026-01-21T06:40:00.000Z')
})

test.each([
  ['after midnight', '2026-01-21T15:30Z', '2026-01-21T15:00:00.000Z', 'Cloudy'],
  ['before the first block', '2026-01-21T20:30Z', '2026-01-21T21:00:00.000Z', 'Clear, cloudy at times'],
])('%s, the day and the block are chosen by their times', async (_, now, from, condition) => {
  agency.setClock(now)
  expect(await weather.summary(TOKYO)).toMatchObject({ condition, precipPeriod: { from } })
})

test('any damage to any file gives a sound summary or a named error', async () => {
  await weather.summary(TOKYO)
  const read = async (url: string) => (await fetch(`${agency.url}/${url.slice(8)}`)).text()
  const files = await Promise.all(fetched('').map(async (url) => ({ url, text: await read(url) })))
  const values = fc.oneof(fc.json({ maxDepth: 2 }), fc.constantFrom('""', '-1', '1e999', '"__proto__"', '"../x"', '[]'))
  const damage = fc.asyncProperty(fc.constantFrom(...files), fc.nat(), values, async ({ url, text }, where, value) => {
    const leaves = [...text.matchAll(/"[^"]*"|\[[^[\]{}]*\]|[\d.]+/g)]
    const leaf = leaves[where % leaves.length]
    agency.override(url, { body: text.slice(0, leaf.index) + value + text.slice(leaf.index + leaf[0].length) })
    const outcome = await newWeather()
      .summary(TOKYO)
      .catch((error) => error)
    agency.override(url, null)
    expect(isApiError(outcome) || summarySchema.safeParse(outcome).success).toBe(true)
  })
  await fc.assert(damage, { seed: 7, numRuns: 200 })
})

const real = fileURLToPath(new URL('../../../shared/recording/weather/', import.meta.url))

describe.skipIf(!existsSync(real))("the agency's real replies", () => {
  const replay = (path: string, file: string) => serve(path, readFileSync(real + file, 'utf8'))
  function replayAt(time: string, forecast: string) {
    agency.setClock(`${time}+09:00`)
    serve('amedas/data/latest_time.txt', `${time}+09:00`)
    replay(`amedas/data/map/${time.replace(/\D/g, '')}.json`, 'amedas-map-20250628180000.json')
    replay('amedas/const/amedastable.json', 'amedastable.json')
    replay('common/const/area.json', 'area.json')
    replay('common/const/class20relm.json', 'class20relm.json')
    replay('forecast/data/forecast/130000.json', forecast)
  }

  test('give Tokyo and its islands their own forecasts', async () => {
    replayAt('2026-03-12T05:30:00', 'forecast-130000.json')
    expect(await weather.stations()).toHaveLength(915)
    expect(await weather.summary(TOKYO)).toMatchObject({ conditionJa: '晴れ 時々 くもり', precipChance: 0 })
    expect(await weather.summary({ lat: 33.12, lon: 139.78 })).toMatchObject({
      condition: 'Cloudy, rain at times',
      precipChance: 0.6,
    })
  })

  test("after midnight skip yesterday's entries, and leave out a forecast that has run out", async () => {
    replayAt('2022-02-22T00:10:00', 'forecast-130000-20220222-0010.json')
    expect((await weather.summary(TOKYO)).precipPeriod?.from).toBe('2022-02-21T15:00:00.000Z')
    replayAt('2022-02-23T00:10:00', 'forecast-130000-20220222-0010.json')
    expect(await newWeather().summary(TOKYO)).not.toHaveProperty('condition')
  })
})
