// Decodes a PNG or GIF, and refuses one that is incomplete.
import sharp, { type Sharp } from 'sharp'

import { checkPixels, MAX_SIDE, type Sheet } from './sheet'

function checkWhole(file: Buffer): void {
  const isPng = file.toString('latin1', 0, 4) === '\x89PNG'
  if (!isPng && file.toString('latin1', 0, 4) !== 'GIF8') throw new Error('it is not a PDF, PNG or GIF')
  const hasEnd = isPng ? file.subarray(-1024).includes('IEND') : file.subarray(-16).includes('\0;')
  if (!hasEnd) throw new Error('the picture is cut short')
}

export async function openRaster(bytes: Uint8Array): Promise<Sharp> {
  const file = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length)
  checkWhole(file)
  const picture = sharp(file, { limitInputPixels: false })
  checkPixels(await picture.metadata())
  return picture.resize(MAX_SIDE, MAX_SIDE, { fit: 'inside', withoutEnlargement: true })
}

export async function toRgba(picture: Sharp): Promise<Sheet> {
  const { data, info } = await picture.toColourspace('srgb').ensureAlpha().raw().toBuffer({ resolveWithObject: true })
  return { width: info.width, height: info.height, pixels: data }
}

export const drawRaster = async (file: Uint8Array): Promise<Sheet> =>
  toRgba((await openRaster(file)).flatten({ background: 'white' }))
