// Writes docs/charts.md from the catalogue and the address table.
import { CHARTS, DAY, FAMILIES, FAMILY_NAMES, formatClock, formatWeekday, MINUTE } from '@chart-viewer/core'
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
`

function timesOf(schedule: Schedule): string {
  if (schedule.kind === 'irregular') return 'no schedule'
  if (schedule.kind === 'interval') return `every ${schedule.period / MINUTE} min`
  const weekday = (at: number): string => (schedule.period > DAY ? `${formatWeekday(at, 'UTC', 'en')} ` : '')
  const times = schedule.runs.map(({ at }) => weekday(at) + formatClock(at, 'UTC').replace(/:00$/, ''))
  return (schedule.kind === 'releases' ? 'published ' : '') + times.join(', ')
}

function rowOf(chart: ChartDef): string {
  const { source, evidence, note } = addressOf(chart)
  const address = source.address.replace(WWW, 'W').replace(DATA, 'D')
  const cells = [`\`${chart.id}\``, `${chart.names.en}<br>${chart.names.ja}`, timesOf(chart.schedule), source.kind]
  return `| ${[...cells, `\`${address}\``, note ? `${evidence} (${note})` : evidence, chart.layout?.evidence ?? 'none'].join(' | ')} |\n`
}

export function chartDocs(): string {
  const sections = FAMILIES.map((family) => {
    const charts = CHARTS.filter((chart) => chart.family === family)
    if (!charts[0]) return ''
    const heading = `## ${FAMILY_NAMES[family].en}: ${charts.length}, ${charts[0].tier === 'free' ? 'free' : 'paid'}`
    return `\n${heading}\n\n| id | name | times | kind | address | evidence | panel boxes |\n|---|---|---|---|---|---|---|\n${charts.map(rowOf).join('')}`
  })
  return INTRODUCTION + sections.join('')
}
