// The catalogue's filter chips, and the search behind its field.
import { CATALOGUE, createSearch, FAMILIES, type ChartDef } from '@chart-viewer/core'

export const FILTERS = ['all', 'free', 'pinned', ...FAMILIES] as const
export type Filter = (typeof FILTERS)[number]

export function passes(filter: Filter, chart: ChartDef, pinnedIds: readonly string[]): boolean {
  if (filter === 'all') return true
  if (filter === 'free') return chart.tier === 'free'
  return filter === 'pinned' ? pinnedIds.includes(chart.id) : chart.family === filter
}

let search: ReturnType<typeof createSearch> | undefined

/** Builds the index on first use, which keeps it out of the launch. */
export const searchCatalogue = (query: string): ChartDef[] => (search ??= createSearch(CATALOGUE))(query)
