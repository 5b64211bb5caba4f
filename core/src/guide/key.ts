// An entry of a chart's key, and the pens with which its sample is drawn.
import type { Element } from '../catalogue/elements'
import type { ScaleStep } from '../catalogue/rainScales'
import type { Bilingual } from '../language'
import type { ReferenceId } from './references'

/** Samples are drawn on white paper of this size. */
export const SWATCH_SIZE = { width: 64, height: 44 }

export type Mark =
  | { path: string; colour: string; width: number; fill?: string; dash?: string }
  | { text: string; colour: string; x: number; y: number; size: number }

/** A larger drawing, whose parts are numbered from 1 and named below it. */
export interface Figure {
  size: { width: number; height: number }
  marks: Mark[]
  parts: Bilingual[]
}

export interface KeyEntry {
  name: Bilingual
  /** How it is drawn, with its unit and interval. */
  text: Bilingual
  swatch: Mark[]
  /** What people type for it besides its names: what the sheet prints, how it looks, and readings. */
  words?: string[]
  figure?: Figure
  /** For what is told by colour. */
  scale?: ScaleStep[]
  from: ReferenceId[]
}

/** A symbol, abbreviation or caption word. A chart carries it if it has one of the elements in `on`. */
export interface Term extends KeyEntry {
  on: Element[]
}

export const BLACK = '#111111'
export const RED = '#e00000'
export const BLUE = '#0a1ad8'

export const line = (path: string, width = 1, colour = BLACK): Mark => ({ path, width, colour })
export const dashed = (path: string, width = 1, colour = BLACK): Mark => ({ path, width, colour, dash: '4 3' })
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
