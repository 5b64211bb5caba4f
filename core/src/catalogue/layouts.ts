// Where the panels lie on each kind of page. Written in pixels of the page, and handed out in 0 to 1.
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
}

type Edges = [left: number, top: number, right: number, bottom: number]
interface Measures {
  size: [width: number, height: number]
  /** Of the first panel. */
  box: Edges
  tile: Edges
  map?: { border: Edges; pole: [x: number, y: number]; radius: number; meridian: number }
  /** How far each column and row lies from the first. */
  columns?: number[]
  rows?: number[]
}

function layout(evidence: LayoutEvidence, { size, box, tile, map, columns = [0], rows = [0] }: Measures): Layout {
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
      box: moved(map.border, offset),
    }))
  return {
    page,
    evidence,
    boxes: offsets.map((offset) => moved(box, offset, page)),
    tileBoxes: offsets.map((offset) => moved(tile, offset, page)),
    frames: frames ?? [],
  }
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
  nearJapan: layout('measured', {
    size: [600, 581],
    box: [0, 0, 600, 581],
    tile: [8, 70, 588, 505],
    map: { border: [0, 0, 600, 581], pole: [342.5, -287.5], radius: 1098, meridian: 140 },
  }),
  asiaSurface: layout('measured', {
    size: [3309, 2339],
    box: [88, 76, 3220, 2261],
    tile: [900, 480, 2300, 1530],
    map: { border: [88, 76, 3220, 2261], pole: [1659.3, -163], radius: 2390.1, meridian: 140 },
  }),
  pacificUpper: layout('measured', {
    size: [2048, 1760],
    box: [102, 185, 2026, 1740],
    tile: [520, 750, 1520, 1500],
    map: { border: [102, 185, 2026, 1740], pole: [1070.5, 296.2], radius: 1633.9, meridian: 141 },
  }),
  hemisphere: layout('measured', { size: [2048, 1763], box: [92, 80, 2036, 1734], tile: [220, 918, 1220, 1668] }),
  asiaUpper: layout('measured', {
    size: [2016, 2946],
    box: [44, 109, 1970, 1468],
    tile: [720, 350, 1760, 1130],
    map: { border: [54, 119, 1960, 1419], pole: [1355, -357.3], radius: 2177.1, meridian: 140 },
    rows: [0, 1393.7],
  }),
  sections: layout('measured', {
    size: [2048, 2789],
    box: [30, 90, 2018, 1435],
    tile: [204, 200, 1844, 1430],
    rows: [0, 1345],
  }),
  farEastFour: layout('measured', {
    size: [2544, 2016],
    box: [106, 14, 1299, 980],
    tile: [380, 182, 1260, 842],
    map: { border: [117, 24, 1290, 930], pole: [912.4, -536.1], radius: 2035, meridian: 140 },
    columns: [0, 1212.5],
    rows: [0, 968.6],
  }),
  farEastTwo: layout('measured', {
    size: [2048, 3101],
    box: [165, 23, 2000, 1510],
    tile: [586, 281, 1938, 1295],
    map: { border: [180, 38, 1985, 1431], pole: [1403.3, -824.6], radius: 3130.3, meridian: 140 },
    rows: [0, 1490],
  }),
  asiaModel: layout('measured', {
    size: [2048, 2605],
    box: [103, 132, 1943, 1332],
    tile: [956, 470, 1836, 1130],
    map: { border: [118, 147, 1928, 1211], pole: [921.5, 147], radius: 1585.2, meridian: 100 },
    rows: [0, 1256.2],
  }),
  japanFour: layout('measured', {
    size: [2016, 2316],
    box: [15, 109, 1005, 1142],
    tile: [22, 230, 998, 962],
    map: { border: [22, 119, 999, 1096], pole: [731.5, -725.1], radius: 2530.4, meridian: 140 },
    columns: [0, 992],
    rows: [0, 1071],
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
