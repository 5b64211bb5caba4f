// The server is killed, starved of disk and cut off from its database, and recovers by itself.
import { execFileSync, fork, spawn } from 'node:child_process'
import { once } from 'node:events'
import { existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { toIso } from '@chart-viewer/core'
import { canRunPostgres, startPostgres } from '@chart-viewer/stand-ins/postgres'
import { sql } from 'drizzle-orm'
import { describe, expect, onTestFinished, test } from 'vitest'

import { openPostgres } from '@/lib/db/postgres'
import { SERVER_ROOT } from '@/lib/paths'

import { register } from '../../e2e/support/chart-client'
import { LAUNCHER, startServer, type Stack } from '../../e2e/support/stack'
import { expectPicture, march, ownStack, SLOWLY } from './support/charts'

const onLinux = process.platform === 'linux'
const downloads = ({ agency }: Stack) =>
  agency.requests.filter(({ status, url }) => status === 200 && !url.endsWith('.json')).length

function renderersOf({ server }: Stack) {
  const { pid } = server.process
  return readFileSync(`/proc/${pid}/task/${pid}/children`, 'utf8').split(' ').filter(Boolean).map(Number)
}

test('a kill in mid-render loses nothing that was served, and tokens stay valid', async () => {
  const { stack, client } = await ownStack()
  const served = await client.image('fbjp')
  const interrupted = client.image('asas').catch(() => null)
  await expect.poll(() => downloads(stack), { ...SLOWLY, interval: 5 }).toBe(2)
  await stack.server.stop('SIGKILL')
  await interrupted
  stack.agency.setFault('fbjp', 'notFound')
  await stack.restart()
  expect((await client.image('fbjp')).bytes.equals(served.bytes)).toBe(true)
  await expectPicture(await client.image('asas'), 'asas', march('10T00:00'))
})

test('a kill during the first start leaves a folder that the next start can use', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'first-start-'))
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }))
  const { agency } = await ownStack()
  const first = spawn(process.execPath, [LAUNCHER], { env: { DATA_DIR, PORT: '0', SOURCE_MIRROR: agency.url } })
  const hasBegun = () => ['database.new/base', 'database'].some((name) => existsSync(join(DATA_DIR, name)))
  await expect.poll(hasBegun, { ...SLOWLY, interval: 1 }).toBe(true)
  first.kill('SIGKILL')
  await once(first, 'exit')
  const { client } = await ownStack({ env: { DATA_DIR } })
  await expectPicture(await client.image('aupq35'), 'aupq35', march('10T00:00'))
})

test('on a signal it finishes the requests in hand, frees its folder and exits with 0', async () => {
  const { stack, agency, client } = await ownStack()
  agency.setFault('fbjp', { delayMs: 500 })
  const inHand = client.times('fbjp')
  await expect
    .poll(() => agency.requests.some(({ url }) => url.includes('fbjp')), { ...SLOWLY, interval: 5 })
    .toBe(true)
  await stack.server.stop('SIGINT')
  expect(await inHand).toHaveLength(1)
  expect([stack.server.process.exitCode, existsSync(join(stack.dataDir, 'lock'))]).toEqual([0, false])
})

test('it outlives the reader of its log', async () => {
  const { stack, agency, client } = await ownStack()
  stack.server.process.stderr!.destroy()
  agency.setFault('low-level', 'html')
  for (const id of ['fbos03', 'fbos06', 'fbos09']) expect((await client.get(`/charts/${id}/times`)).status).toBe(502)
})

test('it does not outlive a parent that holds a channel to it', async () => {
  const child = fork(LAUNCHER, ['--demo'], { env: { PORT: '0' }, execArgv: [], silent: true })
  onTestFinished(() => void child.kill('SIGKILL'))
  await once(child.stdout!, 'data')
  child.disconnect()
  expect(await once(child, 'exit')).toEqual([0, null])
})

test.skipIf(!onLinux)('a renderer that dies is replaced', async () => {
  const { stack, client } = await ownStack()
  await client.image('fbjp')
  for (const pid of renderersOf(stack)) process.kill(pid, 'SIGKILL')
  await expect.poll(() => renderersOf(stack), SLOWLY).toEqual([])
  await expectPicture(await client.image('aupq35'), 'aupq35', march('10T00:00'))
})

test.skipIf(!onLinux)('while nothing can be written charts are still served, and afterwards stored again', async () => {
  const { stack, client } = await ownStack()
  const limitFiles = (size: string) =>
    execFileSync('prlimit', [`--pid=${stack.server.process.pid}`, `--fsize=${size}:`])
  const before = await client.image('fbjp')
  limitFiles('0')
  for (const id of ['aupq35', 'aupq78']) await expectPicture(await client.image(id), id, march('10T00:00'))
  expect(stack.server.output()).toContain('The database failed')
  const status = async () => (await fetch(`${stack.url}/api/status`)).json()
  expect(await status()).toMatchObject({ ok: false, database: 'full', sync: 'full' })
  limitFiles('unlimited')
  await expect.poll(status, SLOWLY).toMatchObject({ ok: true, database: 'up', sync: 'up' })
  const after = await client.image('fxfe502')

  stack.agency.setFault('', 'notFound')
  await stack.restart()
  expect([await client.times('fbjp'), await client.times('fxfe502')]).toEqual([[before.issue], [after.issue]])
})

describe.skipIf(!canRunPostgres)('on PostgreSQL', () => {
  test('connections that die as a transaction begins do not empty the pool', { timeout: 400_000 }, async () => {
    const postgres = await startPostgres()
    onTestFinished(postgres.close)
    const { db, close } = openPostgres(postgres.url)
    onTestFinished(close)
    const dropOthers = `import pg from 'pg'
      const client = new pg.Client('${postgres.url}')
      await client.connect()
      await client.query("SELECT pg_terminate_backend(pid) FROM pg_stat_activity WHERE backend_type = 'client backend' AND pid <> pg_backend_pid()")
      await client.end()`
    for (let round = 0; round < 11; round++) {
      await db.execute(sql`SELECT 1`)
      // Blocking, so that the pool has not noticed by the time the transaction begins.
      execFileSync(process.execPath, ['--input-type=module', '-e', dropOthers], { cwd: SERVER_ROOT })
      await db.transaction(async () => {}).catch(() => {})
    }
    expect(await db.transaction(async () => 'working')).toBe('working')
  })

  test('a database that takes no writes is full', { timeout: 400_000 }, async () => {
    const postgres = await startPostgres()
    onTestFinished(postgres.close)
    const { db, state, close } = openPostgres(postgres.url)
    onTestFinished(close)
    await expect.poll(state, SLOWLY).toBe('up')
    await db.execute(sql`ALTER SYSTEM SET default_transaction_read_only = on`)
    await db.execute(sql`SELECT pg_reload_conf()`)
    await expect.poll(state, SLOWLY).toBe('full')
  })

  test(
    'two processes share tokens and pictures, and outlast the database being down',
    { timeout: 400_000 },
    async () => {
      const postgres = await startPostgres()
      onTestFinished(postgres.close)
      const { stack, agency, client } = await ownStack({ env: { DATABASE_URL: postgres.url } })
      const other = await startServer({
        DATABASE_URL: postgres.url,
        SOURCE_MIRROR: agency.url,
        CLOCK_START: toIso(agency.now()),
      })
      onTestFinished(() => other.stop())
      const [shared, fromOther] = await Promise.all([
        client.image('aupq35'),
        fetch(`${other.url}/api/charts/aupq35/image`, {
          headers: { authorization: `Bearer ${client.token}` },
        }),
      ])
      expect(shared.bytes.equals(Buffer.from(await fromOther.arrayBuffer()))).toBe(true)
      expect(downloads(stack)).toBe(1)

      await postgres.stop()
      await expectPicture(await (await register(stack.url)).image('aupq78'), 'aupq78', march('10T00:00'))
      expect(await (await fetch(`${stack.url}/api/status`)).json()).toMatchObject({ ok: false, database: 'down' })
      await postgres.start()
      await client.image('fxfe502')
      await (await register(other.url)).image('fxfe502')
      expect(downloads(stack)).toBe(3)
    },
  )
})
