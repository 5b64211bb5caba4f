// The plan's status, and restoring purchases.
import { formatTimeWithYear } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { entitlement, restorePurchases, useIsPro } from '@/lib/plan/entitlement'
import { offerFacts } from '@/lib/plan/wording'

export function PlanSection(): ReactNode {
  const { t, language } = useWords()
  const { source, expiresAt } = useStore(entitlement)
  const isPro = useIsPro()
  const time = expiresAt && formatTimeWithYear(expiresAt, language)
  const status = isPro ? (source === 'monthly' ? 'monthly' : 'lifetime') : source === 'monthly' ? 'lapsed' : 'free'
  return (
    <Card flush heading={t('settings.plan')}>
      <Row
        icon={isPro ? 'star' : 'star-outline'}
        testID="plan-status"
        title={t(`plan.status.${status}`)}
        subtitle={t(`plan.statusDetail.${status}`, { ...offerFacts, time })}
      />
      {!isPro && (
        <Row
          icon="lock-open"
          title={t('plan.unlockPro')}
          testID="settings-unlock"
          onPress={() => router.push('/paywall')}
        />
      )}
      <Row
        icon="refresh"
        title={t('plan.restore')}
        testID="settings-restore"
        onPress={() => void restorePurchases().then((outcome) => showToast(t(`plan.outcome.${outcome}`)))}
      />
    </Card>
  )
}
