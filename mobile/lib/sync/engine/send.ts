// Sends one report, files first, so that the server never lists a report that another device cannot open.
import { reportContentSchema } from '@chart-viewer/core'
import type { SyncedReport } from '@chart-viewer/core/sync'

import type { Report } from '../../reports/record'
import { hasCode } from './cloud'
import { filesOf, type Device } from './device'
import { entryOf, note, type Entry } from './ledger'

async function uploadFiles(device: Device, report: Report, known: Entry['digests']): Promise<SyncedReport['files']> {
  const digests: Entry['digests'] = {}
  try {
    for (const [part, path] of filesOf(report)) {
      digests[path] = known[path] ?? (await device.cloud.upload(report.id, part, await device.files.read(path)))
    }
  } catch (error) {
    // On a poor link each try then gets further than the last.
    await note(device, report.id, { digests: { ...entryOf(device, report.id).digests, ...digests } })
    throw error
  }
  await note(device, report.id, { digests })
  return Object.fromEntries(filesOf(report).map(([part, path]) => [part, digests[path]])) as SyncedReport['files']
}

export async function send(device: Device, id: string): Promise<void> {
  const report = device.reports.getState()[id]
  const { local, digests } = entryOf(device, id)
  if (!local) return
  if (!local.isShared) await note(device, id, { local: { ...local, isShared: true } })
  const lineage = { revision: local.revision, ancestors: local.ancestors }
  if (!report || report.deleted) return device.cloud.store({ ...lineage, id, deleted: true })

  const content = reportContentSchema.parse(report)
  const storeWith = async (known: Entry['digests']): Promise<void> =>
    device.cloud.store({ ...lineage, content, files: await uploadFiles(device, report, known) })
  try {
    await storeWith(digests)
  } catch (error) {
    // The server no longer has a file that it was once sent.
    if (!hasCode(error, 'not_found')) throw error
    await storeWith({})
  }
}
