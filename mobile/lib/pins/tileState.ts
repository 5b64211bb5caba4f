// The one state that a tile shows.
import { freshness, type ChartDef, type Freshness, type Issue } from '@chart-viewer/core'

import type { FailureKind } from '@/lib/api/failure'

export type TileState = Freshness | 'checking' | 'offlineCopy' | 'neverFetched' | 'locked' | 'mapPage' | 'retired'

export interface TileFacts {
  chart: ChartDef | undefined
  isLocked: boolean
  /** The issue of the picture on the tile. */
  shown: Issue | undefined
  /** The server's newest issue, once it has said. */
  latest: Issue | undefined
  failure: FailureKind | null
}

const SOURCE_FAILURES: FailureKind[] = ['source', 'notPublished', 'unknownTime']

export function tileState({ chart, isLocked, shown, latest, failure }: TileFacts, now: number): TileState {
  if (!chart) return 'retired'
  if (isLocked) return 'locked'
  if (chart.isExternalPage) return 'mapPage'
  if (!shown) return failure ? 'neverFetched' : 'checking'
  if (failure && !SOURCE_FAILURES.includes(failure)) return 'offlineCopy'
  if (latest && latest.issueTimeUtc > shown.issueTimeUtc) return failure ? 'due' : 'checking'
  const age = freshness(chart.schedule, shown.issueTimeUtc, now)
  // An old picture says nothing about the source until the server has been heard.
  return age === 'current' || latest || failure ? age : 'checking'
}
