import { CHARTS, findChart, timeFields, usualTimes } from '@chart-viewer/core'
import { act, screen } from '@testing-library/react-native'
import { ImageManipulator } from 'expo-image-manipulator'
import { router } from 'expo-router'

import { tileViews } from '@/lib/pins/views'
import { briefTimes, issueWords, validWords } from '@/lib/charts/wording'
import { languageChoice, words } from '@/lib/i18n/language'
import { files } from '@/lib/platform/files'
import { shrinkPicture } from '@/lib/platform/pictures'

import { layOutPanes, picturesIn, press, settle, start } from './support/app'

const issueOf = (id, time, times = usualTimes(findChart(id), time)) => [
  findChart(id),
  { issueTimeUtc: time, publishedAt: time, revision: 'r', ...timeFields(times) },
]
const RUN = '2026-01-21T00:00:00.000Z'

test('a viewer holds its sheet behind a guide, none while it is hidden, and has it again once it is in front', async () => {
  await start({}, '/chart/asas')
  await layOutPanes()
  const sheets = () =>
    picturesIn(screen.getByTestId('chart-image', { includeHiddenElements: true })).filter(
      (label) => !label.endsWith('thumb'),
    )
  expect(sheets()).toHaveLength(1)
  act(() => router.navigate('/guide/asas'))
  await settle(1000)
  expect(sheets()).toHaveLength(1)
  await press('guide-close')
  await press('action-export')
  await settle(1000)
  expect(sheets()).toEqual([])
  act(router.back)
  await settle()
  expect(sheets()).toHaveLength(1)
})

test('the view in hand becomes the tile’s, and Undo takes it back', async () => {
  await start({ pro: true, pins: ['aupq35'] }, '/chart/aupq35?panel=1')
  await layOutPanes()
  await press('view-on-home')
  await press('view-to-tile')
  const { box } = tileViews.getState().aupq35
  expect(box.top).toBeGreaterThan(0.5)
  await press('toast-action')
  expect(tileViews.getState()).toEqual({})
})

test('a small copy is made by halves, from inside the picture', async () => {
  await files.write('charts/sheet.png', new Uint8Array([1]))
  const picture = { localUri: 'charts/sheet.png', width: 3000, height: 2000 }
  await shrinkPicture(picture, 400, { left: 0.1, top: 0.5, right: 1.001, bottom: 1 })
  const { crop, resize, release } = ImageManipulator.manipulate.mock.results.at(-1).value
  expect(crop).toHaveBeenCalledWith({ originX: 300, originY: 1000, width: 2700, height: 1000 })
  expect(resize.mock.calls.map(([{ width }]) => width)).toEqual([1350, 675, 400])
  expect(release).toHaveBeenCalled()
})

describe('times in words', () => {
  beforeEach(() => start())

  test('a time series gives its base and each valid time, and no valid time where it is only published', () => {
    const based = issueOf('fbos39', '2026-01-21T03:00:00.000Z', {
      basis: 'base',
      valid: ['06', '09', '12'].map((hour) => `2026-01-21T${hour}:00:00.000Z`),
    })
    expect(issueWords(...based, words())).toBe('Run 21 Jan 03:00 UTC (12:00 JST)')
    expect(validWords(...based, words())).toBe('Valid 21 Jan 06:00, 09:00, 12:00 UTC (21 Jan 15:00, 18:00, 21:00 JST)')
    const published = issueOf('fbos39', '2026-01-21T05:50:00.000Z', { basis: 'published', valid: [] })
    expect(issueWords(...published, words())).toBe('Published 21 Jan 05:50 UTC (14:50 JST)')
    expect(validWords(...published, words())).toBeNull()
  })

  test('a chart of a whole day has a date and no hour', () => {
    const day = issueOf('sea-temperature', RUN)
    expect(issueWords(...day, words())).toBe('21 Jan')
    expect(issueWords(...day, words(), { withYear: true })).toBe('21 Jan 2026')
    expect(briefTimes(...day, words(), 'JST')).toEqual({ issue: 'For 21 Jan', valid: null })
  })

  test('a tile says which time each line is, in one zone, for the panel that it shows', async () => {
    const forecast = issueOf('fxfe502', RUN)
    expect(briefTimes(...forecast, words(), 'UTC', 24)).toEqual({
      issue: 'Run 21 Jan 00:00 UTC',
      valid: 'Valid Thu 22 00:00 UTC',
    })
    await act(() => languageChoice.save('ja'))
    expect(briefTimes(...forecast, words(), 'JST', 24)).toEqual({
      issue: '1月21日 9時 JST 初期値',
      valid: '22日(木) 9時の予想',
    })
    for (const { id } of CHARTS)
      expect(briefTimes(...issueOf(id, RUN), words(), 'JST').issue).toMatch(/実況|初期値|発表/)
  })
})
