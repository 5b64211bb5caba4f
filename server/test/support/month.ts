// A month of chart renewals and report edits on the embedded database, written as fast as it takes them.
import { randomBytes, randomUUID } from 'node:crypto'
import { mkdtempSync, readdirSync, rmSync, statSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { HOUR, toIso, type Issue } from '@chart-viewer/core'
import type { Change } from '@chart-viewer/core/sync'
import sharp from 'sharp'

import { ChartImages } from '../../src/lib/db/chart-images'
import { openEmbedded } from '../../src/lib/db/embedded'
import { migrate } from '../../src/lib/db/migrate'
import { findSpace, joinSpace } from '../../src/lib/db/sync-spaces'
import { SyncedReports } from '../../src/lib/sync/synced-reports'

/** A PNG of about this many bytes, unlike any other. */
export function noisePng(bytes: number): Promise<Buffer> {
  const side = Math.floor(Math.sqrt(bytes / 3))
  const raw = { width: side, height: side, channels: 3 } as const
  return sharp(randomBytes(3 * side * side), { raw })
    .png({ compressionLevel: 0 })
    .toBuffer()
}

const issueAt = (hour: number): Issue => ({
  issueTimeUtc: toIso(hour * HOUR),
  publishedAt: toIso(hour * HOUR),
  revision: String(hour),
})

const bytesIn = (folder: string): number =>
  readdirSync(folder, { recursive: true, encoding: 'utf8' }).reduce(
    (sum, name) => sum + statSync(join(folder, name)).size,
    0,
  )

/** The data folder's size at the end of each day. A renewal is a sheet of 400 kB, and an edit a render of 1 MB. */
export async function folderSizes(daily: { renewals: number; edits: number }, charts: number): Promise<number[]> {
  const folder = mkdtempSync(join(tmpdir(), 'month-'))
  const { db, close } = await openEmbedded(folder)
  try {
    await migrate(db)
    await joinSpace(db, 'key', 'install')
    const owner = { space: (await findSpace(db, 'key'))!, report: randomUUID() }
    const [images, reports] = [new ChartImages(db, false), new SyncedReports(db, Infinity)]
    const sizes: number[] = []
    let ancestors: string[] = []
    for (let day = 0; day < 30; day++) {
      for (let count = day * daily.renewals; count < (day + 1) * daily.renewals; count++) {
        const id = `chart-${count % charts}`
        const pictures = { full: randomBytes(400_000), thumb: randomBytes(30_000) }
        await images.write(id, issueAt(count), pictures)
        await images.keepOnly(
          id,
          [0, 1, 2].map((back) => issueAt(count - back * charts)),
        )
      }
      for (let edit = 0; edit < daily.edits; edit++) {
        const files = { render: await reports.upload(owner, 'render', await noisePng(1e6)) }
        const revision = randomBytes(8).toString('hex')
        await reports.store(owner.space, { revision, ancestors, content: { id: owner.report }, files } as Change)
        ancestors = [revision]
      }
      sizes.push(bytesIn(folder))
    }
    return sizes
  } finally {
    await close()
    rmSync(folder, { recursive: true })
  }
}
