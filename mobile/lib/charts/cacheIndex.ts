// The index of cached pictures. Each entry carries its own issue, so that a label can only come from its pixels.
import { IMAGE_SIZES, isoTime, issueSchema, newestFirst, type ImageSize, type Issue } from '@chart-viewer/core'
import { useSyncExternalStore } from 'react'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { inSlices } from '@/lib/platform/watching'
import { storedCollection, type Records } from '@/lib/storage/storedCollection'

import { serverState, useIsDemo } from './serverState'

const chartImageSchema = z.object({
  chartDefId: z.string(),
  issue: issueSchema,
  size: z.enum(IMAGE_SIZES),
  /** Relative to the app's folder. */
  localUri: z.string(),
  fetchedAt: isoTime,
  bytes: z.int(),
  /** Zero for a thumbnail that an earlier release stored. */
  width: z.int(),
  height: z.int(),
  demo: z.boolean(),
  /** The revision that was asked for, where the server had already replaced it with this one. */
  replaces: z.optional(z.string()),
})
export type ChartImage = z.output<typeof chartImageSchema>

/** A list for each chart. */
export const cacheIndex = storedCollection('cache', { version: 1, schema: z.array(chartImageSchema) })

export const allImages = (index: Records<ChartImage[]> = cacheIndex.getState()): ChartImage[] =>
  Object.values(index).flat()

const NO_IMAGES: ChartImage[] = []
/** Each stored list is sorted once, however often it is read. */
const sorted = new WeakMap<ChartImage[], Record<'demo' | 'live', ChartImage[]>>()

function inMode(stored: ChartImage[] = NO_IMAGES, isDemo: boolean): ChartImage[] {
  let modes = sorted.get(stored)
  if (!modes) {
    const all = [...stored].sort(newestFirst)
    modes = { demo: all.filter(({ demo }) => demo), live: all.filter(({ demo }) => !demo) }
    sorted.set(stored, modes)
  }
  return isDemo ? modes.demo : modes.live
}

/** Newest first, and the same array until it changes. A demo's pictures and real ones never appear together. */
export const imagesOf = (chartId: string): ChartImage[] =>
  inMode(cacheIndex.getState()[chartId], serverState.getState().demo)

export function useImagesOf(chartId: string): ChartImage[] {
  const isDemo = useIsDemo()
  return useSyncExternalStore(
    (redraw) =>
      inSlices(
        (listener) => cacheIndex.subscribe((now, before) => now[chartId] !== before[chartId] && listener()),
        redraw,
      ),
    () => inMode(cacheIndex.getState()[chartId], isDemo),
  )
}

/** Names a picture, whether or not it is on the device. */
export interface PictureId {
  chartId: string
  issue: Issue
  size: ImageSize
}

export const pictureKey = ({ chartId, issue, size }: PictureId): string =>
  `${chartId} ${issue.issueTimeUtc} ${issue.revision} ${size}`

/** Whether a picture is of this very issue and revision, or is what the server sent in its place. */
export const isOfIssue = ({ issue, replaces }: ChartImage, { issueTimeUtc, revision }: Issue): boolean =>
  issue.issueTimeUtc === issueTimeUtc && (issue.revision === revision || replaces === revision)

export const findImage = (images: ChartImage[], issue: Issue, size: ImageSize): ChartImage | undefined =>
  images.find((image) => image.size === size && isOfIssue(image, issue))

/** The full picture of a time, of any revision; with no time, the first in the list. */
export const findSheet = (images: ChartImage[], time?: string): ChartImage | undefined =>
  images.find(({ size, issue }) => size === 'full' && (!time || issue.issueTimeUtc === time))

export const cacheBytes = (index: Records<ChartImage[]> = cacheIndex.getState()): number =>
  Object.values(index).reduce((all, images) => images.reduce((sum, { bytes }) => sum + bytes, all), 0)

export const useCacheBytes = (): number => useStore(cacheIndex, cacheBytes)
