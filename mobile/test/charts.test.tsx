import AsyncStorage from '@react-native-async-storage/async-storage'
import { fireEvent, screen } from '@testing-library/react-native'
import { Directory, File, Paths } from 'expo-file-system'

import { allImages } from '@/lib/charts/cacheIndex'

import { api, launch, layOutPanes, picturesIn, press, quit, seed, setNetworkHint, settle, start } from './support/app'

const MIDNIGHT = '2026-01-21T00:00:00.000Z'
const SIX = '2026-01-21T06:00:00.000Z'
const CACHED = 'Cached — issued 00:00 UTC, 21 Jan'

async function shownPicture() {
  await layOutPanes()
  return picturesIn(screen.getByTestId('chart-image')).at(-1)
}
const imageCalls = () => api.calls.filter(({ path }) => path.endsWith('/image'))

afterEach(() => jest.restoreAllMocks())

describe('first launch', () => {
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
})

describe('without a connection', () => {
  test('a chart seen before opens with its badge, and an unseen one says why not', async () => {
    await start({}, '/chart/asas')
    api.setFault('unreachable')
    await launch('/chart/asas')
    expect(await shownPicture()).toContain(`asas ${MIDNIGHT}`)
    expect(screen.getByText(CACHED)).toBeTruthy()

    await launch('/chart/spas')
    expect(screen.getByText('Chart unavailable offline')).toBeTruthy()
    expect(screen.queryByTestId('chart-image')).toBeNull()
  })

  test('being offline, a silent server and an unpublished chart are three messages', async () => {
    api.setFault('unreachable')
    await start({}, '/chart/asas')
    expect(screen.getByTestId('chart-failure')).toHaveTextContent(/Our server does not answer.*Official page/)
    await setNetworkHint(false)
    await press('chart-retry')
    expect(screen.getByText('You are offline.')).toBeTruthy()
    expect(screen.queryByText('Official page')).toBeNull()

    api.setFault(null)
    api.setFault({ error: 'not_published' }, '/charts/')
    await setNetworkHint(true)
    expect(screen.getByTestId('chart-failure')).toHaveTextContent(/The agency has not published it.*Official page/)
    api.setFault(null)
    await press('chart-retry')
    expect(await shownPicture()).toContain(MIDNIGHT)
  })

  test('a server that hangs does not hold up the cached chart, and is given up after 15 s', async () => {
    await start({}, '/chart/asas')
    api.setFault('hang')
    await launch('/chart/asas')
    expect(await shownPicture()).toContain(MIDNIGHT)
    await settle(14_000)
    expect(screen.getByText(CACHED)).toBeTruthy()
    expect(screen.queryByText('Our server does not answer.')).toBeNull()
    await settle(1500)
    expect(screen.getByText('Our server does not answer.')).toBeTruthy()
  })
})

describe('label and pixels', () => {
  test('a newer issue changes both at once', async () => {
    await start({}, '/chart/asas')
    api.publish('asas', SIX)
    api.setFault({ delayMs: 3000 }, '/image')
    await launch('/chart/asas')
    expect(await shownPicture()).toContain(MIDNIGHT)
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 00:00 UTC/)
    expect(screen.getByTestId('not-latest')).toBeTruthy()
    await settle(6000)
    expect(await shownPicture()).toContain(SIX)
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 06:00 UTC/)
  })

  test('a correction replaces the picture of its issue', async () => {
    await start({}, '/chart/asas')
    api.publish('asas', MIDNIGHT, { revision: 'corrected' })
    await launch('/chart/asas')
    expect(await shownPicture()).toBe(`asas ${MIDNIGHT} corrected full`)
    expect(allImages().map(({ issue }) => issue.revision)).toEqual(['corrected', 'corrected'])
  })

  test.each([[{ error: 'unknown_time' }], ['html'], ['halfPng']])(
    'a download that meets %j leaves the good copy',
    async (fault) => {
      await start({}, '/chart/asas')
      api.publish('asas', MIDNIGHT, { revision: 'corrected' })
      api.setFault(fault, '/image')
      await launch('/chart/asas')
      expect(await shownPicture()).not.toContain('corrected')
      expect(screen.getByText(CACHED)).toBeTruthy()
      expect(new Directory(Paths.document, 'charts').list()).toHaveLength(2)
    },
  )

  test.each(['2026-01-21T01:00:00Z', 'yesterday'])('the time %s gets an error, never another issue', async (time) => {
    await start({}, '/chart/asas')
    await launch(`/chart/asas?time=${time}`)
    expect(screen.getByText('The source does not list a chart for that time.')).toBeTruthy()
    expect(screen.queryByTestId('chart-time')).toBeNull()
  })

  test('a time of publication is labelled as that, and a forecast shows its valid time', async () => {
    await start({ pro: true }, '/chart/commentary-short')
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/^Published /)
    expect(screen.queryByTestId('chart-valid')).toBeNull()
    await launch('/chart/fsas24')
    expect(screen.getByTestId('chart-valid')).toHaveTextContent('Valid 22 Jan 00:00 UTC (09:00 JST)')
  })

  test("a demo's pictures say so, and are never shown as real ones", async () => {
    api.setDemo(true)
    await start({}, '/chart/asas')
    expect(screen.getByText('Demo data')).toBeTruthy()
    api.setDemo(false)
    api.setFault('unreachable', '/image')
    await launch('/chart/asas')
    expect(screen.getByTestId('chart-failure')).toBeTruthy()
  })
})

describe('the install token', () => {
  const registrations = () => api.calls.filter(({ path }) => path === '/installs').length

  test('a 401 registers again once, for all the calls that met it', async () => {
    await start({ pins: ['asas', 'spas', 'fsas24'] })
    const before = registrations()
    api.setFault(401)
    await press('save-all')
    expect(screen.getByText('3 of 3 saved')).toBeTruthy()
    expect(registrations()).toBe(before + 1)
  })

  test('a second 401 is an error, not a loop', async () => {
    await start({}, '/chart/asas')
    const before = registrations()
    api.setFault({ error: 'unauthorized' }, '/charts/')
    await launch('/chart/spas')
    expect(screen.getByTestId('chart-failure')).toBeTruthy()
    expect(registrations()).toBe(before + 1)
  })
})

describe('storage', () => {
  test('while it loads slowly, a deep link shows nothing and writes nothing', async () => {
    await seed({ pro: true, pins: ['asas', 'aupq35', 'fbjp', 'awjp'] })
    const keys = await AsyncStorage.getAllKeys()
    AsyncStorage.getAllKeys.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 2000, keys)))
    AsyncStorage.multiSet.mockClear()
    await launch('/chart/aupq35')
    for (let waited = 0; waited < 1800; waited += 300) {
      expect(screen.queryByTestId(/paywall|home-empty|disclaimer-accept/)).toBeNull()
      await settle(300)
    }
    expect(AsyncStorage.multiSet).not.toHaveBeenCalled()
    await settle(500)
    expect(await shownPicture()).toContain('aupq35')
    await launch()
    expect(screen.getAllByTestId(/^pin-tile-/)).toHaveLength(4)
  })

  test('when it cannot be read at all, the app offers Retry and overwrites nothing', async () => {
    await seed({ pins: ['asas'] })
    AsyncStorage.getAllKeys.mockRejectedValueOnce(new Error('locked'))
    await launch()
    fireEvent.press(screen.getByText('Retry'))
    expect(await screen.findByTestId('pin-tile-asas')).toBeTruthy()
  })

  test("cached charts open after the app's folder has moved", async () => {
    await start({}, '/chart/asas')
    await quit()
    const moved = new Directory(Paths.cache, 'after-update')
    new Directory(moved, 'charts').create({ intermediates: true })
    for (const file of new Directory(Paths.document, 'charts').list())
      file.moveSync(new File(moved, 'charts', file.name))
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(moved)
    api.setFault('unreachable')
    await launch('/chart/asas')
    expect(await shownPicture()).toContain(`asas ${MIDNIGHT}`)
  })

  test('the cache forgets files that have gone, and sweeps half-written ones', async () => {
    await start({}, '/chart/asas')
    await quit()
    new File(Paths.document, allImages().find(({ size }) => size === 'full').localUri).delete()
    const leftover = new File(Paths.document, 'charts/half.png.part')
    leftover.write('half')
    await launch('/settings')
    expect(allImages().map(({ size }) => size)).toEqual(['thumb'])
    expect(leftover.exists).toBe(false)
  })

  test('a full disk is named, and leaves no part of a file', async () => {
    jest.spyOn(File.prototype, 'write').mockImplementation(() => {
      throw new Error('No space left on device')
    })
    await start({}, '/chart/asas')
    expect(screen.getByText('Not saved: this device has no room for the chart')).toBeTruthy()
    expect(new Directory(Paths.document, 'charts').list()).toEqual([])
  })

  test('a cached issue is not downloaded twice', async () => {
    await start({}, '/chart/asas')
    await launch('/chart/asas')
    expect(imageCalls()).toHaveLength(2)
  })

  test('Settings clears the cache after saying what will be lost, and keeps the pins', async () => {
    await start({ pins: ['asas'], values: { saving: 'off' } }, '/chart/asas')
    await launch('/settings')
    await press('cache-clear')
    expect(screen.getByText(/including those saved for offline/)).toBeTruthy()
    await press('confirm-no')
    expect(allImages()).toHaveLength(2)
    api.setFault('unreachable')
    await press('cache-clear')
    await press('confirm-yes')
    expect(screen.getByText('Cached charts: 0.0 MB')).toBeTruthy()
    expect(new Directory(Paths.document, 'charts').list()).toEqual([])
    await launch()
    expect(screen.getByTestId('pin-tile-asas')).toHaveTextContent(/Our server does not answer/)
  })
})

describe('map pages', () => {
  test("stay on the agency's hosts, in the reader's language, and recover from a failure", async () => {
    await start({}, '/chart/radar')
    const { source, onShouldStartLoadWithRequest: mayLoad } = screen.getByTestId('map-web-view').props
    expect(source.uri).toBe('https://www.jma.go.jp/bosai/en_nowc/')
    expect(mayLoad({ url: 'https://www.jma.go.jp/bosai/risk/' })).toBe(true)
    expect(mayLoad({ url: 'https://elsewhere.example/', isTopFrame: false })).toBe(false)
    fireEvent(screen.getByTestId('map-web-view'), 'error')
    expect(screen.getByText("The agency's map page did not load.")).toBeTruthy()
    fireEvent.press(screen.getByText('Retry'))
    expect(screen.getByTestId('map-web-view')).toBeTruthy()
  })
})
