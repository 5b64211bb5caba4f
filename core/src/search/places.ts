// The charts that cover a place, and those for a flight between two.
import { findChart } from '../catalogue'
import type { ChartDef } from '../catalogue/chart'
import { both, type Bilingual } from '../language'
import { areNear, flightCharts } from '../places/flight'
import { findLocation, isLocation, PLACES, type Location, type NamedPlace } from '../places/gazetteer'
import { findsNothing, weighByTargets, type Meaning } from './meaning'
import type { Term } from './question'
import { MOUNTAIN, SEA } from './vocabulary'

const PREFECTURE_OF = new Map(PLACES.map(({ shortNames, prefecture }) => [shortNames.ja, prefecture.ja]))
const everyday = weighByTargets('spas fsas*-japan radar rain-next-6h commentary-short fefe19')
const onMountains = weighByTargets(MOUNTAIN)
const atSea = weighByTargets(SEA)
const inTown: Meaning['weigh'] = (chart) => 0.75 * everyday(chart)
const inPort: Meaning['weigh'] = (chart) => 0.75 * Math.max(everyday(chart), atSea(chart))
const nationwide: Meaning['weigh'] = ({ place }) => (place ? 0 : 0.3)

const isUpland = ({ kind }: NamedPlace): boolean => kind === 'mountain' || kind === 'resort'
const within = (place: Bilingual, wider: Bilingual): Bilingual =>
  place.ja === wider.ja ? place : both(`${place.en}, in ${wider.en}`, `${place.ja}（${wider.ja}）`)

/** From the place's own aerodrome out to its region. */
function aviationMeanings(place: NamedPlace, names: Bilingual): Meaning[] {
  const { servedBy, prefecture, region } = place
  function own({ place: other, topics, names: { ja } }: ChartDef): number {
    if (other?.kind === 'aerodrome') {
      const rank = servedBy.indexOf(other.id.toUpperCase())
      return rank < 0 ? 0 : 1 - rank / 200
    }
    if (other) return other.kind === 'route' && other.names.ja.includes(names.ja) ? 0.6 : 0
    return topics.includes('volcano') && PREFECTURE_OF.get(/（(.+)）/.exec(ja)?.[1] ?? '') === names.ja ? 0.6 : 0
  }
  function inPrefecture({ place: other }: ChartDef): number {
    if (!other || other.kind === 'region' || PREFECTURE_OF.get(other.names.ja) !== prefecture.ja) return 0
    return other.kind === 'prefecture' ? 0.92 : 0.8
  }
  const inRegion = ({ code }: ChartDef): number => (code?.startsWith(region.code) ? (isUpland(place) ? 0.7 : 0.85) : 0)
  const regional = { label: within(names, region.names), weigh: inRegion }
  return isUpland(place)
    ? [regional]
    : [{ label: names, weigh: own }, { label: within(names, prefecture), weigh: inPrefecture }, regional]
}

/** An airport's code, or a name that only an airport has, always asks for the pilot's charts. */
export function meaningsOf(place: NamedPlace, isAirportOnly: boolean): Meaning[] {
  const names = isUpland(place) ? place.names : place.shortNames
  const covers = both(`Covers ${names.en}`, `${names.ja}を含む範囲`)
  // A volcano has an ashfall forecast that is named after it.
  const ownName = `（${names.ja}）`
  const upland = (chart: ChartDef): number => (chart.names.ja.endsWith(ownName) ? 1.1 : onMountains(chart))
  const general = isUpland(place) ? upland : place.kind === 'port' ? inPort : inTown
  return [
    ...aviationMeanings(place, names).map((meaning) => ({ ...meaning, place, isForPilots: !isAirportOnly })),
    ...(isAirportOnly ? [] : [{ label: covers, weigh: general }]),
    { label: covers, isBackdrop: true, weigh: nationwide },
  ]
}

export interface PlaceWords {
  place: NamedPlace
  words: string[]
  /** Those that name an airport and no town. */
  airportWords: string[]
}

/** A port or a mountain that shares its short name with a town leaves that name to the town. */
export function placeWords(): PlaceWords[] {
  const townNames = new Set(
    PLACES.filter(({ kind }) => kind === 'area' || kind === 'city').flatMap(({ shortNames }) =>
      Object.values(shortNames),
    ),
  )
  return PLACES.map((place) => {
    const { kind, names, shortNames, aliases, servedBy } = place
    const own = [shortNames.en, shortNames.ja, ...aliases]
    if (kind === 'airport') {
      const isKnownAsAirport = !!findChart(`qmcd98-${servedBy[0]?.toLowerCase()}`)
      const isOnly = (word: string): boolean =>
        /^[A-Z]{3,4}$|空港$/.test(word) || (isKnownAsAirport && !townNames.has(word))
      return { place, words: own.filter((word) => !isOnly(word)), airportWords: own.filter(isOnly) }
    }
    const words = kind === 'area' || kind === 'city' ? own : own.filter((word) => !townNames.has(word))
    return { place, words: kind === 'mountain' ? [...words, names.en] : words, airportWords: [] }
  })
}

const placesOf = ({ meanings }: Term): NamedPlace[] => meanings?.flatMap(({ place }) => place ?? []) ?? []
const isTown = ({ meanings }: Term): boolean => meanings?.some(({ isForPilots }) => isForPilots) ?? false

/** The airport that a word names or that serves it, or else the town itself. */
function stopOf(term: Term): Location | undefined {
  const places = placesOf(term).filter((place) => !isUpland(place))
  const airport = places.find(({ kind }) => kind === 'airport') ?? places.find(({ servedBy }) => servedBy.length > 0)
  return findLocation(airport?.servedBy[0]?.toLowerCase() ?? '') ?? places.find(isLocation)
}

function flight(from: Location, to: Location): Meaning[] {
  const { forecasts, withoutForecast, regions, sections } = flightCharts(from, to)
  const weights = new Map<string, number>([
    ...forecasts.map(({ id }, index) => [id, 1 - index / 100] as const),
    ...regions.map(({ id }, index) => [id, 0.88 - index / 100] as const),
    ...sections.map(({ id }) => [id, 0.78] as const),
    ['fbjp', 0.7],
  ])
  const label = both(`${from.shortNames.en} to ${to.shortNames.en}`, `${from.shortNames.ja}〜${to.shortNames.ja}`)
  const missing = withoutForecast.filter(({ icao }) => icao)
  return [
    { label, weigh: ({ id }) => weights.get(id) ?? 0 },
    ...missing.map(({ shortNames: { en, ja } }) => ({
      label,
      weigh: findsNothing,
      absent: { name: both(`Aerodrome forecast, ${en}`, `飛行場時系列予報（${ja}）`), isOnePart: true },
    })),
  ]
}

/**
 * Two places some way apart are a flight. A town among everyday words asks for everyday charts, and so loses its
 * aviation ones.
 */
export function resolvePlaces(terms: Term[], isAviation: (term: Term) => boolean): Term[] {
  const named = terms.filter((term) => term.meanings?.[0]?.place)
  if (named.length === 0) return terms
  const others = terms.filter((term) => term.meanings && !named.includes(term))
  const isEveryday = others.length > 0 && named.every(isTown) && !others.some(isAviation)
  const asksOnlyWhen = others.every(({ meanings }) => meanings?.[0]?.role === 'time')
  const stops = named.flatMap((term) => stopOf(term) ?? [])
  const legs = stops.slice(1).flatMap((to, index) => {
    const from = stops[index]!
    const areBothAirports = from !== to && !named.some(isTown)
    return areBothAirports || !areNear(from, to) ? [flight(from, to)] : []
  })
  if (legs.length > 0 && (!isEveryday || asksOnlyWhen)) {
    const text = named.map((term) => term.text).join(' ')
    return [{ text, meanings: legs.flat() }, ...terms.filter((term) => !named.includes(term))]
  }
  if (!isEveryday) return terms
  return terms.map((term) => ({ ...term, meanings: term.meanings?.filter(({ isForPilots }) => !isForPilots) ?? null }))
}
