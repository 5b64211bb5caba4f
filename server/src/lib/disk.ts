// Scratch files, and whether a disk can still be written to.
import { randomUUID } from 'node:crypto'
import { open, statfs, unlink, type FileHandle } from 'node:fs/promises'
import { join } from 'node:path'

/** The largest upload, written once to its table and once to the database's log, and a log segment more. */
const LEAST_ROOM = 64 * 2 ** 20

/** The file loses its name at once, so it goes when it is closed or the process is killed. */
export async function withScratchFile<Result>(
  folder: string,
  work: (file: FileHandle) => Promise<Result>,
): Promise<Result> {
  const path = join(folder, `weather-chart-viewer-${randomUUID()}`)
  const file = await open(path, 'wx+', 0o600)
  try {
    await unlink(path)
    return await work(file)
  } finally {
    await file.close()
  }
}

/** The trial write of one byte finds what free space does not show: a quota, a size limit or a read-only disk. */
export async function hasRoom(folder: string): Promise<boolean> {
  try {
    const { bavail, bsize } = await statfs(folder)
    await withScratchFile(folder, (file) => file.write('x', LEAST_ROOM))
    return bavail * bsize >= LEAST_ROOM
  } catch {
    return false
  }
}
