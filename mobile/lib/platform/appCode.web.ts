// Installs the service worker that keeps the web app's code, and has it give way to chart downloads.
import { createStore, useStore } from 'zustand'

import { LINK_LOCK } from '@/constants/linkLock'

import type { AppCodeState } from './appCode'
import { watchOnlineEvents } from './onlineEvents'

/** The link counts as free after this long without a chart's bytes. */
const QUIET_MS = 2000

// A development build has no worker.
const appCode = createStore<AppCodeState>(() => (__DEV__ ? 'saved' : 'saving'))
// Asked at once, so that Home's first words are right. Locks and service workers are missing on a plain http address.
navigator.serviceWorker?.getRegistration().then(
  (registration) => registration?.active && appCode.setState('saved'),
  () => undefined,
)

export const useAppCodeState = (): AppCodeState => useStore(appCode)

/** Rejects if this browser is left with no copy of the app. */
async function install(): Promise<void> {
  const registration = await navigator.serviceWorker.register('/sw.js')
  // While a newer release installs, the last one is still there.
  const worker = !registration?.active && registration?.installing
  if (!worker) return
  appCode.setState('saving')
  await new Promise((resolve) => worker.addEventListener('statechange', resolve))
  if (worker.state === 'redundant') throw new Error('The service worker was not installed')
}

const saveAppCode = (): Promise<void> =>
  install().then(
    () => appCode.setState('saved'),
    () => appCode.setState((state) => (state === 'saved' ? state : 'notSaved')),
  )

function retry(): void {
  if (appCode.getState() === 'notSaved') void saveAppCode()
}

export function keepAppCode(onTraffic: (listener: () => void) => () => void): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  let release: (() => void) | undefined
  function freeLink(): void {
    release?.()
    release = undefined
    retry()
  }
  function holdLink(): void {
    clearTimeout(timer)
    timer = setTimeout(freeLink, QUIET_MS)
    if (release) return
    const released = new Promise<void>((resolve) => (release = resolve))
    void navigator.locks?.request(LINK_LOCK, { mode: 'shared' }, () => released)
  }
  holdLink()
  if (!__DEV__) void saveAppCode()
  const stops = [onTraffic(holdLink), watchOnlineEvents(retry)]
  return () => stops.forEach((stop) => stop())
}
