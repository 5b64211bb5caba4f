// A chart that a screen has open: it is kept checked, and its picture comes from the cache at once, then the server.
import { freshness, isoTime, type ChartDef, type Issue } from '@chart-viewer/core'
import { useEffect, useState, useSyncExternalStore } from 'react'
import { useStore } from 'zustand'

import { isOfIssue, pictureKey, type ChartImage } from './cacheIndex'
import { pictureStateOf, watchFacts } from './chartFacts'
import { downloadProgress } from './downloadJob'
import { requestDownloads, resetRetries } from './downloads'
import { keepWhileShown } from './imageCache'
import { askForUser } from './issueQuery'
import { useOpenedIssues } from './issues'
import type { PictureChoice, PictureState } from './pictureState'
import { useByServerTime } from './serverState'

export interface ChartImageState extends Pick<
  PictureState,
  'earlier' | 'notice' | 'hasNewer' | 'status' | 'failure' | 'age'
> {
  /** Label a picture only by its own `issue`: while a newer one loads, this is still the older. */
  image: ChartImage | undefined
  /** The thumbnail of `image`, or where there is no image, of the issue that stands in its place. */
  preview: ChartImage | undefined
  /** Names the picture on its way, for `useDownloadProgress`. */
  download: string | undefined
  /** The picture shown could not be checked, or the answer is overdue: it takes the "Cached" badge. */
  isUnconfirmed: boolean
  retry: () => void
}

/** From 0 to 1, or undefined before the first byte. Apart from the rest, so that only a progress bar redraws. */
export const useDownloadProgress = (download: string | undefined): number | undefined =>
  useStore(downloadProgress, (progress) => (download ? progress[download] : undefined))

const usePictureState = (chart: ChartDef, choice: PictureChoice): PictureState =>
  useSyncExternalStore(
    (listener) => watchFacts([chart.id], listener),
    () => pictureStateOf(chart, choice),
  )

function useOpened(
  chart: ChartDef,
  asked: string | undefined,
  size: 'full' | 'small',
  notBefore: Issue | null,
): ChartImageState {
  const time = asked === undefined ? undefined : (isoTime.safeParse(asked).data ?? asked)
  const { data: known, isFetchedAfterMount } = useOpenedIssues(chart)
  const state = usePictureState(chart, { time, size, notBefore })
  const { sheet, thumbnail, toFetch, waiting } = state
  const shown = sheet ?? thumbnail
  useEffect(() => shown && keepWhileShown(shown), [shown])

  // What Home has heard is as good as a new answer until the next issue is due, and on a thin link comes much sooner.
  const isStillLatest = useByServerTime(
    (now) => !!toFetch && freshness(chart.schedule, toFetch.issueTimeUtc, now) === 'current',
  )
  const issue = !known?.failure && (isFetchedAfterMount || isStillLatest) ? toFetch : undefined
  useEffect(() => {
    const sizes = size === 'full' ? (['thumb', size] as const) : [size]
    return issue && requestDownloads(sizes.map((one) => ({ chartId: chart.id, issue, size: one, priority: 'opened' })))
  }, [chart.id, issue, size])

  // With nothing to show, the failure of an earlier screen or an earlier try would only flash by.
  const failure = shown || (isFetchedAfterMount && !waiting) ? state.failure : null
  return {
    ...state,
    image: sheet,
    preview: thumbnail,
    download:
      issue && !failure && !(sheet && isOfIssue(sheet, issue))
        ? pictureKey({ chartId: chart.id, issue, size })
        : undefined,
    isUnconfirmed: shown !== undefined && (failure !== null || waiting === 'overdue'),
    failure,
    retry() {
      void askForUser([chart.id])
      resetRetries()
    },
  }
}

/** Without a `time`, follows the latest issue. Call it only for a chart that the plan lets the user open. */
export const useChartImage = (chart: ChartDef, time?: string, size: 'full' | 'small' = 'full'): ChartImageState =>
  useOpened(chart, time, size, null)

/** The same for a viewer, which opens on the issue that the chart's tile names, even if that is only a preview. */
export function useOpenedChart(chart: ChartDef, time?: string): ChartImageState {
  const { issue = null } = usePictureState(chart, { time })
  const [opened, setOpened] = useState({ chart, time, issue })
  const isSameChoice = opened.chart === chart && opened.time === time
  if (!isSameChoice) setOpened({ chart, time, issue })
  return useOpened(chart, time, 'full', isSameChoice ? opened.issue : issue)
}
