// The time at which the shown set is read. It is never stored, so Home opens on Latest.
import { createStore, useStore } from 'zustand'

import type { PinSet } from '@/lib/pins/sets'
import { shownSet, usePins } from '@/lib/pins/store'

interface TimeChoice {
  setId: string
  time: number
}

const timeChoice = createStore<TimeChoice | null>(() => null)

const timeFor = (setId: string, choice: TimeChoice | null): number | undefined =>
  choice?.setId === setId ? choice.time : undefined

/** Undefined is Latest. */
export const chooseTime = (time: number | undefined): void =>
  timeChoice.setState(time === undefined ? null : { setId: shownSet().id, time }, true)

export const chosenTime = (): number | undefined => timeFor(shownSet().id, timeChoice.getState())

/** A choice holds only for the set that it was made for: the shown one, unless another is named. */
export function useChosenTime(set?: PinSet): number | undefined {
  const setId = usePins(() => (set ?? shownSet()).id)
  return useStore(timeChoice, (choice) => timeFor(setId, choice))
}
