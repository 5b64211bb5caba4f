// Between a scene and what a report keeps of it: fields, files and a stack of pictures.
import { findChart, inPlace, type ChartDef, type Placement, type ReportContent } from '@chart-viewer/core'
import type { Report } from '@chart-viewer/core/reportRecord'
import type { ReportPart } from '@chart-viewer/core/sync'

import { files } from '@/lib/platform/files'
import type { Scene, ScenePicture } from '@/lib/viewer/scene'

type SceneFields = Omit<ReportContent, 'id' | 'title' | 'note' | 'createdAt' | 'updatedAt'>

export const sceneOf = (report: SceneFields & Pick<Report, 'baseUri' | 'layerUri'>): Scene => ({
  base: { ...report.base, chartDefId: report.chartDefId, localUri: report.baseUri },
  layer:
    report.layer && report.overlayChartDefId && report.layerUri
      ? { ...report.layer, chartDefId: report.overlayChartDefId, localUri: report.layerUri }
      : null,
  opacity: report.overlayOpacity,
  swapped: report.overlaySwapped,
  demo: report.demo,
})

export const fieldsOf = ({ base, layer, opacity, swapped, demo }: Scene): SceneFields => ({
  chartDefId: base.chartDefId,
  issueTimeUtc: base.issue.issueTimeUtc,
  overlayChartDefId: layer?.chartDefId ?? null,
  overlayOpacity: Math.round(opacity),
  overlaySwapped: swapped,
  base: { issue: base.issue, width: base.width, height: base.height },
  layer: layer && { issue: layer.issue, width: layer.width, height: layer.height, placement: layer.placement },
  demo,
})

/** A report may outlive its chart's place in the catalogue. */
export const chartsOfScene = ({ base, layer }: Scene): ChartDef[] =>
  [base, layer].flatMap((picture) => (picture && findChart(picture.chartDefId)) ?? [])

export const chartFile = ({ base, layer }: Scene, part: ReportPart): Promise<Uint8Array> =>
  files.read((part === 'layer' && layer ? layer : base).localUri)

export interface Stacked {
  picture: ScenePicture
  placement: Placement
  /** From 0 to 1. */
  opacity: number
}

/** The scene's pictures in the order that they are drawn. */
export function stackOf({ base, layer, opacity, swapped }: Scene): Stacked[] {
  const placed = [{ ...base, placement: inPlace(base) }, ...(layer ? [layer] : [])]
  return (swapped ? placed.reverse() : placed).map((picture, index) => ({
    picture,
    placement: picture.placement,
    opacity: index === 0 ? 1 : opacity / 100,
  }))
}
