import { CHARTS } from '@chart-viewer/core'
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE, TABLET } from '../support/browser'
import { gridReady, picturesLoaded, storedOrder, tile, tileOrder } from '../support/home'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn } from '../support/touch'

const { open, stack } = browserSuite()
const [A, B, C, D, E] = ['fsas24', 'asas', 'fsas48', 'spas', 'fsas24-japan']
const expectOrder = (page, ids) => expect.poll(() => tileOrder(page)).toEqual(ids)

async function openHome(pins, device = {}) {
  const page = await open('/', { pins, ...device })
  await picturesLoaded(page, pins.length)
  await gridReady(page, pins.length)
  await expectOrder(page, pins)
  return page
}

async function lift(page, id) {
  const fingers = await fingersOn(page)
  await fingers.down(await centreOf(tile(page, id)))
  await page.getByTestId('edit-bar').waitFor()
  return fingers
}

test('a mouse drag reorders, and opens no chart', async () => {
  const page = await openHome([A, B, C, D])
  const [from, to] = [await centreOf(tile(page, A)), await centreOf(tile(page, D))]
  await page.mouse.move(from.x, from.y)
  await page.mouse.down()
  await page.getByTestId('edit-bar').waitFor()
  await page.mouse.move(to.x, to.y, { steps: 15 })
  await expectOrder(page, [B, C, D, A])
  await page.mouse.up()
  await expect.poll(() => storedOrder(page)).toEqual([B, C, D, A])
  expect(new URL(page.url()).pathname).toBe('/')
})

test('a long press alone enters edit mode, where the keys move a tile and say so', async () => {
  const page = await openHome([A, B, C, D])
  await (await lift(page, A)).up()
  await tile(page, A).focus()
  for (const [key, order] of [
    ['End', [B, C, D, A]],
    ['ArrowLeft', [B, C, A, D]],
    ['ArrowLeft', [B, A, C, D]],
  ]) {
    await expect.poll(() => page.evaluate(() => document.activeElement.dataset.testid)).toBe(`pin-tile-${A}`)
    await page.keyboard.press(key)
    await expectOrder(page, order)
  }
  expect(await page.locator('#announcements').textContent()).toMatch(/to 2 of 4/)
  await page.getByTestId('pins-done').click()
  await tile(page, B).press('Enter')
  expect(await page.getByTestId(`pin-step-${B}`).isChecked()).toBe(true)
})

test('a swipe over the tiles scrolls, and a tile held at the edge scrolls too', async () => {
  const pins = CHARTS.slice(0, 12).map(({ id }) => id)
  const page = await openHome(pins, { pro: true })
  const scroller = page.getByTestId('home-scroll')
  const swipe = await fingersOn(page)
  // Sent together: on a busy machine, a pause after the touch would be a long press.
  await Promise.all([swipe.down({ x: 100, y: 600 }), swipe.moveTo([{ x: 100, y: 540 }], 1)])
  await swipe.moveTo([{ x: 100, y: 300 }])
  await swipe.up()
  await expect.poll(() => scroller.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(100)
  expect(await page.getByTestId('edit-bar').count()).toBe(0)

  await page.reload()
  await gridReady(page, pins.length)
  const fingers = await lift(page, pins[0])
  await fingers.moveTo([{ x: 290, y: 680 }])
  await expect.poll(() => scroller.evaluate(({ scrollTop }) => scrollTop)).toBeGreaterThan(400)
  await fingers.up()
  await expect.poll(async () => (await storedOrder(page)).indexOf(pins[0])).toBeGreaterThan(6)
})

test.each([
  [[], PHONE, 'en'],
  [[A, B, 'aupq35', 'radar', 'gone1'], PHONE, 'ja'],
  [[A, B, C, D], TABLET, 'en'],
])('Home with %j at %j in %s is accessible, in edit mode too', async (pins, viewport, language) => {
  const page = await open('/', { pins, viewport, language })
  await page.getByTestId('disclaimer-banner').waitFor()
  await picturesLoaded(page, Math.min(pins.length, 2))
  expect(await seriousFaults(page)).toEqual([])
  if (pins.length > 0) await page.getByTestId('pins-edit').click()
  expect(await seriousFaults(page)).toEqual([])
})

test('two tabs share their pins, so that neither writes over the other', async () => {
  const first = await openHome([A])
  const second = await first.context().newPage()
  await second.goto('/catalogue')
  await second.getByTestId(`pin-toggle-${B}`).click()
  await first.bringToFront()
  await expectOrder(first, [A, B])
  await first.getByTestId('tab-catalogue').click()
  await first.getByTestId(`pin-toggle-${C}`).click()
  await expect.poll(() => storedOrder(second)).toEqual([A, B, C])
})

// Last, because it moves the clock on.
test('a drag through a refresh, a removal, a new pin, a rotation and a restart leave no gap or overlap', async () => {
  const page = await openHome([A, B, C, D])
  const target = await centreOf(tile(page, A))
  const fingers = await lift(page, D)
  await fingers.moveTo([{ x: target.x + 60, y: target.y + 60 }])
  await stack().restart({ clockStart: '2026-01-21T08:40:00Z' })
  await expect
    .poll(
      async () => {
        await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')))
        return tile(page, B).textContent()
      },
      { interval: 1000 },
    )
    .toContain('21 Jan 06:00 UTC')
  await fingers.moveTo([target])
  await expectOrder(page, [D, A, B, C])
  await fingers.up()
  await expect.poll(() => storedOrder(page)).toEqual([D, A, B, C])

  await page.getByTestId(`pin-remove-${A}`).click()
  await page.getByTestId('pins-done').click()
  await page.getByTestId('tab-catalogue').click()
  await page.getByTestId(`pin-toggle-${E}`).click()
  await page.getByTestId('tab-home').click()
  const gaps = async () => {
    const boxes = await Promise.all([D, B, C, E].map((id) => tile(page, id).boundingBox()))
    return boxes.slice(1).map(({ x, y }, index) => {
      const before = boxes[index]
      return Math.round(x > before.x ? x - before.x - before.width : y - before.y - before.height)
    })
  }
  for (const change of [() => {}, () => page.setViewportSize({ width: 844, height: 390 }), () => page.reload()]) {
    await change()
    await expectOrder(page, [D, B, C, E])
    await expect.poll(gaps).toEqual([10, 10, 10])
  }
})
