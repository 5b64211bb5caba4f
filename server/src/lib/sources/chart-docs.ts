// Writes docs/charts.md from the catalogue and the address table.
import { CATALOGUE, CHARTS, DAY, FAMILIES, FAMILY_NAMES, formatClock, formatWeekday, MINUTE } from '@chart-viewer/core'
import type { ChartDef, Schedule } from '@chart-viewer/core'

import { DATA, WWW } from '../upstream/hosts'
import { addressOf } from './addresses'

const INTRODUCTION = `# Charts

Every chart, where the server gets it, and how well that address is attested. \`pnpm chart-docs\` writes this page
from the catalogue and the address table (\`server/src/lib/sources/addresses.ts\`).

No address has been tried against the live sites by this project. Each was seen in other people's code or notes. Run
\`pnpm check-sources\` before relying on them.

| evidence | meaning |
|---|---|
| fetched | someone left proof of a download |
| several | independent authors use it |
| once | one author uses it |
| inferred | it follows from another address |

\`W\` is \`${WWW}\` and \`D\` is \`${DATA}\`.
[The server](server.md#how-issue-times-are-learnt) explains the kinds of source. Times are UTC: runs, or publications
where marked. [Panels and guides](guides.md) explains the last column, and how to add a chart.

## What the files say of their time

These figures come from copies of the agency's files that others have published. The delays count from the run.

| charts | the file states its time in | made | on the site |
|---|---|---|---|
| AUPQ35, AUPQ78, AXFE578, FXFE502, FXFE5782, FXJP854 | the PDF's \`CreationDate\` | 3 h 31 to 3 h 32, in all of 960 files | 3 h 36 |
| AXJP140 | not known | | 1 h 52, by three sources |
| AUXN50, FEAS | not known | | not known; every FEAS is out by 10 h 30 |
| ASAS | the PDF's \`CreationDate\` | 2 h 18 to 2 h 47 | about 2 h 30 |
| FSAS24 | the PDF's \`CreationDate\` | 5 h 05 to 5 h 45 (00), 6 h 40 to 7 h 25 (12); one correction at 10 h 21 | about 5 h 30 and 6 h 50 |
| regional low-level SIGWX | the PNG's \`tIME\` | about 1 h 08 | 1 h 20 to 1 h 30 |
| detailed low-level SIGWX | the PNG's \`tIME\` | 1 h 36 to 1 h 40 in 881 of 886 files, and at most 1 h 51 | 1 h 37 |
| FXJP106 | the PNG's \`tIME\` | 1 h 59, in three files | 2 h 15 |
| FBJP, the aerodromes' sheets, SIGMET, QYYA | nothing | | |

The lettering of the PDFs is drawn as lines, so the printed time cannot be read as text. No real file is known of a wave
chart, FBJP112, a rain layer, a yellow sand frame, sea temperature or NOAA's two charts.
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

function rowOf(chart: ChartDef): string {
  const { source, evidence, note } = addressOf(chart)
  const address = shortened(source.address)
  const cells = [`\`${chart.id}\``, `${chart.names.en}<br>${chart.names.ja}`, timesOf(chart.schedule), source.kind]
  return `| ${[...cells, `\`${address}\``, note ? `${evidence} (${note})` : evidence, chart.layout?.evidence ?? 'none'].join(' | ')} |\n`
}

function planOf(charts: ChartDef[]): string {
  const paid = charts.filter(({ tier }) => tier === 'pro').map(({ id }) => `\`${id}\``)
  if (paid.length === charts.length) return 'paid'
  return paid.length === 0 ? 'free' : `free but for ${paid.join(', ')}`
}

function pagesSection(): string {
  const rows = CATALOGUE.filter(({ isExternalPage }) => isExternalPage).map(({ id, names, pages }) => {
    const evidence = PAGES_SEEN_ONCE.includes(id) ? 'once' : 'several'
    return `| \`${id}\` | ${names.en}<br>${names.ja} | \`${shortened(pages.ja)}\` | ${evidence} |\n`
  })
  const heading = `## ${FAMILY_NAMES.external.en}: ${rows.length}, free`
  return `\n${heading}\n\nThe app opens these pages itself.\n\n| id | name | address | evidence |\n|---|---|---|---|\n${rows.join('')}`
}

export function chartDocs(): string {
  const sections = FAMILIES.map((family) => {
    const charts = CHARTS.filter((chart) => chart.family === family)
    if (charts.length === 0) return ''
    const heading = `## ${FAMILY_NAMES[family].en}: ${charts.length}, ${planOf(charts)}`
    return `\n${heading}\n\n| id | name | times | kind | address | evidence | panel boxes |\n|---|---|---|---|---|---|---|\n${charts.map(rowOf).join('')}`
  })
  return INTRODUCTION + sections.join('') + pagesSection()
}
