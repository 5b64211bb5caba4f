// Sync's own notes on each report: which revision the device holds, and which the server was last seen to hold.
import { digestSchema, lineageSchema, revisionSchema, SYNC_LIMITS, type Lineage } from '@chart-viewer/core/sync'
import * as z from 'zod/mini'

import type { Report } from '../../reports/record'
import type { Device } from './device'

export const entrySchema = z.object({
  /** `updatedAt` ties the revision to the record, and is null for a deletion. `isShared`: the server may have it. */
  local: z.nullable(z.extend(lineageSchema, { updatedAt: z.nullable(z.string()), isShared: z.boolean() })),
  /** Set only from the server's list, so it is never ahead of the cursor, which would hide a restored backup. */
  remote: z.nullable(revisionSchema),
  /** By path, for the files that the server has been sent or has sent. */
  digests: z.record(z.string(), digestSchema),
})
export type Entry = z.output<typeof entrySchema>

const BLANK: Entry = { local: null, remote: null, digests: {} }

export const entryOf = ({ ledger }: Device, id: string): Entry => ledger.getState()[id] ?? BLANK

export const note = (device: Device, id: string, change: Partial<Entry>): Promise<void> =>
  device.ledger.put(id, { ...entryOf(device, id), ...change })

const stampOf = (report: Report): string | null => (report.deleted ? null : report.updatedAt)

type Local = NonNullable<Entry['local']>

/** A new revision that replaces these. One that never left the device is left out, so offline edits take no room. */
export function successorOf(device: Device, report: Report, ours: Local | null, theirs?: Lineage): Local {
  const parents = [theirs?.revision, ours?.isShared ? ours.revision : undefined].filter((one) => one !== undefined)
  const ancestors = new Set([...parents, ...(ours?.ancestors ?? []), ...(theirs?.ancestors ?? [])])
  return {
    revision: device.newRevision(),
    ancestors: [...ancestors].slice(0, SYNC_LIMITS.ancestors),
    updatedAt: stampOf(report),
    isShared: false,
  }
}

export type Standing = 'changed' | 'settled' | 'toSend' | 'toReceive'

export function standingOf(device: Device, id: string): Standing {
  const report = device.reports.getState()[id]
  const { local, remote } = entryOf(device, id)
  if (report && (report.syncState === 'local' || local?.updatedAt !== stampOf(report))) return 'changed'
  const isDeleted = local?.updatedAt === null
  // A record that has gone missing is fetched again, never taken for a deletion.
  if (!local || (!report && !isDeleted)) return remote ? 'toReceive' : 'settled'
  if (remote === null) return isDeleted ? 'settled' : 'toSend'
  if (remote === local.revision) return 'settled'
  return local.ancestors.includes(remote) ? 'toSend' : 'toReceive'
}

export const idsStanding = (device: Device, standing: Standing): string[] =>
  Object.keys({ ...device.ledger.getState(), ...device.reports.getState() }).filter(
    (id) => standingOf(device, id) === standing,
  )
