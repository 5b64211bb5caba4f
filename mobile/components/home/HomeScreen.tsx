// Home's route.
import { Stack } from 'expo-router'
import type { ReactNode } from 'react'
import { Platform } from 'react-native'

import { usePlace } from '@/components/ui/Screen'

import { Home } from './Home'

const HEADERLESS = { headerShown: false }

export function HomeScreen(): ReactNode {
  const place = usePlace()
  return (
    <>
      <Stack.Screen options={HEADERLESS} />
      {/* A browser's root draws Home over this route. */}
      {Platform.OS !== 'web' && <Home {...place} />}
    </>
  )
}
