// Drawings in progress. Each has its own copy of its chart, so that it outlives a kill and the cache.
import { isoTime, reportContentSchema, toIso, type Stroke } from '@chart-viewer/core'
import { pathsOf, replaceReport, type Report } from '@chart-viewer/core/reportRecord'
import type { ReportPart } from '@chart-viewer/core/sync'
import * as z from 'zod/mini'

import { files } from '@/lib/platform/files'
import { exclusively } from '@/lib/storage/exclusively'
import { storedCollection } from '@/lib/storage/storedCollection'
import type { Scene } from '@/lib/viewer/scene'

import { newPath, removeFiles, storeOver, strokesFile } from './files'
import { fieldsOf, sceneOf } from './scene'
import { reports } from './store'

/** Its id is its report's. The words may be past their limits until Save. */
const draftSchema = z.extend(reportContentSchema, {
  title: z.string(),
  note: z.string(),
  strokesUri: z.string(),
  baseUri: z.string(),
  layerUri: z.nullable(z.string()),
  /** The `updatedAt` of the report that it edits, or null for a new drawing. */
  basedOn: z.nullable(isoTime),
  /** That report as it then was, which tells a rename from a rival edit. */
  origin: z.optional(z.object({ title: z.string(), note: z.string(), strokesUri: z.string() })),
  isUnsaved: z.boolean(),
  /** False while only the words have been changed. Earlier releases did not say. */
  hasNewInk: z.optional(z.boolean()),
})
export type Draft = z.output<typeof draftSchema>

export const drafts = storedCollection('draft', { version: 1, schema: draftSchema })

export const unsavedDrafts = (all = drafts.getState()): Draft[] =>
  Object.values(all)
    .filter(({ isUnsaved }) => isUnsaved)
    .sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1))

const lookOf = (scene: Scene): string => {
  const pictures = [scene.base, scene.layer].map(
    (one) => one && [one.chartDefId, one.issue.issueTimeUtc, one.issue.revision, one.width],
  )
  return JSON.stringify([pictures, Math.round(scene.opacity), scene.swapped, scene.demo])
}

/** A new drawing that was left unsaved on this very scene. */
export const draftOn = (scene: Scene): Draft | undefined =>
  unsavedDrafts().find((draft) => draft.basedOn === null && lookOf(sceneOf(draft)) === lookOf(scene))

export const basisIn = ({ title, note, strokesUri, updatedAt }: Report): Pick<Draft, 'basedOn' | 'origin'> => ({
  basedOn: updatedAt,
  origin: { title, note, strokesUri },
})

/** Takes in what has happened to the report's words meanwhile. New ink, or two new notes, are left for Save to keep both. */
export function caughtUp(draft: Draft, all = reports.getState()): Draft {
  const { origin } = draft
  const report = all[draft.id]
  if (!origin || report?.deleted !== false || report.strokesUri !== origin.strokesUri) return draft
  if (new Set([origin.note, draft.note, report.note]).size === 3) return draft
  const isRenamed =
    report.title !== origin.title && (draft.title === origin.title || report.updatedAt > draft.updatedAt)
  const note = draft.note === origin.note ? report.note : draft.note
  return { ...draft, ...basisIn(report), title: isRenamed ? report.title : draft.title, note }
}

/** All changes to drafts and their files are made under this lock, since tabs share them. */
export const withDraftsLocked = <T>(work: () => Promise<T>): Promise<T> => exclusively('drafts', work)

/** Call it under the lock. */
export async function removeDraft(id: string): Promise<void> {
  const draft = drafts.getState()[id]
  if (!draft) return
  await drafts.remove(id)
  await removeFiles(pathsOf(draft))
}

export const discardDraft = (id: string): Promise<void> => withDraftsLocked(() => removeDraft(id))

export interface ChartBytes {
  base: Uint8Array
  layer: Uint8Array | null
}

export const readCharts = async ({ base, layer }: Scene): Promise<ChartBytes> => ({
  base: await files.read(base.localUri),
  layer: layer && (await files.read(layer.localUri)),
})

type Unwritten = Omit<Draft, 'strokesUri' | 'baseUri' | 'layerUri'>

/**
 * Replaces the record `old`, and gives the new one. `strokes` go to a new file, unless they are null for unchanged;
 * `charts` are written only where there is no old record. Call it under the lock.
 */
export async function writeDraft(
  old: Draft | undefined,
  fields: Unwritten,
  strokes: Stroke[] | null,
  charts: ChartBytes,
): Promise<Draft> {
  const path = (name: string): string => newPath('drafts', `${fields.id}-${name}`)
  const next: Draft = {
    ...fields,
    strokesUri: old && !strokes ? old.strokesUri : path('strokes.json'),
    baseUri: old?.baseUri ?? path('base.png'),
    layerUri: old ? old.layerUri : charts.layer && path('layer.png'),
  }
  const bytesOf = async (part: ReportPart): Promise<Uint8Array> =>
    part === 'strokes' ? strokesFile(strokes ?? []) : (part === 'layer' && charts.layer) || charts.base
  if (!(await replaceReport(storeOver(drafts), old, next, bytesOf))) throw new Error('Another tab changed the draft')
  return next
}

type Beginning = Pick<Draft, 'id' | 'title' | 'note' | 'basedOn' | 'origin'> & { createdAt?: string }

/** Leaves alone a draft of that id that has unsaved work, which another tab may just have added. */
export const createDraft = (beginning: Beginning, scene: Scene, strokes: Stroke[]): Promise<void> =>
  withDraftsLocked(async () => {
    if (drafts.getState()[beginning.id]?.isUnsaved) return
    const now = toIso(Date.now())
    const fields = {
      createdAt: now,
      ...beginning,
      ...fieldsOf(scene),
      updatedAt: now,
      isUnsaved: false,
      hasNewInk: false,
    }
    const charts = await readCharts(scene)
    await removeDraft(beginning.id)
    await writeDraft(undefined, fields, strokes, charts)
  })
