// A part of the Earth, and where it lies on each map.
import * as z from 'zod/mini'

import { RADIANS, type Coordinates } from './frames'

const between = (low: number, high: number): z.ZodMiniNumber<number> =>
  z.number().check(z.minimum(low), z.maximum(high))

/** `spanKm` is the distance across the shorter side of a view, or the width of a tile. */
export const areaSchema = z.object({
  latitude: between(-90, 90),
  longitude: between(-180, 360),
  spanKm: between(1, 40_000),
})
export type Area = z.output<typeof areaSchema>

/** Where a set is read. One that was found by name has the id of that location, and is marked on the maps. */
export const setPlaceSchema = z.extend(areaSchema, { locationId: z.optional(z.string()) })
export type SetPlace = z.output<typeof setPlaceSchema>

/** From Okinawa to Hokkaido. */
export const JAPAN: SetPlace = { latitude: 36, longitude: 136.5, spanKm: 3500 }

/** Wide enough for a low and its fronts. */
export const LOCATION_SPAN_KM = 2400

export const KM_PER_DEGREE = 111.2

/** Takes in both ends of a route in Japan, even on a tile, which is wider than it is high. */
export function areaAround(from: Coordinates, to: Coordinates): Area {
  const [latitude, longitude] = [(from.latitude + to.latitude) / 2, (from.longitude + to.longitude) / 2]
  const degrees = Math.hypot(
    to.latitude - from.latitude,
    (to.longitude - from.longitude) * Math.cos(latitude * RADIANS),
  )
  return { latitude, longitude, spanKm: Math.max(LOCATION_SPAN_KM / 2, Math.round(2 * degrees * KM_PER_DEGREE)) }
}
