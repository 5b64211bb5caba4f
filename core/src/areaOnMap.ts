// Between a part of the Earth and the pixels of one map.
import { KM_PER_DEGREE, type Area, type SetPlace } from './area'
import { clamp } from './basics'
import { project, unproject, type Box, type Coordinates, type MapFrame, type Point } from './frames'

/** A map's scale changes with latitude, so it is measured where it is needed. */
function pixelsPerKm(frame: MapFrame, { latitude, longitude }: Coordinates): number {
  const step = 0.1
  const [here, south] = [
    project(frame, { latitude, longitude }),
    project(frame, { latitude: latitude - step, longitude }),
  ]
  return Math.hypot(south.x - here.x, south.y - here.y) / (step * KM_PER_DEGREE)
}

/** An area's middle and span, in the pixels of a frame's page. */
export interface Spot extends Point {
  span: number
}

export const isInside = ({ x, y }: Point, box: Box): boolean =>
  x >= box.left && x <= box.right && y >= box.top && y <= box.bottom

/** Undefined where the map does not reach the area's middle. */
export function spotOf(frame: MapFrame, area: Area): Spot | undefined {
  const middle = project(frame, area)
  return isInside(middle, frame.box) ? { ...middle, span: area.spanKm * pixelsPerKm(frame, area) } : undefined
}

/** A named place must be on the map. Of a wider area, a regional map that lies within it shows its part. */
export function isOffMap(frame: MapFrame, place: SetPlace): boolean {
  const { left, top, right, bottom } = frame.box
  const { x, y } = project(frame, place)
  const isWithin =
    Math.hypot((left + right) / 2 - x, (top + bottom) / 2 - y) < (place.spanKm * pixelsPerKm(frame, place)) / 2
  return !spotOf(frame, place) && (place.locationId !== undefined || !isWithin)
}

export function areaOf(frame: MapFrame, spot: Spot): Area {
  const middle = unproject(frame, spot)
  return { ...middle, spanKm: spot.span / pixelsPerKm(frame, middle) }
}

/** A box of this shape around a spot, in fractions of the page. It is moved, and shrunk if need be, to stay on the map. */
export function boxAround({ page, box }: MapFrame, { x, y, span }: Spot, aspect: number): Box {
  const width = Math.min(span, box.right - box.left, (box.bottom - box.top) * aspect)
  const height = width / aspect
  const left = clamp(x - width / 2, box.left, box.right - width)
  const top = clamp(y - height / 2, box.top, box.bottom - height)
  return {
    left: left / page.width,
    top: top / page.height,
    right: (left + width) / page.width,
    bottom: (top + height) / page.height,
  }
}
