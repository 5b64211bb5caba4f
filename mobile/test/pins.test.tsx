import { CHARTS, toIso } from '@chart-viewer/core'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { AccessibilityInfo } from 'react-native'

import { pinnedIds } from '@/lib/pins/store'

import { api, launch, layOutPanes, picturesIn, press, seed, settle, start } from './support/app'
import { tile, order, latestCalls } from './support/offline'

const FOUR = ['asas', 'spas', 'fsas24', 'fsas48']

async function actOn(id, actionName = 'activate') {
  fireEvent(tile(id), 'accessibilityAction', { nativeEvent: { actionName } })
  await settle()
}

describe('the limit', () => {
  test('a fifth pin opens the Paywall, and the count stays at four', async () => {
    await start({ pins: FOUR }, '/catalogue')
    await press('pin-toggle-fsas24-japan')
    expect(screen.getByTestId('paywall-reason')).toHaveTextContent(/pins 4 charts.*FSAS24/)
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
    expect(order()).toEqual(['asas', 'fsas24', 'fsas48', 'sea-warnings'])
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
      expect.stringMatching(/^Moved FSAS48.* to 1 of 4$/),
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
  test('after a lapse every pin stays in order; paid ones lock and stop updating', async () => {
    const six = ['aupq35', ...FOUR, 'lightning']
    await start({ pins: six, pro: toIso(Date.now() + 5000) })
    expect(picturesIn(tile('aupq35'))).not.toEqual([])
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
})

describe('many pins', () => {
  const many = CHARTS.slice(0, 20)
    .map(({ id }) => id)
    .reverse()

  test('are drawn a screenful at first, then a row at a time, and in order', async () => {
    await start({ pins: many, pro: true })
    expect(order()).toEqual(many.slice(0, 8))
    for (let step = 0; step < 8; step++) await settle(500)
    expect(order()).toEqual(many)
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
    const later = JSON.stringify({ v: 4, data: { groups: [] } })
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
