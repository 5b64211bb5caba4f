// What a pin's tile shows and says. Its picture and its times come from one issue.
import {
  chartOfPin,
  covers,
  hasProportions,
  ownCode,
  panelNearest,
  sisterAt,
  timeOfPanel,
  type IssuePanel,
  type SetPlace,
} from '@chart-viewer/core'

import { unbroken } from '@/lib/catalogue/unbroken'
import { useImagesOf, type ChartImage } from '@/lib/charts/cacheIndex'
import { useChipTime } from '@/lib/charts/chipTime'
import { useByServerTime } from '@/lib/charts/serverState'
import { briefTimes, useDatedWords } from '@/lib/charts/wording'
import { useZone } from '@/lib/charts/zone'
import { useChartState, type ChartState } from '@/lib/offline/useChartState'
import { stateWords, statusWords, tileBadge, type Badge } from '@/lib/offline/wording'
import { useShownKeys } from '@/lib/pins/store'
import { partOf, type TilePart } from '@/lib/pins/tilePart'
import { useTileView } from '@/lib/pins/views'

import { useChosenTime } from './chosenTime'
import { issuesIn, pastTimeOf } from './pinIssues'
import { useCrop } from './tileCrops'

export interface TilePicture {
  /** Unknown for a thumbnail that was stored without its size. */
  part: TilePart | undefined
  /** The sheet or thumbnail whose size the part holds for. */
  measuredOn: ChartImage | undefined
  /** The whole page, small. */
  thumbnail: string | undefined
  /** The part alone, sharp. */
  crop: string | undefined
  isCropComing: boolean
}

export interface Tile {
  state: ChartState
  picture: TilePicture
  /** Over the picture's corner: the chart's code, and the level or element in view where the sheet has others too. */
  code: string | undefined
  tag: string | undefined
  title: string
  valid: string | undefined
  /** The issue's time, or why there is none. */
  issued: string
  /** How it falls short of the set's time or place. */
  shortfall: string | undefined
  /** It is not of the chosen time. */
  isDimmed: boolean
  /** The key of a pin that has the chosen time, and is not in the set. */
  sister: string | undefined
  badge: Badge | undefined
  /** What it shows, in the same order for voice control, and then the whole state. */
  spoken: string
}

interface AtTime {
  state: ChartState
  /** The panel for the chosen time, or else the nearest. */
  timed: IssuePanel | undefined
  isDimmed: boolean
  sister: string | undefined
}

function useAtChosenTime(key: string): AtTime {
  const chartId = chartOfPin(key)
  const time = useChosenTime()
  const newest = useChartState(chartId)
  const images = useImagesOf(chartId)
  const pinned = useShownKeys()
  const pin = newest.chart &&
    newest.issue && { key, chart: newest.chart, latest: newest.issue, earlier: issuesIn(images) }
  const timed = pin && time !== undefined ? panelNearest(pin, time) : undefined
  const isDimmed = pin !== undefined && time !== undefined && !(timed && covers(timed, time))
  const sister = useByServerTime((now) => (isDimmed ? sisterAt(pin, time, now) : undefined))
  const state = useChartState(chartId, pin && pastTimeOf(pin, timed))
  return { state, timed, isDimmed, sister: sister && !pinned.includes(sister) ? sister : undefined }
}

function useTilePicture(key: string, { state, timed }: AtTime, place: SetPlace | undefined): TilePicture {
  const { chart, sheet, thumbnail } = state
  const pick = useTileView(key)
  const sized = sheet ?? (thumbnail?.width ? thumbnail : undefined)
  const part = chart && sized && partOf(chart, sized, { key, timed: timed?.panel, place, pick })
  const { path, isComing } = useCrop(sheet && part && { sheet, box: part.box })
  // A small fallback's thumbnail is of another page than the sheet that corrects it.
  const fits = !sheet || !thumbnail?.width || hasProportions(thumbnail, sheet)
  return {
    part,
    measuredOn: sized,
    thumbnail: fits ? thumbnail?.localUri : undefined,
    crop: path,
    isCropComing: isComing,
  }
}

export function useTile(key: string, place: SetPlace | undefined, isCompact: boolean): Tile {
  const words = useDatedWords()
  const { t, language } = words
  const zone = useZone()
  const chipTime = useChipTime()
  const atTime = useAtChosenTime(key)
  const picture = useTilePicture(key, atTime, place)
  const { state, timed, isDimmed, sister } = atTime

  const { chart, issue, status } = state
  const panel = chart && chart.panels.length > 1 ? (picture.part?.panel ?? undefined) : undefined
  const times = chart && issue && briefTimes(chart, issue, words, zone, panel?.leadHours ?? undefined, isCompact)
  const period = chart && issue && panel?.periodHours && timeOfPanel(chart, issue, panel)
  const name = unbroken(chart?.shortNames[language] ?? chartOfPin(key).toUpperCase())
  const offTime = isDimmed && t(!timed ? 'pins.time.unknown' : period ? 'pins.time.outside' : 'pins.time.nearest')
  const shown = {
    code: (!isCompact && chart?.code) || undefined,
    tag: period ? undefined : panel?.tag[language],
    title: (isCompact && chart && ownCode(chart)) || name,
    valid: period ? t('charts.brief.valid', { time: chipTime(period) }) : (times?.valid ?? undefined),
    issued: times?.issue ?? (status === 'retired' ? t('pins.retired') : statusWords(state, words)),
    shortfall: offTime || (picture.part?.missesPlace ? t('pins.place.outside') : undefined),
  }
  const badge = tileBadge(state, words)
  const inFull = stateWords(state, words)
  const said = [...Object.values(shown), badge && !inFull.startsWith(badge.label) && badge.label, inFull, name]
  return { state, picture, ...shown, isDimmed, sister, badge, spoken: [...new Set(said.filter(Boolean))].join(', ') }
}
