import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { POINT_LIMIT, strokesSchema } from '../src/report'
import { holdsStrokes } from '../src/syncStrokes'

const dot = { color: 'red', width: 1, tool: 'pen', points: [[0, 1]] }
const holds = (content: unknown) => holdsStrokes(Buffer.from(JSON.stringify(content)))

test('the most strokes that a report may have pass, and one more does not', () => {
  expect([POINT_LIMIT, POINT_LIMIT + 1].map((count) => holds(Array(count).fill(dot)))).toEqual([true, false])
}, 60_000)

test('deep nesting and floods of values are refused', () => {
  for (const text of ['['.repeat(2e7), `${'['.repeat(5e5)}${']'.repeat(5e5)}`, `[${'0,'.repeat(1e6)}0]`]) {
    expect(holdsStrokes(Buffer.from(text))).toBe(false)
  }
}, 60_000)

test('it agrees with the schema on any JSON, and survives any bytes', () => {
  const nearMiss = fc.tuple(fc.constantFrom(...Object.keys(dot), 'other'), fc.jsonValue())
  fc.assert(
    fc.property(nearMiss, fc.uint8Array({ minLength: 3 }), ([field, value], bytes) => {
      const strokes = [{ ...dot, [field]: value }]
      expect(holds(strokes)).toBe(strokesSchema.safeParse(strokes).success)
      expect(holdsStrokes(bytes)).toBe(false)
    }),
    { seed: 1, numRuns: 500 },
  )
})
