import type { common as english } from '../en/common'

export const common: typeof english = {
  appName: '専門天気図ビューア',
  tagline: '気象庁の専門天気図を、試験勉強にも毎日の解析にも。',
  reports: 'レポート',
  retry: '再試行',
  cancel: 'キャンセル',
  close: '閉じる',
  done: '完了',
  undo: '元に戻す',
  loading: '読み込み中',
  noSuchChart: '「{{id}}」という天気図はありません。',
  noSuchPage: 'このリンク先のページはありません。',
  disclaimer: {
    title: '免責事項',
    accept: '理解しました',
    unofficial: 'このアプリは非公式です。気象庁とは関係がなく、気象庁の承認を受けたものでもありません。',
    check: '安全・航行・業務に関わる判断の前には、必ず公式の情報を確認してください。',
    limits:
      '天気図は遅れたり、欠けたり、古いままだったりすることがあります。図に記された時刻を確かめてください。このアプリが独自に予報や警報を出すことはありません。',
    banner: '非公式アプリです。安全・航行・業務に関わる判断の前には、公式の情報を確認してください。',
  },
  storage: {
    damaged: '保存データの一部を読み込めなかったため、退避しました。残りは読み込み済みです。',
    writeFailed: '変更を保存できませんでした。端末の空き容量を増やしてください。',
    unreadable: '保存データを開けませんでした。データは変更されていません。',
  },
}
