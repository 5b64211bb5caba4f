// Stacks layers into frames, and lays the frames on one sheet with their captions, legend and credit.
import { createCanvas, ImageData, type Canvas, type SKRSContext2D } from '@napi-rs/canvas'

import type { Composition, Frame, Legend } from './job'
import { openRaster, toRgba } from './raster'
import { blankPaper, finish, gridFor, type Sheet } from './sheet'

const LINE = 44
const INSET = 12
const SWATCH_WIDTH = 112
const MIN_WIDTH = 600

async function decodeLayer(file: Uint8Array): Promise<Canvas> {
  const { width, height, pixels } = await toRgba(await openRaster(file))
  const canvas = createCanvas(width, height)
  canvas.getContext('2d').putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0)
  return canvas
}

/** The base map and borders are the same files in every frame, so each file is decoded once. */
async function decodeLayers(frames: Frame[]): Promise<Canvas[][]> {
  const files = new Set(frames.flatMap(({ layers }) => layers))
  const decoded = new Map([...files].map((file) => [file, decodeLayer(file)]))
  return Promise.all(frames.map(({ layers }) => Promise.all(layers.map((file) => decoded.get(file)!))))
}

function write(paper: SKRSContext2D, text: string, size: number, left: number, top: number, width: number): void {
  paper.fillStyle = 'black'
  paper.font = `${size}px sans-serif`
  paper.textBaseline = 'middle'
  paper.fillText(text, left + INSET, top + LINE / 2, width - 2 * INSET)
}

function drawLegend(paper: SKRSContext2D, { title, swatches }: Legend, top: number): void {
  const { width } = paper.canvas
  write(paper, title, 22, 0, top, width)
  const step = Math.min(SWATCH_WIDTH, Math.floor((width - 2 * INSET) / swatches.length))
  for (const [index, { colour, label }] of swatches.entries()) {
    const box = [INSET + index * step, top + LINE, step, LINE] as const
    paper.fillStyle = colour
    paper.fillRect(...box)
    paper.strokeRect(...box)
    write(paper, label, 22, index * step, top + 2 * LINE, step + INSET)
  }
}

export async function drawComposition({ title, frames, legend, credit }: Composition): Promise<Sheet> {
  const stacks = await decodeLayers(frames)
  const { width, height } = stacks[0]![0]!
  if (stacks.flat().some((layer) => layer.width !== width || layer.height !== height)) {
    throw new Error('its layers differ in size')
  }
  const legendHeight = !legend ? 0 : legend.swatches.length > 0 ? 3 * LINE : LINE
  const wordsHeight = 2 * LINE + legendHeight
  const { columns, rows, scale } = gridFor(frames.length, { width, height }, wordsHeight + frames.length * LINE)
  const map = { width: Math.floor(width * scale), height: Math.floor(height * scale) }
  const gridHeight = rows * (map.height + LINE)
  const paper = blankPaper({ width: Math.max(MIN_WIDTH, columns * map.width), height: gridHeight + wordsHeight })
  paper.strokeStyle = 'gray'

  write(paper, title, 30, 0, 0, paper.canvas.width)
  for (const [index, { caption }] of frames.entries()) {
    const left = (index % columns) * map.width
    const top = LINE + Math.floor(index / columns) * (map.height + LINE)
    const box = [left, top + LINE, map.width, map.height] as const
    write(paper, caption, 28, left, top, map.width)
    for (const layer of stacks[index]!) paper.drawImage(layer, ...box)
    paper.strokeRect(...box)
  }
  if (legend) drawLegend(paper, legend, LINE + gridHeight)
  write(paper, credit, 18, 0, LINE + gridHeight + legendHeight, paper.canvas.width)
  return finish(paper)
}
