// Files that the device could not store, served from memory beside those that it did.
import type { DiskFiles, FileStore } from './files'

interface Addresses {
  create: (path: string, bytes: Uint8Array) => string
  release: (uri: string) => void
}

export const mediaTypeOf = (path: string): string => (path.endsWith('.webp') ? 'image/webp' : 'image/png')

export function withMemoryFiles(disk: DiskFiles, addresses: Addresses): FileStore {
  const kept = new Map<string, { bytes: Uint8Array; uri?: string }>()
  // A phone's address is the whole file in base64, so it is made only for a picture that is drawn.
  function addressOf(path: string): string | undefined {
    const file = kept.get(path)
    return file && (file.uri ??= addresses.create(path, file.bytes))
  }
  return {
    ...disk,
    keepInMemory: (path, bytes) => void (kept.has(path) || kept.set(path, { bytes })),
    read: async (path) => kept.get(path)?.bytes ?? disk.read(path),
    exists: async (path) => kept.has(path) || disk.exists(path),
    uri: async (path) => addressOf(path) ?? disk.uri(path),
    readyUri: (path) => addressOf(path) ?? disk.readyUri(path),
    async remove(path) {
      const uri = kept.get(path)?.uri
      if (uri) addresses.release(uri)
      if (!kept.delete(path)) await disk.remove(path)
    },
  }
}
