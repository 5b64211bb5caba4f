// Joins what two tabs have done to one drawing.
import type { Stroke } from '@chart-viewer/core'

const isSame = (a: Stroke, b: Stroke | undefined): boolean =>
  a === b || (a.points.length === b?.points.length && JSON.stringify(a) === JSON.stringify(b))

export const beginsWith = (strokes: readonly Stroke[], start: readonly Stroke[]): boolean =>
  start.every((stroke, index) => isSame(stroke, strokes[index]))

export const areSameStrokes = (a: readonly Stroke[], b: readonly Stroke[]): boolean =>
  a.length === b.length && beginsWith(a, b)

/** `theirs`, less the strokes that `ours` has undone since `base`, and then those that it has added. */
export function mergeStrokes(base: Stroke[], ours: Stroke[], theirs: Stroke[]): Stroke[] {
  if (theirs === base) return ours
  if (ours === base) return theirs
  const firstChange = base.findIndex((stroke, index) => !isSame(stroke, ours[index]))
  const unchanged = firstChange < 0 ? base.length : firstChange
  const kept = [...theirs]
  for (const undone of base.slice(unchanged)) {
    const index = kept.findLastIndex((stroke) => isSame(undone, stroke))
    if (index >= 0) kept.splice(index, 1)
  }
  // Copies, since the ink tracer remembers an eraser by identity, along with the strokes that came before it.
  return [...kept, ...ours.slice(unchanged).map((stroke) => ({ ...stroke }))]
}
