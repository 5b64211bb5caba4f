import { screen, within } from '@testing-library/react-native'
import Svg, { Path } from 'react-native-svg'

import { api, launch, layOutPanes, press, settle, start } from './support/app'

const RUN = '2026-01-21T00:00:00.000Z'
const HIDDEN = { includeHiddenElements: true }
const tintsIn = (scope = screen) => scope.queryAllByTestId('land-tint', HIDDEN)
const mapsTintedIn = (testID) =>
  tintsIn(within(screen.getByTestId(testID))).flatMap((tint) => within(tint).UNSAFE_getAllByType(Path))

async function view(chartId) {
  await launch(`/chart/${chartId}`)
  await layOutPanes()
  await settle()
}

test('the viewer tints every map of a black-and-white sheet, offline too, and the credit says so', async () => {
  await start({ pro: true })
  await view('fxfe502')
  expect(mapsTintedIn('chart-image')).toHaveLength(4)
  expect(screen.getByTestId('chart-credit')).toHaveTextContent(/edited/)

  api.setFault('unreachable')
  await view('fxfe502')
  expect(mapsTintedIn('chart-image')).toHaveLength(4)
})

test.each(['asas', 'fbjp', 'axjp140'])('%s, which is in colour or no map, is left as it is', async (chartId) => {
  await start({ pro: true })
  await view(chartId)
  expect(mapsTintedIn('chart-image')).toEqual([])
  expect(screen.getByTestId('chart-credit')).not.toHaveTextContent(/edited/)
})

test('the switch in Settings turns it off, and is remembered', async () => {
  await start({ pro: true }, '/settings')
  expect(screen.getByTestId('land-toggle')).toBeChecked()
  await press('land-toggle')
  await view('aupq35')
  expect(mapsTintedIn('chart-image')).toEqual([])
  expect(screen.getByTestId('chart-credit')).not.toHaveTextContent(/edited/)
})

test("a picture that failed the server's check is neither tinted nor overlaid, also after a restart offline", async () => {
  await start({ pro: true })
  api.publish('aupq35', RUN, { revision: 'moved', isOffFrame: true })
  await view('aupq35')
  expect(mapsTintedIn('chart-image')).toEqual([])
  await launch('/overlay?chart=aupq35')
  await layOutPanes()
  await settle()
  expect(screen.queryByTestId('scene-layer')).toBeNull()
  expect(screen.getByText(/this AUPQ35 is not the usual sheet/)).toBeTruthy()

  api.setFault('unreachable')
  await view('aupq35')
  expect(mapsTintedIn('chart-image')).toEqual([])
})

test('Annotate keeps the plain sheet', async () => {
  await start({ pro: true })
  await view('aupq35')
  expect(mapsTintedIn('chart-image')).toHaveLength(2)
  await press('action-annotate')
  await layOutPanes()
  expect(mapsTintedIn('ink-canvas')).toEqual([])
})

test('a tile tints only the map that it shows, in a drawing no larger than itself', async () => {
  await start({ pro: true, pins: ['fxfe502'] })
  await settle()
  expect(mapsTintedIn('pin-tile-fxfe502')).toHaveLength(1)
  const { props } = within(tintsIn()[0]).UNSAFE_getByType(Svg)
  expect(props).toMatchObject({ width: '100%', height: '100%' })
  expect(props.viewBox.split(' ').map(Math.round)).toEqual([380, 1151, 880, 660])
})
