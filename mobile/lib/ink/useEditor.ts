// Opens a draft for as long as a screen shows it.
import { useEffect, useState } from 'react'

import { holdForEditing } from '@/lib/reports/editing'

import type { Draft } from './drafts'
import { openEditor, type Editor } from './editor'
import { withdrawOffer } from './recovery'

export function useEditor(draft: Draft): Editor | 'loading' | 'unreadable' {
  const [editor, setEditor] = useState<Editor | 'loading' | 'unreadable'>('loading')
  useEffect(() => {
    const release = holdForEditing(draft.id)
    openEditor(draft)
      .then(setEditor, () => setEditor('unreadable'))
      .finally(withdrawOffer)
    return release
  }, [draft])
  return editor
}
