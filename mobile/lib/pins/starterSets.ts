// Ready-made sets, which can be added at any time.
import { chartOfPin, CHARTS, JAPAN, type Bilingual, type ChartDef } from '@chart-viewer/core'

import { words } from '@/lib/i18n/language'

import { reach, type Destination } from './actions'
import { admitted, arranged, change } from './changes'
import { isSameName, keysIn, mergedInOrder, SET_LIMIT, unusedName, type PinSet } from './sets'
import { nameOf, pinnedIds, pins, shownSet } from './store'
import { subject } from './wording'

/** The places that the air set asks for, and the catalogue series that holds each one's charts. */
const PLACE_SERIES = { region: 'low-sigwx', airport: 'qmcd98' }
export type Place = keyof typeof PLACE_SERIES

const STARTERS = {
  // In the order of study: analyses from the ground up, the model, and then the forecaster's own conclusions.
  exam: 'asas aupq78 aupq78@700 aupq35 aupq35@300 axfe578 axfe578@850 fxfe502 fxfe502@500 fxfe5782 fxfe5782@500 fxjp854 fsas24 fsas48 commentary-short',
  sea: 'asas fsas24 fsas48 sea-temperature awjp fwjp awpn fwpn',
  air: 'spas fsas24-japan lightning fbjp region airport fxjp106 aupq35 qyya83',
  week: 'commentary-week fsas48 fefe19 fzcx50 fxxn519',
}
export type Starter = keyof typeof STARTERS
export const STARTER_NAMES = Object.keys(STARTERS) as Starter[]

/** The chart chosen for each place. */
export type Places = Partial<Record<Place, string>>

const isPlace = (entry: string): entry is Place => entry in PLACE_SERIES

export const placesAskedBy = (starter: Starter): Place[] => STARTERS[starter].split(' ').filter(isPlace)

export const keysOf = (starter: Starter, places: Places = {}): string[] =>
  STARTERS[starter].split(' ').flatMap((entry) => (isPlace(entry) ? (places[entry] ?? []) : entry))

/** Every aerodrome; and for each region, the chart that covers the most hours. */
export function choicesFor(place: Place): { chartId: string; name: Bilingual }[] {
  const members = CHARTS.filter(({ member }) => member?.series.id === PLACE_SERIES[place])
  const isFullest = (chart: ChartDef): boolean =>
    !members.some((other) => other.place?.id === chart.place?.id && other.leadHours.length > chart.leadHours.length)
  return members
    .filter(isFullest)
    .flatMap((chart) => (chart.place ? { chartId: chart.id, name: chart.place.names } : []))
}

const titleOf = (starter: Starter): string => words().t(`pins.starter.${starter}`)

/** Undefined when there is no room for another set. */
export function newSetFor(starter: Starter): { name: string } | undefined {
  const names = pins.getState().map((set) => nameOf(set, words()))
  return names.length < SET_LIMIT ? { name: unusedName(titleOf(starter), names) } : undefined
}

/** The set that this starter made earlier, so that an upgrade completes it; else an empty one in view; else none yet. */
export function likelySet(starter: Starter): PinSet | undefined {
  const own = pins.getState().find(({ name }) => name !== null && isSameName(name, titleOf(starter)))
  return own ?? (shownSet().pins.length === 0 || !newSetFor(starter) ? shownSet() : undefined)
}

/** Those of the pins that the plan allows now. */
export function allowedOf(keys: string[]): string[] {
  const allowed = [...pinnedIds(), ...admitted(keys.map(chartOfPin), pinnedIds())]
  return keys.filter((key) => allowed.includes(chartOfPin(key)))
}

export const addStarter = (starter: Starter, keys: string[], to: Destination): void =>
  change(() => {
    const target = reach(to)
    if (!target) return
    const { set } = target
    const held = keysIn(set)
    const merged = keys.reduce((done, key) => mergedInOrder(done, key, keys), held)
    const fresh = set.name === null && held.length === 0 ? newSetFor(starter) : undefined
    const named = { ...set, ...fresh, place: held.length === 0 ? (set.place ?? JAPAN) : set.place }
    const sets = target.sets.map((one) => (one === set ? named : one))
    const chart = subject(
      keys.filter((key) => !held.includes(key)),
      words(),
    )
    return {
      sets: arranged(set.id, merged, sets),
      show: set.id,
      message: words().t('pins.addedTo', { chart, set: nameOf(named, words()) }),
      offer: 'undo',
    }
  })
