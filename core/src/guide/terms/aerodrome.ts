// The abbreviations of the aerodromes' forecasts and commentaries.
import { both } from '../../language'
import type { Term } from '../entry'
import { filled, label, printed, square } from '../pens'

export const AERODROME_TERMS: Record<string, Term> = {
  temporary: {
    name: both('Tempo', 'Tempo（一時的な変化）'),
    text: both(
      'Conditions expected at times within the period, in place of those in the row above.',
      'その時間帯のうち一時的に、上の行の値に代わって予想される状態です。',
    ),
    words: ['TEMPO', 'テンポ'],
    swatch: printed('Tempo'),
    on: ['forecastRows'],
    from: ['sheet', 'taf'],
  },
  fullVisibility: {
    name: both('9999', '9999（視程10km以上）'),
    text: both(
      'Visibility of 10 km or more. Other figures in the row are metres.',
      '視程が10km以上であることを表します。そのほかの値の単位はmです。',
    ),
    words: ['9999'],
    swatch: printed('9999'),
    on: ['forecastRows', 'aerodromeCommentary'],
    from: ['sheet', 'taf'],
  },
  ceiling: {
    name: both('Ceiling', 'シーリング'),
    text: both(
      'The base of the lowest cloud that covers five eighths of the sky or more, in feet above the aerodrome. The cell is blank when no low ceiling is forecast.',
      '全天の8分の5以上を覆う最も低い雲の雲底で、飛行場からの高さ（ft）です。低いシーリングが予想されないときは空欄です。',
    ),
    words: ['Ceil.', '雲底高度'],
    swatch: printed('1200 ft'),
    on: ['forecastRows', 'aerodromeCommentary'],
    from: ['sheet', 'taf', 'ceiling'],
  },
  weatherCodes: {
    name: both('Weather codes', '天気の略語'),
    text: both(
      'RA is rain, SN snow, DZ drizzle, GS small hail, GR hail, FG fog, BR mist, HZ haze and VA volcanic ash. Before them, SH is showers, TS a thunderstorm, FZ freezing and BL blowing. A minus is light and a plus heavy: -SHRA is light rain showers.',
      'RAは雨、SNは雪、DZは霧雨、GSはあられ、GRはひょう、FGは霧、BRはもや、HZは煙霧、VAは火山灰です。前に付くSHはしゅう雨性、TSは雷電、FZは着氷性、BLは風で高く吹き上げられた状態です。−は弱、＋は強で、-SHRAは弱いしゅう雨です。',
    ),
    words: [
      'RA',
      'SN',
      'DZ',
      'GS',
      'GR',
      'FG',
      'BR',
      'HZ',
      'VA',
      'SH',
      'FZ',
      'BL',
      'SHRA',
      'SHSN',
      'TSRA',
      'BLSN',
      'WX',
    ],
    swatch: printed('-SHRA\nBR'),
    on: ['forecastRows'],
    from: ['sheet', 'weatherCodes'],
  },
  runwayComponents: {
    name: both('Crosswind and tailwind', '横風と追い風'),
    text: both(
      "The wind's parts across and along the runway named (RWY), in knots. A negative tailwind is a headwind. The row below is for wind shear.",
      '表示された滑走路（RWY）に対する横風成分と追い風成分（ノット）です。追い風の負の値は向かい風です。その下はウィンドシアーの行です。',
    ),
    words: ['RWY', 'Tail', 'Windshear', '追い風', '向かい風'],
    swatch: printed('RWY19\nTail −3'),
    on: ['aerodromeCommentary'],
    from: ['sheet'],
  },
  commentaryWeather: {
    name: both('SNOW, RASN, RAIN and TS', 'SNOW・RASN・RAIN・TS'),
    text: both(
      'The upper weather row names one kind only: snow before sleet (RASN or SNRA), and sleet before rain. The lower row has TS when thunder is forecast.',
      '天気の上段は、雪（SNOW）、みぞれ（RASN・SNRA）、雨（RAIN）の優先順で1つだけ示します。下段のTSは雷の予想です。',
    ),
    words: ['RASN', 'SNRA'],
    swatch: label('SNOW', '#87cefa'),
    on: ['aerodromeCommentary'],
    from: ['sheet'],
  },
  commentaryColours: {
    name: both('Colours of the commentary', '解説情報のセルの色'),
    text: both(
      'Pale blue, yellow and red mark ever worse values: for snowfall, from 1, 3 and 8 cm. The small table under the forecast gives the classes of each row.',
      '水色、黄、赤の順に悪い値を表し、降雪量ではそれぞれ1cm・3cm・8cm以上です。行ごとの区分は、下の小さな表にあります。',
    ),
    words: ['Snowfall'],
    swatch: [
      filled(square(5, 12, 18, 20), '#bbffff'),
      filled(square(23, 12, 18, 20), '#ffff00'),
      filled(square(41, 12, 18, 20), '#ff9999'),
    ],
    on: ['aerodromeCommentary', 'specialCommentary'],
    from: ['sheet'],
  },
}
