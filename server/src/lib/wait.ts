// Waiting for work without being held by it.

/** The work's result, or undefined once it has failed or the time is up. The work carries on. */
export function waitAtMost<Result>(milliseconds: number, work: Promise<Result>): Promise<Result | undefined> {
  return new Promise((resolve) => {
    const finish = (result?: Result): void => {
      clearTimeout(timer)
      resolve(result)
    }
    const timer = setTimeout(finish, milliseconds)
    work.then(finish, () => finish())
  })
}

let lastTurn = Promise.resolve()

/** Callers go on one for each turn of the event loop, so that a crowd woken together lets other requests in between. */
export function ownTurn(): Promise<void> {
  lastTurn = lastTurn.then(() => new Promise((resolve) => setImmediate(resolve)))
  return lastTurn
}
