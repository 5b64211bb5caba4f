// Flattens a job on a canvas: a browser's view capture has only the screen's pixels.
import { inkColors } from '@/constants/ink'
import { pathOf, type Line } from './geometry'
import type { Scene, ScenePicture } from '@/lib/viewer/scene'

import { blankPaper, decodePicture, drawCaption, layOutCaption, type Paper } from './canvas'
import type { Captured, CaptureJob } from './captureJob'

async function drawPicture(
  paper: Paper,
  picture: ScenePicture | NonNullable<Scene['layer']>,
  alpha: number,
): Promise<void> {
  const bitmap = await decodePicture(picture.localUri)
  paper.save()
  paper.globalAlpha = alpha
  if ('placement' in picture) {
    const { crop, scale, radians, shift } = picture.placement
    paper.translate(shift.x, shift.y)
    paper.rotate(radians)
    paper.scale(scale, scale)
    paper.beginPath()
    paper.rect(crop.left, crop.top, crop.right - crop.left, crop.bottom - crop.top)
    paper.clip()
  }
  paper.drawImage(bitmap, 0, 0, picture.width, picture.height)
  paper.restore()
  bitmap.close()
}

async function drawScene(paper: Paper, { base, layer, opacity, swapped }: Scene): Promise<void> {
  await drawPicture(paper, layer && swapped ? layer : base, 1)
  if (layer) await drawPicture(paper, swapped ? base : layer, opacity / 100)
}

function drawInk(paper: Paper, lines: Line[]): void {
  paper.lineCap = 'round'
  paper.lineJoin = 'round'
  for (const line of lines) {
    paper.strokeStyle = inkColors[line.color]
    paper.lineWidth = line.width
    paper.stroke(new Path2D(pathOf(line)))
  }
}

const toPng = async ({ canvas }: Paper): Promise<Uint8Array> =>
  new Uint8Array(await (await canvas.convertToBlob({ type: 'image/png' })).arrayBuffer())

export async function capture({ scene, lines = [], caption = [], thumbWidth }: CaptureJob): Promise<Captured> {
  const { width, height } = scene.base
  const layout = layOutCaption(caption, width)
  const paper = blankPaper({ width, height: height + layout.height })
  await drawScene(paper, scene)
  drawInk(paper, lines)
  drawCaption(paper, layout, height)
  const picture = await toPng(paper)
  if (!thumbWidth) return { picture }
  const small = blankPaper({ width: thumbWidth, height: Math.round((thumbWidth * height) / width) })
  small.drawImage(paper.canvas, 0, 0, small.canvas.width, small.canvas.height)
  return { picture, thumb: await toPng(small) }
}
