// Which cached pictures must go.
import { compareIssues, type ImageSize, type Issue } from './api'
import { DAY, toMillis } from './time'

export const MEGABYTE = 1_000_000
export const CACHE_LIMITS = { issuesPerChart: 10, bytes: 300 * MEGABYTE }

export interface Evictable {
  chartDefId: string
  demo: boolean
  issue: Issue
  size: ImageSize
  bytes: number
  fetchedAt: string
}

const chartKey = ({ chartDefId, demo }: Evictable): string => `${chartDefId} ${demo}`
const issueKey = (picture: Evictable): string => `${chartKey(picture)} ${picture.issue.issueTimeUtc}`
const descending = (a: string, b: string): number => (a < b ? 1 : a > b ? -1 : 0)

/** Zero for two revisions of one issue. An issue stored without its basis is placed by its time. */
const byIssue = (a: Issue, b: Issue): number =>
  a.basis && b.basis && a.issueTimeUtc !== b.issueTimeUtc
    ? compareIssues(a, b)
    : descending(a.issueTimeUtc, b.issueTimeUtc)

export const isEarlier = (issue: Issue, than: Issue): boolean => byIssue(issue, than) > 0

/** Whether the server's latest issue shows a held picture's label to be wrong: withdrawn, or dated anew. */
export function isDisowned(held: Issue, latest: Issue): boolean {
  if (isEarlier(latest, held)) return true
  if (held.publishedAt !== latest.publishedAt) return false
  // One publication under two labels: it has gained its base time, or had been put a day back.
  const gap = toMillis(latest.issueTimeUtc) - toMillis(held.issueTimeUtc)
  return gap === DAY || (gap < 0 && held.basis !== latest.basis)
}

export const newestFirst = (a: Evictable, b: Evictable): number =>
  byIssue(a.issue, b.issue) || descending(a.fetchedAt, b.fetchedAt)

/** Oldest out first. A pin's newest picture of each size stays, and so does every issue in use. */
export function chooseEvictions<T extends Evictable>(
  pictures: readonly T[],
  pinnedIds: readonly string[],
  inUse: readonly Evictable[],
  limits = CACHE_LIMITS,
): T[] {
  const sorted = [...pictures].sort(newestFirst)
  const issuesInUse = new Set(inUse.map(issueKey))
  const sizesSeen = new Set<string>()
  const safe = new Set(
    sorted.filter((picture) => {
      const key = `${chartKey(picture)} ${picture.size}`
      const isNewest = !sizesSeen.has(key)
      sizesSeen.add(key)
      return (isNewest && pinnedIds.includes(picture.chartDefId)) || issuesInUse.has(issueKey(picture))
    }),
  )

  const keptIssues = new Map<string, Set<string>>()
  const kept = [...safe, ...sorted.filter((picture) => !safe.has(picture))].filter((picture) => {
    const issues = keptIssues.get(chartKey(picture)) ?? new Set()
    keptIssues.set(chartKey(picture), issues)
    if (safe.has(picture) || issues.size < limits.issuesPerChart) issues.add(issueKey(picture))
    return issues.has(issueKey(picture))
  })

  const survivors = new Set(kept)
  let bytes = kept.reduce((sum, picture) => sum + picture.bytes, 0)
  for (const picture of kept.sort((a, b) => descending(b.fetchedAt, a.fetchedAt))) {
    if (bytes <= limits.bytes) break
    if (safe.has(picture)) continue
    survivors.delete(picture)
    bytes -= picture.bytes
  }
  return pictures.filter((picture) => !survivors.has(picture))
}

/**
 * What to give up for `bytes` more on a full disk: superseded pictures, and only when there are none, the newest of
 * charts that are not pinned. It may come to less than `bytes`, or to nothing.
 */
export function chooseRoom<T extends Evictable>(
  pictures: readonly T[],
  pinnedIds: readonly string[],
  inUse: readonly Evictable[],
  bytes: number,
): T[] {
  const limits = { ...CACHE_LIMITS, bytes: pictures.reduce((sum, picture) => sum + picture.bytes, 0) - bytes }
  const everyId = [...new Set(pictures.map(({ chartDefId }) => chartDefId))]
  const superseded = chooseEvictions(pictures, everyId, inUse, limits)
  return superseded.length > 0 ? superseded : chooseEvictions(pictures, pinnedIds, inUse, limits)
}
