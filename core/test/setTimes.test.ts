import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  analysisGapHours,
  chartOfPin,
  CHARTS,
  findChart,
  HOUR,
  panelAt,
  panelNearest,
  panelsOfPin,
  panelTimes,
  pinKeyOfPanel,
  pinnableLevels,
  sisterAt,
  timeChoices,
  timeFields,
  toIso,
  toMillis,
  usualTimes,
} from '../src'

const RUN = toMillis('2026-10-10T12:00Z')
const at = (hours) => RUN + hours * HOUR

const issueOf = (chart, time, times = usualTimes(chart, toIso(time))) => ({
  issueTimeUtc: toIso(time),
  publishedAt: toIso(time),
  revision: 'a',
  ...timeFields(times),
})
function pinOf(key, time = RUN, ...earlier) {
  const chart = findChart(chartOfPin(key))
  return { key, chart, latest: issueOf(chart, time), earlier: earlier.map((one) => issueOf(chart, one)) }
}

test('a sheet of several levels has a pin for each, and its main level is the chart itself', () => {
  const keysOf = (id) => [...new Set(findChart(id).panels.map((panel) => pinKeyOfPanel(findChart(id), panel)))]
  expect(keysOf('aupq35')).toEqual(['aupq35@300', 'aupq35'])
  expect(keysOf('fxfe5782')).toEqual(['fxfe5782@500', 'fxfe5782'])
  expect(keysOf('fxjp854')).toEqual(['fxjp854'])
  expect(pinnableLevels(findChart('fxfe502'))).toEqual([500, 'surface'])
  expect(pinnableLevels(findChart('axjp140'))).toEqual([])
  for (const chart of CHARTS)
    for (const panel of chart.panels) expect(panelsOfPin(pinKeyOfPanel(chart, panel))).toContain(panel)
})

test('a set offers each time that it has a panel for, and the surface chart goes back to the upper air’s time', () => {
  const pins = [pinOf('asas', at(12), at(6), at(0)), pinOf('aupq35@300'), pinOf('fxfe502'), pinOf('fxjp854')]
  expect(timeChoices(pins).map(({ time, count }) => [(time - RUN) / HOUR, count])).toEqual([
    [0, 2],
    [12, 3],
    [24, 2],
    [36, 1],
    [48, 1],
  ])
  expect(panelAt(pins[0], RUN).issue.issueTimeUtc).toBe(toIso(RUN))
  expect(analysisGapHours(pins)).toBe(12)
  expect(analysisGapHours(pins.slice(1))).toBe(0)
  expect(timeChoices([pinOf('aupq35'), pinOf('aupq78')])).toEqual([])
})

test('a pin that lacks a time gives its nearest, and names the sister that has it', () => {
  const pin = pinOf('fxfe502@500')
  expect(panelAt(pin, at(36))).toBeUndefined()
  expect(panelNearest(pin, at(36))).toMatchObject({ from: at(24), panel: { id: '500-24' } })
  expect(sisterAt(pin, at(36), at(6))).toBe('fxfe504@500')
  expect(sisterAt(pin, at(30), at(6))).toBeUndefined()
  expect(sisterAt(pinOf('asas', at(6)), at(24), at(9))).toBe('fsas24')
  expect(sisterAt(pinOf('aupa20'), RUN, at(6))).toBeUndefined()
})

test('ashfall has periods only when it is a timetabled report, and an aerodrome, which is amended at any time, has none', () => {
  const ash = pinOf('ashfall-sakurajima', toMillis('2026-01-21T05:00Z'))
  const period = (time) => panelAt(ash, toMillis(time))?.panel.id
  expect(['21T05', '21T06', '21T09', '21T23', '22T00'].map((hour) => period(`2026-01-${hour}:00Z`))).toEqual([
    undefined,
    'period-1',
    'period-2',
    'period-6',
    undefined,
  ])
  expect(panelTimes(ash.chart, issueOf(ash.chart, toMillis('2026-01-21T05:20Z')))).toEqual([])
  expect(panelNearest(pinOf('qmcd98-rjss', toMillis('2026-10-10T17:05Z')), at(12))).toBeUndefined()
})

test('a pin never gives a panel for a time that it is not valid for, whatever the mix of runs', () => {
  const keys = CHARTS.filter(({ timeBasis }) => timeBasis === 'base').flatMap((chart) =>
    chart.panels.map((panel) => pinKeyOfPanel(chart, panel)),
  )
  const run = fc.integer({ min: -8, max: 8 }).map((step) => at(step * 3))
  const pin = fc
    .tuple(fc.constantFrom(...keys), run, fc.array(run, { maxLength: 3 }), fc.boolean())
    .map(([key, time, earlier, isDated]) => {
      const made = pinOf(key, time, ...earlier)
      return isDated ? made : { ...made, latest: issueOf(made.chart, time, { basis: 'published', valid: [] }) }
    })
  fc.assert(
    fc.property(fc.array(pin, { minLength: 2, maxLength: 12 }), (pins) => {
      for (const { time, count } of timeChoices(pins)) {
        const found = pins.flatMap((one) => (panelAt(one, time) ? { ...one, ...panelAt(one, time) } : []))
        expect([found.length, count > 0]).toEqual([count, true])
        for (const { key, chart, latest, issue, panel } of found) {
          expect([issue.basis, toMillis(issue.issueTimeUtc) + panel.leadHours * HOUR]).toEqual(['base', time])
          expect(pinKeyOfPanel(chart, panel)).toBe(key)
          expect(issue === latest || chart.supportsPast).toBe(true)
        }
      }
    }),
    { seed: 25, numRuns: 150 },
  )
})
