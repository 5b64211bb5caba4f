// Sets of pins as a link. docs/sets.md gives the format. An entry point of its own, for the two screens that use it.
import { base64urlnopad } from '@scure/base'
import crc32 from 'crc-32'
import { deflateSync, Inflate, strFromU8, strToU8 } from 'fflate'
import * as z from 'zod/mini'

import { setPlaceSchema, type SetPlace } from './area'
import { joinBytes } from './basics'
import type { Box, Size } from './frames'
import { SET_LIMIT, SET_NAME_LIMIT } from './plan'
import { characterCount } from './report'

const PIN_LIMIT = 400
/** In characters. Twenty sets of fifty pins, each with a view, take about 12,000. */
export const LINK_LIMIT = 30_000
const INFLATED_LIMIT = 400_000
const VERSION = 1

export interface SharedSet {
  /** The first set has none until the user gives it one. */
  name: string | null
  /** The pins' keys, in order. */
  keys: string[]
  place?: SetPlace
  /** The part of its sheet that a tile shows, by the pin's key. */
  views?: Record<string, { page: Size; box: Box }>
}

export type LinkFault = 'notALink' | 'cut' | 'damaged' | 'oversized' | 'laterVersion'

const PRECISION = 10_000
const edge = z.int().check(z.minimum(0), z.maximum(PRECISION))
const viewSchema = z
  .tuple([z.int().check(z.positive()), edge, edge, edge, edge])
  .check(z.refine(([, left, top, right, bottom]) => left < right && top < bottom))
const setSchema = z.object({
  name: z.nullable(z.string().check(z.refine((name) => name.trim() !== '' && characterCount(name) <= SET_NAME_LIMIT))),
  pins: z
    .array(z.tuple([z.string().check(z.regex(/^[a-z0-9-]{1,40}(@(surface|\d{1,4}))?$/)), z.optional(viewSchema)]))
    .check(z.maxLength(PIN_LIMIT)),
  place: z.optional(setPlaceSchema),
})
const setsSchema = z.array(setSchema).check(z.minLength(1), z.maxLength(SET_LIMIT))
type PackedSet = z.output<typeof setSchema>

function packed({ name, keys, place, views = {} }: SharedSet): PackedSet {
  const whole = (fraction: number): number => Math.round(fraction * PRECISION)
  const pins = keys.map((key): PackedSet['pins'][number] => {
    const view = Object.hasOwn(views, key) ? views[key] : undefined
    if (!view) return [key]
    const { page, box } = view
    return [
      key,
      [whole(page.width / page.height), whole(box.left), whole(box.top), whole(box.right), whole(box.bottom)],
    ]
  })
  return { name, pins, place }
}

function unpacked({ name, pins, place }: PackedSet): SharedSet {
  const views = pins.flatMap(([key, view]) => {
    if (!view) return []
    const [width = 1, left = 0, top = 0, right = 1, bottom = 1] = view.map((whole) => whole / PRECISION)
    return [[key, { page: { width, height: 1 }, box: { left, top, right, bottom } }] as const]
  })
  return { name, keys: [...new Set(pins.map(([key]) => key))], place, views: Object.fromEntries(views) }
}

const CHECKSUM_LENGTH = 8
const checksumOf = (body: string): string => (crc32.bstr(body) >>> 0).toString(16).padStart(CHECKSUM_LENGTH, '0')

/** What follows the `#`. It ends in a letter or a digit, since chat apps leave a last `-` or `_` out of a link. */
export function writeSetFragment(sets: SharedSet[]): string {
  const body = base64urlnopad.encode(deflateSync(strToU8(JSON.stringify(sets.map(packed))), { level: 9 }))
  return `s${VERSION}-${body.length}-${body}${checksumOf(body)}`
}

/** A little at a time, so that a small link cannot unpack into a huge one. */
function inflated(bytes: Uint8Array): Uint8Array | 'oversized' {
  const STEP = 256
  const parts: Uint8Array[] = []
  let size = 0
  const inflate = new Inflate((part) => {
    parts.push(part)
    size += part.length
  })
  for (let at = 0; at < bytes.length; at += STEP) {
    inflate.push(bytes.subarray(at, at + STEP), at + STEP >= bytes.length)
    if (size > INFLATED_LIMIT) return 'oversized'
  }
  return joinBytes(parts)
}

function setsIn(body: string): SharedSet[] | LinkFault {
  try {
    const bytes = inflated(base64urlnopad.decode(body))
    return bytes === 'oversized' ? bytes : setsSchema.parse(JSON.parse(strFromU8(bytes))).map(unpacked)
  } catch {
    return 'damaged'
  }
}

/** Takes a whole message or only the fragment. Its length is stated, so whatever a chat app put after it is ignored. */
export function readSetLink(text: string): SharedSet[] | LinkFault {
  if (text.length > LINK_LIMIT) return 'oversized'
  const unbroken = text.normalize('NFKC').replace(/[\s\u00ad\u200b-\u200d]|%(20|0A|0D|09)/gi, '')
  const [, version, length, rest = ''] = /(?:^|#|%23)s(\d+)-(?:(\d+)-([\w-]*))?/.exec(unbroken) ?? []
  if (!version) return /\/set([?#]\S*)?$/.test(unbroken) ? 'cut' : 'notALink'
  if (Number(version) > VERSION) return 'laterVersion'
  const end = Number(length)
  if (!length || rest.length < end + CHECKSUM_LENGTH) return 'cut'
  const body = rest.slice(0, end)
  return rest.startsWith(checksumOf(body), end) ? setsIn(body) : 'damaged'
}
