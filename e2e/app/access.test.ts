// The web app under forced colours, under a page translator, and with a keyboard alone.
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { draw, openAnnotate } from '../reports/steps'
import { setOffline } from '../support/browser'
import { tile } from '../support/home'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()

/** The share of an element's pixels that a step changes. */
async function shareChanged(page, element, step) {
  async function look() {
    await page.evaluate(() => document.activeElement.blur())
    return sharp(await element.screenshot())
      .greyscale()
      .raw()
      .toBuffer()
  }
  const before = await look()
  await step()
  const after = await look()
  return before.filter((grey, at) => Math.abs(grey - after[at]) > 64).length / before.length
}

async function expectChoiceShows(page, control) {
  const wasChecked = await control.getAttribute('aria-checked')
  async function choose() {
    await control.click()
    await expect.poll(() => control.getAttribute('aria-checked')).not.toBe(wasChecked)
  }
  expect(await shareChanged(page, control, choose)).toBeGreaterThan(0.05)
}

test('under forced colours, switches and choices show their state, and inks their colour', async () => {
  const page = await open('/settings', { pins: ['asas'] })
  await page.emulateMedia({ forcedColors: 'active' })
  await expectChoiceShows(page, page.getByTestId('land-toggle'))
  await page.goto('/export')
  await expectChoiceShows(page, page.getByTestId('export-format-png'))
  await page.goto('/chart/asas')
  await openAnnotate(page)
  const inks = page.getByRole('radiogroup').first().getByRole('radio')
  await expectChoiceShows(page, inks.nth(1))
  const colours = await inks
    .locator('div:empty')
    .evaluateAll((all) => all.map((ink) => getComputedStyle(ink).backgroundColor))
  expect(new Set(colours).size).toBe(await inks.count())
})

/** As Chrome's translator does, it puts every text in elements of its own, as soon as it appears. */
function translatePage() {
  function translate() {
    const texts = document.evaluate(
      '//body//text()[not(parent::font)]',
      document,
      null,
      XPathResult.ORDERED_NODE_SNAPSHOT_TYPE,
    )
    for (let index = 0; index < texts.snapshotLength; index++) {
      const text = texts.snapshotItem(index)
      text.replaceWith(Object.assign(document.createElement('font'), { textContent: text.data }))
    }
  }
  new MutationObserver(translate).observe(document.body, { childList: true, subtree: true })
  translate()
}

test("on a translated page, Home's line still changes, and so does a chart's time", async () => {
  const page = await open('/', { pins: ['asas', 'fsas24'] })
  const line = () => page.getByTestId('save-all').innerText()
  await tile(page, 'asas').waitFor()
  await page.evaluate(translatePage)
  await expect.poll(line).toMatch(/2 of 2 saved\s+next update/)
  await setOffline(page, true)
  await page.getByTestId('save-all').click()
  await expect.poll(line).toMatch(/2 of 2 saved · (You are offline|Our server does not answer)$/)

  await tile(page, 'asas').click()
  const time = () => page.getByTestId('chart-time').innerText()
  const first = await time()
  await page.getByTestId('pin-next').click()
  await expect.poll(time).not.toBe(first)
  expect(await page.getByTestId('fault').count()).toBe(0)
})

test('with a keyboard alone, a pin opens, + and - zoom it, and the arrows pan it', async () => {
  const page = await open('/', { pins: ['asas'] })
  await tile(page, 'asas').press('Enter')
  const box = () => page.getByTestId('chart-image').boundingBox()
  const first = await box()
  for (const key of ['+', '+', '+']) await page.keyboard.press(key)
  await expect.poll(async () => (await box()).width / first.width).toBeCloseTo(1.6 ** 3, 1)

  const zoomed = await box()
  const shift = async () => [(await box()).x - zoomed.x, (await box()).y - zoomed.y].map(Math.round)
  for (const key of ['ArrowRight', 'ArrowUp']) await page.keyboard.press(key)
  await expect.poll(shift).toEqual([-80, 80])
  for (const key of ['ArrowLeft', 'ArrowLeft', 'ArrowDown', 'ArrowDown']) await page.keyboard.press(key)
  await expect.poll(shift).toEqual([80, -80])
  await page.keyboard.press('-')
  await expect.poll(async () => zoomed.width / (await box()).width).toBeCloseTo(1.6, 1)
})

test("a report's title takes + and -, and the chart behind it holds still", async () => {
  const page = await open('/chart/asas')
  await openAnnotate(page)
  await draw(page, [0.2, 0.5], [0.8, 0.5])
  const before = await page.getByTestId('ink-canvas').boundingBox()
  await page.getByTestId('ink-save').click()
  await page.getByTestId('report-title').clear()
  await page.getByTestId('report-title').pressSequentially('-6 to +12')
  expect(await page.getByTestId('report-title').inputValue()).toBe('-6 to +12')
  expect(await page.getByTestId('ink-canvas').boundingBox()).toEqual(before)
})
