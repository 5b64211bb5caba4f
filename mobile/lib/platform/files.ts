// Files in the documents folder, which the system never purges.
import { Directory, File, Paths } from 'expo-file-system'

import { mediaTypeOf, withMemoryFiles } from './memoryFiles'
import { MissingFileError } from './missingFile'

/**
 * Paths are `folder/name`, relative, since iOS moves the app's folder on update. Any call rejects if the storage fails,
 * which may pass and says nothing about the file.
 */
export interface DiskFiles {
  /** Leaves the whole file or none of it. */
  write(path: string, bytes: Uint8Array): Promise<void>
  /** Rejects with a `MissingFileError` if the file is not there. */
  read(path: string): Promise<Uint8Array>
  exists(path: string): Promise<boolean>
  /** A missing file is not an error. */
  remove(path: string): Promise<void>
  /** The paths of the folder's files. */
  list(folder: string): Promise<string[]>
  /** An address that an image view can load, good until the app closes. A browser rejects as `read` does. */
  uri(path: string): Promise<string>
  /** The same, where it is known without waiting. */
  readyUri(path: string): string | undefined
}

export interface FileStore extends DiskFiles {
  /** Serves the path from memory until it is removed or the app closes. `list` leaves it out. */
  keepInMemory(path: string, bytes: Uint8Array): void
}

const fileAt = (path: string): File => new File(Paths.document, path)

const onDisk: DiskFiles = {
  async write(path, bytes) {
    const partial = fileAt(`${path}.part`)
    partial.create({ intermediates: true, overwrite: true })
    try {
      partial.write(bytes)
    } catch (error) {
      partial.delete()
      throw error
    }
    await partial.move(fileAt(path), { overwrite: true })
  },
  async read(path) {
    const file = fileAt(path)
    if (!file.exists) throw new MissingFileError(path)
    return file.bytes()
  },
  exists: async (path) => fileAt(path).exists,
  async remove(path) {
    const file = fileAt(path)
    if (file.exists) file.delete()
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder)
    // `list` makes a File of each entry, and parses its address in JavaScript, which is slow without a JIT.
    const names = directory.exists ? directory.info().files : []
    return (names ?? []).map((name) => `${folder}/${name}`)
  },
  uri: async (path) => fileAt(path).uri,
  readyUri: (path) => fileAt(path).uri,
}

/** As many arguments as one call can safely take. */
const CHUNK = 8192

function dataUri(path: string, bytes: Uint8Array): string {
  let text = ''
  for (let at = 0; at < bytes.length; at += CHUNK) text += String.fromCharCode(...bytes.subarray(at, at + CHUNK))
  return `data:${mediaTypeOf(path)};base64,${btoa(text)}`
}

export const files = withMemoryFiles(onDisk, { create: dataUri, release: () => undefined })

const NEARLY_FULL = 20_000_000

/** Whether a write failed for lack of room. iOS words the error in the user's language, so the free space is asked too. */
export const isOutOfRoom = (error: unknown): boolean =>
  /ENOSPC|no space left|SQLITE_FULL/i.test(String(error)) || Paths.availableDiskSpace < NEARLY_FULL
