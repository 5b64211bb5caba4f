// Writes a PDF of stacked pictures, with their words as invisible text that can be searched and copied.
import { A4 } from '@/constants/paper'

import type { PdfImage } from './pdfImage'

export interface PdfPage {
  /** Top first, all of one width. */
  images: PdfImage[]
  /** In the images' pixels, from the top left. */
  texts: { text: string; left: number; baseline: number; width: number; size: number }[]
}

type Part = string | Uint8Array

const MARGIN = 18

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
const numbers = (...values: number[]): string => values.map((value) => value.toFixed(5)).join(' ')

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

/** In the images' pixels, upwards from the foot of the last. */
function drawingOf({ images, texts }: PdfPage, height: number, characters: string[]): string[] {
  let bottom = height
  const pictures = images.map((image, index) => {
    bottom -= image.height
    return `q ${numbers(image.width, 0, 0, image.height, 0, bottom)} cm /I${index} Do Q`
  })
  const words = texts
    .filter(({ text }) => text !== '')
    .map(({ text, left, baseline, width, size }) => {
      const codes = [...text].map((character) => hex(characters.indexOf(character) + 1))
      return `BT 3 Tr /F 1 Tf ${numbers(width / codes.length, 0, 0, size, left, height - baseline)} Tm <${codes.join('')}> Tj ET`
    })
  return [...pictures, ...words]
}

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
  const file = new Uint8Array(sizeOf(parts))
  let end = 0
  for (const part of parts) {
    file.set(typeof part === 'string' ? new TextEncoder().encode(part) : part, end)
    end += part.length
  }
  return file
}

/** Each page is as wide as A4, turned to suit its first picture, and as tall as its content. */
export function pdfFile(pages: PdfPage[]): Uint8Array {
  const tree: Part[] = []
  const objects: Part[][] = [['<</Type/Catalog/Pages 2 0 R>>'], tree]
  const add = (...parts: Part[]): string => `${objects.push(parts)} 0 R`
  const characters = [...new Set(pages.flatMap(({ texts }) => texts.flatMap(({ text }) => [...text])))]
  const font = addFont(characters, add)
  const kids = pages.map((page) => {
    const first = page.images[0]!
    const paperWidth = first.width > first.height ? A4.long : A4.short
    const scale = (paperWidth - 2 * MARGIN) / first.width
    const height = page.images.reduce((sum, image) => sum + image.height, 0)
    const images = page.images.map(({ width, height: rows, format, data }, index) => {
      const entries = `/Type/XObject/Subtype/Image/Width ${width}/Height ${rows}/Filter/FlateDecode${format}`
      return `/I${index} ${add(...stream(entries, data))}`
    })
    const drawing = [`${numbers(scale, 0, 0, scale, MARGIN, MARGIN)} cm`, ...drawingOf(page, height, characters)]
    const contents = add(...stream('', [drawing.join('\n')]))
    const box = numbers(0, 0, paperWidth, height * scale + 2 * MARGIN)
    return add(
      `<</Type/Page/Parent 2 0 R/MediaBox[${box}]/Resources<</Font<</F ${font}>>/XObject<<${images.join('')}>>>>/Contents ${contents}>>`,
    )
  })
  tree.push(`<</Type/Pages/Count ${kids.length}/Kids[${kids.join(' ')}]>>`)
  return fileOf(objects)
}
