// Where each polar stereographic sheet puts a point of the Earth, and so how one sheet lies on another.
import { clamp } from './basics'
import { CHARTS } from './catalogue'
import type { ChartDef } from './catalogue/chart'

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

/** In pixels of a page of the size given. */
export interface MapFrame {
  page: Size
  pole: Point
  /** The distance from the pole to the equator. */
  radius: number
  /** The longitude that points straight down, in degrees east. */
  meridian: number
  box: Box
}

const ASIA_SURFACE: MapFrame = {
  page: { width: 3309, height: 2339 },
  pole: { x: 1659.3, y: -163 },
  radius: 2390.1,
  meridian: 140,
  box: { left: 88, top: 76, right: 3220, bottom: 2261 },
}
const ASIA_300_HPA: MapFrame = {
  page: { width: 2016, height: 2946 },
  pole: { x: 1355, y: -357.2 },
  radius: 2177,
  meridian: 140,
  box: { left: 54, top: 119, right: 1960, bottom: 1419 },
}
const PACIFIC_UPPER: MapFrame = {
  page: { width: 2048, height: 1760 },
  pole: { x: 1070.8, y: 296.6 },
  radius: 1635.5,
  meridian: 141,
  box: { left: 102, top: 185, right: 2026, bottom: 1740 },
}

export const MAP_FRAMES: Readonly<Record<string, MapFrame>> = {
  asas: ASIA_SURFACE,
  fsas24: ASIA_SURFACE,
  fsas48: ASIA_SURFACE,
  aupq35: ASIA_300_HPA,
  aupa20: PACIFIC_UPPER,
  aupa25: PACIFIC_UPPER,
  aupn30: PACIFIC_UPPER,
}

// These share one unmeasured frame in their index PNGs, and lie on each other one to one.
const NEAR_JAPAN = ['spas', 'fsas24-japan', 'fsas48-japan']
const NEAR_JAPAN_PAGE: Size = { width: 600, height: 581 }

const RADIANS = Math.PI / 180

export function project({ pole, radius, meridian }: MapFrame, latitude: number, longitude: number): Point {
  const distance = radius * Math.tan(((90 - latitude) / 2) * RADIANS)
  const angle = (longitude - meridian) * RADIANS
  return { x: pole.x + distance * Math.sin(angle), y: pole.y + distance * Math.cos(angle) }
}

/** The size of picture on which two charts can be overlaid, or null where they cannot. */
export function overlaySize(base: ChartDef, layer: ChartDef): 'full' | 'small' | null {
  if (base.overlayRole !== 'base' || !['upper', 'forecast'].includes(layer.overlayRole)) return null
  if (NEAR_JAPAN.includes(base.id) && NEAR_JAPAN.includes(layer.id)) return 'small'
  return base.id in MAP_FRAMES && layer.id in MAP_FRAMES ? 'full' : null
}

/** Whether either chart's frame is taken on trust, and has not been measured on a real sheet. */
export const isAssumedPair = (baseId: string, layerId: string): boolean =>
  [baseId, layerId].some((id) => id === 'fsas48' || NEAR_JAPAN.includes(id))

/** In hPa, for an upper-air layer. Of a sheet with two levels, the layer is the upper one. */
export const layerLevel = ({ overlayRole, levels }: ChartDef): number | undefined =>
  overlayRole === 'upper' ? Math.min(...levels.map(Number)) : undefined

export const layersFor = (base: ChartDef): ChartDef[] => CHARTS.filter((layer) => overlaySize(base, layer))
export const baseFor = (layer: ChartDef): ChartDef | undefined => CHARTS.find((base) => overlaySize(base, layer))

/** Crop the layer to `crop` (its own pixels), then scale it, turn it clockwise about its origin, and shift it. */
export interface Placement {
  crop: Box
  scale: number
  radians: number
  shift: Point
}

type Sheet = Size & { chartDefId: string }

/** To within 0.5%. */
export const hasProportions = (image: Size, page: Size): boolean =>
  Math.abs(image.width / image.height / (page.width / page.height) - 1) <= 0.005

/** A frame holds only for a picture of its page's proportions: a small fallback picture has none. */
function frameOf(sheet: Sheet): MapFrame | null {
  const frame = MAP_FRAMES[sheet.chartDefId]
  if (!frame || !hasProportions(sheet, frame.page)) return null
  const across = sheet.width / frame.page.width
  const down = sheet.height / frame.page.height
  const { left, top, right, bottom } = frame.box
  return {
    page: sheet,
    pole: { x: frame.pole.x * across, y: frame.pole.y * down },
    radius: frame.radius * across,
    meridian: frame.meridian,
    box: { left: left * across, top: top * down, right: right * across, bottom: bottom * down },
  }
}

const isNearJapan = (sheet: Sheet): boolean =>
  NEAR_JAPAN.includes(sheet.chartDefId) && hasProportions(sheet, NEAR_JAPAN_PAGE)

/** Whether it is known where this picture's map lies on it. */
export const hasFrame = (sheet: Sheet): boolean => isNearJapan(sheet) || frameOf(sheet) !== null

/** Leaves a picture whole, and where it is. */
export const inPlace = ({ width, height }: Size): Placement => ({
  crop: { left: 0, top: 0, right: width, bottom: height },
  scale: 1,
  radians: 0,
  shift: { x: 0, y: 0 },
})

/** How these two pictures register, in the base's pixels, or null where that is not known. */
export function placeLayer(base: Sheet, layer: Sheet): Placement | null {
  if (isNearJapan(base) && isNearJapan(layer)) return { ...inPlace(layer), scale: base.width / layer.width }
  const to = frameOf(base)
  const from = frameOf(layer)
  if (!to || !from) return null
  const turned = { crop: from.box, scale: to.radius / from.radius, radians: (to.meridian - from.meridian) * RADIANS }
  const pole = placePoint({ ...turned, shift: { x: 0, y: 0 } }, from.pole)
  return { ...turned, shift: { x: to.pole.x - pole.x, y: to.pole.y - pole.y } }
}

export const placePoint = ({ scale, radians, shift }: Placement, { x, y }: Point): Point => ({
  x: shift.x + scale * (x * Math.cos(radians) - y * Math.sin(radians)),
  y: shift.y + scale * (x * Math.sin(radians) + y * Math.cos(radians)),
})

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
