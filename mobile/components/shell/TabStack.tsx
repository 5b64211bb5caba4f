// The stack inside each tab.
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { stackOptions } from '@/constants/navigation'
import { useWords } from '@/lib/i18n/language'

export function TabStack(): ReactNode {
  const { language } = useWords()
  return (
    // A provider of its own measures the insets inside the tab, where the tab bar has changed them.
    <SafeAreaProvider>
      <Stack screenOptions={stackOptions(language)} />
    </SafeAreaProvider>
  )
}
