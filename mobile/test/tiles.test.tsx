import { findChart, WHOLE_BOX } from '@chart-viewer/core'
import { act, within } from '@testing-library/react-native'
import { Image } from 'expo-image'

import { tileViews } from '@/lib/pins/views'
import { unpin } from '@/lib/pins/actions'
import { gridLayout, rowSpan } from '@/lib/pins/gridLayout'
import { partOf } from '@/lib/pins/tilePart'
import { files } from '@/lib/platform/files'
import * as pictures from '@/lib/platform/pictures'

import { api, launch, picturesIn, press, settle, start } from './support/app'
import { tile } from './support/offline'

let shrinkPicture
beforeEach(() => void (shrinkPicture = jest.spyOn(pictures, 'shrinkPicture')))
afterEach(() => shrinkPicture.mockRestore())

const SIX = '2026-01-21T06:00:00.000Z'
const filesIn = (id) =>
  within(tile(id))
    .UNSAFE_queryAllByType(Image)
    .map(({ props }) => (props.source.uri.includes('/tiles/') ? 'crop' : /_([a-z]+)\.\w+$/.exec(props.source.uri)[1]))
const issuesIn = (id) => [...new Set(picturesIn(tile(id)).map((label) => label.split(' ')[1]))]

describe('a tile', () => {
  test('names its level, and says which time is which, in the chosen zone', async () => {
    await start({ pro: true, pins: ['aupq35', 'aupq78', 'fsas24', 'radar'] })
    await settle()
    expect(within(tile('aupq35')).getByText('500 hPa')).toBeTruthy()
    expect(within(tile('aupq78')).getByText('850 hPa')).toBeTruthy()
    expect(tile('fsas24')).toHaveTextContent(/Valid Thu 22 00:00 UTCRun 21 Jan 00:00 UTCNew$/)
    expect(tile('fsas24')).not.toHaveTextContent(/Current|Saved/)
    expect(tile('fsas24')).toHaveAccessibleName(/^FSAS24.*Valid Thu 22.*Run 21 Jan.*New, Current, Saved$/)
    expect(tile('radar')).not.toHaveTextContent(/UTC/)

    await start({ pro: true, pins: ['fsas24'], language: 'ja' })
    expect(tile('fsas24')).toHaveTextContent(/22日\(木\) 9時の予想1月21日 9時 JST 初期値新着$/)
    await press('pins-arrange')
    await press('tiles-compact')
    await launch()
    expect(tile('fsas24')).toHaveTextContent(/1\/22 9時の予想1\/21 9時 初期値新着$/)
  })

  test('draws a crop made once, never the sheet, and always of the issue that it names', async () => {
    await start({ pins: ['asas'], values: { saving: 'off' } })
    expect(filesIn('asas')).toEqual(['thumb'])
    await press('save-all')
    expect(filesIn('asas')).toEqual(['thumb', 'crop'])
    shrinkPicture.mockClear()
    await launch()
    expect(filesIn('asas')).toEqual(['crop'])
    expect(shrinkPicture).not.toHaveBeenCalled()

    api.publish('asas', SIX)
    await press('pins-refresh')
    expect(tile('asas')).toHaveTextContent(/21 Jan 06:00 UTC/)
    expect([filesIn('asas'), issuesIn('asas')]).toEqual([['thumb'], [SIX]])
    await press('save-all')
    expect(issuesIn('asas')).toEqual([SIX])
    await settle(4000)
    expect(await files.list('tiles')).toEqual([expect.stringContaining('202601210600')])
    act(() => unpin(['asas']))
    await settle(4000)
    expect(await files.list('tiles')).toEqual([])
  })

  test('keeps its thumbnail where no crop can be made', async () => {
    shrinkPicture.mockRejectedValueOnce(new Error('Out of memory'))
    await start({ pins: ['asas'] })
    await settle()
    expect(tile('asas')).toHaveAccessibleName(/, Saved$/)
    expect(filesIn('asas')).toEqual(['thumb'])
  })

  test("takes its label and valid time from the panel of the user's view", async () => {
    await start({ pro: true, pins: ['fxfe502'] })
    await settle()
    expect(tile('fxfe502')).toHaveTextContent(/Surface rain.*Valid Wed 21 12:00 UTC/)
    const { layout, panels } = findChart('fxfe502')
    const box = panels.find(({ levels, leadHours }) => levels.includes(500) && leadHours === 24).tileBox
    await act(() => tileViews.save({ fxfe502: { page: layout.page, box } }))
    await settle()
    expect(tile('fxfe502')).toHaveTextContent(/500 vort.*Valid Thu 22 00:00 UTC/)
    expect(shrinkPicture).toHaveBeenLastCalledWith(expect.anything(), expect.any(Number), box)
  })

  test('ignores a box that was made for a page of other proportions', () => {
    const chart = findChart('aupq35')
    const { page } = chart.layout
    const square = { width: 600, height: 600 }
    expect(partOf(chart, page, { key: chart.id, pick: { page: square, box: WHOLE_BOX } }).box).toEqual(
      chart.mainPanel.tileBox,
    )
    expect(partOf(chart, square, { key: chart.id, pick: { page, box: chart.mainPanel.tileBox } })).toMatchObject({
      box: { ...WHOLE_BOX, bottom: 0.75 },
      panel: null,
    })
  })
})

describe('the grid', () => {
  const phone = { width: 390, height: 844 - 47 - 34, fontScale: 1, hasTabs: true, isCompact: false }

  test.each([
    ['a phone with a notch', phone, 6],
    ['the same, compact', { ...phone, isCompact: true }, 12],
    ['a small tablet on its side', { ...phone, width: 1024, height: 744 }, 10],
    ['a small tablet upright', { ...phone, width: 744, height: 1089 }, 12],
  ])('of %s has room for its whole tiles', (_, room, wanted) => {
    const { columns, tileHeight, gap } = gridLayout(room)
    const underHeader = room.height - 49 - 150
    expect(columns * Math.floor((underHeader + gap) / (tileHeight + gap))).toBeGreaterThanOrEqual(wanted)
  })

  test('gives large text wider tiles', () => {
    expect(gridLayout({ ...phone, width: 360, fontScale: 2 }).columns).toBe(1)
  })

  test('finds a row under uneven ones', () => {
    expect(rowSpan([100, 130, 100, 100, 120], 4, { columns: 2, gap: 10 })).toEqual([250, 370])
  })
})
