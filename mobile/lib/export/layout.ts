// Lays a figure out: as a PNG, or on A4 pages turned to suit its chart.
import { inPlace } from '@chart-viewer/core'

import { inkColors } from '@/constants/ink'
import { A4 } from '@/constants/paper'
import { capture } from '@/lib/ink/capture'
import { layOutCaption, placedRows, withRows, type Paragraph } from '@/lib/ink/captureJob'
import { files } from '@/lib/platform/files'
import { stackOf } from '@/lib/reports/scene'
import type { Scene } from '@/lib/viewer/scene'

import type { Figure } from './figure'
import { imageFromJpeg, imageFromPng, type PdfPage } from './pdfFile'

/** Keeps a PNG to a size that a phone can draw and a reader can open. */
const ROWS_IN_PNG = 70

/** One picture, and further ones only for the rest of a very long note. */
export async function pngsOf({ scene, lines, caption }: Figure): Promise<Uint8Array[]> {
  const { width } = scene.base
  const type = layOutCaption(caption, width, Math.max(12, Math.round(width / 72)))
  const pngs: Uint8Array[] = []
  for (const rows = [...type.rows]; rows.length > 0;) {
    const part = withRows(type, rows.splice(0, ROWS_IN_PNG))
    pngs.push(await capture(pngs.length === 0 ? { scene, lines, caption: part } : { caption: part }))
  }
  return pngs
}

// In points.
const MARGIN = 24
const TYPE_SIZE = 8
/** For each point. */
const CAPTION_PIXELS = 3
/** The chart makes room for this many rows, which holds any caption. The rest of a note runs on to further pages. */
const ROWS_BY_CHART = 14

type Pictures = NonNullable<PdfPage['chart']>['pictures']

async function picturesOf(scene: Scene): Promise<Pictures> {
  const pictures: Pictures = []
  for (const { picture, placement, opacity } of stackOf(scene)) {
    const image = imageFromPng(await files.read(picture.localUri))
    if (!image) {
      const flat = imageFromJpeg(await capture({ scene, format: 'jpg' }))
      return [{ image: flat, size: scene.base, placement: inPlace(scene.base), opacity: 1 }]
    }
    pictures.push({ image, size: picture, placement, opacity })
  }
  return pictures
}

export async function pagesOf({ scene, lines, caption }: Figure): Promise<PdfPage[]> {
  const { width, height } = scene.base
  const paper = width > height ? { width: A4.long, height: A4.short } : { width: A4.short, height: A4.long }
  const [across, foot] = [paper.width - 2 * MARGIN, paper.height - MARGIN]
  const type = layOutCaption(caption, (across + 2 * TYPE_SIZE) * CAPTION_PIXELS, TYPE_SIZE * CAPTION_PIXELS)
  const heightOf = (rows: Paragraph[]): number => withRows(type, rows).height / CAPTION_PIXELS
  const scale = Math.min(across / width, (foot - MARGIN - heightOf(type.rows.slice(0, ROWS_BY_CHART))) / height)
  const at = { x: (paper.width - width * scale) / 2, y: MARGIN, scale }
  const chart = {
    width,
    height,
    at,
    lines: lines.map((line) => ({ ...line, color: inkColors[line.color] })),
    pictures: await picturesOf(scene),
  }

  const pages: PdfPage[] = []
  for (const rows = [...type.rows]; rows.length > 0;) {
    const isFirst = pages.length === 0
    const y = MARGIN + (isFirst ? height * scale : 0)
    const room = Math.floor(((foot - y - heightOf([])) * CAPTION_PIXELS) / type.lineHeight + 0.01)
    const part = withRows(type, rows.splice(0, room))
    const image = imageFromJpeg(await capture({ caption: part, format: 'jpg' }))
    const placed = {
      ...part,
      rows: placedRows(part),
      image,
      at: { x: MARGIN - TYPE_SIZE, y, scale: 1 / CAPTION_PIXELS },
    }
    pages.push({ paper, chart: isFirst ? chart : undefined, caption: placed })
  }
  return pages
}
