// Addresses that each new issue overwrites, so that only the file and the timetable can date it.
import { DAY, HOUR, latestAt, MINUTE, spacing, toIso, toMillis } from '@chart-viewer/core'
import type { ChartDef, IssueTimes, Run } from '@chart-viewer/core'

import { earliestOf, runOf, timingOf } from './runs'
import { issueOf, type IssueFacts, type Listed, type Source } from './source'
import { publishedAt, writtenAt, type SeenFile, type SourceFile, type SourceReader } from './source-reader'

/** A slot is read a little before its run can be out, so that the old run's bytes are known when they are replaced. */
const FIRST_LOOK = 15 * MINUTE

type Label = Pick<IssueFacts, 'time' | 'times'>
type Dating = (file: SeenFile) => Label

function byPublication(file: SeenFile, valid: IssueTimes['valid'] = []): Label {
  return { time: writtenAt(file), times: { basis: 'published', valid } }
}

const byRun = (file: SeenFile, run: number | null): Label => (run === null ? byPublication(file) : { time: run })

const runsOf = ({ schedule }: ChartDef): Run[] => ('runs' in schedule ? schedule.runs : [])

function listFile(chart: ChartDef, file: SourceFile, label: Label): Listed {
  const issue = issueOf(chart, { ...label, published: publishedAt(file), identity: file.digest })
  return { issue, files: async () => ({ document: await file.bytes() }) }
}

/** One address. */
export const fixed = (chart: ChartDef, address: string, dating: Dating = byPublication): Source => ({
  kind: 'fixed',
  address,
  async list(reader) {
    const file = await reader.look(address)
    return [listFile(chart, file, dating(file))]
  },
})

/** One address for all of a chart's evenly spaced runs. */
export const fixedRuns = (chart: ChartDef, address: string): Source =>
  fixed(chart, address, (file) => byRun(file, runOf(file, runsOf(chart)[0]!, spacing(chart.schedule), ['onTime'])))

/** A sheet that prints no base time, and is valid at the next of its hours. An amendment's valid time is not known. */
export const fixedValidAtNext = (chart: ChartDef, address: string): Source =>
  fixed(chart, address, (file) => {
    const period = spacing(chart.schedule)
    const { run, phase } = timingOf(writtenAt(file), { at: 0, delay: runsOf(chart)[0]!.at }, period)
    return byPublication(file, phase === 'onTime' ? [toIso(run + period)] : [])
  })

interface Slot extends Run {
  address: string
}

/** An address for each run hour, `{HH}`, which holds yesterday's run until today's is out. */
export function slots(chart: ChartDef, address: string): Source {
  const all = runsOf(chart).map((run): Slot => ({
    ...run,
    address: address.replace('{HH}', String(run.at / HOUR).padStart(2, '0')),
  }))

  async function listSlot(reader: SourceReader, slot: Slot): Promise<Listed | null> {
    const file = await reader.look(slot.address)
    const run = runOf(file, slot, DAY, ['onTime', 'late'])
    if (run === null && file.stated == null && all.length > 1) {
      // It may be yesterday's, rewritten, and so older than the other slot. It is shown once nothing better has come.
      const timing = timingOf(writtenAt(file), slot, DAY)
      if (timing.phase === 'tooSoon' || reader.now() < timing.run + slot.delay) return null
    }
    return listFile(chart, file, byRun(file, run))
  }

  return {
    kind: 'slot',
    address,
    // Watching eight runs a day from their earliest would cost the source too many requests.
    early: all.length > 2 ? 0 : Math.max(...all.map((slot) => slot.delay - earliestOf(slot))),
    async list(reader, newest) {
      const expected = (slot: Slot): number => latestAt(slot.at, DAY, reader.now() - earliestOf(slot) + FIRST_LOOK)
      const [latest, ...earlier] = all.toSorted((a, b) => expected(b) - expected(a))
      const listed: Listed[] = []
      const isBetterThanKnown = (slot: Slot): boolean =>
        [newest, ...listed.map(({ issue }) => issue)].every(
          (issue) => !issue || toMillis(issue.issueTimeUtc) < expected(slot),
        )
      for (const slot of [latest!, ...earlier]) {
        if (slot !== latest && !isBetterThanKnown(slot)) break
        const entry = await reader.tolerate(listSlot(reader, slot))
        if (entry) listed.push(entry)
      }
      return listed
    },
  }
}
