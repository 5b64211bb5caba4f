// How many items of a long list to draw: a screenful at first and a few more every moment, so that it answers at once.
import { useEffect, useState } from 'react'

const PAUSE_MS = 30

interface Options {
  total: number
  screenful: number
  /** How many are added at a time. */
  step: number
  isPaused: boolean
  /** How long the first screenful has to itself, in ms. */
  headStart: number
}

/** Past `total` it is unbounded, so that an item added later shows at once. */
export function useGradualCount({ total, screenful, step, isPaused, headStart }: Options): number {
  const [count, setCount] = useState(screenful)
  useEffect(() => {
    if (isPaused || count === Infinity) return
    const next = count + step
    const timer = setTimeout(() => setCount(next < total ? next : Infinity), count > screenful ? PAUSE_MS : headStart)
    return () => clearTimeout(timer)
  }, [total, screenful, step, isPaused, headStart, count])
  return count
}
