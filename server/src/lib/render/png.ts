// Writes an indexed PNG. sharp cannot be given a palette, and choosing its own takes most of a render.
import { promisify } from 'node:util'
import { crc32, deflate } from 'node:zlib'

import type { Size } from '@chart-viewer/core'

import type { Paletted } from './palette'

const SIGNATURE = Buffer.from('\x89PNG\r\n\x1a\n', 'latin1')
const EIGHT_BIT_INDEXED = Buffer.from([8, 3, 0, 0, 0])

function uint32(value: number): Buffer {
  const bytes = Buffer.alloc(4)
  bytes.writeUInt32BE(value)
  return bytes
}

function chunk(type: string, ...parts: Uint8Array[]): Buffer {
  const body = Buffer.concat([Buffer.from(type), ...parts])
  return Buffer.concat([uint32(body.length - 4), body, uint32(crc32(body))])
}

export async function indexedPng({ width, height }: Size, { palette, indexes }: Paletted): Promise<Buffer> {
  // Each row begins with its filter type, left at 0: none.
  const rows = Buffer.alloc((width + 1) * height)
  for (let y = 0; y < height; y++) rows.set(indexes.subarray(y * width, (y + 1) * width), y * (width + 1) + 1)
  return Buffer.concat([
    SIGNATURE,
    chunk('IHDR', uint32(width), uint32(height), EIGHT_BIT_INDEXED),
    chunk('PLTE', palette),
    chunk('IDAT', await promisify(deflate)(rows, { chunkSize: 1 << 20 })),
    chunk('IEND'),
  ])
}
