// Runs the whole app on the fake API, with a fresh device for every test. Timers are jest's.
import { createFakeApi, labelOf } from '@chart-viewer/stand-ins/fake-api'
import { storedEntries, type DeviceState } from '@chart-viewer/stand-ins/device'
import AsyncStorage from '@react-native-async-storage/async-storage'
import NetInfo from '@react-native-community/netinfo'
import { act, configure, fireEvent, screen, within } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'
import { Image } from 'expo-image'
import { renderRouter } from 'expo-router/testing-library'
import * as SecureStore from 'expo-secure-store'
import { Dimensions } from 'react-native'
import { configureReanimatedLogger, ReanimatedLogLevel } from 'react-native-reanimated'

import { http, request } from '@/lib/api/client'
import { queryClient } from '@/lib/api/queryClient'
import { dismissToast } from '@/lib/feedback/toast'
import { storageTrouble } from '@/lib/storage/disk'

export const NOW = '2026-01-21T07:00:00.000Z'
export const PHONE = { width: 390, height: 844 }
export const TABLET = { width: 1180, height: 820 }

configure({ asyncUtilTimeout: 10_000 })
// Views have no native tag here, which the grid's scroll tracking warns of on every mount.
configureReanimatedLogger({ level: ReanimatedLogLevel.error })

export let api = createFakeApi()
let running: ReturnType<typeof renderRouter> | undefined

export function setWindow(size) {
  const window = { ...size, scale: 2, fontScale: 1 }
  act(() => Dimensions.set({ window, screen: window }))
}

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(NOW) })
  api = createFakeApi()
  http.defaults.adapter = api.adapter
  // The client still holds the last test's token; this trades it for one that the new fake knows.
  await request({ url: '/charts/asas/times' })
  api.calls.length = 0
  await AsyncStorage.clear()
  SecureStore.kept.clear()
  for (const entry of new Directory(Paths.document).list()) entry.delete()
  setWindow(PHONE)
})

afterEach(quit)

export const seed = (state?: DeviceState) => AsyncStorage.multiSet(storedEntries(state))

/** Lets promises and `ms` of timers run. */
export async function settle(ms = 100) {
  // React holds effects back until an `act` ends, so each link of a chain (load, ask, download, draw) needs its own.
  const rounds = 10
  await act(() => jest.advanceTimersByTimeAsync(Math.max(0, ms - rounds * 10)))
  for (let round = 0; round < rounds; round++) await act(() => jest.advanceTimersByTimeAsync(Math.min(ms / rounds, 10)))
}

export async function quit() {
  await settle()
  if (running && !screen.isDetached) screen.unmount()
  running = undefined
  queryClient.clear()
  dismissToast()
  storageTrouble.setState({ damaged: 0, failedWrites: 0 })
}

/** Starts the app on whatever is stored, quitting it first if it is running. */
export async function launch(initialUrl = '/') {
  if (running) await quit()
  running = renderRouter('./app', { initialUrl })
  await settle()
  return running
}

export async function start(state?: DeviceState, initialUrl = '/') {
  await seed(state)
  return launch(initialUrl)
}

export async function press(testID: string) {
  fireEvent.press(await screen.findByTestId(testID))
  await settle()
}

/** Nothing is measured under jest, so zoomable panes are told their size. */
export async function layOutPanes() {
  for (const pane of await screen.findAllByTestId('zoom-pane')) {
    fireEvent(pane, 'layout', { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 500 } } })
  }
  await settle()
}

const isSmallCopy = (node) => node && (node.props.testID === 'small-copy' || isSmallCopy(node.parent))

/** What the files drawn inside an element really are: `id issueTimeUtc revision size` for each. */
export const picturesIn = (element) =>
  within(element)
    .UNSAFE_queryAllByType(Image)
    .filter((image) => !isSmallCopy(image))
    .map(({ props }) => labelOf(new File(props.source.uri).bytesSync()))

/** Changes only the device's hint; `api.setFault` decides what a request meets. */
export async function setNetworkHint(isConnected: boolean) {
  act(() => NetInfo.addEventListener.mock.calls.at(-1)[0]({ isConnected, isInternetReachable: isConnected }))
  await settle()
}
