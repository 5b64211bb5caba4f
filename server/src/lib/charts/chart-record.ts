// What is known of one chart, as it is stored and shared between processes, and which issues follow from it.
import { compareIssues, DAY, ERROR_STATUS, issueSchema, MINUTE, nextReleaseAfter, toMillis } from '@chart-viewer/core'
import { timeFields, usualTimes, type ChartDef, type ErrorCode, type Issue } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { timingOf } from '../sources/runs'
import { documentSchema, newestFirst, type Source } from '../sources/source'
import { CLOCK_SKEW, seenFileSchema } from '../sources/source-reader'

const ON_TIME = 20 * MINUTE

const heldSchema = z.object({
  issue: issueSchema,
  /** Of the document that it was drawn from. */
  digest: z.optional(z.string()),
  /** An earlier release labelled it from headers alone, so it stands only until the source gives a picture. */
  isInherited: z.optional(z.boolean()),
})
export type Held = z.output<typeof heldSchema>

const recordSchema = z.object({
  /** In version 1, no file had been read for the time that it states. */
  version: z.literal([1, 2]),
  /** Counts the saves, so that a process can tell whether another has been further. */
  serial: z.int(),
  /** The issues whose picture is stored, newest first. */
  held: z.array(heldSchema),
  /** The issues that can be fetched when a reader asks, newest first. */
  listed: z.array(z.object({ issue: issueSchema, files: documentSchema })),
  /** The revisions whose small picture failed the check of its frame. A full picture's verdict is in its held issue. */
  smallOffFrame: z.optional(z.array(z.string())),
  seen: z.array(seenFileSchema),
  checkedAt: z.number(),
  /** How many requests the last check made. */
  requestCount: z.int(),
  failuresInARow: z.int(),
  succeededAt: z.nullable(z.number()),
  lastFailure: z.nullable(
    z.object({ at: z.number(), code: z.enum(Object.keys(ERROR_STATUS) as ErrorCode[]), message: z.string() }),
  ),
})
export type ChartRecord = z.output<typeof recordSchema>

export const EMPTY_RECORD: ChartRecord = {
  version: 2,
  serial: 0,
  held: [],
  listed: [],
  seen: [],
  checkedAt: 0,
  requestCount: 0,
  failuresInARow: 0,
  succeededAt: null,
  lastFailure: null,
}

export function parseRecord(chart: ChartDef, source: Source, text: string): ChartRecord {
  const record = recordSchema.parse(JSON.parse(text))
  if (record.version === 2) return record
  const unchecked: ChartRecord = { ...record, version: 2, checkedAt: 0 }
  if (source.kind === 'index' || source.kind === 'probe') return unchecked
  const held = record.held.filter(({ issue }) => issue.basis !== 'base' || fitsItsRun(chart, issue))
  // Without its digest, the same file can be taken again under its true time.
  return { ...unchecked, held: held.map(({ issue }) => ({ issue, isInherited: true })) }
}

/** Whether a header alone would give this run today. One that would not may be a day out, and is not served at all. */
function fitsItsRun({ schedule }: ChartDef, { issueTimeUtc, publishedAt }: Issue): boolean {
  const time = toMillis(issueTimeUtc)
  const timetable = 'runs' in schedule && schedule.runs.find(({ at }) => at === time % DAY)
  const timing = timetable && timingOf(toMillis(publishedAt), timetable, DAY)
  return !!timing && timing.run === time && (timing.phase === 'onTime' || timing.phase === 'late')
}

/** The source lists 72 hours, which is 22 issues of the most frequent chart with past times. */
export const issuesKept = (chart: ChartDef): number => (chart.supportsPast ? 32 : 3)

/** A listed issue as it is known while its small index picture stands in for the large one. */
export const asFallback = (issue: Issue): Issue => ({ ...issue, revision: `${issue.revision}-small` })
export const asListed = (issue: Issue): Issue => ({ ...issue, revision: issue.revision.replace(/-small$/, '') })

export const isFuture = ({ issueTimeUtc, publishedAt }: Issue, now: number): boolean =>
  Math.max(toMillis(issueTimeUtc), toMillis(publishedAt)) > now + CLOCK_SKEW

export const at = <Entry extends { issue: Issue }>(entries: Entry[], time: string): Entry | undefined =>
  entries.find(({ issue }) => issue.issueTimeUtc === time)

export function withHeld(chart: ChartDef, record: ChartRecord, entry: Held): ChartRecord {
  const others = record.held.filter(
    ({ issue, isInherited }) => issue.issueTimeUtc !== entry.issue.issueTimeUtc && (chart.supportsPast || !isInherited),
  )
  return { ...record, held: newestFirst([entry, ...others]).slice(0, issuesKept(chart)) }
}

export const withSmallOffFrame = (chart: ChartDef, record: ChartRecord, { revision }: Issue): ChartRecord => ({
  ...record,
  smallOffFrame: [revision, ...(record.smallOffFrame ?? [])].slice(0, issuesKept(chart)),
})

export const isSmallOffFrame = ({ smallOffFrame = [] }: ChartRecord, issue: Issue): boolean =>
  smallOffFrame.includes(asListed(issue).revision)

/** Those whose pictures stay in the store. */
export const keptIssues = ({ held, listed }: ChartRecord): Issue[] => [...held, ...listed].map(({ issue }) => issue)

/** Newest first. The newest always has its picture in hand, so its bytes have been seen and found to be a chart. */
export function offeredIssues(chart: ChartDef, { held, listed }: ChartRecord, now: number): Issue[] {
  const newest = held.find(({ issue }) => !isFuture(issue, now))?.issue
  if (!newest) return []
  if (!chart.supportsPast) return [newest]
  const past = listed.filter(({ issue }) => issue.issueTimeUtc < newest.issueTimeUtc)
  const described = past.map(({ issue }) => {
    const inHand = at(held, issue.issueTimeUtc)?.issue
    return inHand && asListed(inHand).revision === issue.revision ? inHand : issue
  })
  return [newest, ...described].sort(compareIssues)
}

/**
 * The record for pictures that were stored without one. Their labels came from headers that nothing checked, so such a
 * label is kept only where the file was written when the timetable says.
 */
export function inheritedRecord(chart: ChartDef, source: Source, stored: Issue[], now: number): ChartRecord {
  const isNamedByTime = chart.timeBasis === 'base' && (source.kind === 'index' || source.kind === 'probe')
  const isOnTime = ({ publishedAt }: Issue): boolean =>
    (nextReleaseAfter(chart.schedule, toMillis(publishedAt) - ON_TIME) ?? Infinity) <= toMillis(publishedAt) + ON_TIME
  const held = stored
    .filter((issue) => !isFuture(issue, now) && (isNamedByTime || isOnTime(issue)))
    .map((issue): Held => {
      const times =
        source.kind === 'fixed' ? { basis: 'published' as const } : timeFields(usualTimes(chart, issue.issueTimeUtc))
      return { issue: { ...issue, ...times }, isInherited: true }
    })
  return { ...EMPTY_RECORD, held: newestFirst(held) }
}
