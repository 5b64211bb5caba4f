// Takes in the server's revision of one report. Where both sides edited it, the newer wins and the other is kept.
import { characterCount, reportContentSchema, TITLE_LIMIT, type ReportContent } from '@chart-viewer/core'
import { replaces, REPORT_PARTS, type Change, type ReportPart, type SyncedReport } from '@chart-viewer/core/sync'

import { filesOf, type Device, type DeviceReport } from './device'
import { entryOf, note, successorOf, type Entry } from './ledger'

/** One side of a conflict. */
interface Version {
  revision: string
  content: ReportContent
  parts: ReportPart[]
  read(part: ReportPart): Promise<Uint8Array>
}

const localVersion = (device: Device, report: DeviceReport, revision: string): Version => ({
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

/** Writes the version's files under this id, but for those already `held`. */
async function writeFiles(device: Device, id: string, version: Version, held: Paths = {}): Promise<Paths> {
  const paths = { ...held }
  for (const part of version.parts.filter((wanted) => !held[wanted])) {
    const path = device.pathFor(`${id}-${version.revision}-${part}.${part === 'strokes' ? 'json' : 'png'}`)
    await device.files.write(path, await version.read(part))
    paths[part] = path
  }
  return paths
}

function recordOf(content: ReportContent, paths: Paths, syncState: DeviceReport['syncState']): DeviceReport {
  const { strokes = '', render = '', thumb = '', base = '', layer = null } = paths
  const files = { strokesUri: strokes, renderUri: render, thumbUri: thumb, baseUri: base, layerUri: layer }
  return { ...content, ...files, syncState, deleted: false }
}

/** Swaps the record unless the user got there first, then removes the files of whichever version is not kept. */
async function replaceRecord(device: Device, old: DeviceReport | undefined, next: DeviceReport): Promise<boolean> {
  const isSwapped = !device.reports.isBeingEdited(next.id) && (await device.reports.swap(old, next))
  const kept = filesOf(device.reports.getState()[next.id]).map(([, path]) => path)
  for (const [, path] of filesOf(isSwapped ? old : next)) if (!kept.includes(path)) await device.files.remove(path)
  return isSwapped
}

async function adopt(device: Device, id: string, report: DeviceReport | undefined, change: Change): Promise<void> {
  const lineage = { revision: change.revision, ancestors: change.ancestors, isShared: true }
  if (!('content' in change)) {
    const marker = report && ({ ...report, note: '', deleted: true, syncState: 'synced' } as const)
    if (marker && !(await replaceRecord(device, report, marker))) return
    return note(device, id, { local: { ...lineage, updatedAt: null }, digests: {} })
  }
  const known = entryOf(device, id).digests
  const held = filesOf(report).filter(([part, path]) => known[path] && known[path] === change.files[part])
  const paths = await writeFiles(device, id, remoteVersion(device, change), Object.fromEntries(held))
  const next = recordOf(change.content, paths, 'synced')
  if (!(await replaceRecord(device, report, next))) return
  const digests = Object.fromEntries(filesOf(next).map(([part, path]) => [path, change.files[part]]))
  await note(device, id, { local: { ...lineage, updatedAt: next.updatedAt }, digests: digests as Entry['digests'] })
}

export const conflictTitle = (title: string, suffix: string): string =>
  [...title]
    .slice(0, TITLE_LIMIT - characterCount(suffix))
    .join('')
    .trimEnd() + suffix

async function keepAsCopy(device: Device, loser: Version): Promise<void> {
  const { content, revision } = loser
  // The id follows from the losing revision, so two devices that see one conflict make one copy.
  const id = `${content.id.slice(0, 19)}8${revision.slice(1, 4)}-${revision.slice(4)}`
  if (device.reports.getState()[id]) return
  const copy = { ...content, id, title: conflictTitle(content.title, device.conflictSuffix()) }
  await device.reports.swap(undefined, recordOf(copy, await writeFiles(device, id, loser), 'conflict'))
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
    await keepAsCopy(device, isOursNewer ? theirs : ours)
    if (!isOursNewer) return adopt(device, id, report, change)
  }
  await note(device, id, { local: successorOf(device, report, local, change) })
}
