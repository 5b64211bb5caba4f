// Removes the files that a kill left with no record, between writing one and the other.
import { DAY } from '@chart-viewer/core'
import AsyncStorage from '@react-native-async-storage/async-storage'

import { files } from '@/lib/platform/files'
import { PREFIX } from '@/lib/storage/disk'

import { pathsOf, removeFiles, timeOfPath, type FileOwner, type Folder } from './files'

type Owners = Readonly<Record<string, FileOwner & { deleted?: boolean }>>

/** False while a record is damaged, of a later version or new in another browser tab: it may name any file. */
async function areAllRead(kind: string, owners: Owners): Promise<boolean> {
  const read = new Set(Object.keys(owners).map((id) => `${PREFIX}${kind}/${id}`))
  return (await AsyncStorage.getAllKeys()).every((key) => read.has(key) || !key.includes(`/${kind}/`))
}

/** For the launch, when `owners`, the records stored under `kind`, have just been read. */
export async function sweep(folder: Folder, kind: 'report' | 'draft', owners: Owners): Promise<void> {
  // A younger file may belong to a save or a sync that has yet to write its record, here or in another tab.
  const cutoff = Date.now() - DAY
  const named = new Set(Object.values(owners).flatMap((owner) => (owner.deleted ? [] : pathsOf(owner))))
  const loose = (await files.list(folder)).filter((path) => !named.has(path) && timeOfPath(path) < cutoff)
  // While a draft's strokes are being rewritten, the new file's name begins with the old one's.
  const orphans = loose.filter((path) => ![...named].some((kept) => path.startsWith(kept)))
  if (orphans.length > 0 && (await areAllRead(kind, owners))) await removeFiles(orphans)
}
