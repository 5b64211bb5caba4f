// What a chart's diagram shows: the part of the Earth that it covers, its level and its lead time.
import {
  findChart,
  project,
  type Box,
  type ChartDef,
  type Coordinates,
  type MapFrame,
  type Panel,
} from '@chart-viewer/core'
import { landOf } from '@chart-viewer/core/land'
import { findLocation, LOCATIONS, sectionStops } from '@chart-viewer/core/places'

/** A map in its own units, with its origin at the top left. */
export interface Coverage {
  width: number
  height: number
  land: string
  /** The line of a cross-section, or a dot for each place that the chart is about. */
  marks: string
}

/** The meridians of a cross-section are drawn over the whole length of Japan. */
const alongMeridian = (longitude: number): Coordinates[] => [24, 46].map((latitude) => ({ latitude, longitude }))

/** Lines of one or more points. */
function marksOf(chart: ChartDef, panel: Panel | null): Coordinates[][] {
  const { id, code, place, names, topics } = chart
  if (place?.kind === 'aerodrome') return [[findLocation(place.id) ?? []].flat()]
  if (place?.kind === 'prefecture' || place?.kind === 'region') {
    const inside = LOCATIONS.filter(({ prefecture, region }) =>
      place.kind === 'region' ? code?.startsWith(region.code) : prefecture.ja === place.names.ja,
    )
    return inside.map((location) => [location])
  }
  if (id.startsWith('ashfall-')) return [[findLocation(id.replace('ashfall', 'mt')) ?? []].flat()]
  if (!topics.includes('section')) return []
  const meridians = (panel?.title.en ?? '').match(/[\d.]+(?=°E)/g) ?? names.en.match(/[\d.]+(?=°E)/g) ?? []
  return [sectionStops(chart), ...meridians.map((east) => alongMeridian(Number(east)))]
}

/** Maps whose border is not measured borrow the frame of a chart of about the same area. */
const BORROWED_FRAMES: [charts: RegExp, from: string][] = [
  [/^(?:[af]wjp|rain-|lightning|fbjp|sea-temperature|yellow-sand)/, 'spas'],
  [/^[af]wpn/, 'asas'],
]
/** Japan from end to end, with little else. */
const LOCATOR = 'wanlf109'

const frameOf = (chartId = ''): MapFrame | null => findChart(chartId)?.mainPanel?.frame ?? null

/** Null for a commentary or a sheet of graphs, and wherever the area is not known. */
export function coverageOf(chart: ChartDef, panel: Panel | null): Coverage | null {
  const own = panel?.frame
  const lines = own ? [] : marksOf(chart, panel).filter(({ length }) => length > 0)
  const borrowed = lines.length > 0 ? LOCATOR : BORROWED_FRAMES.find(([charts]) => charts.test(chart.id))?.[1]
  const frame = own ?? frameOf(borrowed)
  if (!frame) return null
  const corner = (place: Coordinates): string => {
    const { x, y } = project(frame, place)
    return `${Math.round(x - frame.box.left)} ${Math.round(y - frame.box.top)}`
  }
  const { width, height, coarsePath } = landOf(frame)
  return { width, height, land: coarsePath, marks: lines.map((line) => `M${line.map(corner).join(' ')}h1`).join('') }
}

/** The same in both languages: `850·700`, `FL350`, `RJTT`. */
export function levelCaption({ place, levels, step, topics }: ChartDef): string {
  if (place?.kind === 'aerodrome') return place.id.toUpperCase()
  if (step && levels.length === 0 && /^(FL)?\d+(\.5)?(°E)?$/.test(step.label.en)) return step.label.en
  if (topics.includes('section')) return ''
  const names = levels.map((level) => (level === 'surface' ? 'SFC' : level))
  return names.length > 2 ? `${names[0]}–${names.at(-1)}` : names.join('·')
}

export function leadCaption({ leadHours }: ChartDef): string {
  const [first, last] = [leadHours[0], leadHours.at(-1)]
  if (first === undefined) return ''
  return first === last ? `+${first}h` : `+${first}${leadHours.length > 2 ? '–' : '/'}${last}h`
}

/** Where each panel lies, in 0 to 1 of the panels' whole extent. Unmeasured ones are set in the squarest grid. */
export function panelBoxes({ panels }: ChartDef): Box[] {
  const columns = Math.floor(Math.sqrt(panels.length))
  const boxes = panels.map(({ box }, index) => {
    const [left, top] = [index % columns, Math.floor(index / columns)]
    return box ?? { left, top, right: left + 1, bottom: top + 1 }
  })
  const scale = (start: keyof Box, end: keyof Box): ((value: number) => number) => {
    const [from, to] = [Math.min(...boxes.map((box) => box[start])), Math.max(...boxes.map((box) => box[end]))]
    return (value) => (value - from) / (to - from)
  }
  const [x, y] = [scale('left', 'right'), scale('top', 'bottom')]
  return boxes.map(({ left, top, right, bottom }) => ({
    left: x(left),
    top: y(top),
    right: x(right),
    bottom: y(bottom),
  }))
}
