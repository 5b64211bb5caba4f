// The page on which the owner holds each picture against the server's label. One file, with the pictures inside it.
import { formatDay, formatTimeWithYear, issueTimes, type ChartDef, type Issue } from '@chart-viewer/core'

export interface Finding {
  chart: ChartDef
  verdict: 'yes' | 'quiet' | 'LATE' | 'FRAME' | 'BROKEN'
  fault?: string
  shown?: { issue: Issue; picture: Buffer }
}

const STYLE = `
body { margin: 0 1.5rem; font: 1rem/1.4 system-ui, sans-serif }
section { display: grid; grid-template-columns: 26rem 1fr; gap: 1rem; padding: 1rem 0; border-top: 1px solid #888 }
header { position: sticky; top: 1rem; align-self: start }
h2 { margin: 0 }
p { margin: 0.4rem 0; overflow-wrap: anywhere }
.fault { color: #b00020; font-weight: bold }
label { overflow: auto; cursor: zoom-in }
input { position: absolute; opacity: 0 }
img { max-width: 100% }
input:checked + img { max-width: none; cursor: zoom-out }`

const escaped = (text: string): string => text.replace(/[&<>"]/g, (mark) => `&#${mark.charCodeAt(0)};`)

function labelLines(chart: ChartDef, issue: Issue): string[] {
  const { basis, valid } = issueTimes(chart, issue)
  const time = formatTimeWithYear(issue.issueTimeUtc, 'en')
  const day = formatDay(issue.issueTimeUtc, 'UTC', 'en')
  const first = { base: `Base ${time}`, published: `Published ${time}`, day: `Day of ${day}` }[basis]
  return [first, ...valid.map((instant) => `Valid ${formatTimeWithYear(instant, 'en')}`)]
}

function section({ chart, verdict, fault = '', shown }: Finding): string {
  const lines = shown ? labelLines(chart, shown.issue).map((line) => `<p><b>${line}</b></p>`) : []
  const flag = verdict === 'yes' ? '' : `<p class="fault">${verdict} ${escaped(fault)}</p>`
  const picture =
    shown &&
    `<label><input type="checkbox" aria-label="Full size"><img alt="${chart.id}" loading="lazy" src="data:image/png;base64,${shown.picture.toString('base64')}"></label>`
  const name = `<h2>${chart.id}</h2><p>${escaped(chart.names.en)}</p>`
  return `<section id="${chart.id}"><header>${name}${lines.join('')}${flag}</header>${picture ?? ''}</section>\n`
}

export function checkPage(findings: Finding[], now: number, isDemo: boolean): string {
  const isSound = ({ verdict }: Finding): number => Number(verdict === 'yes')
  const title = `Charts and their labels, ${formatTimeWithYear(now, 'en')}${isDemo ? ', demo data' : ''}`
  return `<!doctype html><html lang="en"><meta charset="utf-8"><title>${title}</title><style>${STYLE}</style>
<h1>${title}</h1><p>Each label must agree with the time printed on its picture. Click a picture for its full size.</p>
${findings
  .toSorted((a, b) => isSound(a) - isSound(b))
  .map(section)
  .join('')}</html>`
}
