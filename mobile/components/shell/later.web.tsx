// Components whose code a browser fetches when they are first needed. React's own `lazy` holds its fallback for 300 ms.
import { useEffect, useState, type ComponentType, type ReactNode } from 'react'
import { ActivityIndicator, StyleSheet } from 'react-native'

import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { Screen } from '@/components/ui/Screen'
import { colors } from '@/constants/theme'
import { logFault } from '@/lib/feedback/log'
import { useWords } from '@/lib/i18n/language'
import { loadLater, restartIfKept } from '@/lib/platform/appCode.web'

interface Later<T> {
  loaded: T | undefined
  failures: number
  retry: () => void
}

/** Makes a hook that loads once for all its users, beginning when `isWanted`. */
export function later<T>(load: () => Promise<T>): (isWanted?: boolean) => Later<T> {
  let kept: T | undefined
  return function useLater(isWanted = true) {
    const [{ loaded, failures }, setState] = useState({ loaded: kept, failures: 0 })
    const [attempt, setAttempt] = useState(0)
    useEffect(() => {
      if (loaded || !isWanted) return
      loadLater(load).then(
        (found) => setState({ loaded: (kept = found), failures: 0 }),
        (error: unknown) => {
          logFault('loading', error)
          setState((state) => ({ ...state, failures: state.failures + 1 }))
        },
      )
    }, [loaded, isWanted, attempt])
    return { loaded, failures, retry: () => setAttempt((count) => count + 1) }
  }
}

/** plugins/laterScreens.js wraps each route but Home's in this. */
export function laterScreen(load: () => Promise<ComponentType>): ComponentType {
  const useScreen = later(load)
  return function LaterScreen(): ReactNode {
    const { t } = useWords()
    const { loaded: Loaded, failures, retry } = useScreen()
    useEffect(() => void (failures > 1 && restartIfKept()), [failures])
    if (Loaded) return <Loaded />
    return (
      <Screen title="">
        {failures === 0 ? (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.accent} style={styles.waiting} />
        ) : (
          <Notice icon="cloud-offline-outline" title={t('common.fault.notLoaded')} testID="not-loaded">
            <Button kind="primary" label={t('common.retry')} testID="not-loaded-retry" onPress={retry} />
          </Notice>
        )}
      </Screen>
    )
  }
}

const styles = StyleSheet.create({ waiting: { flex: 1 } })
