import { compactPng } from '@chart-viewer/core/png'
import * as fc from 'fast-check'
import sharp from 'sharp'
import { expect, test } from 'vitest'

const rgbOf = (png) => sharp(png).removeAlpha().toColourspace('srgb').raw().toBuffer()

test('a picture of up to 256 colours keeps every pixel, whatever its filters, alpha and depth', async () => {
  const colours = fc.array(fc.uint8Array({ minLength: 3, maxLength: 3 }), { minLength: 8, maxLength: 256, size: 'max' })
  const form = fc.record({ hasAlpha: fc.boolean(), isDeep: fc.boolean(), adaptiveFiltering: fc.boolean() })
  await fc.assert(
    fc.asyncProperty(colours, fc.integer({ min: 60, max: 90 }), form, async (palette, width, form) => {
      const pixels = Buffer.concat(
        Array.from(
          { length: width * 70 },
          (_, index) => palette[Math.floor(Math.abs(Math.sin(index >> 1)) * 1e4) % palette.length],
        ),
      )
      const picture = sharp(pixels, { raw: { width, height: 70, channels: 3 } }).toColourspace(
        form.isDeep ? 'rgb16' : 'srgb',
      )
      const png = await (form.hasAlpha ? picture.ensureAlpha() : picture)
        .png({ adaptiveFiltering: form.adaptiveFiltering, compressionLevel: 0 })
        .toBuffer()
      const compact = await compactPng(png)
      expect(compact.length).toBeLessThan(png.length)
      expect((await rgbOf(compact)).equals(await rgbOf(png))).toBe(true)
    }),
    { seed: 20260121, numRuns: 30 },
  )
})

test('among a thousand shades, one small dot of ink keeps its colour', async () => {
  const pixels = Buffer.from(
    Array.from({ length: 200 * 200 }, (_, index) => [
      index % 250,
      index % 250,
      (index % 250) + ((index >> 8) % 4),
    ]).flat(),
  )
  for (let dot = 0; dot < 20; dot++) pixels.set([21, 128, 61], 3 * (20_000 + dot))
  const png = await sharp(pixels, { raw: { width: 200, height: 200, channels: 3 } })
    .png({ compressionLevel: 0 })
    .toBuffer()
  const compact = await compactPng(png)
  const after = await rgbOf(compact)
  expect(compact.length).toBeLessThan(png.length)
  expect([...after.subarray(60_000, 60_003)]).toEqual([21, 128, 61])
  expect(after.every((value, index) => Math.abs(value - pixels[index]) <= 4)).toBe(true)
})

test('what is not a whole full-colour PNG is given back untouched', async () => {
  const png = await sharp({ create: { width: 300, height: 300, channels: 3, background: 'red' } })
    .png()
    .toBuffer()
  const damaged = Buffer.from(png).fill(7, 100, 200)
  for (const bytes of [Buffer.from('not a picture'), png.subarray(0, 100), damaged])
    expect(await compactPng(bytes)).toBe(bytes)
})
