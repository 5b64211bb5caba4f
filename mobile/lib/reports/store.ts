// The report records. Strokes and pictures are files that never change: an edit writes new ones, then swaps the record.
import { toIso, toMillis } from '@chart-viewer/core'

import { storedCollection } from '@/lib/storage/storedCollection'

import { reportSchema, type Report } from './record'

export const reports = storedCollection('report', { version: 1, schema: reportSchema })

export const livingReports = (all = reports.getState()): Report[] =>
  Object.values(all).filter(({ deleted }) => !deleted)

export const countReports = (): number => livingReports().length

/** Writes `next` only if its record is still `expected`, and says whether it did. */
export const swapReport = (expected: Report | undefined, next: Report): Promise<boolean> =>
  reports.update(next.id, (current) => (current === expected ? next : undefined))

/** Marks a user's change. Its time is always later than the last one's, whatever the clock does. */
export const changedNow = (previous?: Report): Pick<Report, 'updatedAt' | 'syncState'> => ({
  updatedAt: toIso(Math.max(Date.now(), previous ? toMillis(previous.updatedAt) + 1 : 0)),
  syncState: 'local',
})
