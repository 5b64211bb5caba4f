// The pins that are pictures the user may open: what Home refreshes, saves, steps through and exports.
import { findChart, type ChartDef } from '@chart-viewer/core'

import { isLocked, useLockedIds } from '@/lib/plan/access'

import { chartsIn } from './sets'
import { findSet, shownSet, usePinnedIds, usePins } from './store'

const picturesAmong = (ids: string[], lockedIds: string[]): ChartDef[] =>
  ids.flatMap((id) => findChart(id) ?? []).filter((chart) => !chart.isExternalPage && !lockedIds.includes(chart.id))

export const readableCharts = (ids: string[]): ChartDef[] => picturesAmong(ids, ids.filter(isLocked))

function useReadable(ids: string[]): ChartDef[] {
  return picturesAmong(ids, useLockedIds(ids))
}

/** Of every set, the shown one's first. */
export const useReadablePins = (): ChartDef[] => useReadable(usePinnedIds())

/** Of one set, in its order: the shown set unless another is named. */
export const useReadableSet = (setId = ''): ChartDef[] =>
  useReadable(usePins(() => chartsIn(findSet(setId) ?? shownSet())))
