// Puts an export where a phone's share sheet or print dialog can read it.
import { Directory, File, Paths } from 'expo-file-system'

import type { OutgoingFile } from './shareTypes'

/** Gives the file's address. It stays until the next export, since the app that took it may still be reading. */
export function writeOutgoing({ stem, format, bytes }: OutgoingFile): string {
  const folder = new Directory(Paths.cache, 'export')
  if (folder.exists) folder.delete()
  const file = new File(folder, `${stem}.${format}`)
  file.create({ intermediates: true })
  file.write(bytes)
  return file.uri
}
