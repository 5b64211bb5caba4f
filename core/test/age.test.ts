import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  ageOf,
  CHARTS,
  DAY,
  findChart,
  freshness,
  HOUR,
  latestAt,
  MINUTE,
  timeFields,
  toIso,
  toMillis,
  twiceReplacedAt,
  usualTimes,
} from '../src'

const RUN = '2026-01-21T00:00:00.000Z'
const issueOf = (chart, time) => ({
  issueTimeUtc: time,
  publishedAt: time,
  revision: 'a',
  ...timeFields(usualTimes(chart, time)),
})
const ageAfter = (id, wait, time = RUN) => ageOf(findChart(id), issueOf(findChart(id), time), toMillis(time) + wait)

test('a forecast expires after its last valid time, and says how long ago', () => {
  expect(ageAfter('fsas24', DAY)).toBeNull()
  expect(ageAfter('fsas24', DAY + 1)).toEqual({ kind: 'expired', count: 1, unit: 'minute' })
  expect(ageAfter('fsas24', 2.9 * DAY)).toEqual({ kind: 'expired', count: 45, unit: 'hour' })
  expect(ageAfter('fsas24', 5.5 * DAY)).toEqual({ kind: 'expired', count: 4, unit: 'day' })
  expect(ageAfter('fxfe502', 20 * HOUR)).toBeNull()
})

test('a forecast that is dated by its publication expires at the valid time that came with it', () => {
  const times = timeFields({ basis: 'published', valid: ['2026-01-21T06:00:00.000Z'] })
  const issue = { issueTimeUtc: RUN, publishedAt: RUN, revision: 'a', ...times }
  expect(ageOf(findChart('fbjp'), issue, toMillis(RUN) + 5 * DAY)).toEqual({ kind: 'expired', count: 4, unit: 'day' })
})

test('an analysis is old once the timetable has put out two more, and never expires', () => {
  expect(ageAfter('aupq35', 27 * HOUR)).toBeNull()
  expect(ageAfter('aupq35', 29 * HOUR)).toEqual({ kind: 'old', count: 29, unit: 'hour' })
  expect(ageAfter('aupq35', 400 * DAY)).toEqual({ kind: 'old', count: 400, unit: 'day' })
})

test('a forecast that is still valid is old once it has been replaced twice', () => {
  expect(ageAfter('fsas48', 40 * HOUR)).toEqual({ kind: 'old', count: 40, unit: 'hour' })
})

test('a weekly chart is not old after five days, and one with no timetable is after one', () => {
  const weekly = findChart('fcvx11')
  const { runs, period } = weekly.schedule
  expect(ageAfter('fcvx11', 5 * DAY, toIso(latestAt(runs[0].at, period, toMillis(RUN))))).toBeNull()
  expect(twiceReplacedAt({ kind: 'irregular' }, RUN)).toBe(toMillis(RUN) + DAY)
})

test('no chart is called old while it is current, none grows young again, and all are old after a year', () => {
  const charts = CHARTS.filter(({ isExternalPage }) => !isExternalPage)
  const wait = fc.oneof(fc.nat(DAY / MINUTE), fc.nat((70 * DAY) / MINUTE)).map((minutes) => minutes * MINUTE)
  const property = fc.property(fc.constantFrom(...charts), fc.nat(), wait, wait, (chart, run, first, more) => {
    const { schedule } = chart
    const from = toMillis(RUN)
    const issued =
      'runs' in schedule ? latestAt(schedule.runs[run % schedule.runs.length].at, schedule.period, from) : from
    const issue = issueOf(chart, toIso(issued))
    const [sooner, later, inAYear] = [first, first + more, 365 * DAY].map((span) => ageOf(chart, issue, issued + span))
    if (sooner?.kind === 'old' && schedule.kind !== 'irregular')
      expect(freshness(schedule, issued, issued + first)).not.toBe('current')
    if (sooner) expect(later).not.toBeNull()
    if (sooner?.kind === 'expired') expect(later.kind).toBe('expired')
    expect(inAYear).toMatchObject({ unit: 'day' })
  })
  fc.assert(property, { seed: 34, numRuns: 2000 })
})
