// The index of cached pictures. Each entry carries its own issue, so that a label can only come from its pixels.
import { IMAGE_SIZES, isoTime, issueSchema, newestFirst, type ImageSize, type Issue } from '@chart-viewer/core'
import { useMemo } from 'react'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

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
})
export type ChartImage = z.output<typeof chartImageSchema>

/** A list for each chart. */
export const cacheIndex = storedCollection('cache', { version: 1, schema: z.array(chartImageSchema) })

export const allImages = (index: Records<ChartImage[]> = cacheIndex.getState()): ChartImage[] =>
  Object.values(index).flat()

const inMode = (images: ChartImage[] = [], demo: boolean): ChartImage[] =>
  images.filter((image) => image.demo === demo).sort(newestFirst)

/** Newest first. A demo's pictures and real ones never appear together. */
export const imagesOf = (chartId: string): ChartImage[] =>
  inMode(cacheIndex.getState()[chartId], serverState.getState().demo)

export function useImagesOf(chartId: string): ChartImage[] {
  const images = useStore(cacheIndex, (index) => index[chartId])
  const demo = useIsDemo()
  return useMemo(() => inMode(images, demo), [images, demo])
}

export const issueKey = (issue: Issue): string => `${issue.issueTimeUtc} ${issue.revision}`

export const findImage = (images: ChartImage[], issue: Issue, size: ImageSize): ChartImage | undefined =>
  images.find((image) => image.size === size && issueKey(image.issue) === issueKey(issue))

/** The full picture of a time, of any revision; with no time, the first in the list. */
export const findSheet = (images: ChartImage[], time?: string): ChartImage | undefined =>
  images.find(({ size, issue }) => size === 'full' && (!time || issue.issueTimeUtc === time))

export const useCacheBytes = (): number =>
  useStore(cacheIndex, (index) => allImages(index).reduce((sum, { bytes }) => sum + bytes, 0))
