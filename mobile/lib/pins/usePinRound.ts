// Stepping through the shown set from inside the viewer, with the neighbours fetched ahead.
import type { ChartDef } from '@chart-viewer/core'
import { router } from 'expo-router'
import { useEffect, useMemo } from 'react'

import { isThin } from '@/lib/api/network'
import { ensureListedSheet } from '@/lib/charts/issues'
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

  useEffect(() => {
    if (!isShown || isThin()) return
    const leaving = new AbortController()
    const wish = { urgency: 'ahead', signal: leaving.signal } as const
    // A neighbour that fails now reports it when it is opened.
    for (const neighbour of [next, previous])
      if (neighbour)
        ensureListedSheet(neighbour, undefined, wish).then(
          () => warmSheet(neighbour.id),
          () => undefined,
        )
    return () => leaving.abort()
  }, [isShown, next, previous])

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
