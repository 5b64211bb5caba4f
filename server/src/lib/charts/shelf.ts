// The rendered pictures: in memory in front of the database. Readers are still served while the database is failing.
import type { ChartDef, ImageSize, Issue } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'

import type { ChartImages, Pictures } from '../db/chart-images'
import { logFailure } from '../log'

const MEMORY_BYTES = 64_000_000

/** The source lists 72 hours, which is 22 issues of the most frequent chart with past times. */
export const issuesKept = (chart: ChartDef): number => (chart.supportsPast ? 32 : 3)

const keyOf = (chart: ChartDef, issue: Issue, size: string): string => `${chart.id} ${issue.revision} ${size}`

export class Shelf {
  private readonly memory = new LRUCache<string, Buffer, () => Promise<Buffer | undefined>>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (_key, _stale, { context: read }) => read(),
    ignoreFetchAbort: true,
  })

  constructor(private readonly table: ChartImages) {}

  async issues(chart: ChartDef): Promise<Issue[]> {
    return (await this.withTable(chart, this.table.issues(chart.id))) ?? []
  }

  read(chart: ChartDef, issue: Issue, size: ImageSize): Promise<Buffer | undefined> {
    const context = (): Promise<Buffer | undefined> => this.withTable(chart, this.table.read(chart.id, issue, size))
    return this.memory.fetch(keyOf(chart, issue, size), { context })
  }

  async write(chart: ChartDef, issue: Issue, pictures: Pictures): Promise<void> {
    for (const [size, bytes] of Object.entries(pictures)) this.memory.set(keyOf(chart, issue, size), bytes)
    const written = this.table.write(chart.id, issue, pictures)
    await this.withTable(
      chart,
      written.then(() => this.table.keepNewest(chart.id, issuesKept(chart))),
    )
  }

  private withTable<Result>(chart: ChartDef, query: Promise<Result>): Promise<Result | undefined> {
    return query.catch((error: unknown) => void logFailure(`The database failed on ${chart.id}`, error))
  }
}
