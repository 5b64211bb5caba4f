// Draws every page of a PDF on one sheet, at 200 dpi where that fits.
import { createRequire } from 'node:module'
import { dirname } from 'node:path'

import type { Size } from '@chart-viewer/core'
import type { SKRSContext2D } from '@napi-rs/canvas'
import { getDocument, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs'

import { blankPaper, checkPixels, finish, gridFor, MAX_PIXELS, paste, releasePixels, shrunk, type Sheet } from './sheet'

const PIXELS_PER_POINT = 200 / 72
const MAX_PAGES = 16
const CONTENT_LOST =
  /Image exceeded maximum|Unable to decode image|Invalid stream|ignoring (errors during|XObject|sub-stream|the rest of the image)/
const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'))

function sizeOf(page: PDFPageProxy): Size {
  const { width, height } = page.getViewport({ scale: PIXELS_PER_POINT })
  return { width: Math.round(width), height: Math.round(height) }
}

async function drawPage(page: PDFPageProxy, scale: number): Promise<SKRSContext2D> {
  const size = shrunk(sizeOf(page), scale)
  const paper = blankPaper(size)
  const viewport = page.getViewport({ scale: 1 })
  // Filling whole pixels exactly keeps a scanned page from being resampled.
  const transform = [size.width / viewport.width, 0, 0, size.height / viewport.height, 0, 0]
  await page.render({ canvas: paper.canvas as unknown as HTMLCanvasElement, viewport, transform }).promise
  return paper
}

async function drawPages(pages: PDFPageProxy[]): Promise<Sheet> {
  const sizes = pages.map(sizeOf)
  sizes.forEach(checkPixels)
  const largest = (side: keyof Size): number => Math.max(...sizes.map((size) => size[side]))
  const { columns, rows, scale, cell } = gridFor(pages.length, { width: largest('width'), height: largest('height') })
  if (pages.length === 1) return finish(await drawPage(pages[0]!, scale))

  const sheet = finish(blankPaper({ width: columns * cell.width, height: rows * cell.height }))
  for (const [index, page] of pages.entries()) {
    const paper = await drawPage(page, scale)
    paper.strokeStyle = 'silver'
    paper.strokeRect(0, 0, paper.canvas.width, paper.canvas.height)
    paste(sheet, finish(paper), { x: (index % columns) * cell.width, y: Math.floor(index / columns) * cell.height })
    releasePixels()
  }
  return sheet
}

async function drawDocument(file: Buffer): Promise<Sheet> {
  const loading = getDocument({
    data: new Uint8Array(file),
    cMapUrl: `${PDFJS}/cmaps/`,
    standardFontDataUrl: `${PDFJS}/standard_fonts/`,
    wasmUrl: `${PDFJS}/wasm/`,
    maxImageSize: MAX_PIXELS,
    isEvalSupported: false,
  })
  try {
    const pdf = await loading.promise
    if (pdf.numPages > MAX_PAGES) throw new Error(`the PDF has more than ${MAX_PAGES} pages`)
    const pages = await Promise.all(Array.from({ length: pdf.numPages }, (_, index) => pdf.getPage(index + 1)))
    return await drawPages(pages)
  } finally {
    await loading.destroy()
  }
}

/** pdf.js draws what it can of a damaged file, and tells of the rest only in warnings. Part of a chart misleads. */
export async function drawPdf(file: Buffer): Promise<Sheet> {
  if (!file.subarray(-1024).includes('%%EOF')) throw new Error('the PDF is cut short')
  const warnings: string[] = []
  const { warn } = console
  console.warn = (message: unknown): number => warnings.push(String(message))
  const sheet = await drawDocument(file).finally(() => (console.warn = warn))
  const loss = warnings.find((warning) => CONTENT_LOST.test(warning))
  if (loss) throw new Error(`part of the PDF cannot be drawn (${loss.slice(0, 200)})`)
  return sheet
}
