// The issue times that can be opened now: the source's list, or without it the cached ones.
import type { ChartDef } from '@chart-viewer/core'

import type { FailureKind } from '@/lib/api/failure'
import { useImagesOf } from '@/lib/charts/cacheIndex'
import { useIssues } from '@/lib/charts/useIssues'

export interface TimeChoices {
  /** Newest first. */
  times: string[]
  /** Whether these are the source's list rather than the cache's. */
  isListed: boolean
  failure: FailureKind | null
  retry: () => void
}

export function useTimeChoices(chart: ChartDef, size: 'full' | 'small' = 'full'): TimeChoices {
  const issues = useIssues(chart)
  const cached = useImagesOf(chart.id).flatMap((image) => (image.size === size ? image.issue : []))
  const isListed = issues.isSuccess && issues.isFetchedAfterMount
  return {
    times: [...new Set((isListed ? issues.data : cached).map(({ issueTimeUtc }) => issueTimeUtc))],
    isListed,
    failure: issues.error?.kind ?? null,
    retry: () => void issues.refetch(),
  }
}
