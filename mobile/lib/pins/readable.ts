// The pins that are pictures the user may open: what Home refreshes, saves, steps through and exports.
import { findChart, type ChartDef } from '@chart-viewer/core'
import { useMemo } from 'react'

import { isLocked } from '@/lib/plan/access'
import { useIsPro } from '@/lib/plan/entitlement'

import { usePinnedIds } from './store'

const readableCharts = (ids: string[]): ChartDef[] =>
  ids.flatMap((id) => findChart(id) ?? []).filter((chart) => !chart.isExternalPage && !isLocked(chart.id))

export function useReadablePins(): ChartDef[] {
  const ids = usePinnedIds()
  const isPro = useIsPro()
  // eslint-disable-next-line react-hooks/exhaustive-deps -- the plan decides which charts are locked
  return useMemo(() => readableCharts(ids), [ids, isPro])
}
