// The newest issue that can be had, where a source's index runs ahead of its files or its addresses vary.
import { DAY, findChart, HOUR, MINUTE, toMillis } from '@chart-viewer/core'
import { sketch } from '@chart-viewer/stand-ins/sheets/sketch'
import { expect, onTestFinished, test, vi } from 'vitest'

import { DATA, march, SLOWLY, WWW } from './support/charts'
import { memoryTables, simulate } from './support/simulation'

vi.spyOn(console, 'error').mockImplementation(() => {})

async function site(time: string) {
  const simulation = await simulate(march(time))
  onTestFinished(simulation.agency.close)
  return { ...simulation, server: simulation.start() }
}

const sheetOf = (time: string) => ({ issueTimeUtc: march(time), stamped: march(time) })

test.each([
  ['asas', /202603100000/, '09T18:00', '10T00:00'],
  ['rain-next-6h', /20260310064000_f04/, '10T06:30', '10T06:40'],
  ['ashfall-sakurajima', /20260310050000/, '10T02:00', '10T05:00'],
])(
  '%s steps back from a file that has not arrived, and takes it when it does',
  async (id, missing, earlier, newest) => {
    const { agency, open, server, pass } = await site('10T06:56')
    agency.setFault(missing, 'notFound')
    expect(await open(server, id)).toMatchObject(sheetOf(earlier))
    agency.setFault(missing, null)
    await pass(MINUTE, MINUTE, [server])
    expect(await open(server, id)).toMatchObject(sheetOf(newest))
  },
)

test('after an eruption the last regular ashfall sheet says that a newer report exists, until the next', async () => {
  const { agency, open, server, start, pass } = await site('10T06:00')
  const index = `${WWW}/bosai/volcano/data/ashfall/japan.json`
  const regular = await open(server, 'ashfall-sakurajima')
  expect(regular.notice).toBeUndefined()

  agency.override(index, { body: JSON.stringify({ 506: { type: 'quick', reportDatetime: '2026-03-10T15:02+09:00' } }) })
  await pass(10 * MINUTE, MINUTE, [server])
  for (const one of [server, start(memoryTables())]) {
    expect(await open(one, 'ashfall-sakurajima')).toEqual({ ...regular, notice: 'newer_report' })
  }
  agency.override(index, null)
  await pass(112 * MINUTE, MINUTE, [server])
  expect(await open(server, 'ashfall-sakurajima')).toSatisfy(
    ({ stamped, notice }) => stamped === march('10T08:00') && !notice,
  )
})

test.each([
  ['fwjp', 'waveinf/data/chart/fwjp26030912_col.pdf'],
  ['awpn', 'gmd/waveinf/data/chart/awpn26030912.png'],
])('%s is found at %s where its usual address has nothing', async (id, path) => {
  const { agency, open, server } = await site('10T07:00')
  agency.setFault(/go\.jp\/waveinf.*\d\.p/, 'notFound')
  agency.override(`${DATA}/${path}`, { body: sketch(id, toMillis(march('09T12:00'))) })
  expect(await open(server, id)).toMatchObject(sheetOf('09T12:00'))
})

test('a wave analysis lists the last three days, however long it has been watched', async () => {
  const { server, pass } = await site('10T07:00')
  const times = async () => (await server.times(findChart('awjp')!)).map(({ issueTimeUtc }) => issueTimeUtc)
  await times()
  await pass(DAY, HOUR, [server])
  expect(await times()).toEqual(
    ['11T00', '10T12', '10T00', '09T12', '09T00', '08T12', '08T00'].map((run) => march(`${run}:00`)),
  )
})

test('sea temperature has a date and no hour', async () => {
  const { open, server } = await site('10T07:00')
  expect(await open(server, 'sea-temperature')).toMatchObject({ basis: 'day', ...sheetOf('09T00:00') })
})

test('pictures that were left out of a backup are fetched again', async () => {
  const { open, start, moveTo } = await site('10T07:00')
  const tables = memoryTables()
  const before = await open(start(tables), 'aupq35')
  moveTo(march('10T07:01'))
  expect(await open(start({ ...tables, images: memoryTables().images }), 'aupq35')).toEqual(before)
})

test('after a time without readers, an old issue is held back until the source has been asked', async () => {
  const { agency, open, server, moveTo } = await site('10T07:00')
  await open(server, 'aupq35')
  moveTo(march('14T07:00'))
  agency.setFault('aupq35', { delayMs: 1500 })
  expect((await server.latest([findChart('aupq35')!])).get('aupq35')).toEqual({ pending: true })
  await expect.poll(() => open(server, 'aupq35'), SLOWLY).toMatchObject(sheetOf('14T00:00'))
})
