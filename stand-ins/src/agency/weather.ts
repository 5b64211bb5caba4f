// Observations and forecasts for a handful of places, dated by the clock. The readings are made up.
import { DAY, toDigits } from '@chart-viewer/core'

import { at, daily, every, inJapanTime, jsonFile, latestEdition, recentEditions, textFile, WWW } from './site'
import type { Section } from './site'

const BOSAI = `${WWW}/bosai`
const READINGS = every(at(0, 10), 0, at(0, 6))
// 05, 11 and 17 JST.
const FORECASTS = daily([20, 2, 8], 0)

type Place = Record<'id' | 'en' | 'ja' | 'area' | 'file' | 'town' | 'district', string> & { lat: number; lon: number }

function place(id: string, en: string, ja: string, lat: number, lon: number, area: string, file: string): Place {
  return { id, en, ja, lat, lon, area, file, town: `${id}00`, district: `${area.slice(0, 5)}1` }
}

/** `area` is the forecast area, and `file` the office whose file holds it. */
const PLACES = [
  place('14163', 'Sapporo', '札幌', 43.06, 141.328, '016010', '016000'),
  place('20432', 'Obihiro', '帯広', 42.922, 143.212, '014030', '014100'),
  place('34392', 'Sendai', '仙台', 38.262, 140.897, '040010', '040000'),
  place('44132', 'Tokyo', '東京', 35.692, 139.75, '130010', '130000'),
  place('46106', 'Yokohama', '横浜', 35.438, 139.652, '140010', '140000'),
  place('51106', 'Nagoya', '名古屋', 35.167, 136.965, '230010', '230000'),
  place('54232', 'Niigata', '新潟', 37.893, 139.018, '150010', '150000'),
  place('62078', 'Osaka', '大阪', 34.682, 135.518, '270000', '270000'),
  place('67437', 'Hiroshima', '広島', 34.398, 132.462, '340010', '340000'),
  place('82182', 'Fukuoka', '福岡', 33.582, 130.375, '400010', '400000'),
  place('88317', 'Kagoshima', '鹿児島', 31.555, 130.547, '460010', '460100'),
  place('88837', 'Naze', '名瀬', 28.378, 129.495, '460040', '460100'),
  place('91197', 'Naha', '那覇', 26.207, 127.687, '471010', '471000'),
]

const officeOf = ({ area, file }: Place): string => (['014030', '460040'].includes(area) ? area : file)
const byKey = (key: keyof Place, describe: (place: Place, index: number) => object): Record<string, object> =>
  Object.fromEntries(PLACES.map((one, index) => [one[key], describe(one, index)]))
const inMinutes = (degrees: number): number[] => [Math.floor(degrees), Number(((degrees % 1) * 60).toFixed(1))]

const CONSTANTS: Record<string, unknown> = {
  'amedas/const/amedastable.json': {
    ...byKey('id', ({ en, ja, lat, lon }) => {
      return { elems: '11111111', lat: inMinutes(lat), lon: inMinutes(lon), alt: 20, kjName: ja, enName: en }
    }),
    // A summit and a rain gauge, neither of which a summary may use.
    50066: { elems: '10001011', lat: [35, 21.6], lon: [138, 43.6], alt: 3775, kjName: '富士山', enName: 'Mt. Fuji' },
    44126: { elems: '01000000', lat: [35, 37.6], lon: [139, 37.2], alt: 35, kjName: '世田谷', enName: 'Setagaya' },
  },
  // The boxes of Tokyo and Yokohama each hold both stations, so only their outlines tell them apart.
  'common/const/class20relm.json': byKey('town', ({ ja, lat, lon, district }) => {
    return { name: ja, ne: [lat + 0.3, lon + 0.3], sw: [lat - 0.3, lon - 0.3], parent: district }
  }),
  'common/const/area.json': {
    class10s: byKey('area', (one) => ({ name: one.ja, parent: officeOf(one) })),
    class15s: byKey('district', ({ ja, area }) => ({ name: ja, parent: area })),
    class20s: byKey('town', ({ ja, district }) => ({ name: ja, parent: district })),
  },
  ...Object.fromEntries(
    PLACES.map(({ town, lat, lon }) => {
      const ring = [0, 1, 2, 3, 0].map((turn) => [lon + 0.1 * Math.cos(turn * 1.57), lat + 0.1 * Math.sin(turn * 1.57)])
      const features = [{ type: 'Feature', geometry: { type: 'MultiPolygon', coordinates: [[ring]] } }]
      return [`common/const/geojson/class20s/${town}.json`, { type: 'FeatureCollection', features }]
    }),
  ),
}

const readings = (time: number): object =>
  byKey('id', ({ lat }, index) => ({
    temp: [Number((52 - 1.2 * lat + 3 * Math.sin((2 * Math.PI * time) / DAY)).toFixed(1)), 0],
    wind: [1.5 + index / 2, 0],
    windDirection: [1 + ((index * 5) % 16), 0],
  }))

const SKIES = [
  ['101', '晴れ　時々　くもり'],
  ['200', 'くもり'],
  ['313', '雨　後　くもり'],
  ['400', '雪'],
]

function forecast(places: Place[], issued: number): unknown {
  const midnight = issued - ((issued + at(9)) % DAY)
  const days = [issued, midnight + DAY]
  const blocks = Array.from({ length: 8 }, (_, index) => midnight + at(6 * index)).filter((start) => start > issued)
  const series = (times: number[], values: (index: number) => object): object => ({
    timeDefines: times.map(inJapanTime),
    areas: places.map((one) => ({ area: { name: one.ja, code: one.area }, ...values(PLACES.indexOf(one) + 1) })),
  })
  const skies = (index: number, column: number): unknown[] => days.map((_, day) => SKIES[(index + day) % 4]?.[column])
  const timeSeries = [
    series(days, (index) => ({ weatherCodes: skies(index, 0), weathers: skies(index, 1) })),
    series(blocks, (index) => ({ pops: blocks.map((_, block) => String(10 * ((index + block) % 10))) })),
  ]
  return [{ reportDatetime: inJapanTime(issued), timeSeries }]
}

export const weather: Section = (url, now) => {
  const path = url.replace(`${BOSAI}/`, '')
  if (Object.hasOwn(CONSTANTS, path)) return jsonFile(0, CONSTANTS[path])
  const latest = latestEdition(READINGS, now)
  if (path === 'amedas/data/latest_time.txt') return textFile(latest.published, inJapanTime(latest.time))
  const map = recentEditions(READINGS, now, at(6)).find(
    ({ time }) => path === `amedas/data/map/${toDigits(time, 'JST')}.json`,
  )
  if (map) return jsonFile(map.published, readings(map.time))
  const places = PLACES.filter(({ file }) => path === `forecast/data/forecast/${file}.json`)
  const { time } = latestEdition(FORECASTS, now)
  return places.length > 0 ? jsonFile(time, forecast(places, time)) : undefined
}
