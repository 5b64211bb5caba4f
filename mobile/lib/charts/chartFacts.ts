// Gathers a chart's facts from the queries, the download queue, the cache and the clock, and applies the rule to them.
import { findChart, type ChartDef } from '@chart-viewer/core'
import { replaceEqualDeep } from '@tanstack/react-query'

import { clock } from '@/lib/platform/clock'
import { inSlices, onAnyChange, stoppingAll } from '@/lib/platform/watching'

import { cacheIndex, imagesOf } from './cacheIndex'
import { obstacles } from './downloads'
import { knownIssuesOf, onIssuesChange } from './issueQuery'
import {
  pictureState,
  type ChartFacts,
  type PictureChoice,
  type PictureState,
  type ShownPictures,
} from './pictureState'
import { serverState } from './serverState'

const factsOf = (chartId: string): ChartFacts => ({
  known: knownIssuesOf(chartId),
  images: imagesOf(chartId),
  obstacles: obstacles.getState()[chartId],
  now: clock.getState() + serverState.getState().clockOffset,
})

export function watchFacts(chartIds: readonly string[], listener: () => void): () => void {
  const compare = (now: Record<string, unknown>, before: Record<string, unknown>): void => {
    if (chartIds.some((id) => now[id] !== before[id])) listener()
  }
  return stoppingAll(
    onIssuesChange((id) => chartIds.includes(id) && listener()),
    cacheIndex.subscribe(compare),
    obstacles.subscribe(compare),
    onAnyChange([serverState, clock], listener),
  )
}

/** The same for Home and the catalogue, which hear of a change a moment later. */
export const onFactsChange = (chartIds: readonly string[], redraw: () => void): (() => void) =>
  inSlices((listener) => watchFacts(chartIds, listener), redraw)

// Zustand's `shallow` builds two maps for each comparison, which is slow without a JIT.
function hasSameFields<T extends object>(a: T, b: T): boolean {
  for (const name in a) if (a[name] !== b[name]) return false
  return true
}

const lastStates = new Map<string, { facts: ChartFacts; state: PictureState }>()

/** The same object for as long as the answer is the same, so that only the tile that has changed is drawn again. */
export function pictureStateOf(chart: ChartDef, choice: PictureChoice = {}): PictureState {
  const { time, size, notBefore } = choice
  const key = `${chart.id} ${time} ${size} ${notBefore && notBefore.issueTimeUtc}`
  const [facts, last] = [factsOf(chart.id), lastStates.get(key)]
  if (last && hasSameFields(last.facts, facts)) return last.state
  const { age, ...rest } = pictureState(chart, facts, choice)
  const next = { ...rest, age: replaceEqualDeep(last?.state.age, age) }
  const state = last && hasSameFields(last.state, next) ? last.state : next
  lastStates.set(key, { facts, state })
  return state
}

/** What the chart's tile shows just now. */
export function shownPicturesOf(chartId: string, time?: string): ShownPictures {
  const chart = findChart(chartId)
  return chart ? pictureStateOf(chart, { time }) : { issue: undefined, thumbnail: undefined, sheet: undefined }
}
