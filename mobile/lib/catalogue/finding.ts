// The search behind the catalogue's field, and its filters.
import { CATALOGUE, FAMILIES, type ChartDef } from '@chart-viewer/core'
import { buildSearch, type Answer, type Search, type Steps } from '@chart-viewer/core/search'
import { useQuery } from '@tanstack/react-query'

import { useRuns, useServerMinute } from './runs'

export const FILTERS = [...FAMILIES, 'free', 'pinned'] as const
export type Filter = (typeof FILTERS)[number] | 'all'

export function passes(filter: Filter, chart: ChartDef, pinnedIds: readonly string[]): boolean {
  if (filter === 'all') return true
  if (filter === 'free') return chart.tier === 'free'
  return filter === 'pinned' ? pinnedIds.includes(chart.id) : chart.family === filter
}

const SLICE_MS = 25
/** The server is asked for the runs of the rows that a search shows first. */
const MOST_CHECKED = 12

/** Lets touches and keys through between slices. */
async function runInSlices<Result>(steps: Steps<Result>): Promise<Result> {
  for (;;) {
    await new Promise((resolve) => setTimeout(resolve))
    const end = performance.now() + SLICE_MS
    do {
      const step = steps.next()
      if (step.done) return step.value
    } while (performance.now() < end)
  }
}

/** The index is built once, when it is first wanted, and kept. */
const useSearch = (isWanted: boolean): Search | undefined =>
  useQuery({
    queryKey: ['search-index'],
    queryFn: () => runInSlices(buildSearch(CATALOGUE)),
    enabled: isWanted,
    staleTime: Infinity,
    gcTime: Infinity,
  }).data

/** Null with nothing typed, and until the index is built. `isExpected` starts the building before the first key. */
export function useAnswer(query: string, isExpected: boolean): Answer | null {
  const isAsked = query.trim() !== ''
  const search = useSearch(isExpected || isAsked)
  const now = useServerMinute()
  const byTimetable = search && isAsked ? search(query, now) : null
  const dated = byTimetable?.matches.slice(0, MOST_CHECKED).flatMap(({ chart, valid }) => (valid ? chart : [])) ?? []
  const { runOf, isOffTimetable } = useRuns(dated)
  return search && isOffTimetable ? search(query, now, runOf) : byTimetable
}
