// A set is read at one place and one time, under real touches: on the agency's own sheets where they are at hand.
import { areaOf, findChart, isInside, JAPAN } from '@chart-viewer/core'
import { describe, expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE, setOffline } from '../support/browser'
import { gridReady, storeSets, tile } from '../support/home'
import { ORIGINALS, ORIGINALS_END } from '../support/stack'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn } from '../support/touch'
import { chartsShown, drag, pinch, rectOf } from '../viewing/screen'

const { open } = browserSuite({ originals: ORIGINALS !== null, clockStart: ORIGINALS_END })
const LEVELS = ['asas', 'aupq78', 'aupq78@700', 'aupq35', 'aupq35@300']
const FORECASTS = ['asas', 'aupq35', 'fxfe502', 'fxfe502@500', 'fxfe5782', 'fxjp854']

async function readySet(keys, place, isOffline = false) {
  const page = await open('/settings', { pro: true })
  await storeSets(page, { Exam: keys }, place)
  await page
    .getByTestId('save-all')
    .getByText(/^(\d+) of \1 saved/)
    .waitFor({ timeout: 150_000 })
  await gridReady(page, keys.length)
  await setOffline(page, isOffline)
  return page
}

/** The panel and the part of the Earth in the middle of the pane, worked out from where the sheet is drawn. */
async function inView(page, chartId) {
  await page.waitForURL(new RegExp(`/chart/${chartId}\\?`))
  await chartsShown(page)
  const [pane, sheet] = [await rectOf(page.getByTestId('zoom-pane')), await rectOf(page.getByTestId('chart-image'))]
  const middle = {
    x: (pane.x + pane.width / 2 - sheet.x) / sheet.width,
    y: (pane.y + pane.height / 2 - sheet.y) / sheet.height,
  }
  const { id, frame } = findChart(chartId).panels.find(({ box }) => isInside(middle, box))
  const { width, height } = frame.page
  const area = areaOf(frame, { x: middle.x * width, y: middle.y * height, span: (pane.width / sheet.width) * width })
  return { id, latitude: area.latitude, longitude: area.longitude, thousandKm: area.spanKm / 1000 }
}
const sameArea = ({ latitude, longitude, thousandKm }, id) => ({
  id,
  latitude: expect.closeTo(latitude, 1),
  longitude: expect.closeTo(longitude, 1),
  thousandKm: expect.closeTo(thousandKm, 1),
})

async function zoomIn(page) {
  await chartsShown(page)
  const { x, y } = await centreOf(page.getByTestId('zoom-pane'))
  await pinch(await fingersOn(page), { x: x + 50, y: y + 30 }, 2.5)
}

describe.each([
  ['online', false],
  ['offline', true],
])('%s', (_, isOffline) => {
  test('one low at five levels takes one zoom and four taps', async () => {
    const page = await readySet(LEVELS, JAPAN, isOffline)
    await tile(page, 'asas').tap()
    expect(await inView(page, 'asas')).toEqual(sameArea({ ...JAPAN, thousandKm: JAPAN.spanKm / 1000 }, 'surface'))
    await zoomIn(page)
    const low = await inView(page, 'asas')
    expect(low.thousandKm).toBeLessThan(2)
    for (const [chartId, level] of [
      ['aupq78', '850'],
      ['aupq78', '700'],
      ['aupq35', '500'],
      ['aupq35', '300'],
    ]) {
      await page.getByTestId('pin-next').tap()
      await expect.poll(() => page.getByTestId(`view-panel-${level}`).getAttribute('aria-checked')).toBe('true')
      expect(await inView(page, chartId)).toEqual(sameArea(low, level))
    }
  })

  test('every forecast turns to one valid time in one tap, and the viewer keeps to it', async () => {
    const page = await readySet(FORECASTS, JAPAN, isOffline)
    expect(await page.getByTestId('home-time-2026101112').textContent()).toBe('Sun 12Z4')
    await page.getByTestId('home-time-2026101112').tap()
    for (const key of FORECASTS.slice(2))
      await expect.poll(() => tile(page, key).textContent()).toContain('Valid Sun 11 12:00 UTC')
    expect(await tile(page, 'aupq35').getByTestId('tile-shortfall').textContent()).toContain('Nearest time')
    expect(await seriousFaults(page)).toEqual([])

    await tile(page, 'fxfe502').tap()
    for (const [chartId, panel] of [
      ['fxfe502', 'surface-24'],
      ['fxfe502', '500-24'],
      ['fxfe5782', '850-24'],
      ['fxjp854', '850-24'],
    ]) {
      await page.waitForURL(new RegExp(`/chart/${chartId}\\?`))
      await expect.poll(() => page.getByTestId(`view-panel-${panel}`).getAttribute('aria-checked')).toBe('true')
      expect(await page.getByTestId('chart-valid').textContent()).toBe('Valid 11 Oct 12:00 UTC (21:00 JST)')
      if (chartId !== 'fxjp854') await page.getByTestId('pin-next').tap()
    }
    expect(await page.getByTestId('pin-next').isDisabled()).toBe(true)
  })
})

test('a chip keeps the area that is zoomed into, and so does a step along the series', async () => {
  const page = await open('/chart/fxfe502?panel=2', { pro: true })
  await zoomIn(page)
  const low = await inView(page, 'fxfe502')
  expect(await page.getByTestId('view-panel-500-24').textContent()).toBe('500Sun 12Z')
  await page.getByTestId('view-panel-500-24').tap()
  await expect.poll(() => inView(page, 'fxfe502')).toEqual(sameArea(low, '500-24'))

  // The next sheet never comes, and the one after it is laid out otherwise.
  await page.route('**/api/charts/fxfe504/image*', () => undefined)
  await page.getByTestId('series-next').tap()
  await page.getByTestId('chart-loading').waitFor()
  await page.getByTestId('series-next').tap()
  expect(await inView(page, 'fxfe507')).toEqual(sameArea(low, '500'))
})

test('a place found by search is marked on every map, and a chart that does not reach it says so', async () => {
  const page = await readySet(['asas', 'aupq35', 'fbsn39'])
  await page.getByTestId('set-place').tap()
  await page.getByTestId('place-search').fill('ﾅﾊ')
  await expect.poll(() => seriousFaults(page)).toEqual([])
  await page.getByTestId('place-naha').tap()
  await expect.poll(() => page.getByTestId('place-mark').count()).toBe(2)
  expect(await tile(page, 'fbsn39').getByTestId('tile-shortfall').textContent()).toContain('off this map')
  await tile(page, 'aupq35').tap()
  const { latitude, longitude } = await inView(page, 'aupq35')
  expect([latitude, longitude]).toEqual([expect.closeTo(26.2, 0), expect.closeTo(127.7, 0)])
})

test('a first tap fills a phone with what the tile shows, over two rows of controls that no toast covers', async () => {
  const page = await readySet(['asas', 'fxfe502'])
  await tile(page, 'asas').tap()
  const { latitude, longitude } = await inView(page, 'asas')
  expect(Math.hypot(latitude - JAPAN.latitude, longitude - JAPAN.longitude)).toBeLessThan(6)
  const pane = await rectOf(page.getByTestId('zoom-pane'))
  expect((await rectOf(page.getByTestId('chart-image'))).height).toBeGreaterThanOrEqual(pane.height)
  expect(PHONE.height - pane.y - pane.height).toBeLessThan(2.5 * 44)

  await page.getByTestId('view-on-home').tap()
  await page.getByTestId('view-to-tile').tap()
  const toast = await rectOf(page.getByTestId('toast'))
  expect(toast.y + toast.height).toBeLessThanOrEqual(pane.y + pane.height)
})

test('a zoomed pin is swiped on from once its sheet can go no further', async () => {
  const page = await readySet(['asas', 'aupq35'])
  await tile(page, 'asas').tap()
  await chartsShown(page)
  const fingers = await fingersOn(page)
  for (let swipes = 0; swipes < 6 && page.url().includes('/asas'); swipes++) {
    await drag(fingers, { x: 330, y: 400 }, { x: -180, y: 0 })
    await rectOf(page.getByTestId('zoom-pane'))
  }
  await page.waitForURL(/\/chart\/aupq35/)
  expect(await page.getByTestId('pin-next').isDisabled()).toBe(true)
})
