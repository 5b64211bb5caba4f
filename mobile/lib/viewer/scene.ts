// A chart, or a chart with a layer on it: what the viewer, the overlay, the ink canvas and an export all draw.
import type { Issue, Placement, Size } from '@chart-viewer/core'

export interface ScenePicture extends Size {
  chartDefId: string
  issue: Issue
  /** A stored file's relative path. */
  localUri: string
}

export interface Scene {
  base: ScenePicture
  layer: (ScenePicture & { placement: Placement }) | null
  /** Of whichever chart is on top, from 0 to 100. */
  opacity: number
  /** Whether the base is drawn over the layer. */
  swapped: boolean
  demo: boolean
}

export const FIRST_OPACITY = 50

export const plainScene = (base: ScenePicture & { demo: boolean }): Scene => ({
  base,
  layer: null,
  opacity: FIRST_OPACITY,
  swapped: false,
  demo: base.demo,
})
