// A chart's state for a tile, a row and Home's line: its pictures, with what the plan and the reading history add.
import { findChart, toMillis, type ChartDef, type Issue } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { onFactsChange, pictureStateOf } from '@/lib/charts/chartFacts'
import { history, isUnread } from '@/lib/charts/history'
import type { PictureState, PictureStatus, ShownPictures } from '@/lib/charts/pictureState'
import { serverState } from '@/lib/charts/serverState'
import { pins } from '@/lib/pins/store'
import { isLocked } from '@/lib/plan/access'
import { onPlanChange } from '@/lib/plan/entitlement'
import { stoppingAll } from '@/lib/platform/watching'

export type ChartStatus = PictureStatus | 'locked' | 'mapPage' | 'retired'

export interface ChartState
  extends ShownPictures, Partial<Pick<PictureState, 'failure' | 'hold' | 'hasNewer' | 'age'>> {
  chart: ChartDef | undefined
  status: ChartStatus
  /** Whether the issue named opens in full with no network. */
  isSaved: boolean
  /** The issue has come out since the chart was pinned, has not been opened, and is not old. */
  isNew: boolean
}

function isSincePinned(chartId: string, { publishedAt }: Issue): boolean {
  const publishedByDevice = toMillis(publishedAt) - serverState.getState().clockOffset
  return pins
    .getState()
    .some((set) => set.pins.some((pin) => pin.chartDefId === chartId && toMillis(pin.createdAt) < publishedByDevice))
}

export function chartStateOf(chartId: string, time?: string): ChartState {
  const chart = findChart(chartId)
  const bare = { chart, issue: undefined, thumbnail: undefined, sheet: undefined, isSaved: false, isNew: false }
  if (!chart) return { ...bare, status: 'retired' }
  if (isLocked(chartId)) return { ...bare, status: 'locked' }
  if (chart.isExternalPage) return { ...bare, status: 'mapPage' }
  const state = pictureStateOf(chart, { time })
  const { issue, sheet, age, hasNewer } = state
  const isRecent = issue !== undefined && !age && !(time && hasNewer)
  return {
    ...state,
    // A past time is shown on purpose.
    hasNewer: hasNewer && !time,
    chart,
    isSaved: sheet !== undefined,
    isNew: isRecent && isUnread(chartId, issue, serverState.getState().demo) && isSincePinned(chartId, issue),
  }
}

/**
 * It asks the server nothing: the pins are kept checked, and other charts need `useLatestIssues`. With an `issueTime`
 * it is the state of that issue, and `useImagesOf` tells which issues are on the device.
 */
export function useChartState(chartId: string, issueTime?: string): ChartState {
  const read = useShallow((id: string) => chartStateOf(id, issueTime))
  return useSyncExternalStore(
    (listener) => stoppingAll(onFactsChange([chartId], listener), onPlanChange(listener), history.subscribe(listener)),
    () => read(chartId),
  )
}
