import { findCrossing, readStamp } from '@chart-viewer/stand-ins/stamp'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { pictureIn, setOffline } from '../support/browser'
import { browserSuite } from '../support/suite'
import { centreOf, fingersOn, hurriedFinger } from '../support/touch'
import { colourAt, readPdf, RED } from './pdf'
import { countLines, download, draw, onScreen, openAnnotate, saveAs } from './steps'

const { open } = browserSuite()

const BLUE = [29, 78, 216]

async function savedPicture(page) {
  await page.getByTestId('toast-action').click()
  return pictureIn(page, 'report-image')
}

test('a tap straight after a quick stroke, or a quick swipe of a report, is not lost', async () => {
  const page = await open('/chart/asas')
  await openAnnotate(page)
  const [start] = await onScreen(page, [0.1, 0.5])
  const finger = await hurriedFinger(page)
  await finger.flick(start, 280)
  await expect.poll(() => countLines(page)).toBe(1)
  await finger.tap(await centreOf(page.getByTestId('ink-save')))
  await page.getByTestId('report-title').fill('Front')
  await page.getByTestId('report-save').click()
  await page.getByText('Report saved.').last().waitFor()

  await page.goto('/reports')
  await finger.flick({ ...(await centreOf(page.getByTestId(/^report-row-/))), x: 340 }, -280)
  await page.getByTestId('confirm-yes').click({ trial: true })
  await finger.tap(await centreOf(page.getByTestId('confirm-yes')))
  await expect.poll(() => page.getByTestId(/^report-row-/).count()).toBe(0)
})

test('saved while zoomed in, a report is the whole chart at full size with its ink in place', async () => {
  const page = await open('/chart/asas')
  await page.getByTestId('chart-image').waitFor()
  await expect.poll(() => page.getByTestId('chart-image').locator('img').count()).toBe(1)
  const chart = await pictureIn(page, 'chart-image')
  await openAnnotate(page)
  expect(await seriousFaults(page)).toEqual([])
  await page.getByTestId('ink-width-4').click()
  await draw(page, [0.1, 0.3], [0.9, 0.3])
  await draw(page, [0.8, 0.8])
  await page.getByTestId('ink-eraser').click()
  await draw(page, [0.5, 0.15], [0.5, 0.45])
  await expect.poll(() => countLines(page)).toBe(3)

  const [{ x, y }] = await onScreen(page, [0.25, 0.75])
  const fingers = await fingersOn(page)
  await fingers.down({ x: x - 20, y }, { x: x + 20, y })
  await fingers.moveTo([
    { x: x - 70, y },
    { x: x + 70, y },
  ])
  await fingers.up()
  await expect.poll(async () => (await page.getByTestId('ink-canvas').boundingBox()).width).toBeGreaterThan(700)
  await page.getByTestId('ink-color-blue').click()
  await draw(page, [0.22, 0.75], [0.28, 0.75])
  await expect.poll(() => countLines(page)).toBe(4)
  await saveAs(page, 'Cold front')
  await expect.poll(() => new URL(page.url()).pathname).toBe('/chart/asas')

  const render = await savedPicture(page)
  const { width, height } = await sharp(chart).metadata()
  expect(await sharp(render).metadata()).toMatchObject({ width, height })
  expect(chart.length + render.length).toBeLessThan(1.4e6)
  expect(await readStamp(render)).toEqual(await readStamp(chart))
  expect(await colourAt(render, 0.25, 0.75)).toEqual(BLUE)
  for (const [x, y] of [
    [0.11, 0.3],
    [0.89, 0.3],
    [0.8, 0.8],
  ])
    expect(await colourAt(render, x, y)).toEqual(RED)
  const erased = { left: Math.round(0.48 * width), top: Math.round(0.1 * height), width: 130, height: 900 }
  const pixelsOf = (png) => sharp(png).extract(erased).removeAlpha().raw().toBuffer()
  expect((await pixelsOf(render)).equals(await pixelsOf(chart))).toBe(true)
  expect(await seriousFaults(page)).toEqual([])
})

test.each([false, true])('an overlay is flattened with its layer registered (swapped: %s)', async (isSwapped) => {
  const page = await open('/overlay?chart=asas', { pro: true })
  await page.getByTestId('overlay-layer').getByText('AUPQ35').waitFor()
  if (isSwapped) await page.getByTestId('overlay-swap').click()
  await openAnnotate(page)
  await draw(page, [0.1, 0.9], [0.2, 0.9])
  await saveAs(page, 'Jet')
  const render = await savedPicture(page)
  await expect.poll(() => page.getByTestId('scene-caption').innerText()).toContain('Layer: AUPQ35')
  expect(await findCrossing(render, '30N140E')).not.toBeNull()
  expect(await findCrossing(render, '40N120E')).not.toBeNull()
  expect(await colourAt(render, 0.15, 0.9)).toEqual(RED)
})

test('a drawing outlives the page, is offered in Reports, and leaving it asks first', async () => {
  const first = await open('/chart/asas')
  await openAnnotate(first)
  await draw(first, [0.2, 0.2], [0.6, 0.6])
  await first.waitForFunction(() => Object.values(localStorage).some((text) => text.includes('"isUnsaved":true')))
  const page = await first.context().newPage()
  await first.close()

  await setOffline(page, true)
  await page.goto('/reports')
  await page.getByTestId('unsaved-drawing').click()
  await expect.poll(() => countLines(page)).toBe(1)
  const back = page.getByTestId('ink-back')
  await back.click()
  await page.getByTestId('confirm-no').click()
  expect(await countLines(page)).toBe(1)
  await back.click()
  await page.getByTestId('confirm-yes').click()
  await page.getByTestId('reports-empty').waitFor()
  await page.getByTestId('unsaved-drawing').waitFor({ state: 'detached' })
})

test('a hostile title is text in the PDF and safe in file names; a swipe then deletes the report', async () => {
  const title = '<b>../A&B</b> 台風🌀'
  const page = await open('/chart/asas')
  await openAnnotate(page)
  await draw(page, [0.2, 0.5], [0.6, 0.5])
  await saveAs(page, title, 'First line\n二行目')
  await page.getByTestId('toast-action').click()

  const [pdf] = await download(page, 'report-export-pdf')
  expect(pdf.name).toBe('DEMO_ASAS_20260121T0000Z_b-A-B-b-台風.pdf')
  const pages = await readPdf(pdf.bytes)
  expect(pages).toHaveLength(1)
  for (const words of [title, '21 Jan 2026 00:00 UTC', 'Demo data', ', edited', 'Unofficial app', '二行目']) {
    expect(pages[0].text).toContain(words)
  }
  expect(await readStamp(pages[0].png)).toMatchObject({ id: 'asas' })
  const [png] = await download(page, 'report-export-png')
  expect(png.name).toBe(pdf.name.replace('.pdf', '.png'))
  expect(await readStamp(png.bytes)).toMatchObject({ id: 'asas' })

  await page.goto('/reports')
  const { x, y } = await centreOf(page.getByTestId(/^report-row-/))
  expect(await seriousFaults(page)).toEqual([])
  const fingers = await fingersOn(page)
  await fingers.down({ x: x + 100, y })
  await fingers.moveTo([{ x: x - 100, y }])
  await fingers.up()
  await page.getByTestId('confirm-yes').click()
  await page.getByTestId('reports-empty').waitFor()
})

test('zoomed in, ink is drawn unscaled in the pane, and the pen and the eraser stop at its edge', async () => {
  const page = await open('/chart/asas')
  await openAnnotate(page)
  await draw(page, [0.5, 0.02], [0.5, 0.98])
  const pane = page.getByTestId('zoom-pane').locator('visible=true')
  const [box, { x, y }] = [await pane.boundingBox(), await centreOf(pane)]
  const fingers = await fingersOn(page)
  await fingers.down({ x: x - 30, y }, { x: x + 30, y })
  await fingers.moveTo([
    { x: x - 150, y },
    { x: x + 150, y },
  ])
  await fingers.up()
  const paths = page.getByTestId('ink-lines').locator('path')
  // A path's own box, without its width, on screen.
  const reach = (index) =>
    paths.nth(index).evaluate((path: SVGPathElement) => {
      const [{ y, height }, { d, f }] = [path.getBBox(), path.getScreenCTM()]
      return { top: y * d + f, bottom: (y + height) * d + f }
    })
  const edge = box.y + box.height
  await expect.poll(async () => (await reach(0)).bottom).toBeGreaterThan(edge + 100)
  expect(await page.getByTestId('ink-lines').boundingBox()).toEqual(box)

  async function dragOverToolbar(fromX) {
    await fingers.down({ x: fromX, y })
    await fingers.moveTo([{ x: fromX, y: edge + 80 }], 5)
    await fingers.up()
  }
  await dragOverToolbar(x + 100)
  await expect.poll(() => countLines(page)).toBe(2)
  expect(Math.abs((await reach(1)).bottom - edge)).toBeLessThan(1)
  await page.getByTestId('ink-eraser').click()
  await dragOverToolbar(x)
  await expect.poll(() => countLines(page)).toBe(3)
  // What is left begins at the edge, but for its own round end.
  expect(Math.abs((await reach(1)).top - edge)).toBeLessThan(5)
})

test('a stylus line is whole while a palm rests and slides, and the palm neither marks nor moves the chart', async () => {
  const page = await open('/chart/asas')
  await openAnnotate(page)
  const [from, to, palm] = await onScreen(page, [0.1, 0.3], [0.6, 0.3], [0.8, 0.8])
  const before = await page.getByTestId('ink-canvas').boundingBox()
  const [fingers, session] = [await fingersOn(page), await page.context().newCDPSession(page)]
  const stylus = (type, point) =>
    session.send('Input.dispatchMouseEvent', {
      type,
      ...point,
      button: 'left',
      buttons: type === 'mouseReleased' ? 0 : 1,
      pointerType: 'pen',
    })
  await fingers.down(palm)
  await fingers.moveTo([{ x: palm.x - 30, y: palm.y }])
  await stylus('mousePressed', from)
  for (let step = 1; step <= 5; step++) {
    await stylus('mouseMoved', { x: from.x + ((to.x - from.x) * step) / 5, y: from.y })
    await fingers.moveTo([{ x: palm.x - 30 + 10 * step, y: palm.y }], 1)
  }
  await stylus('mouseReleased', to)
  await fingers.moveTo([{ x: palm.x, y: palm.y - 40 }])
  await fingers.up()
  await draw(page, [0.2, 0.6], [0.7, 0.6])
  await page.getByTestId('ink-fingers').click()
  expect(await countLines(page)).toBe(1)
  const line = await page.getByTestId('ink-lines').locator('path').boundingBox()
  expect(Math.abs(line.width - (to.x - from.x))).toBeLessThan(6)
  expect(await page.getByTestId('ink-canvas').boundingBox()).toEqual(before)
  await draw(page, [0.2, 0.6], [0.7, 0.6])
  await expect.poll(() => countLines(page)).toBe(2)
})
