// Everything that a tile shows. Its picture and its time come from one cache entry.
import { findChart, type ChartDef, type Issue } from '@chart-viewer/core'
import { useStore } from 'zustand'

import type { FailureKind } from '@/lib/api/failure'
import { isNewestSaved, newestPreview, useImagesOf, type ChartImage } from '@/lib/charts/cacheIndex'
import { history } from '@/lib/charts/history'
import { useByServerTime } from '@/lib/charts/serverState'
import { useIsLocked } from '@/lib/plan/access'

import { tileState, type TileState } from './tileState'

export interface Tile {
  chart: ChartDef | undefined
  preview: ChartImage | undefined
  state: TileState
  isNew: boolean
  isSaved: boolean
}

export function useTile(chartId: string, latest: Issue | undefined, failure: FailureKind | null): Tile {
  const chart = findChart(chartId)
  const isLocked = useIsLocked(chartId)
  const images = useImagesOf(chartId)
  const preview = chart && !isLocked ? newestPreview(images) : undefined
  const shown = preview?.issue
  const state = useByServerTime((now) => tileState({ chart, isLocked, shown, latest, failure }, now))
  const newestRead = useStore(
    history,
    (visits) => visits.find(({ chartDefId, demo }) => chartDefId === chartId && demo === preview?.demo)?.newestRead,
  )
  return {
    chart,
    preview,
    state,
    isNew: shown !== undefined && shown.issueTimeUtc > (newestRead ?? ''),
    isSaved: shown !== undefined && isNewestSaved(images),
  }
}
