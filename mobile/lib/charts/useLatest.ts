// The newest issue of several charts, in one call. It asks again for the pending, and when one falls due.
import { findChart, latestReplySchema, type Issue, type LatestEntry } from '@chart-viewer/core'
import { useQuery, type UseQueryResult } from '@tanstack/react-query'

import { requestJson } from '@/lib/api/client'

import { RETRY_WAIT, waitBeforeAsking } from './polling'
import { noteServerState } from './serverState'

export type Latest = Record<string, LatestEntry>

const PENDING_WAIT = 200

export const issueOf = (entry: LatestEntry | undefined): Issue | undefined =>
  entry && 'issueTimeUtc' in entry ? entry : undefined

function waitFor([chartId, entry]: [string, LatestEntry]): number {
  const chart = findChart(chartId)
  if ('pending' in entry) return PENDING_WAIT
  return chart && 'issueTimeUtc' in entry ? waitBeforeAsking(chart, entry) : RETRY_WAIT
}

export function useLatest(chartIds: readonly string[], enabled = true): UseQueryResult<Latest> {
  // Sorted, so that reordering pins is not a new question.
  const ids = [...chartIds].sort().join(',')
  return useQuery<Latest>({
    queryKey: ['latest', ids],
    enabled: enabled && ids !== '',
    async queryFn() {
      const reply = await requestJson({ url: '/charts/latest', params: { ids } }, latestReplySchema)
      noteServerState(reply)
      return reply.charts
    },
    refetchInterval: ({ state }) =>
      state.data && !state.error ? Math.min(...Object.entries(state.data).map(waitFor)) : RETRY_WAIT,
  })
}
