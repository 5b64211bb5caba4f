// The aerodromes' forecasts and commentaries, a quiet volcano, and the 30-minute analyses with their script index.
import { HOUR, MINUTE, wholePngSize } from '@chart-viewer/core'
import { sampleFile } from '@chart-viewer/stand-ins/agency'
import { sketch } from '@chart-viewer/stand-ins/sheets/sketch'
import { describe, expect, onTestFinished, test } from 'vitest'

import { analysisTimes } from '@/lib/sources/air-analysis'

import { DATA, expectPicture, march, MORNING, ownStack, WWW } from './support/charts'
import { chartsOf, simulate } from './support/simulation'

async function started(clock = MORNING) {
  const simulation = await simulate(clock)
  onTestFinished(simulation.agency.close)
  const service = simulation.start()
  const after = (span: number) => simulation.pass(span, MINUTE / 2, [service])
  return { agency: simulation.agency, service, after, open: (id: string) => simulation.open(service, id) }
}

describe('an aerodrome', () => {
  const ID = 'qmcd98-rjss'
  const [FIRST, SECOND] = ['QMCD98', 'QMCJ98'].map((code) => `${DATA}/airinfo/data/pict/taf/${code}_RJSS.png`)
  const part = (name: string, time: string) => ({ body: sketch(name, Date.parse(time)), lastModified: time })

  test('has both parts on one sheet, or Part 1 at its own size with a notice', async () => {
    const { agency, client } = await ownStack()
    agency.setFault('QMCJ98_RJTT', 'notFound')
    const [both, first] = [await client.image(ID), await client.image('qmcd98-rjtt')]
    await expectPicture(both, ID, march('10T05:05'))
    expect([wholePngSize(both.bytes), both.issue.notice]).toEqual([chartsOf(ID)[0]!.layout!.page, undefined])
    expect([wholePngSize(first.bytes), first.issue.notice]).toEqual([{ width: 1200, height: 780 }, 'first_part_only'])
  })

  test("never shows an amended Part 1 above the earlier issue's Part 2, even after a redeploy", async () => {
    const { agency, after, open } = await started()
    await open(ID)
    agency.override(FIRST!, part('amended', march('10T07:00')))
    const amended = { issueTimeUtc: march('10T07:00'), stamped: march('10T07:00'), notice: 'first_part_only' }
    await after(10 * MINUTE)
    expect(await open(ID)).toMatchObject(amended)
    agency.redeploy()
    await after(20 * MINUTE)
    expect(await open(ID)).toMatchObject(amended)
  })

  test('gains a Part 2 that comes a little later within two minutes, as a new revision of the same issue', async () => {
    const { agency, after, open } = await started(march('10T05:05'))
    agency.override(SECOND!, part('old', march('09T23:05')))
    const first = await open(ID)
    await after(MINUTE)
    agency.override(SECOND!, part('new', march('10T05:06')))
    await after(2 * MINUTE)
    const both = await open(ID)
    expect([first.notice, both.notice, both.issueTimeUtc]).toEqual(['first_part_only', undefined, first.issueTimeUtc])
    expect(both.revision).not.toBe(first.revision)
  })

  test.each(['notFound', 'html', 'half'] as const)('gives Part 1 when Part 2 is %s', async (fault) => {
    const { agency, open } = await started()
    agency.setFault(SECOND!, fault)
    expect(await open(ID)).toMatchObject({ stamped: march('10T05:05'), notice: 'first_part_only' })
  })

  test('keeps both parts when Part 2 goes missing, or is replaced before Part 1', async () => {
    const { agency, after, open } = await started()
    const both = await open(ID)
    agency.setFault(SECOND!, 'notFound')
    await after(10 * MINUTE)
    expect(await open(ID)).toEqual(both)
    agency.setFault(SECOND!, null)
    agency.override(SECOND!, part('next', march('10T07:10')))
    await after(10 * MINUTE)
    expect(await open(ID)).toEqual(both)
  })
})

describe("an aerodrome's commentary", () => {
  const ID = 'adjh01-rjcc'
  const SPECIAL = `${DATA}/airinfo/data/pict/comment/ADJH02_RJCC.png`
  const special = (time: string) => ({ body: sketch('special', Date.parse(march(time))), lastModified: march(time) })

  test('is sound without a special issue, gains one within ten minutes, and loses it with the next regular issue', async () => {
    const { agency, service, after, open } = await started(march('10T19:00'))
    const regular = await open(ID)
    expect([regular.stamped, regular.notice]).toEqual([march('10T07:00'), undefined])
    expect(service.status()[ID]).toMatchObject({ isFailing: false, lateMinutes: 0, lastFailure: null })

    agency.override(SPECIAL, special('10T19:00'))
    await after(10 * MINUTE)
    const both = await open(ID)
    expect(both).toMatchObject({ issueTimeUtc: regular.issueTimeUtc, stamped: march('10T19:00') })
    expect(both.revision).not.toBe(regular.revision)

    agency.override(SPECIAL, null)
    await after(52 * MINUTE)
    expect(await open(ID)).toMatchObject({ issueTimeUtc: march('10T20:00'), stamped: march('10T20:00') })
  })

  test('has both issues on one sheet', async () => {
    const { agency, client } = await ownStack()
    agency.override(SPECIAL, { body: await sampleFile(ID, march('10T06:00'), 'png') })
    expect(wholePngSize((await client.image(ID)).bytes)!.height).toBe(1653 + 1191)
  })

  test.each([
    ['was left there days ago', '07T12:00', null],
    ['is cut short', '10T06:00', 'half'],
    ['is an error page', '10T06:00', 'html'],
  ] as const)('gives the regular issue when the special one %s', async (_, time, fault) => {
    const { agency, open } = await started()
    agency.override(SPECIAL, special(time))
    agency.setFault(SPECIAL, fault)
    expect((await open(ID)).stamped).toBe(march('10T07:00'))
  })
})

test('a volcano that is quiet is neither failing nor late, and its forecast comes when it is listed', async () => {
  const { agency, service, after, open } = await started()
  const [index, id] = [`${WWW}/bosai/volcano/data/ashfall/japan.json`, 'ashfall-kirishima']
  agency.override(index, { body: '{}' })
  await expect(open(id)).rejects.toMatchObject({ code: 'not_published' })
  expect((await service.latest(chartsOf(id))).get(id)).toMatchObject({ error: { code: 'not_published' } })
  expect(service.status()[id]).toMatchObject({ isFailing: false, lateMinutes: 0 })

  agency.override(index, null)
  await after(10 * MINUTE)
  expect((await open(id)).stamped).toBe(march('10T05:00'))
  agency.override(index, { body: '{}' })
  await after(4 * HOUR)
  expect(service.status()[id]).toMatchObject({ newest: march('10T05:00'), isFailing: false, lateMinutes: 0 })
})

describe('the 30-minute analysis', () => {
  const INDEX = `${DATA}/airinfo/data/conf/list_maiji.js`

  test('has its times read from the text of the index, in any order, and nothing else', () => {
    const script = `a[0] = new ImageInfo("20260310060000", "20260310150000");
      a[1] = new ImageInfo( '20260310063000'); ImageInfo("20260230000000"); ImageInfo("20260310060000"); exit()`
    expect(analysisTimes(script)).toEqual([march('10T06:30'), march('10T06:00')].map(Date.parse))
  })

  test('gives the time before when the index names a picture that has not arrived', async () => {
    const { agency, open } = await started()
    agency.setFault('_RJTD_20260310063000', 'notFound')
    expect(await open('wanlf135')).toMatchObject({ issueTimeUtc: march('10T06:00'), stamped: march('10T06:00') })
  })

  test('is refused, with the cause, when the index has changed its form', async () => {
    const { agency, open } = await started()
    agency.override(INDEX, { body: 'var times = []' })
    await expect(open('wanlc105')).rejects.toThrow('a list without times')
  })

  test('shares one reading of the index among all its charts, and each new time arrives in two minutes', async () => {
    const { agency, after, open } = await started()
    const ids = chartsOf().flatMap(({ id }) => (id.startsWith('wanl') ? [id] : []))
    await Promise.all(ids.map(open))
    await after(HOUR / 2 + 2 * MINUTE)
    for (const id of ids) expect((await open(id)).stamped).toBe(march('10T07:00'))
    expect(agency.requests.filter(({ url }) => url === INDEX).length).toBeLessThan(15)
  })
})
