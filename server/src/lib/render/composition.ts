// Stacks layers into frames, and lays the frames on one sheet with their captions, legend and credit.
import type { Point, Size } from '@chart-viewer/core'
import type { SKRSContext2D } from '@napi-rs/canvas'

import type { Composition, Frame, Legend } from './job'
import { blankPaper, finish } from './paper'
import { drawLayers, rasterSize } from './raster'
import { gridFor, paste, type Sheet } from './sheet'

const TEXT_ROW = 44
const BORDER = 1
const INSET = 12
const SWATCH_WIDTH = 112
const MIN_WIDTH = 600

/** The size that all the layers share. */
async function layerSize(frames: Frame[]): Promise<Size> {
  const [size, ...others] = await Promise.all([...new Set(frames.flatMap(({ layers }) => layers))].map(rasterSize))
  if (others.every(({ width, height }) => width === size!.width && height === size!.height)) return size!
  throw new Error('its layers differ in size')
}

function write(paper: SKRSContext2D, text: string, size: number, left: number, top: number, width: number): void {
  paper.fillStyle = 'black'
  paper.font = `${size}px sans-serif`
  paper.textBaseline = 'middle'
  paper.fillText(text, left + INSET, top + TEXT_ROW / 2, width - 2 * INSET)
}

function drawLegend(paper: SKRSContext2D, { title, swatches }: Legend, top: number): void {
  const { width } = paper.canvas
  write(paper, title, 22, 0, top, width)
  paper.strokeStyle = 'gray'
  const step = Math.min(SWATCH_WIDTH, Math.floor((width - 2 * INSET) / swatches.length))
  for (const [index, { colour, label }] of swatches.entries()) {
    const box = [INSET + index * step, top + TEXT_ROW, step, TEXT_ROW] as const
    paper.fillStyle = colour
    paper.fillRect(...box)
    paper.strokeRect(...box)
    write(paper, label, 22, index * step, top + 2 * TEXT_ROW, step + INSET)
  }
}

export async function drawComposition({ title, frames, legend, credit }: Composition): Promise<Sheet> {
  const legendHeight = !legend ? 0 : legend.swatches.length > 0 ? 3 * TEXT_ROW : TEXT_ROW
  const wordsHeight = 2 * TEXT_ROW + legendHeight
  const { width, height } = await layerSize(frames)
  const framed = { width: width + 2 * BORDER, height: height + 2 * BORDER }
  const { columns, rows, cell } = gridFor(frames.length, framed, wordsHeight + frames.length * TEXT_ROW)
  const gridHeight = rows * (cell.height + TEXT_ROW)
  const paper = blankPaper({ width: Math.max(MIN_WIDTH, columns * cell.width), height: gridHeight + wordsHeight })
  const cornerOf = (index: number): Point => ({
    x: (index % columns) * cell.width,
    y: 2 * TEXT_ROW + Math.floor(index / columns) * (cell.height + TEXT_ROW),
  })

  write(paper, title, 30, 0, 0, paper.canvas.width)
  for (const [index, { caption }] of frames.entries()) {
    const { x, y } = cornerOf(index)
    write(paper, caption, 28, x, y - TEXT_ROW, cell.width)
    paper.fillStyle = 'gray'
    paper.fillRect(x, y, cell.width, cell.height)
  }
  if (legend) drawLegend(paper, legend, TEXT_ROW + gridHeight)
  write(paper, credit, 18, 0, TEXT_ROW + gridHeight + legendHeight, paper.canvas.width)

  const sheet = finish(paper)
  const map = { width: cell.width - 2 * BORDER, height: cell.height - 2 * BORDER }
  for (const [index, { layers }] of frames.entries()) {
    const { x, y } = cornerOf(index)
    paste(sheet, await drawLayers(layers, map), { x: x + BORDER, y: y + BORDER })
  }
  return sheet
}
