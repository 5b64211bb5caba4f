// The issues that a set's pins have on this device, for the rules of time in core.
import {
  chartOfPin,
  distinct,
  panelNearest,
  covers,
  type ChartDef,
  type Issue,
  type IssuePanel,
  type PinIssues,
} from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'

import { imagesOf, type ChartImage } from '@/lib/charts/cacheIndex'
import { onFactsChange, shownPicturesOf } from '@/lib/charts/chartFacts'
import { readableCharts, useReadableSet } from '@/lib/pins/readable'
import { chartsIn, keysIn, type PinSet } from '@/lib/pins/sets'

import { useChosenTime } from './chosenTime'

/** The issues that a tile could show: a small picture is only ever Overlay's. */
export const issuesIn = (images: ChartImage[]): Issue[] =>
  distinct(images.filter(({ size }) => size !== 'small').map(({ issue }) => issue))

/** The time of the panel's issue, unless that is the pin's latest. */
export const pastTimeOf = ({ latest }: PinIssues, panel: IssuePanel | undefined): string | undefined =>
  panel?.issue.issueTimeUtc === latest?.issueTimeUtc ? undefined : panel?.issue.issueTimeUtc

/** The one that its tile shows, and then any that a chosen time can turn it to. */
const issuesOf = ({ id, supportsPast }: ChartDef): (Issue | null)[] => [
  shownPicturesOf(id).issue ?? null,
  ...(supportsPast ? issuesIn(imagesOf(id)) : []),
]

const withIssues = (set: PinSet, charts: ChartDef[], lists: (Issue | null)[][]): PinIssues[] =>
  keysIn(set).flatMap((key) => {
    const index = charts.findIndex(({ id }) => id === chartOfPin(key))
    const [latest, ...earlier] = lists[index] ?? []
    const chart = charts[index]
    return chart ? { key, chart, latest: latest ?? undefined, earlier: earlier.flatMap((issue) => issue ?? []) } : []
  })

/** In the set's order, without the pins that cannot be opened. */
export function pinIssuesOf(set: PinSet): PinIssues[] {
  const charts = readableCharts(chartsIn(set))
  return withIssues(set, charts, charts.map(issuesOf))
}

export function usePinIssues(set: PinSet): PinIssues[] {
  const charts = useReadableSet(set.id)
  // As text, so that a change to anything else in the stores redraws nothing.
  const text = useSyncExternalStore(
    (listener) => onFactsChange(chartsIn(set), listener),
    () => JSON.stringify(charts.map(issuesOf)),
  )
  return withIssues(set, charts, JSON.parse(text))
}

/** The time chosen on Home, where this pin of the shown set is known to have no panel for it. */
export function useMissedTime(pin: PinIssues | undefined): number | undefined {
  const time = useChosenTime()
  if (!pin || time === undefined) return
  const nearest = panelNearest(pin, time)
  return nearest && !covers(nearest, time) ? time : undefined
}
