// One typed value that outlives the app. Read it with zustand's `useStore`.
import { createStore, type StoreApi } from 'zustand'

import { noteFailedWrite, readEntry, whenChangedElsewhere, whenLoaded, writeEntry, type Format } from './disk'

export type ReadableStore<T> = Pick<StoreApi<T>, 'getState' | 'getInitialState' | 'subscribe'>

export interface StoredValue<T> extends ReadableStore<T> {
  /** Takes effect at once. Resolves to false, and tells the user, if the disk refuses it. */
  save(value: T): Promise<boolean>
}

export function storedValue<T>(key: string, initial: NoInfer<T>, format: Format<T>): StoredValue<T> {
  const { setState, ...readable } = createStore<T>(() => initial)
  const read = (): void => setState(readEntry(key, format) ?? initial, true)
  whenLoaded(read)
  whenChangedElsewhere((changed) => changed === key && read())
  return {
    ...readable,
    async save(value) {
      const written = writeEntry(key, format, value)
      setState(value, true)
      try {
        await written
        return true
      } catch {
        noteFailedWrite()
        return false
      }
    },
  }
}
