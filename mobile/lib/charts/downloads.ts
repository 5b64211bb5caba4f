// Brings pictures into the cache, the most urgent first. Only a whole picture of the issue asked for gets in.
import {
  DEMO_HEADER,
  ISSUE_HEADER,
  issueSchema,
  toIso,
  wholePngSize,
  wholeWebpSize,
  type ImageSize,
  type Issue,
} from '@chart-viewer/core'
import { createStore } from 'zustand'

import { pictureTransfer } from '@/lib/api/endpoints'
import { Failure, isUnanswered, toFailure, type FailureKind } from '@/lib/api/failure'
import { isThin, linkSpeed } from '@/lib/api/network'
import type { Progress, Received, Transfer } from '@/lib/api/transfer'
import { files } from '@/lib/platform/files'

import { findImage, imagesOf, issueKey, type ChartImage } from './cacheIndex'
import { noteRevision } from './checks'
import { storeImage } from './imageCache'

export interface Picture {
  chartId: string
  issue: Issue
  size: ImageSize
}

/** A more urgent download pauses the less urgent, which carry on afterwards. */
const URGENCIES = ['opened', 'tile', 'ahead'] as const

export interface Wish {
  urgency?: (typeof URGENCIES)[number]
  /** The download stops once nobody wants it. */
  signal?: AbortSignal
  onProgress?: (progress: Progress) => void
}

interface Waiter extends Wish {
  resolve: (image: ChartImage) => void
  reject: (failure: Failure) => void
}

interface Job extends Picture {
  key: string
  waiters: Set<Waiter>
  running?: AbortController
}

export const pictureKey = ({ chartId, issue, size }: Picture): string => `${chartId} ${issueKey(issue)} ${size}`

/** By picture: the part of it that has arrived, from 0 to 1. */
export const downloadProgress = createStore<Record<string, number | undefined>>(() => ({}))
/** By picture: why its last download failed, until the next one moves. */
export const downloadFailures = createStore<Record<string, FailureKind | undefined>>(() => ({}))

export function forgetFailure(key: string): void {
  if (downloadFailures.getState()[key]) downloadFailures.setState(({ [key]: _gone, ...rest }) => rest, true)
}

// A browser's sixth connection is left for the lists.
const AT_ONCE = 5
const UNFINISHED_KEPT = 12
const PROGRESS_STEPS = 50

const jobs = new Map<string, Job>()
const transfers = new Map<string, Transfer>()

function forgetTransfer(key: string): void {
  transfers.delete(key)
  downloadProgress.setState(({ [key]: _gone, ...rest }) => rest, true)
}

function transferFor({ key, chartId, issue, size }: Job): Transfer {
  const transfer = transfers.get(key) ?? pictureTransfer(chartId, issue, size)
  transfers.set(key, transfer)
  const abandoned = [...transfers.keys()].filter((other) => !jobs.has(other))
  abandoned.slice(0, -UNFINISHED_KEPT).forEach(forgetTransfer)
  return transfer
}

async function store({ chartId, issue: wanted, size }: Picture, { bytes, headers }: Received): Promise<ChartImage> {
  const pixels = size === 'thumb' ? wholeWebpSize(bytes) : wholePngSize(bytes)
  if (!pixels) throw new Failure('server', 'The reply is not a whole picture')
  const issue = issueSchema.parse(JSON.parse(String(headers[ISSUE_HEADER])))
  if (issue.issueTimeUtc !== wanted.issueTimeUtc) throw new Failure('server', 'The reply is of another issue')
  const demo = headers[DEMO_HEADER] === 'true'
  const described = { chartDefId: chartId, issue, size, demo, bytes: bytes.length, fetchedAt: toIso(Date.now()) }
  const image = await storeImage({ ...described, ...pixels }, bytes).catch((error: unknown) => {
    throw new Failure('diskFull', String(error))
  })
  noteRevision(chartId, wanted, issue)
  return image
}

function noteProgress({ key, waiters }: Job, progress: Progress): void {
  const part = Math.floor((PROGRESS_STEPS * progress.received) / (progress.total ?? Infinity)) / PROGRESS_STEPS
  if (downloadProgress.getState()[key] !== part) downloadProgress.setState({ [key]: part })
  // Bytes disprove a broken link, but not a full disk or a bad file.
  const failure = downloadFailures.getState()[key]
  if (failure && isUnanswered(failure)) forgetFailure(key)
  for (const waiter of waiters) waiter.onProgress?.(progress)
}

async function run(job: Job): Promise<void> {
  const { key, waiters } = job
  const { signal } = (job.running = new AbortController())
  try {
    const received = await transferFor(job)(signal, (progress) => noteProgress(job, progress))
    const image = await store(job, received).finally(() => forgetTransfer(key))
    forgetFailure(key)
    jobs.delete(key)
    for (const waiter of waiters) waiter.resolve(image)
  } catch (error) {
    if (signal.aborted) return
    const failure = toFailure(error)
    downloadFailures.setState({ [key]: failure.kind })
    jobs.delete(key)
    for (const waiter of waiters) waiter.reject(failure)
  } finally {
    job.running = undefined
    takeTurns()
  }
}

/** Until the link has proved wide, an opened chart's thumbnail has it to itself. */
function rankOf({ waiters, size }: Job): number {
  const urgency = Math.min(...[...waiters].map(({ urgency = 'opened' }) => URGENCIES.indexOf(urgency)))
  return 2 * urgency + Number(size !== 'thumb' && linkSpeed.getState() !== 'wide')
}

function takeTurns(): void {
  for (const job of jobs.values()) if (job.waiters.size === 0 && !job.running) jobs.delete(job.key)
  const wanted = [...jobs.values()].filter(({ waiters }) => waiters.size > 0)
  const best = Math.min(...wanted.map(rankOf))
  const chosen = wanted.filter((job) => rankOf(job) === best).slice(0, isThin() ? 1 : AT_ONCE)
  for (const job of jobs.values()) {
    if (!chosen.includes(job)) job.running?.abort()
    else if (!job.running) void run(job)
  }
}

linkSpeed.subscribe(takeTurns)

const unwanted = (): Failure => new Failure('unreachable', 'The download was no longer wanted')

function enqueue(picture: Picture, wish: Wish): Promise<ChartImage> {
  if (wish.signal?.aborted) return Promise.reject(unwanted())
  const key = pictureKey(picture)
  const job = jobs.get(key) ?? { ...picture, key, waiters: new Set() }
  jobs.set(key, job)
  return new Promise((resolve, reject) => {
    const waiter = { ...wish, resolve, reject }
    job.waiters.add(waiter)
    wish.signal?.addEventListener('abort', () => {
      job.waiters.delete(waiter)
      reject(unwanted())
      takeTurns()
    })
    // Those who ask in one breath are ranked together.
    void Promise.resolve().then(takeTurns)
  })
}

/** The cached picture, or else a download that its callers share. Rejects only with a `Failure`. */
export async function ensureImage(picture: Picture, wish: Wish = {}): Promise<ChartImage> {
  const cached = findImage(imagesOf(picture.chartId), picture.issue, picture.size)
  return cached && (await files.exists(cached.localUri).catch(() => false)) ? cached : enqueue(picture, wish)
}

/** A sheet with its thumbnail, which paints first and stands on Home. The sheet does not depend on it. */
export function ensureSheet(chartId: string, issue: Issue, wish: Wish = {}): Promise<ChartImage> {
  ensureImage({ chartId, issue, size: 'thumb' }, wish).catch(() => undefined)
  return ensureImage({ chartId, issue, size: 'full' }, wish)
}

export function stopDownloads(): void {
  for (const { waiters, running } of jobs.values()) {
    for (const waiter of waiters) waiter.reject(unwanted())
    waiters.clear()
    running?.abort()
  }
  jobs.clear()
  transfers.clear()
  downloadProgress.setState({}, true)
  downloadFailures.setState({}, true)
}
