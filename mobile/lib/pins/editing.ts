// Home's edit mode, and the tiles that its buttons act on.
import { createStore, useStore } from 'zustand'

import { keysIn } from './sets'
import { onPinsChange, shownSet } from './store'

interface Editing {
  isEditing: boolean
  /** Always pins of the shown set. */
  selectedKeys: string[]
  /** The tile under a finger. Buttons that appear beneath that finger must not take its release for a tap. */
  liftedKey: string | null
}

export const editing = createStore<Editing>(() => ({ isEditing: false, selectedKeys: [], liftedKey: null }))

export const useEditing = <T>(select: (state: Editing) => T): T => useStore(editing, select)

export const selectPins = (selectedKeys: string[]): void => editing.setState({ isEditing: true, selectedKeys })
export const stopEditing = (): void => editing.setState(editing.getInitialState())

/** A browser's click follows its finger's lifting by a moment. */
const TIME_FOR_CLICK = 100
let settling: ReturnType<typeof setTimeout> | undefined

export function liftPin(key: string): void {
  clearTimeout(settling)
  editing.setState({ isEditing: true, selectedKeys: [key], liftedKey: key })
}

export function dropPin(): void {
  settling = setTimeout(() => editing.setState({ liftedKey: null }), TIME_FOR_CLICK)
}

export function toggleSelected(key: string): void {
  const { selectedKeys } = editing.getState()
  selectPins(selectedKeys.includes(key) ? selectedKeys.filter((other) => other !== key) : [...selectedKeys, key])
}

let editedSetId: string | undefined
editing.subscribe(() => (editedSetId = shownSet().id))
onPinsChange(() => {
  const set = shownSet()
  const { selectedKeys } = editing.getState()
  const kept = selectedKeys.filter((key) => set.id === editedSetId && keysIn(set).includes(key))
  if (kept.length < selectedKeys.length) editing.setState({ selectedKeys: kept })
})
