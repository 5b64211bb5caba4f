// Takes in the server's revision of one report. Where both sides edited it, the newer wins and the other is kept.
import { reportContentSchema, type ReportContent } from '@chart-viewer/core'
import { replaces, REPORT_PARTS, type Change, type ReportPart, type SyncedReport } from '@chart-viewer/core/sync'

import type { Report } from '../../reports/record'
import { asDeleted, conflictTitle } from '../../reports/record'
import { filesOf, type Device } from './device'
import { entryOf, note, successorOf, type Entry } from './ledger'

/** One side of a conflict. */
interface Version {
  revision: string
  content: ReportContent
  parts: ReportPart[]
  read(part: ReportPart): Promise<Uint8Array>
}

const localVersion = (device: Device, report: Report, revision: string): Version => ({
  revision,
  content: reportContentSchema.parse(report),
  parts: filesOf(report).map(([part]) => part),
  read: (part) => device.files.read(report[`${part}Uri`] ?? ''),
})

const remoteVersion = (device: Device, { revision, content, files }: SyncedReport): Version => ({
  revision,
  content,
  parts: REPORT_PARTS.filter((part) => files[part]),
  read: (part) => device.cloud.download(content.id, part, files[part] ?? ''),
})

type Paths = Partial<Record<ReportPart, string>>

function recordOf(content: ReportContent, paths: Paths, syncState: Report['syncState']): Report {
  const { strokes = '', render = '', thumb = '', base = '', layer = null } = paths
  const files = { strokesUri: strokes, renderUri: render, thumbUri: thumb, baseUri: base, layerUri: layer }
  return { ...content, ...files, syncState, deleted: false }
}

const pathsFor = (device: Device, id: string, { parts, revision }: Version): Paths =>
  Object.fromEntries(
    parts.map((part) => [part, device.pathFor(`${id}-${revision}-${part}.${part === 'strokes' ? 'json' : 'png'}`)]),
  )

const pathsIn = (report: Report | undefined): string[] => filesOf(report).map(([, path]) => path)

/**
 * Writes the files that `next` adds, from `source`, then swaps the record unless the user got there first.
 * However that ends, the files of whichever version is not kept are removed.
 */
async function replaceRecord(
  device: Device,
  old: Report | undefined,
  next: Report,
  source?: Version,
): Promise<boolean> {
  let isSwapped = false
  try {
    for (const [part, path] of filesOf(next)) {
      if (source && !pathsIn(old).includes(path)) await device.files.write(path, await source.read(part))
    }
    isSwapped = !device.reports.isBeingEdited(next.id) && (await device.reports.swap(old, next))
    return isSwapped
  } finally {
    const kept = pathsIn(device.reports.getState()[next.id])
    for (const path of pathsIn(isSwapped ? old : next)) if (!kept.includes(path)) await device.files.remove(path)
  }
}

async function adopt(device: Device, id: string, report: Report | undefined, change: Change): Promise<void> {
  const lineage = { revision: change.revision, ancestors: change.ancestors, isShared: true }
  if (!('content' in change)) {
    if (report && !(await replaceRecord(device, report, { ...asDeleted(report), syncState: 'synced' }))) return
    return note(device, id, { local: { ...lineage, updatedAt: null }, digests: {} })
  }
  const theirs = remoteVersion(device, change)
  const known = entryOf(device, id).digests
  const held = filesOf(report).filter(([part, path]) => known[path] && known[path] === change.files[part])
  const next = recordOf(change.content, { ...pathsFor(device, id, theirs), ...Object.fromEntries(held) }, 'synced')
  if (!(await replaceRecord(device, report, next, theirs))) return
  const digests = Object.fromEntries(filesOf(next).map(([part, path]) => [path, change.files[part]]))
  await note(device, id, { local: { ...lineage, updatedAt: next.updatedAt }, digests: digests as Entry['digests'] })
}

/** Resolves to whether the copy exists. */
async function keepAsCopy(device: Device, loser: Version): Promise<boolean> {
  const { content, revision } = loser
  // The id follows from the losing revision, so two devices that see one conflict make one copy.
  const id = `${content.id.slice(0, 19)}8${revision.slice(1, 4)}-${revision.slice(4)}`
  if (device.reports.getState()[id]) return true
  const copy = { ...content, id, title: conflictTitle(content.title, device.conflictSuffix()) }
  return replaceRecord(device, undefined, recordOf(copy, pathsFor(device, id, loser), 'conflict'), loser)
}

async function areAlike(ours: Version, theirs: Version): Promise<boolean> {
  if (JSON.stringify(ours.content) !== JSON.stringify(theirs.content)) return false
  const [a, b] = await Promise.all([ours.read('strokes'), theirs.read('strokes')])
  return a.length === b.length && a.every((byte, index) => byte === b[index])
}

const rankOf = ({ content, revision }: Version): string => content.updatedAt + revision

export async function receive(device: Device, id: string, listed: Change | undefined): Promise<void> {
  const report = device.reports.getState()[id]
  const { local, remote } = entryOf(device, id)
  const change = listed ?? (await device.cloud.read(id))
  // It has changed again since it was listed; the next pull brings that.
  if (change.revision !== remote) return
  // An edit always outlives a deletion that did not know of it, since two devices' clocks cannot say which came first.
  if (!report || report.deleted || !local || replaces(change, local)) return adopt(device, id, report, change)

  if ('content' in change) {
    const [ours, theirs] = [localVersion(device, report, local.revision), remoteVersion(device, change)]
    if (await areAlike(ours, theirs)) return adopt(device, id, report, change)
    const isOursNewer = rankOf(ours) > rankOf(theirs)
    if (!(await keepAsCopy(device, isOursNewer ? theirs : ours))) return
    if (!isOursNewer) return adopt(device, id, report, change)
  }
  await note(device, id, { local: successorOf(device, report, local, change) })
}
