// The parts of a map panel: coasts, graticule, and contours of a made-up field that drifts east with time.
import { HOUR } from '@chart-viewer/core'
import { coastsOf } from '@chart-viewer/core/land'
import { contours } from 'd3-contour'
import { geoGraticule10, geoIdentity, geoPath, geoStereographic, type GeoProjection } from 'd3-geo'
import { feature } from 'topojson-client'
import type { GeometryCollection, Topology } from 'topojson-specification'
import atlas from 'world-atlas/land-50m.json' with { type: 'json' }

import { CROSSINGS } from './crossings'
import { disc, type Shape } from './drawing'
import type { Panel } from './layouts'

// Natural Earth's coasts, which are in the public domain.
const world = atlas as unknown as Topology<{ land: GeometryCollection }>
const land = feature(world, world.objects.land)

const projectionOf = ({ box, pole, radius, meridian }: Panel): GeoProjection =>
  geoStereographic()
    .rotate([-meridian, -90])
    .scale(radius)
    .translate([pole.x, pole.y])
    .clipExtent([
      [box.left, box.top],
      [box.right, box.bottom],
    ])

/** d3 has one scale for both directions, so a squeezed map is squeezed afterwards. */
const squeezed = ({ pole, frame }: Panel, x: number): number => pole.x + (x - pole.x) * (frame?.stretch ?? 1)

const coastPaths = new WeakMap<Panel, string>()

function traceCoasts(panel: Panel): string {
  if (!panel.frame) return geoPath(projectionOf(panel)).digits(1)(land) ?? ''
  return coastsOf(panel.frame)
    .map((corners) => `M${corners.map(({ x, y }) => `${x},${y}`).join('L')}Z`)
    .join('')
}

export function coasts(panel: Panel): string {
  if (!coastPaths.has(panel)) coastPaths.set(panel, traceCoasts(panel))
  return coastPaths.get(panel) ?? ''
}

export const graticule = (panel: Panel): string =>
  (geoPath(projectionOf(panel).precision(0.1))(geoGraticule10()) ?? '').replace(/[-\d.]+(?=,)/g, (x) =>
    squeezed(panel, Number(x)).toFixed(2),
  )

export const crossingDots = (panel: Panel, radius: number): Shape[] =>
  Object.values(CROSSINGS).map(({ latitude, longitude, colour }) => {
    const [x, y] = projectionOf(panel)([longitude, latitude]) ?? [0, 0]
    return { path: disc(squeezed(panel, x), y, radius), fill: colour }
  })

function fieldAt(longitude: number, latitude: number, time: number, seed: number): number {
  const east = ((longitude - (time / HOUR) * 0.4) * Math.PI) / 180
  const north = (latitude * Math.PI) / 180
  const waves =
    Math.sin(6 * east + seed) * Math.sin(5 * north + seed / 3) + 0.55 * Math.sin(9 * east - 8 * north + 2 * seed)
  return waves * Math.sin(2 * north) ** 2 + 0.6 * Math.cos(4 * north)
}

const COLUMNS = 110

/** One path for each level: the outline of where the field, which runs from about -2 to 2, lies above it. */
export function contourPaths(panel: Panel, time: number, seed: number, levels: number[]): string[] {
  const { left, top, right, bottom } = panel.box
  const cell = (right - left) / (COLUMNS - 2)
  const rows = Math.ceil((bottom - top) / cell) + 2
  const projection = projectionOf(panel)
  const values = Array.from({ length: COLUMNS * rows }, (_, index) => {
    const x = left + ((index % COLUMNS) - 0.5) * cell
    const y = top + (Math.floor(index / COLUMNS) - 0.5) * cell
    return fieldAt(...(projection.invert?.([x, y]) ?? [0, 0]), time, seed)
  })
  const onPage = geoIdentity()
    .scale(cell)
    .translate([left - cell, top - cell])
    .clipExtent(projection.clipExtent())
  return contours()
    .size([COLUMNS, rows])
    .thresholds(levels)(values)
    .map((outline) => geoPath(onPage).digits(1)(outline) ?? '')
}
