// The key to the significant weather charts and SIGMETs.
import type { SigwxElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry, Mark } from './entry'
import {
  BLACK,
  BLUE,
  BROWN,
  cyclone,
  dashed,
  filled,
  GREEN,
  line,
  oval,
  printed,
  RED,
  SCALLOPS,
  square,
  text,
  WINE,
} from './pens'

const jet = (colour: string): Mark[] => [
  line('M4 24H58M51 20l8 4l-8 4', 2.2, colour),
  filled('M14 24L12 10L21 24ZM23 24L21 10L30 24Z', colour),
  text('FL350', 28, 38, 10, colour),
]

export const SIGWX_KEY: Record<SigwxElement, KeyEntry> = {
  jetAxis: {
    name: both('Jet axis', '強風軸'),
    text: both(
      "A bold green arrow, with the jet's speed in barbs (a pennant is 50 kt) and its flight level.",
      'ジェット気流の軸を緑の太い矢印で示します。矢羽（旗は50ノット）で風速を、FLで高度を示します。',
    ),
    words: ['ジェット軸', 'きょうふうじく', 'green arrow'],
    swatch: jet(GREEN),
    from: ['sheet'],
  },
  cloudArea: {
    name: both('Cloud and CB', '悪天域・積乱雲'),
    text: both(
      'A scalloped border encloses cloud with bad weather. A zigzag arrow ties it to a box that lists the cloud, turbulence and icing, each with its top over its base in hundreds of feet.',
      '悪天を伴う雲域を波形の線で囲みます。折れた矢印で結んだ枠に、雲・乱気流・着氷と、それぞれの上端／下端（100ft単位）を記します。',
    ),
    words: ['scallops', '波形の線', 'あくてんいき'],
    swatch: [line(SCALLOPS, 1.2), text('CB', 32, 26, 12)],
    from: ['sheet', 'fbjp'],
  },
  clearAirTurbulence: {
    name: both('Clear-air turbulence', '晴天乱気流（CAT）'),
    text: both(
      'A dark red dashed border encloses turbulence outside cloud. An arrow ties it to its strength, and its top over its base in hundreds of feet.',
      '雲を伴わない乱気流域を、えんじ色の破線で囲みます。矢印の先に、強さと上端／下端（100ft単位）を記します。',
    ),
    words: ['CAT', 'せいてんらんきりゅう', 'dashed', '破線'],
    swatch: [dashed(oval(32, 22, 27, 16), 1.8, WINE), text('CAT', 32, 26, 11, WINE)],
    from: ['sheet', 'turbulenceTopics'],
  },
  turbulence: {
    name: both('Turbulence', '乱気流'),
    text: both('One peak is moderate, and a doubled peak severe.', '山形が1つなら並（MOD）、二重なら強（SEV）です。'),
    words: ['TURB', 'らんきりゅう'],
    swatch: [line('M6 32h5l7 -16l7 16h5M34 32h5l7 -16l7 16h5M41 18l5 -10l5 10', 1.3)],
    from: ['sheet'],
  },
  icing: {
    name: both('Icing', '着氷'),
    text: both('Two strokes are moderate, and three severe.', '縦線が2本なら並（MOD）、3本なら強（SEV）です。'),
    words: ['ICE', 'ちゃくひょう'],
    swatch: [
      line('M7 14a11 11 0 0 0 22 0M15.5 20v13M20.5 20v13M35 14a11 11 0 0 0 22 0M42 20v13M46 20v13M50 20v13', 1.3),
    ],
    from: ['sheet'],
  },
  mountainWaves: {
    name: both('Mountain waves', '山岳波'),
    text: both(
      'A hatched brown oval with a top over a base, tied by an arrow to an area in a brown dashed border. They are moderate unless a remark says otherwise.',
      '斜線の入った茶色の楕円に上端／下端を添え、茶色の破線で囲んだ対象域と矢印で結びます。注記がなければ強さは並です。',
    ),
    words: ['MTW', 'さんがくは', 'oval', '楕円'],
    swatch: [line(`${oval(32, 22, 17, 10)}M18 27l9 -14M24 30l11 -18M32 32l11 -17M41 30l6 -11`, 1.2, '#7a4a1e')],
    from: ['sheet'],
  },
  thunderstorm: {
    name: both('Thunderstorm', '雷電'),
    text: both('The red thunderstorm symbol.', '赤い雷の記号で示します。'),
    words: ['TS', 'らいでん'],
    swatch: [line('M23 35V10H41L32 22L42 34M35 33l7 1l-1 -7', 1.8, RED)],
    from: ['sheet'],
  },
  rainAndSnowSymbols: {
    name: both('Rain and snow symbols', '雨と雪の記号'),
    text: both(
      'Blue slanting strokes are rain, and a purple star is snow.',
      '青い斜めの短い線は雨、紫の星印は雪です。',
    ),
    words: ['asterisk', '星印'],
    swatch: [
      line('M9 20l3 -7M13 20l3 -7M17 20l3 -7M9 31l3 -7M13 31l3 -7M17 31l3 -7', 1.3, '#26269a'),
      line('M36 22h20M40 15l12 14M52 15l-12 14', 1.5, '#8a2be2'),
    ],
    from: ['sheet', 'fbjp', 'wmoSymbols'],
  },
  freezingLines: {
    name: both('0 °C lines', '0℃の等温線'),
    text: both(
      'Blue dashed lines, where it is 0 °C at 5,000 ft (50) and at 10,000 ft (100).',
      '青の破線は、5,000ft（50）と10,000ft（100）で0℃になる所です。',
    ),
    words: ['0℃', 'freezing level', 'dashed', '破線'],
    swatch: [dashed('M3 22H61', 1.3, BLUE), text('0°C', 32, 17, 11, BLUE), text('50', 32, 35, 11, BLUE)],
    from: ['sheet', 'fbjp'],
  },
  pressureSystems: {
    name: both('Lows, typhoons and fronts', '低気圧・台風・前線'),
    text: both(
      'An L or H has a cross at its centre and its pressure in hPa. A red spiral with T and a number is a typhoon. An arrow gives the movement, in knots or as SLW. Fronts have the symbols of the surface chart.',
      'LやHには、中心の＋印と中心気圧（hPa）を添えます。赤い渦巻きとTに続く番号は台風です。矢印は移動方向で、速さはノットかSLWで示します。前線の記号は地上天気図と同じです。',
    ),
    swatch: [text('L', 12, 24, 18, RED), text('+', 22, 20, 11, RED), text('1014', 16, 36, 9, RED), cyclone(46, RED)],
    from: ['sheet', 'fbjp'],
  },
  remarks: {
    name: both('Remarks', 'REMARKS欄'),
    text: both(
      'Each circled number on the map has a line here: how that area moves, then in brackets where or why it arises.',
      '図中の丸数字ごとに、悪天域の移動と、かっこ内に発生場所や要因を記します。',
    ),
    words: ['REMARKS', 'circled number', '丸数字'],
    swatch: [line(oval(14, 22, 7)), text('1', 14, 26), text('VWS', 41, 26, 11)],
    from: ['sheet'],
  },
  letteredRemarks: {
    name: both('Lettered remarks', '英字の注記'),
    text: both(
      'A letter in a yellow circle leads to a line under REMARKS, in Japanese, on how that area changes. MOD未満 is less than moderate, and 頃 means about that time.',
      '黄色の丸の英字は、REMARKS欄の同じ英字の行に対応し、その悪天域の変化を示します。「MOD未満」は、並より弱くなることです。',
    ),
    words: ['REMARKS', 'MOD未満'],
    swatch: [filled(oval(32, 22, 13), '#ffff00', RED), text('A', 32, 28, 16, RED)],
    from: ['sheet'],
  },
  airspaceNotes: {
    name: both('Two forecast maps', '2つの予想図'),
    text: both(
      'The left and right maps are six hours apart, each under its own VALID time. The right one is simpler, so an icing symbol or 0 °C line that is missing from it has not necessarily ended.',
      '左右の図は6時間違いの予想で、それぞれの上に予想対象時刻（VALID）があります。右の図は簡略なので、着氷の記号や0℃の線がなくても、解消するとは限りません。',
    ),
    swatch: [line(square(6, 8, 26, 28) + square(32, 8, 26, 28), 0.8), text('00', 19, 26), text('06', 45, 26)],
    from: ['sheet'],
  },
  enRouteNotes: {
    name: both('Two forecast maps', '2つの予想図'),
    text: both(
      'The upper and lower maps are 12 hours apart, each beside its own VALID time. They show no icing. Mountain waves (MTW) are not drawn, but listed in a box by region, levels and hours.',
      '上下の図は12時間違いの予想で、それぞれの左に予想対象時刻（VALID）があります。着氷は描かれません。山岳波（MTW）は図示せず、地域・高度・時間帯を枠内に記します。',
    ),
    swatch: [line(square(16, 4, 32, 18) + square(16, 22, 32, 18), 0.8), text('12', 32, 17), text('00', 32, 35)],
    from: ['sheet'],
  },
  modelHazards: {
    name: both('Four maps from the model', '数値予報による4つの図'),
    text: both(
      "The sheet has four maps of the model's forecast for 12 hours ahead. How their lines are drawn could not be checked, so read them by the captions printed on the sheet.",
      '12時間後の数値予報を4つの図で示します。線の描き方は確認できていないため、図に印字された説明に従って読みます。',
    ),
    swatch: [line(`${square(12, 5, 40, 34)}M32 5V39M12 22H52`, 0.8)],
    from: ['fbjp112Note', 'fbjp112'],
  },
  sigmetAreas: {
    name: both('SIGMETs', 'シグメット'),
    text: both(
      'Each coloured outline with a symbol is the area of one SIGMET, marked with its number, its levels and its movement. The long red outline around Japan is only the edge of the Fukuoka FIR.',
      '記号の付いた色の枠が1件のシグメットの対象空域で、番号・高度・移動を添えます。日本を大きく囲む赤い線は福岡FIRの境界で、対象空域ではありません。',
    ),
    words: ['SIGMET'],
    swatch: [line('M18 16L32 9L46 16V30L32 37L18 30Z', 1.2, BROWN), text('A01', 32, 27, 10, BROWN)],
    from: ['sheet', 'airspace'],
  },
  highJet: {
    name: both('Jet axis', '強風軸'),
    text: both(
      'A bold line where the core reaches 80 kt, with its speed in barbs and its flight level. Two more levels give the depth of the 80 kt wind.',
      '中心の風速が80ノット以上の所を太線で示し、矢羽で風速を、FLで高度を記します。併記された2つの高度は、80ノット以上の層の範囲です。',
    ),
    swatch: jet(BLACK),
    from: ['highJet'],
  },
  highHazards: {
    name: both('Cumulonimbus', '積乱雲'),
    text: both(
      "A scalloped border, with top over base in hundreds of feet. A base of XXX is below the chart's lowest level, which is about FL250.",
      '波形の線で囲み、上端／下端を100ft単位で示します。下端のXXXは、図の下限（FL250付近）より低いことを表します。',
    ),
    swatch: [line(SCALLOPS, 1.2), text('CB', 32, 26, 12)],
    from: ['highCloud'],
  },
  levelWinds: {
    name: both('Temperature', '気温'),
    text: both(
      "The figures are in °C. NOAA's forecasts for above 24,000 ft can leave out the minus sign, so check the caption.",
      '数字の単位は℃です。NOAAの24,000ftより上の予想では、マイナスの符号を省くことがあるので、図の説明を確かめます。',
    ),
    swatch: printed('45\n−45 °C'),
    from: ['windsAloft'],
  },
}
