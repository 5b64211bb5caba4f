// What the app asks to have flattened into one picture: a whole scene with its ink, a caption, or one above the other.
import type { Point, Size } from '@chart-viewer/core'

import type { Scene } from '@/lib/viewer/scene'

import type { InkLine } from './lines'

export interface Paragraph {
  text: string
  isStrong?: boolean
}

/** In pixels. It has a margin of `fontSize` all round. */
export interface Caption extends Size {
  fontSize: number
  lineHeight: number
  /** Each fits one line. */
  rows: Paragraph[]
}

export interface CaptureJob {
  /** Drawn at its base's pixel size. */
  scene?: Scene
  lines?: InkLine[]
  caption?: Caption
  /** A PNG unless it says otherwise. A PDF takes a JPEG as it is, but not a PNG with an alpha channel. */
  format?: 'png' | 'jpg'
}

export const JPEG_QUALITY = 0.85
const LINE_SPACING = 1.45

export const sizeOfJob = ({ scene, caption }: CaptureJob): Size => ({
  width: scene?.base.width ?? caption?.width ?? 0,
  height: (scene?.base.height ?? 0) + (caption?.height ?? 0),
})

/** A little generous for any sans-serif. A phone cannot measure text before it draws it. */
const emsOf = (text: string): number =>
  [...text].reduce((sum, letter) => sum + (letter > '\u1fff' ? 1 : /[A-Zmw@%&]/.test(letter) ? 0.72 : 0.54), 0)

/** A word in a spaced script, or else one character; with the marks that join it, and what must not begin a row. */
const WORD = /(?:[!-~\u00c0-\u04ff]+|\P{M}|\p{M})(?:\p{M}|\u200d\P{M})*[、。）」 ]*/gu

function wrap(text: string, ems: number): string[] {
  const fits = (row: string): boolean => emsOf(row.trimEnd()) <= ems
  const rows = ['']
  for (const word of text.match(WORD) ?? []) {
    for (const piece of fits(word) ? [word] : [...word]) {
      if (fits(rows.at(-1) + piece)) rows[rows.length - 1] += piece
      else rows.push(piece)
    }
  }
  return rows
}

export const withRows = (caption: Omit<Caption, 'rows' | 'height'>, rows: Paragraph[]): Caption => ({
  ...caption,
  rows,
  height: rows.length * caption.lineHeight + 2 * caption.fontSize,
})

/** Each row with the start of its baseline, and about how wide it is. */
export const placedRows = ({ rows, fontSize, lineHeight }: Caption): (Paragraph & Point & { width: number })[] =>
  rows.map((row, index) => ({
    ...row,
    x: fontSize,
    y: 2 * fontSize + index * lineHeight,
    width: emsOf(row.text) * fontSize,
  }))

export function layOutCaption(paragraphs: Paragraph[], width: number, fontSize: number): Caption {
  const rows = paragraphs.flatMap(({ text, isStrong }) =>
    text.split('\n').flatMap((line) => wrap(line, width / fontSize - 2).map((row) => ({ text: row, isStrong }))),
  )
  return withRows({ width, fontSize, lineHeight: Math.round(fontSize * LINE_SPACING) }, rows)
}
