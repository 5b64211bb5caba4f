// The versioned envelope around everything in AsyncStorage, read once before anything renders or writes.
import * as z from 'zod/mini'
import { createStore } from 'zustand'

import { keyValues } from '@/lib/platform/keyValues'

const PREFIX = 'wcv/'
const DAMAGED_PREFIX = 'wcv-damaged/'
const envelopeSchema = z.object({ v: z.int(), data: z.unknown() })

export interface Format<T> {
  version: number
  schema: z.ZodMiniType<T>
  /**
   * In order: the first takes version 1 to 2, the next 2 to 3. Each is given unchecked data, and may throw.
   * The disk keeps the old version until the entry is next saved.
   */
  migrations?: readonly ((older: unknown) => unknown)[]
  /** What can be rescued from data, already migrated, that fails the schema. */
  salvage?: (data: unknown) => T | undefined
}

/** How many entries could not be read at launch, and how many writes have failed since. */
export const storageTrouble = createStore(() => ({ damaged: 0, failedWrites: 0 }))

let snapshot: Map<string, string> | null = null
const readers: (() => void)[] = []

export async function loadStorage(): Promise<void> {
  const pairs = await keyValues.readAll(PREFIX)
  snapshot = new Map(pairs.map(([key, text]) => [key.slice(PREFIX.length), text]))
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

function takeInChange(fullKey: string, text: string | null): void {
  const key = fullKey.slice(PREFIX.length)
  if (text === null) snapshot?.delete(key)
  else snapshot?.set(key, text)
  for (const follow of followers) follow(key)
}

export const followOtherTabs = (): (() => void) => keyValues.watch(PREFIX, takeInChange)

/** Takes in at once what other tabs have stored, under all keys or those that begin with `keyStart`. */
export const catchUpWithOtherTabs = (keyStart = ''): Promise<void> => keyValues.catchUp(PREFIX + keyStart, takeInChange)

export const storedKeys = (): string[] => [...(snapshot?.keys() ?? [])]

/** Whether the collection `name` has entries other than `readIds`, counting those that were set aside as damaged. */
export async function hasUnreadEntries(name: string, readIds: string[]): Promise<boolean> {
  const read = new Set(readIds.map((id) => `${PREFIX}${name}/${id}`))
  const entries = await Promise.all([PREFIX, DAMAGED_PREFIX].map((prefix) => keyValues.readKeys(`${prefix}${name}/`)))
  return entries.flat().some((key) => !read.has(key))
}

type Envelope = z.output<typeof envelopeSchema>

function openEnvelope(text: string): Envelope | undefined {
  try {
    return envelopeSchema.parse(JSON.parse(text))
  } catch {
    return undefined
  }
}

/** The data at the format's own version, or undefined where no migration leads there. */
function migrate<T>({ v, data }: Envelope, { version, migrations = [] }: Format<T>): { data: unknown } | undefined {
  if (v === version) return { data }
  if (v < 1 || v > version || migrations.length < version - 1) return undefined
  try {
    return { data: migrations.slice(v - 1, version - 1).reduce((older, step) => step(older), data) }
  } catch {
    return undefined
  }
}

/** An entry that cannot be read is copied aside, never dropped, and the user is told. */
export function readEntry<T>(key: string, format: Format<T>): T | undefined {
  const text = snapshot?.get(key)
  if (text === undefined) return undefined
  const envelope = openEnvelope(text)
  const current = envelope && migrate(envelope, format)
  const parsed = current && format.schema.safeParse(current.data)
  if (parsed?.success) return parsed.data

  const rescued = current && format.salvage?.(current.data)
  storageTrouble.setState(({ damaged }) => ({ damaged: damaged + 1 }))
  keyValues
    .write(DAMAGED_PREFIX + key, text)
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
  keyValues.write(claim(key), JSON.stringify({ v: version, data }))

export const removeEntry = async (key: string): Promise<void> => keyValues.remove(claim(key))

export const noteFailedWrite = (): void =>
  storageTrouble.setState(({ failedWrites }) => ({ failedWrites: failedWrites + 1 }))
