// The query cache. Only the keys on the allow-list reach the disk.
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient } from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistQueryClientRootOptions,
} from '@tanstack/react-query-persist-client'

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

const onDisk = (): PersistQueryClientRootOptions => ({
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'wcv-queries' }),
  buster: FORMAT_VERSION,
})

/** Call it before any request: an answer drops false labels only from the lists that it finds. A failure loses nothing. */
export const restoreQueries = (): Promise<void> => persistQueryClientRestore(onDisk()).catch(() => undefined)

export const persistQueries = (): (() => void) =>
  persistQueryClientSubscribe({
    ...onDisk(),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey, state }) => state.status === 'success' && PERSISTED_KEYS.includes(queryKey[0]),
    },
  })
