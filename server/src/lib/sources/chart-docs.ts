// Writes docs/charts.md from the catalogue and the address table.
import { CATALOGUE, CHARTS, DAY, FAMILIES, FAMILY_NAMES, formatClock, formatWeekday, MINUTE } from '@chart-viewer/core'
import type { ChartDef, Schedule } from '@chart-viewer/core'

import { DATA, WWW } from '../upstream/hosts'
import { addressOf } from './addresses'

const INTRODUCTION = `# Charts

This page lists every chart's id and address. \`pnpm chart-docs\` writes it from the catalogue and
\`server/src/lib/sources/addresses.ts\`.

No address has been tried against the live sites. Each was seen in other people's code or notes, and has one of four
grades of evidence. **Fetched** means that someone left proof of a download, **several** that independent authors use it,
**once** that one author does, and **inferred** that it follows from another address.

In an address, \`W\` is \`${WWW}\` and \`D\` is \`${DATA}\`. \`{id}\` is the chart's id, \`{ID}\` is the
id in capitals, and \`{END}\` is the part of that after its hyphen. Times are the runs in UTC, or publications where marked.
Other pages explain the [kinds of source](server.md#how-issue-times-are-learnt) and the [panel boxes](guides.md#panels).
`

const TIMETABLE_EVIDENCE = `
## The evidence for the timetables

These delays count from the run, and come from copies of the agency's files that others have published. A PDF's
lettering is drawn as lines, so its printed time cannot be read as text.

| charts | the file says that it was made after | it is on the site after |
|---|---|---|
| AUPQ35, AUPQ78, AXFE578, FXFE502, FXFE5782, FXJP854 | 3 h 31 to 3 h 32, in all of 960 files | 3 h 36 |
| AXJP140 | not known | 1 h 52, by three sources |
| AUXN50, FEAS | not known | at most 10 h 30 for FEAS |
| ASAS | 2 h 18 to 2 h 47 | about 2 h 30 |
| FSAS24 | 5 h 05 to 5 h 45 (00 UTC), 6 h 40 to 7 h 25 (12 UTC); one correction at 10 h 21 | about 5 h 30 and 6 h 50 |
| regional low-level SIGWX | about 1 h 08 | 1 h 20 to 1 h 30 |
| detailed low-level SIGWX | 1 h 36 to 1 h 40 in 881 of 886 files, and at most 1 h 51 | 1 h 37 |
| FXJP106 | 1 h 59, in three files | 2 h 15 |

The files of FBJP, the aerodromes, SIGMET and QYYA state no time. QYYA82's timetable rests on one sheet and on QYYA83's.
No real file is known of a wave chart, FBJP112, a rain layer, a yellow sand frame, sea temperature or NOAA's two charts.
`

const PAGES_SEEN_ONCE = ['sea-warnings', 'sea-forecast', 'sea-ice', 'currents']

const shortened = (address: string): string => address.replaceAll(WWW, 'W').replaceAll(DATA, 'D')

function timesOf(schedule: Schedule): string {
  if (schedule.kind === 'irregular') return 'no schedule'
  if (schedule.kind === 'interval') return `every ${schedule.period / MINUTE} min`
  const weekday = (at: number): string => (schedule.period > DAY ? `${formatWeekday(at, 'UTC', 'en')} ` : '')
  const times = schedule.runs.map(({ at }) => weekday(at) + formatClock(at, 'UTC').replace(/:00$/, ''))
  return (schedule.kind === 'releases' ? 'published ' : '') + times.join(', ')
}

const idsOf = (charts: ChartDef[]): string => charts.map(({ id }) => `\`${id}\``).join(', ')

/** The charts under each key, in the catalogue's order. */
function groupedBy(charts: ChartDef[], keyOf: (chart: ChartDef) => string): [key: string, charts: ChartDef[]][] {
  return [...new Set(charts.map(keyOf))].map((key) => [key, charts.filter((chart) => keyOf(chart) === key)])
}

/** The chart's address, with a placeholder wherever it names the chart. */
function patternOf(chart: ChartDef): string {
  const capitals = chart.id.toUpperCase()
  return addressOf(chart)
    .source.address.replaceAll(chart.id, '{id}')
    .replaceAll(capitals, '{ID}')
    .replaceAll(capitals.slice(capitals.lastIndexOf('-') + 1), '{END}')
}

function evidenceOf(chart: ChartDef): string {
  const { evidence, note } = addressOf(chart)
  return note ? `${evidence} (${note})` : evidence
}

/** The grade that most of the charts have, and then the exceptions by id. */
function gradesOf(charts: ChartDef[], gradeOf: (chart: ChartDef) => string): string {
  const [most, ...exceptions] = groupedBy(charts, gradeOf)
    .sort(([, a], [, b]) => b.length - a.length)
    .map(([grade, group], index) => (index === 0 ? grade : `${grade} for ${idsOf(group)}`))
  return [most, exceptions.join(' and ')].filter(Boolean).join(', but ')
}

/** Charts share a row when they have one series, one address pattern and one timetable. */
const rowKeyOf = (chart: ChartDef): string =>
  [chart.member?.series.id, patternOf(chart), timesOf(chart.schedule)].join()

function rowOf(charts: ChartDef[]): string {
  const first = charts[0]!
  const { source } = addressOf(first)
  const cells = [
    idsOf(charts),
    timesOf(first.schedule),
    `${source.kind}: \`${shortened(charts.length > 1 ? patternOf(first) : source.address)}\``,
    gradesOf(charts, evidenceOf),
    gradesOf(charts, ({ layout }) => layout?.evidence ?? 'none'),
  ]
  return `| ${cells.join(' | ')} |\n`
}

function planOf(charts: ChartDef[]): string {
  const paid = charts.filter(({ tier }) => tier === 'pro')
  if (paid.length === charts.length) return 'paid'
  return paid.length === 0 ? 'free' : `free but for ${idsOf(paid)}`
}

function pagesSection(): string {
  const rows = CATALOGUE.filter(({ isExternalPage }) => isExternalPage).map(({ id, pages }) => {
    const evidence = PAGES_SEEN_ONCE.includes(id) ? 'once' : 'several'
    return `| \`${id}\` | \`${shortened(pages.ja)}\` | ${evidence} |\n`
  })
  const heading = `## ${FAMILY_NAMES.external.en}: ${rows.length}, free`
  return `\n${heading}\n\nThe app opens these pages itself.\n\n| id | address | evidence |\n|---|---|---|\n${rows.join('')}`
}

export function chartDocs(): string {
  const sections = FAMILIES.map((family) => {
    const charts = CHARTS.filter((chart) => chart.family === family)
    if (charts.length === 0) return ''
    const heading = `## ${FAMILY_NAMES[family].en}: ${charts.length}, ${planOf(charts)}`
    const rows = groupedBy(charts, rowKeyOf).map(([, row]) => rowOf(row))
    return `\n${heading}\n\n| ids | times | source | evidence | panel boxes |\n|---|---|---|---|---|\n${rows.join('')}`
  })
  return INTRODUCTION + sections.join('') + pagesSection() + TIMETABLE_EVIDENCE
}
