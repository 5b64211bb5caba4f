// Where the panels lie on each kind of page. Written in pixels of the page, and handed out in 0 to 1.
import type { Box, Size } from '../frames'

/**
 * `measured` on a real sheet of this chart; `reported` by someone who measured one
 * (bousai-wx-lab/weather-chart-analysis-master); `inferred` from a sister sheet.
 */
export type LayoutEvidence = 'measured' | 'reported' | 'inferred'

export interface Layout {
  page: Size
  evidence: LayoutEvidence
  /** In reading order. A box takes in the caption under its map, since that holds the valid time. */
  boxes: Box[]
  /** For each box, a 4:3 part of it around Japan. */
  tileBoxes: Box[]
}

type Edges = [left: number, top: number, right: number, bottom: number]
interface Measures {
  size: [width: number, height: number]
  /** Of the first panel. */
  box: Edges
  tile: Edges
  /** How far each column and row lies from the first. */
  columns?: number[]
  rows?: number[]
}

function layout(evidence: LayoutEvidence, { size, box, tile, columns = [0], rows = [0] }: Measures): Layout {
  const [width, height] = size
  const repeat = ([left, top, right, bottom]: Edges): Box[] =>
    rows.flatMap((down) =>
      columns.map((across) => ({
        left: (left + across) / width,
        top: (top + down) / height,
        right: (right + across) / width,
        bottom: (bottom + down) / height,
      })),
    )
  return { page: { width, height }, evidence, boxes: repeat(box), tileBoxes: repeat(tile) }
}

export const inferredFrom = (sister: Layout): Layout => ({ ...sister, evidence: 'inferred' })

const lowLevelMaps = layout('measured', {
  size: [1000, 734],
  box: [26, 22, 499, 496],
  tile: [30, 84, 494, 432],
  columns: [0, 474],
})
const lowLevelTable = layout('measured', { size: [1000, 734], box: [286, 497, 973, 710], tile: [290, 500, 566, 707] })

export const LAYOUTS = {
  nearJapan: layout('measured', { size: [600, 581], box: [0, 0, 600, 581], tile: [8, 70, 588, 505] }),
  asiaSurface: layout('measured', { size: [3309, 2339], box: [88, 76, 3220, 2261], tile: [900, 480, 2300, 1530] }),
  pacificUpper: layout('reported', { size: [2048, 1760], box: [102, 185, 2026, 1740], tile: [520, 750, 1520, 1500] }),
  hemisphere: layout('reported', { size: [2048, 1763], box: [102, 90, 2026, 1669], tile: [220, 918, 1220, 1668] }),
  asiaUpper: layout('measured', {
    size: [2016, 2946],
    box: [44, 109, 1970, 1468],
    tile: [720, 350, 1760, 1130],
    rows: [0, 1394],
  }),
  sections: layout('reported', {
    size: [2048, 2789],
    box: [30, 90, 2018, 1435],
    tile: [204, 200, 1844, 1430],
    rows: [0, 1345],
  }),
  farEastFour: layout('measured', {
    size: [2544, 2016],
    box: [106, 14, 1299, 980],
    tile: [380, 182, 1260, 842],
    columns: [0, 1213],
    rows: [0, 968],
  }),
  farEastTwo: layout('reported', {
    size: [2048, 3101],
    box: [165, 23, 2000, 1510],
    tile: [586, 281, 1938, 1295],
    rows: [0, 1490],
  }),
  asiaModel: layout('reported', {
    size: [2048, 2605],
    box: [103, 132, 1943, 1300],
    tile: [956, 470, 1836, 1130],
    rows: [0, 1256],
  }),
  japanFour: layout('measured', {
    size: [2016, 2316],
    box: [15, 109, 1005, 1142],
    tile: [22, 230, 998, 962],
    columns: [0, 992],
    rows: [0, 1070],
  }),
  domesticSigwx: layout('measured', { size: [1525, 1130], box: [45, 40, 1479, 1089], tile: [346, 60, 1478, 909] }),
  airwaySections: layout('measured', {
    size: [2048, 2545],
    box: [36, 128, 2005, 1306],
    tile: [280, 138, 1824, 1296],
    rows: [0, 1203],
  }),
  lowLevel: {
    ...lowLevelMaps,
    boxes: [...lowLevelMaps.boxes, ...lowLevelTable.boxes],
    tileBoxes: [...lowLevelMaps.tileBoxes, ...lowLevelTable.tileBoxes],
  },
  lowLevelSeries: layout('measured', {
    size: [1000, 734],
    box: [27, 23, 341, 657],
    tile: [30, 60, 338, 291],
    columns: [0, 315, 630],
  }),
  // The server sets Part 2 under Part 1.
  aerodrome: layout('measured', {
    size: [1200, 1560],
    box: [0, 0, 1200, 780],
    tile: [40, 8, 776, 560],
    rows: [0, 780],
  }),
  airAnalysisSection: layout('measured', { size: [1000, 580], box: [0, 0, 1000, 580], tile: [12, 0, 784, 579] }),
  ashfall: layout('measured', {
    size: [1653, 2337],
    box: [90, 456, 579, 1289],
    tile: [99, 552, 571, 906],
    columns: [0, 494, 989],
    rows: [0, 889],
  }),
} satisfies Record<string, Layout>
