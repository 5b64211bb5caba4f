import type { settings as english } from '../en/settings'

export const settings: typeof english = {
  title: '設定',
  plan: 'プラン',
  storage: 'ストレージ',
  cache: '天気図のキャッシュ：{{size}}MB',
  cacheLimits: '各図{{issues}}時刻分、合計{{size}}MBまで',
  clear: '消去',
  clearTitle: 'キャッシュを消去しますか？',
  clearMessage:
    'オフライン用に保存した図を含む{{size}}MBを消去します。再び開くには通信が必要で、過去の図は取得できない場合があります。ピン留めとレポートは残ります。',
  cleared: 'キャッシュを消去しました',
  language: '言語',
  languages: {
    device: '端末の言語',
    en: 'English',
    ja: '日本語',
  },
  maps: '地図',
  land: {
    title: '陸地に色を付ける',
    hint: '白黒の図が対象です（海岸線：Natural Earth）。書き込み・レポート・書き出しは元の図のままです。',
  },
  credits: 'データの出典',
  sources: {
    agency: '気象庁ホームページ',
    noaa: '米国海洋大気庁（NOAA）航空気象センター',
    naturalEarth: 'Natural Earth',
    geoNames: 'GeoNames',
    ourAirports: 'OurAirports',
    openFlights: 'OpenFlights',
  },
  terms: {
    agency:
      '天気図・観測値・予報を、公共データ利用規約（第1.0版）に基づき利用しています。陸地の着色・重ね合わせ・合成・書き込みをした図は加工したものです。',
    noaa: '高高度悪天予想図とFL340の風・気温。',
    naturalEarth: '陸地の形。パブリックドメインです。',
    geoNames: '地点の位置。CC BY 4.0に基づき、値を丸めて利用しています。',
    ourAirports: '空港の位置。パブリックドメインです。',
    openFlights: '空港の位置。Open Database License（ODbL）に基づき、値を丸めて利用しています。',
  },
  about: 'このアプリについて',
  privacy: 'プライバシー',
  termsOfUse: '利用規約',
  log: {
    title: '不具合のログ：{{entries}}件',
    hint: '端末内にのみ保存され、位置・キー・メモは含みません',
    copy: 'コピー',
    copied: 'ログをコピーしました',
    notCopied: 'ログをコピーできませんでした。',
  },
  licences: 'サードパーティのライセンス',
  version: 'バージョン {{version}}',
}
