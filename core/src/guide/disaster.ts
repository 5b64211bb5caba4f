// The key to the rain, lightning and ash maps, and to the commentaries.
import type { DisasterElement } from '../catalogue/elements'
import { DAILY_RAIN_SCALE, HOURLY_RAIN_SCALE, RAIN_COLOURS } from '../catalogue/rainScales'
import { both } from '../language'
import type { KeyEntry } from './entry'
import { BLACK, contours, filled, line, oval, PROSE, RED, square, text } from './pens'

const RAIN_CELL = [1, 3, 4, 6].map((step, ring) =>
  filled(oval(32, 22, 27 - 7 * ring, 17 - 4.4 * ring), RAIN_COLOURS[step]!),
)

export const DISASTER_KEY: Record<DisasterElement, KeyEntry> = {
  hourlyRain: {
    name: both('Rain in an hour', '1時間降水量'),
    text: both("Millimetres in the hour up to each map's time.", '各図の時刻までの1時間の降水量（mm）です。'),
    swatch: RAIN_CELL,
    scale: HOURLY_RAIN_SCALE,
    from: ['printed', 'rainColours'],
  },
  dailyRain: {
    name: both('Rain in 24 hours', '24時間降水量'),
    text: both(
      "Millimetres in the 24 hours up to the map's time, from radar set against rain gauges. The colours stand for larger amounts than on the hourly map.",
      '図の時刻までの24時間の降水量（mm）を、レーダーと雨量計から解析しています。同じ色でも、1時間の図とは量が異なります。',
    ),
    swatch: RAIN_CELL,
    scale: DAILY_RAIN_SCALE,
    from: ['printed', 'analysedRain'],
  },
  lightningLevels: {
    name: both('Activity', '活動度'),
    text: both(
      '1: lightning is possible. 2: there is thunder or lightning, and it may strike at any moment. 3: it is striking the ground. 4: it is striking often. The agency says to take shelter at once from level 2. The official page has the colours.',
      '1は雷の可能性あり、2は雷あり、3はやや激しい雷、4は激しい雷です。活動度2以上はいつ落雷があってもおかしくなく、気象庁は直ちに避難するよう求めています。色の凡例は公式ページで確認できます。',
    ),
    words: ['雷活動度', 'かつどうど'],
    swatch: [text('1 2 3 4', 32, 26, 12)],
    from: ['lightning', 'lightningAction'],
  },
  shortNotes: {
    name: both('Sections', '構成'),
    text: both(
      'In Japanese: 1 what to note now; 2 why the main systems will behave as forecast; 3 how to take the models; 4 amounts of rain, waves and the like; 5 whether a national bulletin is planned.',
      '1. 実況上の着目点、2. 主要じょう乱の予想根拠と留意点、3. 数値予報資料解釈上の留意点、4. 防災関連事項、5. 全般気象情報発表の有無、の順です。',
    ),
    swatch: PROSE,
    from: ['sheet'],
  },
  systemTracks: {
    name: both('Map of the main systems', '主要じょう乱解説図'),
    text: both(
      'A figure in a circle or square is where a system will be after that many hours (FT). Fronts with solid symbols are at FT24, with open ones at FT48, and dotted lines at the FT beside them. Boxes add winds and the points to watch.',
      '丸や四角の中の数字は、その予想時間（FT）のじょう乱の位置です。前線記号の黒塗りはFT24、白抜きはFT48で、点線はそばに書かれたFTの前線です。枠内は風速や警戒事項です。',
    ),
    words: ['FT', 'FT24', 'FT48', 'じょう乱'],
    swatch: [line(oval(18, 22, 10) + square(37, 13, 18, 18)), text('24', 18, 26), text('36', 46, 26)],
    from: ['sheet', 'shortNotes'],
  },
  weekNotes: {
    name: both('Contents', '内容'),
    text: both(
      "In Japanese: the weather expected three to seven days ahead, with the ensemble's mean 500 hPa height and vorticity, surface pressure and rain.",
      '3〜7日先の天気分布と、500hPaの高度・渦度、地上気圧・降水量のアンサンブル平均を載せています。',
    ),
    swatch: PROSE,
    from: ['weekNotes'],
  },
  ashArea: {
    name: both('Ashfall', '降灰の範囲'),
    text: both(
      'Grey, on the upper map of each three-hour period, with its direction and reach in km above it. The triangle is the crater, and the bar gives the scale.',
      '3時間ごとの上の図に灰色で示し、方向と到達距離（km）を添えます。三角は火口、右下の線は縮尺です。',
    ),
    words: ['こうはい', '降灰の到達距離', 'crater', '火口'],
    swatch: [filled(oval(32, 22, 24, 13), '#c8c8c8', BLACK)],
    from: ['sheet'],
  },
  stoneArea: {
    name: both('Small stones', '小さな噴石の落下範囲'),
    text: both(
      'Red hatching, on the lower maps, which are drawn at a larger scale. The km above each map (到達距離) is how far from the crater they can fall.',
      '下の拡大図に、赤い斜線で示します。図の上の到達距離（km）は、火口からどこまで落ちるかを表します。',
    ),
    words: ['hatching', 'ハッチ', '斜線', '噴石', 'ふんせき'],
    swatch: [line('M13 29l11 -18M20 33l14 -23M29 34l14 -23M39 34l11 -19', 1.2, RED), line(oval(32, 22, 24, 13))],
    from: ['sheet'],
  },
  dust: {
    name: both('Dust near the ground', '地表付近の黄砂の濃度'),
    text: both(
      "The model's dust in the lowest 1,000 m or so, coloured on a grid of about 50 km.",
      '地表から高さ約1,000mまでの黄砂の濃度を数値モデルで計算し、約50kmの格子ごとに色分けします。',
    ),
    swatch: [
      filled(square(8, 10, 16, 24), '#dddddd'),
      filled(square(24, 10, 16, 24), '#aaaaaa'),
      filled(square(40, 10, 16, 24), '#777777'),
    ],
    from: ['dust'],
  },
  seaTemperature: {
    name: both('Sea surface temperature', '海面水温'),
    text: both(
      'The temperature of the water at the surface, in °C. Read it against the scale on the sheet.',
      '海の表面の水温（℃）です。値は図に付いている目盛りで読みます。',
    ),
    swatch: contours('20'),
    from: ['seaTemperature'],
  },
}
