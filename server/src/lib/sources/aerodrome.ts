// An aerodrome's forecast: Part 1 (to 12 hours) above Part 2 (to 30), but only where the two are of one issue.
import { MINUTE, toIso, wholePngSize, type ChartDef, type Issue } from '@chart-viewer/core'

import { ApiError, nullIfUnpublished } from '../errors'
import { AVIATION } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type Listed, type Source } from './source'
import { writtenAt, type SourceFile, type SourceReader } from './source-reader'

/** The parts of one issue are written within this of each other. An amendment can follow soon after. */
const TOGETHER = 5 * MINUTE

export function aerodrome(chart: ChartDef): Source {
  const icao = chart.id.slice(-4).toUpperCase()
  const [firstAddress, secondAddress] = ['QMCD98', 'QMCJ98'].map((code) => `${AVIATION}/taf/${code}_${icao}.png`)

  async function bothParts(reader: SourceReader, first: SourceFile, newest?: Issue): Promise<Listed | null> {
    const time = writtenAt(first)
    const second = await reader.look(secondAddress!).catch(nullIfUnpublished)
    if (!second || Math.abs(writtenAt(second) - time) > TOGETHER) {
      // As a failure, it is looked for again soon.
      if (reader.now() - time < TOGETHER)
        throw new ApiError('not_published', `Part 2 is still to come (${secondAddress}).`)
      return null
    }
    const published = Math.max(time, writtenAt(second))
    const issue = issueOf(chart, { time, published, identity: [first.digest, second.digest] })
    const download = async (): Promise<{ parts: Buffer[] }> => {
      const parts = [await first.bytes(), await second.bytes()]
      const [above, below] = parts.map((part) => wholePngSize(part)?.width)
      if (above && above === below) return { parts }
      throw invalidSource(secondAddress!, 'a Part 2 that does not fit Part 1')
    }
    if (issue.revision === newest?.revision) return { issue, files: download }
    // Checked before it is listed, so that a bad Part 2 cannot hold back Part 1.
    const job = await download()
    return { issue, files: async () => job }
  }

  return {
    kind: 'fixed',
    address: `${firstAddress} and ${secondAddress}`,
    isAmended: true,
    async list(reader, newest) {
      const first = await reader.look(firstAddress!)
      const both = await reader.tolerate(bothParts(reader, first, newest))
      if (both) return [both]
      const issue = issueOf(chart, { time: writtenAt(first), identity: first.digest })
      const isHeldWhole =
        newest?.issueTimeUtc === toIso(writtenAt(first)) && newest.revision !== issue.revision && !newest.notice
      if (isHeldWhole) return []
      return [
        { issue: { ...issue, notice: 'first_part_only' }, files: async () => ({ document: await first.bytes() }) },
      ]
    },
  }
}
