// Files in the documents folder, which the system never purges.
import { Directory, File, Paths } from 'expo-file-system'

import type { FileStore } from './fileStore'

const fileAt = (path: string): File => new File(Paths.document, path)

export const files: FileStore = {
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
  read: async (path) => fileAt(path).bytes(),
  exists: async (path) => fileAt(path).exists,
  async remove(path) {
    const file = fileAt(path)
    if (file.exists) file.delete()
  },
  async list(folder) {
    const directory = new Directory(Paths.document, folder)
    return directory.exists ? directory.list().map(({ name }) => `${folder}/${name}`) : []
  },
  uri: async (path) => fileAt(path).uri,
  readyUri: (path) => fileAt(path).uri,
}
