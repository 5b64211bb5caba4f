// Turns a compare link into the comparison, the Paywall or the reason why there is none.
import { findChart } from '@chart-viewer/core'
import { useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'

import { Gate } from '@/components/plan/Gate'
import { NotFound } from '@/components/shell/NotFound'
import { NotOffered } from '@/components/viewer/NotOffered'
import { useWords } from '@/lib/i18n/language'
import { useTrialVisit } from '@/lib/viewer/trialVisit'

import { Compare } from './Compare'

export function CompareScreen(): ReactNode {
  const { t } = useWords()
  const { id, time } = useLocalSearchParams<{ id: string; time?: string }>()
  const chart = findChart(String(id))
  const intent = { action: 'compare', chartId: String(id) } as const
  const onTrial = useTrialVisit(intent)
  if (!chart) return <NotFound chartId={String(id)} />
  if (!chart.supportsPast) return <NotOffered title={t('compare.title')} reason={t('compare.notOffered')} />
  return (
    <Gate intent={intent} onTrial={onTrial}>
      <Compare key={chart.id} chart={chart} time={time || undefined} />
    </Gate>
  )
}
