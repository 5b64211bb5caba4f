// Stepping through the pins from inside the viewer, with the neighbours fetched ahead.
import { router } from 'expo-router'
import { useCallback, useEffect } from 'react'

import { ensureListedSheet } from '@/lib/charts/useIssues'
import { lightHaptic } from '@/lib/platform/haptics'

import { useReadablePins } from './readable'

export interface PinRound {
  place: number
  total: number
  step: (by: 1 | -1) => void
}

/** The neighbours wait for `isShown`, so that they never slow the chart in hand. */
export function usePinRound(chartId: string, enabled: boolean, isShown: boolean): PinRound | null {
  const charts = useReadablePins()
  const index = enabled ? charts.findIndex(({ id }) => id === chartId) : -1
  const previous = index > 0 ? charts[index - 1] : undefined
  const next = index >= 0 ? charts[index + 1] : undefined

  useEffect(() => {
    // A neighbour that fails now reports it when it is opened.
    for (const neighbour of isShown ? [next, previous] : [])
      if (neighbour) ensureListedSheet(neighbour).catch(() => undefined)
  }, [isShown, next, previous])

  const step = useCallback(
    (by: 1 | -1) => {
      const target = by === 1 ? next : previous
      if (!target) return
      lightHaptic()
      router.setParams({ id: target.id, time: undefined })
    },
    [next, previous],
  )
  return previous || next ? { place: index + 1, total: charts.length, step } : null
}
