// Turns a sheet into the files that are served: a 256-colour PNG and a WebP thumbnail.
import sharp from 'sharp'

import type { Rendered } from './job'
import { toPalette } from './palette'
import { indexedPng } from './png'
import type { Sheet } from './sheet'

const THUMB = { width: 480, height: 600, fit: 'inside', withoutEnlargement: true, kernel: 'linear' } as const

export async function encode(sheet: Sheet): Promise<Rendered> {
  const { width, height, pixels } = sheet
  // Begun first, so that it runs on other threads while this one makes the palette.
  const thumbnail = sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } })
    .resize(THUMB)
    .removeAlpha()
    .webp({ quality: 35, effort: 3 })
    .toBuffer()
  const [thumb, full] = await Promise.all([thumbnail, indexedPng(sheet, toPalette(pixels))])
  return { full, thumb }
}
