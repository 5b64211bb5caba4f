// Stepping from a chart to the one that shows the same thing later, higher or further on.
import type { ChartDef, Panel } from './chart'
import { CHARTS } from './index'

/** The charts that this one steps along, itself among them, in order. Empty where it stands alone. */
export const stepsOf = ({ step }: ChartDef): ChartDef[] =>
  step ? CHARTS.filter((other) => other.step?.along === step.along) : []

export function neighboursOf(chart: ChartDef): { previous: ChartDef | null; next: ChartDef | null } {
  const steps = stepsOf(chart)
  const index = steps.indexOf(chart)
  return { previous: steps[index - 1] ?? null, next: steps[index + 1] ?? null }
}

/** The panel of `other` that shows the same fields at the nearest lead time. */
export function matchingPanel(panel: Panel, other: ChartDef): Panel | null {
  const gap = ({ leadHours }: Panel): number => Math.abs((leadHours ?? 0) - (panel.leadHours ?? 0))
  const alike =
    other.panels.length === 1 ? other.panels : other.panels.filter(({ title }) => title.en === panel.title.en)
  return [...alike].sort((a, b) => gap(a) - gap(b))[0] ?? null
}
