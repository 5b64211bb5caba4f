// Keeps each of the agency's weather files, parsed, for as long as it stays good.
import { LRUCache } from 'lru-cache'

import type { Errand } from '../upstream/errand'
import { WWW } from '../upstream/hosts'

export const BOSAI = `${WWW}/bosai`
const RETRY_AFTER = 30_000

export type Kept<Value> = (key: string, errand: Errand) => Promise<Value>

/** Callers share one load. While the source fails the last value stands, so callers check its date. */
export function keptFor<Value extends object>(ttl: number, max: number, load: Kept<Value>): Kept<Value> {
  const cache = new LRUCache<string, Value, Errand>({
    max,
    ttl,
    ignoreFetchAbort: true,
    fetchMethod: (key, stale, { context, options }) =>
      load(key, context).catch((error: unknown) => {
        if (stale === undefined) throw error
        options.ttl = RETRY_AFTER
        return stale
      }),
  })
  return (key, errand) => cache.forceFetch(key, { context: errand })
}
