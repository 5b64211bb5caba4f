// When the pins are checked and saved: at launch, when one falls due, and when the pins, the plan or the link change.
import { MAX_LATEST_IDS, MINUTE } from '@chart-viewer/core'

import { askForHint, linkSpeed, looksOffline, onLinkChange } from '@/lib/api/network'
import { queryClient } from '@/lib/api/queryClient'
import {
  askLatest,
  backOff,
  checkOf,
  doubtChecks,
  forgetChecks,
  showChecking,
  waitBeforeAsking,
} from '@/lib/charts/checks'
import { stopDownloads } from '@/lib/charts/downloads'
import { serverNow } from '@/lib/charts/serverState'
import { onPinsChange } from '@/lib/pins/store'
import { onPlanChange } from '@/lib/plan/entitlement'
import { setBackgroundRefresh } from '@/lib/platform/backgroundRefresh'
import { onForeground } from '@/lib/platform/watching'

import { choiceForbids, savingChoice } from './allowance'
import { allowRetries, keptCharts, savePins, stopSaving } from './saving'

type Timer = ReturnType<typeof setTimeout> | undefined

let isOpen = false
let nextCheck: Timer
let nextTry: Timer
let nextLook: Timer
let failedTries = 0
let lastWish = ''
let asking: { chartIds: string[]; done: Promise<unknown> } | undefined

const keptIds = (): string[] =>
  keptCharts()
    .map(({ id }) => id)
    .slice(0, MAX_LATEST_IDS)

function planNextCheck(): void {
  clearTimeout(nextCheck)
  const chartIds = keptIds()
  if (isOpen && chartIds.length > 0) nextCheck = setTimeout(() => void refresh(), waitBeforeAsking(chartIds))
}

async function check(): Promise<void> {
  const chartIds = keptIds()
  if (chartIds.length === 0) return
  if (!asking || chartIds.some((id) => !asking?.chartIds.includes(id))) {
    // A failure is kept with each chart's check, where the screens find it.
    const done = askLatest(chartIds).catch(() => undefined)
    asking = { chartIds, done }
  }
  const own = asking
  await own.done
  if (asking === own) asking = undefined
}

async function save(isAsked = false): Promise<void> {
  planNextCheck()
  if (await savePins(isAsked)) failedTries = 0
  else if (isOpen) nextTry ??= setTimeout(() => void refreshAfresh(), backOff(++failedTries))
  // Saving asks for lists, and one of them may have gone unanswered.
  planNextCheck()
}

const refresh = (): Promise<void> => check().then(() => save())

function forgive(): void {
  clearTimeout(nextTry)
  nextTry = undefined
  allowRetries()
}

/** Resolves once all that may be saved is. What failed before is tried again. */
function refreshAfresh(): Promise<void> {
  forgive()
  return refresh()
}

/** For the system's background refresh. Where nothing may be saved it asks nothing, since nobody is looking. */
export async function refreshUnseen(): Promise<void> {
  await askForHint()
  if (!choiceForbids()) await refreshAfresh()
}

function planBackgroundRefresh(): void {
  // Where the system refuses, the pins are still saved whenever the app is open.
  setBackgroundRefresh(savingChoice.getState() !== 'off' && keptIds().length > 0).catch(() => undefined)
}

async function refreshForUser(isSaveAsked: boolean): Promise<void> {
  showChecking(keptIds())
  await check()
  forgive()
  void save(isSaveAsked)
}

/** For a pull or a button. Resolves when the server has answered, or failed to; the saving goes on. */
export const refreshPins = (): Promise<void> => refreshForUser(false)

/** Saves every pin, whatever the choice in Settings and the limits. */
export const savePinsNow = (): Promise<void> => refreshForUser(true)

const FRESH_FOR = MINUTE

/** For when Home comes into view. It asks nothing if every pin was heard of a moment ago. */
export function refreshPinsIfStale(): void {
  // At launch, `keepPinsFresh` is about to ask.
  if (!isOpen) return
  const isFresh = (chartId: string): boolean =>
    !checkOf(chartId).failure && Math.abs(serverNow() - (checkOf(chartId).heardAt ?? 0)) < FRESH_FOR
  forgive()
  void (keptIds().every(isFresh) ? save() : refresh())
}

/** The plan speaks at every tick of the clock, and Home at every change of its look, mostly to no effect here. */
const describeWish = (): string => [savingChoice.getState(), ...keptIds()].join()

function followPins(): void {
  if (describeWish() === lastWish) return
  lastWish = describeWish()
  // A set is pinned one chart at a time, and is one question.
  nextLook ??= setTimeout(() => {
    nextLook = undefined
    planBackgroundRefresh()
    void (keptIds().every((id) => checkOf(id).heardAt) ? save() : refresh())
  })
}

/** The device's word only prompts a request, which decides. */
function followNetwork(): void {
  if (looksOffline()) doubtChecks()
  asking = undefined
  failedTries = 0
  // A new link may be one that the user has ruled out.
  void save()
  void refreshAfresh()
  void queryClient.invalidateQueries({ queryKey: ['times'] }, { cancelRefetch: false })
}

export function keepPinsFresh(): () => void {
  isOpen = true
  lastWish = describeWish()
  planBackgroundRefresh()
  void refresh()
  const stops = [
    onForeground(() => void refreshAfresh()),
    onPinsChange(followPins),
    onPlanChange(followPins),
    savingChoice.subscribe(followPins),
    linkSpeed.subscribe(() => void save()),
    onLinkChange(followNetwork),
  ]
  return () => {
    isOpen = false
    asking = undefined
    failedTries = 0
    for (const stop of [...stops, forgive, stopSaving, stopDownloads, forgetChecks]) stop()
    clearTimeout(nextCheck)
    clearTimeout(nextLook)
    nextLook = undefined
  }
}
