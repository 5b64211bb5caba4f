// A chart's state for a tile or a row, and the same in words.
import { findChart, nextExpectedAt, type ChartDef } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { networkHint } from '@/lib/api/network'
import { cacheIndex } from '@/lib/charts/cacheIndex'
import { heldOf, statusOf, type Held, type PictureStatus } from '@/lib/charts/chartState'
import { checkOf, checks } from '@/lib/charts/checks'
import { downloadFailures } from '@/lib/charts/downloads'
import { history, isUnread } from '@/lib/charts/history'
import { serverNow, serverState } from '@/lib/charts/serverState'
import type { Words } from '@/lib/i18n/language'
import { isLocked } from '@/lib/plan/access'
import { onPlanChange } from '@/lib/plan/entitlement'
import { clock } from '@/lib/platform/clock'
import { onAnyChange, stoppingAll } from '@/lib/platform/watching'

import { savingChoice } from './allowance'
import { holdOn, saving, type Hold } from './saving'

export type ChartStatus = PictureStatus | 'locked' | 'mapPage' | 'retired'

export interface ChartState extends Held {
  chart: ChartDef | undefined
  status: ChartStatus
  /** Whether the issue named opens in full with no network. */
  isSaved: boolean
  /** Why the latest sheet, which is not here, is not on its way either. */
  hold: Hold | null
  isNew: boolean
  /** When the next issue is expected, while this one is current. */
  nextAt: number | null
}

const NOTHING = {
  issue: undefined,
  thumbnail: undefined,
  sheet: undefined,
  failure: null,
  isUpToDate: false,
  isSaved: false,
  hold: null,
  isNew: false,
  nextAt: null,
}

export function chartStateOf(chartId: string): ChartState {
  const chart = findChart(chartId)
  if (!chart) return { ...NOTHING, chart, status: 'retired' }
  if (isLocked(chartId)) return { ...NOTHING, chart, status: 'locked' }
  if (chart.isExternalPage) return { ...NOTHING, chart, status: 'mapPage' }
  const held = heldOf(chartId)
  const { issue } = held
  const status = statusOf(chart, held, checkOf(chartId), serverNow())
  return {
    ...held,
    chart,
    status,
    isSaved: held.sheet !== undefined,
    hold: held.isUpToDate ? null : holdOn(chart),
    isNew: issue !== undefined && isUnread(chartId, issue, serverState.getState().demo),
    nextAt: issue && status === 'current' ? nextExpectedAt(chart.schedule, issue.issueTimeUtc) : null,
  }
}

export function onChartStateChange(listener: () => void): () => void {
  const stores = [cacheIndex, checks, downloadFailures, history, serverState, clock, saving, savingChoice, networkHint]
  return stoppingAll(onPlanChange(listener), onAnyChange(stores, listener))
}

/** It asks the server nothing: the pins are kept checked, and other charts need `useLatest`. */
export function useChartState(chartId: string): ChartState {
  const read = useShallow(chartStateOf)
  return useSyncExternalStore(onChartStateChange, () => read(chartId))
}

/** Where a chart cannot be had, its status in a word or two is the reason. */
export const statusWords = ({ status, failure }: ChartState, { t }: Words): string =>
  status === 'missing' && failure ? t(`offline.reason.${failure}`) : t(`charts.state.${status}`)

/** All that a tile's marks mean, for a screen reader. */
export function stateWords({ status, issue, isNew, isSaved, failure }: ChartState, { t }: Words): string {
  const marks = [
    isNew && t('offline.new'),
    t(`charts.state.${status}`),
    issue && t(isSaved ? 'offline.saved' : 'offline.notSaved'),
  ]
  return [...marks, failure && t(`offline.reason.${failure}`)].filter(Boolean).join(t('offline.comma'))
}
