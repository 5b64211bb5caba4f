// A picture as a PDF holds it. An opaque PNG's compressed rows go in as they are, with no decoding.
import { wholePngSize, type Size } from '@chart-viewer/core'

export interface PdfImage extends Size {
  /** The entries of its dictionary that say how to read `data`. */
  format: string
  /** Deflated. */
  data: Uint8Array[]
}

export const RGB_FORMAT = '/ColorSpace/DeviceRGB/BitsPerComponent 8'

const [GREY, RGB, INDEXED] = [0, 2, 3]

function chunksOf(png: Uint8Array): { type: string; body: Uint8Array }[] {
  const view = new DataView(png.buffer, png.byteOffset, png.byteLength)
  const chunks = []
  for (let start = 8; start + 12 <= png.length; start += 12 + view.getUint32(start)) {
    const type = String.fromCharCode(...png.subarray(start + 4, start + 8))
    chunks.push({ type, body: png.subarray(start + 8, start + 8 + view.getUint32(start)) })
  }
  return chunks
}

/** Null for a PNG that must be decoded first: one with transparency, interlacing or 16-bit samples. */
export function imageFromPng(png: Uint8Array): PdfImage | null {
  const size = wholePngSize(png)
  if (!size) return null
  const [depth = 0, colourType, , , interlaced] = png.subarray(24, 29)
  const chunks = chunksOf(png)
  const bodies = (wanted: string): Uint8Array[] => chunks.filter(({ type }) => type === wanted).map(({ body }) => body)
  const palette = [...(bodies('PLTE')[0] ?? [])].map((byte) => byte.toString(16).padStart(2, '0'))
  const spaces: Record<number, string> = {
    [GREY]: '/DeviceGray',
    [RGB]: '/DeviceRGB',
    [INDEXED]: `[/Indexed/DeviceRGB ${palette.length / 3 - 1}<${palette.join('')}>]`,
  }
  const space = spaces[colourType ?? -1]
  if (!space || interlaced || depth > 8 || bodies('tRNS').length > 0) return null
  const rows = `/Predictor 15/Colors ${colourType === RGB ? 3 : 1}/BitsPerComponent ${depth}/Columns ${size.width}`
  return {
    ...size,
    format: `/ColorSpace${space}/BitsPerComponent ${depth}/DecodeParms<<${rows}>>`,
    data: bodies('IDAT'),
  }
}
