// The web app's own code: what Home does not need comes later, when the link is free, and a service worker keeps it all.
import { LINK_LOCK } from '@/constants/linkLock'

declare const __loadBundleAsync: (path: string) => Promise<void>

/** The link counts as free after this long without a chart's bytes. */
const QUIET = 2000

// The build lists them in the page. The first holds what the others share. In development there are none.
const [SHARED, ...SCREENS]: string[] = JSON.parse(document.getElementById('later-scripts')?.textContent ?? '[]')

/** Every `import()` in the code that comes before Home goes through this. */
export async function loadLater<T>(load: () => Promise<T>): Promise<T> {
  if (SHARED) await __loadBundleAsync(SHARED)
  return load()
}

/** A script that is missing may have been replaced by a release, which a new start brings. */
export function restartIfKept(): void {
  if (navigator.serviceWorker?.controller) location.reload()
}

export function keepAppCode(onTraffic: (listener: () => void) => () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let busy: Promise<void> | undefined
  let free = (): void => undefined
  function holdLink(): void {
    clearTimeout(timer)
    timer = setTimeout(() => free(), QUIET)
    if (busy) return
    const held = (busy = new Promise((resolve) => {
      free = () => resolve((busy = undefined))
    }))
    // Locks and service workers are missing on a plain http address.
    void navigator.locks?.request(LINK_LOCK, { mode: 'shared' }, () => held)
  }
  async function fetchTheRest(): Promise<void> {
    for (const script of SHARED ? [SHARED, ...SCREENS] : []) {
      await busy
      await __loadBundleAsync(script)
    }
  }
  holdLink()
  if (!__DEV__) void busy?.then(() => navigator.serviceWorker?.register('/sw.js')).catch(() => undefined)
  // A screen whose script fails now asks for it again when it opens.
  fetchTheRest().catch(() => undefined)
  return onTraffic(holdLink)
}
