// Reads the device's approximate position. It is used to pick a station, and is never sent, stored or logged.
import type { Position } from '@chart-viewer/core/weather'
import * as Location from 'expo-location'

const TIME_LIMIT = 15_000

export async function isLocationAllowed(mayAsk: boolean): Promise<boolean> {
  const permission = mayAsk ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync()
  return (await permission).status === Location.PermissionStatus.GRANTED
}

/** Rejects where location is switched off, or gives no fix in time. It takes no earlier fix, since the user may have moved. */
export async function readPosition(): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const tooLate = new Promise<never>((_, reject) => (timer = setTimeout(reject, TIME_LIMIT, new Error('No position'))))
  // `maximumAge` is for browsers, where the library would accept a position of any age.
  const options = { accuracy: Location.Accuracy.Low, maximumAge: 0 }
  const fix = Location.getCurrentPositionAsync(options)
  const { coords } = await Promise.race([fix, tooLate]).finally(() => clearTimeout(timer))
  return { lat: coords.latitude, lon: coords.longitude }
}
