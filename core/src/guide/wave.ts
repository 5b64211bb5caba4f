// The key to the wave charts.
import type { WaveElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry } from './entry'
import { boldEvery, curve, dashed, line, oval, square, TABLE, text } from './pens'

const ARROW = 'M12 18h20v-6l13 10l-13 10v-6h-20Z'

export const WAVE_KEY: Record<WaveElement, KeyEntry> = {
  coastalWaveHeights: {
    name: both('Wave height', '等波高線'),
    text: both(
      'Significant wave height every 1 m, bold every 4 m. Under 4 m, dashed lines add the half metres.',
      '有義波高を1mごとの実線で示し、4mごとに太線にします。4m未満には0.5mごとの破線を加えます。',
    ),
    words: ['とうはこうせん'],
    swatch: [line(curve(6), 2.4), dashed(curve(18)), line(curve(30))],
    from: ['coastal', 'coastalNotes'],
  },
  oceanWaveHeights: {
    name: both('Wave height', '等波高線'),
    text: both(
      'Significant wave height every 1 m from 2 m to 8 m, then every 2 m. Bold every 4 m.',
      '有義波高を、2〜8mは1mごと、8m以上は2mごとの実線で示し、4mごとに太線にします。',
    ),
    words: ['とうはこうせん'],
    swatch: boldEvery('4'),
    from: ['ocean'],
  },
  waveDirection: {
    name: both('Wave direction', '波向'),
    text: both(
      'The open arrow points the way that the dominant waves travel. In words, a direction is where they come from.',
      '白抜きの矢印は、卓越する波が進む向きです。方位で言うときは、波が来る方角を波向とします。',
    ),
    words: ['open arrow', '白抜き矢印', 'なみむき', '卓越波向'],
    swatch: [line(ARROW, 1.2)],
    from: ['coastal', 'ocean'],
  },
  wavePeriod: {
    name: both('Period', '周期'),
    text: both('The figure beside an arrow, in seconds.', '矢印のそばの数字で、単位は秒です。'),
    words: ['しゅうき', '卓越周期'],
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
    words: ['hatching', 'ハッチ', '横線'],
    swatch: [line('M10 10H54M10 16H54M10 22H54M10 28H54M10 34H54', 0.8)],
    from: ['oceanNotes'],
  },
  roughSeas: {
    name: both('Seas that are hard on ships', '航行に危険な海域'),
    text: both(
      "The forecast also marks where an opposing current steepens the waves, and where seas cross. Wave height alone does not show either. The sheet's own legend says how they are drawn.",
      '予想図には、逆向きの流れで波が険しくなる海域と、多方向から波が来る海域も示されます。どちらも波高だけではわかりません。描き方は図の凡例で確かめます。',
    ),
    words: ['三角波', 'opposing current'],
    swatch: [line('M4 28q6 0 9 -14q3 14 9 14t9 -18q3 18 10 18t9 -14q3 14 10 14', 1.3), line('M50 36H14l5 -3v6l-5 -3')],
    from: ['roughSeas'],
  },
}
