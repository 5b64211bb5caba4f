// The device that the sync engine runs on: what sync stores, and the app's reports, files and API client.
import { ENTITLEMENT_HEADER, SYNC_KEY_HEADER } from '@chart-viewer/core/sync'
import { cloudOver, type Cloud } from '@chart-viewer/core/syncEngine/cloud'
import { entrySchema, type Device } from '@chart-viewer/core/syncEngine/ledger'
import { CloudError } from '@chart-viewer/core/syncEngine/trouble'
import { getRandomBytes } from 'expo-crypto'
import * as z from 'zod/mini'

import { request } from '@/lib/api/client'
import type { Failure } from '@/lib/api/failure'
import { words } from '@/lib/i18n/language'
import { entitlement } from '@/lib/plan/entitlement'
import { uploadUri } from '@/lib/platform/uploadUri'
import { newPath } from '@/lib/reports/files'
import { isBeingEdited, reportStore } from '@/lib/reports/store'
import { storedCollection } from '@/lib/storage/storedCollection'
import { storedValue } from '@/lib/storage/storedValue'

export const syncIsOn = storedValue('sync-on', false, { version: 1, schema: z.boolean() })

export const syncLedger = storedCollection('sync-ledger', { version: 1, schema: entrySchema })

/** A collection of one, because that shows a value only once it is on disk. */
const syncCursor = storedCollection('sync-cursor', { version: 1, schema: z.nullable(z.string()) })

export const cursor: Device['cursor'] = {
  read: () => syncCursor.getState().reports ?? null,
  write: (next) => syncCursor.put('reports', next),
}

/** Once `signal` aborts, calls fail as if the server were out of reach. */
export const cloudFor = (key: string, signal?: AbortSignal): Cloud =>
  cloudOver(async ({ dataPath, ...config }) => {
    const proof = { [SYNC_KEY_HEADER]: key, [ENTITLEMENT_HEADER]: JSON.stringify(entitlement.getState()) }
    // Both ways, this keeps a file clear of React Native's base64 conversion, which runs in JavaScript.
    const transport = { dataUri: dataPath && uploadUri(dataPath), onPart: config.responseType && (() => undefined) }
    const { data } = await request({ ...config, ...transport, headers: { ...config.headers, ...proof }, signal }).catch(
      ({ reply, message }: Failure) => {
        throw new CloudError(reply?.status === 403 ? 'plan_required' : (reply?.code ?? 'unreachable'), message)
      },
    )
    return data
  })

const inTransit: Device['inTransit'] = new Map()

export const appDevice = (cloud: Cloud): Device => ({
  ...reportStore,
  cloud,
  isBeingEdited,
  pathFor: (name) => newPath('reports', name),
  inTransit,
  ledger: syncLedger,
  cursor,
  newRevision: () => Array.from(getRandomBytes(8), (byte) => byte.toString(16).padStart(2, '0')).join(''),
  conflictSuffix: () => words().t('reports.conflictSuffix'),
})
