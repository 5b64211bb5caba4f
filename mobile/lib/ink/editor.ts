// One open drawing: its strokes, history and words. They are written through to its draft, which other tabs may share.
import { POINT_LIMIT, pointCount, toIso, type Stroke } from '@chart-viewer/core'
import { createStore } from 'zustand'

import {
  basisIn,
  caughtUp,
  drafts,
  readCharts,
  removeDraft,
  withDraftsLocked,
  writeDraft,
  type ChartBytes,
  type Draft,
} from '@/lib/reports/drafts'
import { readStrokes } from '@/lib/reports/files'
import { sceneOf } from '@/lib/reports/scene'
import { reports } from '@/lib/reports/store'
import type { ReportText } from '@/lib/reports/wording'
import { noteFailedWrite } from '@/lib/storage/disk'
import type { ReadableStore } from '@/lib/storage/storedValue'

import { areSameStrokes, beginsWith, mergeStrokes } from './mergeStrokes'
import { failureOf, saveDrawing, type SaveOutcome } from './save'

interface Drawing extends ReportText {
  strokes: Stroke[]
}

interface EditorState extends Drawing {
  undone: Stroke[]
  isUnsaved: boolean
}

export interface Editor extends ReadableStore<EditorState> {
  /** As it was when it was opened. */
  draft: Draft
  /** False if the drawing has no room for it. */
  add: (stroke: Stroke) => boolean
  undo: () => void
  redo: () => void
  write: (text: Partial<ReportText>) => void
  /** Takes in what another tab has stored, and writes again what the disk refused. */
  refresh: () => Promise<unknown>
  /** Resolves to whether the whole drawing is on disk as a draft. */
  flush: () => Promise<boolean>
  /** Closes the editor if it succeeds. */
  save: () => Promise<SaveOutcome>
  /** Drops the draft, unless another tab has changed it since this one last showed it. */
  close: () => Promise<void>
}

/** A draft with its strokes read. */
interface Loaded extends Drawing {
  draft: Draft
}

const load = (draft: Draft, strokes: Stroke[]): Loaded => ({ draft, strokes, title: draft.title, note: draft.note })

const mergeDrawings = (base: Drawing, ours: Drawing, theirs: Drawing): Drawing => ({
  strokes: mergeStrokes(base.strokes, ours.strokes, theirs.strokes),
  title: ours.title === base.title ? theirs.title : ours.title,
  note: ours.note === base.note ? theirs.note : ours.note,
})

const isSameDrawing = (a: Drawing, b: Drawing): boolean =>
  a.title === b.title && a.note === b.note && areSameStrokes(a.strokes, b.strokes)

/** What became of a draft that another tab has removed: the report that it was saved as, or else it stands as it was. */
async function afterRemoval(last: Loaded): Promise<Loaded> {
  const report = reports.getState()[last.draft.id]
  if (report?.deleted !== false || report.updatedAt === last.draft.basedOn) return last
  const strokes = await readStrokes(report.strokesUri)
  if (!beginsWith(strokes, last.strokes)) return last
  const { title, note, createdAt } = report
  return load(
    { ...last.draft, ...basisIn(report), title, note, createdAt, isUnsaved: false, hasNewInk: false },
    strokes,
  )
}

function createEditor(first: Loaded, record: Draft | undefined, charts: ChartBytes): Editor {
  const { id } = first.draft
  const { draft: _draft, ...drawing } = first
  const { setState, ...store } = createStore<EditorState>(() => ({
    ...drawing,
    undone: [],
    isUnsaved: first.draft.isUnsaved,
  }))
  /** The drawing as this tab last read or wrote it. Whatever differs in the store is this tab's, and not yet written. */
  let stored = first
  /** What this tab's changes started from. Undoing them all leaves nothing to save, if there was nothing then. */
  let start = first
  /** The record that `stored` came from. */
  let seen = record
  let isFailing = false
  let isQueued = false
  let isClosed = false

  const hasChanged = (now: Drawing): boolean => start.draft.isUnsaved || !isSameDrawing(now, start)

  const draftOf = ({ strokes, title, note, isUnsaved }: EditorState): Draft => ({
    ...stored.draft,
    title,
    note,
    isUnsaved,
    hasNewInk: start.draft.hasNewInk !== false || !areSameStrokes(strokes, start.strokes),
    updatedAt: toIso(Date.now()),
  })

  async function takeInOtherTabs(): Promise<void> {
    const current = drafts.getState()[id]
    if (current === seen) return
    const hasSameInk = current?.strokesUri === stored.draft.strokesUri
    const theirs = current
      ? load(caughtUp(current), hasSameInk ? stored.strokes : await readStrokes(current.strokesUri))
      : await afterRemoval(stored)
    const merged = mergeDrawings(stored, store.getState(), theirs)
    // Redo would put an eraser after strokes that it never passed over.
    const undone = theirs.strokes === stored.strokes ? store.getState().undone : []
    ;[stored, start, seen] = [theirs, theirs, current]
    setState({ ...merged, undone, isUnsaved: hasChanged(merged) })
  }

  async function writeChanges(mustExist: boolean): Promise<void> {
    const now = store.getState()
    if (isSameDrawing(now, stored) && (seen || !mustExist)) return
    seen = await writeDraft(seen, draftOf(now), seen && now.strokes === stored.strokes ? null : now.strokes, charts)
    stored = load(seen, now.strokes)
  }

  /** Resolves to whether it succeeded. With `mustExist` it writes the draft back even if another tab has removed it. */
  async function keep(mustExist = false): Promise<boolean> {
    try {
      await withDraftsLocked(async () => {
        isQueued = false
        if (isClosed) return
        await takeInOtherTabs()
        await writeChanges(mustExist)
      })
      isFailing = false
    } catch {
      if (!isFailing) noteFailedWrite()
      isFailing = true
      isQueued = false
    }
    return !isFailing
  }

  function change(changes: Partial<EditorState>): void {
    if (isClosed) return
    setState({ ...changes, isUnsaved: hasChanged({ ...store.getState(), ...changes }) })
    // A write that is still waiting will take the latest state with it.
    if (!isQueued) void keep()
    isQueued = true
  }

  async function save(): Promise<SaveOutcome> {
    // The lock is held throughout, so that no other tab removes the draft's chart, or adds a stroke that is then dropped.
    const saving = withDraftsLocked(async () => {
      await takeInOtherTabs()
      if (!seen) await writeChanges(true)
      const outcome = await saveDrawing(draftOf(store.getState()), store.getState().strokes)
      if ('failure' in outcome) return outcome
      stop()
      await removeDraft(id).catch(noteFailedWrite)
      return outcome
    })
    return saving.catch((error: unknown) => failureOf(error, 'notStored'))
  }

  function stop(): void {
    isClosed = true
    setState({ isUnsaved: false })
  }

  return {
    ...store,
    draft: first.draft,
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
    refresh: async () => (isFailing || drafts.getState()[id] !== seen) && keep(),
    flush: () => keep(true),
    save,
    close() {
      stop()
      return withDraftsLocked(async () => {
        if (drafts.getState()[id] === seen) await removeDraft(id)
      }).catch(noteFailedWrite)
    },
  }
}

/** Rejects if the draft or its chart cannot be read. */
export const openEditor = (asked: Draft): Promise<Editor> =>
  withDraftsLocked(async () => {
    const record = drafts.getState()[asked.id]
    const draft = caughtUp(record ?? asked)
    // Kept in memory, to write the draft again if another tab removes it.
    const charts = await readCharts(sceneOf(draft))
    return createEditor(load(draft, await readStrokes(draft.strokesUri)), record, charts)
  })
