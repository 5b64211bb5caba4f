// What the user can do to sync. None of it removes a report from this device.
import { readRecoveryCode, SYNC_KEY_LENGTH, syncKeyFrom, toRecoveryCode } from '@chart-viewer/core/syncKey'
import { getRandomBytes } from 'expo-crypto'

import { secrets } from '@/lib/platform/secrets'
import type { Report } from '@/lib/reports/record'
import { reports } from '@/lib/reports/store'

import { cloudFor, cursor } from './appDevice'
import { codeOf } from './engine/cloud'
import { betweenRounds, syncStatus } from './runner'
import { syncIsOn } from './stored'

export type SyncProblem = 'malformed' | 'unknownCode' | 'tooManyTries' | 'planRequired' | 'unreachable' | 'deviceFailed'

const PROBLEM_OF_CODE: Record<string, SyncProblem> = {
  not_found: 'unknownCode',
  rate_limited: 'tooManyTries',
  plan_required: 'planRequired',
}

/** Resolves to what went wrong, or null. */
const attempt = (change: () => Promise<unknown>): Promise<SyncProblem | null> =>
  betweenRounds(change).then(
    () => null,
    (error: unknown) => {
      const code = codeOf(error)
      return code ? (PROBLEM_OF_CODE[code] ?? 'unreachable') : 'deviceFailed'
    },
  )

async function adoptKey(key: string): Promise<void> {
  // First, so that no kill leaves one key's cursor with another key.
  await cursor.write(null)
  await secrets.write('sync-key', key)
}

async function switchOff(noLongerTrue: Report['syncState'][]): Promise<void> {
  await syncIsOn.save(false)
  syncStatus.setState({ isRunning: false }, true)
  for (const id of Object.keys(reports.getState())) {
    await reports.update(id, (report) =>
      report && noLongerTrue.includes(report.syncState) ? { ...report, syncState: 'local' } : undefined,
    )
  }
}

export async function readCode(): Promise<string | null> {
  const key = await secrets.read('sync-key')
  return key && toRecoveryCode(key)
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
  })
