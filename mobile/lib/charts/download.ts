// Brings one picture into the cache. Only a whole image of the issue asked for gets in.
import {
  DEMO_HEADER,
  ISSUE_HEADER,
  issueSchema,
  isWholeWebp,
  toIso,
  wholePngSize,
  type ImageSize,
  type Issue,
} from '@chart-viewer/core'
import pLimit from 'p-limit'

import { request } from '@/lib/api/client'
import { Failure, toFailure } from '@/lib/api/failure'
import { files } from '@/lib/platform/files'

import { findImage, imagesOf, issueKey, type ChartImage } from './cacheIndex'
import { storeImage } from './imageCache'

// Sent all at once, a long Home's thumbnails would time out together. A browser's sixth connection is left for a tap.
const thumbnailsInTurn = pLimit(5)
const requestThumbnail: typeof request = (config) => thumbnailsInTurn(() => request(config))

async function download(chartDefId: string, wanted: Issue, size: ImageSize): Promise<ChartImage> {
  const { data, headers } = await (size === 'thumb' ? requestThumbnail : request)<ArrayBuffer>({
    url: `/charts/${chartDefId}/image`,
    params: { time: wanted.issueTimeUtc, revision: wanted.revision, size: size === 'full' ? undefined : size },
    responseType: 'arraybuffer',
  })
  const bytes = new Uint8Array(data)
  const pixels = size === 'thumb' ? isWholeWebp(bytes) && { width: 0, height: 0 } : wholePngSize(bytes)
  if (!pixels) throw new Failure('server', 'The reply is not a whole picture')
  const issue = issueSchema.parse(JSON.parse(String(headers[ISSUE_HEADER])))
  if (issue.issueTimeUtc !== wanted.issueTimeUtc) throw new Failure('server', 'The reply is of another issue')
  const demo = headers[DEMO_HEADER] === 'true'
  const described = { chartDefId, issue, size, demo, bytes: bytes.length, fetchedAt: toIso(Date.now()), ...pixels }
  return storeImage(described, bytes).catch((error: unknown) => {
    throw new Failure('diskFull', String(error))
  })
}

const underWay = new Map<string, Promise<ChartImage>>()

/** The cached picture, or else a download that concurrent callers share. Rejects only with a `Failure`. */
export async function ensureImage(chartId: string, issue: Issue, size: ImageSize): Promise<ChartImage> {
  const cached = findImage(imagesOf(chartId), issue, size)
  if (cached && (await files.exists(cached.localUri))) return cached
  const key = `${chartId} ${issueKey(issue)} ${size}`
  const started =
    underWay.get(key) ??
    download(chartId, issue, size)
      .catch((error: unknown) => Promise.reject(toFailure(error)))
      .finally(() => underWay.delete(key))
  underWay.set(key, started)
  return started
}

/** A full picture with its thumbnail, which paints first and stands on Home. The sheet does not depend on it. */
export async function ensureSheet(chartId: string, issue: Issue): Promise<ChartImage> {
  void ensureImage(chartId, issue, 'thumb').catch(() => undefined)
  return ensureImage(chartId, issue, 'full')
}
