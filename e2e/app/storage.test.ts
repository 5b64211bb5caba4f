// A browser holds the stated 2,000 reports with the longest notes, still caches charts, and is asked to keep them.
import { readFileSync } from 'node:fs'

import { expect, test } from 'vitest'

import { browserSuite } from '../support/suite'

const suite = browserSuite()

const { entries } = JSON.parse(
  readFileSync(new URL('../../mobile/test/samples/storage-1.json', import.meta.url), 'utf8'),
)
const sample = Object.entries(entries).find(([key, { data }]) => key.startsWith('wcv/report/') && !data.deleted)[1]

/** Stores reports as the first release did, until there are `total` or local storage is full. Gives how many there are. */
const storeReports = (page, total) =>
  page.evaluate(
    ([{ v, data }, wanted]) => {
      let count = Object.keys(localStorage).filter((key) => key.startsWith('wcv/report/')).length
      try {
        for (; count < wanted; count++) {
          const id = crypto.randomUUID()
          const updatedAt = new Date(Date.parse(data.createdAt) - count * 1000).toISOString()
          const report = {
            ...data,
            id,
            title: `Report ${count}`,
            note: '前'.repeat(2000),
            createdAt: updatedAt,
            updatedAt,
          }
          localStorage.setItem(`wcv/report/${id}`, JSON.stringify({ v, data: report }))
        }
      } catch {}
      return count
    },
    [sample, total],
  )

test('a store that was filled to the brim makes room for the rest, and for charts', async () => {
  const page = await suite.open('/privacy', { pro: true, pins: ['asas'], values: { saving: 'off' } })
  await page.getByTestId('privacy').waitFor()
  expect(await storeReports(page, 2000)).toBeLessThan(2000)
  await page.reload()
  await page.getByTestId('privacy').waitFor()
  expect(await storeReports(page, 2000)).toBe(2000)

  await page.goto('/chart/spas')
  await page.getByTestId('chart-image').locator('img').first().waitFor()
  await page.goto('/reports')
  await page.getByText('Report 0', { exact: true }).click()
  expect(await page.getByTestId('report-note-text').textContent()).toBe('前'.repeat(2000))
  expect(await page.evaluate(() => Object.keys(localStorage).filter((key) => key.startsWith('wcv-damaged')))).toEqual(
    [],
  )
})

test('past the mark a long record goes to IndexedDB, and reaches another tab and the next launch', async () => {
  const page = await suite.open('/privacy', { pro: true })
  await page.getByTestId('privacy').waitFor()
  await storeReports(page, 500)
  const other = await page.context().newPage()
  for (const tab of [other, page]) {
    await tab.goto('/reports')
    await tab.getByText('Report 0', { exact: true }).waitFor()
  }
  await page.getByText('Report 0', { exact: true }).click()
  await page.getByTestId('report-rename').click()
  await page.getByTestId('report-title').fill('Renamed')
  await page.getByTestId('report-save').click()
  await other.getByText('Renamed').waitFor()
  expect(await page.evaluate(() => Object.values(localStorage).filter((text) => text.includes('Renamed')))).toEqual([])
  await other.reload()
  await other.getByText('Renamed').waitFor()
})

test('the browser is asked to keep the storage once there is a pin', async () => {
  const page = await suite.open('/catalogue')
  await page.getByTestId('pin-toggle-asas').waitFor()
  await page.evaluate(() => void (navigator.storage.persist = async () => (window.asked = true)))
  await page.getByTestId('pin-toggle-asas').click()
  await expect.poll(() => page.evaluate('window.asked')).toBe(true)
})

test('nothing lies between a tab’s screen and the tab bar, above a home bar', async () => {
  const page = await suite.open('/settings')
  const session = await page.context().newCDPSession(page)
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { bottom: 34 } })
  await page.goto('/')
  const bottomOf = async (testId) =>
    page
      .getByTestId(testId)
      .boundingBox()
      .then(({ y, height }) => y + height)
  await expect.poll(() => bottomOf('tab-home')).toBeLessThanOrEqual(844 - 34)
  expect((await page.getByTestId('tab-home').boundingBox()).y - (await bottomOf('home-scroll'))).toBeLessThan(2)
})
