// Tells a whole PNG or WebP from an error page or half a download, without decoding it.
import type { Size } from './frames'

const tagAt = (bytes: Uint8Array, start: number, length: number): string =>
  String.fromCharCode(...bytes.subarray(start, start + length))

const viewOf = (bytes: Uint8Array): DataView => new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength)

/** The size of a complete PNG, or null for anything else. */
export function wholePngSize(bytes: Uint8Array): Size | null {
  const isWhole = bytes.length > 45 && tagAt(bytes, 0, 4) === '\x89PNG' && tagAt(bytes, bytes.length - 8, 4) === 'IEND'
  return isWhole ? { width: viewOf(bytes).getUint32(16), height: viewOf(bytes).getUint32(20) } : null
}

export const isWholeWebp = (bytes: Uint8Array): boolean =>
  tagAt(bytes, 0, 4) === 'RIFF' &&
  tagAt(bytes, 8, 4) === 'WEBP' &&
  viewOf(bytes).getUint32(4, true) + 8 === bytes.length
