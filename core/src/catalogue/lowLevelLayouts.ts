// The pages of the low-level significant weather charts, on which each region or prefecture has its own map.
import { layout, type Layout, type LayoutEvidence, type Projection } from './layout'

const LOW_LEVEL_PAGE: [number, number] = [1000, 734]

/** Two maps over a table. */
function singleTime(evidence: LayoutEvidence, projection?: Projection): Layout {
  const maps = layout(evidence, {
    size: LOW_LEVEL_PAGE,
    box: [26, 22, 499, 496],
    tile: [30, 84, 494, 432],
    map: projection && { ...projection, border: [29, 26, 497, 494] },
    columns: [0, 474],
  })
  const table = layout(evidence, { size: LOW_LEVEL_PAGE, box: [286, 497, 973, 710], tile: [290, 500, 566, 707] })
  return { ...maps, boxes: [...maps.boxes, ...table.boxes], tileBoxes: [...maps.tileBoxes, ...table.tileBoxes] }
}

/** Each panel is a column of two maps, and its frame is the upper one's. */
const timeSeries = (evidence: LayoutEvidence, projection?: Projection): Layout =>
  layout(evidence, {
    size: LOW_LEVEL_PAGE,
    box: [27, 23, 341, 657],
    tile: [30, 60, 338, 291],
    map: projection && { ...projection, border: [29, 26, 341, 338] },
    columns: [0, 315, 630],
  })

const prefecture = (evidence: LayoutEvidence, projection?: Projection): Layout =>
  layout(evidence, {
    size: [1000, 600],
    box: [0, 100, 250, 350],
    tile: [1, 164, 249, 350],
    map: projection && { ...projection, border: [0, 100, 250, 350] },
    columns: [0, 250, 500, 750],
    rows: [0, 250],
  })

// A region's single times show the same area as its time series, 1.503 times as large.
const TOHOKU: Projection = { pole: [269.6, -2682.6], radius: 6082, meridian: 140 }
const EAST: Projection = { pole: [338.3, -2879.9], radius: 6082, meridian: 140 }
const WEST: Projection = { pole: [305.1, -3039.6], radius: 6086, meridian: 133 }

const FRAMED: Record<string, Layout> = {
  FBSN: singleTime('inferred', TOHOKU),
  FBSN39: timeSeries('measured', { pole: [189.2, -1775.6], radius: 4046.4, meridian: 140 }),
  FBTK: singleTime('inferred', EAST),
  FBTK06: singleTime('measured', EAST),
  FBTK39: timeSeries('inferred', { pole: [235, -1906.9], radius: 4046.6, meridian: 140 }),
  FBOS: singleTime('inferred', WEST),
  FBOS39: timeSeries('measured', { pole: [212.9, -2013.2], radius: 4049, meridian: 133 }),
}
const UNFRAMED = { singleTime: singleTime('inferred'), timeSeries: timeSeries('inferred') }

/** By the two halves of the chart's code, such as `FBSN` and `39`. */
export const regionalLayout = (prefix: string, suffix: string): Layout =>
  FRAMED[prefix + suffix] ?? (suffix === '39' ? UNFRAMED.timeSeries : (FRAMED[prefix] ?? UNFRAMED.singleTime))

const MIYAGI = prefecture('measured', { pole: [148.6, -6298.3], radius: 13480.9, meridian: 141.38 })
const OTHER_PREFECTURE = prefecture('inferred')

/** By the agency's figure number. */
export const prefectureLayout = (figure: number): Layout => (figure === 204 ? MIYAGI : OTHER_PREFECTURE)
