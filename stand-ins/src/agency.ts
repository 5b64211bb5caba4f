// A stand-in for the chart sources, on loopback: https://host/path is served at /host/path.
import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http'
import type { AddressInfo } from 'node:net'
import { extname } from 'node:path'
import { setTimeout as sleep } from 'node:timers/promises'

import { everyHours, HOUR, toDigits, toMillis } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'

import { airAnalysis } from './agency/air-analysis'
import { dated } from './agency/dated'
import { overwritten } from './agency/overwritten'
import { rain, weeklyCommentary, yellowSand } from './agency/parts'
import { openRecording } from './agency/recording'
import type { Published } from './agency/site'
import { withStatedTime } from './agency/stated-time'
import { surface } from './agency/surface'
import { weather } from './agency/weather'
import { encode, type Format } from './sheets/encode'
import { A4_LANDSCAPE } from './sheets/layouts'
import { sampleSheet } from './sheets/sample'
import { sketch } from './sheets/sketch'

/**
 * `cutOff` drops the connection in mid-body; `half` sends half the file as if it were whole.
 * `oneEveryMs` is a thin link: the downloads that it matches arrive one after another. `status` refuses.
 */
export type AgencyFault =
  | { delayMs: number }
  | { oneEveryMs: number }
  | { status: number; retryAfter?: string }
  | 'hang'
  | 'notFound'
  | 'html'
  | 'cutOff'
  | 'half'

export interface AgencyReply {
  body: Uint8Array | string
  /** ISO. By default, the moment of the override. */
  lastModified?: string
  status?: number
  headers?: Record<string, string>
}

export interface AgencyOptions {
  recording?: string
  /** ISO. By default the present, or the whole hour after a recording's last file. */
  clockStart?: string
  port?: number
  /** For simulations: the clock moves only when it is set, and sheets are sketches, which take no time to draw. */
  isSimulated?: boolean
}

export interface Agency {
  url: string
  /** Each with the source's own address: `https://host/path`. */
  requests: { method: string; url: string; userAgent: string; status?: number }[]
  /** A sentence for each address of the recording that no chart uses. */
  notes: string[]
  now: () => number
  setClock: (iso: string) => void
  /** A string matches any address that contains it, so '' matches all. The latest match applies. */
  setFault: (match: string | RegExp, fault: AgencyFault | null) => void
  override: (url: string, reply: AgencyReply | null) => void
  /** Gives every file that is there now a new `Last-Modified` and `ETag`, and leaves its bytes alone. */
  redeploy: (iso?: string) => void
  close: () => Promise<void>
}

const SECTIONS = [overwritten, surface, rain, yellowSand, weeklyCommentary, dated, airAnalysis, weather]
const CONTENT_TYPES: Record<string, string> = {
  '.pdf': 'application/pdf',
  '.png': 'image/png',
  '.gif': 'image/gif',
  '.json': 'application/json',
  '.js': 'text/javascript',
  '.txt': 'text/plain',
}
const ERROR_PAGE = '<!DOCTYPE html><html><body><h1>ページが見つかりません</h1></body></html>'
const MAX_LOGGED_REQUESTS = 100_000

/** A stamped sheet for `override`. Sheets that differ in `note` are different pictures of one issue. */
export const sampleFile = (id: string, time: string, format: Format, note = ''): Promise<Buffer> =>
  encode(format, sampleSheet(id, toMillis(time), A4_LANDSCAPE, note))

const pause = (milliseconds: number): Promise<void> => sleep(milliseconds, undefined, { ref: false })

type Served = Published & Pick<AgencyReply, 'status' | 'headers'>

export async function startAgency(options: AgencyOptions = {}): Promise<Agency> {
  const recording = options.recording ? await openRecording(options.recording, SECTIONS) : undefined
  const defaultStart = recording ? Math.ceil(recording.lastMoment / HOUR) * HOUR : Date.now()
  const running = (): number => (options.isSimulated ? 0 : Date.now())
  let clockOffset = toMillis(options.clockStart ?? defaultStart) - running()
  const now = (): number => running() + clockOffset
  let redeployedAt = -Infinity

  const requests: Agency['requests'] = []
  const faults = new Map<string, { match: string | RegExp; fault: AgencyFault }>()
  const overrides = new Map<string, Served>()
  const drawn = new LRUCache<string, Promise<Uint8Array>>({ max: 200 })

  /** Beside a recorded slot, the other slots stop at its time, so that no sample is newer than the real sheet. */
  function sampleClock(url: string): number {
    const sisters = everyHours(3).map((at) => url.replace(/_\d\d\./, `_${toDigits(at).slice(8, 10)}.`))
    const recorded = sisters.flatMap((sister) => recording?.section(sister, now())?.modified ?? [])
    return recorded.length > 0 ? Math.max(...recorded) : now()
  }

  function publishedAt(url: string): Served | undefined {
    if (overrides.has(url)) return overrides.get(url)
    // A sample must not be taken for Part 2 of a recorded aerodrome forecast.
    if (recording?.has(url) || recording?.has(url.replace('QMCJ98', 'QMCD98'))) return recording.section(url, now())
    const time = recording ? sampleClock(url) : now()
    const file = SECTIONS.reduce<Published | undefined>((found, section) => found ?? section(url, time), undefined)
    if (!file) return undefined
    const { modified, stamp, made } = file
    const key = `${url} ${modified}`
    const isSketch = options.isSimulated && stamp !== undefined
    const draw = async (): Promise<Uint8Array> => {
      const sheet = isSketch ? sketch(key, stamp) : await file.bytes()
      return made === undefined ? sheet : withStatedTime(sheet, made)
    }
    const bytes = (): Promise<Uint8Array> => {
      const drawing = drawn.get(key) ?? draw()
      drawn.set(key, drawing)
      return drawing
    }
    return { modified, bytes }
  }

  let link = Promise.resolve()
  async function slowedBy(fault: Extract<AgencyFault, object>): Promise<void> {
    if ('delayMs' in fault) await pause(fault.delayMs)
    else if ('oneEveryMs' in fault) await (link = link.then(() => pause(fault.oneEveryMs)))
  }

  async function answer(request: IncomingMessage, response: ServerResponse): Promise<unknown> {
    const url = `https:/${request.url}`
    if (requests.length >= MAX_LOGGED_REQUESTS) requests.shift()
    const logged = { method: request.method ?? '', url, userAgent: request.headers['user-agent'] ?? '' }
    requests.push(logged)
    response.on('finish', () => Object.assign(logged, { status: response.statusCode }))
    const fault = [...faults.values()].findLast(({ match }) =>
      typeof match === 'string' ? url.includes(match) : url.search(match) >= 0,
    )?.fault
    if (fault === 'hang') return undefined
    if (typeof fault === 'object' && 'status' in fault) {
      return response.writeHead(fault.status, fault.retryAfter ? { 'retry-after': fault.retryAfter } : {}).end()
    }
    if (typeof fault === 'object') await slowedBy(fault)

    const file = fault === 'notFound' ? undefined : publishedAt(url)
    const modified = Math.max(file?.modified ?? 0, redeployedAt)
    if (file) response.setHeader('last-modified', new Date(modified).toUTCString())
    if (!file || fault === 'html') {
      return response.writeHead(fault === 'html' ? 200 : 404, { 'content-type': 'text/html' }).end(ERROR_PAGE)
    }
    const etag = `"${createHash('md5').update(`${url} ${modified}`).digest('hex')}"`
    const headers = { etag, 'content-type': CONTENT_TYPES[extname(url).toLowerCase()] ?? 'text/html', ...file.headers }
    if (request.headers['if-none-match'] === headers.etag) return response.writeHead(304, headers).end()
    if (request.method === 'HEAD') return response.writeHead(file.status ?? 200, headers).end()

    const whole = await file.bytes()
    const half = whole.subarray(0, whole.length >> 1)
    const body = fault === 'half' ? half : whole
    response.writeHead(file.status ?? 200, { 'content-length': body.length, ...headers })
    return fault === 'cutOff' ? response.write(half, () => response.destroy()) : response.end(body)
  }

  const server = createServer((request, response) => {
    answer(request, response).catch((error: unknown) => response.writeHead(500).end(String(error)))
  })
  await once(server.listen(options.port ?? 0, '127.0.0.1'), 'listening')

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    requests,
    notes: recording?.notes ?? [],
    now,
    setClock(iso) {
      clockOffset = toMillis(iso) - running()
    },
    redeploy(iso) {
      redeployedAt = toMillis(iso ?? now())
    },
    setFault(match, fault) {
      faults.delete(String(match))
      if (fault) faults.set(String(match), { match, fault })
    },
    override(url, reply) {
      if (!reply) return void overrides.delete(url)
      const body = Buffer.from(reply.body)
      const etag = `"${createHash('md5').update(body).digest('hex')}"`
      const modified = toMillis(reply.lastModified ?? now())
      overrides.set(url, { modified, bytes: () => body, status: reply.status, headers: { etag, ...reply.headers } })
    },
    async close() {
      server.close().closeAllConnections()
      await once(server, 'close')
    },
  }
}
