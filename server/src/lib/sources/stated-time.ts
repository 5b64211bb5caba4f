// The time of making that a file states inside itself, which a redeploy of the site does not change.
import { readPng } from '@chart-viewer/core/png'
import { PDFDocument } from 'pdf-lib'

import { parseStamp } from './stamps'

/** The `tIME` chunk holds a two-byte year, then a byte each for month, day, hour, minute and second, in UTC. */
function pngTime(bytes: Buffer): number | null {
  const chunk = readPng(bytes)?.chunks('tIME')[0]
  if (chunk?.length !== 7) return null
  const fields = [Buffer.from(chunk).readUInt16BE(), ...chunk.subarray(2)]
  return parseStamp(fields.map((field) => String(field).padStart(2, '0')).join(''))
}

const pdfTime = (bytes: Buffer): Promise<number | null> =>
  PDFDocument.load(bytes, { updateMetadata: false, throwOnInvalidObject: true })
    .then((pdf) => pdf.getCreationDate()?.getTime() || null)
    // The renderer is the one to say what is wrong with a damaged file.
    .catch(() => null)

/** Null where the file states none, or none that can be read. */
export const statedTime = async (bytes: Buffer): Promise<number | null> =>
  bytes.toString('latin1', 0, 5) === '%PDF-' ? pdfTime(bytes) : pngTime(bytes)
