// Drawings in progress. Each has its own copy of its chart, so that it outlives a kill and the cache.
import { isoTime, reportContentSchema, toIso, type Stroke } from '@chart-viewer/core'
import { pathsOf, replaceReport, type Report } from '@chart-viewer/core/reportRecord'
import * as z from 'zod/mini'

import { storedCollection } from '@/lib/storage/storedCollection'
import type { Scene } from '@/lib/viewer/scene'

import { newPath, removeFiles, storeOver, strokesFile } from './files'
import { chartFile, fieldsOf, sceneOf } from './scene'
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
})
export type Draft = z.output<typeof draftSchema>

export const drafts = storedCollection('draft', { version: 1, schema: draftSchema })

export const unsavedDrafts = (all = drafts.getState()): Draft[] =>
  Object.values(all)
    .filter(({ isUnsaved }) => isUnsaved)
    .sort((a, b) => b.updatedAt.localeCompare(a.updatedAt))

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
export function caughtUp(draft: Draft): Draft {
  const { origin } = draft
  const report = reports.getState()[draft.id]
  if (!origin || report?.deleted !== false || report.strokesUri !== origin.strokesUri) return draft
  if (new Set([origin.note, draft.note, report.note]).size === 3) return draft
  const isRenamed =
    report.title !== origin.title && (draft.title === origin.title || report.updatedAt > draft.updatedAt)
  const note = draft.note === origin.note ? report.note : draft.note
  return { ...draft, ...basisIn(report), title: isRenamed ? report.title : draft.title, note }
}

export async function discardDraft(id: string): Promise<void> {
  const draft = drafts.getState()[id]
  if (!draft) return
  await drafts.remove(id)
  await removeFiles(pathsOf(draft))
}

type Beginning = Pick<Draft, 'id' | 'title' | 'note' | 'basedOn' | 'origin'> & { createdAt?: string }

export async function createDraft(beginning: Beginning, scene: Scene, strokes: Stroke[]): Promise<void> {
  const { id } = beginning
  const path = (name: string): string => newPath('drafts', `${id}-${name}`)
  const now = toIso(Date.now())
  const draft: Draft = {
    createdAt: now,
    ...beginning,
    ...fieldsOf(scene),
    updatedAt: now,
    strokesUri: path('strokes.json'),
    baseUri: path('base.png'),
    layerUri: scene.layer && path('layer.png'),
    isUnsaved: false,
  }
  await discardDraft(id)
  await replaceReport(storeOver(drafts), undefined, draft, async (part) =>
    part === 'strokes' ? strokesFile(strokes) : chartFile(scene, part),
  )
}
