// What Home fits on a screen, and whether all of it can be read.
import { CATALOGUE } from '@chart-viewer/core'
import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { PHONE, TABLET } from '../support/browser'
import { gridReady, picturesLoaded, storeSets } from '../support/home'
import { browserSuite } from '../support/suite'

const { open } = browserSuite()
const TWELVE = 'asas aupq35 aupq78 axfe578 fxfe502 fxfe5782 fxjp854 fsas24 fsas48 spas awjp fwjp'.split(' ')
const valuesOf = (isCompact) => ({ saving: 'off', home: { setId: 'first', isCompact } })

const wholeTiles = (page) =>
  page.getByTestId('home-scroll').evaluate((view) => {
    const { bottom } = view.getBoundingClientRect()
    return [...view.querySelectorAll('[data-testid^=pin-tile-]')].filter(
      (one) => one.getBoundingClientRect().bottom <= bottom,
    ).length
  })

test.each([
  [6, PHONE, false, 'en'],
  [6, PHONE, false, 'ja'],
  [12, PHONE, true, 'en'],
  [12, PHONE, true, 'ja'],
  [10, TABLET, false, 'en'],
])(
  '%i whole tiles are in view under the tabs at %j, compact %s, in %s',
  async (count, viewport, isCompact, language) => {
    const page = await open('/settings', { pro: true, viewport, language, values: valuesOf(isCompact) })
    await storeSets(page, { 実技: TWELVE, 出港前: ['asas'], '調布→仙台': [] })
    await picturesLoaded(page, count)
    await expect.poll(() => wholeTiles(page)).toBeGreaterThanOrEqual(count)
  },
)

test.each([
  ['en', false],
  ['ja', false],
  ['en', true],
])('no name is cut off at 360 px in %s, compact %s', async (language, isCompact) => {
  const length = ({ shortNames, code }) => shortNames[language].length + (code ?? '').length
  const pins = CATALOGUE.toSorted((a, b) => length(b) - length(a))
    .slice(0, 6)
    .map(({ id }) => id)
  const viewport = { width: 360, height: 740 }
  const page = await open('/', { pro: true, pins, language, viewport, values: valuesOf(isCompact) })
  await gridReady(page, 6)
  const cutOff = () =>
    page.getByTestId(/^pin-tile-/).evaluateAll((tiles) =>
      tiles.flatMap((tile) => {
        const frame = tile.getBoundingClientRect()
        return [...tile.querySelectorAll('[dir=auto]')]
          .filter((text) => {
            const { right, bottom } = text.getBoundingClientRect()
            return text.scrollWidth > text.clientWidth + 1 || right > frame.right + 1 || bottom > frame.bottom + 1
          })
          .map((text) => text.textContent)
      }),
    )
  expect(await cutOff()).toEqual([])
  await page.addStyleTag({ content: '[data-testid^=pin-tile-] [dir=auto]:not([aria-hidden]) { zoom: 1.3 }' })
  expect(await cutOff()).toEqual([])
})

test("a new user's weather card is in view, and edit mode leaves most of a low window to the tiles", async () => {
  const fresh = await open('/', { viewport: { width: 360, height: 640 } })
  const card = await fresh.getByTestId('weather-card').boundingBox()
  expect(card.y + card.height).toBeLessThan(590)

  const page = await open('/', { pins: ['asas', 'spas'], viewport: { width: 844, height: 390 } })
  await page.getByTestId('pins-edit').click()
  await page.getByTestId('edit-bar').waitFor()
  expect((await page.getByTestId('home-scroll').boundingBox()).height).toBeGreaterThan(0.7 * 390)
})

test('the tabs, the dialogs and the strip are accessible', async () => {
  const page = await open('/settings', { pro: true, values: valuesOf(false) })
  await storeSets(page, { Exam: ['asas', 'aupq35'], Sea: ['fwjp'] })
  await gridReady(page, 2)
  for (const steps of [
    ['pins-arrange', 'set-new', 'set-name-save'],
    ['starter-air'],
    ['sheet-close', 'sheet-close', 'pins-edit', 'pin-tile-asas', 'pins-send'],
    ['sheet-close', 'pins-done', 'pin-tile-asas', 'pin-next'],
  ]) {
    for (const id of steps) await page.getByTestId(id).click()
    // A dialog that is still fading in has less contrast.
    await expect.poll(() => seriousFaults(page)).toEqual([])
  }
})
