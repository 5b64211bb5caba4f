// Keeps a chart's ledger up to date with what its source lists and what the database holds.
import { freshness, MINUTE, type ChartDef, type Issue } from '@chart-viewer/core'

import { ApiError } from '../errors'
import { logFailure } from '../log'
import type { Source, Visit } from '../sources/source'
import { Attempts } from './attempts'
import type { Ledger } from './ledger'
import type { Shelf } from './shelf'

const LIFE = MINUTE
/** A list older than its life is still answered from, while it is renewed, if no newer issue is due. */
const GRACE = 10 * MINUTE
/** How soon a list is read again after a failure, or for a time that another process may have seen first. */
export const RELIST_AFTER = 5000

export class Listing {
  private readonly attempts = new Attempts<void>()

  constructor(
    private readonly chart: ChartDef,
    private readonly source: Source,
    private readonly ledger: Ledger,
    private readonly shelf: Shelf,
  ) {}

  /** Why the source's list could not be read, the last time that it was tried. */
  get failure(): unknown {
    return this.attempts.failure
  }

  get age(): number {
    return this.attempts.age
  }

  get isTrusted(): boolean {
    return !this.failure && this.age < LIFE
  }

  /** Gives the renewal where an answer should wait for it, and null where `newest` will do meanwhile. */
  renew(visit: Visit, newest: Issue | undefined): Promise<void> | null {
    const { age } = this
    if (newest && this.failure && age < RELIST_AFTER) return null
    const renewal = this.read(visit)
    const isCurrent = newest && freshness(this.chart.schedule, newest.issueTimeUtc, visit.now) === 'current'
    return isCurrent && age < GRACE ? null : renewal
  }

  /** Never rejects: the outcome is in the ledger and in `failure`. */
  read(visit: Visit): Promise<void> {
    return this.attempts.run(visit.errand, () => this.readBoth(visit)).catch(() => {})
  }

  private async readBoth(visit: Visit): Promise<void> {
    // Another process may have stored what this one has not seen.
    const stored = this.loadStored()
    try {
      const [entries] = await Promise.all([this.source.list(visit), stored])
      if (entries.length === 0) throw new ApiError('not_published', `The source lists no issue of ${this.chart.id}.`)
      this.ledger.setListed(entries)
    } catch (error) {
      logFailure(this.chart.id, error)
      await stored
      throw error
    }
  }

  private async loadStored(): Promise<void> {
    for (const issue of await this.shelf.issues(this.chart)) {
      const entry = this.ledger.listedAt(issue.issueTimeUtc)
      if (!this.ledger.heldAt(issue.issueTimeUtc) || entry?.issue.revision === issue.revision) this.ledger.hold(issue)
    }
  }
}
