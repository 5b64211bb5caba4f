// Turns a drawing's strokes into the lines that show. An eraser applies to the strokes before it.
import type { Size, Stroke } from '@chart-viewer/core'

import { erase } from './eraser'
import { lineOf, type Line } from './geometry'

/** It remembers its work, so that a further stroke costs only itself. */
export function inkTracer(picture: Size): (strokes: readonly Stroke[]) => Line[] {
  const penLines = new WeakMap<Stroke, Line>()
  // Undo and redo never change what comes before a stroke.
  let latestErasure: { eraser: Stroke; lines: Line[] } | undefined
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
