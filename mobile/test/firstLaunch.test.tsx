import { screen } from '@testing-library/react-native'

import { api, launch, layOutPanes, picturesIn, press } from './support/app'

test('a fresh install asks for the disclaimer once, then shows an empty Home', async () => {
  await launch()
  expect(screen.getByText('Check official sources before any safety, navigation or business decision.')).toBeTruthy()
  expect(screen.queryByTestId('home-empty')).toBeNull()
  await press('disclaimer-accept')
  expect(screen.getByText('No pinned charts yet — browse and pin up to 4 (unlimited with Pro).')).toBeTruthy()

  await launch()
  expect(screen.queryByTestId('disclaimer-accept')).toBeNull()
  expect(screen.getByTestId('disclaimer-banner')).toBeTruthy()
  expect(screen.queryAllByTestId(/^pin-tile-/)).toEqual([])
})

test('a link opened on a fresh install waits for the disclaimer, then reaches its chart', async () => {
  await launch('/chart/asas')
  expect(api.calls).toEqual([])
  await press('disclaimer-accept')
  await layOutPanes()
  expect(screen.getByTestId('chart-time')).toHaveTextContent('21 Jan 00:00 UTC (09:00 JST)')
  expect(picturesIn(screen.getByTestId('chart-image')).at(-1)).toMatch(/^asas 2026-01-21T00:00:00.000Z \S+ full$/)
})
