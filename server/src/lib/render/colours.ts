// Counts a sheet's colours, and finds the flat ones: those of areas, such as a warning's red, which must stay exact.
import type { Sheet } from './sheet'

/** Red in the lowest byte, as a pixel lies in memory, with no alpha. */
export type Colour = number

export const RGB = 0xffffff

export const channelsOf = (colour: Colour): number[] => [colour & 255, (colour >> 8) & 255, colour >> 16]

export const wordsOf = ({ pixels }: Sheet): Int32Array =>
  new Int32Array(pixels.buffer, pixels.byteOffset, pixels.length / 4)

export interface Census {
  colours: Colour[]
  /** Pixels, indexed by colour. */
  counts: Int32Array
  /** Those that fill a square of three pixels somewhere, commonest first. */
  flat: Colour[]
  /** Indexed by colour. */
  isFlat: Uint8Array
}

function hasSquare(words: Int32Array, width: number, start: number, end: number): boolean {
  for (let at = start, across = 0; at < end; at++) {
    across = words[at - width] === words[at] && words[at + width] === words[at] ? across + 1 : 0
    if (across === 3) return true
  }
  return false
}

/** Charts are mostly long runs of one colour, so the tables are touched once a run. */
export function censusOf(sheet: Sheet): Census {
  const words = wordsOf(sheet)
  const counts = new Int32Array(RGB + 1)
  const isFlat = new Uint8Array(RGB + 1)
  const colours: Colour[] = []
  const lastRow = words.length - sheet.width
  for (let start = 0, end = 0; start < words.length; start = end) {
    const word = words[start]!
    const colour = word & RGB
    while (end < words.length && words[end] === word) end++
    if (counts[colour] === 0) colours.push(colour)
    counts[colour]! += end - start
    if (end - start < 3 || isFlat[colour]) continue
    isFlat[colour] = Number(hasSquare(words, sheet.width, Math.max(start, sheet.width), Math.min(end, lastRow)))
  }
  colours.sort((a, b) => counts[b]! - counts[a]!)
  return { colours, counts, isFlat, flat: colours.filter((colour) => isFlat[colour]) }
}
