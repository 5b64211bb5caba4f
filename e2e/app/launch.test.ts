// Launching the web app on any route, and moving between its screens.
import { CHARTS } from '@chart-viewer/core'
import { expect, test } from 'vitest'

import glyphs from '../../mobile/node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json'
import { TABLET } from '../support/browser'
import { gridReady, tile } from '../support/home'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()
const DEVICE = { pro: true, pins: ['asas'] }

const chosenTab = (page) => page.getByRole('tab', { selected: true }).getAttribute('data-testid')

/** Reloads, and clicks in the instant that the control exists. */
async function clickAtLaunch(page, testId) {
  await page.addInitScript((wanted) => {
    const observer = new MutationObserver(() => {
      const control = document.querySelector(`[data-testid=${wanted}]`)
      if (!control) return
      observer.disconnect()
      setTimeout(() => control.click())
    })
    observer.observe(document, { subtree: true, childList: true })
  }, testId)
  await page.reload()
}

test.each([
  ['browse-charts', 'catalogue-search', '/catalogue'],
  ['tab-catalogue', 'catalogue-search', '/catalogue'],
  ['pins-export', 'export-run', '/export'],
])('a tap on %s in the first frame is kept, and leaves a way Home', async (control, shown, path) => {
  const page = await open('/', DEVICE)
  await clickAtLaunch(page, control)
  await page.getByTestId(shown).waitFor()
  expect(new URL(page.url()).pathname).toBe(path)
  expect(await page.getByTestId('home-scroll').isVisible()).toBe(false)
  await page.goBack()
  await tile(page, 'asas').waitFor()
  expect(await chosenTab(page)).toBe('tab-home')
})

test('the tab bar follows taps, links and the history, and hides under other screens', async () => {
  const page = await open('/settings/licences', DEVICE)
  expect(await chosenTab(page)).toBe('tab-settings')
  expect(await page.getByTestId('home-scroll').count()).toBe(0)
  await page.getByTestId('tab-settings').click()
  await page.getByTestId('plan-status').waitFor()
  await page.getByTestId('tab-home').press('Enter')
  await tile(page, 'asas').click()
  await page.getByTestId('chart-image').waitFor()
  expect(await page.getByRole('tablist').count()).toBe(0)
  await page.goBack()
  await tile(page, 'asas').waitFor()
  expect(await chosenTab(page)).toBe('tab-home')
  await page.goForward()
  await page.getByTestId('home-scroll').waitFor({ state: 'hidden' })
})

test.each(['/no/such/page', '/_sitemap'])(
  'a launch on %s says that it leads nowhere, and offers a way on',
  async (path) => {
    const page = await open(path, DEVICE)
    await page.getByText('This link leads nowhere in the app.').waitFor()
    await page.getByRole('button', { name: /Browse/ }).click()
    await page.getByTestId('catalogue-search').waitFor()
    expect(await chosenTab(page)).toBe('tab-catalogue')
  },
)

test.each([
  ['/catalogue', 'catalogue-search'],
  ['/reports', 'reports-empty'],
  ['/chart/asas', 'chart-image'],
  ['/export', 'export-run'],
])('a launch on %s builds its screen once, so that an early touch is not lost', async (path, shown) => {
  const page = await open('/api/health', DEVICE)
  await page.addInitScript(() => {
    const noteTitle = () => (window.firstTitle ??= document.querySelector('[role=heading]'))
    new MutationObserver(noteTitle).observe(document, { subtree: true, childList: true })
  })
  // The services start after the first paint, and ask for the pin.
  await Promise.all([page.waitForResponse('**/api/**'), page.goto(path)])
  await page.getByTestId(shown).waitFor()
  expect(await page.evaluate(() => window.firstTitle.isConnected)).toBe(true)
})

test.each([
  ['/catalogue', 'catalogue-search', 'chart-row-asas', 'chart-image'],
  ['/settings', 'plan-status', 'settings-licences', 'header-back'],
  ['/chart/asas', 'zoom-pane', 'action-export', 'export-run'],
])('Back to the screen of a launch on %s finds it as it was left', async (path, kept, control, next) => {
  const page = await open(path, DEVICE)
  const element = await page.getByTestId(kept).elementHandle()
  await page.getByTestId(control).click()
  await page.getByTestId(next).waitFor()
  await expect.poll(() => new URL(page.url()).pathname).not.toBe(path)
  await page.goBack()
  await page.getByTestId(next).waitFor({ state: 'hidden' })
  expect(await element.isVisible()).toBe(true)
})

test('a chart is first drawn where it stays, although the tab bar leaves as it opens', async () => {
  const page = await open('/', { ...DEVICE, viewport: TABLET })
  await page.evaluate(() => {
    window.heights = []
    const { get } = Object.getOwnPropertyDescriptor(HTMLElement.prototype, 'offsetHeight')
    Object.defineProperty(HTMLElement.prototype, 'offsetHeight', {
      get() {
        if (this.dataset.testid === 'zoom-pane') window.heights.push(get.call(this))
        return get.call(this)
      },
    })
  })
  await tile(page, 'asas').click()
  await page.getByTestId('chart-image').waitFor()
  const { height } = await page.getByTestId('zoom-pane').boundingBox()
  expect(await page.evaluate(() => window.heights[0])).toBe(Math.round(height))
})

test('Home keeps its place while another screen is in front', async () => {
  const pins = CHARTS.slice(0, 12).map(({ id }) => id)
  const page = await open('/', { pro: true, pins })
  await gridReady(page, pins.length)
  const list = page.getByTestId('home-scroll')
  await list.evaluate((element) => (element.scrollTop = 300))
  await page.getByTestId('tab-reports').click()
  await list.waitFor({ state: 'hidden' })
  await page.getByTestId('tab-home').click()
  await list.waitFor()
  expect(await list.evaluate(({ scrollTop }) => scrollTop)).toBe(300)
})

test('a tab that draws no frames, as one opened in the background, still saves the pins', async () => {
  const page = await open('/api/health', DEVICE)
  await page.addInitScript(() => (window.requestAnimationFrame = () => 0))
  await page.goto('/')
  await expect.poll(() => page.evaluate(() => document.body.textContent)).toContain('1 of 1 saved')
})

test('Home is drawn even if the store of pictures never answers', async () => {
  const page = await open('/api/health', DEVICE)
  await page.addInitScript(() => (indexedDB.open = () => new EventTarget()))
  await page.goto('/')
  await expect.poll(() => tile(page, 'asas').count()).toBe(1)
})

test('if Home fails to draw, it says so, the other tabs work, and it can be tried again', async () => {
  const page = await open('/', DEVICE)
  await page.addInitScript((glyph) => {
    const { fromCodePoint } = String
    window.mend = () => (String.fromCodePoint = fromCodePoint)
    String.fromCodePoint = (...points) => fromCodePoint(...points.map((point) => (point === glyph ? -1 : point)))
  }, glyphs['partly-sunny'])
  await page.reload()
  await page.getByTestId('fault').waitFor()
  await page.getByTestId('tab-settings').click()
  await page.getByTestId('plan-status').waitFor()
  await page.evaluate(() => void window.mend())
  await page.getByTestId('tab-home').click()
  await page.getByTestId('fault-retry').click()
  await tile(page, 'asas').waitFor()
  expect(await page.getByTestId('fault').count()).toBe(0)
})

test.each(['/settings', '/chart/asas', '/guide/asas'])(
  'with a top inset, %s shows its title under it',
  async (path) => {
    const page = await open('/api/health', DEVICE)
    const session = await page.context().newCDPSession(page)
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 59 } })
    await page.goto(path)
    const title = page.getByRole('heading', { level: 1 }).first()
    await expect.poll(async () => (await title.boundingBox()).y).toBeGreaterThanOrEqual(59)
    const isOnTop = (element) => {
      const { left, bottom } = element.getBoundingClientRect()
      return element.contains(document.elementFromPoint(left + 2, bottom - 2))
    }
    expect(await title.evaluate(isOnTop)).toBe(true)
  },
)

test('the tabs are links, so that they can be opened in another tab of the browser', async () => {
  const page = await open('/', DEVICE)
  await tile(page, 'asas').waitFor()
  const links = await page.getByRole('tab').evaluateAll((tabs) => tabs.map(({ pathname }) => pathname))
  expect(links).toEqual(['/', '/catalogue', '/reports', '/settings'])
})
