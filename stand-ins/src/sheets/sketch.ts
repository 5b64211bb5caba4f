// A sheet for simulations of many days: a PNG's frame around the stamped time in plain text, with nothing to decode.
import { toIso } from '@chart-viewer/core'

const LENGTH = 4096
const SIDE = 1000
const HEADER_END = 33
const TEXT_AT = HEADER_END + 8

/** Sketches that differ in `name` are different files. */
export function sketch(name: string, time: number): Buffer {
  const file = Buffer.alloc(LENGTH)
  file.write('\x89PNG\r\n\x1a\n\0\0\0\rIHDR', 'latin1')
  file.writeUInt32BE(SIDE, 16)
  file.writeUInt32BE(SIDE, 20)
  // One chunk of text fills the file, up to the 12 bytes of the last chunk.
  file.writeUInt32BE(LENGTH - HEADER_END - 24, HEADER_END)
  file.write(`tEXt${toIso(time)} ${name}`, TEXT_AT - 4)
  file.write('IEND', LENGTH - 8)
  return file
}

export const readSketch = (file: Buffer): string => file.toString('latin1', TEXT_AT, TEXT_AT + toIso(0).length)
