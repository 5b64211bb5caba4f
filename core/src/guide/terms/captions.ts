// The words, times and map lines that many kinds of sheet share.
import type { Element } from '../../catalogue/elements'
import { both } from '../../language'
import type { Term } from '../entry'
import { BLUE, dashed, filled, line, oval, printed, square, text } from '../pens'

// Each kind of panel is named by one element that it has.
const MODEL_MAPS: Element[] = ['vorticity', 'ascent', 'modelIsobars', 'moistHatch', 'thetaE']
const CODED_SHEETS: Element[] = [
  ...MODEL_MAPS,
  'centres',
  'heights120',
  'dashedIsotherms',
  'runTimeOnly',
  'potentialTemperature',
  'airwayShear',
  'meanPressure',
  'jetAxis',
]
const LOW_LEVEL: Element[] = ['lowCloud', 'lowTurbulence', 'aerodromeProfiles']
const UTC_SHEETS: Element[] = [
  ...CODED_SHEETS,
  ...LOW_LEVEL,
  'clusterHeights',
  'fiveDayAnomaly',
  'analysedShear',
  'sigmetAreas',
  'forecastRows',
  'waveDirection',
  'heightAnomaly',
  'velocityPotential',
  'temperatureSeries',
  'spread',
]
const LEADS: Element[] = [
  'vorticityEvery40',
  'ascent',
  'precipitation',
  'moistHatch',
  'thetaE',
  'strongWindBarbs',
  'airwayShear',
  'meanPressure',
  'clusterHeights',
  'fiveDayAnomaly',
]
const FORECASTS: Element[] = [
  ...MODEL_MAPS,
  'strongWindBarbs',
  'airwayShear',
  'jetAxis',
  'aerodromeProfiles',
  'roughSeas',
]
const MAPS: Element[] = [
  ...MODEL_MAPS,
  'isobars',
  'heights60',
  'heights120',
  'meanPressure',
  'clusterHeights',
  'heightAnomaly',
  'velocityPotential',
  'jetAxis',
  'lowCloud',
  'lowTurbulence',
  'analysedShear',
  'sigmetAreas',
  'systemTracks',
]

export const CAPTION_TERMS: Record<string, Term> = {
  dateAndTime: {
    name: both('Day and time in UTC', '日時（UTC）'),
    text: both(
      'Six digits are the day, hour and minute: 101200UTC, or 101200Z, is 12:00 UTC on the 10th. Japan is 9 hours ahead, so that is 21:00 there. A date with slashes or full stops runs from the year or month down to the day.',
      '6桁の数字は日・時・分で、101200UTCや101200Zは10日12時00分（協定世界時）です。日本時間は9時間進んでいるので、10日21時です。斜線や点で区切った日付は、年・月・日の順です。',
    ),
    words: ['UTC', 'Z', '協定世界時', '世界標準時', 'Zulu'],
    swatch: printed('101200\nUTC'),
    on: UTC_SHEETS,
    from: ['sheet', 'asas', 'upper'],
  },
  japaneseDate: {
    name: both('Dates in Japanese', '日本語の日時'),
    text: both(
      "年, 月, 日, 時 and 分 follow the year, month, day, hour and minute, in Japan's time and not UTC. 令和8年 is 2026. 予想 marks the time that a forecast is for, and 発表 the time of issue.",
      '日本語で書かれた日時は、UTCではなく日本時間です。令和8年は2026年です。「の予想」は予想対象時刻、「発表」は発表時刻です。',
    ),
    words: ['令和', 'Reiwa', 'JST', '日本標準時'],
    swatch: printed('令和8年\n21時'),
    on: ['centresInJapanese', 'shortNotes', 'ashArea', 'aerodromeCommentary', 'specialCommentary'],
    from: ['sheet'],
  },
  validTime: {
    name: both('VALID and FCST FOR', 'VALID・FCST FOR（予想対象時刻）'),
    text: both(
      'The time that the map is a forecast for. It is later than the time of the run or of issue, which the sheet also prints.',
      'その図が予想している時刻です。同じ図に書かれた初期時刻や発表時刻とは別で、それより後の時刻です。',
    ),
    words: ['VALID', 'VALID TIME', 'FCST FOR', '予想対象時刻', '予想時刻'],
    swatch: printed('VALID\n110000UTC'),
    on: FORECASTS,
    isOnForecastsOnly: true,
    from: ['sheet'],
  },
  leadTime: {
    name: both('T= and PROG', 'T=・PROG（予想時間）'),
    text: both(
      'The hours from the run to the time of the map: T=24, T24 and 24HR PROG are all a forecast for 24 hours on. T=00 is the start itself.',
      '初期時刻から予想対象時刻までの時間です。T=24、T24、24HR PROGは、いずれも24時間後の予想です。T=00は初期時刻そのものです。',
    ),
    words: ['T=', 'T=12', 'T=24', 'T=00', 'PROG', 'HRS PROG', '予想時間'],
    swatch: printed('T=24'),
    on: LEADS,
    from: ['sheet'],
  },
  runTime: {
    name: both('BASE TIME, INITIAL and 初期値', 'BASE TIME・INITIAL・初期値'),
    text: both(
      'The time of the observations from which the model started. It is not the time that the map is for.',
      '数値予報の計算を始めた時刻（初期時刻）です。予想対象時刻ではありません。',
    ),
    words: ['BASE TIME', 'INITIAL', 'INIT', '初期値', '初期時刻'],
    swatch: printed('BASE\nTIME'),
    on: [
      'airwayShear',
      'lowCloud',
      'aerodromeProfiles',
      'lowTurbulence',
      'heightAnomaly',
      'velocityPotential',
      'temperatureSeries',
      'spread',
    ],
    from: ['sheet'],
  },
  issuedTime: {
    name: both('ISSUED', 'ISSUED（発表時刻）'),
    text: both('When the sheet was issued, in UTC.', 'その図が発表された時刻（UTC）です。'),
    words: ['ISSUED', 'ISSUED TIME'],
    swatch: printed('ISSUED'),
    on: ['jetAxis', 'forecastRows'],
    from: ['sheet'],
  },
  rainPeriod: {
    name: both('(00-12) after PRECIP', 'PRECIPの後の(00-12)'),
    text: both(
      'The hours after the run over which the rain is added up: (12-24) is the total from 12 to 24 hours.',
      '降水量を積算した予想時間の範囲です。(12-24)は、12時間後から24時間後までの合計です。',
    ),
    words: ['(00-12)', '(12-24)', '(48-72)'],
    swatch: printed('PRECIP\n(12-24)'),
    on: ['precipitation', 'meanRain'],
    from: ['sheet'],
  },
  meanPeriod: {
    name: both('DAY MEAN', 'DAY MEAN（平均期間）'),
    text: both(
      '“7(3-9)DAY MEAN” averages seven days, from day 3 to day 9 after the run; the dates follow as month/day. Negative days are before the run.',
      '「7(3-9)DAY MEAN」は、初期時刻の3日後から9日後までの7日間の平均で、その後に月／日が続きます。負の日数は初期時刻より前です。',
    ),
    words: ['DAY MEAN'],
    swatch: printed('7(3-9)\nDAY MEAN'),
    on: ['heightAnomaly', 'velocityPotential', 'spread'],
    from: ['sheet'],
  },
  contourInterval: {
    name: both('CONTOUR INT.', 'CONTOUR（等値線の間隔）'),
    text: both(
      'The step between the lines of that map, for the field and then for its anomaly. It can differ from one map to the next.',
      'その図の等値線の間隔で、値の間隔に続いて偏差の間隔を示します。図ごとに異なることがあります。',
    ),
    words: ['CONTOUR', 'CONTOUR INT.'],
    swatch: printed('CONTOUR\n60m'),
    on: ['heightAnomaly', 'velocityPotential', 'spread', 'longitudeTime'],
    from: ['sheet'],
  },
  analysis: {
    name: both('ANALYSIS', 'ANALYSIS（解析）'),
    text: both(
      'The state of the air at the printed time, worked out from observations. It is not a forecast.',
      '観測をもとに求めた、その時刻の大気の状態です。予想ではありません。',
    ),
    words: ['ANALYSIS', 'SURFACE ANALYSIS'],
    swatch: printed('ANALYSIS'),
    on: ['stationPlots', 'soundings', 'stationTemperatures', 'analysedShear'],
    from: ['sheet', 'upper'],
  },
  chartCode: {
    name: both("The chart's code", '図の略号'),
    text: both(
      'The first two letters give the kind, with A for an analysis and F for a forecast, and the next two the area. Digits stand for levels or lead times: AUPQ78 is the upper analysis of the western North Pacific at 700 and 850 hPa.',
      '最初の2文字は図の種類（Aは解析、Fは予想）、次の2文字は領域です。数字は気圧面や予想時間を表し、AUPQ78は北西太平洋の700hPaと850hPaの高層解析図です。',
    ),
    words: ['冒頭符号'],
    swatch: printed('AUPQ78'),
    on: CODED_SHEETS,
    from: ['sheet', 'aupq78'],
  },
  issuer: {
    name: both('Who issued it', '発表元'),
    text: both(
      'The Japan Meteorological Agency (気象庁), or one of its aviation offices. JMH is the call sign of its radio fax broadcast for ships.',
      '気象庁（Japan Meteorological Agency）か、その航空気象官署です。JMHは、船舶向けの気象無線模写通報の呼出符号です。',
    ),
    words: ['JMH', 'Japan Meteorological Agency', 'AVIATION WEATHER SERVICE CENTER'],
    swatch: printed('JMH'),
    on: [
      ...CODED_SHEETS,
      'lowCloud',
      'analysedShear',
      'sigmetAreas',
      'forecastRows',
      'heightAnomaly',
      'shortNotes',
      'ashArea',
      'aerodromeCommentary',
    ],
    from: ['sheet', 'oceanNotes'],
  },
  pressureLevels: {
    name: both('Pressure levels as heights', '気圧面と高さ'),
    text: both(
      'In the standard atmosphere, 850 hPa is about 1,500 m (FL050), 700 hPa 3,000 m (FL100), 500 hPa 5,600 m (FL180), 400 hPa 7,200 m (FL240), 300 hPa 9,200 m (FL300), 250 hPa 10,400 m (FL340) and 200 hPa 11,800 m (FL390).',
      '標準大気では、850hPaは約1,500m（FL050）、700hPaは3,000m（FL100）、500hPaは5,600m（FL180）、400hPaは7,200m（FL240）、300hPaは9,200m（FL300）、250hPaは10,400m（FL340）、200hPaは11,800m（FL390）です。',
    ),
    words: ['hPa', 'ヘクトパスカル', '気圧面', '等圧面'],
    swatch: printed('850 hPa\n1,500 m'),
    on: [
      'heights60',
      'heights120',
      'isotherms850',
      'dashedIsotherms850',
      'isotherms500',
      'thetaE',
      'potentialTemperature',
    ],
    from: ['sheet', 'advection'],
  },
  flightLevel: {
    name: both('FL, SFC and MSL', 'FL・SFC・MSL'),
    text: both(
      'A flight level (FL) is in hundreds of feet on the standard altimeter setting: FL350 is 35,000 ft. SFC is the surface, and MSL mean sea level.',
      'フライトレベル（FL）は標準の高度計規正値による100ft単位の高度で、FL350は35,000ftです。SFCは地表、MSLは平均海面です。',
    ),
    words: ['FL', 'SFC', 'MSL', 'flight level', 'フライトレベル'],
    swatch: printed('FL350'),
    on: [
      'jetAxis',
      'lowCloud',
      'aerodromeProfiles',
      'lowTurbulence',
      'analysedShear',
      'sigmetAreas',
      'highJet',
      'levelWinds',
    ],
    from: ['sheet', 'lowLevel', 'abbreviations'],
  },
  significantWeather: {
    name: both('SIGWX', 'SIGWX（悪天）'),
    text: both(
      'Significant weather: the weather that matters to a flight.',
      '航空機の運航に影響する天気（significant weather）のことです。',
    ),
    words: ['SIGWX PROG', 'Prognostic Chart'],
    swatch: printed('SIGWX'),
    on: ['remarks', 'lowCloud', 'lowTurbulence', 'aerodromeProfiles'],
    from: ['sheet', 'fbjp'],
  },
  aerodromeCode: {
    name: both('Four-letter codes', '4文字の地点略号'),
    text: both(
      "An aerodrome's ICAO code, such as RJCC for New Chitose or RJTT for Haneda. On a map, a dot marks its place.",
      '飛行場のICAO地点略号で、RJCCは新千歳、RJTTは羽田です。地図上では点がその位置です。',
    ),
    words: ['ICAO', '地点略号'],
    swatch: [filled(oval(12, 22, 1.5), BLUE), text('RJTT', 36, 26, 11, BLUE)],
    on: [
      'lowTurbulence',
      'freezingLevel',
      'aerodromeProfiles',
      'forecastRows',
      'aerodromeCommentary',
      'analysedTropopause',
    ],
    from: ['sheet', 'taf'],
  },
  knotsAndMiles: {
    name: both('KT and NM', 'KTとNM（ノット・海里）'),
    text: both(
      'A nautical mile (NM) is 1.85 km, and a knot (KT) is one of them an hour. Halve knots for a rough speed in m/s.',
      '1海里（NM）は約1.85kmで、1ノット（KT）は1時間に1海里進む速さです。ノットを半分にすると、およそのm/sになります。',
    ),
    words: ['KT', 'NM', 'KNOTS', 'knot', 'ノット', '海里'],
    swatch: printed('20 KT\n10 m/s'),
    on: ['barbs', 'isotachs', 'jetAxis', 'forecastRows', 'aerodromeCommentary'],
    from: ['stationModel', 'typhoonText'],
  },
  distanceScale: {
    name: both('Scale in nautical miles', '距離の目盛り'),
    text: both(
      "The map's scale changes with latitude. Take the level line for your latitude, and read distances along it from the curves.",
      '地図の縮尺は緯度によって変わります。測りたい場所の緯度の横線に沿って、曲線の目盛りで距離（海里）を読みます。',
    ),
    words: ['SCALE IN NAUTICAL MILES', 'NAUTICAL MILES', '縮尺'],
    swatch: [
      line(`${square(6, 8, 52, 28)}M14 8Q15 26 21 36M22 8Q25 26 37 36M30 8Q36 26 54 36`, 0.8),
      dashed('M6 17H58M6 27H58', 0.6),
    ],
    on: ['centres'],
    from: ['sheet'],
  },
  graticule: {
    name: both('Latitude and longitude', '緯線と経線'),
    text: both(
      'The thin or dotted lines that form a regular net, with small figures in degrees and sometimes a small cross where they meet. EQ is the equator. North lies along a meridian, which on most maps is not straight up.',
      '規則正しい網目になっている細線や点線で、小さな＋はその交点、小さな数字は度数、EQは赤道です。北は経線に沿った向きで、多くの図では真上とは限りません。',
    ),
    words: ['graticule', 'meridian', 'EQ', '緯度', '経度', '緯線', '経線'],
    swatch: [line('M4 12Q32 22 60 12M4 30Q32 42 60 30M20 4L12 40M44 4L52 40', 0.7), text('140', 32, 30, 8)],
    on: MAPS,
    from: ['sheet'],
  },
  coastline: {
    name: both('Coasts, rivers and borders', '海岸線・河川・境界'),
    text: both(
      "Irregular lines that are the same on every issue. The model's maps add China's great rivers and the large lakes, and close-up maps add prefectures or towns.",
      'どの時刻の図でも変わらない不規則な線です。数値予報の図には中国の大河や大きな湖も、拡大図には都道府県や市町村の境界も描かれます。',
    ),
    words: ['coastline', '海岸線', '県境'],
    swatch: [line('M6 36l8 -3l2 -6l9 1l5 -5l8 -1l2 -8l5 -2l1 -6l7 3l-3 7l-2 9l-9 5l-10 1l-7 6', 0.8)],
    on: [...MAPS, 'ashArea'],
    from: ['sheet'],
  },
  models: {
    name: both('GSM', 'GSM（全球モデル）'),
    text: both(
      "The agency's global model. The commentary also names MSM, its mesoscale model on a 5 km grid, and LFM, its finer local model.",
      '気象庁の全球モデルです。解説資料に出てくるMSMは5km格子のメソモデル、LFMはさらに細かい格子の局地モデルです。',
    ),
    words: ['GSM', 'PRODUCT BY GSM'],
    swatch: printed('GSM'),
    on: ['shortNotes', 'fiveDayAnomaly'],
    from: ['sheet', 'models'],
  },
}
