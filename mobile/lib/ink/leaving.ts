// Leaving Annotate: it asks before unsaved work is lost.
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { confirm } from '@/lib/feedback/confirm'
import { words } from '@/lib/i18n/language'

import type { Editor } from './editor'
import { offerDraft } from './recovery'

export function confirmDiscard(): Promise<boolean> {
  const { t } = words()
  return confirm({
    title: t('ink.discardTitle'),
    message: t('ink.discardMessage'),
    confirmLabel: t('ink.discard'),
    cancelLabel: t('ink.keepDrawing'),
  })
}

export function useLeaveGuard(editor: Editor): void {
  const navigation = useNavigation()
  const isUnsaved = useStore(editor, (state) => state.isUnsaved)
  usePreventRemove(isUnsaved, async ({ data }) => {
    if (editor.getState().isUnsaved && !(await confirmDiscard())) return
    void editor.close()
    navigation.dispatch(data.action)
  })
  useEffect(
    () => () => {
      // A browser's own Back button leaves without asking.
      if (editor.getState().isUnsaved) offerDraft(editor.draft.id)
      else void editor.close()
    },
    [editor],
  )
}
