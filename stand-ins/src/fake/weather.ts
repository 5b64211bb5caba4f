// The fake's weather routes: a few stations, and one fixed reading.
import { HOUR, MINUTE, toIso } from '@chart-viewer/core'
import { stationsNear, type Station, type Summary } from '@chart-viewer/core/weather'

import { jsonReply, refuse, type Routes } from './exchange'

const STATIONS: Station[] = [
  { id: '14163', names: { en: 'Sapporo', ja: '札幌' }, lat: 43.06, lon: 141.33 },
  { id: '44132', names: { en: 'Tokyo', ja: '東京' }, lat: 35.69, lon: 139.75 },
  { id: '46106', names: { en: 'Yokohama', ja: '横浜' }, lat: 35.44, lon: 139.65 },
]

function degreesOf(text: string | undefined, most: number): number {
  const degrees = parseFloat(text ?? '')
  return Math.abs(degrees) <= most ? degrees : refuse('bad_request', 'lat and lon must be degrees.')
}

export const weatherRoutes = (now: () => number, isDemo: () => boolean): Routes => ({
  'GET /weather/stations': () => jsonReply({ stations: STATIONS }),
  'GET /weather/summary': ({ query }) => {
    const [station] = stationsNear(STATIONS, { lat: degreesOf(query.lat, 90), lon: degreesOf(query.lon, 180) })
    const block = now() - ((now() + 9 * HOUR) % (6 * HOUR))
    return jsonReply({
      temperatureC: 18.5,
      condition: 'Cloudy',
      conditionJa: 'くもり',
      sky: 'cloudy',
      windSpeedMs: 4.2,
      windDirDeg: 248,
      precipChance: 0.3,
      precipPeriod: { from: toIso(block), to: toIso(block + 6 * HOUR) },
      asOf: toIso(now() - (now() % (10 * MINUTE))),
      station: station ?? refuse('not_found', 'The summary covers Japan only.'),
      demo: isDemo(),
    } satisfies Summary)
  },
})
