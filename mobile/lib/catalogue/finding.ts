// The search behind the catalogue's field, and its filters.
import { CATALOGUE, FAMILIES, type ChartDef } from '@chart-viewer/core'
import { createSearch, type Answer, type Search } from '@chart-viewer/core/search'

export const FILTERS = [...FAMILIES, 'free', 'pinned'] as const
export type Filter = (typeof FILTERS)[number] | 'all'

export function passes(filter: Filter, chart: ChartDef, pinnedIds: readonly string[]): boolean {
  if (filter === 'all') return true
  if (filter === 'free') return chart.tier === 'free'
  return filter === 'pinned' ? pinnedIds.includes(chart.id) : chart.family === filter
}

let search: Search | undefined
let last: { answer: Answer; print: string } | undefined

/** Builds the index, which is kept out of the launch. One question runs in the code that a keystroke will need. */
export function prepareSearch(): Search {
  if (!search) (search = createSearch(CATALOGUE))('FXFE502 500hPaの渦度 tomorrow vor')
  return search
}

/** Most keystrokes leave the answer as it was, and then it keeps its identity. */
export function searchCatalogue(question: string): Answer {
  const answer = prepareSearch()(question)
  const print = JSON.stringify([answer.leftOut, answer.matches.map(({ chart, ...rest }) => [chart.id, rest])])
  if (last?.print !== print) last = { answer, print }
  return last.answer
}
