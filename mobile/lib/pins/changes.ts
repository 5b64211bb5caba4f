// The one way that the sets change. The plan's limit is enforced in the same step as the write, and every step can be undone.
import { decide, splitPinKey, toIso } from '@chart-viewer/core'
import { randomUUID } from 'expo-crypto'
import { createStore, useStore } from 'zustand'

import { dismissToast, showToast, toastStore, type Toast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { askForPro, planState } from '@/lib/plan/access'
import { isPro } from '@/lib/plan/entitlement'
import { announce } from '@/lib/platform/host'

import { distinctCharts, keyOf, keysIn, withPins, type Pin, type PinSet } from './sets'
import { pins, showSet, shownSet } from './store'
import { tileViews, type TileView } from './views'

const UNDO_DEPTH = 50

interface Step {
  before: PinSet[]
  shownSetId: string
  wasPro: boolean
  /** The keys of the tile views that came with it. */
  viewKeys: string[]
  /** What was done, in words. */
  message: string
  /** It was plain to see, so it had no toast, and nor has its undoing. */
  isPlain: boolean
}

/** Newest first. */
const steps = createStore<Step[]>(() => [])
let written: PinSet[] | undefined
let ownToast: Toast | null = null

// Undoing across another tab's change would silently drop it.
pins.subscribe((sets) => sets !== written && steps.setState([], true))

/** A toast about an earlier change would offer to undo the wrong one. */
function write(sets: PinSet[], history: Step[]): void {
  if (toastStore.getState() === ownToast) dismissToast()
  written = sets
  steps.setState(history, true)
  void pins.save(sets)
}

function toast(message: string, action?: Toast['action']): void {
  showToast(message, action)
  ownToast = toastStore.getState()
}

/** Those of `wanted`, in order, that the plan lets join the charts already `held`. */
export const admitted = (wanted: string[], held: string[]): string[] =>
  wanted
    .reduce(
      (pinnedIds, chartId) =>
        !pinnedIds.includes(chartId) && decide({ action: 'pin', chartId }, { ...planState(), pinnedIds }).allowed
          ? [...pinnedIds, chartId]
          : pinnedIds,
      held,
    )
    .slice(held.length)

/** The charts that `sets` would add against the plan. A chart pinned anywhere already is never refused. */
export function refusedCharts(sets: PinSet[]): string[] {
  const present = new Set(distinctCharts(pins.getState()))
  const wanted = distinctCharts(sets)
  const added = wanted.filter((id) => !present.has(id))
  const allowed = admitted(
    added,
    wanted.filter((id) => present.has(id)),
  )
  return added.filter((id) => !allowed.includes(id))
}

function newPin(key: string): Pin {
  const { chartId, level } = splitPinKey(key)
  return { id: randomUUID(), chartDefId: chartId, ...(level && { level }), order: 0, createdAt: toIso(Date.now()) }
}

/** The sets, with one of them holding exactly the pins with these keys. */
export const arranged = (setId: string, keys: string[], sets = pins.getState()): PinSet[] =>
  sets.map((set) => {
    if (set.id !== setId) return set
    return withPins(
      set,
      keys.map((key) => set.pins.find((pin) => keyOf(pin) === key) ?? newPin(key)),
    )
  })

export interface Change {
  sets: PinSet[]
  message: string
  /** The toast's button. Without one the message is only spoken, as for a change that is plain to see. */
  button?: 'undo' | Toast['action']
  /** The set that Home shows afterwards. */
  show?: string
  /** For tiles that have none. */
  views?: Record<string, TileView>
  /** Runs once it has been made, which may be after a purchase. */
  onDone?: () => void
}

const outline = (sets: PinSet[]): string =>
  JSON.stringify(sets.map((set) => [set.id, set.name, keysIn(set), set.place]))

/** Makes the change that `draft` describes. Where the plan refuses, it is drafted again after a purchase. */
export function change(draft: () => Change | undefined): void {
  const before = pins.getState()
  const wanted = draft()
  if (!wanted || outline(wanted.sets) === outline(before)) return
  const { sets, message, button, show, views = {}, onDone } = wanted
  const refused = refusedCharts(sets)
  if (refused[0]) return askForPro({ action: 'pin', chartId: refused[0] }, () => change(draft), refused)

  const step = {
    before,
    shownSetId: shownSet().id,
    wasPro: isPro(),
    viewKeys: Object.keys(views),
    message,
    isPlain: !button,
  }
  write(sets, [step, ...steps.getState()].slice(0, UNDO_DEPTH))
  if (step.viewKeys.length > 0) void tileViews.save({ ...tileViews.getState(), ...views })
  showSet(show ?? step.shownSetId)
  if (button) toast(message, button === 'undo' ? { label: words().t('common.undo'), run: undo } : button)
  else announce(message)
  onDone?.()
}

/** After a lapse a pin may come back into the gap that it left, but not one that was removed while there was no limit. */
export function undo(): void {
  const [step, ...earlier] = steps.getState()
  if (!step) return
  const refused = step.wasPro ? refusedCharts(step.before) : []
  if (refused[0]) return askForPro({ action: 'pin', chartId: refused[0] }, undo, refused)
  write(step.before, earlier)
  const kept = Object.entries(tileViews.getState()).filter(([key]) => !step.viewKeys.includes(key))
  if (step.viewKeys.length > 0) void tileViews.save(Object.fromEntries(kept))
  showSet(step.shownSetId)
  const message = words().t('pins.undone', { change: step.message })
  if (step.isPlain) announce(message)
  else toast(message)
}

/** What Undo would take back, in words. */
export const useLastChange = (): string | undefined => useStore(steps, ([step]) => step?.message)

/** The orders that a set has had since launch, newest first. */
export const earlierOrders = (setId: string): string[][] =>
  steps.getState().flatMap(({ before }) => before.filter(({ id }) => id === setId).map(keysIn))
