// The stack of every screen, with the tabs at its foot.
import { QueryClientProvider } from '@tanstack/react-query'
import { Stack, ThemeProvider } from 'expo-router'
import { memo, type ReactNode } from 'react'

import { navigationTheme } from '@/constants/navigation'
import { queryClient } from '@/lib/api/queryClient'

import { useStackOptions } from './stacks'

export const AppStack = memo(function AppStack(): ReactNode {
  const options = useStackOptions()
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider value={navigationTheme}>
        <Stack screenOptions={options}>
          <Stack.Screen name="(tabs)" options={{ headerShown: false }} />
          <Stack.Screen name="paywall" options={{ headerShown: false, animation: 'slide_from_bottom' }} />
          <Stack.Screen name="guide/[id]" options={{ presentation: 'modal' }} />
          <Stack.Screen name="glossary" options={{ presentation: 'modal' }} />
        </Stack>
      </ThemeProvider>
    </QueryClientProvider>
  )
})
