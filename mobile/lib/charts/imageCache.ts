// Changes to the picture cache, one at a time across all tabs. A file is written before its entry, and removed after it.
import {
  CACHE_LIMITS,
  chooseEvictions,
  chooseRoom,
  DEMO_HEADER,
  ISSUE_HEADER,
  issueSchema,
  toDigits,
  toIso,
  wholePngSize,
  wholeWebpSize,
} from '@chart-viewer/core'

import { Failure } from '@/lib/api/failure'
import type { Received } from '@/lib/api/transfer'
import { files, isOutOfRoom } from '@/lib/platform/files'
import { exclusively } from '@/lib/storage/exclusively'

import { allImages, cacheBytes, cacheIndex, type ChartImage, type PictureId } from './cacheIndex'

const FOLDER = 'charts'
const inTurn = <T>(work: () => Promise<T>): Promise<T> => exclusively('chart-cache', work)

/** What eviction spares: the newest pictures of these charts, and the pictures on screen. */
const spared = { chartIds: (): string[] => [], onScreen: [] as ChartImage[] }

export const keepNewestOf = (chartIds: () => string[]): void => void (spared.chartIds = chartIds)

/** Until it is released. Two screens on old issues would otherwise evict each other's for ever. */
export function keepWhileShown(image: ChartImage): () => void {
  spared.onScreen.push(image)
  return () => void spared.onScreen.splice(spared.onScreen.indexOf(image), 1)
}

const without = (images: ChartImage[], gone: ChartImage[]): ChartImage[] =>
  images.filter((image) => !gone.some(({ localUri }) => localUri === image.localUri))

async function removeFiles(paths: string[]): Promise<void> {
  // What cannot be removed now is swept at the next launch.
  await Promise.all(paths.map((path) => files.remove(path).catch(() => undefined)))
}

async function drop(images: ChartImage[]): Promise<void> {
  for (const chartId of new Set(images.map(({ chartDefId }) => chartDefId))) {
    const rest = without(cacheIndex.getState()[chartId] ?? [], images)
    await (rest.length > 0 ? cacheIndex.put(chartId, rest) : cacheIndex.remove(chartId))
  }
  await removeFiles(images.map(({ localUri }) => localUri))
}

/** Only a whole picture of the time that was asked for gets in, and it takes its label from its own reply. */
export function describeReply({ chartId, issue: wanted, size }: PictureId, { bytes, headers }: Received): ChartImage {
  const pixels = size === 'thumb' ? wholeWebpSize(bytes) : wholePngSize(bytes)
  if (!pixels) throw new Failure('server', 'The reply is not a whole picture')
  const issue = issueSchema.parse(JSON.parse(String(headers[ISSUE_HEADER])))
  if (issue.issueTimeUtc !== wanted.issueTimeUtc) throw new Failure('server', 'The reply is of another issue')
  const demo = headers[DEMO_HEADER] === 'true'
  const name = [demo ? 'demo' : 'live', chartId, toDigits(issue.issueTimeUtc), issue.revision, size].join('_')
  const isReplacement = issue.revision !== wanted.revision && issue.publishedAt >= wanted.publishedAt
  return {
    chartDefId: chartId,
    issue,
    size,
    demo,
    localUri: `${FOLDER}/${name}.${size === 'thumb' ? 'webp' : 'png'}`,
    fetchedAt: toIso(Date.now()),
    bytes: bytes.length,
    ...pixels,
    ...(isReplacement && { replaces: wanted.revision }),
  }
}

async function write(image: ChartImage, bytes: Uint8Array): Promise<void> {
  await files.write(image.localUri, bytes)
  const others = without(cacheIndex.getState()[image.chartDefId] ?? [], [image])
  const isCorrected = ({ demo, size, issue }: ChartImage): boolean =>
    demo === image.demo && size === image.size && issue.issueTimeUtc === image.issue.issueTimeUtc
  const kept = [image, ...others.filter((other) => !isCorrected(other))]
  const inUse = [image, ...spared.onScreen]
  const gone = [...others.filter(isCorrected), ...chooseEvictions(kept, spared.chartIds(), inUse)]
  await cacheIndex.put(image.chartDefId, without(kept, gone))
  await removeFiles(gone.map(({ localUri }) => localUri))
  if (cacheBytes() > CACHE_LIMITS.bytes) await drop(chooseEvictions(allImages(), spared.chartIds(), inUse))
}

/** An extra takes the place only of what is older than itself, so that two never evict each other in turn. */
async function makeRoom(image: ChartImage, isExtra: boolean): Promise<boolean> {
  const all = allImages()
  const later = isExtra ? all.filter(({ issue }) => issue.issueTimeUtc >= image.issue.issueTimeUtc) : []
  const gone = chooseRoom(all, spared.chartIds(), [image, ...spared.onScreen, ...later], image.bytes)
  // A disk can be too full even to shorten the index, and then the files must go first.
  await drop(gone).catch(async (error: unknown) => {
    if (!isOutOfRoom(error)) throw error
    await removeFiles(gone.map(({ localUri }) => localUri))
    await drop(gone)
  })
  return gone.length > 0
}

/** Rejects with a `Failure` that tells a full disk from any other fault. Only a full disk costs other pictures. */
export const storeImage = (image: ChartImage, bytes: Uint8Array, { isExtra = false } = {}): Promise<void> =>
  inTurn(async () => {
    for (;;) {
      try {
        return await write(image, bytes)
      } catch (error) {
        if (!allImages().some(({ localUri }) => localUri === image.localUri)) await removeFiles([image.localUri])
        if (!isOutOfRoom(error) || !(await makeRoom(image, isExtra))) throw error
      }
    }
  }).catch((error: unknown) => {
    throw new Failure(isOutOfRoom(error) ? 'diskFull' : 'storage', String(error))
  })

/** For a picture that could not be stored. It is in no index, and lasts until `releaseFromMemory`. */
export function keepInMemory(image: ChartImage, bytes: Uint8Array): ChartImage {
  const localUri = `memory/${image.localUri}`
  files.keepInMemory(localUri, bytes)
  return { ...image, localUri }
}

export const releaseFromMemory = ({ localUri }: ChartImage): void => void removeFiles([localUri])

export const removeImages = (images: ChartImage[]): Promise<void> => inTurn(() => drop(images))

/** For a picture that would not load, so that it is fetched again. It rejects, and keeps the entry, if storage fails. */
export const forgetIfMissing = (path: string): Promise<void> =>
  inTurn(async () => {
    if (!(await files.exists(path))) await drop(allImages().filter(({ localUri }) => localUri === path))
  })

async function reconcile(): Promise<void> {
  const onDisk = new Set(await files.list(FOLDER))
  await drop(allImages().filter(({ localUri }) => !onDisk.delete(localUri)))
  await removeFiles([...onDisk])
}

/** Drops entries whose file has gone, and files that no entry names. */
export const repairCache = (): Promise<void> => inTurn(reconcile)

export const clearCache = (): Promise<void> => inTurn(() => drop(allImages()).then(reconcile))
