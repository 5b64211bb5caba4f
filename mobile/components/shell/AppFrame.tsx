// What stands around every screen: nothing renders until storage has loaded, and no screen until the disclaimer is acknowledged.
import * as SplashScreen from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useState, type ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'

import { SendDialog } from '@/components/pins/SendDialog'
import { Button } from '@/components/ui/Button'
import { Notice } from '@/components/ui/Notice'
import { tapWatch } from '@/components/ui/Pressable'
import { colors } from '@/constants/theme'
import { useWords } from '@/lib/i18n/language'
import { useTypefaces } from '@/lib/platform/typefaces'
import { disclaimerAccepted } from '@/lib/shell/disclaimer'
import { prepareToDraw, startServices } from '@/lib/shell/startServices'

import { Welcome } from './Disclaimer'
import { GestureRoot } from './GestureRoot'

void SplashScreen.preventAutoHideAsync()

export function AppFrame({ children }: { children: ReactNode }): ReactNode {
  // Begun before the first draw, so that the disk works meanwhile.
  const [preparing, setPreparing] = useState(prepareToDraw)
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
    <GestureRoot style={styles.root}>
      <View {...tapWatch} style={styles.root}>
        <StatusBar style="light" />
        {isReady && storage === 'loaded' && <LoadedApp>{children}</LoadedApp>}
        {isReady && storage === 'failed' && (
          <Notice icon="alert-circle-outline" title={t('common.storage.unreadable')}>
            <Button label={t('common.retry')} onPress={() => setPreparing(prepareToDraw())} />
          </Notice>
        )}
      </View>
    </GestureRoot>
  )
}

function LoadedApp({ children }: { children: ReactNode }): ReactNode {
  const isAccepted = useStore(disclaimerAccepted)
  useEffect(() => startServices(), [])
  if (!isAccepted) return <Welcome />
  return (
    <>
      {children}
      <SendDialog />
    </>
  )
}

const styles = StyleSheet.create({ root: { flex: 1, backgroundColor: colors.screen } })
