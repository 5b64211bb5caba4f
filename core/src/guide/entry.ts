// What is written for one mark of a chart.
import type { Element } from '../catalogue/elements'
import type { ScaleStep } from '../catalogue/rainScales'
import type { Bilingual } from '../language'
import type { ReferenceId } from './references'

/** Samples are drawn on white paper of this size. */
export const SWATCH_SIZE = { width: 64, height: 44 }

export type Mark =
  | { path: string; colour: string; width: number; fill?: string; dash?: string }
  | { text: string; colour: string; x: number; y: number; size: number }

/** A larger drawing, whose parts are lettered and named below it. */
export interface Figure {
  size: { width: number; height: number }
  marks: Mark[]
  parts: Bilingual[]
}

/** Letters, because a number beside a symbol could be taken for its code or its value. */
export const partLetter = (index: number): string => String.fromCharCode('a'.charCodeAt(0) + index)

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
  /** An analysis with the same elements does not print it. */
  isOnForecastsOnly?: true
}
