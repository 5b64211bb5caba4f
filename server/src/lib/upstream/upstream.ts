// Every request that leaves the server: listed hosts only, within a time limit and a size limit.
import { setTimeout as sleep } from 'node:timers/promises'

import type * as z from 'zod/mini'

import { ApiError, isApiError, rootCause } from '../errors'
import { readAtMost } from '../limited-body'
import { Errand } from './errand'
import { isListed, redirectTarget, throughMirror } from './hosts'

const MAX_BYTES = 30_000_000
const MAX_REDIRECTS = 3
const BACKGROUND_SPACING = 1000
const HEADERS = {
  'user-agent': 'weather-chart-viewer/0.1 (unofficial chart reader; caches each issue)',
  'accept-encoding': 'identity',
}

export interface FileFacts {
  /** Epoch milliseconds. */
  lastModified: number | null
  etag: string | null
}
export interface Download extends FileFacts {
  bytes: Buffer
}

type Method = 'GET' | 'HEAD'

// Taken before Next.js replaces fetch with its caching version.
const plainFetch = fetch

export const invalidSource = (address: string, fault: string): ApiError =>
  new ApiError('source_invalid', `The source sent ${fault} (${address}).`)

async function readBody(address: string, response: Response): Promise<Buffer> {
  const bytes = await readAtMost(MAX_BYTES, response).catch(() => {
    throw invalidSource(address, 'only part of the file')
  })
  if (bytes) return bytes
  throw invalidSource(address, 'more than 30 MB')
}

function checkStatus(address: string, { status, headers }: Response): void {
  if (status === 404 || status === 410) {
    throw new ApiError('not_published', `The source has not published this file (${address}).`)
  }
  if (status !== 200) throw new ApiError('source_unreachable', `The source answered ${status} (${address}).`)
  if (headers.get('content-type')?.startsWith('text/html')) throw invalidSource(address, 'an error page')
}

/** Failures are ApiErrors: `not_published` for a 404, otherwise one of the `source_` codes. */
export class Upstream {
  private readonly underway = new Map<string, Promise<Download>>()
  private nextBackgroundTurn = 0

  constructor(private readonly mirror?: string) {}

  head(address: string, errand = new Errand()): Promise<FileFacts> {
    return this.request('HEAD', address, errand, 0)
  }

  /** `spare` is time to leave on the errand, for trying something else afterwards. */
  get(address: string, errand = new Errand(), spare = 0): Promise<Download> {
    return this.request('GET', address, errand, spare)
  }

  async text(address: string, errand?: Errand): Promise<string> {
    return new TextDecoder().decode((await this.get(address, errand)).bytes)
  }

  async json<Value>(address: string, schema: z.ZodMiniType<Value>, errand?: Errand): Promise<Value> {
    const text = await this.text(address, errand)
    try {
      return schema.parse(JSON.parse(text))
    } catch {
      throw invalidSource(address, 'something other than the expected JSON')
    }
  }

  private async request(method: Method, address: string, errand: Errand, spare: number): Promise<Download> {
    if (errand.isBackground) await Promise.race([this.backgroundTurn(), errand.hurried])
    const key = `${method} ${address}`
    let reply = this.underway.get(key)
    if (!reply) {
      reply = this.send(method, address, errand.timeLeft - spare).finally(() => this.underway.delete(key))
      this.underway.set(key, reply)
    }
    return reply
  }

  private backgroundTurn(): Promise<void> {
    const turn = Math.max(performance.now(), this.nextBackgroundTurn)
    this.nextBackgroundTurn = turn + BACKGROUND_SPACING
    return sleep(Math.max(0, turn - performance.now()))
  }

  private async send(method: Method, address: string, timeLimit: number): Promise<Download> {
    const control = new AbortController()
    const timer = setTimeout(() => control.abort(), Math.max(0, timeLimit))
    try {
      const response = await this.follow(method, address, control.signal)
      checkStatus(address, response)
      return {
        lastModified: Date.parse(response.headers.get('last-modified') ?? '') || null,
        etag: response.headers.get('etag'),
        bytes: method === 'GET' ? await readBody(address, response) : Buffer.alloc(0),
      }
    } catch (error) {
      if (control.signal.aborted) throw new ApiError('source_timeout', `The source took too long (${address}).`)
      if (isApiError(error)) throw error
      throw new ApiError('source_unreachable', `The source cannot be reached (${address}): ${rootCause(error)}.`)
    } finally {
      clearTimeout(timer)
      // Lets go of a body that was refused unread.
      control.abort()
    }
  }

  private async follow(method: Method, first: string, signal: AbortSignal): Promise<Response> {
    let address = first
    for (let hop = 0; hop <= MAX_REDIRECTS; hop++) {
      if (!isListed(address)) throw invalidSource(first, 'the request outside the listed hosts')
      const options = { method, signal, headers: HEADERS, redirect: 'manual' } as const
      const response = await plainFetch(throughMirror(address, this.mirror), options)
      const location = response.headers.get('location')
      if (!location || response.status < 300 || response.status > 399) return response
      address = redirectTarget(address, location, this.mirror)
    }
    throw invalidSource(first, 'too many redirects')
  }
}
