// The picture to show for a chart and time: from the cache at once, then from the server.
import {
  freshness,
  isEarlier,
  isoTime,
  issueNotice,
  type ChartDef,
  type Issue,
  type IssueNotice,
} from '@chart-viewer/core'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect, useMemo } from 'react'
import { useStore } from 'zustand'

import type { FailureKind } from '@/lib/api/failure'

import { findImage, useImagesOf, type ChartImage } from './cacheIndex'
import { heldOf, statusOf, type PictureStatus } from './chartState'
import { backOff } from './checks'
import {
  downloadFailures,
  downloadProgress,
  ensureImage,
  ensureSheet,
  forgetFailure,
  pictureKey,
  type Picture,
} from './downloads'
import { holdImage } from './imageCache'
import { useIssues } from './issues'
import { serverNow, useByServerTime } from './serverState'

export interface ChartImageState {
  /** Label a picture only by its own `issue`: while a newer one loads, this is still the older. */
  image: ChartImage | undefined
  /** The thumbnail of `image`, or where there is no image, of the issue that stands in its place. */
  preview: ChartImage | undefined
  /** A saved sheet older than the preview, to offer while there is no `image`. */
  earlier: ChartImage | undefined
  /** Names the picture on its way, for `useDownloadProgress`. */
  download: string | undefined
  isLoading: boolean
  /** As the server last listed it for the issue shown. */
  notice: IssueNotice | undefined
  /** Whether a later issue than the one shown is known to exist. */
  hasNewer: boolean
  /** Of the picture shown, by the rule of the tiles. With `hasNewer`, it adds nothing. */
  status: PictureStatus
  /** The picture shown could not be checked, or the answer is overdue: it takes the "Cached" badge. */
  isUnconfirmed: boolean
  failure: FailureKind | null
  retry: () => void
}

/** From 0 to 1, or undefined before the first byte. Apart from the rest, so that only a progress bar redraws. */
export const useDownloadProgress = (download: string | undefined): number | undefined =>
  useStore(downloadProgress, (progress) => (download ? progress[download] : undefined))

interface Download {
  key: string | undefined
  failure: FailureKind | undefined
  hasTried: boolean
  isLoading: boolean
  retry: () => void
}

function useDownload(picture: Picture | undefined): Download {
  const key = picture && pictureKey(picture)
  const { isFetchedAfterMount, isFetching, refetch } = useQuery({
    queryKey: ['image', key],
    queryFn: picture
      ? ({ signal }) =>
          picture.size === 'full'
            ? ensureSheet(picture.chartId, picture.issue, { signal })
            : ensureImage(picture, { signal })
      : skipToken,
    gcTime: 0,
    refetchInterval: ({ state }) => key !== undefined && state.error !== null && backOff(state.errorUpdateCount),
  })
  return {
    key,
    failure: useStore(downloadFailures, (failures) => (key ? failures[key] : undefined)),
    hasTried: isFetchedAfterMount,
    isLoading: isFetching,
    retry() {
      if (!key) return
      forgetFailure(key)
      void refetch({ cancelRefetch: false })
    },
  }
}

function usePictures(
  chart: ChartDef,
  time: string | undefined,
  size: 'full' | 'small',
  opensOn?: Issue,
): ChartImageState {
  const exactTime = time === undefined ? undefined : (isoTime.safeParse(time).data ?? time)
  const matches = ({ issueTimeUtc }: Issue): boolean => !exactTime || issueTimeUtc === exactTime
  const everyCached = useImagesOf(chart.id)
  const cached = everyCached.filter(({ issue }) => matches(issue))
  const issues = useIssues(chart)
  const { listed, check } = issues

  // What Home has heard is as good as the list, and on a thin link comes much sooner.
  const { latest } = check
  const isHeard =
    latest && !check.failure && (listed || freshness(chart.schedule, latest.issueTimeUtc, serverNow()) === 'current')
  const wanted = isHeard && matches(latest) ? latest : listed?.find(matches)
  const download = useDownload(
    wanted && !findImage(cached, wanted, size) ? { chartId: chart.id, issue: wanted, size } : undefined,
  )

  const thumbnails = cached.filter((candidate) => size === 'full' && candidate.size === 'thumb')
  const sheet = cached.find((candidate) => candidate.size === size)
  const isBehindTile =
    sheet && opensOn && thumbnails[0] && [opensOn, thumbnails[0].issue].every((issue) => isEarlier(sheet.issue, issue))
  const image = isBehindTile ? undefined : sheet
  const preview = image ? findImage(thumbnails, image.issue, 'thumb') : thumbnails[0]
  const shown = image ?? preview
  useEffect(() => shown && holdImage(shown), [shown])

  // With nothing to show, an earlier screen's failure is not worth a flash of its notice.
  const unchecked = shown || (issues.hasAsked && !check.waiting) ? check.failure : undefined
  const unfetched = shown || download.hasTried ? download.failure : undefined
  const unlisted = listed && !wanted && !image ? (exactTime ? 'unknownTime' : 'notPublished') : null
  const failure = unchecked ?? unfetched ?? unlisted
  const newest = [issues.newestKnown, everyCached[0]?.issue]
  return {
    image,
    preview,
    earlier: isBehindTile ? sheet : undefined,
    download: download.isLoading ? download.key : undefined,
    isLoading: issues.isLoading || download.isLoading,
    notice: shown && issueNotice(wanted?.issueTimeUtc === shown.issue.issueTimeUtc ? wanted : shown.issue),
    hasNewer: newest.some((issue) => shown && issue && isEarlier(shown.issue, issue)),
    status: useByServerTime((now) => statusOf(chart, { issue: shown?.issue, sheet: image, failure }, check, now)),
    isUnconfirmed: shown !== undefined && (failure !== null || check.waiting === 'overdue'),
    failure,
    retry() {
      issues.retry()
      download.retry()
    },
  }
}

/** Without a `time`, follows the latest issue. Call it only for a chart that the plan lets the user open. */
export const useChartImage = (chart: ChartDef, time?: string, size: 'full' | 'small' = 'full'): ChartImageState =>
  usePictures(chart, time, size)

/** The same for a viewer, which opens on the issue that the chart's tile names, even if that is only a preview. */
export function useOpenedChart(chart: ChartDef, time?: string): ChartImageState {
  const opensOn = useMemo(() => (time ? undefined : heldOf(chart.id).issue), [chart.id, time])
  return usePictures(chart, time, 'full', opensOn)
}
