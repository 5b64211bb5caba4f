// What readers ask for: a chart's issues and pictures. A reader starts a check only when the timetable says it is due.
import { DAY, freshness, HOUR, lateAt, MINUTE, spacing, toIso } from '@chart-viewer/core'
import type { ChartDef, ChartStatus, ImageSize, Issue, LatestEntry } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'

import { ApiError } from '../errors'
import { logFailure } from '../log'
import { RankedQueue } from '../ranked-queue'
import { ownTurn, waitAtMost } from '../wait'
import { asListed, at, isSmallOffFrame } from './chart-record'
import { retryPause } from './check-interval'
import { IssueIndex, noIssue, type IndexParts } from './issue-index'

/** Leaves room to answer within a second. */
const LATEST_WAIT = 700
/** How long a reader waits for a slow source when there is something good to answer with. */
const PATIENCE = 3000
/** Checks for lists and for the timetable, the most wanted chart first. A request for a picture does not queue here. */
const QUEUED_AT_ONCE = 3
const WATCHED_FOR = 2 * DAY
/** So many times, a reader who would get nothing may have the source tried again at once. */
const FREE_RETRIES = 3

export interface Wanted {
  time?: string
  size: ImageSize
  revision?: string
}

export interface Picture {
  issue: Issue
  bytes: Buffer
}

interface Attempt {
  ended: Promise<unknown>
  count: number
  nextAt: number
}

export class ChartService {
  private readonly indexes = new Map<string, { index: IssueIndex; loaded: Promise<void> }>()
  private readonly queue = new RankedQueue(QUEUED_AT_ONCE)
  private readonly queued = new Map<IssueIndex, Promise<void>>()
  private readonly attempts = new LRUCache<string, Attempt>({ max: 1000 })
  private readonly parts: IndexParts

  constructor(parts: Omit<IndexParts, 'startedAt'>) {
    this.parts = { ...parts, startedAt: parts.now() }
  }

  /** Keeps up the charts that were asked for lately. Those renewed within the hour are kept up only for readers. */
  async checkDue(): Promise<void> {
    const watched = [...this.indexes.values()].filter(({ index: { chart, demand, hasReaders } }) =>
      spacing(chart.schedule) <= HOUR ? hasReaders : this.parts.now() - demand.askedAt < WATCHED_FOR,
    )
    await Promise.all(watched.map(({ index }) => index.isDue && this.enqueue(index, true)))
  }

  /** By chart id. */
  async latest(charts: ChartDef[]): Promise<Map<string, LatestEntry>> {
    const opened = charts.map((chart) => this.open(chart))
    const catchingUp = opened.map(async ({ index, loaded }) => {
      await loaded
      const check = index.isDue && this.enqueue(index, false)
      if (check && (index.isBehind || index.issues.length === 0)) await check
    })
    await waitAtMost(LATEST_WAIT, Promise.all(catchingUp))
    return new Map(opened.map(({ index }) => [index.chart.id, this.latestOf(index)]))
  }

  async times(chart: ChartDef): Promise<Issue[]> {
    return (await this.caughtUp(chart)).issues
  }

  async image(chart: ChartDef, { time, size, revision }: Wanted): Promise<Picture> {
    if (size === 'small' && chart.family !== 'surface') {
      throw new ApiError('bad_request', 'Only the surface charts have a picture of size small.')
    }
    const { index, loaded } = this.open(chart)
    await loaded
    const isInHand = (): boolean => time !== undefined && at(index.record.held, time)?.issue.revision === revision
    if (!revision || !isInHand()) await this.caughtUp(chart)
    // The reader may have heard of it from another process.
    if (time && (revision ? !isInHand() : !at(index.record.held, time))) await index.load()
    const picture = await this.pictureAt(index, time, size)
    await ownTurn()
    return picture
  }

  /** The charts asked for since the server started. */
  status(): Record<string, ChartStatus> {
    const now = this.parts.now()
    const entries = [...this.indexes].map(([id, { index }]): [string, ChartStatus] => {
      const { succeededAt, lastFailure } = index.record
      const [issue] = index.issues
      const newest = issue?.issueTimeUtc ?? null
      const late = newest && !index.isQuiet && lateAt(index.chart.schedule, newest)
      const status = {
        newest,
        lateMinutes: late ? Math.max(0, Math.ceil((now - late) / MINUTE)) : 0,
        isFailing: index.failure !== null,
        isOffFrame: issue !== undefined && (issue.isOffFrame ?? isSmallOffFrame(index.record, issue)),
        lastSuccess: succeededAt === null ? null : toIso(succeededAt),
        lastFailure: lastFailure && { ...lastFailure, at: toIso(lastFailure.at) },
      }
      return [id, status]
    })
    return Object.fromEntries(entries)
  }

  private open(chart: ChartDef): { index: IssueIndex; loaded: Promise<void> } {
    let opened = this.indexes.get(chart.id)
    if (!opened) {
      const index = new IssueIndex(chart, this.parts)
      this.indexes.set(chart.id, (opened = { index, loaded: index.load() }))
    }
    opened.index.demand.count()
    return opened
  }

  private enqueue(index: IssueIndex, isBackground: boolean): Promise<void> {
    const check =
      this.queued.get(index) ??
      this.queue
        .run(index.demand.level, () => (index.isDue ? index.check({ isBackground }) : undefined))
        .finally(() => this.queued.delete(index))
    this.queued.set(index, check)
    return check
  }

  /** An old issue is not given out while the source has yet to be asked: the reader would take the source for late. */
  private latestOf({ chart, issues: [newest], failure, isQuiet, isBehind }: IssueIndex): LatestEntry {
    const reason = isQuiet && !isBehind ? noIssue(chart) : failure
    if (reason) return newest ?? { error: { code: reason.code, message: reason.message } }
    const isStale =
      !newest || (isBehind && freshness(chart.schedule, newest.issueTimeUtc, this.parts.now()) !== 'current')
    return isStale ? { pending: true } : newest
  }

  /** Ends with at least one issue on offer, or throws why there is none. */
  private async caughtUp(chart: ChartDef): Promise<IssueIndex> {
    const { index, loaded } = this.open(chart)
    await loaded
    if (index.issues.length === 0) {
      const isForced = index.failure !== null && index.record.failuresInARow < FREE_RETRIES
      if (isForced || index.isDue) await index.check({ isForced })
    } else if (index.isBehind) {
      const check = index.check()
      await waitAtMost(PATIENCE, check)
      if (index.isBuilding) await check
    }
    if (index.issues.length > 0) return index
    throw index.failure ?? noIssue(chart)
  }

  private async pictureAt(index: IssueIndex, asked: string | undefined, size: ImageSize): Promise<Picture> {
    const newest = (): string | undefined => index.issues[0]?.issueTimeUtc
    const time = asked ?? newest()!
    const listed = at(index.record.listed, time)?.issue
    const isNewest = time === newest()
    const isOffered = index.issues.some(({ issueTimeUtc }) => issueTimeUtc === time)
    const stored = await this.stored(index, time, size)
    // The checks look after the newest sheet. A past one is corrected, or gets its large file, when it is asked for.
    const isFinal = isNewest || size === 'small' || !listed || stored?.issue.revision === listed.revision
    if (stored && isFinal) return stored
    if (!stored && !isOffered) throw new ApiError('unknown_time', `${index.chart.id} has no issue at ${time}.`)

    const isChecked = isNewest && size !== 'small'
    const fetching = this.attempt(`${index.chart.id} ${listed?.revision ?? time} ${size === 'small'}`, () =>
      isChecked ? index.check({ isForced: true }) : index.fetchListed(time, size === 'small'),
    )
    const failure = await (stored ? waitAtMost(PATIENCE, fetching) : fetching)
    const picture = (await this.stored(index, asked ?? newest()!, size)) ?? stored
    if (picture) return picture
    throw (
      failure ?? index.failure ?? new ApiError('store_unavailable', 'The picture cannot be read. Try again shortly.')
    )
  }

  private async stored({ chart, record }: IssueIndex, time: string, size: ImageSize): Promise<Picture | undefined> {
    const held = at(record.held, time)?.issue
    const issue = size === 'small' ? (at(record.listed, time)?.issue ?? (held && asListed(held))) : held
    const bytes = issue && (await this.parts.images.read(chart, issue, size))
    if (!bytes) return undefined
    if (size !== 'small') return { issue, bytes }
    // The index picture is the same whether or not it is standing in, so it goes by the revision that is offered.
    const offered = held && asListed(held).revision === issue.revision ? held : issue
    return { issue: { ...offered, isOffFrame: isSmallOffFrame(record, issue) || undefined }, bytes }
  }

  /** Readers share one attempt, and it is repeated less often each time. Gives its failure, if any. */
  private attempt(key: string, work: () => Promise<void>): Promise<unknown> {
    const last = this.attempts.get(key)
    if (last && this.parts.now() < last.nextAt) return last.ended
    const count = (last?.count ?? 0) + 1
    const ended = work()
      .catch((error: unknown) => {
        logFailure(key.split(' ')[0]!, error)
        return error
      })
      .finally(() => (attempt.nextAt = this.parts.now() + (count < FREE_RETRIES ? 0 : retryPause(count, HOUR))))
    const attempt: Attempt = { ended, count, nextAt: Infinity }
    this.attempts.set(key, attempt)
    return ended
  }
}
