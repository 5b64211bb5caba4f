// A device as sync sees it, with its ledger: which revision of each report it holds, and which the server last held.
import * as z from 'zod/mini'

import type { Report, ReportStore } from '../reportRecord'
import { digestSchema, lineageSchema, revisionSchema, SYNC_LIMITS, type Lineage, type SyncedReport } from '../sync'
import type { Cloud } from './cloud'
import { fingerprintOf } from './merge'

const baseSchema = z.object({ revision: revisionSchema, fields: z.record(z.string(), z.string()), drawing: z.string() })
type Base = z.output<typeof baseSchema>

/** Names a report's ink together with the picture made from it. */
export const drawingOf = ({ strokes, render }: SyncedReport['files']): string => strokes + render

export const baseOf = ({ revision, content, files }: Omit<SyncedReport, 'ancestors'>): Base => ({
  revision,
  fields: fingerprintOf(content),
  drawing: drawingOf(files),
})

export const entrySchema = z.object({
  /** `updatedAt` ties the revision to the record, and is null for a deletion. `isShared`: the server may have it. */
  local: z.nullable(z.extend(lineageSchema, { updatedAt: z.nullable(z.string()), isShared: z.boolean() })),
  /** Set only from the server's list, so it is never ahead of the cursor, which would hide a restored backup. */
  remote: z.nullable(revisionSchema),
  /** By path, for the files that the server has been sent or has sent. */
  digests: z.record(z.string(), digestSchema),
  /** The last revisions that passed between this device and the server, newest first, to merge later edits against. */
  bases: z.optional(z.array(baseSchema)),
})
export type Entry = z.output<typeof entrySchema>

/** The app supplies its real stores, and tests supply maps. */
export interface Device extends ReportStore {
  cloud: Cloud
  /** A report is not replaced under someone who is drawing on it. */
  isBeingEdited(id: string): boolean
  /** Where a received file goes. `name` is unique to the report and the revision. */
  pathFor(name: string): string
  /** Fetched files by digest. It outlasts a round, so that the next try fetches nothing twice. */
  inTransit: Map<string, Uint8Array>
  ledger: {
    getState(): Readonly<Record<string, Entry>>
    put(id: string, entry: Entry): Promise<void>
  }
  cursor: {
    read(): string | null
    write(cursor: string | null): Promise<void>
  }
  newRevision(): string
  /** What follows the title of a conflict's losing copy. */
  conflictSuffix(): string
}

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

export type Progress = 'changed' | 'settled' | 'toSend' | 'toReceive'

export function progressOf(device: Device, id: string): Progress {
  const report = device.records.getState()[id]
  const { local, remote } = entryOf(device, id)
  if (report && (report.syncState === 'local' || local?.updatedAt !== stampOf(report))) return 'changed'
  const isDeleted = local?.updatedAt === null
  // A record that has gone missing is fetched again, never taken for a deletion.
  if (!local || (!report && !isDeleted)) return remote ? 'toReceive' : 'settled'
  if (remote === null) return isDeleted ? 'settled' : 'toSend'
  if (remote === local.revision) return 'settled'
  return local.ancestors.includes(remote) ? 'toSend' : 'toReceive'
}

export const idsAt = (device: Device, progress: Progress): string[] =>
  Object.keys({ ...device.ledger.getState(), ...device.records.getState() }).filter(
    (id) => progressOf(device, id) === progress,
  )
