// The key to the weekly, two-week and one-month sheets.
import type { OutlookElement } from '../catalogue/elements'
import { both } from '../language'
import { contours, curve, dashed, line, oval, square, stipple, text, type KeyEntry } from './key'

// Where a sheet's shading is not known, its sample shows only the kind of figure.
const PLAIN = [line(curve(7)), line(curve(19)), line(curve(31))]
const ANOMALY = [line(oval(18, 22, 12)), text('+', 18, 27, 14), line(oval(46, 22, 12)), text('−', 46, 27, 14)]
const SERIES = [
  dashed('M4 22H60', 0.7),
  line('M4 26Q16 6 30 20T60 24', 2),
  line('M4 26Q18 2 32 14T60 12M4 26Q14 12 28 26T60 36', 0.6),
]

export const OUTLOOK_KEY: Record<OutlookElement, KeyEntry> = {
  meanPressure: {
    name: both('Mean isobars', '平均の等圧線'),
    text: both(
      "Sea-level pressure, averaged over the ensemble's members. Averaging smooths lows and highs, so read the pattern and not their depth.",
      'メンバーを平均した海面気圧です。平均すると高・低気圧はならされるので、中心の強さではなく配置を読みます。',
    ),
    swatch: [line(oval(32, 22, 26, 17)), line(oval(32, 22, 13, 10)), text('L', 32, 27, 13)],
    from: ['lab'],
  },
  meanRain: {
    name: both('Rain areas', '降水域'),
    text: both(
      "Stippled where the members' mean is 5 mm or more in 24 hours. It is not a probability.",
      '24時間降水量の平均が5mm以上の領域を点で示します。降水確率ではありません。',
    ),
    swatch: [stipple()],
    from: ['lab'],
  },
  meanVorticity: {
    name: both('Height and vorticity at 500 hPa', '500hPaの高度・渦度'),
    text: both('The troughs and ridges expected on each day.', '日ごとのトラフとリッジの予想です。'),
    swatch: PLAIN,
    from: ['lab'],
  },
  meanThetaE: {
    name: both('Equivalent potential temperature at 850 hPa', '850hPaの相当温位'),
    text: both(
      'In kelvin. The warmer and moister the air, the higher it is.',
      '単位はKで、暖かく湿った空気ほど高い値になります。',
    ),
    swatch: contours('330'),
    from: ['lab'],
  },
  clusterHeights: {
    name: both('Chosen contours', '特定高度線'),
    text: both(
      'The same 500 hPa contour, drawn once for each cluster of like members. Where the lines part, the members disagree.',
      '500hPaの同じ等高度線を、似たメンバーの集まり（クラスター）ごとに重ねます。線が離れる所ほど予想が割れています。',
    ),
    swatch: [line('M3 16Q30 26 61 6M3 17Q30 30 61 16M3 18Q30 36 61 28')],
    from: ['lab', 'weekNotes'],
  },
  rainFrequency: {
    name: both('Rain frequency', '降水頻度'),
    text: both(
      'The share of members with 5 mm or more in 24 hours, in lines at 10, 50 and 90%. It is not the published chance of rain.',
      '24時間に5mm以上を予想するメンバーの割合を、10・50・90％の線で示します。発表される降水確率とは異なります。',
    ),
    swatch: [line(oval(32, 22, 27, 17)), line(oval(32, 22, 15, 10)), text('50', 32, 26)],
    from: ['lab'],
  },
  spread: {
    name: both('Spread', 'スプレッド'),
    text: both(
      "How far the members scatter. Where it is scaled by the climate's own variation, a value over 1 means that they scatter more than the climate does.",
      'メンバーのばらつきの大きさです。気候値の標準偏差で規格化した図では、1を超えると自然の変動よりばらつきが大きいことを表します。',
    ),
    swatch: [line('M6 22L58 6M6 22L58 15M6 22L58 27M6 22L58 38', 0.8)],
    from: ['fcvx13', 'lab'],
  },
  temperatureSeries: {
    name: both('Temperature anomaly at 850 hPa', '850hPa気温偏差の時系列'),
    text: both(
      "A region's departure from normal over time, with the members' range about their mean.",
      '地域ごとの平年偏差の推移を、アンサンブル平均とメンバーの幅で示します。',
    ),
    swatch: SERIES,
    from: ['lab'],
  },
  latitudeTime: {
    name: both('Latitude against time', '緯度・時間断面'),
    text: both(
      '500 hPa height along 135°E, day by day. It shows the westerlies moving north or south.',
      '東経135度に沿った500hPa高度の推移です。偏西風帯の南北の動きがわかります。',
    ),
    swatch: [line(square(6, 6, 52, 32), 0.8), line('M6 14Q22 26 36 14T58 16M6 26Q22 38 36 26T58 28')],
    from: ['lab'],
  },
  heightAnomaly: {
    name: both('Height anomaly at 500 hPa', '500hPa高度の平年偏差'),
    text: both(
      'The mean height over the period, and its departure from normal.',
      '期間平均の高度と、その平年からの差です。',
    ),
    swatch: ANOMALY,
    from: ['lab'],
  },
  temperatureAnomaly: {
    name: both('Temperature anomaly at 850 hPa', '850hPa気温の平年偏差'),
    text: both(
      'Where the lower air is warmer or colder than normal over the period. It is not the temperature at the ground.',
      '下層の空気が期間平均で平年より暖かい所と冷たい所です。地上の気温そのものではありません。',
    ),
    swatch: ANOMALY,
    from: ['lab'],
  },
  pressureAnomaly: {
    name: both('Sea-level pressure anomaly', '海面気圧の平年偏差'),
    text: both(
      'The mean pressure pattern over the period, and its departure from normal.',
      '期間平均の気圧配置と、その平年からの差です。',
    ),
    swatch: ANOMALY,
    from: ['lab'],
  },
  anomalyProbability: {
    name: both('High-anomaly probability', '高偏差確率'),
    text: both(
      'How likely 500 hPa height is to be far from normal. Shading of + is above, and of − below.',
      '500hPa高度が平年から大きく外れる確率です。＋の陰影は正偏差、−の陰影は負偏差です。',
    ),
    swatch: [text('+ + +', 32, 19, 12), text('− − −', 32, 34, 12)],
    from: ['fcvx13', 'lab'],
  },
  seaAnomaly: {
    name: both('Sea temperature anomaly', '海面水温の平年偏差'),
    text: both('Where the sea has been warmer or colder than normal.', '海面水温が平年より高い海域と低い海域です。'),
    swatch: ANOMALY,
    from: ['lab'],
  },
  rainAnomaly: {
    name: both('Rainfall anomaly', '降水量の平年偏差'),
    text: both('Where the period is wetter or drier than normal.', '期間の降水量が平年より多い所と少ない所です。'),
    swatch: ANOMALY,
    from: ['lab'],
  },
  velocityPotential: {
    name: both('Velocity potential at 200 hPa', '200hPa速度ポテンシャル'),
    text: both(
      'Large-scale outflow aloft. A negative anomaly goes with active tropical convection.',
      '上層の大規模な発散を表します。負偏差の領域は、熱帯の対流活動が活発な所に対応します。',
    ),
    swatch: ANOMALY,
    from: ['lab'],
  },
  streamFunction: {
    name: both('Stream function', '流線関数'),
    text: both(
      'The turning part of the flow at 200 and 850 hPa, and its departure from normal.',
      '200hPaと850hPaの流れの回転成分と、その平年からの差です。',
    ),
    swatch: PLAIN,
    from: ['lab'],
  },
  indices: {
    name: both('Circulation indices', '循環指数'),
    text: both(
      'Height anomalies over set areas, as time series: the Far East zonal index, Okinawa, the sea east of Japan and the Okhotsk high.',
      '決まった領域の高度偏差から求めた指数の時系列です。極東域の東西指数、沖縄高度、東方海上高度、オホーツク海高気圧指数などがあります。',
    ),
    swatch: SERIES,
    from: ['lab'],
  },
  longitudeTime: {
    name: both('Longitude against time', '経度・時間断面'),
    text: both(
      'The equatorial belt over time. A slanting band is convection moving east or west.',
      '赤道域の時間変化です。斜めの帯は、対流活動の東進や西進を表します。',
    ),
    swatch: [line(square(6, 6, 52, 32), 0.8), line('M10 6L36 38M22 6L48 38M34 6L58 35')],
    from: ['lab'],
  },
}
