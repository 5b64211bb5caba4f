// What the server last said of itself: its clock, by which freshness is judged, and whether its data is a demo's.
import { HOUR, toIso, toMillis } from '@chart-viewer/core'
import * as z from 'zod/mini'
import { useStore } from 'zustand'

import { clock } from '@/lib/platform/clock'
import { storedValue } from '@/lib/storage/storedValue'

const CLOCK_TOLERANCE = 20_000

export const serverState = storedValue(
  'server',
  { clockOffset: 0, demo: false },
  { version: 1, schema: z.object({ clockOffset: z.number(), demo: z.boolean() }) },
)

export function noteServerState({ serverTime, demo }: { serverTime: string; demo: boolean }): void {
  const known = serverState.getState()
  const clockOffset = toMillis(serverTime) - Date.now()
  if (demo !== known.demo || Math.abs(clockOffset - known.clockOffset) > CLOCK_TOLERANCE) {
    void serverState.save({ clockOffset, demo })
  }
}

export const serverNow = (): number => Date.now() + serverState.getState().clockOffset

/** No issue can bear this time or a later one. A chart can be out a little before the hour that it is named for. */
export const futureFrom = (now: number): string => toIso(now + HOUR)

/** Redraws only when the derived value, which must be a primitive, changes. */
export function useByServerTime<T>(derive: (now: number) => T): T {
  const clockOffset = useStore(serverState, (state) => state.clockOffset)
  return useStore(clock, (now) => derive(now + clockOffset))
}

export const useIsDemo = (): boolean => useStore(serverState, (state) => state.demo)
