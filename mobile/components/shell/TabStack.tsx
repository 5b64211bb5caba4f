// The stack inside each tab.
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { stackOptions } from '@/constants/navigation'

export function TabStack(): ReactNode {
  return (
    // A provider of its own measures the insets inside the tab, where the tab bar has changed them.
    <SafeAreaProvider>
      <Stack screenOptions={stackOptions} />
    </SafeAreaProvider>
  )
}
