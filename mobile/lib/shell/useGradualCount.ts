// How many items of a long list to draw: a screenful at first and another every moment, so that it answers at once.
import { useEffect, useState } from 'react'

const BREATH = 100

interface Options {
  total: number
  screenful: number
  isPaused: boolean
  /** How long the first screenful has to itself, in ms. */
  headStart?: number
  /** When this changes, the count starts again. */
  subject?: object
}

/** Past `total` it is unbounded, so that an item added later shows at once. */
export function useGradualCount({ total, screenful, isPaused, headStart = BREATH, subject }: Options): number {
  const [reached, setReached] = useState({ subject, count: screenful })
  const count = reached.subject === subject ? reached.count : screenful
  useEffect(() => {
    if (isPaused || count === Infinity) return
    const next = count + screenful
    const wait = count > screenful ? BREATH : headStart
    const timer = setTimeout(() => setReached({ subject, count: next < total ? next : Infinity }), wait)
    return () => clearTimeout(timer)
  }, [total, screenful, isPaused, headStart, subject, count])
  return count
}
