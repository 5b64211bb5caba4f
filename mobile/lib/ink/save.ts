// Turns a drawing into a report: new files first, then the record, so that a failure changes nothing.
import { toIso } from '@chart-viewer/core'
import { randomUUID } from 'expo-crypto'

import { words } from '@/lib/i18n/language'
import { capture } from './capture'
import type { Captured } from './captureJob'
import { files } from '@/lib/platform/files'
import { copyCharts, newPath, pathsOf, removeFiles, writeStrokes } from '@/lib/reports/files'
import { conflictTitle, type Report } from '@/lib/reports/record'
import { fieldsOf, sceneOf } from '@/lib/reports/scene'
import { changedNow, reports, swapReport } from '@/lib/reports/store'
import { cleanText } from '@/lib/reports/text'

import type { Draft } from '@/lib/reports/drafts'
import type { Drawing } from './editor'
import { inkTracer } from './tracer'

const THUMB_WIDTH = 200

export type SaveOutcome = { report: Report } | { failure: 'notDrawn' | 'notStored' }

async function store(draft: Draft, drawing: Drawing, { picture, thumb }: Required<Captured>): Promise<Report> {
  const current = reports.getState()[draft.id]
  // The report changed under the editor, so both versions are kept.
  const isCopy = current?.deleted === false && current.updatedAt !== draft.basedOn
  const previous = isCopy ? undefined : current
  const replaced = previous?.deleted ? undefined : previous
  const id = isCopy ? randomUUID() : draft.id
  const path = (name: string): string => newPath('reports', `${id}-${name}`)
  const scene = sceneOf(draft)
  const { title, note } = cleanText(drawing)
  const report: Report = {
    ...fieldsOf(scene),
    ...changedNow(previous),
    ...(isCopy && { syncState: 'conflict' }),
    id,
    title: isCopy ? conflictTitle(title, words().t('reports.conflictSuffix')) : title,
    note,
    createdAt: draft.basedOn ? draft.createdAt : toIso(Date.now()),
    strokesUri: path('strokes.json'),
    renderUri: path('render.png'),
    thumbUri: path('thumb.png'),
    baseUri: replaced?.baseUri ?? path('base.png'),
    layerUri: replaced ? replaced.layerUri : scene.layer && path('layer.png'),
    deleted: false,
  }
  let isStored = false
  try {
    await writeStrokes(report.strokesUri, drawing.strokes)
    await files.write(report.renderUri, picture)
    await files.write(report.thumbUri, thumb)
    if (!replaced) await copyCharts(scene, report)
    isStored = await swapReport(previous, report)
  } finally {
    const [before, after] = [pathsOf(replaced ?? {}), pathsOf(report)]
    const [dropped, kept] = isStored ? [before, after] : [after, before]
    await removeFiles(dropped.filter((path) => !kept.includes(path)))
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
