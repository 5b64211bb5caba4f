import type { ink as english } from '../en/ink'

export const ink: typeof english = {
  annotate: '書き込み',
  canvas: '{{chart}}への書き込み。1本指で描き、2本指で拡大・移動します。',
  colour: 'ペンの色',
  colours: { red: '赤', blue: '青', black: '黒', green: '緑' },
  width: 'ペンの太さ',
  points: '{{width}} pt',
  eraser: '消しゴム',
  redo: 'やり直す',
  save: '保存',
  saveReport: 'レポートを保存',
  saving: '保存中…',
  saved: 'レポートを保存しました。',
  savedAsCopy: '書き込み中にレポートが変更されたため、「{{title}}」として保存しました。',
  view: '表示',
  notOpened: '書き込みを開けませんでした。天気図を読み込めないか、端末の空き容量が足りません。',
  notDrawn:
    '天気図をレポートの画像にできませんでした。書き込みは残っています。端末の空き容量を確認して、もう一度お試しください。',
  notStored:
    'レポートを保存できませんでした。書き込みは残っています。端末の空き容量を増やして、もう一度お試しください。',
  full: '書き込みが上限の{{limit}}点に達しました。保存するか、線をいくつか元に戻してください。',
  gone: '書き込みはありません。天気図を開いて「書き込み」を選んでください。',
  unreadable: 'この書き込みを読み込めませんでした。',
  unsaved: '未保存の書き込み',
  waiting: '未保存の書き込みがあります。',
  resume: '再開',
  discardTitle: '書き込みを破棄しますか？',
  discardMessage: '保存していない内容は失われます。',
  discard: '破棄',
  keepDrawing: '書き込みを続ける',
}
