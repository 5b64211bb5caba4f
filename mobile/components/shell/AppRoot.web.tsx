// The root route in a browser, which has the app's frame around the router.
import { useEffect, type ReactNode } from 'react'

import { noteRouterRuns } from '@/lib/platform/earlyRouter.web'

import { AppStack } from './AppStack'

export function AppRoot(): ReactNode {
  // The router begins to keep the history in an effect that follows this one.
  useEffect(() => queueMicrotask(noteRouterRuns), [])
  return <AppStack />
}
