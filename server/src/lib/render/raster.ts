// Decodes PNGs and GIFs, and refuses one that is incomplete.
import type { Size } from '@chart-viewer/core'
import sharp, { type Sharp } from 'sharp'

import { blankSheet, checkPixels, MAX_SIDE, paste, type Sheet } from './sheet'

const open = (file: Uint8Array): Sharp => sharp(file, { limitInputPixels: false })

function checkWhole(file: Buffer): void {
  const isPng = file.toString('latin1', 0, 4) === '\x89PNG'
  if (!isPng && file.toString('latin1', 0, 4) !== 'GIF8') throw new Error('it is not a PDF, PNG or GIF')
  const hasEnd = isPng ? file.subarray(-1024).includes('IEND') : file.subarray(-16).includes('\0;')
  if (!hasEnd) throw new Error('the picture is cut short')
}

/** Every file passes here before it is drawn. */
export async function rasterSize(file: Uint8Array): Promise<Size> {
  checkWhole(Buffer.from(file.buffer, file.byteOffset, file.length))
  const { width, height } = await open(file).metadata()
  checkPixels({ width, height })
  return { width, height }
}

async function toRgba(picture: Sharp): Promise<Sheet> {
  const { data, info } = await picture.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, pixels: data }
}

const onWhite = (file: Uint8Array): Sharp => open(file).flatten({ background: 'white' })

export async function drawRaster(file: Uint8Array): Promise<Sheet> {
  await rasterSize(file)
  return toRgba(onWhite(file).resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true }))
}

export async function drawParts(files: Uint8Array[]): Promise<Sheet> {
  const parts = await Promise.all(files.map(drawRaster))
  const height = parts.reduce((sum, part) => sum + part.height, 0)
  if (height > MAX_SIDE) throw new Error(`its parts are together taller than ${MAX_SIDE} pixels`)
  const sheet = blankSheet({ width: Math.max(...parts.map(({ width }) => width)), height })
  let y = 0
  for (const part of parts) {
    paste(sheet, part, { x: 0, y })
    y += part.height
  }
  return sheet
}

/** Stacks pictures of one size from the bottom up, and fits the result to `size`. */
export async function drawLayers([bottom, ...upper]: Uint8Array[], size: Size): Promise<Sheet> {
  const stack = await toRgba(onWhite(bottom!).composite(upper.map((layer) => ({ input: Buffer.from(layer) }))))
  if (stack.width === size.width && stack.height === size.height) return stack
  return toRgba(sharp(stack.pixels, { raw: { ...stack, channels: 4 } }).resize({ ...size, fit: 'fill' }))
}
