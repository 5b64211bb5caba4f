// The surface, upper-air and numerical charts by level and lead time, and the steps from one cell to the next.
import { distinct } from './basics'
import { CHARTS } from './catalogue'
import type { ChartDef, Level, Panel } from './catalogue/chart'
import type { Element } from './catalogue/elements'

/** What a panel has at a level: the first of these that fits. */
const FIELDS = [
  ['vorticity', 'vorticity', 500],
  ['thetaE', 'thetaE', 850],
  ['ascent', 'ascent', 700],
  ['moistHatch', 'moisture', 700],
  ['isotherms850', 'temperature', 850],
  ['dashedIsotherms850', 'temperature', 850],
  ['isotherms500', 'temperature', 500],
  ['precipitation', 'rain', 'surface'],
  ['modelIsobars', 'pressure', 'surface'],
] as const satisfies [Element, string, Level][]

export type Field = (typeof FIELDS)[number][1] | 'height' | 'japan' | 'asia' | 'hemisphere'

export interface LevelCell {
  chart: ChartDef
  /** The index in `chart.panels`. */
  panel: number
  level: Level
  lead: number
  field: Field
}

function fieldAt({ family, names }: ChartDef, { elements }: Panel, level: Level): Field {
  // These differ only in their area.
  if (family === 'surface') return names.en.includes('Japan') ? 'japan' : 'asia'
  if (names.en.includes('Hemisphere')) return 'hemisphere'
  return FIELDS.find(([element, , at]) => at === level && elements.includes(element))?.[1] ?? 'height'
}

const heightOf = (level: Level): number => (level === 'surface' ? -2000 : -level)

/** From the ground up. A cross-section has no one level, and so no cell. */
export const LEVEL_CELLS: LevelCell[] = CHARTS.filter(({ family }) =>
  ['surface', 'upper', 'numerical'].includes(family),
)
  .flatMap((chart) =>
    chart.panels.flatMap((own, panel) =>
      own.levels.flatMap((level) =>
        own.leadHours === null ? [] : { chart, panel, level, lead: own.leadHours, field: fieldAt(chart, own, level) },
      ),
    ),
  )
  .sort((a, b) => heightOf(a.level) - heightOf(b.level))

/** Of several cells, the one that is most like this one: on the same sheet, of the same field, or of the same run. */
function mostAlike(from: LevelCell, cells: LevelCell[]): LevelCell | undefined {
  const likeness = ({ chart, panel, field }: LevelCell): number =>
    (chart === from.chart && panel === from.panel ? 16 : 0) +
    (field === from.field ? 8 : 0) +
    (chart === from.chart ? 4 : 0) +
    (chart.schedule === from.chart.schedule ? 2 : 0) +
    (chart.family === from.chart.family ? 1 : 0)
  return [...cells].sort((a, b) => likeness(b) - likeness(a))[0]
}

/** The cell of a panel. One that does not have the level counts at its own lowest. */
export function cellOf(chart: ChartDef, panel: number, level: Level): LevelCell | undefined {
  const own = LEVEL_CELLS.filter((cell) => cell.chart === chart && cell.panel === panel)
  return own.find((cell) => cell.level === level) ?? own[0]
}

/** One cell for each level at this lead time, from the ground up, this one among them. */
export function rowThrough(from: LevelCell): LevelCell[] {
  const row = LEVEL_CELLS.filter(({ lead }) => lead === from.lead)
  const atLevel = (level: Level): LevelCell[] => row.filter((cell) => cell.level === level)
  return distinct(row.map(({ level }) => level)).flatMap((level) => mostAlike(from, atLevel(level)) ?? [])
}

/** The cell at this level for the next lead time, or the previous. Only charts that cannot be opened are passed over. */
export function stepInColumn(
  from: LevelCell,
  by: 1 | -1,
  canOpen: (chart: ChartDef) => boolean,
): LevelCell | undefined {
  const ahead = ({ lead }: LevelCell): number => (lead - from.lead) * by
  const cells = LEVEL_CELLS.filter((cell) => cell.level === from.level && ahead(cell) > 0 && canOpen(cell.chart))
  const nearest = Math.min(...cells.map(ahead))
  return mostAlike(
    from,
    cells.filter((cell) => ahead(cell) === nearest),
  )
}
