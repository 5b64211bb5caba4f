// The root: nothing renders until storage has loaded, and no screen until the disclaimer is acknowledged.
import { QueryClientProvider } from '@tanstack/react-query'
import { useFonts } from 'expo-font'
import { Stack, ThemeProvider } from 'expo-router'
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { memo, useEffect, useState, type ReactNode } from 'react'
import { Platform, StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { SendDialog } from '@/components/pins/SendDialog'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { tapWatch } from '@/components/ui/Pressable'
import { fontFiles } from '@/constants/fonts'
import { navigationTheme } from '@/constants/navigation'
import { colors } from '@/constants/theme'
import { queryClient } from '@/lib/api/queryClient'
import { useWords } from '@/lib/i18n/language'
import { prepareToDraw, startServices } from '@/lib/shell/startServices'

import { disclaimerAccepted, Welcome } from './Disclaimer'
import { GestureRoot } from './GestureRoot'
import { useStackOptions } from './stacks'

void SplashScreen.preventAutoHideAsync()

export function AppRoot(): ReactNode {
  const { t } = useWords()
  const [storage, setStorage] = useState<'loading' | 'loaded' | 'failed'>('loading')
  const [fontsLoaded, fontError] = useFonts(fontFiles)
  // A browser swaps its fonts in as they arrive; a phone must have them before the first text.
  const isReady = storage !== 'loading' && (Platform.OS === 'web' || fontsLoaded || fontError !== null)

  useEffect(() => {
    if (storage !== 'loading') return
    prepareToDraw().then(
      () => setStorage('loaded'),
      () => setStorage('failed'),
    )
  }, [storage])
  useEffect(() => {
    if (isReady) SplashScreen.hide()
  }, [isReady])

  return (
    <GestureRoot style={styles.root}>
      <View {...tapWatch} style={styles.root}>
        <StatusBar style="light" />
        {isReady && storage === 'loaded' && <LoadedApp />}
        {isReady && storage === 'failed' && (
          <Notice icon="alert-circle-outline" title={t('common.storage.unreadable')}>
            <Button label={t('common.retry')} onPress={() => setStorage('loading')} />
          </Notice>
        )}
      </View>
    </GestureRoot>
  )
}

// A browser's fonts arrive later, which must not redraw every screen.
const LoadedApp = memo(function LoadedApp(): ReactNode {
  const options = useStackOptions()
  const isAccepted = useStore(disclaimerAccepted)
  useEffect(() => startServices(), [])
  if (!isAccepted) return <Welcome />
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <Stack screenOptions={options}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="paywall" options={{ headerShown: false, animation: 'slide_from_bottom' }} />
          <Stack.Screen name="guide/[id]" options={{ presentation: 'modal' }} />
        </Stack>
        <SendDialog />
      </ThemeProvider>
    </QueryClientProvider>
  )
})

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } })
