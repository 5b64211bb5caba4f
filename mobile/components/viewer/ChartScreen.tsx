// Turns a chart link into the viewer, a map page, the Paywall or "no such chart".
import { findChart } from '@chart-viewer/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { Gate } from '@/components/plan/Gate'
import { NotFound } from '@/components/shell/NotFound'

import { ChartViewer } from './ChartViewer'
import { MapPageScreen } from './MapPageScreen'

export function ChartScreen(): ReactNode {
  const { id, time, panel, from } = useLocalSearchParams<{ id: string; time?: string; panel?: string; from?: string }>()
  const chart = findChart(String(id))
  if (!chart) return <NotFound chartId={String(id)} />
  return (
    <Gate intent={{ action: 'open', chartId: chart.id }}>
      {chart.isExternalPage ? (
        <MapPageScreen chart={chart} />
      ) : (
        <ChartViewer
          key={chart.id}
          chart={chart}
          time={time || undefined}
          panel={panel ? Number(panel) : undefined}
          fromHome={from === 'home'}
        />
      )}
    </Gate>
  )
}
