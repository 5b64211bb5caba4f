// The key to the wave charts.
import type { WaveElement } from '../catalogue/elements'
import { both } from '../language'
import { boldEvery, curve, dashed, line, oval, square, TABLE, text, type KeyEntry } from './key'

const ARROW = 'M12 18h20v-6l13 10l-13 10v-6h-20Z'

export const WAVE_KEY: Record<WaveElement, KeyEntry> = {
  coastalWaveHeights: {
    name: both('Wave height', '等波高線'),
    text: both(
      'Significant wave height every 1 m, bold every 4 m. Under 4 m, dashed lines add the half metres.',
      '有義波高を1mごとの実線で示し、4mごとに太線にします。4m未満には0.5mごとの破線を加えます。',
    ),
    swatch: [line(curve(6), 2.4), dashed(curve(18)), line(curve(30))],
    from: ['coastal', 'coastalNotes'],
  },
  oceanWaveHeights: {
    name: both('Wave height', '等波高線'),
    text: both(
      'Significant wave height every 1 m from 2 m to 8 m, then every 2 m. Bold every 4 m.',
      '有義波高を、2〜8mは1mごと、8m以上は2mごとの実線で示し、4mごとに太線にします。',
    ),
    swatch: boldEvery('4'),
    from: ['ocean'],
  },
  waveDirection: {
    name: both('Wave direction', '波向'),
    text: both(
      'The open arrow points the way that the dominant waves travel. In words, a direction is where they come from.',
      '白抜きの矢印は、卓越する波が進む向きです。方位で言うときは、波が来る方角を波向とします。',
    ),
    swatch: [line(ARROW, 1.2)],
    from: ['coastal', 'ocean'],
  },
  wavePeriod: {
    name: both('Period', '周期'),
    text: both('The figure beside an arrow, in seconds.', '矢印のそばの数字で、単位は秒です。'),
    swatch: [line(ARROW, 1.2), text('9', 53, 27, 13)],
    from: ['coastal'],
  },
  coastalTable: {
    name: both('Coastal points A to Z', '沿岸代表点（A〜Z）'),
    text: both(
      "The table gives the model's wave direction, period and height, and the wind, at 26 points off the coast.",
      '全国26地点の波向・周期・波高と風向・風速を、数値モデルの値で表にしています。',
    ),
    swatch: TABLE,
    from: ['coastalNotes'],
  },
  waveGauges: {
    name: both('Wave gauges', '沿岸波浪計'),
    text: both(
      'A second table gives what the gauges measured: 5/0.6 is a period of 5 s and a height of 0.6 m.',
      'もう1つの表は観測値です。「5/0.6」は周期5秒、波高0.6mを表します。',
    ),
    swatch: [line(square(8, 12, 48, 20), 0.8), text('5/0.6', 32, 26, 11)],
    from: ['coastalNotes', 'awjp'],
  },
  shipReports: {
    name: both('Ships and weather systems', '船舶の観測と気圧配置'),
    text: both(
      "About 30 ships' reports are plotted, with highs, lows, fronts and, in winter, sea ice.",
      '30隻前後の船舶の観測値と、高・低気圧、前線、冬は海氷域も示します。',
    ),
    swatch: [line(`${oval(20, 27, 4)}M23 24L34 10l7 4`), text('L', 50, 32, 16)],
    from: ['oceanNotes'],
  },
  crossingSeas: {
    name: both('Crossing seas', '多方向から波が来る海域'),
    text: both('Horizontal hatching marks where waves arrive from several directions.', '横線のハッチで示します。'),
    swatch: [line('M10 10H54M10 16H54M10 22H54M10 28H54M10 34H54', 0.8)],
    from: ['oceanNotes'],
  },
}
