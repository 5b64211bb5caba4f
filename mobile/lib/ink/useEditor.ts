// Keeps a draft open for as long as a screen shows it.
import { useEffect, useState } from 'react'

import { isMissingFile } from '@/lib/platform/missingFile'
import { drafts, type Draft } from '@/lib/reports/drafts'
import { holdForEditing } from '@/lib/reports/store'

import { openEditor, type Editor } from './editor'
import { pen } from './pen'
import { withdrawOffer } from './recovery'

const RETRY_EVERY = 2000

/** `lost` means that a file of the draft is gone. `unreadable` may pass, and is tried again. */
type Unopened = 'loading' | 'lost' | 'unreadable'

export function useEditor(draft: Draft): Editor | Unopened {
  const [editor, setEditor] = useState<Editor | Unopened>('loading')
  useEffect(() => {
    const release = holdForEditing(draft.id)
    pen.setState({ tool: 'pen' })
    openEditor(draft)
      .then(setEditor, (error: unknown) => setEditor(isMissingFile(error) ? 'lost' : 'unreadable'))
      .finally(withdrawOffer)
    return release
  }, [draft])
  useEffect(() => {
    if (editor !== 'unreadable') return
    const timer = setInterval(() => openEditor(draft).then(setEditor, () => undefined), RETRY_EVERY)
    return () => clearInterval(timer)
  }, [editor, draft])
  useEffect(() => {
    if (typeof editor !== 'object') return
    const timer = setInterval(editor.refresh, RETRY_EVERY)
    const unsubscribe = drafts.subscribe(editor.refresh)
    return () => {
      clearInterval(timer)
      unsubscribe()
    }
  }, [editor])
  return editor
}
