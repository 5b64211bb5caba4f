// Files go to the browser's downloads.
import { MEDIA_TYPES, type Share } from './shareTypes'

/** Chromium drops downloads past the tenth in a second. */
const PAUSE = 150
const LINK_LIFE = 60_000

export const share: Share = async (outgoing, signal) => {
  for (const [index, { stem, format, bytes }] of outgoing.entries()) {
    if (index > 0) await new Promise((resolve) => setTimeout(resolve, PAUSE))
    if (signal.aborted) return 'cancelled'
    const link = document.createElement('a')
    link.href = URL.createObjectURL(new Blob([bytes as Uint8Array<ArrayBuffer>], { type: MEDIA_TYPES[format] }))
    link.download = `${stem}.${format}`
    link.click()
    setTimeout(() => URL.revokeObjectURL(link.href), LINK_LIFE)
  }
  return 'downloaded'
}
