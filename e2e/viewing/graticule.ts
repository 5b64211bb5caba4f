// Finds where two thin printed lines cross on a real chart, from its pixels alone.
import type { Point } from '@chart-viewer/core'
import sharp from 'sharp'

type Brightness = (x: number, y: number) => number

/** Long enough for a height contour that runs beside a parallel to curve away from it. */
const REACH = 240
const SEARCHED = 25

const steps = (limit: number, step: number): number[] =>
  Array.from({ length: Math.round((2 * limit) / step) + 1 }, (_, index) => index * step - limit)

/** How far from `near` the best thin line lies, of those that run at about this angle. It may bend as a parallel does. */
function offsetOfLine(at: Brightness, near: Point, radians: number): number {
  const sample = (along: number, across: number): number =>
    at(
      near.x + along * Math.cos(radians) - across * Math.sin(radians),
      near.y + along * Math.sin(radians) + across * Math.cos(radians),
    )
  // Paper on both sides, which a thick contour does not have.
  const thinness = (along: number, across: number): boolean =>
    Math.min(sample(along, across - 2), sample(along, across + 2)) - sample(along, across) > 40
  const alongs = steps(REACH, 3)
  const lines = steps(SEARCHED, 0.5).flatMap((offset) =>
    steps(0.03, 0.005).flatMap((tilt) =>
      steps(0.0005, 0.0001).map((bend) => ({
        offset,
        score: alongs.filter((along) => thinness(along, offset + tilt * along + bend * along ** 2)).length,
      })),
    ),
  )
  const best = lines.reduce((a, b) => (b.score > a.score ? b : a))
  if (best.score < 0.4 * alongs.length) throw new Error(`No line is printed near ${near.x}, ${near.y}.`)
  return best.offset
}

/** Looks within 25 px of `near`, for a parallel that slopes by about `degrees` and the meridian across it. */
export async function findPrintedCrossing(image: Uint8Array, near: Point, degrees: number): Promise<Point> {
  // In red, a green graticule is as dark as a black one.
  const { data, info } = await sharp(image).extractChannel('red').raw().toBuffer({ resolveWithObject: true })
  const at: Brightness = (x, y) => data[Math.round(y) * info.width + Math.round(x)] ?? 0
  const radians = (degrees * Math.PI) / 180
  const south = offsetOfLine(at, near, radians)
  const east = offsetOfLine(at, near, radians - Math.PI / 2)
  return {
    x: near.x + east * Math.cos(radians) - south * Math.sin(radians),
    y: near.y + east * Math.sin(radians) + south * Math.cos(radians),
  }
}
