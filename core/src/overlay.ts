// Which charts can be overlaid, and how one lies on the other by their map frames.
import { CHARTS, findChart } from './catalogue'
import type { ChartDef } from './catalogue/chart'
import { LAYOUTS } from './catalogue/layouts'
import { framedPanels, type IssuePicture } from './catalogue/panels'
import { RADIANS, type Box, type MapFrame, type Point, type Size } from './frames'

/** The frame of the charts near Japan is known only on their small index pictures. */
const isNearJapan = ({ layout }: ChartDef): boolean => layout?.page === LAYOUTS.nearJapan.page

/** The size of picture on which two charts can be overlaid, or null where they cannot. */
export function overlaySize(base: ChartDef, layer: ChartDef): 'full' | 'small' | null {
  if (base.overlayRole !== 'base' || !['upper', 'forecast'].includes(layer.overlayRole)) return null
  if (!base.panels[0]?.frame || !layer.panels[0]?.frame || isNearJapan(base) !== isNearJapan(layer)) return null
  return isNearJapan(base) ? 'small' : 'full'
}

/** Whether either chart's frame is taken from a sister sheet, and has not been measured on one of its own. */
export const isAssumedPair = (baseId: string, layerId: string): boolean =>
  [baseId, layerId].some((id) => findChart(id)?.layout?.evidence === 'inferred')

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

type Sheet = IssuePicture & { chartDefId: string }

/** The map that an overlay uses: on a sheet of two levels, the upper one. */
function frameOf(sheet: Sheet): MapFrame | undefined {
  const chart = findChart(sheet.chartDefId)
  return chart && framedPanels(chart, sheet)[0]?.frame
}

/** Whether it is known where this picture's map lies on it. */
export const hasFrame = (sheet: Sheet): boolean => frameOf(sheet) !== undefined

/** Leaves a picture whole, and where it is. */
export const inPlace = ({ width, height }: Size): Placement => ({
  crop: { left: 0, top: 0, right: width, bottom: height },
  scale: 1,
  radians: 0,
  shift: { x: 0, y: 0 },
})

/** How these two pictures register, in the base's pixels, or null where that is not known. */
export function placeLayer(base: Sheet, layer: Sheet): Placement | null {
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
