// The one queue of pictures. It puts them in order, applies the saving rules, and tries again after a failure.
import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand'

import { STALL_LIMIT } from '@/lib/api/client'
import { pictureTransfer } from '@/lib/api/endpoints'
import { isUnanswered, toFailure, type FailureKind } from '@/lib/api/failure'
import { isThin, linkSpeed, networkHint } from '@/lib/api/network'
import type { Progress, Transfer } from '@/lib/api/transfer'
import { clock } from '@/lib/platform/clock'
import { onAnyChange } from '@/lib/platform/watching'

import { holdOn, noteSpent, savingChoice, type Hold } from './allowance'
import { findImage, imagesOf, pictureKey, type ChartImage, type PictureId } from './cacheIndex'
import { describeReply, keepInMemory, releaseFromMemory, storeImage } from './imageCache'
import { backOff } from './issueQuery'

/** Most urgent first. A more urgent download pauses the others, which carry on afterwards. */
const PRIORITIES = ['opened', 'tile', 'neighbour', 'pin', 'extra'] as const
export type Priority = (typeof PRIORITIES)[number]

export interface DownloadRequest extends PictureId {
  priority: Priority
  /** The user has asked to save it now, which lifts the saving rules. An opened picture never meets them. */
  isAsked?: boolean
  /** Called with the picture, or with each failure. */
  onOutcome?: (outcome: ChartImage | FailureKind) => void
}

type Queued = DownloadRequest & { key: string; rank: number }

/** One picture's download, which all the requests for it share. */
interface Job {
  transfer: Transfer
  running?: { request: Queued; download: AbortController }
  /** The most bytes that it has had, and when it got that far. */
  furthest?: { received: number; at: number }
  /** Once its size is known: the bytes that it has yet to add to the month's count. */
  cost?: number
  /** It stands until the picture arrives, or bytes disprove it. */
  failure?: FailureKind
  failures: number
  /** The whole picture, while the device cannot store it. The next try only stores it. */
  arrived?: { image: ChartImage; bytes: Uint8Array; inMemory?: ChartImage }
  retry?: ReturnType<typeof setTimeout>
}

export interface Obstacle {
  failure?: FailureKind
  hold?: Hold
  /** The picture itself, where it has come and could not be stored. */
  inMemory?: ChartImage
}
export type Obstacles = Record<string, Obstacle | undefined>

/** By chart, then by picture: why a picture that is wanted is not coming. */
export const obstacles = createStore<Record<string, Obstacles | undefined>>(() => ({}))
/** By picture, while it is coming: the part that has arrived, from 0 to 1. */
export const downloadProgress = createStore<Record<string, number | undefined>>(() => ({}))

// A browser's sixth connection is left for the lists.
const AT_ONCE = 5
const UNFINISHED_KEPT = 12
const PROGRESS_STEPS = 50
const RECONNECT_WAIT = 500

const queue = { requests: new Set<Queued>(), jobs: new Map<string, Job>(), isTurnDue: false }
const { requests, jobs } = queue

const isUnasked = ({ priority, isAsked }: DownloadRequest): boolean => priority !== 'opened' && !isAsked

/** A sheet draws its tile as well, so a thumbnail that has waited behind the sheets is no longer needed. */
function cachedFor({ chartId, issue, size, priority }: DownloadRequest): ChartImage | undefined {
  const images = imagesOf(chartId)
  return (
    findImage(images, issue, size) ??
    (size === 'thumb' && priority === 'pin' ? findImage(images, issue, 'full') : undefined)
  )
}

function fulfil(request: Queued, image: ChartImage): void {
  requests.delete(request)
  request.onOutcome?.(image)
}

const requestsFor = (key: string): Queued[] => [...requests].filter((request) => request.key === key)

function showProgress(key: string, part: number | undefined): void {
  if (downloadProgress.getState()[key] === part) return
  downloadProgress.setState(({ [key]: _old, ...rest }) => (part === undefined ? rest : { ...rest, [key]: part }), true)
}

function retryAfter(job: Job, wait: number): void {
  job.retry = setTimeout(() => {
    job.retry = undefined
    takeTurnSoon()
  }, wait)
}

function noteFailure(key: string, job: Job, kind: FailureKind): void {
  const stalledFor =
    job.furthest && (kind === 'unreachable' || kind === 'slow') ? Date.now() - job.furthest.at : undefined
  // A link that drops while the picture is moving has not failed yet.
  if (stalledFor !== undefined && stalledFor < STALL_LIMIT) return retryAfter(job, RECONNECT_WAIT)
  job.failure = stalledFor === undefined ? kind : 'slow'
  job.furthest = undefined
  retryAfter(job, backOff(++job.failures))
  for (const { onOutcome } of requestsFor(key)) onOutcome?.(job.failure)
}

async function run(request: Queued): Promise<void> {
  const { key, chartId, issue, size } = request
  const job = jobs.get(key) ?? { transfer: pictureTransfer(chartId, issue, size), failures: 0 }
  jobs.set(key, job)
  const running = (job.running = { request, download: new AbortController() })
  const spent = { unasked: 0, asked: 0 }

  function noteProgress({ added, received, total }: Progress): void {
    // Bytes that had come once before are no progress, or a server that cannot resume would be asked for ever.
    if (received > (job.furthest?.received ?? 0)) job.furthest = { received, at: Date.now() }
    if (running.request.priority !== 'opened') spent[running.request.isAsked ? 'asked' : 'unasked'] += added
    job.cost = spent.unasked + (total ?? received) - received
    if (isUnasked(running.request) && holdOn(request, job.cost)) takeTurnSoon()
    showProgress(key, Math.floor((PROGRESS_STEPS * received) / (total ?? Infinity)) / PROGRESS_STEPS)
    // Bytes disprove a broken link, but not a full disk or a bad file.
    if (!job.failure || !isUnanswered(job.failure)) return
    job.failure = undefined
    takeTurnSoon()
  }

  if (!job.failure && !job.furthest) showProgress(key, 0)
  try {
    if (!job.arrived) {
      const reply = await job.transfer(running.download.signal, noteProgress)
      job.arrived = { image: describeReply(request, reply), bytes: reply.bytes }
    }
    const { image, bytes } = job.arrived
    await storeImage(image, bytes, { isExtra: running.request.priority === 'extra' })
    forgetJob(key)
    for (const waiting of requestsFor(key)) fulfil(waiting, image)
  } catch (error) {
    if (job.arrived) job.arrived.inMemory ??= keepInMemory(job.arrived.image, job.arrived.bytes)
    if (job.arrived ?? !running.download.signal.aborted) noteFailure(key, job, toFailure(error).kind)
  }
  noteSpent(spent)
  job.cost = (job.cost && job.cost - spent.unasked) || undefined
  job.running = undefined
  // The bar holds still while the link reconnects.
  if (!job.retry || job.failure) showProgress(key, undefined)
  takeTurnSoon()
}

/** The most urgent request for each picture, in the order of the queue. */
function leadingRequests(): Queued[] {
  const leading = new Map<string, Queued>()
  for (const request of [...requests].sort((a, b) => a.rank - b.rank)) {
    const first = leading.get(request.key)
    leading.set(request.key, first ? { ...first, isAsked: first.isAsked || request.isAsked } : request)
  }
  return [...leading.values()]
}

/** Publishes why each of the others cannot start. */
function readyAmong(wanted: Queued[]): Queued[] {
  // While one picture has no room, only it is tried again: the less urgent would be fetched just to be thrown away.
  const unstored = wanted.find(({ key }) => jobs.get(key)?.failure === 'diskFull')
  const found: Record<string, Obstacles> = {}
  const ready = wanted.filter((request) => {
    const job = jobs.get(request.key)
    const hold = isUnasked(request) ? holdOn(request, job?.cost) : null
    const hasNoRoom = unstored && request !== unstored && request.rank > 1 && request.rank >= unstored.rank
    const failure = hasNoRoom ? 'diskFull' : job?.failure
    const obstacle = hold ? { hold } : { failure, inMemory: job?.arrived?.inMemory }
    if (hold || failure) (found[request.chartId] ??= {})[request.key] = obstacle
    return !hold && !hasNoRoom && (!job?.retry || !job.failure)
  })
  obstacles.setState((shown) => replaceEqualDeep(shown, found), true)
  return ready
}

function chooseAmong(ready: Queued[]): Queued[] {
  const equals = ready.filter(({ rank }) => rank === ready[0]?.rank)
  // Until the link has proved fast, an opened chart's thumbnail has it to itself.
  const thumbnails = equals.filter(({ priority, size }) => priority === 'opened' && size === 'thumb')
  const candidates = thumbnails.length > 0 && linkSpeed.getState() !== 'wide' ? thumbnails : equals
  const isParallel = !isThin() && ['opened', 'tile'].includes(ready[0]?.priority ?? '')
  const isUnderWay = ({ key }: Queued): boolean => Boolean(jobs.get(key)?.running ?? jobs.get(key)?.retry)
  return [...candidates.filter(isUnderWay), ...candidates.filter((one) => !isUnderWay(one))].slice(
    0,
    isParallel ? AT_ONCE : 1,
  )
}

function forgetJob(key: string): void {
  const job = jobs.get(key)
  job?.running?.download.abort()
  clearTimeout(job?.retry)
  if (job?.arrived?.inMemory) releaseFromMemory(job.arrived.inMemory)
  jobs.delete(key)
  showProgress(key, undefined)
}

function takeTurn(): void {
  queue.isTurnDue = false
  const wanted = leadingRequests()
  const chosen = chooseAmong(readyAmong(wanted))
  for (const [key, { running }] of jobs) if (!chosen.some((request) => request.key === key)) running?.download.abort()
  for (const request of chosen) {
    const job = jobs.get(request.key)
    // Another tab may have saved it meanwhile.
    const cached = !job?.running && cachedFor(request)
    if (cached) {
      forgetJob(request.key)
      for (const waiting of requestsFor(request.key)) fulfil(waiting, cached)
      takeTurnSoon()
    } else if (job?.running) job.running.request = request
    else if (!job?.retry) void run(request)
  }
  const abandoned = [...jobs.keys()].filter((key) => !wanted.some((request) => request.key === key))
  abandoned.slice(0, -UNFINISHED_KEPT).forEach(forgetJob)
}

/** Waits a microtask, so that requests made together are ranked together. */
function takeTurnSoon(): void {
  if (!queue.isTurnDue) void Promise.resolve().then(takeTurn)
  queue.isTurnDue = true
}

// Each of these can change the order, or what the saving rules allow.
onAnyChange([linkSpeed, networkHint, savingChoice, clock], takeTurnSoon)

function endWait(job: Job): void {
  clearTimeout(job.retry)
  job.retry = undefined
}

/** An opened chart does not wait, and its screen shows the new try in place of the last failure. */
function startAfreshIfOpened({ key, priority }: Queued): void {
  const job = jobs.get(key)
  if (!job || priority !== 'opened') return
  endWait(job)
  if (!job.arrived) job.failure = undefined
}

/** Each picture is tried until it has arrived, or the function that this returns is called. */
export function requestDownloads(wanted: DownloadRequest[]): () => void {
  const queued = wanted.map((one) => ({ ...one, key: pictureKey(one), rank: PRIORITIES.indexOf(one.priority) }))
  for (const request of queued) {
    const cached = cachedFor(request)
    if (cached) fulfil(request, cached)
    else requests.add(request)
    startAfreshIfOpened(request)
  }
  takeTurnSoon()
  return () => {
    for (const request of queued) requests.delete(request)
    takeTurnSoon()
  }
}

/** Tries again at once whatever has failed. */
export function resetRetries(): void {
  jobs.forEach(endWait)
  requests.forEach(startAfreshIfOpened)
  takeTurnSoon()
}

/** Whether any picture is still coming. Those that have failed or are held back do not count. */
export const isDownloading = (): boolean =>
  queue.isTurnDue || [...jobs.values()].some(({ running, retry, failure }) => running ?? (retry && !failure))

/** Also forgets the parts that have arrived. */
export function stopDownloads(): void {
  requests.clear()
  for (const key of jobs.keys()) forgetJob(key)
  takeTurnSoon()
}
