import type { viewer as english } from '../en/viewer'

export const viewer: typeof english = {
  zoomIn: '拡大',
  zoomOut: '縮小',
  times: '時刻',
  annotate: '書き込み',
  export: '書き出し',
  back: '戻る',
  issueTime: '天気図の時刻',
  latest: '最新',
  newestCached: 'この端末で最新',
  hoursEarlier: '{{hours}}時間前',
  cachedTimesOnly: 'この端末に保存済みの時刻だけを表示しています。',
  noTimes: '提供元の一覧に、ほかの時刻はありません。',
}
