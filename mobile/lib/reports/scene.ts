// Between a scene and the fields that a report keeps of it.
import { findChart, type ChartDef, type ReportContent } from '@chart-viewer/core'

import type { Scene } from '@/lib/viewer/scene'

import type { Report } from './record'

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
export const chartsIn = ({ base, layer }: Scene): ChartDef[] =>
  [base, layer].flatMap((picture) => (picture && findChart(picture.chartDefId)) ?? [])
