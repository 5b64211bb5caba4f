// A report's record, and the rules for it that editing and sync share. It is free of React Native, as the sync engine is.
import { characterCount, reportContentSchema, TITLE_LIMIT } from '@chart-viewer/core'
import * as z from 'zod/mini'

export const reportSchema = z.extend(reportContentSchema, {
  strokesUri: z.string(),
  renderUri: z.string(),
  thumbUri: z.string(),
  baseUri: z.string(),
  layerUri: z.nullable(z.string()),
  /** A change by the user sets `local`, or `conflict` where it had to become a copy. Only sync sets the others. */
  syncState: z.enum(['local', 'pending', 'synced', 'conflict']),
  /** The record of a deleted report stays, so that sync can pass the deletion on. */
  deleted: z.boolean(),
})
export type Report = z.output<typeof reportSchema>

export const asDeleted = (report: Report): Report => ({ ...report, note: '', deleted: true })

export const conflictTitle = (title: string, suffix: string): string =>
  [...title]
    .slice(0, TITLE_LIMIT - characterCount(suffix))
    .join('')
    .trimEnd() + suffix
