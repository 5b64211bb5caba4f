// Flattens a job on a canvas: a browser's view capture has only the screen's pixels.
import { CAPTION_COLOR, inkColors } from '@/constants/ink'
import { colors } from '@/constants/theme'
import { encodeCanvas } from '@/lib/platform/canvas.web'
import { files } from '@/lib/platform/files'
import { stackOf, type Stacked } from '@/lib/reports/scene'

import { JPEG_QUALITY, placedRows, sizeOfJob, type Caption, type CaptureJob } from './captureJob'
import { pathOf, type InkLine } from './lines'

type Paper = OffscreenCanvasRenderingContext2D

async function drawPicture(paper: Paper, { picture, placement, opacity }: Stacked): Promise<void> {
  const bitmap = await createImageBitmap(new Blob([(await files.read(picture.localUri)) as Uint8Array<ArrayBuffer>]))
  const { crop, scale, radians, shift } = placement
  paper.save()
  paper.globalAlpha = opacity
  paper.translate(shift.x, shift.y)
  paper.rotate(radians)
  paper.scale(scale, scale)
  paper.beginPath()
  paper.rect(crop.left, crop.top, crop.right - crop.left, crop.bottom - crop.top)
  paper.clip()
  paper.drawImage(bitmap, 0, 0, picture.width, picture.height)
  paper.restore()
  bitmap.close()
}

function drawInk(paper: Paper, lines: InkLine[]): void {
  paper.lineCap = 'round'
  paper.lineJoin = 'round'
  for (const line of lines) {
    paper.strokeStyle = inkColors[line.color]
    paper.lineWidth = line.width
    paper.stroke(new Path2D(pathOf(line)))
  }
}

function drawCaption(paper: Paper, caption: Caption): void {
  const { width, height, fontSize } = caption
  const top = paper.canvas.height - height
  paper.fillStyle = CAPTION_COLOR
  for (const { text, isStrong, x, y } of placedRows(caption)) {
    paper.font = `${isStrong ? 'bold ' : ''}${fontSize}px sans-serif`
    paper.fillText(text, x, top + y, width - 2 * fontSize)
  }
}

export async function capture(job: CaptureJob): Promise<Uint8Array> {
  const { scene, lines = [], caption, format = 'png' } = job
  const { width, height } = sizeOfJob(job)
  // It is read back once and never shown, so it is kept off the graphics card.
  const paper = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })
  if (!paper) throw new Error('The browser has no room for a canvas')
  paper.fillStyle = colors.paper
  paper.fillRect(0, 0, width, height)
  paper.imageSmoothingQuality = 'high'
  for (const stacked of scene ? stackOf(scene) : []) await drawPicture(paper, stacked)
  drawInk(paper, lines)
  if (caption) drawCaption(paper, caption)
  return encodeCanvas(paper.canvas, { type: format === 'png' ? 'image/png' : 'image/jpeg', quality: JPEG_QUALITY })
}
