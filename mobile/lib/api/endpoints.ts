// The API's calls. Sync's are with its engine, which sends them through the same client.
import {
  latestReplySchema,
  timesReplySchema,
  type ImageSize,
  type Issue,
  type LatestReply,
  type TimesReply,
} from '@chart-viewer/core'
import {
  stationsReplySchema,
  summarySchema,
  type Position,
  type Station,
  type Summary,
} from '@chart-viewer/core/weather'

import { requestJson } from './client'
import { createTransfer, type Transfer } from './transfer'

export const getLatest = (chartIds: readonly string[]): Promise<LatestReply> =>
  requestJson({ url: '/charts/latest', params: { ids: [...chartIds].sort().join(',') } }, latestReplySchema)

export const getTimes = (chartId: string): Promise<TimesReply> =>
  requestJson({ url: `/charts/${chartId}/times` }, timesReplySchema)

export const pictureTransfer = (chartId: string, { issueTimeUtc, revision }: Issue, size: ImageSize): Transfer =>
  createTransfer({
    url: `/charts/${chartId}/image`,
    params: { time: issueTimeUtc, revision, size: size === 'full' ? undefined : size },
  })

export const getStations = (): Promise<{ stations: Station[] }> =>
  requestJson({ url: '/weather/stations' }, stationsReplySchema)

export const getSummary = (position: Position): Promise<Summary> =>
  requestJson({ url: '/weather/summary', params: position }, summarySchema)
