// The query cache.
import { QueryClient } from '@tanstack/react-query'

import type { Failure } from './failure'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure
  }
}

// A real request decides whether we are offline, so queries never wait for the network hint.
export const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } })
