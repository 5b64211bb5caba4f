// Sends or receives one report. Edits of different things are merged; otherwise the newer wins, and the other is kept as a copy.
import { asDeleted, conflictTitle, fileNameOf, filesOf, replaceReport, type Report } from '../reportRecord'
import { replaces, REPORT_PARTS, type Change, type ReportPart, type SyncedReport } from '../sync'
import type { Listed } from './cloud'
import { baseOf, drawingOf, entryOf, note, successorOf, type Device, type Entry } from './ledger'
import { canonicalJson, mergeContent, type Content } from './merge'
import { CloudError, troubleOf } from './trouble'

/** The one that was agreed, and those sent since with no answer. */
const BASES_KEPT = 3

/** All but what belongs to this device, so that the fields of a later release go too. */
function contentOf(report: Report): Content {
  const { strokesUri: _s, renderUri: _r, thumbUri: _t, baseUri: _b, layerUri: _l, deleted: _d, ...rest } = report
  const { syncState, ...content } = rest
  return { ...content, ...(syncState === 'conflict' && { isConflictCopy: true }) }
}

/** A file that has not been sent has no digest. */
const digestsByPart = (report: Report, byPath: Entry['digests']): SyncedReport['files'] =>
  Object.fromEntries(filesOf(report).map(([part, path]) => [part, byPath[path] ?? ''])) as SyncedReport['files']

const digestsByPath = (report: Report, byPart: SyncedReport['files']): Entry['digests'] =>
  Object.fromEntries(filesOf(report).map(([part, path]) => [path, byPart[part]])) as Entry['digests']

/** For a report that the server has as it is here. It is then the only base that a later edit can start from. */
export async function noteAgreed(device: Device, report: Report): Promise<void> {
  const { local, digests, bases = [] } = entryOf(device, report.id)
  if (!local || report.deleted || (bases.length === 1 && bases[0]?.revision === local.revision)) return
  const agreed = { revision: local.revision, content: contentOf(report), files: digestsByPart(report, digests) }
  await note(device, report.id, { bases: [baseOf(agreed)] })
}

async function uploadFiles(device: Device, report: Report, known: Entry['digests']): Promise<Entry['digests']> {
  const digests: Entry['digests'] = {}
  for (const [part, path] of filesOf(report)) {
    digests[path] = known[path] ?? ''
    if (known[path]) continue
    digests[path] = await device.cloud.upload(report.id, part, await device.files.read(path), path)
    // Noted one by one, so that neither a dropped link nor a kill sends a file twice.
    await note(device, report.id, { digests: { ...known, ...digests } })
  }
  return digests
}

/** Files go first, so that the server never lists a report that another device cannot open. */
export async function send(device: Device, id: string): Promise<void> {
  const report = device.records.getState()[id]
  const { local, digests, bases = [] } = entryOf(device, id)
  if (!local) return
  if (!local.isShared) await note(device, id, { local: { ...local, isShared: true } })
  const lineage = { revision: local.revision, ancestors: local.ancestors }
  if (!report || report.deleted) return device.cloud.store({ ...lineage, id, deleted: true })

  const storeWith = async (known: Entry['digests']): Promise<void> => {
    const sent = await uploadFiles(device, report, known)
    const change = { ...lineage, content: contentOf(report), files: digestsByPart(report, sent) }
    const earlier = bases.filter(({ revision }) => revision !== change.revision)
    await note(device, id, { digests: sent, bases: [baseOf(change), ...earlier].slice(0, BASES_KEPT) })
    await device.cloud.store(change)
  }
  try {
    await storeWith(digests)
  } catch (error) {
    // The server no longer has a file that it was once sent.
    if (troubleOf(error) !== 'missing') throw error
    await storeWith({})
  }
}

/** One side of a conflict. */
interface Version {
  revision: string
  content: Content
  parts: ReportPart[]
  read(part: ReportPart): Promise<Uint8Array>
}

const localVersion = (device: Device, report: Report, revision: string): Version => ({
  revision,
  content: contentOf(report),
  parts: filesOf(report).map(([part]) => part),
  read: (part) => device.files.read(report[`${part}Uri`] ?? ''),
})

const remoteVersion = ({ cloud, inTransit }: Device, { revision, content, files }: SyncedReport): Version => ({
  revision,
  content,
  parts: REPORT_PARTS.filter((part) => files[part]),
  async read(part) {
    const digest = files[part] ?? ''
    const bytes = inTransit.get(digest) ?? (await cloud.download(content.id, part, digest))
    inTransit.set(digest, bytes)
    return bytes
  },
})

type Paths = Partial<Record<ReportPart, string>>

function recordOf({ isConflictCopy, ...content }: Content, paths: Paths): Report {
  const { strokes = '', render = '', thumb = '', base = '', layer = null } = paths
  const files = { strokesUri: strokes, renderUri: render, thumbUri: thumb, baseUri: base, layerUri: layer }
  return { ...content, ...files, syncState: isConflictCopy ? 'conflict' : 'synced', deleted: false }
}

const pathsFor = (device: Device, id: string, { parts, revision }: Version): Paths =>
  Object.fromEntries(parts.map((part) => [part, device.pathFor(`${id}-${revision}-${fileNameOf(part)}`)]))

function replaceUnlessOpen(device: Device, old: Report | undefined, next: Report, source?: Version): Promise<boolean> {
  const swap = async (): Promise<boolean> => !device.isBeingEdited(next.id) && device.records.swap(old, next)
  return replaceReport({ ...device, records: { ...device.records, swap } }, old, next, source?.read)
}

/** New paths for a change's files, but for those that the device has already. */
function pathsToReceive(device: Device, report: Report | undefined, change: SyncedReport): Paths {
  const { id } = change.content
  const known = entryOf(device, id).digests
  const present = filesOf(report).filter(([part, path]) => known[path] && known[path] === change.files[part])
  return { ...pathsFor(device, id, remoteVersion(device, change)), ...Object.fromEntries(present) }
}

async function adopt(device: Device, id: string, report: Report | undefined, change: Change): Promise<void> {
  const lineage = { revision: change.revision, ancestors: change.ancestors, isShared: true }
  if (!('content' in change)) {
    if (report && !(await replaceUnlessOpen(device, report, { ...asDeleted(report), syncState: 'synced' }))) return
    return note(device, id, { local: { ...lineage, updatedAt: null }, digests: {}, bases: [] })
  }
  const theirs = remoteVersion(device, change)
  const next = recordOf(change.content, pathsToReceive(device, report, change))
  if (!(await replaceUnlessOpen(device, report, next, theirs))) return
  const local = { ...lineage, updatedAt: next.updatedAt }
  await note(device, id, { local, digests: digestsByPath(next, change.files), bases: [baseOf(change)] })
}

/** Resolves to whether the copy exists. */
async function keepAsCopy(device: Device, loser: Version): Promise<boolean> {
  const { content, revision } = loser
  // The id follows from the losing revision, so two devices that see one conflict make one copy.
  const id = `${content.id.slice(0, 19)}8${revision.slice(1, 4)}-${revision.slice(4)}`
  if (device.records.getState()[id]) return true
  const copy = { ...content, id, title: conflictTitle(content.title, device.conflictSuffix()), isConflictCopy: true }
  return replaceUnlessOpen(device, undefined, recordOf(copy, pathsFor(device, id, loser)), loser)
}

async function haveSameInk(ours: Version, theirs: Version): Promise<boolean> {
  const [a, b] = await Promise.all([ours.read('strokes'), theirs.read('strokes')])
  return a.length === b.length && a.every((byte, index) => byte === b[index])
}

async function areAlike(ours: Version, theirs: Version): Promise<boolean> {
  // Two devices title one copy each in its own language, and an earlier release does not mark it at all.
  const ignored = { isConflictCopy: undefined, ...(ours.content.isConflictCopy && { title: undefined }) }
  const textOf = ({ content }: Version): string => canonicalJson({ ...content, ...ignored })
  return textOf(ours) === textOf(theirs) && haveSameInk(ours, theirs)
}

/** Resolves to false if the two edits cannot both stand, or the revision that they started from is not known here. */
async function merge(device: Device, report: Report, ours: Version, change: SyncedReport): Promise<boolean> {
  const { local, digests, bases = [] } = entryOf(device, report.id)
  const shared = local && [local.revision, ...local.ancestors].find((one) => change.ancestors.includes(one))
  const base = bases.find(({ revision }) => revision === shared)
  const content = base && mergeContent(base.fields, ours.content, change.content)
  if (!content) return false
  const theirs = remoteVersion(device, change)
  const takesTheirs = drawingOf(change.files) !== base.drawing
  const weDrew = drawingOf(digestsByPart(report, digests)) !== base.drawing
  if (takesTheirs && weDrew && !(await haveSameInk(ours, theirs))) return false

  const paths = takesTheirs ? pathsToReceive(device, report, change) : Object.fromEntries(filesOf(report))
  // Marked as a change, so that after a kill here it is merged again and not taken for the revision that was sent.
  const next: Report = { ...recordOf(content, paths), syncState: 'local' }
  if (await replaceUnlessOpen(device, report, next, theirs)) {
    await note(device, report.id, {
      local: successorOf(device, next, local, change),
      digests: takesTheirs ? digestsByPath(next, change.files) : digests,
      bases: [baseOf(change)],
    })
  }
  return true
}

const rankOf = ({ content, revision }: Version): string => content.updatedAt + revision

async function reconcile(device: Device, id: string, report: Report | undefined, change: Change): Promise<void> {
  const { local } = entryOf(device, id)
  // An edit always outlives a deletion that did not know of it, since two devices' clocks cannot say which came first.
  if (!report || report.deleted || !local || replaces(change, local)) return adopt(device, id, report, change)

  if ('content' in change) {
    const [ours, theirs] = [localVersion(device, report, local.revision), remoteVersion(device, change)]
    if (await areAlike(ours, theirs)) return adopt(device, id, report, change)
    if (await merge(device, report, ours, change)) return
    const isOursNewer = rankOf(ours) > rankOf(theirs)
    if (!(await keepAsCopy(device, isOursNewer ? theirs : ours))) return
    if (!isOursNewer) return adopt(device, id, report, change)
  }
  await note(device, id, { local: successorOf(device, report, local, change) })
}

export async function receive(device: Device, id: string, listed: Listed | undefined): Promise<void> {
  const report = device.records.getState()[id]
  const { revision, change } = listed ?? (await device.cloud.read(id))
  // It has changed again since it was listed; the next pull brings that.
  if (revision !== entryOf(device, id).remote) return
  if (!change) throw new CloudError('later_format', 'The record is in a later format')
  let isCutOff = false
  try {
    await reconcile(device, id, report, change)
  } catch (error) {
    isCutOff = troubleOf(error) === 'unreachable'
    throw error
  } finally {
    if (!isCutOff && 'files' in change)
      for (const digest of Object.values(change.files)) device.inTransit.delete(digest)
  }
}

/** Fetches again the files that a synced record names and the device lacks, as after a backup that held no files. */
export async function restoreFiles(device: Device, onDisk: ReadonlySet<string>): Promise<void> {
  for (const [id, report] of Object.entries(device.records.getState())) {
    for (const [part, path] of filesOf(report)) {
      const digest = entryOf(device, id).digests[path]
      if (!digest || onDisk.has(path)) continue
      try {
        await device.files.write(path, await device.cloud.download(id, part, digest))
      } catch (error) {
        if (troubleOf(error) !== 'missing') throw error
      }
    }
  }
}
