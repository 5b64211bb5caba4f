// A chart's guide over the screen that asked for it.
import { findChart } from '@chart-viewer/core'
import { router, Stack, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { NotFound } from '@/components/shell/NotFound'
import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'
import { goBack } from '@/lib/shell/navigation'

import { ChartGuide } from './ChartGuide'
import { sheetHeader } from './sheetHeader'

const HEADER = sheetHeader('guide-close')

export function GuideScreen(): ReactNode {
  const { t } = useWords()
  const { id } = useLocalSearchParams<{ id: string }>()
  const chart = findChart(String(id))
  if (!chart) return <NotFound chartId={String(id)} />
  return (
    // Keyed, so that another chart's guide starts at its top.
    <Screen key={chart.id} title={t('guide.title')} scrolls>
      <Stack.Screen options={HEADER} />
      <ChartGuide chart={chart} onChoose={(other) => router.setParams({ id: other.id })} onLeave={goBack} />
    </Screen>
  )
}
