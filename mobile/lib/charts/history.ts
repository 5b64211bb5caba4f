// What the user has opened: the newest issue read of each chart, the most recently opened chart first.
import { isoTime, type Issue } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { storedValue } from '@/lib/storage/storedValue'

import { findSheet, imagesOf, type ChartImage } from './cacheIndex'

const visitSchema = z.object({
  chartDefId: z.string(),
  newestRead: z.nullable(isoTime),
  revision: z.optional(z.string()),
  demo: z.boolean(),
})
type Visit = z.output<typeof visitSchema>

export const history = storedValue('history', [], { version: 1, schema: z.array(visitSchema) })

const lastVisit = (chartId: string, demo: boolean): Visit | undefined =>
  history.getState().find((visit) => visit.chartDefId === chartId && visit.demo === demo)

/** A map page has no issue time. */
export function noteOpened(chartDefId: string, newestRead: string | null, demo: boolean, revision?: string): void {
  const last = lastVisit(chartDefId, demo)
  void history.save([
    { chartDefId, newestRead, revision, demo },
    ...history.getState().filter((visit) => visit !== last),
  ])
}

/** Looking back at an earlier issue leaves the newest one as read, or as unread, as it was. */
export function noteRead(image: ChartImage): void {
  const { chartDefId, issue, demo } = image
  const last = lastVisit(chartDefId, demo)
  if (last && image !== findSheet(imagesOf(chartDefId))) noteOpened(chartDefId, last.newestRead, demo, last.revision)
  else noteOpened(chartDefId, issue.issueTimeUtc, demo, issue.revision)
}

/** A correction is unread again. */
export function isUnread(chartId: string, { issueTimeUtc, revision }: Issue, demo: boolean): boolean {
  const last = lastVisit(chartId, demo)
  return last?.newestRead !== issueTimeUtc || (last.revision ?? revision) !== revision
}

export function forgetReadAfter(time: string, demo: boolean): void {
  const visits = history.getState()
  const isAfter = (visit: Visit): boolean => visit.demo === demo && (visit.newestRead ?? '') >= time
  if (visits.some(isAfter))
    void history.save(visits.map((visit) => (isAfter(visit) ? { ...visit, newestRead: null } : visit)))
}
