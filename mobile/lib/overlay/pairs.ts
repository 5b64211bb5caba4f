// Which base and layer an overlay starts with.
import { baseFor, layersFor, overlaySize, type ChartDef } from '@chart-viewer/core'

import { imagesOf } from '@/lib/charts/cacheIndex'

export interface Pair {
  base: ChartDef
  layer: ChartDef
}

// The upper-air chart that is read with the Asian analysis, and the best measured of the frames.
const USUAL_LAYER = 'aupq35'

export const sizeOf = ({ base, layer }: Pair): 'full' | 'small' => overlaySize(base, layer) ?? 'full'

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
