// The part of each pin's sheet that its viewer opens on, and the part that its tile shows. Both are kept by the pin's key.
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { storedValue } from '@/lib/storage/storedValue'

/** Of the part of a sheet that a tile shows. */
export const TILE_ASPECT = 4 / 3

const length = z.number().check(z.positive())
const fraction = z.number().check(z.minimum(0), z.maximum(1))
/** Only its proportions count: on a page of others, the same numbers would show another place. */
const page = z.object({ width: length, height: length })

export const pageViewSchema = z.object({ page, view: z.object({ scale: length, x: fraction, y: fraction }) })
export type PageView = z.output<typeof pageViewSchema>

export const lastViews = storedValue('views', {}, { version: 1, schema: z.record(z.string(), pageViewSchema) })

const tileViewSchema = z.object({
  page,
  box: z.object({ left: fraction, top: fraction, right: fraction, bottom: fraction }),
})
export type TileView = z.output<typeof tileViewSchema>

/** Apart from the last views, so that panning a chart never redraws Home. */
export const tileViews = storedValue('tile-views', {}, { version: 1, schema: z.record(z.string(), tileViewSchema) })

/** The user's pick: a 4:3 box, or the whole sheet. */
export const useTileView = (key: string): TileView | undefined => useStore(tileViews, (all) => all[key])
