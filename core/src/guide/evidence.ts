// Which real sheet each chart's key was read from.
import type { ChartDef } from '../catalogue/chart'

/** The id of the chart whose real sheet the key was read from, or null where there was none. */
export const sheetReadFor = (chart: ChartDef): string | null => (chart.family === 'wave' ? null : chart.id)
