// The one rule for which picture of a chart is shown, and what is said of it. Tiles, rows and the viewer all follow it.
import {
  ageOf,
  freshness,
  isEarlier,
  issueNotice,
  type Age,
  type ChartDef,
  type Freshness,
  type Issue,
  type IssueNotice,
} from '@chart-viewer/core'

import { isUnanswered, type FailureKind } from '@/lib/api/failure'

import type { Hold } from './allowance'
import { findImage, isOfIssue, pictureKey, type ChartImage } from './cacheIndex'
import type { Obstacle, Obstacles } from './downloads'
import type { KnownIssues } from './issueQuery'
import { futureFrom } from './serverState'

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

/** All that the rule reads. */
export interface ChartFacts {
  known: KnownIssues
  images: ChartImage[]
  obstacles: Obstacles | undefined
  /** By the server's clock. */
  now: number
}

export interface PictureChoice {
  /** One issue's time. Without it the latest is followed. */
  time?: string
  size?: 'full' | 'small'
  /**
   * A sheet that is older than this issue gives way to a newer thumbnail; with null, none does. A viewer passes what
   * its tile named. A tile passes nothing, and names the newest picture for as long as its sheet is within reach.
   */
  notBefore?: Issue | null
}

export interface ShownPictures {
  /** What a tile names, and so what a tap on it opens. */
  issue: Issue | undefined
  thumbnail: ChartImage | undefined
  /** While a correction is on its way, this is still the sheet that it corrects. */
  sheet: ChartImage | undefined
}

export interface PictureState extends ShownPictures {
  /** A saved sheet that is older than the thumbnail shown in its place. */
  earlier: ChartImage | undefined
  /** The issue that the server has for this choice, while its sheet is not on the device. */
  toFetch: Issue | undefined
  status: PictureStatus
  /** Why the issue could not be checked or fetched. */
  failure: FailureKind | null
  /** Why the saving rules keep its sheet back. */
  hold: Hold | null
  /** Whether a later issue than the one shown is known to exist. */
  hasNewer: boolean
  /** Set once the issue shown has expired, or the timetable has replaced it twice. */
  age: Age | null
  /** As the server last listed it for the issue shown, or else why the sheet shown is only in memory. */
  notice: IssueNotice | 'diskFull' | 'storage' | undefined
  waiting: KnownIssues['waiting']
}

function listedIssue({ latest, issues, isWholeList }: KnownIssues, time: string | undefined): Issue | undefined {
  if (!time || latest?.issueTimeUtc === time) return latest
  return isWholeList ? issues.find(({ issueTimeUtc }) => issueTimeUtc === time) : undefined
}

type Shown = Pick<PictureState, 'issue' | 'sheet' | 'failure'> & { isBehind: boolean }

function statusOf({ schedule }: ChartDef, shown: Shown, { known, now }: ChartFacts, listed?: Issue): PictureStatus {
  const { issue, sheet, failure, isBehind } = shown
  if (known.waiting) return 'checking'
  if (!issue) return failure ? 'missing' : listed ? 'updating' : 'checking'
  if (failure && !sheet) return 'previewOnly'
  if (failure && (isUnanswered(failure) || failure === 'server')) return 'offlineCopy'
  if (known.heardAt === undefined) return 'checking'
  if (isBehind) return failure ? 'offlineCopy' : 'updating'
  if (listed && issueNotice(listed) === 'newer_report') return 'newerReport'
  // The source is called late only if it was when the server last answered. A past time is judged by the latest.
  const { issueTimeUtc } = known.latest ?? issue
  const whenHeard = freshness(schedule, issueTimeUtc, known.heardAt)
  return whenHeard === 'current' && freshness(schedule, issueTimeUtc, now) !== 'current' ? 'checking' : whenHeard
}

export function pictureState(chart: ChartDef, facts: ChartFacts, choice: PictureChoice = {}): PictureState {
  const { known, now } = facts
  const { time, size = 'full' } = choice
  const stored = facts.images.filter(
    (image) =>
      (size === 'small') === (image.size === 'small') && (time === undefined || image.issue.issueTimeUtc === time),
  )
  const listed = listedIssue(known, time)
  const toFetch = listed && !findImage(stored, listed, size) ? listed : undefined

  const obstacleTo = (one: ChartImage['size']): Obstacle | undefined =>
    toFetch && facts.obstacles?.[pictureKey({ chartId: chart.id, issue: toFetch, size: one })]
  // A screen that has the chart open can draw it from memory. A tile names only what would open offline.
  const inMemory = choice.notBefore === undefined ? undefined : obstacleTo(size)?.inMemory
  const images = inMemory ? [inMemory, ...stored] : stored
  const [newest] = images
  const newestSheet = images.find((image) => image.size === size)
  const isUnlisted = time !== undefined && known.isWholeList && !listed && !newestSheet
  const unfetched = obstacleTo(size)?.failure ?? (newest ? undefined : obstacleTo('thumb')?.failure)
  const failure = known.failure ?? (inMemory ? null : unfetched) ?? (isUnlisted ? 'unknownTime' : null)

  const isWithinReach = !failure && known.heardAt !== undefined
  const { notBefore = isWithinReach ? newest?.issue : null } = choice
  const isTooOld = [notBefore, newest?.issue].every((than) => newestSheet && than && isEarlier(newestSheet.issue, than))
  const sheet = isTooOld ? undefined : newestSheet
  const shown = sheet ?? newest
  // A tile names a correction as soon as its thumbnail is here.
  const issue = (choice.notBefore === undefined && isWithinReach ? newest : shown)?.issue

  const unstored = inMemory && (unfetched === 'diskFull' ? unfetched : 'storage')
  const isSameTime = listed?.issueTimeUtc === issue?.issueTimeUtc
  const isBehind = !!shown && !!listed && (isSameTime ? !isOfIssue(shown, listed) : isEarlier(shown.issue, listed))
  const isNewer = (other: Issue | undefined): boolean =>
    !!issue && !!other && isEarlier(issue, other) && other.issueTimeUtc < futureFrom(now)
  return {
    issue,
    sheet,
    thumbnail: issue && findImage(images, issue, 'thumb'),
    earlier: isTooOld ? newestSheet : undefined,
    toFetch,
    status: statusOf(chart, { issue, sheet, failure, isBehind }, facts, listed),
    failure,
    hold: obstacleTo(size)?.hold ?? null,
    hasNewer: isNewer(known.issues[0]) || isNewer(facts.images[0]?.issue),
    age: issue ? ageOf(chart, issue, now) : null,
    notice: (issue && issueNotice(listed && isSameTime ? listed : issue)) ?? unstored,
    waiting: known.waiting,
  }
}
