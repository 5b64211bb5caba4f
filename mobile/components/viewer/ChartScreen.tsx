// Turns a chart link into the viewer, a map page, the Paywall or "no such chart".
import { chartOfPin, findChart } from '@chart-viewer/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { Gate } from '@/components/plan/Gate'
import { NotFound } from '@/components/shell/NotFound'
import { keysIn } from '@/lib/pins/sets'
import { useShownSet } from '@/lib/pins/store'
import { readCarried } from '@/lib/viewer/carriedView'

import { ChartViewer } from './ChartViewer'
import { MapPageScreen } from './MapPageScreen'

type Params = { id: string } & Partial<Record<'time' | 'panel' | 'level' | 'from' | 'pin' | 'area' | 'view', string>>

export function ChartScreen(): ReactNode {
  const { id, time, panel, level, from, pin, area, view } = useLocalSearchParams<Params>()
  const set = useShownSet()
  const chart = findChart(String(id))
  if (!chart) return <NotFound chartId={String(id)} />
  const key = pin && chartOfPin(String(pin)) === chart.id ? String(pin) : chart.id
  const isPinOnHome = from === 'home' && keysIn(set).includes(key)
  const request = {
    ...readCarried({ area, view }),
    panel: panel ? Number(panel) : undefined,
    level: chart.levels.find((own) => String(own) === String(level)),
    ...(isPinOnHome && { pinKey: key, place: set.place }),
  }
  return (
    <Gate intent={{ action: 'open', chartId: chart.id }}>
      {chart.isExternalPage ? (
        <MapPageScreen chart={chart} />
      ) : (
        <ChartViewer key={key} chart={chart} time={time || undefined} request={request} />
      )}
    </Gate>
  )
}
