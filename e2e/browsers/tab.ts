// The little that the tests ask of a browser's tab, and a user's steps in those terms.
import type { Point } from '@chart-viewer/core'
import { vi } from 'vitest'

export interface Tab {
  goto: (address: string) => Promise<unknown>
  /** Runs a function in the page. Its argument and result pass as JSON. */
  run: <Result, Argument>(script: (argument: Argument) => Result, argument?: Argument) => Promise<Awaited<Result>>
  /** Presses the mouse at the first point, and lets go at the last. */
  drag: (points: Point[]) => Promise<unknown>
}

export const WINDOW = { width: 520, height: 900 }

/** The interval is longer than a double tap, whose second half the app would ignore. */
export const PATIENCE = { timeout: 120_000, interval: 400 }

/** Sends one WebDriver command, by the end of its address in the standard. */
export type Send = <Result>(name: 'url' | 'execute/sync' | 'actions', body: object) => Promise<Result>

export const tabOver = (send: Send): Tab => ({
  goto: (url) => send('url', { url }),
  run: (script, argument) =>
    send('execute/sync', { script: `return (${script})(...arguments)`, args: [argument ?? null] }),
  drag(points) {
    const [first, ...rest] = points.map((point) => ({ type: 'pointerMove', ...point }))
    const actions = [first, { type: 'pointerDown', button: 0 }, ...rest, { type: 'pointerUp', button: 0 }]
    return send('actions', { actions: [{ type: 'pointer', id: 'mouse', actions }] })
  },
})

interface Found {
  text: string
  box: { x: number; y: number; width: number; height: number }
}

/** Screens that are behind others stay in the page, so only an element that a click would reach counts. */
function findOnTop(testId: string): Found | null {
  const selector = testId.endsWith('*') ? `[data-testid^="${testId.slice(0, -1)}"]` : `[data-testid="${testId}"]`
  for (const element of document.querySelectorAll<HTMLElement>(selector)) {
    const { x, y, width, height } = element.getBoundingClientRect()
    const isOnTop = element.contains(document.elementFromPoint(x + width / 2, y + height / 2))
    if (isOnTop && element.ariaDisabled !== 'true') return { text: element.innerText, box: { x, y, width, height } }
  }
  return null
}

/** Waits until the element is on top and has stopped moving. An id may end in `*`. */
export function find(tab: Tab, testId: string): Promise<Found> {
  let before = ''
  async function look(): Promise<Found> {
    const found = await tab.run(findOnTop, testId)
    const isStill = JSON.stringify(found?.box) === before
    before = JSON.stringify(found?.box)
    if (found && isStill) return found
    throw new Error(`${testId} is not on screen, which reads: ${await tab.run(() => document.body.innerText)}`)
  }
  return vi.waitFor(look, PATIENCE)
}

/** Drags through points that are fractions of an element. */
export async function dragOver(tab: Tab, testId: string, ...points: [x: number, y: number][]): Promise<void> {
  const { box } = await find(tab, testId)
  await tab.drag(
    points.map(([x, y]) => ({ x: Math.round(box.x + x * box.width), y: Math.round(box.y + y * box.height) })),
  )
}

export const click = (tab: Tab, testId: string): Promise<void> => dragOver(tab, testId, [0.5, 0.5])
