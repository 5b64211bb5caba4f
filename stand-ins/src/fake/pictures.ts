// Valid pictures of a few kilobytes, each carrying a label that a test can read back.
import { createHash } from 'node:crypto'
import { crc32, deflateSync } from 'node:zlib'

import type { Size } from '@chart-viewer/core'

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex')
const ONE_PIXEL_WEBP = Buffer.from('UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==', 'base64')

const uint32 = (value: number): Buffer => Buffer.from(value.toString(16).padStart(8, '0'), 'hex')
const wrapLabel = (label: string): string => `<label>${label}</label>`
/** It never repeats itself, so that a picture pieced together wrongly differs. */
const filler = (length: number): string =>
  length > 0 ? createHash('shake128', { outputLength: length >> 1 }).digest('hex') : ''

function pngChunk(type: string, ...content: Buffer[]): Buffer {
  const typed = Buffer.concat([Buffer.from(type), ...content])
  return Buffer.concat([uint32(typed.length - 4), typed, uint32(crc32(typed))])
}

/** A white page, at one bit a pixel. */
export function labelledPng({ width, height }: Size, label: string, padding = 0): Uint8Array {
  const row = Buffer.alloc(1 + Math.ceil(width / 8), 0xff).fill(0, 0, 1)
  return Buffer.concat([
    PNG_SIGNATURE,
    pngChunk('IHDR', uint32(width), uint32(height), Buffer.from([1, 0, 0, 0, 0])),
    pngChunk('tEXt', Buffer.from(`Title\0${wrapLabel(label)}${filler(padding)}`)),
    pngChunk('IDAT', deflateSync(Buffer.alloc(row.length * height, row))),
    pngChunk('IEND'),
  ])
}

/** One colour, which takes no bits at any size. */
export function labelledWebp({ width, height }: Size, label: string, padding = 0): Uint8Array {
  const text = Buffer.from(wrapLabel(label) + filler(padding))
  const chunk = [Buffer.from('LABL'), uint32(text.length).reverse(), text, Buffer.alloc(text.length % 2)]
  const file = Buffer.concat([ONE_PIXEL_WEBP, ...chunk])
  file.writeUInt32LE(file.length - 8, 4)
  file.writeUInt32LE(file.readUInt32LE(21) | (width - 1) | ((height - 1) << 14), 21)
  return file
}

/** A fake chart's label is `id issueTimeUtc revision size`. */
export const labelOf = (picture: Uint8Array): string | undefined =>
  /<label>(.*?)<\/label>/.exec(Buffer.from(picture).toString())?.[1]
