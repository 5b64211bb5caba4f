// Learns which revision of each report the server holds.
import { idOfChange, type Change, type ChangesReply } from '@chart-viewer/core/sync'

import { hasCode, type Cloud } from './cloud'
import type { Device } from './device'
import { entryOf, note } from './ledger'

async function listAsMember(cloud: Cloud, since: string | null): Promise<ChangesReply> {
  try {
    return await cloud.list(since)
  } catch (error) {
    // A new install token, a deleted cloud copy and a restored server all end here.
    if (!hasCode(error, 'not_found')) throw error
    await cloud.join(true)
    return cloud.list(since)
  }
}

/** Resolves to the changes since the cursor, by report id. */
export async function pull(device: Device): Promise<Map<string, Change>> {
  const since = device.cursor.read()
  const listed = new Map<string, Change>()
  let isWholeList = since === null
  let cursor = since
  if (since === null) await device.cloud.join(true)
  for (let hasMore = true; hasMore;) {
    const page = await listAsMember(device.cloud, cursor)
    if (page.restarted) listed.clear()
    isWholeList ||= page.restarted
    for (const change of page.changes) listed.set(idOfChange(change), change)
    ;({ cursor, hasMore } = page)
  }
  if (cursor === since && !isWholeList) return listed

  // Without a cursor the next pull lists everything, which mends whatever a kill leaves half noted.
  await device.cursor.write(null)
  for (const id of new Set([...listed.keys(), ...(isWholeList ? Object.keys(device.ledger.getState()) : [])])) {
    const remote = listed.get(id)?.revision ?? null
    if (entryOf(device, id).remote !== remote) await note(device, id, { remote })
  }
  await device.cursor.write(cursor)
  return listed
}
