// Keeps the pins checked and saved. It only says what is wanted: the queries and the download queue do the rest.
import { MINUTE } from '@chart-viewer/core'
import { QueriesObserver, type QueryObserverOptions } from '@tanstack/react-query'
import { createStore } from 'zustand'

import { askForHint, linkSpeed, networkHint, onLinkChange } from '@/lib/api/network'
import { queryClient } from '@/lib/api/queryClient'
import { choiceForbids, savingChoice } from '@/lib/charts/allowance'
import { pictureStateOf } from '@/lib/charts/chartFacts'
import { isDownloading, requestDownloads, resetRetries, stopDownloads } from '@/lib/charts/downloads'
import { watchForFalseLabels } from '@/lib/charts/falseLabels'
import {
  askAgain,
  askForUser,
  askOnNewLink,
  isAsking,
  issuesQuery,
  knownIssuesOf,
  onIssuesChange,
} from '@/lib/charts/issueQuery'
import { serverNow } from '@/lib/charts/serverState'
import { readableCharts } from '@/lib/pins/readable'
import { onPinsChange, pinnedIds } from '@/lib/pins/store'
import { onPlanChange } from '@/lib/plan/entitlement'
import { setBackgroundRefresh } from '@/lib/platform/backgroundRefresh'
import { onAnyChange, oncePerMicrotask, onForeground, stoppingAll } from '@/lib/platform/watching'

import { planSaving, type SavingOptions, type SavingPlan } from './savingPlan'

const options = createStore<SavingOptions>(() => ({ isAsked: false, tilesInView: 0 }))

export const noteTilesInView = (tilesInView: number): void => options.setState({ tilesInView })

/** The pins that are pictures the user may open, those on Home first. */
const savedIds = (): string[] => readableCharts(pinnedIds()).map(({ id }) => id)

const currentPlan = (): SavingPlan => planSaving(readableCharts(pinnedIds()), options.getState())

const wasCheckedLately = (chartId: string): boolean =>
  Math.abs(serverNow() - (knownIssuesOf(chartId).checkedAt ?? 0)) < MINUTE

/** Calls the listener when the pins to save, their order or the choice in Settings have really changed. */
function onSavedPinsChange(listener: () => void): () => void {
  const describe = (): string => [savingChoice.getState(), ...savedIds()].join()
  let last = describe()
  function compare(): void {
    if (describe() === last) return
    last = describe()
    listener()
  }
  return stoppingAll(onPinsChange(compare), onPlanChange(compare), savingChoice.subscribe(compare))
}

// Nothing is drawn from these observers, so they are told of no change.
const queryOf = ({ chart, wantsList }: SavingPlan['watched'][number]): QueryObserverOptions =>
  ({ ...issuesQuery(chart, { wantsList }), notifyOnChangeProps: [] }) as QueryObserverOptions

/** Makes the plan again at each change, until the function that this returns is called. */
function followPlan(): () => void {
  const queries = new QueriesObserver(queryClient, [])
  let isStopped = false
  let watching = ''
  let withdraw: (() => void) | undefined

  const applySoon = oncePerMicrotask(() => {
    if (isStopped) return
    const { watched, downloads } = currentPlan()
    withdraw?.()
    withdraw = requestDownloads(downloads)
    const described = watched.map(({ chart, wantsList }) => `${chart.id} ${wantsList}`).join()
    if (described !== watching) queries.setQueries(watched.map(queryOf))
    watching = described
    // When one pin falls due the others go in the same call, which is how a correction is heard of.
    const ids = watched.map(({ chart }) => chart.id)
    const others = ids.some(isAsking) ? ids.filter((id) => !isAsking(id) && !wasCheckedLately(id)) : []
    if (others.length > 0) void askAgain(others)
  })

  applySoon()
  return stoppingAll(
    () => (isStopped = true),
    () => withdraw?.(),
    queries.subscribe(() => undefined),
    onIssuesChange(applySoon),
    onSavedPinsChange(applySoon),
    onAnyChange([options, linkSpeed, networkHint], applySoon),
  )
}

function planBackgroundRefresh(): void {
  // Where the system refuses, the pins are still saved whenever the app is open.
  setBackgroundRefresh(savingChoice.getState() !== 'off' && savedIds().length > 0).catch(() => undefined)
}

/** For as long as the app is open. */
export function keepPinsSaved(): () => void {
  void askForHint()
  planBackgroundRefresh()
  return stoppingAll(
    followPlan(),
    onSavedPinsChange(planBackgroundRefresh),
    onForeground(resetRetries),
    onLinkChange(askOnNewLink),
    onLinkChange(resetRetries),
    () => options.setState({ isAsked: false }),
    stopDownloads,
  )
}

/** How long an issue that the server is still preparing, or a link of unknown kind, is waited for. */
const PATIENCE = 20_000
const LOOK_EVERY = 250

async function waitWhile(isBusy: (isPatient: boolean) => boolean): Promise<void> {
  const until = Date.now() + PATIENCE
  do await new Promise((resolve) => setTimeout(resolve, LOOK_EVERY))
  while (isBusy(Date.now() < until))
}

function isAnswerAwaited({ chart, wantsList }: SavingPlan['watched'][number]): boolean {
  const { heardAt, failure } = knownIssuesOf(chart.id)
  return isAsking(chart.id) || (!failure && (wantsList || heardAt === undefined))
}

/** Resolves once all that can be saved now is. */
const whenSavingEnds = (): Promise<void> =>
  waitWhile((isPatient) => isDownloading() || (isPatient && currentPlan().watched.some(isAnswerAwaited)))

/** For a pull or a button. Resolves when the server has answered, or failed to; the saving goes on. */
export async function refreshPins(): Promise<void> {
  await askForUser(savedIds())
  resetRetries()
}

/** Saves every pin once, whatever the choice in Settings and the limits. */
export async function savePinsNow(): Promise<void> {
  await refreshPins()
  options.setState({ isAsked: true })
  await whenSavingEnds()
  options.setState({ isAsked: false })
}

/** For when Home comes into view. It asks nothing about a pin that was heard of a moment ago. */
export function refreshPinsIfStale(): void {
  void askAgain(savedIds().filter((id) => knownIssuesOf(id).failure ?? !wasCheckedLately(id)))
  resetRetries()
  // The plan is made again, since the cache may have been cleared.
  options.setState({})
}

const isLinkUnknown = (): boolean => (networkHint.getState().type ?? 'unknown') === 'unknown'

async function waitForKnownLink(): Promise<void> {
  // Nothing watches the link in a launch that draws no screen.
  const asking = setInterval(askForHint, LOOK_EVERY)
  await waitWhile((isPatient) => isPatient && isLinkUnknown())
  clearInterval(asking)
}

/** For the system's background refresh. It asks nothing where nothing may be saved, and rejects if a pin is left behind. */
export async function saveInBackground(): Promise<void> {
  await askForHint()
  if (choiceForbids() === 'wifi' && isLinkUnknown()) await waitForKnownLink()
  if (choiceForbids()) return
  const stop = stoppingAll(watchForFalseLabels(), followPlan())
  resetRetries()
  await whenSavingEnds()
  const behind = readableCharts(pinnedIds()).filter((chart) => {
    const { failure, toFetch, hold } = pictureStateOf(chart)
    return failure ?? (knownIssuesOf(chart.id).heardAt === undefined || (toFetch && !hold))
  })
  stop()
  if (behind.length > 0) throw new Error(`Not saved: ${behind.map(({ id }) => id).join(', ')}`)
}
