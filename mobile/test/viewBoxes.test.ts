import { CHARTS, findChart, panelInView, placedPanels } from '@chart-viewer/core'
import * as fc from 'fast-check'

import { boxInView, tileBoxOf, viewOfPanel } from '@/lib/viewer/viewBoxes'
import { held, isSwipe, stageFor, WHOLE_VIEW } from '@/lib/viewer/zoomMath'

const SEEDED = { seed: 15, numRuns: 500 }
const panes = fc.record({ width: fc.integer({ min: 300, max: 1400 }), height: fc.integer({ min: 250, max: 1100 }) })
const laidOut = CHARTS.filter(({ layout, panels }) => layout && panels.length > 1)
const fraction = fc.double({ min: 0, max: 1, noNaN: true })

test('in a pane of any shape, a panel’s chip shows that panel and fills most of the pane with it', () => {
  fc.assert(
    fc.property(fc.constantFrom(...laidOut), panes, (chart, pane) => {
      const stage = stageFor(pane, chart.layout.page)
      for (const panel of placedPanels(chart, stage.fitted)) {
        const view = viewOfPanel(panel, stage)
        const seen = boxInView(view, stage)
        const across = Math.min(seen.right, panel.box.right) - Math.max(seen.left, panel.box.left)
        const down = Math.min(seen.bottom, panel.box.bottom) - Math.max(seen.top, panel.box.top)
        const drawn = across * down * stage.fitted.width * stage.fitted.height * view.scale ** 2
        if (view.scale === stage.maxScale) continue
        expect(drawn / (pane.width * pane.height)).toBeGreaterThan(0.8)
        expect(panelInView(chart, stage.fitted, seen)?.id).toBe(panel.id)
      }
    }),
    SEEDED,
  )
})

test('a tile’s box is 4:3, and lies inside what was in view', () => {
  const views = fc.record({ scale: fc.double({ min: 1.1, max: 6, noNaN: true }), x: fraction, y: fraction })
  fc.assert(
    fc.property(fc.constantFrom(...laidOut), panes, views, ({ layout: { page } }, pane, view) => {
      const stage = stageFor(pane, page)
      const seen = boxInView(held(view, stage), stage)
      const box = tileBoxOf(view, stage)
      expect(((box.right - box.left) * page.width) / ((box.bottom - box.top) * page.height)).toBeCloseTo(4 / 3)
      const margins = [box.left - seen.left, box.top - seen.top, seen.right - box.right, seen.bottom - box.bottom]
      expect(Math.min(...margins)).toBeCloseTo(0)
    }),
    SEEDED,
  )
})

test('a table or a section opens with its top left corner, where its axes and period are, in view', () => {
  const tables = ['fxjp106', 'axjp140', 'qmcd98-rjss', 'ashfall-sakurajima'].map(findChart)
  fc.assert(
    fc.property(fc.constantFrom(...tables), panes, (chart, pane) => {
      const stage = stageFor(pane, chart.layout.page)
      for (const panel of placedPanels(chart, stage.fitted)) {
        const { left, top } = boxInView(viewOfPanel(panel, stage), stage)
        expect(Math.max(left - panel.box.left, top - panel.box.top)).toBeLessThan(1e-6)
      }
    }),
    SEEDED,
  )
})

test.each([
  ['a whole sheet', WHOLE_VIEW, { x: -80, y: 0 }, 200, true],
  ['a slanting drag', WHOLE_VIEW, { x: -80, y: 60 }, 200, false],
  ['a pan of a zoomed sheet', { scale: 3, x: 0.5, y: 0.5 }, { x: -250, y: 0 }, 600, false],
  ['a short flick of it', { scale: 3, x: 0.5, y: 0.5 }, { x: -100, y: 0 }, -2500, false],
  ['a fling across it', { scale: 3, x: 0.5, y: 0.5 }, { x: -250, y: 0 }, -2500, true],
  ['a drag past its edge', { scale: 3, x: 1, y: 0.5 }, { x: -80, y: 0 }, 200, true],
  ['a drag back from its edge', { scale: 3, x: 1, y: 0.5 }, { x: 80, y: 0 }, 200, false],
])('whether %s steps to the next pin', (_, view, travel, speed, expected) => {
  const stage = stageFor({ width: 390, height: 600 }, findChart('asas').layout.page)
  expect(isSwipe(view, stage, travel, speed)).toBe(expected)
})
