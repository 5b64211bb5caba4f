// Drawings in progress. Each has its own copy of its chart, so that it outlives a kill and the cache.
import { isoTime, reportContentSchema, toIso, type Stroke } from '@chart-viewer/core'
import * as z from 'zod/mini'

import { copyCharts, newPath, pathsOf, removeFiles, writeStrokes } from './files'
import { fieldsOf, sceneOf } from './scene'
import { storedCollection } from '@/lib/storage/storedCollection'
import type { Scene } from '@/lib/viewer/scene'

/** Its id is its report's. The words may be past their limits until Save. */
const draftSchema = z.extend(reportContentSchema, {
  title: z.string(),
  note: z.string(),
  strokesUri: z.string(),
  baseUri: z.string(),
  layerUri: z.nullable(z.string()),
  /** The `updatedAt` of the report that it edits, or null for a new drawing. */
  basedOn: z.nullable(isoTime),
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

export async function discardDraft(id: string): Promise<void> {
  const draft = drafts.getState()[id]
  if (!draft) return
  await drafts.remove(id)
  await removeFiles(pathsOf(draft))
}

type Beginning = Pick<Draft, 'id' | 'title' | 'note' | 'basedOn'> & { createdAt?: string }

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
  try {
    await copyCharts(scene, draft)
    await writeStrokes(draft.strokesUri, strokes)
    await drafts.put(id, draft)
  } catch (error) {
    await removeFiles(pathsOf(draft))
    throw error
  }
}
