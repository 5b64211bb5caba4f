// What the user does to pins and sets. Each is one step of Undo, and pins are those of the shown set unless one is named.
import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'

import { labelOf } from '@/lib/charts/wording'
import { words } from '@/lib/i18n/language'
import { lightHaptic } from '@/lib/platform/haptics'

import { arranged, change, earlierOrders, refusedChart } from './changes'
import { chartsIn, cleanName, holds, inserted, moved, placeAmong, SET_LIMIT, type Move, type PinSet } from './sets'
import { findSet, nameOf, pins, shownSet } from './store'

/** One chart by its name, and several by their number. */
export const subject = (chartIds: string[]): string =>
  chartIds.length === 1 ? chartIds.map(labelOf).join() : words().t('pins.several', { total: chartIds.length })

const without = (set: PinSet, chartIds: string[]): string[] => chartsIn(set).filter((id) => !chartIds.includes(id))

export interface Parcel {
  chartIds: string[]
  fromSetId: string
}

/** Pins that the user is finding another set for. The app's root asks which. */
export const awaitingSet = createStore<Parcel | null>(() => null)

/** A chart that was in the set earlier gets its old place back. */
export const pin = (chartId: string): void =>
  change(() => {
    const { t } = words()
    const set = shownSet()
    if (holds(set, chartId)) return
    const ids = chartsIn(set)
    const sets = arranged(set.id, inserted(ids, [chartId], placeAmong(ids, chartId, earlierOrders(set.id))))
    const chart = labelOf(chartId)
    if (sets.length === 1) return { sets, message: t('pins.added', { chart }) }
    const run = (): void => awaitingSet.setState({ chartIds: [chartId], fromSetId: set.id }, true)
    return {
      sets,
      message: t('pins.addedTo', { chart, set: nameOf(set, words()) }),
      offer: { label: t('pins.sets.another'), run },
    }
  })

export const unpin = (chartIds: string[]): void =>
  change(() => ({
    sets: arranged(shownSet().id, without(shownSet(), chartIds)),
    message: words().t('pins.removed', { chart: subject(chartIds) }),
    offer: 'undo',
  }))

export const unpinEverywhere = (chartIds: string[]): void =>
  change(() => ({
    sets: withoutAnywhere(chartIds),
    message: words().t('pins.removed', { chart: subject(chartIds) }),
    offer: 'undo',
  }))

const withoutAnywhere = (chartIds: string[]): PinSet[] =>
  pins.getState().reduce((sets, set) => arranged(set.id, without(set, chartIds), sets), pins.getState())

export function togglePin(chartId: string): void {
  lightHaptic()
  if (holds(shownSet(), chartId)) unpin([chartId])
  else pin(chartId)
}

/** The old chart leaves every set, since the limit counts charts. The new one takes its place in the shown set. */
function swapped(outId: string, inId: string): PinSet[] {
  const set = shownSet()
  const ids = [...chartsIn(set).map((id) => (id === outId ? inId : id)), inId]
  return arranged(set.id, ids, withoutAnywhere([outId]))
}

export const canSwapPin = (outId: string, inId: string): boolean => refusedChart(swapped(outId, inId)) === undefined

export const swapPin = (outId: string, inId: string): void =>
  change(() => ({
    sets: swapped(outId, inId),
    message: words().t('pins.swapped', { chart: labelOf(inId), old: labelOf(outId) }),
    offer: 'undo',
  }))

function reorder(chartIds: string[], order: string[]): void {
  const place = order.findIndex((id) => chartIds.includes(id)) + 1
  change(() => ({
    sets: arranged(shownSet().id, order),
    message: words().t('pins.moved', { chart: subject(chartIds), place, total: order.length }),
  }))
}

export function placePin(chartId: string, index: number): void {
  if (holds(shownSet(), chartId)) reorder([chartId], inserted(without(shownSet(), [chartId]), [chartId], index))
}

export function movePins(chartIds: string[], move: Move): void {
  lightHaptic()
  reorder(chartIds, moved(chartsIn(shownSet()), chartIds, move))
}

/** A set that exists, or the name of one to make. */
export type Destination = { setId: string } | { name: string }

/** The destination's set, and all the sets with it among them. */
export function reach(destination: Destination): { set: PinSet; sets: PinSet[] } | undefined {
  const sets = pins.getState()
  if ('setId' in destination) {
    const set = findSet(destination.setId)
    return set && { set, sets }
  }
  const set = { id: randomUUID(), name: cleanName(destination.name), pins: [] }
  return sets.length < SET_LIMIT ? { set, sets: [...sets, set] } : undefined
}

export const sendPins = (chartIds: string[], fromSetId: string, to: Destination, how: 'move' | 'copy'): void =>
  change(() => {
    const source = findSet(fromSetId)
    const target = reach(to)
    if (!source || !target || target.set === source) return
    const sent = chartsIn(source).filter((id) => chartIds.includes(id))
    const copied = arranged(target.set.id, [...chartsIn(target.set), ...sent], target.sets)
    return {
      sets: how === 'copy' ? copied : arranged(source.id, without(source, sent), copied),
      message: words().t(`pins.sets.sent.${how}`, { chart: subject(sent), set: nameOf(target.set, words()) }),
      offer: 'undo',
    }
  })

export const createSet = (name: string): void =>
  change(() => {
    const made = reach({ name })
    return made && { sets: made.sets, show: made.set.id, message: words().t('pins.sets.made', { set: made.set.name }) }
  })

function changeSet(setId: string, done: 'renamed' | 'reordered' | 'deleted', edit: (set: PinSet) => PinSet[]): void {
  change(() => {
    const set = findSet(setId)
    if (!set) return
    const sets = edit(set)
    const message = words().t(`pins.sets.${done}`, { set: nameOf(set, words()) })
    return sets.length > 0 ? { sets, message, offer: done === 'deleted' ? 'undo' : undefined } : undefined
  })
}

export const renameSet = (setId: string, name: string): void =>
  changeSet(setId, 'renamed', (set) =>
    pins.getState().map((one) => (one === set ? { ...set, name: cleanName(name) } : one)),
  )

export const moveSet = (setId: string, move: Move): void =>
  changeSet(setId, 'reordered', (set) => moved(pins.getState(), [set], move))

/** The last set stays. */
export const deleteSet = (setId: string): void =>
  changeSet(setId, 'deleted', (set) => pins.getState().filter((one) => one !== set))
