// The levels of a sheet that can be pinned apart, and the key that names one.
import { distinct } from '../basics'
import type { ChartDef, Level, Panel } from './chart'
import { findChart } from './index'

/** The level that tells a panel from the sheet's others: 500 for "700 and 500 hPa" beside "850 and 700 hPa". */
function levelOfPanel({ panels }: ChartDef, { levels }: Panel): Level | undefined {
  const others = panels.filter((other) => other.levels.join() !== levels.join())
  return levels.find((level) => !others.some((other) => other.levels.includes(level)))
}

/** In reading order. Empty on a sheet of one level. */
export function pinnableLevels(chart: ChartDef): Level[] {
  const levels = distinct(chart.panels.flatMap((panel) => levelOfPanel(chart, panel) ?? []))
  return levels.length > 1 ? levels : []
}

const mainLevel = (chart: ChartDef): Level | undefined =>
  chart.mainPanel ? levelOfPanel(chart, chart.mainPanel) : undefined

/** What tells the pins of a set apart: `aupq35` for the chart at its main level, and `aupq35@300` for another. */
export const pinKey = (chartId: string, level?: Level): string =>
  level === undefined ? chartId : `${chartId}@${level}`

export function splitPinKey(key: string): { chartId: string; level: Level | undefined } {
  const [chartId = '', level] = key.split('@')
  return { chartId, level: level === undefined || level === 'surface' ? level : Number(level) }
}

export const chartOfPin = (key: string): string => splitPinKey(key).chartId

/** The key of the pin that shows this panel. */
export function pinKeyOfPanel(chart: ChartDef, panel: Panel): string {
  const level = levelOfPanel(chart, panel)
  return pinKey(chart.id, level === mainLevel(chart) ? undefined : level)
}

/** The panels that a pin can show, in reading order. A level that the sheet does not have counts as its main one. */
export function panelsOfPin(key: string): Panel[] {
  const chart = findChart(chartOfPin(key))
  if (!chart) return []
  const under = (wanted: string): Panel[] => chart.panels.filter((panel) => pinKeyOfPanel(chart, panel) === wanted)
  const own = under(key)
  return own.length > 0 ? own : under(chart.id)
}
