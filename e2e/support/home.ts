// Home's tiles as they lie on screen.
import type { Page } from 'playwright-core'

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
