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

const REDRAWS_A_TASK = 16
const redrawsDue = new Set<() => void>()

function redrawSome(): void {
  const some = [...redrawsDue].slice(0, REDRAWS_A_TASK)
  for (const redraw of some) redrawsDue.delete(redraw)
  if (redrawsDue.size > 0) setTimeout(redrawSome)
  for (const redraw of some) redraw()
}

/**
 * Subscribes a view that is drawn many times over, such as a tile. The changes of one task reach it as one, and only a
 * few such views are told in each task, so that an answer about forty charts does not hold up a touch.
 */
export function inSlices(subscribe: Watchable['subscribe'], redraw: () => void): Stop {
  const stop = subscribe(() => {
    if (redrawsDue.size === 0) setTimeout(redrawSome)
    redrawsDue.add(redraw)
  })
  return stoppingAll(stop, () => void redrawsDue.delete(redraw))
}
