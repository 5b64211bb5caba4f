// Every request that leaves the server: a GET, to a listed host, in its turn, within a time limit and a size limit.
import { setTimeout as sleep } from 'node:timers/promises'

import { MINUTE } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'
import type * as z from 'zod/mini'

import { ApiError, isApiError } from '../errors'
import { readAtMost } from '../limited-body'
import { HostPace, type PauseStore } from './host-pace'
import { isListed, redirectTarget, throughMirror } from './hosts'

/** Just under ten seconds, so that the error itself arrives within ten. */
export const PATIENCE = 9500
const LONGEST_TRANSFER = 2 * MINUTE
const MAX_BYTES = 30_000_000
const MAX_REDIRECTS = 3
const HEADERS = {
  'user-agent': 'weather-chart-viewer/0.1 (unofficial chart reader; caches each issue)',
  'accept-encoding': 'identity',
}

export interface Validators {
  /** Epoch milliseconds. */
  lastModified: number | null
  etag: string | null
}
export interface Download extends Validators {
  /** Empty where the file is unchanged. */
  bytes: Buffer
  isUnchanged: boolean
}

export interface RequestOptions {
  /** How long the source may send nothing. Time in the server's own queue is not counted. */
  patience?: number
  /** Nobody is waiting, so the request keeps its distance from others of its kind. */
  isBackground?: boolean
  /** Asks for the bytes only if the file is no longer this one. */
  unless?: Validators
  /** For an index of many charts: a reply that came no longer ago than this will do. */
  maxAge?: number
}

export interface UpstreamOptions {
  mirror?: string
  now: () => number
  pauses?: PauseStore
  backgroundSpacing?: number
}

// Taken before Next.js replaces fetch with its caching version.
const plainFetch = fetch

export const invalidSource = (address: string, fault: string): ApiError =>
  new ApiError('source_invalid', `The source sent ${fault} (${address}).`)

export function parseJson<Value>(address: string, { bytes }: Download, schema: z.ZodMiniType<Value>): Value {
  try {
    return schema.parse(JSON.parse(new TextDecoder().decode(bytes)))
  } catch {
    throw invalidSource(address, 'something other than the expected JSON')
  }
}

function conditions(unless: Validators | undefined): Record<string, string> {
  if (unless?.etag) return { 'if-none-match': unless.etag }
  return unless?.lastModified ? { 'if-modified-since': new Date(unless.lastModified).toUTCString() } : {}
}

function checkStatus(address: string, { status, headers }: Response): void {
  if (status === 404 || status === 410) {
    throw new ApiError('not_published', `The source has not published this file (${address}).`)
  }
  if (status !== 200) throw new ApiError('source_unreachable', `The source answered ${status} (${address}).`)
  if (headers.get('content-type')?.startsWith('text/html')) throw invalidSource(address, 'an error page')
}

async function readBody(address: string, { body, headers }: Response, onProgress: () => void): Promise<Buffer> {
  const watched = new TransformStream<Uint8Array, Uint8Array>({
    transform(chunk, stream) {
      onProgress()
      stream.enqueue(chunk)
    },
  })
  const bytes = await readAtMost(MAX_BYTES, new Response(body?.pipeThrough(watched), { headers })).catch(() => {
    throw invalidSource(address, 'only part of the file')
  })
  if (bytes) return bytes
  throw invalidSource(address, 'more than 30 MB')
}

const fileName = (address: string): string | undefined => new URL(address).pathname.split('/').at(-1)?.toLowerCase()

/** Failures are ApiErrors: `not_published` for a 404, otherwise one of the `source_` codes. */
export class Upstream {
  private readonly paces = new Map<string, HostPace>()
  private readonly underway = new Map<string, Promise<Download>>()
  private readonly recent = new LRUCache<string, { at: number; download: Download }>({ max: 8 })
  private nextBackgroundTurn = 0

  constructor(private readonly options: UpstreamOptions) {}

  get pausedHosts(): HostPace[] {
    return [...this.paces.values()].filter(({ isPaused }) => isPaused)
  }

  /** Those who ask for the same thing at once share one request. */
  async get(address: string, options: RequestOptions = {}): Promise<Download> {
    const { now } = this.options
    const recent = this.recent.get(address)
    if (recent && Math.abs(now() - recent.at) < (options.maxAge ?? 0)) return recent.download
    const key = JSON.stringify([address, conditions(options.unless)])
    const reply = this.underway.get(key) ?? this.request(address, options).finally(() => this.underway.delete(key))
    this.underway.set(key, reply)
    const download = await reply
    if (options.maxAge) this.recent.set(address, { at: now(), download })
    return download
  }

  async json<Value>(address: string, schema: z.ZodMiniType<Value>): Promise<Value> {
    return parseJson(address, await this.get(address), schema)
  }

  private async request(address: string, options: RequestOptions): Promise<Download> {
    const { host } = new URL(address)
    const pace = this.paces.get(host) ?? new HostPace(host, this.options.now, this.options.pauses)
    this.paces.set(host, pace)
    if (options.isBackground && !pace.isPaused) await this.backgroundTurn()
    return pace.run(() => this.send(address, options, pace))
  }

  private async backgroundTurn(): Promise<void> {
    const wait = Math.max(0, this.nextBackgroundTurn - performance.now())
    this.nextBackgroundTurn = performance.now() + wait + (this.options.backgroundSpacing ?? 1000)
    if (wait > 0) await sleep(wait)
  }

  private async send(address: string, options: RequestOptions, pace: HostPace): Promise<Download> {
    const control = new AbortController()
    const silence = setTimeout(() => control.abort(), options.patience ?? PATIENCE)
    const overall = setTimeout(() => control.abort(), LONGEST_TRANSFER)
    try {
      const asked = conditions(options.unless)
      const response = await this.follow(address, asked, control.signal)
      silence.refresh()
      await pace.noteReply(address, response)
      const isUnchanged = response.status === 304 && Object.keys(asked).length > 0
      if (!isUnchanged) checkStatus(address, response)
      return {
        lastModified: Date.parse(response.headers.get('last-modified') ?? '') || null,
        etag: response.headers.get('etag'),
        bytes: await readBody(address, response, () => silence.refresh()),
        isUnchanged,
      }
    } catch (error) {
      if (isApiError(error) && !control.signal.aborted) throw error
      pace.noteFailure(address)
      if (control.signal.aborted) throw new ApiError('source_timeout', `The source took too long (${address}).`)
      // Only the code: the message can quote a mirror's address, with its password.
      const { code = 'no connection' } = ((error as Error).cause ?? {}) as NodeJS.ErrnoException
      throw new ApiError('source_unreachable', `The source cannot be reached (${address}): ${code}.`)
    } finally {
      clearTimeout(silence)
      clearTimeout(overall)
      // Lets go of a body that was refused unread.
      control.abort()
    }
  }

  private async follow(first: string, asked: Record<string, string>, signal: AbortSignal): Promise<Response> {
    const { mirror } = this.options
    let address = first
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      if (!isListed(address)) throw invalidSource(first, 'the request outside the listed hosts')
      // A file that has moved keeps its name. Under another it is an apology, or some other chart.
      if (fileName(address) !== fileName(first)) throw invalidSource(first, `the request to another file, ${address}`)
      const headers = { ...HEADERS, ...asked }
      const response = await plainFetch(throughMirror(address, mirror), { signal, headers, redirect: 'manual' })
      const location = response.headers.get('location')
      if (!location || response.status < 300 || response.status > 399) return response
      address = redirectTarget(address, location, mirror)
    }
    throw invalidSource(first, 'too many redirects')
  }
}
