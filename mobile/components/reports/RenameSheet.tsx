// Gives a report a new title.
import { useState, type ReactNode } from 'react'

import { useWords } from '@/lib/i18n/language'
import { renameReport } from '@/lib/reports/actions'
import type { Report } from '@/lib/reports/record'
import { cleanText, type ReportText } from '@/lib/reports/text'

import { TextSheet } from './TextSheet'

interface Props {
  report: Report
  isOpen: boolean
  onClose: () => void
}

// It stays mounted while closed, so that a stray tap outside the sheet loses no typing.
export function RenameSheet({ report, isOpen, onClose }: Props): ReactNode {
  const { t } = useWords()
  const [typed, setTyped] = useState<Partial<ReportText>>({})
  const text = { title: report.title, note: report.note, ...typed }

  async function save(): Promise<string | undefined> {
    try {
      await renameReport(report.id, cleanText(text).title)
    } catch {
      return t('common.storage.writeFailed')
    }
    setTyped({})
    onClose()
  }

  return (
    isOpen && (
      <TextSheet heading={t('reports.rename')} text={text} onChange={setTyped} onSave={save} onClose={onClose} />
    )
  )
}
