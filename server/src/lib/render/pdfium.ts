// Starts PDFium, the PDF engine, with a Japanese font for documents that do not embed theirs.
import { readFileSync } from 'node:fs'
import { createRequire } from 'node:module'

import { init, type WrappedPdfiumModule } from '@embedpdf/pdfium'

import { JAPANESE_FONT } from '../paths'

export type Pdfium = WrappedPdfiumModule

const ENGINE = new WebAssembly.Module(
  readFileSync(createRequire(import.meta.url).resolve('@embedpdf/pdfium/pdfium.wasm')),
)
const SHIFT_JIS_CHARSET = 128
const FONT_HANDLE = 1

/** The view is replaced whenever the memory grows, so it must not be kept across a call. */
export const memoryOf = ({ pdfium }: Pdfium): Uint8Array => (pdfium as unknown as { HEAPU8: Uint8Array }).HEAPU8

/** Gives the address of the copy. */
export function copyInto(engine: Pdfium, bytes: Uint8Array): number {
  const address = engine.pdfium.wasmExports.malloc(bytes.length)
  memoryOf(engine).set(bytes, address)
  return address
}

/** PDFium carries the standard Latin fonts, and asks the system for any other. */
function offerJapaneseFont(engine: Pdfium): void {
  const mapFont = (_self: number, _weight: number, _italic: number, charset: number): number =>
    charset === SHIFT_JIS_CHARSET ? FONT_HANDLE : 0
  const getFontData = (_self: number, _font: number, table: number, buffer: number, room: number): number => {
    if (table !== 0) return 0
    const font = readFileSync(JAPANESE_FONT)
    if (buffer && room >= font.length) memoryOf(engine).set(font, buffer)
    return font.length
  }
  // The fields of FPDF_SYSFONTINFO, in order. A callback that is 0 is not called.
  const fields = {
    version: 1,
    release: 0,
    enumFonts: 0,
    mapFont: engine.pdfium.addFunction(mapFont, 'iiiiiiii'),
    getFont: 0,
    getFontData: engine.pdfium.addFunction(getFontData, 'iiiiii'),
    getFaceName: 0,
    getFontCharset: 0,
    deleteFont: 0,
  }
  engine.FPDF_SetSystemFontInfo(copyInto(engine, new Uint8Array(Int32Array.from(Object.values(fields)).buffer)))
}

/** Start one for each document. Its memory is collected with it, so nothing is freed by hand and no crash lingers. */
export async function startPdfium(): Promise<Pdfium> {
  const engine = await init({
    instantiateWasm(imports: WebAssembly.Imports, receive: (instance: WebAssembly.Instance) => void) {
      const instance = new WebAssembly.Instance(ENGINE, imports)
      receive(instance)
      return instance.exports
    },
  })
  engine.PDFiumExt_Init()
  offerJapaneseFont(engine)
  return engine
}
