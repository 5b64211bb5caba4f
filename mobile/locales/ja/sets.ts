import type { sets as english } from '../en/sets'

export const sets: typeof english = {
  showToday: '今日の天気図を見る',
  emptyWithPro: 'ピン留めした天気図はまだありません。天気図一覧から、いくつでもピン留めできます。',
  tiles: 'タイル{{total}}枚',
  addedToSets: '{{chart}}を{{total}}個のセットにピン留めしました',
  alreadyThere: 'すでに「{{set}}」にあります',
  deleteQuestion: '「{{set}}」と、そのピン留め{{total}}件を削除しますか？',
  delete: '削除',
  share: {
    all: 'すべてのセットを共有',
    allHint: 'バックアップや機種変更に使える1つのリンク',
    code: 'リンクのQRコード',
    about: 'リンクには、名前・順番・気圧面・場所・タイルの表示範囲が入っています。サーバーには保存されません。',
    tooLongForCode: '内容が多く、QRコードにできません。リンクを送ってください。',
    copy: 'リンクをコピー',
    copied: 'コピーしました',
    notCopied: 'コピーできません。リンクを選択してください',
    send: '共有',
    notShared: '共有できません。もう一度',
  },
  link: {
    title: '共有された天気図',
    paste: 'セットのリンクを貼り付け',
    leave: '追加せずにホームへ',
    unknown: 'このバージョンにない図（{{total}}種類）は追加しません：{{charts}}',
    fault: {
      notALink: 'セットのリンクではありません。',
      cut: 'リンクが途中で切れています。最後までコピーするか、送り直してもらってください。',
      damaged: 'リンクの一部が書き換わっています。送り直してもらってください。',
      oversized: 'リンクが大きすぎるため、読み込めません。',
      laterVersion: '新しいバージョンで作られたリンクです。アプリを更新してください。',
    },
  },
  voyage: {
    days: '航海の日数',
    ends: '最も先の図は{{chart}}で、現在は{{time}}までです。',
    short: '航海の終わりまでは届きません。これより先の地上天気図はありません。',
    waves: '波浪図は、初期時刻の24時間後までです。',
  },
  flight: {
    from: '出発空港',
    to: '到着空港',
    noForecast: '{{airport}}の飛行場時系列予報は収録していません。',
    noSection: 'この区間の断面図は収録していません。',
  },
}
