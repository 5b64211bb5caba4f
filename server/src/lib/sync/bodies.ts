// Receives uploads into scratch files, so that a slow one holds no memory and keeps no other waiting.
import type { FileHandle } from 'node:fs/promises'
import { tmpdir } from 'node:os'

import { SYNC_LIMITS } from '@chart-viewer/core/sync'
import pLimit, { type LimitFunction } from 'p-limit'

import { hasRoom, withScratchFile } from '../disk'
import { ApiError } from '../errors'
import { cutOff, tooLarge } from '../http/body'

/** Files up to this size have their own queue, so that they never wait behind large ones. */
export const USUAL_BYTES = 2 * 2 ** 20
/** The bytes that may lie in scratch files. */
const SCRATCH_LIMITS = { perKey: 400 * 2 ** 20, total: 2 ** 30 }

interface Sender {
  uploads: number
  bytes: number
  /** A key has one file at a time in the shared queues, so that keys take turns. */
  turns: LimitFunction
}

async function* chunksOf({ body }: Request): AsyncGenerator<Uint8Array> {
  try {
    // The stream is left open, so that a refusal can still be sent.
    if (body) yield* body.values({ preventCancel: true })
  } catch {
    throw cutOff()
  }
}

async function readWhole(file: FileHandle, size: number): Promise<Buffer> {
  const { buffer, bytesRead } = await file.read(Buffer.alloc(size), 0, size, 0)
  return buffer.subarray(0, bytesRead)
}

export class UploadReceiver {
  /** For files that have arrived whole, and are in memory while they are checked and stored. */
  private readonly queues = { usual: pLimit(4), large: pLimit(1) }
  private readonly senders = new Map<string, Sender>()
  private bytes = 0

  constructor(private readonly limits = SCRATCH_LIMITS) {}

  hasRoom(): Promise<boolean> {
    return hasRoom(tmpdir())
  }

  async receive<Result>(space: string, request: Request, store: (bytes: Buffer) => Promise<Result>): Promise<Result> {
    if (Number(request.headers.get('content-length')) > SYNC_LIMITS.fileBytes) throw tooLarge(SYNC_LIMITS.fileBytes)
    const sender = this.senders.get(space) ?? { uploads: 0, bytes: 0, turns: pLimit(1) }
    this.senders.set(space, sender)
    sender.uploads++
    let size = 0
    try {
      return await withScratchFile(tmpdir(), async (file) => {
        for await (const chunk of chunksOf(request)) {
          size += chunk.length
          this.count(sender, chunk.length)
          this.checkLimits(sender, size)
          await file.appendFile(chunk)
        }
        const queue = this.queues[size <= USUAL_BYTES ? 'usual' : 'large']
        return sender.turns(() => queue(async () => store(await readWhole(file, size))))
      })
    } finally {
      this.count(sender, -size)
      if (--sender.uploads === 0) this.senders.delete(space)
    }
  }

  private count(sender: Sender, bytes: number): void {
    sender.bytes += bytes
    this.bytes += bytes
  }

  private checkLimits(sender: Sender, size: number): void {
    if (size > SYNC_LIMITS.fileBytes) throw tooLarge(SYNC_LIMITS.fileBytes)
    if (sender.bytes <= this.limits.perKey && this.bytes <= this.limits.total) return
    throw new ApiError('rate_limited', 'The server is receiving too many files at once. Try again in a minute.')
  }
}
