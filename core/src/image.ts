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

/** The size of a complete WebP, or null for anything else. Each of its three kinds packs the size its own way. */
export function wholeWebpSize(bytes: Uint8Array): Size | null {
  if (bytes.length < 32 || !isWholeWebp(bytes)) return null
  const bits = (offset: number, skipped: number, count: number): number =>
    (viewOf(bytes).getUint32(offset, true) >>> skipped) & ((1 << count) - 1)
  const kind = tagAt(bytes, 12, 4)
  if (kind === 'VP8X') return { width: bits(24, 0, 24) + 1, height: bits(27, 0, 24) + 1 }
  if (kind === 'VP8L') return { width: bits(21, 0, 14) + 1, height: bits(21, 14, 14) + 1 }
  return { width: bits(26, 0, 14), height: bits(28, 0, 14) }
}
