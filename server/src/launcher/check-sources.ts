// Tries every chart through the server's own sources and renderer, prints what it finds, and writes a page to read by eye.
import { mkdir, writeFile } from 'node:fs/promises'
import { join } from 'node:path'

import { CHARTS, formatInZone, freshness, hasProportions, HOUR, toMillis, wholePngSize } from '@chart-viewer/core'
import type { ChartDef, Size } from '@chart-viewer/core'

import { isFuture } from '../lib/charts/chart-record'
import { ImageBuilder } from '../lib/charts/image-builder'
import { rootCause } from '../lib/errors'
import { Renderer } from '../lib/render/renderer'
import { addressOf } from '../lib/sources/addresses'
import { newestFirst } from '../lib/sources/source'
import { SourceReader } from '../lib/sources/source-reader'
import { Upstream } from '../lib/upstream/upstream'
import { checkPage, type Finding } from './check-page'
import type { Settings } from './settings'

const COLUMN_WIDTHS = [20, 8, 18, 18, 0]

const printRow = (...cells: string[]): void =>
  console.log(cells.map((cell, index) => cell.padEnd(COLUMN_WIDTHS[index]!)).join(' '))

function frameFault(chart: ChartDef, size: Size, isOffFrame = false): string | undefined {
  if (isOffFrame) return 'The printed coast or graticule is no longer where its frame says.'
  // The frame near Japan is that of the index picture, not of the large sheet.
  const page = chart.panels[0]?.frame && chart.id !== 'spas' ? chart.layout?.page : undefined
  if (!page || hasProportions(size, page)) return undefined
  return `The page's proportions no longer fit its map frame of ${page.width}×${page.height}.`
}

async function examine(chart: ChartDef, reader: SourceReader, renderer: Renderer): Promise<Finding> {
  const { source } = addressOf(chart)
  const listed = newestFirst(await source.list(reader))
  if (reader.problem) throw reader.problem
  const [newest] = listed
  if (!newest && source.mayBeQuiet) return { chart, verdict: 'quiet' }
  if (!newest) throw new Error('The source lists no issue.')
  if (isFuture(newest.issue, reader.now())) throw new Error(`The source dates it ${newest.issue.issueTimeUtc}.`)
  const builder = new ImageBuilder(chart, reader, renderer, [])
  const { issue, pictures } = await builder.sheet(newest)
  if (reader.problem) throw reader.problem
  const small = 'small' in newest.files ? await builder.small(issue, newest.files.small!) : undefined
  const picture = pictures.full!
  const fault = frameFault(chart, wholePngSize(picture)!, issue.isOffFrame ?? small?.issue.isOffFrame)
  const isLate = freshness(chart.schedule, issue.issueTimeUtc, reader.now()) === 'late'
  return { chart, verdict: fault ? 'FRAME' : isLate ? 'LATE' : 'yes', fault, shown: { issue, picture } }
}

function print({ chart, verdict, fault = '', shown }: Finding, now: number): void {
  if (!shown) return printRow(chart.id, verdict, fault)
  const time = shown.issue.issueTimeUtc
  const age = `${((now - toMillis(time)) / HOUR).toFixed(1)} h, ${freshness(chart.schedule, time, now)}`
  const { width, height } = wholePngSize(shown.picture)!
  const size = `${width}×${height}, ${Math.ceil(shown.picture.length / 1000)} kB ${fault}`
  printRow(chart.id, verdict, formatInZone(time, 'UTC', 'en'), age, size.trim())
}

/** Returns the exit code: 1 if any chart is broken or late. */
export async function checkSources(settings: Settings, charts: readonly ChartDef[] = CHARTS): Promise<number> {
  const { mirror, now, dataDir } = settings
  const upstream = new Upstream({ mirror, now })
  const renderer = new Renderer()
  printRow('chart', 'found', 'time', 'age', 'size')
  const findings: Finding[] = []
  for (const chart of charts) {
    // The live sources get one request a second.
    const finding = await examine(chart, new SourceReader({ upstream, renderer, now }, !mirror), renderer).catch(
      (error: unknown): Finding => ({ chart, verdict: 'BROKEN', fault: rootCause(error) }),
    )
    print(finding, now())
    findings.push(finding)
  }
  renderer.close()

  const page = join(dataDir, 'check-sources.html')
  await mkdir(dataDir, { recursive: true })
  await writeFile(page, checkPage(findings, now(), mirror !== undefined))
  console.log(`\nHold each label against the time printed on its picture: ${page}`)
  const failed = findings.filter(({ verdict }) => verdict !== 'yes' && verdict !== 'quiet').map(({ chart }) => chart.id)
  const named = failed.length > 0 ? ` Broken or late: ${failed.join(', ')}.` : ''
  console.log(`${charts.length - failed.length} of ${charts.length} charts are sound.${named}`)
  return failed.length > 0 ? 1 : 0
}
