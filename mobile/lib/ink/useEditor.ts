// Opens a draft for as long as a screen shows it.
import { useEffect, useState } from 'react'

import { holdForEditing } from '@/lib/reports/editing'

import type { Draft } from '@/lib/reports/drafts'
import { openEditor, type Editor } from './editor'
import { withdrawOffer } from './recovery'

const RETRY_EVERY = 5000

export function useEditor(draft: Draft): Editor | 'loading' | 'unreadable' {
  const [editor, setEditor] = useState<Editor | 'loading' | 'unreadable'>('loading')
  useEffect(() => {
    const release = holdForEditing(draft.id)
    openEditor(draft)
      .then(setEditor, () => setEditor('unreadable'))
      .finally(withdrawOffer)
    return release
  }, [draft])
  useEffect(() => {
    if (typeof editor !== 'object') return
    const timer = setInterval(editor.retry, RETRY_EVERY)
    return () => clearInterval(timer)
  }, [editor])
  return editor
}
