// A sheet as a list of SVG paths, so that one drawing becomes a PDF or a bitmap.
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

import type { Box, Size } from '@chart-viewer/core'
import { create, type Font } from 'fontkit'

export interface Shape {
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

export const disc = (x: number, y: number, radius: number): string =>
  `M${x - radius},${y}a${radius},${radius} 0 1 0 ${2 * radius},0a${radius},${radius} 0 1 0 ${-2 * radius},0Z`

const fontFile = '@expo-google-fonts/geist-mono/500Medium/GeistMono_500Medium.ttf'
const font = create(readFileSync(createRequire(import.meta.url).resolve(fontFile))) as Font
const ADVANCE = font.glyphForCodePoint(32).advanceWidth / font.unitsPerEm

export const textWidth = (words: string, size: number): number => words.length * size * ADVANCE

/** Outlines, so that no system font is needed. `y` is the baseline. */
export function text(words: string, x: number, y: number, size: number): string {
  const scale = size / font.unitsPerEm
  return font
    .glyphsForString(words)
    .map((glyph, index) => glyph.path.transform(scale, 0, 0, -scale, x + index * size * ADVANCE, y).toSVG())
    .join('')
}
