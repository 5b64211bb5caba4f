// What the user does to pins and sets. Each is one step of Undo, and pins are those of the shown set unless one is named.
import { chartOfPin, SET_LIMIT, type SetPlace } from '@chart-viewer/core'
import { randomUUID } from 'expo-crypto'
import { createStore } from 'zustand'

import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { lightHaptic } from '@/lib/platform/haptics'

import { arranged, change, earlierOrders, refusedCharts } from './changes'
import { cleanName, holds, indexAmong, inserted, keysIn, moved, type Move, type PinSet } from './sets'
import { findSet, nameOf, pins, shownSet } from './store'
import { subject } from './wording'

const without = (set: PinSet, keys: string[]): string[] => keysIn(set).filter((key) => !keys.includes(key))
const keysOfCharts = (set: PinSet, chartIds: string[]): string[] =>
  keysIn(set).filter((key) => chartIds.includes(chartOfPin(key)))

export interface Parcel {
  keys: string[]
  fromSetId: string
}

/** Pins that the user is finding another set for. The app's root asks which. */
export const awaitingSet = createStore<Parcel | null>(() => null)

/** A pin that was in the set earlier returns to where it was, and a further level goes beside its chart. */
function indexFor(key: string, set: PinSet): number {
  const keys = keysIn(set)
  const orders = earlierOrders(set.id).filter((order) => order.includes(key))
  const sibling = keys.findLastIndex((other) => chartOfPin(other) === chartOfPin(key))
  return orders.length === 0 && sibling >= 0 ? sibling + 1 : indexAmong(keys, key, orders)
}

export const pin = (key: string): void =>
  change(() => {
    const { t } = words()
    const set = shownSet()
    if (keysIn(set).includes(key)) return
    const sets = arranged(set.id, inserted(keysIn(set), [key], indexFor(key, set)))
    const chart = subject([key], words())
    if (sets.length === 1) return { sets, message: t('pins.added', { chart }) }
    const run = (): void => awaitingSet.setState({ keys: [key], fromSetId: set.id }, true)
    return {
      sets,
      message: t('pins.addedTo', { chart, set: nameOf(set, words()) }),
      button: { label: t('pins.sets.another'), run },
    }
  })

export const unpin = (keys: string[]): void =>
  change(() => ({
    sets: arranged(shownSet().id, without(shownSet(), keys)),
    message: words().t('pins.removed', { chart: subject(keys, words()) }),
    button: 'undo',
  }))

export const unpinEverywhere = (chartIds: string[]): void =>
  change(() => ({
    sets: withoutAnywhere(chartIds),
    message: words().t('pins.removed', { chart: subject(chartIds, words()) }),
    button: 'undo',
  }))

const withoutAnywhere = (chartIds: string[]): PinSet[] =>
  pins
    .getState()
    .reduce((sets, set) => arranged(set.id, without(set, keysOfCharts(set, chartIds)), sets), pins.getState())

/** Switching a chart off removes all its levels from the shown set. */
export function togglePin(chartId: string): void {
  lightHaptic()
  if (holds(shownSet(), chartId)) unpin(keysOfCharts(shownSet(), [chartId]))
  else pin(chartId)
}

export function toggleLevelPin(key: string): void {
  lightHaptic()
  if (keysIn(shownSet()).includes(key)) unpin([key])
  else pin(key)
}

/** The old chart leaves every set, since the limit counts charts. The new one takes its place in the shown set. */
function swapped(outId: string, inKey: string): PinSet[] {
  const set = shownSet()
  const keys = [...keysIn(set).map((key) => (chartOfPin(key) === outId ? inKey : key)), inKey]
  return arranged(set.id, keys, withoutAnywhere([outId]))
}

export const canSwapPin = (outId: string, inKey: string): boolean => refusedCharts(swapped(outId, inKey)).length === 0

export const swapPin = (outId: string, inKey: string): void =>
  change(() => ({
    sets: swapped(outId, inKey),
    message: words().t('pins.swapped', { chart: subject([inKey], words()), old: subject([outId], words()) }),
    button: 'undo',
  }))

function reorder(keys: string[], order: string[]): void {
  const position = order.findIndex((key) => keys.includes(key)) + 1
  change(() => ({
    sets: arranged(shownSet().id, order),
    message: words().t('pins.moved', { chart: subject(keys, words()), position, total: order.length }),
  }))
}

export function movePinTo(key: string, index: number): void {
  if (keysIn(shownSet()).includes(key)) reorder([key], inserted(without(shownSet(), [key]), [key], index))
}

export function movePins(keys: string[], move: Move): void {
  lightHaptic()
  reorder(keys, moved(keysIn(shownSet()), keys, move))
}

/** A set that exists, or the name of one to make. */
export type Destination = { setId: string } | { name: string }

/** The destination's set, and all the sets with it among them. */
function reach(destination: Destination): { set: PinSet; sets: PinSet[] } | undefined {
  const sets = pins.getState()
  if ('setId' in destination) {
    const set = findSet(destination.setId)
    return set && { set, sets }
  }
  const set = { id: randomUUID(), name: cleanName(destination.name), pins: [] }
  return sets.length < SET_LIMIT ? { set, sets: [...sets, set] } : undefined
}

export const sendPins = (keys: string[], fromSetId: string, to: Destination, how: 'move' | 'copy'): void =>
  change(() => {
    const source = findSet(fromSetId)
    const target = reach(to)
    if (!source || !target || target.set === source) return
    const sent = keysIn(source).filter((key) => keys.includes(key))
    const fresh = sent.filter((key) => !keysIn(target.set).includes(key))
    const set = nameOf(target.set, words())
    if (how === 'copy' && fresh.length === 0) return void showToast(words().t('sets.alreadyThere', { set }))
    const copied = arranged(target.set.id, [...keysIn(target.set), ...sent], target.sets)
    return {
      sets: how === 'copy' ? copied : arranged(source.id, without(source, sent), copied),
      message: words().t(`pins.sets.sent.${how}`, { chart: subject(how === 'copy' ? fresh : sent, words()), set }),
      button: 'undo',
    }
  })

export const createSet = (name: string): void =>
  change(() => {
    const made = reach({ name })
    return made && { sets: made.sets, show: made.set.id, message: words().t('pins.sets.made', { set: made.set.name }) }
  })

function changeSet(
  setId: string,
  done: 'renamed' | 'reordered' | 'deleted' | 'placed' | 'unplaced',
  edit: (set: PinSet) => PinSet[],
): void {
  change(() => {
    const set = findSet(setId)
    if (!set) return
    const sets = edit(set)
    const message = words().t(`pins.sets.${done}`, { set: nameOf(set, words()) })
    return sets.length > 0
      ? { sets, message, button: done === 'renamed' || done === 'reordered' ? undefined : 'undo' }
      : undefined
  })
}

export const renameSet = (setId: string, name: string): void =>
  changeSet(setId, 'renamed', (set) =>
    pins.getState().map((one) => (one === set ? { ...set, name: cleanName(name) } : one)),
  )

/** With no place, each of the set's pins has its own view again. */
export const givePlace = (setId: string, place: SetPlace | undefined): void =>
  changeSet(setId, place ? 'placed' : 'unplaced', (set) =>
    pins.getState().map((one) => (one === set ? { ...set, place } : one)),
  )

export const moveSet = (setId: string, move: Move): void =>
  changeSet(setId, 'reordered', (set) => moved(pins.getState(), [set], move))

/** The last set stays. */
export const deleteSet = (setId: string): void =>
  changeSet(setId, 'deleted', (set) => pins.getState().filter((one) => one !== set))
