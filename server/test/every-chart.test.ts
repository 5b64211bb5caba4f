// Every chart opens through the server, and its pixels give the time on its label.
import { CHARTS, DEMO_HEADER, freshness, toMillis, timeFields, usualTimes, wholePngSize } from '@chart-viewer/core'
import { expect, test } from 'vitest'

import { expectPicture, march, MORNING, sharedStack, type Opened } from './support/charts'

let agency: Opened['agency']
let client: Opened['client']
sharedStack((opened) => ({ agency, client } = opened))

test.concurrent.each(CHARTS.map((chart) => [chart.id, chart] as const))('%s', async (id, chart) => {
  const issues = await client.times(id)
  const newest = issues[0]!
  expect(issues.length > 1).toBe(chart.supportsPast)
  expect(newest).toMatchObject(timeFields(usualTimes(chart, newest.issueTimeUtc)))
  expect(freshness(chart.schedule, newest.issueTimeUtc, toMillis(MORNING))).not.toBe('late')

  const picture = await client.image(id, { time: newest.issueTimeUtc, revision: newest.revision })
  await expectPicture(picture, id, newest.issueTimeUtc)
  expect(picture.issue).toEqual(newest)
  expect(picture.headers.get('cache-control')).toContain('immutable')
  expect(picture.headers.get(DEMO_HEADER)).toBe('true')
  expect(Math.max(...Object.values(wholePngSize(picture.bytes)!))).toBeLessThanOrEqual(4096)
})

test.each(CHARTS.filter(({ supportsPast }) => supportsPast).map(({ id }) => id))('%s has past issues', async (id) => {
  await expectPicture(await client.image(id, { time: march('08T12:00') }), id, march('08T12:00'))
})

test.each(CHARTS.filter(({ family }) => family === 'surface').map(({ id }) => id))(
  '%s has an index picture',
  async (id) => {
    const [newest] = await client.times(id)
    const small = await client.image(id, { size: 'small' })
    await expectPicture(small, id, newest!.issueTimeUtc)
    expect([small.issue, wholePngSize(small.bytes)!.width]).toEqual([newest, 600])
  },
)

test('the sources are told who is asking, and are never asked by HEAD, which some refuse', () => {
  expect(agency.requests.filter(({ method }) => method !== 'GET')).toEqual([])
  expect(agency.requests.filter(({ userAgent }) => !userAgent.startsWith('weather-chart-viewer/'))).toEqual([])
})
