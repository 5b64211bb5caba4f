import type { reports as english } from '../en/reports'

export const reports: typeof english = {
  empty: 'レポートはまだありません。天気図に書き込むと作成できます。',
  report: 'レポート',
  gone: 'このレポートはこの端末にありません。',
  noPicture: '画像がこの端末にありません。',
  noPictureHint:
    'バックアップには画像が含まれないことがあります。同期していた場合は、「設定」で復元コードを入力してください。',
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
  deleteEdit: '未保存の編集も一緒に削除されます。',
  deleteReach: {
    syncing: '同期により、ほかの端末からも削除されます。同期が一時停止中の場合は、再開したときに削除されます。',
    syncOff: '同期を再びオンにすると、ほかの端末からも削除されます。',
    sameCode: '同じ復元コードで再び同期すると、ほかの端末からも削除されます。',
  },
  level: '{{code}} · {{level}}hPa',
  editWaiting: '未保存の編集あり',
  version: { newer: '新しい版（変更 {{time}}）', older: '古い版（変更 {{time}}）' },
  noRoom: '新しい書き込みを保存するには、レポートをあと{{number}}件削除してください。',
  deleted: 'レポートを削除しました。',
  conflictSuffix: '（競合コピー）',
  syncState: { local: 'この端末に保存', pending: '同期待ち', synced: '同期済み', conflict: '競合コピー' },
}
