// Moves the charts that the user is likely to open next to the front of the saving.
import { useEffect } from 'react'

import { isThin } from '@/lib/api/network'
import { stoppingAll } from '@/lib/platform/watching'

import { requestDownloads, type DownloadRequest } from './downloads'
import { knownIssuesOf, onIssuesChange } from './issueQuery'

type OnSaved = (chartId: string) => void

function requestSheets(chartIds: string[], onSaved: OnSaved): () => void {
  const requests = chartIds.flatMap((chartId): DownloadRequest[] => {
    const { latest: issue, failure } = knownIssuesOf(chartId)
    // A chart that fails now says why when it is opened.
    const onOutcome: DownloadRequest['onOutcome'] = (got) => typeof got !== 'string' && onSaved(chartId)
    return issue && !failure ? [{ chartId, issue, size: 'full', priority: 'neighbour', onOutcome }] : []
  })
  return requestDownloads(isThin() ? [] : requests)
}

/** The saving rules apply, as nobody has asked for them yet. `onSaved` must keep its identity between renders. */
export function useFetchAhead(chartIds: readonly string[], onSaved: OnSaved): void {
  const joinedIds = chartIds.join()
  useEffect(() => {
    const ids = joinedIds.split(',')
    let withdraw = requestSheets(ids, onSaved)
    // Just after launch, a chart can be opened before the server has named the others' issues.
    function renew(chartId: string): void {
      if (!ids.includes(chartId)) return
      withdraw()
      withdraw = requestSheets(ids, onSaved)
    }
    return stoppingAll(onIssuesChange(renew), () => withdraw())
  }, [joinedIds, onSaved])
}
