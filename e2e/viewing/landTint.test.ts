// The land tint as a browser paints it, judged from screenshots with it and without it.
import { findChart, project } from '@chart-viewer/core'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { ORIGINALS } from '../support/stack'
import { browserSuite } from '../support/suite'
import { chartsShown, rectOf } from './screen'

const { frame } = findChart('fxfe5782').panels[2]
const PLACES = {
  nagano: { latitude: 36.4, longitude: 138.3 },
  hokkaido: { latitude: 43.4, longitude: 142.8 },
  seaOfJapan: { latitude: 39, longitude: 135 },
  offBoso: { latitude: 34.5, longitude: 142 },
}
/** On a printed meridian. */
const INLAND_CHINA = { latitude: 45, longitude: 130 }

describe.each([
  ['a sample', {}],
  ["the agency's own sheet (skipped without it)", { originals: true }],
])('on %s', (_, options) => {
  describe.skipIf(options.originals && !ORIGINALS)('the viewer', () => {
    const { open } = browserSuite(options)

    async function shot(page) {
      const sheet = await rectOf(page.getByTestId('chart-image'))
      const { data, info } = await sharp(await page.screenshot())
        .removeAlpha()
        .raw()
        .toBuffer({ resolveWithObject: true })
      /** The pixels within `reach` of a place, as red, green and blue. */
      return (place, reach: number) => {
        const { x, y } = project(frame, place)
        const column = Math.round(3 * (sheet.x + (x * sheet.width) / frame.page.width))
        const row = Math.round(3 * (sheet.y + (y * sheet.height) / frame.page.height))
        const steps = Array.from({ length: 2 * reach + 1 }, (_, index) => index - reach)
        return steps.flatMap((down) =>
          steps
            .map((across) => 3 * ((row + down) * info.width + column + across))
            .map((at) => [...data.subarray(at, at + 3)]),
        )
      }
    }

    test.each(['', '?panel=2'])('tints Japan and not the sea, and lightens no line, at %j', async (query) => {
      const page = await open(`/chart/fxfe5782${query}`, { pro: true, pixelRatio: 3 })
      await chartsShown(page)
      const tinted = await shot(page)
      await page.getByTestId('land-tint').evaluate((tint) => (tint.style.visibility = 'hidden'))
      const plain = await shot(page)
      const warmPlaces = (pixelsAt) =>
        Object.keys(PLACES).filter((name) => pixelsAt(PLACES[name], 2).some(([red, , blue]) => red - blue > 25))
      expect([warmPlaces(tinted), warmPlaces(plain)]).toEqual([['nagano', 'hokkaido'], []])
      const darkest = (pixelsAt) => Math.min(...pixelsAt(INLAND_CHINA, 20).map(([red]) => red))
      expect(darkest(plain)).toBeLessThan(160)
      expect(darkest(tinted)).toBeLessThanOrEqual(darkest(plain))
    })
  })
})
