// Which issues one chart has. Its record changes only here, under a lease, so each file is fetched by one process.
import { compareIssues, HOUR, MINUTE, toIso, toMillis, type ChartDef, type Issue } from '@chart-viewer/core'
import pLimit from 'p-limit'

import { despiteDatabase } from '../db/failure'
import type { WithLease } from '../db/leases'
import type { RecordTable } from '../db/source-tables'
import { ApiError, isApiError } from '../errors'
import { logFailure } from '../log'
import { addressOf } from '../sources/addresses'
import { PROBED_SPAN } from '../sources/probe'
import { newestFirst, type Listed, type Source } from '../sources/source'
import { CLOCK_SKEW, SourceReader } from '../sources/source-reader'
import type { Upstream } from '../upstream/upstream'
import { asListed, at, EMPTY_RECORD, inheritedRecord, isFuture, issuesKept } from './chart-record'
import { keptIssues, offeredIssues, parseRecord, withHeld, withSmallOffFrame, type ChartRecord } from './chart-record'
import { checkInterval } from './check-interval'
import { Demand } from './demand'
import { ImageBuilder, type Built, type Render } from './image-builder'
import type { ImageStore } from './image-store'

/** A chart has readers for this long after it was asked for. */
const READER_STAYS = HOUR
/** How far back a check goes for an issue that can be had. */
const ISSUES_TRIED = 3

export const noIssue = ({ id }: ChartDef): ApiError =>
  new ApiError('not_published', `The source lists no issue of ${id}.`)

export interface IndexParts {
  upstream: Upstream
  renderer: Render
  images: ImageStore
  records: RecordTable
  withLease: WithLease
  now: () => number
  /** What was last checked before this is checked again. */
  startedAt: number
}

export class IssueIndex {
  record = EMPTY_RECORD
  readonly demand: Demand
  /** The check under way has found a new issue, and is making its picture. */
  isBuilding = false
  private readonly source: Source
  private readonly oneAtATime = pLimit(1)
  private checking: Promise<void> | null = null

  constructor(
    readonly chart: ChartDef,
    private readonly parts: IndexParts,
  ) {
    this.demand = new Demand(parts.now)
    this.source = addressOf(chart).source
  }

  /** Newest first. */
  get issues(): Issue[] {
    return offeredIssues(this.chart, this.record, this.parts.now())
  }

  /** Why the last check fell short, if it did. */
  get failure(): ApiError | null {
    const { failuresInARow, lastFailure } = this.record
    return failuresInARow > 0 && lastFailure ? new ApiError(lastFailure.code, lastFailure.message) : null
  }

  /** The source answered that it has nothing, and that is no fault. */
  get isQuiet(): boolean {
    const { listed, succeededAt } = this.record
    return this.source.mayBeQuiet === true && listed.length === 0 && succeededAt !== null && !this.failure
  }

  get hasReaders(): boolean {
    return this.parts.now() - this.demand.askedAt < READER_STAYS
  }

  get isDue(): boolean {
    return this.overdue >= 0
  }

  /** The checks have not been keeping up, as after a start or a time without readers. */
  get isBehind(): boolean {
    return this.overdue > MINUTE
  }

  private get overdue(): number {
    const { chart, source, record, hasReaders } = this
    const now = this.parts.now()
    if (record.checkedAt < this.parts.startedAt || record.checkedAt > now + CLOCK_SKEW) return Infinity
    return now - record.checkedAt - checkInterval({ chart, source, record, hasReaders, newest: this.issues[0] }, now)
  }

  /** Takes up what another process, or an earlier one, has stored. */
  async load(): Promise<void> {
    const stored = await despiteDatabase(this.chart.id, this.readRecord())
    if (stored && (stored.serial > this.record.serial || this.record === EMPTY_RECORD)) this.record = stored
  }

  /** Reads the source if that is due, or `isForced`. Callers share one check, and the outcome is in the record. */
  check({ isBackground = false, isForced = false } = {}): Promise<void> {
    return (this.checking ??= this.exclusively(isBackground, async (reader) => {
      if (isForced || this.isDue) await this.checkSource(reader)
    }).finally(() => (this.checking = null)))
  }

  /** Makes the picture of a listed issue that is not the newest, or any issue's small picture. */
  fetchListed(time: string, isSmall: boolean): Promise<void> {
    return this.exclusively(false, async (reader) => {
      const entry = at(this.record.listed, time)
      if (!entry || (await this.parts.images.read(this.chart, entry.issue, isSmall ? 'small' : 'full'))) return
      const builder = this.builder(reader)
      if (!isSmall) return this.hold(await builder.sheet(entry))
      const { issue, pictures } = await builder.small(entry.issue, entry.files.small!)
      await this.parts.images.write(this.chart, entry.issue, { small: pictures.full! }, keptIssues(this.record))
      if (issue.isOffFrame) this.record = withSmallOffFrame(this.chart, this.record, issue)
    })
  }

  private async checkSource(reader: SourceReader): Promise<void> {
    await reader.tolerate(this.takeNewest(reader))
    this.isBuilding = false
    const { record } = this
    const checked = { ...record, checkedAt: this.parts.now(), requestCount: reader.requestCount }
    if (!reader.problem) return void (this.record = { ...checked, failuresInARow: 0, succeededAt: checked.checkedAt })
    const { code, message } = isApiError(reader.problem)
      ? reader.problem
      : new ApiError('internal', 'The server failed. Its log has the cause.')
    if (message !== this.failure?.message) logFailure(this.chart.id, reader.problem)
    const lastFailure = { at: checked.checkedAt, code, message }
    this.record = { ...checked, failuresInARow: record.failuresInARow + 1, lastFailure }
  }

  /** Gets the newest issue that can be had, and never goes back behind the one in hand. */
  private async takeNewest(reader: SourceReader): Promise<void> {
    const held = this.record.held.filter(({ issue }) => !isFuture(issue, this.parts.now()))
    this.record = { ...this.record, held }
    const newest = held.find(({ isInherited }) => !isInherited)?.issue
    const listed = await this.list(reader, newest)
    for (const entry of listed.slice(0, ISSUES_TRIED)) {
      if (newest && compareIssues(entry.issue, newest) > 0) break
      const inHand = held.find(({ issue }) => issue.revision === entry.issue.revision)
      if (inHand && (await this.parts.images.read(this.chart, inHand.issue, 'thumb'))) {
        // A notice can come and go while the picture stays.
        const issue = { ...inHand.issue, notice: entry.issue.notice }
        this.record = withHeld(this.chart, this.record, { issue, digest: inHand.digest })
        return
      }
      this.isBuilding = entry.issue.revision !== (newest && asListed(newest).revision)
      const built = await reader.tolerate(this.builder(reader).sheet(entry))
      if (built) return this.hold(built)
    }
    if (held.length === 0 && !this.source.mayBeQuiet) throw noIssue(this.chart)
  }

  private async list(reader: SourceReader, newest: Issue | undefined): Promise<Listed[]> {
    const found = await this.source.list(reader, newest)
    const listed = newestFirst(found.filter(({ issue }) => !isFuture(issue, this.parts.now())))
    if (found.some(({ issue }) => isFuture(issue, this.parts.now()))) {
      reader.problem ??= new ApiError('source_invalid', `The source dates an issue of ${this.chart.id} in the future.`)
    }
    const documents = listed.flatMap(({ issue, files }) => (typeof files === 'function' ? [] : [{ issue, files }]))
    // An index names every issue that it still has. A probe finds only the new ones.
    const since = toIso(toMillis(listed[0]?.issue.issueTimeUtc ?? 0) - PROBED_SPAN)
    const earlier =
      this.source.kind === 'probe' ? this.record.listed.filter(({ issue }) => issue.issueTimeUtc >= since) : []
    const all = newestFirst([...documents, ...earlier]).slice(0, issuesKept(this.chart))
    if (listed.length > 0 || this.source.mayBeQuiet) this.record = { ...this.record, listed: all }
    return listed
  }

  private async hold({ pictures, ...entry }: Built): Promise<void> {
    const record = withHeld(this.chart, this.record, entry)
    await this.parts.images.write(this.chart, entry.issue, pictures, keptIssues(record))
    this.record = record
  }

  private builder(reader: SourceReader): ImageBuilder {
    return new ImageBuilder(this.chart, reader, this.parts.renderer, this.record.held, this.demand.level)
  }

  private exclusively(isBackground: boolean, work: (reader: SourceReader) => Promise<void>): Promise<void> {
    const { records, withLease } = this.parts
    const leased = async (): Promise<void> => {
      await this.load()
      const before = this.record
      const reader = new SourceReader(this.parts, isBackground, before.seen)
      await work(reader).finally(async () => {
        if (this.record === before && reader.seen === before.seen) return
        this.record = { ...this.record, seen: reader.seen, serial: before.serial + 1 }
        await despiteDatabase(this.chart.id, records.write(this.chart.id, JSON.stringify(this.record)))
      })
    }
    return this.oneAtATime(() => withLease(this.chart.id, leased))
  }

  private async readRecord(): Promise<ChartRecord> {
    const { records, images, now } = this.parts
    const text = await records.read(this.chart.id)
    if (text) return parseRecord(this.chart, this.source, text)
    return inheritedRecord(this.chart, this.source, await images.issues(this.chart), now())
  }
}
