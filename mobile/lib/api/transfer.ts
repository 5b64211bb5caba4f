// A download that keeps what it has received, and when it is run again asks only for the rest.
import { joinBytes } from '@chart-viewer/core'
import type { AxiosRequestConfig } from 'axios'

import { request } from './client'
import { Failure, isFromPortal, isUnanswered, toFailure } from './failure'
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

/** Makes one request, and rejects only with a `Failure`. Called again after a break or an abort, it carries on. */
export type Transfer = (signal: AbortSignal, onProgress: (progress: Progress) => void) => Promise<Received>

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

  const isTheRest = ({ headers }: ReplyHead): boolean =>
    headers.etag === tag && String(headers['content-range']).startsWith(`bytes ${received}-`)

  return async (signal, onProgress) => {
    // Without a tag there is no telling that the rest is of the same file.
    if (!tag || received === total) startOver()
    const before = [...parts]
    let lastPartAt: number | undefined
    let isOfAnotherFile = false
    const { data, status, headers } = await request<ArrayBuffer>({
      ...config,
      signal,
      responseType: 'arraybuffer',
      headers: received > 0 ? { Range: `bytes=${received}-`, 'If-Range': tag } : {},
      onPart(part, head) {
        if (isFromPortal(head)) return
        if (lastPartAt === undefined) {
          isOfAnotherFile = head.status === PARTIAL_CONTENT && !isTheRest(head)
          if (head.status !== PARTIAL_CONTENT || isOfAnotherFile) startOver(isOfAnotherFile ? undefined : head)
        }
        noteTraffic(part.length, lastPartAt)
        lastPartAt = Date.now()
        if (isOfAnotherFile || signal.aborted) return
        parts.push(part)
        received += part.length
        onProgress({ added: part.length, received, total })
      },
    }).catch((error: unknown) => {
      if (!isUnanswered(toFailure(error).kind)) startOver()
      throw error
    })
    startOver()
    if (isOfAnotherFile) throw new Failure('server', 'The rest that came is of another file')
    const bytes = new Uint8Array(data)
    return { bytes: status === PARTIAL_CONTENT ? joinBytes([...before, bytes]) : bytes, headers }
  }
}
