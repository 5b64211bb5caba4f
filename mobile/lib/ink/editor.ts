// One open drawing: its strokes, history and words, written through to its draft as they change.
import { POINT_LIMIT, pointCount, toIso, type Stroke } from '@chart-viewer/core'
import pLimit from 'p-limit'
import { createStore } from 'zustand'

import { readStrokes, writeStrokes } from '@/lib/reports/files'
import type { ReportText } from '@/lib/reports/text'
import { noteFailedWrite } from '@/lib/storage/disk'
import type { ReadableStore } from '@/lib/storage/storedValue'

import { discardDraft, drafts, type Draft } from '@/lib/reports/drafts'

export interface Drawing extends ReportText {
  strokes: Stroke[]
}

interface EditorState extends Drawing {
  undone: Stroke[]
  isUnsaved: boolean
}

export interface Editor extends ReadableStore<EditorState> {
  draft: Draft
  /** False if the drawing has no room for it. */
  add: (stroke: Stroke) => boolean
  undo: () => void
  redo: () => void
  write: (text: Partial<ReportText>) => void
  /** Writes the draft again if the last write was refused. */
  retry: () => void
  /** Drops the draft, once it is saved or given up. */
  close: () => Promise<void>
}

export async function openEditor(draft: Draft): Promise<Editor> {
  const opened: Drawing = { title: draft.title, note: draft.note, strokes: await readStrokes(draft.strokesUri) }
  const { setState, ...store } = createStore<EditorState>(() => ({ ...opened, undone: [], isUnsaved: draft.isUnsaved }))
  const inTurn = pLimit(1)
  let written = opened.strokes
  let isFailing = false
  let isClosed = false

  async function keep(): Promise<void> {
    const { strokes, title, note, isUnsaved } = store.getState()
    try {
      if (strokes !== written) await writeStrokes(draft.strokesUri, strokes)
      written = strokes
      await drafts.put(draft.id, { ...draft, title, note, isUnsaved, updatedAt: toIso(Date.now()) })
      isFailing = false
    } catch {
      if (!isFailing) noteFailedWrite()
      isFailing = true
    }
  }

  function keepSoon(): void {
    // A write that is still waiting will take the latest state with it.
    if (!isClosed && inTurn.pendingCount === 0) void inTurn(keep)
  }

  function change(changes: Partial<EditorState>): void {
    if (isClosed) return
    const { strokes, title, note } = { ...store.getState(), ...changes }
    const isAsOpened = strokes.at(-1) === opened.strokes.at(-1) && title === opened.title && note === opened.note
    setState({ ...changes, isUnsaved: draft.isUnsaved || !isAsOpened })
    keepSoon()
  }

  return {
    ...store,
    draft,
    add(stroke) {
      const strokes = [...store.getState().strokes, stroke]
      const hasRoom = pointCount(strokes) <= POINT_LIMIT
      if (hasRoom) change({ strokes, undone: [] })
      return hasRoom
    },
    undo() {
      const { strokes, undone } = store.getState()
      change({ strokes: strokes.slice(0, -1), undone: [...undone, ...strokes.slice(-1)] })
    },
    redo() {
      const { strokes, undone } = store.getState()
      change({ strokes: [...strokes, ...undone.slice(-1)], undone: undone.slice(0, -1) })
    },
    write: change,
    retry: () => isFailing && keepSoon(),
    close() {
      isClosed = true
      setState({ isUnsaved: false })
      return inTurn(discardDraft, draft.id).catch(noteFailedWrite)
    },
  }
}
