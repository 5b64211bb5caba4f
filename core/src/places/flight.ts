// The charts for a flight between two airports.
import { KM_PER_DEGREE } from '../area'
import { CHARTS, findChart } from '../catalogue'
import type { ChartDef } from '../catalogue/chart'
import { findLocation, LOCATIONS, type Location } from './gazetteer'
import { PLACE_TABLE } from './table'

export interface FlightCharts {
  /** The aerodrome forecast of each end that has one, the departure's first. */
  forecasts: ChartDef[]
  /** The ends that have none. */
  withoutForecast: Location[]
  /** The low-level SIGWX time series of each region, in the order flown. */
  regions: ChartDef[]
  /** The forecast cross-section if it passes both ends, then the analysed one that joins them. Often none. */
  sections: ChartDef[]
}

/** The regions lie in one chain, from Hokkaido to Okinawa. */
const REGION_CODES = Object.keys(PLACE_TABLE)
/** The places printed under FXJP106. */
const FORECAST_SECTION = ['ishigaki', 'naha', 'kagoshima', 'fukuoka', 'osaka', 'tokyo', 'sendai', 'sapporo']
const NEAR_KM = 100

/** East and north of the origin. A flat Earth is close enough within a few hundred kilometres. */
function offsetKm(origin: Location, { latitude, longitude }: Location): [east: number, north: number] {
  const shrink = Math.cos((origin.latitude * Math.PI) / 180)
  return [(longitude - origin.longitude) * shrink * KM_PER_DEGREE, (latitude - origin.latitude) * KM_PER_DEGREE]
}

export const areNear = (a: Location, b: Location): boolean => Math.hypot(...offsetKm(a, b)) <= NEAR_KM

function isNearLeg(place: Location, start: Location, end: Location): boolean {
  const [x, y] = offsetKm(place, start)
  const [endX, endY] = offsetKm(place, end)
  const [dx, dy] = [endX - x, endY - y]
  const along = Math.min(Math.max(-(x * dx + y * dy) / (dx * dx + dy * dy), 0), 1)
  return Math.hypot(x + along * dx, y + along * dy) <= NEAR_KM
}

/** The places that a cross-section along airways is known to pass, in order. Empty for any other chart. */
export function sectionStops({ id, place }: ChartDef): Location[] {
  if (id === 'fxjp106') return FORECAST_SECTION.flatMap((stop) => findLocation(stop) ?? [])
  const ends = place?.kind === 'route' ? place.names.ja.split('〜') : []
  return ends.flatMap((name) => LOCATIONS.find(({ shortNames }) => shortNames.ja === name) ?? [])
}

function serves(section: ChartDef, ends: Location[]): boolean {
  const stops = sectionStops(section)
  if (stops.length === 0) return false
  // Of an analysed section only the two ends are known, and its airway is not a straight line.
  if (section.place) return stops.every((stop) => ends.some((end) => areNear(stop, end)))
  return ends.every((end) => stops.slice(1).some((stop, index) => isNearLeg(end, stops[index]!, stop)))
}

export function flightCharts(from: Location, to: Location): FlightCharts {
  const ends = from === to ? [from] : [from, to]
  const forecastAt = ({ icao }: Location): ChartDef | undefined => findChart(`qmcd98-${icao?.toLowerCase()}`)
  const [first, last] = [REGION_CODES.indexOf(from.region.code), REGION_CODES.indexOf(to.region.code)]
  const crossed = REGION_CODES.slice(Math.min(first, last), Math.max(first, last) + 1)
  return {
    forecasts: ends.flatMap((end) => forecastAt(end) ?? []),
    withoutForecast: ends.filter((end) => !forecastAt(end)),
    regions: (first > last ? crossed.reverse() : crossed).flatMap((code) => findChart(`${code.toLowerCase()}39`) ?? []),
    sections: CHARTS.filter((chart) => serves(chart, ends)),
  }
}
