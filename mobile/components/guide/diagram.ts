// A chart's diagram as three paths and a caption, on a square of 100 units. Worked out once for each chart.
import type { Box, ChartDef, Element, Panel, Point } from '@chart-viewer/core'

/** Polylines in a unit square. The accent is the feature that tells the panel from others. */
type Motif = { lines: number[][]; accent: number[][] }

const curve = (level: number, swing: number, phase = 0): number[] =>
  Array.from({ length: 13 }, (_, step) => [step / 12, level + swing * Math.sin(phase + step * 0.4)]).flat()
const ring = (x: number, y: number, size: number): number[] =>
  Array.from({ length: 21 }, (_, step) => [
    x + size * Math.cos(step * 0.3142),
    y + size * Math.sin(step * 0.3142),
  ]).flat()
const hatch = (from: number, top: number, bottom: number): number[][] =>
  [0, 1, 2, 3].map((step) => [from + step * 0.13, top, from + step * 0.13, bottom])
const rules = (...levels: number[]): number[][] => levels.map((y) => [0.12, y, 0.88, y])
const dots = (...points: [number, number][]): number[][] => points.map(([x, y]) => [x, y, x + 0.02, y])

const TROUGH = [curve(0.22, 0.14), curve(0.62, 0.14)]
const MOTIFS = {
  fronts: {
    lines: [ring(0.55, 0.4, 0.14), ring(0.55, 0.4, 0.32)],
    accent: [[0.15, 0.9, 0.42, 0.72, 0.55, 0.4, 0.9, 0.68]],
  },
  nearFronts: {
    lines: [ring(0.36, 0.32, 0.2), [0.3, 0.92, 0.62, 0.8, 0.78, 0.58, 0.82, 0.25]],
    accent: [[0.08, 0.75, 0.3, 0.58, 0.36, 0.32, 0.68, 0.45]],
  },
  heights: { lines: TROUGH, accent: [] },
  jet: { lines: TROUGH, accent: [curve(0.42, 0.14)] },
  moist: {
    lines: [curve(0.22, 0.14)],
    accent: dots([0.25, 0.72], [0.45, 0.72], [0.65, 0.72], [0.55, 0.5], [0.75, 0.5]),
  },
  vorticity: { lines: [curve(0.62, 0.18)], accent: hatch(0.2, 0.18, 0.55) },
  ascent: { lines: [[0, 0.6, 1, 0.15]], accent: hatch(0.45, 0.55, 0.88) },
  pressure: { lines: [ring(0.45, 0.5, 0.32)], accent: [ring(0.45, 0.5, 0.1)] },
  thetaE: { lines: [curve(0.35, -0.12), curve(0.85, -0.12)], accent: [curve(0.6, -0.12)] },
  section: {
    lines: [
      [0, 0.9, 1, 0.62],
      [0, 0.2, 1, 0.14],
    ],
    accent: [ring(0.45, 0.45, 0.17)],
  },
  waves: {
    lines: [0.25, 0.78].map((y) => [0, y, 0.2, y - 0.12, 0.4, y, 0.6, y - 0.12, 0.8, y, 1, y - 0.12]),
    accent: [[0.25, 0.46, 0.75, 0.46, 0.62, 0.36]],
  },
  mean: { lines: [ring(0.5, 0.5, 0.38), ring(0.5, 0.5, 0.2)], accent: dots([0.49, 0.5]) },
  series: { lines: [[0.1, 0.1, 0.1, 0.88, 0.92, 0.88]], accent: [[0.1, 0.6, 0.35, 0.35, 0.6, 0.65, 0.9, 0.25]] },
  hazard: { lines: [curve(0.8, 0.06)], accent: [[0.2, 0.55, 0.36, 0.55, 0.5, 0.18, 0.64, 0.55, 0.8, 0.55]] },
  cloud: {
    lines: [[0.15, 0.7, 0.15, 0.5, 0.35, 0.45, 0.42, 0.27, 0.65, 0.27, 0.7, 0.48, 0.85, 0.52, 0.85, 0.7, 0.15, 0.7]],
    accent: [],
  },
  wind: {
    lines: [],
    accent: [
      [0.85, 0.7, 0.2, 0.5, 0.25, 0.2],
      [0.38, 0.55, 0.43, 0.26],
    ],
  },
  table: { lines: [...rules(0.65), ...[0.35, 0.62].map((x) => [x, 0.15, x, 0.88])], accent: rules(0.32) },
  notes: { lines: rules(0.42, 0.62, 0.82), accent: [[0.12, 0.2, 0.55, 0.2]] },
  rain: { lines: [], accent: [0.2, 0.45, 0.7].map((x) => [x + 0.14, 0.25, x, 0.75]) },
  lightning: { lines: [], accent: [[0.62, 0.12, 0.35, 0.52, 0.65, 0.48, 0.38, 0.88]] },
  plume: { lines: [[0.1, 0.8, 0.3, 0.5, 0.5, 0.8]], accent: [[0.9, 0.15, 0.3, 0.42, 0.9, 0.45]] },
  field: { lines: [curve(0.25, 0.08, 2)], accent: [curve(0.5, 0.08, 2), curve(0.75, 0.08, 2)] },
} satisfies Record<string, Motif>

/** A panel takes the first motif that one of its elements calls for. */
const CALLS: [keyof typeof MOTIFS, Element[]][] = [
  ['nearFronts', ['centresInJapanese']],
  ['fronts', ['coldFront']],
  ['vorticity', ['vorticity', 'meanVorticity']],
  ['ascent', ['ascent']],
  ['moist', ['moistDots', 'moistHatch', 'dust']],
  ['pressure', ['modelIsobars', 'meanPressure']],
  ['thetaE', ['thetaE']],
  ['section', ['tropopauseStars', 'analysedTropopause']],
  ['jet', ['isotachs', 'highJet']],
  ['waves', ['waveDirection']],
  ['series', ['indices']],
  ['mean', ['heightAnomaly', 'anomalyProbability']],
  ['hazard', ['turbulence', 'lowTurbulence', 'modelHazards', 'sigmetAreas']],
  ['cloud', ['lowCloud', 'prefectureHazards']],
  ['table', ['forecastRows', 'aerodromeProfiles']],
  ['wind', ['analysedLevel', 'levelWinds']],
  ['notes', ['shortNotes', 'weekNotes', 'airspaceNotes', 'enRouteNotes', 'aerodromeNotes']],
  ['rain', ['hourlyRain', 'dailyRain']],
  ['lightning', ['lightningLevels']],
  ['plume', ['ashArea']],
  ['field', ['seaTemperature', 'rainAnomaly']],
]
const motifOf = ({ elements }: Panel): Motif =>
  MOTIFS[CALLS.find(([, calls]) => calls.some((element) => elements.includes(element)))?.[0] ?? 'heights']

export interface Diagram {
  frames: string
  lines: string
  accent: string
  /** The same in both languages: an ICAO code, levels or lead times. */
  caption: string
  /** The top left of each panel. */
  corners: Point[]
}

function captionOf({ place, panels, leadHours, levels, step }: ChartDef): string {
  if (place?.kind === 'aerodrome') return place.id.toUpperCase()
  if (step && levels.length === 0 && /^(FL)?\d+(\.5)?(°E)?$/.test(step.label.en)) return step.label.en
  const aloft = levels.filter((level) => level !== 'surface')
  const [first, last] = [leadHours[0], leadHours.at(-1)]
  if (first === undefined) return panels.length === aloft.length ? aloft.reverse().join('·') : ''
  if (panels.length === 1 && aloft.length === 1) return `${aloft[0]}·${first}h`
  return first === last ? `${first}h` : `${first}–${last}h`
}

/** Where nothing is measured, the panels are set in the squarest grid. */
function boxesOf({ panels }: ChartDef): Box[] {
  const columns = Math.floor(Math.sqrt(panels.length))
  return panels.map(({ box }, index) => {
    const [left, top] = [index % columns, Math.floor(index / columns)]
    return box ?? { left, top, right: left + 1, bottom: top + 1 }
  })
}

const MARGIN = 8
const GAP = 2
export const CAPTION_TOP = 72

function draw(chart: ChartDef): Diagram {
  const caption = captionOf(chart)
  const boxes = boxesOf(chart)
  const scale = (starts: number[], ends: number[], length: number) => (value: number) =>
    MARGIN + ((value - Math.min(...starts)) / (Math.max(...ends) - Math.min(...starts))) * length
  const edges = (side: keyof Box): number[] => boxes.map((box) => box[side])
  const x = scale(edges('left'), edges('right'), 100 - 2 * MARGIN)
  const y = scale(edges('top'), edges('bottom'), (caption ? CAPTION_TOP : 100 - MARGIN) - MARGIN)
  const path = (pick: (motif: Motif) => number[][]): string =>
    chart.panels
      .flatMap((panel, index) => {
        const { left, top, right, bottom } = boxes[index]!
        const place = (value: number, axis: number): string => {
          const [from, to] = axis % 2 ? [y(top), y(bottom)] : [x(left), x(right)]
          return (from + GAP + value * (to - from - 2 * GAP)).toFixed(1)
        }
        return pick(motifOf(panel)).map((line) => `M${line.map(place).join(' ')}`)
      })
      .join('')
  return {
    frames: path(() => [[0, 0, 1, 0, 1, 1, 0, 1, 0, 0]]),
    lines: path(({ lines }) => lines),
    accent: path(({ accent }) => accent),
    caption,
    corners: boxes.map(({ left, top }) => ({ x: x(left) + GAP, y: y(top) + GAP })),
  }
}

const drawn = new WeakMap<ChartDef, Diagram>()

export function diagramOf(chart: ChartDef): Diagram {
  const diagram = drawn.get(chart) ?? draw(chart)
  drawn.set(chart, diagram)
  return diagram
}
