// The web app as an installed one: it paints at once, starts with no network, and follows a new release.
import { once } from 'node:events'
import { createServer, request } from 'node:http'

import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest'

import { browserSuite } from '../support/suite'

const suite = browserSuite()

// A worker's own requests pass neither Playwright's routes nor its offline mode, so the link is a proxy on loopback.
const link = { origin: '', isDown: false, release: 'old', holds: /^$/, paths: [] }
const proxy = createServer((incoming, outgoing) => {
  link.paths.push(incoming.url)
  if (link.isDown || link.holds.test(incoming.url)) return outgoing.destroy()
  const headers = { ...incoming.headers, 'accept-encoding': 'identity', 'if-none-match': '' }
  const passed = request(suite.stack().url + incoming.url, { method: incoming.method, headers }, async (reply) => {
    let body = Buffer.concat(await reply.toArray())
    // A release differs in its page, and so in its worker's list.
    if (incoming.url === '/sw.js') body = Buffer.from(String(body).replace(/revision:"/, `$&${link.release}`))
    else if (reply.headers['content-type']?.startsWith('text/html'))
      body = Buffer.from(String(body).replace('<body>', `<body data-release="${link.release}">`))
    outgoing.writeHead(reply.statusCode, { ...reply.headers, 'content-length': body.length, 'transfer-encoding': [] })
    outgoing.end(body)
  })
  incoming.pipe(passed.on('error', () => outgoing.destroy()))
})
beforeAll(async () => {
  await once(proxy.listen(0, '127.0.0.1'), 'listening')
  link.origin = `http://127.0.0.1:${proxy.address().port}`
})
beforeEach(() => void Object.assign(link, { isDown: false, release: 'old', holds: /^$/, paths: [] }))
afterAll(() => void proxy.close())

const open = (path, device) => suite.open(path, { pro: true, pins: ['asas'], ...device }, link.origin)
const releaseOf = (page) => page.locator('body').getAttribute('data-release')
const workerIsInCharge = (page) => page.waitForFunction(() => navigator.serviceWorker.controller)

async function forgetHttpCache(page) {
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache')
}

test('the page paints before its code arrives, and names a manifest with its icons', async () => {
  link.holds = /\.js$/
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
])('the second launch after a release is the new app, when the new one %s', async (_, holds) => {
  const page = await open('/', { installs: true })
  await workerIsInCharge(page)
  Object.assign(link, { release: 'new', holds, paths: [] })
  await page.reload()
  expect(await releaseOf(page)).toBe('old')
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
  Object.assign(link, { release: 'new', paths: [] })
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
