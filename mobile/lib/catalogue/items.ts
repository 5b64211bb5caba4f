// Lays charts out as the items of the list: family headings, series, and rows of one or more columns.
import { FAMILIES, type Bilingual, type ChartDef, type Family, type Series } from '@chart-viewer/core'
import type { Match } from '@chart-viewer/core/search'

export type Item =
  | { kind: 'heading'; family: Family; count: number }
  | { kind: 'series'; series: Series; members: ChartDef[]; isOpen: boolean }
  | { kind: 'group'; series: Series; name: Bilingual }
  | { kind: 'charts'; matches: Match[]; inSeries: boolean }

/** Neighbours that have something in common. */
function groupsOf(charts: ChartDef[], sharedBy: (chart: ChartDef) => unknown): ChartDef[][] {
  const groups: ChartDef[][] = []
  for (const chart of charts) {
    const group = groups.at(-1)
    if (group?.[0] && sharedBy(group[0]) === sharedBy(chart)) group.push(chart)
    else groups.push([chart])
  }
  return groups
}

export const matchItems = (matches: Match[], columns: number, inSeries = false): Item[] =>
  matches.flatMap((_, index) =>
    index % columns === 0 ? { kind: 'charts', matches: matches.slice(index, index + columns), inSeries } : [],
  )

const chartItems = (charts: ChartDef[], columns: number, inSeries?: boolean): Item[] =>
  matchItems(
    charts.map((chart) => ({ chart, reasons: [] })),
    columns,
    inSeries,
  )

function seriesItems(series: Series, members: ChartDef[], columns: number, isOpen: boolean): Item[] {
  const groups = isOpen ? groupsOf(members, ({ member }) => member?.group) : []
  return [
    { kind: 'series', series, members, isOpen },
    ...groups.flatMap((group): Item[] => {
      const name = group[0]?.member?.group
      const rows = chartItems(group, columns, true)
      return name ? [{ kind: 'group', series, name }, ...rows] : rows
    }),
  ]
}

/** With `openSeries` null, members stand as rows of their own. */
export const familyItems = (charts: ChartDef[], columns: number, openSeries: readonly string[] | null): Item[] =>
  FAMILIES.flatMap((family): Item[] => {
    const own = charts.filter((chart) => chart.family === family)
    if (own.length === 0) return []
    const body = groupsOf(own, ({ member }) => openSeries && member?.series).flatMap((group) => {
      const series = group[0]?.member?.series
      return series && openSeries
        ? seriesItems(series, group, columns, openSeries.includes(series.id))
        : chartItems(group, columns)
    })
    return [{ kind: 'heading', family, count: own.length }, ...body]
  })

/** The same for as long as the item shows the same thing, wherever it is in the list. */
export function keyOf(item: Item): string {
  if (item.kind === 'charts') return item.matches.map(({ chart }) => chart.id).join()
  if (item.kind === 'group') return `group ${item.series.id} ${item.name.en}`
  return item.kind === 'series' ? `series ${item.series.id}` : `heading ${item.family}`
}
