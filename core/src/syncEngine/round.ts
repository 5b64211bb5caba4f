// One round of sync: note local changes, pull, receive, send, and go again until nothing moves.
import pLimit from 'p-limit'

import type { Cloud, Listed } from './cloud'
import { entryOf, idsAt, note, progressOf, successorOf, type Device, type Progress } from './ledger'
import { noteAgreed, receive, send } from './transfer'
import { isRace, stopsAll, troubleOf } from './trouble'

const MAX_PASSES = 6
const REPORTS_AT_ONCE = 4

async function listAsMember(cloud: Cloud, since: string | null): ReturnType<Cloud['list']> {
  try {
    return await cloud.list(since)
  } catch (error) {
    // A new install token, a deleted cloud copy and a restored server all end here.
    if (troubleOf(error) !== 'missing') throw error
    await cloud.join(true)
    return cloud.list(since)
  }
}

/** Learns which revisions the server holds, and resolves to the changes since the cursor, by report id. */
async function pull(device: Device): Promise<Map<string, Listed>> {
  const since = device.cursor.read()
  const listed = new Map<string, Listed>()
  let isWholeList = since === null
  let cursor = since
  if (since === null) await device.cloud.join(true)
  for (let hasMore = true; hasMore;) {
    const page = await listAsMember(device.cloud, cursor)
    if (page.restarted) listed.clear()
    isWholeList ||= page.restarted
    for (const one of page.changes) listed.set(one.id, one)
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

/** Gives each changed report a revision, and shows on each record whether the server has it. Needs no network. */
async function markChanges(device: Device): Promise<void> {
  for (const id of Object.keys(device.records.getState())) {
    const report = device.records.getState()[id]
    if (!report) continue
    const progress = progressOf(device, id)
    if (progress === 'changed') {
      await note(device, id, { local: successorOf(device, report, entryOf(device, id).local) })
    }
    if (progress === 'settled') await noteAgreed(device, report)
    // Without a cursor, the ledger may speak of another key or of a cloud copy that has gone.
    const syncState = progress === 'settled' && device.cursor.read() !== null ? 'synced' : 'pending'
    // A conflict copy keeps its mark until the user has dealt with it.
    if (report.syncState !== syncState && report.syncState !== 'conflict') {
      await device.records.swap(report, { ...report, syncState })
    }
  }
}

export interface RoundResult {
  /** Reports that could not be moved, each with its cause. The others were. */
  failures: Map<string, unknown>
  /** Nothing is left that another round now would move. */
  isAtRest: boolean
}

/** Rejects where the trouble is not one report's: no network, no plan, or a failing server. */
export async function syncRound(device: Device): Promise<RoundResult> {
  const failures = new Map<string, unknown>()
  const canMove = (id: string, progress: Progress): boolean =>
    !failures.has(id) && !(progress === 'toReceive' && device.isBeingEdited(id))
  const due = (progress: Progress): string[] => idsAt(device, progress).filter((id) => canMove(id, progress))

  async function moveEach(ids: string[], progress: Progress, move: (id: string) => Promise<void>): Promise<void> {
    let halt: unknown
    const limit = pLimit(REPORTS_AT_ONCE)
    const moveOne = async (id: string): Promise<void> => {
      if (halt || progressOf(device, id) !== progress) return
      await move(id).catch((error: unknown) => {
        if (stopsAll(troubleOf(error))) halt = error
        else if (!isRace(troubleOf(error))) failures.set(id, error)
      })
    }
    await Promise.all(ids.map((id) => limit(moveOne, id)))
    if (halt) throw halt
  }

  await markChanges(device)
  for (let pass = 0; pass < MAX_PASSES; pass++) {
    const listed = await pull(device)
    await moveEach(due('toReceive'), 'toReceive', (id) => receive(device, id, listed.get(id)))
    await markChanges(device)
    const toSend = due('toSend')
    if (toSend.length + due('toReceive').length === 0) return { failures, isAtRest: true }
    // New reports go first, so that a conflict's loser is on the server before its winner replaces it.
    const isNew = (id: string): boolean => entryOf(device, id).remote === null
    for (const batch of [toSend.filter(isNew), toSend.filter((id) => !isNew(id))]) {
      await moveEach(batch, 'toSend', (id) => send(device, id))
    }
  }
  return { failures, isAtRest: false }
}
