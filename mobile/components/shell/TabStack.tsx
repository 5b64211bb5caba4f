// The stack inside each tab.
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { SafeAreaProvider } from 'react-native-safe-area-context'

import { useStackOptions } from './useStackOptions'

export function TabStack(): ReactNode {
  const options = useStackOptions()
  return (
    // A provider of its own measures the insets inside the tab, where the tab bar has changed them.
    <SafeAreaProvider>
      <Stack screenOptions={options} />
    </SafeAreaProvider>
  )
}
