// The time of making that a file states inside itself, which a redeploy of the site does not change.
import { hours } from '@chart-viewer/core'
import { readPng } from '@chart-viewer/core/png'

import type { Renderer } from '../render/renderer'
import { parseStamp } from './stamps'

/** A PDF is opened in the renderer's process, where a damaged one cannot stall the server. */
export type PdfReader = Pick<Renderer, 'creationDate'>

/** The `tIME` chunk holds a two-byte year, then a byte each for month, day, hour, minute and second, in UTC. */
function pngTime(bytes: Buffer): number | null {
  const chunk = readPng(bytes)?.chunks('tIME')[0]
  if (chunk?.length !== 7) return null
  const fields = [Buffer.from(chunk).readUInt16BE(), ...chunk.subarray(2)]
  return parseStamp(fields.map((field) => String(field).padStart(2, '0')).join(''))
}

/** `D:20260310123107+09'00'`. One without its minute or its zone could be hours out, and is no date. */
export function parsePdfDate(text: string): number | null {
  const [, digits, sign, hour = 0, minute = 0] = /^(?:D:)?(\d{12}|\d{14})(?:Z|([+-])(\d\d)'?(\d\d)?)/.exec(text) ?? []
  const wall = digits ? parseStamp(digits) : null
  return wall && wall - (sign === '-' ? -1 : 1) * hours(Number(hour), Number(minute))
}

/** Null where the file states none, or none that can be read. */
export async function statedTime(bytes: Buffer, pdfs: PdfReader): Promise<number | null> {
  if (bytes.toString('latin1', 0, 5) !== '%PDF-') return pngTime(bytes)
  return parsePdfDate((await pdfs.creationDate(bytes)) ?? '')
}
