import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import { areaOf, boxAround, CHARTS, findChart, isInside, isOffMap, JAPAN, spotOf } from '../src'

const FRAMES = [...new Set(CHARTS.flatMap(({ panels }) => panels.flatMap(({ frame }) => frame ?? [])))]
const fraction = fc.double({ min: 0, max: 1, noNaN: true })
const spotOn = ({ box }, across, down, span) => ({
  x: box.left + across * (box.right - box.left),
  y: box.top + down * (box.bottom - box.top),
  span,
})

test('a point carried between any two frames returns within a pixel, at the same scale', () => {
  const inner = fraction.map((value) => 0.001 + 0.998 * value)
  let carried = 0
  for (const from of FRAMES)
    fc.assert(
      fc.property(inner, inner, fc.integer({ min: 50, max: 2000 }), (across, down, span) => {
        const start = spotOn(from, across, down, span)
        for (const to of FRAMES) {
          const there = spotOf(to, areaOf(from, start))
          if (!there) continue
          carried++
          const back = spotOf(from, areaOf(to, there))
          if (!(Math.hypot(back.x - start.x, back.y - start.y, back.span - span) < 1)) expect(back).toEqual(start)
        }
      }),
      { seed: 25, numRuns: 20 },
    )
  expect(carried).toBeGreaterThan(20 * FRAMES.length)
})

test('a span is a true distance: Tokyo to Sapporo is 830 km on the surface chart', () => {
  const { frame } = findChart('asas').mainPanel
  const [tokyo, sapporo, between] = [
    [35.69, 139.69],
    [43.06, 141.35],
    [39.4, 140.5],
  ].map(([latitude, longitude]) => spotOf(frame, { latitude, longitude, spanKm: 832 }))
  expect(Math.hypot(tokyo.x - sapporo.x, tokyo.y - sapporo.y) / between.span).toBeCloseTo(1, 2)
  expect(spotOf(findChart('fxjp854').mainPanel.frame, { ...JAPAN, longitude: 90 })).toBeUndefined()
})

test('a tile’s box keeps its shape, holds its spot and stays on the map', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...FRAMES),
      fraction,
      fraction,
      fc.integer({ min: 50, max: 9000 }),
      (frame, ...rest) => {
        const spot = spotOn(frame, ...rest)
        const { left, top, right, bottom } = boxAround(frame, spot, 4 / 3)
        const { width, height } = frame.page
        const grown = (box) => ({ left: box.left - 1, top: box.top - 1, right: box.right + 1, bottom: box.bottom + 1 })
        const box = { left: left * width, top: top * height, right: right * width, bottom: bottom * height }
        expect((box.right - box.left) / (box.bottom - box.top)).toBeCloseTo(4 / 3)
        expect(isInside(spot, grown(box))).toBe(true)
        expect(isInside({ x: box.left, y: box.top }, grown(frame.box))).toBe(true)
        expect(isInside({ x: box.right, y: box.bottom }, grown(frame.box))).toBe(true)
      },
    ),
    { seed: 25 },
  )
})

test('a regional map misses a town that is off it, but not an area that it lies within', () => {
  const { frame } = findChart('fbsn39').mainPanel
  expect(isOffMap(frame, { latitude: 34.69, longitude: 135.5, spanKm: 2400, locationId: 'osaka' })).toBe(true)
  expect(isOffMap(frame, { latitude: 34.69, longitude: 135.5, spanKm: 2400 })).toBe(false)
  expect(isOffMap(frame, { latitude: 25, longitude: 150, spanKm: 1500 })).toBe(true)
})
