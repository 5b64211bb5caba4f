import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { chooseEvictions, chooseRoom, isDisowned, HOUR, toIso } from '../src'

const picture = (chartDefId, hour, extra = {}) => ({
  chartDefId,
  demo: false,
  issue: { issueTimeUtc: toIso(hour * HOUR) },
  size: 'full',
  bytes: 10,
  fetchedAt: toIso(hour * HOUR),
  ...extra,
})
const issues = (count) => Array.from({ length: count }, (_, index) => picture('asas', index + 1))

test('an eleventh issue pushes out the oldest, with its thumbnail', () => {
  const pictures = [picture('asas', 1, { size: 'thumb' }), ...issues(11)]
  expect(chooseEvictions(pictures, [], [pictures.at(-1)])).toEqual(pictures.slice(0, 2))
})

test('an old issue that has just been opened stays, and the next oldest goes', () => {
  const pictures = issues(11)
  expect(chooseEvictions(pictures, [], [pictures[0]])).toEqual([pictures[1]])
})

test("past the size limit the oldest goes first, but not a pin's newest", () => {
  const pictures = [picture('fcvx11', 1), picture('spas', 2), picture('awjp', 3), picture('asas', 4)]
  expect(chooseEvictions(pictures, ['fcvx11'], [pictures[3]], { issuesPerChart: 10, bytes: 30 })).toEqual([pictures[1]])
})

test("demo pictures do not use up the real ones' ten places", () => {
  const pictures = [...issues(10), picture('asas', 99, { demo: true })]
  expect(chooseEvictions(pictures, [], [pictures[10]])).toEqual([])
})

test("what is left keeps both limits, the new arrival and every pin's newest", () => {
  const limits = { issuesPerChart: 3, bytes: 70 }
  const cache = fc.uniqueArray(fc.tuple(fc.constantFrom('a', 'b', 'c'), fc.nat(9)), {
    selector: String,
    minLength: 1,
    maxLength: 25,
  })
  fc.assert(
    fc.property(cache, fc.subarray(['a', 'b', 'c']), (keys, pinned) => {
      const pictures = keys.map(([id, hour]) => picture(id, hour))
      const evicted = chooseEvictions(pictures, pinned, [pictures[0]], limits)
      const left = pictures.filter((one) => !evicted.includes(one))
      const hoursOf = (list, id) =>
        list
          .filter(({ chartDefId }) => chartDefId === id)
          .map(({ fetchedAt }) => fetchedAt)
          .sort()
      expect(left).toContain(pictures[0])
      expect(left.length).toBe(
        Math.min(
          7,
          ['a', 'b', 'c'].reduce((sum, id) => sum + Math.min(3, hoursOf(pictures, id).length), 0),
        ),
      )
      for (const id of ['a', 'b', 'c']) expect(hoursOf(left, id).length).toBeLessThanOrEqual(3)
      for (const id of pinned) expect(hoursOf(left, id).at(-1)).toBe(hoursOf(pictures, id).at(-1))
    }),
    { seed: 6 },
  )
})

test.each([
  ['a day ahead', ['10T12:00', '10T15:25'], ['09T12:00', '09T15:31'], true],
  ['a day back', ['09T12:00', '10T13:52'], ['10T12:00', '10T13:52'], true],
  ['"published" at a redeploy', ['10T15:25', '10T15:25', 'published'], ['10T12:00', '10T13:08'], true],
  [
    '"published", where the base time is now known',
    ['10T16:37', '10T16:37', 'published'],
    ['10T15:00', '10T16:37'],
    true,
  ],
  ["yesterday's run", ['09T12:00', '09T15:36'], ['10T12:00', '10T15:36'], false],
  ['the latest itself', ['10T12:00', '10T15:36'], ['10T12:00', '10T15:36'], false],
])('a held label that is %s', (_, held, latest, expected) => {
  const labelled = ([time, published, basis = 'base']) => ({
    issueTimeUtc: `2026-10-${time}:00.000Z`,
    publishedAt: `2026-10-${published}:00.000Z`,
    revision: 'r',
    basis,
  })
  expect(isDisowned(labelled(held), labelled(latest))).toBe(expected)
})

test("a full disk costs the superseded first, then what is not pinned, and never a pin's newest", () => {
  const [unpinned, superseded, newest] = [picture('spas', 1), picture('asas', 2), picture('asas', 3)]
  expect(chooseRoom([unpinned, superseded, newest], ['asas'], [], 15)).toEqual([superseded])
  expect(chooseRoom([unpinned, newest], ['asas'], [], 15)).toEqual([unpinned])
  expect(chooseRoom([superseded, newest], ['asas'], [superseded], 15)).toEqual([])
})
