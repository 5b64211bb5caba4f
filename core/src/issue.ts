// One issue of a chart: what its time means, when it is valid, and which of two is the newer.
import * as z from 'zod/mini'

import type { ChartDef } from './catalogue/chart'
import { HOUR, toIso, toMillis } from './time'

/** Accepts any ISO 8601 offset and precision, and yields the one form in which times are compared. */
export const isoTime = z.pipe(
  z.union(
    [z.iso.datetime({ offset: true }), z.iso.datetime({ offset: true, precision: -1 })],
    'expected an ISO 8601 time with a zone',
  ),
  z.transform((time: string) => toIso(time)),
)

/** `base` is an analysis or a run, `published` only when the file came out, and `day` a date with no hour. */
const TIME_BASES = ['base', 'published', 'day'] as const
export type TimeBasis = (typeof TIME_BASES)[number]

/** `newer_report`: a later report exists that only the official page shows. `first_part_only`: a part is missing. */
const ISSUE_NOTICES = ['newer_report', 'first_part_only'] as const
export type IssueNotice = (typeof ISSUE_NOTICES)[number]

export const issueSchema = z.object({
  issueTimeUtc: isoTime,
  publishedAt: isoTime,
  /** Safe in a file name. Changes whenever the picture does. */
  revision: z.string().check(z.regex(/^[\w-]{1,64}$/)),
  /** Stored issues can lack this and `validTimes`, so read both through `issueTimes`. */
  basis: z.optional(z.enum(TIME_BASES)),
  validTimes: z.optional(z.array(isoTime).check(z.maxLength(48))),
  /** The first and the last of `validTimes`. */
  validFrom: z.optional(isoTime),
  validTo: z.optional(isoTime),
  /** Can come and go under one revision. A string, so that an installed app can read a later server's issues. */
  notice: z.optional(z.string().check(z.maxLength(40))),
  /** The picture's printed coast or graticule does not lie where the catalogue's frame says. */
  isOffFrame: z.optional(z.boolean()),
})
export type Issue = z.output<typeof issueSchema>

export interface IssueTimes {
  basis: TimeBasis
  /** A forecast's valid times, earliest first: separate instants, never a period. */
  valid: string[]
}

/** The times of an issue that is dated the way its chart usually is. A lead is never added to a publication time. */
export function usualTimes(chart: ChartDef, issueTimeUtc: string): IssueTimes {
  const basis = chart.isWholeDay ? 'day' : chart.timeBasis
  const leads = basis === 'base' ? chart.leadHours : []
  return { basis, valid: leads.map((lead) => toIso(toMillis(issueTimeUtc) + lead * HOUR)) }
}

export function issueTimes(chart: ChartDef, { issueTimeUtc, basis, validTimes, validFrom }: Issue): IssueTimes {
  if (basis) return { basis, valid: validTimes ?? [] }
  // A forecast that was stored with no valid time was dated by its publication.
  if (chart.leadHours.length > 0 && !validFrom) return { basis: 'published', valid: [] }
  return usualTimes(chart, issueTimeUtc)
}

/** The fields in which an issue carries its times. */
export const timeFields = ({ basis, valid }: IssueTimes): Pick<Issue, 'basis' | `valid${'Times' | 'From' | 'To'}`> =>
  valid.length > 0 ? { basis, validTimes: valid, validFrom: valid[0], validTo: valid.at(-1) } : { basis }

export const issueNotice = ({ notice }: Issue): IssueNotice | undefined =>
  ISSUE_NOTICES.find((known) => known === notice)

/** ISO times in one form sort as plain strings. `localeCompare` would cost Android a call into Java each time. */
const laterFirst = (a: string, b: string): number => (a === b ? 0 : a < b ? 1 : -1)

/** Sorts one chart's issues, newest first. A run and a publication time can be compared only by publication. */
export function compareIssues(a: Issue, b: Issue): number {
  const byTime = a.basis === b.basis ? laterFirst(a.issueTimeUtc, b.issueTimeUtc) : 0
  return byTime || laterFirst(a.publishedAt, b.publishedAt)
}
