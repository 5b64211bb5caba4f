import { expect, test } from 'vitest'

import { CHARTS, project } from '../src'
import { coastsOf, landOf } from '../src/land'

const frames = new Map(CHARTS.flatMap(({ id, panels }) => panels.flatMap(({ frame }) => (frame ? [[frame, id]] : []))))

function isLand(islands, { x, y }) {
  const crossings = islands.flatMap((corners) =>
    corners.filter((from, index) => {
      const to = corners[(index + 1) % corners.length]
      return from.y > y !== to.y > y && x < from.x + ((to.x - from.x) * (y - from.y)) / (to.y - from.y)
    }),
  )
  return crossings.length % 2 === 1
}

const PLACES = [
  ['Nagano', 36.6, 138.2, true],
  ['inland Miyagi', 38.5, 140.8, true],
  ['inland Kyushu', 32.6, 131.1, true],
  ['Ulaanbaatar', 47.9, 106.9, true],
  ['inland Chukotka', 67.5, 179, true],
  ['the Sea of Japan', 39.5, 137, false],
  ['off Sendai', 38, 141.6, false],
  ['off Shikoku', 32, 134, false],
  ['the Caspian Sea', 42, 50.5, false],
  ['the North Pole', 89, 140, false],
]

test('on every map, the land holds the places inland and none at sea', () => {
  for (const [frame, id] of frames) {
    const islands = coastsOf(frame)
    const { left, top, right, bottom } = frame.box
    const shown = PLACES.map(([name, latitude, longitude, expected]) => ({
      name,
      expected,
      ...project(frame, { latitude, longitude }),
    })).filter(({ x, y }) => x > left && x < right && y > top && y < bottom)
    expect(new Set(shown.map(({ expected }) => expected)).size, id).toBe(2)
    expect(
      shown.filter((place) => isLand(islands, place) !== place.expected),
      id,
    ).toEqual([])
  }
})

test("the land stops at each map's border, and stays small enough for a phone to parse", () => {
  for (const [frame, id] of frames) {
    const { left, top, right, bottom } = frame.box
    const outside = coastsOf(frame)
      .flat()
      .filter(({ x, y }) => Math.max(left - x, x - right, top - y, y - bottom) > 0.01)
    expect(outside, id).toEqual([])
    expect(landOf(frame).path.length, id).toBeLessThan(50_000)
    expect(landOf(frame).coarsePath.length, id).toBeLessThan(6000)
  }
})
