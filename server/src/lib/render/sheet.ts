// A picture in memory, its limits, and how several are laid out on one sheet.
import type { Point, Size } from '@chart-viewer/core'

export const MAX_SIDE = 4096
export const MAX_PIXELS = 50_000_000

/** Opaque RGBA. */
export interface Sheet extends Size {
  pixels: Uint8Array
}

export function checkPixels({ width, height }: Size): void {
  if (width * height > MAX_PIXELS) throw new Error('a page is larger than 50 megapixels')
}

export const blankSheet = ({ width, height }: Size): Sheet => ({
  width,
  height,
  pixels: new Uint8Array(4 * width * height).fill(255),
})

/** A canvas would keep several copies of every part that is drawn on it. */
export function paste(sheet: Sheet, { width, height, pixels }: Sheet, { x, y }: Point): void {
  for (let row = 0; row < height; row++) {
    sheet.pixels.set(pixels.subarray(4 * width * row, 4 * width * (row + 1)), 4 * (sheet.width * (y + row) + x))
  }
}

/** Pixels lie outside the JavaScript heap, which feels no pressure to free them. */
export const releasePixels = (): void => void globalThis.gc?.()

export const shrunk = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(1, Math.floor(width * scale)),
  height: Math.max(1, Math.floor(height * scale)),
})

export interface Grid {
  columns: number
  rows: number
  /** At most 1: how far the cells must shrink for the sheet to keep within its limit. */
  scale: number
  cell: Size
}

/** The squarest grid of `count` cells, with `margin` pixels of height kept for other things. */
export function gridFor(count: number, cell: Size, margin = 0): Grid {
  const grids = Array.from({ length: count }, (_, index) => {
    const columns = index + 1
    const rows = Math.ceil(count / columns)
    return {
      columns,
      rows,
      scale: Math.min(MAX_SIDE / (columns * cell.width), (MAX_SIDE - margin) / (rows * cell.height)),
    }
  })
  const best = grids.reduce((squarest, grid) => (grid.scale > squarest.scale ? grid : squarest))
  const scale = Math.min(1, best.scale)
  return { ...best, scale, cell: shrunk(cell, scale) }
}
