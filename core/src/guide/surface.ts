// The key to the surface charts.
import type { SurfaceElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry, Mark } from './entry'
import { BLACK, BLUE, boldEvery, dashed, filled, line, oval, RED, SCALLOPS, square, stipple, text } from './pens'
import { STATION_PLOT_FIGURE } from './stationSymbols'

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
    words: ['isobar', 'とうあつせん', '補助等圧線', '1000', '1020'],
    swatch: boldEvery('1020'),
    from: ['sheet', 'asas'],
  },
  centres: {
    name: both('Highs and lows', '高気圧・低気圧'),
    text: both(
      'A blue H is a high and a red L a low. The × is the centre, and the figure its pressure in hPa. An L without a × is an area of low pressure with no clear centre.',
      '青のHは高気圧、赤のLは低気圧です。×印が中心で、数字は中心気圧（hPa）です。×印のないLは、中心を特定できない低圧部です。',
    ),
    words: ['H', 'L', '×', '低圧部', 'ていあつぶ', '中心気圧', 'central pressure'],
    swatch: [
      text('H', 13, 20, 17, BLUE),
      text('×', 26, 22, 11, BLUE),
      text('1036', 17, 36, 9, BLUE),
      text('L', 43, 20, 17, RED),
      text('×', 54, 22, 11, RED),
      text('996', 47, 36, 9, RED),
    ],
    from: ['sheet', 'asas'],
  },
  centresInJapanese: {
    name: both('Highs and lows', '高気圧・低気圧'),
    text: both(
      '高 is a high, 低 a low, 熱低 a tropical depression, and a purple 台 with a number a typhoon. The × is the centre, and the figure its pressure in hPa. A 低 without a × has no clear centre.',
      '「高」は高気圧、「低」は低気圧、「熱低」は熱帯低気圧、紫の「台○号」は台風です。×印が中心で、数字は中心気圧（hPa）です。×印のない「低」は低圧部です。',
    ),
    words: ['熱低', 'ねってい', '台○号'],
    swatch: [
      text('高', 18, 22, 15, BLUE),
      text('1024', 18, 36, 9),
      text('低', 46, 22, 15, RED),
      text('1008', 46, 36, 9),
    ],
    from: ['sheet'],
  },
  typhoon: {
    name: both('Typhoon centre', '台風の中心'),
    text: both(
      'A purple ×, with no L beside it. Its name, pressure and winds are in a block of text, which can stand some way off.',
      '紫の×印で示し、Lは付きません。名前・中心気圧・風速は英文で記入され、中心から離れた所に置かれることもあります。',
    ),
    words: ['purple cross', '台風の記号'],
    swatch: [line(oval(32, 22, 16) + oval(32, 22, 10)), line('M28 18l8 8M36 18l-8 8', 2, PURPLE)],
    from: ['sheet', 'typhoonClasses'],
  },
  movement: {
    name: both('Movement', '進行方向と速さ'),
    text: both(
      'The open arrow is where a centre is heading. Its speed is in knots (KT) on the Asia chart, and in km/h on the Japan chart.',
      '白抜きの矢印は中心の進行方向です。速さは、アジア太平洋域ではノット（KT）、日本周辺域ではkm/hで示します。',
    ),
    words: ['open arrow', '白抜き矢印', '移動速度', 'km/h'],
    swatch: [line('M20 12h14v-5l11 9l-11 9v-5h-14Z', 1.2, RED), text('25KT', 32, 38, 10, RED)],
    from: ['sheet'],
  },
  warmFront: {
    name: both('Warm front', '温暖前線'),
    text: both('Red half-circles, on the side towards which it moves.', '赤の半円を、進む側に付けます。'),
    words: ['おんだんぜんせん', 'half-circles', '半円'],
    swatch: [line(FRONT, 1.5, RED), bump(10, RED), bump(38, RED)],
    from: ['sheet'],
  },
  coldFront: {
    name: both('Cold front', '寒冷前線'),
    text: both('Blue triangles, on the side towards which it moves.', '青の三角を、進む側に付けます。'),
    words: ['かんれいぜんせん', 'triangles'],
    swatch: [line(FRONT, 1.5, BLUE), spike(10, 1, BLUE), spike(38, 1, BLUE)],
    from: ['sheet'],
  },
  stationaryFront: {
    name: both('Stationary front', '停滞前線'),
    text: both(
      'Red half-circles and blue triangles, on opposite sides.',
      '赤の半円と青の三角を、線の両側に交互に付けます。',
    ),
    words: ['ていたいぜんせん'],
    swatch: [line('M4 22H32', 1.5, RED), line('M32 22H60', 1.5, BLUE), bump(10, RED), spike(38, 1, BLUE)],
    from: ['sheet'],
  },
  occludedFront: {
    name: both('Occluded front', '閉塞前線'),
    text: both('Purple half-circles and triangles, on the same side.', '紫の半円と三角を、線の同じ側に付けます。'),
    words: ['へいそくぜんせん', 'occlusion'],
    swatch: [line(FRONT, 1.5, PURPLE), bump(10, PURPLE), spike(38, -1, PURPLE)],
    from: ['sheet'],
  },
  stationPlots: {
    name: both('Station plot', '地上観測の記入型式'),
    text: both(
      'A report from land or a ship, in the international symbols. Each item has a fixed place around the circle, and is left out when it was not observed. The whole plot is turned so that its top faces north along the meridian.',
      '陸上や船舶の観測を国際式の天気記号で示します。要素ごとに円のまわりの位置が決まっていて、観測のない要素は省きます。全体は、経線に沿って上が北になるように傾けて記入されます。',
    ),
    words: ['station model', 'station plots', 'SYNOP', '天気記号', '国際式', 'てんききごう', '地点円'],
    swatch: [filled(oval(32, 26, 5), BLACK), line('M32 26L46 8l8 4'), text('17', 18, 20, 9), text('+10', 50, 31, 9)],
    figure: STATION_PLOT_FIGURE,
    from: ['sheet', 'stationModel', 'wmoSymbols'],
  },
  seaWarnings: {
    name: both('Marine warnings', '海上警報'),
    text: both(
      'A label in square brackets is a warning in force for conditions that are there now, or expected within 24 hours. It can stand alone, beside a low or in a named sea: no border does not mean no warning.',
      '角かっこの記号は発表中の海上警報で、その状態になっているか、24時間以内になる予想であることを示します。低気圧のそばや海域に記号だけを置くこともあり、囲みがなくても警報は出ています。',
    ),
    words: ['marine warning', 'かいじょうけいほう', '全般海上警報'],
    swatch: [
      filled(square(3, 14, 28, 16), '#f0c882'),
      text('[GW]', 17, 26),
      filled(square(33, 14, 28, 16), '#ff8f78'),
      text('[SW]', 47, 26),
    ],
    from: ['sheet', 'seaWarnings'],
  },
  galeArea: {
    name: both('Gale or storm area', '強風・暴風の警報域'),
    text: both(
      'A wavy orange border encloses seas under a [GW] or [SW] that are given as an area. The warning of a low or a typhoon has only its label, and its winds can reach far from it.',
      '海域を指定した[GW]や[SW]は、橙色の波線で囲みます。低気圧や台風に対する警報は記号だけで示され、強風は記号から遠く離れた所にも及びます。',
    ),
    words: ['wavy line', '波線', 'AREA'],
    swatch: [line(WAVY, 2.6, '#f5a623'), line(WAVY, 0.7), text('[GW]', 32, 26)],
    from: ['sheet'],
  },
  fogArea: {
    name: both('Fog area', '霧域'),
    text: both(
      'A scalloped yellow border encloses fog at sea. For a whole sea, such as the Sea of Japan, the yellow FOG label stands alone, without a border.',
      '海上の霧域を、黄色の波形の線で囲みます。日本海などの海域全体が対象のときは、囲みを付けず、黄色のFOGの文字だけで示します。',
    ),
    words: ['FOG AREA', 'scallops', '波形の線', 'きりいき'],
    swatch: [line(SCALLOPS, 2.8, '#f2ee30'), line(SCALLOPS, 0.7), text('FOG', 32, 26)],
    from: ['sheet'],
  },
  noFogForecast: {
    name: both('No fog forecast', '霧の予想はなし'),
    text: both(
      'The agency issues no fog areas for 48 hours ahead, so a clear sea on this chart says nothing about fog.',
      '48時間予想では霧域を発表しません。図に霧が描かれていなくても、霧がないという意味ではありません。',
    ),
    swatch: [text('FOG', 32, 27, 13), line('M14 34L50 10', 1.5, RED)],
    from: ['sheet'],
  },
  strongWindBarbs: {
    name: both('Strong winds at sea', '海上の強風'),
    text: both(
      'Barbs are drawn only where the wind at sea reaches 30 kt. Where there are none, it can still blow at just under that.',
      '矢羽は、海上の風が30ノット以上の所にだけ描かれます。矢羽がなくても、30ノット近い風が吹くことがあります。',
    ),
    words: ['30kt'],
    swatch: [line('M12 28H52M12 28l-4 -14M19 28l-4 -14M26 28l-4 -14', 1.4, '#6b4a3a')],
    from: ['sheet', 'strongWinds'],
  },
  forecastCircle: {
    name: both('Forecast circle', '予報円'),
    text: both(
      'The centre of a low or a typhoon will be inside the dashed purple circle with a probability of 70%, at the time written beside it. The circle is not the size of the storm.',
      'そばに書かれた時刻に、低気圧や台風の中心が70％の確率で入る範囲を、紫の破線の円で示します。円の大きさは、台風や低気圧の大きさではありません。',
    ),
    words: ['70% PROBABILITY CIRCLE', 'よほうえん', 'dashed circle'],
    swatch: [dashed(oval(32, 22, 16), 1.2, PURPLE)],
    from: ['sheet'],
  },
  seaIce: {
    name: both('Sea ice', '海氷域'),
    text: both(
      'Blue dots. Ice and fog are drawn only from the equator to 60°N, between 100°E and 180°.',
      '青の点で示します。海氷・着氷・霧を描くのは、赤道〜北緯60度、東経100〜180度の範囲だけです。',
    ),
    words: ['SEA ICE AREA', 'かいひょういき', 'dots'],
    swatch: [stipple('#5050d0')],
    from: ['sheet'],
  },
  shipIcing: {
    name: both('Icing at sea', '船体着氷域'),
    text: both(
      'Blue diagonal hatching marks where ice can build up on a ship. On the analysis it is an ice accretion warning.',
      '船体に着氷するおそれのある海域を、青の斜線で示します。実況天気図では海上着氷警報の海域です。',
    ),
    words: ['ICING AREA', 'ICE ACCRETION WARNING', 'hatching', 'ハッチ', '斜線', '海上着氷警報'],
    swatch: [line([8, 15, 22, 29, 36].map((x) => `M${x} 36l20 -28`).join(''), 1, '#5050d0')],
    from: ['sheet'],
  },
}
