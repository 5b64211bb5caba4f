// One round of sync: note local changes, pull, receive, send, and go again until nothing moves.
import pLimit from 'p-limit'

import { codeOf, hasCode } from './cloud'
import type { Device } from './device'
import { entryOf, idsStanding, note, standingOf, successorOf, type Standing } from './ledger'
import { pull } from './pull'
import { receive } from './receive'
import { send } from './send'

const MAX_PASSES = 6
const REPORTS_AT_ONCE = 4
/** Another device got there first. The next pass sees what it did. */
const RACES = ['conflict', 'not_found']
const ONE_REPORTS_FAULTS = ['bad_request', 'too_large', 'quota_exceeded', 'not_an_image']

/** Gives each changed report a revision, and shows on each record whether the server has it. Needs no network. */
async function markChanges(device: Device): Promise<void> {
  for (const id of Object.keys(device.reports.getState())) {
    const report = device.reports.getState()[id]
    if (!report) continue
    const standing = standingOf(device, id)
    if (standing === 'changed') {
      await note(device, id, { local: successorOf(device, report, entryOf(device, id).local) })
    }
    const syncState = standing === 'settled' ? 'synced' : 'pending'
    // A conflict copy keeps its mark until the user has dealt with it.
    if (report.syncState !== syncState && report.syncState !== 'conflict') {
      await device.reports.swap(report, { ...report, syncState })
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
  const canMove = (id: string, standing: Standing): boolean =>
    !failures.has(id) && !(standing === 'toReceive' && device.reports.isBeingEdited(id))
  const due = (standing: Standing): string[] => idsStanding(device, standing).filter((id) => canMove(id, standing))

  async function moveEach(ids: string[], standing: Standing, move: (id: string) => Promise<void>): Promise<void> {
    let halt: unknown
    const limit = pLimit(REPORTS_AT_ONCE)
    const moveOne = async (id: string): Promise<void> => {
      if (halt || standingOf(device, id) !== standing) return
      await move(id).catch((error: unknown) => {
        if (hasCode(error, ...RACES)) return
        if (codeOf(error) && !hasCode(error, ...ONE_REPORTS_FAULTS)) halt = error
        else failures.set(id, error)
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
