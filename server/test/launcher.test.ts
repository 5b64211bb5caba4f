// The command: what it says when it cannot start, the demo, and the check of the sources.
import { execFile } from 'node:child_process'
import { existsSync, readFileSync } from 'node:fs'
import { join } from 'node:path'
import { promisify } from 'node:util'

import { sampleFile, startAgency } from '@chart-viewer/stand-ins/agency'
import { describe, expect, onTestFinished, test } from 'vitest'

import { WEB_APP } from '@/lib/paths'

import { register } from '../../e2e/support/chart-client'
import { LAUNCHER, RECORDING, startServer } from '../../e2e/support/stack'
import { FBJP, march, MORNING, refusal, slot, SLOWLY, WWW, sharedStack, type Opened } from './support/charts'

let stack: Opened['stack']
let agency: Opened['agency']
sharedStack((opened) => ({ stack, agency } = opened))

const run = (args: string[], settings: Record<string, string> = {}) => {
  const env = { PORT: '0', SOURCE_MIRROR: agency.url, DATA_DIR: stack.dataDir, ...settings }
  return promisify(execFile)(process.execPath, [LAUNCHER, ...args], { env }).then(
    ({ stdout, stderr }) => ({ code: 0, said: stdout + stderr }),
    ({ code, stdout, stderr }) => ({ code, said: stdout + stderr }),
  )
}

test.concurrent.each([
  [[], {}, /another server is using it/],
  [[], { PORT: 'eighty' }, /^PORT must be a number/],
  [[], { CLOCK_START: 'noon' }, /^CLOCK_START must be an ISO time/],
  [['--check-sources'], { SOURCE_MIRROR: 'mirror' }, /^SOURCE_MIRROR must be/],
  [[], { DATABASE_URL: 'mysql://secret' }, /^DATABASE_URL must be/],
  [['--demo', 'nowhere'], {}, /nowhere is not a recording/],
  [['--dmeo'], {}, /"--dmeo" is not understood/],
  [['--check-sources', 'nope'], {}, /no chart "nope"/],
])('%j with %j stops with one sentence', async (args, settings, sentence) => {
  const { code, said } = await run(args, settings)
  expect(said).toMatch(sentence)
  expect([code, said.trim().split('\n').length]).toEqual([1, 1])
})

test('a port that is taken is named', async () => {
  expect(await run([], { PORT: new URL(stack.url).port })).toEqual({
    code: 1,
    said: expect.stringMatching(/^Port \d+ is already in use.*\n$/),
  })
})

test('--help names every setting', async () => {
  expect((await run(['--help'])).said).toMatch(/PORT.*HOST.*DATA_DIR.*DATABASE_URL.*SOURCE_MIRROR.*CLOCK_START/s)
})

test('sources out of reach are said at start, with a pointer to the demo, and no sample takes their place', async () => {
  const closed = await startAgency()
  await closed.close()
  const server = await startServer({ SOURCE_MIRROR: closed.url, DATA_DIR: join(stack.dataDir, 'second') })
  onTestFinished(() => server.stop())
  await expect.poll(server.output, SLOWLY).toMatch(/out of reach.*demo/)
  const client = await register(server.url)
  expect(await refusal(client.get('/charts/asas/image'))).toMatchObject({ status: 502, code: 'source_unreachable' })
})

test.skipIf(!RECORDING)("the demo starts its clock at a recording's end", async () => {
  const server = await startServer({}, [process.execPath, LAUNCHER, '--demo', RECORDING!])
  onTestFinished(() => server.stop())
  expect((await (await register(server.url)).image('asas')).issue.issueTimeUtc).toBe('2026-01-21T00:00:00.000Z')
})

describe('--check-sources', () => {
  const check = (...ids: string[]) => run(['--check-sources', ...ids], { CLOCK_START: MORNING })

  test('passes on sound charts of every kind, and on a quiet volcano', async () => {
    agency.override(`${WWW}/bosai/volcano/data/ashfall/japan.json`, { body: '{}' })
    const { code, said } = await check('ASAS', 'aupq35', 'fbjp', 'awjp', 'lightning', 'ashfall-sakurajima')
    expect(said).toMatch(/^asas +yes +10 Mar 00:00 UTC +7.0 h, current +3309×2339, \d+ kB/m)
    expect([code, said.trim().split('\n').at(-1)]).toEqual([0, '6 of 6 charts are sound.'])
  })

  test('writes a page with each picture beside its label, and flags one that no longer fits its frame', async () => {
    const body = await sampleFile('aupa20', march('10T00:00'), 'pdf')
    agency.override(slot('aupa20_00'), { body, lastModified: march('10T03:30') })
    const { code, said } = await check('fbos39', 'aupa20')
    expect([code, said]).toEqual([1, expect.stringMatching(/^aupa20 +FRAME/m)])
    const page = readFileSync(/picture: (.*)/.exec(said)![1]!, 'utf8')
    expect(page).toMatch(/aupa20.*map frame.*<img.*\n.*fbos39.*Base 10 Mar 2026 03:00 UTC(.*?Valid){3}.*<img/)
  })

  test('fails on a moved address, a missing large version and a stalled feed', async () => {
    agency.setFault(/aupq78|SPAS_COLOR/, 'notFound')
    const body = Buffer.from(await (await fetch(`${agency.url}/${FBJP.slice(8)}`)).arrayBuffer())
    agency.override(FBJP, { body, lastModified: march('07T00:20') })
    const { code, said } = await check('aupq78', 'spas', 'fbjp', 'aupq35')
    expect(said).toMatch(/^fbjp +LATE/m)
    expect([code, said.trim().split('\n').at(-1)]).toEqual([
      1,
      '1 of 4 charts are sound. Broken or late: aupq78, spas, fbjp.',
    ])
  })
})

test.skipIf(!existsSync(WEB_APP))(
  'any screen address gets the web app, whose script is compressed and cacheable',
  async () => {
    const page = await fetch(`${stack.url}/chart/asas?time=2026-03-10T00:00:00.000Z`)
    expect(page.headers.get('cache-control')).toBe('no-cache')
    const script = /src="(\/_expo[^"]+)"/.exec(await page.text())![1]
    const { headers } = await fetch(stack.url + script, { headers: { 'accept-encoding': 'br' } })
    expect([headers.get('content-encoding'), headers.get('cache-control')]).toEqual([
      'br',
      expect.stringContaining('immutable'),
    ])
    expect((await fetch(`${stack.url}/_expo/gone.js`)).status).toBe(404)
    expect((await fetch(stack.url, { headers: { range: 'bytes=5-2' } })).status).toBe(200)
  },
)
