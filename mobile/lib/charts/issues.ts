// A chart's issues for the screens: the times that can be opened, and the latest issue of several charts.
import { findChart, type ChartDef, type ImageSize, type Issue } from '@chart-viewer/core'
import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query'

import type { FailureKind } from '@/lib/api/failure'

import { useImagesOf } from './cacheIndex'
import { askForUser, issuesQuery, type KnownIssues } from './issueQuery'

/** Keeps a chart checked for as long as a screen has it open. */
export const useOpenedIssues = (chart: ChartDef): UseQueryResult<KnownIssues> =>
  useQuery(issuesQuery(chart, { wantsList: true }))

export interface TimeChoices {
  /** Newest first. */
  times: string[]
  /** Whether these are the source's list rather than the cache's. */
  isListed: boolean
  failure: FailureKind | null
  /** Call it also as a picker opens: the link may have gone since the list came. */
  retry: () => void
}

/** The times that can be opened now: the source's list, or without an answer the cached ones. */
export function useTimeChoices(chart: ChartDef, size: Exclude<ImageSize, 'thumb'> = 'full'): TimeChoices {
  const { data: known, isFetchedAfterMount } = useOpenedIssues(chart)
  const cached = useImagesOf(chart.id).flatMap((image) => (image.size === size ? image.issue : []))
  const isListed = isFetchedAfterMount && known?.isWholeList && !known.failure && known.waiting !== 'overdue'
  return {
    times: [...new Set((isListed ? known.issues : cached).map(({ issueTimeUtc }) => issueTimeUtc))],
    isListed: isListed === true,
    failure: known?.failure ?? null,
    retry: () => void askForUser([chart.id]),
  }
}

export type LatestIssues = Record<string, Issue | undefined>

/** Keeps several charts checked, in one call, while a screen shows them. A chart that could not be checked has none. */
export function useLatestIssues(chartIds: readonly string[]): LatestIssues {
  const charts = [...new Set(chartIds)].flatMap((id) => findChart(id) ?? [])
  return useQueries({
    queries: charts.map((chart) => issuesQuery(chart)),
    combine: (results) =>
      Object.fromEntries(results.map(({ data }, at) => [charts[at]?.id, data?.failure ? undefined : data?.latest])),
  })
}
