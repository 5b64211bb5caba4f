import { existsSync, readFileSync } from 'node:fs'
import { expect, test } from 'vitest'

import { CHARTS } from '../src'
import { findLocation, findLocations, flightCharts, LOCATIONS, sectionStops } from '../src/places'

const ids = (list) => list.map(({ id }) => id)

test('ids are unique, and those that users may have stored stay', async () => {
  expect(new Set(ids(LOCATIONS)).size).toBe(LOCATIONS.length)
  await expect(ids(LOCATIONS).sort().join(' ') + '\n').toMatchFileSnapshot('place-ids.txt')
})

test('every location has a reading and lies in Japan, and every prefecture has a city', () => {
  for (const { id, reading, latitude, longitude } of LOCATIONS) {
    expect(reading, id).toMatch(/^[ぁ-ゖー]+$/)
    expect(latitude > 24 && latitude < 46 && longitude > 122 && longitude < 146, id).toBe(true)
  }
  expect(new Set(LOCATIONS.flatMap(({ kind, prefecture }) => (kind === 'city' ? prefecture.ja : []))).size).toBe(47)
})

const weather = new URL('../../../shared/recording/weather/', import.meta.url)
test.skipIf(!existsSync(weather))('every location lies in a municipality of its prefecture (needs ../shared)', () => {
  const read = (name) => JSON.parse(readFileSync(new URL(name, weather), 'utf8'))
  const offices = Object.entries(read('area.json').offices)
  const towns = Object.entries(read('class20relm.json'))
  const MARGIN = 0.012
  for (const { id, prefecture, latitude, longitude } of LOCATIONS) {
    const name = { 北海道: '宗谷' }[prefecture.ja] ?? prefecture.ja
    const [office] = offices.find(([, other]) => other.name.startsWith(name))
    const holds = ([code, { sw, ne }]) =>
      code.startsWith(office.slice(0, 2)) &&
      [latitude, longitude].every((degrees, axis) => degrees >= sw[axis] - MARGIN && degrees <= ne[axis] + MARGIN)
    expect(towns.some(holds), id).toBe(true)
  }
})

test("the catalogue's aerodromes and the ends of its airways are all there", () => {
  for (const chart of CHARTS) {
    if (chart.place?.kind === 'aerodrome') expect(findLocation(chart.place.id)?.kind, chart.id).toBe('airport')
    if (chart.place?.kind === 'route') expect(sectionStops(chart), chart.id).toHaveLength(2)
  }
})

test.each([
  ['tokyo', ['東京', 'ＴＯＫＹＯ', 'Tōkyō', 'toukyou', 'とうきょう', 'ﾄｳｷｮｳ', ' 東京都 ']],
  ['rjtt', ['羽田', 'rjtt', 'HND', 'haneda airport', 'はねだくうこう', 'はね']],
  ['rjss', ['仙台空港']],
  ['port-yokohama', ['横浜港', 'Yokohama port']],
  ['mt-fuji', ['Mt. Fuji', 'mount fuji', 'ふじさん']],
  ['mt-yari', ['槍ヶ岳', '槍ケ岳', '槍が岳']],
  ['niseko', ['ニセコ', 'にせこ']],
  ['nagoya', ['愛知県', 'Aichi']],
])('%s is found first by %j', (id, queries) => {
  for (const query of queries) expect(findLocations(query)[0]?.id, query).toBe(id)
})

test('nothing typed, and nonsense, find nothing', () => {
  for (const query of ['', ' ', '(*', 'zzzz']) expect(findLocations(query)).toEqual([])
})

test.each([
  ['rjff', 'rjtt', 'qmcd98-rjff qmcd98-rjtt', '', 'fbos39 fbtk39', 'fxjp106 wanlc105'],
  ['rjfk', 'rjoo', 'qmcd98-rjfk', 'rjoo', 'fbos39', 'fxjp106'],
  ['rjcc', 'rjtt', 'qmcd98-rjcc qmcd98-rjtt', '', 'fbsp39 fbsn39 fbtk39', 'fxjp106'],
  ['rjnk', 'rjsn', 'qmcd98-rjsn', 'rjnk', 'fbtk39', ''],
])('a flight from %s to %s', (from, to, ...expected) => {
  const { forecasts, withoutForecast, regions, sections } = flightCharts(findLocation(from), findLocation(to))
  expect([forecasts, withoutForecast, regions, sections].map((list) => ids(list).join(' '))).toEqual(expected)
})
