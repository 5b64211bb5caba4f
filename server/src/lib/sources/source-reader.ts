// How a source reads its files during one check. A file is dated by the time that it states, or else by the first
// `Last-Modified` that came with its bytes. Later headers do not re-date it.
import { DAY, MINUTE } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { ApiError, isApiError } from '../errors'
import { invalidSource, parseJson, PATIENCE } from '../upstream/upstream'
import type { Download, RequestOptions, Upstream } from '../upstream/upstream'
import { digestOf } from './source'
import { statedTime, type PdfReader } from './stated-time'

/** How far the source's clock may run ahead of the server's. */
export const CLOCK_SKEW = 2 * MINUTE
const FILES_REMEMBERED = 48
/** A stated time older than this comes from a template or an unset clock. */
const OLDEST_STATED = 365 * DAY
/** A file reaches the site within this of its making. */
const LONGEST_UPLOAD = 30 * MINUTE

const moment = z.nullable(z.number())

/** What is remembered of bytes that were seen. */
export const seenFileSchema = z.object({
  address: z.string(),
  digest: z.string(),
  /** When the file says that it was made. Missing where its bytes have yet to be read for that. */
  stated: z.optional(moment),
  /** The first believable `Last-Modified` that came with these bytes. */
  written: moment,
  /** The headers as they were last sent. */
  lastModified: moment,
  etag: z.nullable(z.string()),
  firstSeen: z.number(),
  lastSeen: z.number(),
  /** When other bytes were last seen at this address. */
  replacedAfter: moment,
})
export type SeenFile = z.output<typeof seenFileSchema>

export interface SourceFile extends SeenFile {
  /** Downloads them again only if the look at the file brought none. */
  bytes: () => Promise<Buffer>
}

export function writtenAt({ address, stated, written, lastModified }: SeenFile): number {
  const time = stated ?? written
  if (time !== null) return time
  const fault = lastModified === null ? 'no Last-Modified' : 'a Last-Modified in the future'
  throw invalidSource(address, `${fault}, so the chart cannot be dated`)
}

/** When the file reached the site. A header from long after its making is a redeploy's. */
export function publishedAt(file: SeenFile): number {
  const made = writtenAt(file)
  const upload = (file.written ?? made) - made
  return upload > 0 && upload <= LONGEST_UPLOAD ? made + upload : made
}

export class SourceReader {
  requestCount = 0
  /** The first failure that the check carried on past. */
  problem: unknown
  /** Silences use this up, so that a host that hangs costs one wait and not one for each address. */
  private patience = PATIENCE
  private readonly looks = new Map<string, Promise<SourceFile>>()

  /** `seen` is most recent first, and is kept from one check to the next. */
  constructor(
    private readonly parts: { upstream: Upstream; renderer: PdfReader; now: () => number },
    private readonly isBackground: boolean,
    public seen: SeenFile[] = [],
  ) {}

  now(): number {
    return this.parts.now()
  }

  /** For an index, or a file whose address holds its time. `spare` is patience to leave for something else. */
  async get(address: string, { spare = 0, ...options }: RequestOptions & { spare?: number } = {}): Promise<Download> {
    const patience = this.patience - spare
    if (patience <= 0) throw new ApiError('source_timeout', `The source took too long (${address}).`)
    this.requestCount++
    const { isBackground } = this
    return this.parts.upstream.get(address, { ...options, patience, isBackground }).catch((error: unknown) => {
      if (isApiError(error, 'source_timeout')) this.patience = Math.min(this.patience, spare)
      throw error
    })
  }

  async text(address: string, maxAge?: number): Promise<string> {
    return new TextDecoder().decode((await this.get(address, { maxAge })).bytes)
  }

  async json<Value>(address: string, schema: z.ZodMiniType<Value>): Promise<Value> {
    return parseJson(address, await this.get(address), schema)
  }

  /** For an address that can be overwritten. Costs no download while the file is unchanged. */
  look(address: string, spare = 0): Promise<SourceFile> {
    const file = this.looks.get(address) ?? this.lookOnce(address, spare)
    this.looks.set(address, file)
    return file
  }

  /** Null where the work failed. The failure is still logged and shown in the server's status. */
  tolerate<Result>(work: Promise<Result>): Promise<Result | null> {
    return work.catch((error: unknown) => {
      this.problem ??= error
      return null
    })
  }

  private lastAt(address: string): SeenFile | undefined {
    return this.seen.find((file) => file.address === address)
  }

  private async lookOnce(address: string, spare: number): Promise<SourceFile> {
    const last = this.lastAt(address)
    const isRead = last?.stated !== undefined && (last.stated ?? last.written) !== null
    // A date in the future would make every later file look unchanged.
    const unless = isRead && (last.lastModified ?? 0) <= last.lastSeen ? last : undefined
    const download = await this.get(address, { unless, spare })
    const file = this.remember(
      unless && download.isUnchanged
        ? { ...unless, lastModified: download.lastModified ?? unless.lastModified }
        : await this.identify(address, download),
    )
    return { ...file, bytes: async () => (download.isUnchanged ? this.downloadAgain(file) : download.bytes) }
  }

  private async identify(address: string, { bytes, lastModified, etag }: Download): Promise<SeenFile> {
    const now = this.now()
    const digest = digestOf(bytes)
    const known = this.seen.find((file) => file.address === address && file.digest === digest)
    const firstSeen = known?.firstSeen ?? now
    const stated = await statedTime(bytes, this.parts.renderer)
    const isSensible = stated !== null && stated <= firstSeen + CLOCK_SKEW && stated > firstSeen - OLDEST_STATED
    // A date that was once in the future stays no date when the clock reaches it.
    const isBelievable =
      lastModified !== null && lastModified <= now + CLOCK_SKEW && lastModified !== known?.lastModified
    return {
      ...(known ?? { digest, firstSeen, replacedAfter: this.lastAt(address)?.lastSeen ?? null }),
      stated: isSensible ? Math.min(stated, firstSeen) : null,
      written: known?.written ?? (isBelievable ? Math.min(lastModified, now) : null),
      address,
      lastModified,
      etag,
      lastSeen: now,
    }
  }

  private remember(seen: SeenFile): SeenFile {
    const file = { ...seen, lastSeen: this.now() }
    const others = this.seen.filter(({ address, digest }) => address !== file.address || digest !== file.digest)
    this.seen = [file, ...others].slice(0, FILES_REMEMBERED)
    return file
  }

  private async downloadAgain({ address, digest }: SeenFile): Promise<Buffer> {
    const download = await this.get(address)
    if (digestOf(download.bytes) === digest) return download.bytes
    // What was seen before may have been part of a file, sent under the whole file's headers.
    this.remember(await this.identify(address, download))
    throw new ApiError('not_published', `The source is rewriting this file (${address}).`)
  }
}
