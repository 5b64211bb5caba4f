// The manners owed to one host: a few requests at a time, and none while it refuses or fails.
import { DAY, doublingWait, MINUTE, toIso } from '@chart-viewer/core'
import pLimit from 'p-limit'

import { ApiError } from '../errors'
import { waitAtMost } from '../wait'

const AT_ONCE = 4
/** One broken address says nothing about its host. This many, with no good answer between them, do. */
const FAILING_ADDRESSES = 5
const PAUSES = { failing: { first: 5000, longest: 5 * MINUTE }, refusing: { first: MINUTE, longest: 30 * MINUTE } }
const STORE_PATIENCE = 500

/** Carries a host's refusal to the other processes, and across a restart. Neither call rejects. */
export interface PauseStore {
  read: (host: string) => Promise<number | undefined>
  write: (host: string, until: number) => Promise<void>
}

/** `Retry-After` holds seconds or a date. */
function askedPause(retryAfter: string | null, now: number): number | null {
  const pause = /^\d+$/.test(retryAfter ?? '') ? Number(retryAfter) * 1000 : Date.parse(retryAfter ?? '') - now
  return pause > 0 ? Math.min(pause, DAY) : null
}

export class HostPace {
  /** By the server's clock. */
  pausedUntil = 0
  private readonly limit = pLimit(AT_ONCE)
  private readonly failing = new Set<string>()
  private pausesInARow = 0

  constructor(
    readonly host: string,
    private readonly now: () => number,
    private readonly store?: PauseStore,
  ) {}

  get isPaused(): boolean {
    return this.now() < this.pausedUntil
  }

  /** Sends in turn, or refuses at once during a pause. */
  run<Result>(send: () => Promise<Result>): Promise<Result> {
    return this.limit(async () => {
      const stored = this.isPaused ? undefined : this.store?.read(this.host).then((until = 0) => this.pauseUntil(until))
      if (stored) await waitAtMost(STORE_PATIENCE, stored)
      if (!this.isPaused) return send()
      const until = toIso(this.pausedUntil)
      throw new ApiError('source_unreachable', `${this.host} is refusing or failing, and is left alone until ${until}.`)
    })
  }

  async noteReply(address: string, { status, headers }: Response): Promise<void> {
    const asked = status >= 400 && status !== 404 ? askedPause(headers.get('retry-after'), this.now()) : null
    if (asked !== null || status === 429) {
      this.pauseUntil(this.now() + (asked ?? this.nextPause('refusing')))
      await waitAtMost(STORE_PATIENCE, Promise.resolve(this.store?.write(this.host, this.pausedUntil)))
    } else if (status >= 500 || status === 403) {
      this.noteFailure(address)
    } else {
      this.failing.clear()
      this.pausesInARow = 0
    }
  }

  noteFailure(address: string): void {
    if (this.failing.add(address).size < FAILING_ADDRESSES) return
    this.failing.clear()
    this.pauseUntil(this.now() + this.nextPause('failing'))
  }

  private nextPause(cause: keyof typeof PAUSES): number {
    // Requests that were already on their way belong to the same pause.
    if (!this.isPaused) this.pausesInARow++
    return doublingWait(this.pausesInARow, PAUSES[cause].first, PAUSES[cause].longest)
  }

  private pauseUntil(time: number): void {
    this.pausedUntil = Math.max(this.pausedUntil, time)
  }
}
