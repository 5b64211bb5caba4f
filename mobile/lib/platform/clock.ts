// The device's time as a store, so that whatever depends on it redraws as time passes.
import { createStore } from 'zustand'

export const clock = createStore<number>(() => Date.now())

export const tick = (): void => clock.setState(Date.now(), true)

export function startClock(): () => void {
  tick()
  const timer = setInterval(tick, 15_000)
  return () => clearInterval(timer)
}
