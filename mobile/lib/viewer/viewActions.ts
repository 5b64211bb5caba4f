// What is done with the view in hand: making it a tile's picture, and carrying it along a series.
import { hasProportions, matchingPanel, type ChartDef } from '@chart-viewer/core'
import { router } from 'expo-router'

import { tileViews, type TileView } from '@/lib/charts/views'
import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { withAccess } from '@/lib/plan/access'

import type { ChartView } from './useChartView'
import { handViewOn } from './useZoom'
import { tileBoxOf } from './viewBoxes'

function setTileView(chartId: string, view: TileView | undefined): Promise<boolean> {
  const { [chartId]: _replaced, ...others } = tileViews.getState()
  return tileViews.save(view ? { ...others, [chartId]: view } : others)
}

export async function showOnTile(chartId: string, { zoom, stage }: ChartView): Promise<void> {
  const { t } = words()
  const before = tileViews.getState()[chartId]
  if (!stage || !(await setTileView(chartId, { page: stage.fitted, box: tileBoxOf(zoom.get(), stage) }))) return
  showToast(t('viewer.tileChanged'), { label: t('common.undo'), run: () => void setTileView(chartId, before) })
}

/** Keeps the view, or on a sheet that is laid out otherwise, the fields that were in view. */
export function stepTo(other: ChartDef, { zoom, stage, panel }: ChartView): void {
  withAccess({ action: 'open', chartId: other.id }, () => {
    if (stage) handViewOn(zoom, stage.fitted)
    const isRelaid = stage && other.layout && !hasProportions(stage.fitted, other.layout.page)
    const matching = isRelaid && panel && matchingPanel(panel, other)
    router.setParams({ id: other.id, time: undefined, panel: matching ? other.panels.indexOf(matching) : undefined })
  })
}
