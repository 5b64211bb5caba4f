import { expect, test } from 'vitest'

import { seriousFaults } from '../support/axe'
import { setOffline } from '../support/browser'
import { browserSuite } from '../support/suite'
import { draw, openAnnotate } from './steps'

const { open } = browserSuite()

const WINDOWS = [
  { width: 320, height: 568 },
  { width: 360, height: 640 },
  { width: 390, height: 844 },
  { width: 844, height: 390 },
]

test.each(['en', 'ja'] as const)(
  'the chart has at least 55 per cent of the height, and its controls are in view: %s',
  async (language) => {
    const page = await open('/compare/asas', { language })
    async function measure(name, paneCount, ...controls) {
      const panes = page.getByTestId('zoom-pane').locator('visible=true')
      await expect.poll(() => panes.count()).toBe(paneCount)
      for (const window of WINDOWS) {
        await page.setViewportSize(window)
        async function faults() {
          const boxes = await Promise.all((await panes.all()).map((pane) => pane.boundingBox()))
          const rows = new Map(boxes.map(({ y, height }) => [y, Math.min(height, window.height - y)]))
          const share = [...rows.values()].reduce((sum, height) => sum + height) / window.height
          const hidden = []
          for (const id of controls) {
            const isOnTop = await page
              .getByTestId(id)
              .locator('visible=true')
              .evaluate((control) => {
                const { x, width, bottom } = control.getBoundingClientRect()
                return control.contains(document.elementFromPoint(x + width / 2, bottom - 6))
              })
            if (!isOnTop) hidden.push(id)
          }
          return share < 0.549 ? [`only ${share}`, ...hidden] : hidden
        }
        await expect.poll(faults, { message: `${name} at ${window.width}` }).toEqual([])
      }
      expect(await seriousFaults(page)).toEqual([])
    }

    await measure('compare', 2, 'compare-mode', 'trial-remark')
    await page.goto('/overlay?chart=fsas48')
    await page.getByTestId('alignment-assumed').waitFor({ state: 'attached' })
    await measure('overlay', 1, 'overlay-opacity', 'overlay-swap', 'trial-remark', 'alignment-assumed')
    await openAnnotate(page)
    await draw(page, [0.2, 0.4], [0.7, 0.6])
    await measure('annotate', 1, 'ink-color-red', 'ink-width-4', 'ink-save')
    await page.getByTestId('ink-save').click()
    await page.getByTestId('report-note').fill('前線 front '.repeat(100))
    await page.getByTestId('report-save').click()
    await page.getByTestId('toast-action').click()
    await page.getByTestId('report-image').waitFor()
    await measure('report', 1, 'report-edit', 'report-delete')
  },
)

/** How many points of an element's height can be seen. */
const heightInView = (locator) =>
  locator.evaluate(
    (element) =>
      new Promise((resolve) =>
        new IntersectionObserver(([entry]) => resolve(Math.round(entry.intersectionRect.height))).observe(element),
      ),
  )
const isInView = async (locator) => (await heightInView(locator)) >= Math.floor((await locator.boundingBox()).height)

test.each(['en', 'ja'] as const)(
  'on the smallest phone Overlay shows both times and its slider: %s',
  async (language) => {
    const page = await open('/overlay?chart=fsas48', { language, pro: true })
    await page.getByTestId('scene-layer').waitFor()
    async function check() {
      for (const window of [WINDOWS[0], { width: 568, height: 320 }]) {
        await page.setViewportSize(window)
        const parts = [...(await page.getByTestId(/^chart-(time|valid)$/).all()), page.getByTestId('overlay-opacity')]
        await expect.poll(() => Promise.all(parts.map(isInView))).toEqual(parts.map(() => true))
      }
    }
    await check()
    await page.goto('/overlay?chart=asas&time=2026-01-20T18:00:00.000Z')
    await page.getByTestId('scene-layer').waitFor()
    await check()
    await setOffline(page, true)
    await page.reload()
    await page.getByTestId('chart-cached').first().waitFor({ state: 'attached' })
    await check()
  },
)

test.each([
  ['en', 'Cold front passing the Kanto plain with a deepening low east'],
  ['ja', '寒冷前線'.repeat(15)],
] as const)(
  'under a long title, a small phone shows four lines of the note, and the export’s result: %s',
  async (language, title) => {
    const page = await open('/chart/asas', { language, viewport: WINDOWS[1] })
    await openAnnotate(page)
    await page.getByTestId('ink-save').click()
    await page.getByTestId('report-title').fill(title)
    await page.getByTestId('report-note').fill('前線 front '.repeat(100))
    await page.getByTestId('report-save').click()
    await page.getByTestId('toast-action').click()
    const note = page.getByTestId('report-note-text')
    await expect.poll(() => heightInView(note)).toBeGreaterThanOrEqual(80)
    await note.hover()
    await page.mouse.wheel(0, 200)
    await page.getByTestId('report-export-pdf').click()
    await expect.poll(() => isInView(page.getByTestId('export-result')), { timeout: 45_000 }).toBe(true)
  },
)
