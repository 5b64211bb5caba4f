// The plan's status, and restoring purchases.
import { formatTimeWithYear } from '@chart-viewer/core'
import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { Card } from '@/components/ui/Card'
import { Row } from '@/components/ui/Row'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { entitlement, restorePurchases, usePlanStatus } from '@/lib/plan/entitlement'
import { offerFacts } from '@/lib/plan/wording'

export function PlanSection(): ReactNode {
  const { t, language } = useWords()
  const { expiresAt } = useStore(entitlement)
  const status = usePlanStatus()
  const time = expiresAt && formatTimeWithYear(expiresAt, language)
  return (
    <Card flush heading={t('settings.plan')}>
      <Row
        icon={status === 'monthly' || status === 'lifetime' ? 'star' : 'star-outline'}
        testID="plan-status"
        title={t(`plan.status.${status}`)}
        subtitle={t(`plan.statusDetail.${status}`, { ...offerFacts, time })}
      />
      {status !== 'lifetime' && (
        <Row
          icon="lock-open"
          title={t(status === 'monthly' ? 'plan.products.pro_lifetime' : 'plan.unlockPro')}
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
