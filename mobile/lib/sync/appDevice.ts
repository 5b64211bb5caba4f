// Connects the sync engine to the app's stores, files and API client.
import { ENTITLEMENT_HEADER, SYNC_KEY_HEADER } from '@chart-viewer/core/sync'
import { getRandomBytes } from 'expo-crypto'

import type { Failure } from '@/lib/api/failure'
import { words } from '@/lib/i18n/language'
import { entitlement } from '@/lib/plan/entitlement'
import { files } from '@/lib/platform/files'
import { isBeingEdited } from '@/lib/reports/editing'
import { newPath } from '@/lib/reports/files'
import { reports, swapReport } from '@/lib/reports/store'

import { CloudError, cloudOver, type Cloud } from './engine/cloud'
import type { Device } from './engine/device'
import { requestWhileMoving } from './requestWhileMoving'
import { syncCursor, syncLedger } from './stored'

/** Once `signal` aborts, calls fail as if the server were out of reach. */
export const cloudFor = (key: string, signal?: AbortSignal): Cloud =>
  cloudOver(async (config) => {
    const proof = { [SYNC_KEY_HEADER]: key, [ENTITLEMENT_HEADER]: JSON.stringify(entitlement.getState()) }
    const { data } = await requestWhileMoving({ ...config, headers: { ...config.headers, ...proof } }, signal).catch(
      ({ reply, message }: Failure) => {
        throw new CloudError(reply?.status === 403 ? 'plan_required' : (reply?.code ?? 'unreachable'), message)
      },
    )
    return data
  })

export const cursor: Device['cursor'] = {
  read: () => syncCursor.getState().reports ?? null,
  write: (next) => syncCursor.put('reports', next),
}

export const appDevice = (cloud: Cloud): Device => ({
  cloud,
  reports: { getState: reports.getState, swap: swapReport, isBeingEdited },
  files,
  pathFor: (name) => newPath('reports', name),
  ledger: syncLedger,
  cursor,
  newRevision: () => Array.from(getRandomBytes(8), (byte) => byte.toString(16).padStart(2, '0')).join(''),
  conflictSuffix: () => words().t('reports.conflictSuffix'),
})
