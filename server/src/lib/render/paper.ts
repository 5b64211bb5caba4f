// The canvas on which a composition's words and legend are drawn.
import type { Size } from '@chart-viewer/core'
import { createCanvas, GlobalFonts, type Canvas, type SKRSContext2D } from '@napi-rs/canvas'

import { JAPANESE_FONT } from '../paths'
import type { Sheet } from './sheet'

// Captions are partly Japanese, and a server may have no font of its own.
GlobalFonts.registerFromPath(JAPANESE_FONT, 'sans-serif')

export function blankPaper({ width, height }: Size): SKRSContext2D {
  const paper = createCanvas(width, height).getContext('2d')
  paper.fillStyle = 'white'
  paper.fillRect(0, 0, width, height)
  return paper
}

const owners = new WeakMap<Uint8Array, Canvas>()

/** The pixels are not a copy: they are freed with the canvas, so they keep it alive. */
export function finish({ canvas }: SKRSContext2D): Sheet {
  const pixels = canvas.data()
  owners.set(pixels, canvas)
  return { width: canvas.width, height: canvas.height, pixels }
}
