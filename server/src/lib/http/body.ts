// Reads a request's body, and names what is wrong with it.
import { en } from 'zod/locales'
import type * as z from 'zod/mini'

import { ApiError } from '../errors'
import { readAtMost } from '../limited-body'

export const cutOff = (): ApiError => new ApiError('bad_request', 'The body was cut off.')

export const tooLarge = (limit: number): ApiError =>
  new ApiError('too_large', `The body is larger than ${limit.toLocaleString('en')} bytes.`)

async function readBytes(request: Request, limit: number): Promise<Buffer> {
  const bytes = await readAtMost(limit, request).catch(() => {
    throw cutOff()
  })
  if (bytes) return bytes
  throw tooLarge(limit)
}

/** Names the first field at fault. */
export function checked<Value>(input: unknown, schema: z.ZodMiniType<Value>): Value {
  const { data, error } = schema.safeParse(input, { error: en().localeError })
  if (!error) return data
  const { path = [], message = '' } = error.issues[0] ?? {}
  throw new ApiError('bad_request', `${path.join('.') || 'The request'} is not valid: ${message}.`)
}

export async function readJson<Value>(request: Request, limit: number, schema: z.ZodMiniType<Value>): Promise<Value> {
  const bytes = await readBytes(request, limit)
  let json: unknown
  try {
    json = JSON.parse(new TextDecoder('utf-8', { fatal: true }).decode(bytes))
  } catch {
    throw new ApiError('bad_request', 'The body is not JSON in UTF-8.')
  }
  return checked(json, schema)
}
