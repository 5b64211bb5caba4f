// The patterns and rules of thumb that readers look for on upper-air and model charts.
import { both } from '../../language'
import type { Term } from '../entry'
import { boldEvery, contours, curve, dashed, line, RED } from '../pens'

export const UPPER_TERMS: Record<string, Term> = {
  trough: {
    name: both('Trough and ridge', 'トラフとリッジ'),
    text: both(
      'The sheets do not mark them. A trough is where the height contours dip towards the south, and a ridge where they bulge north. A surface low deepens while the trough lies to its west.',
      '図には記入されません。等高度線が南へ垂れ下がる所がトラフ（気圧の谷）、北へ盛り上がる所がリッジ（気圧の尾根）です。地上の低気圧は、トラフがその西にある間は発達します。',
    ),
    words: ['trough', 'ridge', 'トラフ', 'リッジ', '気圧の谷', '気圧の尾根'],
    swatch: [line('M3 8Q12 8 20 20T38 18T61 8M3 20Q12 20 20 32T38 30T61 20'), dashed('M28 8V41', 1.4, RED)],
    on: ['heights60', 'heights120'],
    from: ['fxfe502', 'deepening'],
  },
  advection: {
    name: both('Warm and cold advection', '暖気移流と寒気移流'),
    text: both(
      'Wind that crosses the isotherms from the warm side is warm advection, and from the cold side cold advection.',
      '等温線を暖気側から横切る風が暖気移流、寒気側から横切る風が寒気移流です。',
    ),
    words: ['advection', '暖気移流', '寒気移流', '温度移流', 'だんきいりゅう', 'かんきいりゅう'],
    swatch: [line(curve(10) + curve(24), 1.6), line('M32 40V6M27 12l5 -6l5 6', 1.4, RED)],
    on: ['isotherms850', 'moistDots'],
    from: ['advection', 'deepening'],
  },
  snowLine: {
    name: both('−6 °C at 850 hPa', '850hPaの−6℃線'),
    text: both(
      'A rule of thumb for snow rather than rain on low ground. Around Tokyo, snow can fall at about −3 °C.',
      '平地で雨ではなく雪になる目安です。関東では−3℃前後でも雪になることがあります。',
    ),
    words: ['-6℃', '-6°C', 'マイナス6度', '雪の目安'],
    swatch: contours('-6', line, 1.8),
    on: ['isotherms850', 'dashedIsotherms850', 'moistDots', 'weeklyIsotherms'],
    from: ['snowGuides', 'advection'],
  },
  heavySnowLine: {
    name: both('−36 °C at 500 hPa', '500hPaの−36℃線'),
    text: both(
      'A rule of thumb for heavy snow in winter. −30 °C is the one for snow.',
      '冬に大雪となる目安です。−30℃は雪の目安です。',
    ),
    words: ['-36℃', '-36°C', '-30℃', 'マイナス36度', '大雪の目安'],
    swatch: contours('-36', line, 1.8),
    on: ['isotherms500'],
    from: ['coldAloft'],
  },
  subtropicalHighLine: {
    name: both('5,880 m and 5,400 m at 500 hPa', '500hPaの5880m線と5400m線'),
    text: both(
      'Heights above 5,880 m roughly outline the Pacific high. In winter, the 5,400 m line shows how far south the polar air has come.',
      '5880m以上の領域は、おおむね太平洋高気圧の範囲です。冬は5400m線が、寒気の南下の目安になります。',
    ),
    words: ['5880', '5880m', '5400', '5400m', 'サブハイ'],
    swatch: contours('5880'),
    on: ['vorticity', 'clusterHeights', 'latitudeTime'],
    from: ['heightGuides'],
  },
  heavyRainThetaE: {
    name: both('330 K to 351 K at 850 hPa', '850hPaの330〜351K'),
    text: both(
      'Rough guides to air that feeds heavy rain: take note above 330 K, and more so above 351 K. How long the inflow lasts matters too.',
      '大雨をもたらす空気のおおまかな目安で、330Kを超えると注意、351Kを超えると警戒が必要です。流入が続く時間にもよります。',
    ),
    words: ['330K', '345K', '351K', '暖湿気'],
    swatch: boldEvery('345'),
    on: ['thetaE', 'meanThetaE'],
    from: ['fxjp854'],
  },
  seaBarbs: {
    name: both('Surface wind', '地上の風'),
    text: both(
      'Thin barbs give the wind at the surface. They are drawn over the sea, and not inland.',
      '地上の風を細い矢羽で示します。描かれるのは海上で、内陸にはありません。',
    ),
    words: ['WIND ARROW AT SURFACE'],
    swatch: [line('M10 18H28M10 18l-2 -8M14 18l-1 -4M36 34H54M36 34l-2 -8', 0.7)],
    on: ['precipitation'],
    from: ['sheet'],
  },
}
