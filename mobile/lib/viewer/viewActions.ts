// What is done with the view in hand: making it a tile's picture, and carrying it to another chart.
import { matchingPanel, type ChartDef, type Level, type Panel } from '@chart-viewer/core'
import { router } from 'expo-router'

import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { tileViews, type TileView } from '@/lib/pins/views'
import { withAccess } from '@/lib/plan/access'

import { carriedParams } from './carriedView'
import type { ChartView } from './useChartView'
import { tileBoxOf } from './viewBoxes'

function setTileView(key: string, view: TileView | undefined): Promise<boolean> {
  const { [key]: _replaced, ...others } = tileViews.getState()
  return tileViews.save(view ? { ...others, [key]: view } : others)
}

export async function showOnTile(key: string, { zoom, stage }: ChartView): Promise<void> {
  const { t } = words()
  const before = tileViews.getState()[key]
  if (!stage || !(await setTileView(key, { page: stage.fitted, box: tileBoxOf(zoom.get(), stage) }))) return
  showToast(t('viewer.tileChanged'), { label: t('common.undo'), run: () => void setTileView(key, before) })
}

/** Keeps the area in view. Unless a panel is named, it opens on the same fields at the nearest lead time. */
export function stepTo(other: ChartDef, view: ChartView, wanted?: Panel, level?: Level): void {
  withAccess({ action: 'open', chartId: other.id }, () => {
    const { panel: from, ...carried } = view.carry()
    const panel = wanted ?? (from && matchingPanel(from, other))
    const index = panel ? other.panels.findIndex(({ id }) => id === panel.id) : undefined
    router.setParams({ id: other.id, pin: undefined, time: undefined, panel: index, level, ...carriedParams(carried) })
  })
}
