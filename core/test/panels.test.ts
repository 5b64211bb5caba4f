import { describe, expect, test } from 'vitest'

import {
  CHARTS,
  findChart,
  matchingPanel,
  neighboursOf,
  panelInView,
  placedPanels,
  project,
  stepsOf,
  tilePanel,
} from '../src'

const laidOut = CHARTS.filter(({ layout }) => layout)
const holds = (outer, inner) =>
  outer.left <= inner.left && outer.top <= inner.top && outer.right >= inner.right && outer.bottom >= inner.bottom
const chips = (id) => findChart(id).panels.map(({ label }) => label.en)
const PAGE = { left: 0, top: 0, right: 1, bottom: 1 }

describe('panels', () => {
  test.each([
    ['aupq35', ['300', '500']],
    ['aupq78', ['700', '850']],
    ['fxfe502', ['500 T=12', '500 T=24', 'Surface T=12', 'Surface T=24']],
    ['fxjp854', ['T=12', 'T=24', 'T=36', 'T=48']],
    ['fxjp106', ['T=6', 'T=12']],
    ['lsigp-204', ['T=2', 'T=3', 'T=4', 'T=5', 'T=6', 'T=7', 'T=8', 'T=9']],
    ['axjp140', ['140°E', '130°E']],
  ])('%s has them in the order of its sheet', (id, labels) => expect(chips(id)).toEqual(labels))

  test('every chart has one or more, each with an id and chip of its own', () => {
    for (const { id, panels, mainPanel } of CHARTS) {
      expect(panels, id).toContain(mainPanel)
      for (const key of [({ id }) => id, ({ label }) => label.en, ({ label }) => label.ja])
        expect(new Set(panels.map(key)).size, id).toBe(panels.length)
    }
  })

  test('boxes lie on the page and apart, and each holds a 4:3 tile', () => {
    for (const chart of laidOut) {
      const { page } = chart.layout
      const panels = placedPanels(chart, page)
      expect(panels, chart.id).toHaveLength(chart.panels.length)
      for (const panel of panels) {
        const { left, top, right, bottom } = panel.tileBox
        expect(holds(PAGE, panel.box) && holds(panel.box, panel.tileBox), chart.id).toBe(true)
        expect(((right - left) * page.width) / ((bottom - top) * page.height), chart.id).toBeCloseTo(4 / 3, 2)
        expect(panelInView(chart, page, panel.box), chart.id).toBe(panel)
      }
    }
  })

  test('a tile holds Sapporo, Tokyo and Naha on every framed map of the whole country', () => {
    for (const { id, frame, tileBox } of CHARTS.flatMap(({ panels, place }) =>
      panels.filter(({ frame }) => frame && !place),
    )) {
      for (const [latitude, longitude] of [
        [43.1, 141.3],
        [35.7, 139.7],
        [26.2, 127.7],
      ]) {
        const point = project(frame, { latitude, longitude })
        const [x, y] = [point.x / frame.page.width, point.y / frame.page.height]
        expect(holds(tileBox, { left: x, right: x, top: y, bottom: y }), id).toBe(true)
      }
    }
  })

  test('a picture of other proportions, or a chart with no evidence, gets no boxes', () => {
    expect(tilePanel(findChart('asas'), { width: 1655, height: 1170 })?.id).toBe('surface')
    expect(tilePanel(findChart('asas'), { width: 600, height: 512 })).toBeNull()
    expect(placedPanels(findChart('qmcd98-rjfk'), { width: 1200, height: 780 })).toEqual([])
    expect(placedPanels(findChart('awjp'), { width: 2339, height: 1653 })).toEqual([])
  })

  test('a view of the whole sheet is of no one panel', () => {
    const chart = findChart('aupq35')
    expect(panelInView(chart, chart.layout.page, PAGE)).toBeNull()
  })

  test.each(['en', 'ja'])('the sheets of a morning round have different tags, in %s', (language) => {
    const round = ['asas', 'aupq35', 'aupq78', 'axfe578', 'fxfe502', 'fxfe5782', 'fxjp854']
    expect(new Set(round.map((id) => findChart(id).mainPanel.tag[language])).size).toBe(round.length)
  })

  test("a chart's levels and lead times are its panels'", () => {
    expect(findChart('fxfe504')).toMatchObject({ levels: ['surface', 500], leadHours: [36, 48] })
    expect(findChart('axfe578')).toMatchObject({ levels: [850, 700, 500], leadHours: [] })
  })
})

describe('series', () => {
  test.each([
    ['feas502', 'feas50', 'feas504'],
    ['feas526', 'feas524', undefined],
    ['fxfe504', 'fxfe502', 'fxfe507'],
    ['fxfe5782', undefined, 'fxfe5784'],
    ['fbtk09', 'fbtk06', undefined],
    ['fbos03', undefined, 'fbos06'],
    ['fsas24', 'asas', 'fsas48'],
    ['aupq35', undefined, undefined],
  ])('%s lies between %s and %s', (id, before, after) => {
    const { previous, next } = neighboursOf(findChart(id))
    expect([previous?.id, next?.id]).toEqual([before, after])
  })

  test('a step never leads from a free chart to a paid one', () => {
    for (const chart of CHARTS) expect(stepsOf(chart).filter(({ tier }) => tier !== chart.tier)).toEqual([])
  })

  test('a panel is matched by its fields, at the nearest lead time', () => {
    const match = (from, index, to) => matchingPanel(findChart(from).panels[index], findChart(to))?.id
    expect(match('fxfe504', 3, 'fxfe507')).toBe('surface')
    expect(match('fxfe507', 0, 'fxfe504')).toBe('500-48')
    expect(match('fupa252', 0, 'fupa302')).toBe('300')
  })
})
