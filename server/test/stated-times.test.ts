// A file is dated by the time that it states, and a timetable never moves a chart to another run.
import { CHARTS, DAY, findChart, freshness, HOUR, hours, MINUTE, toIso, toMillis } from '@chart-viewer/core'
import { sampleFile } from '@chart-viewer/stand-ins/agency'
import { withStatedTime } from '@chart-viewer/stand-ins/agency/stated-time'
import { sketch } from '@chart-viewer/stand-ins/sheets/sketch'
import * as fc from 'fast-check'
import { afterAll, describe, expect, onTestFinished, test, vi } from 'vitest'

import { Renderer } from '@/lib/render/renderer'
import { addressOf } from '@/lib/sources/addresses'
import { digestOf, issueOf } from '@/lib/sources/source'
import { parsePdfDate, statedTime } from '@/lib/sources/stated-time'

import { DATA, lowLevel, march, slot } from './support/charts'
import { memoryTables, simulate } from './support/simulation'

vi.spyOn(console, 'error').mockImplementation(() => {})

const sheet = async (stamped: string, made?: string) => {
  const file = sketch('', toMillis(march(stamped)))
  return made ? withStatedTime(file, toMillis(made.length > 8 ? made : march(made))) : file
}

async function site(time: string) {
  const simulation = await simulate(march(time))
  onTestFinished(simulation.agency.close)
  const serve = (url: string, body: Buffer, modified: string) =>
    simulation.agency.override(url, { body, lastModified: march(modified) })
  return { ...simulation, serve, server: simulation.start() }
}

const runOf = (time: string) => ({ basis: 'base', issueTimeUtc: march(time), stamped: march(time) })

describe('reading the stated time', () => {
  const made = toMillis('2026-03-10T03:31:07Z')
  const renderer = new Renderer()
  afterAll(() => renderer.close())

  test.each(['pdf', 'png'] as const)('a %s gives it, and gives none without it or when cut short', async (format) => {
    const plain = await sampleFile('fbjp', march('10T00:00'), format)
    const dated = await withStatedTime(plain, made)
    const times = await Promise.all([dated, plain, dated.subarray(0, 2000)].map((file) => statedTime(file, renderer)))
    expect(times).toEqual([made, null, null])
  })

  test.each([
    ["D:20260310123107+09'00'", made],
    ['D:20260310033107Z', made],
    ["D:20260310033107Z00'00'", made],
    ["D:20260309220107-05'30", made],
    ['D:20260310123107', null],
    ['D:2026Z', null],
    ['D:20261399000000Z', null],
    ['last Tuesday', null],
  ])('a CreationDate of %s', (date, expected) => expect(parsePdfDate(date)).toBe(expected))

  test('a tIME that is no real time is none', async () => {
    const file = await sheet('10T00:00', '10T03:31')
    file[file.indexOf('tIME') + 6] = 13
    expect(await statedTime(file, renderer)).toBeNull()
  })
})

describe('on a new database', () => {
  test.each([undefined, '10T13:47'])('AXJP140 written at 13:52 is that run, and current (made: %s)', async (made) => {
    const { agency, serve, open, server } = await site('10T13:55')
    serve(slot('axjp140_12'), await sheet('10T12:00', made), '10T13:52')
    const issue = await open(server, 'axjp140')
    expect(issue).toMatchObject(runOf('10T12:00'))
    expect(freshness(findChart('axjp140')!.schedule, issue.issueTimeUtc, agency.now())).toBe('current')
  })

  test.each(['10T15:25', '10T15:36', '10T17:00'])("yesterday's run, touched at %s, is yesterday's", async (touched) => {
    const { agency, serve, open, server } = await site('10T17:03')
    agency.setFault('fxfe502_00', 'notFound')
    serve(slot('fxfe502_12'), await sheet('09T12:00', '09T15:31'), touched)
    expect(await open(server, 'fxfe502')).toMatchObject({ ...runOf('09T12:00'), publishedAt: march('09T15:31') })
  })

  test('a low-level sheet that is touched keeps its base time', async () => {
    const { serve, open, server } = await site('10T15:28')
    serve(lowLevel('fbsn39'), await sheet('09T12:00', '09T13:08'), '10T15:25')
    expect(await open(server, 'fbsn39')).toMatchObject({ ...runOf('09T12:00'), validTo: march('09T21:00') })
  })

  test('the detailed SIGWX has its base time, and is late when it stops', async () => {
    const { agency, open, server, pass } = await site('10T16:40')
    expect(await open(server, 'lsigp-204')).toMatchObject(runOf('10T15:00'))
    agency.setFault('Lsigp', 'notFound')
    await pass(5 * HOUR, HOUR, [server])
    expect(server.status()['lsigp-204']!.lateMinutes).toBe(63)
  })

  test.each(['1970-01-01T00:00:01Z', '2001-01-01T00:00:00Z', '2026-03-10T12:31:00Z', '2099-01-01T00:00:00Z'])(
    'a stated time of %s is no date, even when the clock reaches it',
    async (made) => {
      const { agency, serve, open, server, start, moveTo } = await site('10T04:00')
      serve(slot('aupq35_00'), await sheet('10T00:00', made), '10T03:36')
      const issue = await open(server, 'aupq35')
      expect(issue).toMatchObject({ ...runOf('10T00:00'), publishedAt: march('10T03:36') })
      moveTo(march('10T13:00'))
      agency.redeploy()
      expect(await open(start(), 'aupq35')).toEqual(issue)
    },
  )

  test('a file that states its time needs no believable header', async () => {
    const { serve, open, server } = await site('10T04:00')
    serve(slot('aupq35_00'), await sheet('10T00:00', '10T03:31'), '28T00:00')
    expect(await open(server, 'aupq35')).toMatchObject(runOf('10T00:00'))
  })

  test.each([
    ['is that run', '10T00:00', '10T05:05', '10T06:55', false],
    ['is the run before', '09T12:00', '09T18:50', '10T05:30', true],
  ])("FSAS24's PDF that %s is known by its own time", async (_, stamped, made, touched, isFallback) => {
    const { serve, open, server } = await site('10T07:00')
    serve(`${DATA}/yoho/data/wxchart/quick/FSAS24_COLOR_ASIA.pdf`, await sheet(stamped, made), touched)
    const issue = await open(server, 'fsas24')
    expect(issue).toMatchObject(runOf('10T00:00'))
    expect(issue.revision.endsWith('-small')).toBe(isFallback)
  })
})

describe('a label that the last release stored', () => {
  async function upgraded(id: string, address: string, body: Buffer, modified: string, time: string, basis: string) {
    const simulation = await site('10T15:30')
    const [written, digest] = [toMillis(march(modified)), digestOf(body)]
    const times = basis === 'published' ? { basis: 'published' as const, valid: [] } : undefined
    const issue = issueOf(findChart(id)!, { time: toMillis(march(time)), published: written, identity: digest, times })
    const moments = { written, lastModified: written, firstSeen: written, lastSeen: written, replacedAfter: null }
    const check = {
      checkedAt: simulation.agency.now(),
      requestCount: 1,
      failuresInARow: 0,
      succeededAt: written,
      lastFailure: null,
    }
    const seen = [{ address, digest, etag: 'same', ...moments }]
    const record = { version: 1, serial: 7, held: [{ issue, digest }], listed: [], seen, ...check }
    const tables = memoryTables()
    await tables.records.write(id, JSON.stringify(record))
    await tables.images.write(id, issue, { full: body, thumb: body })
    simulation.agency.override(address, { body, lastModified: march(modified), headers: { etag: 'same' } })
    simulation.agency.setFault('_00.pdf', 'notFound')
    return { ...simulation, restart: () => simulation.start(tables) }
  }

  const MIYAGI = `${DATA}/airinfo/data/pict/low-level_sigwx_p/Lsigp_Fig204.png`
  test.each([
    ['axjp140', slot('axjp140_12'), '10T12:00', undefined, '10T13:52', '09T12:00', 'base'],
    ['fxfe502', slot('fxfe502_12'), '09T12:00', '09T15:31', '10T15:25', '10T12:00', 'base'],
    ['fxfe502', slot('fxfe502_12'), '09T12:00', '09T15:31', '10T15:29', '10T12:00', 'base'],
    ['fbsn39', lowLevel('fbsn39'), '10T12:00', '10T13:08', '10T15:25', '10T15:25', 'published'],
    ['lsigp-204', MIYAGI, '10T12:00', '10T13:36', '10T13:37', '10T13:37', 'published'],
  ])('is put right: %s, case %#', async (id, address, printed, made, modified, label, basis) => {
    const { open, restart } = await upgraded(id, address, await sheet(printed, made), modified, label, basis)
    expect(await open(restart(), id)).toMatchObject(runOf(printed))
    expect(await open(restart(), id)).toMatchObject(runOf(printed))
  })

  test('stands while the source is down, unless it may be a day out', async () => {
    const right = await upgraded('aupq35', slot('aupq35_12'), await sheet('09T12:00'), '09T15:36', '09T12:00', 'base')
    const wrong = await upgraded('axjp140', slot('axjp140_12'), await sheet('10T12:00'), '10T13:52', '09T12:00', 'base')
    for (const { agency } of [right, wrong]) agency.setFault('', 'notFound')
    expect(await right.open(right.restart(), 'aupq35')).toMatchObject(runOf('09T12:00'))
    await expect(wrong.open(wrong.restart(), 'axjp140')).rejects.toMatchObject({ code: 'not_published' })
  })
})

// Every other chart takes its time from an index or from its address, where no timetable can move it.
const TIMED = CHARTS.filter(
  (chart) => ['slot', 'fixed'].includes(addressOf(chart).source.kind) && chart.schedule.kind === 'runs',
)

test.each(TIMED.map((chart) => [chart.id, chart] as const))(
  '%s is never mislabelled, from half its usual delay to two hours late',
  async (id, chart) => {
    const { runs } = chart.schedule as Extract<typeof chart.schedule, { kind: 'runs' }>
    const { agency, open, moveTo, start } = await site('10T00:00')
    const { delay } = runs[0]!
    const [soonest, latest] = [Math.ceil(delay / 2 / MINUTE), (delay + hours(2)) / MINUTE]
    const minutes = fc.oneof(fc.constantFrom(soonest, latest), fc.integer({ min: soonest, max: latest }))

    async function publish(run: number, after: number, isDated: boolean) {
      const address = addressOf(chart).source.address.replace('{HH}', toIso(run).slice(11, 13))
      const body = isDated ? await withStatedTime(sketch(id, run), run + after) : sketch(id, run)
      agency.override(address, { body, lastModified: toIso(run + after) })
    }

    const property = fc.asyncProperty(
      fc.constantFrom(...runs),
      minutes,
      fc.boolean(),
      async ({ at }, late, isDated) => {
        const [run, after] = [toMillis(march('10T00:00')) + at, late * MINUTE]
        const earlier = runs.map((other) => run - DAY + ((other.at - at + DAY) % DAY)).sort((a, b) => a - b)
        for (const time of earlier) await publish(time, delay, isDated)
        moveTo(run + after - MINUTE)
        const watched = memoryTables()
        await open(start(watched), id)
        await publish(run, after, isDated)
        moveTo(run + after + MINUTE)
        for (const tables of [watched, memoryTables()]) {
          const { basis, issueTimeUtc, stamped } = await open(start(tables), id)
          if (basis !== 'published') expect(issueTimeUtc).toBe(stamped)
          if (isDated) expect(stamped).toBe(toIso(run))
          if (isDated && after < (runs.length > 2 ? 3 * HOUR : DAY)) expect(basis).toBe('base')
        }
      },
    )
    await fc.assert(property, { seed: [...id].reduce((sum, letter) => sum + letter.charCodeAt(0), 0), numRuns: 8 })
  },
)
