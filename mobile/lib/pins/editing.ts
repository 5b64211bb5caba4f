// Home's edit mode, and the tiles that its buttons act on.
import { createStore, useStore } from 'zustand'

import { holds } from './sets'
import { onPinsChange, shownSet } from './store'

interface Editing {
  isEditing: boolean
  /** Always pins of the shown set. */
  selectedIds: string[]
  /** The tile under a finger. Buttons that appear beneath that finger must not take its release for a tap. */
  liftedId: string | null
}

export const editing = createStore<Editing>(() => ({ isEditing: false, selectedIds: [], liftedId: null }))

export const useEditing = <T>(select: (state: Editing) => T): T => useStore(editing, select)

export const selectPins = (selectedIds: string[]): void => editing.setState({ isEditing: true, selectedIds })
export const stopEditing = (): void => editing.setState(editing.getInitialState())

/** A browser's click follows its finger's lifting by a moment. */
export const TIME_FOR_CLICK = 100
let settling: ReturnType<typeof setTimeout> | undefined

export function liftPin(chartId: string): void {
  clearTimeout(settling)
  editing.setState({ isEditing: true, selectedIds: [chartId], liftedId: chartId })
}

export function dropPin(): void {
  settling = setTimeout(() => editing.setState({ liftedId: null }), TIME_FOR_CLICK)
}

export function toggleSelected(chartId: string): void {
  const { selectedIds } = editing.getState()
  selectPins(selectedIds.includes(chartId) ? selectedIds.filter((id) => id !== chartId) : [...selectedIds, chartId])
}

let editedSetId: string | undefined
editing.subscribe(() => (editedSetId = shownSet().id))
onPinsChange(() => {
  const set = shownSet()
  const { selectedIds } = editing.getState()
  const kept = selectedIds.filter((id) => set.id === editedSetId && holds(set, id))
  if (kept.length < selectedIds.length) editing.setState({ selectedIds: kept })
})
