// Home's edit mode, and the tile that its move buttons act on.
import { createStore, useStore } from 'zustand'

interface Editing {
  isEditing: boolean
  selectedId: string | null
}

export const editing = createStore<Editing>(() => ({ isEditing: false, selectedId: null }))

export const useEditing = <T>(select: (state: Editing) => T): T => useStore(editing, select)

export const selectPin = (selectedId: string | null): void => editing.setState({ isEditing: true, selectedId })
export const stopEditing = (): void => editing.setState({ isEditing: false, selectedId: null })
