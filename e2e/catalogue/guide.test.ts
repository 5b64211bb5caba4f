import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { setOffline, TABLET } from '../support/browser'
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
