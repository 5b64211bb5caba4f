// Reads and writes a PNG's chunks, and rewrites a full-colour picture with a palette, at a third of its weight or less.
import { Unzlib, Zlib } from 'fflate'

import { joinBytes } from './basics'
import type { Size } from './frames'
import { wholePngSize } from './image'
import { choosePalette } from './palette'

// Every runtime has it, but core is compiled without any runtime's types.
declare const setTimeout: (run: (value: unknown) => void, delay: number) => unknown

export const PNG_COLOURS = { grey: 0, rgb: 2, indexed: 3, rgba: 6 } as const

export interface Png extends Size {
  /** Bits in a sample. */
  depth: number
  colourType: number
  isInterlaced: boolean
  /** The bodies of its chunks of one type. */
  chunks: (type: string) => Uint8Array[]
}

/** Null for anything but a whole PNG. */
export function readPng(bytes: Uint8Array): Png | null {
  const size = wholePngSize(bytes)
  if (!size) return null
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const bodies: Record<string, Uint8Array[]> = {}
  for (let start = 8; start + 12 <= bytes.length; start += 12 + view.getUint32(start)) {
    const type = String.fromCharCode(...bytes.subarray(start + 4, start + 8))
    ;(bodies[type] ??= []).push(bytes.subarray(start + 8, start + 8 + view.getUint32(start)))
  }
  const [depth, colourType, isInterlaced] = [bytes[24]!, bytes[25]!, bytes[28] === 1]
  return { ...size, depth, colourType, isInterlaced, chunks: (type) => bodies[type] ?? [] }
}

export const uint32 = (value: number): number[] => [value >>> 24, value >>> 16, value >>> 8, value]

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0)
  return crc
})

function chunk(type: string, body: Uint8Array): Uint8Array {
  const typed = joinBytes([Uint8Array.from(type, (letter) => letter.charCodeAt(0)), body])
  let crc = -1
  for (let at = 0; at < typed.length; at++) crc = CRC_TABLE[(crc ^ typed[at]!) & 255]! ^ (crc >>> 8)
  return joinBytes([Uint8Array.from(uint32(body.length)), typed, Uint8Array.from(uint32(~crc))])
}

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a)

interface Indexed extends Size {
  depth: number
  /** Red, green and blue for each entry. */
  palette: number[]
  /** The rows, as the pieces of one zlib stream. */
  deflated: Uint8Array[]
  profiles?: Uint8Array[]
}

export const indexedPngFile = ({ width, height, depth, palette, deflated, profiles = [] }: Indexed): Uint8Array =>
  joinBytes([
    SIGNATURE,
    chunk('IHDR', Uint8Array.of(...uint32(width), ...uint32(height), depth, PNG_COLOURS.indexed, 0, 0, 0)),
    ...profiles.map((profile) => chunk('iCCP', profile)),
    chunk('PLTE', Uint8Array.from(palette)),
    chunk('IDAT', joinBytes(deflated)),
    chunk('IEND', new Uint8Array()),
  ])

const WORK_MS = 30

/** A phone takes seconds over a sheet, so the work stops now and then to let a touch through. */
function breather(): () => Promise<void> {
  let since = Date.now()
  return async () => {
    if (Date.now() - since < WORK_MS) return
    await new Promise((resume) => setTimeout(resume, 0))
    since = Date.now()
  }
}

/** In place. Both rows begin with `step` zeros, which stand for what lies left of the picture. */
function unfilter(filter: number, row: Uint8Array, above: Uint8Array, step: number): void {
  const { length } = row
  if (filter === 1) for (let at = step; at < length; at++) row[at]! += row[at - step]!
  if (filter === 2) for (let at = step; at < length; at++) row[at]! += above[at]!
  if (filter === 3) for (let at = step; at < length; at++) row[at]! += (row[at - step]! + above[at]!) >> 1
  if (filter !== 4) return
  for (let at = step; at < length; at++) {
    const left = row[at - step]!
    const up = above[at]!
    const corner = above[at - step]!
    // Most of a chart is flat, and needs none of the sums.
    if (up === corner) row[at]! += left
    else {
      const toLeft = Math.abs(up - corner)
      const toUp = Math.abs(left - corner)
      const toCorner = Math.abs(left + up - 2 * corner)
      row[at]! += toLeft <= toUp && toLeft <= toCorner ? left : toUp <= toCorner ? up : corner
    }
  }
}

interface Tally {
  /** Each pixel's place in `colours`. */
  pixels: Uint16Array
  colours: number[]
  counts: number[]
}

const MOST_COLOURS = 2 ** 16
const SLICE_BYTES = 2048

/** Alpha is dropped, since every picture here is on opaque paper. Throws on a photograph, or on damage. */
async function tallyPixels({ width, height, depth, colourType, chunks }: Png): Promise<Tally> {
  const sample = depth / 8
  const step = sample * (colourType === PNG_COLOURS.rgba ? 4 : 3)
  const tally: Tally = { pixels: new Uint16Array(width * height), colours: [], counts: [] }
  const places = new Map<number, number>()
  let [row, above] = [new Uint8Array((width + 1) * step), new Uint8Array((width + 1) * step)]
  let [filled, done] = [step - 1, 0]

  function endRow(): void {
    const filter = row[step - 1]!
    row[step - 1] = 0
    unfilter(filter, row, above, step)
    const { pixels, colours, counts } = tally
    for (let at = step, last = -1, place = 0; at < row.length; at += step) {
      const colour = (row[at]! << 16) | (row[at + sample]! << 8) | row[at + 2 * sample]!
      if (colour !== last) {
        last = colour
        place = places.get(colour) ?? colours.length
        if (place === MOST_COLOURS) throw new Error('Too many colours for a palette')
        if (place === colours.length) {
          places.set(colour, place)
          colours.push(colour)
          counts.push(0)
        }
      }
      counts[place]!++
      pixels[done++] = place
    }
    ;[row, above, filled] = [above, row, step - 1]
  }

  const inflater = new Unzlib((data) => {
    for (let start = 0; start < data.length;) {
      const piece = data.subarray(start, start + row.length - filled)
      row.set(piece, filled)
      start += piece.length
      filled += piece.length
      if (filled === row.length) endRow()
    }
  })
  const breathe = breather()
  const deflated = joinBytes(chunks('IDAT'))
  for (let start = 0; start < deflated.length; start += SLICE_BYTES) {
    inflater.push(deflated.subarray(start, start + SLICE_BYTES), start + SLICE_BYTES >= deflated.length)
    await breathe()
  }
  if (done !== tally.pixels.length) throw new Error('The picture ends early')
  return tally
}

async function withPalette(png: Png): Promise<Uint8Array> {
  const { width, height } = png
  const tally = await tallyPixels(png)
  const { entries, entryOf } = choosePalette(tally.colours, tally.counts)
  const deflated: Uint8Array[] = []
  const deflater = new Zlib({ level: 6, mem: 8 }, (data) => deflated.push(data))
  const breathe = breather()
  for (let y = 0; y < height; y++) {
    const row = new Uint8Array(1 + width)
    for (let x = 0; x < width; x++) row[1 + x] = entryOf[tally.pixels[y * width + x]!]!
    deflater.push(row, y === height - 1)
    await breathe()
  }
  const palette = entries.flatMap((colour) => uint32(colour).slice(1))
  return indexedPngFile({ width, height, depth: 8, palette, deflated, profiles: png.chunks('iCCP') })
}

/** Gives back the same bytes where it cannot make them fewer. */
export async function compactPng(bytes: Uint8Array): Promise<Uint8Array> {
  const png = readPng(bytes)
  const isFullColour = png?.colourType === PNG_COLOURS.rgb || png?.colourType === PNG_COLOURS.rgba
  if (!png || !isFullColour || png.isInterlaced) return bytes
  const compact = await withPalette(png).catch(() => bytes)
  return compact.length < bytes.length ? compact : bytes
}
