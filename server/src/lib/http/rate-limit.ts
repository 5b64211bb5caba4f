// Counts requests by key, within one process, and refuses those past a number a minute.
import { RateLimiterMemory } from 'rate-limiter-flexible'

import { ApiError } from '../errors'

export class RateLimit {
  private readonly counter: RateLimiterMemory

  /** `what` names the things counted, in the plural. */
  constructor(
    private readonly perMinute: number,
    private readonly what: string,
  ) {
    this.counter = new RateLimiterMemory({ points: perMinute, duration: 60 })
  }

  async check(key: string): Promise<void> {
    if ((await this.counter.get(key))?.remainingPoints !== 0) return
    throw new ApiError('rate_limited', `The limit is ${this.perMinute} ${this.what} a minute. Try again in a minute.`)
  }

  async count(key: string): Promise<void> {
    await this.counter.penalty(key)
  }

  async take(key: string): Promise<void> {
    await this.check(key)
    await this.count(key)
  }
}
