// Thins out the shades that smooth the edges of drawn lines. They are most of a sheet's bytes, and two between each
// pair of flat colours read as well as all of them.
import { channelsOf, RGB, wordsOf, type Census, type Colour } from './colours'
import type { Sheet } from './sheet'

/** How far a channel may move: at a sharp edge, and elsewhere, where a faint line or a gradient must survive. */
export const TOLERANCE = { sharp: 50, soft: 12 }
const SHARP_CONTRAST = 72
/** Only the commonest flat colours meet often enough to be worth blending. */
const BLENDED = 8
/** More shades than this are a photograph's, whose other colours are left to the palette. */
const MAX_SHADES = 512

/** Changes of hue count as well, so that the edge of a black line never takes a coast's brown. */
function gap(a: Colour, b: Colour): number {
  const red = (a & 255) - (b & 255)
  const green = ((a >> 8) & 255) - ((b >> 8) & 255)
  const blue = ((a >> 16) & 255) - ((b >> 16) & 255)
  return Math.max(0, red, green, blue) - Math.min(0, red, green, blue)
}

function third(from: Colour, to: Colour): Colour {
  const far = channelsOf(to)
  return channelsOf(from).reduce((sum, near, at) => sum | (Math.round((2 * near + far[at]!) / 3) << (8 * at)), 0)
}

const blendsOf = (flat: Colour[]): Colour[] =>
  flat.flatMap((a, index) => flat.slice(0, index).flatMap((b) => [third(b, a), third(a, b)]))

/** Gives a colour the first shade that is near enough. A colour that has none becomes a shade itself. */
class Shades {
  private readonly shades: Colour[]
  private readonly known = new Map<Colour, Colour>()

  constructor(
    flat: Colour[],
    private readonly tolerance: number,
  ) {
    this.shades = [...flat, ...blendsOf(flat.slice(0, BLENDED))]
  }

  of(colour: Colour): Colour {
    return this.known.get(colour) ?? this.find(colour)
  }

  private find(colour: Colour): Colour {
    if (this.shades.length >= MAX_SHADES) return colour
    const shade = this.shades.find((each) => gap(each, colour) <= this.tolerance)
    if (shade === undefined) this.shades.push(colour)
    this.known.set(colour, shade ?? colour)
    return shade ?? colour
  }
}

function isSharp(before: number, colour: Colour, after: number): boolean {
  return Math.max(gap(before, after), gap(before, colour), gap(colour, after)) >= SHARP_CONTRAST
}

function isAtEdge(above: Int32Array, row: Int32Array, below: Int32Array, x: number): boolean {
  return (
    isSharp(row[x - 1]!, row[x]!, row[x + 1]!) ||
    isSharp(above[x]!, row[x]!, below[x]!) ||
    isSharp(above[x - 1]!, row[x]!, below[x + 1]!) ||
    isSharp(above[x + 1]!, row[x]!, below[x - 1]!)
  )
}

function nextShaded(row: Int32Array, from: number, isFlat: Uint8Array): number {
  let x = from
  while (x < row.length && isFlat[row[x]! & RGB] === 1) x++
  return x
}

/** Changes the sheet, and returns its census as it now is. `census` is used up. */
export function thinShades(sheet: Sheet, census: Census): Census {
  const { width, height } = sheet
  const { colours, counts, flat, isFlat } = census
  const words = wordsOf(sheet)
  const sharp = new Shades(flat, TOLERANCE.sharp)
  const soft = new Shades(flat, TOLERANCE.soft)
  // Commonest first, so that a thin line's own colour becomes a shade before those of its edges can.
  for (const colour of colours) sharp.of(colour)
  const present = new Set(colours)

  // Edges are judged on copies of the rows as they were.
  let [above, row] = [words.slice(0, width), new Int32Array(width)]
  for (let y = 1; y < height - 1; y++) {
    row.set(words.subarray(y * width, (y + 1) * width))
    const below = words.subarray((y + 1) * width)
    for (let x = nextShaded(row, 1, isFlat); x < width - 1; x = nextShaded(row, x + 1, isFlat)) {
      const colour = row[x]! & RGB
      const shade = (isAtEdge(above, row, below, x) ? sharp : soft).of(colour)
      counts[colour]!--
      if (counts[shade]!++ === 0) present.add(shade)
      words[y * width + x] = shade | ~RGB
    }
    ;[above, row] = [row, above]
  }
  return { ...census, colours: [...present].filter((colour) => counts[colour]! > 0) }
}
