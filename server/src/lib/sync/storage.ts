// Keeps all keys together within the server's cap, and sweeps away the uploads that no report came to name.
import { MINUTE } from '@chart-viewer/core'

import type { Db } from '../db/database'
import { dropAbandonedFiles, spacesWithAbandonedFiles } from '../db/report-files'
import { lockAllBytes, lockSpace } from '../db/sync-spaces'
import { ApiError } from '../errors'
import { logFailure } from '../log'

export const SWEEP_INTERVAL = 10 * MINUTE

/** In a transaction, the room is held until it ends. */
export async function checkServerRoom(db: Db, cap: number, bytes: number): Promise<void> {
  if ((await lockAllBytes(db)) + bytes <= cap) return
  throw new ApiError('server_full', 'The server has no room for more synced reports. Nothing stored has been lost.')
}

async function sweep(db: Db): Promise<void> {
  for (const space of await spacesWithAbandonedFiles(db)) {
    // Under the space's lock, so that a file is never dropped while a report is being stored that names it.
    await db.transaction(async (transaction) => {
      if (await lockSpace(transaction, space)) await dropAbandonedFiles(transaction, space)
    })
  }
}

/** Sweeps now, and then on a timer. Returns the way to stop. */
export function startSweeping(db: Db): () => void {
  const run = (): void => void sweep(db).catch((error: unknown) => logFailure('Sweep', error))
  const timer = setInterval(run, SWEEP_INTERVAL).unref()
  run()
  return () => clearInterval(timer)
}
