import { labelledPng } from '@chart-viewer/stand-ins/fake-api'
import { act, fireEvent, screen, within } from '@testing-library/react-native'
import { Image } from 'expo-image'
import { router } from 'expo-router'
import * as fc from 'fast-check'
import { PixelRatio, Platform, StyleSheet } from 'react-native'
import { getAnimatedStyle } from 'react-native-reanimated'

import { http } from '@/lib/api/client'
import { usedTrials } from '@/lib/plan/trials'
import { dragged, gripOf, pictureAt, stageFor, WHOLE_VIEW } from '@/lib/viewer/zoomMath'

import {
  api,
  launch,
  layOutPanes,
  PHONE,
  picturesIn,
  press,
  quit,
  setNetworkHint,
  settle,
  setWindow,
  start,
  TABLET,
} from './support/app'

const LATEST = '2026-01-21T00:00:00.000Z'
const SIX_BEFORE = '2026-01-20T18:00:00.000Z'
const TWELVE_BEFORE = '2026-01-20T12:00:00.000Z'

const inside = (testID: string) => within(screen.getByTestId(testID))
const idsOf = (pattern: RegExp) =>
  screen.queryAllByTestId(pattern).map(({ props }) => props.testID.replace(pattern, ''))
const listedTimes = () => idsOf(/^time-(?=\d)/)
const opacityOf = (testID: string) => StyleSheet.flatten(screen.getByTestId(testID).props.style).opacity

/** `id time` of each picture that is really drawn in an element, thumbnails aside. */
async function drawn(testID = 'chart-image') {
  await layOutPanes()
  return picturesIn(screen.getByTestId(testID))
    .filter((label) => !label.endsWith('thumb'))
    .map((label) => label.split(' ').slice(0, 2).join(' '))
}

async function pick(time: string) {
  await press('action-times')
  await press(`time-${time}`)
}

async function go(step: () => void) {
  act(step)
  await settle()
}

async function launchOffline(url: string) {
  api.setFault('unreachable')
  await launch(url)
  await setNetworkHint(false)
}

/** As the server does when the agency's large PDF is missing. */
function serveSmallFallback(chartId: string, time: string) {
  http.defaults.adapter = async (config) => {
    const reply = await api.adapter(config)
    const isSheet = config.url === `/charts/${chartId}/image` && config.params.time === time && !config.params.size
    return isSheet ? { ...reply, data: labelledPng({ width: 600, height: 512 }, `${chartId} ${time} small`) } : reply
  }
}

describe('the viewer', () => {
  test.each([
    ['asas', 'times overlay compare annotate pin export'],
    ['awjp', 'times compare annotate pin export'],
    ['aupq35', 'overlay annotate pin export'],
    ['aupq78', 'annotate pin export'],
    ['fxfe502', 'annotate pin export'],
  ])('%s has the actions %s', async (id, actions) => {
    await start({ pro: true }, `/chart/${id}`)
    expect(idsOf(/^action-/).join(' ')).toBe(actions)
  })

  test('a time picked six hours back loads that chart, labelled and marked as not the latest', async () => {
    await start({}, '/chart/asas')
    await press('action-times')
    expect(listedTimes()).toEqual(api.issuesOf('asas').map(({ issueTimeUtc }) => issueTimeUtc))
    await press(`time-${SIX_BEFORE}`)
    expect(await drawn()).toEqual([`asas ${SIX_BEFORE}`])
    expect(screen.getByTestId('chart-time')).toHaveTextContent('20 Jan 18:00 UTC (21 Jan 03:00 JST)')
    expect(screen.getByTestId('not-latest')).toBeTruthy()
    await press('action-export')
    expect(screen).toHaveSearchParams({ chart: 'asas', time: SIX_BEFORE })

    await go(router.back)
    await pick(LATEST)
    expect(await drawn()).toEqual([`asas ${LATEST}`])
    expect(screen.queryByTestId('not-latest')).toBeNull()
  })

  test('offline, the picker lists only the cached times', async () => {
    await start({}, '/chart/asas')
    await pick(TWELVE_BEFORE)
    await launchOffline('/chart/asas')
    await press('action-times')
    expect(listedTimes()).toEqual([LATEST, TWELVE_BEFORE])
    expect(screen.getByTestId('times-failure')).toHaveTextContent(/Only the times saved on this device/)
    await press(`time-${TWELVE_BEFORE}`)
    expect(await drawn()).toEqual([`asas ${TWELVE_BEFORE}`])
  })

  /** Tells each sheet on Android how many pixels it has, and how wide it is laid out. */
  function measureSheets(pixels = 3000, width = 390) {
    for (const full of screen.queryAllByTestId('full-copy')) {
      fireEvent(full, 'layout', { nativeEvent: { layout: { width } } })
      act(() =>
        within(full)
          .UNSAFE_getByType(Image)
          .props.onLoad({ source: { width: pixels } }),
      )
    }
  }

  test('on Android a small copy has over half of its sheet’s pixels across, or the decoder would skip rows', async () => {
    await start({}, '/chart/asas')
    await layOutPanes()
    if (Platform.OS !== 'android') return expect(screen.queryByTestId('small-copy')).toBeNull()
    for (const width of [180, 390, 700]) {
      measureSheets(3300, width)
      const share = parseFloat(getAnimatedStyle(screen.getByTestId('small-copy')).width) / 100
      expect(Math.floor(3300 / Math.floor(share * width * PixelRatio.get()))).toBeLessThan(2)
    }
  })

  test('on Android a sheet and its small copy never show together, which would darken a translucent layer', async () => {
    await start({}, '/overlay')
    await layOutPanes()
    const opacities = () =>
      ['full-copy', 'small-copy'].flatMap((id) =>
        inside('scene-layer')
          .queryAllByTestId(id)
          .map((view) => getAnimatedStyle(view).opacity),
      )
    if (Platform.OS !== 'android') return expect(opacities()).toEqual([])
    measureSheets()
    expect(opacities()).toEqual([1, 0])
    act(() => within(inside('scene-layer').getByTestId('small-copy')).UNSAFE_getByType(Image).props.onDisplay())
    await settle()
    expect(opacities()).toEqual([0, 1])
  })

  test('a sheet is decoded whole, and in an overlay no view is larger than its picture', async () => {
    await start({}, '/overlay')
    await layOutPanes()
    measureSheets()
    const copies = screen.queryAllByTestId('small-copy').map((copy) => within(copy).UNSAFE_getByType(Image))
    expect(copies.map(({ props }) => props.contentFit)).toEqual(Platform.OS === 'android' ? ['contain', 'contain'] : [])
    const sheets = inside('chart-image')
      .UNSAFE_getAllByType(Image)
      .filter((image) => !copies.includes(image))
    expect(sheets).toHaveLength(2)
    for (const { props } of sheets) {
      expect(props).toMatchObject({ contentFit: 'fill', allowDownscaling: Platform.OS === 'android' })
    }
    const widths = screen
      .getByTestId('scene-layer')
      .findAll(({ props }) => props.style?.width)
      .map(({ props }) => props.style.width)
    expect(Math.max(...widths) * PixelRatio.get()).toBeCloseTo(2016)
  })

  test('what is between the fingers stays between them, wherever the chart covers the pane', () => {
    const stage = stageFor({ width: 390, height: 500 }, { width: 3309, height: 2339 })
    const finger = fc.record({ x: fc.integer({ min: 150, max: 240 }), y: fc.integer({ min: 220, max: 280 }) })
    fc.assert(
      fc.property(finger, finger, fc.integer({ min: 30, max: 60 }), (start, end, reach) => {
        const gripAt = ({ x, y }, by) =>
          gripOf([
            { x: x - by, y },
            { x: x + by, y },
          ])
        const view = dragged(WHOLE_VIEW, stage, gripAt(start, 10), gripAt(end, reach))
        const { x, y } = pictureAt(WHOLE_VIEW, stage, start)
        expect(view.scale).toBeCloseTo(reach / 10)
        expect(pictureAt(view, stage, end)).toEqual({ x: expect.closeTo(x, 6), y: expect.closeTo(y, 6) })
      }),
      { seed: 5 },
    )
  })
})

describe('Overlay', () => {
  async function chooseLayer(id: string) {
    await press('overlay-charts')
    await press(`layer-${id}`)
  }

  test('a free try is announced, and one begun on SPAS can reach an upper-air layer', async () => {
    await start({}, '/overlay?chart=spas')
    expect(screen.getByTestId('trial-remark')).toHaveTextContent(/your one free try/)
    expect(usedTrials()).toEqual(['overlay'])
    await press('overlay-charts')
    await press('base-asas')
    await press('layer-aupa25')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `aupa25 ${LATEST}`])
    await launch('/compare/asas')
    expect(screen.getByTestId('trial-remark')).toBeTruthy()
    await quit()
    await start({ pro: true }, '/overlay')
    expect(screen.queryByTestId('trial-remark')).toBeNull()
  })

  test('two analyses of different times are warned of, and can be matched', async () => {
    await start({ pro: true }, `/overlay?chart=asas&time=${TWELVE_BEFORE}`)
    expect(screen.getByTestId('times-differ')).toHaveTextContent(/The times differ by 12 h/)
    await chooseLayer('fsas24')
    expect(screen.queryByTestId('times-differ')).toBeNull()
    await chooseLayer('aupq35')
    await press('times-match')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `aupq35 ${LATEST}`])
    expect(screen.queryByTestId('times-differ')).toBeNull()
  })

  test.each([
    ['fsas48', 1],
    ['fsas24-japan', 0],
    ['fsas24', 0],
  ])('an alignment that is only assumed says so: %s', async (id, count) => {
    await start({ pro: true }, `/overlay?chart=${id}`)
    expect(await drawn()).toHaveLength(2)
    expect(screen.queryAllByTestId('alignment-assumed')).toHaveLength(count)
  })

  test('a free user has one visit, with every layer, and the next attempt opens the Paywall', async () => {
    await start({}, '/chart/asas')
    await press('action-overlay')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `aupq35 ${LATEST}`])
    expect(usedTrials()).toEqual(['overlay'])
    await chooseLayer('aupa20')
    setWindow({ width: PHONE.height, height: PHONE.width })
    await press('action-annotate')
    expect(await drawn('ink-canvas')).toEqual([`asas ${LATEST}`, `aupa20 ${LATEST}`])
    await go(router.back)
    expect(await drawn()).toEqual([`asas ${LATEST}`, `aupa20 ${LATEST}`])

    await go(router.back)
    await press('action-overlay')
    expect(screen.getByTestId('paywall')).toHaveTextContent(/You have used your free trial of Overlay/)
    for (const link of ['/overlay', '/chart/aupa20']) {
      await launch(link)
      expect(screen.getByTestId('paywall')).toBeTruthy()
    }
  })

  test('opacity starts at 50% and belongs to whichever chart is on top; Pro spends no trial', async () => {
    await start({ pro: true }, '/overlay')
    await layOutPanes()
    expect([opacityOf('scene-base'), opacityOf('scene-layer')]).toEqual([undefined, 0.5])
    fireEvent(screen.getByTestId('overlay-opacity'), 'valueChange', 80)
    await press('overlay-swap')
    expect([opacityOf('scene-base'), opacityOf('scene-layer')]).toEqual([0.8, undefined])
    expect(screen.getByTestId('overlay-base')).toHaveTextContent(/on top/)
    expect(usedTrials()).toEqual([])
  })

  test('the base starts at an upper-air layer’s time, is the latest under a forecast, and keeps a chosen time', async () => {
    api.publish('asas', '2026-01-21T06:00:00.000Z')
    await start({ pro: true }, '/chart/aupq35')
    await press('action-overlay')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `aupq35 ${LATEST}`])
    await chooseLayer('fsas24')
    expect(await drawn()).toEqual(['asas 2026-01-21T06:00:00.000Z', `fsas24 ${LATEST}`])
    expect(inside('overlay-base').getByTestId('chart-time')).toHaveTextContent('21 Jan 06:00 UTC (15:00 JST)')
    expect(screen.getByTestId('overlay-layer')).toHaveTextContent(/Valid 22 Jan 00:00 UTC.*Run 21 Jan 00:00 UTC/)
    await pick(SIX_BEFORE)
    await chooseLayer('aupq35')
    expect(await drawn()).toEqual([`asas ${SIX_BEFORE}`, `aupq35 ${LATEST}`])
  })

  test('SPAS takes only the forecasts near Japan, on the index pictures', async () => {
    await start({}, '/overlay?chart=SPAS')
    await layOutPanes()
    await press('overlay-charts')
    expect(idsOf(/^layer-/)).toEqual(['fsas24-japan', 'fsas48-japan'])
    expect(picturesIn(screen.getByTestId('chart-image'))).toEqual([
      expect.stringMatching(/^spas .* small$/),
      expect.stringMatching(/^fsas24-japan .* small$/),
    ])
  })

  test('offline it opens on the pictures that the viewer cached', async () => {
    await start({}, '/chart/asas')
    await launch('/chart/fsas24')
    await launchOffline('/chart/asas')
    await press('action-overlay')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `fsas24 ${LATEST}`])
    expect(screen.getAllByTestId('chart-cached')).toHaveLength(2)
  })

  test('a layer that fails leaves the base readable and spends no trial, until Retry brings it', async () => {
    api.setFault({ error: 'not_published' }, '/charts/aupq35/image')
    await start({}, '/overlay')
    expect(await drawn()).toEqual([`asas ${LATEST}`])
    expect(screen.getByTestId('layer-failure')).toHaveTextContent(/The agency has not published it/)
    expect(usedTrials()).toEqual([])
    api.setFault(null)
    await press('layer-retry')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `aupq35 ${LATEST}`])
    expect(usedTrials()).toEqual(['overlay'])
  })

  test.each([
    ['asas', 'ASAS'],
    ['fsas24', '24 h forecast, Asia'],
  ])('on a small fallback of %s no layer is drawn, and no trial spent', async (id, name) => {
    serveSmallFallback(id, LATEST)
    await start({}, '/overlay?chart=fsas24')
    expect(await drawn()).toEqual([`asas ${LATEST}`])
    expect(screen.getByTestId('layer-failure')).toHaveTextContent(new RegExp(`this ${name} is not the usual sheet`))
    expect(screen.getByTestId('action-annotate')).toBeDisabled()
    expect(usedTrials()).toEqual([])
  })
})

describe('Compare', () => {
  const bothPanes = async () => [...(await drawn('latest-pane')), ...(await drawn('earlier-pane'))]

  test('a free user has one visit, in which the time, the mode and the window can change', async () => {
    await start({}, '/chart/asas')
    await press('action-compare')
    expect(await bothPanes()).toEqual([`asas ${LATEST}`, `asas ${SIX_BEFORE}`])
    expect(screen.getByTestId('panes-stacked')).toBeTruthy()
    expect(usedTrials()).toEqual(['compare'])
    setWindow(TABLET)
    expect(screen.getByTestId('panes-across')).toBeTruthy()

    await press('action-times')
    expect(listedTimes().slice(0, 2)).toEqual([SIX_BEFORE, TWELVE_BEFORE])
    await press(`time-${TWELVE_BEFORE}`)
    await press('compare-mode')
    expect(await drawn()).toEqual([`asas ${LATEST}`, `asas ${TWELVE_BEFORE}`])
    expect(screen.getByTestId('earlier-caption')).toHaveTextContent(/^12 h earlier20 Jan 12:00 UTC/)

    await go(router.back)
    await press('action-compare')
    expect(screen.getByTestId('paywall')).toHaveTextContent(/You have used your free trial of Compare/)
    await press('buy-pro_lifetime')
    expect(await bothPanes()).toEqual([`asas ${LATEST}`, `asas ${SIX_BEFORE}`])
  })

  test('an earlier chart that fails leaves the latest readable and spends no trial, until Retry brings it', async () => {
    await start({}, '/chart/asas')
    api.setFault('timeout', '/image')
    await press('action-compare')
    expect(await bothPanes()).toEqual([`asas ${LATEST}`])
    expect(usedTrials()).toEqual([])
    api.setFault(null)
    await press('chart-retry')
    expect(await bothPanes()).toEqual([`asas ${LATEST}`, `asas ${SIX_BEFORE}`])
  })

  test('picking an earlier time leaves the divider where it was', async () => {
    await start({ pro: true }, '/compare/asas')
    await press('compare-mode')
    await layOutPanes()
    fireEvent(screen.getByTestId('compare-divider'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    })
    await pick(TWELVE_BEFORE)
    expect(await drawn()).toEqual([`asas ${LATEST}`, `asas ${TWELVE_BEFORE}`])
    expect(screen.getByTestId('compare-divider').props['aria-valuenow']).toBe(60)
  })

  test('offline it pairs the two newest cached charts', async () => {
    await start({}, '/chart/asas')
    await pick(TWELVE_BEFORE)
    await launchOffline('/compare/asas')
    expect(await bothPanes()).toEqual([`asas ${LATEST}`, `asas ${TWELVE_BEFORE}`])
  })

  test('pictures whose maps do not line up stay in their panes', async () => {
    serveSmallFallback('asas', SIX_BEFORE)
    await start({}, '/compare/asas')
    await press('compare-mode')
    expect(await bothPanes()).toHaveLength(2)
    expect(screen.getByTestId('compare-misfit')).toBeTruthy()
    expect(screen.queryByTestId('compare-divider')).toBeNull()
  })

  test('two charts older than the cache’s ten times can be open at once', async () => {
    const times = api.issuesOf('asas').map(({ issueTimeUtc }) => issueTimeUtc)
    await start({ pro: true }, '/chart/asas')
    for (const time of times.slice(1, 11)) await go(() => router.setParams({ time }))
    await press('action-compare')
    await pick(times[11])
    api.calls.length = 0
    await settle()
    expect(api.calls).toEqual([])
    expect(await bothPanes()).toEqual([`asas ${LATEST}`, `asas ${times[11]}`])
  })
})

describe('Split View', () => {
  test('it is offered on a tablet only, and is paid', async () => {
    await start({}, '/chart/asas')
    setWindow({ width: PHONE.height, height: PHONE.width })
    expect(screen.queryByTestId('action-split')).toBeNull()
    setWindow(TABLET)
    await press('action-split')
    expect(screen.getByTestId('paywall')).toHaveTextContent(/Split view is part of Pro/)
  })

  test('each side has its own chart and time', async () => {
    setWindow(TABLET)
    await start({ pro: true, pins: ['asas', 'aupq78'] }, '/chart/asas')
    await press('action-split')
    expect(await drawn('split-right')).toEqual([`aupq78 ${LATEST}`])
    await pick(SIX_BEFORE)
    await press('split-right-choose')
    fireEvent.changeText(screen.getByTestId('chooser-search'), ' ＦＸＦＥ５０２ ')
    await press('choose-fxfe502')
    await press('split-left-choose')
    fireEvent.changeText(screen.getByTestId('chooser-search'), 'ASAS')
    await press('choose-asas')
    expect(await drawn('split')).toEqual([`asas ${SIX_BEFORE}`, `fxfe502 ${LATEST}`])
  })
})

test.each([
  ['/overlay?chart=fbjp', /cannot be overlaid/],
  ['/overlay?chart=nope', /no chart called “nope”/],
  ['/compare/fsas24', /has no past times/],
  ['/compare/asas?time=yesterday', /does not list a chart for that time/],
  ['/compare/awjp', /is a Pro chart/],
  ['/split', /Split view is part of Pro/],
])('the link %s says why it shows no pair, and spends no trial', async (link, reason) => {
  await start({}, link)
  expect(screen.getByText(reason)).toBeTruthy()
  expect(usedTrials()).toEqual([])
})
