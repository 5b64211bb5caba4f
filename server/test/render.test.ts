// The renderer on PDFs and pictures made here.
import { constants, deflateSync } from 'node:zlib'

import * as fc from 'fast-check'
import sharp from 'sharp'
import { describe, expect, test } from 'vitest'

import { squareClips } from '@/lib/render/pdf-clips'
import { copyInto, startPdfium } from '@/lib/render/pdfium'
import { render } from '@/lib/render/render'
import { gridFor, MAX_SIDE } from '@/lib/render/sheet'

import { pdfOf } from './support/pdf'

const RED = [255, 0, 0]
const BLUE = [0, 0, 255]
const WHITE = [255, 255, 255]
const redCorner = { width: 360, height: 180, content: '1 0 0 rg 0 0 36 36 re f' }

async function rendered(job: Parameters<typeof render>[0]) {
  const { data, info } = await sharp((await render(job)).full)
    .raw()
    .toBuffer({ resolveWithObject: true })
  const at = (x: number, y: number) => [...data.subarray(3 * (y * info.width + x), 3 * (y * info.width + x) + 3)]
  return { size: [info.width, info.height], at }
}

const plain = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 4, background } })

describe('a PDF', () => {
  test('is drawn at 200 dpi with its colours exact', async () => {
    const sheet = await rendered({ document: pdfOf(redCorner) })
    expect(sheet.size).toEqual([1000, 500])
    expect([sheet.at(99, 400), sheet.at(100, 400), sheet.at(99, 399)]).toEqual([RED, WHITE, WHITE])
  })

  test.each([
    [90, [500, 1000], 50, 50],
    [180, [1000, 500], 950, 50],
    [270, [500, 1000], 450, 950],
  ])('is turned by its page rotation of %i°', async (rotate, size, x, y) => {
    const sheet = await rendered({ document: pdfOf({ ...redCorner, rotate }) })
    expect([sheet.size, sheet.at(x, y)]).toEqual([size, RED])
  })

  test('shows Japanese whose font is not embedded', async () => {
    // 一 and 十 in Shift JIS: one level stroke, then that and an upright one. A missing glyph is a box or nothing.
    const content = 'BT /J 72 Tf 0 9 Td <88EA8F5C> Tj ET'
    const sheet = await rendered({ document: pdfOf({ width: 144, height: 72, content }) })
    const inkDown = (x: number) =>
      Array.from({ length: 200 }, (_, y) => sheet.at(x, y)[0]! < 128).filter(Boolean).length
    expect(inkDown(100)).toBeGreaterThan(5)
    expect(inkDown(100)).toBeLessThan(30)
    expect(inkDown(300)).toBeGreaterThan(150)
  })

  test('of several pages becomes one sheet in reading order, within 4,096 px a side', async () => {
    const page = (colour: string) => ({ width: 595, height: 842, content: `${colour} rg 0 0 595 842 re f` })
    const sheet = await rendered({ document: pdfOf(page('1 0 0'), page('0 0 1'), page('1 0 0')) })
    expect(Math.max(...sheet.size)).toBe(4096)
    expect([sheet.at(500, 500), sheet.at(2000, 500), sheet.at(500, 3000)]).toEqual([RED, BLUE, RED])
  })

  test('is refused when a page or the page count is past the limit', async () => {
    await expect(render({ document: pdfOf({ ...redCorner, width: 3000, height: 3000 }) })).rejects.toThrow('50 mega')
    await expect(render({ document: pdfOf(...Array(17).fill(redCorner)) })).rejects.toThrow('16 pages')
  })

  test('is refused, not shown blank, when a picture in it is past the limit', async () => {
    const content = 'q 360 0 0 180 0 0 cm BI /W 9000 /H 9000 /BPC 1 /CS /G /F /AHx ID 00> EI Q'
    await expect(render({ document: pdfOf({ ...redCorner, content }) })).rejects.toThrow(/maximum allowed size/)
  })

  test('is refused, not shown in part, when its drawing is damaged', async () => {
    const whole = deflateSync(redCorner.content, { level: 0, finishFlush: constants.Z_FULL_FLUSH }).toString('latin1')
    const document = pdfOf({ ...redCorner, content: `${whole}\x07damaged`, filter: 'FlateDecode' })
    await expect(render({ document }).then(() => 'drawn')).rejects.toThrow('part of the PDF')
  })
})

describe('a clip', () => {
  const clipped = (corners: string) => ({
    ...redCorner,
    content: `${corners} h W n 1 0 0 rg -9 -9 999 999 re f`,
  })

  test('that is a rectangle but for rounding is squared up, and still clips', async () => {
    const document = pdfOf(clipped('0.00006 0 m 36.0001 0.0002 l 36 36.0002 l -0.0001 36 l 0.00006 0 l'))
    const engine = await startPdfium()
    const page = engine.FPDF_LoadPage(engine.FPDF_LoadMemDocument(copyInto(engine, document), document.length, ''), 0)
    const [object, scratch] = [engine.FPDFPage_GetObject(page, 0), copyInto(engine, new Uint8Array(8))]
    squareClips(engine, [object])
    const corner = engine.FPDFClipPath_GetPathSegment(engine.FPDFPageObj_GetClipPath(object), 0, 1)
    engine.FPDFPathSegment_GetPoint(corner, scratch, scratch + 4)
    expect([scratch, scratch + 4].map((at) => engine.pdfium.getValue(at, 'float'))).toEqual([36, 0])

    const sheet = await rendered({ document })
    expect([sheet.at(98, 401), sheet.at(101, 401), sheet.at(98, 398)]).toEqual([RED, WHITE, WHITE])
  })

  test('that slants keeps its shape', async () => {
    const sheet = await rendered({ document: pdfOf(clipped('0 0 m 36 0 l 72 36 l 36 36 l 0 0 l')) })
    expect([sheet.at(10, 410), sheet.at(150, 410), sheet.at(190, 490)]).toEqual([WHITE, RED, WHITE])
  })
})

describe('a picture', () => {
  test('is laid on white where it is transparent', async () => {
    expect((await rendered({ document: await plain(8, 8, '#0000').png().toBuffer() })).at(4, 4)).toEqual(WHITE)
  })

  test('is refused past 50 megapixels', async () => {
    const document = await plain(8000, 7000, 'white').png({ compressionLevel: 1 }).toBuffer()
    await expect(render({ document })).rejects.toThrow('50 megapixels')
  })

  test('has a WebP thumbnail 480 px wide', async () => {
    const { thumb } = await render({ document: await plain(2000, 1000, 'red').gif().toBuffer() })
    expect(await sharp(thumb).metadata()).toMatchObject({ format: 'webp', width: 480, height: 240 })
  })
})

describe('a picture in parts', () => {
  const part = (width: number, height: number, colour: string) => plain(width, height, colour).png().toBuffer()

  test('has each below the one before, at its own size', async () => {
    const sheet = await rendered({ parts: [await part(100, 40, 'red'), await part(80, 30, 'blue')] })
    expect([sheet.size, sheet.at(99, 39), sheet.at(79, 40), sheet.at(80, 40)]).toEqual([[100, 70], RED, BLUE, WHITE])
  })

  test('is refused when they would not fit on a sheet', async () => {
    const tall = await part(10, 3000, 'red')
    await expect(render({ parts: [tall, tall] })).rejects.toThrow('taller than 4096')
  })
})

describe('a composition', () => {
  const sheetOf = async (...layers: sharp.Sharp[]) => ({
    title: 'Rain',
    credit: '出典',
    legend: { title: 'mm', swatches: [{ colour: '#B40068', label: '80–' }] },
    frames: [{ caption: 'Valid', layers: await Promise.all(layers.map((layer) => layer.png().toBuffer())) }],
  })

  test('stacks its layers from the bottom up, above an exact legend', async () => {
    const sheet = await rendered(
      await sheetOf(plain(600, 100, 'red'), plain(600, 100, 'blue'), plain(600, 100, '#0000')),
    )
    expect([sheet.at(300, 140), sheet.at(60, 250)]).toEqual([BLUE, [0xb4, 0, 0x68]])
  })

  test('keeps the colours of a layer that lies on a grey base map', async () => {
    const base = plain(600, 100, 'gray').removeAlpha().toColourspace('b-w')
    expect((await rendered(await sheetOf(base, plain(600, 100, 'red')))).at(300, 140)).toEqual(RED)
  })

  test('shrinks frames that would not fit, and keeps them in order', async () => {
    const frame = async (colour: string) => (await sheetOf(plain(3000, 3000, colour))).frames[0]!
    const sheet = await rendered({ ...(await sheetOf()), frames: [await frame('red'), await frame('blue')] })
    expect([sheet.size[0], sheet.at(1000, 1000), sheet.at(3000, 1000)]).toEqual([MAX_SIDE, RED, BLUE])
  })

  test('is refused when a layer would lie in the wrong place', async () => {
    await expect(render(await sheetOf(plain(600, 100, 'red'), plain(300, 100, 'blue')))).rejects.toThrow(
      'differ in size',
    )
  })
})

test('a file cut short anywhere is refused', async () => {
  const noise = () =>
    sharp({
      create: {
        width: 64,
        height: 64,
        channels: 3,
        background: 'red',
        noise: { type: 'gaussian', mean: 128, sigma: 40 },
      },
    })
  const files = [pdfOf(redCorner), await noise().png().toBuffer(), await noise().gif().toBuffer()]
  const cuts = fc.asyncProperty(fc.constantFrom(...files), fc.nat(97), async (file, percent) => {
    await expect(render({ document: file.subarray(0, Math.floor((file.length * percent) / 100)) })).rejects.toThrow()
  })
  await fc.assert(cuts, { seed: 1, numRuns: 150 })
})

test('a grid holds every cell within the size limit', () => {
  const side = fc.integer({ min: 1, max: 7000 })
  const fits = fc.property(fc.integer({ min: 1, max: 16 }), side, side, (count, width, height) => {
    const { columns, rows, scale, cell } = gridFor(count, { width, height })
    const longest = Math.max(columns * cell.width, rows * cell.height)
    return columns * rows >= count && scale <= 1 && longest <= MAX_SIDE
  })
  fc.assert(fits, { seed: 3 })
})
