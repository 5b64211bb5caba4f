// Refuses a damaged PDF. PDFium would draw what it can of one and say nothing, and part of a chart misleads.
import { inflateSync } from 'node:zlib'

import { memoryOf, type Pdfium } from './pdfium'
import { MAX_PIXELS } from './sheet'

const MAX_STREAM_BYTES = 4 * MAX_PIXELS
/** From a stream's first filter to its first byte, unless it is empty. */
const DEFLATED_STREAM = /\/Filter\s*\[?\s*\/FlateDecode(?:(?!endobj)[^]){0,2000}?>>\s*stream\r?\n(?!\s*endstream)/g

const partLost = (cause: string): Error => new Error(`part of the PDF cannot be drawn (${cause})`)

export function checkEnd(file: Buffer): void {
  if (!file.subarray(-1024).includes('%%EOF')) throw new Error('the PDF is cut short')
}

/** Each compressed stream must unpack to its end, and match its checksum. */
export function checkStreams(file: Buffer): void {
  for (const { 0: head, index } of file.toString('latin1').matchAll(DEFLATED_STREAM)) {
    try {
      inflateSync(file.subarray(index + head.length), { maxOutputLength: MAX_STREAM_BYTES })
    } catch (error) {
      throw partLost(`a compressed stream: ${(error as Error).message}`)
    }
  }
}

export function checkImage(engine: Pdfium, image: number): void {
  const size = engine.pdfium.wasmExports.malloc(8)
  engine.FPDFImageObj_GetImagePixelSize(image, size, size + 4)
  const [width, height] = new Uint32Array(memoryOf(engine).buffer, size, 2)
  if (width! * height! > MAX_PIXELS) throw partLost('a picture is past the maximum allowed size')
  const bitmap = engine.FPDFImageObj_GetBitmap(image)
  if (!bitmap) throw partLost('a picture cannot be decoded')
  engine.FPDFBitmap_Destroy(bitmap)
}
