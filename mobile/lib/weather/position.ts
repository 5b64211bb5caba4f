// Reads the device's approximate position. It is used to pick a station, and is never sent, stored or logged.
import { MINUTE } from '@chart-viewer/core'
import type { Position } from '@chart-viewer/core/weather'
import * as Location from 'expo-location'

const RECENT = 10 * MINUTE
const TIME_LIMIT = 15_000

export async function isLocationAllowed(mayAsk: boolean): Promise<boolean> {
  const permission = mayAsk ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync()
  return (await permission).status === Location.PermissionStatus.GRANTED
}

/** Rejects where location is switched off, or gives no fix in time. `isFresh` takes no earlier fix, however recent. */
export async function readPosition(isFresh: boolean): Promise<Position> {
  let timer: ReturnType<typeof setTimeout> | undefined
  const tooLate = new Promise<never>((_, reject) => (timer = setTimeout(reject, TIME_LIMIT, new Error('No position'))))
  // `maximumAge` is for browsers, where the library would accept a position of any age.
  const options = { accuracy: Location.Accuracy.Low, maximumAge: isFresh ? 0 : RECENT }
  const known = isFresh ? Promise.resolve(null) : Location.getLastKnownPositionAsync({ maxAge: RECENT })
  const fix = known.then((position) => position ?? Location.getCurrentPositionAsync(options))
  const { coords } = await Promise.race([fix, tooLate]).finally(() => clearTimeout(timer))
  return { lat: coords.latitude, lon: coords.longitude }
}
