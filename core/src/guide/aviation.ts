// The key to the aviation charts.
import type { AviationElement } from '../catalogue/elements'
import { both } from '../language'
import {
  BLACK,
  BLUE,
  contours,
  dashed,
  filled,
  fraction,
  line,
  oval,
  PROSE,
  RED,
  SCALLOPS,
  square,
  text,
  type KeyEntry,
  type Mark,
} from './key'

const GREEN = '#0a4a0a'
const WINE = '#9a0033'
const OCHRE = '#b88a00'
const jet = (colour: string): Mark[] => [
  line('M4 24H58M51 20l8 4l-8 4', 2.2, colour),
  filled('M14 24L12 10L21 24ZM23 24L21 10L30 24Z', colour),
  text('FL350', 28, 38, 10, colour),
]
const pair = (left: string, right: string): Mark[] => [
  filled(square(7, 11, 22, 22), left),
  filled(square(35, 11, 22, 22), right),
]

export const AVIATION_KEY: Record<AviationElement, KeyEntry | null> = {
  jetAxis: {
    name: both('Jet axis', 'ジェット軸'),
    text: both(
      'A bold green arrow, with its speed in barbs (a pennant is 50 kt) and its flight level.',
      '緑の太い矢印です。矢羽（旗は50ノット）で風速を、FLで高度を示します。',
    ),
    swatch: jet(GREEN),
    from: ['sheet'],
  },
  cloudArea: {
    name: both('Cloud and CB', '悪天域・積乱雲'),
    text: both(
      'A scalloped border, with top over base in hundreds of feet. ISOL covers under half of it, OCNL up to three quarters and FRQ more; EMBD is hidden in other cloud.',
      '雲形の線で囲み、上端／下端を100ft単位で示します。ISOLは領域の50％未満、OCNLは75％未満、FRQはそれ以上を占め、EMBDはほかの雲に隠れた積乱雲です。',
    ),
    words: ['ISOL', 'OCNL', 'FRQ', 'EMBD'],
    swatch: [line(SCALLOPS, 1.2), text('CB', 32, 26, 12)],
    from: ['sheet', 'fbjp'],
  },
  clearAirTurbulence: {
    name: both('Clear-air turbulence', '晴天乱気流（CAT）'),
    text: both(
      'A dark red dashed border, with top over base in hundreds of feet.',
      'えんじ色の破線で囲み、上端／下端を100ft単位で示します。',
    ),
    swatch: [dashed(oval(32, 22, 27, 16), 1.8, WINE), text('CAT', 32, 26, 11, WINE)],
    from: ['sheet'],
  },
  turbulence: {
    name: both('Turbulence', '乱気流'),
    text: both('One peak is moderate, and a doubled peak severe.', '山形が1つなら並（MOD）、二重なら強（SEV）です。'),
    swatch: [line('M6 32h5l7 -16l7 16h5M34 32h5l7 -16l7 16h5M41 18l5 -10l5 10', 1.3)],
    from: ['sheet'],
  },
  icing: {
    name: both('Icing', '着氷'),
    text: both('Two strokes are moderate, and three severe.', '縦線が2本なら並（MOD）、3本なら強（SEV）です。'),
    swatch: [
      line('M7 14a11 11 0 0 0 22 0M15.5 20v13M20.5 20v13M35 14a11 11 0 0 0 22 0M42 20v13M46 20v13M50 20v13', 1.3),
    ],
    from: ['sheet'],
  },
  mountainWaves: {
    name: both('Mountain waves', '山岳波'),
    text: both(
      'A hatched brown oval, pointing to an area in a brown dashed border. Moderate unless a remark says otherwise.',
      '斜線の入った茶色の楕円で、対象域は茶色の破線で囲みます。注記がなければ強さは並です。',
    ),
    swatch: [line(`${oval(32, 22, 17, 10)}M18 27l9 -14M24 30l11 -18M32 32l11 -17M41 30l6 -11`, 1.2, '#7a4a1e')],
    from: ['sheet'],
  },
  thunderstorm: {
    name: both('Thunderstorm', '雷電'),
    text: both('The red thunderstorm symbol.', '赤い雷の記号で示します。'),
    swatch: [line('M23 35V10H41L32 22L42 34M35 33l7 1l-1 -7', 1.8, RED)],
    from: ['sheet'],
  },
  freezingLines: {
    name: both('0 °C lines', '0℃の等温線'),
    text: both(
      'Blue dashed lines, where it is 0 °C at 5,000 ft (50) and at 10,000 ft (100).',
      '青の破線は、5,000ft（50）と10,000ft（100）で0℃になる所です。',
    ),
    swatch: [dashed('M3 22H61', 1.3, BLUE), text('0°C', 32, 17, 11, BLUE), text('50', 32, 35, 11, BLUE)],
    from: ['sheet', 'fbjp'],
  },
  remarks: {
    name: both('Remarks', 'REMARKS欄'),
    text: both(
      "Circled numbers lead to each area's movement and cause: VWS vertical shear, UCA upper cold air, LCVG low-level convergence. The sheet lists the rest.",
      '丸数字ごとに、悪天域の移動と成因を記します。VWSは鉛直シアー、UCAは上空の寒気、LCVGは下層の収束で、ほかの略語は図の左にあります。',
    ),
    swatch: [line(oval(14, 22, 7)), text('1', 14, 26), text('VWS', 41, 26, 11)],
    from: ['sheet'],
  },
  modelHazards: null,
  airwayThetaE: {
    name: both('Equivalent potential temperature', '相当温位'),
    text: both('Bold solid lines every 5 K.', '5Kごとの太い実線です。'),
    swatch: contours('330', line, 1.8),
    from: ['sheet'],
  },
  airwayIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both('Thin solid lines, in °C.', '細い実線で、単位は℃です。'),
    swatch: contours('-40', line, 0.6),
    from: ['sheet'],
  },
  airwayIsotachs: {
    name: both('Isotachs', '等風速線'),
    text: both('Thin dashed lines every 20 kt.', '20ノットごとの細い破線です。'),
    swatch: contours('120', dashed),
    from: ['sheet'],
  },
  airwayShear: {
    name: both('Vertical wind shear', '鉛直シアー'),
    text: both('Bold dashed lines, from 6 upwards in steps of 3.', '太い破線で、6から3ごとに描きます。'),
    swatch: [dashed(oval(32, 22, 27, 14), 2.2), text('12', 32, 26)],
    from: ['sheet', 'fxjp106'],
  },
  airwayMoisture: {
    name: both('Moist layers', '湿域'),
    text: both(
      'Scalloped lines enclose air whose dew-point depression is under 3 °C. Cloud can lie outside them too.',
      '湿数3℃未満の領域を雲形の線で囲みます。その外側にも雲があることがあります。',
    ),
    swatch: [line(SCALLOPS, 1.6)],
    from: ['sheet', 'fxjp106'],
  },
  rainAndSnow: {
    name: both('Rain and snow', '雨・雪'),
    text: both('Green is rain, and purple is snow.', '緑は雨域、紫は雪域です。'),
    swatch: pair('#b3ffb3', '#ccb3ff'),
    from: ['sheet'],
  },
  lowTurbulence: {
    name: both('Turbulence', '乱気流'),
    text: both(
      'A dark red dashed border is moderate, with top over base in hundreds of feet. Pink zigzags are occasionally severe.',
      'えんじ色の破線は並の乱気流域で、上端／下端を100ft単位で示します。桃色のギザギザは、ときどき強となる領域です。',
    ),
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
      'A scalloped border, with top over base in hundreds of feet above sea level. XXX is a top above FL150, or a base at the ground.',
      '雲形の線で囲み、雲頂／雲底を海抜の100ft単位で示します。XXXは、雲頂がFL150を超えるか、雲底が地表に達することを表します。',
    ),
    swatch: [line(SCALLOPS, 1.2), ...fraction('75', '35')],
    from: ['sheet', 'lowLevel'],
  },
  lowVisibility: {
    name: both('Surface visibility', '地上視程'),
    text: both('Pale orange is under 5 km, and deep orange under 1 km.', '薄い橙は5km未満、濃い橙は1km未満です。'),
    swatch: pair('#ffcd81', '#ff9933'),
    from: ['sheet'],
  },
  freezingLevel: {
    name: both('0 °C level', '0℃高度'),
    text: both(
      'Blue dashed lines, in hundreds of feet. Icing itself is not drawn.',
      '青の破線で、100ft単位で示します。着氷域そのものは描かれません。',
    ),
    swatch: contours('50', dashed, 1.2, BLUE),
    from: ['sheet'],
  },
  aerodromeProfiles: {
    name: both('Over each aerodrome', '飛行場上空の予想'),
    text: both(
      'Cloud top and base, the 0 °C level, and the wind at the surface, FL020, FL050 and FL100, coloured by speed. Red figures are °C; green is a dew-point depression of 1.2 °C or less.',
      '雲頂・雲底、0℃高度と、地上・FL020・FL050・FL100の風を示します。矢印の色は風速、赤い数字は気温（℃）、緑は湿数1.2℃以下の層です。',
    ),
    swatch: [
      filled('M8 30L30 12L22 34L19 27Z', '#22e5ee', BLACK),
      filled(square(36, 20, 18, 12), '#66ee55'),
      text('17', 45, 25, 11, RED),
    ],
    from: ['sheet'],
  },
  prefectureHazards: null,
  runwayWind: {
    name: both('Wind and runway', '風と滑走路'),
    text: both(
      'The arrow is the wind over the grey runway, and the small figure its crosswind in knots. It is white to 24 kt, yellow to 33 kt, and red from 34 kt.',
      '灰色の滑走路に風の矢印を重ね、横風成分（ノット）を右下に記します。矢印は24ノットまで白、33ノットまで黄、34ノット以上は赤です。',
    ),
    swatch: [
      filled('M20 6l7 -2l10 34l-7 2Z', '#dddddd', '#999999'),
      filled('M46 8L22 38L23 25L10 23Z', '#ffff33', BLACK),
      text('12', 52, 38),
    ],
    from: ['sheet'],
  },
  forecastRows: {
    name: both('Rows', '各行の要素'),
    text: both(
      'Wind as degrees/knots, gusts, visibility in metres, ceiling in feet, and weather. Tempo rows are temporary changes. Columns are headed by the UTC hour at which they end.',
      '風向／風速（ノット）、ガスト、視程（m）、シーリング（ft）、天気です。Tempoの行は一時的な変化で、列の見出しは時間帯の終わり（UTC）です。',
    ),
    swatch: [line(`${square(6, 7, 52, 30)}M6 21H58`, 0.8), text('~07', 32, 18), text('330/18', 32, 33)],
    from: ['sheet'],
  },
  tintedCells: {
    name: both('Tinted cells', 'セルの色'),
    text: both(
      "Yellow: wind 25–33 kt, visibility 1,000–3,100 m, ceiling 200–900 ft or TS probability B. Pink: worse than that, or a thunderstorm. They are the sheet's own classes, not limits for a flight.",
      '黄は風速25〜33ノット、視程1,000〜3,100m、シーリング200〜900ft、発雷確度Bです。桃色はそれより悪い値か雷です。図の表示区分であり、運航の基準ではありません。',
    ),
    swatch: pair('#ffff66', '#ffd9ff'),
    from: ['sheet'],
  },
  thunderChance: {
    name: both('TS probability', '発雷確度'),
    text: both(
      'A is 30% or more, B about 15%, C about 5%, and D under 1%.',
      'Aは30％以上、Bは15％程度、Cは5％程度、Dは1％未満です。',
    ),
    swatch: [text('A B C D', 32, 26, 12)],
    from: ['aerodrome'],
  },
  analysedShear: {
    name: both('Vertical wind shear', '鉛直シアー（VWS）'),
    text: both(
      'Ochre lines every 3 kt per 1,000 ft from 6, shaded ever more densely from 12.',
      '黄土色の線で6ノット／1,000ftから3ごとに示し、12以上は値が大きいほど濃く塗ります。',
    ),
    swatch: [line(oval(32, 22, 26, 15), 1.6, OCHRE), filled(oval(32, 22, 12, 6), OCHRE)],
    from: ['sheet'],
  },
  analysedIsotachs: {
    name: both('Isotachs', '等風速線'),
    text: both('Blue lines, in knots.', '青の線で、単位はノットです。'),
    swatch: contours('30', line, 1.1, '#5a5ae6'),
    from: ['sheet'],
  },
  analysedIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both('Red lines every 5 °C, bold every 20 °C.', '5℃ごとの赤い線で、20℃ごとに太線にします。'),
    swatch: contours('-20', line, 1.1, '#e04848'),
    from: ['sheet'],
  },
  analysedTropopause: {
    name: both('Tropopause', '圏界面（TRP）'),
    text: both('Red dots.', '赤い点で示します。'),
    swatch: [filled(oval(14, 25, 2.5) + oval(32, 22, 2.5) + oval(50, 18, 2.5), RED)],
    from: ['sheet'],
  },
  analysedLevel: {
    name: both('What is analysed', '解析する要素'),
    text: both(
      'Wind, temperature and vertical wind shear at one flight level, from observations that include radars, satellites and wind profilers.',
      'レーダー・衛星・ウィンドプロファイラなどの観測をもとに、1つの飛行高度の風・気温・鉛直シアーを解析します。',
    ),
    swatch: [text('FL', 32, 28, 16)],
    from: ['airAnalysis'],
  },
  sigmetAreas: {
    name: both('SIGMETs', 'シグメット'),
    text: both(
      'Severe turbulence or icing, thunderstorms, a typhoon or volcanic ash, observed or forecast, each with its extent, levels, movement and period.',
      '観測または予想された強い乱気流・着氷、雷電、台風、火山灰について、範囲・高度・移動と予想期間を示します。',
    ),
    swatch: [line('M10 32L16 10L44 7L55 24L36 38Z', 1.4)],
    from: ['airspace'],
  },
  airspaceNotes: null,
  enRouteNotes: null,
  aerodromeNotes: {
    name: both('Sections', '構成'),
    text: both(
      'In Japanese: the pressure pattern and its key points, bad weather at the aerodromes of four regions, and points to watch.',
      '気圧配置とポイント、4つの地域ごとの飛行場の悪天概況、留意点の順に書かれています。',
    ),
    swatch: PROSE,
    from: ['aerodromeNotes'],
  },
  highJet: {
    name: both('Jet axis', 'ジェット軸'),
    text: both(
      'A bold line where the core reaches 80 kt, with its speed in barbs and its flight level. Two more levels give the depth of the 80 kt wind.',
      '中心の風速が80ノット以上の所を太線で示し、矢羽で風速を、FLで高度を記します。併記された2つの高度は、80ノット以上の層の範囲です。',
    ),
    swatch: jet(BLACK),
    from: ['highJet'],
  },
  highHazards: {
    name: both('Other hazards', 'そのほかの悪天'),
    text: both(
      'Turbulence, cumulonimbus, tropical cyclones, volcanic ash and the height of the tropopause, at the levels where jets cruise.',
      'ジェット機の巡航高度の乱気流・積乱雲・熱帯低気圧・火山灰と、圏界面の高度を示します。',
    ),
    swatch: [line(SCALLOPS, 1.2), text('CB', 32, 26, 12)],
    from: ['highLevel'],
  },
  levelWinds: null,
}
