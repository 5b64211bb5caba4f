// Gets one chart's listed issues onto the shelf: each is downloaded and rendered once, however many ask.
import { MINUTE, type ChartDef, type ImageSize, type Issue } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'

import type { Pictures } from '../db/chart-images'
import { isApiError } from '../errors'
import { logFailure } from '../log'
import type { Renderer } from '../render/renderer'
import type { Listed, Visit } from '../sources/source'
import { Attempts } from './attempts'
import { asFallback, type Ledger } from './ledger'
import type { Shelf } from './shelf'
import type { InTurn } from './turns'

/** How soon a picture that failed is tried again unasked, by what readers get meanwhile. */
const RETRY_AFTER = { nothing: 5000, fallback: MINUTE, whole: Infinity }

export interface Made {
  issue: Issue
  pictures: Pictures
}

export class PictureMaker {
  private readonly attempts = new LRUCache<string, Attempts<Made>>({ max: 100, memoMethod: () => new Attempts() })

  constructor(
    private readonly chart: ChartDef,
    private readonly ledger: Ledger,
    private readonly shelf: Shelf,
    private readonly renderer: Renderer,
    private readonly inTurn: InTurn,
  ) {}

  isFailing({ issue }: Listed): boolean {
    return Boolean(this.attempts.peek(issue.revision)?.failure)
  }

  /** Whether this issue's own picture is missing, and was not tried for a moment ago. */
  isWorthTrying(entry: Listed): boolean {
    const age = this.attempts.peek(entry.issue.revision)?.age ?? Infinity
    return age > RETRY_AFTER[this.ledger.holding(entry)]
  }

  make(entry: Listed, size: ImageSize, visit: Visit): Promise<Made> {
    const key = entry.issue.revision + (size === 'small' ? ' small' : '')
    return this.attempts.memo(key).run(visit.errand, async () => {
      this.renderer.prepare()
      try {
        return await this.inTurn(visit.errand, () =>
          size === 'small' ? this.makeSmall(entry, visit) : this.makeSheet(entry, visit),
        )
      } catch (error) {
        logFailure(this.chart.id, error)
        throw error
      }
    })
  }

  private async makeSmall({ issue, fetchSmall }: Listed, visit: Visit): Promise<Made> {
    const pictures = { small: (await this.renderer.render(await fetchSmall!(visit))).full }
    await this.shelf.write(this.chart, issue, pictures)
    return { issue, pictures }
  }

  private async makeSheet(entry: Listed, visit: Visit): Promise<Made> {
    let made = await this.madeElsewhere(entry.issue)
    if (!made) {
      made = await this.makeWhole(entry, visit).catch((error: unknown) => this.fallBack(entry, visit, error))
      await this.shelf.write(this.chart, made.issue, made.pictures)
    }
    this.ledger.hold(made.issue)
    return made
  }

  /** Another process on the same database may have been first. */
  private async madeElsewhere(issue: Issue): Promise<Made | undefined> {
    const full = await this.shelf.read(this.chart, issue, 'full')
    const thumb = full && (await this.shelf.read(this.chart, issue, 'thumb'))
    return thumb && { issue, pictures: { full, thumb } }
  }

  private async makeWhole(entry: Listed, visit: Visit): Promise<Made> {
    const { issue, job } = await entry.fetch(visit)
    const pictures = await this.renderer.render(job)
    if (issue !== entry.issue) this.ledger.relabel(entry, issue)
    return { issue, pictures }
  }

  private async fallBack(entry: Listed, visit: Visit, failure: unknown): Promise<Made> {
    if (!entry.fetchFallback || this.ledger.holding(entry) !== 'nothing') throw failure
    try {
      return { issue: asFallback(entry.issue), pictures: await this.renderer.render(await entry.fetchFallback(visit)) }
    } catch (error) {
      // Of two failures, the one that is more than "not there yet" says most.
      throw isApiError(failure, 'not_published') ? error : failure
    }
  }
}
