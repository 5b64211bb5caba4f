// One picture on its way into the cache: what has arrived, what it has cost, and when it may be tried again.
import { createStore } from 'zustand'

import { STALL_LIMIT } from '@/lib/api/client'
import { pictureTransfer } from '@/lib/api/endpoints'
import { isUnanswered, toFailure, type FailureKind } from '@/lib/api/failure'
import type { Progress, Transfer } from '@/lib/api/transfer'

import { holdOn, noteSpent, type Hold } from './allowance'
import { pictureKey, type ChartImage, type PictureId } from './cacheIndex'
import { describeReply, keepInMemory, releaseFromMemory, storeImage } from './imageCache'
import { backOff } from './issueQuery'

/** By picture, while it is coming: the part that has arrived, from 0 to 1. */
export const downloadProgress = createStore<Record<string, number | undefined>>(() => ({}))

/** Each step of the bar redraws it. */
const PROGRESS_EVERY = 250
const RECONNECT_WAIT = 500
/** About how long a new request takes to bring its first byte. */
const ROUND_TRIP = 100

/** Saving is counted, whether `asked` for with a tap or `unasked`. A picture that the user has `opened` is not. */
export type Purpose = 'opened' | 'asked' | 'unasked'

interface Listeners {
  /** Something has changed that bears on whose turn it is. */
  onChange: () => void
  onOutcome: (outcome: ChartImage | FailureKind) => void
}

export class DownloadJob {
  /** It can change while the job runs, as when the user opens a pin that is being saved. */
  purpose: Purpose = 'unasked'
  /** It stands until the picture is stored, or bytes disprove it. */
  failure?: FailureKind
  /** The picture, where it has come whole and could not be stored. */
  inMemory?: ChartImage
  /** It is running, and at its present pace will have all its bytes within a round trip. */
  isEnding = false

  private readonly transfer: Transfer
  private running?: AbortController
  private retry?: ReturnType<typeof setTimeout>
  private failures = 0
  private shownAt = 0
  /** The most bytes that it has had, and when it got that far. */
  private furthest?: { received: number; at: number }
  /** Unknown before the first byte. */
  private bytesToCome?: number
  /** Of the present request. */
  private firstPart?: { received: number; at: number }
  private uncounted = { opened: 0, asked: 0, unasked: 0 }
  private arrived?: { image: ChartImage; bytes: Uint8Array }

  constructor(
    private readonly picture: PictureId,
    private readonly listeners: Listeners,
  ) {
    this.transfer = pictureTransfer(picture.chartId, picture.issue, picture.size)
  }

  /** It is running, or about to reconnect. */
  get isUnderWay(): boolean {
    return this.running !== undefined || (this.retry !== undefined && !this.failure)
  }

  get isBackingOff(): boolean {
    return this.retry !== undefined && this.failure !== undefined
  }

  /** Why the saving rules would keep the rest of it back. */
  get hold(): Hold | null {
    return holdOn(this.picture, this.bytesToCome === undefined ? undefined : this.bytesToCome + this.uncounted.unasked)
  }

  /** Does nothing while it is running or waiting. */
  async start({ isExtra }: { isExtra: boolean }): Promise<void> {
    if (this.running ?? this.retry) return
    const { signal } = (this.running = new AbortController())
    if (!this.failure && !this.furthest) this.showProgress(0)
    try {
      if (!this.arrived) {
        const reply = await this.transfer(signal, (progress) => this.noteProgress(progress))
        this.arrived = { image: describeReply(this.picture, reply), bytes: reply.bytes }
      }
      await storeImage(this.arrived.image, this.arrived.bytes, { isExtra })
      this.listeners.onOutcome(this.arrived.image)
    } catch (error) {
      if (this.arrived) this.inMemory ??= keepInMemory(this.arrived.image, this.arrived.bytes)
      if (this.arrived ?? !signal.aborted) this.noteFailure(toFailure(error).kind)
    }
    noteSpent(this.uncounted)
    this.uncounted = { opened: 0, asked: 0, unasked: 0 }
    this.running = undefined
    this.firstPart = undefined
    this.isEnding = false
    // The bar holds still while the link reconnects.
    if (!this.isUnderWay) this.showProgress(undefined)
    this.listeners.onChange()
  }

  /** What has arrived is kept. */
  pause(): void {
    this.running?.abort()
    if (!this.running) this.showProgress(undefined)
  }

  /** With `isWatched`, the last failure is put away, so that the screen shows the new try. */
  endWait({ isWatched = false } = {}): void {
    clearTimeout(this.retry)
    this.retry = undefined
    if (isWatched && !this.arrived) this.failure = undefined
  }

  dispose(): void {
    this.pause()
    this.endWait()
    if (this.inMemory) releaseFromMemory(this.inMemory)
  }

  private showProgress(part: number | undefined): void {
    this.shownAt = Date.now()
    const key = pictureKey(this.picture)
    const { [key]: shown, ...others } = downloadProgress.getState()
    if (shown !== part) downloadProgress.setState(part === undefined ? others : { ...others, [key]: part }, true)
  }

  private noteProgress({ added, received, total }: Progress): void {
    // Bytes that had come once before are no progress, or a server that cannot resume would be asked for ever.
    if (received > (this.furthest?.received ?? 0)) this.furthest = { received, at: Date.now() }
    this.uncounted[this.purpose] += added
    this.bytesToCome = (total ?? received) - received
    if (Date.now() - this.shownAt >= PROGRESS_EVERY) this.showProgress(received / (total ?? Infinity))
    // Bytes disprove a broken link, but not a bad file.
    const isDisproved = this.failure !== undefined && isUnanswered(this.failure)
    if (isDisproved) this.failure = undefined
    if (isDisproved || (this.purpose === 'unasked' && this.hold)) this.listeners.onChange()
    if (total) this.notePace(received, total)
  }

  private notePace(received: number, total: number): void {
    const first = (this.firstPart ??= { received, at: Date.now() })
    // The first parts come in a burst, which says little of the pace.
    const bytesPerMs = (received - first.received) / Math.max(Date.now() - first.at, ROUND_TRIP)
    const isEnding = total - received <= bytesPerMs * ROUND_TRIP
    if (isEnding === this.isEnding) return
    this.isEnding = isEnding
    this.listeners.onChange()
  }

  private noteFailure(kind: FailureKind): void {
    const movedAt = kind === 'unreachable' || kind === 'slow' ? this.furthest?.at : undefined
    // A link that drops while the picture is moving has not failed yet.
    if (movedAt !== undefined && Date.now() - movedAt < STALL_LIMIT) return this.retryAfter(RECONNECT_WAIT)
    this.failure = movedAt === undefined ? kind : 'slow'
    this.furthest = undefined
    if (!isUnanswered(kind) && !this.arrived) this.bytesToCome = undefined
    this.retryAfter(backOff(++this.failures))
    this.listeners.onOutcome(this.failure)
  }

  private retryAfter(wait: number): void {
    this.retry = setTimeout(() => {
      this.retry = undefined
      this.listeners.onChange()
    }, wait)
  }
}
