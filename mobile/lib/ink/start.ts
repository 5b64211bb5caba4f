// The ways into Annotate: a scene on screen, a saved report, or a drawing that was left unsaved.
import type { Report } from '@chart-viewer/core/reportRecord'
import { randomUUID } from 'expo-crypto'
import { router } from 'expo-router'

import { logFault } from '@/lib/feedback/log'
import { showToast } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { basisIn, createDraft, draftOn, drafts } from '@/lib/reports/drafts'
import { readStrokes } from '@/lib/reports/files'
import { sceneOf } from '@/lib/reports/scene'
import { offeredTitle } from '@/lib/reports/wording'
import type { Scene } from '@/lib/viewer/scene'

export const resumeDraft = (id: string): void => router.navigate({ pathname: '/annotate', params: { draft: id } })

let isOpening = false

function open(id: string, create: () => Promise<void>): void {
  if (drafts.getState()[id]?.isUnsaved) return resumeDraft(id)
  if (isOpening) return
  isOpening = true
  create()
    .then(
      () => resumeDraft(id),
      (error: unknown) => {
        logFault('annotate', error)
        showToast(words().t('ink.notOpened'))
      },
    )
    .finally(() => (isOpening = false))
}

export function startAnnotation(scene: Scene): void {
  const id = draftOn(scene)?.id ?? randomUUID()
  open(id, () => createDraft({ id, title: offeredTitle(scene, words()), note: '', basedOn: null }, scene, []))
}

export function editReport(report: Report): void {
  const { id, title, note, createdAt } = report
  open(id, async () =>
    createDraft(
      { id, title, note, createdAt, ...basisIn(report) },
      sceneOf(report),
      await readStrokes(report.strokesUri),
    ),
  )
}
