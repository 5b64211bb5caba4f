import { randomBytes, randomUUID } from 'node:crypto'

import { SYNC_LIMITS } from '@chart-viewer/core/sync'
import { labelledPng } from '@chart-viewer/stand-ins/fake-api'
import { PGlite } from '@electric-sql/pglite'
import { drizzle } from 'drizzle-orm/pglite'
import { afterAll, beforeAll, expect, test } from 'vitest'

import { migrate } from '@/lib/db/migrate'
import { findSpace, joinSpace } from '@/lib/db/sync-spaces'
import { SyncedReports } from '@/lib/sync/synced-reports'
import { checkUpload } from '@/lib/sync/uploads'

const client = new PGlite()
const db = drizzle(client)
beforeAll(() => migrate(db))
afterAll(() => client.close())

async function newSpace(key: string = randomUUID()) {
  await joinSpace(db, key, 'install')
  return (await findSpace(db, key))!
}
const png = (label: string, side = 64) => Buffer.from(labelledPng({ width: side, height: side }, label))
const revision = () => randomBytes(8).toString('hex')
const report = (id: string, ancestors: string[] = []): any => ({
  revision: revision(),
  ancestors,
  content: { id },
  files: {},
})

test('the key is stored only as a hash', async () => {
  await newSpace('SECRETKEY')
  const { rows } = await client.query<{ row: string }>("SELECT encode(key_hash, 'escape') AS row FROM sync_spaces")
  expect(rows.length > 0 && rows.every(({ row }) => !row.includes('SECRETKEY'))).toBe(true)
})

test('past the report quota a new report is refused, but edits and deletions pass and make room', async () => {
  const [reports, space] = [new SyncedReports(db, Infinity, { ...SYNC_LIMITS, reportsPerKey: 1 }), await newSpace()]
  const first = report('a')
  await reports.store(space, first)
  await expect(reports.store(space, report('b'))).rejects.toMatchObject({ code: 'quota_exceeded' })
  const edit = report('a', [first.revision])
  await reports.store(space, edit)
  await reports.store(space, { id: 'a', deleted: true, revision: revision(), ancestors: [edit.revision] })
  await expect(reports.store(space, report('b'))).resolves.toBeUndefined()
})

test('past the byte quota an upload is refused, until an abandoned one has been dropped', async () => {
  const reports = new SyncedReports(db, Infinity, { ...SYNC_LIMITS, bytesPerKey: png('a').length + 10 })
  const owner = { space: await newSpace(), report: 'a' }
  await reports.upload(owner, 'render', png('a'))
  await expect(reports.upload(owner, 'render', png('b'))).rejects.toMatchObject({ code: 'quota_exceeded' })
  await client.exec("UPDATE report_files SET loose_since = now() - interval '25 hours'")
  await expect(reports.upload(owner, 'render', png('b'))).resolves.toHaveLength(32)
})

test('history is pruned, and an old report and an old cursor still list', async () => {
  const [reports, space] = [new SyncedReports(db, Infinity), await newSpace()]
  const [old, busy] = [report('old'), report('busy')]
  await reports.store(space, old)
  await reports.store(space, busy)
  const { cursor } = await reports.list(space, null)
  await client.query('UPDATE sync_spaces SET position = 1999 WHERE id = $1', [space])
  const edit = report('busy', [busy.revision])
  await reports.store(space, edit)
  expect(await reports.list(space, cursor)).toMatchObject({ changes: [old, edit], restarted: true })
})

test('a PNG with sound ends but a damaged middle, or too many pixels, is refused', async () => {
  const damaged = png('a', 2000)
  damaged.fill(7, damaged.length - 200, damaged.length - 100)
  await expect(checkUpload('render', damaged)).rejects.toMatchObject({ code: 'not_an_image' })
  await expect(checkUpload('render', png('a', 7100))).rejects.toMatchObject({ code: 'too_large' })
})
