// Typed records under a key each, so that one damaged or large record cannot harm the rest.
import { createStore } from 'zustand'

import { locks } from '@/lib/platform/locks'

import {
  catchUpWithOtherTabs,
  readEntry,
  removeEntry,
  storedKeys,
  whenChangedElsewhere,
  whenLoaded,
  writeEntry,
  type Format,
} from './disk'
import type { ReadableStore } from './storedValue'

export type Records<T> = Readonly<Record<string, T>>

/** Changes run one at a time across all tabs, show only once they are on disk, and reject if the disk refuses them. */
export interface StoredCollection<T> extends ReadableStore<Records<T>> {
  put(id: string, record: T): Promise<void>
  /** `change` sees every earlier change. It returns undefined to leave the record alone; this resolves to whether it wrote. */
  update(id: string, change: (current: T | undefined) => T | undefined): Promise<boolean>
  remove(id: string): Promise<void>
}

export function storedCollection<T>(name: string, format: Format<T>): StoredCollection<T> {
  const prefix = `${name}/`
  const { setState, ...readable } = createStore<Records<T>>(() => ({}))
  whenLoaded(() => {
    const records: Record<string, T> = {}
    for (const key of storedKeys()) {
      const record = key.startsWith(prefix) ? readEntry(key, format) : undefined
      if (record !== undefined) records[key.slice(prefix.length)] = record
    }
    setState(records, true)
  })
  const drop = (id: string): void => setState(({ [id]: _removed, ...rest }) => rest, true)
  whenChangedElsewhere((key) => {
    if (!key.startsWith(prefix)) return
    const id = key.slice(prefix.length)
    const record = readEntry(key, format)
    if (record === undefined) drop(id)
    else setState({ [id]: record })
  })
  const inTurn = <R>(id: string, work: () => Promise<R>): Promise<R> =>
    locks.withLock(`records/${name}`, async () => {
      await catchUpWithOtherTabs(prefix + id)
      return work()
    })
  const update: StoredCollection<T>['update'] = (id, change) =>
    inTurn(id, async () => {
      const record = change(readable.getState()[id])
      if (record === undefined) return false
      await writeEntry(prefix + id, format, record)
      setState({ [id]: record })
      return true
    })
  return {
    ...readable,
    update,
    put: async (id, record) => void (await update(id, () => record)),
    remove: (id) =>
      inTurn(id, async () => {
        await removeEntry(prefix + id)
        drop(id)
      }),
  }
}
