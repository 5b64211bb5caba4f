// A set's place: making one from a location, and naming one.
import { JAPAN, LOCATION_SPAN_KM, type SetPlace } from '@chart-viewer/core'
import { findLocation, type Location } from '@chart-viewer/core/places'

import type { Words } from '@/lib/i18n/language'

export const placeAt = ({ id, latitude, longitude }: Location): SetPlace => ({
  latitude,
  longitude,
  spanKm: LOCATION_SPAN_KM,
  locationId: id,
})

export const isJapan = ({ latitude, longitude, spanKm }: SetPlace): boolean =>
  latitude === JAPAN.latitude && longitude === JAPAN.longitude && spanKm === JAPAN.spanKm

/** A view of a map goes by its middle: `32°N 141°E`. */
export function placeName(place: SetPlace, { t, language }: Words): string {
  const location = place.locationId && findLocation(place.locationId)
  if (location) return location.shortNames[language]
  if (isJapan(place)) return t('pins.place.japan')
  const [north, east] = [Math.round(place.latitude), Math.round(place.longitude)]
  const signedEast = east > 180 ? east - 360 : east
  return `${Math.abs(north)}°${north < 0 ? 'S' : 'N'} ${Math.abs(signedEast)}°${signedEast < 0 ? 'W' : 'E'}`
}
