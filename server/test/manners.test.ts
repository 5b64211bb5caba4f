// Requests to the sources follow the timetable, not the readers, and stop when a host asks. The clock is simulated.
import { DAY, HOUR, MINUTE, toMillis } from '@chart-viewer/core'
import { sketch } from '@chart-viewer/stand-ins/sheets/sketch'
import { expect, onTestFinished, test, vi } from 'vitest'

import type { ChartService } from '@/lib/charts/chart-service'
import { HostPace } from '@/lib/upstream/host-pace'
import { Upstream } from '@/lib/upstream/upstream'

import { DATA, FBJP, INDEX, march, slot } from './support/charts'
import { chartsOf, simulate } from './support/simulation'

vi.spyOn(console, 'error').mockImplementation(() => {})

async function site(time: string, ...ids: string[]) {
  const simulation = await simulate(march(time))
  onTestFinished(simulation.agency.close)
  const charts = chartsOf(...ids)
  const read = (...servers: ChartService[]) =>
    Promise.allSettled(servers.flatMap((server) => charts.map(({ id }) => simulation.open(server, id))))
  return { ...simulation, read, server: simulation.start() }
}

test.each([
  'aupq35',
  'feas502',
  'fxjp106',
  'fbos39',
  'qmcd98-rjfk',
  'fsas24',
  'fwjp',
  'sea-temperature',
  'yellow-sand',
])('a day of %s on two busy processes costs under 200 requests, and each issue one download', async (id) => {
  const { agency, server, start, read, pass } = await site('10T07:00', id)
  const servers = [server, start()]
  await pass(DAY, 30_000, servers, () => read(...servers, ...servers))
  expect(agency.requests.length).toBeLessThan(200)
  const downloads = agency.requests.filter(({ status, url }) => status === 200 && /\.p(df|ng)$/.test(url))
  const issuesADay =
    { fxjp106: 8, fbos39: 8, 'qmcd98-rjfk': 4, feas502: 1, 'sea-temperature': 1, 'yellow-sand': 1 }[id] ?? 2
  // A cold server first reads each other slot as its run comes near, and so downloads the file that it then holds.
  const filesAnIssue = { 'yellow-sand': 3, 'qmcd98-rjfk': 2 }[id] ?? 1
  const firstLooks = { aupq35: 1, fxjp106: 7 }[id] ?? 0
  expect(downloads).toHaveLength((issuesADay + 1) * filesAnIssue + firstLooks)
})

test.each([
  ['early', '10T02:07'],
  ['on time', '10T03:36'],
  ['due', '10T05:51'],
])('a run that comes out %s is offered within 2 minutes, with nobody asking', async (_, published) => {
  const { agency, server, read, pass } = await site('10T01:00', 'aupq35')
  const serve = (run: string, modified: string) =>
    agency.override(slot('aupq35_00'), { body: sketch('', toMillis(march(run))), lastModified: march(modified) })
  serve('09T00:00', '09T03:30')
  await read(server)
  await pass(toMillis(march(published)) - agency.now(), 10_000, [server])
  serve('10T00:00', published)
  await pass(100_000, 10_000, [server])
  expect(server.status().aupq35!.newest).toBe(march('10T00:00'))
})

test('an amended aerodrome forecast is offered within 10 minutes while it has readers', async () => {
  const { agency, server, read, pass } = await site('10T07:00', 'qmcd98-rjfk')
  await read(server)
  agency.override(`${DATA}/airinfo/data/pict/taf/QMCD98_RJFK.png`, { body: sketch('amended', agency.now()) })
  await pass(10 * MINUTE, 10_000, [server])
  expect(server.status()['qmcd98-rjfk']!.newest).toBe(march('10T07:00'))
})

test('without readers a rain map is left alone after an hour, and any chart after two days', async () => {
  const { agency, server, read, pass } = await site('10T07:00', 'rain-past-1h', 'fefe19')
  await read(server)
  const requestsIn = async (span: number) => {
    agency.requests.length = 0
    await pass(span, 5 * MINUTE, [server])
    return new Set(agency.requests.map(({ url }) => (url.includes('/rain/') ? 'rain' : 'other')))
  }
  expect(await requestsIn(HOUR)).toContain('rain')
  expect(await requestsIn(47 * HOUR)).toEqual(new Set(['other']))
  expect(await requestsIn(DAY)).toEqual(new Set())
})

test.each(['3600', 'Tue, 10 Mar 2026 08:00:00 GMT'])(
  'after a 429 with Retry-After: %s, every process leaves that host alone for the hour, and no other host',
  async (retryAfter) => {
    const { agency, server, start, read, open, pass, moveTo } = await site('10T06:59', 'fbjp', 'fbos39', 'qgma98')
    await read(server)
    moveTo(march('10T07:00'))
    agency.setFault(DATA, { status: 429, retryAfter })
    await expect(open(server, 'fbtk06')).rejects.toThrow('429')
    agency.setFault(DATA, null)
    agency.requests.length = 0

    const servers = [server, start()]
    await pass(59 * MINUTE, MINUTE, servers, () => read(...servers))
    expect(await open(server, 'fbos39')).toMatchObject({ stamped: march('10T03:00') })
    await open(server, 'aupq35')
    expect(agency.requests.map(({ url }) => url)).toEqual([slot('aupq35_00')])
    await pass(3 * MINUTE, 30_000, servers)
    expect(await open(server, 'fbos39')).toMatchObject({ stamped: march('10T06:00') })
  },
)

test.each([
  [{ status: 429 }, 15],
  [{ status: 503 }, 150],
  ['notFound', 200],
] as const)('sources that answer %j all day get under %i requests a chart', async (fault, most) => {
  const ids = chartsOf().flatMap(({ id }, index) => (index % 4 === 0 || id === 'awjp' ? id : []))
  const { agency, server, read, pass } = await site('10T07:00', ...ids)
  agency.setFault(/jma/, fault)
  await pass(DAY, 2 * MINUTE, [server], () => read(server))
  const refused = agency.requests.filter(({ url }) => url.includes('jma'))
  expect(refused.length / ids.length).toBeLessThan(most)
})

test('a host gets four requests at a time', async () => {
  const pace = new HostPace('host', Date.now)
  let [open, most] = [0, 0]
  const send = async () => {
    most = Math.max(most, ++open)
    await new Promise(setImmediate)
    open--
  }
  await Promise.all(Array.from({ length: 100 }, () => pace.run(send)))
  expect(most).toBe(4)
})

test('background requests leave a second apart', async () => {
  const { agency } = await site('10T07:00')
  const upstream = new Upstream({ mirror: agency.url, now: agency.now })
  const began = performance.now()
  await Promise.all([FBJP, INDEX, slot('aupq35_00')].map((address) => upstream.get(address, { isBackground: true })))
  expect(performance.now() - began).toBeGreaterThan(1990)
})

test('an index that many charts share can be read once for all of them', async () => {
  const { agency, moveTo } = await site('10T07:00')
  const upstream = new Upstream({ mirror: agency.url, now: agency.now })
  for (const seconds of [0, 10, 19, 21]) {
    moveTo(toMillis(march('10T07:00')) + seconds * 1000)
    await upstream.get(INDEX, { maxAge: 20_000 })
  }
  expect(agency.requests).toHaveLength(2)
})
