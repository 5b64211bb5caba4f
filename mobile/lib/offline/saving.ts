// Saving the pins: their thumbnails, then their sheets in the user's order, then what Overlay and Compare need.
import {
  baseFor,
  findChart,
  HOUR,
  layersFor,
  overlaySize,
  toMillis,
  type ChartDef,
  type ImageSize,
  type Issue,
} from '@chart-viewer/core'
import { createStore } from 'zustand'

import type { Failure } from '@/lib/api/failure'
import { askForHint, isThin, networkHint } from '@/lib/api/network'
import { findImage, imagesOf } from '@/lib/charts/cacheIndex'
import { askTimes, checkOf } from '@/lib/charts/checks'
import { ensureImage, pictureKey, type Picture } from '@/lib/charts/downloads'
import { pinnedIds } from '@/lib/pins/store'
import { isLocked } from '@/lib/plan/access'

import { bytesLeft, choiceForbids, noteSpent } from './allowance'

export interface Saving {
  /** The latest sheet that is on its way. */
  current: Picture | null
  /** The limit of a metered link has stopped the saving. */
  isCapped: boolean
}

export const saving = createStore<Saving>(() => ({ current: null, isCapped: false }))

/** The pins that are pictures the user may open, those on Home first. */
export const keptCharts = (): ChartDef[] =>
  pinnedIds()
    .flatMap((id) => findChart(id) ?? [])
    .filter((chart) => !chart.isExternalPage && !isLocked(chart.id))

const isCached = ({ chartId, issue, size }: Picture): boolean => findImage(imagesOf(chartId), issue, size) !== undefined

function latestPicture({ id: chartId }: ChartDef, size: ImageSize): Picture[] {
  const { latest: issue, failure } = checkOf(chartId)
  return issue && !failure ? [{ chartId, issue, size }] : []
}

function renewsWithinTheHour({ schedule }: ChartDef): boolean {
  if (schedule.kind === 'irregular') return false
  return schedule.period / (schedule.kind === 'interval' ? 1 : schedule.runs.length) < HOUR
}

function wasSavedThisHour(chart: ChartDef): boolean {
  const sheet = renewsWithinTheHour(chart) && imagesOf(chart.id).find(({ size }) => size === 'full')
  return sheet ? Math.abs(Date.now() - toMillis(sheet.fetchedAt)) < HOUR : false
}

export type Hold = 'off' | 'wifi' | 'capped' | 'hourly'

/** Why a chart's latest sheet is not being saved unasked. */
export const holdOn = (chart: ChartDef): Hold | null =>
  choiceForbids() ?? (wasSavedThisHour(chart) ? 'hourly' : saving.getState().isCapped ? 'capped' : null)

/** Each picture gets one try, until `allowRetries`. */
const tried = new Set<string>()
let hasFailed = false
let isDiskFull = false

export function allowRetries(): void {
  tried.clear()
  hasFailed = isDiskFull = false
}

const isWanted = (picture: Picture): boolean => !isCached(picture) && !tried.has(pictureKey(picture))

// More than any sheet of today, so that the limit is seldom met in the middle of one.
const ROOM_FOR_A_SHEET = 1_000_000

async function fetchPicture(picture: Picture, download: AbortController, isAsked: boolean): Promise<void> {
  const isThumbnail = picture.size === 'thumb'
  let bytes = 0
  try {
    await ensureImage(picture, {
      urgency: isThumbnail ? 'tile' : 'ahead',
      signal: download.signal,
      onProgress({ added, received, total = received }) {
        bytes += added
        if (isAsked || isThumbnail || bytes + total - received <= bytesLeft()) return
        saving.setState({ isCapped: true })
        download.abort()
      },
    })
  } catch (error) {
    hasFailed ||= !download.signal.aborted
    isDiskFull ||= (error as Failure).kind === 'diskFull'
  }
  if (!download.signal.aborted) tried.add(pictureKey(picture))
  // A tile has its thumbnail whatever the choice, and only saving is counted.
  if (isAsked || !choiceForbids()) noteSpent(bytes, isAsked)
}

const TILES_IN_VIEW = 6
const thumbnailsUnderWay = new Map<string, { download: AbortController; done: Promise<unknown> }>()

/** On a thin link the tiles out of view wait for their sheets, which draw them as well. */
async function fetchThumbnails(): Promise<void> {
  const inView = keptCharts().slice(0, isThin() ? TILES_IN_VIEW : undefined)
  const pictures = inView.flatMap((chart) => latestPicture(chart, 'thumb')).filter(isWanted)
  const wanted = new Map(pictures.map((picture) => [pictureKey(picture), picture]))
  for (const [key, { download }] of thumbnailsUnderWay) if (!wanted.delete(key)) download.abort()
  for (const [key, picture] of wanted) {
    const download = new AbortController()
    const done = fetchPicture(picture, download, false).finally(() => thumbnailsUnderWay.delete(key))
    thumbnailsUnderWay.set(key, { download, done })
  }
  await Promise.all([...thumbnailsUnderWay.values()].map(({ done }) => done))
}

const isOverlaidSmall = (chart: ChartDef): boolean =>
  overlaySize(baseFor(chart) ?? chart, layersFor(chart)[0] ?? chart) === 'small'

/** Each chart's list, asked for once for each latest issue. */
const lists = new Map<string, Issue[]>()

async function listOf(latest: Picture): Promise<Issue[]> {
  const { chartId, issue } = latest
  const key = `${pictureKey(latest)} list`
  if (lists.get(chartId)?.[0]?.issueTimeUtc !== issue.issueTimeUtc && !tried.has(key)) {
    tried.add(key)
    await askTimes(chartId).then(
      (issues) => lists.set(chartId, issues),
      () => (hasFailed = true),
    )
  }
  return lists.get(chartId) ?? []
}

/** For Compare, the issue before. For Overlay, the small picture, and a base at the time of each pinned layer. */
async function companionsOf(chart: ChartDef): Promise<Picture[]> {
  const [latest] = latestPicture(chart, 'full')
  if (!latest || !isCached(latest)) return []
  const layers = layersFor(chart).filter((layer) => layer.overlayRole === 'upper' && keptCharts().includes(layer))
  const layerTimes = layers.map(({ id }) => checkOf(id).latest?.issueTimeUtc)
  const earlier = (chart.supportsPast ? await listOf(latest) : []).filter(
    ({ issueTimeUtc }, place) => place === 1 || layerTimes.includes(issueTimeUtc),
  )
  const small = isOverlaidSmall(chart) ? latestPicture(chart, 'small') : []
  return [...small, ...earlier.map((issue) => ({ ...latest, issue }))]
}

interface Round {
  isAsked: boolean
  /** Something has changed since the round last looked for work. */
  isStale: boolean
  current?: { chartId: string; download: AbortController }
  done?: Promise<void>
}

let round: Round | undefined

const chartsToSave = ({ isAsked }: Round): ChartDef[] =>
  isDiskFull ? [] : keptCharts().filter((chart) => isAsked || !holdOn(chart))

async function nextToSave(own: Round): Promise<Picture | undefined> {
  const sheet = chartsToSave(own)
    .flatMap((chart) => latestPicture(chart, 'full'))
    .find(isWanted)
  if (sheet) return sheet
  const unsaved = keptCharts().filter((chart) => !latestPicture(chart, 'full').some(isCached))
  const thumbnail = unsaved.flatMap((chart) => latestPicture(chart, 'thumb')).find(isWanted)
  if (thumbnail || (isThin() && !own.isAsked)) return thumbnail
  for (const chart of chartsToSave(own)) {
    const companion = (await companionsOf(chart)).find(isWanted)
    if (companion) return companion
  }
}

async function saveInTurn(own: Round): Promise<void> {
  if (!networkHint.getState().type) await askForHint()
  saving.setState({ isCapped: false })
  while (round === own && own.isStale) {
    own.isStale = false
    if (bytesLeft() < ROOM_FOR_A_SHEET) saving.setState({ isCapped: true })
    const picture = await nextToSave(own)
    if (!picture || round !== own) continue
    const { chartId, issue, size } = picture
    saving.setState({ current: size === 'full' && issue === checkOf(chartId).latest ? picture : null })
    const download = new AbortController()
    own.current = size === 'thumb' ? undefined : { chartId, download }
    await (thumbnailsUnderWay.get(pictureKey(picture))?.done ?? fetchPicture(picture, download, own.isAsked))
    own.isStale = true
  }
  if (round !== own) return
  round = undefined
  saving.setState({ current: null })
}

/**
 * Brings whatever the pins lack of the issues last heard of, and resolves to whether nothing failed. Call it at any
 * change: what is under way carries on if it is still wanted. `isAsked` lifts every limit.
 */
export async function savePins(isAsked = false): Promise<boolean> {
  const thumbnails = fetchThumbnails()
  const own = (round ??= { isAsked, isStale: true })
  own.isAsked ||= isAsked
  own.isStale = true
  if (!chartsToSave(own).some(({ id }) => id === own.current?.chartId)) own.current?.download.abort()
  await Promise.all([thumbnails, (own.done ??= saveInTurn(own))])
  return !hasFailed
}

export function stopSaving(): void {
  round?.current?.download.abort()
  round = undefined
  for (const { download } of thumbnailsUnderWay.values()) download.abort()
  allowRetries()
  lists.clear()
  saving.setState(saving.getInitialState(), true)
}
