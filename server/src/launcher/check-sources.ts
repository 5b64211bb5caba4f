// Tries every chart through the server's own sources and renderer, and prints what it finds.
import { CHARTS, formatInZone, freshness, HOUR, toMillis, wholePngSize, type ChartDef } from '@chart-viewer/core'

import { rootCause } from '../lib/errors'
import { Renderer } from '../lib/render/renderer'
import { addressOf } from '../lib/sources/addresses'
import { newestFirst } from '../lib/sources/source'
import { Errand } from '../lib/upstream/errand'
import { Upstream } from '../lib/upstream/upstream'
import type { Settings } from './settings'

const COLUMN_WIDTHS = [20, 8, 18, 18, 0]
/** Listed only while the volcano is active. */
const MAY_BE_UNLISTED = ['ashfall-sakurajima']

const printRow = (...cells: string[]): void =>
  console.log(cells.map((cell, index) => cell.padEnd(COLUMN_WIDTHS[index]!)).join(' '))

/** Returns the exit code: 1 if any chart is broken or late. */
export async function checkSources({ mirror, now }: Settings, charts: readonly ChartDef[] = CHARTS): Promise<number> {
  const upstream = new Upstream(mirror)
  const renderer = new Renderer()

  async function isSound(chart: ChartDef): Promise<boolean> {
    // The live sources get one request a second.
    const visit = { upstream, errand: new Errand(mirror ? 'reader' : 'background'), now: now() }
    const [newest] = newestFirst(await addressOf(chart).source.list(visit))
    if (!newest && !MAY_BE_UNLISTED.includes(chart.id)) throw new Error('The source lists no issue.')
    if (!newest) {
      printRow(chart.id, 'quiet')
      return true
    }
    const { issue, job } = await newest.fetch(visit)
    const { full } = await renderer.render(job)
    if (newest.fetchFallback) await renderer.render(await newest.fetchFallback(visit))
    const state = freshness(chart.schedule, issue.issueTimeUtc, now())
    const age = `${((now() - toMillis(issue.issueTimeUtc)) / HOUR).toFixed(1)} h, ${state}`
    const { width, height } = wholePngSize(full)!
    const size = `${width}×${height}, ${Math.ceil(full.length / 1000)} kB`
    printRow(chart.id, state === 'late' ? 'LATE' : 'yes', formatInZone(issue.issueTimeUtc, 'UTC', 'en'), age, size)
    return state !== 'late'
  }

  printRow('chart', 'found', 'time', 'age', 'size')
  const failed: string[] = []
  for (const chart of charts) {
    const sound = await isSound(chart).catch((error: unknown) => printRow(chart.id, 'BROKEN', rootCause(error)))
    if (!sound) failed.push(chart.id)
  }
  renderer.close()
  const verdict = failed.length > 0 ? ` Broken or late: ${failed.join(', ')}.` : ''
  console.log(`\n${charts.length - failed.length} of ${charts.length} charts are sound.${verdict}`)
  return failed.length > 0 ? 1 : 0
}
