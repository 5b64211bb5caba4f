// Reduces a sheet to 256 of its own colours. Flat colours, such as a warning's red, stay exact.
const PALETTE_SIZE = 256
const RGB = 0xffffff

export interface Paletted {
  /** Red, green and blue of each entry. */
  palette: Uint8Array
  /** One for each pixel. */
  indexes: Uint8Array
}

function distance(a: number, b: number): number {
  const red = (a & 255) - (b & 255)
  const green = ((a >> 8) & 255) - ((b >> 8) & 255)
  const blue = (a >> 16) - (b >> 16)
  return red * red + green * green + blue * blue
}

/** Charts are mostly long runs of one colour, so the table is touched once a run. */
function countColours(pixels: Int32Array, counts: Int32Array): number[] {
  const colours: number[] = []
  for (let start = 0, end = 0; start < pixels.length; start = end) {
    const pixel = pixels[start]!
    while (end < pixels.length && pixels[end] === pixel) end++
    if (counts[pixel & RGB] === 0) colours.push(pixel & RGB)
    counts[pixel & RGB]! += end - start
  }
  return colours
}

/** Takes, again and again, the colour that the palette so far serves worst: its pixels times its error. */
function choose(colours: number[], counts: Int32Array): { chosen: number[]; nearest: Uint8Array } {
  const weights = Float64Array.from(colours, (colour) => counts[colour]!)
  const errors = new Int32Array(colours.length).fill(distance(0, RGB) + 1)
  const nearest = new Uint8Array(colours.length)
  const chosen: number[] = []
  for (let next = colours[0]; next !== undefined && chosen.length < PALETTE_SIZE;) {
    const added = next
    let worst = 0
    next = undefined
    for (let index = 0; index < colours.length; index++) {
      const error = distance(colours[index]!, added)
      if (error < errors[index]!) {
        errors[index] = error
        nearest[index] = chosen.length
      }
      if (errors[index]! * weights[index]! > worst) {
        worst = errors[index]! * weights[index]!
        next = colours[index]
      }
    }
    chosen.push(added)
  }
  return { chosen, nearest }
}

function indexesOf(pixels: Int32Array, indexOfColour: Int32Array): Uint8Array {
  const indexes = new Uint8Array(pixels.length)
  for (let at = 0; at < pixels.length; at++) indexes[at] = indexOfColour[pixels[at]! & RGB]!
  return indexes
}

export function toPalette(rgba: Uint8Array): Paletted {
  const pixels = new Int32Array(rgba.buffer, rgba.byteOffset, rgba.length / 4)
  // First each colour's count, then its index.
  const table = new Int32Array(RGB + 1)
  const colours = countColours(pixels, table)
  const { chosen, nearest } = choose(colours, table)
  colours.forEach((colour, index) => (table[colour] = nearest[index]!))
  return {
    palette: Uint8Array.from(chosen.flatMap((colour) => [colour & 255, (colour >> 8) & 255, colour >> 16])),
    indexes: indexesOf(pixels, table),
  }
}
