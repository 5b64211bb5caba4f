// What stands in for a screen, or for the whole app, that failed to draw.
import { router, useSegments, type ErrorBoundaryProps } from 'expo-router'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { colors } from '@/constants/theme'
import { logFault } from '@/lib/feedback/log'
import { useWords } from '@/lib/i18n/language'

function Fault({
  error,
  retry,
  where,
  children,
}: ErrorBoundaryProps & { where: string; children?: ReactNode }): ReactNode {
  const { t } = useWords()
  useEffect(() => logFault(where, error), [where, error])
  return (
    <Notice
      icon="alert-circle-outline"
      title={t('common.fault.title')}
      message={t('common.fault.message')}
      testID="fault"
    >
      <Button kind="primary" label={t('common.retry')} testID="fault-retry" onPress={() => void retry()} />
      {children}
    </Notice>
  )
}

export function ScreenFault(props: ErrorBoundaryProps): ReactNode {
  const { t } = useWords()
  // The segments follow whichever screen is in front.
  const [where] = useState(`/${useSegments().join('/')}`)
  return (
    <Screen title={t('common.appName')}>
      <Fault {...props} where={where}>
        {/* Some screens have neither a header nor tabs to leave by. */}
        {!where.startsWith('/(tabs)') && (
          <Button label={t('common.fault.home')} testID="fault-home" onPress={() => router.dismissTo('/')} />
        )}
      </Fault>
    </Screen>
  )
}

export function AppFault(props: ErrorBoundaryProps): ReactNode {
  return (
    <View style={styles.app}>
      <Fault {...props} where="app" />
    </View>
  )
}

const styles = StyleSheet.create({ app: { flex: 1, backgroundColor: colors.screen } })
