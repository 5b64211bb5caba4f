// The versioned envelope around everything in AsyncStorage, read once before anything renders or writes.
import AsyncStorage from '@react-native-async-storage/async-storage'
import * as z from 'zod/mini'
import { createStore } from 'zustand'

import { watchOtherTabs } from '@/lib/platform/otherTabs'

export const PREFIX = 'wcv/'
const DAMAGED_PREFIX = 'wcv-damaged/'
const envelopeSchema = z.object({ v: z.int(), data: z.unknown() })

export interface Format<T> {
  version: number
  schema: z.ZodMiniType<T>
  /** What can be rescued from data that fails the schema. */
  salvage?: (data: unknown) => T | undefined
}

/** How many entries could not be read at launch, and how many writes have failed since. */
export const storageTrouble = createStore(() => ({ damaged: 0, failedWrites: 0 }))

let snapshot: Map<string, string> | null = null
const readers: (() => void)[] = []

export async function loadStorage(): Promise<void> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX))
  const pairs = await AsyncStorage.multiGet(keys)
  snapshot = new Map(pairs.flatMap(([key, text]) => (text === null ? [] : [[key.slice(PREFIX.length), text]])))
  for (const read of readers) read()
}

/** Runs `read` when storage has loaded, or now for a module that is first imported later. */
export function whenLoaded(read: () => void): void {
  readers.push(read)
  if (snapshot) read()
}

const followers: ((key: string) => void)[] = []

/** Runs `follow` for each entry that another tab changes. `readEntry` then gives its new value. */
export const whenChangedElsewhere = (follow: (key: string) => void): void => void followers.push(follow)

export const followOtherTabs = (): (() => void) =>
  watchOtherTabs((fullKey, text) => {
    if (!fullKey.startsWith(PREFIX)) return
    const key = fullKey.slice(PREFIX.length)
    if (text === null) snapshot?.delete(key)
    else snapshot?.set(key, text)
    for (const follow of followers) follow(key)
  })

export const storedKeys = (): string[] => [...(snapshot?.keys() ?? [])]

function openEnvelope(text: string): z.output<typeof envelopeSchema> | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

/** An entry that cannot be read is copied aside, never dropped, and the user is told. */
export function readEntry<T>(key: string, format: Format<T>): T | undefined {
  const text = snapshot?.get(key)
  if (text === undefined) return undefined
  const envelope = openEnvelope(text)
  const isKnown = envelope?.v === format.version
  const parsed = isKnown ? format.schema.safeParse(envelope.data) : undefined
  if (parsed?.success) return parsed.data

  const rescued = isKnown ? format.salvage?.(envelope.data) : undefined
  storageTrouble.setState(({ damaged }) => ({ damaged: damaged + 1 }))
  AsyncStorage.setItem(DAMAGED_PREFIX + key, text)
    .then(() => {
      // What a later release wrote stays in place for it.
      if (snapshot?.get(key) !== text || (envelope && envelope.v > format.version)) return
      return rescued === undefined ? removeEntry(key) : writeEntry(key, format, rescued)
    })
    .catch(noteFailedWrite)
  return rescued
}

function claim(key: string): string {
  if (!snapshot) throw new Error(`"${key}" was written before storage had loaded`)
  snapshot.delete(key)
  return PREFIX + key
}

export const writeEntry = async <T>(key: string, { version }: Format<T>, data: T): Promise<void> =>
  AsyncStorage.setItem(claim(key), JSON.stringify({ v: version, data }))

export const removeEntry = async (key: string): Promise<void> => AsyncStorage.removeItem(claim(key))

export const noteFailedWrite = (): void =>
  storageTrouble.setState(({ failedWrites }) => ({ failedWrites: failedWrites + 1 }))
