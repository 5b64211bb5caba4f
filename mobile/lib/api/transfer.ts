// A download that keeps what it has received, and after a drop or a pause asks only for the rest.
import { joinBytes } from '@chart-viewer/core'
import type { AxiosRequestConfig } from 'axios'

import { request, STALL_LIMIT } from './client'
import { Failure, isUnanswered, toFailure } from './failure'
import type { ReplyHead } from './fetchInParts'
import { noteTraffic } from './network'

export interface Progress {
  /** The bytes that have just arrived. */
  added: number
  received: number
  /** Undefined where the server does not say. */
  total: number | undefined
}

export interface Received {
  bytes: Uint8Array
  headers: ReplyHead['headers']
}

/** Runs until the file is whole, the signal aborts or the link gives out. Called again, it carries on. */
export type Transfer = (signal: AbortSignal, onProgress: (progress: Progress) => void) => Promise<Received>

const RECONNECT_WAIT = 500
const PARTIAL_CONTENT = 206

export function createTransfer(config: AxiosRequestConfig): Transfer {
  let parts: Uint8Array[] = []
  let received = 0
  let total: number | undefined
  let tag: string | undefined

  function startOver(head?: ReplyHead): void {
    parts = []
    received = 0
    total = Number(head?.headers['content-length']) || undefined
    tag = head?.headers.etag
  }

  const fitsOn = ({ headers }: ReplyHead): boolean =>
    headers.etag === tag && String(headers['content-range']).startsWith(`bytes ${received}-`)

  async function attempt(signal: AbortSignal, onProgress: (progress: Progress) => void): Promise<Received> {
    // Without a tag there is no telling that the rest is of the same file.
    if (!tag || received === total) startOver()
    const before = [...parts]
    let lastPartAt: number | undefined
    let isMisfit = false
    const { data, status, headers } = await request<ArrayBuffer>({
      ...config,
      signal,
      responseType: 'arraybuffer',
      headers: received > 0 ? { Range: `bytes=${received}-`, 'If-Range': tag } : {},
      onPart(part, head) {
        if (lastPartAt === undefined) {
          isMisfit = head.status === PARTIAL_CONTENT && !fitsOn(head)
          if (head.status !== PARTIAL_CONTENT || isMisfit) startOver(isMisfit ? undefined : head)
        }
        noteTraffic(part.length, lastPartAt)
        lastPartAt = Date.now()
        if (isMisfit || signal.aborted) return
        parts.push(part)
        received += part.length
        onProgress({ added: part.length, received, total })
      },
    })
    if (isMisfit) throw new Failure('server', 'The rest that came is of another file')
    return { bytes: joinBytes([...(status === PARTIAL_CONTENT ? before : []), new Uint8Array(data)]), headers }
  }

  return async (signal, onProgress) => {
    let furthest = received
    let movedAt: number | undefined
    const noteProgress = (progress: Progress): void => {
      // Bytes that had come once before are no progress, or a server that cannot resume would be asked for ever.
      if (received > furthest) movedAt = Date.now()
      furthest = Math.max(furthest, received)
      onProgress(progress)
    }
    for (;;) {
      try {
        return await attempt(signal, noteProgress)
      } catch (error) {
        const failure = toFailure(error)
        if (!isUnanswered(failure.kind)) startOver()
        if (signal.aborted || movedAt === undefined || failure.kind === 'offline' || !isUnanswered(failure.kind))
          throw failure
        if (Date.now() - movedAt >= STALL_LIMIT) throw new Failure('slow', failure.message)
        await new Promise((resolve) => setTimeout(resolve, RECONNECT_WAIT))
      }
    }
  }
}
