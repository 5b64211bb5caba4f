// The store of pictures: its bounds, its two worlds, and its migrations.
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { findChart, HOUR } from '@chart-viewer/core'
import { sql } from 'drizzle-orm'
import { afterAll, expect, test } from 'vitest'

import { Shelf } from '@/lib/charts/shelf'
import { ChartImages } from '@/lib/db/chart-images'
import { openEmbedded } from '@/lib/db/embedded'
import { migrate } from '@/lib/db/migrate'
import { issueOf } from '@/lib/sources/source'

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
  const issues = Array.from({ length: 40 }, (_, hour) => issueOf(hour * HOUR, hour * HOUR, ''))
  for (const issue of issues) await new Shelf(table).write(findChart(id)!, issue, pictures)
  expect(new Set(await table.issues(id))).toEqual(new Set(issues.slice(-kept)))
  expect(await table.read(id, issues[0]!, 'thumb')).toBeUndefined()
})

test('a demo picture is never read as a real one', async () => {
  const [demo, real] = [new ChartImages(db, true), new ChartImages(db, false)]
  const issue = issueOf(0, 0, '')
  await demo.write('spas', issue, pictures)
  expect(await demo.read('spas', issue, 'full')).toEqual(pictures.full)
  expect([await real.issues('spas'), await real.read('spas', issue, 'full')]).toEqual([[], undefined])
})

test('a database from a later version is refused', async () => {
  await db.execute(sql`INSERT INTO migrations VALUES ('9999_later.sql')`)
  await expect(migrate(db)).rejects.toThrow('a newer version of the server wrote it')
})
