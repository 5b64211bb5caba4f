// Whether a sheet prints its coast and graticule where the catalogue's frames say. It reads only pixels near them.
import { placedPanels, project, type ChartDef, type MapFrame, type Point } from '@chart-viewer/core'
import { coastsOf } from '@chart-viewer/core/land'

import type { Sheet } from './sheet'

/** A point of a line that should be printed, and a step of one pixel at right angles to the line. */
interface Probe extends Point {
  across: Point
}

const PROBES = 1500
/** The paper beside a line is read this many pixels away, on both sides. */
const BESIDE = 6
/** Keeps the probes, and the paper beside them, off the map's border. */
const MARGIN = BESIDE + 4
/** Every map with a graticule prints at least these lines. */
const GRATICULE_STEP = 10
/** Fewer probes than this say nothing: a small map can lie between the graticule's lines. */
const FEWEST_PROBES = 100
/** Real sheets give at least 0.5 for the coast, and 0.25 for the palest graticule. A moved coast gives under 0.2. */
const LEAST_STRENGTH = { coast: 0.3, graticule: 0.12 }

const series = (length: number, step: number): number[] => Array.from({ length }, (_, index) => index * step)

function graticuleOf(frame: MapFrame): Point[][] {
  const at = (latitude: number, longitude: number): Point => project(frame, { latitude, longitude })
  return [
    ...series(9, GRATICULE_STEP).map((latitude) => series(361, 1).map((longitude) => at(latitude, longitude))),
    ...series(36, GRATICULE_STEP).map((longitude) => series(161, 0.5).map((latitude) => at(latitude, longitude))),
  ]
}

/** Evenly spaced along the lines, inside the map. */
function probesOn(lines: Point[][], { box }: MapFrame): Probe[] {
  const isInside = ({ x, y }: Point): boolean =>
    x > box.left + MARGIN && x < box.right - MARGIN && y > box.top + MARGIN && y < box.bottom - MARGIN
  const pieces = lines.flatMap((line) =>
    line.slice(1).flatMap((to, index) => {
      const from = line[index]!
      return isInside(from) && isInside(to) ? { from, to, length: Math.hypot(to.x - from.x, to.y - from.y) } : []
    }),
  )
  const spacing = Math.max(1, pieces.reduce((sum, { length }) => sum + length, 0) / PROBES)
  const probes: Probe[] = []
  let next = 0
  for (const { from, to, length } of pieces) {
    const along = { x: (to.x - from.x) / length, y: (to.y - from.y) / length }
    for (; next < length; next += spacing) {
      probes.push({ x: from.x + next * along.x, y: from.y + next * along.y, across: { x: -along.y, y: along.x } })
    }
    next -= length
  }
  return probes
}

/**
 * How much darker the sheet is on the probes than beside them, in standard deviations of that difference.
 * Other lines cross both alike, so a map that has moved gives about 0, however crowded or pale it is.
 */
function strengthOf(probes: Probe[], { page }: MapFrame, { width, height, pixels }: Sheet): number {
  const brightness = ({ x, y, across }: Probe, offset: number): number => {
    const column = Math.floor(((x + offset * across.x) * width) / page.width)
    const row = Math.floor(((y + offset * across.y) * height) / page.height)
    const index = 4 * (row * width + column)
    return pixels[index]! + pixels[index + 1]! + pixels[index + 2]!
  }
  const darkest = (probe: Probe, offset: number): number =>
    Math.min(brightness(probe, offset - 1), brightness(probe, offset), brightness(probe, offset + 1))
  const gains = probes.map((probe) => (darkest(probe, -BESIDE) + darkest(probe, BESIDE)) / 2 - darkest(probe, 0))
  const mean = gains.reduce((sum, gain) => sum + gain, 0) / gains.length
  const deviation = Math.sqrt(gains.reduce((sum, gain) => sum + (gain - mean) ** 2, 0) / gains.length)
  return mean / Math.max(deviation, 1)
}

const probesByFrame = new WeakMap<MapFrame, Record<'coast' | 'graticule', Probe[]>>()

function fitsFrame(frame: MapFrame, sheet: Sheet): boolean {
  const probes = probesByFrame.get(frame) ?? {
    coast: probesOn(coastsOf(frame), frame),
    graticule: probesOn(graticuleOf(frame), frame),
  }
  probesByFrame.set(frame, probes)
  return (['coast', 'graticule'] as const).every(
    (line) => probes[line].length < FEWEST_PROBES || strengthOf(probes[line], frame, sheet) >= LEAST_STRENGTH[line],
  )
}

/** True if any map has moved. A sheet of other proportions has no frames, and so nothing to fail. */
export const isOffFrame = (chart: ChartDef, sheet: Sheet): boolean =>
  placedPanels(chart, sheet).some(({ frame }) => frame && !fitsFrame(frame, sheet))
