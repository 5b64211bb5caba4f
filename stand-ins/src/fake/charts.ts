// The fake's chart routes: every chart has the issues that its schedule gives, and any that a test publishes.
import { crc32 } from 'node:zlib'

import {
  DAY,
  DEMO_HEADER,
  findChart,
  HOUR,
  IMAGE_SIZES,
  isoTime,
  ISSUE_HEADER,
  MAX_LATEST_IDS,
  toDigits,
  toIso,
  toMillis,
  timeFields,
  usualTimes,
  type ChartDef,
  type ImageSize,
  type Instant,
  type Issue,
  type LatestEntry,
  type Schedule,
  type Size,
} from '@chart-viewer/core'

import { bytesReply, jsonReply, refuse, type Call, type Reply, type Routes } from './exchange'
import { labelledPng, labelledWebp } from './pictures'

export interface FakeCharts {
  routes: Routes
  /** Adds an issue, or corrects the one of that time. */
  publish: (chartId: string, issueTimeUtc: string, options?: { revision?: string; isOffFrame?: boolean }) => Issue
  /** Takes back an issue that a test published. */
  withdraw: (chartId: string, issueTimeUtc: string) => void
  /** Makes the latest route give this for a chart, or with null the chart's issue again. */
  setLatest: (chartId: string, entry: LatestEntry | null) => void
  /** Pads the pictures to about the weight of real ones. */
  setPadding: (bytes: Partial<Record<ImageSize, number>>) => void
  /** Newest first, as the times route lists them. */
  issuesOf: (chartId: string) => Issue[]
}

const LISTED_SPAN = 3 * DAY

function scheduledRuns(schedule: Schedule, now: number): { time: number; published: number }[] {
  const { period, runs } =
    'runs' in schedule ? schedule : { period: 6 * HOUR, ...schedule, runs: [{ at: 0, delay: 0, ...schedule }] }
  const periods = Math.min(Math.ceil(LISTED_SPAN / period) + 3, 12)
  return Array.from({ length: periods }, (_, back) => (Math.floor(now / period) - back) * period)
    .flatMap((start) => runs.map(({ at, delay }) => ({ time: start + at, published: start + at + delay })))
    .filter(({ published }) => published <= now)
}

function issueOf(chart: ChartDef, time: Instant, published: Instant, revision: string): Issue {
  return {
    issueTimeUtc: toIso(time),
    publishedAt: toIso(published),
    revision,
    ...timeFields(usualTimes(chart, toIso(time))),
  }
}

function pageOf({ layout }: ChartDef, isSmall: boolean): Size {
  const page = layout?.page ?? { width: 1200, height: 900 }
  return isSmall && page.width !== 600 ? { width: 600, height: 512 } : page
}

function thumbnailOf({ width, height }: Size): Size {
  const scale = Math.min(480 / width, 600 / height)
  return { width: Math.round(width * scale), height: Math.round(height * scale) }
}

/** The whole picture, or the rest of it for a caller that has the start of the same one. */
function pictureReply({ headers: asked }: Call, body: Uint8Array, type: string, given: Reply['headers']): Reply {
  const etag = `"${crc32(body)}"`
  const from = (asked['if-range'] ?? etag) === etag ? Number(/^bytes=(\d+)-$/.exec(asked.range ?? '')?.[1]) : NaN
  const rest = from < body.length ? body.subarray(from) : undefined
  const headers = { ...given, etag, 'content-length': String((rest ?? body).length) }
  if (!rest) return bytesReply(body, type, headers)
  const range = `bytes ${from}-${body.length - 1}/${body.length}`
  return { ...bytesReply(rest, type, { ...headers, 'content-range': range, 'cache-control': 'no-store' }), status: 206 }
}

function pictureChart(id: string): ChartDef | undefined {
  const chart = findChart(id)
  return chart?.isExternalPage ? undefined : chart
}

const unknownChart = (id: string): string => `There is no chart "${id}".`
const chartOf = (id: string): ChartDef => pictureChart(id) ?? refuse('unknown_chart', unknownChart(id))

export function createFakeCharts(now: () => number, isDemo: () => boolean): FakeCharts {
  const published = new Map<string, Issue[]>()
  const forced = new Map<string, LatestEntry | null>()
  let padding: Partial<Record<ImageSize, number>> = {}
  let revisions = 0
  const serverState = (): object => ({ serverTime: toIso(now()), demo: isDemo() })

  function everyIssue(chart: ChartDef): Issue[] {
    const scheduled = scheduledRuns(chart.schedule, now()).map((run) =>
      issueOf(chart, run.time, run.published, `r${toDigits(run.time)}`),
    )
    const byTime = new Map([...scheduled, ...(published.get(chart.id) ?? [])].map((one) => [one.issueTimeUtc, one]))
    return [...byTime.values()].sort((a, b) => toMillis(b.issueTimeUtc) - toMillis(a.issueTimeUtc))
  }

  function issuesOf(chartId: string): Issue[] {
    const chart = chartOf(chartId)
    const issues = everyIssue(chart)
    const oldest = toMillis(issues[0]?.issueTimeUtc ?? 0) - (chart.supportsPast ? LISTED_SPAN : 0)
    return issues.filter((issue) => toMillis(issue.issueTimeUtc) >= oldest)
  }

  const latestEntry = (id: string): LatestEntry =>
    forced.get(id) ??
    (pictureChart(id) && issuesOf(id)[0]) ?? { error: { code: 'unknown_chart', message: unknownChart(id) } }

  const routes: Routes = {
    'GET /charts/latest': ({ query }) => {
      const ids = query.ids?.split(',').filter(Boolean)
      if (!ids || ids.length > MAX_LATEST_IDS) refuse('bad_request', `Name up to ${MAX_LATEST_IDS} charts in ids.`)
      return jsonReply({ ...serverState(), charts: Object.fromEntries(ids.map((id) => [id, latestEntry(id)])) })
    },
    'GET /charts/*/times': (_, id) => jsonReply({ ...serverState(), issues: issuesOf(id) }),
    'GET /charts/*/image': (call, id) => {
      const { query } = call
      const chart = chartOf(id)
      const time =
        isoTime.safeParse(query.time ?? issuesOf(id)[0]?.issueTimeUtc).data ??
        refuse('bad_time', 'time must be an ISO 8601 time.')
      const size = IMAGE_SIZES.find((known) => known === (query.size ?? 'full'))
      if (!size || (size === 'small' && chart.family !== 'surface')) refuse('bad_request', 'There is no such size.')
      const issue = everyIssue(chart).find(({ issueTimeUtc }) => issueTimeUtc === time)
      if (!issue) refuse('unknown_time', `${chart.id} has no issue of ${time}.`)
      const label = `${chart.id} ${time} ${issue.revision} ${size}`
      const headers = {
        [ISSUE_HEADER]: JSON.stringify(issue),
        [DEMO_HEADER]: String(isDemo()),
        'cache-control': query.revision === issue.revision ? 'public, max-age=31536000, immutable' : 'no-store',
      }
      const page = pageOf(chart, size === 'small')
      return size === 'thumb'
        ? pictureReply(call, labelledWebp(thumbnailOf(page), label, padding.thumb), 'image/webp', headers)
        : pictureReply(call, labelledPng(page, label, padding[size]), 'image/png', headers)
    },
  }

  return {
    routes,
    issuesOf,
    setLatest: (chartId, entry) => void forced.set(chartId, entry),
    setPadding: (bytes) => void (padding = bytes),
    withdraw(chartId, time) {
      published.set(chartId, published.get(chartId)?.filter(({ issueTimeUtc }) => issueTimeUtc !== toIso(time)) ?? [])
    },
    publish(chartId, issueTimeUtc, { revision = `p${++revisions}`, ...verdict } = {}) {
      const chart = chartOf(chartId)
      const issue = { ...issueOf(chart, issueTimeUtc, now(), revision), ...verdict }
      published.set(chart.id, [...(published.get(chart.id) ?? []), issue])
      return issue
    },
  }
}
