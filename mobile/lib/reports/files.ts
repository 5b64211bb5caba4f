// The files of reports and drafts: their names, their strokes, and the sweep of those that a kill left behind.
import { DAY, strokesSchema, type Stroke } from '@chart-viewer/core'
import { pathsOf, type FileOwner, type ReportStore } from '@chart-viewer/core/reportRecord'
import { randomUUID } from 'expo-crypto'

import { files } from '@/lib/platform/files'
import { catchUpWithOtherTabs, hasUnreadEntries } from '@/lib/storage/disk'
import type { Records, StoredCollection } from '@/lib/storage/storedCollection'
import type { ReadableStore } from '@/lib/storage/storedValue'

/** Apart from the chart cache, so that eviction and clearing never reach them. */
type Folder = 'reports' | 'drafts'

/** A path that is never given twice. It says when it was given, since the file store keeps no dates. */
export const newPath = (folder: Folder, name: string): string =>
  `${folder}/${Date.now()}_${randomUUID().slice(0, 8)}_${name}`

const timeOfPath = (path: string): number => Number(/\/(\d+)_/.exec(path)?.[1] ?? 0)

export const storeOver = <T extends { id: string }>({ getState, update }: StoredCollection<T>): ReportStore<T> => ({
  files,
  records: {
    getState,
    swap: (expected, next) => update(next.id, (current) => (current === expected ? next : undefined)),
  },
})

export const strokesFile = (strokes: readonly Stroke[]): Uint8Array => new TextEncoder().encode(JSON.stringify(strokes))

export const readStrokes = async (path: string): Promise<Stroke[]> =>
  strokesSchema.parse(JSON.parse(new TextDecoder().decode(await files.read(path))))

/** For files that no record names any more. One that cannot be removed is left to the sweep. */
export const removeFiles = async (paths: string[]): Promise<void> =>
  void (await Promise.allSettled(paths.map((path) => files.remove(path))))

/** For the launch. `owners` are the records stored under `kind`. */
export async function sweep(
  folder: Folder,
  kind: 'report' | 'draft',
  owners: ReadableStore<Records<FileOwner>>,
): Promise<void> {
  // A younger file may belong to a save or a sync that has yet to write its record, here or in another tab.
  const cutoff = Date.now() - DAY
  const old = (await files.list(folder)).filter((path) => timeOfPath(path) < cutoff)
  await catchUpWithOtherTabs(`${kind}/`)
  const records = owners.getState()
  // Even a deleted report leaves a record. With none at all, a backup has brought the files without their records.
  if (kind === 'report' && Object.keys(records).length === 0) return
  const named = new Set(Object.values(records).flatMap(pathsOf))
  const orphans = old.filter((path) => !named.has(path))
  // A record that is damaged or of a later version may name any file.
  if (orphans.length > 0 && !(await hasUnreadEntries(kind, Object.keys(records)))) await removeFiles(orphans)
}
