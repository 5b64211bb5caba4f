// An aerodrome's commentary: the regular issue, below the special issue on the few days that there is one.
import { DAY, wholePngSize, type ChartDef } from '@chart-viewer/core'

import { nullIfUnpublished } from '../errors'
import { AVIATION } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type Listed, type Source } from './source'
import { writtenAt, type SourceFile, type SourceReader } from './source-reader'

/** A special issue that is left on the site for longer than this before the regular one is over. */
const SPECIAL_LASTS = DAY

export function aerodromeCommentary(chart: ChartDef): Source {
  const addressOf = (code: string): string => `${AVIATION}/comment/${code}_${chart.id.slice(-4).toUpperCase()}.png`
  const [regularAddress, specialAddress] = [addressOf('ADJH01'), addressOf('ADJH02')]

  /** Null while there is no special issue, which is no fault. */
  async function listBoth(reader: SourceReader, regular: SourceFile, heldRevision?: string): Promise<Listed | null> {
    const time = writtenAt(regular)
    const special = await reader.look(specialAddress).catch(nullIfUnpublished)
    if (!special || writtenAt(special) < time - SPECIAL_LASTS) return null
    const published = Math.max(time, writtenAt(special))
    const issue = issueOf(chart, { time, published, identity: [special.digest, regular.digest] })
    if (issue.revision !== heldRevision && !wholePngSize(await special.bytes())) {
      throw invalidSource(specialAddress, 'something other than a whole special issue')
    }
    return { issue, files: async () => ({ parts: [await special.bytes(), await regular.bytes()] }) }
  }

  return {
    kind: 'fixed',
    address: `${regularAddress} and ${specialAddress}`,
    isAmended: true,
    async list(reader, newest) {
      const regular = await reader.look(regularAddress)
      const both = await reader.tolerate(listBoth(reader, regular, newest?.revision))
      const issue = issueOf(chart, { time: writtenAt(regular), identity: regular.digest })
      return [both ?? { issue, files: async () => ({ document: await regular.bytes() }) }]
    },
  }
}
