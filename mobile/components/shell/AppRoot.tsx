// The root route.
import type { ReactNode } from 'react'

import { AppFrame } from './AppFrame'
import { AppStack } from './AppStack'

export function AppRoot(): ReactNode {
  return (
    <AppFrame>
      <AppStack />
    </AppFrame>
  )
}
