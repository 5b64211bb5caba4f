import { CHARTS, DAY, HOUR, toIso } from '@chart-viewer/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo, AppState } from 'react-native'

import { http } from '@/lib/api/client'
import { pinnedIds } from '@/lib/pins/store'

import { api, launch, layOutPanes, picturesIn, press, quit, seed, setNetworkHint, settle, start } from './support/app'

const FOUR = ['asas', 'spas', 'fsas24', 'fsas48']
const SIX = '2026-01-21T06:00:00.000Z'

const tile = (id) => screen.getByTestId(`pin-tile-${id}`)
const order = () => screen.queryAllByTestId(/^pin-tile-/).map(({ props }) => props.testID.replace('pin-tile-', ''))
const latestCalls = () => api.calls.filter(({ path }) => path === '/charts/latest')
async function actOn(id, actionName = 'activate') {
  fireEvent(tile(id), 'accessibilityAction', { nativeEvent: { actionName } })
  await settle()
}

describe('the limit', () => {
  test('a fifth pin opens the Paywall, and the count stays at four', async () => {
    await start({ pins: FOUR }, '/catalogue')
    await press('pin-toggle-fsas24-japan')
    expect(screen.getByTestId('paywall-reason')).toHaveTextContent(/4 pins.*FSAS24/)
    await press('paywall-close')
    await launch()
    expect(order()).toEqual(FOUR)
    expect(screen.getByTestId('pin-count')).toHaveTextContent('4 of 4')
  })

  test('the Paywall swaps a pin in place, or adds it after a purchase', async () => {
    await start({ pins: FOUR }, '/catalogue')
    await press('pin-toggle-fsas24-japan')
    await press('swap-spas')
    expect(pinnedIds()).toEqual(['asas', 'fsas24-japan', 'fsas24', 'fsas48'])
    await press('pin-toggle-spas')
    await press('buy-pro_lifetime')
    expect(pinnedIds()).toEqual(['asas', 'spas', 'fsas24-japan', 'fsas24', 'fsas48'])
  })

  test('a double tap never pins twice, and two toggles at once never make five', async () => {
    await start({ pins: ['asas', 'fsas24', 'fsas48'] }, '/catalogue')
    const tapAtOnce = (...ids) =>
      act(() => ids.map((id) => screen.getByTestId(`pin-toggle-${id}`)).forEach((toggle) => fireEvent.press(toggle)))
    tapAtOnce('spas', 'spas')
    expect(pinnedIds()).toEqual(['asas', 'fsas24', 'fsas48'])
    tapAtOnce('spas', 'fsas24-japan')
    expect(pinnedIds()).toEqual(['asas', 'fsas24', 'fsas48', 'spas'])
  })

  test('a starter set pins nothing until asked, and then only what the plan allows', async () => {
    await start()
    await press('starter-sea')
    expect(pinnedIds()).toEqual([])
    await press('starter-pin-free')
    expect(order()).toEqual(['asas', 'fsas24', 'fsas48', 'sea-temperature'])
  })

  test('a whole starter set is pinned after the purchase that it needs', async () => {
    await start()
    await press('starter-week')
    await press('starter-pin-all')
    expect(pinnedIds()).toEqual([])
    await press('buy-pro_monthly')
    expect(order()).toEqual(['commentary-week', 'fsas48', 'fefe19', 'fzcx50', 'fxxn519'])
  })
})

describe('ordering', () => {
  test('screen-reader actions and buttons move a pin, say where to, and outlast a restart', async () => {
    await start({ pins: FOUR })
    await actOn('fsas48', 'first')
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      expect.stringMatching(/^FSAS48.* is now 1 of 4$/),
    )
    await press('pins-edit')
    await actOn('asas')
    await press('pin-move-later')
    await press('pins-done')
    await launch()
    expect(order()).toEqual(['fsas48', 'spas', 'asas', 'fsas24'])
  })

  test('Undo puts a removed pin back in its place', async () => {
    await start({ pins: FOUR })
    await press('pins-edit')
    await press('pin-remove-spas')
    expect(order()).toEqual(['asas', 'fsas24', 'fsas48'])
    await press('toast-action')
    expect(order()).toEqual(FOUR)
  })

  test('a pin whose chart has left the catalogue says so, and can be removed', async () => {
    await start({ pins: ['asas', 'gone1'] })
    expect(tile('gone1')).toHaveTextContent(/No longer offered/)
    expect(latestCalls()[0].query.ids).toBe('asas')
    await press('pin-remove-gone1')
    expect(order()).toEqual(['asas'])
  })
})

describe('tiles', () => {
  test('show the picture with its own time, valid time and next issue, from one call', async () => {
    await start({ pins: ['fsas24', 'radar', 'asas'] })
    expect(latestCalls().map(({ query }) => query.ids)).toEqual(['asas,fsas24'])
    expect(picturesIn(tile('fsas24'))).toEqual([expect.stringMatching(/^fsas24 2026-01-21T00:00:00.000Z \S+ thumb$/)])
    expect(tile('fsas24')).toHaveTextContent(
      /Current.*21 Jan 00:00 UTC.*21 Jan 09:00 JST.*Valid 22 Jan 00:00 UTC.*Next ≈ 21 Jan 18:50 UTC/,
    )
    expect(tile('radar')).not.toHaveTextContent(/UTC/)
  })

  test('New stays through a save, goes when the issue is opened, and returns with the next', async () => {
    await start({ pins: ['asas'] })
    await press('save-all')
    expect(tile('asas')).toHaveTextContent(/New.*Saved/)
    await actOn('asas')
    await launch()
    expect(tile('asas')).not.toHaveTextContent(/New/)
    api.publish('asas', SIX)
    await press('pins-refresh')
    expect(tile('asas')).toHaveTextContent(/New.*21 Jan 06:00 UTC/)
    expect(tile('asas')).not.toHaveTextContent(/Saved/)
  })

  test('a source that stops is marked late, keeps its dated copy, and harms no other tile', async () => {
    await start({ pins: ['asas', 'fsas24'] })
    const stuck = api.issuesOf('asas')[0]
    await quit()
    jest.setSystemTime(Date.now() + 3 * DAY)
    for (const entry of [stuck, { error: { code: 'not_published', message: 'The index answered 404.' } }]) {
      http.defaults.adapter = async (config) => {
        const reply = await api.adapter(config)
        if (config.url !== '/charts/latest') return reply
        const { charts, ...rest } = JSON.parse(reply.data)
        return { ...reply, data: { ...rest, charts: { ...charts, asas: entry } } }
      }
      await launch()
      expect(tile('asas')).toHaveTextContent(/Source late.*21 Jan 00:00 UTC/)
      expect(tile('fsas24')).toHaveTextContent(/Current.*24 Jan 00:00 UTC/)
    }
  })

  test('refresh when a chart falls due, on return to the foreground, and on reconnection', async () => {
    jest.setSystemTime(new Date('2026-01-21T08:28Z'))
    await start({ pins: ['asas'] })
    await settle(60_000)
    expect(latestCalls()).toHaveLength(1)
    await settle(65_000)
    expect(tile('asas')).toHaveTextContent(/21 Jan 06:00 UTC/)
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
    )
    await settle()
    expect(latestCalls()).toHaveLength(3)
    await setNetworkHint(false)
    await setNetworkHint(true)
    expect(latestCalls()).toHaveLength(4)
  })

  test('refresh works when the device wrongly says that it is offline', async () => {
    await start({ pins: ['asas'] })
    await setNetworkHint(false)
    api.publish('asas', SIX)
    await press('pins-refresh')
    expect(tile('asas')).toHaveTextContent(/21 Jan 06:00 UTC/)
    await setNetworkHint(true)
  })

  test('after a lapse every pin stays in order; paid ones lock and stop updating', async () => {
    const six = ['aupq35', ...FOUR, 'lightning']
    await start({ pins: six, pro: toIso(Date.now() + 5000) })
    expect(picturesIn(tile('aupq35'))).toHaveLength(1)
    await settle(5000)
    expect(order()).toEqual(six)
    expect(tile('aupq35')).toHaveTextContent(/Locked/)
    expect(picturesIn(tile('aupq35'))).toEqual([])
    await press('pins-refresh')
    expect(latestCalls().at(-1).query.ids).not.toContain('aupq35')
    await actOn('aupq35', 'last')
    await actOn('lightning')
    expect(screen.getByTestId('pin-step-lightning')).toBeChecked()
    expect(pinnedIds()).toEqual([...FOUR, 'lightning', 'aupq35'])
  })
})

describe('the daily round', () => {
  test('the viewer steps past locked pins and map pages, with its neighbours ready', async () => {
    await start({ pins: ['asas', 'aupq35', 'radar', 'spas'] })
    await actOn('asas')
    expect(screen.getByTestId('pin-strip')).toHaveTextContent('ASASSPAS')
    api.setFault('unreachable')
    await press('pin-next')
    await layOutPanes()
    expect(picturesIn(screen.getByTestId('chart-image')).at(-1)).toMatch(/^spas .* full$/)
    expect(screen.getByTestId('pin-step-spas')).toBeChecked()
  })

  test('Save all names what failed, and Retry finishes the job', async () => {
    await start({ pro: true, pins: ['asas', 'fwjp', 'radar', 'aupq35'] })
    api.setFault('timeout', '/fwjp/image')
    await press('save-all')
    expect(screen.getByText('2 of 3 saved; FWJP failed')).toBeTruthy()
    expect(tile('fwjp')).not.toHaveTextContent(/Saved/)
    api.setFault(null)
    await press('save-retry')
    expect(screen.getByText('3 of 3 saved')).toBeTruthy()
  })

  test('saved pins open with their date three days later, offline', async () => {
    await start({ pins: ['asas', 'fsas24'] })
    await press('save-all')
    api.setFault('unreachable')
    await press('pins-refresh')
    await quit()
    jest.setSystemTime(Date.now() + 72 * HOUR)
    for (const id of ['asas', 'fsas24']) {
      await launch()
      expect(tile(id)).toHaveTextContent(/Offline copy.*21 Jan 00:00 UTC/)
      await actOn(id)
      await layOutPanes()
      expect(picturesIn(screen.getByTestId('chart-image')).at(-1)).toContain(`${id} 2026-01-21T00:00`)
      expect(screen.getByText('Cached — issued 00:00 UTC, 21 Jan')).toBeTruthy()
    }
  })
})

describe('many pins', () => {
  const many = CHARTS.slice(0, 20)
    .map(({ id }) => id)
    .reverse()

  test('are drawn a screenful at a time, and in order', async () => {
    await start({ pins: many, pro: true })
    expect(order()).toEqual(many.slice(0, 6))
    for (let step = 0; step < 3; step++) await settle(500)
    expect(order()).toEqual(many)
  })

  test('get their pictures five at a time, from the top, and those that timed out again', async () => {
    const asked = () => api.calls.flatMap(({ path }) => /(?<=charts\/).*(?=\/image)/.exec(path) ?? [])
    api.setFault('hang', '/image')
    await start({ pins: many, pro: true })
    expect(asked()).toEqual(many.slice(0, 5))
    api.setFault(null)
    await settle(16_000)
    expect(asked().slice(0, 20)).toEqual(many)
    await settle(3000)
    expect(asked().slice(20)).toEqual(many.slice(0, 5))
    expect(picturesIn(tile(many[0]))).toEqual([expect.stringContaining(many[0])])
  })
})

describe('stored pins', () => {
  test('one corrupt pin is set aside, the others load, and the user is told', async () => {
    await seed({ pins: FOUR })
    const damaged = (await AsyncStorage.getItem('wcv/pins')).replace('"spas"', '7')
    await AsyncStorage.setItem('wcv/pins', damaged)
    await launch()
    expect(order()).toEqual(['asas', 'fsas24', 'fsas48'])
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be read/)
    expect(await AsyncStorage.getItem('wcv-damaged/pins')).toBe(damaged)
    await launch()
    expect(screen.queryByTestId('toast')).toBeNull()
  })

  test('pins that a later release wrote stay in place for it', async () => {
    await seed()
    const later = JSON.stringify({ v: 3, data: { groups: [] } })
    await AsyncStorage.setItem('wcv/pins', later)
    await launch()
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be read/)
    expect(await AsyncStorage.getItem('wcv/pins')).toBe(later)
  })

  test('a stored false or 0 is a value, not damage', async () => {
    await start({ values: { disclaimer: false, server: { clockOffset: 0, demo: false } } })
    await press('disclaimer-accept')
    expect(screen.queryByTestId('toast')).toBeNull()
    expect(await AsyncStorage.getItem('wcv-damaged/disclaimer')).toBeNull()
  })

  test('a write that never lands is reported, and leaves the earlier order whole', async () => {
    await start({ pins: FOUR })
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('database or disk is full'))
    await actOn('fsas48', 'first')
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be saved/)
    await launch()
    expect(order()).toEqual(FOUR)
  })
})
