// Decides when a round of sync runs, one at a time, and keeps its outcome for Settings.
import { MINUTE } from '@chart-viewer/core'
import { syncRound } from '@chart-viewer/core/syncEngine/round'
import { restoreFiles } from '@chart-viewer/core/syncEngine/transfer'
import { troubleOf, type Trouble } from '@chart-viewer/core/syncEngine/trouble'
import pLimit from 'p-limit'
import { createStore } from 'zustand'

import { onReconnect } from '@/lib/api/network'
import { checkEntitlement, entitlement, isPro, onPlanChange } from '@/lib/plan/entitlement'
import { files } from '@/lib/platform/files'
import { secrets } from '@/lib/platform/secrets'
import { onForeground } from '@/lib/platform/watching'
import { openForEditing, reports } from '@/lib/reports/store'
import { exclusively } from '@/lib/storage/exclusively'

import { appDevice, cloudFor, syncIsOn } from './device'

/** What will not mend by itself is tried seldom, since each try may send a whole picture. */
const NEXT_ROUND = {
  synced: MINUTE,
  needsUpdate: MINUTE,
  unreachable: MINUTE / 2,
  paused: 15 * MINUTE,
  full: 15 * MINUTE,
  serverFull: 15 * MINUTE,
  refused: 15 * MINUTE,
  deviceFailed: 15 * MINUTE,
} satisfies Partial<Record<Trouble | 'synced', number>>

/** How the last round ended. */
export type Outcome = keyof typeof NEXT_ROUND

export interface SyncStatus {
  isRunning: boolean
  outcome?: Outcome
  syncedAt?: number
}
export const syncStatus = createStore<SyncStatus>(() => ({ isRunning: false }))

/** Lets the first screen have the device to itself. */
const AFTER_LAUNCH = 2000

/** Any other trouble passes, as an outage does. */
function outcomeOf(error: unknown): Outcome {
  const trouble = troubleOf(error)
  return trouble in NEXT_ROUND ? (trouble as Outcome) : 'unreachable'
}

/** One tab syncs at a time. The next then finds the work done. */
const LOCK = 'sync'
const inTurn = pLimit(1)
let timer: ReturnType<typeof setTimeout> | undefined
let round = new AbortController()
let isStarted = false
let isQueued = false
/** The first screen is drawn before sync starts, and may ask for a round. */
let wasAskedEarly = false
/** The key for which every report's files have been found on disk, or fetched again, since launch. */
let checkedKey: string | undefined

function scheduleRound(delay: number): void {
  clearTimeout(timer)
  if (isStarted && syncIsOn.getState()) timer = setTimeout(requestSync, delay)
}

async function attempt(signal: AbortSignal): Promise<Outcome | undefined> {
  // While this round waited, another tab may have turned sync off.
  if (signal.aborted || !syncIsOn.getState()) return undefined
  if (!isPro()) return 'paused'
  const key = await secrets.read('sync-key')
  // A phone restored from a backup has the switch but not the key.
  if (!key) return void (await syncIsOn.save(false))
  const device = appDevice(cloudFor(key, signal))
  const { failures, isAtRest } = await syncRound(device)
  if (checkedKey !== key) await restoreFiles(device, new Set(await files.list('reports')))
  checkedKey = key
  if (failures.size > 0) return outcomeOf([...failures.values()][0])
  return isAtRest ? 'synced' : 'unreachable'
}

async function runRound(): Promise<void> {
  isQueued = false
  if (!isStarted || !syncIsOn.getState()) return
  const { signal } = (round = new AbortController())
  syncStatus.setState({ isRunning: true })
  const outcome = await exclusively(LOCK, () => attempt(signal)).catch(outcomeOf)
  syncStatus.setState({ isRunning: false })
  if (!outcome || signal.aborted) return
  syncStatus.setState(outcome === 'synced' ? { outcome, syncedAt: Date.now() } : { outcome })
  // The server's refusal never changes the plan; only billing does.
  if (outcome === 'paused' && isPro()) void checkEntitlement()
  scheduleRound(NEXT_ROUND[outcome])
}

/** Runs a round as soon as the present one ends. Does nothing while sync is off. */
export function requestSync(): void {
  wasAskedEarly = !isStarted
  if (isQueued) return
  isQueued = true
  void inTurn(runRound)
}

/** Cuts the present round short, does `change` while none runs, then carries on. */
export function betweenRounds<T>(change: () => Promise<T>): Promise<T> {
  round.abort()
  return inTurn(() => exclusively(LOCK, change)).finally(requestSync)
}

function onPlanTerms(listener: () => void): () => void {
  const terms = (): string => `${isPro()} ${entitlement.getState().expiresAt}`
  let known = terms()
  return onPlanChange(() => {
    if (known !== terms()) listener()
    known = terms()
  })
}

export function startSync(): () => void {
  isStarted = true
  checkedKey = undefined
  scheduleRound(wasAskedEarly ? 0 : AFTER_LAUNCH)
  const stops = [
    onForeground(requestSync),
    onReconnect(requestSync),
    onPlanTerms(requestSync),
    openForEditing.subscribe((now, before) => now.length < before.length && requestSync()),
    reports.subscribe((now, before) => {
      const isUsersChange = (id: string): boolean => now[id] !== before[id] && now[id]?.syncState === 'local'
      if (syncIsOn.getState() && Object.keys(now).some(isUsersChange)) requestSync()
    }),
  ]
  return () => {
    isStarted = false
    clearTimeout(timer)
    round.abort()
    syncStatus.setState({ isRunning: false }, true)
    for (const stop of stops) stop()
  }
}
