// The contract for report sync, shared by the server, the app and the in-memory fake.
import * as z from 'zod/mini'

import { reportContentSchema } from './report'

export const SYNC_KEY_HEADER = 'x-sync-key'
/** The app's entitlement, as JSON, for the server's plan verifier. */
export const ENTITLEMENT_HEADER = 'x-entitlement'

export const SYNC_LIMITS = {
  recordBytes: 64 * 2 ** 10,
  fileBytes: 20 * 2 ** 20,
  pixels: 50_000_000,
  reportsPerKey: 2000,
  /** With the markers that deleted reports leave. */
  recordsPerKey: 50_000,
  bytesPerKey: 4 * 2 ** 30,
  requestsPerMinute: 6000,
  /** Tries of a key that has no cloud copy, a minute. */
  guessesPerInstall: 10,
  guessesPerAddress: 120,
  pageSize: 100,
  ancestors: 100,
}
export type SyncLimits = typeof SYNC_LIMITS

/** A report's files. `strokes` is JSON and the rest are PNGs. */
export const REPORT_PARTS = ['strokes', 'render', 'thumb', 'base', 'layer'] as const
export type ReportPart = (typeof REPORT_PARTS)[number]

export const mediaTypeOf = (part: ReportPart): string => (part === 'strokes' ? 'application/json' : 'image/png')

/** The first half of a file's SHA-256, which the server computes. */
export const digestSchema = z.string().check(z.regex(/^[0-9a-f]{32}$/))
export const revisionSchema = z.string().check(z.regex(/^[0-9a-f]{16}$/))

/** Revisions are random, so a server restored from a backup can never give one number to two edits. */
export const lineageSchema = z.object({
  revision: revisionSchema,
  /** The revisions that this one replaces, nearest first. */
  ancestors: z.array(revisionSchema).check(z.maxLength(SYNC_LIMITS.ancestors)),
})
export type Lineage = z.output<typeof lineageSchema>

export const replaces = (later: Lineage, earlier: Lineage): boolean => later.ancestors.includes(earlier.revision)

export const syncedReportSchema = z
  .extend(lineageSchema, {
    content: z.extend(reportContentSchema, {
      /** The losing copy of a conflict, which nobody has edited or renamed since. */
      isConflictCopy: z.optional(z.boolean()),
    }),
    // A file of an unknown kind could not be passed on, so its report is refused, or waits for an update.
    files: z.strictObject({
      strokes: digestSchema,
      render: digestSchema,
      thumb: digestSchema,
      base: digestSchema,
      layer: z.optional(digestSchema),
    }),
  })
  .check(
    z.refine(({ content, files }) => (content.layer === null) === (files.layer === undefined), {
      error: 'a layer and its file go together',
    }),
  )
export type SyncedReport = z.output<typeof syncedReportSchema>

const deletionSchema = z.extend(lineageSchema, { id: z.uuid(), deleted: z.literal(true) })

export const changeSchema = z.union([syncedReportSchema, deletionSchema])
export type Change = z.output<typeof changeSchema>

export const idOfChange = (change: Change): string => ('content' in change ? change.content.id : change.id)

export const changesReplySchema = z.object({
  changes: z.array(changeSchema),
  cursor: z.string(),
  hasMore: z.boolean(),
  /** The cursor was from a history that the server no longer has, so the list starts again from nothing. */
  restarted: z.boolean(),
})
export type ChangesReply = z.output<typeof changesReplySchema>

export const uploadReplySchema = z.object({ digest: digestSchema })
export const doneReplySchema = z.object({ ok: z.literal(true) })

/** With `create`, a key that has no cloud copy gets an empty one. */
export const joinRequestSchema = z.object({ create: z.boolean() })
