// Steps and readings that the tests of saving, links and states share.
import NetInfo from '@react-native-community/netinfo'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { api, layOutPanes, picturesIn, settle } from './app'

export const EIGHT = ['asas', 'fsas24', 'aupq35', 'aupq78', 'axfe578', 'fxfe502', 'fxfe5782', 'fxjp854']
/** What the recorded sheets weigh, on average. */
export const REAL_WEIGHTS = { full: 370_000, thumb: 30_000, small: 60_000 }
export const UNSAVED = { saving: 'off' }

export const tile = (id) => screen.getByTestId(`pin-tile-${id}`)
export const order = () =>
  screen.queryAllByTestId(/^pin-tile-/).map(({ props }) => props.testID.replace('pin-tile-', ''))
export const line = () => screen.getByTestId('save-all')

/** `id size` for each picture asked for, in order. */
export const pictureCalls = () =>
  api.calls
    .filter(({ path }) => path.endsWith('/image'))
    .map(({ path, query }) => `${path.split('/')[2]} ${query.size ?? 'full'}`)

export const latestCalls = () => api.calls.filter(({ path }) => path === '/charts/latest')

export async function openTile(id) {
  fireEvent(tile(id), 'accessibilityAction', { nativeEvent: { actionName: 'activate' } })
  await settle()
}

export async function goBack() {
  act(() => router.back())
  await settle()
}

export async function shownSheet() {
  await layOutPanes()
  return picturesIn(screen.getByTestId('chart-image')).at(-1)
}

export async function setLinkType(type: 'wifi' | 'cellular' | 'none') {
  const details = { isConnectionExpensive: type === 'cellular' }
  act(() => NetInfo.addEventListener.mock.calls.at(-1)[0]({ type, isConnected: type !== 'none', details }))
  await settle()
}

export async function airplaneMode() {
  api.setFault('unreachable')
  await setLinkType('none')
}

/** Lets time pass a second at a time, and resolves to how many it took. */
export async function secondsUntil(isDone: () => unknown, limit: number) {
  let seconds = 0
  for (; !isDone(); seconds++) {
    if (seconds >= limit) throw new Error(`It had not happened after ${limit} s`)
    await act(() => jest.advanceTimersByTimeAsync(1000))
  }
  return seconds
}
