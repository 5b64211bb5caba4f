// One file goes to the share sheet. It takes no more, so several go to a folder that the user picks.
import { Directory } from 'expo-file-system'
import { shareAsync } from 'expo-sharing'

import { writeOutgoing } from './outgoingFile'
import { MEDIA_TYPES, type Delivery, type OutgoingFile, type Share } from './shareTypes'

const TYPE_IDENTIFIERS = { pdf: 'com.adobe.pdf', png: 'public.png' }

async function offer(file: OutgoingFile): Promise<Delivery> {
  await shareAsync(writeOutgoing(file), { mimeType: MEDIA_TYPES[file.format], UTI: TYPE_IDENTIFIERS[file.format] })
  return 'offered'
}

async function saveToFolder(outgoing: OutgoingFile[]): Promise<Delivery> {
  const folder = await Directory.pickDirectoryAsync().catch((error: { code?: string }) =>
    error.code?.endsWith('_CANCELLED') ? null : Promise.reject(error),
  )
  if (!folder) return 'cancelled'
  const taken = new Set(folder.list().map(({ name }) => name))
  for (const { stem, format, bytes } of outgoing) {
    let name = `${stem}.${format}`
    for (let copy = 2; taken.has(name); copy++) name = `${stem}-${copy}.${format}`
    folder.createFile(name, MEDIA_TYPES[format]).write(bytes)
  }
  return 'saved'
}

export const share: Share = (outgoing) => (outgoing.length === 1 ? offer(outgoing[0]!) : saveToFolder(outgoing))
