// Saving and resuming in a real browser, against the real server.
import { expect, onTestFinished, test } from 'vitest'

import { newDevice, pictureIn, setOffline } from '../support/browser'
import { startBreakingRelay } from '../support/link'
import { browserSuite } from '../support/suite'

const { open, stack } = browserSuite()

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

test('the browser going offline is noticed with no tap, and so is its return', async () => {
  const page = await open('/', { pins: ['fsas24'] })
  await page.getByText('1 of 1 saved').waitFor({ timeout: 150_000 })
  await page.context().setOffline(true)
  await page.getByText('You are offline').waitFor()
  await page.context().setOffline(false)
  await page.getByText('next update').waitFor()
})

test('a download that the link breaks asks only for the rest, and gives the same sheet', async () => {
  const sheetOf = async (page) => {
    await page.getByTestId('chart-image').waitFor()
    await expect.poll(async () => (await pictureIn(page, 'chart-image')).toString('latin1', 1, 4)).toBe('PNG')
    return pictureIn(page, 'chart-image')
  }
  const page = await open('/chart/asas')
  const whole = await sheetOf(page)

  const relay = await startBreakingRelay(stack().url, /asas\/image(?!.*size=)/, Math.ceil(whole.length / 2))
  onTestFinished(relay.close)
  const relayed = await newDevice(page.context().browser()!, relay.url)
  await relayed.goto('/chart/asas')
  expect((await sheetOf(relayed)).equals(whole)).toBe(true)
  expect(relay.statuses).toEqual([200, 206])
})
