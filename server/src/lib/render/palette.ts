// Reduces a sheet to at most 256 of its own colours, among them every flat one.
import { choosePalette, PALETTE_SIZE } from '@chart-viewer/core/palette'

import { RGB, type Census, type Colour } from './colours'

/** Up to this many colours a PNG packs two pixels into a byte, and comes out a tenth smaller. */
const PACKED_COLOURS = 16

export interface Palette {
  entries: Colour[]
  /** The entry that stands for a colour, indexed by colour. */
  indexOf: Uint8Array
}

/** Stops at the packed size if the worst error left is `negligible`. Null when the flat colours would fill the palette. */
export function paletteOf({ colours, counts, flat }: Census, negligible = 0): Palette | null {
  if (flat.length >= PALETTE_SIZE && colours.length > PALETTE_SIZE) return null
  const pixels = colours.map((colour) => counts[colour]!)
  const { entries, entryOf } = choosePalette(colours, pixels, {
    required: flat,
    isEnough: (size, worst) => size === PACKED_COLOURS && worst <= negligible,
  })
  const indexOf = new Uint8Array(RGB + 1)
  colours.forEach((colour, place) => (indexOf[colour] = entryOf[place]!))
  return { entries, indexOf }
}
