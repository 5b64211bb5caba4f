// Stepping through the shown set from inside the viewer, with the neighbours fetched ahead.
import type { ChartDef } from '@chart-viewer/core'
import { router } from 'expo-router'
import { useMemo } from 'react'

import { useFetchAhead } from '@/lib/charts/useFetchAhead'
import { lightHaptic } from '@/lib/platform/haptics'

import { useReadableSet } from './readable'
import { warmSheet } from './tilePictures'

export interface PinRound {
  charts: ChartDef[]
  chartId: string
  open: (chartId: string) => void
  step: (by: 1 | -1) => void
}

/** The neighbours wait for `isShown`, so that they never slow the chart in hand. */
export function usePinRound(chartId: string, enabled: boolean, isShown: boolean): PinRound | null {
  const charts = useReadableSet()
  const index = enabled ? charts.findIndex(({ id }) => id === chartId) : -1
  const previous = index > 0 ? charts[index - 1] : undefined
  const next = index >= 0 ? charts[index + 1] : undefined

  useFetchAhead(isShown ? [next, previous].flatMap((chart) => chart?.id ?? []) : [], warmSheet)

  return useMemo(() => {
    if (!previous && !next) return null
    const open = (id: string | undefined): void => {
      if (!id || id === chartId) return
      lightHaptic()
      router.setParams({ id, time: undefined, panel: undefined })
    }
    return { charts, chartId, open, step: (by) => open((by === 1 ? next : previous)?.id) }
  }, [charts, chartId, next, previous])
}
