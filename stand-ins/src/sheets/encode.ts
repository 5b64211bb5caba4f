// Turns drawings into the files that the sources serve.
import { PDFDocument, rgb, type RGB } from 'pdf-lib'
import sharp from 'sharp'

import type { Drawing } from './drawing'

export type Format = 'pdf' | 'png' | 'gif'

// Sheets are laid out in pixels at 200 dpi.
const POINTS_PER_PIXEL = 72 / 200

function pdfColour(hex: string | undefined): RGB | undefined {
  if (!hex) return undefined
  const [red = 0, green = 0, blue = 0] = Buffer.from(hex.slice(1), 'hex')
  return rgb(red / 255, green / 255, blue / 255)
}

async function toPdf(pages: Drawing[]): Promise<Buffer> {
  const document = await PDFDocument.create({ updateMetadata: false })
  for (const { width, height, shapes } of pages) {
    const page = document.addPage([width * POINTS_PER_PIXEL, height * POINTS_PER_PIXEL])
    const origin = { x: 0, y: page.getHeight(), scale: POINTS_PER_PIXEL }
    for (const { path, fill, stroke, width: borderWidth } of shapes.filter((shape) => shape.path)) {
      page.drawSvgPath(path, { ...origin, color: pdfColour(fill), borderColor: pdfColour(stroke), borderWidth })
    }
  }
  return Buffer.from(await document.save())
}

function toSvg({ width, height, shapes }: Drawing): Buffer {
  const paths = shapes.map(
    ({ path, fill = 'none', stroke = 'none', width: thickness = 1 }) =>
      `<path d="${path}" fill="${fill}" stroke="${stroke}" stroke-width="${thickness}"/>`,
  )
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${paths.join('')}</svg>`,
  )
}

export function encode(format: Format, ...pages: [Drawing, ...Drawing[]]): Promise<Buffer> {
  if (format === 'pdf') return toPdf(pages)
  const bitmap = sharp(toSvg(pages[0]))
  return (format === 'gif' ? bitmap.gif({ effort: 1, dither: 0 }) : bitmap.png({ compressionLevel: 3 })).toBuffer()
}
