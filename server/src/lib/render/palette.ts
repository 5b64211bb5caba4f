// Reduces a sheet to at most 256 of its own colours, among them every flat one.
import { RGB, type Census, type Colour } from './colours'

const MAX_COLOURS = 256
/** Up to this many colours a PNG packs two pixels into a byte, and comes out a tenth smaller. */
const PACKED_COLOURS = 16

export interface Palette {
  entries: Colour[]
  /** The entry that stands for a colour, indexed by colour. */
  indexOf: Uint8Array
}

function distance(a: Colour, b: Colour): number {
  const red = (a & 255) - (b & 255)
  const green = ((a >> 8) & 255) - ((b >> 8) & 255)
  const blue = (a >> 16) - (b >> 16)
  return red * red + green * green + blue * blue
}

/**
 * After the flat colours, takes again and again the one that the palette serves worst: its pixels times its squared
 * error. Stops at the packed size if that is `negligible`. Null when the flat colours would fill the palette.
 */
export function paletteOf({ colours, counts, flat }: Census, negligible = 0): Palette | null {
  if (flat.length >= MAX_COLOURS && colours.length > MAX_COLOURS) return null
  const weights = Float64Array.from(colours, (colour) => counts[colour]!)
  const errors = new Int32Array(colours.length).fill(distance(0, RGB) + 1)
  const indexOf = new Uint8Array(RGB + 1)
  const entries: Colour[] = []
  for (let next = colours[0]; next !== undefined && entries.length < MAX_COLOURS;) {
    const added = flat[entries.length] ?? next
    let worst = 0
    next = undefined
    for (let index = 0; index < colours.length; index++) {
      const error = distance(colours[index]!, added)
      if (error < errors[index]!) {
        errors[index] = error
        indexOf[colours[index]!] = entries.length
      }
      if (errors[index]! * weights[index]! > worst) {
        worst = errors[index]! * weights[index]!
        next = colours[index]
      }
    }
    entries.push(added)
    if (entries.length >= flat.length && entries.length === PACKED_COLOURS && worst <= negligible) break
  }
  return { entries, indexOf }
}
