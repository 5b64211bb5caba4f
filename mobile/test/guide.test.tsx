import { CATALOGUE } from '@chart-viewer/core'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { router } from 'expo-router'
import { BackHandler } from 'react-native'

import { coverageOf, leadCaption, levelCaption } from '@/components/guide/diagram'
import { pinnedIds } from '@/lib/pins/store'

import { api, picturesIn, press, settle, start } from './support/app'

const guide = () => screen.getByTestId('chart-guide')
const timetable = () => screen.getByTestId('guide-timetable')

test('a locked chart has its whole guide offline, and no picture is asked for', async () => {
  api.setFault('unreachable')
  await start({}, '/guide/FXFE502')
  expect(guide()).toHaveTextContent(/Far East 500 hPa vorticity.*What to look for.*Dashed lines every 10 mm.*Timetable/)
  expect(picturesIn(guide())).toEqual([])
  expect(api.calls.filter(({ path }) => path.includes('fxfe502'))).toEqual([])
  await press('guide-open')
  expect(screen.getByTestId('paywall')).toBeVisible()
  expect(screen.queryByTestId('chart-guide')).toBeNull()
})

test('a panel opens the viewer on it, in place of the sheet', async () => {
  const app = await start({ pro: true }, '/guide/fxjp854')
  await press('guide-panel-850-36')
  expect([app.getPathname(), app.getSearchParams().panel]).toEqual(['/chart/fxjp854', '2'])
  act(() => router.back())
  await settle()
  expect(app.getPathname()).toBe('/')
})

test('a companion takes the place of the guide, so that one tap still closes it', async () => {
  const app = await start({}, '/guide/aupq35')
  await press('guide-with-asas')
  expect(within(guide()).getByText('Surface analysis, Asia-Pacific')).toBeVisible()
  await press('guide-pin')
  expect(pinnedIds()).toEqual(['asas'])
  await press('guide-close')
  expect(app.getPathname()).toBe('/')
})

test.each([
  ['feas502', /Run.*12:00 UTC21:00 JST22:30 UTC07:30 JST next day.*Next expected: 21 Jan 22:30 UTC/],
  ['commentary-short', /^Usually published06:40 UTC15:40 JST18:40 UTC03:40 JST/],
  ['fcvx11', /Once a week \(Thu/],
  ['sea-temperature', /within 2 days/],
  ['rain-next-15h', /every hour/],
  ['qgma98', /No fixed timetable/],
])('the timetable of %s', async (id, expected) => {
  await start({}, `/guide/${id}`)
  expect(timetable()).toHaveTextContent(expected)
})

test('a key with no real sheet behind it says so', async () => {
  await start({}, '/guide/awjp')
  expect(screen.getByTestId('guide-no-sheet')).toHaveTextContent(/No real sheet/)
})

test('a key that was read from a sister sheet names it', async () => {
  await start({}, '/guide/feas512')
  expect(screen.queryByTestId('guide-no-sheet')).toBeNull()
  expect(screen.getByTestId('guide-sister-sheet')).toHaveTextContent(/FEAS502/)
})

test('a key unfolds its symbols, and leads to the glossary, which is searched offline', async () => {
  api.setFault('unreachable')
  const app = await start({}, '/guide/asas')
  expect(screen.queryByTestId('entry-galeWarning')).toBeNull()
  await press('terms-seaWarnings')
  expect(screen.getByTestId('entry-galeWarning')).toHaveTextContent(/34 kt/)
  await press('guide-glossary')
  fireEvent.changeText(screen.getByTestId('glossary-search'), 'ＩＳＯＬ')
  await settle()
  expect(screen.getByTestId('entry-isolated')).toHaveTextContent(/less than half.*On FBJP/)
  fireEvent.changeText(screen.getByTestId('glossary-search'), 'zzz')
  await settle()
  expect(screen.getByText('No entry matches “zzz”')).toBeVisible()
  await press('glossary-close')
  expect(app.getPathname()).toBe('/guide/asas')
})

test('Back closes the guide beside a chart, and leaves the viewer open', async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener')
  const app = await start({}, '/chart/asas')
  await press('open-guide')
  expect(screen.getByTestId('viewer-guide')).toHaveTextContent(/Isobars/)
  act(() => expect(listen.mock.calls.at(-1)[1]()).toBe(true))
  expect(screen.queryByTestId('viewer-guide')).toBeNull()
  expect(app.getPathname()).toBe('/chart/asas')
})

test('an unknown chart has no guide', async () => {
  await start({}, '/guide/nothing')
  expect(screen.getByText('There is no chart called “nothing”.')).toBeVisible()
})

test('every entry has a diagram, and those of the surface and model charts all differ', () => {
  const diagramOf = (chart) => [coverageOf(chart, chart.mainPanel) ?? 'icon', levelCaption(chart), leadCaption(chart)]
  for (const chart of CATALOGUE) {
    expect(JSON.stringify(diagramOf(chart))).not.toMatch(/NaN|null|Infinity|undefined/)
    // A chart of one place shows that place's own map, or marks it on Japan.
    if (chart.place) expect(chart.mainPanel.frame ?? coverageOf(chart, chart.mainPanel).marks).toBeTruthy()
  }
  const models = CATALOGUE.filter(({ family }) => ['surface', 'upper', 'numerical'].includes(family))
  expect(new Set(models.map((chart) => JSON.stringify(diagramOf(chart)))).size).toBe(models.length)
})
