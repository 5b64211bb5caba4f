// Where the panels lie on a page. Measures are written in pixels of the page, and boxes are handed out in 0 to 1.
import type { Box, MapFrame, Point, Size } from '../frames'

/** `measured` on a real sheet of this chart, or `inferred` from a sister sheet. */
export type LayoutEvidence = 'measured' | 'inferred'

export interface Layout {
  page: Size
  evidence: LayoutEvidence
  /** In reading order. A box takes in the caption under its map, since that holds the valid time. */
  boxes: Box[]
  /** For each box, a 4:3 part of it around Japan. */
  tileBoxes: Box[]
  /** For each box, its map's frame, in pixels. Empty for a page of tables or sections. */
  frames: MapFrame[]
  /** Its maps are black lines on white, so the app tints their land. */
  isBlackAndWhite: boolean
}

type Edges = [left: number, top: number, right: number, bottom: number]
export interface Projection {
  pole: [x: number, y: number]
  radius: number
  meridian: number
  stretch?: number
}
interface Measures {
  size: [width: number, height: number]
  /** Of the first panel. */
  box: Edges
  tile: Edges
  map?: Projection & { border: Edges }
  isBlackAndWhite?: boolean
  /** How far each column and row lies from the first. */
  columns?: number[]
  rows?: number[]
}

export function layout(evidence: LayoutEvidence, measures: Measures): Layout {
  const { size, box, tile, map, isBlackAndWhite = false, columns = [0], rows = [0] } = measures
  const page = { width: size[0], height: size[1] }
  const offsets = rows.flatMap((y) => columns.map((x) => ({ x, y })))
  const moved = (
    [left, top, right, bottom]: Edges,
    { x, y }: Point,
    { width, height } = { width: 1, height: 1 },
  ): Box => ({
    left: (left + x) / width,
    top: (top + y) / height,
    right: (right + x) / width,
    bottom: (bottom + y) / height,
  })
  const frames =
    map &&
    offsets.map((offset) => ({
      page,
      pole: { x: map.pole[0] + offset.x, y: map.pole[1] + offset.y },
      radius: map.radius,
      meridian: map.meridian,
      stretch: map.stretch ?? 1,
      box: moved(map.border, offset),
    }))
  return {
    page,
    evidence,
    boxes: offsets.map((offset) => moved(box, offset, page)),
    tileBoxes: offsets.map((offset) => moved(tile, offset, page)),
    frames: frames ?? [],
    isBlackAndWhite,
  }
}
