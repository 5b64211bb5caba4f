// Turns a sheet into the files that are served: a PNG of few colours and a WebP thumbnail.
import sharp, { type Sharp } from 'sharp'

import { censusOf } from './colours'
import type { Rendered } from './job'
import { paletteOf } from './palette'
import { indexedPng } from './png'
import { thinShades } from './shades'
import type { Sheet } from './sheet'

/** A little over two seconds at 128 kbit/s. */
export const MAX_THUMB_BYTES = 34_000
const THUMB_WIDTH = 480
/** Below the lower one, which saves a fifth, dense lines take false colours: the picture shrinks instead. */
const THUMB_QUALITY = { usual: 35, dense: 22 }
/** About 100 pixels of an edge, each off by 30 in every channel. */
const NEGLIGIBLE_ERROR = 270_000

const open = ({ width, height, pixels }: Sheet): Sharp =>
  sharp(pixels, { raw: { width, height, channels: 4, premultiplied: true } })

const fitted = (sheet: Sheet, width: number, height: number): Sharp =>
  open(sheet).resize({ width, height, fit: 'inside', withoutEnlargement: true, kernel: 'linear' })

async function thumbnail(sheet: Sheet): Promise<Buffer> {
  const { data, info } = await fitted(sheet, THUMB_WIDTH, 600).raw().toBuffer({ resolveWithObject: true })
  const webp = (scale: number, quality: number): Promise<Buffer> =>
    fitted({ ...info, pixels: data }, Math.ceil(scale * info.width), info.height)
      .removeAlpha()
      .webp({ quality, effort: 3 })
      .toBuffer()
  let thumb = await webp(1, THUMB_QUALITY.usual)
  for (let scale = 1, expected = 0.8 * thumb.length; thumb.length > MAX_THUMB_BYTES; expected = 1.1 * thumb.length) {
    scale *= Math.min(1, Math.sqrt(MAX_THUMB_BYTES / expected))
    thumb = await webp(scale, THUMB_QUALITY.dense)
  }
  return thumb
}

/** A source's own picture keeps its shades: it is small already, and so is its lettering. */
export async function encode(sheet: Sheet, isDrawnHere: boolean): Promise<Rendered> {
  const census = isDrawnHere ? thinShades(sheet, censusOf(sheet)) : censusOf(sheet)
  // Begun first, so that it runs on other threads while this one makes the PNG.
  const making = thumbnail(sheet)
  const palette = paletteOf(census, isDrawnHere ? NEGLIGIBLE_ERROR : 0)
  const png = palette ? indexedPng(sheet, palette) : open(sheet).removeAlpha().png().toBuffer()
  const [thumb, full] = await Promise.all([making, png])
  return { full, thumb }
}
