// The Paywall as a route. After a purchase it carries on with whatever it interrupted.
import type { Intent } from '@chart-viewer/core'
import { useLocalSearchParams } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Screen } from '@/components/ui/Screen'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { pin } from '@/lib/pins/actions'
import { interrupted } from '@/lib/plan/access'
import { readPaywallParams } from '@/lib/plan/paywallLink'
import { goBack, openChart } from '@/lib/shell/navigation'

import { Paywall } from './Paywall'

/** After a reload only the link is left, which is enough to open or pin one chart. */
function resume(intent: Intent): void {
  if (intent.action === 'open') openChart(intent.chartId)
  if (intent.action === 'pin') pin(intent.chartId)
}

export function PaywallScreen(): ReactNode {
  const { t } = useWords()
  const refused = readPaywallParams(useLocalSearchParams())
  const [pending] = useState(interrupted.getState)
  // Taken once, so that a later visit from Settings does not resume it.
  useEffect(() => interrupted.setState(null, true), [])
  return (
    <Screen title={t('plan.unlockPro')}>
      <SafeAreaView edges={['top']} style={styles.fill}>
        <Paywall
          {...refused}
          onClose={() => {
            goBack()
            pending?.onDeclined?.()
          }}
          onUnlocked={() => {
            goBack()
            showToast(t('plan.outcome.unlocked'))
            if (pending) pending.proceed()
            else if (refused?.chartIds.length === 1) resume(refused.intent)
          }}
        />
      </SafeAreaView>
    </Screen>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
