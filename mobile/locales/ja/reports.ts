import type { reports as english } from '../en/reports'

export const reports: typeof english = {
  empty: 'レポートはまだありません — 天気図に書き込むと作成できます。',
  report: 'レポート',
  gone: 'このレポートはこの端末にありません。',
  title: 'タイトル',
  note: 'メモ（任意）',
  titleMissing: 'タイトルを入力してください。',
  tooLong: '{{limit}}文字以内で入力してください（現在{{length}}文字）。',
  created: '作成 {{time}}',
  layer: '重ねた図：{{chart}}',
  edit: '編集',
  rename: '名前を変更',
  delete: '削除',
  deleteTitle: 'レポートを削除しますか？',
  deleteMessage: '「{{title}}」を削除します。元には戻せません。',
  deleted: 'レポートを削除しました。',
  conflictSuffix: '（競合コピー）',
  syncState: { local: 'この端末に保存', pending: '同期待ち', synced: '同期済み', conflict: '競合コピー' },
}
