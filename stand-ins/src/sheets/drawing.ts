// A sheet as a list of SVG paths, so that one drawing becomes a PDF or a bitmap.
import type { Box, Size } from '@chart-viewer/core'
import fonts from 'hersheytext/hersheytext.min.json' with { type: 'json' }

export interface Shape {
  /** Straight lines only: M, L and Z. */
  path: string
  fill?: string
  stroke?: string
  width?: number
}
export interface Drawing extends Size {
  shapes: Shape[]
}

export const INK = '#1a1a1a'
export const PAPER = '#ffffff'

export const rectangle = ({ left, top, right, bottom }: Box): string =>
  `M${left},${top}L${right},${top}L${right},${bottom}L${left},${bottom}Z`

const DISC_SIDES = 24

export function disc(x: number, y: number, radius: number): string {
  const angles = Array.from({ length: DISC_SIDES }, (_, corner) => (2 * Math.PI * corner) / DISC_SIDES)
  const corners = angles.map((angle) => [x + radius * Math.cos(angle), y + radius * Math.sin(angle)])
  return `M${corners.map((corner) => corner.map((value) => value.toFixed(2)).join()).join('L')}Z`
}

// Hershey's stroke font starts at "!", has its baseline at 22, and gives each glyph's half width.
const glyphOf = (character: string): { d: string; o: number } =>
  fonts.futuram.chars[character.charCodeAt(0) - 33] ?? { d: '', o: 6 }
const UNITS_PER_SIZE = 32
const BASELINE = 22

export const textWidth = (words: string, size: number): number =>
  [...words].reduce((width, character) => width + (2 * glyphOf(character).o * size) / UNITS_PER_SIZE, 0)

/** Drawn as strokes, so that no system font is needed. `y` is the baseline. */
export function text(words: string, x: number, y: number, size: number, stroke = INK): Shape {
  const scale = size / UNITS_PER_SIZE
  const glyphs = [...words].map((character, index) => {
    const left = x + textWidth(words.slice(0, index), size)
    return glyphOf(character).d.replace(
      /(-?\d+),(-?\d+)/g,
      (_, across, down) => `${(left + across * scale).toFixed(1)},${(y + (down - BASELINE) * scale).toFixed(1)}`,
    )
  })
  return { path: glyphs.join(''), stroke, width: 1.6 * scale }
}
