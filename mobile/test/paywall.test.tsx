import { DAY, toIso } from '@chart-viewer/core'
import { screen } from '@testing-library/react-native'

import { launch, press, setNetworkHint, settle, start } from './support/app'

const UNSAVED = { saving: 'off' }

describe('the Paywall', () => {
  test('names every chart of a starter that needs Pro, and offers no swap for them', async () => {
    await start({ values: UNSAVED })
    await press('starter-exam')
    await press('starter-pin-all')
    expect(screen.getByTestId('paywall-reason')).toHaveTextContent(
      /these 6 charts.*AUPQ78 · AUPQ35 · AXFE578 · FXFE502 · FXFE5782 · FXJP854/,
    )
    expect(screen.queryAllByTestId(/^swap-/)).toEqual([])
  })

  test('keeps its chart over a reload, and opens it after the purchase', async () => {
    const before = await start({}, '/guide/aupq35')
    await press('guide-open')
    const app = await launch(before.getPathnameWithParams())
    expect(screen.getByTestId('paywall-chart')).toHaveTextContent(/AUPQ35/)
    await press('buy-pro_lifetime')
    expect(app.getPathname()).toBe('/chart/aupq35')
  })

  test.each(['guide-open', 'guide-pin'])('goes back to the guide whose %s opened it', async (button) => {
    const app = await start({}, '/guide/aupq35')
    await press(button)
    await press('paywall-close')
    expect(app.getPathname()).toBe('/guide/aupq35')
  })

  test('counts charts and pages apart, and says that sync is of reports, in Japanese too', async () => {
    await start({ language: 'ja' }, '/paywall')
    expect(screen.getByTestId('plan-comparison')).toHaveTextContent(/天気図16種類.*地図ページ.*レポートのクラウド同期/)
  })

  test('is foretold by a lock on a trial that has been spent', async () => {
    await start({}, '/compare/asas')
    await settle()
    await launch('/chart/asas')
    expect(screen.getByTestId('action-compare')).toHaveAccessibleName('Compare, Locked: Pro')
    expect(screen.getByTestId('action-overlay')).toHaveAccessibleName('Overlay, 1 free try')
  })
})

describe('a monthly plan', () => {
  const SIX = ['aupq35', 'asas', 'spas', 'fsas24', 'fsas48', 'lightning']
  const endingIn = (wait, more) => start({ pins: SIX, pro: toIso(Date.now() + wait), values: UNSAVED, ...more })

  test('is warned of only in its last three days', async () => {
    await endingIn(3 * DAY + 20_000)
    expect(screen.queryByTestId('renewal-notice')).toBeNull()
    await settle(40_000)
    expect(screen.getByTestId('renewal-notice')).toHaveTextContent(/24 Jan 07:00 UTC.*connection/)
  })

  test('whose date passes with no signal could not be confirmed, and has ended only once the store says so', async () => {
    await endingIn(5000)
    await setNetworkHint(false)
    await settle(6000)
    expect(screen.getByTestId('lapse-notice')).toHaveTextContent(/could not confirm/)
    expect(screen.queryByTestId('lapse-unpin')).toBeNull()
    await press('plan-check')
    expect(screen.getByTestId('toast')).toHaveTextContent(/did not answer/)
    await setNetworkHint(true)
    expect(screen.getByTestId('lapse-notice')).toHaveTextContent(/has ended/)
  })

  test('whose check fails is not said to have ended in Settings either', async () => {
    await endingIn(-1, { billing: 'fail' })
    await launch('/settings')
    expect(screen.getByTestId('plan-status')).toHaveTextContent(/not confirmed/)
  })

  test('that has ended leaves a notice that can be closed for good', async () => {
    await endingIn(-1)
    await press('lapse-unpin')
    await press('plan-notice-close')
    await launch()
    expect(screen.queryByTestId('lapse-notice')).toBeNull()
  })
})
