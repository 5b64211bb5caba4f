// Offers a drawing that was left unsaved, and clears drafts that were never drawn on.
import { DAY, toMillis } from '@chart-viewer/core'

import { dismissToast, showToast, toastStore } from '@/lib/feedback/toast'
import { words } from '@/lib/i18n/language'
import { isBeingEdited } from '@/lib/reports/editing'
import { noteFailedWrite } from '@/lib/storage/disk'

import { discardDraft, drafts, unsavedDrafts } from './drafts'
import { resumeDraft } from './start'

export function offerDraft(id: string): void {
  const { t } = words()
  showToast(t('ink.waiting'), { label: t('ink.resume'), run: () => resumeDraft(id) })
}

export function withdrawOffer(): void {
  if (toastStore.getState()?.message === words().t('ink.waiting')) dismissToast()
}

/** For the launch. */
export function recoverDrafts(): void {
  for (const { id, isUnsaved, updatedAt } of Object.values(drafts.getState())) {
    // A recent one may be on screen again, after a reload.
    if (!isUnsaved && Date.now() - toMillis(updatedAt) > DAY) discardDraft(id).catch(noteFailedWrite)
  }
  const [latest] = unsavedDrafts()
  if (latest && !isBeingEdited(latest.id)) offerDraft(latest.id)
}
