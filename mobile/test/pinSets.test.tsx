import { chartOfPin, DAY, findChart, FREE_PIN_LIMIT, JAPAN, SET_LIMIT, toIso } from '@chart-viewer/core'
import { findLocation } from '@chart-viewer/core/places'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'
import * as fc from 'fast-check'

import { words } from '@/lib/i18n/language'
import * as actions from '@/lib/pins/actions'
import { undo } from '@/lib/pins/changes'
import { allowedOf, takeOffers } from '@/lib/pins/offers'
import { keysIn, moved, MOVES } from '@/lib/pins/sets'
import { received } from '@/lib/pins/sharing'
import { fixedStarter, flightStarter, voyageStarter } from '@/lib/pins/starterSets'
import { pinnedIds, pins, showSet, shownSet } from '@/lib/pins/store'
import { entitlement } from '@/lib/plan/entitlement'
import { loadStorage } from '@/lib/storage/disk'

import { launch, NOW, picturesIn, press, quit, seed, settle, start } from './support/app'
import { openTile, order, tile } from './support/offline'

const FOUR = ['asas', 'spas', 'fsas24', 'fsas48']
const FIXED = ['today', 'exam', 'week']
const UNSAVED = { saving: 'off' }

const outline = () => pins.getState().map((set) => [set.name, ...keysIn(set)])
const startWith = (state, url) => start({ values: UNSAVED, ...state }, url)

async function name(text) {
  fireEvent.changeText(screen.getByTestId('set-name'), text)
  await press('set-name-save')
}
async function go(path) {
  act(() => router.navigate(path))
  await settle()
}

describe('sets', () => {
  test('the pins of the first release become the first set, in order, with no tabs', async () => {
    await startWith({ pins: FOUR })
    expect(order()).toEqual(FOUR)
    expect(screen.queryByTestId('set-tabs')).toBeNull()
    const { v, data: released } = JSON.parse(await AsyncStorage.getItem('wcv/pins'))
    expect(v).toBe(1)
    act(() => actions.createSet('実技'))
    await settle()
    const stored = JSON.parse(await AsyncStorage.getItem('wcv/pins'))
    expect([stored.v, stored.data[0].pins]).toEqual([3, released])
  })

  test('are made, named, reordered and deleted, and each step is undone in turn', async () => {
    await startWith({ pins: ['asas'] })
    await press('pins-arrange')
    await press('set-new')
    for (const [typed, fault] of [
      ['　', /Give the set a name/],
      ['ＭＹ  charts', /Another set has that name/],
      ['風'.repeat(25), /24 characters or fewer/],
    ]) {
      await name(typed)
      expect(screen.getByRole('alert')).toHaveTextContent(fault)
    }
    await name(' <b>{{set}}　出港前 ')
    const typed = '<b>{{set}} 出港前'
    expect(screen.getByTestId('set-tab-1')).toHaveTextContent(`${typed}0`)
    await press('set-rename-0')
    await name('実技')
    await press('set-later-0')
    await press('set-delete-1')
    await press('set-delete-1')
    expect([outline().length, screen.getAllByTestId('set-delete-question').length]).toEqual([2, 1])
    await press('confirm-yes')
    expect(outline()).toEqual([[typed]])
    for (const earlier of [
      [[typed], ['実技', 'asas']],
      [['実技', 'asas'], [typed]],
      [[null, 'asas'], [typed]],
      [[null, 'asas']],
    ]) {
      await press('sets-undo')
      expect(outline()).toEqual(earlier)
    }
    expect(screen.getByTestId('sets-undo')).toBeDisabled()
  })

  test('several pins are moved or copied at once; each set keeps its own order and round, after a restart too', async () => {
    await startWith({ pins: FOUR })
    await press('pins-edit')
    await openTile('fsas48')
    await openTile('asas')
    await press('pins-send')
    await press('send-copy')
    await press('set-new')
    await name('Sea')
    await openTile('asas')
    await openTile('spas')
    await press('pins-send')
    await press('send-to-1')
    expect(outline()).toEqual([
      [null, 'asas', 'fsas24'],
      ['Sea', 'asas', 'fsas48', 'spas'],
    ])
    await press('set-tab-1')
    await launch()
    expect(order()).toEqual(['asas', 'fsas48', 'spas'])
    expect(screen.getByTestId('pin-count')).toHaveTextContent('4 of 4')
    await openTile('fsas48')
    expect(screen.getByTestId('pin-strip')).toHaveTextContent(/^ASAS48.*AsiaSPAS$/)
    await press('pin-step-spas')
    expect(screen.getByTestId('pin-next')).toBeDisabled()
  })

  test('a pin goes to the set last shown, the toast offers another, and the limit counts distinct charts', async () => {
    await startWith({ pins: ['asas', 'fsas24', 'fsas48'] })
    act(() => actions.createSet('Sea'))
    await go('/catalogue')
    await press('pin-toggle-spas')
    expect(screen.getByTestId('toast')).toHaveTextContent(/Pinned SPAS.* to Sea/)
    await press('toast-action')
    await press('send-to-0')
    await press('pin-toggle-asas')
    expect(outline()).toEqual([
      [null, 'asas', 'fsas24', 'fsas48', 'spas'],
      ['Sea', 'asas'],
    ])
    await press('pin-toggle-fsas24-japan')
    await press('swap-asas')
    expect(outline()).toEqual([
      [null, 'fsas24', 'fsas48', 'spas'],
      ['Sea', 'fsas24-japan'],
    ])
    await press('toast-action')
    expect(outline()[0]).toContain('asas')
    expect(outline()[1]).toEqual(['Sea', 'asas'])
  })

  test('a copy counts only what was new to the set, and Undo names what it takes back', async () => {
    await startWith({ pins: FOUR })
    const copy = (keys, to) => act(() => actions.sendPins(keys, 'first', to, 'copy'))
    copy(['asas'], { name: 'Sea' })
    const sea = { setId: pins.getState()[1].id }
    copy(['asas', 'spas'], sea)
    expect(screen.getByTestId('toast')).toHaveTextContent(/^Copied SPAS.* to Sea/)
    copy(['asas'], sea)
    expect(screen.getByTestId('toast')).toHaveTextContent('Already in Sea')
    await settle(10_000)
    await press('pins-edit')
    expect(screen.getByTestId('last-change')).toHaveTextContent(/^Copied SPAS/)
    await press('pins-undo')
    expect(screen.getByTestId('toast')).toHaveTextContent(/^Undone: Copied SPAS.* to Sea/)
  })

  test('pinning again restores the old places, and leaves no stale toast', async () => {
    await startWith({ pins: FOUR }, '/catalogue')
    for (const id of ['fsas24', 'spas', 'asas']) await press(`pin-toggle-${id}`)
    expect(screen.getByTestId('toast')).toHaveTextContent(/Unpinned ASAS/)
    for (const id of ['fsas24', 'asas', 'spas']) await press(`pin-toggle-${id}`)
    expect(pinnedIds()).toEqual(FOUR)
    expect(screen.queryByTestId('toast')).toBeNull()
  })

  test('Home says that the plan has ended, and what can be done', async () => {
    const six = ['aupq35', ...FOUR, 'lightning']
    await startWith({ pins: six, pro: toIso(Date.now() + 5000) })
    expect(screen.queryByTestId('lapse-notice')).toBeNull()
    await settle(5000)
    expect(screen.getByTestId('pin-count')).toHaveTextContent('6 pinned')
    expect(screen.getByTestId('lapse-notice')).toHaveTextContent(/has ended.*kept.*\(1\) are locked.*fewer than 4/)
    await press('lapse-unpin')
    expect(order()).toEqual(six.slice(1))
    await press('toast-action')
    expect(order()).toEqual(six)
    await press('lapse-renew')
    await press('buy-pro_lifetime')
    await go('/')
    expect(screen.queryByTestId('lapse-notice')).toBeNull()
  })

  test('a damaged pin or name in one set costs nothing else', async () => {
    await seed({ values: UNSAVED })
    const pin = (chartDefId, order) => ({ id: chartDefId, chartDefId, order, createdAt: NOW })
    const data = [
      { id: 'first', name: 7, pins: [pin('asas', 0), null, pin('spas', 2)] },
      { id: 'sea', name: 'Sea', pins: [pin('fsas24', 0)] },
    ]
    await AsyncStorage.setItem('wcv/pins', JSON.stringify({ v: 2, data }))
    await launch()
    expect(outline()).toEqual([
      [null, 'asas', 'spas'],
      ['Sea', 'fsas24'],
    ])
    expect(screen.getByTestId('toast')).toHaveTextContent(/could not be read/)
  })
})

describe('starter sets', () => {
  test('name only charts and levels of the catalogue', async () => {
    await startWith()
    const offers = [
      ...FIXED.map((starter) => fixedStarter(starter, words())),
      voyageStarter(14, words()),
      flightStarter(findLocation('rjcc'), findLocation('roah')),
    ]
    expect(received(offers)).toEqual({ offers, unknownIds: [] })
  })

  test('a new user has four free charts two taps after launch', async () => {
    await start({ accepted: false })
    await press('disclaimer-accept')
    expect(screen.getByTestId('home-empty')).toHaveTextContent(/pin up to 4 \(unlimited with Pro\)/)
    await press('start-today')
    await settle()
    expect(order()).toHaveLength(FREE_PIN_LIMIT)
    for (const id of order()) expect(picturesIn(tile(id))).not.toEqual([])
    expect(shownSet().place).toEqual(JAPAN)
  })

  test('a Pro user’s empty Home does not speak of a limit', async () => {
    await startWith({ pro: true })
    expect(screen.getByTestId('home-empty')).toHaveTextContent(/as many as you like/)
  })

  test('an upgrade completes the exam set in the order of study, around what the user has added', async () => {
    await startWith()
    await press('starter-exam')
    await press('starter-pin-free')
    await act(() => entitlement.save({ pro: true, source: 'lifetime', expiresAt: null, lastCheckedAt: NOW }))
    act(() => actions.pin('radar'))
    await press('pins-arrange')
    await press('starter-exam')
    await press('starter-pin-all')
    expect(outline().map((set) => set.join(' '))).toEqual([
      'Forecaster exam asas aupq78 aupq78@700 aupq35 aupq35@300 axfe578 axfe578@850 fxfe502 fxfe502@500 fxfe5782 fxfe5782@500 fxjp854 fsas24 fsas48 commentary-short radar',
    ])
  })

  test('a free user is offered only what the limit has room for', async () => {
    await startWith({ pins: ['spas', 'lightning', 'fsas48'] })
    await press('pins-arrange')
    await press('starter-sea')
    expect(screen.getByTestId('starter-pin-free')).toHaveTextContent('Pin the 2 free')
    await press('starter-pin-free')
    expect(outline()[1]).toEqual(['A voyage', 'asas', 'fsas48'])
  })

  test('a flight takes two airports, and says what the app lacks', async () => {
    await startWith({ pro: true })
    await press('starter-air')
    const choose = async (end, typed, id) => {
      fireEvent.changeText(screen.getByTestId(`flight-${end}-search`), typed)
      await press(`flight-${end}-${id}`)
    }
    await choose('from', 'ふくおか', 'rjff')
    expect(screen.queryByTestId('starter-pin-all')).toBeNull()
    await choose('to', 'Toyama', 'rjnt')
    expect(screen.getByTestId('starter-limits')).toHaveTextContent(/no aerodrome forecast for Toyama.*no cross-section/)
    await press('flight-to-change')
    await choose('to', 'hnd', 'rjtt')
    expect(screen.queryByTestId('starter-limits')).toBeNull()
    await press('starter-pin-all')
    expect(shownSet().name).toBe('RJFF–RJTT')
    expect(pinnedIds().join(' ')).toMatch(/qmcd98-rjff qmcd98-rjtt fbos39 fbtk39 fxjp106 wanlc105/)
  })

  test('a voyage reaches as far as its days, and says where its last chart ends', async () => {
    await startWith({ pro: true })
    await press('starter-sea')
    await press('voyage-days-14')
    expect(screen.getByTestId('starter-limits')).toHaveTextContent(
      /FEAS526, now ends at 31 Jan 12:00 UTC.*before your voyage ends/,
    )
    await press('voyage-days-5')
    expect(screen.getByTestId('starter-limits')).not.toHaveTextContent(/before your voyage ends/)
    await press('starter-pin-all')
    expect(pinnedIds()).toEqual(expect.arrayContaining(['sea-warnings', 'typhoon', 'feas507', 'feas516']))
    expect(pinnedIds()).not.toContain('feas519')
  })
})

describe('the rules', () => {
  test.each([
    ['earlier', 'ACDBE'],
    ['first', 'ACDBE'],
    ['later', 'BAECD'],
    ['last', 'BEACD'],
  ])('A, C and D of ABCDE move %s together', (move, expected) => {
    expect(moved([...'ABCDE'], [...'DCA'], move).join('')).toBe(expected)
  })

  test('random changes, undos, lapses and restarts lose no pin, and give a free user no fifth chart', async () => {
    await startWith()
    await quit()
    jest.spyOn(router, 'navigate').mockImplementation(() => undefined)
    const charts = fc.uniqueArray(fc.constantFrom(...FOUR, 'radar', 'lightning', 'aupq35', 'aupq35@300', 'fbjp'), {
      minLength: 1,
      maxLength: 3,
    })
    const kinds =
      'pin pin pin unpin swap move drag copy send starter import place create rename shift delete show undo undo lapse buy restart'
    const steps = fc.array(fc.tuple(fc.constantFrom(...kinds.split(' ')), charts, fc.nat(11)), {
      maxLength: 70,
      size: 'max',
    })
    const members = () => pins.getState().flatMap((set) => keysIn(set).map((id) => `${set.id} ${id}`))

    async function run(sequence) {
      await AsyncStorage.clear()
      await loadStorage()
      let isPro = false
      let mostAtLapse = FREE_PIN_LIMIT
      let past = []
      for (const [kind, ids, number] of sequence) {
        const before = { sets: pins.getState(), members: members(), charts: pinnedIds() }
        const here = shownSet().id
        const other = before.sets[number % before.sets.length].id
        const starter = fixedStarter(FIXED[number % 3], words())
        const offers = [{ name: `Set ${number}`, keys: ids, place: JAPAN }, starter]
        const asAllowed = (offer) => (number < 6 ? { ...offer, keys: allowedOf(offer.keys) } : offer)
        const setPlan = (pro) => {
          if (isPro && !pro) mostAtLapse = Math.max(mostAtLapse, before.charts.length)
          isPro = pro
          const expiresAt = toIso(Date.now() + (pro ? DAY : -1))
          return entitlement.save({ pro: true, source: 'monthly', expiresAt, lastCheckedAt: NOW })
        }
        await {
          pin: () => actions.pin(ids[0]),
          unpin: () => actions.unpin(ids),
          swap: () => actions.swapPin(chartOfPin(ids[0]), ids.at(-1)),
          move: () => actions.movePins(ids, MOVES[number % 4]),
          place: () => actions.givePlace(other, number < 6 ? JAPAN : undefined),
          drag: () => actions.movePinTo(ids[0], number),
          copy: () => actions.sendPins(ids, here, { setId: other }, 'copy'),
          send: () => actions.sendPins(ids, here, number < 9 ? { setId: other } : { name: 'New' }, 'move'),
          starter: () => takeOffers([asAllowed(starter)], other),
          import: () => takeOffers(offers.map(asAllowed)),
          create: () => actions.createSet(`Set ${number}`),
          rename: () => actions.renameSet(other, `Name ${number}`),
          shift: () => actions.moveSet(other, MOVES[number % 4]),
          delete: () => actions.deleteSet(other),
          show: () => showSet(other),
          undo,
          lapse: () => setPlan(false),
          buy: () => setPlan(true),
          restart: loadStorage,
        }[kind]()

        const sets = pins.getState()
        const gained = pinnedIds().filter((id) => !before.charts.includes(id))
        if (kind === 'restart') {
          expect(sets).toEqual(before.sets)
          if (sets !== before.sets) past = []
        } else if (kind === 'undo') {
          const step = past.at(-1)
          // Only the plan can refuse an undo, and only of what was done with Pro.
          if (sets !== before.sets || (step && (isPro || !step.wasPro))) expect(sets).toEqual(past.pop().sets)
        } else {
          if (sets !== before.sets) past.push({ sets: before.sets, wasPro: isPro })
          const mayLeave = (member) => {
            const [setId, id] = member.split(' ')
            if (kind === 'delete') return setId === other
            if (kind === 'swap') return chartOfPin(id) === chartOfPin(ids[0])
            if (kind === 'send') return setId === here && ids.includes(id) && pinnedIds().includes(chartOfPin(id))
            return kind === 'unpin' && setId === here && ids.includes(id)
          }
          expect(before.members.filter((member) => !members().includes(member) && !mayLeave(member))).toEqual([])
          if (!isPro && gained.length > 0) {
            expect(pinnedIds().length).toBeLessThanOrEqual(FREE_PIN_LIMIT)
            expect(gained.filter((id) => findChart(id).tier !== 'free')).toEqual([])
          }
          if (kind === 'pin' && isPro) expect(keysIn(shownSet())).toContain(ids[0])
        }
        if (!isPro) expect(pinnedIds().length).toBeLessThanOrEqual(mostAtLapse)
        expect(sets.length > 0 && sets.length <= SET_LIMIT).toBe(true)
        expect(new Set(members()).size).toBe(members().length)
        expect(sets.every((set) => set.pins.every((pin, index) => pin.order === index))).toBe(true)
      }
    }
    await fc.assert(fc.asyncProperty(steps, run), { seed: 15, numRuns: 80 })
    router.navigate.mockRestore()
  })
})
