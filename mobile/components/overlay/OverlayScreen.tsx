// Turns an overlay link into the overlay, the Paywall or the reason why there is none.
import { findChart } from '@chart-viewer/core'
import { useLocalSearchParams } from 'expo-router'
import { useMemo, type ReactNode } from 'react'

import { Gate } from '@/components/plan/Gate'
import { NotFound } from '@/components/shell/NotFound'
import { NotOffered } from '@/components/viewer/NotOffered'
import { useWords } from '@/lib/i18n/language'
import { firstPair } from '@/lib/overlay/overlay'
import { useTrialVisit } from '@/lib/viewer/trialVisit'

import { Overlay } from './Overlay'

const INTENT = { action: 'overlay' } as const

export function OverlayScreen(): ReactNode {
  const { t } = useWords()
  const { chart: asked, time } = useLocalSearchParams<{ chart?: string; time?: string }>()
  const chart = findChart(String(asked || 'asas'))
  const pair = useMemo(() => chart && firstPair(chart), [chart])
  const onTrial = useTrialVisit(INTENT)
  if (!chart) return <NotFound chartId={String(asked)} />
  if (!pair) return <NotOffered title={t('overlay.title')} reason={t('overlay.notOffered')} />
  return (
    <Gate intent={INTENT} onTrial={onTrial}>
      <Overlay key={`${chart.id} ${time}`} first={pair} firstTime={(chart === pair.base && time) || undefined} />
    </Gate>
  )
}
