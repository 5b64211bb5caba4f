// Files in IndexedDB, whose transactions make each write whole. They are bytes, as WebKit's private mode refuses a Blob.
import { del, get, keys, promisifyRequest, set } from 'idb-keyval'

import { openStore } from './database.web'
import type { DiskFiles } from './files'
import { mediaTypeOf, withMemoryFiles } from './memoryFiles'
import { MissingFileError } from './missingFile'

const store = openStore('weather-chart-viewer', 'files')
const objectUrls = new Map<string, string>()

async function read(path: string): Promise<Uint8Array<ArrayBuffer>> {
  // Releases before 0.3.0 stored Blobs.
  const stored = await get<ArrayBuffer | Blob>(path, store)
  if (stored === undefined) throw new MissingFileError(path)
  return new Uint8Array(stored instanceof Blob ? await stored.arrayBuffer() : stored)
}

function release(path: string): void {
  const url = objectUrls.get(path)
  if (url) URL.revokeObjectURL(url)
  objectUrls.delete(path)
}

const objectUrl = (path: string, bytes: Uint8Array): string =>
  URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: mediaTypeOf(path) }))

function addressOf(path: string, bytes: Uint8Array): string {
  const url = objectUrls.get(path) ?? objectUrl(path, bytes)
  objectUrls.set(path, url)
  return url
}

const onDisk: DiskFiles = {
  async write(path, bytes) {
    // A copy, since the bytes may be a view on a larger buffer.
    await set(path, new Uint8Array(bytes).buffer, store)
    release(path)
  },
  read,
  exists: async (path) => (await store('readonly', (all) => promisifyRequest(all.count(path)))) > 0,
  async remove(path) {
    await del(path, store)
    release(path)
  },
  list: async (folder) => (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`)),
  uri: async (path) => objectUrls.get(path) ?? addressOf(path, await read(path)),
  readyUri: (path) => objectUrls.get(path),
}

export const files = withMemoryFiles(onDisk, { create: objectUrl, release: (url) => URL.revokeObjectURL(url) })

export const isOutOfRoom = (error: unknown): boolean => (error as Error | null)?.name === 'QuotaExceededError'
