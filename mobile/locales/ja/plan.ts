import type { plan as english } from '../en/plan'

export const plan: typeof english = {
  pro: 'Pro',
  unlockPro: 'Proにアップグレード',
  youHavePro: 'Proをご利用中です',
  restore: '購入を復元',
  reloadProducts: 'ストアに接続できません。再試行',
  noCharge: 'このバージョンはストア未接続のため、料金はかかりません。',
  products: {
    pro_lifetime: '買い切りで購入',
    pro_monthly: '月額プラン',
  },
  swapHeading: '無料のままピン留めを入れ替える',
  swapOut: '{{chart}}と入れ替える',
  free: '無料',
  terms: '利用規約',
  productTerms: {
    pro_lifetime: 'お支払いは1回、無期限です。',
    pro_monthly: 'ストアで解約するまで、毎月自動で更新されます。',
  },
  owned: {
    monthly:
      '月額プランをご利用中です。買い切りで購入すると、期限なく使えます。月額プランは自動では終了しないため、ストアで解約してください。',
    lifetime: '買い切りで購入済みです。追加の購入は必要ありません。',
  },
  toManyReports: 'レポートを{{number}}件削除して空きを作る',
  toReports: 'レポートを削除して空きを作る',
  features: {
    charts: { name: '天気図', free: '{{freeCharts}}種類', pro: '{{allCharts}}種類' },
    pins: { name: 'ピン留め', free: '{{pins}}種類', pro: '無制限' },
    reports: { name: 'レポート', free: '{{reports}}件', pro: '無制限' },
    tools: { name: '重ね合わせ・比較', free: '各1回', pro: '無制限' },
    sync: { name: 'クラウド同期', free: 'なし', pro: 'あり' },
    split: { name: 'タブレットの2画面表示', free: 'なし', pro: 'あり' },
  },
  proFamilies: 'Proでは、高層、波浪、数値予報、週間・長期、航空の天気図が加わります。',
  refusal: {
    paidChart: '{{chart}}はPro限定の天気図です。',
    pinLimit: '無料プランのピン留めは{{pins}}種類までのため、{{chart}}を追加できません。',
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
    free: '天気図{{freeCharts}}種類、ピン留め{{pins}}種類、レポート{{reports}}件まで',
    lapsed: '{{time}}に終了。ピン留めとレポートは残っています。',
    monthly: '{{time}}まで',
    lifetime: '期限はありません。',
  },
}
