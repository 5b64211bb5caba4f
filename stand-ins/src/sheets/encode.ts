// Turns drawings into the files that the sources serve.
import sharp from 'sharp'

import type { Drawing } from './drawing'
import { toPdf } from './pdf'

export type Format = 'pdf' | 'png' | 'gif'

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
