// Saving and resuming in a real browser, against the real server.
import { expect, test } from 'vitest'

import { pictureIn, setOffline } from '../support/browser'
import { throttle } from '../support/link'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()

test('pins that were never opened open with no network, at the time on their tiles', async () => {
  const pins = ['asas', 'aupq35', 'fxfe502']
  const page = await open('/', { pro: true, pins })
  await page.getByText('3 of 3 saved').waitFor({ timeout: 150_000 })
  await setOffline(page, true)
  await page.reload()
  await expect.poll(() => page.getByTestId('save-all').innerText()).toMatch(/3 of 3 saved · Our server does not answer/)
  for (const id of pins) {
    const tile = page.getByTestId(`pin-tile-${id}`)
    expect(await tile.getAttribute('aria-label')).toContain('21 Jan 00:00 UTC')
    await tile.click()
    await page.getByText('Cached — issued 00:00 UTC, 21 Jan').waitFor()
    await page.getByTestId('chart-image').waitFor()
    await page.goBack()
  }
})

test('a download that the link breaks asks only for the rest, and gives the same sheet', async () => {
  const sheetOf = async (page) => {
    await page.getByTestId('chart-image').waitFor()
    await expect.poll(async () => (await pictureIn(page, 'chart-image')).toString('latin1', 1, 4)).toBe('PNG')
    return pictureIn(page, 'chart-image')
  }
  const whole = await sheetOf(await open('/chart/asas'))

  const page = await open('/catalogue')
  await page.getByTestId('chart-row-asas').waitFor()
  // The viewer's own code comes over the fast link.
  await page.getByTestId('chart-row-spas').click()
  await page.getByTestId('chart-image').waitFor()
  await page.goBack()
  const setUp = await throttle(page, whole.length * 8 * 0.05)
  await page.getByTestId('chart-row-asas').click()
  await expect
    .poll(async () => Number(await page.getByTestId('chart-progress').getAttribute('aria-valuenow')))
    .toBeGreaterThan(10)
  await setUp(false)
  await page.getByTestId('chart-failure').waitFor()
  await page.getByTestId('chart-preview').waitFor()

  const resumed = page.waitForRequest((request) => /^bytes=[1-9]/.test(request.headers().range ?? ''))
  await setUp(true)
  expect((await (await resumed).response())?.status()).toBe(206)
  expect((await sheetOf(page)).equals(whole)).toBe(true)
})
