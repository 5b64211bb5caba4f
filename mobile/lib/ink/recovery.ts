// What a closed app left behind: a drawing that was not saved is offered, and the rest is cleared.
import { DAY, toMillis } from '@chart-viewer/core'

import { dismissToast, showToast, toastStore } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { drafts, removeDraft, unsavedDrafts, withDraftsLocked } from '@/lib/reports/drafts'
import { sweep } from '@/lib/reports/files'
import { isBeingEdited, reports } from '@/lib/reports/store'
import { noteFailedWrite } from '@/lib/storage/disk'

import { resumeDraft } from './start'

export function offerDraft(id: string): void {
  const { t } = words()
  showToast(t('ink.waiting'), { label: t('ink.resume'), run: () => resumeDraft(id) })
}

/** An offer from before a drawing opened would cover its pens, and "Report saved." would seem to be said of it. */
export function withdrawOffer(): void {
  if (toastStore.getState()?.action) dismissToast()
}

/** Looks again under the lock, since another tab may just have drawn on it. */
const discardIfBlank = (id: string): Promise<void> =>
  withDraftsLocked(async () => void (drafts.getState()[id]?.isUnsaved || (await removeDraft(id))))

/** For the launch. */
export function recoverDrafts(): void {
  // A sweep that fails loses nothing, and the next launch tries again.
  void Promise.allSettled([sweep('reports', 'report', reports), sweep('drafts', 'draft', drafts)])
  for (const { id, isUnsaved, updatedAt } of Object.values(drafts.getState())) {
    // A recent one may be open in another browser tab, and a reload puts one of any age back on screen.
    const isInUse = Date.now() - toMillis(updatedAt) <= DAY || isBeingEdited(id)
    if (!isUnsaved && !isInUse) discardIfBlank(id).catch(noteFailedWrite)
  }
  const [latest] = unsavedDrafts()
  if (latest && !isBeingEdited(latest.id)) offerDraft(latest.id)
}
