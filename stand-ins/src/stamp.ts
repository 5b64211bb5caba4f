// Reads what a SAMPLE sheet says of itself out of its pixels, so that tests can hold it against the label.
import type { Point } from '@chart-viewer/core'
import sharp from 'sharp'

import { BITS, fromBits, GUARD_CELLS, GUARD_COLOUR, type Stamp } from './sheets/barcode'
import { CROSSINGS, type Crossing } from './sheets/crossings'

export { CROSSINGS, type Crossing, type Stamp }

async function rowsOf(image: Uint8Array): Promise<Buffer[]> {
  const pixels = sharp(image).flatten({ background: 'white' }).toColourspace('srgb').raw()
  const { data, info } = await pixels.toBuffer({ resolveWithObject: true })
  return Array.from({ length: info.height }, (_, y) => data.subarray(3 * y * info.width, 3 * (y + 1) * info.width))
}

/** The stretches of a row that have this colour, as [first, past the last]. */
function runsOf(row: Buffer, colour: string): [number, number][] {
  const [red = 0, green = 0, blue = 0] = Buffer.from(colour.slice(1), 'hex')
  const runs: [number, number][] = []
  for (let x = 0; x < row.length / 3; x++) {
    const distance = Math.abs(row[3 * x]! - red) + Math.abs(row[3 * x + 1]! - green) + Math.abs(row[3 * x + 2]! - blue)
    if (distance > 90) continue
    const last = runs.at(-1)
    if (last?.[1] === x) last[1]++
    else runs.push([x, x + 1])
  }
  return runs
}

function stampsIn(row: Buffer): Stamp[] {
  const guards = runsOf(row, GUARD_COLOUR)
    .filter(([first, end]) => end - first >= 5)
    .map(([first, end]) => (first + end) / 2)
  return guards.slice(1).flatMap((closing, index) => {
    const opening = guards[index]!
    const cell = (closing - opening) / (BITS + GUARD_CELLS)
    const bitAt = (bit: number): number =>
      Number(row[3 * Math.floor(opening + (GUARD_CELLS / 2 + bit + 0.5) * cell) + 1]! < 128)
    return fromBits(Array.from({ length: BITS }, (_, bit) => bitAt(bit)).join('')) ?? []
  })
}

/** Every distinct stamp in a PNG, WebP or GIF, top first. A composed sheet of one run has exactly one. */
export async function readStamps(image: Uint8Array): Promise<Stamp[]> {
  const stamps = (await rowsOf(image)).flatMap(stampsIn)
  return [...new Map(stamps.map((stamp) => [stamp.id + stamp.time, stamp])).values()]
}

export const readStamp = async (image: Uint8Array): Promise<Stamp | null> => (await readStamps(image))[0] ?? null

/** The centre of a crossing's dot. In a half-transparent overlay it is found only where both sheets' dots coincide. */
export async function findCrossing(image: Uint8Array, crossing: Crossing): Promise<Point | null> {
  const sum = { x: 0, y: 0, pixels: 0 }
  for (const [y, row] of (await rowsOf(image)).entries()) {
    for (const [first, end] of runsOf(row, CROSSINGS[crossing].colour)) {
      sum.x += ((first + end) / 2) * (end - first)
      sum.y += (y + 0.5) * (end - first)
      sum.pixels += end - first
    }
  }
  return sum.pixels > 0 ? { x: sum.x / sum.pixels, y: sum.y / sum.pixels } : null
}
