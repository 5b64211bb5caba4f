// Compare, Split view and the time picker start where the reader was.
import { expect, test } from 'vitest'

import { browserSuite } from '../support/suite'
import { fingersOn } from '../support/touch'
import { chartsShown, pinch, rectOf } from './screen'

const { open } = browserSuite()

const visible = (page, testId) => page.getByTestId(testId).locator('visible=true')

/** The scale of each chart on screen. */
const scalesOn = (page) =>
  visible(page, 'chart-image').evaluateAll((charts) =>
    charts.map((chart) => +new DOMMatrix(getComputedStyle(chart).transform).a.toFixed(2)),
  )

async function zoomIn(page) {
  const { x, y, width, height } = await rectOf(visible(page, 'zoom-pane').first())
  await pinch(await fingersOn(page), { x: x + width / 2, y: y + height / 2 }, 3)
  await expect.poll(async () => (await scalesOn(page))[0]).toBeGreaterThan(2)
  await rectOf(visible(page, 'chart-image').first())
  return scalesOn(page)
}

test('Compare opens at the viewer’s zoom', async () => {
  const page = await open('/chart/asas', { pro: true })
  await chartsShown(page)
  const [scale] = await zoomIn(page)
  await page.getByTestId('action-compare').click()
  await chartsShown(page, 2)
  expect(await scalesOn(page)).toEqual([scale, scale])
})

test('Split view keeps its zooms when a small tablet is turned upright and back', async () => {
  const [wide, upright] = [
    { width: 960, height: 600 },
    { width: 600, height: 960 },
  ]
  const page = await open('/split', { pro: true, viewport: wide })
  await chartsShown(page, 2)
  const scales = await zoomIn(page)
  await page.setViewportSize(upright)
  await page.getByTestId('split').waitFor({ state: 'detached' })
  await page.setViewportSize(wide)
  await chartsShown(page, 2)
  expect(await scalesOn(page)).toEqual(scales)
})

test('the time picker opens with the chosen time in view', async () => {
  const page = await open('/chart/spas', { viewport: { width: 320, height: 568 } })
  await chartsShown(page)
  await page.getByTestId('action-times').click()
  await page.getByTestId('time-picker').getByRole('radio').nth(15).click()
  await page.getByTestId('not-latest').waitFor()
  await expect
    .poll(async () => {
      if (!(await page.getByTestId('time-picker').isVisible())) await page.getByTestId('action-times').click()
      const { y, height } = await rectOf(page.getByTestId('time-picker').getByRole('radio', { checked: true }))
      return y > 100 && y + height < 568
    })
    .toBe(true)
})
