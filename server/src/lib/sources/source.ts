// What every kind of source provides: which issues there are, and the files of each.
import { createHash } from 'node:crypto'

import { compareIssues, timeFields, toIso, usualTimes } from '@chart-viewer/core'
import type { ChartDef, Issue, IssueTimes } from '@chart-viewer/core'
import * as z from 'zod/mini'

import type { RenderJob } from '../render/job'
import type { SourceReader } from './source-reader'

/** An issue that is one file. Plain data, so that any process can fetch a past issue when a reader asks for it. */
export const documentSchema = z.object({
  address: z.string(),
  /** A file that states its time of making is this issue's only if that is between these moments. */
  madeFrom: z.optional(z.number()),
  madeTo: z.optional(z.number()),
  /** The same for the `Last-Modified` of a file that states none. */
  writtenFrom: z.optional(z.number()),
  writtenTo: z.optional(z.number()),
  /** A surface chart's index picture, which also stands in while the file cannot be had. */
  small: z.optional(z.string()),
})
export type IssueDocument = z.output<typeof documentSchema>

export interface Listed {
  issue: Issue
  /** Where the picture comes from. A function is called during the check that listed it, or never. */
  files: IssueDocument | (() => Promise<RenderJob>)
}

export interface Source {
  kind: 'index' | 'slot' | 'fixed' | 'probe'
  /** For the docs, with the parts that vary in braces. */
  address: string
  /** How long before its place in the timetable an issue can come out, where that is more than a few minutes. */
  early?: number
  /** An issue can be replaced at any minute. */
  isAmended?: boolean
  /** Listing nothing is no fault, as while a volcano is quiet. */
  mayBeQuiet?: boolean
  /** In any order. `newest` is the issue in hand: nothing older is needed. Finding none is an empty list. */
  list: (reader: SourceReader, newest?: Issue) => Promise<Listed[]>
}

export const amended = (source: Source): Source => ({ ...source, isAmended: true })

export const digestOf = (content: Uint8Array | string): string =>
  createHash('sha256').update(content).digest('hex').slice(0, 16)

export interface IssueFacts {
  time: number
  /** By default, `time`. */
  published?: number
  /** Whatever changes when the picture does, and only then: a file's name or digest, never its headers. */
  identity: unknown
  /** Where this issue is not dated the way its chart usually is. */
  times?: IssueTimes
}

export const issueOf = (chart: ChartDef, { time, published = time, identity, times }: IssueFacts): Issue => ({
  issueTimeUtc: toIso(time),
  publishedAt: toIso(published),
  revision: digestOf(JSON.stringify([time, identity])),
  ...timeFields(times ?? usualTimes(chart, toIso(time))),
})

/** Newest first. Where a time appears twice, the later publication is a correction and wins. */
export const newestFirst = <Entry extends { issue: Issue }>(entries: Entry[]): Entry[] =>
  entries
    .toSorted((a, b) => compareIssues(a.issue, b.issue))
    .filter(({ issue }, index, sorted) => issue.issueTimeUtc !== sorted[index - 1]?.issue.issueTimeUtc)
