// The key to the low-level significant weather charts.
import type { LowLevelElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry, Figure } from './entry'
import {
  BLACK,
  BLUE,
  contours,
  dashed,
  filled,
  fraction,
  line,
  oval,
  pair,
  RED,
  SCALLOPS,
  square,
  text,
  WINE,
} from './pens'

const WIND_SCALE = [
  '#ffffff',
  '#22e5ee',
  '#5b82c8',
  '#1faa3c',
  '#ffe100',
  '#ff9933',
  '#ee1111',
  '#ee22ee',
  '#4b0a55',
].map((colour, tens) => ({ colour, label: `${tens * 10 || 1} kt–` }))

const CLOUD_EDGE_FIGURE: Figure = {
  size: { width: 240, height: 96 },
  marks: [
    line(`M160 0${'a6 6 0 0 1 0 12'.repeat(8)}`, 1.4),
    line('M96 32q6 10 15 8q-4 8 0 16q-9 -2 -15 8q-6 -10 -15 -8q4 -8 0 -16q9 2 15 -8', 1.4),
    ...fraction('95', '25', 30),
    ...fraction('80', '15', 134),
    text('a', 30, 66, 13, RED),
    text('b', 96, 53, 13, RED),
    text('c', 204, 53, 13, RED),
  ],
  parts: [
    both('Cloud: the figures are on this side.', '雲域：数字はこちら側にあります。'),
    both('A clear hole: its points face outwards.', '雲のない穴：とげが外を向きます。'),
    both('No cloud: the round bumps face this way.', '雲のない側：丸いふくらみがこちらを向きます。'),
  ],
}

export const LOW_LEVEL_KEY: Record<LowLevelElement, KeyEntry> = {
  rainAndSnow: {
    name: both('Rain and snow', '雨・雪'),
    text: both('Green is rain, and purple is snow.', '緑は雨域、紫は雪域です。'),
    words: ['Rain area', 'Snow area', '雨域', '雪域'],
    swatch: pair('#b3ffb3', '#ccb3ff'),
    from: ['sheet'],
  },
  lowTurbulence: {
    name: both('Turbulence', '乱気流'),
    text: both(
      'A dark red dashed border is moderate turbulence, with its top above its base in hundreds of feet. Pink zigzags are where it is severe at times.',
      'えんじ色の破線は並の乱気流域で、上端／下端を100ft単位で示します。桃色のギザギザは、ときどき強となる領域です。',
    ),
    words: ['MOD TURB', 'zigzag', 'ギザギザ'],
    swatch: [
      dashed(oval(32, 22, 28, 18), 1.6, WINE),
      line('M11 30h3l5 -15l5 15h3', 1.4, WINE),
      text('120', 42, 21, 9, WINE),
      text('80', 42, 31, 9, WINE),
    ],
    from: ['sheet'],
  },
  lowCloud: {
    name: both('Cloud', '雲域'),
    text: both(
      'A scalloped line is the edge of cloud. Its bumps bulge away from the cloud, and the figures stand in the cloud: top over base, in hundreds of feet above sea level. So a spiky loop is a clear hole, and a map full of figures with no line is overcast.',
      '波形の線は雲域の縁です。丸いふくらみは雲の外側を向き、数字（雲頂／雲底、海抜の100ft単位）は雲のある側に書かれます。とげのある輪は雲のない穴で、線がなく数字だけが並ぶ所は一面の雲です。',
    ),
    words: ['Cloud area', 'Cloud TOP', 'Cloud BASE', 'scallops', '波形の線', '雲頂', '雲底', 'うんいき'],
    swatch: [line(SCALLOPS, 1.2), ...fraction('75', '35')],
    figure: CLOUD_EDGE_FIGURE,
    from: ['sheet', 'lowLevel'],
  },
  lowVisibility: {
    name: both('Surface visibility', '地上視程'),
    text: both('Pale orange is under 5 km, and deep orange under 1 km.', '薄い橙は5km未満、濃い橙は1km未満です。'),
    words: ['SFC VIS', 'VIS', 'してい', 'orange', '橙'],
    swatch: pair('#ffcd81', '#ff9933'),
    from: ['sheet'],
  },
  freezingLevel: {
    name: both('0 °C level', '0℃高度'),
    text: both(
      'Dashed lines in shades of blue join places where 0 °C is at the height written on them, in hundreds of feet. Icing itself is not drawn.',
      '0℃になる高さが等しい所を青系の破線で結び、100ft単位の値を添えます。着氷域そのものは描かれません。',
    ),
    words: ['0℃ level', 'freezing level', 'dashed', '破線'],
    swatch: contours('50', dashed, 1.2, BLUE),
    from: ['sheet'],
  },
  aerodromeProfiles: {
    name: both('Over each aerodrome', '飛行場上空の予想'),
    text: both(
      'A column for each aerodrome gives cloud top and base and the 0 °C level, then the wind at FL100, FL050, FL020 and the surface (SFC). An arrow points downwind, and its colour is the speed in knots. Red figures are °C, with M for minus: M12 is −12 °C. Green behind them is moist air, within 1.2 °C of its dew point.',
      '飛行場ごとの列に、雲頂・雲底、0℃高度と、FL100・FL050・FL020・地上（SFC）の風を示します。矢印は風下を指し、色が風速（ノット）です。赤い数字は気温で、Mは氷点下を表し、M12は−12℃です。緑の地色は湿数1.2℃以下の湿った空気です。',
    ),
    words: ['M12', 'Moist Air'],
    swatch: [
      filled('M8 30L30 12L22 34L19 27Z', '#22e5ee', BLACK),
      filled(square(36, 20, 18, 12), '#66ee55'),
      text('17', 45, 25, 11, RED),
    ],
    scale: WIND_SCALE,
    from: ['sheet'],
  },
  prefectureHazards: {
    name: both('Eight hourly maps', '1時間ごとの8つの図'),
    text: both(
      "The maps run from 2 to 9 hours after the BASE TIME, with each one's UTC time in its corner. They show cloud up to FL200 and the wind at FL050, but no rain, turbulence or icing. Blue lines are coasts and borders.",
      '初期時刻（BASE TIME）の2〜9時間後の予想で、各図の左下に時刻（UTC）があります。FL200までの雲とFL050の風を示し、降水・乱気流・着氷は描かれません。青い線は海岸線と県境です。',
    ),
    swatch: [line(`${square(6, 9, 52, 26)}M19 9V35M32 9V35M45 9V35M6 22H58`, 1, BLUE)],
    from: ['sheet'],
  },
  thunderArea: {
    name: both('Thunderstorm area', '発雷域'),
    text: both('A red scalloped border, with the thunderstorm symbol.', '赤い波形の線で囲み、雷の記号を付けます。'),
    words: ['TS'],
    swatch: [line(SCALLOPS, 1.2, RED), line('M26 30V14H38L32 22L39 30', 1.5, RED)],
    from: ['sheet'],
  },
}
