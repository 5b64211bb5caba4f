// The 30-minute atmospheric analysis: one index names the times of every level and section.
import { MINUTE, toDigits, type ChartDef } from '@chart-viewer/core'

import { AVIATION, DATA } from '../upstream/hosts'
import { invalidSource } from '../upstream/upstream'
import { issueOf, type Listed, type Source } from './source'
import { parseStamp } from './stamps'

const INDEX = `${DATA}/airinfo/data/conf/list_maiji.js`
/** All these charts fall due together, and share one reading of the index. */
const INDEX_AGE = MINUTE / 3

/** The index is a script. It is matched as text and never run. Newest first. */
export function analysisTimes(script: string): number[] {
  const stamps = [...script.matchAll(/ImageInfo\(\s{0,20}["'](\d{14})["']/g)]
  return [...new Set(stamps.flatMap(([, stamp]) => parseStamp(stamp!) ?? []))].sort((a, b) => b - a)
}

export function airAnalysis(chart: ChartDef): Source {
  const addressAt = (stamp: string): string => `${AVIATION}/maiji/${chart.code}_RJTD_${stamp}.PNG`
  return {
    kind: 'index',
    address: `${INDEX} (${addressAt('{YYYYMMDDHHmmss}')})`,
    async list(reader) {
      const { bytes, lastModified } = await reader.get(INDEX, { maxAge: INDEX_AGE })
      const times = analysisTimes(new TextDecoder().decode(bytes))
      if (times.length === 0) throw invalidSource(INDEX, 'a list without times')
      const delay = Math.max(0, Math.min(lastModified ?? 0, reader.now()) - times[0]!)
      return times.map((time): Listed => {
        const address = addressAt(toDigits(time))
        return { issue: issueOf(chart, { time, published: time + delay, identity: address }), files: { address } }
      })
    },
  }
}
