// The contract for the weather summary, and the choice of station that the app and the server share.
import * as z from 'zod/mini'

import { isoTime } from './api'

const namesSchema = z.object({ en: z.string(), ja: z.string() })

const stationSchema = z.object({ id: z.string(), names: namesSchema, lat: z.number(), lon: z.number() })
export type Station = z.output<typeof stationSchema>

export const stationsReplySchema = z.object({ stations: z.array(stationSchema).check(z.minLength(1)) })

export const SKIES = ['clear', 'cloudy', 'rain', 'snow'] as const
export type Sky = (typeof SKIES)[number]

export const summarySchema = z.object({
  temperatureC: z.number(),
  /** The day's forecast, in English. While the forecast cannot be had, this and its other fields are left out. */
  condition: z.optional(z.string()),
  windSpeedMs: z.number(),
  /** Where the wind comes from: 360 is north, and 0 is calm. */
  windDirDeg: z.int(),
  precipChance: z.optional(z.number().check(z.gte(0), z.lte(1))),
  /** When the temperature and wind were read. */
  asOf: isoTime,
  conditionJa: z.optional(z.string()),
  sky: z.optional(z.enum(SKIES)),
  precipPeriod: z.optional(z.object({ from: isoTime, to: isoTime })),
  /** The one asked for, or its nearest neighbour while it has no reading. */
  station: z.optional(stationSchema),
  demo: z.optional(z.boolean()),
})
export type Summary = z.output<typeof summarySchema>

export interface Position {
  lat: number
  lon: number
}

export const STATION_REACH_KM = 100
const EARTH_RADIUS_KM = 6371
const RADIANS = Math.PI / 180

export function distanceKm(from: Position, to: Position): number {
  const haversine = (degrees: number): number => Math.sin((degrees * RADIANS) / 2) ** 2
  const across = Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * haversine(to.lon - from.lon)
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(haversine(to.lat - from.lat) + across))
}

/** Those within reach, nearest first. */
export const stationsNear = <T extends Position>(stations: readonly T[], position: Position): T[] =>
  stations
    .map((station) => ({ station, km: distanceKm(position, station) }))
    .filter(({ km }) => km <= STATION_REACH_KM)
    .sort((a, b) => a.km - b.km)
    .map(({ station }) => station)

export const roundPosition = ({ lat, lon }: Position): Position => ({
  lat: Number(lat.toFixed(2)),
  lon: Number(lon.toFixed(2)),
})
