import * as fc from 'fast-check'
import { expect, test } from 'vitest'

import {
  baseFor,
  CHARTS,
  findChart,
  framedPanels,
  hasFrame,
  inPlace,
  layersFor,
  overlaySize,
  placeLayer,
  placePoint,
  project,
  unproject,
} from '../src'

const SEEDED = { seed: 5, numRuns: 200 }
const between = (min: number, max: number) => fc.double({ min, max, noNaN: true })
const framedId = fc.constantFrom('asas', 'fsas24', 'fsas48', 'aupq35', 'aupa20', 'aupa25', 'aupn30')
const frameOf = (id: string) => findChart(id)!.panels[0]!.frame!
const distance = (a, b) => Math.hypot(a.x - b.x, a.y - b.y)

function sheetOf(chartDefId: string, scale = 1) {
  const { width, height } = frameOf(chartDefId).page
  return { chartDefId, width: width * scale, height: height * scale, issue: {} }
}

function pointOn(chartDefId: string, scale: number, latitude: number, longitude: number) {
  const { x, y } = project(frameOf(chartDefId), { latitude, longitude })
  return { x: x * scale, y: y * scale }
}

test('each analysis takes exactly the layers that share a known frame with it', () => {
  const offered = CHARTS.flatMap((base) =>
    layersFor(base).map((layer) => `${base.id} ${layer.id} ${overlaySize(base, layer)}`),
  )
  expect(offered.sort()).toEqual([
    ...['aupa20', 'aupa25', 'aupn30', 'aupq35', 'fsas24', 'fsas48'].map((id) => `asas ${id} full`),
    ...['fsas24-japan', 'fsas48-japan'].map((id) => `spas ${id} small`),
  ])
  const bases = ['aupq35', 'fsas48-japan', 'aupq78', 'asas'].map((id) => baseFor(findChart(id)!)?.id)
  expect(bases).toEqual(['asas', 'spas', undefined, undefined])
})

test('the frame of ASAS puts two crossings where a real sheet prints them', () => {
  expect(distance(pointOn('asas', 1, 30, 140), { x: 1659, y: 1218 })).toBeLessThan(2)
  expect(distance(pointOn('asas', 1, 40, 120), { x: 1278, y: 885 })).toBeLessThan(2)
})

test('any place on any layer lands on that place of the base, whatever size either is drawn at', () => {
  fc.assert(
    fc.property(
      fc.record({ base: framedId, layer: framedId, baseScale: between(0.2, 2), layerScale: between(0.2, 2) }),
      between(0, 90),
      between(60, 240),
      ({ base, layer, baseScale, layerScale }, latitude, longitude) => {
        const placement = placeLayer(sheetOf(base, baseScale), sheetOf(layer, layerScale))!
        const landed = placePoint(placement, pointOn(layer, layerScale, latitude, longitude))
        expect(distance(landed, pointOn(base, baseScale, latitude, longitude))).toBeLessThan(1e-6)
      },
    ),
    SEEDED,
  )
})

test('the crop lies inside the layer and holds Tokyo, and of AUPQ35 it is the upper panel', () => {
  fc.assert(
    fc.property(framedId, between(0.2, 2), (id, scale) => {
      const layer = sheetOf(id, scale)
      const { left, top, right, bottom } = placeLayer(sheetOf('asas'), layer)!.crop
      const tokyo = pointOn(id, scale, 35.7, 139.7)
      const lowest = id === 'aupq35' ? layer.height / 2 : layer.height
      for (const order of [
        [0, left, tokyo.x, right, layer.width],
        [0, top, tokyo.y, bottom, lowest],
      ]) {
        expect(order).toEqual(order.toSorted((a, b) => a - b))
      }
    }),
    SEEDED,
  )
})

test('a picture more than half a percent out of proportion is placed neither as a layer nor as a base', () => {
  fc.assert(
    fc.property(framedId, fc.oneof(between(0.5, 0.994), between(1.006, 2)), (id, stretch) => {
      const odd = { ...sheetOf(id), width: sheetOf(id).width * stretch }
      expect([hasFrame(odd), placeLayer(sheetOf('asas'), odd), placeLayer(odd, sheetOf('aupq35'))]).toEqual([
        false,
        null,
        null,
      ])
    }),
    SEEDED,
  )
  expect(hasFrame({ chartDefId: 'asas', width: 3308, height: 2340, issue: {} })).toBe(true)
})

test('the charts near Japan lie one to one on their index pictures, and not on a large sheet', () => {
  const small = (chartDefId: string) => ({ chartDefId, width: 600, height: 581, issue: {} })
  expect(placeLayer(small('spas'), small('fsas24-japan'))).toEqual({
    ...inPlace(small('spas')),
    crop: frameOf('fsas24-japan').box,
  })
  expect(placeLayer({ chartDefId: 'spas', width: 2339, height: 1653, issue: {} }, small('fsas24-japan'))).toBeNull()
})

test('a point of any map is found again from its coordinates', () => {
  const frames = CHARTS.flatMap(({ panels }) => panels.flatMap(({ frame }) => frame ?? []))
  fc.assert(
    fc.property(fc.constantFrom(...frames), between(0, 1), between(0, 1), (frame, across, down) => {
      const { left, top, right, bottom } = frame.box
      const point = { x: left + across * (right - left), y: top + down * (bottom - top) }
      expect(distance(project(frame, unproject(frame, point)), point)).toBeLessThan(1e-6)
    }),
    SEEDED,
  )
})

test("a picture that failed the server's check has no frames, and is not overlaid", () => {
  const moved = { ...sheetOf('aupq35', 0.5), issue: { isOffFrame: true } }
  const chart = findChart('aupq35')!
  expect(framedPanels(chart, sheetOf('aupq35', 0.5)).map(({ frame }) => frame.box.left)).toEqual([27, 27])
  expect([framedPanels(chart, moved), hasFrame(moved), placeLayer(sheetOf('asas'), moved)]).toEqual([[], false, null])
})
