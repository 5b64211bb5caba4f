// The charts' lists of issues on the disk. No other query is ever stored.
import { issueSchema } from '@chart-viewer/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  persistQueryClientRestore,
  persistQueryClientSave,
  type PersistQueryClientRootOptions,
} from '@tanstack/react-query-persist-client'
import * as z from 'zod/mini'

import { queryClient } from '@/lib/api/queryClient'

import { ISSUES_KEY, onIssuesChange, type KnownIssues } from './issueQuery'
import { futureFrom, serverNow } from './serverState'

const FORMAT_VERSION = '1'
const listSchema = z.array(issueSchema)
const SAVE_AFTER = 1000

const onDisk = (): PersistQueryClientRootOptions => ({
  queryClient,
  persister: createAsyncStoragePersister({ storage: AsyncStorage, key: 'wcv-queries' }),
  buster: FORMAT_VERSION,
})

const deserializeData = (list: unknown): KnownIssues => ({ issues: listSchema.safeParse(list).data ?? [] })

/** A failure loses nothing that the server cannot give again. */
export const restoreIssues = (): Promise<void> =>
  persistQueryClientRestore({ ...onDisk(), hydrateOptions: { defaultOptions: { deserializeData } } }).catch(
    () => undefined,
  )

function save(): void {
  const future = futureFrom(serverNow())
  void persistQueryClientSave({
    ...onDisk(),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ queryKey }) => queryKey[0] === ISSUES_KEY,
      serializeData: ({ issues }: KnownIssues) => issues.filter(({ issueTimeUtc }) => issueTimeUtc < future),
    },
  })
}

/** The library's own subscription would copy every list at each change to any of them. */
export function persistIssues(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const stop = onIssuesChange(() => {
    timer ??= setTimeout(() => {
      timer = undefined
      save()
    }, SAVE_AFTER)
  })
  return () => {
    clearTimeout(timer)
    stop()
  }
}
