// Stepping through the shown set from inside the viewer, at the set's place and time, with the neighbours fetched ahead.
import { panelAt, type PinIssues } from '@chart-viewer/core'
import { router } from 'expo-router'

import { useFetchAhead } from '@/lib/charts/useFetchAhead'
import { useChosenTime } from '@/lib/home/chosenTime'
import { pinLink } from '@/lib/home/pinLink'
import { warmSheet } from '@/lib/home/tileCrops'
import { useShownSet } from '@/lib/pins/store'
import { lightHaptic } from '@/lib/platform/haptics'

import { carriedParams } from './carriedView'
import type { ChartView } from './useChartView'

export interface PinRound {
  pins: PinIssues[]
  pinKey: string
  open: (key: string) => void
  step: (by: 1 | -1) => void
}

/** At a chosen time it passes over the pins that have no panel for it. Null where there is no other pin to step to. */
export function usePinRound(shownPins: PinIssues[], pinKey: string | undefined, view: ChartView): PinRound | null {
  const set = useShownSet()
  const time = useChosenTime()
  const pins = shownPins.filter((pin) => time === undefined || pin.key === pinKey || panelAt(pin, time))
  const index = pins.findIndex(({ key }) => key === pinKey)
  const previous = index > 0 ? pins[index - 1] : undefined
  const next = index >= 0 ? pins[index + 1] : undefined

  useFetchAhead(
    [next, previous].flatMap((pin) => pin?.chart.id ?? []),
    warmSheet,
  )

  if (!pinKey || (!previous && !next)) return null
  function open(key: string | undefined): void {
    if (!key || key === pinKey) return
    lightHaptic()
    router.setParams({ ...pinLink(key), ...carriedParams({ area: set.place && view.carry().area }) })
  }
  return { pins, pinKey, open, step: (by) => open((by === 1 ? next : previous)?.key) }
}
