// What keeps a server that nobody watches within its disk.
import { randomUUID } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { SYNC_LIMITS } from '@chart-viewer/core/sync'
import { PGlite } from '@electric-sql/pglite'
import { drizzle } from 'drizzle-orm/pglite'
import { afterAll, afterEach, beforeAll, describe, expect, test, vi } from 'vitest'

import { migrate } from '@/lib/db/migrate'
import { deleteSpace, findSpace, joinSpace, lockAllBytes } from '@/lib/db/sync-spaces'
import { startSweeping, SWEEP_INTERVAL } from '@/lib/sync/storage'
import { SyncedReports } from '@/lib/sync/synced-reports'

import { edited, joinedInstall, newInstall, transportTo } from '../../e2e/support/apiClient'
import { newRevision } from '../../e2e/support/syncDevice'
import { ownStack } from './support/charts'
import { folderSizes, noisePng } from './support/month'

afterEach(() => vi.useRealTimers())

test('the data folder stays flat over a month of renewals and edits', async () => {
  const sizes = await folderSizes({ renewals: 8, edits: 4 }, 4)
  // The last fifteen days write 110 MB. The log grows and shrinks by segments of 16 MB.
  expect(Math.max(...sizes.slice(15)) - Math.max(...sizes.slice(0, 15))).toBeLessThan(20e6)
  expect(Math.max(...sizes)).toBeLessThan(150e6)
}, 600_000)

test("past the server's cap uploads and new keys are refused, nothing is lost, and a deletion makes room", async () => {
  const { stack } = await ownStack({ env: { SYNC_STORAGE_MB: '6' } })
  const transport = transportTo(stack.url)
  const [early, late] = [await joinedInstall(transport), await joinedInstall(transport)]
  const [report, render] = [await early.draft(), await noisePng(2.5e6)]
  const path = `/reports/${report.content.id}`
  report.files.render = (await early.call(`PUT ${path}/render`, render)).json.digest
  await early.store(report)

  const upload = async (bytes: number) =>
    (await late.call(`PUT /reports/${randomUUID()}/render`, await noisePng(bytes))).outcome
  const outcomes = await Promise.all(Array.from({ length: 6 }, () => upload(1e6)))
  expect(outcomes.sort()).toEqual([...Array(3).fill('200'), ...Array(3).fill('507 server_full')])

  expect(await (await fetch(`${stack.url}/api/status`)).json()).toMatchObject({
    ok: false,
    database: 'up',
    sync: 'full',
  })

  const newKeys = []
  while (newKeys.length < 12)
    newKeys.push((await (await newInstall(transport)).call('PUT /sync', { create: true })).outcome)
  expect(newKeys.at(-1)).toBe('507 server_full')
  await joinedInstall(transport, early.key)
  expect((await early.call(`GET ${path}/render`)).bytes.equals(render)).toBe(true)
  const renamed = edited(report, { title: 'Renamed' })
  expect((await early.store(renamed)).outcome).toBe('200')

  await early.call(`DELETE ${path}?revision=${newRevision()}&ancestors=${renamed.revision}`)
  expect(await upload(1e6)).toBe('200')
})

describe('in the database', () => {
  const client = new PGlite()
  const db = drizzle(client)
  const reports = new SyncedReports(db, Infinity)
  beforeAll(() => migrate(db))
  afterAll(() => client.close())

  async function newOwner(key: string) {
    await joinSpace(db, key, 'install')
    return { space: (await findSpace(db, key))!, report: 'a' }
  }
  const record = (files: object): any => ({ revision: newRevision(), ancestors: [], content: { id: 'a' }, files })

  test('a key is counted for what it holds, and for nothing once it is erased', async () => {
    const before = await lockAllBytes(db)
    const counted = async () => (await lockAllBytes(db)) - before
    const [owner, render] = [await newOwner('counted'), await noisePng(50_000)]
    const report = record({ render: await reports.upload(owner, 'render', render) })
    await reports.store(owner.space, report)
    expect(await counted()).toBe(65_536 + SYNC_LIMITS.recordBytes + render.length + 1024)
    await reports.store(owner.space, { id: 'a', deleted: true, revision: newRevision(), ancestors: [report.revision] })
    expect(await counted()).toBe(65_536 + 4096)
    await reports.upload(owner, 'render', render)
    await deleteSpace(db, 'counted')
    expect(await counted()).toBe(0)
  })

  test('an upload that no report names goes after a day, though its key is never used again', async () => {
    const owner = await newOwner('swept')
    const upload = async (part: 'render' | 'base' | 'layer') => reports.upload(owner, part, await noisePng(300))
    await reports.store(owner.space, record({ render: await upload('render') }))
    await Promise.all([upload('base'), upload('layer')])
    vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
    const stop = startSweeping(db)
    await client.exec(`UPDATE report_files SET loose_since = now() - interval '25 hours' WHERE name LIKE 'base%';
      UPDATE report_files SET loose_since = now() - interval '23 hours' WHERE name LIKE 'layer%'`)
    const parts = async () =>
      (await client.query("SELECT split_part(name, '/', 1) FROM report_files ORDER BY 1", [], { rowMode: 'array' }))
        .rows
    expect((await parts()).flat()).toEqual(['base', 'layer', 'render'])
    vi.advanceTimersByTime(SWEEP_INTERVAL)
    stop()
    await expect.poll(async () => (await parts()).flat(), { timeout: 60_000 }).toEqual(['layer', 'render'])
  })
})

test('what was synced before there was a cap counts against it', async () => {
  const client = new PGlite()
  await client.exec(readFileSync(new URL('samples/database-0002.sql', import.meta.url), 'utf8'))
  await migrate(drizzle(client))
  const { rows } = await client.query<{ size: number }>('SELECT size FROM report_files')
  const files = rows.reduce((sum, { size }) => sum + size + 1024, 0)
  expect(await lockAllBytes(drizzle(client))).toBe(65_536 + SYNC_LIMITS.recordBytes + files)
  await client.close()
})
