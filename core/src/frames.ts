// Where a map puts each point of the Earth, and the plain geometry of pages.
import { clamp } from './basics'

export interface Size {
  width: number
  height: number
}
export interface Point {
  x: number
  y: number
}
export interface Box {
  left: number
  top: number
  right: number
  bottom: number
}

/** In degrees north and east. */
export interface Coordinates {
  latitude: number
  longitude: number
}

/** A polar stereographic map, in pixels of a page of the size given. */
export interface MapFrame {
  page: Size
  pole: Point
  /** The distance from the pole to the equator. */
  radius: number
  /** The longitude that points straight down, in degrees east. */
  meridian: number
  /** Its scale across over its scale down. The agency squeezes a few pictures; on the rest this is 1. */
  stretch: number
  /** The map's own border, without its caption. */
  box: Box
}

export const RADIANS = Math.PI / 180

export function project({ pole, radius, meridian, stretch }: MapFrame, { latitude, longitude }: Coordinates): Point {
  const distance = radius * Math.tan(((90 - latitude) / 2) * RADIANS)
  const angle = (longitude - meridian) * RADIANS
  return { x: pole.x + stretch * distance * Math.sin(angle), y: pole.y + distance * Math.cos(angle) }
}

/** The inverse of `project`. The longitude runs from 0 to 360, so that it has no jump in the Pacific. */
export function unproject({ pole, radius, meridian, stretch }: MapFrame, { x, y }: Point): Coordinates {
  const [across, down] = [(x - pole.x) / stretch, y - pole.y]
  return {
    latitude: 90 - (2 * Math.atan(Math.hypot(across, down) / radius)) / RADIANS,
    longitude: (meridian + Math.atan2(across, down) / RADIANS + 360) % 360,
  }
}

/** The same map, on a larger or smaller picture of its page. */
export function scaleFrame(
  { page, pole, radius, meridian, stretch, box }: MapFrame,
  { width, height }: Size,
): MapFrame {
  const [across, down] = [width / page.width, height / page.height]
  return {
    page: { width, height },
    pole: { x: pole.x * across, y: pole.y * down },
    radius: radius * across,
    meridian,
    stretch,
    box: { left: box.left * across, top: box.top * down, right: box.right * across, bottom: box.bottom * down },
  }
}

/** To within 0.5%. */
export const hasProportions = (image: Size, page: Size): boolean =>
  Math.abs(image.width / image.height / (page.width / page.height) - 1) <= 0.005

export const WHOLE_BOX: Box = { left: 0, top: 0, right: 1, bottom: 1 }

/** A box given in fractions of a picture, as whole pixels that lie inside it. */
export function boxInPixels(picture: Size, box = WHOLE_BOX): Size & { left: number; top: number } {
  const span = (from: number, to: number, length: number): [number, number] => {
    const start = clamp(Math.round(from * length), 0, length - 1)
    return [start, Math.max(Math.min(Math.round(to * length), length) - start, 1)]
  }
  const [left, width] = span(box.left, box.right, picture.width)
  const [top, height] = span(box.top, box.bottom, picture.height)
  return { left, top, width, height }
}
