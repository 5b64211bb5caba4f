// A report's title and note: how they are tidied, and why one is refused.
import { characterCount, NOTE_LIMIT, noteSchema, TITLE_LIMIT, titleSchema } from '@chart-viewer/core'

import type { Words } from '@/lib/i18n/language'

export interface ReportText {
  title: string
  note: string
}

export const cleanText = ({ title, note }: ReportText): ReportText => ({ title: title.trim(), note: note.trim() })

export function textErrors(text: ReportText, { t }: Words): Partial<ReportText> {
  const { title, note } = cleanText(text)
  const tooLong = (value: string, limit: number): string =>
    t('reports.tooLong', { limit, length: characterCount(value) })
  return {
    ...(!titleSchema.safeParse(title).success && {
      title: title ? tooLong(title, TITLE_LIMIT) : t('reports.titleMissing'),
    }),
    ...(!noteSchema.safeParse(note).success && { note: tooLong(note, NOTE_LIMIT) }),
  }
}
