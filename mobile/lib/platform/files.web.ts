// Files as blobs in IndexedDB, whose transactions make each write whole.
import { createStore, del, get, keys, set } from 'idb-keyval'

import type { FileStore } from './files'

const store = createStore('weather-chart-viewer', 'files')
const objectUrls = new Map<string, string>()
const MEDIA_TYPES: Record<string, string> = { png: 'image/png', webp: 'image/webp' }

async function blobAt(path: string): Promise<Blob> {
  const blob = await get<Blob>(path, store)
  if (!blob) throw new Error(`There is no file ${path}`)
  return blob
}

function release(path: string): void {
  const url = objectUrls.get(path)
  if (url) URL.revokeObjectURL(url)
  objectUrls.delete(path)
}

function addressOf(path: string, blob: Blob): string {
  const url = objectUrls.get(path) ?? URL.createObjectURL(blob)
  objectUrls.set(path, url)
  return url
}

export const files: FileStore = {
  async write(path, bytes) {
    const type = MEDIA_TYPES[path.split('.').at(-1) ?? '']
    await set(path, new Blob([bytes as Uint8Array<ArrayBuffer>], { type }), store)
    release(path)
  },
  read: async (path) => new Uint8Array(await (await blobAt(path)).arrayBuffer()),
  exists: async (path) => (await get(path, store)) !== undefined,
  async remove(path) {
    await del(path, store)
    release(path)
  },
  list: async (folder) => (await keys<string>(store)).filter((path) => path.startsWith(`${folder}/`)),
  uri: async (path) => objectUrls.get(path) ?? addressOf(path, await blobAt(path)),
  readyUri: (path) => objectUrls.get(path),
}
