// The key to the weekly, two-week and one-month sheets.
import type { OutlookElement } from '../catalogue/elements'
import { both } from '../language'
import type { KeyEntry } from './entry'
import { boldEvery, contours, curve, dashed, hatch, line, oval, slantedHatch, square, stipple, text } from './pens'

const SHADING = dashed('M6 6V38M10 6V38M14 6V38M18 6V38M22 6V38M26 6V38', 0.7)
const ANOMALY = [SHADING, dashed('M31 5V39', 1.8), dashed('M48 5V39', 0.7), line(curve(18))]
const SHADED = [SHADING, line('M30 5V39M46 5V39', 0.7)]
const SERIES = [
  line('M4 22H60M26 5V39', 0.7),
  line('M4 26Q14 10 26 20T60 22', 2),
  line('M26 20Q40 22 60 10M26 20Q40 34 60 34M26 20Q42 30 60 16', 0.5),
]

export const OUTLOOK_KEY: Record<OutlookElement, KeyEntry> = {
  meanPressure: {
    name: both('Mean isobars', '平均の等圧線'),
    text: both(
      "Sea-level pressure, averaged over the ensemble's members, for 72 to 192 hours ahead. The isobars carry no figures, and outlined letters mark highs and lows. Averaging smooths them, so read the pattern and not their depth.",
      '72〜192時間後の海面気圧を、メンバーで平均したものです。等圧線に値はなく、白抜きのHとLが高・低気圧です。平均すると高・低気圧はならされるので、中心の強さではなく配置を読みます。',
    ),
    words: ['SURFACE PRESS'],
    swatch: [line(oval(32, 22, 26, 17)), line(oval(32, 22, 13, 10)), text('L', 32, 27, 13)],
    from: ['sheet', 'lab'],
  },
  meanRain: {
    name: both('Rain areas', '降水域'),
    text: both(
      "Stippled where the members' mean is 5 mm or more in the 24 hours to the map's time. It is not a probability.",
      '図の時刻までの24時間降水量の平均が5mm以上の領域を、点で示します。降水確率ではありません。',
    ),
    words: ['PRECIPITATION AREA', 'dots', 'stipple', '網掛け'],
    swatch: [stipple()],
    from: ['sheet', 'lab'],
  },
  meanVorticity: {
    name: both('Height and vorticity at 500 hPa', '500hPaの高度・渦度'),
    text: both(
      'The first column, for 72 to 192 hours ahead. Solid lines are height every 60 m. Dashed lines are vorticity, with a bold zero line; the positive side is hatched diagonally, and + and − mark extremes.',
      '左端の列で、72〜192時間後の予想です。実線は60mごとの等高度線です。破線は渦度で、太い破線が0の線、斜線が正渦度域、＋と−が極値です。',
    ),
    words: ['hatching', 'ハッチ', '斜線'],
    swatch: [slantedHatch(6, 26), dashed('M44 5V39', 1.8), line(curve(18)), text('−', 54, 14)],
    from: ['sheet'],
  },
  meanThetaE: {
    name: both('Equivalent potential temperature at 850 hPa', '850hPaの相当温位'),
    text: both(
      'The second column: lines every 3 K, bold every 15 K. H and L are its highest and lowest values, not highs and lows of pressure.',
      '左から2列目で、3Kごとの実線を15Kごとに太線にします。HとLは相当温位の極大と極小で、高・低気圧ではありません。',
    ),
    swatch: boldEvery('330'),
    from: ['sheet'],
  },
  clusterHeights: {
    name: both('Chosen contours', '特定高度線'),
    text: both(
      'The 5,400, 5,700 and 5,880 m contours at 500 hPa, from north to south, drawn once for each cluster of like members. Where the lines part, the members disagree.',
      '500hPaの5400・5700・5880mの等高度線（北から順）を、似たメンバーの集まり（クラスター）ごとに重ねます。線が離れる所ほど予想が割れています。',
    ),
    words: ['cluster', 'クラスター', 'とくていこうどせん'],
    swatch: [line('M3 16Q30 26 61 6M3 17Q30 30 61 16M3 18Q30 36 61 28')],
    from: ['sheet', 'weekNotes'],
  },
  rainFrequency: {
    name: both('Rain frequency', '降水頻度'),
    text: both(
      'The share of members with 5 mm or more in 24 hours, in dashed lines: bold at 10%, and hatched from 50%. It is not the published chance of rain.',
      '24時間に5mm以上を予想するメンバーの割合を破線で示します。太い破線が10％で、50％以上に斜線を付けます。発表される降水確率とは異なります。',
    ),
    words: ['降水量予想頻度分布', 'hatching', 'ハッチ', '斜線'],
    swatch: [
      dashed(oval(32, 22, 28, 18), 1.8),
      dashed(oval(32, 22, 15, 10), 0.7),
      line('M21 17l9 13M27 13l11 17M35 13l9 13', 0.7),
    ],
    from: ['sheet', 'lab'],
  },
  spreadFigure: {
    name: both('Spread', 'スプレッド'),
    text: both(
      'The boxed figure on each map is how far the members scatter. The larger it is, the less they agree.',
      '各図の枠内の数字は、メンバーのばらつきの大きさです。大きいほど予想が割れています。',
    ),
    swatch: [line(square(10, 13, 44, 18), 1.2), text('0.45', 32, 27, 13)],
    from: ['sheet', 'fcvx13'],
  },
  clusterTemperatures: {
    name: both('Temperature anomaly at 850 hPa', '850hPa気温偏差の予想'),
    text: both(
      "The departure from normal in °C, by day of the month, at Sapporo, Tateno, Fukuoka and Naha. Each line is a cluster's mean. A thick bar holds 80% of the members, and a thin bar all of them.",
      '札幌・館野・福岡・那覇の平年偏差（℃）を日付ごとに示します。折れ線はクラスター平均で、縦の太線はメンバーの80％、細線は全メンバーの範囲です。',
    ),
    words: ['クラスター平均'],
    swatch: [
      line('M4 26L22 22L44 14L60 16M4 26L22 24L44 22L60 24M22 14V32M44 5V34', 0.8),
      line('M22 20V26M44 12V25', 4),
    ],
    from: ['sheet'],
  },
  fiveDayAnomaly: {
    name: both('Five-day mean height and anomaly', '5日平均の高度と平年偏差'),
    text: both(
      'The two hemispheric maps average 500 hPa height over five days around the date shown. Solid lines are height, and dashed lines its departure from normal. Hatching is below normal.',
      '上の2枚の北半球図は、記された日を中心とする5日間の500hPa高度の平均です。実線が高度、破線が平年偏差で、縦線の領域は負偏差です。',
    ),
    words: ['5_DAY_MEAN', 'hatching', 'ハッチ', '縦線', '負偏差'],
    swatch: [hatch(6, 30), dashed('M34 5V39', 1.6), line(curve(18))],
    from: ['sheet'],
  },
  weeklyIsotherms: {
    name: both('Isotherms at 850 hPa', '850hPaの等温線'),
    text: both(
      'Solid lines every 3 °C, numbered every 9 °C, for 72 to 192 hours ahead.',
      '72〜192時間後の気温を3℃ごとの実線で示し、9℃ごとに値を記入します。',
    ),
    swatch: contours('9'),
    from: ['sheet'],
  },
  spread: {
    name: both('Spread', 'スプレッド'),
    text: both(
      "How far the members' 500 hPa heights scatter, as a ratio to the climate's own variation. Bold lines are every 0.2 from 1.0, and horizontal hatching is where they scatter more than the climate does.",
      '500hPa高度のメンバーのばらつきを、気候値の標準偏差との比で表します。太線は1.0から0.2ごとで、横線の領域は自然の変動よりばらつきが大きい所です。',
    ),
    words: ['SPREAD', 'hatching', 'ハッチ', '横線'],
    swatch: [line(oval(32, 22, 25, 16), 1.8), line('M13 12H51M8 17H56M7 22H57M8 27H56M13 32H51', 0.7)],
    from: ['sheet', 'fcvx13'],
  },
  spreadSeries: {
    name: both('Spread over time', 'スプレッドの時系列'),
    text: both(
      "How the members' scatter grows, for the hemisphere and around Japan. At 1 it equals the climate's own variation. A short second line is a longer running mean.",
      '北半球と日本域で、メンバーのばらつきが増えていく様子です。1で自然の変動と同じ大きさです。短い線は、より長い期間の移動平均です。',
    ),
    swatch: [line('M6 4V40H60M6 16H60', 0.6), line('M10 36Q26 16 58 13', 2.2)],
    from: ['sheet', 'fcvx13', 'timeSeries'],
  },
  temperatureSeries: {
    name: both('Temperature anomaly at 850 hPa', '850hPa気温偏差の時系列'),
    text: both(
      'The departure from normal in °C, by day of the month, over the region whose longitudes and latitudes are in the heading. Left of the upright line, the bold line is what happened; right of it, the ensemble mean, with a thin line for each member.',
      '見出しの経度・緯度の範囲で平均した平年偏差（℃）を、日付ごとに示します。縦線より左の太線は実況、右の太線はアンサンブル平均で、細線は個々のメンバーです。',
    ),
    words: ['T850', 'T850偏差'],
    swatch: SERIES,
    from: ['sheet', 'timeSeries'],
  },
  latitudeTime: {
    name: both('Latitude against time', '緯度・時間断面'),
    text: both(
      '500 hPa height along 135°E over four weeks: analysis left of the dashed line, and forecast right of it. Lines are every 60 m. Hatching in the south is above 5,880 m, and in the north below 5,400 m.',
      '東経135度に沿った500hPa高度の4週間の推移で、縦の破線より左が解析、右が予想です。線は60mごとで、南側の斜線は5880m以上、北側の斜線は5400m以下です。',
    ),
    words: ['Latitude-Time Cross Section', 'hatching', 'ハッチ', '斜線'],
    swatch: [line(square(6, 6, 52, 32), 0.8), line('M6 14Q22 26 36 14T58 16M6 26Q22 38 36 26T58 28')],
    from: ['sheet', 'lab'],
  },
  heightAnomaly: {
    name: both('Height anomaly at 500 hPa', '500hPa高度の平年偏差'),
    text: both(
      'Solid lines are the mean height over the period, every 60 m. Dashed lines are its departure from normal, with a bold zero line. Shading is below normal.',
      '実線は期間平均の高度で、60mごとです。破線は平年偏差で、太い破線が0の線、陰影が負偏差です。',
    ),
    words: ['HEIGHT AND ANOMALY', 'shading', '陰影', '負偏差'],
    swatch: ANOMALY,
    from: ['sheet'],
  },
  temperatureAnomaly: {
    name: both('Temperature anomaly at 850 hPa', '850hPa気温の平年偏差'),
    text: both(
      'Solid lines are the mean temperature every 3 °C, and dashed lines its departure from normal every 1 °C. Shading is colder than normal. It is not the temperature at the ground.',
      '実線は期間平均の気温で3℃ごと、破線は平年偏差で1℃ごとです。陰影は平年より低い所です。地上の気温そのものではありません。',
    ),
    words: ['TEMPERATURE AND ANOMALY', 'shading', '陰影', '負偏差'],
    swatch: ANOMALY,
    from: ['sheet'],
  },
  pressureAnomaly: {
    name: both('Sea-level pressure anomaly', '海面気圧の平年偏差'),
    text: both(
      'Solid lines are the mean pressure, and dashed lines its departure from normal, both every 4 hPa. Shading is below normal.',
      '実線は期間平均の海面気圧、破線は平年偏差で、どちらも4hPaごとです。陰影は負偏差です。',
    ),
    words: ['S.L.P.', 'SLP', 'shading', '陰影', '負偏差'],
    swatch: ANOMALY,
    from: ['sheet'],
  },
  anomalyProbability: {
    name: both('High-anomaly probability', '高偏差確率'),
    text: both(
      'How likely 500 hPa height is to be far from normal. Inside the bold 0.5 line, a grid of crossed lines is above normal, and horizontal lines are below. Dashed lines are the standard deviation (S.D.), every 30 m.',
      '500hPa高度が平年から大きく外れる確率です。0.5の太線で囲んだ格子模様は正の高偏差、横線は負の高偏差です。破線は標準偏差（S.D.）で、30mごとです。',
    ),
    words: ['PROB. OF H.ANOMALY', 'S.D.', 'hatching', 'ハッチ', '格子', '横線', '標準偏差'],
    swatch: [
      hatch(6, 26),
      line('M4 10H28M4 16H28M4 22H28M4 28H28M4 34H28M36 10H60M36 16H60M36 22H60M36 28H60M36 34H60', 0.7),
    ],
    from: ['sheet', 'fcvx13'],
  },
  seaAnomaly: {
    name: both('Sea temperature anomaly', '海面水温の平年偏差'),
    text: both(
      'Lines every 0.5 °C. Shading is where the sea has been colder than normal.',
      '0.5℃ごとの線で示します。陰影は海面水温が平年より低い海域です。',
    ),
    words: ['SST ANOMALY', 'shading', '陰影'],
    swatch: SHADED,
    from: ['sheet'],
  },
  rainAnomaly: {
    name: both('Rainfall anomaly', '降水量の平年偏差'),
    text: both(
      'The departure from normal in mm a day. Shading is drier than normal, not wetter.',
      '平年からの差を、1日あたりのmmで示します。陰影は降水量が平年より少ない所で、多い所ではありません。',
    ),
    words: ['PRECIPITATION ANOMALY', 'shading', '陰影'],
    swatch: SHADED,
    from: ['sheet'],
  },
  velocityPotential: {
    name: both('Velocity potential at 200 hPa', '200hPa速度ポテンシャル'),
    text: both(
      'Large-scale outflow aloft. Bold lines are the field, and thin lines its anomaly. Shading is a negative anomaly, which goes with active tropical convection. The dashed box is the area of the stream function maps.',
      '上層の大規模な発散を表します。太線が値、細線が平年偏差です。陰影は負偏差で、熱帯の対流活動が活発な所に対応します。破線の枠は流線関数の図の範囲です。',
    ),
    words: ['VELOCITY POTENTIAL', 'shading', '陰影'],
    swatch: SHADED,
    from: ['sheet', 'lab'],
  },
  streamFunction: {
    name: both('Stream function', '流線関数'),
    text: both(
      'The turning part of the flow at 200 and 850 hPa. Bold lines are the field, dashed where negative, and thin lines its anomaly. Shading is a negative anomaly: cyclonic north of the equator, and anticyclonic south of it.',
      '200hPaと850hPaの流れの回転成分です。太線が値（負は破線）、細線が平年偏差です。陰影は負偏差で、北半球では低気圧性、南半球では高気圧性の循環偏差です。',
    ),
    words: ['STREAM FUNCTION', 'shading', '陰影', 'りゅうせんかんすう'],
    swatch: SHADED,
    from: ['sheet', 'lab'],
  },
  indices: {
    name: both('Circulation indices', '循環指数'),
    text: both(
      'Indices of 500 hPa height over the area in each heading, drawn like the temperature series. Their scale has no unit: 0 is normal. A high zonal index is a straight westerly flow, and a low one a meandering flow. The others follow Okinawa, the sea east of Japan and the Okhotsk high, and on the two-week sheet the polar vortex and the Eurasian pattern.',
      '見出しの領域の500hPa高度から求めた指数で、描き方は気温の時系列と同じです。目盛りに単位はなく、0が平年です。東西指数は高いほど東西流型、低いほど南北流型です。ほかに沖縄高度、東方海上高度、オホーツク海高気圧指数があり、2週間の資料には極渦とユーラシアパターンの指数も載ります。',
    ),
    words: [
      '東西指数',
      '沖縄高度',
      '東方海上高度',
      'オホーツク海高気圧指数',
      '北半球極渦指数',
      'ユーラシアパターン指数',
      'zonal index',
    ],
    swatch: SERIES,
    from: ['sheet', 'timeSeries'],
  },
  longitudeTime: {
    name: both('Longitude against time', '経度・時間断面'),
    text: both(
      'The 200 hPa velocity potential anomaly between 5°N and 5°S. Time runs downwards, and the forecast starts at the bold level line. Hatching is negative, where convection is active; a slanting band is convection moving east or west.',
      '北緯5度〜南緯5度の200hPa速度ポテンシャル偏差です。時間は下へ進み、太い横線から下が予想です。斜線は負偏差で対流活動が活発な所、斜めの帯はその東進や西進を表します。',
    ),
    words: ['Hovmöller', 'ホフメラー', 'hatching', 'ハッチ', '斜線'],
    swatch: [line(square(6, 6, 52, 32), 0.8), line('M10 6L36 38M22 6L48 38M34 6L58 35')],
    from: ['sheet', 'lab'],
  },
}
