// A pin keeps its view; panels and series, by real touches.
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE } from '../support/browser'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn } from '../support/touch'
import { chartsShown, pinch, rectOf } from './screen'

const { open, stack } = browserSuite()
const ON_ITS_SIDE = { width: PHONE.height, height: PHONE.width }

/** The scale, and the point of the sheet in the pane's middle. */
async function viewOf(page, testId = 'chart-image') {
  const inFront = (id) => page.getByTestId(id).locator('visible=true')
  const [pane, sheet] = [await rectOf(inFront('zoom-pane')), await rectOf(inFront(testId))]
  return {
    scale: Math.max(sheet.width / pane.width, sheet.height / pane.height),
    x: (pane.x + pane.width / 2 - sheet.x) / sheet.width,
    y: (pane.y + pane.height / 2 - sheet.y) / sheet.height,
  }
}
const near = (view) => Object.fromEntries(Object.entries(view).map(([key, value]) => [key, expect.closeTo(value, 1.5)]))
const WHOLE = near({ scale: 1, x: 0.5, y: 0.5 })

async function zoomInOffCentre(page, factor: number) {
  await chartsShown(page)
  const { x, y } = await centreOf(page.getByTestId('zoom-pane'))
  await pinch(await fingersOn(page), { x: x + 30, y: y - 20 }, factor)
  await page.getByTestId('view-locator').waitFor()
  return viewOf(page)
}

async function stepTo(page, testId: string, chartId: string) {
  await page.getByTestId(testId).click()
  await page.waitForURL(new RegExp(`/chart/${chartId}(\\?|$)`))
  await chartsShown(page)
}

test('each pin has its own view, across steps, a turn, a new issue and a restart', async () => {
  const page = await open('/chart/asas?from=home', { pro: true, pins: ['asas', 'aupq35'] })
  await chartsShown(page)
  const first = await zoomInOffCentre(page, 1.8)
  await stepTo(page, 'pin-next', 'aupq35')
  expect(await page.getByTestId('view-panel-500').isChecked()).toBe(true)
  const second = await zoomInOffCentre(page, 1.6)
  await stepTo(page, 'pin-previous', 'asas')
  expect(await viewOf(page)).toEqual(near(first))

  await page.setViewportSize(ON_ITS_SIDE)
  await expect.poll(async () => (await rectOf(page.getByTestId('zoom-pane'))).width).toBeGreaterThan(PHONE.width)
  expect(await viewOf(page)).toEqual(near(first))
  await page.setViewportSize(PHONE)

  await stack().restart({ clockStart: '2026-01-21T09:00:00.000Z' })
  await page.reload()
  await page.getByTestId('chart-time').getByText('21 Jan 06:00 UTC').waitFor()
  await chartsShown(page)
  expect(await viewOf(page)).toEqual(near(first))
  await stepTo(page, 'pin-next', 'aupq35')
  expect(await viewOf(page)).toEqual(near(second))

  await page.getByTestId('view-whole').click()
  await page.getByTestId('view-locator').waitFor({ state: 'detached' })
  expect(await viewOf(page)).toEqual(WHOLE)
  await stepTo(page, 'pin-previous', 'asas')
  await stepTo(page, 'pin-next', 'aupq35')
  expect(await viewOf(page)).toEqual(WHOLE)
})

test('a view kept for a page of other proportions is ignored, and a chart that is not pinned keeps none', async () => {
  const view = { scale: 3, x: 0.4, y: 0.4 }
  const views = { asas: { page: { width: 600, height: 512 }, view } }
  const page = await open('/chart/asas', { pins: ['asas'], values: { views } })
  await chartsShown(page)
  expect(await viewOf(page)).toEqual(WHOLE)

  await page.goto('/chart/fsas24')
  await zoomInOffCentre(page, 3)
  await page.reload()
  await chartsShown(page)
  expect(await viewOf(page)).toEqual(WHOLE)
})

test('Annotate opens on the viewer’s view', async () => {
  const page = await open('/chart/asas')
  const view = await zoomInOffCentre(page, 4)
  await page.getByTestId('action-annotate').click()
  await page.getByTestId('ink-canvas').waitFor()
  expect(await viewOf(page, 'ink-canvas')).toEqual(near(view))
})

test('a chip fills the pane with its panel, also after a turn, and the caption gives that panel’s valid time', async () => {
  const page = await open('/chart/fxfe502', { pro: true })
  await chartsShown(page)
  expect(await page.getByTestId('chart-valid').textContent()).toMatch(/^Valid 21 Jan 12:00 · 22 Jan 00:00 UTC/)
  const last = page.getByTestId(/^view-panel-/).last()
  await last.click()
  await expect.poll(() => page.getByTestId('chart-valid').textContent()).toBe('Valid 22 Jan 00:00 UTC (09:00 JST)')
  for (const viewport of [PHONE, ON_ITS_SIDE]) {
    await page.setViewportSize(viewport)
    await expect.poll(async () => (await viewOf(page)).scale).toBeGreaterThan(2)
    const { x, y } = await viewOf(page)
    expect(Math.min(x, y)).toBeGreaterThan(0.65)
    await expect.poll(() => last.getAttribute('aria-checked')).toBe('true')
    expect(await seriousFaults(page)).toEqual([])
  }
})

test('a link opens on a panel, and a step along the series keeps the view, or the fields on another layout', async () => {
  const page = await open('/chart/fxfe502?panel=2', { pro: true })
  await page.getByTestId('view-locator').waitFor()
  await chartsShown(page)
  const view = await viewOf(page)
  expect([view.x < 0.5, view.y > 0.5]).toEqual([true, true])
  await stepTo(page, 'series-next', 'fxfe504')
  expect(await viewOf(page)).toEqual(near(view))
  expect(await page.getByTestId('action-times').count()).toBe(0)
  await stepTo(page, 'series-next', 'fxfe507')
  await expect
    .poll(() =>
      page
        .getByTestId(/^view-panel-/)
        .last()
        .getAttribute('aria-checked'),
    )
    .toBe('true')
})

test.each([
  ['asas', { pins: ['asas', 'spas'] }],
  ['fxfe502', { pins: ['asas', 'fxfe502'], pro: true }],
  ['fxjp854', { pins: ['asas', 'fxjp854'], pro: true, language: 'ja' }],
])('the pane of %s is at least 70% of a phone’s height', async (id, device) => {
  const page = await open(`/chart/${id}?from=home`, device)
  await chartsShown(page)
  await page.getByTestId('pin-next').waitFor()
  expect((await rectOf(page.getByTestId('zoom-pane'))).height / PHONE.height).toBeGreaterThanOrEqual(0.7)
})

test('the buttons of Overlay and Compare announce the one free try, and Pro has no such note', async () => {
  for (const [pro, count] of [
    [false, 2],
    [true, 0],
  ]) {
    const page = await open('/chart/asas', { pro })
    await chartsShown(page)
    expect(await page.getByRole('button', { name: /1 free try/ }).count()).toBe(count)
  }
})
