// Bounds the uploads that are in memory at once. The others wait with their bytes unread.
import { SYNC_LIMITS } from '@chart-viewer/core/sync'
import pLimit from 'p-limit'

import { ApiError } from '../errors'
import { readBytes } from '../http/body'

/** Usual files have their own queue, so that they never wait behind large ones. Together the two hold 72 MB. */
const USUAL_BYTES = 2 * 2 ** 20
const QUEUES = { usual: pLimit(16), large: pLimit(2) }
export const WAIT_LIMIT = 60_000
export const STALL_LIMIT = 30_000

/** An upload that has stopped must not keep the others waiting. */
async function readUnlessStalled({ url, method, headers, body }: Request): Promise<Buffer> {
  const stalled = new AbortController()
  let timer: NodeJS.Timeout | undefined
  const waitAgain = (): void => {
    clearTimeout(timer)
    timer = setTimeout(() => stalled.abort(), STALL_LIMIT)
  }
  const watch = new TransformStream<Uint8Array, Uint8Array>({
    start: waitAgain,
    transform(chunk, output) {
      waitAgain()
      output.enqueue(chunk)
    },
  })
  const watched = body?.pipeThrough(watch, { signal: stalled.signal, preventCancel: true })
  const init = { method, headers, body: watched, duplex: 'half' }
  return readBytes(new Request(url, init), SYNC_LIMITS.fileBytes).finally(() => clearTimeout(timer))
}

/** Reads a file's body once there is room for it, and holds that room until `store` has finished. */
export async function withUpload<Result>(request: Request, store: (bytes: Buffer) => Promise<Result>): Promise<Result> {
  const size = Number(request.headers.get('content-length') ?? SYNC_LIMITS.fileBytes)
  // One that is declared too large is refused unread, so it need not wait.
  if (size > SYNC_LIMITS.fileBytes) return store(await readBytes(request, SYNC_LIMITS.fileBytes))
  return new Promise((resolve, reject) => {
    let isRefused = false
    const waiting = setTimeout(() => {
      isRefused = true
      reject(new ApiError('rate_limited', 'The server is receiving too many files at once. Try again in a minute.'))
    }, WAIT_LIMIT)
    void QUEUES[size <= USUAL_BYTES ? 'usual' : 'large'](async () => {
      clearTimeout(waiting)
      if (!isRefused) await readUnlessStalled(request).then(store).then(resolve, reject)
    })
  })
}
