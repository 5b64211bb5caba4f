// Whether the database and sync can take what they are sent, for /api/status.
import type { StatusReply } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'

import { DATABASE_PATIENCE, type Database } from './db/database'
import { allBytes } from './db/sync-spaces'
import { USUAL_BYTES, type UploadReceiver } from './sync/bodies'
import { waitAtMost } from './wait'

export type StorageState = Pick<StatusReply, 'database' | 'sync'>

/** Anyone may ask, and finding out takes a trial write, so an answer is kept for this long. */
const KEPT_FOR = 2000

async function findState({ db, state }: Database, uploads: UploadReceiver, cap: number): Promise<StorageState> {
  const database = await state()
  if (database !== 'up') return { database, sync: database }
  const stored = await waitAtMost(DATABASE_PATIENCE, allBytes(db))
  if (stored === undefined) return { database, sync: 'down' }
  return { database, sync: stored + USUAL_BYTES <= cap && (await uploads.hasRoom()) ? 'up' : 'full' }
}

export function storageStateReader(
  database: Database,
  uploads: UploadReceiver,
  cap: number,
): () => Promise<StorageState> {
  const kept = new LRUCache<'state', StorageState>({
    max: 1,
    ttl: KEPT_FOR,
    fetchMethod: () => findState(database, uploads, cap),
  })
  return () => kept.forceFetch('state')
}
