// The one queue of pictures. It decides whose turn it is, and holds back what the saving rules do not allow.
import { replaceEqualDeep } from '@tanstack/react-query'
import { createStore } from 'zustand'

import type { FailureKind } from '@/lib/api/failure'
import { isThin, linkSpeed, networkHint } from '@/lib/api/network'
import { clock } from '@/lib/platform/clock'
import { onAnyChange, oncePerMicrotask } from '@/lib/platform/watching'

import { holdOn, savingChoice, type Hold } from './allowance'
import { findImage, imagesOf, pictureKey, type ChartImage, type PictureId } from './cacheIndex'
import { DownloadJob, type Purpose } from './downloadJob'

/** Most urgent first. A more urgent download pauses the others, which carry on afterwards. */
const PRIORITIES = ['opened', 'neighbour', 'tile', 'pin', 'extra'] as const
export type Priority = (typeof PRIORITIES)[number]

export interface DownloadRequest extends PictureId {
  priority: Priority
  /** The user has asked to save it now, which lifts the saving rules. An opened picture never meets them. */
  isAsked?: boolean
  /** Called with the picture, or with each failure. */
  onOutcome?: (outcome: ChartImage | FailureKind) => void
}

type Queued = DownloadRequest & { key: string; rank: number }

export interface Obstacle {
  failure?: FailureKind
  hold?: Hold
  /** The picture itself, where it has come and could not be stored. */
  inMemory?: ChartImage
}
export type Obstacles = Record<string, Obstacle | undefined>

/** By chart, then by picture: why a picture that is wanted is not coming. */
export const obstacles = createStore<Record<string, Obstacles | undefined>>(() => ({}))

// A browser's sixth connection is left for the lists.
const AT_ONCE = 5
const UNFINISHED_KEPT = 12

const requests = new Set<Queued>()
/** By picture. All the requests for one share its job. */
const jobs = new Map<string, DownloadJob>()

const purposeOf = ({ priority, isAsked }: DownloadRequest): Purpose =>
  priority === 'opened' ? priority : isAsked ? 'asked' : 'unasked'

/** The user is looking at the place where it will appear. */
const isAwaited = ({ priority }: DownloadRequest): boolean => priority === 'opened' || priority === 'tile'

/** A sheet draws its tile as well, so a thumbnail that has waited behind the sheets is no longer needed. */
function cachedFor(request: DownloadRequest): ChartImage | undefined {
  const { chartId, issue, size } = request
  const sheetWillDo = size === 'thumb' && !isAwaited(request)
  return (
    findImage(imagesOf(chartId), issue, size) ?? (sheetWillDo ? findImage(imagesOf(chartId), issue, 'full') : undefined)
  )
}

function forgetJob(key: string): void {
  jobs.get(key)?.dispose()
  jobs.delete(key)
}

function report(key: string, outcome: ChartImage | FailureKind): void {
  const isDone = typeof outcome !== 'string'
  if (isDone) forgetJob(key)
  for (const request of [...requests].filter((one) => one.key === key)) {
    if (isDone) requests.delete(request)
    request.onOutcome?.(outcome)
  }
  takeTurnSoon()
}

/** The most urgent request for each picture, in the order of the queue. */
function leadingRequests(): Map<string, Queued> {
  const leading = new Map<string, Queued>()
  for (const request of [...requests].sort((a, b) => a.rank - b.rank)) {
    const first = leading.get(request.key)
    leading.set(request.key, first ? { ...first, isAsked: first.isAsked || request.isAsked } : request)
  }
  return leading
}

/** Publishes why each of the others cannot start. */
function readyAmong(wanted: Queued[]): Queued[] {
  // While one picture has no room, sheets that are no more urgent would be fetched only to be thrown away.
  const unstored = wanted.find(({ key }) => jobs.get(key)?.failure === 'diskFull')
  const found: Record<string, Obstacles> = {}
  const ready = wanted.filter((request) => {
    const job = jobs.get(request.key)
    const hold = purposeOf(request) === 'unasked' && (job ? job.hold : holdOn(request))
    const isNoMoreUrgent = unstored && !isAwaited(request) && (isAwaited(unstored) || request.rank >= unstored.rank)
    const hasNoRoom = isNoMoreUrgent && request !== unstored
    const failure = hasNoRoom ? 'diskFull' : job?.failure
    if (hold || failure)
      (found[request.chartId] ??= {})[request.key] = hold ? { hold } : { failure, inMemory: job?.inMemory }
    return !hold && !hasNoRoom && !job?.isBackingOff
  })
  obstacles.setState((shown) => replaceEqualDeep(shown, found), true)
  return ready
}

function chooseAmong(ready: Queued[]): Queued[] {
  const equals = ready.filter(({ rank }) => rank === ready[0]?.rank)
  // Until the link has proved fast, an opened chart's thumbnail has it to itself.
  const thumbnails = equals.filter(({ priority, size }) => priority === 'opened' && size === 'thumb')
  const candidates = thumbnails.length > 0 && linkSpeed.getState() !== 'wide' ? thumbnails : equals
  const underWay = candidates.filter(({ key }) => jobs.get(key)?.isUnderWay)
  return [...new Set([...underWay, ...candidates])].slice(0, equals.every(isAwaited) && !isThin() ? AT_ONCE : 1)
}

/** One picture that is ending lets the next one start, so that a fast link does not rest between them. */
function chooseWithNext(ready: Queued[]): Queued[] {
  const ending = isThin() ? undefined : ready.find(({ key }) => jobs.get(key)?.isEnding)
  return ending ? [ending, ...chooseAmong(ready.filter((request) => request !== ending))] : chooseAmong(ready)
}

function start(request: Queued): void {
  const { key, priority } = request
  // Another tab may have saved it meanwhile.
  const cached = !jobs.get(key)?.isUnderWay && cachedFor(request)
  if (cached) return report(key, cached)
  const job =
    jobs.get(key) ?? new DownloadJob(request, { onChange: takeTurnSoon, onOutcome: (got) => report(key, got) })
  jobs.set(key, job)
  job.purpose = purposeOf(request)
  void job.start({ isExtra: priority === 'extra' })
}

/** It waits a microtask, so that requests made together are ranked together. */
const takeTurnSoon = oncePerMicrotask(() => {
  const wanted = leadingRequests()
  const chosen = chooseWithNext(readyAmong([...wanted.values()]))
  for (const [key, job] of jobs) if (!chosen.some((request) => request.key === key)) job.pause()
  chosen.forEach(start)
  const abandoned = [...jobs.keys()].filter((key) => !wanted.has(key))
  abandoned.slice(0, -UNFINISHED_KEPT).forEach(forgetJob)
})

// Each of these can change the order, or what the saving rules allow.
onAnyChange([linkSpeed, networkHint, savingChoice, clock], takeTurnSoon)

function hurryIfOpened({ key, priority }: Queued): void {
  if (priority === 'opened') jobs.get(key)?.endWait({ isWatched: true })
}

/** Each picture is tried until it has arrived, or the function that this returns is called. */
export function requestDownloads(wanted: DownloadRequest[]): () => void {
  const queued = wanted.map((one) => ({ ...one, key: pictureKey(one), rank: PRIORITIES.indexOf(one.priority) }))
  for (const request of queued) {
    const cached = cachedFor(request)
    if (cached) request.onOutcome?.(cached)
    else requests.add(request)
    hurryIfOpened(request)
  }
  takeTurnSoon()
  return () => {
    for (const request of queued) requests.delete(request)
    takeTurnSoon()
  }
}

/** Tries again at once whatever has failed. */
export function resetRetries(): void {
  for (const job of jobs.values()) job.endWait()
  requests.forEach(hurryIfOpened)
  takeTurnSoon()
}

/** Whether any picture is still coming. Those that have failed or are held back do not count. */
export const isDownloading = (): boolean => [...jobs.values()].some(({ isUnderWay }) => isUnderWay)

/** Also forgets the parts that have arrived. */
export function stopDownloads(): void {
  requests.clear()
  for (const key of jobs.keys()) forgetJob(key)
  takeTurnSoon()
}
