// The pens with which the samples of marks are drawn.
import type { Bilingual } from '../language'
import { partLetter, type Figure, type Mark } from './entry'

export const BLACK = '#111111'
export const RED = '#e00000'
export const BLUE = '#0a1ad8'
export const GREEN = '#0a4a0a'
export const WINE = '#9a0033'
export const BROWN = '#7a4a1e'

export const line = (path: string, width = 1, colour = BLACK): Mark => ({ path, width, colour })
export const dashed = (path: string, width = 1, colour = BLACK): Mark => ({ path, width, colour, dash: '4 3' })
export const shortDashed = (path: string, width = 1, colour = BLACK): Mark => ({ path, width, colour, dash: '2.5 1.2' })
export const filled = (path: string, fill: string, colour = fill): Mark => ({ path, width: 1, colour, fill })
/** Centred on `x`, with its baseline at `y`. */
export const text = (words: string, x: number, y: number, size = 10, colour = BLACK): Mark => ({
  text: words,
  x,
  y,
  size,
  colour,
})

const steps = (from: number, to: number, step: number): number[] =>
  Array.from({ length: Math.floor((to - from) / step) + 1 }, (_, index) => from + index * step)

export const curve = (y: number): string => `M3 ${y}Q32 ${y + 10} 61 ${y - 2}`
export const oval = (x: number, y: number, across: number, down = across): string =>
  `M${x - across} ${y}a${across} ${down} 0 1 0 ${2 * across} 0a${across} ${down} 0 1 0 ${-2 * across} 0`
export const square = (x: number, y: number, width: number, height: number): string =>
  `M${x} ${y}h${width}v${height}h${-width}Z`
export const hatch = (left: number, right: number): Mark =>
  line(
    steps(left, right, 4)
      .map((x) => `M${x} 6V38`)
      .join(''),
    0.8,
  )
/** Hatching with an extreme inside it, and one of the other sign outside. */
export const hatchedExtremes = (
  inside: [sign: string, value: string],
  outside: [sign: string, value: string],
): Mark[] => [
  hatch(4, 32),
  filled(square(9, 12, 20, 20), '#ffffff'),
  line('M36 5V39'),
  text(inside[0], 19, 20),
  text(inside[1], 19, 31),
  text(outside[0], 50, 20),
  text(outside[1], 50, 31),
]
export const slantedHatch = (left: number, right: number): Mark =>
  line(
    steps(left, right, 4)
      .map((x) => `M${x} 6l12 32`)
      .join(''),
    0.7,
  )
export const stipple = (colour = BLACK): Mark =>
  line(
    steps(10, 54, 5.5)
      .flatMap((x) => steps(8, 36, 5.5).map((y) => `M${x} ${y}h0.1`))
      .join(''),
    1.8,
    colour,
  )

/** A closed run of scallops, as around cloud. */
export const SCALLOPS = `M8 10${'a4 4 0 0 1 8 0'.repeat(6)}${'a4 4 0 0 1 0 8'.repeat(3)}${'a4 4 0 0 1 -8 0'.repeat(6)}${'a4 4 0 0 1 0 -8'.repeat(3)}`

/** One line with its figure set into it, between two others. */
export const contours = (figure: string, pen = line, width = 1, colour = BLACK): Mark[] => [
  pen(curve(6), width, colour),
  pen('M3 20Q9 22 16 23M48 22Q55 20 61 18', width, colour),
  text(figure, 32, 27, 10, colour),
  pen(curve(34), width, colour),
]
/** Thin lines, and a bold one that carries the figure. */
export const boldEvery = (figure: string): Mark[] => [
  ...contours(figure),
  line('M3 20Q9 22 16 23M48 22Q55 20 61 18', 2.4),
]

export const fraction = (top: string, base: string, x = 32, colour = BLACK): Mark[] => [
  text(top, x, 20, 10, colour),
  line(`M${x - 10} 22.5h20`, 1, colour),
  text(base, x, 33, 10, colour),
]

/** A west wind of 65 kt. */
export const BARB = [line('M10 30H56M22 30L17 13M29 30L26.5 21.5', 1.4), filled('M10 30L6 13L16 30Z', BLACK)]
export const PROSE = [line('M8 10H34', 2.6), line('M8 19H56M8 26H56M8 33H44', 1.2, '#777777')]
export const TABLE = [line(`${square(6, 7, 52, 30)}M6 17H58M6 27H58M22 7V37M40 7V37`, 0.8)]
export const pair = (left: string, right: string): Mark[] => [
  filled(square(7, 11, 22, 22), left),
  filled(square(35, 11, 22, 22), right),
]
export const cyclone = (x: number, colour: string, y = 22): Mark =>
  line(`${oval(x, y, 5)}q0 -8 7 -11M${x + 5} ${y}q0 8 -7 11`, 1.3, colour)

/** Words as the sheet prints them, on one line or two, as large as fits. */
export function printed(words: string, colour = BLACK): Mark[] {
  const lines = words.split('\n')
  const size = Math.min(14, Math.floor(80 / Math.max(...lines.map(({ length }) => length))))
  const top = 22 + size * (0.35 - 0.6 * (lines.length - 1))
  return lines.map((each, index) => text(each, 32, top + 1.2 * size * index, size, colour))
}
export const label = (words: string, tint: string): Mark[] => [filled(square(5, 12, 54, 20), tint), ...printed(words)]

/** A symbol of about 20 points, drawn around a given place. */
export type Glyph = (x: number, y: number) => Mark[]

/** `path` is relative to the symbol's centre. */
export const glyph =
  (path: string, colour = BLACK): Glyph =>
  (x, y) => [line(`M${x} ${y}${path}`, 1.3, colour)]

export const inARow = (glyphs: Glyph[]): Mark[] => glyphs.flatMap((draw, index) => draw(11 + 21 * index, 22))

const CELL = { width: 48, height: 52, perRow: 5 }

export const lettered = (glyphs: readonly Glyph[], parts: Bilingual[]): Figure => ({
  size: { width: CELL.width * CELL.perRow, height: CELL.height * Math.ceil(glyphs.length / CELL.perRow) + 4 },
  marks: glyphs.flatMap((draw, index) => {
    const x = CELL.width * ((index % CELL.perRow) + 0.5)
    const y = CELL.height * Math.floor(index / CELL.perRow) + 21
    return [...draw(x, y), text(partLetter(index), x, y + 26, 12, RED)]
  }),
  parts,
})
