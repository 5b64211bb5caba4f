// What the user can do to sync, and what it means for one report. None of it removes a report from this device.
import type { Report } from '@chart-viewer/core/reportRecord'
import { troubleOf, type Trouble } from '@chart-viewer/core/syncEngine/trouble'
import { readRecoveryCode, SYNC_KEY_LENGTH, syncKeyFrom, toRecoveryCode } from '@chart-viewer/core/syncKey'
import { getRandomBytes } from 'expo-crypto'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'

import { useIsPro } from '@/lib/plan/entitlement'
import { secrets } from '@/lib/platform/secrets'
import type { Reach } from '@/lib/reports/actions'
import { reports } from '@/lib/reports/store'

import { cloudFor, cursor, syncIsOn, syncLedger } from './device'
import { betweenRounds, syncStatus } from './runner'

const OWN_WORDS = ['missing', 'tooManyTries', 'paused', 'serverFull', 'deviceFailed'] as const satisfies Trouble[]

export type SyncProblem = (typeof OWN_WORDS)[number] | 'unreachable' | 'malformed'

/** Resolves to what went wrong, or null. */
const attempt = (change: () => Promise<unknown>): Promise<SyncProblem | null> =>
  betweenRounds(change).then(
    () => null,
    (error: unknown) => OWN_WORDS.find((trouble) => trouble === troubleOf(error)) ?? 'unreachable',
  )

async function adoptKey(key: string): Promise<void> {
  // First, so that no kill leaves one key's cursor with another key.
  await cursor.write(null)
  await secrets.write('sync-key', key)
}

async function switchOff(noLongerTrue: Report['syncState'][]): Promise<void> {
  await syncIsOn.save(false)
  // Anything may happen to the cloud copy from here on, so the next round starts from the whole list.
  await cursor.write(null)
  syncStatus.setState({ isRunning: false }, true)
  for (const id of Object.keys(reports.getState())) {
    await reports.update(id, (report) =>
      report && noLongerTrue.includes(report.syncState) ? { ...report, syncState: 'local' } : undefined,
    )
  }
}

/** The code that this device holds, or null. Secure storage has no events, so it is read again on demand. */
export function useRecoveryCode(): [code: string | null, reread: () => void] {
  const [key, setKey] = useState<string | null>(null)
  const reread = (): void => void secrets.read('sync-key').then(setKey, () => setKey(null))
  useEffect(reread, [])
  return [key && toRecoveryCode(key), reread]
}

/** With sync off or paused, a device cannot know what the cloud still holds. */
export function useSyncState({ syncState }: Report): Report['syncState'] {
  const [isOn, isPro] = [useStore(syncIsOn), useIsPro()]
  return (isOn && isPro) || syncState === 'conflict' ? syncState : 'local'
}

/** Undefined for a report that no other device can have. */
export function reachOfDeleting({ id }: Report): Reach | undefined {
  if (syncIsOn.getState()) return 'syncing'
  const { local, remote } = syncLedger.getState()[id] ?? {}
  if (remote) return 'syncOff'
  // The cloud copy has gone, or never listed it, but a device that has it sends it again.
  return local?.isShared || local?.ancestors.length ? 'sameCode' : undefined
}

/** Keeps the key that the device has had before, if any. Works offline. */
export const turnSyncOn = (): Promise<SyncProblem | null> =>
  attempt(async () => {
    if (!(await secrets.read('sync-key'))) await adoptKey(syncKeyFrom(getRandomBytes(SYNC_KEY_LENGTH)))
    await syncIsOn.save(true)
  })

export const turnSyncOff = (): Promise<SyncProblem | null> => attempt(() => switchOff(['pending']))

/** This device's reports join those of the code. */
export async function joinWithCode(typed: string): Promise<SyncProblem | null> {
  const key = readRecoveryCode(typed)
  if (!key) return 'malformed'
  return attempt(async () => {
    await cloudFor(key).join(false)
    await adoptKey(key)
    await syncIsOn.save(true)
  })
}

export const deleteCloudCopy = (): Promise<SyncProblem | null> =>
  attempt(async () => {
    const key = await secrets.read('sync-key')
    if (key) await cloudFor(key).erase()
    await switchOff(['pending', 'synced'])
    await secrets.remove('sync-key')
    for (const [id, entry] of Object.entries(syncLedger.getState()))
      await syncLedger.put(id, { ...entry, remote: null })
  })
