// Which issues the server has: one query a chart, which alone decides when to ask again.
import {
  clamp,
  DAY,
  doublingWait,
  HOUR,
  MAX_LATEST_IDS,
  MINUTE,
  nextExpectedAt,
  UNSCHEDULED_INTERVAL,
  type ChartDef,
  type Issue,
  type LatestReply,
} from '@chart-viewer/core'
import { QueryObserver, type Query, type QueryFilters, type QueryObserverOptions } from '@tanstack/react-query'

import { batched } from '@/lib/api/batched'
import { getLatest, getTimes } from '@/lib/api/endpoints'
import { kindOfCode, toFailure, type FailureKind } from '@/lib/api/failure'
import { looksOffline } from '@/lib/api/network'
import { queryClient } from '@/lib/api/queryClient'

import { futureFrom, noteServerState, serverNow, serverState } from './serverState'

/** What the server has said of one chart. A failure is part of it, because it stands until the next answer. */
export interface KnownIssues {
  /** Newest first. Until the server has answered, these are from the disk. */
  issues: Issue[]
  /** Whether `issues` is all that the source lists now. */
  isWholeList?: boolean
  /** The newest issue that the server has named since launch. */
  latest?: Issue
  /** By the server's clock, when it last named an issue or the reason for none. */
  heardAt?: number
  /** By the device's clock, when the request that named `latest` was sent. */
  askedAt?: number
  /** By the server's clock, when the last request ended, answered or not. */
  checkedAt?: number
  failure?: FailureKind
  /** How many requests in a row have failed, or been told that the issue is not ready. */
  misses?: number
  /** Set while the user waits on a request: one that they `asked` for, or one that is `overdue`. */
  waiting?: 'asked' | 'overdue'
}

type Options = QueryObserverOptions<KnownIssues>

export const ISSUES_KEY = 'times'
const keyOf = (chartId: string): string[] => [ISSUES_KEY, chartId]
const NOTHING_KNOWN: KnownIssues = { issues: [] }

// Every tile reads this at every change, and `getQueryData` would build the query's options each time.
const findQuery = (chartId: string): Query<KnownIssues> | undefined =>
  queryClient.getQueryCache().get<KnownIssues>(JSON.stringify(keyOf(chartId)))

export const knownIssuesOf = (chartId: string): KnownIssues => findQuery(chartId)?.state.data ?? NOTHING_KNOWN

export const isAsking = (chartId: string): boolean => findQuery(chartId)?.state.fetchStatus === 'fetching'

/** When a request about a chart starts or ends. */
export const onIssuesChange = (listener: (chartId: string) => void): (() => void) =>
  queryClient.getQueryCache().subscribe(({ type, query: { queryKey } }) => {
    if (type === 'updated' && queryKey[0] === ISSUES_KEY) listener(queryKey[1])
  })

function noteReply<T extends { serverTime: string; demo: boolean }>(reply: T): T & { heardAt: number } {
  const hasSwitchedMode = reply.demo !== serverState.getState().demo
  noteServerState(reply)
  // A demo's issues say nothing of the real ones.
  if (hasSwitchedMode) void queryClient.resetQueries({ queryKey: [ISSUES_KEY], fetchStatus: 'idle' })
  return { ...reply, heardAt: serverNow() }
}

const getLatestTogether = batched<LatestReply & { heardAt: number }>(
  (chartIds) => getLatest(chartIds).then(noteReply),
  MAX_LATEST_IDS,
)

type Answer = { heardAt: number } & ({ issues: Issue[] } | { failure: FailureKind } | { isPending: true })

async function request(chartId: string, asksForList: boolean): Promise<Answer> {
  if (asksForList) return getTimes(chartId).then(noteReply)
  const { charts, heardAt } = await getLatestTogether(chartId)
  const entry = charts[chartId]
  if (entry && 'pending' in entry) return { heardAt, isPending: true }
  if (entry && 'error' in entry) return { heardAt, failure: kindOfCode(entry.error.code) }
  return { heardAt, issues: entry ? [entry] : [] }
}

const wantsList = (chartId: string): boolean =>
  findQuery(chartId)?.observers.some(({ options }) => options.meta?.wantsList) ?? false

function afterMiss(chartId: string, change: Partial<KnownIssues>): KnownIssues {
  const { waiting: _over, misses = 0, ...known } = knownIssuesOf(chartId)
  return { ...known, misses: misses + 1, checkedAt: serverNow(), ...change }
}

const OVERDUE_AFTER = 2000

async function ask({ id, supportsPast }: ChartDef): Promise<KnownIssues> {
  const [askedAt, asksForList] = [Date.now(), wantsList(id)]
  const timer = setTimeout(() => {
    if (isAsking(id)) queryClient.setQueryData(keyOf(id), { ...knownIssuesOf(id), waiting: 'overdue' })
  }, OVERDUE_AFTER)
  try {
    const answer = await request(id, asksForList)
    const { heardAt } = answer
    if ('isPending' in answer) return afterMiss(id, { failure: undefined, heardAt: undefined })
    if ('failure' in answer) return afterMiss(id, { ...answer, checkedAt: heardAt })
    const future = futureFrom(heardAt)
    const issues = answer.issues.filter(({ issueTimeUtc }) => issueTimeUtc < future)
    const [latest] = issues
    const failure = answer.issues.length > 0 ? 'source' : 'notPublished'
    if (!latest) return afterMiss(id, { heardAt, checkedAt: heardAt, failure })
    const heard = { latest, heardAt, askedAt, checkedAt: heardAt }
    if (asksForList || !supportsPast) return { ...heard, issues, isWholeList: true }
    // The list changes only when its newest issue does.
    const { isWholeList, issues: listed } = knownIssuesOf(id)
    const isListKept = isWholeList && listed[0]?.issueTimeUtc === latest.issueTimeUtc
    return isListKept ? { ...heard, issues: [latest, ...listed.slice(1)], isWholeList } : { ...heard, issues }
  } catch (error) {
    return afterMiss(id, { failure: toFailure(error).kind })
  } finally {
    clearTimeout(timer)
  }
}

const SHORTEST_WAIT = 200
const LONGEST_WAIT = HOUR / 4

/** The wait before another try, after this many failures in a row. */
export const backOff = (failures: number): number => doublingWait(failures, 2000, LONGEST_WAIT)

function nextAskAt({ schedule }: ChartDef, { latest, failure, misses }: KnownIssues, checkedAt: number): number {
  if (misses) return checkedAt + (failure ? backOff(misses) : Math.min(SHORTEST_WAIT * 1.5 ** misses, MINUTE))
  if (!latest) return checkedAt
  const expected = nextExpectedAt(schedule, latest.issueTimeUtc)
  if (expected === null) return checkedAt + UNSCHEDULED_INTERVAL
  if (expected > checkedAt) return expected + 1000
  // The longer an issue is overdue, the less likely it is in the next minute.
  return checkedAt + clamp((checkedAt - expected) / 4, MINUTE, LONGEST_WAIT)
}

/**
 * Charts that are asked about together share one call. `wantsList` gives the chart a call of its own instead, which
 * brings its past times, and which the server puts first and holds until the picture is ready.
 */
export const issuesQuery = (chart: ChartDef, { wantsList = false } = {}): Options => ({
  queryKey: keyOf(chart.id),
  queryFn: () => ask(chart),
  meta: { wantsList },
  initialData: NOTHING_KNOWN,
  gcTime: DAY,
  refetchOnMount: 'always',
  refetchIntervalInBackground: true,
  refetchInterval({ state: { data: known = NOTHING_KNOWN, fetchStatus } }) {
    if (fetchStatus === 'fetching') return false
    if (wantsList && !known.isWholeList && !known.misses) return SHORTEST_WAIT
    const now = serverNow()
    return clamp(nextAskAt(chart, known, Math.min(known.checkedAt ?? now, now)) - now, SHORTEST_WAIT, DAY)
  },
})

/** Asks for a chart's list once, with no screen on it. */
export async function askForList(chart: ChartDef): Promise<KnownIssues> {
  const observer = new QueryObserver(queryClient, { ...issuesQuery(chart, { wantsList: true }), refetchOnMount: false })
  const stop = observer.subscribe(() => undefined)
  await observer.refetch().finally(stop)
  return knownIssuesOf(chart.id)
}

const watchedAmong = (chartIds: readonly string[]): QueryFilters => ({
  predicate: (query) => query.queryKey[0] === ISSUES_KEY && chartIds.includes(String(query.queryKey[1])),
  type: 'active',
})

/** A request that is under way is not repeated. */
export const askAgain = (chartIds: readonly string[]): Promise<void> =>
  queryClient.refetchQueries(watchedAmong(chartIds), { cancelRefetch: false })

/** The same for a tap or a pull, which says Checking at once. */
export function askForUser(chartIds: readonly string[]): Promise<void> {
  queryClient.setQueriesData<KnownIssues>(watchedAmong(chartIds), (known) => known && { waiting: 'asked', ...known })
  return askAgain(chartIds)
}

/** Gives up the requests on the old link. If the link seems gone, what was heard no longer says what can be had. */
export function askOnNewLink(): void {
  const all = { queryKey: [ISSUES_KEY] }
  if (looksOffline()) queryClient.setQueriesData<KnownIssues>(all, (known) => known && { ...known, heardAt: undefined })
  void queryClient.refetchQueries({ ...all, type: 'active' })
}
