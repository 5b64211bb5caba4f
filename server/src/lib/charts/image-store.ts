// The rendered pictures: in memory in front of the database. Readers are still served while the database is failing.
import type { ChartDef, ImageSize, Issue } from '@chart-viewer/core'
import { LRUCache } from 'lru-cache'

import type { ChartImages, Pictures } from '../db/chart-images'
import { despiteDatabase } from '../db/failure'

const MEMORY_BYTES = 64_000_000

export type ImageTable = Pick<ChartImages, 'issues' | 'read' | 'write' | 'keepOnly'>

const keyOf = (chart: ChartDef, issue: Issue, size: string): string => `${chart.id} ${issue.revision} ${size}`

export class ImageStore {
  private readonly memory = new LRUCache<string, Buffer, () => Promise<Buffer | undefined>>({
    maxSize: MEMORY_BYTES,
    sizeCalculation: (bytes) => bytes.length,
    fetchMethod: (_key, _stale, { context: read }) => read(),
    ignoreFetchAbort: true,
  })

  constructor(private readonly table: ImageTable) {}

  issues(chart: ChartDef): Promise<Issue[]> {
    return this.table.issues(chart.id)
  }

  read(chart: ChartDef, issue: Issue, size: ImageSize): Promise<Buffer | undefined> {
    const context = (): Promise<Buffer | undefined> => despiteDatabase(chart.id, this.table.read(chart.id, issue, size))
    return this.memory.fetch(keyOf(chart, issue, size), { context })
  }

  /** Stores an issue's pictures, and deletes those of any issue but the `kept`. */
  async write(chart: ChartDef, issue: Issue, pictures: Pictures, kept: Issue[]): Promise<void> {
    for (const [size, bytes] of Object.entries(pictures)) this.memory.set(keyOf(chart, issue, size), bytes)
    const pruned = this.table.write(chart.id, issue, pictures).then(() => this.table.keepOnly(chart.id, kept))
    await despiteDatabase(chart.id, pruned)
  }
}
