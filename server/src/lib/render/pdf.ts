// Draws every page of a PDF on one sheet, at 200 dpi where that fits.
import type { Point, Size } from '@chart-viewer/core'

import { squareClips } from './pdf-clips'
import { checkEnd, checkImage, checkStreams } from './pdf-damage'
import { copyInto, memoryOf, startPdfium, type Pdfium } from './pdfium'
import { checkPixels, gridFor, shrunk, type Sheet } from './sheet'

const PIXELS_PER_POINT = 200 / 72
const MAX_PAGES = 16
const DATE_BYTES = 128
const WHITE = 0xffffffff
const PAGE_BORDER = 0xffdfdfdf

// PDFium's own constants.
const OBJECT = { image: 3, form: 5 }
const WITH_ANNOTATIONS = 0x01
const AS_RGBA = 0x10
const NOT_ENCRYPTED = -1

function openPages(engine: Pdfium, file: Buffer): number[] {
  const pdf = engine.FPDF_LoadMemDocument(copyInto(engine, file), file.length, '')
  if (!pdf) throw new Error('the PDF is damaged, or needs a password')
  if (engine.FPDF_GetSecurityHandlerRevision(pdf) === NOT_ENCRYPTED) checkStreams(file)
  const count = engine.FPDF_GetPageCount(pdf)
  if (count > MAX_PAGES) throw new Error(`the PDF has more than ${MAX_PAGES} pages`)
  const pages = Array.from({ length: count }, (_, index) => engine.FPDF_LoadPage(pdf, index))
  if (count === 0 || pages.includes(0)) throw new Error('a page of the PDF is missing')
  return pages
}

const sizeOf = (engine: Pdfium, page: number): Size => ({
  width: Math.round(engine.FPDF_GetPageWidthF(page) * PIXELS_PER_POINT),
  height: Math.round(engine.FPDF_GetPageHeightF(page) * PIXELS_PER_POINT),
})

function prepareObjects(engine: Pdfium, objects: number[]): void {
  squareClips(engine, objects)
  for (const object of objects) {
    const type = engine.FPDFPageObj_GetType(object)
    if (type === OBJECT.image) checkImage(engine, object)
    if (type !== OBJECT.form) continue
    const length = engine.FPDFFormObj_CountObjects(object)
    prepareObjects(
      engine,
      Array.from({ length }, (_, at) => engine.FPDFFormObj_GetObject(object, at)),
    )
  }
}

const objectsOf = (engine: Pdfium, page: number): number[] =>
  Array.from({ length: engine.FPDFPage_CountObjects(page) }, (_, at) => engine.FPDFPage_GetObject(page, at))

function drawBorder(engine: Pdfium, bitmap: number, { x, y, width, height }: Point & Size): void {
  for (const top of [y, y + height - 1]) engine.FPDFBitmap_FillRect(bitmap, x, top, width, 1, PAGE_BORDER)
  for (const left of [x, x + width - 1]) engine.FPDFBitmap_FillRect(bitmap, left, y, 1, height, PAGE_BORDER)
}

/** The text of the document's `CreationDate`. Null when it has none, or does not open. */
export async function creationDateOf(file: Uint8Array): Promise<string | null> {
  const engine = await startPdfium()
  const pdf = engine.FPDF_LoadMemDocument(copyInto(engine, file), file.length, '')
  const text = copyInto(engine, new Uint8Array(DATE_BYTES))
  if (pdf) engine.FPDF_GetMetaText(pdf, 'CreationDate', text, DATE_BYTES)
  return engine.pdfium.UTF16ToString(text) || null
}

export async function drawPdf(file: Buffer): Promise<Sheet> {
  checkEnd(file)
  const engine = await startPdfium()
  const pages = openPages(engine, file)
  const sizes = pages.map((page) => sizeOf(engine, page))
  sizes.forEach(checkPixels)
  const largest = (side: keyof Size): number => Math.max(...sizes.map((size) => size[side]))
  const { columns, rows, scale, cell } = gridFor(pages.length, { width: largest('width'), height: largest('height') })
  const [width, height] = [columns * cell.width, rows * cell.height]
  for (const page of pages) prepareObjects(engine, objectsOf(engine, page))

  const bitmap = engine.FPDFBitmap_Create(width, height, 0)
  if (!bitmap) throw new Error('the PDF needs too much memory')
  engine.FPDFBitmap_FillRect(bitmap, 0, 0, width, height, WHITE)
  for (const [index, page] of pages.entries()) {
    const [x, y] = [(index % columns) * cell.width, Math.floor(index / columns) * cell.height]
    const size = shrunk(sizes[index]!, scale)
    engine.FPDF_RenderPageBitmap(bitmap, page, x, y, size.width, size.height, 0, WITH_ANNOTATIONS | AS_RGBA)
    if (pages.length > 1) drawBorder(engine, bitmap, { x, y, ...size })
    engine.FPDF_ClosePage(page)
  }
  const start = engine.FPDFBitmap_GetBuffer(bitmap)
  return { width, height, pixels: memoryOf(engine).subarray(start, start + 4 * width * height) }
}
