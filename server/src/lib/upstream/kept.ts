// Keeps what was made of a source's file for as long as it stays good.
import { LRUCache } from 'lru-cache'

const RETRY_AFTER = 30_000
const FREE_RETRIES = 3

export type Kept<Value, Context = void> = (key: string, context: Context) => Promise<Value>

/** Callers share one load. While the source fails the last value stands, so callers check its date. */
export function keptFor<Value extends object, Context = void>(
  ttl: number,
  max: number,
  load: Kept<Value, Context>,
): Kept<Value, Context> {
  const failures = new LRUCache<string, unknown[]>({ max, ttl: RETRY_AFTER })
  const cache = new LRUCache<string, Value, [Context]>({
    max,
    ttl,
    ignoreFetchAbort: true,
    async fetchMethod(key, stale, { context: [context], options }) {
      const recent = failures.get(key) ?? []
      if (recent.length >= FREE_RETRIES) throw recent.at(-1)
      return load(key, context).catch((error: unknown) => {
        if (stale === undefined) {
          failures.set(key, [...recent, error])
          throw error
        }
        options.ttl = RETRY_AFTER
        return stale
      })
    },
  })
  return (key, context) => cache.forceFetch(key, { context: [context] })
}
