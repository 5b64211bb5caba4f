// Lays charts out as the lines of the list: family headings, rows of one or more columns, and series.
import { FAMILIES, type Bilingual, type ChartDef, type Family, type Series } from '@chart-viewer/core'

export type Line =
  | { kind: 'heading'; family: Family; count: number }
  | { kind: 'series'; series: Series; members: ChartDef[]; isOpen: boolean }
  | { kind: 'group'; name: Bilingual }
  | { kind: 'charts'; charts: ChartDef[]; inSeries: boolean }

/** Consecutive charts that share a key. */
function runsOf(charts: ChartDef[], keyOf: (chart: ChartDef) => unknown): ChartDef[][] {
  const runs: ChartDef[][] = []
  for (const chart of charts) {
    const run = runs.at(-1)
    if (run?.[0] && keyOf(run[0]) === keyOf(chart)) run.push(chart)
    else runs.push([chart])
  }
  return runs
}

export const chartLines = (charts: ChartDef[], columns: number, inSeries = false): Line[] =>
  charts.flatMap((_, index) =>
    index % columns === 0 ? { kind: 'charts', charts: charts.slice(index, index + columns), inSeries } : [],
  )

function seriesLines(series: Series, members: ChartDef[], columns: number, isOpen: boolean): Line[] {
  const groups = isOpen ? runsOf(members, ({ member }) => member?.group) : []
  return [
    { kind: 'series', series, members, isOpen },
    ...groups.flatMap((group): Line[] => {
      const name = group[0]?.member?.group
      const rows = chartLines(group, columns, true)
      return name ? [{ kind: 'group', name }, ...rows] : rows
    }),
  ]
}

/** With `openSeries` null, members stand as rows of their own. */
export const familyLines = (charts: ChartDef[], columns: number, openSeries: readonly string[] | null): Line[] =>
  FAMILIES.flatMap((family): Line[] => {
    const own = charts.filter((chart) => chart.family === family)
    if (own.length === 0) return []
    const body = runsOf(own, ({ member }) => openSeries && member?.series).flatMap((run) => {
      const series = run[0]?.member?.series
      return series && openSeries
        ? seriesLines(series, run, columns, openSeries.includes(series.id))
        : chartLines(run, columns)
    })
    return [{ kind: 'heading', family, count: own.length }, ...body]
  })
