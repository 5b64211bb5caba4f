// Waiting for work without being held by it.

/** Resolves when the work has ended, well or badly, or when the time is up. The work carries on. */
export function waitAtMost(milliseconds: number, work: Promise<unknown>): Promise<void> {
  return new Promise((resolve) => {
    const timer = setTimeout(resolve, milliseconds)
    const finish = (): void => {
      clearTimeout(timer)
      resolve()
    }
    work.then(finish, finish)
  })
}

let lastTurn = Promise.resolve()

/** Callers go on one for each turn of the event loop, so that a crowd woken together lets other requests in between. */
export function ownTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => new Promise((resolve) => setImmediate(resolve)))
  return lastTurn
}
