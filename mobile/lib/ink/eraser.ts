// What an eraser leaves of the lines that it passes over. It cuts lines, so it can never touch the chart.
import type { Box } from '@chart-viewer/core'

import { lineThrough, type Line, type Spot } from './geometry'

/** A stretch of a segment, as fractions of its length. */
type Span = [from: number, to: number]

const overlap = (a: Box, b: Box): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom

/** A line's segments. A dot is one of no length. */
const segmentsOf = (line: Line): Line[] =>
  line.spots.slice(line.spots.length > 1 ? 1 : 0).map((end, index) => lineThrough([line.spots[index]!, end], line))

const EVERYWHERE: Span = [-Infinity, Infinity]
const NOWHERE: Span = [Infinity, -Infinity]

/** Where `start + t × step` lies between `low` and `high`. */
function spanBetween(start: number, step: number, low: number, high: number): Span {
  if (step === 0) return start >= low && start <= high ? EVERYWHERE : NOWHERE
  const [one, other] = [(low - start) / step, (high - start) / step]
  return [Math.min(one, other), Math.max(one, other)]
}

function spanInCircle([ax, ay]: Spot, [bx, by]: Spot, [cx, cy]: Spot, radius: number): Span {
  const length = Math.hypot(bx - ax, by - ay)
  if (length === 0) return Math.hypot(cx - ax, cy - ay) <= radius ? EVERYWHERE : NOWHERE
  const along = ((cx - ax) * (bx - ax) + (cy - ay) * (by - ay)) / length
  const aside = ((cx - ax) * (by - ay) - (cy - ay) * (bx - ax)) / length
  if (Math.abs(aside) > radius) return NOWHERE
  const half = Math.sqrt(radius ** 2 - aside ** 2)
  return [(along - half) / length, (along + half) / length]
}

function spanInBand([ax, ay]: Spot, [bx, by]: Spot, [cx, cy]: Spot, [dx, dy]: Spot, radius: number): Span {
  const length = Math.hypot(dx - cx, dy - cy)
  if (length === 0) return NOWHERE
  const [ux, uy] = [(dx - cx) / length, (dy - cy) / length]
  const along = spanBetween((ax - cx) * ux + (ay - cy) * uy, (bx - ax) * ux + (by - ay) * uy, 0, length)
  const aside = spanBetween((ax - cx) * uy - (ay - cy) * ux, (bx - ax) * uy - (by - ay) * ux, -radius, radius)
  const span: Span = [Math.max(along[0], aside[0]), Math.min(along[1], aside[1])]
  return span[0] <= span[1] ? span : NOWHERE
}

/** The part of a segment that one segment of an eraser covers: two round ends and the band between them. */
function spanRubbed(segment: Line, rub: Line): Span {
  const [[a, b], [c, d]] = [segment.spots as [Spot, Spot], rub.spots as [Spot, Spot]]
  const reach = (rub.width + segment.width) / 2
  const spans = [spanInCircle(a, b, c, reach), spanInCircle(a, b, d, reach), spanInBand(a, b, c, d, reach)]
  return [Math.max(0, Math.min(...spans.map(([from]) => from))), Math.min(1, Math.max(...spans.map(([, to]) => to)))]
}

function spansLeft(segment: Line, rubs: Line[]): Span[] {
  const rubbed = rubs
    .filter((rub) => overlap(rub.box, segment.box))
    .map((rub) => spanRubbed(segment, rub))
    .filter(([from, to]) => from < to)
    .sort(([a], [b]) => a - b)
  const left: Span[] = []
  let reached = 0
  for (const [from, to] of rubbed) {
    if (from > reached) left.push([reached, from])
    reached = Math.max(reached, to)
  }
  return reached < 1 ? [...left, [reached, 1]] : left
}

function remainsOf(line: Line, rubs: Line[]): Line[] {
  const near = rubs.filter((rub) => overlap(rub.box, line.box))
  if (near.length === 0) return [line]
  const runs: Spot[][] = []
  let isJoined = false
  for (const segment of segmentsOf(line)) {
    const [[ax, ay], [bx, by]] = segment.spots as [Spot, Spot]
    const at = (t: number): Spot => [ax + (bx - ax) * t, ay + (by - ay) * t]
    const spans = spansLeft(segment, near)
    for (const [from, to] of spans) {
      if (isJoined && from === 0) runs.at(-1)?.push(at(to))
      else runs.push([at(from), at(to)])
    }
    isJoined = spans.at(-1)?.[1] === 1
  }
  return runs.map((spots) => lineThrough(spots, line))
}

export function erase(lines: Line[], eraser: Line): Line[] {
  const rubs = segmentsOf(eraser)
  return lines.flatMap((line) => (overlap(line.box, eraser.box) ? remainsOf(line, rubs) : line))
}
