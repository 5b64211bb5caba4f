// The sources that have no index, whose issues are found by asking for a file's headers: fixed, slot and probe.
import { DAY, HOUR } from '@chart-viewer/core'

import { nullIfUnpublished } from '../errors'
import { invalidSource, type FileFacts } from '../upstream/upstream'
import { issueOf, type Listed, type Source, type Visit } from './source'

const PROBED_SPAN = 72 * HOUR

export function modifiedTime(address: string, { lastModified }: FileFacts): number {
  if (lastModified === null) throw invalidSource(address, 'no Last-Modified, so the chart cannot be dated')
  return lastModified
}

/** `dateOf` gives the chart's time from the file's headers. The bytes are dated again by their own response. */
async function listFile(visit: Visit, address: string, dateOf: (facts: FileFacts) => number): Promise<Listed> {
  const describe = (facts: FileFacts): Listed['issue'] => {
    const time = dateOf(facts)
    return issueOf(time, facts.lastModified ?? time, [facts.lastModified, facts.etag])
  }
  const listed = await visit.upstream.head(address, visit.errand)
  const issue = describe(listed)
  return {
    issue,
    async fetch({ upstream, errand }) {
      const file = await upstream.get(address, errand)
      return {
        issue: file.lastModified === listed.lastModified ? issue : describe(file),
        job: { document: file.bytes },
      }
    },
  }
}

/** One broken address hides only its own issue. It is an error only when nothing else was found. */
async function listFound(attempts: Promise<Listed | null>[]): Promise<Listed[]> {
  const results = await Promise.allSettled(attempts.map((attempt) => attempt.catch(nullIfUnpublished)))
  const found = results.flatMap((result) => (result.status === 'fulfilled' && result.value ? [result.value] : []))
  const failure = results.find((result) => result.status === 'rejected')
  if (found.length === 0 && failure) throw failure.reason
  return found
}

/** The latest moment at this hour of the day that is not after `time`. */
export const latestRun = (hour: number, time: number): number =>
  Math.floor((time - hour * HOUR) / DAY) * DAY + hour * HOUR

/** One address, overwritten, and dated by its publication. */
export const fixed = (address: string, step = 1): Source => ({
  kind: 'fixed',
  address,
  list: async (visit) => [
    await listFile(visit, address, (facts) => Math.floor(modifiedTime(address, facts) / step) * step),
  ],
})

/** An address for each run hour, `{HH}`, overwritten daily. */
export const slots = (address: string, hours: number[]): Source => ({
  kind: 'slot',
  address,
  list: (visit) =>
    listFound(
      hours.map((hour) => {
        const slot = address.replace('{HH}', String(hour).padStart(2, '0'))
        return listFile(visit, slot, (facts) => latestRun(hour, modifiedTime(slot, facts)))
      }),
    ),
})

/** The address holds the time. `addressesAt` gives the places to try for one run, in order. */
export const probe = (address: string, period: number, addressesAt: (time: number) => string[]): Source => ({
  kind: 'probe',
  address,
  list(visit) {
    const newest = Math.floor(visit.now / period) * period
    const runs = Array.from({ length: PROBED_SPAN / period + 1 }, (_, back) => newest - back * period)
    return listFound(
      runs.map(async (run) => {
        for (const place of addressesAt(run)) {
          const listed = await listFile(visit, place, () => run).catch(nullIfUnpublished)
          if (listed) return listed
        }
        return null
      }),
    )
  },
})
