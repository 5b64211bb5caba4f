// Opens a PDF as a reader would: each page's words, and its look.
import { createCanvas } from '@napi-rs/canvas'
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'

export interface ReadPage {
  text: string
  png: Buffer
}

export async function readPdf(file: Uint8Array, pixelsPerPoint = 2.5): Promise<ReadPage[]> {
  const pdf = await getDocument({ data: new Uint8Array(file), stopAtErrors: true, verbosity: 0 }).promise
  const pages: ReadPage[] = []
  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number)
    const viewport = page.getViewport({ scale: pixelsPerPoint })
    const canvas = createCanvas(Math.ceil(viewport.width), Math.ceil(viewport.height))
    await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise
    const { items } = await page.getTextContent()
    const text = items.map((item) => ('str' in item ? item.str + (item.hasEOL ? '\n' : '') : '')).join('')
    pages.push({ text, png: await canvas.encode('png') })
  }
  await pdf.destroy()
  return pages
}
