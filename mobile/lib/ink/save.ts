// Turns a drawing into a report: new files first, then the record, so that a failure changes nothing.
import { toIso, type Stroke } from '@chart-viewer/core'
import { conflictTitle, replaceReport, type Report } from '@chart-viewer/core/reportRecord'
import { randomUUID } from 'expo-crypto'

import { logFault } from '@/lib/feedback/log'
import { words } from '@/lib/i18n/language'
import { CanvasBlockedError } from '@/lib/platform/canvasBlocked'
import { shrinkPicture } from '@/lib/platform/pictures'
import { caughtUp, type Draft } from '@/lib/reports/drafts'
import { newPath, readStrokes, strokesFile } from '@/lib/reports/files'
import { chartFile, fieldsOf, sceneOf } from '@/lib/reports/scene'
import { changedNow, reports, reportStore } from '@/lib/reports/store'
import { cleanText } from '@/lib/reports/wording'

import { capture } from './capture'
import { inkTracer } from './lines'
import { areSameStrokes } from './mergeStrokes'

const THUMB_WIDTH = 200

type SaveFailure = 'notDrawn' | 'notStored' | 'canvasBlocked'
export type SaveOutcome = { report: Report } | { failure: SaveFailure }

export function failureOf(error: unknown, failure: SaveFailure): SaveOutcome {
  logFault('save', error)
  return { failure: error instanceof CanvasBlockedError ? 'canvasBlocked' : failure }
}

async function store(edited: Draft, strokes: Stroke[], render: Uint8Array): Promise<Report> {
  const draft = caughtUp(edited)
  const current = reports.getState()[draft.id]
  // The report changed under the editor, so both versions are kept.
  const isCopy = current?.deleted === false && current.updatedAt !== draft.basedOn
  const previous = isCopy ? undefined : current
  const replaced = previous?.deleted ? undefined : previous
  const id = isCopy ? randomUUID() : draft.id
  const path = (name: string): string => newPath('reports', `${id}-${name}`)
  const scene = sceneOf(draft)
  const report: Report = {
    // The record as it is keeps any fields that a later release has added.
    ...(current ?? fieldsOf(scene)),
    ...changedNow(previous),
    ...(isCopy && { syncState: 'conflict' }),
    id,
    title: isCopy ? conflictTitle(draft.title, words().t('reports.conflictSuffix')) : draft.title,
    note: draft.note,
    createdAt: draft.basedOn ? draft.createdAt : toIso(Date.now()),
    strokesUri: path('strokes.json'),
    renderUri: path('render.png'),
    thumbUri: path('thumb.png'),
    baseUri: replaced?.baseUri ?? path('base.png'),
    layerUri: replaced ? replaced.layerUri : scene.layer && path('layer.png'),
    deleted: false,
  }
  const isStored = await replaceReport(reportStore, previous, report, async (part) => {
    if (part === 'strokes') return strokesFile(strokes)
    if (part === 'render') return render
    // From the render, which has just been written: iOS crops a capture that is asked to be smaller.
    if (part === 'thumb') return shrinkPicture({ ...scene.base, localUri: report.renderUri }, THUMB_WIDTH)
    return chartFile(scene, part)
  })
  return isStored ? report : store(edited, strokes, render)
}

/** Changes only the words, if the ink needs no saving. That keeps whatever another device drew meanwhile. */
async function storeWords(edited: Draft, strokes: Stroke[]): Promise<Report | undefined> {
  const report = reports.getState()[edited.id]
  if (report?.deleted !== false) return undefined
  const saved = await readStrokes(report.strokesUri).catch(() => null)
  if (!saved || (edited.hasNewInk !== false && !areSameStrokes(strokes, saved))) return undefined
  const origin = edited.origin && { ...edited.origin, strokesUri: report.strokesUri }
  const { title, note, basedOn } = caughtUp({ ...edited, origin })
  if (title === report.title && note === report.note) return report
  if (basedOn !== report.updatedAt) return undefined
  const next = { ...report, ...changedNow(report), title, note }
  return (await replaceReport(reportStore, report, next)) ? next : storeWords(edited, strokes)
}

/** Rejects if the disk refuses it. */
export async function saveDrawing(draft: Draft, strokes: Stroke[]): Promise<SaveOutcome> {
  const edited = { ...draft, ...cleanText(draft) }
  const reworded = await storeWords(edited, strokes)
  if (reworded) return { report: reworded }
  const scene = sceneOf(draft)
  return capture({ scene, lines: inkTracer(scene.base)(strokes) }).then(
    async (render) => ({ report: await store(edited, strokes, render) }),
    (error: unknown) => failureOf(error, 'notDrawn'),
  )
}
