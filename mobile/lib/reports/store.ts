// The report records. Strokes and pictures are files that never change: an edit writes new ones, then swaps the record.
import { reportContentSchema, toIso, toMillis } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { storedCollection } from '@/lib/storage/storedCollection'

/** Apart from the chart cache, so that eviction and clearing never reach it. */
export const REPORT_FOLDER = 'reports'

const reportSchema = z.extend(reportContentSchema, {
  strokesUri: z.string(),
  renderUri: z.string(),
  thumbUri: z.string(),
  baseUri: z.string(),
  layerUri: z.nullable(z.string()),
  /** Every local change sets `local`; only sync sets the others. */
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** The record of a deleted report stays, so that sync can pass the deletion on. */
  deleted: z.boolean(),
})
export type Report = z.output<typeof reportSchema>

export const reports = storedCollection('report', { version: 1, schema: reportSchema })

export const countReports = (): number => Object.values(reports.getState()).filter(({ deleted }) => !deleted).length

/** Marks a user's change. Its time is always later than the last one's, whatever the clock does. */
export const changedNow = (previous?: Report): Pick<Report, 'updatedAt' | 'syncState'> => ({
  updatedAt: toIso(Math.max(Date.now(), previous ? toMillis(previous.updatedAt) + 1 : 0)),
  syncState: 'local',
})
