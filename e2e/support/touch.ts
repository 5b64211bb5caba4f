// Real touches, through the browser's input pipeline.
import type { Point } from '@chart-viewer/core'
import type { Locator, Page } from 'playwright-core'

export interface Fingers {
  down: (...points: Point[]) => Promise<void>
  /** Moves every finger that is down, a frame at a time. */
  moveTo: (points: Point[], steps?: number) => Promise<void>
  up: () => Promise<void>
}

export async function centreOf(locator: Locator): Promise<Point> {
  await locator.waitFor()
  const box = await locator.boundingBox()
  if (!box) throw new Error(`${String(locator)} is not on screen`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

export async function fingersOn(page: Page): Promise<Fingers> {
  const session = await page.context().newCDPSession(page)
  let held: Point[] = []
  async function send(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    held = points
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: points.map((point, id) => ({ ...point, id })) })
  }
  return {
    down: (...points) => send('touchStart', points),
    async moveTo(points, steps = 12) {
      const from = held
      for (let step = 1; step <= steps; step++) {
        const between = (start: number, end: number): number => start + ((end - start) * step) / steps
        await send(
          'touchMove',
          points.map(({ x, y }, index) => ({ x: between(from[index]?.x ?? x, x), y: between(from[index]?.y ?? y, y) })),
        )
      }
    },
    up: () => send('touchEnd', []),
  }
}

/** Taps that carry their own times, `gap` ms apart, however long the page takes over each. */
export async function tapper(
  page: Page,
  pointer: 'finger' | 'mouse',
  gap = 150,
): Promise<(point: Point) => Promise<void>> {
  const session = await page.context().newCDPSession(page)
  let timestamp = Date.now() / 1000
  let clickCount = 0
  return async (point) => {
    if (pointer === 'mouse') {
      clickCount++
      for (const type of ['mousePressed', 'mouseReleased'] as const)
        await session.send('Input.dispatchMouseEvent', { type, ...point, button: 'left', clickCount })
      return
    }
    await session.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [point], timestamp })
    await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [], timestamp: timestamp + 0.04 })
    timestamp += gap / 1000
  }
}
