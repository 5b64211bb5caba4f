// A chart's state for a tile, a row and Home's line: its pictures, with what the plan and the reading history add.
import { findChart, toMillis, type ChartDef, type Issue } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'

import { onFactsChange, pictureStateOf } from '@/lib/charts/chartFacts'
import { history, isUnread } from '@/lib/charts/history'
import type { PictureState, PictureStatus, ShownPictures } from '@/lib/charts/pictureState'
import { serverState } from '@/lib/charts/serverState'
import { pins } from '@/lib/pins/store'
import { useIsLocked } from '@/lib/plan/access'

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

function isUnreadSincePinned(chartId: string, issue: Issue | undefined): boolean {
  return issue !== undefined && isUnread(chartId, issue, serverState.getState().demo) && isSincePinned(chartId, issue)
}

const NOTHING = { issue: undefined, thumbnail: undefined, sheet: undefined, isSaved: false, isNew: false }

/**
 * It asks the server nothing: the pins are kept checked, and other charts need `useLatestIssues`. With an `issueTime`
 * it is the state of that issue, and `useImagesOf` tells which issues are on the device.
 */
export function useChartState(chartId: string, issueTime?: string): ChartState {
  const chart = findChart(chartId)
  const isLocked = useIsLocked(chartId)
  const state = useSyncExternalStore(
    (redraw) => onFactsChange([chartId], redraw),
    () => chart && pictureStateOf(chart, { time: issueTime }),
  )
  const isUnopened = useSyncExternalStore(history.subscribe, () => isUnreadSincePinned(chartId, state?.issue))
  if (!chart || !state) return { ...NOTHING, chart, status: 'retired' }
  if (isLocked || chart.isExternalPage) return { ...NOTHING, chart, status: isLocked ? 'locked' : 'mapPage' }
  // A past time is shown on purpose, so it is neither behind nor new.
  const isPast = issueTime !== undefined && state.hasNewer
  return {
    ...state,
    chart,
    hasNewer: state.hasNewer && !isPast,
    isSaved: state.sheet !== undefined,
    isNew: isUnopened && !state.age && !isPast,
  }
}
