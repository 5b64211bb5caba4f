// The one rule for what a chart's pictures amount to. A tile, Home's line and the viewer's badge all come from it.
import { freshness, isEarlier, issueNotice, type ChartDef, type Freshness, type Issue } from '@chart-viewer/core'

import { isUnanswered, type FailureKind } from '@/lib/api/failure'

import { findImage, findSheet, imagesOf, type ChartImage } from './cacheIndex'
import { checkOf, type Check } from './checks'
import { downloadFailures, pictureKey } from './downloads'

export type PictureStatus =
  | Freshness
  /** The server has not been heard lately enough to judge. */
  | 'checking'
  /** The latest issue is known, and its picture has not arrived yet. */
  | 'updating'
  /** A later report exists that only the official page shows. */
  | 'newerReport'
  /** The sheet opens, but could not be checked or renewed. */
  | 'offlineCopy'
  /** There is only the thumbnail, and the sheet cannot be had. */
  | 'previewOnly'
  /** There is no picture, and none can be had. */
  | 'missing'

export interface Held {
  /** What a tile names, and so what a tap on it opens. */
  issue: Issue | undefined
  thumbnail: ChartImage | undefined
  /** While a correction is on its way, this is still the sheet that it corrects. */
  sheet: ChartImage | undefined
  /** Whether the sheet is the very one that the server last named, or it has named none. */
  isUpToDate: boolean
  /** Why the latest could not be checked or fetched. */
  failure: FailureKind | null
}

function downloadFailureOf(chartId: string, issue: Issue | undefined, images: ChartImage[]): FailureKind | undefined {
  if (!issue || findImage(images, issue, 'full')) return undefined
  const failures = downloadFailures.getState()
  return (
    failures[pictureKey({ chartId, issue, size: 'full' })] ?? failures[pictureKey({ chartId, issue, size: 'thumb' })]
  )
}

/** The newest issue that has a picture; but unless the latest is known to be within reach, the newest that can be read. */
export function heldOf(chartId: string): Held {
  const images = imagesOf(chartId).filter(({ size }) => size !== 'small')
  const { latest, heardAt, failure: unchecked } = checkOf(chartId)
  const failure = unchecked ?? downloadFailureOf(chartId, latest, images) ?? null
  const readable = failure || heardAt === undefined ? findSheet(images) : undefined
  const issue = (readable ?? images[0])?.issue
  const sheet = issue && findSheet(images, issue.issueTimeUtc)
  const isUpToDate = sheet !== undefined && (!latest || sheet === findImage(images, latest, 'full'))
  return { issue, thumbnail: issue && findImage(images, issue, 'thumb'), sheet, isUpToDate, failure }
}

export function statusOf(
  chart: ChartDef,
  { issue, sheet, failure }: Pick<Held, 'issue' | 'sheet' | 'failure'>,
  { latest, heardAt, waiting }: Check,
  now: number,
): PictureStatus {
  if (waiting) return 'checking'
  if (!issue) return failure ? 'missing' : latest ? 'updating' : 'checking'
  if (failure && !sheet) return 'previewOnly'
  if (failure && (isUnanswered(failure) || failure === 'server')) return 'offlineCopy'
  if (heardAt === undefined) return 'checking'
  const revision = (sheet?.issue ?? issue).revision
  if (
    latest &&
    (isEarlier(issue, latest) || (issue.issueTimeUtc === latest.issueTimeUtc && revision !== latest.revision))
  )
    return failure ? 'offlineCopy' : 'updating'
  if (latest && issueNotice(latest) === 'newer_report') return 'newerReport'
  // Only the server's word can put the blame on the source.
  const whenHeard = freshness(chart.schedule, issue.issueTimeUtc, heardAt)
  return whenHeard === 'current' && freshness(chart.schedule, issue.issueTimeUtc, now) !== 'current'
    ? 'checking'
    : whenHeard
}
