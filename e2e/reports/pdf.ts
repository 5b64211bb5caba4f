// Opens a PDF as a reader would, for each page's words and its look, and reads a picture's colours.
import { createCanvas } from '@napi-rs/canvas'
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs'
import sharp from 'sharp'

export const RED = [220, 38, 38]

/** At fractions of its width and height. */
export async function colourAt(png: Buffer, x: number, y: number): Promise<number[]> {
  const { width, height } = await sharp(png).metadata()
  const spot = { left: Math.round(x * width), top: Math.round(y * height), width: 1, height: 1 }
  return [...(await sharp(png).extract(spot).removeAlpha().raw().toBuffer())]
}

export interface ReadPage {
  /** In points: `595x842`. */
  paper: string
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
    pages.push({ paper: page.view.slice(2).join('x'), text, png: await canvas.encode('png') })
  }
  await pdf.destroy()
  return pages
}
