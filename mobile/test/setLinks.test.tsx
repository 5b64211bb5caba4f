import { findChart, JAPAN, SET_LIMIT } from '@chart-viewer/core'
import { readSetLink, writeSetFragment } from '@chart-viewer/core/setLink'
import { act, fireEvent, screen } from '@testing-library/react-native'
import { extractExpoPathFromURL } from 'expo-router/build/fork/extractPathFromURL'
import { Share } from 'react-native'

import { createSet } from '@/lib/pins/actions'
import { keysIn } from '@/lib/pins/sets'
import { pinnedIds, pins } from '@/lib/pins/store'
import { tileViews } from '@/lib/pins/views'
import { redirectSystemPath } from '@/lib/shell/systemLinks'

import { api, launch, press, settle, start } from './support/app'

const VIEW = { page: { width: 1.4147, height: 1 }, box: { left: 0.3, top: 0.2, right: 0.7, bottom: 0.6244 } }
const LESSON = {
  name: '<b>{{set}} 実技',
  keys: ['aupq35@300', 'asas', 'spas', 'aupq35', 'fsas24', 'fsas48', 'lightning'],
  place: JAPAN,
  views: { asas: VIEW },
}
const pathOf = (...sets) => `/set#${writeSetFragment(sets)}`
const outline = () => pins.getState().map((set) => [set.name, ...keysIn(set)])

test('a link shows its set before anything changes; one Undo takes it back, and adding it twice adds nothing', async () => {
  await start({ pro: true, pins: ['fbjp'] }, pathOf(LESSON))
  expect(screen.getByTestId('offer-0')).toHaveTextContent(/^<b>{{set}} 実技Tiles: 7 · Japan.*AUPQ35 · 300 hPa/)
  expect(outline()).toEqual([[null, 'fbjp']])
  await press('set-import')
  expect(outline()).toEqual([
    [null, 'fbjp'],
    [LESSON.name, ...LESSON.keys],
  ])
  expect([pins.getState()[1].place, tileViews.getState()]).toEqual([JAPAN, { asas: VIEW }])
  await press('toast-action')
  expect([outline(), tileViews.getState()]).toEqual([[[null, 'fbjp']], {}])

  await launch(pathOf(LESSON))
  await press('set-import')
  await launch(pathOf(LESSON))
  expect(screen.getByTestId('set-import')).toBeDisabled()
})

test('added into a set, it keeps that set’s name and the user’s own views', async () => {
  const own = { ...VIEW, box: { ...VIEW.box, left: 0.1 } }
  await start({ pro: true, pins: ['fbjp'], values: { 'tile-views': { asas: own } } }, pathOf(LESSON))
  await press('starter-into-first')
  await press('set-import')
  expect([outline(), tileViews.getState()]).toEqual([[[null, 'fbjp', ...LESSON.keys]], { asas: own }])
})

test('a free user gets four free charts, no locked picture is requested, and a purchase finishes the set', async () => {
  await start({}, pathOf(LESSON))
  expect(screen.getByTestId('offer-0')).toHaveTextContent(/300 hPaLocked: Pro.*Over the free limit/)
  await press('set-import')
  expect(pinnedIds()).toEqual(['asas', 'spas', 'fsas24', 'fsas48'])
  const pictured = api.calls.flatMap(({ path }) => /^\/charts\/(.+)\/image/.exec(path)?.[1] ?? [])
  expect([...new Set(pictured.map((id) => findChart(id).tier))]).toEqual(['free'])

  await launch(pathOf(LESSON))
  await press('set-import-pro')
  await press('buy-pro_lifetime')
  expect(outline()).toEqual([[LESSON.name, ...LESSON.keys]])
  expect(screen.getByTestId('pin-tile-aupq35')).toBeOnTheScreen()
})

test('all sets go through the share sheet as one link, which is pasted on a new device with no network', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction })
  await start({ pro: true, pins: ['fbjp', 'radar'] }, pathOf(LESSON))
  await press('set-import')
  const before = outline()
  await press('pins-arrange')
  await press('set-share-all')
  await press('set-link-share')
  const [[{ message }]] = share.mock.calls
  share.mockRestore()
  expect(readSetLink(message)).toHaveLength(2)

  api.setFault('unreachable')
  await start({ pro: true, pins: [] })
  await press('pins-arrange')
  fireEvent.changeText(screen.getByTestId('set-link-input'), message.slice(0, -3))
  expect(screen.getByRole('alert')).toHaveTextContent(/end of the link is missing/)
  fireEvent.changeText(screen.getByTestId('set-link-input'), `My sets (${message}).`)
  await settle()
  await press('set-import')
  expect(outline()).toEqual(before)
})

test('unknown charts are named and skipped, and a set that there is no room for is named too', async () => {
  await start({ pro: true, pins: ['asas'] })
  for (let made = 2; made < SET_LIMIT; made++) act(() => createSet(`Set ${made}`))
  await launch(pathOf({ name: 'A', keys: ['fxfe999', 'constructor', 'aupq78@925'] }, { name: 'B', keys: ['spas'] }))
  expect(screen.getByTestId('set-link-unknown')).toHaveTextContent(/FXFE999, CONSTRUCTOR$/)
  expect(screen.getByTestId('offer-1')).toHaveTextContent(/room for 20 sets/)
  await press('set-import')
  expect([outline().length, outline().at(-1)]).toEqual([SET_LIMIT, ['A', 'aupq78']])
})

test.each(['https://charts.example', 'weatherchartviewer:/', 'weatherchartviewer://'])(
  'a deep link from %s keeps its fragment on the way through the router',
  async (origin) => {
    const path = extractExpoPathFromURL([], redirectSystemPath({ path: origin + pathOf(LESSON) }))
    await start({ accepted: false }, `/${path}`)
    await press('disclaimer-accept')
    expect(screen.getByTestId('offer-0')).toHaveTextContent(/実技/)
  },
)

test('a damaged link names the cause, and changes nothing', async () => {
  await start({ pins: ['asas'] }, pathOf(LESSON).replace(/.$/, 'z'))
  expect(screen.getByTestId('set-link-fault')).toHaveTextContent(/changed on its way/)
  expect(outline()).toEqual([[null, 'asas']])
})
