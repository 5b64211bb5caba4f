// When many charts come out together, those that most readers are waiting for are made first.
import { MINUTE } from '@chart-viewer/core'
import * as fc from 'fast-check'
import { expect, onTestFinished, test } from 'vitest'

import { Demand } from '@/lib/charts/demand'
import { RankedQueue } from '@/lib/ranked-queue'
import { Renderer } from '@/lib/render/renderer'

import { MORNING } from './support/charts'
import { pdfOf } from './support/pdf'
import { chartsOf, simulate } from './support/simulation'

test('jobs run by urgency, and equals in the order that they came', async () => {
  const inOrder = fc.asyncProperty(fc.array(fc.nat(5)), fc.integer({ min: 1, max: 3 }), async (urgencies, places) => {
    const [queue, started] = [new RankedQueue(places), [] as number[]]
    await Promise.all(
      urgencies.map((urgency, job) =>
        queue.run(
          () => urgency,
          () => started.push(job),
        ),
      ),
    )
    expect(started).toEqual([...urgencies.keys()].sort((a, b) => urgencies[b]! - urgencies[a]!))
  })
  await fc.assert(inOrder, { seed: 5 })
})

test('a chart that gains readers while it waits moves up, and old requests fade', async () => {
  let now = 0
  const [queue, started] = [new RankedQueue(1), [] as string[]]
  const [earlier, lately] = [new Demand(() => now), new Demand(() => now)]
  for (let reader = 0; reader < 20; reader++) earlier.count()
  const failing = () => {
    now += 5 * MINUTE
    lately.count()
    throw new Error('A failure frees its place too.')
  }
  await Promise.allSettled([
    queue.run(() => Infinity, failing),
    queue.run(earlier.level, () => started.push('earlier')),
    queue.run(lately.level, () => started.push('lately')),
  ])
  expect(started).toEqual(['lately', 'earlier'])
})

test('of a run of charts, the one with most readers is fetched first, though it was asked for last', async () => {
  const { agency, start } = await simulate(MORNING)
  onTestFinished(agency.close)
  const service = start()
  const ids = ['aupa20', 'aupa25', 'aupn30', 'aupq78', 'fxfe502', 'fxfe504', 'fxfe507', 'fxfe577', 'fxjp854']
  await Promise.all([service.latest(chartsOf(...ids)), service.latest(chartsOf('fxjp854'))])
  await service.checkDue()
  const firstRequestOf = (id: string) => agency.requests.findIndex(({ url }) => url.includes(id))
  expect(firstRequestOf('fxjp854')).toBeGreaterThanOrEqual(0)
  expect(firstRequestOf('fxjp854')).toBeLessThan(firstRequestOf('fxfe577'))
})

test('a render process gives the date that a PDF states, or null', async () => {
  const renderer = new Renderer()
  onTestFinished(() => renderer.close())
  const undated = pdfOf({ width: 72, height: 72, content: '' })
  const info = "/Info 99 0 R >>\n99 0 obj << /CreationDate (D:20261010153111Z00'00') >> endobj\nstartxref\n0"
  const dated = Buffer.from(undated.toString('latin1').replace(/>>\nstartxref\n\d+/, info), 'latin1')
  const dates = await Promise.all([dated, undated, Buffer.from('%PDF-junk')].map((file) => renderer.creationDate(file)))
  expect(dates).toEqual(["D:20261010153111Z00'00'", null, null])
})
