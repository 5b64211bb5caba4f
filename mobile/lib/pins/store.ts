// The sets of pins, stored as one value so that a kill in mid-write leaves either the old arrangement or the new.
import { isoTime, setPlaceSchema } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useSyncExternalStore } from 'react'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import type { Words } from '@/lib/i18n/language'
import { onAnyChange } from '@/lib/platform/watching'
import { storedValue } from '@/lib/storage/storedValue'

import { chartsIn, distinctCharts, holds, keysIn, withPins, type PinSet } from './sets'

const pinSchema = z.object({
  id: z.string(),
  chartDefId: z.string(),
  level: z.optional(z.union([z.literal('surface'), z.int()])),
  order: z.int(),
  createdAt: isoTime,
})
const setSchema = z.object({
  id: z.string(),
  name: z.nullable(z.string()),
  pins: z.array(pinSchema),
  place: z.optional(setPlaceSchema),
})
const damagedSetSchema = z.object({
  id: z.string(),
  name: z.unknown(),
  pins: z.array(z.unknown()),
  place: z.optional(z.unknown()),
})

const FIRST_SET: PinSet = { id: 'first', name: null, pins: [] }

function salvage(data: unknown): PinSet[] | undefined {
  const sets = (Array.isArray(data) ? data : [])
    .flatMap((set) => damagedSetSchema.safeParse(set).data ?? [])
    .map(({ id, name, pins, place }) =>
      withPins(
        { id, name: typeof name === 'string' ? name : null, pins: [], place: setPlaceSchema.safeParse(place).data },
        pins.flatMap((pin) => pinSchema.safeParse(pin).data ?? []),
      ),
    )
  return sets.length > 0 ? sets : undefined
}

/** Never empty. Change it through `changes.ts`, which holds the plan's limit and Undo. */
export const pins = storedValue<PinSet[]>('pins', [FIRST_SET], {
  version: 3,
  schema: z.array(setSchema).check(z.minLength(1)),
  // Version 3 adds only what may be left out: a pin's level and a set's place.
  migrations: [(list) => [{ ...FIRST_SET, pins: list }], (sets) => sets],
  salvage,
})

/** The set that Home last showed, and the size of its tiles. */
export const homeView = storedValue(
  'home',
  { setId: FIRST_SET.id, isCompact: false },
  { version: 1, schema: z.object({ setId: z.string(), isCompact: z.boolean() }) },
)

export const findSet = (setId: string): PinSet | undefined => pins.getState().find(({ id }) => id === setId)

export const shownSet = (): PinSet => findSet(homeView.getState().setId) ?? pins.getState()[0] ?? FIRST_SET

export function showSet(setId: string): void {
  if (setId !== homeView.getState().setId) void homeView.save({ ...homeView.getState(), setId })
}

export const setCompact = (isCompact: boolean): void => void homeView.save({ ...homeView.getState(), isCompact })

export const nameOf = ({ name }: PinSet, { t }: Words): string => name ?? t('pins.heading')

/** Every pinned chart once: the shown set's first, in the user's order. */
export const pinnedIds = (): string[] => distinctCharts([shownSet(), ...pins.getState()])

/** Also when another set is shown, which changes the order of `pinnedIds`. */
export const onPinsChange = (listener: () => void): (() => void) => onAnyChange([pins, homeView], listener)

/** `read` gives the same value, or a shallowly equal one, for as long as nothing has changed. */
export function usePins<T>(read: () => T): T {
  const stable = useShallow(read)
  return useSyncExternalStore(onPinsChange, () => stable(undefined))
}

export const useSets = (): PinSet[] => useStore(pins)
export const useShownSet = (): PinSet => usePins(shownSet)
export const usePinnedIds = (): string[] => usePins(pinnedIds)
export const useShownIds = (): string[] => usePins(() => chartsIn(shownSet()))
export const useShownKeys = (): string[] => usePins(() => keysIn(shownSet()))
/** In the shown set, which is the one that a pin toggle changes. */
export const useIsPinned = (chartId: string): boolean => usePins(() => holds(shownSet(), chartId))
