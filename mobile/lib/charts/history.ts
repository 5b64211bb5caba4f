// What the user has opened: the newest issue read of each chart, the most recently opened chart first.
import { isoTime } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { storedValue } from '@/lib/storage/storedValue'

export const history = storedValue('history', [], {
  version: 1,
  schema: z.array(z.object({ chartDefId: z.string(), newestRead: z.nullable(isoTime), demo: z.boolean() })),
})

/** A map page has no issue time. */
export function noteOpened(chartDefId: string, issueTimeUtc: string | null, demo: boolean): void {
  const visits = history.getState()
  const isSame = (visit: (typeof visits)[number]): boolean => visit.chartDefId === chartDefId && visit.demo === demo
  const known = visits.find(isSame)?.newestRead
  const newestRead = known && issueTimeUtc && known > issueTimeUtc ? known : issueTimeUtc
  void history.save([{ chartDefId, newestRead, demo }, ...visits.filter((visit) => !isSame(visit))])
}
