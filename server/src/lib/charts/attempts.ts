// One piece of work at a source, shared by all who ask for it, and tried less often the more it fails.
import type { Errand } from '../upstream/errand'

const FREE_RETRIES = 3
const LONGEST_PAUSE = 30_000

export class Attempts<Result> {
  /** Why the last attempt failed, until one succeeds. */
  failure: unknown = null
  private failures = 0
  private endedAt = -Infinity
  private underway: { result: Promise<Result>; errand: Errand } | null = null

  /** Milliseconds since the last attempt ended. */
  get age(): number {
    return performance.now() - this.endedAt
  }

  run(errand: Errand, work: () => Promise<Result>): Promise<Result> {
    if (this.underway) {
      if (!errand.isBackground) this.underway.errand.hurry()
      return this.underway.result
    }
    const pause = Math.min(LONGEST_PAUSE, 1000 * 2 ** (this.failures - FREE_RETRIES))
    if (this.failures >= FREE_RETRIES && this.age < pause) return Promise.reject(this.failure)
    const result = work().then(
      (value) => {
        this.end(null)
        return value
      },
      (error: unknown) => {
        this.end(error)
        throw error
      },
    )
    this.underway = { result, errand }
    return result
  }

  private end(failure: unknown): void {
    this.failure = failure
    this.failures = failure ? this.failures + 1 : 0
    this.endedAt = performance.now()
    this.underway = null
  }
}
