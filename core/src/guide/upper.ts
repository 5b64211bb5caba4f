// The key to the upper-air analyses and the model's forecasts.
import type { UpperElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry } from './entry'
import {
  BARB,
  BLACK,
  boldEvery,
  contours,
  curve,
  dashed,
  filled,
  hatch,
  hatchedExtremes,
  line,
  oval,
  printed,
  shortDashed,
  stipple,
  text,
} from './pens'

export const UPPER_KEY: Record<UpperElement, KeyEntry> = {
  heights60: {
    name: both('Height contours', '等高度線'),
    text: both(
      'Solid lines give the height of the pressure level every 60 m, bold every 300 m. Read them as you would isobars: H and L are the centres of highs and lows.',
      '気圧面の高度を60mごとの実線で示し、300mごとに太線にします。地上の等圧線と同じように読み、Hは高気圧、Lは低気圧の中心です。',
    ),
    words: ['HEIGHT(M)', 'HEIGHT', 'contour', 'とうこうどせん', '等高線'],
    swatch: boldEvery('5700'),
    from: ['sheet', 'aupq35', 'aupq78'],
  },
  heights120: {
    name: both('Height contours', '等高度線'),
    text: both(
      'Bold solid lines give the height of the pressure level every 120 m, numbered every 240 m. H and L are the centres of highs and lows.',
      '気圧面の高度を120mごとの太い実線で示し、240mごとに値を記入します。Hは高気圧、Lは低気圧の中心です。',
    ),
    words: ['HEIGHT(M)', 'contour', 'とうこうどせん'],
    swatch: contours('9600', line, 2),
    from: ['sheet', 'aupq35'],
  },
  isotachs: {
    name: both('Isotachs', '等風速線'),
    text: both(
      'Thin dashed lines give the wind speed every 20 kt, numbered in large thin figures. They are not isotherms.',
      '風速を20ノットごとの細い破線で示し、大きな細字で値を記入します。等温線ではありません。',
    ),
    words: ['ISOTACH', 'ISOTACH(KT)', 'とうふうそくせん', 'dashed', '破線'],
    swatch: contours('120', dashed),
    from: ['sheet', 'aupq35'],
  },
  jetArrows: {
    name: both('Jet axis', '強風軸'),
    text: both(
      'A chain of bold arrows with barbs follows the jet, where it blows at 60 kt or more.',
      '60ノット以上のジェット気流の軸を、矢羽の付いた太い矢印の列で示します。',
    ),
    words: ['JET-STREAM AXIS', 'ジェット軸', 'きょうふうじく'],
    swatch: [line('M6 28H58M50 23L58 28L50 33', 2), filled('M8 28L6 14L15 28ZM17 28L15 14L24 28Z', BLACK)],
    from: ['sheet', 'aupa20'],
  },
  tropopausePressure: {
    name: both('Tropopause', '圏界面'),
    text: both(
      'Heavy lines of short dashes give its pressure every 50 hPa: the larger the figure, the lower it lies. An outlined H or L is where it is highest or lowest. The thin, longer dashes are isotachs.',
      '圏界面の気圧を、50hPaごとの太く短い破線で示します。値が大きいほど圏界面は低く、白抜きのHとLは圏界面の高い所と低い所です。細く長い破線は等風速線です。',
    ),
    words: ['TROPOPAUSE HEIGHT', 'けんかいめん', 'outlined H', '白抜きのH'],
    swatch: contours('300', shortDashed, 1.8),
    from: ['sheet', 'aupa20', 'lab'],
  },
  spotTemperatures: {
    name: both('Temperature', '気温'),
    text: both(
      'There are no isotherms: rows of small upright figures trace the temperature every 6 °C.',
      '等温線は描かず、6℃ごとの気温を小さな数字の列で示します。',
    ),
    words: ['SPOT', 'TEMP (SPOT)'],
    swatch: [text('-45', 12, 17, 9), text('-45', 32, 26, 9), text('-45', 52, 30, 9)],
    from: ['sheet', 'aupq35'],
  },
  stationTemperatures: {
    name: both('Observed temperature', '気温の観測値'),
    text: both(
      'A figure with one decimal, beside a barb, is the temperature that a balloon measured there, in °C.',
      '矢羽のそばの小数第1位までの数字は、その地点の高層観測の気温（℃）です。',
    ),
    words: ['radiosonde', 'ラジオゾンデ'],
    swatch: [line('M6 28H28M6 28l-2 -10M11 28l-2 -10'), text('-45.1', 45, 22, 9)],
    from: ['sheet', 'aupq35'],
  },
  lowLatitudeBarbs: {
    name: both('Wind over Japan', '日本付近の風'),
    text: both(
      'A grid of barbs covers only the low latitudes. Over Japan, take the speed from the isotachs and the direction from the height contours.',
      '格子状の矢羽は低緯度にだけ描かれます。日本付近では、風速を等風速線から、風向を等高度線の走向から読みます。',
    ),
    swatch: [dashed(curve(6)), line(curve(14), 2), line('M12 38H30M12 38l-2 -7M16 38l-2 -7M38 38H56M38 38l-2 -7')],
    from: ['sheet'],
  },
  airportsAndFixes: {
    name: both('Airports and waypoints', '空港と位置通報点'),
    text: both(
      'A small ring with four letters is an airport, by its ICAO code: RJAA is Narita. A small triangle with five letters is a waypoint. Neither is weather.',
      '小さな丸と4文字はICAOの地点略号で示した空港で、RJAAは成田です。小さな三角と5文字は位置通報点です。どちらも気象の記号ではありません。',
    ),
    words: ['waypoint', 'ウェイポイント'],
    swatch: [
      line(oval(12, 14, 2), 1.4),
      text('RJAA', 34, 17, 9),
      filled('M9 33h6l-3 -5Z', BLACK),
      text('SABES', 36, 34, 9),
    ],
    from: ['sheet'],
  },
  runTimeOnly: {
    name: both('The printed time is the run', '図の時刻は初期時刻'),
    text: both(
      'The title box gives only the time at which the model started. The map is for 24 hours after it.',
      '表題に書かれているのは初期時刻だけです。予想対象時刻は、その24時間後です。',
    ),
    swatch: printed('020000Z\n+24 h'),
    from: ['sheet'],
  },
  dashedIsotherms: {
    name: both('Isotherms', '等温線'),
    text: both(
      'Dashed lines, in °C. They are every 6 °C or every 3 °C, by level and season, so check the step between two numbered lines.',
      '破線で示し、単位は℃です。間隔は気圧面と季節によって6℃か3℃なので、値の付いた2本の線で確かめます。',
    ),
    words: ['TEMP(°C)', 'とうおんせん', 'dashed', '破線'],
    swatch: contours('-12', dashed),
    from: ['sheet', 'aupq35', 'aupq78'],
  },
  warmAndCold: {
    name: both('W and C', 'WとC'),
    text: both('The centres of warm air and of cold air.', 'Wは暖気の中心、Cは寒気の中心です。'),
    words: ['W', 'C', '暖気核', '寒気核', '暖気の中心', '寒気の中心'],
    swatch: [text('W', 20, 29, 18), text('C', 45, 29, 18)],
    from: ['sheet', 'aupq35'],
  },
  soundings: {
    name: both('Soundings', '高層観測値'),
    text: both(
      'At each station the upper figure is the temperature, and the lower the dew-point depression, both in °C.',
      '観測地点の上の数字が気温、下の数字が湿数（気温と露点温度の差）で、単位は℃です。',
    ),
    words: ['dew-point depression', 'T-TD', '湿数', 'しっすう', 'radiosonde'],
    swatch: [line('M6 24H28M6 24l-2 -10M11 24l-2 -10'), text('-15.9', 45, 20, 9), text('21.0', 45, 32, 9)],
    from: ['sheet', 'upper'],
  },
  barbs: {
    name: both('Wind barbs', '矢羽'),
    text: both(
      'The wind blows from the feathered end. A pennant, filled or open, is 50 kt, a long barb 10 kt and a short one 5 kt: this is a west wind of 65 kt.',
      '羽の付いた側が風上です。旗（塗りつぶしも白抜きも）は50ノット、長い羽は10ノット、短い羽は5ノットで、この例は西の風65ノットです。',
    ),
    words: ['barb', 'pennant', 'WIND ARROW', 'feather', 'やばね', '矢羽根', 'ペナント'],
    swatch: BARB,
    from: ['upper', 'sheet'],
  },
  moistDots: {
    name: both('Moist areas', '湿域'),
    text: both('Dots cover air whose dew-point depression is under 3 °C.', '湿数が3℃未満の領域を点で示します。'),
    words: ['WET AREA', 'T-TD<3', 'dots', 'stipple', 'しついき', '湿潤域', '網掛け', 'ドット'],
    swatch: [stipple()],
    from: ['sheet'],
  },
  vorticity: {
    name: both('Vorticity', '渦度'),
    text: both(
      'Vertical hatching is positive (cyclonic) vorticity, inside a solid zero line. A + or − marks an extreme, with its value below it in 10⁻⁶/s.',
      '縦線は正渦度（低気圧性の回転）の領域で、その縁の実線が渦度0の線です。＋と−は極値の位置で、下の数字がその値（10⁻⁶/s）です。',
    ),
    words: ['VORT', 'VORT(10**-6/SEC)', 'hatching', 'ハッチ', '縦線', '網掛け', 'うずど', '正渦度'],
    swatch: hatchedExtremes(['+', '113'], ['−', '56']),
    from: ['sheet', 'fxfe502'],
  },
  vorticityEvery40: {
    name: both('Vorticity lines', '等渦度線'),
    text: both('Dashed lines every 40 × 10⁻⁶/s, up to ±200.', '40×10⁻⁶/sごとの破線で、±200まで描きます。'),
    words: ['dashed', '破線'],
    swatch: [dashed(oval(32, 22, 26, 17)), text('−', 32, 20), text('67', 32, 31)],
    from: ['sheet', 'axfe578'],
  },
  vorticityEvery20: {
    name: both('Vorticity lines', '等渦度線'),
    text: both(
      'Dashed lines every 20 × 10⁻⁶/s, which is half the step of the Far East sheets.',
      '20×10⁻⁶/sごとの破線です。極東域の図の半分の間隔です。',
    ),
    words: ['dashed', '破線'],
    swatch: [dashed(oval(32, 22, 28, 19) + oval(32, 22, 15, 13)), text('−', 32, 20), text('47', 32, 31)],
    from: ['sheet'],
  },
  ascent: {
    name: both('Vertical motion at 700 hPa', '700hPaの鉛直流'),
    text: both(
      'Vertical hatching is rising air, inside a solid zero line. Dashed lines are every 20 hPa/h. A − or + marks an extreme, with its value below it: negative is up, and positive is down.',
      '縦線は上昇流域で、その縁の実線が0の線です。破線は20hPa/hごとです。−と＋は極値の位置で、下の数字がその値です。負が上昇流、正が下降流です。',
    ),
    words: [
      'P-VEL',
      'P-VEL(hPa/H)',
      'omega',
      'hatching',
      'ハッチ',
      '縦線',
      '網掛け',
      'えんちょくりゅう',
      '鉛直p速度',
      '上昇流域',
    ],
    swatch: hatchedExtremes(['−', '48'], ['+', '14']),
    from: ['sheet', 'lab'],
  },
  isotherms850: {
    name: both('Isotherms at 850 hPa', '850hPaの等温線'),
    text: both('Bold solid lines every 3 °C, numbered every 6 °C.', '3℃ごとの太い実線で、6℃ごとに値を記入します。'),
    words: ['とうおんせん'],
    swatch: contours('-6', line, 1.8),
    from: ['sheet', 'lab'],
  },
  dashedIsotherms850: {
    name: both('Isotherms at 850 hPa', '850hPaの等温線'),
    text: both(
      'Thin dashed lines every 3 °C. The solid lines on the same map are isobars.',
      '3℃ごとの細い破線です。同じ図の実線は等圧線です。',
    ),
    words: ['dashed', '破線'],
    swatch: contours('-12', dashed),
    from: ['sheet'],
  },
  isotherms500: {
    name: both('Isotherms at 500 hPa', '500hPaの等温線'),
    text: both('Bold lines every 3 °C, numbered every 6 °C.', '3℃ごとの太い実線で、6℃ごとに値を記入します。'),
    words: ['とうおんせん'],
    swatch: contours('-30', line, 1.8),
    from: ['sheet'],
  },
  moistHatch: {
    name: both('Dew-point depression at 700 hPa', '700hPaの湿数'),
    text: both(
      'Vertical hatching inside a dashed line is moist air, whose dew point is within 3 °C of its temperature. Thin solid lines are every 6 °C: the larger, the drier.',
      '破線で囲んだ縦線の領域は、湿数が3℃以下の湿域です。細い実線は6℃ごとで、値が大きいほど乾燥しています。',
    ),
    words: ['T-TD', 'hatching', 'ハッチ', '縦線', '網掛け', '湿数', 'しっすう', '湿域'],
    swatch: [hatch(6, 30), dashed('M34 5V39'), line('M49 5V15M49 29V39', 0.7), text('6', 49, 26)],
    from: ['sheet', 'fxfe5782'],
  },
  modelIsobars: {
    name: both('Isobars', '等圧線'),
    text: both(
      'Solid lines give sea-level pressure every 4 hPa, bold every 20 hPa. H and L are the centres of highs and lows, and a typhoon is an L too. The model draws no fronts.',
      '海面気圧を4hPaごとの実線で示し、20hPaごとに太線にします。Hは高気圧、Lは低気圧の中心で、台風もLで示されます。前線は描かれません。',
    ),
    words: ['SURFACE PRESS', 'とうあつせん'],
    swatch: contours('1016'),
    from: ['sheet', 'lab'],
  },
  precipitation: {
    name: both('Precipitation', '降水量'),
    text: both(
      "Dashed lines every 10 mm from 0, with + and the amount at each peak. They stop at 50 mm, so the wettest core is blank: go by the peak's figure. It is the total for the 12 hours to the valid time, or 24 hours on the 72-hour sheet.",
      '0mmから10mmごとの破線で示し、＋と数字は極大値です。線は50mmまでなので、最も多い所は空白に見えます。極大値の数字で確かめます。予想対象時刻までの12時間（72時間予想では24時間）の積算です。',
    ),
    words: ['PRECIP', 'PRECIP(MM)', 'dashed', '破線', '等降水量線'],
    swatch: [dashed(oval(32, 22, 27, 17)), dashed(oval(32, 22, 15, 12)), text('+', 32, 20), text('32', 32, 30)],
    from: ['sheet', 'lab'],
  },
  thetaE: {
    name: both('Equivalent potential temperature', '相当温位'),
    text: both(
      'Solid lines every 3 K, bold every 15 K and numbered every 6 K. The warmer and moister the air, the higher it is.',
      '3Kごとの実線で、15Kごとに太線にし、6Kごとに値を記入します。暖かく湿った空気ほど高い値になります。',
    ),
    words: ['E.P.TEMP', 'EPT', 'θe', 'そうとうおんい', '等相当温位線'],
    swatch: boldEvery('330'),
    from: ['sheet', 'fxjp854'],
  },
  highGround: {
    name: both('High ground', '高地'),
    text: both(
      'Thin dashed stripes, or a dashed grid, that keep their place over Tibet and other highlands mark the height of the land. They are not weather, and not the solid hatching of vorticity, ascent or moisture.',
      'チベット高原などにいつも描かれる細い破線の縞や格子は、標高の高い地域を示します。気象の記号ではなく、渦度・上昇流・湿域の実線の縦線とは別のものです。',
    ),
    words: ['dashed grid', 'hatching', 'terrain', 'Tibet', 'ハッチ', '格子', '標高', 'チベット'],
    swatch: [dashed('M14 5V39M26 5V39M38 5V39M50 5V39M6 12H58M6 22H58M6 32H58', 0.7)],
    from: ['sheet'],
  },
}
