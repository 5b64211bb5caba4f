// Changes to the picture cache, one at a time. A file is written before its entry, and removed after it.
import { chooseEvictions, isEarlier, toDigits, toIso, type Issue } from '@chart-viewer/core'
import pLimit from 'p-limit'

import { files } from '@/lib/platform/files'

import { allImages, cacheIndex, type ChartImage } from './cacheIndex'

const FOLDER = 'charts'
const exclusively = pLimit(1)

let keptCharts = (): string[] => []

/** Names the charts whose newest picture is never evicted. */
export const keepNewestOf = (chartIds: () => string[]): void => void (keptCharts = chartIds)

const onScreen: ChartImage[] = []

/** Spares a picture from eviction until released. Two screens on old issues would otherwise evict each other's for ever. */
export function holdImage(image: ChartImage): () => void {
  onScreen.push(image)
  return () => void onScreen.splice(onScreen.indexOf(image), 1)
}

async function drop(images: ChartImage[]): Promise<void> {
  for (const chartId of new Set(images.map(({ chartDefId }) => chartDefId))) {
    const rest = cacheIndex.getState()[chartId]?.filter((image) => !images.includes(image)) ?? []
    await (rest.length > 0 ? cacheIndex.put(chartId, rest) : cacheIndex.remove(chartId))
  }
  await Promise.all(images.map(({ localUri }) => files.remove(localUri)))
}

export async function storeImage(described: Omit<ChartImage, 'localUri'>, bytes: Uint8Array): Promise<ChartImage> {
  const { chartDefId, issue, size, demo } = described
  const name = [demo ? 'demo' : 'live', chartDefId, toDigits(issue.issueTimeUtc), issue.revision, size].join('_')
  const image = { ...described, localUri: `${FOLDER}/${name}.${size === 'thumb' ? 'webp' : 'png'}` }
  return exclusively(async () => {
    await files.write(image.localUri, bytes)
    const others = cacheIndex.getState()[chartDefId]?.filter(({ localUri }) => localUri !== image.localUri) ?? []
    await cacheIndex.put(chartDefId, [image, ...others])
    const superseded = (old: ChartImage): boolean =>
      old.demo === demo && old.size === size && old.issue.issueTimeUtc === issue.issueTimeUtc
    await drop(others.filter(superseded))
    await drop(chooseEvictions(allImages(), keptCharts(), [image, ...onScreen]))
    return image
  })
}

/** For a picture that would not load, so that it is fetched again. */
export const forgetImage = (localUri: string): Promise<void> =>
  exclusively(() => drop(allImages().filter((image) => image.localUri === localUri)))

interface ServersWord {
  demo: boolean
  future: string
  latest: Record<string, Issue | undefined>
  /** By the device's clock. A picture fetched since then may be of a later issue than the answer knew. */
  askedAt: number
}

/** Drops pictures dated in the server's future, and those ahead of its latest issue: withdrawn, or re-dated. */
export function dropDisowned({ demo, future, latest, askedAt }: ServersWord): Promise<void> {
  const [from, to] = [toIso(askedAt), toIso(Date.now())]
  const isDisowned = ({ chartDefId, issue, fetchedAt, ...image }: ChartImage): boolean => {
    const newest = fetchedAt > from && fetchedAt <= to ? undefined : latest[chartDefId]
    return image.demo === demo && (issue.issueTimeUtc >= future || (newest !== undefined && isEarlier(newest, issue)))
  }
  const disowned = allImages().filter(isDisowned)
  return exclusively(() => drop(disowned))
}

async function reconcile(): Promise<void> {
  const onDisk = new Set(await files.list(FOLDER))
  await drop(allImages().filter(({ localUri }) => !onDisk.delete(localUri)))
  await Promise.all([...onDisk].map((orphan) => files.remove(orphan)))
}

/** Drops entries whose file has gone, and files that no entry names. */
export const repairCache = (): Promise<void> => exclusively(reconcile)

export const clearCache = (): Promise<void> => exclusively(() => drop(allImages()).then(reconcile))
