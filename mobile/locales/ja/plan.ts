import type { plan as english } from '../en/plan'

export const plan: typeof english = {
  pro: 'Pro',
  unlockPro: 'Proにアップグレード',
  youHavePro: 'Proをご利用中です',
  restore: '購入を復元',
  reloadProducts: 'ストアに接続できません。再試行',
  noCharge: 'このバージョンはストアに接続していないため、料金はかかりません。',
  products: {
    pro_lifetime: '買い切りで解除',
    pro_monthly: '月額プラン',
  },
  swapHeading: 'またはピンを入れ替える',
  swapOut: '{{chart}}と入れ替える',
  features: {
    charts: '高層・波浪・数値予報・週間長期・航空の専門天気図{{paidCharts}}種',
    pins: 'ピン留めが無制限',
    tools: '重ね合わせと比較が無制限',
    reports: 'レポートが無制限',
    sync: 'レポートのクラウド同期',
    split: 'タブレットでの2画面表示',
  },
  refusal: {
    paidChart: '{{chart}}はPro限定の天気図です。',
    pinLimit: '無料プランのピン留めは{{pins}}枚までのため、{{chart}}を追加できません。',
    reportLimit: '無料プランのレポートは{{reports}}件までです。書き込みは残っています。',
    trialUsed: '{{feature}}の無料お試しは使用済みです。',
    paidFeature: '{{feature}}はProの機能です。',
  },
  action: {
    open: '表示',
    export: '書き出し',
    pin: 'ピン留め',
    compare: '比較',
    overlay: '重ね合わせ',
    split: '2画面表示',
    saveReport: '保存',
    sync: 'クラウド同期',
  },
  outcome: {
    unlocked: 'Proが有効になりました。',
    cancelled: '購入をキャンセルしました。変更はありません。',
    failed: 'ストアでの処理に失敗しました。変更はありません。',
    nothingToRestore: '復元できる有効な購入はありません。',
  },
  status: {
    free: '無料プラン',
    lapsed: '無料プラン（Proは期限切れ）',
    monthly: 'Pro（月額）',
    lifetime: 'Pro（買い切り）',
  },
  statusDetail: {
    free: '天気図{{freeCharts}}種、ピン{{pins}}枚、レポート{{reports}}件まで',
    lapsed: '{{time}}に終了。ピンとレポートは残っています。',
    monthly: '{{time}}まで',
    lifetime: '期限はありません。',
  },
}
