// Recovers from a wrong label: drops what is dated in the server's future, and what it has withdrawn or re-dated.
import { isDisowned, toIso } from '@chart-viewer/core'

import { noteFailedWrite } from '@/lib/storage/disk'

import { cacheIndex, imagesOf, type ChartImage } from './cacheIndex'
import { forgetReadAfter } from './history'
import { removeImages } from './imageCache'
import { isAsking, knownIssuesOf, onIssuesChange } from './issueQuery'
import { futureFrom, serverNow, serverState } from './serverState'

function disownedImages(chartId: string): ChartImage[] {
  const { latest, askedAt = 0, misses } = knownIssuesOf(chartId)
  if (!latest || misses) return []
  // A picture fetched since the request was sent may be of a later issue than the answer knew.
  const [from, to] = [toIso(askedAt), toIso(Date.now())]
  return imagesOf(chartId).filter(
    ({ issue, fetchedAt }) => isDisowned(issue, latest) && !(fetchedAt > from && fetchedAt <= to),
  )
}

function dropFalseLabels(chartId: string): void {
  const { heardAt, checkedAt } = knownIssuesOf(chartId)
  if (isAsking(chartId) || heardAt === undefined || heardAt !== checkedAt) return
  const future = futureFrom(serverNow())
  const isAhead = (image: ChartImage | undefined): boolean => image !== undefined && image.issue.issueTimeUtc >= future
  const ahead = Object.keys(cacheIndex.getState())
    .map(imagesOf)
    .flatMap((images) => (isAhead(images[0]) ? images.filter(isAhead) : []))
  const wrong = [...ahead, ...disownedImages(chartId)]
  if (wrong.length > 0) removeImages(wrong).catch(noteFailedWrite)
  forgetReadAfter(future, serverState.getState().demo)
}

/** Looks after each answer of the server's, whichever chart it was about. */
export const watchForFalseLabels = (): (() => void) => onIssuesChange(dropFalseLabels)
