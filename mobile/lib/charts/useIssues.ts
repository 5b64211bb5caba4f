// A chart's issues as the source lists them, newest first.
import { timesReplySchema, type ChartDef, type Issue } from '@chart-viewer/core'
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query'

import { requestJson } from '@/lib/api/client'
import { Failure } from '@/lib/api/failure'
import { queryClient } from '@/lib/api/queryClient'

import type { ChartImage } from './cacheIndex'
import { ensureSheet } from './download'
import { RETRY_WAIT, waitBeforeAsking } from './polling'
import { noteServerState } from './serverState'

const issuesQuery = (chart: ChartDef): ReturnType<typeof queryOptions<Issue[]>> =>
  queryOptions<Issue[]>({
    queryKey: ['times', chart.id],
    async queryFn() {
      const reply = await requestJson({ url: `/charts/${chart.id}/times` }, timesReplySchema)
      noteServerState(reply)
      return reply.issues
    },
    refetchInterval: ({ state }) =>
      state.data?.[0] && !state.error ? waitBeforeAsking(chart, state.data[0]) : RETRY_WAIT,
  })

export const useIssues = (chart: ChartDef): UseQueryResult<Issue[]> => useQuery(issuesQuery(chart))

/** Brings the sheet that the source lists for a time, or its latest, into the cache. Rejects only with a `Failure`. */
export async function ensureListedSheet(chart: ChartDef, time?: string): Promise<ChartImage> {
  const issues = await queryClient.fetchQuery(issuesQuery(chart))
  const issue = issues.find(({ issueTimeUtc }) => !time || issueTimeUtc === time)
  if (!issue) throw new Failure(time ? 'unknownTime' : 'notPublished')
  return ensureSheet(chart.id, issue)
}
