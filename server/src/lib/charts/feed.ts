// One chart as readers meet it: its issues, kept up to date with the source, and their pictures.
import type { ChartDef, ImageSize, Issue } from '@chart-viewer/core'

import { ApiError } from '../errors'
import type { Renderer } from '../render/renderer'
import { addressOf } from '../sources/addresses'
import type { Listed, Visit } from '../sources/source'
import { Errand } from '../upstream/errand'
import type { Upstream } from '../upstream/upstream'
import { ownTurn, waitAtMost } from '../wait'
import { asListed, Ledger } from './ledger'
import { Listing, RELIST_AFTER } from './listing'
import { PictureMaker } from './pictures'
import type { Shelf } from './shelf'
import type { Turns } from './turns'

/** How long a reader waits for a slow source when there is something good to answer with. */
const PATIENCE = 3000

export interface FeedParts {
  upstream: Upstream
  shelf: Shelf
  renderer: Renderer
  turns: Turns
  now: () => number
  /** Runs work that no reader is waiting for yet, a few pieces at a time. */
  ahead: (work: () => Promise<void>) => Promise<void>
}

export interface Wanted {
  time?: string
  size: ImageSize
  revision?: string
}

export interface Picture {
  issue: Issue
  bytes: Buffer
}

export class Feed {
  /** By the server's clock. */
  askedAt = -Infinity
  private readonly ledger: Ledger
  private readonly maker: PictureMaker
  private readonly listing: Listing
  private isPreparing = false

  constructor(
    readonly chart: ChartDef,
    private readonly parts: FeedParts,
  ) {
    const { source } = addressOf(chart)
    this.ledger = new Ledger(chart)
    this.listing = new Listing(chart, source, this.ledger, parts.shelf)
    this.maker = new PictureMaker(chart, this.ledger, parts.shelf, parts.renderer, parts.turns.at(source.address))
  }

  /** What is known now, newest first. */
  get issues(): Issue[] {
    return this.ledger.offered(this.parts.now(), (entry) => Boolean(this.failure) || this.maker.isFailing(entry))
  }

  get failure(): unknown {
    return this.listing.failure
  }

  get listAge(): number {
    return this.listing.age
  }

  async times(): Promise<Issue[]> {
    await this.awaitList(new Errand())
    this.prepareNewest()
    return this.issues
  }

  /** Renews an old list. Gives the renewal where an answer should wait for it, and null where it need not. */
  renewList(errand?: Errand): Promise<void> | null {
    return this.listing.isTrusted ? null : this.listing.renew(this.visit(errand ?? new Errand()), this.issues[0])
  }

  /** Starts on the newest picture, which is about to be asked for. */
  prepareNewest(): void {
    const entry = this.ledger.newestListed
    if (this.isPreparing || !entry || !this.maker.isWorthTrying(entry)) return
    this.isPreparing = true
    void this.parts.ahead(() => this.makeNewest(new Errand())).finally(() => (this.isPreparing = false))
  }

  async refreshInBackground(): Promise<void> {
    await this.listing.read(this.visit(new Errand('background')))
    await this.makeNewest(new Errand('background'))
  }

  async image({ time, size, revision }: Wanted): Promise<Picture> {
    if (size === 'small' && this.chart.family !== 'surface') {
      throw new ApiError('bad_request', 'Only the surface charts have a picture of size small.')
    }
    const errand = new Errand()
    if (time && revision && this.ledger.heldAt(time)?.revision === revision) void this.renewList(errand)
    else await this.awaitList(errand)
    if (!time) return this.newestImage(size, errand)

    const mayBeNew = time > (this.ledger.newestListed?.issue.issueTimeUtc ?? '') && Date.parse(time) <= this.parts.now()
    if (mayBeNew && !this.ledger.heldAt(time) && this.listAge > RELIST_AFTER)
      await this.listing.read(this.visit(errand))
    return this.imageAt(time, size, errand)
  }

  private async newestImage(size: ImageSize, errand: Errand): Promise<Picture> {
    const newest = (): string => this.issues[0]!.issueTimeUtc
    const time = newest()
    if (time !== this.ledger.newestListed?.issue.issueTimeUtc) this.prepareNewest()
    try {
      return await this.imageAt(time, size, errand)
    } catch (error) {
      // The failed attempt can change which issue is the newest: back to the last good one, or on to a later one.
      if (newest() === time) throw error
      return this.imageAt(newest(), size, errand)
    }
  }

  private async imageAt(time: string, size: ImageSize, errand: Errand): Promise<Picture> {
    const entry = this.ledger.listedAt(time)
    if (entry && size !== 'small' && this.ledger.holding(entry) === 'fallback' && this.maker.isWorthTrying(entry)) {
      await waitAtMost(PATIENCE, this.maker.make(entry, size, this.visit(errand)))
    }
    const isOutdated = entry && size !== 'small' && this.ledger.holding(entry) === 'nothing'
    const shelved = isOutdated ? undefined : await this.shelved(time, size, entry)
    if (shelved) return shelved
    if (!entry) throw this.failure ?? this.unknownTime(time)

    try {
      const { issue, pictures } = await this.maker.make(entry, size, this.visit(errand))
      await ownTurn()
      if (issue.issueTimeUtc !== time) throw this.unknownTime(time)
      return { issue: this.named(issue, size), bytes: pictures[size]! }
    } catch (error) {
      // A correction that cannot be had leaves the earlier picture of the same time standing.
      const earlier = isOutdated && (await this.shelved(time, size))
      if (earlier) return earlier
      throw error
    }
  }

  private async shelved(time: string, size: ImageSize, entry?: Listed): Promise<Picture | undefined> {
    const held = this.ledger.heldAt(time)
    const issue = size === 'small' ? (entry?.issue ?? (held && asListed(held))) : held
    const bytes = issue && (await this.parts.shelf.read(this.chart, issue, size))
    return bytes && { issue: this.named(issue, size), bytes }
  }

  /** The index picture is the same whether or not it is standing in, so it goes by the revision that is offered. */
  private named(issue: Issue, size: ImageSize): Issue {
    const held = size === 'small' ? this.ledger.heldAt(issue.issueTimeUtc) : undefined
    return this.ledger.described(held && asListed(held).revision === issue.revision ? held : issue)
  }

  private unknownTime(time: string): ApiError {
    return new ApiError('unknown_time', `${this.chart.id} has no issue at ${time}.`)
  }

  /** Ends with at least one issue known, or throws why there is none. */
  private async awaitList(errand: Errand): Promise<void> {
    const renewal = this.renewList(errand)
    if (renewal) await waitAtMost(PATIENCE, renewal)
    if (this.issues.length === 0) await renewal
    if (this.issues.length === 0) throw this.failure
  }

  private async makeNewest(errand: Errand): Promise<void> {
    const entry = this.ledger.newestListed
    if (entry && this.maker.isWorthTrying(entry))
      await this.maker.make(entry, 'full', this.visit(errand)).catch(() => {})
  }

  private visit(errand: Errand): Visit {
    return { upstream: this.parts.upstream, errand, now: this.parts.now() }
  }
}
