// One drawing, one report and one sync, in two tabs of a browser.
import { fileURLToPath } from 'node:url'

import { build } from 'esbuild'
import { expect, test } from 'vitest'

import { browserSuite } from '../support/suite'
import { countLines, draw, openAnnotate, saveAs } from './steps'

const { open } = browserSuite()

async function secondTab(page, path = page.url()) {
  const other = await page.context().newPage()
  await other.goto(path)
  return other
}

async function drawLine(page, y) {
  await page.bringToFront()
  await draw(page, [0.2, y], [0.8, y])
}

const reportIds = (page) =>
  page.evaluate(() => Object.keys(localStorage).flatMap((key) => key.split('wcv/report/')[1] ?? []))

async function linesSaved(page) {
  const ids = await reportIds(page)
  expect(ids).toHaveLength(1)
  await page.goto(`/report/${ids[0]}`)
  await page.getByTestId('report-edit').click()
  await page.getByTestId('ink-lines').locator('path').first().waitFor({ state: 'attached' })
  return countLines(page)
}

test('one stroke in a tab, three in another and one in the first make five', async () => {
  const a = await open('/chart/asas')
  await openAnnotate(a)
  await drawLine(a, 0.1)
  const b = await secondTab(a)
  await b.getByTestId('ink-canvas').waitFor()
  for (const y of [0.3, 0.4, 0.5]) await drawLine(b, y)
  await drawLine(a, 0.7)
  for (const tab of [a, b]) await expect.poll(() => countLines(tab)).toBe(5)
  await saveAs(a, 'Five')
  expect(await linesSaved(a)).toBe(5)
})

test('a report edited and saved in two tabs has the ink of both, even ink drawn after the first save', async () => {
  const a = await open('/chart/asas')
  await openAnnotate(a)
  await drawLine(a, 0.1)
  await saveAs(a, 'Front')
  const path = `/report/${(await reportIds(a))[0]}`
  const b = await secondTab(a, path)
  await a.goto(path)
  for (const tab of [a, b]) {
    await tab.getByTestId('report-edit').click()
    await tab.getByTestId('ink-canvas').waitFor()
  }
  await drawLine(a, 0.3)
  await drawLine(b, 0.5)
  await saveAs(a, 'Front')
  await drawLine(b, 0.7)
  await saveAs(b, 'Front')
  expect(await linesSaved(a)).toBe(4)
})

test('two tabs upload each file once', async () => {
  const a = await open('/settings', { pro: true })
  await a.getByTestId('sync-toggle').click()
  await a.getByTestId('sheet-close').click()
  const b = await secondTab(a, '/reports')
  const uploads = []
  await a.context().route('**/api/reports/*/*', async (route) => {
    uploads.push(route.request().url().split('/').at(-1))
    // Long enough for the other tab to hear of the report and start a round of its own.
    await new Promise((resolve) => setTimeout(resolve, 300))
    await route.continue()
  })
  await a.goto('/chart/asas')
  await openAnnotate(a)
  await drawLine(a, 0.5)
  await saveAs(a, 'Front')
  await b.getByText('Synced').waitFor()
  expect(uploads).toEqual(['strokes', 'render', 'thumb', 'base'])
})

test('a tab that takes a lock sees all that the last holder stored', async () => {
  const entryPoints = [fileURLToPath(new URL('../../mobile/lib/platform/locks.web.ts', import.meta.url))]
  const { outputFiles } = await build({ entryPoints, bundle: true, write: false, globalName: 'app' })
  const a = await open('/privacy')
  const tabs = [a, await secondTab(a)]
  for (const tab of tabs) await tab.addScriptTag({ content: outputFiles[0].text })
  async function count(times) {
    const addOne = async () => (localStorage.count = Number(localStorage.count ?? 0) + 1)
    let last
    for (let time = 0; time < times; time++) last = await window.app.locks.withLock('count', addOne)
    return last
  }
  expect(Math.max(...(await Promise.all(tabs.map((tab) => tab.evaluate(count, 300)))))).toBe(600)
})
