// Local storage, which is quick and tells other tabs of a change, but holds only 5 MB. Once it is well filled, a long
// text goes to IndexedDB and leaves a marker under its key.
import { del, getMany, set, setMany } from 'idb-keyval'

import { openStore } from './database.web'
import type { KeyValues, OnChange } from './keyValues'

/** In characters. Safari's whole allowance is 2.6 million. */
const WELL_FILLED = 1_000_000
const LONG = 400
const MARKER = 'indexeddb:'

const overflow = openStore('weather-chart-viewer-entries', 'entries')

const isMarker = (text: string | null): boolean => !!text?.startsWith(MARKER)
// Other tabs hear only of a value that differs.
const newMarker = (): string => MARKER + Math.random().toString(36).slice(2, 8)

/** What local storage held under each key when this tab last read or wrote it. */
const known = new Map<string, string>()
const charactersUsed = (): number => [...known.values()].reduce((sum, text) => sum + text.length, 0)
/** For each key, the newest text that is on its way to IndexedDB. */
const underWay = new Map<string, string>()

function remember(key: string, text: string | null): void {
  if (text === null) known.delete(key)
  else known.set(key, text)
}

function setLocal(key: string, text: string | null): void {
  const before = localStorage.getItem(key)
  if (text === null) localStorage.removeItem(key)
  else localStorage.setItem(key, text)
  remember(key, text)
  underWay.delete(key)
  if (isMarker(before) && !isMarker(text)) del(key, overflow).catch(() => undefined)
}

/** A marker whose text is lost stays as it is, and so reads as damaged. */
async function followMarkers(pairs: [string, string][]): Promise<[string, string][]> {
  const keys = pairs.filter(([, text]) => isMarker(text)).map(([key]) => key)
  if (keys.length === 0) return pairs
  const texts = await getMany<string | undefined>(keys, overflow)
  const found = new Map(keys.map((key, index) => [key, texts[index]]))
  return pairs.map(([key, text]) => [key, found.get(key) ?? text])
}

/** For a store that was filled to the brim before long texts had anywhere else to go. */
async function makeRoom(pairs: [string, string][]): Promise<void> {
  const long = pairs.filter(([, text]) => text.length > LONG)
  await setMany(long, overflow)
  for (const [key, text] of long) if (localStorage.getItem(key) === text) setLocal(key, newMarker())
}

/** Reads the entry itself, since a storage event's value may be older than what this tab has written since. */
async function tellIfChanged(key: string, onChange: OnChange): Promise<void> {
  const local = localStorage.getItem(key)
  if (local === (known.get(key) ?? null)) return
  const text = isMarker(local) ? (await followMarkers([[key, local!]]))[0]![1] : local
  if (localStorage.getItem(key) !== local || known.get(key) === local) return tellIfChanged(key, onChange)
  remember(key, local)
  onChange(key, text)
}

export const keyValues: KeyValues = {
  async readAll(prefix) {
    const pairs = Object.entries<string>(localStorage).filter(([key]) => key.startsWith(prefix))
    for (const [key, text] of pairs) remember(key, text)
    if (charactersUsed() > 2 * WELL_FILLED) await makeRoom(pairs).catch(() => undefined)
    return followMarkers(pairs)
  },
  readKeys: async (prefix) => Object.keys(localStorage).filter((key) => key.startsWith(prefix)),
  async write(key, text) {
    if (text.length <= LONG || charactersUsed() + text.length < WELL_FILLED) return setLocal(key, text)
    underWay.set(key, text)
    await set(key, text, overflow)
    if (underWay.get(key) === text) setLocal(key, newMarker())
  },
  remove: async (key) => setLocal(key, null),
  watch(prefix, onChange) {
    function listener({ key }: StorageEvent): void {
      // After a failed read the entry stays as it was, until the next `catchUp`.
      if (key?.startsWith(prefix)) tellIfChanged(key, onChange).catch(() => undefined)
    }
    addEventListener('storage', listener)
    return () => removeEventListener('storage', listener)
  },
  async catchUp(prefix, onChange) {
    const keys = [...new Set([...known.keys(), ...Object.keys(localStorage)])].filter((key) => key.startsWith(prefix))
    await Promise.all(keys.map((key) => tellIfChanged(key, onChange)))
  },
}
