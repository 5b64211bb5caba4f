import { CATALOGUE, createSearch } from '@chart-viewer/core'
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE, TABLET } from '../support/browser'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()

test.each([
  [PHONE, 'en'],
  [TABLET, 'ja'],
])(
  'at %j in %s, the catalogue, its sheet, the Paywall and Settings are accessible, with 44 pt targets',
  async (viewport, language) => {
    const page = await open('/catalogue', { viewport, language, pins: ['asas', 'spas', 'fsas24', 'radar'] })
    const check = async (testId) => {
      await page.getByTestId(testId).waitFor()
      // A sheet fades in, and contrast is judged on what is drawn.
      await page.waitForFunction(() => document.getAnimations().length === 0)
      expect(await seriousFaults(page)).toEqual([])
      const small = await page
        .locator('[role=button], [role=switch], [role=radio], input')
        .evaluateAll((controls) =>
          controls
            .filter(({ offsetWidth, offsetHeight }) => offsetWidth > 0 && Math.min(offsetWidth, offsetHeight) < 44)
            .map(({ outerHTML }) => outerHTML),
        )
      expect(small).toEqual([])
    }
    await check('chart-row-asas')
    await page.getByTestId('chart-info-fsas48').click()
    await check('info-preview')
    await page.getByTestId('info-pin').click()
    await check('swap-radar')
    await page.goto('/settings')
    await check('plan-status')
  },
)

test('a tablet lays the rows out across its width', async () => {
  const page = await open('/catalogue', { viewport: TABLET })
  const [first, second] = await Promise.all(
    ['spas', 'asas'].map((id) => page.getByTestId(`chart-row-${id}`).boundingBox()),
  )
  expect(second.y).toBe(first.y)
  expect(second.x).toBeGreaterThan(first.x + first.width)
})

test("a family's heading stays in view while its rows scroll", async () => {
  const page = await open('/catalogue')
  await page.getByTestId('chart-row-feas50').scrollIntoViewIfNeeded()
  await page.getByTestId('chart-row-aupq35').evaluate((row) => row.scrollIntoView())
  const list = await page.getByTestId('catalogue-list').boundingBox()
  const heading = await page.getByRole('heading', { name: /Upper-air/ }).boundingBox()
  expect(heading.y - list.y).toBeGreaterThanOrEqual(0)
  expect(heading.y - list.y).toBeLessThan(20)
})

test('results can be scrolled to their end, and typing on returns to the top with the focus kept', async () => {
  const page = await open('/catalogue')
  const list = page.getByTestId('catalogue-list')
  await page.getByTestId('catalogue-search').pressSequentially('f')
  await list.evaluate((element) => (element.scrollTop = element.scrollHeight))
  await expect.poll(() => page.getByTestId(/^chart-row-/).count()).toBe(createSearch(CATALOGUE)('f').length)
  await page.keyboard.type('xfe50', { delay: 200 })
  expect(await page.getByTestId('catalogue-search').inputValue()).toBe('fxfe50')
  await expect.poll(() => list.evaluate(({ scrollTop }) => scrollTop)).toBe(0)
})

test('results follow a Japanese composition without disturbing it', async () => {
  const page = await open('/catalogue', { language: 'ja' })
  const field = page.getByTestId('catalogue-search')
  await field.focus()
  const keyboard = await page.context().newCDPSession(page)
  for (const text of ['う', 'うず', 'うずど', '渦度']) {
    await keyboard.send('Input.imeSetComposition', { text, selectionStart: text.length, selectionEnd: text.length })
    if (text.length > 1) await page.getByTestId('chart-row-axfe578').waitFor()
    expect(await field.inputValue()).toBe(text)
  }
  await keyboard.send('Input.insertText', { text: '渦度' })
  expect(await field.inputValue()).toBe('渦度')
})

test('after a purchase the chart opens, and Back returns to the search', async () => {
  const page = await open('/catalogue')
  await page.getByTestId('catalogue-search').fill('相当温位')
  await page.getByTestId('chart-row-fxjp854').click()
  await page.getByTestId('buy-pro_lifetime').click()
  await page.getByTestId('chart-image').waitFor()
  await expect.poll(() => new URL(page.url()).pathname).toBe('/chart/fxjp854')
  await page.goBack()
  await page.getByTestId('chart-row-fxjp854').waitFor()
  expect(await page.getByTestId('catalogue-search').inputValue()).toBe('相当温位')
})
