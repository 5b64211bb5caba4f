// Japan's cities, airports, ports, mountains and resorts. An entry point of its own, which needs no search index.
import { LOCATIONS, type Location } from './places/gazetteer'
import { keyOf, soundOf } from './search/text'

export { flightCharts, sectionStops, type FlightCharts } from './places/flight'
export { findLocation, LOCATIONS, type Location, type LocationKind } from './places/gazetteer'

const KIND_READINGS = { city: 'し', airport: 'くうこう', port: 'こう', mountain: '', resort: '' }

/** Long vowels are left out, so that `Tōkyō`, `Toukyou` and `tokyo` are one, as are `とうきょう` and `ときょ`. */
const looseKey = (text: string): string => soundOf(keyOf(text)).replace(/o[ou]|uu/g, (vowels) => vowels.charAt(0))

function spellingsOf({ kind, names, shortNames, reading, aliases }: Location): string[] {
  const longer = {
    city: [`${names.en} City`, `${names.ja}市`],
    airport: [`${shortNames.en} International Airport`, `${shortNames.ja}国際空港`, `${shortNames.ja}空港`],
    port: [`${shortNames.en} Port`],
    mountain: [`Mount ${shortNames.en}`],
    resort: [],
  }[kind]
  const readings = [reading, reading + KIND_READINGS[kind]]
  return [names.en, names.ja, shortNames.en, shortNames.ja, ...readings, ...aliases, ...longer]
}

const keyCache = new Map<Location, { own: string[]; prefecture: string[] }>()

/** Lower is better: the whole name, its start, its prefecture, then any part of it. */
function rankOf(location: Location, key: string): number {
  const keys = keyCache.get(location) ?? {
    own: spellingsOf(location).map(looseKey),
    prefecture: Object.values(location.prefecture).map(looseKey),
  }
  keyCache.set(location, keys)
  return [
    keys.own.includes(key),
    keys.own.some((own) => own.startsWith(key)),
    keys.prefecture.some((name) => name === key || name === key.replace(/(?:[都府県]|prefecture)$/, '')),
    key.length > 1 && keys.own.some((own) => own.includes(key)),
  ].indexOf(true)
}

/** The best first, in any width, case or kana. Nothing typed finds nothing. */
export function findLocations(query: string): Location[] {
  const key = looseKey(query)
  if (key === '') return []
  return LOCATIONS.map((location) => ({ location, rank: rankOf(location, key) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ location }) => location)
}
