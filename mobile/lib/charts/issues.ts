// A chart's issues for the screens: the source's list, the latest of several charts, and the times that can be opened.
import type { ChartDef, ImageSize, Issue, LatestEntry } from '@chart-viewer/core'
import { queryOptions, useQuery, type UseQueryResult } from '@tanstack/react-query'
import { useStore } from 'zustand'

import { Failure, type FailureKind } from '@/lib/api/failure'
import { queryClient } from '@/lib/api/queryClient'

import { useImagesOf, type ChartImage } from './cacheIndex'
import { askLatest, askTimes, checkOf, checks, showChecking, waitBeforeAsking, type Check } from './checks'
import { ensureSheet, type Wish } from './downloads'

const useCheck = (chartId: string): Check => useStore(checks, () => checkOf(chartId))

const issuesQuery = (chart: ChartDef): ReturnType<typeof queryOptions<Issue[]>> =>
  queryOptions<Issue[]>({
    queryKey: ['times', chart.id],
    queryFn: () => askTimes(chart.id),
    refetchInterval: () => waitBeforeAsking([chart.id]),
  })

interface Issues {
  /** Newest first. Undefined unless the server has given it to this screen, and has not failed since. */
  listed: Issue[] | undefined
  /** Also from a list restored from disk, which may name what the source has dropped. */
  newestKnown: Issue | undefined
  check: Check
  hasAsked: boolean
  isLoading: boolean
  retry: () => void
}

export function useIssues(chart: ChartDef): Issues {
  const { data, isSuccess, isFetchedAfterMount, isFetching, refetch } = useQuery(issuesQuery(chart))
  const check = useCheck(chart.id)
  const isListed = isSuccess && isFetchedAfterMount && (!check.failure || data.length === 0)
  return {
    listed: isListed ? data : undefined,
    newestKnown: check.latest ?? data?.[0],
    check,
    hasAsked: isFetchedAfterMount,
    isLoading: isFetching,
    retry() {
      showChecking([chart.id])
      void refetch({ cancelRefetch: false })
    },
  }
}

/** Brings the sheet that the source lists for a time, or its latest, into the cache. Rejects only with a `Failure`. */
export async function ensureListedSheet(chart: ChartDef, time?: string, wish?: Wish): Promise<ChartImage> {
  const issues = await queryClient.fetchQuery(issuesQuery(chart))
  const issue = issues.find(({ issueTimeUtc }) => !time || issueTimeUtc === time)
  if (!issue) throw new Failure(time ? 'unknownTime' : 'notPublished')
  const sheet = await ensureSheet(chart.id, issue, wish)
  // A notice can come and go under one revision, so it is the list's.
  return { ...sheet, issue: { ...sheet.issue, notice: issue.notice } }
}

export interface TimeChoices {
  /** Newest first. */
  times: string[]
  /** Whether these are the source's list rather than the cache's. */
  isListed: boolean
  failure: FailureKind | null
  /** Call it also as a picker opens: the link may have gone since the list came. */
  retry: () => void
}

/** The times that can be opened now: the source's list, or without an answer the cached ones. */
export function useTimeChoices(chart: ChartDef, size: Exclude<ImageSize, 'thumb'> = 'full'): TimeChoices {
  const { listed, check, retry } = useIssues(chart)
  const cached = useImagesOf(chart.id).flatMap((image) => (image.size === size ? image.issue : []))
  const openable = check.waiting === 'overdue' ? undefined : listed
  return {
    times: [...new Set((openable ?? cached).map(({ issueTimeUtc }) => issueTimeUtc))],
    isListed: openable !== undefined,
    failure: check.failure ?? null,
    retry,
  }
}

export type Latest = Record<string, LatestEntry>

export const issueOf = (entry: LatestEntry | undefined): Issue | undefined =>
  entry && 'issueTimeUtc' in entry ? entry : undefined

/** Keeps several charts checked, in one call, for as long as a screen shows them. */
export function useLatest(chartIds: readonly string[], enabled = true): UseQueryResult<Latest> {
  return useQuery<Latest>({
    queryKey: ['latest', [...chartIds].sort()],
    enabled: enabled && chartIds.length > 0,
    queryFn: () => askLatest(chartIds),
    refetchInterval: () => waitBeforeAsking(chartIds),
  })
}
