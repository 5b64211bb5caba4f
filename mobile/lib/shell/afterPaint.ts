// Work that must not hold up the frame that is being drawn.
import { startTransition, useEffect, useState } from 'react'

/** A hidden tab draws no frames. */
const LONGEST_WAIT = 1000

/** Returns the way to call it off. */
export function afterPaint(work: () => void): () => void {
  let timer = setTimeout(run, LONGEST_WAIT)
  const frame = requestAnimationFrame(() => {
    clearTimeout(timer)
    timer = setTimeout(run)
  })
  function cancel(): void {
    cancelAnimationFrame(frame)
    clearTimeout(timer)
  }
  function run(): void {
    cancel()
    work()
  }
  return cancel
}

export function useHasPainted(): boolean {
  const [hasPainted, setPainted] = useState(false)
  useEffect(() => afterPaint(() => startTransition(() => setPainted(true))), [])
  return hasPainted
}
