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

/** A flick and a tap that carry their own times, so that each is as quick on any machine. */
export async function hurriedFinger(
  page: Page,
): Promise<{ flick: (from: Point, across: number) => Promise<void>; tap: (point: Point) => Promise<void> }> {
  const session = await page.context().newCDPSession(page)
  let timestamp = Date.now() / 1000
  async function touch(...path: Point[]): Promise<void> {
    for (const [index, point] of [...path, undefined].entries()) {
      const type = !point ? 'touchEnd' : index === 0 ? 'touchStart' : 'touchMove'
      timestamp += 0.01
      await session.send('Input.dispatchTouchEvent', { type, touchPoints: point ? [point] : [], timestamp })
    }
  }
  return {
    flick: ({ x, y }, across) => touch(...Array.from({ length: 9 }, (_, step) => ({ x: x + (across * step) / 8, y }))),
    tap: (point) => touch(point),
  }
}
