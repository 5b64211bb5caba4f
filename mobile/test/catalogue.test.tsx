import { CHARTS, DAY, toIso } from '@chart-viewer/core'
import { scheduledRun } from '@chart-viewer/core/runs'
import { act, fireEvent, screen, within } from '@testing-library/react-native'

import licences from '@/constants/licences.generated.json'
import { colors } from '@/constants/theme'
import { levelTables, placeTables } from '@/lib/catalogue/grids'
import { unbroken } from '@/lib/catalogue/unbroken'
import { words } from '@/lib/i18n/language'
import { createSet } from '@/lib/pins/actions'
import { keysIn } from '@/lib/pins/sets'
import { pinnedIds, shownSet } from '@/lib/pins/store'
import { localPurchases } from '@/lib/plan/localBilling'
import * as en from '@/locales/en'
import * as ja from '@/locales/ja'

import { api, launch, picturesIn, press, quit, setWindow, settle, start, TABLET } from './support/app'

const rows = () => screen.queryAllByTestId(/^chart-row-/).map(({ props }) => props.testID.replace('chart-row-', ''))
const chartCalls = () => api.calls.filter(({ path }) => path.startsWith('/charts/'))
const setBilling = (behaviour) => localPurchases.save({ ...localPurchases.getState(), behaviour })
async function type(text) {
  fireEvent.changeText(screen.getByTestId('catalogue-search'), text)
  await settle()
}

describe('finding a chart', () => {
  test('search works offline, finds locked charts, and counts them on the chips', async () => {
    api.setFault('unreachable')
    await start({}, '/catalogue')
    await type('ＦＥＡＳ５０')
    expect(rows().slice(0, 2)).toEqual(['feas50', 'feas502'])
    expect(screen.getByTestId('filter-numerical')).toHaveTextContent(/Numerical4$/)
    await press('filter-upper')
    expect(rows()).toEqual(['feas50'])
  })

  test('a row that reports its size after a search has shortened the list does no harm', async () => {
    await start({}, '/catalogue')
    await type('feas')
    const [fourthRow] = screen.getByTestId('catalogue-list').findAll(({ props }) => props.index === 3 && props.onLayout)
    const { onLayout } = fourthRow.props
    await type('fbjp112')
    expect(rows()).toEqual(['fbjp112'])
    expect(() => onLayout({ nativeEvent: { layout: { width: 390, height: 80 } } })).not.toThrow()
  })

  test('the field is never written to while kana turn into kanji', async () => {
    await start({}, '/catalogue')
    const field = screen.getByTestId('catalogue-search')
    for (const text of ['う', 'うｚ', 'うず', 'うずｄ', 'うずど', '渦度']) {
      await type(text)
      expect(screen.getByTestId('catalogue-search')).toBe(field)
      expect([field.props.value, field.props.defaultValue]).toEqual([undefined, undefined])
      expect(rows().length).toBeGreaterThan(0)
    }
    expect(rows()).toContain('axfe578')
  })

  test('no match says so, and one tap clears the search and the filter', async () => {
    await start({}, '/catalogue')
    await press('filter-free')
    await type('<b>zzzz</b>')
    expect(screen.getByText('No chart matches “<b>zzzz</b>”.')).toBeTruthy()
    await press('clear-filters')
    expect(rows()[0]).toBe('spas')
    expect(screen.getByTestId('filter-free')).not.toBeChecked()
  })

  test('a filter that hides every result is named, and is not reported as no match', async () => {
    await start({}, '/catalogue')
    await press('filter-wave')
    await type('vorticity')
    expect(screen.getByTestId('filtered-out')).toHaveTextContent(/The “Wave” filter hides every result/)
    expect(screen.queryByTestId('no-match')).toBeNull()
    await press('show-all')
    expect(rows()[0]).toBe('axfe578')
  })

  test('what the app lacks is said above the nearest charts, which get no tick', async () => {
    await start({}, '/catalogue')
    await type('925hPa')
    expect(screen.getByTestId('search-absent')).toHaveTextContent(/925 hPa: not in this app/)
    expect(screen.getByTestId('chart-row-aupq78')).not.toHaveTextContent(/✓/)
  })

  test("a hazard has no rows and no guide, and names the agency's site", async () => {
    setWindow(TABLET)
    await start({}, '/catalogue')
    await type('津波警報')
    expect(screen.getByTestId('search-absent')).toHaveTextContent(/Tsunami.*www\.jma\.go\.jp/)
    expect(rows()).toEqual([])
    expect(screen.queryByTestId(/^(guide-pane|no-match)$/)).toBeNull()
  })

  test("a mark's meaning stands above the charts that carry it", async () => {
    await start({}, '/catalogue')
    await type('GW')
    expect(screen.getByTestId('search-marks')).toHaveTextContent(/34/)
    expect(rows()).toContain('asas')
  })

  test('a day and an hour open on the panel that is valid then, or on that earlier issue', async () => {
    const app = await start({ pro: true }, '/catalogue')
    await type('22日21時の相当温位')
    expect(screen.getByTestId('chart-row-fxjp854')).toHaveTextContent(/Valid Thu 22 Jan 12:00 UTC/)
    await press('chart-row-fxjp854')
    expect(app.getSearchParams()).toMatchObject({ id: 'fxjp854', panel: '2' })
    await launch('/catalogue')
    await type('ASAS 20 Jan 18Z')
    await press('chart-row-asas')
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/20 Jan 18:00 UTC/)
  })

  test('the free charts are counted apart from the map pages', async () => {
    await start({}, '/catalogue')
    expect(screen.getByTestId('filter-free')).toHaveTextContent('Free16')
    await press('filter-free')
    expect(screen.getByTestId('free-counts')).toHaveTextContent(/^16 charts are free, and so are the \d+ map pages/)
  })

  test('a row whose chart is only in another set says so in words', async () => {
    await start({ pins: ['asas'] }, '/catalogue')
    expect(screen.queryByTestId('row-other-sets')).toBeNull()
    await act(async () => createSet('Sea'))
    await settle()
    expect(screen.getByTestId('chart-row-asas')).toHaveTextContent(/Pinned only in /)
    expect(screen.getByTestId('pin-toggle-asas')).not.toBeChecked()
  })

  test('a series opens into its members with their valid day, and a pin is of the member', async () => {
    await start({ pro: true }, '/catalogue')
    await press('filter-numerical')
    expect(rows()).not.toContain('feas502')
    await press('series-row-feas')
    // The run of 20 Jan 12 UTC, a day on.
    expect(screen.getByTestId('chart-row-feas502')).toHaveTextContent(/24 h.*Valid Wed 21 Jan/)
    await press('pin-toggle-feas502')
    expect(pinnedIds()).toEqual(['feas502'])
    await press('filter-pinned')
    expect(rows()).toEqual(['feas502'])
  })

  test('a row says why it matched, and a word that was left out is named', async () => {
    await start({}, '/catalogue')
    await type('cold front banana')
    expect(screen.getByTestId('chart-row-spas')).toHaveTextContent(/✓ Fronts/)
    expect(screen.getByTestId('left-out')).toHaveTextContent('Searched without “banana”.')
  })

  test('a row found by level and lead opens on that panel', async () => {
    const app = await start({ pro: true }, '/catalogue')
    await type('850 hPa in 48 h')
    await press('chart-row-fxfe5784')
    expect(app.getSearchParams()).toMatchObject({ id: 'fxfe5784', panel: '3' })
  })

  test('a locked row opens its guide, and asks for no picture', async () => {
    await start({}, '/catalogue')
    await type('aupq35')
    await press('chart-info-aupq35')
    expect(screen.getByTestId('chart-guide')).toHaveTextContent(/AUPQ35.*300 hPa/)
    expect(chartCalls()).toEqual([])
  })

  test("a cached chart's row has its thumbnail and time; after a lapse it has a lock and neither", async () => {
    await start({ pro: toIso(Date.now() + 60_000), pins: ['aupq35'] })
    await settle(5000)
    await launch('/catalogue')
    await type('aupq35')
    const row = () => screen.getByTestId('chart-row-aupq35')
    expect(picturesIn(row())).toEqual([expect.stringMatching(/^aupq35 2026-01-21T00:00.* thumb$/)])
    expect(row()).toHaveTextContent(/21 Jan 00:00 UTC/)
    await settle(60_000)
    expect(picturesIn(row())).toEqual([])
    expect(row()).not.toHaveTextContent(/21 Jan/)
    expect(within(row()).getByTestId('row-lock')).toBeTruthy()
  })

  test('on a tablet the guide stands beside the list and follows the chosen row', async () => {
    setWindow(TABLET)
    const app = await start({}, '/catalogue')
    await press('chart-info-fsas48')
    expect(screen.getByTestId('guide-pane')).toHaveTextContent(/^FSAS48/)
    expect(app.getPathname()).toBe('/catalogue')
    await press('guide-pin')
    expect(screen.getByTestId('pin-toggle-fsas48')).toBeChecked()
    await type('相当温位')
    await settle(500)
    expect(screen.getByTestId('guide-pane')).toHaveTextContent(/^FXJP854/)
    await type('wind')
    await press('filter-free')
    await settle(500)
    expect(screen.getByTestId('guide-pane')).toHaveTextContent(/^ASAS/)
    await type('')
    await press('filter-wave')
    await settle(500)
    expect(screen.getByTestId('guide-pane')).toHaveTextContent(/^AWJP/)
  })

  test('a cell of the level grid opens its panel, and shows its lock and its pin', async () => {
    const app = await start({ pins: ['asas'] }, '/catalogue')
    await press('view-levels')
    expect(screen.getByTestId('cell-asas-surface-0')).toHaveAccessibleName(/Pinned$/)
    expect(screen.getByTestId('cell-fxjp854-850-2')).toHaveAccessibleName(/^FXJP854 θe, 850 hPa, 36 h.*Locked/)
    await press('cell-fxjp854-850-2')
    expect(chartCalls().filter(({ path }) => path.includes('fxjp854'))).toEqual([])
    await press('buy-pro_lifetime')
    expect(app.getSearchParams()).toMatchObject({ id: 'fxjp854', panel: '2' })
  })

  test("the grids give the present runs' clock times", async () => {
    await start({}, '/catalogue')
    await press('view-levels')
    // The model's run is that of 21 Jan 00 UTC, and FEAS's that of 20 Jan 12 UTC.
    expect(screen.getByTestId('grid-levels')).toHaveTextContent(/36.h22 Jan12:00.*300.hPa.*264.h31 Jan12:00/)
    expect(screen.getByTestId('cell-feas502-500-0')).toHaveTextContent(/21 Jan 12:00$/)
    expect(screen.getByTestId('cell-fxfe502-500-1')).not.toHaveTextContent(/Jan/)
    await press('view-places')
    expect(screen.getByTestId('cell-fbtk06')).toHaveTextContent(/^09:00.*21 Jan$/)
  })

  test('a cell pins its level', async () => {
    await start({ pro: true }, '/catalogue')
    await press('view-levels')
    fireEvent(screen.getByTestId('cell-aupq35-300-0'), 'longPress')
    expect(screen.getByTestId('cell-pin')).toHaveTextContent(/Pin 300 hPa/)
    await press('cell-pin')
    expect(keysIn(shownSet())).toEqual(['aupq35@300'])
    expect(screen.getByTestId('cell-aupq35-300-0')).toHaveAccessibleName(/Pinned$/)
    expect(screen.getByTestId('cell-aupq35-500-1')).not.toHaveAccessibleName(/Pinned$/)
  })

  test('the grids hold every chart of their families, at any width', () => {
    const idsIn = (tables) =>
      tables.flatMap(({ rows }) => rows.flatMap(({ cells }) => cells.flat().map(({ chart }) => chart.id)))
    const ofFamilies = (pattern) => CHARTS.filter(({ family }) => pattern.test(family)).map(({ id }) => id)
    const wording = { words: words(), zone: 'UTC', runOf: (chart) => scheduledRun(chart, 0) }
    expect(idsIn(placeTables(wording)).sort()).toEqual(ofFamilies(/aviation/).sort())
    for (const columns of [3, 4, 7, 16]) {
      // A cross-section has no one level.
      const found = new Set([...idsIn(levelTables(columns, wording)), 'axjp140'])
      expect([...found].sort()).toEqual(ofFamilies(/surface|upper|numerical/).sort())
    }
  })

  test('a figure is tied to its unit', () => {
    expect(unbroken('渦度 72時間')).toBe('渦度 72\u2060時\u2060間')
    expect(unbroken('850 hPa in 48 h, day 3')).toBe('850\u00a0hPa in 48\u00a0h, day\u00a03')
  })

  test('opened charts come back as recent, last first', async () => {
    await start({}, '/chart/asas')
    await launch('/chart/radar')
    await launch('/catalogue')
    expect(screen.getAllByTestId(/^recent-/).map(({ props }) => props.testID)).toEqual(['recent-radar', 'recent-asas'])
  })
})

describe('gating', () => {
  test('an upper-air chart stays locked for a free user, by row, toggle and link', async () => {
    await start({}, '/catalogue')
    await type('aupq35')
    for (const control of ['chart-row-aupq35', 'pin-toggle-aupq35']) {
      await press(control)
      expect(screen.getByTestId('paywall-reason')).toHaveTextContent(/^AUPQ35.* is a Pro chart/)
      await press('paywall-close')
    }
    await launch('/chart/AUPQ35')
    expect(screen.getByTestId('paywall')).toHaveTextContent(/No money is charged/)
    expect(chartCalls()).toEqual([])
    expect(pinnedIds()).toEqual([])
  })

  test('a purchase carries on to the chart, which has no time picker', async () => {
    await start({}, '/catalogue')
    await type('fxfe502')
    await press('chart-row-fxfe502')
    await press('buy-pro_monthly')
    expect(screen.queryByTestId('paywall')).toBeNull()
    expect(screen.getByTestId('chart-time')).toHaveTextContent(/21 Jan 00:00 UTC/)
    expect(screen.getByTestId('action-pin')).toBeTruthy()
    expect(screen.queryByTestId('action-times')).toBeNull()
  })

  test.each([
    ['cancel', 'Purchase cancelled. Nothing has changed.'],
    ['fail', 'The store could not complete that. Nothing has changed.'],
  ])('a purchase that meets %s changes nothing, and says so', async (billing, message) => {
    await start({ billing }, '/chart/aupq35')
    await press('buy-pro_lifetime')
    expect(screen.getByText(message)).toBeTruthy()
    await launch('/settings')
    expect(screen.getByTestId('plan-status')).toHaveTextContent(/Free plan/)
  })

  test("the Paywall gives the chart's full name and purpose, and sets Free beside Pro", async () => {
    await start({}, '/chart/aupq78')
    expect(screen.getByTestId('paywall')).toHaveTextContent(/Asia 850 and 700 hPa height, temperature.*frontal zones/)
    expect(screen.getByTestId('plan-comparison')).toHaveTextContent(
      new RegExp(`Charts16${CHARTS.length}Map pages\\d+Pins4Unlimited`),
    )
  })

  test.each(['terms', 'privacy'])('the Paywall says how the plan renews, and links the %s page', async (page) => {
    const app = await start({}, '/paywall')
    expect(screen.getByText(/Renews each month until you cancel/)).toBeTruthy()
    await press(`paywall-${page}`)
    expect(app.getPathname()).toBe(`/${page}`)
  })

  test('a monthly subscriber is offered the one-time unlock, and its owner nothing', async () => {
    await start({ pro: toIso(Date.now() + DAY) }, '/settings')
    await press('settings-unlock')
    expect(screen.queryByTestId('buy-pro_monthly')).toBeNull()
    expect(screen.getByTestId('paywall-owned')).toHaveTextContent(/does not end the monthly plan/)
    await press('buy-pro_lifetime')
    expect(screen.getByTestId('plan-status')).toHaveTextContent(/one-time unlock/)
    expect(screen.queryByTestId('settings-unlock')).toBeNull()
    await launch('/paywall')
    expect(screen.getByTestId('paywall-owned')).toHaveTextContent(/You own the one-time unlock/)
    expect(screen.queryAllByTestId(/^buy-/)).toEqual([])
  })

  test('after a lapse, a recently opened paid chart has a lock', async () => {
    await start({ pro: toIso(Date.now() + 10_000) }, '/chart/aupq35')
    await launch('/catalogue')
    expect(screen.getByTestId('recent-aupq35')).not.toHaveTextContent(/Pro$/)
    await settle(10_000)
    expect(screen.getByTestId('recent-aupq35')).toHaveTextContent(/Pro$/)
  })

  test('a plan lapses at its expiry with a paid chart open and billing out of reach', async () => {
    await start({ pro: toIso(Date.now() + 10_000), billing: 'fail' }, '/chart/aupq35')
    await settle(9000)
    expect(screen.getByTestId('chart-time')).toBeTruthy()
    await settle(1100)
    expect(screen.getByTestId('paywall')).toBeTruthy()
    expect(screen.queryByTestId('chart-time')).toBeNull()
  })

  test('Settings shows the plan, follows an expiry at the store, and restores', async () => {
    await start({ pro: toIso(Date.now() + DAY) }, '/settings')
    expect(screen.getByTestId('plan-status')).toHaveTextContent(/Pro, monthly.*22 Jan 2026 07:00 UTC/)
    await quit()
    await setBilling('expire')
    await launch('/settings')
    expect(screen.getByTestId('plan-status')).toHaveTextContent(/lapsed/)
    await press('settings-restore')
    expect(screen.getByTestId('toast')).toHaveTextContent(/no active purchase/)
    await setBilling('approve')
    await press('settings-restore')
    expect(screen.getByTestId('plan-status')).toHaveTextContent(/Pro, monthly/)
  })

  test('a link to no chart says so', async () => {
    await start({}, '/chart/nothing')
    expect(screen.getByText('There is no chart called “nothing”.')).toBeTruthy()
  })
})

test('Settings leads to the licences of the real dependencies', async () => {
  expect(licences.packages.map(({ name }) => name)).toEqual(expect.arrayContaining(['axios', 'react-native', 'zod']))
  await start({}, '/settings')
  await press('settings-licences')
  fireEvent.press(screen.getByText('@expo-google-fonts/inter'))
  expect(screen.getByText(/SIL Open Font License/)).toBeTruthy()
})

describe('words and colours', () => {
  test('the language switch applies at once, and is kept', async () => {
    await start({}, '/settings')
    await press('language-ja')
    expect(screen.getByText('購入を復元')).toBeTruthy()
    await launch('/chart/asas')
    expect(screen.getByTestId('chart-time')).toHaveTextContent('1月21日 00:00 UTC (09:00 JST)')
  })

  test('every translation has the same keys and blanks as its English', () => {
    const blanks = (words) =>
      typeof words === 'string'
        ? [...new Set(words.match(/{{\w+}}/g))].sort()
        : Object.fromEntries(Object.entries(words).map(([key, value]) => [key, blanks(value)]))
    expect(blanks(ja)).toEqual(blanks(en))
  })

  test('every tone of text reaches 4.5:1 on every surface', () => {
    const luminance = (hex) =>
      [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
        const channel = parseInt(hex.slice(1 + index * 2, 3 + index * 2), 16) / 255
        return sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
      }, 0.05)
    for (const tone of ['text', 'quiet', 'accent', 'good', 'warning', 'danger']) {
      for (const surface of ['screen', 'bar', 'card', 'raised', 'pressed']) {
        expect(luminance(colors[tone]) / luminance(colors[surface])).toBeGreaterThanOrEqual(4.5)
      }
    }
    expect(luminance(colors.accent) / luminance(colors.onAccent)).toBeGreaterThanOrEqual(4.5)
  })
})
