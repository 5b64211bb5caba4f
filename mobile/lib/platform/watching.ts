// Listening to several things at once. Each of these returns the way to stop.
import { AppState } from 'react-native'

type Stop = () => void

export interface Watchable {
  subscribe: (listener: () => void) => Stop
}

export const stoppingAll =
  (...stops: Stop[]): Stop =>
  () =>
    stops.forEach((stop) => stop())

export const onAnyChange = (stores: Watchable[], listener: () => void): Stop =>
  stoppingAll(...stores.map((store) => store.subscribe(listener)))

/** When the app comes back to the front. */
export function onForeground(listener: () => void): Stop {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && listener())
  return () => subscription.remove()
}

/** However often the result is called, `work` runs once, in the next microtask. */
export function oncePerMicrotask(work: () => void): () => void {
  let isDue = false
  return () => {
    if (isDue) return
    isDue = true
    void Promise.resolve().then(() => {
      isDue = false
      work()
    })
  }
}
