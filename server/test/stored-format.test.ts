// A database written by an earlier build opens, with its tokens, charts and reports.
import { mkdtempSync, readFileSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'

import { ISSUE_HEADER, wholePngSize } from '@chart-viewer/core'
import { changesReplySchema } from '@chart-viewer/core/sync'
import { sql } from 'drizzle-orm'
import { expect, onTestFinished, test } from 'vitest'

import { openEmbedded } from '@/lib/db/embedded'

import { headers, issue, reportId } from './samples/database-0002.json'
import { ownStack } from './support/charts'

test('the database of migration 0002', async () => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'stored-format-'))
  onTestFinished(() => rmSync(DATA_DIR, { recursive: true }))
  const { db, close } = await openEmbedded(DATA_DIR)
  const dump = readFileSync(new URL('samples/database-0002.sql', import.meta.url), 'utf8')
  for (const statement of dump.trim().split(/;\n/)) await db.execute(sql.raw(statement))
  await close()
  // A PGlite on another major version of PostgreSQL cannot open the data folders that exist.
  expect(readFileSync(join(DATA_DIR, 'database', 'PG_VERSION'), 'utf8').trim()).toBe('19')

  const { stack, agency } = await ownStack({ env: { DATA_DIR } })
  agency.setFault('', 'notFound')
  const get = (path: string) => fetch(`${stack.url}/api${path}`, { headers })
  const chart = await get('/charts/fbjp/image')
  expect(JSON.parse(chart.headers.get(ISSUE_HEADER)!)).toEqual({ ...issue, basis: 'published' })
  expect(wholePngSize(new Uint8Array(await chart.arrayBuffer()))).toEqual({ width: 8, height: 8 })
  const { changes } = changesReplySchema.parse(await (await get('/reports')).json())
  expect(changes).toMatchObject([{ content: { id: reportId, title: '寒冷前線' } }])
  expect(await (await get(`/reports/${reportId}/strokes`)).json()).toMatchObject([{ points: [[0.25, 0.75]] }])
})
