// How a source reads its files during one check. Headers do not re-date a file: bytes keep the date they first had.
import { MINUTE } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { ApiError, isApiError } from '../errors'
import { invalidSource, parseJson, PATIENCE } from '../upstream/upstream'
import type { Download, RequestOptions, Upstream } from '../upstream/upstream'
import { digestOf } from './source'

/** How far the source's clock may run ahead of the server's. */
export const CLOCK_SKEW = 2 * MINUTE
const FILES_REMEMBERED = 48

const moment = z.nullable(z.number())

/** What is remembered of bytes that were seen. */
export const seenFileSchema = z.object({
  address: z.string(),
  digest: z.string(),
  /** When these bytes were written: the first believable `Last-Modified` that came with them. */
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

export function writtenAt({ address, written, lastModified }: SeenFile): number {
  if (written !== null) return written
  const fault = lastModified === null ? 'no Last-Modified' : 'a Last-Modified in the future'
  throw invalidSource(address, `${fault}, so the chart cannot be dated`)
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
    private readonly upstream: Upstream,
    readonly now: () => number,
    private readonly isBackground: boolean,
    public seen: SeenFile[] = [],
  ) {}

  /** For an index, or a file whose address holds its time. `spare` is patience to leave for something else. */
  async get(address: string, { spare = 0, ...options }: RequestOptions & { spare?: number } = {}): Promise<Download> {
    const patience = this.patience - spare
    if (patience <= 0) throw new ApiError('source_timeout', `The source took too long (${address}).`)
    this.requestCount++
    const { isBackground } = this
    return this.upstream.get(address, { ...options, patience, isBackground }).catch((error: unknown) => {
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

  private async lookOnce(address: string, spare: number): Promise<SourceFile> {
    const last = this.seen.find((file) => file.address === address)
    // A date in the future would make every later file look unchanged.
    const unless = last && last.written !== null && (last.lastModified ?? 0) <= last.lastSeen ? last : undefined
    const download = await this.get(address, { unless, spare })
    const file = this.remember(unless && download.isUnchanged ? unless : this.identify(address, download, last))
    return { ...file, bytes: async () => (download.isUnchanged ? this.downloadAgain(file) : download.bytes) }
  }

  private identify(address: string, { bytes, lastModified, etag }: Download, last: SeenFile | undefined): SeenFile {
    const now = this.now()
    const digest = digestOf(bytes)
    const known = this.seen.find((file) => file.digest === digest)
    // A date that was once in the future stays no date when the clock reaches it.
    const isBelievable =
      lastModified !== null && lastModified <= now + CLOCK_SKEW && lastModified !== known?.lastModified
    return {
      ...(known ?? { digest, firstSeen: now, replacedAfter: last?.lastSeen ?? null }),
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
    const last = this.seen.find((file) => file.address === address)
    this.remember(this.identify(address, download, last))
    throw new ApiError('not_published', `The source is rewriting this file (${address}).`)
  }
}
