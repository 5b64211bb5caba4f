// Addresses that each new issue overwrites, and that only `Last-Modified` and the timetable can date.
import { DAY, HOUR, latestAt, MINUTE, toIso, toMillis, usualTimes } from '@chart-viewer/core'
import type { ChartDef, Issue, IssueTimes, Run } from '@chart-viewer/core'

import { issueOf, type IssueFacts, type Listed, type Source } from './source'
import { writtenAt, type SourceFile, type SourceReader } from './source-reader'

/** A slot is read a little before its run can be out, so that the old run's bytes are known when they are replaced. */
const FIRST_LOOK = 15 * MINUTE
/** A site's files are all rewritten within this when it is redeployed. */
const ONE_REDEPLOY = 10 * MINUTE
const PUBLISHED: IssueTimes = { basis: 'published', valid: [] }

/** Gives an issue's time, and what it means, from the moment at which its file was written. */
export type Dating = (written: number) => Pick<IssueFacts, 'time' | 'times'>

const byPublication: Dating = (written) => ({ time: written, times: PUBLISHED })

/** A file written between `from` and `to` after a multiple of `period` belongs to it. Any other is only "published". */
export const byTimetable =
  (
    period: number,
    [from, to]: [number, number],
    dateOf: (base: number, written: number) => ReturnType<Dating>,
  ): Dating =>
  (written) => {
    const base = latestAt(0, period, written - from)
    return written - base <= to ? dateOf(base, written) : byPublication(written)
  }

function listFile(chart: ChartDef, file: SourceFile, dating: Dating): Listed {
  const published = writtenAt(file)
  const issue = issueOf(chart, { ...dating(published), published, identity: file.digest })
  return { issue, files: async () => ({ document: await file.bytes() }) }
}

/** One address. */
export const fixed = (chart: ChartDef, address: string, dating = byPublication): Source => ({
  kind: 'fixed',
  address,
  list: async (reader) => [listFile(chart, await reader.look(address), dating)],
})

interface Slot extends Run {
  address: string
}

/**
 * An address for each run hour, `{HH}`. No run is out until `earliest` after its hour. A redeploy of the site shows in
 * the slot of the run before or, for a chart with one slot, in `witness`: a file written at another time of day.
 */
export function slots(chart: ChartDef, address: string, earliest: number, witness?: string): Source {
  const all = ('runs' in chart.schedule ? chart.schedule.runs : []).map((run): Slot => ({
    ...run,
    address: address.replace('{HH}', String(run.at / HOUR).padStart(2, '0')),
  }))

  /** Bytes that were not seen to arrive, while their run may still be to come, can be yesterday's, rewritten. */
  async function isDoubtful(reader: SourceReader, slot: Slot, file: SourceFile, run: number): Promise<boolean> {
    const other = all.length > 1 ? all.at(all.indexOf(slot) - 1)?.address : witness
    if (!other || (file.replacedAfter ?? 0) > run || file.firstSeen > run + slot.delay + HOUR) return false
    const rewritten = (await reader.look(other).catch(() => null))?.lastModified ?? 0
    return rewritten > writtenAt(file) - ONE_REDEPLOY
  }

  async function listSlot(reader: SourceReader, slot: Slot, newest?: Issue): Promise<Listed | null> {
    const file = await reader.look(slot.address)
    const time = latestAt(slot.at, DAY, writtenAt(file) - earliest - 1)
    if (newest?.issueTimeUtc !== toIso(time) && (await isDoubtful(reader, slot, file, time))) {
      return all.length > 1 ? null : listFile(chart, file, byPublication)
    }
    return listFile(chart, file, () => ({ time, times: usualTimes(chart, toIso(time)) }))
  }

  return {
    kind: 'slot',
    address,
    early: Math.max(...all.map(({ delay }) => delay)) - earliest,
    async list(reader, newest) {
      const expected = (slot: Slot): number => latestAt(slot.at, DAY, reader.now() - earliest + FIRST_LOOK)
      const [latest, ...earlier] = all.toSorted((a, b) => expected(b) - expected(a))
      const listed: Listed[] = []
      const isBetterThanKnown = (slot: Slot): boolean =>
        [newest, ...listed.map(({ issue }) => issue)].every(
          (issue) => !issue || toMillis(issue.issueTimeUtc) < expected(slot),
        )
      for (const slot of [latest!, ...earlier]) {
        if (slot !== latest && !isBetterThanKnown(slot)) break
        const entry = await reader.tolerate(listSlot(reader, slot, newest))
        if (entry) listed.push(entry)
      }
      return listed
    },
  }
}
