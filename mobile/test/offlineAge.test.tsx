// An old chart looks old, with or without a network, and a tile's one badge is the gravest.
import { DAY, HOUR, MINUTE } from '@chart-viewer/core'
import { screen } from '@testing-library/react-native'

import { api, launch, press, quit, settle, start } from './support/app'
import { airplaneMode, goBack, line, openTile, tile, UNSAVED } from './support/offline'

const SIX = '2026-01-21T06:00:00.000Z'
const iconsOnLine = () =>
  line()
    .findAll(({ props }) => typeof props.name === 'string')
    .map(({ props }) => props.name)

async function returnOfflineAfter(span, path = '/') {
  await quit()
  jest.setSystemTime(Date.now() + span)
  api.setFault('unreachable')
  await launch(path)
}

test('after five days with no network each forecast says how long ago it expired, and after a year gives the year', async () => {
  const pins = ['fsas24', 'ashfall-sakurajima']
  await start({ pro: true, pins: [...pins, 'aupq35', 'fbjp'] })
  await settle(1000)
  await returnOfflineAfter(5 * DAY)
  for (const id of pins) {
    expect(tile(id)).toHaveTextContent(/Expired 4 days ago/)
    expect(tile(id)).not.toHaveAccessibleName(/New|2026/)
    await openTile(id)
    expect(screen.getByTestId('chart-age')).toHaveTextContent(/Expired 4 days ago/)
    await goBack()
  }
  // The fake's FBJP names no valid time, as a real one may not.
  for (const id of ['aupq35', 'fbjp']) expect(tile(id)).toHaveTextContent(/5 days old/)
  expect(line()).toHaveTextContent(/4 of 4 saved · All out of date/)

  await returnOfflineAfter(360 * DAY)
  expect(tile('fsas24')).toHaveTextContent(/Expired 364 days ago/)
  expect(tile('fsas24')).toHaveAccessibleName(/Valid 22 Jan 2026 00:00 UTC.*Run 21 Jan 2026 00:00 UTC/)
  await openTile('fsas24')
  expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 2026 00:00 UTC/)
  expect(screen.getByTestId('chart-valid')).toHaveTextContent(/22 Jan 2026 00:00 UTC/)
})

test('a row says it too, in Japanese', async () => {
  await start({ pins: ['asas', 'fsas24'], values: { language: 'ja' } })
  await returnOfflineAfter(5 * DAY, '/catalogue')
  expect(screen.getByTestId('chart-row-asas')).toHaveTextContent(/5日前の図/)
  await launch()
  expect(tile('fsas24')).toHaveTextContent(/4日前に期限切れ/)
})

test('it changes while the screen is open', async () => {
  await start({ pins: ['fsas24'] })
  await returnOfflineAfter(17 * HOUR - MINUTE)
  expect(tile('fsas24')).not.toHaveTextContent(/Expired/)
  await settle(3.5 * MINUTE)
  expect(tile('fsas24')).toHaveTextContent(/Expired 2 minutes ago/)
})

test('the line has no green tick over an old chart, although the server has nothing later', async () => {
  await start({ pins: ['fsas24'] })
  expect(iconsOnLine()).toContain('checkmark-circle')
  api.setLatest('fsas24', api.issuesOf('fsas24')[0])
  await quit()
  jest.setSystemTime(Date.now() + 2 * DAY)
  await launch()
  expect(line()).toHaveTextContent(/Out of date: 24 h forecast, Asia/)
  expect(iconsOnLine()).not.toContain('checkmark-circle')
})

test('a tile says when a newer issue is out and cannot be had', async () => {
  await start({ pins: ['fsas24'] })
  api.publish('fsas24', SIX)
  api.setFault({ error: 'source_timeout' }, '/image')
  await press('pins-refresh')
  expect(tile('fsas24')).toHaveTextContent(/Not the latest/)
  await airplaneMode()
  expect(tile('fsas24')).toHaveTextContent(/Not the latest/)
})

test('New does not hide Not saved', async () => {
  await start({ pins: ['fsas24'], values: UNSAVED })
  expect(tile('fsas24')).toHaveTextContent(/Not saved/)
  await press('save-all')
  expect(tile('fsas24')).toHaveTextContent(/New/)
})

test('a chart that was only just pinned is not New until its next issue', async () => {
  await start({}, '/catalogue')
  await press('pin-toggle-asas')
  await launch()
  expect(tile('asas')).toHaveAccessibleName(/Saved/)
  expect(tile('asas')).not.toHaveAccessibleName(/New/)
  api.publish('asas', SIX)
  await press('pins-refresh')
  expect(tile('asas')).toHaveTextContent(/New/)
})
