// Turns drawings into a vector PDF.
import { deflateSync } from 'node:zlib'

import { PDFDocument } from 'pdf-lib'

import type { Drawing, Shape } from './drawing'

// Sheets are laid out in pixels at 200 dpi.
const POINTS_PER_PIXEL = 72 / 200

const colour = (hex: string): string => [...Buffer.from(hex.slice(1), 'hex')].map((part) => part / 255).join(' ')

// pdf-lib's own reading of a path takes three times as long, and holds up every other request meanwhile.
function operatorsOf({ path, fill, stroke, width = 1 }: Shape): string {
  const outline = path
    .replace(/([ML]?)([-\d.]+),([-\d.]+)/g, (_, step, x, y) => `${x} ${y} ${step === 'M' ? 'm' : 'l'} `)
    .replaceAll('Z', 'h ')
  const inks = `${fill ? `${colour(fill)} rg` : ''} ${stroke ? `${colour(stroke)} RG ${width} w` : ''}`
  return `${inks} ${outline} ${fill && stroke ? 'B' : fill ? 'f' : 'S'}`
}

export async function toPdf(pages: Drawing[]): Promise<Buffer> {
  const document = await PDFDocument.create({ updateMetadata: false })
  for (const { width, height, shapes } of pages) {
    const page = document.addPage([width * POINTS_PER_PIXEL, height * POINTS_PER_PIXEL])
    const fromTopLeft = `${POINTS_PER_PIXEL} 0 0 ${-POINTS_PER_PIXEL} 0 ${page.getHeight()} cm`
    const content = [fromTopLeft, ...shapes.filter(({ path }) => path).map(operatorsOf)].join('\n')
    const stream = document.context.stream(deflateSync(content), { Filter: 'FlateDecode' })
    page.node.addContentStream(document.context.register(stream))
  }
  return Buffer.from(await document.save())
}
