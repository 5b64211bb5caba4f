// The key to the surface charts.
import type { SurfaceElement } from '../catalogue/elements'
import { both } from '../language'
import {
  BLACK,
  BLUE,
  boldEvery,
  dashed,
  filled,
  line,
  oval,
  RED,
  SCALLOPS,
  square,
  stipple,
  text,
  type KeyEntry,
  type Mark,
} from './key'

const PURPLE = '#d400d4'
const FRONT = 'M4 22H60'
const WAVY = `M8 9${'q2 -5 4 0t4 0'.repeat(6)}${'q5 2 0 4t0 5'.repeat(3)}${'q-2 5 -4 0t-4 0'.repeat(6)}${'q-5 -2 0 -4t0 -5'.repeat(3)}`
const bump = (x: number, colour: string): Mark => filled(`M${x} 22a7 7 0 0 1 14 0Z`, colour)
const spike = (x: number, side: number, colour: string): Mark =>
  filled(`M${x} 22l7 ${10 * side}l7 ${-10 * side}Z`, colour)

export const SURFACE_KEY: Record<SurfaceElement, KeyEntry> = {
  isobars: {
    name: both('Isobars', '等圧線'),
    text: both(
      'Sea-level pressure every 4 hPa, bold every 20 hPa. A dashed line adds the 2 hPa between, where needed.',
      '海面気圧を4hPaごとの実線で示し、20hPaごとに太線にします。必要な所には2hPaの補助線を破線で描きます。',
    ),
    swatch: boldEvery('1020'),
    from: ['asas'],
  },
  centres: {
    name: both('Highs and lows', '高気圧・低気圧'),
    text: both(
      'A blue H is a high, a red L a low, and TD a tropical depression. The cross is the centre, and the figure its pressure in hPa.',
      '青のHは高気圧、赤のLは低気圧、TDは熱帯低気圧です。×印が中心で、数字は中心気圧（hPa）です。',
    ),
    swatch: [
      text('H', 18, 24, 19, BLUE),
      text('1036', 18, 37, 9, BLUE),
      text('L', 46, 24, 19, RED),
      text('996', 46, 37, 9, RED),
    ],
    from: ['sheet', 'asas'],
  },
  centresInJapanese: {
    name: both('Highs and lows', '高気圧・低気圧'),
    text: both(
      '高 is a high, 低 a low, 熱低 a tropical depression, and 台 with a number a typhoon. The cross is the centre, and the figure its pressure in hPa.',
      '「高」は高気圧、「低」は低気圧、「熱低」は熱帯低気圧、「台○号」は台風です。×印が中心で、数字は中心気圧（hPa）です。',
    ),
    swatch: [
      text('高', 18, 22, 15, BLUE),
      text('1024', 18, 36, 9),
      text('低', 46, 22, 15, RED),
      text('1008', 46, 36, 9),
    ],
    from: ['sheet'],
  },
  movement: {
    name: both('Movement', '進行方向と速さ'),
    text: both(
      'The open arrow is where a centre is heading. Its speed is in knots on the Asia chart (SLW slow, ALMOST STNR almost stationary), and in km/h on the Japan chart.',
      '白抜きの矢印は中心の進行方向です。速さはアジア太平洋域ではノット（SLWはゆっくり、ALMOST STNRはほとんど停滞）、日本周辺域ではkm/hで示します。',
    ),
    swatch: [line('M20 12h14v-5l11 9l-11 9v-5h-14Z', 1.2), text('25KT', 32, 38)],
    from: ['sheet'],
  },
  warmFront: {
    name: both('Warm front', '温暖前線'),
    text: both('Red half-circles, on the side towards which it moves.', '赤の半円を、進む側に付けます。'),
    swatch: [line(FRONT, 1.5, RED), bump(10, RED), bump(38, RED)],
    from: ['sheet'],
  },
  coldFront: {
    name: both('Cold front', '寒冷前線'),
    text: both('Blue triangles, on the side towards which it moves.', '青の三角を、進む側に付けます。'),
    swatch: [line(FRONT, 1.5, BLUE), spike(10, 1, BLUE), spike(38, 1, BLUE)],
    from: ['sheet'],
  },
  stationaryFront: {
    name: both('Stationary front', '停滞前線'),
    text: both(
      'Red half-circles and blue triangles, on opposite sides.',
      '赤の半円と青の三角を、線の両側に交互に付けます。',
    ),
    swatch: [line('M4 22H32', 1.5, RED), line('M32 22H60', 1.5, BLUE), bump(10, RED), spike(38, 1, BLUE)],
    from: ['sheet'],
  },
  occludedFront: {
    name: both('Occluded front', '閉塞前線'),
    text: both('Purple half-circles and triangles, on the same side.', '紫の半円と三角を、線の同じ側に付けます。'),
    swatch: [line(FRONT, 1.5, PURPLE), bump(10, PURPLE), spike(38, -1, PURPLE)],
    from: ['sheet'],
  },
  stationPlots: {
    name: both('Station plots', '地上観測'),
    text: both(
      'Reports from land and ships in the international symbols: cloud cover in the circle, with wind, temperature, weather and pressure change around it.',
      '陸上と船舶の観測を国際式の天気記号で示します。円の中が雲量で、まわりに風・気温・天気・気圧変化を記入します。',
    ),
    swatch: [filled(oval(32, 26, 5), BLACK), line('M32 26L46 8l8 4'), text('17', 18, 20, 9), text('+10', 50, 31, 9)],
    from: ['asas', 'sheet'],
  },
  seaWarnings: {
    name: both('Marine warnings', '海上警報'),
    text: both(
      '[W] near gale, [GW] gale, [SW] storm, [TW] typhoon, and FOG[W] dense fog.',
      '[W]は海上風警報、[GW]は海上強風警報、[SW]は海上暴風警報、[TW]は海上台風警報、FOG[W]は海上濃霧警報です。',
    ),
    words: ['GW', 'SW', 'TW', 'gale'],
    swatch: [
      filled(square(3, 14, 28, 16), '#f0c882'),
      text('[GW]', 17, 26),
      filled(square(33, 14, 28, 16), '#ff8f78'),
      text('[SW]', 47, 26),
    ],
    from: ['sheet'],
  },
  galeArea: {
    name: both('Gale or storm area', '強風・暴風の警報域'),
    text: both(
      'A wavy orange border encloses the seas under a [GW] or [SW].',
      '橙色の波線で、[GW]または[SW]の対象海域を囲みます。',
    ),
    swatch: [line(WAVY, 2.6, '#f5a623'), line(WAVY, 0.7), text('[GW]', 32, 26)],
    from: ['sheet'],
  },
  fogArea: {
    name: both('Fog area', '霧域'),
    text: both('A scalloped yellow border encloses fog at sea.', '黄色の縁取りで、海上の霧域を囲みます。'),
    swatch: [line(SCALLOPS, 2.8, '#f2ee30'), line(SCALLOPS, 0.7), text('FOG', 32, 26)],
    from: ['sheet'],
  },
  forecastCircle: {
    name: both('Forecast circle', '予報円'),
    text: both(
      "A low's centre will be inside the dashed circle with a probability of 70%. “New” marks a low that is expected to form.",
      '低気圧の中心が70％の確率で入る範囲を、破線の円で示します。「New」は発生が予想される低気圧です。',
    ),
    swatch: [dashed(oval(32, 22, 16), 1.2, PURPLE)],
    from: ['sheet'],
  },
  seaIce: {
    name: both('Sea ice', '海氷域'),
    text: both(
      'Blue dots. Ice and fog are drawn only from the equator to 60°N, between 100°E and 180°.',
      '青の点で示します。海氷・着氷・霧を描くのは、赤道〜北緯60度、東経100〜180度の範囲だけです。',
    ),
    swatch: [stipple('#5050d0')],
    from: ['sheet'],
  },
  shipIcing: {
    name: both('Icing at sea', '船体着氷域'),
    text: both('Blue diagonal hatching.', '青の斜線で示します。'),
    swatch: [line([8, 15, 22, 29, 36].map((x) => `M${x} 36l20 -28`).join(''), 1, '#5050d0')],
    from: ['sheet'],
  },
}
