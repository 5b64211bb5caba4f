// The catalogue. It ships in the app, so browsing and search work offline.
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SafeAreaView } from 'react-native-safe-area-context'

import { Screen } from '@/components/ui/Screen'
import { useWords } from '@/lib/i18n/language'
import { useIsShort, useIsTablet } from '@/lib/platform/window'

import { ChartFinder } from './ChartFinder'

export function CatalogueScreen(): ReactNode {
  const { t } = useWords()
  const isShort = useIsShort()
  // A phone needs the header's room for rows, and the tab bar names the screen.
  const headerShown = useIsTablet() && !isShort
  return (
    <Screen title={t('catalogue.title')}>
      <Stack.Screen options={{ headerShown }} />
      <SafeAreaView edges={headerShown ? [] : ['top']} style={styles.fill}>
        <ChartFinder />
      </SafeAreaView>
    </Screen>
  )
}

const styles = StyleSheet.create({ fill: { flex: 1 } })
