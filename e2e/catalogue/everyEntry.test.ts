import { CATALOGUE, formatDay, formatTime } from '@chart-viewer/core'
import { readStamps } from '@chart-viewer/stand-ins/stamp'
import { expect, test } from 'vitest'

import { pictureIn } from '../support/browser'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()
const FREE_CHARTS =
  `spas asas fsas24-japan fsas24 fsas48-japan fsas48 rain-past-1h rain-past-24h rain-next-6h rain-next-15h lightning
  commentary-short commentary-week ashfall-sakurajima yellow-sand sea-temperature`.split(/\s+/)
const MAP_PAGES = `satellite radar risk-map typhoon warnings sea-warnings sea-forecast sea-ice wave-map currents
  wind-profiler volcanic-ash`.split(/\s+/)

async function tapRow(page, chart) {
  await page.getByTestId('catalogue-search').fill(chart.code ?? chart.names.en)
  // The last query's rows stay until this one's are drawn, and each may then be reused for another chart.
  await page.evaluate(() => new Promise((resolve) => requestIdleCallback(resolve)))
  await page.getByTestId(`chart-row-${chart.id}`).click()
}
const whatOpened = (page) =>
  page.getByTestId(/^(chart-image|map-page|paywall|chart-failure)$/).getAttribute('data-testid')

test(
  'a paid user opens every entry, and each sheet is stamped with the chart and time of its label',
  { timeout: 1_800_000 },
  async () => {
    const page = await open('/catalogue', { pro: true })
    for (const chart of CATALOGUE) {
      await tapRow(page, chart)
      expect(await whatOpened(page), chart.id).toBe(chart.isExternalPage ? 'map-page' : 'chart-image')
      if (!chart.isExternalPage) {
        const stampsOf = async () => (await readStamps(await pictureIn(page, 'chart-image'))).map(({ id }) => id)
        await expect.poll(stampsOf, { message: chart.id }).toEqual([chart.id])
        const [{ time }] = await readStamps(await pictureIn(page, 'chart-image'))
        const stamped = chart.isWholeDay ? formatDay(time, 'UTC', 'en') : formatTime(time, 'en')
        expect(await page.getByTestId('chart-time').textContent(), chart.id).toContain(stamped)
      }
      await page.goBack()
    }
  },
)

test.each(['row', 'link'])(
  'by %s, a free user gets 16 charts and the map pages, and nothing else is fetched',
  { timeout: 1_800_000 },
  async (way) => {
    const page = await open('/catalogue')
    const fetched = new Set()
    page.on('request', (request) => fetched.add(/\/api\/charts\/([^/?]+)/.exec(request.url())?.[1]))
    const opened = { 'chart-image': [], 'map-page': [], paywall: [] }
    for (const chart of CATALOGUE) {
      await (way === 'row' ? tapRow(page, chart) : page.goto(`/chart/${chart.id}`))
      opened[await whatOpened(page)].push(chart.id)
      if (way === 'row') await page.goBack()
    }
    expect(opened['chart-image']).toEqual(FREE_CHARTS)
    expect(opened['map-page']).toEqual(MAP_PAGES)
    expect(opened.paywall).toHaveLength(CATALOGUE.length - FREE_CHARTS.length - MAP_PAGES.length)
    expect([...fetched].filter(Boolean)).toEqual(FREE_CHARTS)
  },
)
