// Gives a report a new title.
import { useState, type ReactNode } from 'react'

import { useWords } from '@/lib/i18n/language'
import { renameReport } from '@/lib/reports/actions'
import type { Report } from '@chart-viewer/core/reportRecord'
import { cleanText, type ReportText } from '@/lib/reports/wording'

import { TextDialog } from '@/components/ink/TextDialog'

export function RenameDialog({ report, onClose }: { report: Report; onClose: () => void }): ReactNode {
  const { t } = useWords()
  const [typed, setTyped] = useState<Partial<ReportText>>({})
  const text = { title: report.title, note: report.note, ...typed }

  async function save(): Promise<string | undefined> {
    try {
      await renameReport(report.id, cleanText(text).title)
    } catch {
      return t('common.storage.writeFailed')
    }
    onClose()
  }

  return <TextDialog heading={t('reports.rename')} text={text} onChange={setTyped} onSave={save} onClose={onClose} />
}
