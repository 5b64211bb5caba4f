// No header can put a picture under the wrong time. The clock is simulated, and each label is held against the stamp.
import { DAY, HOUR, MINUTE, toIso, toMillis } from '@chart-viewer/core'
import { sketch } from '@chart-viewer/stand-ins/sheets/sketch'
import * as fc from 'fast-check'
import { describe, expect, onTestFinished, test, vi } from 'vitest'

import { DATA, FBJP, INDEX, indexName, lowLevel, march, slot, WWW } from './support/charts'
import { chartsOf, memoryTables, simulate } from './support/simulation'

const log = vi.spyOn(console, 'error').mockImplementation(() => {})

async function site(time: string) {
  const simulation = await simulate(march(time))
  onTestFinished(simulation.agency.close)
  /** Serves a sheet that states no time of its own, stamped with one time and modified at another. */
  const serve = (url: string, stamped: string, modified: string) =>
    simulation.agency.override(url, { body: sketch(url, toMillis(march(stamped))), lastModified: modified })
  return { ...simulation, serve, server: simulation.start() }
}

const runOf = (time: string) => ({ basis: 'base', issueTimeUtc: march(time), stamped: march(time) })

describe("yesterday's slot, which states no time, under a new Last-Modified", () => {
  test.each(['10T00:40', '10T02:00'])('modified at %s, it cannot be a run that was not out', async (modified) => {
    const { serve, open, server } = await site('10T02:40')
    serve(slot('aupq35_00'), '09T00:00', march(modified))
    expect(await open(server, 'aupq35')).toMatchObject(runOf('09T12:00'))
  })

  test('bytes seen before keep their time, across a restart, and the true run follows', async () => {
    const { agency, serve, open, server, start, moveTo } = await site('09T07:00')
    serve(slot('aupq35_00'), '09T00:00', march('09T03:30'))
    await open(server, 'aupq35')
    moveTo(march('10T02:40'))
    serve(slot('aupq35_00'), '09T00:00', march('10T02:30'))
    const restarted = start()
    expect(await open(restarted, 'aupq35')).toMatchObject(runOf('09T12:00'))
    agency.override(slot('aupq35_00'), null)
    moveTo(march('10T03:37'))
    expect(await open(restarted, 'aupq35')).toMatchObject(runOf('10T00:00'))
  })

  test('on a cold server, an early file waits until its run is due, and is then only "published"', async () => {
    const { serve, open, server, pass } = await site('10T02:40')
    serve(slot('aupq78_00'), '10T00:00', march('10T02:20'))
    expect(await open(server, 'aupq78')).toMatchObject(runOf('09T12:00'))
    await pass(HOUR, MINUTE, [server])
    const published = { basis: 'published', issueTimeUtc: march('10T02:20'), stamped: march('10T00:00') }
    expect(await open(server, 'aupq78')).toMatchObject(published)
  })

  test('a chart with one slot is only "published", until its run arrives', async () => {
    const { agency, serve, open, server, pass } = await site('10T16:00')
    serve(slot('feas502_12'), '09T12:00', march('10T16:00'))
    expect(await open(server, 'feas502')).toMatchObject({ basis: 'published', issueTimeUtc: march('10T16:00') })
    await pass(5 * HOUR, 30 * MINUTE, [server])
    agency.override(slot('feas502_12'), null)
    await pass(1.25 * HOUR, MINUTE, [server])
    expect(await open(server, 'feas502')).toMatchObject(runOf('10T12:00'))
  })
})

describe('a date in the future', () => {
  test('is refused, cold or warm, and the same bytes are dated once the source is repaired', async () => {
    const { serve, open, server, start, moveTo } = await site('10T01:00')
    const good = await open(server, 'fbjp')
    serve(FBJP, '10T06:20', '2026-04-10T06:20:00Z')
    moveTo(march('10T07:00'))
    expect(await open(server, 'fbjp')).toEqual(good)
    await expect(open(start(memoryTables()), 'fbjp')).rejects.toThrow('in the future')
    serve(FBJP, '10T06:20', march('10T06:20'))
    moveTo(march('10T07:10'))
    expect(await open(server, 'fbjp')).toMatchObject({ issueTimeUtc: march('10T06:20'), stamped: march('10T06:20') })
  })

  test('stays no date when the clock reaches it', async () => {
    const { serve, open, server, moveTo } = await site('10T07:00')
    serve(FBJP, '10T06:20', march('12T06:20'))
    await expect(open(server, 'fbjp')).rejects.toThrow('in the future')
    moveTo(march('12T07:00'))
    await expect(open(server, 'fbjp')).rejects.toThrow('cannot be dated')
  })

  test('is left out of an index', async () => {
    const { agency, open, server } = await site('10T07:00')
    const now = [indexName('100230', '1000'), indexName('100230', '2000')]
    agency.override(INDEX, { body: JSON.stringify({ asia: { now } }) })
    expect(await open(server, 'asas')).toMatchObject(runOf('10T00:00'))
    agency.override(`${WWW}/bosai/rain/data/thunder/time.json`, { body: JSON.stringify({ time: march('20T00:00') }) })
    await expect(open(server, 'lightning')).rejects.toThrow('in the future')
  })
})

test('a fixed address that is rolled back, or sent again under a new date, brings no new issue', async () => {
  const { serve, open, server, start, moveTo } = await site('10T01:00')
  serve(FBJP, '10T00:20', march('10T00:20'))
  await open(server, 'fbjp')
  moveTo(march('10T07:00'))
  serve(FBJP, '10T06:20', march('10T06:20'))
  const newest = await open(server, 'fbjp')
  for (const [stamped, now] of [
    ['10T06:20', '10T09:00'],
    ['10T00:20', '10T12:20'],
  ] as const) {
    moveTo(march(now))
    serve(FBJP, stamped, march(now))
    expect(await open(start(), 'fbjp')).toEqual(newest)
  }
})

test("an overwritten PDF that is rewritten as the next run is listed is not taken for that run's", async () => {
  const { serve, open, server, moveTo } = await site('10T01:00')
  const pdf = `${DATA}/yoho/data/wxchart/quick/FSAS24_COLOR_ASIA.pdf`
  serve(pdf, '09T12:00', march('09T18:50'))
  await open(server, 'fsas24')
  moveTo(march('10T05:35'))
  serve(pdf, '09T12:00', march('10T05:30'))
  expect(await open(server, 'fsas24')).toMatchObject(runOf('10T00:00'))
})

describe('base and valid times follow from the timetable only where the file fits it', () => {
  test.each([
    ['fbos39', '10T04:30', 'base', '10T03:00', ['10T06:00', '10T09:00', '10T12:00']],
    ['fbos06', '10T04:21', 'base', '10T03:00', ['10T09:00']],
    ['fbos39', '10T05:40', 'published', '10T05:40', []],
    ['fbos39', '10T06:30', 'published', '10T06:30', []],
    ['fbjp', '10T06:24', 'published', '10T06:24', ['10T12:00']],
    ['fbjp', '10T05:58', 'published', '10T05:58', []],
  ])('%s written at %s', async (id, written, basis, time, valid) => {
    const { serve, open, server } = await site('10T07:00')
    serve(id === 'fbjp' ? FBJP : lowLevel(id), time, march(written))
    const issue = await open(server, id)
    expect([issue.basis, issue.issueTimeUtc, issue.validTimes ?? []]).toEqual([basis, march(time), valid.map(march)])
  })

  test('a run replaces a file that was only "published" after that run\'s hour', async () => {
    const { agency, serve, open, server, pass } = await site('10T06:30')
    serve(lowLevel('fbos39'), '10T03:00', march('10T06:30'))
    expect(await open(server, 'fbos39')).toMatchObject({ basis: 'published' })
    agency.override(lowLevel('fbos39'), null)
    await pass(62 * MINUTE, MINUTE, [server])
    expect(await open(server, 'fbos39')).toMatchObject(runOf('10T06:00'))
  })
})

describe('pictures that were stored without a record', () => {
  async function inherit(id: string, time: string, published: string) {
    const simulation = await site('10T07:00')
    const tables = memoryTables()
    const full = sketch('', 0)
    await tables.images.write(
      id,
      { issueTimeUtc: time, publishedAt: published, revision: 'old' },
      { full, thumb: full },
    )
    simulation.agency.setFault('', 'notFound')
    return { ...simulation, server: simulation.start(tables) }
  }

  test.each([
    ['in the future', 'fbjp', '2026-04-10T06:20:00.000Z', '2026-04-10T06:20:00.000Z'],
    ['from a redeploy', 'aupq35', march('10T00:00'), march('10T02:00')],
    ['from a redeploy', 'fbjp', march('10T02:00'), march('10T02:00')],
  ])('are not served under a label %s: %s', async (_, id, time, published) => {
    const { open, server } = await inherit(id, time, published)
    await expect(open(server, id)).rejects.toMatchObject({ code: 'not_published' })
  })

  test('stand where they fit the timetable, until the source answers', async () => {
    const { agency, open, server, moveTo } = await inherit('fbos39', march('10T04:30'), march('10T04:30'))
    expect(await open(server, 'fbos39')).toMatchObject({ revision: 'old', basis: 'published' })
    agency.setFault('', null)
    moveTo(march('10T07:05'))
    expect(await open(server, 'fbos39')).toMatchObject(runOf('10T03:00'))
  })
})

describe('the whole site is redeployed at random moments', () => {
  const minutes = (most: number) => fc.integer({ min: 1, max: most }).map((count) => count * MINUTE)
  const start = toMillis(march('10T00:00'))

  test('a server that is watching labels every chart as it is stamped', async () => {
    // One of each kind of source. The first restart checks them all: a file never seen before a redeploy is the cold case.
    const ids = 'asas fsas24 aupq35 feas502 fxjp106 fbos39 fbjp qmcd98-rjfk fefe19 awjp yellow-sand ashfall-sakurajima'
    const charts = chartsOf(...ids.split(' '))
    const property = fc.asyncProperty(
      minutes(1440),
      fc.array(minutes(240), { minLength: 4, maxLength: 4 }),
      async (first, gaps) => {
        const { agency, open, pass, moveTo, start: restart } = await simulate(toIso(start + first))
        let server = restart()
        const expectStamps = async () => {
          for (const { id } of charts) {
            const { issueTimeUtc, stamped } = await open(server, id)
            expect([id, issueTimeUtc]).toEqual([id, stamped])
          }
        }
        try {
          await expectStamps()
          for (const gap of gaps) {
            await pass(gap, 5 * MINUTE, [server], expectStamps)
            moveTo(agency.now() + 1000)
            server = restart()
            await expectStamps()
            agency.redeploy()
            moveTo(agency.now() + 1000)
            server = restart()
            await expectStamps()
          }
          await pass(4 * HOUR, 5 * MINUTE, [server], expectStamps)
        } finally {
          await agency.close()
        }
      },
    )
    await fc.assert(property, { seed: 12, numRuns: 6 })
  })

  test('a cold server gives no wrong run', async () => {
    const { agency, open, moveTo, start: restart } = await site('10T00:00')
    const charts = chartsOf()
    const property = fc.asyncProperty(minutes(1440), minutes(200), async (offset, later) => {
      const redeployed = start + 2 * DAY + offset
      agency.redeploy(toIso(redeployed))
      moveTo(redeployed + later)
      const server = restart(memoryTables())
      const checks = charts.map(async ({ id }) => {
        const { basis, issueTimeUtc, stamped } = await open(server, id)
        if (issueTimeUtc === stamped) return
        expect([id, basis, issueTimeUtc]).toEqual([id, 'published', toIso(redeployed)])
      })
      await Promise.all(checks)
    })
    await fc.assert(property, { seed: 12, numRuns: 30 })
  })
})

test('a failing newest slot is logged once, and shows in the status while the run before stands', async () => {
  const { agency, open, server, pass } = await site('10T07:00')
  agency.setFault('aupq35_00', 'html')
  log.mockClear()
  expect(await open(server, 'aupq35')).toMatchObject(runOf('09T12:00'))
  await pass(HOUR, MINUTE, [server])
  expect(log.mock.calls).toEqual([[expect.stringContaining('aupq35_00.pdf')]])
  expect(server.status().aupq35).toMatchObject({
    isFailing: true,
    lateMinutes: 84,
    lastFailure: { code: 'source_invalid' },
  })
})
