// Keeps the thumbnails of several charts at their latest issue, fetched in the order given. One call learns the issues.
import type { ChartDef } from '@chart-viewer/core'
import { useEffect, useMemo, useState } from 'react'
import { useShallow } from 'zustand/react/shallow'

import { kindOfCode, type Failure, type FailureKind } from '@/lib/api/failure'

import { ensureImage } from './downloads'

import { issueOf, useLatest, type Latest } from './useLatest'

export interface Thumbnails {
  latest: Latest
  /** Why the call itself failed. */
  failure: FailureKind | null
  failureOf: (chartId: string) => FailureKind | null
  /** Resolves when the server has answered, or failed to. */
  refresh: () => Promise<unknown>
}

const NOTHING_KNOWN: Latest = {}

const FIRST_RETRY_WAIT = 2000

/** Counts up, ever more slowly, for as long as there is something to try again. */
function useRetries(isFailing: boolean): number {
  const [retries, setRetries] = useState(0)
  if (!isFailing && retries > 0) setRetries(0)
  useEffect(() => {
    if (!isFailing) return
    const timer = setTimeout(() => setRetries(retries + 1), Math.min(FIRST_RETRY_WAIT * 2 ** retries, 120_000))
    return () => clearTimeout(timer)
  }, [isFailing, retries])
  return retries
}

export function useThumbnails(charts: readonly ChartDef[], enabled = true): Thumbnails {
  const chartIds = useShallow((list: typeof charts) => list.map(({ id }) => id))(charts)
  const { data: latest = NOTHING_KNOWN, error, dataUpdatedAt, refetch } = useLatest(chartIds, enabled)
  const [failed, setFailed] = useState<Record<string, FailureKind | null>>({})
  const retries = useRetries(enabled && !error && chartIds.some((id) => failed[id] && issueOf(latest[id])))

  useEffect(() => {
    for (const chartId of chartIds) {
      const issue = issueOf(latest[chartId])
      const note = (kind: FailureKind | null): void =>
        setFailed((known) => ((known[chartId] ?? null) === kind ? known : { ...known, [chartId]: kind }))
      if (issue)
        ensureImage({ chartId, issue, size: 'thumb' }, { urgency: 'tile' }).then(
          () => note(null),
          ({ kind }: Failure) => note(kind),
        )
    }
    // An unchanged answer is still a reason to try a failed thumbnail again.
  }, [chartIds, latest, dataUpdatedAt, retries])

  return useMemo(() => {
    const failure = error?.kind ?? null
    const failureOf = (chartId: string): FailureKind | null => {
      const entry = latest[chartId]
      return failure ?? (entry && 'error' in entry ? kindOfCode(entry.error.code) : (failed[chartId] ?? null))
    }
    return { latest, failure, failureOf, refresh: refetch }
  }, [latest, error, failed, refetch])
}
