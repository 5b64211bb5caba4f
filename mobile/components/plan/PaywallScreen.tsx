// The Paywall as a route. After a purchase it carries on with whatever it interrupted.
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Screen } from '@/components/ui/Screen'
import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import { interrupted } from '@/lib/plan/access'
import { goBack } from '@/lib/shell/navigation'

import { Paywall } from './Paywall'

export function PaywallScreen(): ReactNode {
  const { t } = useWords()
  const [asked] = useState(interrupted.getState)
  // Taken once, so that a later visit from Settings does not resume it.
  useEffect(() => interrupted.setState(null, true), [])
  return (
    <Screen title={t('plan.unlockPro')}>
      <SafeAreaView edges={['top']} style={styles.fill}>
        <Paywall
          intent={asked?.intent}
          onClose={goBack}
          onUnlocked={() => {
            goBack()
            showToast(t('plan.outcome.unlocked'))
            asked?.proceed()
          }}
        />
      </SafeAreaView>
    </Screen>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
