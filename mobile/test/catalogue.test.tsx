import { DAY, toIso } from '@chart-viewer/core'
import { fireEvent, screen } from '@testing-library/react-native'

import licences from '@/constants/licences.generated.json'
import { colors } from '@/constants/theme'
import { pinnedIds } from '@/lib/pins/store'
import { localLedger } from '@/lib/plan/localBilling'
import * as en from '@/locales/en'
import * as ja from '@/locales/ja'

import { api, launch, press, quit, settle, start } from './support/app'

const rows = () => screen.queryAllByTestId(/^chart-row-/).map(({ props }) => props.testID.replace('chart-row-', ''))
const chartCalls = () => api.calls.filter(({ path }) => path.startsWith('/charts/'))
const setBilling = (behaviour) => localLedger.save({ ...localLedger.getState(), behaviour })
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

  test('no match says so, and clears the search and the filter', async () => {
    await start({}, '/catalogue')
    await press('filter-free')
    await type('<b>jet</b>')
    expect(screen.getByText('No chart matches “<b>jet</b>”.')).toBeTruthy()
    await press('clear-filters')
    expect(rows()[0]).toBe('spas')
    expect(screen.getByTestId('filter-all')).toBeChecked()
  })

  test('a series opens into its members with their valid day, and a pin is of the member', async () => {
    await start({ pro: true }, '/catalogue')
    await press('filter-numerical')
    expect(rows()).not.toContain('feas502')
    await press('series-row-feas')
    // The run of 20 Jan 12 UTC, a day on, is Wednesday evening in Japan.
    expect(screen.getByTestId('chart-row-feas502')).toHaveTextContent(/24 h.*Valid Wed 21 Jan/)
    await press('pin-toggle-feas502')
    expect(pinnedIds()).toEqual(['feas502'])
    await press('filter-pinned')
    expect(rows()).toEqual(['feas502'])
  })

  test("the info sheet gives a locked chart's facts but not its picture", async () => {
    await start({}, '/catalogue')
    await type('aupq35')
    await press('chart-info-aupq35')
    expect(screen.getByTestId('chart-info')).toHaveTextContent(
      /300 hPa above.*00:00, 12:00 UTC.*09:00, 21:00 JST.*21 Jan 15:36 UTC/,
    )
    expect(chartCalls()).toEqual([])
  })

  test('the info sheet shows the latest thumbnail, and its pin agrees with the row', async () => {
    await start({}, '/catalogue')
    await press('chart-info-asas')
    expect(screen.getByTestId('info-preview')).toHaveTextContent(/21 Jan 00:00 UTC/)
    await press('info-pin')
    await press('sheet-close')
    expect(screen.getByTestId('pin-toggle-asas')).toBeChecked()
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
