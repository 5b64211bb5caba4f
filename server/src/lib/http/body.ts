// Reads a request's body, and refuses one past its limit before holding it.
import type * as z from 'zod/mini'

import { ApiError } from '../errors'

export async function readBytes(request: Request, limit: number): Promise<Buffer> {
  const tooLarge = new ApiError('too_large', `The body is larger than ${limit.toLocaleString('en')} bytes.`)
  if (Number(request.headers.get('content-length')) > limit) throw tooLarge
  const chunks: Uint8Array[] = []
  let length = 0
  try {
    for await (const chunk of request.body?.values({ preventCancel: true }) ?? []) {
      length += chunk.length
      if (length > limit) break
      chunks.push(chunk)
    }
  } catch {
    throw new ApiError('bad_request', 'The body was cut off.')
  }
  if (length > limit) throw tooLarge
  return Buffer.concat(chunks)
}

/** Names the first field at fault. */
export function checked<Value>(input: unknown, schema: z.ZodMiniType<Value>): Value {
  const { data, error } = schema.safeParse(input)
  if (!error) return data
  const { path = [], message = '' } = error.issues[0] ?? {}
  throw new ApiError('bad_request', `${path.join('.') || 'The request'} is not valid: ${message}.`)
}

export async function readJson<Value>(request: Request, limit: number, schema: z.ZodMiniType<Value>): Promise<Value> {
  const text = (await readBytes(request, limit)).toString()
  let json: unknown
  try {
    json = JSON.parse(text)
  } catch {
    throw new ApiError('bad_request', 'The body is not JSON.')
  }
  return checked(json, schema)
}
