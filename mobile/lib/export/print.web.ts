// Makes a PDF in the page itself: a browser's printer gives no file.
import type { ExportPage } from './page'
import { pdfFile, type PdfPage } from './pdfFile'
import { imageFromPng, RGB_FORMAT, type PdfImage } from './pdfImage'

import { blankPaper, decodePicture, drawCaption, layOutCaption, type Paper } from '@/lib/ink/canvas'
import { captionMetrics } from '@/lib/ink/captureJob'
import { files } from '@/lib/platform/files'

async function imageFromPaper(paper: Paper): Promise<PdfImage> {
  const { data: rgba, width, height } = paper.getImageData(0, 0, paper.canvas.width, paper.canvas.height)
  const rgb = new Uint8Array(3 * width * height)
  for (let from = 0, to = 0; from < rgba.length; from += 4, to += 3) {
    rgb[to] = rgba[from]!
    rgb[to + 1] = rgba[from + 1]!
    rgb[to + 2] = rgba[from + 2]!
  }
  const deflated = new Response(new Blob([rgb]).stream().pipeThrough(new CompressionStream('deflate')))
  return { width, height, format: RGB_FORMAT, data: [new Uint8Array(await deflated.arrayBuffer())] }
}

async function decodedImage(path: string): Promise<PdfImage> {
  const bitmap = await decodePicture(path)
  const paper = blankPaper(bitmap)
  paper.drawImage(bitmap, 0, 0)
  bitmap.close()
  return imageFromPaper(paper)
}

// The caption is drawn by the browser, whose fonts have every script and emoji.
async function pdfPage({ picture, caption }: ExportPage): Promise<PdfPage> {
  const chart = imageFromPng(await files.read(picture.localUri)) ?? (await decodedImage(picture.localUri))
  const layout = layOutCaption(caption, chart.width)
  const strip = blankPaper(layout)
  drawCaption(strip, layout, 0)
  const { fontSize: size, margin: left } = captionMetrics(chart.width)
  return {
    images: [chart, await imageFromPaper(strip)],
    texts: layout.rows.map(({ text, baseline, width }) => ({
      text,
      left,
      baseline: chart.height + baseline,
      width,
      size,
    })),
  }
}

export const printPdf = async (pages: ExportPage[]): Promise<Uint8Array> =>
  pdfFile(await Promise.all(pages.map(pdfPage)))
