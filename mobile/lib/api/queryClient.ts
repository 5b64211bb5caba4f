// The query cache. Only the keys on the allow-list reach the disk.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'

import type { Failure } from './failure'

declare module '@tanstack/react-query' {
  interface Register {
    defaultError: Failure
  }
}

const PERSISTED_KEYS: unknown[] = ['times']
const FORMAT_VERSION = '1'

// A real request decides whether we are offline, so queries never wait for the network hint.
export const queryClient = new QueryClient({ defaultOptions: { queries: { networkMode: 'always', retry: false } } })

export const persistQueries = (): ReturnType<typeof persistQueryClient> =>
  persistQueryClient({
    queryClient,
    persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'wcv-queries' }),
    buster: FORMAT_VERSION,
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => state.status === 'success' && PERSISTED_KEYS.includes(queryKey[0]),
    },
  })
