// Limits how many pictures are fetched from one host at a time. Asked for all at once, a busy host or a thin link
// would bring none of them within the time limit.
import pLimit, { type LimitFunction } from 'p-limit'

import type { Errand } from '../upstream/errand'

const AT_ONCE = 5

export type InTurn = <Result>(errand: Errand, work: () => Promise<Result>) => Promise<Result>

export class Turns {
  private readonly byHost = new Map<string, LimitFunction>()

  at(address: string): InTurn {
    const { host } = new URL(address)
    const limit = this.byHost.get(host) ?? pLimit(AT_ONCE)
    this.byHost.set(host, limit)
    return (errand, work) => {
      const queuedAt = performance.now()
      return limit(() => {
        errand.excuse(performance.now() - queuedAt)
        return work()
      })
    }
  }
}
