// Saving the pins: their thumbnails, then their sheets in the user's order, then what Overlay and Compare need.
import {
  baseFor,
  HOUR,
  layersFor,
  overlaySize,
  spacing,
  toMillis,
  type ChartDef,
  type ImageSize,
  type Issue,
} from '@chart-viewer/core'
import { createStore } from 'zustand'

import type { Failure } from '@/lib/api/failure'
import { askForHint, isThin, networkHint } from '@/lib/api/network'
import { findImage, findSheet, imagesOf } from '@/lib/charts/cacheIndex'
import { askTimes, checkOf } from '@/lib/charts/checks'
import { ensureImage, pictureKey, type Picture } from '@/lib/charts/downloads'
import { readableCharts } from '@/lib/pins/readable'
import { pinnedIds } from '@/lib/pins/store'

import { bytesLeft, choiceForbids, noteSpent } from './allowance'

export interface Saving {
  /** The latest sheet that is on its way. */
  current: Picture | null
  /** The limit of a metered link has stopped the saving. */
  isCapped: boolean
}

export const saving = createStore<Saving>(() => ({ current: null, isCapped: false }))

/** The pins that are pictures the user may open, those on Home first. */
export const keptCharts = (): ChartDef[] => readableCharts(pinnedIds())

const isCached = ({ chartId, issue, size }: Picture): boolean => findImage(imagesOf(chartId), issue, size) !== undefined

function latestPicture({ id: chartId }: ChartDef, size: ImageSize): Picture[] {
  const { latest: issue, failure } = checkOf(chartId)
  return issue && !failure ? [{ chartId, issue, size }] : []
}

function wasSavedThisHour(chart: ChartDef): boolean {
  const sheet = spacing(chart.schedule) < HOUR && findSheet(imagesOf(chart.id))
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

let tilesInView = 0

/** How many tiles fill Home's first screen. */
export const noteTilesInView = (count: number): void => void (tilesInView = count)

const thumbnailsUnderWay = new Map<string, { download: AbortController; done: Promise<unknown> }>()

/** On a thin link the tiles out of view wait for their sheets, which draw them as well. */
async function fetchThumbnails(): Promise<void> {
  const inView = keptCharts().slice(0, isThin() ? tilesInView : undefined)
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

/** By pin and chart: the chart's list, asked for once for each issue of the pin. */
const lists = new Map<string, { askedFor: string; issues: Issue[] }>()

async function listOf(chartId: string, pin: Picture): Promise<Issue[]> {
  const key = `${pin.chartId} ${chartId}`
  const askedFor = `${pictureKey(pin)} ${chartId}`
  if (lists.get(key)?.askedFor !== askedFor && !tried.has(askedFor)) {
    tried.add(askedFor)
    await askTimes(chartId).then(
      (issues) => lists.set(key, { askedFor, issues }),
      () => (hasFailed = true),
    )
  }
  const list = lists.get(key)
  return list?.askedFor === askedFor ? list.issues : []
}

/** For Compare, the issue before; for Overlay, a base at the time of each pinned upper-air chart. */
async function earlierSheets(chart: ChartDef, pin: Picture): Promise<Picture[]> {
  if (!chart.supportsPast) return []
  const layers = layersFor(chart).filter((layer) => layer.overlayRole === 'upper' && keptCharts().includes(layer))
  const layerTimes = layers.map(({ id }) => checkOf(id).latest?.issueTimeUtc)
  return (await listOf(chart.id, pin))
    .filter(({ issueTimeUtc }, place) => place === 1 || layerTimes.includes(issueTimeUtc))
    .map((issue) => ({ ...pin, issue }))
}

/** The charts near Japan are overlaid on their small pictures: the pin's own, and those of the charts that go with it. */
async function smallPictures(chart: ChartDef, pin: Picture): Promise<Picture[]> {
  const base = baseFor(chart)
  const partners = (base ? [base] : layersFor(chart)).filter(
    (partner) => (base ? overlaySize(base, chart) : overlaySize(chart, partner)) === 'small',
  )
  const pictures: Picture[] = partners.length > 0 ? [{ ...pin, size: 'small' }] : []
  for (const partner of partners) {
    const issue = keptCharts().includes(partner) ? checkOf(partner.id).latest : (await listOf(partner.id, pin))[0]
    if (issue) pictures.push({ chartId: partner.id, issue, size: 'small' })
  }
  return pictures
}

// Any revision will do: these are listed once, and a list's revision can be behind its picture's.
const hasTimeOf = ({ chartId, issue, size }: Picture): boolean =>
  imagesOf(chartId).some((image) => image.size === size && image.issue.issueTimeUtc === issue.issueTimeUtc)

async function companionsOf(chart: ChartDef): Promise<Picture[]> {
  const [pin] = latestPicture(chart, 'full')
  if (!pin || !isCached(pin)) return []
  return [...(await smallPictures(chart, pin)), ...(await earlierSheets(chart, pin))].filter((one) => !hasTimeOf(one))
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
