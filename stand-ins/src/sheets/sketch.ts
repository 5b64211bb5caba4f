// A sheet for simulations of many days: a PNG's frame around the stamped time in plain text, with nothing to decode.
import { toIso } from '@chart-viewer/core'

const LENGTH = 4096
const SIDE = 1000
const TEXT_AT = 24

/** Sketches that differ in `name` are different files. */
export function sketch(name: string, time: number): Buffer {
  const file = Buffer.alloc(LENGTH)
  file.write('\x89PNG', 'latin1')
  file.writeUInt32BE(SIDE, 16)
  file.writeUInt32BE(SIDE, 20)
  file.write(`${toIso(time)} ${name}`, TEXT_AT)
  file.write('IEND', LENGTH - 8)
  return file
}

export const readSketch = (file: Buffer): string => file.toString('latin1', TEXT_AT, TEXT_AT + toIso(0).length)
