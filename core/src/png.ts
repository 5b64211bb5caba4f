// Reads and writes a PNG's chunks, without decoding its pixels.
import { joinBytes } from './basics'
import type { Size } from './frames'
import { wholePngSize } from './image'

export const PNG_COLOURS = { grey: 0, rgb: 2, indexed: 3, rgba: 6 } as const

export interface Png extends Size {
  /** Bits in a sample. */
  depth: number
  colourType: number
  isInterlaced: boolean
  /** The bodies of its chunks of one type. */
  chunks: (type: string) => Uint8Array[]
}

/** Null for anything but a whole PNG. */
export function readPng(bytes: Uint8Array): Png | null {
  const size = wholePngSize(bytes)
  if (!size) return null
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)
  const bodies: Record<string, Uint8Array[]> = {}
  for (let start = 8; start + 12 <= bytes.length; start += 12 + view.getUint32(start)) {
    const type = String.fromCharCode(...bytes.subarray(start + 4, start + 8))
    ;(bodies[type] ??= []).push(bytes.subarray(start + 8, start + 8 + view.getUint32(start)))
  }
  const [depth, colourType, isInterlaced] = [bytes[24]!, bytes[25]!, bytes[28] === 1]
  return { ...size, depth, colourType, isInterlaced, chunks: (type) => bodies[type] ?? [] }
}

export const uint32 = (value: number): number[] => [value >>> 24, value >>> 16, value >>> 8, value]

const CRC_TABLE = Int32Array.from({ length: 256 }, (_, crc) => {
  for (let bit = 0; bit < 8; bit++) crc = (crc >>> 1) ^ (crc & 1 ? 0xedb88320 : 0)
  return crc
})

function chunk(type: string, body: Uint8Array): Uint8Array {
  const typed = joinBytes([Uint8Array.from(type, (letter) => letter.charCodeAt(0)), body])
  let crc = -1
  for (let at = 0; at < typed.length; at++) crc = CRC_TABLE[(crc ^ typed[at]!) & 255]! ^ (crc >>> 8)
  return joinBytes([Uint8Array.from(uint32(body.length)), typed, Uint8Array.from(uint32(~crc))])
}

const SIGNATURE = Uint8Array.of(0x89, 0x50, 0x4e, 0x47, 0x0d, 0x0a, 0x1a, 0x0a)

interface Indexed extends Size {
  depth: number
  /** Red, green and blue for each entry. */
  palette: number[]
  /** The rows, as the pieces of one zlib stream. */
  deflated: Uint8Array[]
}

export const indexedPngFile = ({ width, height, depth, palette, deflated }: Indexed): Uint8Array =>
  joinBytes([
    SIGNATURE,
    chunk('IHDR', Uint8Array.of(...uint32(width), ...uint32(height), depth, PNG_COLOURS.indexed, 0, 0, 0)),
    chunk('PLTE', Uint8Array.from(palette)),
    chunk('IDAT', joinBytes(deflated)),
    chunk('IEND', new Uint8Array()),
  ])
