// Reads the table of places into records.
import { both, type Bilingual } from '../language'
import { PLACE_TABLE } from './table'

export type LocationKind = 'city' | 'airport' | 'port' | 'mountain' | 'resort'

/** A region, prefecture or district, or a location. */
export interface NamedPlace {
  kind: LocationKind | 'area'
  /** In full: `Haneda Airport`, `横浜港`. */
  names: Bilingual
  /** Without the kind: `Haneda`, `横浜`. */
  shortNames: Bilingual
  /** Of the short name, in hiragana. */
  reading: string
  /** Other names, and an airport's codes. */
  aliases: string[]
  prefecture: Bilingual
  /** The low-level SIGWX region, and the letters that its charts' codes begin with. */
  region: { code: string; names: Bilingual }
  /** The ICAO codes of the airports that serve it, the main one first. An airport has its own. */
  servedBy: string[]
}

/** A place that is one point on a map. */
export interface Location extends NamedPlace {
  kind: LocationKind
  id: string
  latitude: number
  longitude: number
  icao: string | null
  iata: string | null
}

const spaced = (word: string): string => word.replaceAll('-', ' ')

function fullNames(kind: string, { en, ja }: Bilingual): Bilingual {
  if (kind === 'airport') return both(`${en} Airport`, `${ja}空港`)
  if (kind === 'airfield') return both(`${en} Airfield`, `${ja}飛行場`)
  if (kind === 'port') return both(`Port of ${en}`, `${ja}港`)
  return both(kind === 'mountain' ? `Mt ${en}` : en, ja)
}

function readRegion(code: string, text: string): (NamedPlace | Location)[] {
  const lines = text.trim().split('\n')
  const rows = lines.map((line) => line.trim().split(' '))
  const namesOf = ([, ja = '', en = '']: string[] = []): Bilingual => both(spaced(en), ja)
  const region = { code, names: namesOf(rows[0]) }
  let prefecture = region.names
  return rows.map((row) => {
    const [kind = '', , , reading = '', ...rest] = row
    const shortNames = namesOf(row)
    if (kind === 'area') prefecture = shortNames
    const isPoint = kind !== 'area' && kind !== 'part'
    const others = isPoint ? rest.slice(3) : rest
    const place = {
      names: fullNames(kind, shortNames),
      shortNames,
      reading,
      aliases: others.filter((word) => !word.startsWith('+')).map(spaced),
      prefecture,
      region,
      servedBy: others.filter((word) => word.startsWith('+')).map((word) => word.slice(1)),
    }
    if (!isPoint) return { ...place, kind: 'area' }
    const point = { ...place, id: rest[0] ?? '', latitude: Number(rest[1]), longitude: Number(rest[2]) }
    if (!kind.startsWith('air')) return { ...point, kind: kind as LocationKind, icao: null, iata: null }
    const [icao = '', iata = ''] = others
    return { ...point, kind: 'airport', icao, iata: /^[A-Z]{3}$/.test(iata) ? iata : null, servedBy: [icao] }
  })
}

export const PLACES: readonly NamedPlace[] = Object.entries(PLACE_TABLE).flatMap(([code, text]) =>
  readRegion(code, text),
)

export const isLocation = (place: NamedPlace): place is Location => place.kind !== 'area'

/** From north to south, by prefecture. */
export const LOCATIONS: readonly Location[] = PLACES.filter(isLocation)

const byId = new Map(LOCATIONS.map((location) => [location.id, location]))

/** An airport's id is its ICAO code in lower case. */
export const findLocation = (id: string): Location | undefined => byId.get(id)
