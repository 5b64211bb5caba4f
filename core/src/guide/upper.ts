// The key to the upper-air analyses and the model's forecasts.
import type { UpperElement } from '../catalogue/elements'
import { both } from '../language'
import {
  BARB,
  BLACK,
  boldEvery,
  contours,
  curve,
  dashed,
  filled,
  hatch,
  line,
  oval,
  stipple,
  text,
  type KeyEntry,
} from './key'

export const UPPER_KEY: Record<UpperElement, KeyEntry> = {
  heights: {
    name: both('Height contours', '等高度線'),
    text: both(
      'Solid lines join places where the pressure level is equally high, in metres. Read them as you would isobars.',
      '気圧面の高度（m）が等しい所を実線で結びます。地上の等圧線と同じように読めます。',
    ),
    swatch: [line(curve(7)), line(curve(19)), line(curve(31))],
    from: ['upper', 'aupq78'],
  },
  heights60: {
    name: both('Height contours', '等高度線'),
    text: both(
      'The height of the pressure level every 60 m, bold every 300 m. H and L are its highs and lows.',
      '気圧面の高度を60mごとの実線で示し、300mごとに太線にします。Hは高圧部、Lは低圧部の中心です。',
    ),
    swatch: boldEvery('5700'),
    from: ['aupq35', 'aupq78'],
  },
  heights120: {
    name: both('Height contours', '等高度線'),
    text: both(
      'The height of the pressure level every 120 m in bold lines, numbered every 240 m. H and L are its highs and lows.',
      '気圧面の高度を120mごとの太い実線で示し、240mごとに値を記入します。Hは高圧部、Lは低圧部の中心です。',
    ),
    swatch: contours('9600', line, 2),
    from: ['aupq35', 'aupa20'],
  },
  isotachs: {
    name: both('Isotachs', '等風速線'),
    text: both('Wind speed every 20 kt, in dashed lines.', '風速を20ノットごとの破線で示します。'),
    swatch: contours('120', dashed),
    from: ['aupq35', 'aupa20'],
  },
  jetArrows: {
    name: both('Jet axis', 'ジェット軸'),
    text: both(
      'A chain of arrows with barbs follows the jet, where it blows at 60 kt or more.',
      '60ノット以上のジェット気流の軸を、矢羽の付いた矢印の列で示します。',
    ),
    swatch: [line('M6 28H58M50 23L58 28L50 33', 2), filled('M8 28L6 14L15 28ZM17 28L15 14L24 28Z', BLACK)],
    from: ['sheet', 'aupa20'],
  },
  tropopausePressure: {
    name: both('Tropopause', '圏界面'),
    text: both(
      'Thin lines give its pressure every 50 hPa: the larger the figure, the lower it lies. An outlined H or L is where it is highest or lowest.',
      '圏界面の気圧を50hPaごとの細線で示します。値が大きいほど圏界面は低く、白抜きのHとLは圏界面の高い所と低い所です。',
    ),
    swatch: contours('300', line, 0.6),
    from: ['lab', 'aupa20'],
  },
  spotTemperatures: {
    name: both('Temperature', '気温'),
    text: both(
      'There are no isotherms: rows of small figures trace the temperature every 6 °C.',
      '等温線は描かず、6℃ごとの気温を小さな数字の列で示します。',
    ),
    swatch: [text('-45', 12, 17, 9), text('-45', 32, 26, 9), text('-45', 52, 30, 9)],
    from: ['aupq35', 'aupa20'],
  },
  dashedIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both(
      'Dashed lines every 6 °C, or every 3 °C on some panels in the warm season.',
      '6℃ごとの破線です。暖候期には3℃ごとになる図もあります。',
    ),
    swatch: contours('-12', dashed),
    from: ['aupq35', 'aupq78'],
  },
  warmAndCold: {
    name: both('W and C', 'WとC'),
    text: both('The centres of warm air and of cold air.', 'Wは暖気の中心、Cは寒気の中心です。'),
    swatch: [text('W', 20, 29, 18), text('C', 45, 29, 18)],
    from: ['aupq35'],
  },
  soundings: {
    name: both('Soundings', '高層観測値'),
    text: both(
      'At each station the upper figure is the temperature, and the lower the dew-point depression, both in °C.',
      '観測地点の上の数字が気温、下の数字が湿数（気温と露点温度の差）で、単位は℃です。',
    ),
    swatch: [line('M6 24H28M6 24l-2 -10M11 24l-2 -10'), text('-15.9', 45, 20, 9), text('21.0', 45, 32, 9)],
    from: ['upper'],
  },
  barbs: {
    name: both('Wind barbs', '矢羽'),
    text: both(
      'The wind blows from the feathered end. A pennant is 50 kt, a long barb 10 kt and a short one 5 kt: this is a west wind of 65 kt.',
      '羽の付いた側が風上です。旗は50ノット、長い羽は10ノット、短い羽は5ノットで、この例は西の風65ノットです。',
    ),
    words: ['barb', 'pennant', 'やばね', '矢羽根'],
    swatch: BARB,
    from: ['upper'],
  },
  moistDots: {
    name: both('Moist areas', '湿域'),
    text: both('Dots cover air whose dew-point depression is under 3 °C.', '湿数が3℃未満の領域を点で示します。'),
    swatch: [stipple()],
    from: ['sheet'],
  },
  vorticity: {
    name: both('Vorticity', '渦度'),
    text: both(
      'Hatching is positive (cyclonic) vorticity, inside a solid zero line. Dashed lines are every 40 × 10⁻⁶/s up to ±200, and + and − mark the extremes.',
      '縦線は正渦度（低気圧性の回転）の領域で、実線が渦度0の線です。破線は40×10⁻⁶/sごとに±200まで描き、＋と−は極値です。',
    ),
    words: ['hatching', 'ハッチ', '縦線'],
    swatch: [hatch(6, 30), line('M34 5V39'), text('+', 49, 20), text('113', 49, 31)],
    from: ['sheet', 'axfe578'],
  },
  ascent: {
    name: both('Vertical motion at 700 hPa', '700hPaの鉛直流'),
    text: both(
      'Hatching is rising air. The figures are extremes in hPa/h: negative is up, and positive is down.',
      '縦線は上昇流域です。数字は鉛直p速度の極値（hPa/h）で、負が上昇流、正が下降流です。',
    ),
    swatch: [hatch(6, 30), line('M34 5V39'), text('−', 49, 20), text('48', 49, 31)],
    from: ['sheet', 'lab'],
  },
  isotherms850: {
    name: both('Isotherms at 850 hPa', '850hPaの等温線'),
    text: both(
      'Every 3 °C, numbered every 6 °C. They are bold on the Far East sheets.',
      '3℃ごとに描き、6℃ごとに値を記入します。極東の図では太い実線です。',
    ),
    swatch: contours('-6', line, 1.8),
    from: ['sheet', 'lab'],
  },
  isotherms500: {
    name: both('Isotherms at 500 hPa', '500hPaの等温線'),
    text: both('Bold lines every 3 °C, numbered every 6 °C.', '3℃ごとの太い実線で、6℃ごとに値を記入します。'),
    swatch: contours('-30', line, 1.8),
    from: ['sheet'],
  },
  moistHatch: {
    name: both('Dew-point depression at 700 hPa', '700hPaの湿数'),
    text: both(
      'Hatching inside a dashed line is moist air, under 3 °C. Thin lines are every 6 °C: the larger, the drier.',
      '破線で囲んだ縦線の領域は、湿数3℃未満の湿域です。細い実線は6℃ごとで、値が大きいほど乾燥しています。',
    ),
    swatch: [hatch(6, 30), dashed('M34 5V39'), line('M49 5V15M49 29V39', 0.7), text('6', 49, 26)],
    from: ['sheet', 'fxfe5782'],
  },
  modelIsobars: {
    name: both('Isobars', '等圧線'),
    text: both(
      'Sea-level pressure in hPa, every 4 hPa on the Far East sheets. The model draws no fronts.',
      '海面気圧（hPa）を実線で示します。極東の図では4hPaごとです。前線は描かれません。',
    ),
    swatch: contours('1016'),
    from: ['sheet', 'lab'],
  },
  precipitation: {
    name: both('Precipitation', '降水量'),
    text: both(
      'Dashed lines every 10 mm from 0, with + at each peak. It is the total for the 12 hours to the valid time, or 24 hours on the 72-hour sheet.',
      '0mmから10mmごとの破線で示し、＋は極大値です。予想時刻までの12時間（72時間予想では24時間）の積算です。',
    ),
    swatch: [dashed(oval(32, 22, 27, 17)), dashed(oval(32, 22, 15, 12)), text('+', 32, 20), text('32', 32, 30)],
    from: ['sheet', 'lab'],
  },
  thetaE: {
    name: both('Equivalent potential temperature', '相当温位'),
    text: both(
      'Lines every 3 K, bold every 15 K. The warmer and moister the air, the higher it is.',
      '3Kごとの実線で、15Kごとに太線にします。暖かく湿った空気ほど高い値になります。',
    ),
    swatch: boldEvery('330'),
    from: ['sheet', 'fxjp854'],
  },
  potentialTemperature: {
    name: both('Potential temperature', '等温位線'),
    text: both('Bold solid lines every 5 K.', '5Kごとの太い実線です。'),
    swatch: contours('320', line, 2),
    from: ['axjp'],
  },
  sectionIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both('Thin solid lines every 5 °C.', '5℃ごとの細い実線です。'),
    swatch: contours('-40', line, 0.6),
    from: ['axjp'],
  },
  sectionIsotachs: {
    name: both('Isotachs', '等風速線'),
    text: both('Bold dashed lines every 20 kt.', '20ノットごとの太い破線です。'),
    swatch: contours('100', dashed, 2),
    from: ['axjp'],
  },
  tropopauseStars: {
    name: both('Tropopause', '圏界面'),
    text: both('Stars mark its height.', '星印で高さを示します。'),
    swatch: [line([14, 32, 50].map((x) => `M${x} 15l6 11h-12ZM${x} 30l6 -11h-12Z`).join(''))],
    from: ['sheet', 'axjp'],
  },
}
