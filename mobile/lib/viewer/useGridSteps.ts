// The steps of a chart that was opened from the catalogue's grid: along its row of levels, and its column of times.
import { distinct, type ChartDef } from '@chart-viewer/core'
import { cellOf, LEVEL_CELLS, rowThrough, stepInColumn, type LevelCell } from '@chart-viewer/core/levelGrid'
import { router } from 'expo-router'

import { useLockedIds } from '@/lib/plan/access'

import type { ChartView, ViewRequest } from './useChartView'
import { stepTo } from './viewActions'

export interface GridSteps {
  cell: LevelCell
  row: LevelCell[]
  previous: LevelCell | undefined
  next: LevelCell | undefined
  go: (cell: LevelCell) => void
}

const GRID_CHART_IDS = distinct(LEVEL_CELLS.map(({ chart }) => chart.id))

/** Null for a chart that was opened any other way. */
export function useGridSteps(chart: ChartDef, view: ChartView, request: ViewRequest): GridSteps | null {
  const lockedIds = useLockedIds(GRID_CHART_IDS)
  const inView = chart.panels.findIndex(({ id }) => id === view.panel?.id)
  const cell = request.level && cellOf(chart, inView < 0 ? (request.panel ?? 0) : inView, request.level)
  if (!cell) return null
  const canOpen = ({ id }: ChartDef): boolean => !lockedIds.includes(id)
  function go({ chart: other, panel, level }: LevelCell): void {
    const wanted = other.panels[panel]
    if (other !== chart) return stepTo(other, view, wanted, level)
    router.setParams({ panel, level })
    // The link already names this panel, but the user has moved off it.
    const placed = view.panels.find(({ id }) => id === wanted?.id)
    if (placed && panel === request.panel && panel !== inView) view.showPanel(placed)
  }
  return {
    cell,
    row: rowThrough(cell),
    previous: stepInColumn(cell, -1, canOpen),
    next: stepInColumn(cell, 1, canOpen),
    go,
  }
}
