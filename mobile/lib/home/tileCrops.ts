// The sharp pictures of tiles. A saved sheet decodes to 31 MB, so a tile draws a small crop of it, made once.
import { panelNearest, timeChoices, type Box, type PinIssues } from '@chart-viewer/core'
import pLimit from 'p-limit'
import { useEffect } from 'react'
import { createStore, useStore } from 'zustand'

import { cacheIndex, type ChartImage } from '@/lib/charts/cacheIndex'
import { shownPicturesOf } from '@/lib/charts/chartFacts'
import type { PinSet } from '@/lib/pins/sets'
import { homeView, pins, shownSet } from '@/lib/pins/store'
import { partOf } from '@/lib/pins/tilePart'
import { tileViews } from '@/lib/pins/views'
import { files } from '@/lib/platform/files'
import { shrinkPicture } from '@/lib/platform/pictures'
import { onAnyChange, stoppingAll } from '@/lib/platform/watching'

import { pastTimeOf, pinIssuesOf } from './pinIssues'

const FOLDER = 'tiles'
const CROP_WIDTH = 560

export interface Crop {
  sheet: ChartImage
  box: Box
}

/** The crops on disk, and those that could not be made since launch. */
const crops = createStore<Record<string, 'made' | 'failed' | undefined>>(() => ({}))
const inTurn = pLimit(1)

/** A sheet's file is named for its issue and revision, so a crop can never stand under another's time. */
function pathOf({ sheet, box: { left, top, right, bottom } }: Crop): string {
  const edges = [left, top, right, bottom].map((edge) => Math.round(edge * 10_000))
  return `${FOLDER}/${sheet.localUri.split('/').at(-1)}-${edges.join('-')}.png`
}

async function makeCrop(crop: Crop): Promise<void> {
  const path = pathOf(crop)
  if (crops.getState()[path]) return
  try {
    await files.write(path, await shrinkPicture(crop.sheet, CROP_WIDTH, crop.box))
    await files.uri(path)
    crops.setState({ [path]: 'made' })
  } catch {
    // The thumbnail stands in, and the next launch tries again.
    crops.setState({ [path]: 'failed' })
  }
}

/** The crop's file once it has been made. */
export function useCrop(crop: Crop | undefined): { path: string | undefined; isComing: boolean } {
  const path = crop && pathOf(crop)
  const outcome = useStore(crops, (known) => path && known[path])
  const isComing = crop !== undefined && !outcome
  useEffect(() => {
    if (!isComing) return
    const tile = new AbortController()
    void inTurn(() => (tile.signal.aborted ? undefined : makeCrop(crop)))
    return () => tile.abort()
  }, [crop, isComing])
  return { path: outcome === 'made' ? path : undefined, isComing }
}

function cropAt({ place }: PinSet, pin: PinIssues, time?: number): Crop | undefined {
  const { key, chart } = pin
  const timed = time === undefined ? undefined : panelNearest(pin, time)
  const { sheet } = shownPicturesOf(chart.id, pastTimeOf(pin, timed))
  return (
    sheet && {
      sheet,
      box: partOf(chart, sheet, { key, timed: timed?.panel, place, pick: tileViews.getState()[key] }).box,
    }
  )
}

const nextTask = (): Promise<void> => new Promise((resolve) => setTimeout(resolve))

/** Those of Latest first, and then those of each time on offer. Each pin has a task, so that no touch has to wait. */
async function cropsOf(set: PinSet): Promise<Crop[]> {
  const pinned = pinIssuesOf(set)
  const times = [undefined, ...timeChoices(pinned).map(({ time }) => time)]
  const byPin: (Crop | undefined)[][] = []
  for (const pin of pinned) {
    await nextTask()
    byPin.push(times.map((time) => cropAt(set, pin, time)))
  }
  return times.flatMap((_, index) => byPin.flatMap((ofPin) => ofPin[index] ?? []))
}

async function removeAllBut(wanted: Crop[]): Promise<void> {
  const paths = new Set(wanted.map(pathOf))
  for (const path of Object.keys(crops.getState()).filter((one) => !paths.has(one))) {
    crops.setState(({ [path]: _removed, ...rest }) => rest, true)
    // What cannot be removed now is found again at the next launch.
    await files.remove(path).catch(() => undefined)
  }
}

const QUIET_FOR = 3000

/** Makes the shown set's crops ahead, so that a change of time is sharp at once, and removes those that no tile wants. */
export function keepCrops(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined
  async function work(own: typeof timer): Promise<void> {
    const bySet = new Map<string, Crop[]>()
    for (const set of pins.getState()) if (timer === own) bySet.set(set.id, await cropsOf(set))
    await inTurn(() => (timer === own ? removeAllBut([...bySet.values()].flat()) : undefined))
    // One at a time, so that a tile in view never waits behind more than one.
    for (const crop of bySet.get(shownSet().id) ?? []) if (timer === own) await inTurn(makeCrop, crop)
  }
  function stop(): void {
    clearTimeout(timer)
    timer = undefined
  }
  function soon(): void {
    stop()
    timer = setTimeout(() => void work(timer), QUIET_FOR)
  }
  soon()
  return stoppingAll(stop, onAnyChange([cacheIndex, pins, homeView, tileViews], soon))
}

// A file that has gone is dealt with by the view that wants it.
const warm = async (path: string | undefined): Promise<string | undefined> =>
  path && files.uri(path).catch(() => undefined)

/** Looks up the shown set's first files ahead of their views, which can then draw them in their first frame. */
export async function warmTiles(count: number): Promise<void> {
  const set = shownSet()
  const paths = pinIssuesOf(set)
    .slice(0, count)
    .map((pin) => {
      const crop = cropAt(set, pin)
      return crop && crops.getState()[pathOf(crop)] === 'made'
        ? pathOf(crop)
        : shownPicturesOf(pin.chart.id).thumbnail?.localUri
    })
  await Promise.all(paths.map(warm))
}

/** At launch, before Home draws. */
export async function findCrops(): Promise<void> {
  const paths = await files.list(FOLDER).catch(() => [])
  crops.setState(Object.fromEntries(paths.map((path) => [path, 'made' as const])), true)
}

/** As a finger lands on a tile: the viewer draws the thumbnail while the sheet decodes. */
export function warmSheet(chartId: string): void {
  const { thumbnail, sheet } = shownPicturesOf(chartId)
  for (const image of [thumbnail, sheet]) void warm(image?.localUri)
}
