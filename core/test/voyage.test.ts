import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { DAY, lastValidTime, MINUTE, surfaceChartsFor, toMillis } from '../src'

test('a voyage of up to nine days is covered at any minute of the day, and a longer one gets every chart', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), fc.nat(24 * 60), (days, minutes) => {
      const now = toMillis('2026-10-10T00:00Z') + minutes * MINUTE
      expect(lastValidTime(surfaceChartsFor(days).at(-1), now)).toBeGreaterThanOrEqual(now + days * DAY)
    }),
    { seed: 26 },
  )
  expect(surfaceChartsFor(1).map(({ id }) => id)).toEqual(['asas', 'fsas24', 'fsas48'])
  expect(surfaceChartsFor(14).at(-1).id).toBe('feas526')
})
