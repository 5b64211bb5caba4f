// The contract for installs and charts, shared by the server, the app and the in-memory fake.
import * as z from 'zod/mini'

import { isoTime, issueSchema } from './issue'

export * from './issue'

/** Every error code, with the status that carries it. */
export const ERROR_STATUS = {
  bad_request: 400,
  bad_time: 400,
  unauthorized: 401,
  plan_required: 403,
  not_found: 404,
  unknown_chart: 404,
  unknown_time: 404,
  not_published: 404,
  conflict: 409,
  too_large: 413,
  quota_exceeded: 413,
  not_an_image: 415,
  rate_limited: 429,
  internal: 500,
  source_invalid: 502,
  source_unreachable: 502,
  store_unavailable: 503,
  source_timeout: 504,
  server_full: 507,
} as const
export type ErrorCode = keyof typeof ERROR_STATUS

// The code stays a string, so that an installed app can read a later server's errors.
export const errorReplySchema = z.object({ error: z.object({ code: z.string(), message: z.string() }) })

export const installReplySchema = z.object({ token: z.string().check(z.minLength(1)) })

const serverState = { serverTime: isoTime, demo: z.boolean() }

export const timesReplySchema = z.object({ ...serverState, issues: z.array(issueSchema) })
export type TimesReply = z.output<typeof timesReplySchema>

const latestEntrySchema = z.union([issueSchema, errorReplySchema, z.object({ pending: z.literal(true) })])
export type LatestEntry = z.output<typeof latestEntrySchema>

export const latestReplySchema = z.object({ ...serverState, charts: z.record(z.string(), latestEntrySchema) })
export type LatestReply = z.output<typeof latestReplySchema>

export interface ChartStatus {
  /** The time of the newest issue on offer. */
  newest: string | null
  /** How long the source has been late; 0 while it is not. */
  lateMinutes: number
  /** The last check fell short. */
  isFailing: boolean
  /** The newest issue's map is not where the catalogue's frame says. */
  isOffFrame: boolean
  lastSuccess: string | null
  lastFailure: { at: string; code: ErrorCode; message: string } | null
}

export interface StatusReply {
  ok: boolean
  serverTime: string
  demo: boolean
  /** `full`: it cannot be written to. */
  database: 'up' | 'full' | 'down'
  /** Whether an upload would be taken. */
  sync: 'up' | 'full' | 'down'
  pausedHosts: { host: string; until: string }[]
  charts: Record<string, ChartStatus>
}

export const MAX_LATEST_IDS = 200

/** `full` is the PNG, `thumb` a small WebP, `small` a surface chart's 600 px index PNG. */
export const IMAGE_SIZES = ['full', 'thumb', 'small'] as const
export type ImageSize = (typeof IMAGE_SIZES)[number]

/**
 * An image names its own issue (as JSON) and mode, so that label and pixels come from one response.
 * Asked for a revision that has been replaced, the server sends the issue's current picture, uncacheable.
 */
export const ISSUE_HEADER = 'x-chart-issue'
export const DEMO_HEADER = 'x-demo'
