// Zoom, pan, the divider and the layouts, by real touches.
import { readStamp } from '@chart-viewer/stand-ins/stamp'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE, pictureIn, TABLET } from '../support/browser'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn } from '../support/touch'
import { around, chartsShown, drag, pinch, rectOf } from './screen'

const { open } = browserSuite()
const ON_ITS_SIDE = { width: PHONE.height, height: PHONE.width }

async function show(path: string, count: number, device = {}) {
  const page = await open(path, device)
  await chartsShown(page, count)
  const chart = page.getByTestId('chart-image').first()
  return { page, chart, whole: await rectOf(chart), centre: await centreOf(chart), fingers: await fingersOn(page) }
}

const fractionAt = (rect, { x, y }) => [(x - rect.x) / rect.width, (y - rect.y) / rect.height]
const closeTo = (values: number[]) => values.map((value) => expect.closeTo(value, 2))

describe('the viewer', () => {
  test('a pinch zooms about the fingers, and one or two fingers drag the chart as far as its edge', async () => {
    const { chart, whole, centre, fingers } = await show('/chart/asas', 1, { viewport: TABLET })
    const spot = { x: centre.x + 120, y: centre.y - 90 }
    await pinch(fingers, spot, 4)
    const zoomed = await rectOf(chart)
    expect(zoomed.width / whole.width).toBeCloseTo(4, 1)
    expect(fractionAt(zoomed, spot)).toEqual(closeTo(fractionAt(whole, spot)))

    await drag(fingers, centre, { x: 100, y: -60 })
    await fingers.down(...around(centre, 50))
    await fingers.moveTo(around({ x: centre.x + 40, y: centre.y - 40 }, 50))
    await fingers.up()
    const panned = await rectOf(chart)
    expect([panned.x - zoomed.x, panned.y - zoomed.y].map(Math.round)).toEqual([140, -100])

    for (let times = 0; times < 3; times++) await drag(fingers, { x: 50, y: centre.y }, { x: 1000, y: 0 })
    expect((await rectOf(chart)).x).toBeCloseTo(0, 0)
  })

  test('double tap, the wheel, the mouse and the buttons move the chart', async () => {
    const { page, chart, whole, centre } = await show('/chart/asas', 1, { viewport: TABLET })
    const scale = async () => (await rectOf(chart)).width / whole.width
    const spot = { x: centre.x - 150, y: centre.y + 80 }
    for (const expected of [3, 1]) {
      await page.mouse.dblclick(spot.x, spot.y)
      await expect.poll(scale).toBeCloseTo(expected, 3)
    }
    await page.mouse.wheel(0, -600)
    await expect.poll(scale).toBeGreaterThan(3)
    const zoomed = await rectOf(chart)
    expect(fractionAt(zoomed, spot)).toEqual(closeTo(fractionAt(whole, spot)))
    await page.mouse.down()
    await page.mouse.move(spot.x + 70, spot.y, { steps: 5 })
    await page.mouse.up()
    await page.mouse.move(spot.x + 200, spot.y, { steps: 2 })
    expect((await rectOf(chart)).x - zoomed.x).toBeCloseTo(70, 0)
    for (let times = 0; times < 3; times++) await page.getByTestId('zoom-out').click()
    expect(await scale()).toBeCloseTo(1)
    await page.getByTestId('zoom-in').click()
    expect(await scale()).toBeCloseTo(1.6)
  })

  test('a swipe steps through the pins, but a pinch or a drag of a zoomed chart does not', async () => {
    const { page, centre, fingers } = await show('/chart/asas?from=home', 1, { pins: ['spas', 'asas', 'fsas24'] })
    const shownId = () => new URL(page.url()).pathname.split('/').at(-1)
    await page.getByTestId('view-whole').click()
    await fingers.down(...around(centre, 30))
    await fingers.moveTo(around({ ...centre, x: centre.x + 120 }, 30))
    await fingers.up()
    await drag(fingers, centre, { x: -150, y: 10 })
    await expect.poll(shownId).toBe('fsas24')
    await chartsShown(page)
    await pinch(fingers, centre, 3)
    await drag(fingers, centre, { x: 150, y: 0 })
    await rectOf(page.getByTestId('chart-image'))
    expect(shownId()).toBe('fsas24')
  })

  test('a swipe still steps when the viewer is drawn again under the finger', async () => {
    const { page, chart, centre, fingers } = await show('/chart/asas?from=home', 1, { pins: ['asas', 'fsas24'] })
    await page.getByTestId('view-whole').click()
    const before = await rectOf(chart)
    await fingers.down(centre)
    await fingers.moveTo([{ ...centre, x: centre.x - 75 }])
    await page.setViewportSize({ ...PHONE, width: PHONE.width - 20 })
    await expect.poll(async () => (await rectOf(chart)).width).toBeLessThan(before.width)
    await fingers.moveTo([{ ...centre, x: centre.x - 150 }])
    await fingers.up()
    await expect.poll(() => new URL(page.url()).pathname).toBe('/chart/fsas24')
  })

  test('a 2016 by 2946 sheet at six times is as sharp as its file', async () => {
    const { page, chart, whole, centre, fingers } = await show('/chart/aupq35', 1, { pro: true })
    await pinch(fingers, centre, 6)
    const zoomed = await rectOf(chart)
    expect(zoomed.width / whole.width).toBeCloseTo(6, 1)
    const clip = { x: 45, y: Math.round(centre.y) - 250, width: 300, height: 200 }
    const part = { ...clip, left: Math.round(clip.x - zoomed.x), top: Math.round(clip.y - zoomed.y) }
    const sharpness = async (image: Buffer) => (await sharp(image).stats()).sharpness
    const fromFile = (file: Buffer) =>
      sharp(file).resize(Math.round(zoomed.width), null, { kernel: 'linear' }).extract(part).toBuffer()
    const file = await pictureIn(page, 'chart-image')
    const ideal = await sharpness(await fromFile(file))
    const halved = await sharpness(await fromFile(await sharp(file).resize(1008).toBuffer()))
    expect(halved / ideal).toBeLessThan(0.7)
    await expect.poll(async () => (await sharpness(await page.screenshot({ clip }))) / ideal).toBeGreaterThan(0.85)
  })

  test('a time picked six hours back loads the sheet printed with that time', async () => {
    const { page } = await show('/chart/asas', 1)
    await page.getByTestId('action-times').click()
    await page.getByRole('radio', { name: /UTC.*\b6 h earlier/ }).click()
    await page.getByTestId('not-latest').waitFor()
    await chartsShown(page)
    expect(await page.getByTestId('chart-time').textContent()).toBe('20 Jan 18:00 UTC (21 Jan 03:00 JST)')
    expect(await readStamp(await pictureIn(page, 'chart-image'))).toEqual({
      id: 'asas',
      time: '2026-01-20T18:00:00.000Z',
    })

    await page.getByTestId('action-times').click()
    await page.getByRole('radio', { name: /Latest/ }).click()
    await expect.poll(() => page.url()).toMatch(/\/chart\/asas$/)
  })
})

describe('Compare', () => {
  async function viewsOf(page) {
    const views = []
    for (const side of ['latest', 'earlier']) {
      const pane = await rectOf(page.getByTestId(`${side}-pane`))
      const { x, y, width } = await rectOf(page.getByTestId(`${side}-pane`).getByTestId('chart-image'))
      views.push({ pane, view: [x - pane.x, y - pane.y, width].map((value) => Math.round(value * 10) / 10) })
    }
    return { latest: views[0]!, earlier: views[1]! }
  }

  test('on a tablet the panes are side by side, and zoom and pan are linked both ways', async () => {
    const { page, whole, centre, fingers } = await show('/compare/asas', 2, { viewport: TABLET, pro: true })
    await pinch(fingers, centre, 3)
    const zoomed = await viewsOf(page)
    expect(zoomed.earlier.pane.y).toBe(zoomed.latest.pane.y)
    expect(zoomed.earlier.pane.x).toBeGreaterThanOrEqual(zoomed.latest.pane.width)
    expect(zoomed.latest.view[2]! / whole.width).toBeCloseTo(3, 1)
    expect(zoomed.earlier.view).toEqual(zoomed.latest.view)

    await drag(fingers, await centreOf(page.getByTestId('earlier-pane')), { x: 80, y: 0 })
    const panned = await viewsOf(page)
    expect(panned.latest.view[0]! - zoomed.latest.view[0]!).toBeCloseTo(80, 0)
    expect(panned.earlier.view).toEqual(panned.latest.view)
  })

  test('on a phone the panes are stacked, and both hold still as a finger lifts from a wide pinch', async () => {
    const { page, centre } = await show('/compare/asas', 2)
    const session = await page.context().newCDPSession(page)
    const touch = (type, ...touchPoints) => session.send('Input.dispatchTouchEvent', { type, touchPoints })
    const apart = (reach: number) => around(centre, reach).map((point, id) => ({ ...point, id }))
    await touch('touchStart', ...apart(50))
    for (const reach of [75, 100, 125, 150]) await touch('touchMove', ...apart(reach))
    const before = await viewsOf(page)
    expect(before.earlier.pane.x).toBe(before.latest.pane.x)
    expect(before.earlier.pane.y).toBeGreaterThan(before.latest.pane.y + before.latest.pane.height)

    // The middle of the fingers leaps 150 px, to the one that is left.
    const [left, right] = apart(150)
    await touch('touchEnd', right)
    expect(await viewsOf(page)).toEqual(before)
    for (const by of [1, 15, 30]) await touch('touchMove', { ...left, x: left!.x + by })
    await touch('touchEnd')
    const after = await viewsOf(page)
    expect(after.latest.view[0]! - before.latest.view[0]!).toBeCloseTo(30, -1)
    expect(after.latest.view[2]).toBe(before.latest.view[2])
    expect(after.earlier.view).toEqual(after.latest.view)
  })

  test('the divider has the latest on its left and the earlier on its right, at any zoom', async () => {
    const { page, fingers } = await show('/compare/asas', 2, { viewport: TABLET })
    await page.getByTestId('compare-mode').click()
    const divider = page.getByTestId('compare-divider')
    const middle = await centreOf(divider)
    await chartsShown(page, 2)
    const stamp = async () => (await readStamp(await page.getByTestId('chart-image').screenshot()))?.time
    await drag(fingers, middle, { x: 500, y: 0 })
    expect(await stamp()).toBe('2026-01-21T00:00:00.000Z')
    await drag(fingers, await centreOf(divider), { x: -1000, y: 0 })
    expect(await stamp()).toBe('2026-01-20T18:00:00.000Z')

    await divider.press('ArrowRight')
    await pinch(fingers, { x: 800, y: middle.y }, 3)
    const edge = await rectOf(page.getByTestId('right-of-divider'))
    expect(edge.x).toBeCloseTo(middle.x - 500 + TABLET.width / 10, 0)
    expect((await centreOf(divider)).x).toBeCloseTo(edge.x, 0)
  })
})

test('the opacity slider follows a finger from 50% to either end', async () => {
  const { page, fingers } = await show('/overlay', 2)
  const thumb = await centreOf(page.getByTestId('overlay-opacity'))
  const opacity = () => page.getByTestId('scene-layer').evaluate((layer) => getComputedStyle(layer).opacity)
  expect(await opacity()).toBe('0.5')
  await fingers.down(thumb)
  await fingers.moveTo([{ ...thumb, x: PHONE.width - 5 }])
  await expect.poll(opacity).toBe('1')
  await fingers.moveTo([{ ...thumb, x: 5 }])
  await expect.poll(opacity).toBe('0')
})

test('the sides of Split View zoom on their own', async () => {
  const { page, chart, whole, centre, fingers } = await show('/split', 2, { viewport: TABLET, pro: true })
  const right = page.getByTestId('split-right').getByTestId('chart-image')
  const before = await rectOf(right)
  await pinch(fingers, centre, 2)
  expect((await rectOf(chart)).width / whole.width).toBeCloseTo(2, 1)
  expect(await rectOf(right)).toEqual(before)
  expect(await seriousFaults(page)).toEqual([])
})

test.each([
  ['/chart/asas', 1, 0.8],
  ['/overlay', 2, 0.8],
  ['/compare/asas', 2, 0.55],
])(
  '%s on a phone turned on its side keeps its charts, and gives them most of the height',
  async (path, count, share) => {
    const { page, chart } = await show(path, count)
    expect(await seriousFaults(page)).toEqual([])
    await page.setViewportSize(ON_ITS_SIDE)
    await expect.poll(async () => (await rectOf(chart)).y).toBeLessThan(ON_ITS_SIDE.height / 2 - 40)
    await expect.poll(async () => (await rectOf(chart)).height / ON_ITS_SIDE.height).toBeGreaterThan(share)
    expect(await page.getByTestId('chart-time').first().isVisible()).toBe(true)
    expect(await seriousFaults(page)).toEqual([])
  },
)
