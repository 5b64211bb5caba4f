// Installs the service worker that keeps the web app's code, and has it give way to chart downloads.
import { LINK_LOCK } from '@/constants/linkLock'

/** The link counts as free after this long without a chart's bytes. */
const QUIET_MS = 2000

export function keepAppCode(onTraffic: (listener: () => void) => () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let release: (() => void) | undefined
  function freeLink(): void {
    release?.()
    release = undefined
  }
  function holdLink(): void {
    clearTimeout(timer)
    timer = setTimeout(freeLink, QUIET_MS)
    if (release) return
    const released = new Promise<void>((resolve) => (release = resolve))
    // Locks and service workers are missing on a plain http address.
    void navigator.locks?.request(LINK_LOCK, { mode: 'shared' }, () => released)
  }
  holdLink()
  if (!__DEV__) navigator.serviceWorker?.register('/sw.js').catch(() => undefined)
  return onTraffic(holdLink)
}
