import { JAPAN, toMillis } from '@chart-viewer/core'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'

import { chooseTime } from '@/lib/home/chosenTime'
import { givePlace, pin } from '@/lib/pins/actions'
import { keysIn } from '@/lib/pins/sets'
import { shownSet } from '@/lib/pins/store'
import * as pictures from '@/lib/platform/pictures'

import { api, launch, layOutPanes, picturesIn, press, settle, start } from './support/app'
import { openTile, tile } from './support/offline'

afterEach(() => act(() => chooseTime(undefined)))

const keys = () => keysIn(shownSet())
const timesIn = (key) => [...new Set(picturesIn(tile(key)).map((label) => label.split(' ')[1]))]
const sheetsFetched = (id) =>
  api.calls.filter(({ path, query }) => path === `/charts/${id}/image` && query.size !== 'thumb')

describe('a level', () => {
  test('is pinned from the viewer, as a tile beside its chart from the same download, and leaves with it', async () => {
    await start({ pro: true, pins: ['aupq35', 'asas'] }, '/chart/aupq35?panel=0')
    await layOutPanes()
    await press('view-on-home')
    await press('view-pin-level')
    await launch()
    expect(keys()).toEqual(['aupq35', 'aupq35@300', 'asas'])
    expect(tile('aupq35')).toHaveTextContent(/500 hPa/)
    expect(tile('aupq35@300')).toHaveTextContent(/300 hPa/)
    expect(screen.getByTestId('save-all')).toHaveTextContent(/2 of 2 saved/)
    expect(sheetsFetched('aupq35')).toHaveLength(1)

    await press('pins-export')
    expect(screen.getByTestId('export-run')).toHaveTextContent(/2/)
    act(router.back)
    await openTile('aupq35@300')
    await layOutPanes()
    expect(screen.getByTestId('view-panel-300')).toBeChecked()
    await press('action-pin')
    expect(keys()).toEqual(['asas'])
    await press('toast-action')
    expect(keys()).toEqual(['aupq35', 'aupq35@300', 'asas'])
  })

  test('of a paid chart is refused to a free user', async () => {
    await start({ pins: ['asas'] })
    act(() => pin('aupq35@300'))
    await settle()
    expect([keys(), screen.queryByTestId('paywall') !== null]).toEqual([['asas'], true])
  })
})

describe('a time', () => {
  test('is not offered where there is nothing to choose', async () => {
    await start({ pro: true, pins: ['aupq35', 'aupq78'] })
    await settle()
    expect(screen.queryByTestId('home-times')).toBeNull()
  })

  test('says that the analyses differ, and turns the surface chart to the upper air’s time with no network', async () => {
    api.publish('asas', '2026-01-21T06:00:00.000Z')
    await start({ pro: true, pins: ['asas', 'aupq35', 'fxfe502'] })
    await settle(5000)
    api.setFault('unreachable')
    await launch()
    expect(screen.getByTestId('home-time-latest')).toHaveTextContent(/analyses 6 h apart/)
    expect(screen.getByTestId('home-time-2026012100')).toHaveTextContent('Wed 00Z2')
    await press('home-time-2026012100')
    expect(tile('asas')).toHaveTextContent(/Analysis 21 Jan 00:00 UTC/)
    expect(timesIn('asas')).toEqual(['2026-01-21T00:00:00.000Z'])
    expect(tile('fxfe502')).toHaveAccessibleName(/Valid Wed 21 12:00 UTC.*Nearest time/)

    await press('pins-export')
    expect(screen.getByTestId('export-run')).toHaveTextContent(/2/)
    expect(screen.getByRole('checkbox', { name: /ASAS/ })).toHaveTextContent(/21 Jan 00:00/)
    expect(screen.getByRole('checkbox', { name: /FXFE502/ })).not.toBeChecked()
    act(router.back)

    await openTile('aupq35')
    await layOutPanes()
    expect(screen.getByTestId('pin-next')).toBeDisabled()
    await press('pin-previous')
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 00:00 UTC/)
  })

  test('offers the sister chart that has it, and its crops are ready before it is chosen', async () => {
    await start({ pro: true, pins: ['fxfe502', 'fxjp854', 'commentary-short'] })
    await settle(5000)
    const shrink = jest.spyOn(pictures, 'shrinkPicture')
    await press('home-time-2026012212')
    expect(shrink).not.toHaveBeenCalled()
    shrink.mockRestore()
    expect(tile('fxjp854')).toHaveTextContent(/Valid Thu 22 12:00 UTC/)
    expect(within(tile('fxjp854')).queryByTestId('tile-veil')).toBeNull()
    expect(tile('commentary-short')).toHaveTextContent(/Time not known/)
    await press('pin-sister-fxfe502')
    expect(keys()).toContain('fxfe504')
    expect(tile('fxfe504')).toHaveTextContent(/Valid Thu 22 12:00 UTC/)
    expect(screen.queryByTestId('pin-sister-fxfe502')).toBeNull()
  })

  test('stays chosen when a new run leaves it behind, and no tile then claims it', async () => {
    await start({ pro: true, pins: ['fxfe502'] })
    await press('home-time-2026012112')
    jest.setSystemTime(toMillis('2026-01-21T16:00Z'))
    api.publish('fxfe502', '2026-01-21T12:00:00.000Z')
    await press('pins-refresh')
    await settle(20_000)
    expect(screen.getByTestId('home-time-2026012112')).toHaveTextContent('Wed 12Z0')
    expect(tile('fxfe502')).toHaveAccessibleName(/Valid Thu 22 00:00 UTC.*Nearest time/)
  })
})

describe('a place', () => {
  test('is found as people type it, marked, kept over a restart, and taken back by Undo', async () => {
    await start({ pins: ['asas', 'fsas24'] })
    await press('set-place')
    fireEvent.changeText(screen.getByTestId('place-search'), 'nowhere at all')
    expect(screen.getByRole('alert')).toHaveTextContent(/No place of that name/)
    fireEvent.changeText(screen.getByTestId('place-search'), ' ｒｊｓｓ ')
    await press('place-rjss')
    await launch()
    await settle()
    expect(screen.getByTestId('set-place')).toHaveTextContent(/Sendai/)
    expect(screen.getAllByTestId('place-mark')).toHaveLength(2)
    act(() => givePlace('first', JAPAN))
    await settle()
    expect(screen.queryByTestId('place-mark')).toBeNull()
    await press('toast-action')
    expect(shownSet().place.locationId).toBe('rjss')
  })

  test('can be the view of any map', async () => {
    await start({ pro: true, pins: ['asas'] }, '/chart/aupq78?area=30_150_1500')
    await layOutPanes()
    await press('view-on-home')
    await press('view-to-place')
    expect(shownSet().place).toEqual({
      latitude: expect.closeTo(30),
      longitude: expect.closeTo(150),
      spanKm: expect.closeTo(1500, 0),
    })
    expect(screen.getByTestId('view-panel-850')).toBeChecked()
  })
})
