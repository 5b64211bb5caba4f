// A space's reports. A change is taken only if it knows of the stored one; the devices settle conflicts.
import { createHash } from 'node:crypto'

import { idOfChange, replaces, SYNC_LIMITS } from '@chart-viewer/core/sync'
import type { Change, ChangesReply, ReportPart } from '@chart-viewer/core/sync'

import type { Db } from '../db/database'
import * as files from '../db/report-files'
import { changesAfter, countRecords, isInHistory, readChange, writeChange, type Cursor } from '../db/reports'
import { lockSpace, nextPosition, type Space } from '../db/sync-spaces'
import { ApiError } from '../errors'
import { checkServerRoom } from './storage'
import { checkUpload } from './uploads'

const BEGINNING = '0'
const SLICE = 2 ** 20

const fileName = (part: string, digest: string | undefined): string => `${part}/${digest}`
const noSuchReport = (): ApiError => new ApiError('not_found', 'There is no such report.')

function readCursor(text: string | null): Cursor | null {
  if (!text || text === BEGINNING) return null
  const [, position, tag] = /^(\d{1,9})-(\w{1,32})$/.exec(text) ?? []
  if (!tag) throw new ApiError('bad_request', 'since must be the cursor of an earlier reply, not a time.')
  return { position: Number(position), tag }
}

export interface Download {
  size: number
  body: ReadableStream<Uint8Array>
}

export class SyncedReports {
  constructor(
    private readonly db: Db,
    /** The bytes that all keys together may hold. */
    private readonly cap: number,
    private readonly limits = SYNC_LIMITS,
  ) {}

  async list(space: string, since: string | null): Promise<ChangesReply> {
    const given = readCursor(since)
    const start = given && (await isInHistory(this.db, space, given)) ? given : null
    const rows = await changesAfter(this.db, space, start?.position ?? 0, this.limits.pageSize + 1)
    const page = rows.slice(0, this.limits.pageSize)
    const end = page.at(-1) ?? start
    return {
      changes: page.map(({ change }) => change),
      cursor: end ? `${end.position}-${end.tag}` : BEGINNING,
      hasMore: rows.length > page.length,
      restarted: given !== start,
    }
  }

  async read(space: string, id: string): Promise<Change> {
    const change = await readChange(this.db, space, id)
    if (change) return change
    throw noSuchReport()
  }

  store(space: string, change: Change): Promise<void> {
    const owner = { space, report: idOfChange(change) }
    return this.exclusively(space, async (db) => {
      const stored = await readChange(db, space, owner.report)
      if (stored?.revision === change.revision) return
      if (stored && !replaces(change, stored)) {
        throw new ApiError('conflict', 'The report has changed since that revision. Pull it, and settle the two.')
      }
      if (!stored && 'deleted' in change) throw noSuchReport()
      if ('content' in change && (!stored || 'deleted' in stored)) await this.checkRoomForReport(db, space)

      const names = 'files' in change ? Object.entries(change.files).map((file) => fileName(...file)) : []
      const uploaded = await files.fileNames(db, owner)
      const missing = names.find((name) => !uploaded.includes(name))
      if (missing) throw new ApiError('not_found', `The file ${missing} must be uploaded before its report.`)
      await files.keepFiles(db, owner, names)
      await writeChange(db, space, await nextPosition(db, space), change)
    })
  }

  /** Resolves to the file's digest. */
  async upload(owner: files.Owner, part: ReportPart, bytes: Buffer): Promise<string> {
    await checkUpload(part, bytes)
    const digest = createHash('sha256').update(bytes).digest('hex').slice(0, 32)
    await this.exclusively(owner.space, async (db, space) => {
      if ((await files.fileNames(db, owner)).includes(fileName(part, digest))) return
      await this.checkRoomForFile(db, space, bytes.length)
      await files.writeFile(db, owner, fileName(part, digest), bytes)
    })
    return digest
  }

  /** With no digest, the file of the report as it now stands. It is read a slice at a time, as the caller takes it. */
  async download(owner: files.Owner, part: ReportPart, digest: string | undefined): Promise<Download> {
    const current = digest ? undefined : await this.read(owner.space, owner.report)
    const wanted = current && 'files' in current ? current.files[part] : digest
    const sliceAt = async (start: number): Promise<{ size: number; bytes: Buffer }> => {
      const slice = await files.readSlice(this.db, owner, fileName(part, wanted), [start, SLICE])
      if (slice) return slice
      throw new ApiError('not_found', `The report has no such ${part}.`)
    }
    const { size, bytes: first } = await sliceAt(0)
    let start = 0
    const body = new ReadableStream<Uint8Array>({
      async pull(output) {
        output.enqueue(start === 0 ? first : (await sliceAt(start)).bytes)
        start += SLICE
        if (start >= size) output.close()
      },
    })
    return { size, body }
  }

  private async checkRoomForFile(db: Db, space: Space, size: number): Promise<void> {
    const { bytesPerKey } = this.limits
    // A space counts for more than its files' bytes, so these need adding up only near the quota.
    if (space.bytes + size > bytesPerKey) {
      await files.dropAbandonedFiles(db, space.id)
      if ((await files.bytesStored(db, space.id)) + size > bytesPerKey)
        throw new ApiError('quota_exceeded', `A key holds at most ${bytesPerKey / 2 ** 30} GB of files.`)
    }
    await checkServerRoom(db, this.cap, size)
  }

  private async checkRoomForReport(db: Db, space: string): Promise<void> {
    const { reportsPerKey, recordsPerKey, recordBytes } = this.limits
    const { live, all } = await countRecords(db, space)
    if (live < reportsPerKey && all < recordsPerKey) return checkServerRoom(db, this.cap, recordBytes)
    throw new ApiError(
      'quota_exceeded',
      `A key holds ${reportsPerKey} reports, or ${recordsPerKey} with those deleted.`,
    )
  }

  private exclusively(id: string, work: (transaction: Db, space: Space) => Promise<void>): Promise<void> {
    return this.db.transaction(async (transaction) => {
      const space = await lockSpace(transaction, id)
      if (!space) throw new ApiError('not_found', 'The cloud copy has been deleted.')
      await work(transaction, space)
    })
  }
}
