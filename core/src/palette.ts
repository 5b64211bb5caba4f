// Chooses at most 256 of a picture's own colours to stand for all of them.

export const PALETTE_SIZE = 256

export interface PaletteChoice {
  entries: number[]
  /** The entry that stands for each colour, by the colour's place in the list given. */
  entryOf: Uint8Array
}

interface Options {
  /** These come first, in this order. */
  required?: number[]
  /** Ends the choice early. `worst` is the greatest of the colours' pixels times squared error. */
  isEnough?: (size: number, worst: number) => boolean
}

function squaredGap(a: number, b: number): number {
  const low = (a & 255) - (b & 255)
  const middle = ((a >> 8) & 255) - ((b >> 8) & 255)
  const high = (a >> 16) - (b >> 16)
  return low * low + middle * middle + high * high
}

/** Adds whichever colour is worst served so far, so that flat colours and even one dot of ink stay exact. */
export function choosePalette(colours: number[], counts: number[], options: Options = {}): PaletteChoice {
  const { required = [], isEnough } = options
  const weights = Float64Array.from(counts)
  const gaps = new Int32Array(colours.length).fill(squaredGap(0, 0xffffff) + 1)
  const entryOf = new Uint8Array(colours.length)
  const entries: number[] = []
  for (let next = colours[0]; next !== undefined && entries.length < PALETTE_SIZE;) {
    const added = required[entries.length] ?? next
    let worst = 0
    next = undefined
    for (let place = 0; place < colours.length; place++) {
      const gap = squaredGap(colours[place]!, added)
      if (gap < gaps[place]!) {
        gaps[place] = gap
        entryOf[place] = entries.length
      }
      if (gaps[place]! * weights[place]! > worst) {
        worst = gaps[place]! * weights[place]!
        next = colours[place]
      }
    }
    entries.push(added)
    if (entries.length >= required.length && isEnough?.(entries.length, worst)) break
  }
  return { entries, entryOf }
}
