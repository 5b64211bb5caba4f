// Asks for the title and note, saves the drawing, and leaves Annotate.
import type { ReactNode } from 'react'
import { useStore } from 'zustand'

import { showToast } from '@/lib/feedback/toast'
import { useWords } from '@/lib/i18n/language'
import type { Editor } from '@/lib/ink/editor'
import { openReport } from '@/lib/reports/actions'
import { goBack } from '@/lib/shell/navigation'

import { TextDialog } from './TextDialog'

interface Props {
  editor: Editor
  /** Whether the plan has room for the report. If not, it has taken the user to the Paywall. */
  checkAccess: () => boolean
  onClose: () => void
}

export function SaveDialog({ editor, checkAccess, onClose }: Props): ReactNode {
  const { t } = useWords()
  const drawing = useStore(editor)

  async function save(): Promise<string | undefined> {
    if (!checkAccess()) return
    const outcome = await editor.save()
    if ('failure' in outcome) return t(`ink.${outcome.failure}`)
    const { id, title } = outcome.report
    onClose()
    goBack()
    showToast(id === editor.draft.id ? t('ink.saved') : t('ink.savedAsCopy', { title }), {
      label: t('ink.view'),
      run: () => openReport(id),
    })
  }

  return (
    <TextDialog
      withNote
      heading={t('ink.saveReport')}
      text={drawing}
      onChange={editor.write}
      onSave={save}
      onClose={onClose}
    />
  )
}
