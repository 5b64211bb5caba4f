// The web app as an installed one: it paints at once, starts with no network, and follows a new release.
import { expect, test } from 'vitest'

import { tile } from '../support/home'
import { proxyFor } from '../support/proxy'
import { browserSuite } from '../support/suite'

const suite = browserSuite()
const link = proxyFor(() => suite.stack().url)

/** A release differs in its page, and so in its worker's list. */
const asNewRelease = (text) => text.replace(/revision:"/, '$&new').replace('<body>', '<body data-release="new">')

const open = (path, device) => suite.open(path, { pro: true, pins: ['asas'], ...device }, link.origin)
const releaseOf = (page) => page.locator('body').getAttribute('data-release')
const workerIsInCharge = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)

async function forgetHttpCache(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
}

test('the page paints before its code arrives, and names a manifest with its icons', async () => {
  link.drops = /\.js$/
  const page = await open('/')
  await page.getByRole('img', { name: 'Weather Chart Viewer' }).waitFor()
  const session = await page.context().newCDPSession(page)
  const { errors, data } = await session.send('Page.getAppManifest')
  expect(errors).toEqual([])
  expect(JSON.parse(data).display).toBe('standalone')
  for (const { src } of JSON.parse(data).icons)
    expect((await page.request.get(src)).headers()['content-type']).toBe('image/png')
})

test('after one visit to Home, every route starts with no network', async () => {
  const page = await open('/', { installs: true })
  await page.getByText('1 of 1 saved').waitFor()
  await workerIsInCharge(page)
  link.isDown = true
  await forgetHttpCache(page)
  const routes = {
    '/': 'pin-tile-asas',
    '/chart/asas': 'chart-image',
    '/catalogue': 'catalogue-search',
    '/guide/asas': 'chart-guide',
    '/settings': 'plan-status',
    '/paywall': 'paywall',
    '/privacy': 'privacy',
    '/export': 'export-run',
  }
  for (const [path, testId] of Object.entries(routes)) {
    await page.goto(path)
    await page.getByTestId(testId).waitFor()
  }
})

test.each([
  ['has all arrived', /^$/],
  ['could not be kept', /^\/index\.html/],
])('the second launch after a release is the new app, when the new one %s', async (_, drops) => {
  const page = await open('/', { installs: true })
  await workerIsInCharge(page)
  Object.assign(link, { rewrite: asNewRelease, drops, paths: [] })
  await page.reload()
  expect(await releaseOf(page)).toBeNull()
  await expect.poll(() => link.paths.some((path) => path.startsWith('/index.html'))).toBe(true)
  await page.reload()
  expect(await releaseOf(page)).toBe('new')
  link.isDown = true
  await page.reload()
  await page.getByTestId('pin-tile-asas').waitFor()
})

test('the worker fetches no new release while charts hold the link', async () => {
  const page = await open('/privacy', { pins: [], installs: true })
  await workerIsInCharge(page)
  await page.evaluate(
    () =>
      new Promise((held) =>
        navigator.locks.request(
          'link',
          { mode: 'shared' },
          () => new Promise((free) => held((window.free = free) && 0)),
        ),
      ),
  )
  Object.assign(link, { rewrite: asNewRelease, paths: [] })
  await page.evaluate(async () => void (await navigator.serviceWorker.ready).update())
  const waiting = async () => (await page.evaluate(() => navigator.locks.query())).pending.map(({ mode }) => mode)
  await expect.poll(waiting).toContain('exclusive')
  expect(link.paths.filter((path) => path.startsWith('/index.html'))).toEqual([])
  await page.evaluate('free()')
  await expect.poll(() => link.paths.some((path) => path.startsWith('/index.html'))).toBe(true)
})

test('a first visit keeps the app even while charts hold the link', async () => {
  const page = await open('/api/health', { installs: true })
  await page.addInitScript(() => void navigator.locks.request('link', { mode: 'shared' }, () => new Promise(() => {})))
  await page.goto('/')
  await workerIsInCharge(page)
  link.isDown = true
  await page.goto('/catalogue')
  await page.getByTestId('catalogue-search').waitFor()
})

const line = (page) => page.getByTestId('save-all')

async function expectOfflineStart(page) {
  link.isDown = true
  await forgetHttpCache(page)
  await page.goto('/')
  await tile(page, 'asas').click()
  await page.getByTestId('chart-image').waitFor()
}

test('on a first visit at 1 Mbit/s, the link can go as soon as Home says that all is saved', async () => {
  const pins = ['asas', 'fsas24', 'aupq35', 'fxfe502']
  link.bitsPerSecond = 1_000_000
  const page = await open('/', { pins, installs: true })
  await page.getByText('4 of 4 saved').waitFor({ timeout: 150_000 })
  link.isDown = true
  for (const id of pins) {
    await tile(page, id).click()
    await page.getByTestId('chart-image').waitFor()
    await page.goBack()
  }
  await expectOfflineStart(page)
})

test('Home does not say "saved" until the app itself is', async () => {
  const held = []
  link.intercept = ({ url }, reply) => url.startsWith('/index.html') && held.push(reply) > 0
  const page = await open('/', { installs: true })
  await expect.poll(() => line(page).innerText()).toMatch(/1 of 1 downloaded\s+saving the app/)
  await expect.poll(() => held.length).toBeGreaterThan(0)
  link.drops = /^\/index\.html/
  for (const reply of held) reply.destroy()
  await expect.poll(() => line(page).innerText()).toMatch(/1 of 1 downloaded.*cannot start offline/)

  Object.assign(link, { drops: /^$/, intercept: undefined })
  await page.evaluate(() => dispatchEvent(new Event('online')))
  await page.getByText('1 of 1 saved').waitFor()
  await expectOfflineStart(page)
})

function answerAsPortal(_, reply) {
  reply
    .writeHead(200, { 'content-type': 'text/html', 'cache-control': 'no-store' })
    .end('<h1>Sign in to this network</h1>')
  return true
}

test.each([
  ['the page', /^\/index\.html/],
  ['another file', /^\/assets\/.*\.png/],
])("a proxy's own page is not kept as %s while the worker installs", async (_, path) => {
  link.intercept = (asked, reply) => path.test(asked.url) && answerAsPortal(asked, reply)
  const page = await open('/', { installs: true })
  await line(page).getByText('cannot start offline').waitFor()
  link.intercept = undefined
  await page.reload()
  await page.getByText('1 of 1 saved').waitFor()
  await expectOfflineStart(page)
})

test("a proxy's own page is not taken for a new release", async () => {
  const page = await open('/', { installs: true })
  await workerIsInCharge(page)
  Object.assign(link, { rewrite: asNewRelease, drops: /^\/index\.html/, paths: [] })
  await page.reload()
  await expect.poll(() => link.paths.some((path) => path.startsWith('/index.html'))).toBe(true)
  link.intercept = answerAsPortal
  await page.reload()
  await tile(page, 'asas').waitFor()
})

test.each([
  ['every file', ''],
  ['its script', '.js'],
])("after the worker's cache has lost %s, one launch online restores it", async (_, ending) => {
  const page = await open('/', { installs: true })
  await page.getByText('1 of 1 saved').waitFor()
  await workerIsInCharge(page)
  await page.evaluate(async (ending) => {
    for (const name of await caches.keys()) {
      const cache = await caches.open(name)
      for (const file of await cache.keys()) if (file.url.endsWith(ending)) await cache.delete(file)
    }
  }, ending)
  await page.reload()
  await page.getByText('1 of 1 saved').waitFor()
  await expectOfflineStart(page)
})

test('with no worker, an open page needs none of the scripts that a release takes away', async () => {
  const page = await open('/')
  await tile(page, 'asas').waitFor()
  link.drops = /\.js$/
  await tile(page, 'asas').click()
  await page.getByTestId('action-export').click()
  const download = page.waitForEvent('download')
  await page.getByTestId('export-run').click()
  expect((await download).suggestedFilename()).toMatch(/ASAS/)
  Object.assign(link, { drops: /^$/, rewrite: asNewRelease })
  await page.goto('/')
  expect(await releaseOf(page)).toBe('new')
  await tile(page, 'asas').waitFor()
})
