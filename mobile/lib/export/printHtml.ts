// The document that a phone prints to a PDF: A4, with each picture whole at the top of a page of its own.
// Its imports are relative, so that the browser tests can print it too.
import type { Size } from '@chart-viewer/core'

import { CAPTION_COLOR } from '../../constants/ink'
import { A4 } from '../../constants/paper'

import type { ExportPage } from './page'

export const PAGE_MARGIN = 24
/** Leaves room under a picture for its caption, in points. */
const CAPTION_ROOM = 130

export interface PrintDocument {
  html: string
  paper: Size
}

const escapeHtml = (text: string): string => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`)

/** Pictures come as base64, since the printer on iOS loads no local file. */
export function printDocument(pages: (ExportPage & { base64: string })[]): PrintDocument {
  const isLandscape = pages.every(({ picture }) => picture.width > picture.height)
  const paper = isLandscape ? { width: A4.long, height: A4.short } : { width: A4.short, height: A4.long }
  const tallest = (paper.height - 2 * PAGE_MARGIN - CAPTION_ROOM) / (paper.width - 2 * PAGE_MARGIN)
  const sections = pages.map(({ picture, caption, base64 }) => {
    // As a share of the page's width, since the printers disagree on the size of a pixel.
    const share = Math.min(1, (tallest * picture.width) / picture.height)
    const text = caption.map(({ text, isStrong }) => `<p${isStrong ? ' class="strong"' : ''}>${escapeHtml(text)}</p>`)
    return `<section><img style="width:${(100 * share).toFixed(1)}%" src="data:image/png;base64,${base64}">${text.join('')}</section>`
  })
  const style = `
    @page { size: ${paper.width}pt ${paper.height}pt; margin: ${PAGE_MARGIN}pt }
    body { margin: 0; font: 8pt/1.35 sans-serif; color: ${CAPTION_COLOR} }
    section + section { page-break-before: always }
    img { display: block; margin: 0 auto 6pt }
    p { margin: 0; white-space: pre-wrap; overflow-wrap: anywhere }
    .strong { font-weight: bold }`
  return {
    paper,
    html: `<!DOCTYPE html><html><head><meta charset="utf-8"><style>${style}</style></head><body>${sections.join('')}</body></html>`,
  }
}
