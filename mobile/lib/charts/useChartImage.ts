// The picture to show for a chart and time: from the cache at once, then from the server.
import { isoTime, type ChartDef } from '@chart-viewer/core'
import { skipToken, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'

import type { FailureKind } from '@/lib/api/failure'

import { findImage, issueKey, useImagesOf, type ChartImage } from './cacheIndex'
import { ensureImage, ensureSheet } from './download'
import { holdImage } from './imageCache'
import { useIssues } from './useIssues'

export interface ChartImageState {
  /** Label a picture only by its own `issue`: while a newer one loads, this is still the older. */
  image: ChartImage | undefined
  /** The thumbnail of `image`, or of the issue on its way where there is no image yet. */
  preview: ChartImage | undefined
  isLoading: boolean
  /** Whether a later issue than `image` is known to exist. */
  hasNewer: boolean
  /** With an image, this makes it a cached copy that could not be checked. */
  failure: FailureKind | null
  retry: () => void
}

/** Without a `time`, follows the latest issue. Call it only for a chart that the plan lets the user open. */
export function useChartImage(chart: ChartDef, time?: string, size: 'full' | 'small' = 'full'): ChartImageState {
  const cached = useImagesOf(chart.id)
  const issues = useIssues(chart)
  const exactTime = time === undefined ? undefined : (isoTime.safeParse(time).data ?? time)
  const matches = ({ issueTimeUtc }: { issueTimeUtc: string }): boolean => !exactTime || issueTimeUtc === exactTime

  // A list restored from disk may name what the source has dropped, so only a fresh one starts a download.
  const isListed = issues.isSuccess && issues.isFetchedAfterMount
  const wanted = isListed ? issues.data.find(matches) : undefined
  const missing = wanted && !findImage(cached, wanted, size) ? wanted : undefined
  const download = useQuery({
    queryKey: ['image', chart.id, size, missing && issueKey(missing)],
    queryFn: missing
      ? () => (size === 'full' ? ensureSheet(chart.id, missing) : ensureImage(chart.id, missing, size))
      : skipToken,
    gcTime: 0,
  })

  const image = cached.find((candidate) => candidate.size === size && matches(candidate.issue))
  useEffect(() => image && holdImage(image), [image])
  const thumbnails = size === 'full' ? cached.filter((candidate) => matches(candidate.issue)) : []
  const previewed = image?.issue ?? wanted ?? thumbnails[0]?.issue
  const unlisted = isListed && !wanted && !image ? (exactTime ? 'unknownTime' : 'notPublished') : null
  const newestTimes = [issues.data?.[0]?.issueTimeUtc, cached[0]?.issue.issueTimeUtc]
  return {
    image,
    preview: previewed && findImage(thumbnails, previewed, 'thumb'),
    isLoading: issues.isFetching || download.isFetching,
    hasNewer: newestTimes.some((newest) => image && newest && newest > image.issue.issueTimeUtc),
    failure: issues.error?.kind ?? download.error?.kind ?? unlisted,
    retry() {
      void issues.refetch()
      if (missing) void download.refetch()
    },
  }
}
