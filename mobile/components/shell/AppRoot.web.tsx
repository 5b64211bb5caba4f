// The root route in a browser, which has the app's frame around the router.
import { useNavigationContainerRef } from 'expo-router'
import { useEffect, type ReactNode } from 'react'

import { noteRouterRuns } from '@/lib/platform/earlyRouter.web'

import { AppStack } from './AppStack'

export function AppRoot(): ReactNode {
  const navigation = useNavigationContainerRef()
  useEffect(() => {
    // The router begins to keep the history in an effect that follows this one.
    queueMicrotask(() => {
      // Its first entry lacks the screens' keys until the state is set, and Back to it would rebuild them.
      navigation.resetRoot(navigation.getRootState())
      noteRouterRuns()
    })
  }, [navigation])
  return <AppStack />
}
