// Home's tiles as they lie on screen.
import { splitPinKey, type SetPlace } from '@chart-viewer/core'
import type { Locator, Page } from 'playwright-core'

export const tile = (page: Page, id: string): Locator => page.getByTestId(`pin-tile-${id}`)

/** The pinned charts' ids in reading order, by position and not by the document's order. */
export const tileOrder = (page: Page): Promise<string[]> =>
  page.getByTestId(/^pin-tile-/).evaluateAll((tiles) =>
    tiles
      .map((tile) => ({ id: tile.dataset.testid?.replace('pin-tile-', '') ?? '', box: tile.getBoundingClientRect() }))
      .sort((a, b) => (Math.abs(a.box.top - b.box.top) > 40 ? a.box.top - b.box.top : a.box.left - b.box.left))
      .map(({ id }) => id),
  )

export const picturesLoaded = async (page: Page, count: number): Promise<void> =>
  void (await page.waitForFunction(
    (wanted) =>
      [...document.querySelectorAll<HTMLImageElement>('[data-testid^=pin-tile-] img')].filter(
        (image) => image.naturalWidth > 0,
      ).length >= wanted,
    count,
    { timeout: 150_000 },
  ))

/** Every tile is drawn, and can be lifted: the grid places them itself only once it has measured them. */
export const gridReady = async (page: Page, count: number): Promise<void> =>
  void (await page.waitForFunction((wanted) => {
    const tiles = [...document.querySelectorAll('[data-testid^=pin-tile-]')]
    return tiles.length === wanted && tiles.every((tile) => tile.closest('[style*="position: absolute"]'))
  }, count))

/** Of the first set. */
export const storedOrder = (page: Page): Promise<string[]> =>
  page.evaluate(() => {
    const { v, data } = JSON.parse(localStorage.getItem('wcv/pins') ?? '')
    return (v === 1 ? data : data[0].pins).map((pin: { chartDefId: string }) => pin.chartDefId)
  })

/** Stores sets of pins' keys by name, from any page of the app. They show at its next launch. */
export async function writeSets(page: Page, sets: Record<string, string[]>, place?: SetPlace): Promise<void> {
  const createdAt = new Date(0).toISOString()
  const data = Object.entries(sets).map(([name, keys]) => ({
    id: name,
    name,
    place,
    pins: keys
      .map(splitPinKey)
      .map(({ chartId, level }, order) => ({ id: `${name}-${order}`, chartDefId: chartId, level, order, createdAt })),
  }))
  await page.evaluate((text) => localStorage.setItem('wcv/pins', text), JSON.stringify({ v: 3, data }))
}

/** The same, and opens Home on them. */
export async function storeSets(page: Page, sets: Record<string, string[]>, place?: SetPlace): Promise<void> {
  await writeSets(page, sets, place)
  await page.goto('/')
}
