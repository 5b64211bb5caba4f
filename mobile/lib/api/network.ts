// What is known of the link: the device's hint, and the speed that downloads have had. Neither blocks a request.
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo'
import { createStore } from 'zustand'
import { shallow } from 'zustand/shallow'

import { watchOnlineEvents } from '@/lib/platform/onlineEvents'

// Left alone, NetInfo would probe a third party's address every minute.
NetInfo.configure({ reachabilityShouldRun: () => false, useNativeReachability: false })

interface Hint {
  isConnected: boolean
  /** Also while the kind of link is unknown, as it can be for a moment after the system wakes the app. */
  mayBeMetered: boolean
  /** Wi-Fi, cellular and so on. Undefined until the device has said. */
  type?: string
}

const NO_HINT: Hint = { isConnected: true, mayBeMetered: true }

export const networkHint = createStore<Hint>(() => NO_HINT)

export const looksOffline = (): boolean => !networkHint.getState().isConnected

/** When the link comes, goes or changes its kind. The device's first report is not a change. */
export const onLinkChange = (listener: () => void): (() => void) =>
  networkHint.subscribe((now, before) => now.type && before.type && listener())

export const onReconnect = (listener: () => void): (() => void) => onLinkChange(() => looksOffline() || listener())

/** 512 kbit/s, in bytes a millisecond. */
const THIN_SPEED = 64
const SAMPLE = { bytes: 96_000, span: 1000 }
const NO_TRAFFIC = { bytes: 0, span: 0, lastAt: -Infinity }

let traffic = NO_TRAFFIC

export const linkSpeed = createStore<'unknown' | 'thin' | 'wide'>(() => 'unknown')

export const isThin = (): boolean => linkSpeed.getState() === 'thin'

/** `since` is when the same reply last gave bytes. The wait for its first is the server's, and says nothing of the link. */
export function noteTraffic(bytes: number, since: number | undefined): void {
  const now = Date.now()
  const span = since === undefined ? 0 : now - Math.max(since, traffic.lastAt)
  traffic = { bytes: traffic.bytes + bytes, span: traffic.span + span, lastAt: now }
  if (traffic.bytes < SAMPLE.bytes && traffic.span < SAMPLE.span) return
  const speed = traffic.bytes < THIN_SPEED * traffic.span ? 'thin' : 'wide'
  traffic = { ...NO_TRAFFIC, lastAt: now }
  linkSpeed.setState(speed, true)
}

const LATELY = 30_000

/** Whether bytes have lately come over a thin link. A timeout is then blamed on the link, not the server. */
export const isStruggling = (): boolean => isThin() && Date.now() - traffic.lastAt < LATELY

function forgetSpeed(): void {
  traffic = NO_TRAFFIC
  linkSpeed.setState('unknown', true)
}

const MAY_BE_METERED: string[] = ['cellular', 'unknown', 'none']

function noteHint({ type, isConnected, details }: NetInfoState): void {
  const known = networkHint.getState()
  const mayBeMetered = MAY_BE_METERED.includes(type ?? 'unknown') || details?.isConnectionExpensive === true
  const hint = { type: type ?? 'unknown', isConnected: isConnected !== false, mayBeMetered }
  if (shallow<Hint>(hint, known)) return
  if (hint.type !== known.type) forgetSpeed()
  networkHint.setState(hint, true)
}

/** For when the device has not said yet, or the app has been asleep and may have missed a change. */
export const askForHint = (): Promise<void> => NetInfo.refresh().then(noteHint, () => undefined)

export function watchNetwork(): () => void {
  const stops = [NetInfo.addEventListener(noteHint), watchOnlineEvents(() => void askForHint())]
  return () => {
    for (const stop of stops) stop()
    forgetSpeed()
    networkHint.setState(NO_HINT, true)
  }
}
