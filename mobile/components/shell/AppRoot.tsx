// The root on every platform. Nothing renders until storage has loaded, and no screen until the disclaimer is accepted.
import { QueryClientProvider } from '@tanstack/react-query'
import { Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { useStore } from 'zustand'

import { SendDialog } from '@/components/pins/SendDialog'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { tapWatch } from '@/components/ui/Pressable'
import { navigationTheme, SHEET_ROUTES } from '@/constants/navigation'
import { colors } from '@/constants/theme'
import { queryClient } from '@/lib/api/queryClient'
import { useDeviceLanguage, useWords } from '@/lib/i18n/language'
import { useTypefaces } from '@/lib/platform/typefaces'
import { disclaimerAccepted } from '@/lib/shell/disclaimer'
import { prepareToDraw, startServices } from '@/lib/shell/startServices'

import { Welcome } from './Disclaimer'
import { useStackOptions } from './stacks'

void SplashScreen.preventAutoHideAsync()

export function AppRoot(): ReactNode {
  // Started before the first render, so that the disk is read in the meantime.
  const [preparing, setPreparing] = useState(prepareToDraw)
  useDeviceLanguage()
  const { t } = useWords()
  const [storage, setStorage] = useState<'loading' | 'loaded' | 'failed'>('loading')
  const isReady = useTypefaces() && storage !== 'loading'

  useEffect(() => {
    preparing.then(
      () => setStorage('loaded'),
      () => setStorage('failed'),
    )
  }, [preparing])
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return (
    <GestureHandlerRootView style={styles.root}>
      <View {...tapWatch} style={styles.root}>
        <StatusBar style="light" />
        {isReady && storage === 'loaded' && <LoadedApp />}
        {isReady && storage === 'failed' && (
          <Notice icon="alert-circle-outline" title={t('common.storage.unreadable')}>
            <Button label={t('common.retry')} onPress={() => setPreparing(prepareToDraw())} />
          </Notice>
        )}
      </View>
    </GestureHandlerRootView>
  )
}

function LoadedApp(): ReactNode {
  const options = useStackOptions()
  const isAccepted = useStore(disclaimerAccepted)
  useEffect(() => startServices(), [])
  if (!isAccepted) return <Welcome />
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <Stack screenOptions={options} screenLayout={withSharedDialogs}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="paywall" options={{ headerShown: false, animation: 'slide_from_bottom' }} />
          {SHEET_ROUTES.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: 'modal' }} />
          ))}
        </Stack>
      </ThemeProvider>
    </QueryClientProvider>
  )
}

/** Every screen gets its own, since iOS can present a dialog only from the screen in front. */
const withSharedDialogs = ({ children }: { children: ReactElement }): ReactElement => (
  <>
    {children}
    <SendDialog />
  </>
)

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } })
