// Tells a report's strokes file from anything else, at a cost that hostile input cannot raise.
import * as z from 'zod/mini'

import { POINT_LIMIT, strokesSchema } from './report'

// Every runtime has it, but core is compiled without any runtime's types.
declare const TextDecoder: new () => { decode(bytes: Uint8Array): string }

// A stroke of one point has nine of these marks, and longer strokes have fewer for each point.
const MAX_MARKS = 9 * POINT_LIMIT + 1
const [COMMA, BRACKET, BRACE] = [44, 91, 123]

function readJson(bytes: Uint8Array): unknown {
  let marks = 0
  for (let index = 0; index < bytes.length; index++) {
    const byte = bytes[index]
    if ((byte === COMMA || byte === BRACKET || byte === BRACE) && ++marks > MAX_MARKS) return undefined
  }
  try {
    return JSON.parse(new TextDecoder().decode(bytes))
  } catch {
    return undefined
  }
}

export const holdsJson = (bytes: Uint8Array): boolean => readJson(bytes) !== undefined

export const holdsStrokes = (bytes: Uint8Array): boolean => z.validate(strokesSchema, readJson(bytes))
