// Squares up clips that miss being upright rectangles only by rounding. A surface chart has thousands of them, and
// PDFium would fill a mask the size of the page for each: 20 s of drawing in place of a fraction of one.
import type { Point } from '@chart-viewer/core'

import type { Pdfium } from './pdfium'

/** Four corners, and the first again. */
const RECTANGLE_POINTS = 5
/** PDFium holds points as 32-bit floats, so a move this far and back rounds them to `GRID`. */
const FAR = 2 ** 16
/** In PDF points: a fiftieth of a pixel. */
const GRID = 2 ** -7

/** `scratch` is the address of eight spare bytes. */
function cornersOf(engine: Pdfium, clip: number, path: number, scratch: number): Point[] {
  return Array.from({ length: RECTANGLE_POINTS }, (_, index) => {
    engine.FPDFPathSegment_GetPoint(engine.FPDFClipPath_GetPathSegment(clip, path, index), scratch, scratch + 4)
    return { x: engine.pdfium.getValue(scratch, 'float'), y: engine.pdfium.getValue(scratch + 4, 'float') }
  })
}

/** How far the most slanted side is from level or upright. */
const slantOf = (corners: Point[]): number =>
  Math.max(
    ...corners.slice(1).map(({ x, y }, at) => Math.min(Math.abs(x - corners[at]!.x), Math.abs(y - corners[at]!.y))),
  )

function isNearlySquare(engine: Pdfium, clip: number, scratch: number): boolean {
  let slant = 0
  for (let path = 0; path < engine.FPDFClipPath_CountPaths(clip); path++) {
    if (engine.FPDFClipPath_CountPathSegments(clip, path) !== RECTANGLE_POINTS) return false
    slant = Math.max(slant, slantOf(cornersOf(engine, clip, path, scratch)))
  }
  return slant > 0 && slant <= GRID
}

/** Other clips are left alone: once changed, a clip is no longer shared by its objects, and is drawn for each. */
export function squareClips(engine: Pdfium, objects: number[]): void {
  const scratch = engine.pdfium.wasmExports.malloc(8)
  // Objects that share a clip share the address of its last path, so such a clip is looked at once.
  const leftAlone = new Set<number>()
  for (const object of objects) {
    const clip = engine.FPDFPageObj_GetClipPath(object)
    const lastPath = engine.FPDFClipPath_GetPathSegment(clip, engine.FPDFClipPath_CountPaths(clip) - 1, 0)
    if (leftAlone.has(lastPath)) continue
    if (!isNearlySquare(engine, clip, scratch)) leftAlone.add(lastPath)
    else for (const move of [FAR, -FAR]) engine.FPDFPageObj_TransformClipPath(object, 1, 0, 0, 1, move, move)
  }
}
