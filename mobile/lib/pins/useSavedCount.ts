// How many of these charts have their newest known issue on the device in full.
import type { ChartDef } from '@chart-viewer/core'
import { useStore } from 'zustand'

import { cacheIndex, imagesOf, isNewestSaved } from '@/lib/charts/cacheIndex'

export const useSavedCount = (charts: ChartDef[]): number =>
  useStore(cacheIndex, () => charts.filter(({ id }) => isNewestSaved(imagesOf(id))).length)
