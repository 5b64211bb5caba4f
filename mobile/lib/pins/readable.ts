// The pins that are pictures the user may open: what Home refreshes, saves, steps through and exports.
import { findChart, type ChartDef } from '@chart-viewer/core'
import { useMemo } from 'react'

import { isLocked } from '@/lib/plan/access'
import { useIsPro } from '@/lib/plan/entitlement'

import { chartsIn } from './sets'
import { findSet, shownSet, usePinnedIds, usePins } from './store'

export const readableCharts = (ids: string[]): ChartDef[] =>
  ids.flatMap((id) => findChart(id) ?? []).filter((chart) => !chart.isExternalPage && !isLocked(chart.id))

function useReadable(ids: string[]): ChartDef[] {
  const isPro = useIsPro()
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the plan decides which charts are locked
  return useMemo(() => readableCharts(ids), [ids, isPro])
}

/** Of every set, the shown one's first. */
export const useReadablePins = (): ChartDef[] => useReadable(usePinnedIds())

/** Of one set, in its order: the shown set unless another is named. */
export const useReadableSet = (setId = ''): ChartDef[] =>
  useReadable(usePins(() => chartsIn(findSet(setId) ?? shownSet())))
