// Work that must not hold up the frame that is being drawn.

/** A hidden tab draws no frames. */
const LONGEST_WAIT = 1000

/** Returns a function that cancels it. */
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
