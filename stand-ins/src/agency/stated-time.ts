// Writes a file's time of making into it, as the agency's tools do: a PDF's CreationDate, or a PNG's tIME.
import { crc32 } from 'node:zlib'

import { toIso } from '@chart-viewer/core'
import { PDFDocument } from 'pdf-lib'

const CHUNK_OVERHEAD = 12

function timeChunk(time: number): Buffer {
  const [year, ...others] = toIso(time).split(/\D/, 6).map(Number)
  const typed = Buffer.from([...Buffer.from('tIME'), year! >> 8, year!, ...others])
  const chunk = Buffer.concat([Buffer.of(0, 0, 0, 7), typed, Buffer.alloc(4)])
  chunk.writeUInt32BE(crc32(typed), chunk.length - 4)
  return chunk
}

export async function withStatedTime(file: Uint8Array, time: number): Promise<Buffer> {
  if (Buffer.from(file.subarray(0, 4)).toString() !== '%PDF') {
    return Buffer.concat([file.subarray(0, -CHUNK_OVERHEAD), timeChunk(time), file.subarray(-CHUNK_OVERHEAD)])
  }
  const pdf = await PDFDocument.load(file, { updateMetadata: false })
  pdf.setCreationDate(new Date(time))
  return Buffer.from(await pdf.save())
}
