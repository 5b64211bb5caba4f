// The second tap of a double tap does nothing to what the first one moved under the finger.
import { expect, test } from 'vitest'

import { browserSuite } from '../support/suite'
import { centreOf, tapper } from '../support/touch'

const suite = browserSuite()

test.each(['finger', 'mouse'])('a %s that opens a dialog twice over does not close it again', async (pointer) => {
  const page = await suite.open('/settings/licences')
  const row = await centreOf(page.getByRole('button', { name: /^@/ }).first())
  const tap = await tapper(page, pointer)
  await tap(row)
  await page.getByTestId('sheet-close').waitFor()
  await tap(row)
  // Input is handled in order, so a dialog that the second tap had closed would be gone before this.
  await page.getByTestId('sheet-close').click()
  await page.getByTestId('sheet-close').waitFor({ state: 'detached' })
})

test('a later tap on the same place acts', async () => {
  const page = await suite.open('/settings/licences')
  const row = await centreOf(page.getByRole('button', { name: /^@/ }).first())
  const tap = await tapper(page, 'finger', 700)
  await tap(row)
  await page.getByTestId('sheet-close').waitFor()
  await tap(row)
  await expect.poll(() => page.getByTestId('sheet-close').count()).toBe(0)
})

test('the second tap on the disclaimer does not open the tab that appears under it', async () => {
  const page = await suite.open('/', { accepted: false })
  const accept = await centreOf(page.getByTestId('disclaimer-accept'))
  const tap = await tapper(page, 'finger')
  await tap({ x: accept.x - 40, y: accept.y + 15 })
  await page.getByTestId('tab-catalogue').waitFor()
  await tap({ x: accept.x - 40, y: accept.y + 15 })
  await page.evaluate(() => new Promise(requestAnimationFrame))
  expect(await page.getByTestId('tab-home').getAttribute('aria-selected')).toBe('true')
})

test('quick taps on Next all count', async () => {
  const page = await suite.open('/', { pins: ['asas', 'spas', 'fsas24'] })
  await page.getByTestId('pin-tile-asas').click()
  const tap = await tapper(page, 'finger')
  for (const id of ['spas', 'fsas24']) {
    await tap(await centreOf(page.getByTestId('pin-next')))
    await page
      .getByRole('radio', { checked: true })
      .and(page.getByTestId(`pin-step-${id}`))
      .waitFor()
  }
})

test.each(['click', 'key'])('a double click on a chart does not cost the next %s', async (input) => {
  const page = await suite.open('/chart/asas')
  await page.getByTestId('chart-image').waitFor()
  await page.getByTestId('zoom-pane').dblclick()
  await (input === 'key' ? page.getByTestId('action-times').press('Enter') : page.getByTestId('action-times').click())
  await page.getByTestId('time-picker').waitFor()
})
