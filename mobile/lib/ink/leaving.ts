// Leaving Annotate: it asks before unsaved work is lost.
import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect } from 'react'
import { useStore } from 'zustand'

import { confirm } from '@/lib/feedback/confirm'
import { words } from '@/lib/i18n/language'

import type { Editor } from './editor'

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
      if (!editor.getState().isUnsaved) void editor.close()
    },
    [editor],
  )
}
