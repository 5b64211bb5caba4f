// Turns a drawing into a report: new files first, then the record, so that a failure changes nothing.
import { toIso } from '@chart-viewer/core'
import { conflictTitle, replaceReport, type Report } from '@chart-viewer/core/reportRecord'
import { randomUUID } from 'expo-crypto'

import { words } from '@/lib/i18n/language'
import { shrinkPicture } from '@/lib/platform/pictures'
import { caughtUp, type Draft } from '@/lib/reports/drafts'
import { newPath, readStrokes, strokesFile } from '@/lib/reports/files'
import { chartFile, fieldsOf, sceneOf } from '@/lib/reports/scene'
import { changedNow, reports, reportStore } from '@/lib/reports/store'
import { cleanText } from '@/lib/reports/wording'

import { capture } from './capture'
import type { Drawing } from './editor'
import { inkTracer } from './lines'

const THUMB_WIDTH = 200

export type SaveOutcome = { report: Report } | { failure: 'notDrawn' | 'notStored' }

async function store(opened: Draft, drawing: Drawing, render: Uint8Array): Promise<Report> {
  const draft = caughtUp({ ...opened, ...cleanText(drawing), updatedAt: toIso(Date.now()) })
  const current = reports.getState()[draft.id]
  // The report changed under the editor, so both versions are kept.
  const isCopy = current?.deleted === false && current.updatedAt !== draft.basedOn
  const previous = isCopy ? undefined : current
  const replaced = previous?.deleted ? undefined : previous
  const id = isCopy ? randomUUID() : draft.id
  const path = (name: string): string => newPath('reports', `${id}-${name}`)
  const scene = sceneOf(draft)
  const report: Report = {
    ...fieldsOf(scene),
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
    if (part === 'strokes') return strokesFile(drawing.strokes)
    if (part === 'render') return render
    // From the render, which has just been written: iOS crops a capture that is asked to be smaller.
    if (part === 'thumb') return shrinkPicture({ ...scene.base, localUri: report.renderUri }, THUMB_WIDTH)
    return chartFile(scene, part)
  })
  return isStored ? report : store(opened, drawing, render)
}

/** The report, if it is this very drawing already. A new revision would undo whatever another device did meanwhile. */
async function savedAlready(draft: Draft, drawing: Drawing): Promise<Report | undefined> {
  const { title, note } = caughtUp({ ...draft, ...cleanText(drawing), updatedAt: toIso(Date.now()) })
  const report = reports.getState()[draft.id]
  if (report?.deleted !== false || report.title !== title || report.note !== note) return undefined
  const strokes = await readStrokes(report.strokesUri).catch(() => null)
  return JSON.stringify(strokes) === JSON.stringify(drawing.strokes) ? report : undefined
}

export async function saveDrawing(draft: Draft, drawing: Drawing): Promise<SaveOutcome> {
  const same = await savedAlready(draft, drawing)
  if (same) return { report: same }
  const scene = sceneOf(draft)
  const render = await capture({ scene, lines: inkTracer(scene.base)(drawing.strokes) }).catch(() => null)
  if (!render) return { failure: 'notDrawn' }
  return store(draft, drawing, render).then(
    (report) => ({ report }),
    () => ({ failure: 'notStored' }),
  )
}
