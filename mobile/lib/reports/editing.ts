// Which reports are open in the editor, so that sync leaves them alone meanwhile.
import { createStore } from 'zustand'

export const openForEditing = createStore<readonly string[]>(() => [])

export const isBeingEdited = (id: string): boolean => openForEditing.getState().includes(id)

/** Holds until the returned function is called. */
export function holdForEditing(id: string): () => void {
  openForEditing.setState((ids) => [...ids, id], true)
  return () => openForEditing.setState((ids) => ids.filter((held) => held !== id), true)
}
