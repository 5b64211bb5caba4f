import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { browserSuite } from '../support/suite'

const suite = browserSuite()

test("the device's coordinates are in no request, no log and no storage", async () => {
  const page = await suite.open('/', { pins: ['asas'] })
  const context = page.context()
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: 35.814321, longitude: 139.924321 })
  const seen: string[] = []
  page.on('request', (request) => seen.push(JSON.stringify([request.url(), request.headers(), request.postData()])))
  page.on('console', (message) => seen.push(message.text()))

  // A failure first, since that is what a server logs.
  suite.stack().agency.setFault('/forecast/', 'html')
  await page.getByTestId('weather-card').click()
  await page.getByText('Not available just now').waitFor()
  suite.stack().agency.setFault('/forecast/', null)
  await page.getByRole('heading', { name: 'Tokyo' }).waitFor()
  expect(await page.getByTestId('weather-summary').innerText()).toMatch(/Observed 21 Jan 0[67]:\d0 UTC.*Demo data/s)
  expect(await seriousFaults(page)).toEqual([])

  await expect.poll(() => page.evaluate(() => localStorage.getItem('wcv-queries'))).not.toBeNull()
  const stored = JSON.stringify(await context.storageState({ indexedDB: true }))
  const onServer = suite.stack().server.output() + JSON.stringify(suite.stack().agency.requests)
  expect(seen.join()).toContain('/api/weather/summary?lat=35.69&lon=139.75"')
  expect(seen.join() + stored + onServer).not.toMatch(/\b(35\.8[01]?|139\.92?)(\b|4321)/)
  expect(stored + onServer).not.toMatch(/lat=|139\.75|temperatureC/)
})

test('with permission denied, no location is read, and the explanation and a Settings link are shown', async () => {
  const page = await suite.open('/')
  await page.context().grantPermissions([])
  await page.evaluate(() => {
    navigator.geolocation.getCurrentPosition = () => void (document.body.dataset.wasRead = 'yes')
  })
  await page.getByTestId('weather-card').click()
  await page.getByText('needs your approximate location').waitFor()
  expect(await seriousFaults(page)).toEqual([])
  await page.getByTestId('weather-settings').click()
  await page.getByText('open the site settings').waitFor()
  expect(await page.evaluate(() => document.body.dataset.wasRead)).toBeUndefined()
})

test('each opening takes a new position, and "Japan only" has Retry', async () => {
  const page = await suite.open('/')
  const context = page.context()
  await context.grantPermissions(['geolocation'])
  await context.setGeolocation({ latitude: 35.7, longitude: 139.8 })
  await page.getByTestId('weather-card').click()
  await page.getByRole('heading', { name: 'Tokyo' }).waitFor()
  await page.goBack()

  await context.setGeolocation({ latitude: 51.5, longitude: -0.1 })
  await page.getByTestId('weather-card').click()
  await page.getByText('The summary covers Japan only').waitFor()
  await context.setGeolocation({ latitude: 43.06, longitude: 141.35 })
  await page.getByTestId('weather-retry').click()
  await page.getByRole('heading', { name: 'Sapporo' }).waitFor()
})
