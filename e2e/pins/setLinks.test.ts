// A set goes from one browser to another, and the sets' dialog stands up to a hurried finger.
import jsQR from 'jsqr'
import sharp from 'sharp'
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { storeSets } from '../support/home'
import { browserSuite } from '../support/suite'
import { centreOf } from '../support/touch'

const { open } = browserSuite()
const SMALL = { width: 360, height: 740 }
const TWENTY = `asas aupq78 aupq78@700 aupq35 aupq35@300 axfe578 axfe578@850 fxfe502 fxfe502@500 fxfe504 fxfe5782
  fxfe5782@500 fxjp854 fsas24 fsas48 fbjp fbsn39 qmcd98-rjss commentary-short radar`.split(/\s+/)
const SENDAI = { latitude: 38.14, longitude: 140.92, spanKm: 2400, locationId: 'rjss' }
const VIEWS = Object.fromEntries(
  TWENTY.map((key, index) => [
    key,
    {
      page: { width: 1.4147, height: 1 },
      box: { left: (1013 + 71 * index) / 1e4, top: 0.2, right: (6007 + 37 * index) / 1e4, bottom: 0.7 },
    },
  ]),
)

const storedSets = (page) =>
  page.evaluate(() => {
    const read = (key) => JSON.parse(localStorage.getItem(`wcv/${key}`)).data
    const sets = read('pins').map(({ name, place, pins }) => ({
      name,
      place,
      pins: pins.map(({ chartDefId, level }) => [chartDefId, level]),
    }))
    return { sets, views: read('tile-views') }
  })

test('a set of 20 with levels, a place and views arrives equal by its link, and by its QR code', async () => {
  const sender = await open('/settings', {
    pro: true,
    viewport: SMALL,
    pixelRatio: 2,
    values: { saving: 'off', 'tile-views': VIEWS },
  })
  await storeSets(sender, { '実技 & <i>': TWENTY }, SENDAI)
  await sender.getByTestId('pins-arrange').tap()
  await sender.getByTestId('set-share-0').tap()
  const link = await sender.getByTestId('set-link').textContent()
  await expect.poll(() => seriousFaults(sender)).toEqual([])
  const { data, info } = await sharp(await sender.screenshot())
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true })
  const scanned = jsQR(new Uint8ClampedArray(data), info.width, info.height).data
  expect(scanned).toBe(link)
  const sent = await storedSets(sender)
  await sender.context().close()

  for (const address of [`${link}).?utm_source=chat`, scanned]) {
    const receiver = await open('/settings', { pro: true, values: { saving: 'off' } })
    const requested = []
    receiver.on('request', (request) => requested.push(request.url().split('#')[0]))
    await receiver.goto(address)
    await receiver.getByTestId('set-import').waitFor()
    expect(await seriousFaults(receiver)).toEqual([])
    await receiver.getByTestId('set-import').tap()
    await receiver.getByTestId('pin-tile-asas').waitFor()
    await expect.poll(() => storedSets(receiver)).toEqual(sent)
    expect(requested.filter((url) => url.includes(link.slice(-20)))).toEqual([])
    await receiver.context().close()
  }
})

test('two taps on a set’s bin, 0.6 s apart, ask one question and delete nothing', async () => {
  const page = await open('/settings', { pro: true, viewport: SMALL, values: { saving: 'off', 'tile-views': {} } })
  await storeSets(page, { One: ['asas'], Two: ['spas'], Three: ['fsas24'] })
  await page.getByTestId('pins-arrange').tap()
  const { x, y } = await centreOf(page.getByTestId('set-delete-1'))
  await page.getByTestId('set-delete-1').tap()
  await page.waitForTimeout(600)
  await page.touchscreen.tap(x, y)
  await page.waitForTimeout(600)
  expect([await page.getByTestId('set-delete-question').count(), (await storedSets(page)).sets.length]).toEqual([1, 3])
  await page.getByTestId('confirm-yes').tap()
  await expect.poll(async () => (await storedSets(page)).sets.map(({ name }) => name)).toEqual(['One', 'Three'])
})
