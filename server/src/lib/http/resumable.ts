// Answers with bytes in a way that lets a broken download carry on, and never joins the parts of two pictures.
import { createHash } from 'node:crypto'
import type { ServerResponse } from 'node:http'

const LENGTH_HEADER = 'x-body-length'

/** Next.js drops a route's `Content-Length`, so it travels under another name, and the launcher renames it. */
export function keepContentLength(response: ServerResponse): void {
  const set = response.setHeader.bind(response)
  response.setHeader = (name, value): ServerResponse => set(name === LENGTH_HEADER ? 'content-length' : name, value)
}

const tags = new WeakMap<Buffer, string>()

function tagOf(bytes: Buffer): string {
  const tag = tags.get(bytes) ?? `"${createHash('sha256').update(bytes).digest('base64url').slice(0, 22)}"`
  tags.set(bytes, tag)
  return tag
}

/** The first byte and the one past the last. Null for anything but one well-formed range, which is then ignored. */
function readRange(header: string | null, length: number): [number, number] | null {
  const [, first, last] = /^bytes=(\d*)-(\d*)$/i.exec(header ?? '') ?? []
  if (!first) return last ? [Math.max(0, length - Number(last)), length] : null
  if (last && Number(last) < Number(first)) return null
  return [Number(first), last ? Math.min(Number(last) + 1, length) : length]
}

/** A `Response` would copy a buffer for each reader. */
const streamOf = (bytes: Buffer): ReadableStream<Uint8Array> =>
  new ReadableStream({
    start(stream) {
      stream.enqueue(bytes)
      stream.close()
    },
  })

/** `isReplaced` says that the caller is known to have asked for other bytes than these. */
export function resumableReply(
  request: Request,
  bytes: Buffer,
  described: Record<string, string>,
  isReplaced: boolean,
): Response {
  const etag = tagOf(bytes)
  const headers = { ...described, etag, 'accept-ranges': 'bytes' }
  if (request.headers.get('if-none-match')?.includes(etag)) return new Response(null, { status: 304, headers })
  const ifRange = request.headers.get('if-range')
  const isSamePicture = ifRange === null ? !isReplaced : ifRange === etag
  const range = isSamePicture ? readRange(request.headers.get('range'), bytes.length) : null
  const [first, end] = range ?? [0, bytes.length]
  if (first >= end) {
    const refused = { ...headers, 'content-range': `bytes */${bytes.length}`, 'cache-control': 'no-store' }
    return new Response(null, { status: 416, headers: refused })
  }
  return new Response(streamOf(bytes.subarray(first, end)), {
    status: range ? 206 : 200,
    headers: {
      ...headers,
      [LENGTH_HEADER]: String(end - first),
      // iOS's URL cache goes by the address alone, and could give a part to someone who asks for the whole.
      ...(range && { 'content-range': `bytes ${first}-${end - 1}/${bytes.length}`, 'cache-control': 'no-store' }),
    },
  })
}
