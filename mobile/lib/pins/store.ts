// The pins, stored as one list so that a kill in mid-write leaves either the old order or the new.
import { isoTime } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'
import { useShallow } from 'zustand/react/shallow'

import { storedValue } from '@/lib/storage/storedValue'

const pinSchema = z.object({ id: z.string(), chartDefId: z.string(), order: z.int(), createdAt: isoTime })
export type Pin = z.output<typeof pinSchema>

/** One pin a chart, numbered without gaps. */
export const renumbered = (list: Pin[]): Pin[] =>
  list
    .filter((pin, index) => list.findIndex(({ chartDefId }) => chartDefId === pin.chartDefId) === index)
    .map((pin, order) => ({ ...pin, order }))

export const pins = storedValue('pins', [], {
  version: 1,
  schema: z.array(pinSchema),
  salvage: (data) =>
    Array.isArray(data) ? renumbered(data.flatMap((pin) => pinSchema.safeParse(pin).data ?? [])) : undefined,
})

const idsOf = (list: Pin[]): string[] => list.map(({ chartDefId }) => chartDefId)

/** The pinned charts' ids, in the user's order. */
export const pinnedIds = (): string[] => idsOf(pins.getState())
export const usePinnedIds = (): string[] => useStore(pins, useShallow(idsOf))
export const useIsPinned = (chartId: string): boolean => useStore(pins, (list) => idsOf(list).includes(chartId))
