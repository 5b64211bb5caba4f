// A tile, Home's line and the viewer say only what is so.
import { DAY, findChart, HOUR, MINUTE, toIso } from '@chart-viewer/core'
import { labelOf } from '@chart-viewer/stand-ins/fake-api'
import AsyncStorage from '@react-native-async-storage/async-storage'
import { QueryClientProvider } from '@tanstack/react-query'
import { act, renderHook, screen } from '@testing-library/react-native'
import { File } from 'expo-file-system'
import * as fc from 'fast-check'

import { watchNetwork } from '@/lib/api/network'
import { queryClient } from '@/lib/api/queryClient'
import { allImages, cacheIndex } from '@/lib/charts/cacheIndex'
import { watchForFalseLabels } from '@/lib/charts/falseLabels'
import { history } from '@/lib/charts/history'
import { removeImages } from '@/lib/charts/imageCache'
import { useOpenedChart } from '@/lib/charts/useChartImage'
import { savingChoice } from '@/lib/charts/allowance'
import { keepPinsSaved, refreshPins } from '@/lib/offline/saving'
import { useChartState } from '@/lib/offline/useChartState'
import { files } from '@/lib/platform/files'
import { prepareToDraw } from '@/lib/shell/startServices'

import { api, launch, NOW, picturesIn, press, quit, seed, settle, start } from './support/app'
import { airplaneMode, EIGHT, goBack, line, openTile, setLinkType, shownSheet, tile, UNSAVED } from './support/offline'

const MIDNIGHT = '2026-01-21T00:00:00.000Z'
const CACHED = 'Cached — issued 00:00 UTC, 21 Jan'

afterEach(() => jest.restoreAllMocks())

describe('offline', () => {
  test('a tile with only its thumbnail says so, and opens as a preview with the offline message', async () => {
    await start({ pins: ['asas'], values: UNSAVED })
    await airplaneMode()
    expect(tile('asas')).toHaveTextContent(/Not saved/)
    await openTile('asas')
    expect(screen.getByTestId('chart-preview')).toHaveTextContent(/Preview only/)
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 00:00 UTC/)
    expect(screen.getByText('Chart unavailable offline')).toBeTruthy()
    expect(screen.queryByText(CACHED)).toBeNull()
  })

  describe('with a sheet saved at 02:40 and only a thumbnail from 07:00', () => {
    beforeEach(async () => {
      jest.setSystemTime(new Date('2026-01-21T02:40Z'))
      await start({ pro: true, pins: ['aupq35'], values: UNSAVED })
      await press('save-all')
      await quit()
      jest.setSystemTime(new Date(NOW))
      await launch()
      expect(tile('aupq35')).toHaveAccessibleName(/21 Jan 00:00 UTC/)
    })

    test('the tile goes back to the sheet that it can open', async () => {
      await airplaneMode()
      expect(tile('aupq35')).toHaveAccessibleName(/20 Jan 12:00 UTC.*Offline copy, Saved/)
      await openTile('aupq35')
      expect(await shownSheet()).toContain('aupq35 2026-01-20T12:00')
      expect(screen.getByTestId('not-latest')).toBeTruthy()
    })

    test('a tap before the loss is known opens the time on the tile, and offers the saved one', async () => {
      api.setFault('unreachable')
      await openTile('aupq35')
      expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 00:00 UTC/)
      expect(picturesIn(screen.getByTestId('chart-preview'))).toEqual([expect.stringContaining(MIDNIGHT)])
      await press('chart-earlier')
      expect(await shownSheet()).toContain('aupq35 2026-01-20T12:00')
      expect(screen.getByTestId('chart-time')).toHaveTextContent(/20 Jan 12:00 UTC/)
    })
  })

  test('with 8 of 10 saved, a tap on the line keeps the count and gives the reason', async () => {
    api.setFault({ error: 'source_timeout' }, /(fwjp|fwpn)\/image/)
    await start({ pro: true, pins: [...EIGHT, 'fwjp', 'fwpn'] })
    await settle(1000)
    await airplaneMode()
    await press('save-all')
    expect(line()).toHaveTextContent(/8 of 10 saved · You are offline · Not saved: FWJP, FWPN$/)
    api.setFault(null)
    await setLinkType('wifi')
    expect(line()).toHaveTextContent(/10 of 10 saved\snext update/)
  })

  test('the reason stands above the tiles', async () => {
    await start({ pro: true, pins: EIGHT.slice(0, 6) })
    await airplaneMode()
    expect(screen.getAllByTestId(/^(save-all|pin-tile-)/)[0]).toHaveTextContent(/You are offline/)
  })

  test.each(['unreachable', 'hang'])('the Time Picker lists the cached times once the server is %s', async (fault) => {
    await start({}, '/chart/asas')
    api.setFault(fault)
    await press('action-times')
    await settle(2000)
    expect(screen.getAllByTestId(/^time-2026/).map(({ props }) => props.testID)).toEqual([`time-${MIDNIGHT}`])
  })

  test('in airplane mode a viewed chart opens with its badge, and another gets the offline message', async () => {
    await start({}, '/chart/asas')
    await airplaneMode()
    expect(screen.getByText(CACHED)).toBeTruthy()
    for (const id of ['asas', 'spas']) {
      await launch(`/chart/${id}`)
      await airplaneMode()
      expect(screen.getByText('You are offline.')).toBeTruthy()
      expect(screen.getByText(id === 'asas' ? CACHED : 'Chart unavailable offline')).toBeTruthy()
    }
  })
})

describe('a server that fails', () => {
  test('by never answering makes a refresh say Checking, and the viewer Cached', async () => {
    await start({ pins: ['fsas24'] })
    api.setFault('hang')
    await press('pins-refresh')
    expect(tile('fsas24')).toHaveAccessibleName(/Checking/)
    expect(line()).toHaveTextContent(/1 of 1 saved\sChecking$/)
    await openTile('fsas24')
    await settle(2000)
    expect(screen.getByText(CACHED)).toBeTruthy()
    expect(screen.getByTestId('chart-status')).toHaveTextContent(/Checking/)
    await goBack()
    await settle(13_000)
    expect(line()).toHaveTextContent(/1 of 1 saved · Our server does not answer$/)
  })

  test("behind a network's sign-in page is not blamed, on Home or in the viewer", async () => {
    await start({ pins: ['fsas24'] })
    api.setFault('html')
    await press('pins-refresh')
    expect(line()).toHaveTextContent(/1 of 1 saved · This network wants a sign-in$/)
    await launch('/chart/asas')
    expect(screen.getByTestId('chart-failure')).toHaveTextContent(/This network wants you to sign in/)
  })

  test('for a chart not published yet, or on a full disk, has the tile give that reason', async () => {
    api.setLatest('fsas48', { error: { code: 'not_published', message: 'No file.' } })
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device')
    })
    await start({ pins: ['fsas24', 'fsas48'] })
    expect(tile('fsas24')).toHaveTextContent(/Device storage is full/)
    expect(tile('fsas48')).toHaveTextContent(/Not published yet/)
    expect(line()).toHaveTextContent(/0 of 2 saved · 24 h forecast, Asia: Device storage is full$/)
  })

  test('because its source has stopped marks that tile late, keeps its dated copy, and harms no other', async () => {
    await start({ pins: ['asas', 'fsas24'] })
    const stuck = api.issuesOf('asas')[0]
    await quit()
    jest.setSystemTime(Date.now() + 3 * DAY)
    api.setFault({ error: 'not_published' }, '/asas/times')
    for (const entry of [stuck, { error: { code: 'not_published', message: 'The index answered 404.' } }]) {
      api.setLatest('asas', entry)
      await launch()
      expect(tile('asas')).toHaveAccessibleName(/21 Jan 00:00 UTC.*Source late, Saved/)
      expect(tile('fsas24')).toHaveAccessibleName(/24 Jan 00:00 UTC.*Current/)
    }
  })
})

describe('New', () => {
  test('goes when the issue is read, and returns with a correction, which stays Saved all along', async () => {
    await start({ pins: ['fsas24'] })
    expect(tile('fsas24')).toHaveAccessibleName(/New, Current, Saved/)
    await openTile('fsas24')
    await goBack()
    expect(tile('fsas24')).not.toHaveAccessibleName(/New/)
    api.publish('fsas24', MIDNIGHT, { revision: 'corrected' })
    api.setFault({ delayMs: 1000 }, '/image')
    await press('pins-refresh')
    await settle(1000)
    expect(tile('fsas24')).toHaveAccessibleName(/New, Updating, Saved/)
    await settle(1000)
    expect(tile('fsas24')).toHaveAccessibleName(/New, Current, Saved/)
    await openTile('fsas24')
    expect(await shownSheet()).toBe(`fsas24 ${MIDNIGHT} corrected full`)
    await goBack()
    expect(tile('fsas24')).not.toHaveAccessibleName(/New/)
  })
})

describe('a false label', () => {
  test('stored a month ahead leaves the cache, the history and the stored list at the first answer about anything', async () => {
    jest.setSystemTime(new Date('2026-02-21T07:00Z'))
    await start({}, '/chart/asas')
    await settle(2000)
    jest.setSystemTime(new Date(NOW))
    api.setFault('unreachable')
    await launch('/chart/asas')
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Feb/)

    api.setFault(null)
    await launch('/chart/fsas24')
    await settle(2000)
    expect(allImages().map(({ chartDefId }) => chartDefId)).toEqual(['fsas24', 'fsas24'])
    expect(history.getState().map(({ newestRead }) => newestRead)).toEqual([MIDNIGHT, null])
    const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
    expect(JSON.stringify(stored)).not.toContain('2026-02')
  })

  test('in a stored list leaves it although the server answers sooner than the disk', async () => {
    jest.setSystemTime(new Date('2026-02-21T07:00Z'))
    await start({}, '/chart/asas')
    await settle(2000)
    await quit()
    const lists = await AsyncStorage.getItem('wcv-queries')
    expect(lists).toContain('2026-02')

    jest.setSystemTime(new Date(NOW))
    AsyncStorage.getItem.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 1000, lists)))
    await launch('/chart/fsas24')
    await settle(1000)
    await settle(2000)
    expect(AsyncStorage.getItem).toHaveBeenLastCalledWith('wcv-queries')
    const kept = await AsyncStorage.getItem('wcv-queries')
    expect(kept).toContain(MIDNIGHT)
    expect(kept).not.toContain('2026-02')
  })

  test('that a server still lists is never shown', async () => {
    await start({ pins: ['fsas24'] })
    api.publish('fsas24', '2026-02-21T00:00Z')
    await press('pins-refresh')
    expect(tile('fsas24')).toHaveAccessibleName(/21 Jan 00:00 UTC/)
    await openTile('fsas24')
    expect(await shownSheet()).toContain(MIDNIGHT)
  })

  test('that the server withdraws gives way to the true issue, on the tile and in the open viewer', async () => {
    api.publish('fsas24', '2026-01-21T06:00Z')
    await start({ pins: ['fsas24'] })
    await openTile('fsas24')
    await goBack()
    api.withdraw('fsas24', '2026-01-21T06:00Z')
    await openTile('fsas24')
    expect(await shownSheet()).toContain(MIDNIGHT)
    await goBack()
    expect(tile('fsas24')).toHaveAccessibleName(/21 Jan 00:00 UTC.*Current, Saved/)
  })

  test('that the server has moved by a day leaves the cache', async () => {
    const right = api.issuesOf('fsas24')[0]
    const wrong = { ...right, issueTimeUtc: '2026-01-20T00:00:00.000Z' }
    await start({ pins: ['fsas24'] })
    await cacheIndex.update('fsas24', (images) => images.map((image) => ({ ...image, issue: wrong })))
    api.setFault('hang', '/image')
    await press('pins-refresh')
    expect(allImages()).toEqual([])
  })

  test("is not judged by a demo server's clock", async () => {
    await start({}, '/chart/asas')
    await quit()
    jest.setSystemTime(Date.now() - 30 * DAY)
    api.setDemo(true)
    await launch('/chart/asas')
    expect(allImages().filter(({ demo }) => !demo)).toHaveLength(2)
  })
})

test('through refreshes, outages, new runs and evictions, whatever a tile names offline is what opens', async () => {
  const pins = ['asas', 'fsas24']
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  const pass = (ms) => act(() => jest.advanceTimersByTimeAsync(ms))
  const step = fc.tuple(
    fc.constantFrom(
      'refresh',
      'refresh',
      'wait',
      'run',
      'run',
      'correct',
      'outage',
      'mend',
      'evict',
      'choose',
      'restart',
      'tap',
      'tap',
    ),
    fc.constantFrom(...pins),
    fc.nat(11),
  )
  const opened = new Set()
  let stops = []
  const close = () => stops.splice(0).forEach((stop) => stop())
  async function open() {
    close()
    queryClient.clear()
    await prepareToDraw()
    stops = [watchNetwork(), watchForFalseLabels(), keepPinsSaved()]
  }

  async function tapOffline(id, isKnown) {
    api.setFault('unreachable')
    if (isKnown) await setLinkType('none')
    const onTile = renderHook(() => useChartState(id))
    const { issue, isSaved } = onTile.result.current
    onTile.unmount()
    const viewer = renderHook(() => useOpenedChart(findChart(id)), { wrapper })
    for (const wait of [0, 3000]) {
      await pass(wait)
      const { image, preview } = viewer.result.current
      const shown = image ?? preview
      expect([shown?.issue.issueTimeUtc, image !== undefined]).toEqual([issue?.issueTimeUtc, isSaved])
      if (shown) expect(labelOf(await files.read(shown.localUri))).toContain(`${id} ${issue.issueTimeUtc}`)
    }
    opened.add(
      isSaved ? 'sheet' : viewer.result.current.earlier ? 'preview over a sheet' : issue ? 'preview' : 'nothing',
    )
    viewer.unmount()
    api.setFault(null)
    await setLinkType('wifi')
  }

  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 10, maxLength: 25 }), async (steps) => {
      close()
      api.setFault(null)
      await AsyncStorage.clear()
      await seed({ pins })
      await open()
      for (const [action, id, number] of steps) {
        if (action === 'refresh') void refreshPins()
        if (action === 'wait') jest.setSystemTime(Date.now() + number * HOUR)
        if (action === 'run') api.publish(id, toIso(Date.now()))
        if (action === 'correct') api.publish(id, api.issuesOf(id)[0].issueTimeUtc)
        if (action === 'outage')
          api.setFault(
            ['unreachable', 'hang', 'halfPng', { delayMs: MINUTE / 10 }][number % 4],
            ['', '/image', `/${id}/image`][number % 3],
          )
        if (action === 'mend') api.setFault(null)
        if (action === 'evict') await removeImages(allImages().filter((_, at, all) => at === number % all.length))
        if (action === 'choose') await savingChoice.save(number % 3 ? 'off' : 'always')
        if (action === 'restart') await open()
        if (action === 'tap') await tapOffline(id, number % 3 === 0)
        await pass(1000)
      }
    }),
    { seed: 14, numRuns: 60 },
  )
  close()
  expect([...opened].sort()).toEqual(['nothing', 'preview', 'preview over a sheet', 'sheet'])
})
