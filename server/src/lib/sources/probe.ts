// Addresses that hold their issue's time, with no index to name them.
import { HOUR, latestAt, toMillis, type ChartDef } from '@chart-viewer/core'

import { nullIfUnpublished } from '../errors'
import { issueOf, type Listed, type Source } from './source'
import type { SourceFile, SourceReader } from './source-reader'

export const PROBED_SPAN = 72 * HOUR

interface Probe {
  /** For the docs. */
  address: string
  period: number
  /** No run is out sooner than this after its time. */
  earliest: number
  /** The places to try for one run, in order. */
  addressesAt: (time: number) => string[]
}

export function probe(chart: ChartDef, { address, period, earliest, addressesAt }: Probe): Source {
  const delay = 'runs' in chart.schedule ? chart.schedule.runs[0]!.delay : earliest

  /** Until a run is overdue, only the form of address that served the newest run is tried. */
  function placesFor(reader: SourceReader, run: number, known: number | undefined): string[] {
    const wasSeen = (place: string): boolean => reader.seen.some((file) => file.address === place)
    const usual = known === undefined ? -1 : addressesAt(known).findIndex(wasSeen)
    const places = addressesAt(run)
    const first = places.splice(Math.max(usual, 0), 1)
    return usual >= 0 && reader.now() < run + delay ? first : [...first, ...places]
  }

  async function findFile(reader: SourceReader, places: string[]): Promise<SourceFile | null> {
    for (const place of places) {
      const file = await reader.look(place).catch(nullIfUnpublished)
      if (file) return file
    }
    return null
  }

  return {
    kind: 'probe',
    address,
    early: delay - earliest,
    async list(reader, newest) {
      const known = newest && toMillis(newest.issueTimeUtc)
      const latest = latestAt(0, period, reader.now() - earliest)
      const listed: Listed[] = []
      for (let run = latest; run >= latest - PROBED_SPAN; run -= period) {
        if (run !== latest && run <= (known ?? 0)) break
        const file = await reader.tolerate(findFile(reader, placesFor(reader, run, known)))
        if (!file) continue
        const issue = issueOf(chart, { time: run, published: file.written ?? run, identity: file.digest })
        listed.push({ issue, files: { address: file.address } })
        if (!chart.supportsPast) break
      }
      return listed
    },
  }
}
