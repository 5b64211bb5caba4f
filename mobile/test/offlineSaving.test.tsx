// A pin is saved without being asked, within the user's choice and the limits.
import { CHARTS, HOUR, MINUTE, toIso } from '@chart-viewer/core'
import NetInfo from '@react-native-community/netinfo'
import { act, renderHook, screen } from '@testing-library/react-native'
import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task'
import { defineTask } from 'expo-task-manager'
import { AppState } from 'react-native'

import { findSheet, imagesOf } from '@/lib/charts/cacheIndex'
import { useChartState } from '@/lib/offline/useChartState'
import '@/lib/shell/backgroundLaunch'

import { api, launch, layOutPanes, picturesIn, press, quit, seed, settle, start } from './support/app'
import {
  airplaneMode,
  EIGHT,
  goBack,
  latestCalls,
  line,
  openTile,
  pictureCalls,
  REAL_WEIGHTS,
  secondsUntil,
  setLinkType,
  shownSheet,
  tile,
  UNSAVED,
} from './support/offline'

const SIX = '2026-01-21T06:00:00.000Z'
const backgroundTask = defineTask.mock.calls[0][1]
async function runBackgroundTask() {
  let result
  void backgroundTask().then((given) => (result = given))
  await secondsUntil(() => result, 60)
  return result
}
const sheetCalls = () => pictureCalls().filter((call) => call.endsWith('full'))
const savedTimes = (id) => imagesOf(id).flatMap(({ size, issue }) => (size === 'full' ? issue.issueTimeUtc : []))

describe('saving', () => {
  // First in its file: a background launch is the only one that finds storage unread.
  test('a background launch reads storage and saves the pins with no screen drawn', async () => {
    await seed({ pins: ['fsas24', 'aupq35', 'radar'] })
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success)
    expect(sheetCalls()).toEqual(['fsas24 full'])
    api.setFault('unreachable')
    await launch()
    expect(line()).toHaveTextContent(/1 of 1 saved/)
  })

  test('the background task asks again while the server prepares an issue, and fails if it never comes', async () => {
    await start({ pins: ['fsas24'] })
    await quit()
    api.publish('fsas24', SIX)
    api.setLatest('fsas24', { pending: true })
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Failed)
    setTimeout(() => api.setLatest('fsas24', null), 10_000)
    expect(await runBackgroundTask()).toBe(BackgroundTaskResult.Success)
    expect(savedTimes('fsas24')).toContain(SIX)
  })

  test('with Wi-Fi only, the background task waits until the link is known to be Wi-Fi', async () => {
    await start({ pins: ['fsas24'], values: { saving: 'wifi' } })
    await quit()
    api.calls.length = 0
    const cellular = await NetInfo.refresh()
    NetInfo.refresh.mockResolvedValue({ type: 'unknown', isConnected: null, details: null })
    await runBackgroundTask()
    expect(api.calls).toEqual([])
    setTimeout(() => NetInfo.refresh.mockResolvedValue({ type: 'wifi', isConnected: true }), 3000)
    await runBackgroundTask()
    NetInfo.refresh.mockResolvedValue(cellular)
    expect(sheetCalls()).toEqual(['fsas24 full'])
  })

  test("a pinned analysis is also saved at the model's run time, where a tile can show it", async () => {
    jest.setSystemTime(new Date('2026-01-21T02:40Z'))
    await start({ pro: true, pins: ['asas', 'fxfe502'] })
    await settle(1000)
    await airplaneMode()
    const run = api.issuesOf('fxfe502')[0].issueTimeUtc
    expect(api.issuesOf('asas').findIndex(({ issueTimeUtc }) => issueTimeUtc === run)).toBeGreaterThan(1)
    await quit()
    const onTile = renderHook(() => useChartState('asas', run))
    expect(onTile.result.current).toMatchObject({ issue: { issueTimeUtc: run }, isSaved: true, hasNewer: false })
  })

  test('a picture that comes under a later revision than was listed is current, and is fetched once', async () => {
    const listed = api.issuesOf('fsas24')[0]
    api.setLatest('fsas24', listed)
    api.publish('fsas24', listed.issueTimeUtc, { revision: 'corrected' })
    await start({ pins: ['fsas24'] })
    await press('pins-refresh')
    expect(tile('fsas24')).toHaveAccessibleName(/Current, Saved/)
    expect(sheetCalls()).toHaveLength(1)
  })

  test('the background refresh follows the pins and the choice', async () => {
    await start({ pins: ['fsas24'], values: { saving: 'wifi' } }, '/settings')
    expect(registerTaskAsync).toHaveBeenLastCalledWith('refresh-pins', { minimumInterval: 60 })
    unregisterTaskAsync.mockClear()
    await press('saving-off')
    expect(unregisterTaskAsync).toHaveBeenCalledWith('refresh-pins')

    await press('saving-wifi')
    await quit()
    api.calls.length = 0
    NetInfo.refresh.mockResolvedValueOnce({ type: 'cellular', isConnected: true })
    await runBackgroundTask()
    expect(api.calls).toEqual([])
  })

  test('eight pins that were never opened all open offline, each at the time on its tile', async () => {
    await start({ pro: true, pins: EIGHT })
    await settle(2000)
    expect(pictureCalls().slice(0, 16)).toEqual(['thumb', 'full'].flatMap((size) => EIGHT.map((id) => `${id} ${size}`)))
    expect(line()).toHaveTextContent(/8 of 8 saved\snext update 21 Jan 08:30 UTC$/)
    await airplaneMode()
    expect(line()).toHaveTextContent(/8 of 8 saved · You are offline$/)
    for (const id of EIGHT) {
      expect(tile(id)).toHaveAccessibleName(/21 Jan 00:00 UTC.*Offline copy, Saved/)
      await openTile(id)
      expect(await shownSheet()).toMatch(new RegExp(`^${id} 2026-01-21T00:00.* full$`))
      expect(screen.getByText('Cached — issued 00:00 UTC, 21 Jan')).toBeTruthy()
      await goBack()
    }
  })

  test('after a failed refresh and three days, a saved pin still opens with its date', async () => {
    await start({ pins: ['fsas24'] })
    api.setFault('unreachable')
    await press('pins-refresh')
    await quit()
    jest.setSystemTime(Date.now() + 72 * HOUR)
    await launch()
    expect(tile('fsas24')).toHaveAccessibleName(/21 Jan 00:00 UTC.*Offline copy/)
    await openTile('fsas24')
    expect(await shownSheet()).toContain('fsas24 2026-01-21T00:00')
  })

  test('pins that were never opened can be compared and overlaid offline', async () => {
    await start({ pro: true, pins: ['spas', 'asas'] })
    await settle(1000)
    api.setFault('unreachable')
    await launch('/compare/asas')
    expect(screen.getByTestId('earlier-caption')).toHaveTextContent(/20 Jan 18:00 UTC/)
    expect(screen.queryByTestId('chart-failure')).toBeNull()
    await launch('/chart/spas')
    await press('action-overlay')
    await layOutPanes()
    expect(picturesIn(screen.getByTestId('scene-layer'))).toEqual([expect.stringMatching(/^fsas24-japan .* small$/)])
  })

  test('a chart pinned in the catalogue is saved there and then', async () => {
    await start({}, '/catalogue')
    await press('pin-toggle-asas')
    expect(savedTimes('asas')).toContain('2026-01-21T00:00:00.000Z')
  })

  test('the line names what failed and why, and it is tried again by itself', async () => {
    api.setFault({ error: 'source_timeout' }, '/fwjp/image')
    await start({ pro: true, pins: ['fsas24', 'fwjp', 'radar', 'aupq35'] })
    expect(line()).toHaveTextContent(/2 of 3 saved · FWJP: The source does not answer$/)
    api.setFault(null)
    await settle(5000)
    expect(line()).toHaveTextContent(/3 of 3 saved\snext update/)
  })
})

describe('the choice and the limits', () => {
  test('Off brings only thumbnails, until the line is tapped; Settings counts the bytes by the month', async () => {
    api.setPadding({ full: 1_000_000 })
    await start({ pins: ['fsas24', 'fsas48'], values: UNSAVED })
    expect(sheetCalls()).toEqual([])
    expect(line()).toHaveTextContent(/0 of 2 saved\sSaving is off. Tap to save now$/)
    await press('save-all')
    expect(line()).toHaveTextContent(/2 of 2 saved/)
    await launch('/settings')
    expect(screen.getByTestId('saving-off')).toBeChecked()
    expect(screen.getByTestId('saving-usage')).toHaveTextContent(/Used this month: 2.1 MB/)
    jest.setSystemTime(new Date('2026-02-02T00:00Z'))
    await launch('/settings')
    // The new issues' thumbnails count too.
    expect(screen.getByTestId('saving-usage')).toHaveTextContent(/Used this month: 0.1 MB/)
  })

  test.each(['off', 'wifi'])('with saving %s, opening the second of three pins fetches one sheet', async (saving) => {
    await start({ pins: ['fsas24', 'fsas48', 'asas'], values: { saving } })
    await openTile('fsas48')
    await shownSheet()
    await settle(5000)
    expect(sheetCalls()).toEqual(['fsas48 full'])
  })

  test("an opened pin's neighbours are saved before the other pins, and are counted", async () => {
    api.setPadding({ full: 1_000_000 })
    api.link.setQuality({ bitsPerSecond: 8e6 })
    const pins = ['aupq35', 'aupq78', 'axfe578', 'fxfe502', 'fxfe5782']
    await start({ pro: true, pins })
    await settle(500)
    await openTile('fxfe502')
    await secondsUntil(() => screen.queryByTestId('zoom-pane'), 5)
    await layOutPanes()
    await secondsUntil(() => pins.every((id) => savedTimes(id).length > 0), 20)
    const savedAt = (id) => findSheet(imagesOf(id)).fetchedAt
    expect([...pins].sort((a, b) => savedAt(a).localeCompare(savedAt(b))).at(-1)).toBe('aupq78')
    await launch('/settings')
    expect(screen.getByTestId('saving-usage')).toHaveTextContent(/Used this month: 4.1 MB/)
  })

  test("the next pin's sheet comes before the thumbnails of Home, which is covered", async () => {
    api.setPadding(REAL_WEIGHTS)
    api.link.setQuality({ bitsPerSecond: 2e6 })
    await seed({ pro: true, pins: EIGHT })
    await launch('/chart/asas?from=home')
    await secondsUntil(() => sheetCalls().length > 1, 10)
    expect([...new Set(pictureCalls())].slice(0, 3)).toEqual(['asas thumb', 'asas full', 'fsas24 full'])
  })

  test('a sheet is asked for as the one before it ends, and none is asked for twice', async () => {
    api.setPadding({ full: 1_000_000 })
    api.link.setQuality({ bitsPerSecond: 8e6 })
    await start({ pro: true, pins: ['aupq35', 'aupq78', 'axfe578'] })
    await secondsUntil(() => sheetCalls().length > 0, 5)
    api.link.traffic.mostAtOnce = 0
    await secondsUntil(() => savedTimes('axfe578').length > 0, 10)
    expect(api.link.traffic.mostAtOnce).toBe(2)
    expect(sheetCalls()).toEqual(['aupq35 full', 'aupq78 full', 'axfe578 full'])
  })

  test('Wi-Fi only waits for Wi-Fi, and stops a sheet midway when it goes', async () => {
    api.setPadding({ full: 1_000_000 })
    api.link.setQuality({ bitsPerSecond: 1e6 })
    await start({ pins: ['fsas24'], values: { saving: 'wifi' } })
    await settle(1000)
    expect(line()).toHaveTextContent(/0 of 1 saved\s24 h forecast, Asia: Waiting for Wi-Fi/)
    await setLinkType('wifi')
    await settle(3000)
    await setLinkType('cellular')
    await settle(1000)
    const { bytes } = api.link.traffic
    await settle(20_000)
    expect(api.link.traffic.bytes).toBe(bytes)
    await setLinkType('wifi')
    await settle(7000)
    expect(line()).toHaveTextContent(/1 of 1 saved/)
  })

  test.each([900_000, 3_500_000])(
    'a metered link gives 10 MB unasked, restarts included (sheets of %d)',
    async (full) => {
      const pins = CHARTS.filter(({ family }) => family === 'numerical')
        .map(({ id }) => id)
        .slice(0, full > 1e6 ? 4 : 12)
      api.setPadding({ full })
      api.link.setQuality({ bitsPerSecond: 16e6 })
      await start({ pro: true, pins })
      await settle(10_000)
      await launch()
      await settle(5000)
      expect(api.link.traffic.bytes).toBeGreaterThan(7e6)
      expect(api.link.traffic.bytes).toBeLessThan(10e6)
      expect(line()).toHaveTextContent(/Paused to spare mobile data/)
      await press('save-all')
      await settle(5000)
      expect(line()).toHaveTextContent(new RegExp(`${pins.length} of ${pins.length} saved`))
    },
  )

  test('a chart that renews every few minutes is saved unasked once an hour', async () => {
    const { id } = CHARTS.find(
      ({ schedule, isExternalPage }) => !isExternalPage && schedule.kind === 'interval' && schedule.period < HOUR,
    )
    await start({ pro: true, pins: [id] })
    await settle(45 * MINUTE)
    expect(sheetCalls()).toHaveLength(1)
    expect(line()).toHaveTextContent(/Saved once an hour/)
    await airplaneMode()
    expect(line()).toHaveTextContent(/1 of 1 saved/)
    api.setFault(null)
    await setLinkType('wifi')
    await settle(30 * MINUTE)
    expect(sheetCalls()).toHaveLength(2)
  })
})

describe('asking', () => {
  test('an idle Home asks nothing until a pin falls due, and nothing pings', async () => {
    await start({ pins: ['asas', 'fsas24'] })
    await settle(1000)
    api.calls.length = 0
    await settle(89 * MINUTE)
    expect(api.calls).toEqual([])
    await settle(2 * MINUTE)
    expect(latestCalls()).toHaveLength(1)
    expect(tile('asas')).toHaveAccessibleName(/21 Jan 06:00 UTC.*Saved/)
    expect(NetInfo.configure.mock.calls.at(-1)[0].reachabilityShouldRun()).toBe(false)
  })

  test.each([
    ['is pending', () => api.setLatest('asas', { pending: true }), 80],
    ['has no server', () => api.setFault('unreachable'), 15],
    ['is overdue', () => api.setLatest('asas', api.issuesOf('asas')[1]), 7],
  ])('a chart that %s is asked about ever more slowly', async (_, arrange, mostInAnHour) => {
    arrange()
    await start({ pins: ['asas'], values: UNSAVED })
    await settle(HOUR)
    expect(latestCalls().length).toBeGreaterThan(3)
    expect(latestCalls().length).toBeLessThan(mostInAnHour)
  })

  test('when one pin falls due the others go in the same call, so a correction is heard of', async () => {
    await start({ pins: ['asas', 'fsas24'] })
    api.publish('fsas24', api.issuesOf('fsas24')[0].issueTimeUtc, { revision: 'corrected' })
    await settle(91 * MINUTE)
    expect(latestCalls().at(-1).query.ids).toBe('asas,fsas24')
    expect(findSheet(imagesOf('fsas24')).issue.revision).toBe('corrected')
  })

  test('a chart with no timetable is asked about every ten minutes', async () => {
    const { id } = CHARTS.find(({ schedule, isExternalPage }) => !isExternalPage && schedule.kind === 'irregular')
    await start({ pro: true, pins: [id] })
    await settle(31 * MINUTE)
    expect(latestCalls()).toHaveLength(4)
  })

  test('it asks on return to the foreground and when the link comes back, whatever the device believes', async () => {
    await start({ pins: ['fsas24'] })
    act(() =>
      AppState.addEventListener.mock.calls.forEach(([event, listener]) => event === 'change' && listener('active')),
    )
    await settle()
    expect(latestCalls()).toHaveLength(2)
    await airplaneMode()
    api.setFault(null)
    await setLinkType('wifi')
    expect(line()).toHaveTextContent(/next update/)

    await setLinkType('none')
    api.publish('fsas24', SIX)
    await press('pins-refresh')
    expect(tile('fsas24')).toHaveAccessibleName(/21 Jan 06:00 UTC.*Current, Saved/)
  })

  test('a lapse stops a paid pin from being asked about or counted', async () => {
    await start({ pins: ['aupq35', 'fsas24'], pro: toIso(Date.now() + 5000) })
    await settle(6000)
    await press('pins-refresh')
    expect(latestCalls().at(-1).query.ids).toBe('fsas24')
    expect(line()).toHaveTextContent(/1 of 1 saved/)
  })
})
