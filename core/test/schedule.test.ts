import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { CHARTS, DAY, findChart, freshness, nextExpectedAt, nextReleaseAfter, toIso, toMillis } from '../src'

const at = (dayAndClock) => `2026-01-${dayAndClock}:00.000Z`

test.each([
  ['asas', '21T00:00', '21T08:30'],
  // There is no analysis at 15 UTC.
  ['spas', '21T12:00', '21T20:10'],
  ['fsas24', '21T00:00', '21T18:50'],
  ['auxn50', '20T12:00', '21T15:36'],
  // Published a little early, or a little late: the same release either way.
  ['fbjp', '20T23:58', '21T06:20'],
  ['fbjp', '21T00:40', '21T06:20'],
  ['fcvx11', '14T22:25', '21T22:20'],
  ['axjp140', '21T00:00', '21T13:52'],
  ['lsigp-204', '21T00:00', '21T04:37'],
  ['qyya83', '21T07:10', '21T19:10'],
  ['lightning', '21T07:00', '21T07:20'],
])('after %s of %s the next is expected at %s', (id, issued, expected) => {
  expect(toIso(nextExpectedAt(findChart(id).schedule, at(issued)))).toBe(at(expected))
})

test.each([
  ['fxfe5782', '21T00:00', '21T09:00', 'current'],
  ['fcvx11', '15T01:00', '20T01:00', 'current'],
  ['asas', '21T00:00', '21T08:29', 'current'],
  ['asas', '21T00:00', '21T08:30', 'due'],
  ['asas', '21T00:00', '21T10:00', 'late'],
  ['asas', '18T00:00', '21T00:00', 'late'],
  ['lsigp-204', '18T00:00', '21T00:00', 'late'],
  ['qgma98', '01T00:00', '21T00:00', 'current'],
])('%s of %s, at %s, is %s', (id, issued, now, expected) => {
  expect(freshness(findChart(id).schedule, at(issued), toMillis(at(now)))).toBe(expected)
})

const schedule = fc.constantFrom(...CHARTS.map((chart) => chart.schedule))
const time = fc.integer({ min: toMillis('2020-01-01'), max: toMillis('2040-01-01') })

test('an issue starts current, and only ever ages', () => {
  const order = ['current', 'due', 'late']
  const wait = fc.nat(10 * DAY)
  fc.assert(
    fc.property(schedule, time, wait, wait, (timetable, issued, first, second) => {
      const ages = [0, first, first + second].map((waited) =>
        order.indexOf(freshness(timetable, issued, issued + waited)),
      )
      expect(ages[0]).toBe(0)
      expect(ages).toEqual(ages.toSorted())
    }),
    { seed: 1 },
  )
})

test('the next release lies ahead, within one period', () => {
  fc.assert(
    fc.property(
      schedule.filter((timetable) => 'runs' in timetable),
      time,
      (timetable, now) => {
        const wait = nextReleaseAfter(timetable, now) - now
        expect(wait).toBeGreaterThan(0)
        expect(wait).toBeLessThanOrEqual(timetable.period)
      },
    ),
    { seed: 2 },
  )
})
