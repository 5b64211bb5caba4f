// The part of a chart that its tile shows. A saved sheet decodes to 31 MB, so a tile draws a small crop, made once.
import {
  findChart,
  hasProportions,
  panelInView,
  tilePanel,
  WHOLE_BOX,
  type Box,
  type ChartDef,
  type Panel,
  type Size,
} from '@chart-viewer/core'
import pLimit from 'p-limit'
import { useEffect } from 'react'
import { createStore, useStore } from 'zustand'

import { cacheIndex, type ChartImage } from '@/lib/charts/cacheIndex'
import { heldOf, type Held } from '@/lib/charts/chartState'
import { TILE_ASPECT, tileViews, useTileView, type TileView } from '@/lib/charts/views'
import { files } from '@/lib/platform/files'
import { shrinkPicture } from '@/lib/platform/pictures'
import { onAnyChange, stoppingAll } from '@/lib/platform/watching'

import { chartsIn } from './sets'
import { pinnedIds, pins, shownSet } from './store'

const FOLDER = 'tiles'
const CROP_WIDTH = 560

export interface Part {
  box: Box
  /** Its width over its height, in pixels. */
  aspect: number
  /** The panel that it lies in. */
  panel: Panel | null
}

/** The user's pick, else the catalogue's panel, else the top of the sheet. A box holds only on a page of its proportions. */
export function partOf(chart: ChartDef, picture: Size, pick: TileView | undefined): Part {
  const pageAspect = picture.width / picture.height
  const picked = pick && hasProportions(picture, pick.page) ? pick.box : undefined
  const main = tilePanel(chart, picture)
  const box = picked ?? main?.tileBox ?? { ...WHOLE_BOX, bottom: Math.min(1, pageAspect / TILE_ASPECT) }
  const aspect = (pageAspect * (box.right - box.left)) / (box.bottom - box.top)
  return { box, aspect, panel: picked ? panelInView(chart, picture, picked) : main }
}

/** The crops on disk, and those that could not be made since launch. */
const crops = createStore<Record<string, 'made' | 'failed' | undefined>>(() => ({}))
const inTurn = pLimit(1)

/** A sheet's file is named for its issue and revision, so a crop can never stand under another's time. */
const stemOf = ({ localUri }: ChartImage): string => `${FOLDER}/${localUri.split('/').at(-1)}-`
const cropPath = (sheet: ChartImage, { left, top, right, bottom }: Box): string =>
  `${stemOf(sheet)}${[left, top, right, bottom].map((edge) => Math.round(edge * 10_000)).join('-')}.png`

/** The crop that a chart's tile wants just now. */
function wantedCrop(chartId: string): { sheet: ChartImage; box: Box; path: string } | undefined {
  const chart = findChart(chartId)
  const { sheet } = heldOf(chartId)
  if (!chart || !sheet) return
  const { box } = partOf(chart, sheet, tileViews.getState()[chartId])
  return { sheet, box, path: cropPath(sheet, box) }
}

async function makeCrop(chartId: string): Promise<void> {
  const wanted = wantedCrop(chartId)
  if (!wanted || crops.getState()[wanted.path]) return
  const { sheet, box, path } = wanted
  try {
    await files.write(path, await shrinkPicture(sheet, CROP_WIDTH, box))
    await files.uri(path)
    crops.setState({ [path]: 'made' })
  } catch {
    // The thumbnail stands in, and the next launch tries again.
    crops.setState({ [path]: 'failed' })
  }
}

async function removeUnwanted(): Promise<void> {
  const wanted = new Set(pinnedIds().map((chartId) => wantedCrop(chartId)?.path))
  for (const path of Object.keys(crops.getState()).filter((one) => !wanted.has(one))) {
    crops.setState(({ [path]: _removed, ...rest }) => rest, true)
    // What cannot be removed now is found again at the next launch.
    await files.remove(path).catch(() => undefined)
  }
}

const TIDY_AFTER = 3000

/** Removes a crop once its pin, its sheet or its view has gone. */
export function keepCropsTidy(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  const soon = (): void => {
    clearTimeout(timer)
    timer = setTimeout(() => void inTurn(removeUnwanted), TIDY_AFTER)
  }
  soon()
  return stoppingAll(() => clearTimeout(timer), onAnyChange([cacheIndex, pins, tileViews], soon))
}

export interface TilePicture {
  /** Unknown for a thumbnail that was stored without its size. */
  part: Part | undefined
  /** The whole page, small. */
  thumbnail: string | undefined
  /** The part alone, sharp. */
  crop: string | undefined
  isCropComing: boolean
}

export function useTilePicture(chartId: string, { thumbnail, sheet }: Held): TilePicture {
  const chart = findChart(chartId)
  const pick = useTileView(chartId)
  const sized = sheet ?? (thumbnail?.width ? thumbnail : undefined)
  const part = chart && sized && partOf(chart, sized, pick)
  const path = sheet && part && cropPath(sheet, part.box)
  const outcome = useStore(crops, (known) => path && known[path])
  const isCropComing = path !== undefined && !outcome
  useEffect(() => {
    if (isCropComing) void inTurn(makeCrop, chartId)
  }, [chartId, path, isCropComing])
  // A small fallback's thumbnail is of another page than the sheet that corrects it.
  const fits = !sheet || !thumbnail?.width || hasProportions(thumbnail, sheet)
  return {
    part,
    thumbnail: fits ? thumbnail?.localUri : undefined,
    crop: outcome === 'made' ? path : undefined,
    isCropComing,
  }
}

// A file that has gone is dealt with by the view that wants it.
const warm = async (path: string | undefined): Promise<string | undefined> =>
  path && files.uri(path).catch(() => undefined)

/** Looks up the shown set's first files ahead of their views, which can then draw them in their first frame. */
export async function warmTiles(count: number): Promise<void> {
  const pathOf = (chartId: string): string | undefined => {
    const path = wantedCrop(chartId)?.path
    return path && crops.getState()[path] === 'made' ? path : heldOf(chartId).thumbnail?.localUri
  }
  await Promise.all(chartsIn(shownSet()).slice(0, count).map(pathOf).map(warm))
}

/** At launch, before Home draws. */
export async function findCrops(): Promise<void> {
  const paths = await files.list(FOLDER).catch(() => [])
  crops.setState(Object.fromEntries(paths.map((path) => [path, 'made' as const])), true)
}

/** As a finger lands on a tile: the viewer draws the thumbnail while the sheet decodes. */
export function warmSheet(chartId: string): void {
  const { thumbnail, sheet } = heldOf(chartId)
  for (const image of [thumbnail, sheet]) void warm(image?.localUri)
}
