// Brings the chosen charts' pictures together, from the server or else the cache, and says which it could not get.
import { MINUTE, type ChartDef } from '@chart-viewer/core'
import pLimit from 'p-limit'

import { isUnanswered, toFailure, type FailureKind } from '@/lib/api/failure'
import { findImage, findSheet, imagesOf, type ChartImage } from '@/lib/charts/cacheIndex'
import { fetchSheet } from '@/lib/charts/fetchSheet'
import { knownIssuesOf } from '@/lib/charts/issueQuery'
import { serverNow } from '@/lib/charts/serverState'
import { verdictOn } from '@/lib/plan/access'
import { files } from '@/lib/platform/files'

export interface Choice {
  chart: ChartDef
  /** Left out, the latest issue. */
  time?: string
}

export interface Found extends Choice {
  image: ChartImage
  /** It is the newest in the cache, and a later one may exist. */
  isUnchecked: boolean
}

export interface Missing extends Choice {
  reason: FailureKind | 'locked'
}

/** So that a server that does not answer is waited for once, and not for every chart. */
const AT_ONCE = 3

async function cachedSheet({ chart, time }: Choice): Promise<ChartImage | undefined> {
  const image = findSheet(imagesOf(chart.id), time)
  return image && (await files.exists(image.localUri)) ? image : undefined
}

/** A sheet that the server named as the latest within the last minute needs no warning, whatever became of other charts. */
function fromCache(choice: Choice, image: ChartImage): Found {
  const { latest, heardAt = 0, failure } = knownIssuesOf(choice.chart.id)
  const isConfirmed = !failure && serverNow() - heardAt < MINUTE && latest && findImage([image], latest, 'full')
  return { ...choice, image, isUnchecked: !choice.time && !isConfirmed }
}

/** In the order chosen. A choice that has been found already is not sought again. */
export function gather(choices: Choice[], onEach: () => void, signal: AbortSignal): Promise<(Found | Missing)[]> {
  const inTurn = pLimit(AT_ONCE)
  // Once the server has failed to answer, a chart that is cached does not wait for it again.
  let isServerSilent = false

  async function find(choice: Choice | Found): Promise<Found | Missing> {
    if ('image' in choice) return choice
    if (signal.aborted) throw new Error('The export was cancelled')
    if (!verdictOn({ action: 'export', chartId: choice.chart.id }).allowed) return { ...choice, reason: 'locked' }
    const cached = await cachedSheet(choice)
    if (cached && (choice.time || isServerSilent)) return fromCache(choice, cached)
    try {
      return { ...choice, image: await fetchSheet(choice.chart, choice.time, signal), isUnchecked: false }
    } catch (error) {
      const { kind } = toFailure(error)
      isServerSilent ||= isUnanswered(kind)
      return cached ? fromCache(choice, cached) : { ...choice, reason: kind }
    }
  }

  return Promise.all(choices.map((choice) => inTurn(find, choice).finally(onEach)))
}
