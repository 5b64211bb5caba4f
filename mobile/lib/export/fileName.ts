// The names of exported files: code, issue time, and for a report its title, in characters that every system takes.
import { toDigits } from '@chart-viewer/core'

import type { ExportPage } from './page'

/** At four bytes each, this leaves the whole name well inside 255. */
const TITLE_CHARACTERS = 40

const safeWords = (text: string): string =>
  [...text.normalize('NFKC').replace(/[^\p{L}\p{N}]+/gu, '-')].slice(0, TITLE_CHARACTERS).join('').replace(/^-|-$/g, '')

/** Without its extension: `ASAS_20260121T0000Z`, then any `detail`. */
export function fileStem({ chartDefId, issue, demo }: ExportPage['picture'], detail = ''): string {
  const digits = toDigits(issue.issueTimeUtc)
  const time = `${digits.slice(0, 8)}T${digits.slice(8, 12)}Z`
  return [demo && 'DEMO', chartDefId.toUpperCase(), time, safeWords(detail)].filter(Boolean).join('_')
}
