// Writes an indexed PNG. sharp cannot be given a palette, and choosing its own takes most of a render.
import { promisify } from 'node:util'
import { constants, deflateRaw } from 'node:zlib'

import { indexedPngFile, uint32 } from '@chart-viewer/core/png'

import { channelsOf, RGB, wordsOf } from './colours'
import type { Palette } from './palette'
import type { Sheet } from './sheet'

const ZLIB_HEADER = Uint8Array.of(0x78, 0xda)
/** Level 9 saves another 3%, and takes longer than all the rest of a render. */
const LEVEL = 8
/** Each is deflated on another thread while this one packs the next. */
const BANDS = 8
/** A line repeats in the next few rows. Searching further back costs a third more time, and saves no bytes. */
const ROWS_SEARCHED = 6

/** The checksum that ends a zlib stream, which Node gives only for a stream deflated in one piece. */
function adler32(bytes: Uint8Array): number {
  let [low, high] = [1, 0]
  for (let start = 0; start < bytes.length; start += 2048) {
    for (let at = start, end = Math.min(bytes.length, start + 2048); at < end; at++) high += low += bytes[at]!
    low %= 65521
    high %= 65521
  }
  return high * 65536 + low
}

function packRow(words: Int32Array, indexOf: Uint8Array, depth: number, packed: Uint8Array): void {
  for (let x = 0, bit = 0; x < words.length; x++, bit += depth) {
    const index = indexOf[words[x]! & RGB]!
    if (index !== 0) packed[bit >> 3]! |= index << (8 - depth - (bit & 7))
  }
}

async function imageData(sheet: Sheet, indexOf: Uint8Array, depth: number): Promise<Uint8Array[]> {
  const { width, height } = sheet
  const words = wordsOf(sheet)
  // Each row begins with its filter type, left at 0: none.
  const stride = 1 + Math.ceil((width * depth) / 8)
  const rows = Buffer.alloc(stride * height)
  const windowBits = Math.min(15, Math.max(12, Math.ceil(Math.log2(ROWS_SEARCHED * stride))))
  const bandHeight = Math.ceil(height / BANDS)
  const bands: Promise<Buffer>[] = []
  for (let top = 0; top < height; top += bandHeight) {
    const bottom = Math.min(height, top + bandHeight)
    for (let y = top; y < bottom; y++) {
      packRow(words.subarray(y * width, (y + 1) * width), indexOf, depth, rows.subarray(y * stride + 1))
    }
    // A band that is flushed, not finished, can be followed by the next as one stream.
    const finishFlush = bottom === height ? constants.Z_FINISH : constants.Z_SYNC_FLUSH
    const options = { level: LEVEL, windowBits, chunkSize: 1 << 18, finishFlush }
    bands.push(promisify(deflateRaw)(rows.subarray(top * stride, bottom * stride), options))
  }
  const checksum = Uint8Array.from(uint32(adler32(rows)))
  return [ZLIB_HEADER, ...(await Promise.all(bands)), checksum]
}

export async function indexedPng(sheet: Sheet, { entries, indexOf }: Palette): Promise<Buffer> {
  const depth = [1, 2, 4].find((bits) => entries.length <= 2 ** bits) ?? 8
  const { width, height } = sheet
  const deflated = await imageData(sheet, indexOf, depth)
  return Buffer.from(indexedPngFile({ width, height, depth, palette: entries.flatMap(channelsOf), deflated }))
}
