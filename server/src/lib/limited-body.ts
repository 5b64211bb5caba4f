// Reads the body of a request or a response, and stops at a limit before holding more.

/** Null for a body past the limit. The stream is left open, so that a request can still be answered. */
export async function readAtMost(limit: number, { headers, body }: Request | Response): Promise<Buffer | null> {
  if (Number(headers.get('content-length')) > limit) return null
  const chunks: Uint8Array[] = []
  let length = 0
  for await (const chunk of body?.values({ preventCancel: true }) ?? []) {
    length += chunk.length
    if (length > limit) return null
    chunks.push(chunk)
  }
  return Buffer.concat(chunks)
}
