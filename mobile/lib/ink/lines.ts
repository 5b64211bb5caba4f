// The lines that a drawing's strokes leave on the picture. An eraser cuts the lines before it, never the chart.
import type { Box, Size, Stroke } from '@chart-viewer/core'

import { A4 } from '@/constants/paper'

type Spot = [x: number, y: number]

/** A stretch of ink, in the picture's pixels. */
export interface InkLine {
  color: Stroke['color']
  width: number
  spots: Spot[]
  /** With the line's width. */
  box: Box
}

/** A stroke's width is in points of the chart printed across A4, so it is the same on every screen. */
export const POINTS_ACROSS = A4.short

function lineThrough(spots: Spot[], { color, width }: Pick<InkLine, 'color' | 'width'>): InkLine {
  const box = { left: Infinity, top: Infinity, right: -Infinity, bottom: -Infinity }
  for (const [x, y] of spots) {
    box.left = Math.min(box.left, x - width / 2)
    box.top = Math.min(box.top, y - width / 2)
    box.right = Math.max(box.right, x + width / 2)
    box.bottom = Math.max(box.bottom, y + width / 2)
  }
  return { color, width, spots, box }
}

export const lineOf = ({ color, width, points }: Stroke, picture: Size): InkLine =>
  lineThrough(
    points.map(([x, y]) => [x * picture.width, y * picture.height]),
    { color, width: (width * picture.width) / POINTS_ACROSS },
  )

/** SVG path data. It begins with a hair of a line, since a canvas draws no dot for a path of no length. */
export function pathOf({ spots }: InkLine): string {
  const pairs = spots.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`)
  return `M${pairs[0]}h0.1L${pairs.join(' ')}`
}

/** A stretch of a segment, as fractions of its length. */
type Span = [from: number, to: number]

const overlap = (a: Box, b: Box): boolean =>
  a.left <= b.right && b.left <= a.right && a.top <= b.bottom && b.top <= a.bottom

/** A line's segments. A dot is one of no length. */
const segmentsOf = (line: InkLine): InkLine[] =>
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
function spanRubbed(segment: InkLine, rub: InkLine): Span {
  const [[a, b], [c, d]] = [segment.spots as [Spot, Spot], rub.spots as [Spot, Spot]]
  const reach = (rub.width + segment.width) / 2
  const spans = [spanInCircle(a, b, c, reach), spanInCircle(a, b, d, reach), spanInBand(a, b, c, d, reach)]
  return [Math.max(0, Math.min(...spans.map(([from]) => from))), Math.min(1, Math.max(...spans.map(([, to]) => to)))]
}

function spansLeft(segment: InkLine, rubs: InkLine[]): Span[] {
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

function remainsOf(line: InkLine, rubs: InkLine[]): InkLine[] {
  const near = rubs.filter((rub) => overlap(rub.box, line.box))
  if (near.length === 0) return [line]
  const stretches: Spot[][] = []
  let isJoined = false
  for (const segment of segmentsOf(line)) {
    const [[ax, ay], [bx, by]] = segment.spots as [Spot, Spot]
    const at = (t: number): Spot => [ax + (bx - ax) * t, ay + (by - ay) * t]
    const spans = spansLeft(segment, near)
    for (const [from, to] of spans) {
      if (isJoined && from === 0) stretches.at(-1)?.push(at(to))
      else stretches.push([at(from), at(to)])
    }
    isJoined = spans.at(-1)?.[1] === 1
  }
  return stretches.map((spots) => lineThrough(spots, line))
}

function erase(lines: InkLine[], eraser: InkLine): InkLine[] {
  const rubs = segmentsOf(eraser)
  return lines.flatMap((line) => (overlap(line.box, eraser.box) ? remainsOf(line, rubs) : line))
}

/** It remembers its work, so that a further stroke costs only itself. */
export function inkTracer(picture: Size): (strokes: readonly Stroke[]) => InkLine[] {
  const penLines = new WeakMap<Stroke, InkLine>()
  // Undo and redo never change what comes before a stroke.
  let latestErasure: { eraser: Stroke; lines: InkLine[] } | undefined
  return (strokes) => {
    const known = latestErasure ? strokes.indexOf(latestErasure.eraser) : -1
    let lines = latestErasure && known >= 0 ? [...latestErasure.lines] : []
    for (const stroke of strokes.slice(known + 1)) {
      const line = penLines.get(stroke) ?? lineOf(stroke, picture)
      if (stroke.tool === 'pen') {
        penLines.set(stroke, line)
        lines.push(line)
      } else {
        latestErasure = { eraser: stroke, lines: erase(lines, line) }
        lines = [...latestErasure.lines]
      }
    }
    return lines
  }
}
