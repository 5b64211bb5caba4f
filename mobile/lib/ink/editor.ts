// One open drawing: its strokes, history and words, written through to its draft as they change.
import { POINT_LIMIT, pointCount, toIso, type Stroke } from '@chart-viewer/core'
import pLimit from 'p-limit'
import { useEffect, useState } from 'react'
import { createStore } from 'zustand'

import { files } from '@/lib/platform/files'
import { caughtUp, discardDraft, drafts, type Draft } from '@/lib/reports/drafts'
import { readStrokes, strokesFile } from '@/lib/reports/files'
import { holdForEditing } from '@/lib/reports/store'
import type { ReportText } from '@/lib/reports/wording'
import { noteFailedWrite } from '@/lib/storage/disk'
import type { ReadableStore } from '@/lib/storage/storedValue'

import { pen } from './pen'
import { withdrawOffer } from './recovery'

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
  /** Writes the draft again if the last write was refused, and resolves to whether all of it is on disk. */
  flush: () => Promise<boolean>
  /** Drops the draft, once it is saved or given up. */
  close: () => Promise<void>
}

async function openEditor(draft: Draft): Promise<Editor> {
  const opened: Drawing = { title: draft.title, note: draft.note, strokes: await readStrokes(draft.strokesUri) }
  const { setState, ...store } = createStore<EditorState>(() => ({ ...opened, undone: [], isUnsaved: draft.isUnsaved }))
  const inTurn = pLimit(1)
  let written = opened.strokes
  let isFailing = false
  let isQueued = false
  let isClosed = false

  async function keep(): Promise<void> {
    isQueued = false
    const { strokes, title, note, isUnsaved } = store.getState()
    try {
      if (strokes !== written) await files.write(draft.strokesUri, strokesFile(strokes))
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
    if (isQueued) return
    isQueued = true
    void inTurn(keep)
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
    flush: () =>
      inTurn(async () => {
        if (isFailing && !isClosed) await keep()
        return !isFailing
      }),
    close() {
      isClosed = true
      setState({ isUnsaved: false })
      return inTurn(discardDraft, draft.id).catch(noteFailedWrite)
    },
  }
}

const RETRY_EVERY = 5000

/** Opens a draft for as long as a screen shows it. */
export function useEditor(draft: Draft): Editor | 'loading' | 'unreadable' {
  const [editor, setEditor] = useState<Editor | 'loading' | 'unreadable'>('loading')
  useEffect(() => {
    const release = holdForEditing(draft.id)
    pen.setState({ tool: 'pen' })
    openEditor(caughtUp(draft))
      .then(setEditor, () => setEditor('unreadable'))
      .finally(withdrawOffer)
    return release
  }, [draft])
  useEffect(() => {
    if (typeof editor !== 'object') return
    const timer = setInterval(editor.flush, RETRY_EVERY)
    return () => clearInterval(timer)
  }, [editor])
  return editor
}
