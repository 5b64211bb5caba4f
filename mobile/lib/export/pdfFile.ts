// The PDF writer, for every platform. Pictures go in as they are stored, with no decoding, and ink stays lines.
// It imports nothing of the app's, so that a benchmark can run it in Node.
import { joinBytes, type Placement, type Point, type Size } from '@chart-viewer/core'
import { PNG_COLOURS, readPng } from '@chart-viewer/core/png'

export interface PdfImage extends Size {
  /** The entries of its dictionary that say how to read `data`. */
  format: string
  data: Uint8Array[]
}

/** Where something measured in pixels goes: its corner in points from the page's top left, and points for a pixel. */
interface Position extends Point {
  scale: number
}

export interface PdfLine {
  /** `#rrggbb` */
  color: string
  width: number
  spots: [x: number, y: number][]
}

/** A picture, since the system's fonts have every script. Its words lie under it unseen, to be searched and copied. */
export interface PdfCaption extends Size {
  at: Position
  image: PdfImage
  fontSize: number
  rows: (Point & { text: string; width: number })[]
}

export interface PdfPage {
  paper: Size
  chart?: Size & {
    at: Position
    /** Lowest first. Each is drawn at `size`, then placed. */
    pictures: { image: PdfImage; size: Size; placement: Placement; opacity: number }[]
    lines: PdfLine[]
  }
  caption?: PdfCaption
}

/** Null for a PNG that would have to be decoded: one with transparency, interlacing or 16-bit samples. */
export function imageFromPng(bytes: Uint8Array): PdfImage | null {
  const png = readPng(bytes)
  if (!png || png.isInterlaced || png.depth > 8) return null
  const { width, height, depth, colourType, chunks } = png
  const palette = [...(chunks('PLTE')[0] ?? [])].map((byte) => byte.toString(16).padStart(2, '0'))
  const spaces: Record<number, string> = {
    [PNG_COLOURS.grey]: '/DeviceGray',
    [PNG_COLOURS.rgb]: '/DeviceRGB',
    [PNG_COLOURS.indexed]: `[/Indexed/DeviceRGB ${palette.length / 3 - 1}<${palette.join('')}>]`,
  }
  if (!spaces[colourType] || chunks('tRNS').length > 0) return null
  const rows = `/Predictor 15/Colors ${colourType === PNG_COLOURS.rgb ? 3 : 1}/BitsPerComponent ${depth}/Columns ${width}`
  const format = `/Filter/FlateDecode/ColorSpace${spaces[colourType]}/BitsPerComponent ${depth}/DecodeParms<<${rows}>>`
  return { width, height, format, data: chunks('IDAT') }
}

/** Its size is read from the file, since a phone may round the size that was asked for. */
export function imageFromJpeg(bytes: Uint8Array): PdfImage {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  for (let at = 2; bytes[at] === 0xff; at += 2 + view.getUint16(at + 2)) {
    if (![0xc0, 0xc1, 0xc2].includes(bytes[at + 1]!)) continue
    const format = `/Filter/DCTDecode/ColorSpace/Device${bytes[at + 9] === 1 ? 'Gray' : 'RGB'}/BitsPerComponent 8`
    return { width: view.getUint16(at + 7), height: view.getUint16(at + 5), format, data: [bytes] }
  }
  throw new Error('The capture is not a JPEG')
}

type Part = string | Uint8Array

// All syntax is ASCII, so a string's length is its size in bytes.
const sizeOf = (parts: Part[]): number => parts.reduce((sum, part) => sum + part.length, 0)
const stream = (entries: string, data: Part[]): Part[] => [
  `<<${entries}/Length ${sizeOf(data)}>>stream\n`,
  ...data,
  '\nendstream',
]
const hex = (unit: number): string => unit.toString(16).padStart(4, '0')
const utf16 = (text: string): string =>
  text
    .split('')
    .map((unit) => hex(unit.charCodeAt(0)))
    .join('')
const numbers = (...values: number[]): string => values.map((value) => +value.toFixed(5)).join(' ')

/** A font with no shapes, whose codes stand for these characters, each one em wide. */
function addFont(characters: string[], add: (...parts: Part[]) => string): string {
  const meanings = characters.map(
    (character, index) => `1 beginbfchar <${hex(index + 1)}> <${utf16(character)}> endbfchar`,
  )
  const map = [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap /CMapName /Words def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...meanings,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ]
  const descriptor = add(
    '<</Type/FontDescriptor/FontName/Words/Flags 4/FontBBox[0 -200 1000 800]/ItalicAngle 0/Ascent 800/Descent -200/CapHeight 700/StemV 80>>',
  )
  const glyphs = add(
    `<</Type/Font/Subtype/CIDFontType2/BaseFont/Words/CIDSystemInfo<</Registry(Adobe)/Ordering(Identity)/Supplement 0>>/FontDescriptor ${descriptor}/DW 1000>>`,
  )
  const unicode = add(...stream('', [map.join('\n')]))
  return add(
    `<</Type/Font/Subtype/Type0/BaseFont/Words/Encoding/Identity-H/DescendantFonts[${glyphs}]/ToUnicode ${unicode}>>`,
  )
}

const movedTo = ({ x, y, scale }: Position, drawing: string[]): string[] => [
  `q ${numbers(scale, 0, 0, scale, x, y)} cm`,
  ...drawing,
  'Q',
]
const clip = (left: number, top: number, right: number, bottom: number): string =>
  `${numbers(left, top, right - left, bottom - top)} re W n`
const paint = (name: string, { width, height }: Size): string =>
  `q ${numbers(width, 0, 0, -height, 0, height)} cm /${name} Do Q`

function drawInk({ color, width, spots }: PdfLine): string {
  const rgb = [1, 3, 5].map((at) => parseInt(color.slice(at, at + 2), 16) / 255)
  const [start, ...rest] = spots.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`)
  return `${numbers(...rgb)} RG ${numbers(width)} w ${start} m ${(rest.length > 0 ? rest : [start]).join(' l ')} l S`
}

function drawChart({ at, width, height, pictures, lines }: NonNullable<PdfPage['chart']>): string[] {
  const drawn = pictures.map(({ size, placement: { crop, scale, radians, shift } }, index) => {
    const [cos, sin] = [scale * Math.cos(radians), scale * Math.sin(radians)]
    const placed = `${numbers(cos, sin, -sin, cos, shift.x, shift.y)} cm`
    return `q /G${index} gs ${placed} ${clip(crop.left, crop.top, crop.right, crop.bottom)} ${paint(`I${index}`, size)} Q`
  })
  return movedTo(at, [clip(0, 0, width, height), ...drawn, '1 J 1 j', ...lines.map(drawInk)])
}

function drawCaption(caption: PdfCaption, characters: string[]): string[] {
  const { at, rows, fontSize } = caption
  const words = rows.flatMap(({ text, x, y, width }) => {
    const codes = [...text].map((character) => hex(characters.indexOf(character) + 1))
    const place = [width / codes.length, 0, 0, -fontSize, x, y]
    return text ? `BT 3 Tr /Words 1 Tf ${numbers(...place)} Tm <${codes.join('')}> Tj ET` : []
  })
  return movedTo(at, [paint('Caption', caption), ...words])
}

const NUMBER_SIZE = 8
const NUMBER_RISE = 16

const drawNumber = (text: string, { width, height }: Size): string =>
  `BT /Number ${NUMBER_SIZE} Tf ${numbers(1, 0, 0, -1, (width - (text.length * NUMBER_SIZE) / 2) / 2, height - NUMBER_RISE)} Tm (${text}) Tj ET`

function fileOf(objects: Part[][]): Uint8Array {
  const parts: Part[] = ['%PDF-1.4\n%', Uint8Array.of(0xe2, 0xe3, 0xcf, 0xd3), '\n']
  const offsets = objects.map((object, index) => {
    const offset = sizeOf(parts)
    parts.push(`${index + 1} 0 obj\n`, ...object, '\nendobj\n')
    return `${String(offset).padStart(10, '0')} 00000 n \n`
  })
  const count = objects.length + 1
  parts.push(
    `xref\n0 ${count}\n0000000000 65535 f \n${offsets.join('')}trailer\n<</Size ${count}/Root 1 0 R>>\nstartxref\n${sizeOf(parts)}\n%%EOF\n`,
  )
  return joinBytes(parts.map((part) => (typeof part === 'string' ? new TextEncoder().encode(part) : part)))
}

export function pdfFile(pages: PdfPage[]): Uint8Array {
  const tree: Part[] = []
  const objects: Part[][] = [['<</Type/Catalog/Pages 2 0 R>>'], tree]
  const add = (...parts: Part[]): string => `${objects.push(parts)} 0 R`
  const addImage = ({ width, height, format, data }: PdfImage): string =>
    add(...stream(`/Type/XObject/Subtype/Image/Width ${width}/Height ${height}${format}`, data))
  const characters = [...new Set(pages.flatMap(({ caption }) => caption?.rows.flatMap(({ text }) => [...text]) ?? []))]
  const fonts = `/Words ${addFont(characters, add)}/Number ${add('<</Type/Font/Subtype/Type1/BaseFont/Helvetica>>')}`
  const kids = pages.map(({ paper, chart, caption }, index) => {
    const pictures = chart?.pictures ?? []
    const images = pictures.map(({ image }, place) => `/I${place} ${addImage(image)}`).join('')
    const opacities = pictures.map(({ opacity }, place) => `/G${place}<</ca ${numbers(opacity)}>>`).join('')
    const drawing = [
      // From here on, y runs down from the top, as it does in a picture.
      `${numbers(1, 0, 0, -1, 0, paper.height)} cm`,
      ...(chart ? drawChart(chart) : []),
      ...(caption ? drawCaption(caption, characters) : []),
      drawNumber(`${index + 1} / ${pages.length}`, paper),
    ]
    const resources = `/Font<<${fonts}>>/XObject<<${images}${caption ? `/Caption ${addImage(caption.image)}` : ''}>>/ExtGState<<${opacities}>>`
    const contents = add(...stream('', [drawing.join('\n')]))
    const box = numbers(0, 0, paper.width, paper.height)
    return add(`<</Type/Page/Parent 2 0 R/MediaBox[${box}]/Resources<<${resources}>>/Contents ${contents}>>`)
  })
  tree.push(`<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]>>`)
  return fileOf(objects)
}
