// An aerodrome's forecast: Part 1 (to 12 hours) above Part 2 (to 30), but only where the two are of one issue.
import { MINUTE, wholePngSize, type ChartDef, type Issue } from '@chart-viewer/core'

import { ApiError, nullIfUnpublished } from '../errors'
import type { RenderJob } from '../render/job'
import { AVIATION } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type Listed, type Source } from './source'
import { writtenAt, type SeenFile, type SourceFile, type SourceReader } from './source-reader'

/** The parts of one issue are written within this of each other. An amendment can follow soon after. */
const TOGETHER = 5 * MINUTE

export function aerodrome(chart: ChartDef): Source {
  const addressOf = (code: string): string => `${AVIATION}/taf/${code}_${chart.id.slice(-4).toUpperCase()}.png`
  const [firstAddress, secondAddress] = [addressOf('QMCD98'), addressOf('QMCJ98')]
  const stillToCome = (): ApiError => new ApiError('not_published', `Part 2 is still to come (${secondAddress}).`)

  /** Null where they are not of one issue. */
  function issueOfBoth(first: SeenFile, second: SeenFile | null | undefined): Issue | null {
    const time = writtenAt(first)
    const secondTime = second?.stated ?? second?.written
    if (!second || !secondTime || Math.abs(secondTime - time) > TOGETHER) return null
    return issueOf(chart, { time, published: Math.max(time, secondTime), identity: [first.digest, second.digest] })
  }

  async function download(reader: SourceReader, first: SourceFile, issue: Issue): Promise<RenderJob> {
    const second = await reader.look(secondAddress)
    if (issueOfBoth(first, second)?.revision !== issue.revision) throw stillToCome()
    const parts = [await first.bytes(), await second.bytes()]
    const [above, below] = parts.map((part) => wholePngSize(part)?.width)
    if (above && above === below) return { parts }
    throw invalidSource(secondAddress, 'a Part 2 that does not fit Part 1')
  }

  async function listBoth(reader: SourceReader, first: SourceFile, newest?: Issue): Promise<Listed | null> {
    // Part 2 is issued with Part 1, so it is not asked for again while the pair in hand has this Part 1.
    const known = issueOfBoth(
      first,
      reader.seen.find(({ address }) => address === secondAddress),
    )
    if (known && known.revision === newest?.revision)
      return { issue: known, files: () => download(reader, first, known) }

    const issue = issueOfBoth(first, await reader.look(secondAddress).catch(nullIfUnpublished))
    // As a failure, it is looked for again soon.
    if (!issue && reader.now() - writtenAt(first) < TOGETHER) throw stillToCome()
    if (!issue) return null
    // Checked before it is listed, so that a bad Part 2 cannot hold back Part 1.
    const job = await download(reader, first, issue)
    return { issue, files: async () => job }
  }

  const listFirst = (first: SourceFile): Listed => ({
    issue: { ...issueOf(chart, { time: writtenAt(first), identity: first.digest }), notice: 'first_part_only' },
    files: async () => ({ document: await first.bytes() }),
  })

  return {
    kind: 'fixed',
    address: `${firstAddress} and ${secondAddress}`,
    isAmended: true,
    async list(reader, newest) {
      const first = await reader.look(firstAddress)
      return [(await reader.tolerate(listBoth(reader, first, newest))) ?? listFirst(first)]
    },
  }
}
