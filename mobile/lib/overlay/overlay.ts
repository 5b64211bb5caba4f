// An overlay's pair of charts: which it starts with, their two pictures, and how one lies on the other.
import { baseFor, layerLevel, layersFor, overlaySize, placeLayer, type ChartDef } from '@chart-viewer/core'

import { imagesOf } from '@/lib/charts/cacheIndex'
import { useTimeChoices, type TimeChoices } from '@/lib/charts/issues'
import { useChartImage, type ChartImageState } from '@/lib/charts/useChartImage'
import type { Words } from '@/lib/i18n/language'
import type { Scene } from '@/lib/viewer/scene'
import { hoursApart } from '@/lib/viewer/wording'

export interface Pair {
  base: ChartDef
  layer: ChartDef
}

// The upper-air chart that is read with the Asian analysis, and the best measured of the frames.
const USUAL_LAYER = 'aupq35'

const sizeOf = ({ base, layer }: Pair): 'full' | 'small' => overlaySize(base, layer) ?? 'full'

/** Upper-air layers first. */
export const layerChoices = (base: ChartDef): ChartDef[] =>
  (['upper', 'forecast'] as const).flatMap((role) => layersFor(base).filter(({ overlayRole }) => overlayRole === role))

/** From a base or a layer; null for a chart that is neither. A base takes a cached layer first, which opens offline. */
export function firstPair(chart: ChartDef): Pair | null {
  const base = baseFor(chart)
  if (base) return { base, layer: chart }
  const pairs = layerChoices(chart)
    .sort((a, b) => Number(b.id === USUAL_LAYER) - Number(a.id === USUAL_LAYER))
    .map((layer) => ({ base: chart, layer }))
  return pairs.find((pair) => imagesOf(pair.layer.id).some(({ size }) => size === sizeOf(pair))) ?? pairs[0] ?? null
}

export function layerWords(layer: ChartDef, { t }: Words): string {
  const level = layerLevel(layer)
  if (level) return t('overlay.upperLayer', { level, code: layer.code })
  return t('overlay.forecastLayer', { hours: layer.leadHours[0] })
}

export interface OverlayState {
  base: ChartImageState
  layer: ChartImageState
  baseChoices: TimeChoices
  /** Null until both pictures are here, and where their frames are not known. */
  placed: Scene['layer']
  /** Two analyses of different times. `canMatch`: the base has a chart of the layer's time. */
  mismatch: { hours: number; canMatch: boolean } | null
}

/** Unless the user chose its time, the base follows an upper-air layer's time where it has a chart of that time. */
export function useOverlay(pair: Pair, chosenTime: string | undefined): OverlayState {
  const size = sizeOf(pair)
  const layer = useChartImage(pair.layer, undefined, size)
  const layerChoices = useTimeChoices(pair.layer, size)
  const baseChoices = useTimeChoices(pair.base, size)
  const layerTime = layer.image?.issue.issueTimeUtc ?? layerChoices.times[0]
  const sharedTime = baseChoices.times.find((time) => pair.layer.overlayRole === 'upper' && time === layerTime)
  const base = useChartImage(pair.base, chosenTime ?? sharedTime, size)
  const placement = base.image && layer.image && placeLayer(base.image, layer.image)
  const placed = layer.image && placement ? { ...layer.image, placement } : null
  const isAnalysis = pair.layer.overlayRole === 'upper'
  const hours =
    isAnalysis && placed && base.image && hoursApart(base.image.issue.issueTimeUtc, placed.issue.issueTimeUtc)
  return { base, layer, baseChoices, placed, mismatch: hours ? { hours, canMatch: sharedTime !== undefined } : null }
}
