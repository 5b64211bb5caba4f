// Asking the server which issues there are: what it last said of each chart, and when to ask again.
import {
  clamp,
  DAY,
  doublingWait,
  findChart,
  HOUR,
  MINUTE,
  nextExpectedAt,
  type Issue,
  type LatestEntry,
} from '@chart-viewer/core'
import { createStore } from 'zustand'

import { getLatest, getTimes } from '@/lib/api/endpoints'
import { kindOfCode, toFailure, type FailureKind } from '@/lib/api/failure'
import { queryClient } from '@/lib/api/queryClient'
import { noteFailedWrite } from '@/lib/storage/disk'

import { issueKey } from './cacheIndex'
import { forgetReadAfter } from './history'
import { dropDisowned } from './imageCache'
import { futureFrom, noteServerState, serverNow, serverState } from './serverState'

export interface Check {
  /** The newest issue that the server has named since launch. */
  latest?: Issue
  /** By the server's clock, when it last gave an issue or the reason for none. */
  heardAt?: number
  /** Why the last asking gave no issue. It stands until one does. */
  failure?: FailureKind
  /** A question that the user is waiting on: one that they `asked`, or one that is `overdue`. */
  waiting?: 'asked' | 'overdue'
  /** How many times running it has failed, or been told that the answer is not ready. */
  misses?: number
  /** By the server's clock, when it last did. */
  missedAt?: number
}

export const checks = createStore<Record<string, Check | undefined>>(() => ({}))

const UNCHECKED: Check = {}
export const checkOf = (chartId: string): Check => checks.getState()[chartId] ?? UNCHECKED

const change = (chartIds: readonly string[], next: (known: Check, chartId: string) => Check): void =>
  checks.setState(Object.fromEntries(chartIds.map((chartId) => [chartId, next(checkOf(chartId), chartId)])))

const missed = ({ waiting: _over, misses = 0, ...known }: Check): Check => ({
  ...known,
  misses: misses + 1,
  missedAt: serverNow(),
})

function heard(known: Check, entry: LatestEntry | undefined): Check {
  if (entry && 'pending' in entry) return { ...missed(known), failure: undefined, heardAt: undefined }
  if (entry && 'issueTimeUtc' in entry && entry.issueTimeUtc < futureFrom(serverNow()))
    return { latest: entry, heardAt: serverNow() }
  const failure = !entry ? 'notPublished' : 'error' in entry ? kindOfCode(entry.error.code) : 'source'
  return { ...missed(known), failure, heardAt: serverNow() }
}

/** A label that the server's own clock or list disowns leaves the cache, the history and the stored lists. */
function dropFalseLabels(chartIds: readonly string[], askedAt: number, demo: boolean): void {
  const future = futureFrom(serverNow())
  const latest = Object.fromEntries(chartIds.map((id) => [id, checkOf(id).misses ? undefined : checkOf(id).latest]))
  dropDisowned({ demo, future, latest, askedAt }).catch(noteFailedWrite)
  forgetReadAfter(future, demo)
  queryClient.setQueriesData<Issue[]>({ queryKey: ['times'] }, (issues) =>
    issues?.[0] && issues[0].issueTimeUtc >= future
      ? issues.filter(({ issueTimeUtc }) => issueTimeUtc < future)
      : undefined,
  )
}

const OVERDUE_AFTER = 2000

let launch = 0

async function ask<T extends { serverTime: string; demo: boolean }>(
  chartIds: readonly string[],
  call: () => Promise<T>,
  entryOf: (reply: T, chartId: string) => LatestEntry | undefined,
): Promise<T> {
  const [askedAt, askedIn, before] = [Date.now(), launch, checks.getState()]
  // An older question's silence says nothing against a newer one's answer.
  const isAnswered = ({ heardAt }: Check, chartId: string): boolean =>
    heardAt !== undefined && heardAt !== before[chartId]?.heardAt
  const unlessHeard = (next: (known: Check) => Check): void => {
    if (askedIn === launch) change(chartIds, (known, chartId) => (isAnswered(known, chartId) ? known : next(known)))
  }
  const timer = setTimeout(() => unlessHeard((known) => ({ ...known, waiting: 'overdue' })), OVERDUE_AFTER)
  try {
    const reply = await call()
    if (reply.demo !== serverState.getState().demo) checks.setState({}, true)
    noteServerState(reply)
    change(chartIds, (known, chartId) => heard(known, entryOf(reply, chartId)))
    dropFalseLabels(chartIds, askedAt, reply.demo)
    return reply
  } catch (error) {
    unlessHeard((known) => ({ ...missed(known), failure: toFailure(error).kind }))
    throw error
  } finally {
    clearTimeout(timer)
  }
}

export const askLatest = async (chartIds: readonly string[]): Promise<Record<string, LatestEntry>> =>
  (
    await ask(
      chartIds,
      () => getLatest(chartIds),
      ({ charts }, chartId) => charts[chartId],
    )
  ).charts

/** Newest first. */
export async function askTimes(chartId: string): Promise<Issue[]> {
  const past = (issues: Issue[]): Issue[] => issues.filter(({ issueTimeUtc }) => issueTimeUtc < futureFrom(serverNow()))
  const reply = await ask(
    [chartId],
    () => getTimes(chartId),
    ({ issues }) => past(issues)[0] ?? issues[0],
  )
  return past(reply.issues)
}

/** Call it with a question that the user has asked, so that it shows at once. */
export const showChecking = (chartIds: readonly string[]): void =>
  change(chartIds, (known) => ({ waiting: 'asked', ...known }))

/** A picture can come under another revision than the one listed, and is then the later word. */
export function noteRevision(chartId: string, listed: Issue, sent: Issue): void {
  const { latest } = checkOf(chartId)
  if (latest && issueKey(latest) === issueKey(listed) && sent.revision !== listed.revision)
    change([chartId], (known) => ({ ...known, latest: sent }))
}

/** For when the link seems to have gone: what was heard no longer says that anything can be had. */
export const doubtChecks = (): void =>
  change(Object.keys(checks.getState()), ({ heardAt: _doubted, ...known }) => known)

export function forgetChecks(): void {
  launch++
  checks.setState({}, true)
}

const LONGEST_WAIT = HOUR / 4

/** The wait before another try, after this many failures running. */
export const backOff = (failures: number): number => doublingWait(failures, 2000, LONGEST_WAIT)

const SHORTEST_WAIT = 200

function nextAskAt(chartId: string, now: number): number {
  const { latest, failure, misses, missedAt = now, heardAt = now } = checkOf(chartId)
  if (misses)
    return Math.min(missedAt, now) + (failure ? backOff(misses) : Math.min(SHORTEST_WAIT * 1.5 ** misses, MINUTE))
  const schedule = findChart(chartId)?.schedule
  const expected = schedule && latest ? nextExpectedAt(schedule, latest.issueTimeUtc) : null
  if (expected === null) return heardAt + HOUR
  if (expected > heardAt) return expected + 1000
  // The longer an issue is overdue, the less likely it is in the next minute.
  return heardAt + clamp((heardAt - expected) / 4, MINUTE, LONGEST_WAIT)
}

/** Until the first of these charts falls due, or should be tried again. */
export function waitBeforeAsking(chartIds: readonly string[]): number {
  const now = serverNow()
  return Math.max(SHORTEST_WAIT, Math.min(DAY, ...chartIds.map((chartId) => nextAskAt(chartId, now) - now)))
}
