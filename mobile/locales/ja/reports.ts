import type { reports as english } from '../en/reports'

export const reports: typeof english = {
  empty: 'レポートはまだありません — 天気図に書き込むと作成できます。',
}
