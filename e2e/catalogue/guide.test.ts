import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE, setOffline, TABLET } from '../support/browser'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()
const ONE_OF_EACH_FAMILY = ['asas', 'aupq35', 'awjp', 'fxfe5782', 'fzcx50', 'fbtk06', 'rain-next-6h', 'radar']

const cutOff = (page) =>
  page
    .getByTestId('chart-guide')
    .evaluate((guide) =>
      [...guide.querySelectorAll('[dir]')]
        .filter((text) => text.getBoundingClientRect().right > guide.getBoundingClientRect().right + 1)
        .map(({ textContent }) => textContent),
    )

test.each([
  ['ja', { width: 360, height: 740 }],
  ['en', TABLET],
])(
  'in %s, a guide of each family is whole offline, with no serious fault',
  { timeout: 300_000 },
  async (language, viewport) => {
    const page = await open('/', { language, viewport })
    await setOffline(page, true)
    for (const id of ONE_OF_EACH_FAMILY) {
      await page.goto(`/guide/${id}`)
      await page.getByTestId('guide-references').waitFor()
      expect(await cutOff(page), id).toEqual([])
      expect(await seriousFaults(page), id).toEqual([])
    }
  },
)

test("the viewer is there again when a companion's guide closes", async () => {
  const page = await open('/chart/asas')
  await page.getByTestId('open-guide').click()
  await page.getByTestId('guide-with-aupq35').click()
  await page.getByTestId('guide-panel-300').waitFor()
  await page.getByTestId('guide-close').click()
  await page.getByTestId('chart-image').waitFor()
  expect(new URL(page.url()).pathname).toBe('/chart/asas')
})

const boxOf = (page, id) => page.getByTestId(id).boundingBox()
const isChosen = (page, id) => page.getByTestId(id).getAttribute('aria-checked')

test.each([
  ['ja', PHONE],
  ['en', TABLET],
])('in %s, the viewer opens the key of the panel in view, and keeps the chart in sight', async (language, viewport) => {
  const page = await open('/chart/fxfe502?panel=3', { language, viewport, pro: true })
  await expect.poll(() => isChosen(page, 'view-panel-surface-24')).toBe('true')
  await page.getByTestId('open-guide').click()
  await page.getByTestId('entry-precipitation').waitFor()
  expect(await page.getByTestId('entry-vorticity').count()).toBe(0)

  const [chart, guide] = [await boxOf(page, 'zoom-pane'), await boxOf(page, 'viewer-guide')]
  if (viewport === PHONE) {
    expect(guide.height).toBe(viewport.height / 2)
    expect(chart.y + chart.height).toBeLessThanOrEqual(guide.y)
    expect(chart.height).toBeGreaterThan(viewport.height * 0.3)
  } else {
    expect(chart.x + chart.width).toBeLessThanOrEqual(guide.x)
    expect(chart.width).toBeGreaterThan(viewport.width * 0.6)
  }
  expect(await seriousFaults(page)).toEqual([])

  await page.getByTestId('viewer-guide-500-12').click()
  await page.getByTestId('entry-vorticity').waitFor()
  // The panel that the chart was first opened on.
  await page.getByTestId('viewer-guide-surface-24').click()
  await page.getByTestId('entry-precipitation').waitFor()
  await page.getByTestId('viewer-guide-close').click()
  await expect.poll(() => isChosen(page, 'view-panel-surface-24')).toBe('true')
})

test.each([
  ['ja', { width: 360, height: 740 }],
  ['en', TABLET],
])('in %s, the glossary is reached from the catalogue offline, with no serious fault', async (language, viewport) => {
  const page = await open('/catalogue', { language, viewport })
  await page.getByTestId('open-glossary').waitFor()
  await setOffline(page, true)
  await page.getByTestId('open-glossary').click()
  await page.getByTestId('glossary-stationPlot').click()
  await page.getByTestId('glossary').getByTestId('entry-skyCover').waitFor()
  expect(await seriousFaults(page)).toEqual([])
  await page.getByTestId('glossary-search').fill('almost stnr')
  await page.getByTestId('glossary').getByTestId('entry-almostStationary').waitFor()
})
