// "Save all for offline": every pin's latest full picture, with a true account of what failed.
import type { ChartDef } from '@chart-viewer/core'
import pLimit from 'p-limit'
import { createStore } from 'zustand'

import { ensureListedSheet } from '@/lib/charts/useIssues'

export interface SaveProgress {
  total: number
  saved: number
  failedIds: string[]
}

export const saveProgress = createStore<SaveProgress | null>(() => null)

export const isSaving = (progress: SaveProgress | null): boolean =>
  progress !== null && progress.saved + progress.failedIds.length < progress.total

// Few enough that each download fits the time limit on a weak link.
const inTurn = pLimit(3)

export async function saveAll(charts: ChartDef[]): Promise<void> {
  if (isSaving(saveProgress.getState())) return
  let progress: SaveProgress = { total: charts.length, saved: 0, failedIds: [] }
  saveProgress.setState(progress, true)
  await Promise.all(
    charts.map(async (chart) => {
      const saved = await inTurn(ensureListedSheet, chart).catch(() => null)
      progress = saved
        ? { ...progress, saved: progress.saved + 1 }
        : { ...progress, failedIds: [...progress.failedIds, chart.id] }
      saveProgress.setState(progress, true)
    }),
  )
}
