// Which pictures have their land tinted, and the user's switch for it.
import { findChart, framedPanels, type IssuePicture, type MapFrame } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { storedValue } from '@/lib/storage/storedValue'

export const landTintIsOn = storedValue('land-tint', true, { version: 1, schema: z.boolean() })

export type TintablePicture = IssuePicture & { chartDefId: string }

/** The maps to tint on this picture, as frames of the catalogue's page. None on a colour chart, which shows its own land. */
export function useTintedFrames(picture: TintablePicture | undefined): MapFrame[] {
  const isOn = useStore(landTintIsOn)
  const chart = picture && findChart(picture.chartDefId)
  if (!isOn || !picture || !chart?.layout?.isBlackAndWhite || framedPanels(chart, picture).length === 0) return []
  return chart.panels.flatMap(({ frame }) => frame ?? [])
}
