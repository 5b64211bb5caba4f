// Turns a drawing into a report: new files first, then the record, so that a failure changes nothing.
import { toIso } from '@chart-viewer/core'
import { randomUUID } from 'expo-crypto'

import { words } from '@/lib/i18n/language'
import { capture } from '@/lib/platform/capture'
import type { Captured } from '@/lib/platform/captureJob'
import { files } from '@/lib/platform/files'
import { copyFile, pathsOf, removeFiles, reportPath, writeStrokes } from '@/lib/reports/files'
import { fieldsOf, sceneOf } from '@/lib/reports/scene'
import { changedNow, reports, type Report } from '@/lib/reports/store'
import { cleanText } from '@/lib/reports/text'
import { conflictTitle } from '@/lib/sync/engine/receive'

import type { Draft } from './drafts'
import type { Drawing } from './editor'
import { inkTracer } from './geometry'

const THUMB_WIDTH = 200

export type SaveOutcome = { report: Report } | { failure: 'notDrawn' | 'notStored' }

async function store(draft: Draft, drawing: Drawing, { picture, thumb }: Required<Captured>): Promise<Report> {
  const current = reports.getState()[draft.id]
  const living = current?.deleted === false ? current : undefined
  // The report changed under the editor, so both versions are kept.
  const isCopy = living !== undefined && living.updatedAt !== draft.basedOn
  const replaced = isCopy ? undefined : living
  const previous = isCopy ? undefined : current
  const id = isCopy ? randomUUID() : draft.id
  const stem = reportPath(`${id}-${randomUUID().slice(0, 8)}`)
  const { title, note } = cleanText(drawing)
  const report: Report = {
    ...fieldsOf(sceneOf(draft)),
    ...changedNow(previous),
    ...(isCopy && { syncState: 'conflict' }),
    id,
    title: isCopy ? conflictTitle(title, words().t('reports.conflictSuffix')) : title,
    note,
    createdAt: draft.basedOn ? draft.createdAt : toIso(Date.now()),
    strokesUri: `${stem}-strokes.json`,
    renderUri: `${stem}-render.png`,
    thumbUri: `${stem}-thumb.png`,
    baseUri: replaced?.baseUri ?? `${stem}-base.png`,
    layerUri: replaced ? replaced.layerUri : draft.layerUri && `${stem}-layer.png`,
    deleted: false,
  }
  let isStored = false
  try {
    await writeStrokes(report.strokesUri, drawing.strokes)
    await files.write(report.renderUri, picture)
    await files.write(report.thumbUri, thumb)
    if (!replaced) await copyFile(draft.baseUri, report.baseUri)
    if (!replaced && draft.layerUri && report.layerUri) await copyFile(draft.layerUri, report.layerUri)
    isStored = await reports.update(id, (latest) => (latest === previous ? report : undefined))
  } finally {
    const superseded = replaced ? [replaced.strokesUri, replaced.renderUri, replaced.thumbUri] : []
    await removeFiles(isStored ? superseded : pathsOf(report).filter((path) => path.startsWith(stem)))
  }
  return isStored ? report : store(draft, drawing, { picture, thumb })
}

export async function saveDrawing(draft: Draft, drawing: Drawing): Promise<SaveOutcome> {
  const scene = sceneOf(draft)
  const lines = inkTracer(scene.base)(drawing.strokes)
  const { picture, thumb } = await capture({ scene, lines, thumbWidth: THUMB_WIDTH }).catch(
    (): Partial<Captured> => ({}),
  )
  if (!picture || !thumb) return { failure: 'notDrawn' }
  return store(draft, drawing, { picture, thumb }).then(
    (report) => ({ report }),
    () => ({ failure: 'notStored' }),
  )
}
