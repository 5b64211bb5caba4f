// The canvas work that a browser's PNGs and PDFs share: paper, stored pictures and captions.
import type { Size } from '@chart-viewer/core'

import { CAPTION_COLOR } from '@/constants/ink'
import { colors } from '@/constants/theme'

import { captionMetrics, type Paragraph } from './captureJob'
import { files } from '@/lib/platform/files'

export type Paper = OffscreenCanvasRenderingContext2D

export function blankPaper({ width, height }: Size): Paper {
  // It is read back once and never shown, so it is kept off the graphics card.
  const paper = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
  if (!paper) throw new Error('The browser has no room for a canvas')
  paper.fillStyle = colors.paper
  paper.fillRect(0, 0, width, height)
  paper.imageSmoothingQuality = 'high'
  return paper
}

export const decodePicture = async (path: string): Promise<ImageBitmap> =>
  createImageBitmap(new Blob([(await files.read(path)) as Uint8Array<ArrayBuffer>]))

export interface CaptionRow extends Paragraph {
  baseline: number
  width: number
}

export interface CaptionLayout extends Size {
  rows: CaptionRow[]
}

const fontOf = ({ isStrong }: Paragraph, width: number): string =>
  `${isStrong ? 'bold ' : ''}${captionMetrics(width).fontSize}px sans-serif`

function wrap(text: string, fits: (row: string) => boolean): string[] {
  const rows: string[] = []
  let row = ''
  for (const { segment } of new Intl.Segmenter(undefined, { granularity: 'word' }).segment(text)) {
    for (const piece of fits(segment) ? [segment] : [...segment]) {
      if (piece.trim() && !fits(row + piece)) {
        rows.push(row)
        row = ''
      }
      row += piece
    }
  }
  return [...rows, row]
}

export function layOutCaption(caption: Paragraph[], width: number): CaptionLayout {
  const { fontSize, lineHeight, margin } = captionMetrics(width)
  const ruler = blankPaper({ width: 1, height: 1 })
  const fits = (row: string): boolean => ruler.measureText(row).width <= width - 2 * margin
  const rows = caption
    .flatMap((paragraph) => {
      ruler.font = fontOf(paragraph, width)
      return paragraph.text
        .split('\n')
        .flatMap((line) =>
          wrap(line, fits).map((text) => ({ ...paragraph, text, width: ruler.measureText(text).width })),
        )
    })
    .map((row, index) => ({ ...row, baseline: margin + fontSize + index * lineHeight }))
  return { rows, width, height: rows.length > 0 ? rows.length * lineHeight + 2 * margin : 0 }
}

export function drawCaption(paper: Paper, { rows, width }: CaptionLayout, top: number): void {
  paper.fillStyle = CAPTION_COLOR
  for (const row of rows) {
    paper.font = fontOf(row, width)
    paper.fillText(row.text, captionMetrics(width).margin, top + row.baseline)
  }
}
