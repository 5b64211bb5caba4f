import type { exporting as english } from '../en/exporting'

export const exporting: typeof english = {
  title: '書き出し',
  charts: '天気図',
  format: '形式',
  formats: { pdf: '1つのPDF', png: '1枚ずつPNG' },
  latest: '最新の図',
  chooseAll: 'すべて選択',
  chooseNone: '選択を解除',
  run: '書き出す（{{number}}枚）',
  asFormat: '{{format}}で書き出す',
  empty: '書き出せる天気図がありません',
  emptyHint: '天気図をピン留めするか、天気図を開いて「書き出し」を選んでください。',
  fetching: '天気図を取得中：{{done}} / {{total}}',
  making: 'ファイルを作成中：{{done}} / {{total}}',
  missing: '次の天気図を取得できませんでした。まだ何も書き出していません。',
  locked: 'Proが必要です。',
  withoutThem: '残りの{{number}}枚を書き出す',
  unchecked: '保存済みの図です。より新しい図があるかもしれません。',
  outcome: {
    offered: 'ファイルを共有シートに渡しました。',
    saved: '{{number}}件のファイルを保存しました。',
    downloaded: '{{number}}件のファイルをダウンロードに送りました。',
    cancelled: '書き出しを中止しました。',
    failed: 'ファイルを作成または保存できませんでした。端末の空き容量を確かめて、もう一度お試しください。',
  },
}
