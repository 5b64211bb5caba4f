// Moves the charts that the user is likely to open next to the front of the saving.
import { useEffect } from 'react'

import { isThin } from '@/lib/api/network'

import { requestDownloads, type DownloadRequest } from './downloads'
import { knownIssuesOf } from './issueQuery'

/** The saving rules apply, as nobody has asked for them yet. `onSaved` must keep its identity between renders. */
export function useFetchAhead(chartIds: readonly string[], onSaved: (chartId: string) => void): void {
  const joinedIds = chartIds.join()
  useEffect(() => {
    if (isThin()) return
    const requests = joinedIds.split(',').flatMap((chartId): DownloadRequest[] => {
      const { latest: issue, failure } = knownIssuesOf(chartId)
      // A chart that fails now says why when it is opened.
      const onOutcome: DownloadRequest['onOutcome'] = (got) => typeof got !== 'string' && onSaved(chartId)
      return issue && !failure ? [{ chartId, issue, size: 'full', priority: 'neighbour', onOutcome }] : []
    })
    return requestDownloads(requests)
  }, [joinedIds, onSaved])
}
