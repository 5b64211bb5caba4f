// A data folder that is damaged is refused with what to do, and is never erased.
import { mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync, statSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { expect, onTestFinished, test } from 'vitest'

import { createIfAbsent } from '@/lib/db/data-folder'
import { openEmbedded } from '@/lib/db/embedded'
import { PGliteThread } from '@/lib/db/pglite-thread'

import { startStack } from '../../e2e/support/stack'

function newDataDir() {
  const dataDir = mkdtempSync(join(tmpdir(), 'data-folder-'))
  onTestFinished(() => rmSync(dataDir, { recursive: true }))
  return { dataDir, database: join(dataDir, 'database') }
}

const namesIn = (folder: string) => readdirSync(folder, { recursive: true, encoding: 'utf8' }).sort()
const stateOf = (folder: string) =>
  ['.', ...namesIn(folder)].map((name) => `${name} ${statSync(join(folder, name)).mtimeMs}`)
const refusalOf = (DATA_DIR: string) =>
  startStack({ env: { DATA_DIR } }).then(
    (stack) => stack.stop().then(() => 'It started.'),
    ({ message }) => message,
  )

test('one that lacks PG_VERSION is refused, and left untouched', async () => {
  const { dataDir, database } = newDataDir()
  await createIfAbsent(database)
  rmSync(join(database, 'PG_VERSION'))
  const before = stateOf(dataDir)
  expect(await refusalOf(dataDir)).toMatch(/^The data folder .*PG_VERSION is missing.* Restore .* from a backup.*\n$/)
  // The database's thread is also restarted while the server runs.
  await expect(new PGliteThread(database).query('SELECT 1')).rejects.toThrow('PG_VERSION is missing')
  expect(stateOf(dataDir)).toEqual(before)
})

test('one that was restored a level too high is not taken for a new one', async () => {
  const { dataDir, database } = newDataDir()
  await createIfAbsent(database)
  renameSync(database, join(dataDir, 'restored'))
  await expect(openEmbedded(join(dataDir, 'restored'))).rejects.toThrow(/belong in .*database\. Move them/)
})

test('an empty database folder is a new one', async () => {
  const { dataDir, database } = newDataDir()
  mkdirSync(database)
  const { state, close } = await openEmbedded(dataDir)
  expect(
    await state()
      .then(close)
      .then(() => namesIn(database)),
  ).toContain('PG_VERSION')
})

test('the database restarts after a large statement, to give back its memory, and keeps what it stored', async () => {
  const { database } = newDataDir()
  await createIfAbsent(database)
  const client = new PGliteThread(database)
  const valueOf = async (text: string) => ((await client.query(text, [], { rowMode: 'array' })) as any).rows[0][0]
  await client.query("SET application_name = 'first'")
  await client.query('CREATE TABLE files (bytes bytea)')
  await client.query('INSERT INTO files VALUES ($1)', [new Uint8Array(9e6)])
  await expect.poll(() => valueOf('SHOW application_name'), { timeout: 60_000 }).not.toBe('first')
  expect(await valueOf('SELECT length(bytes) FROM files').finally(() => client.close())).toBe(9e6)
})

test.each([
  ['pg_wal/000000010000000000000001', 'checkpoint record'],
  ['global/pg_control', 'pg_control'],
])('a damaged %s is named, with what to do', async (file, fault) => {
  const { dataDir, database } = newDataDir()
  await createIfAbsent(database)
  writeFileSync(join(database, file), 'damaged')
  const before = namesIn(database)
  expect(await refusalOf(dataDir)).toMatch(new RegExp(`is damaged \\(.*${fault}.* Restore .* or move it away.*\\n$`))
  expect(namesIn(database)).toEqual(expect.arrayContaining(before))
})
