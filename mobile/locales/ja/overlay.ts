import type { overlay as english } from '../en/overlay'

export const overlay: typeof english = {
  title: '重ね合わせ',
  charts: '図を選ぶ',
  base: '実況天気図',
  trial: '1回限りの無料お試し中',
  apart: '2枚の時刻が{{hours}}時間ずれています。',
  apartForGood: '2枚の時刻が{{hours}}時間ずれています。重ねる図と同じ時刻の実況天気図がありません。',
  match: '合わせる',
  assumed: '位置合わせは推定です。海岸線を確認してください。',
  layer: '重ねる図',
  upperLayer: '{{level}}hPa {{code}}',
  forecastLayer: '{{hours}}時間予想',
  opacity: '不透明度',
  swap: '上下入替',
  onTop: '{{name}}（上）',
  loading: '{{name}}：読み込み中',
  baseTime: '実況天気図の時刻',
  layerFailed: '{{name}}を読み込めませんでした。{{reason}}',
  noFrame:
    'この{{code}}は通常と異なる版で、地図の位置を合わせられないため、{{name}}を重ねていません。後で再試行するか、別の時刻や図を選んでください。',
  notOffered:
    'この図は重ね合わせできません。実況天気図に重ねられるのは、200・250・300hPaの高層天気図と、24・48時間予想天気図です。',
}
