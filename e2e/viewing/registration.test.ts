// The layer lies on the right place of the map, judged from screenshots at the base's own size.
import { CROSSINGS, findCrossing, type Crossing } from '@chart-viewer/stand-ins/stamp'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { RECORDING } from '../support/stack'
import { browserSuite } from '../support/suite'
import { findPrintedCrossing } from './graticule'
import { chartsShown } from './screen'

const SHEET_WINDOW = { width: 3309, height: 3400 }
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y)

async function shotAt(page, opacity: number) {
  await page.getByTestId('overlay-opacity').fill(String(opacity))
  return page.getByTestId('chart-image').screenshot()
}

async function chooseLayer(page, id: string) {
  await page.getByTestId('overlay-charts').click()
  const offered = await page.getByTestId(/^layer-/).count()
  await page.getByTestId(`layer-${id}`).click()
  await page.getByTestId('pair-dialog').waitFor({ state: 'detached' })
  await page.getByText('(on top)').waitFor()
  await chartsShown(page, 2)
  return offered
}

describe('on sample sheets', () => {
  const { open } = browserSuite()

  test.each([
    ['asas', ['aupq35', 'aupa20', 'aupa25', 'aupn30', 'fsas24', 'fsas48'], SHEET_WINDOW],
    ['spas', ['fsas24-japan', 'fsas48-japan'], { width: 600, height: 1200 }],
  ])('every layer of %s has its crossings within 3 px of the base’s', async (base, layers, viewport) => {
    const page = await open(`/overlay?chart=${base}`, { viewport })
    const crossingsIn = (shot) =>
      Promise.all(Object.keys(CROSSINGS).map((name) => findCrossing(shot, name as Crossing)))
    expect(await chooseLayer(page, layers[0]!)).toBe(layers.length)
    const baseShot = await shotAt(page, 0)
    expect((await sharp(baseShot).metadata()).width).toBe(viewport.width)
    const onBase = await crossingsIn(baseShot)
    // Swapped and at 0%, only the layer is drawn, so the base's own dots cannot be taken for it.
    await page.getByTestId('overlay-swap').click()
    for (const layer of layers) {
      await chooseLayer(page, layer)
      // The browser may paint a large sheet some frames after it has decoded it.
      await expect.poll(async () => crossingsIn(await shotAt(page, 0)), { message: layer }).not.toContain(null)
      const layerShot = await shotAt(page, 0)
      expect(layerShot.equals(baseShot)).toBe(false)
      const onLayer = await crossingsIn(layerShot)
      onLayer.forEach((point, index) => expect(distance(point, onBase[index]), layer).toBeLessThan(3))
    }
  })
})

describe.skipIf(!RECORDING)('on real charts', () => {
  const { open } = browserSuite({ recording: true })

  test('the printed 30N 140E and 40N 120E of AUPQ35 lie within 3 px of those of ASAS', async () => {
    const page = await open('/overlay', { viewport: SHEET_WINDOW })
    await chooseLayer(page, 'aupq35')
    const base = await shotAt(page, 0)
    const layer = await shotAt(page, 100)
    const nudged = await sharp(layer).extend({ left: 6, top: 6 }).toBuffer()
    // Rough places, read by eye from the analysis.
    for (const [near, slope] of [
      [{ x: 1650, y: 1210 }, 0],
      [{ x: 1270, y: 890 }, 20],
    ] as const) {
      const onBase = await findPrintedCrossing(base, near, slope)
      expect(distance(onBase, await findPrintedCrossing(layer, near, slope))).toBeLessThan(3)
      expect(distance(onBase, await findPrintedCrossing(nudged, near, slope))).toBeGreaterThan(6)
    }
  })
})
