import type { weather as english } from '../en/weather'

export const weather: typeof english = {
  readAt: '{{time}} 観測',
  distance: '現在地から約{{km}}km',
  noForecast: '現在取得できません',
  refresh: '天気を更新',
  today: '今日の予報',
  temperature: '気温',
  wind: '風',
  precipitation: '降水確率',
  calm: '静穏',
  from: '{{point}}の風',
  compass: '北 北北東 北東 東北東 東 東南東 南東 南南東 南 南南西 南西 西南西 西 西北西 北西 北北西',
  credit: '出典：気象庁ホームページ（https://www.jma.go.jp/bosai/）を加工して作成。',
  privacy: '位置情報は最寄りの観測所を選ぶためだけに使い、端末の外には送りません。',
  unavailable: '天気を取得できません',
  cause: {
    offline: 'サーバーに接続できません。通信状態を確認してください。',
    server: 'サーバーが応答しません。しばらくしてからお試しください。',
    source: '気象庁から最新の観測値や予報を取得できません。しばらくしてからお試しください。',
    noPosition: '現在地を特定できません。位置情報サービスがオンか確認してください。',
  },
  outside: {
    title: '日本国内のみ対応しています',
    message: '最寄りの気象庁の観測所から100km以上離れています。',
  },
  denied: {
    title: '位置情報が許可されていません',
    message:
      '最寄りの観測所を選ぶために、おおよその位置を使います。「設定」で許可できます。許可しなくても天気図は使えます。',
    settings: '設定を開く',
    stepsTitle: '位置情報を許可する',
    steps:
      'ブラウザでは、アドレスバーの横のサイト設定から位置情報を許可してください。スマートフォンでは、システムの「設定」でこのアプリを選びます。その後「再試行」を押してください。',
  },
}
