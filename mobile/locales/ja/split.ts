import type { split as english } from '../en/split'

export const split: typeof english = {
  title: '2画面表示',
  choose: '図を選ぶ',
  change: '{{name}}：別の図を選ぶ',
  found: '検索結果',
  tooNarrow: '2画面表示にはタブレットの広さが必要です。端末を回転するか、ウインドウを広げてください。',
  noMaps: '2画面表示で開けるのは図だけで、地図ページは開けません。',
}
