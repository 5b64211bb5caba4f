// The two pictures of an overlay, and how one lies on the other.
import { placeLayer } from '@chart-viewer/core'

import { useChartImage, type ChartImageState } from '@/lib/charts/useChartImage'
import type { Scene } from '@/lib/viewer/scene'
import { useTimeChoices, type TimeChoices } from '@/lib/viewer/useTimeChoices'

import { sizeOf, type Pair } from './pairs'

export interface OverlayState {
  base: ChartImageState
  layer: ChartImageState
  baseChoices: TimeChoices
  /** Null until both pictures are here, and where their frames are not known. */
  placed: Scene['layer']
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
  return { base, layer, baseChoices, placed: layer.image && placement ? { ...layer.image, placement } : null }
}
