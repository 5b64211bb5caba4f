import { CHARTS, panelInView, placedPanels } from '@chart-viewer/core'
import * as fc from 'fast-check'

import { boxInView, tileBoxOf, viewOfPanel } from '@/lib/viewer/viewBoxes'
import { held, stageFor } from '@/lib/viewer/zoomMath'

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
