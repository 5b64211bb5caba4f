// What the pins need on the device: their thumbnails, their sheets in the user's order, then the extras.
import { baseFor, layersFor, overlaySize, type ChartDef, type ImageSize } from '@chart-viewer/core'

import { isThin } from '@/lib/api/network'
import { holdOn } from '@/lib/charts/allowance'
import { imagesOf, type PictureId } from '@/lib/charts/cacheIndex'
import type { DownloadRequest, Priority } from '@/lib/charts/downloads'
import { knownIssuesOf } from '@/lib/charts/issueQuery'

export interface SavingOptions {
  /** The user has asked to save everything now. */
  isAsked: boolean
  /** How many tiles fill Home's first screen. */
  tilesInView: number
}

export interface SavingPlan {
  /** The charts to keep checked. */
  watched: { chart: ChartDef; wantsList: boolean }[]
  downloads: DownloadRequest[]
}

function latestPicture({ id: chartId }: ChartDef, size: ImageSize): PictureId[] {
  const { latest: issue, failure } = knownIssuesOf(chartId)
  return issue && !failure ? [{ chartId, issue, size }] : []
}

/** The charts near Japan are overlaid on their small pictures. */
function smallPartnersOf(chart: ChartDef): ChartDef[] {
  const base = baseFor(chart)
  return (base ? [base] : layersFor(chart)).filter(
    (partner) => (base ? overlaySize(base, chart) : overlaySize(chart, partner)) === 'small',
  )
}

/** The times of the pinned upper-air and model charts, at which Overlay and Home's time chips show the others. */
const runTimesOf = (pins: ChartDef[]): (string | undefined)[] =>
  pins
    .filter(({ family }) => family === 'upper' || family === 'numerical')
    .map(({ id }) => knownIssuesOf(id).latest?.issueTimeUtc)

/** The issue before the latest, which Compare opens on, and those at the given times. */
function pastPictures({ id: chartId }: ChartDef, times: (string | undefined)[]): PictureId[] {
  const { issues, isWholeList, failure } = knownIssuesOf(chartId)
  if (!isWholeList || failure) return []
  return issues
    .filter(({ issueTimeUtc }, place) => place === 1 || (place > 1 && times.includes(issueTimeUtc)))
    .map((issue) => ({ chartId, issue, size: 'full' }))
}

// Any revision will do for an extra, since a list's revision can be behind its picture's.
const lacksTimeOf = ({ chartId, issue, size }: PictureId): boolean =>
  !imagesOf(chartId).some((image) => image.size === size && image.issue.issueTimeUtc === issue.issueTimeUtc)

/** On a thin link the tiles out of view wait for their sheets, and the extras wait to be asked for. */
export function planSaving(pins: ChartDef[], { isAsked, tilesInView }: SavingOptions): SavingPlan {
  const inView = isThin() ? tilesInView : pins.length
  const getsExtras = ({ id }: ChartDef): boolean => isAsked || !(isThin() || holdOn({ chartId: id, size: 'full' }))
  const withExtras = pins.filter(getsExtras)
  const small = new Set(withExtras.flatMap((pin) => smallPartnersOf(pin).flatMap((partner) => [pin, partner])))
  const withPast = withExtras.filter(({ supportsPast }) => supportsPast)
  const runTimes = runTimesOf(pins)

  const lacksList = (chart: ChartDef): boolean => {
    const { latest, isWholeList } = knownIssuesOf(chart.id)
    return withPast.includes(chart) && latest !== undefined && !isWholeList
  }
  const latestOf = (charts: ChartDef[], size: ImageSize): PictureId[] =>
    charts.flatMap((chart) => latestPicture(chart, size))
  const at = (priority: Priority, pictures: PictureId[]): DownloadRequest[] =>
    pictures.map((picture) => ({ ...picture, priority, isAsked }))
  const extras = [...latestOf([...small], 'small'), ...withPast.flatMap((chart) => pastPictures(chart, runTimes))]
  return {
    watched: [...new Set([...pins, ...small])].map((chart) => ({ chart, wantsList: lacksList(chart) })),
    downloads: [
      ...at('tile', latestOf(pins.slice(0, inView), 'thumb')),
      ...at('pin', [...latestOf(pins, 'full'), ...latestOf(pins.slice(inView), 'thumb')]),
      ...at('extra', extras.filter(lacksTimeOf)),
    ],
  }
}
