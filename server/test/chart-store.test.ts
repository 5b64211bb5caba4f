// The store of pictures: its bounds, its two worlds, and its migrations.
import { execFileSync } from 'node:child_process'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { findChart, HOUR } from '@chart-viewer/core'
import { sql } from 'drizzle-orm'
import { afterAll, expect, test } from 'vitest'

import { EMPTY_RECORD, withHeld } from '@/lib/charts/chart-record'
import { ImageStore } from '@/lib/charts/image-store'
import { ChartImages } from '@/lib/db/chart-images'
import { openEmbedded } from '@/lib/db/embedded'
import { isStoreFailure } from '@/lib/db/failure'
import { migrate } from '@/lib/db/migrate'
import { loadSecret } from '@/lib/db/secrets'
import { issueOf } from '@/lib/sources/source'

import { SLOWLY } from './support/charts'

const folder = mkdtempSync(join(tmpdir(), 'chart-store-'))
const { db, close } = await openEmbedded(folder)
await migrate(db)
afterAll(async () => {
  await close()
  rmSync(folder, { recursive: true })
})

const pictures = { full: Buffer.from([0, 255, 92]), thumb: Buffer.from('thumb') }

test.each([
  ['asas', 32],
  ['fbjp', 3],
])('%s keeps its newest %i issues', async (id, kept) => {
  const table = new ChartImages(db, false)
  const chart = findChart(id)!
  const issues = Array.from({ length: 40 }, (_, hour) => issueOf(chart, { time: hour * HOUR, identity: '' }))
  let record = EMPTY_RECORD
  for (const issue of issues) {
    record = withHeld(chart, record, { issue })
    await new ImageStore(table).write(
      chart,
      issue,
      pictures,
      record.held.map((one) => one.issue),
    )
  }
  const revisions = (some: typeof issues) => new Set(some.map(({ revision }) => revision))
  expect(revisions(await table.issues(id))).toEqual(revisions(issues.slice(-kept)))
  expect(await table.read(id, issues[0]!, 'thumb')).toBeUndefined()
})

test('a demo picture is never read as a real one', async () => {
  const [demo, real] = [new ChartImages(db, true), new ChartImages(db, false)]
  const issue = issueOf(findChart('spas')!, { time: 0, identity: '' })
  await demo.write('spas', issue, pictures)
  expect(await demo.read('spas', issue, 'full')).toEqual(pictures.full)
  expect([await real.issues('spas'), await real.read('spas', issue, 'full')]).toEqual([[], undefined])
})

test.skipIf(process.platform !== 'linux')(
  'after a commit that cannot be written, the store recovers by itself',
  async () => {
    const limitFiles = (size: string) => execFileSync('prlimit', [`--pid=${process.pid}`, `--fsize=${size}:`])
    const kept = await loadSecret(db, 'kept')
    limitFiles('0')
    try {
      const failure = await db.transaction((transaction) => loadSecret(transaction, 'lost')).catch((error) => error)
      expect(isStoreFailure(failure)).toBe(true)
      await sleep(1100)
      expect(isStoreFailure(await loadSecret(db, 'also lost').catch((error) => error))).toBe(true)
    } finally {
      limitFiles('unlimited')
    }
    await expect.poll(() => loadSecret(db, 'kept'), SLOWLY).toEqual(kept)
    expect(await db.execute(sql`SELECT name FROM secrets`)).toMatchObject({ rows: [{ name: 'kept' }] })
  },
)

test('a database from a later version is refused', async () => {
  await db.execute(sql`INSERT INTO migrations VALUES ('9999_later.sql')`)
  await expect(migrate(db)).rejects.toThrow('a newer version of the server wrote it')
})
