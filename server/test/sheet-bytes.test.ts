// Small files that lose nothing a reader needs: flat colours, small digits and faint lines.
import { readFileSync } from 'node:fs'
import { inflateSync } from 'node:zlib'

import { RECORDING } from '../../e2e/support/stack'
import * as fc from 'fast-check'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { encode, MAX_THUMB_BYTES } from '@/lib/render/encode'
import { drawPdf } from '@/lib/render/pdf'
import { TOLERANCE } from '@/lib/render/shades'
import type { Sheet } from '@/lib/render/sheet'

import { compareSheets } from './support/fidelity'
import { pdfOf } from './support/pdf'

async function served(sheet: Sheet, isDrawnHere = true) {
  const { full, thumb } = await encode({ ...sheet, pixels: Uint8Array.from(sheet.pixels) }, isDrawnHere)
  const pixels = await sharp(full).ensureAlpha().raw().toBuffer()
  return { full, thumb, pixels, ...compareSheets(sheet, pixels) }
}

const drawn = (content: string) => drawPdf(pdfOf({ width: 144, height: 72, content }))

const painted = (width: number, height: number, colourAt: (x: number, y: number) => Iterable<number>): Sheet => ({
  width,
  height,
  pixels: Uint8Array.from(
    Array.from({ length: width * height }, (_, at) => [...colourAt(at % width, Math.floor(at / width)), 255]).flat(),
  ),
})

const colour = fc.uint8Array({ minLength: 3, maxLength: 3 })

describe('flat colours', () => {
  test('stay exact on a drawn page, however small their areas and whatever crosses them', async () => {
    const mark = fc.tuple(colour, fc.nat(140), fc.nat(68), fc.integer({ min: 2, max: 30 }))
    const pages = fc.asyncProperty(fc.array(mark, { minLength: 1, maxLength: 40, size: 'max' }), async (marks) => {
      const shapes = marks.map(([rgb, x, y, side]) => {
        const ink = [...rgb].map((channel) => (channel / 255).toFixed(4)).join(' ')
        return `${ink} rg ${ink} RG ${x} ${y} ${side} ${side} re f 0.5 w ${x} 0 m ${2 * y} 72 l S`
      })
      expect((await served(await drawn(shapes.join('\n')))).flatPixelsChanged).toBe(0)
    })
    await fc.assert(pages, { seed: 1, numRuns: 20 })
  })

  test.each([
    [200, true],
    [200, false],
    [900, true],
    [900, false],
  ])('stay exact when %i steps of a scale lie among thousands of others (drawn here: %s)', async (steps, isDrawn) => {
    const step = (index: number) => [index % 256, 40 * (index >> 8), 90]
    const sheet = painted(3 * steps, 20, (x, y) => (y < 5 ? step(Math.floor(x / 3)) : [x % 251, 12 * y, (x * y) % 241]))
    expect((await served(sheet, isDrawn)).flatPixelsChanged).toBe(0)
  })

  test('a small red mark keeps its colour among thousands of others', async () => {
    const shade = (index: number) => [index % 100, 100 + (index % 151), index % 211]
    const sheet = painted(200, 100, (x, y) => (y === 0 && x < 30 ? [255, 0, 0] : shade(200 * y + x)))
    expect([...(await served(sheet, false)).pixels.subarray(0, 3)]).toEqual([255, 0, 0])
  })
})

test("a source's picture of up to 256 colours is unchanged, at every bit depth and odd size", async () => {
  const count = fc.constantFrom(1, 2, 3, 4, 5, 16, 17, 256)
  const colours = count.chain((length) => fc.array(colour, { minLength: length, maxLength: length }))
  const side = fc.integer({ min: 1, max: 40 })
  const roundTrip = fc.asyncProperty(colours, side, side, async (inks, width, height) => {
    const sheet = painted(width, height, (x, y) => inks[(y * width + x) % inks.length]!)
    const { full, pixels } = await served(sheet, false)
    expect(Uint8Array.from(pixels)).toEqual(sheet.pixels)
    // A PDF takes the stream as it is, and zlib, unlike a PNG decoder, insists on its checksum.
    expect(inflateSync(full.subarray(full.indexOf('IDAT') + 4, -16)).length % height).toBe(0)
  })
  await fc.assert(roundTrip, { seed: 2, numRuns: 40 })
})

describe('lines and lettering', () => {
  test.each([
    ['black on white', '1 1 1', '0 0 0'],
    ['red on the sea', '0.776 0.918 0.98', '1 0 0'],
  ])('each digit of 5-point type stays far nearer itself than any other, %s', async (_, paper, ink) => {
    const ground = `${paper} rg 0 0 144 72 re f ${ink} rg 100 0 9 9 re f`
    const digits = []
    for (const digit of '0123456789') digits.push(await drawn(`${ground} BT /J 5 Tf 9.2 9.1 Td (${digit}) Tj ET`))
    const distance = (a: Uint8Array, b: Uint8Array) => a.reduce((sum, value, at) => sum + (value - b[at]!) ** 2, 0)
    for (const digit of digits) {
      const { pixels, worstError } = await served(digit)
      const others = digits.filter((other) => other !== digit).map((other) => distance(pixels, other.pixels))
      expect(worstError).toBeLessThanOrEqual(TOLERANCE.sharp)
      expect(3 * distance(pixels, digit.pixels)).toBeLessThan(Math.min(...others))
    }
  })

  test('a faint line is not taken for the edge of a dark one', async () => {
    const faint = '0.88 G 0.4 w 0 10 m 144 30 l S'
    const dark = '0 G 2 w 0 50 m 144 70 l S'
    const { pixels } = await served(await drawn(`${faint} ${dark}`))
    const lowerHalf = Array.from({ length: 100 }, (_, row) => 100 + row)
    const hasLine = (x: number) => lowerHalf.some((y) => pixels[4 * (400 * y + x)]! < 245)
    expect(Array.from({ length: 398 }, (_, x) => hasLine(x + 1))).not.toContain(false)
  })

  test('a black line drawing takes at most four bits a pixel', async () => {
    const lines = Array.from(
      { length: 12 },
      (_, index) => `${0.4 + index / 6} w ${12 * index} 0 m 144 ${6 * index} l S`,
    )
    expect((await served(await drawn(lines.join(' ')))).full[24]).toBeLessThanOrEqual(4)
  })
})

test('the thumbnail of the densest picture keeps within its bytes, and keeps its proportions', async () => {
  const speckle = (x: number, y: number) => [(x * x * y) % 251, (y * y * x) % 241, (x * y) % 239]
  const { thumb } = await encode(painted(480, 600, speckle), false)
  const { width, height } = await sharp(thumb).metadata()
  expect(thumb.length).toBeLessThanOrEqual(MAX_THUMB_BYTES)
  expect(width / height).toBeCloseTo(0.8, 2)
})

test.skipIf(!RECORDING)(
  'the eight recorded sheets come to 3.0 MB, and lose nothing',
  async () => {
    const runs = ['asas', 'fsas24', 'aupq35', 'aupq78', 'fxfe502', 'fxfe5782', 'fxjp854'].map(
      (id) => `${id}-2026012100`,
    )
    let bytes = 0
    for (const name of [...runs, 'ashfall-sakurajima-2026012105']) {
      const sheet = await served(await drawPdf(readFileSync(`${RECORDING}/files/${name}.pdf`)))
      bytes += sheet.full.length
      expect(sheet.thumb.length, name).toBeLessThanOrEqual(MAX_THUMB_BYTES)
      expect(sheet.flatPixelsChanged, name).toBe(0)
      expect(sheet.pixelsPastTolerance, name).toBeLessThan(1000)
      expect(Math.abs(sheet.inkRatio - 1), name).toBeLessThan(0.03)
    }
    expect(bytes).toBeLessThanOrEqual(3_000_000)
  },
  300_000,
)
