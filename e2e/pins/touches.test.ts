// Ordering under real touches, with a finger that trembles.
import { CHARTS } from '@chart-viewer/core'
import { expect, test } from 'vitest'

import { gridReady, storedOrder, tile, tileOrder } from '../support/home'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn, tapper } from '../support/touch'

const { open } = browserSuite()
const TWENTY = CHARTS.slice(0, 20).map(({ id }) => id)
const scrolled = (page) => page.getByTestId('home-scroll').evaluate(({ scrollTop }) => scrollTop)

async function openHome(pins = TWENTY, device = {}) {
  const page = await open('/', { pro: true, pins, values: { saving: 'off' }, ...device })
  await gridReady(page, pins.length)
  return page
}

async function doubleTap(page, point, firstHasActed) {
  const tap = await tapper(page, 'finger')
  await tap(point)
  await firstHasActed()
  await tap(point)
}

/** Lifts the tile at a point, and rests there for `ms`. */
async function hold(page, point, ms) {
  const fingers = await fingersOn(page)
  await fingers.down(point)
  const tremble = (step) =>
    fingers.moveTo([{ x: point.x + 3 * Math.sin(step), y: point.y + 4 * Math.cos(2 * step) }], 1)
  await tremble(1)
  await page.getByTestId('edit-bar').waitFor()
  for (let step = 0; step < ms / 100; step++) await Promise.all([tremble(step), page.waitForTimeout(100)])
  return fingers
}

test('a finger that rests low on the last row in view scrolls nothing and changes nothing', async () => {
  const page = await openHome()
  const fingers = await hold(page, { x: 100, y: 780 }, 3000)
  expect(await scrolled(page)).toBe(0)
  await fingers.up()
  expect(await tile(page, TWENTY[6]).getAttribute('aria-pressed')).toBe('true')
  expect(await page.getByTestId('pins-undo').getAttribute('aria-label')).toBe('Undo')
  expect([await tileOrder(page), await storedOrder(page)]).toEqual([TWENTY, TWENTY])
})

test('a finger that rests where the remove badge appears removes nothing', async () => {
  const page = await openHome()
  const { x, y } = await tile(page, TWENTY[2]).boundingBox()
  await (await hold(page, { x: x + 20, y: y + 20 }, 500)).up()
  await page.getByTestId('pins-done').click()
  expect(await storedOrder(page)).toEqual(TWENTY)
})

test('a tile dragged onto its neighbour beside the edit bar takes that place, and Undo takes it back', async () => {
  const page = await openHome()
  const from = { x: 100, y: 660 }
  const fingers = await hold(page, from, 2000)
  await fingers.moveTo([{ x: 290, y: from.y + 8 }])
  const swapped = TWENTY.with(4, TWENTY[5]).with(5, TWENTY[4])
  await expect.poll(() => tileOrder(page)).toEqual(swapped)
  expect(await scrolled(page)).toBe(0)
  await fingers.up()
  await expect.poll(() => storedOrder(page)).toEqual(swapped)
  await page.getByTestId('pins-undo').click()
  await expect.poll(() => tileOrder(page)).toEqual(TWENTY)
})

test('a tile shows that it is pressed', async () => {
  const page = await openHome()
  await page.getByTestId('pins-edit').click()
  await tile(page, TWENTY[0]).evaluate((element) => {
    const note = () => (window.wasPressed ||= getComputedStyle(element).opacity < 1)
    new MutationObserver(note).observe(element, { attributes: true })
  })
  await (await fingersOn(page)).down(await centreOf(tile(page, TWENTY[0])))
  await page.waitForFunction(() => window.wasPressed)
})

test('a tile does not stay pressed after a scroll that starts on it', async () => {
  const page = await openHome()
  const pressed = () =>
    page.getByTestId(/^pin-tile-/).evaluateAll((all) => all.filter((one) => getComputedStyle(one).opacity < 1).length)
  const swipe = await fingersOn(page)
  // Sent together: on a busy machine, a pause after the touch would be a long press.
  await Promise.all([swipe.down({ x: 100, y: 600 }), swipe.moveTo([{ x: 100, y: 540 }], 1)])
  await swipe.moveTo([{ x: 100, y: 300 }])
  await expect.poll(() => scrolled(page)).toBeGreaterThan(100)
  await expect.poll(pressed).toBe(0)
  await swipe.up()
})

test('a remove badge tapped twice removes one pin', async () => {
  const page = await openHome()
  await page.getByTestId('pins-edit').click()
  const point = await centreOf(page.getByTestId(`pin-remove-${TWENTY[1]}`))
  await doubleTap(page, point, () => expect.poll(() => tileOrder(page)).toEqual(TWENTY.toSpliced(1, 1)))
  await page.getByTestId('pins-undo').click()
  await expect.poll(() => storedOrder(page)).toEqual(TWENTY)
})

test('"Pin the 4 free" tapped twice pins four, and opens nothing', async () => {
  const page = await open('/')
  await page.getByTestId('starter-sea').click()
  const button = page.getByTestId('starter-pin-free')
  await doubleTap(page, await centreOf(button), () => button.waitFor({ state: 'detached' }))
  await page.getByTestId('pins-edit').click()
  expect(new URL(page.url()).pathname).toBe('/')
  expect(await storedOrder(page)).toHaveLength(4)
})

test('the list follows a tile that the buttons move, and again on Undo', async () => {
  const page = await openHome()
  await page.getByTestId('pins-edit').click()
  await tile(page, TWENTY[4]).click()
  const isWhollyInView = async () => {
    const [box, view] = await Promise.all(
      [tile(page, TWENTY[4]), page.getByTestId('home-scroll')].map((one) => one.boundingBox()),
    )
    return box.y >= view.y && box.y + box.height <= view.y + view.height
  }
  for (const [button, place] of [
    ['pin-move-later', 5],
    ['pin-move-later', 6],
    ['pin-move-last', 19],
    ['pin-move-first', 0],
    ['pins-undo', 19],
  ]) {
    await page.getByTestId(button).click()
    await expect.poll(async () => (await tileOrder(page)).indexOf(TWENTY[4])).toBe(place)
    await expect.poll(isWhollyInView).toBe(true)
  }
})
