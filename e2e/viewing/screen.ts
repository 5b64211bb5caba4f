// What the viewing screens show, as a browser lays it out.
import type { Point } from '@chart-viewer/core'
import type { Locator, Page } from 'playwright-core'

import type { Fingers } from '../support/touch'

export interface Rect extends Point {
  width: number
  height: number
}

/** Waits until this many full pictures, and no thumbnail, are drawn on the screen in front. */
export async function chartsShown(page: Page, count = 1): Promise<void> {
  await page.waitForFunction((wanted) => {
    const images = [...document.querySelectorAll<HTMLImageElement>('[data-testid="chart-image"] img')].filter(
      (image) => image.offsetParent,
    )
    return images.length === wanted && images.every((image) => image.complete && image.naturalWidth >= 600)
  }, count)
  // A sheet has loaded well before it has been decoded and painted.
  await page.evaluate(async () => {
    await Promise.allSettled([...document.images].map((image) => image.decode()))
    for (let frame = 0; frame < 2; frame++) await new Promise(requestAnimationFrame)
  })
}

/** Where an element is drawn, once what is under way has been painted. */
export const rectOf = (locator: Locator): Promise<Rect> =>
  locator.evaluate(async (element) => {
    for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame)
    const { x, y, width, height } = element.getBoundingClientRect()
    return { x, y, width, height }
  })

/** Two fingers, level with each other. */
export const around = ({ x, y }: Point, reach: number): Point[] => [
  { x: x - reach, y },
  { x: x + reach, y },
]

export async function pinch(fingers: Fingers, at: Point, factor: number): Promise<void> {
  await fingers.down(...around(at, 25))
  await fingers.moveTo(around(at, 25 * factor))
  await fingers.up()
}

export async function drag(fingers: Fingers, from: Point, by: Point): Promise<void> {
  await fingers.down(from)
  await fingers.moveTo([{ x: from.x + by.x, y: from.y + by.y }])
  await fingers.up()
}
