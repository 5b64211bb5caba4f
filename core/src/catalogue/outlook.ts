// Guidance for the week, two weeks and a month. A sheet that mixes many small maps and graphs counts as one panel.
import { both, type Bilingual } from '../language'
import { dailyReleases, hours, type Schedule } from '../schedule'
import { DAY } from '../time'
import { coded, defineFamily, type ChartEntry, type Level, type Series } from './chart'
import type { Element } from './elements'
import { LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { atLeads, plot } from './plots'

const EVENING = dailyReleases([hours(22, 30)])
// Wednesday evening in UTC, which is Thursday morning in Japan. A week starts on Thursday.
const THURSDAYS: Schedule = { kind: 'releases', period: 7 * DAY, runs: [{ at: 6 * DAY + hours(22, 20), delay: 0 }] }

const shows = (
  tag: Bilingual,
  subtitle: Bilingual,
  elements: Element[],
  levels: Level[] = [],
): Pick<ChartEntry, 'subtitle' | 'panels'> => ({ subtitle, panels: [plot('all', tag, subtitle, elements, levels)] })

type Part = Pick<ChartEntry, 'subtitle' | 'panels' | 'purpose' | 'topics'> & { label: Bilingual; short: Bilingual }

const MEAN_SURFACE = plot(
  'surface',
  both('Surface rain', '地上 降水'),
  both('Mean surface pressure and rain', '地上気圧と降水域の平均'),
  ['meanPressure', 'meanRain'],
  ['surface'],
)
const MEAN_FIELDS: Element[] = ['heightAnomaly', 'temperatureAnomaly', 'pressureAnomaly', 'warmAndCold']
const ANOMALIES = both('Anomalies', '偏差')

const analysis = (others: Element[] = []): Part => ({
  label: both('Analysis', '実況解析図'),
  short: both('analysis', '実況解析図'),
  ...shows(
    ANOMALIES,
    both('Recent mean fields and sea temperature', '最近の平均場と海面水温の偏差'),
    [...MEAN_FIELDS, 'seaAnomaly', 'velocityPotential', 'streamFunction', ...others],
    ['surface', 850, 500],
  ),
  purpose: both(
    'The recent mean circulation and its anomalies, from which the outlook starts.',
    '予報の出発点となる、最近の平均的な循環場と平年偏差を確かめます。',
  ),
  topics: ['height', 'temperature', 'pressure', 'anomaly'],
})
const hemisphere = (label: Bilingual, others: Element[] = []): Part => ({
  label,
  short: both('hemisphere', '北半球予想図'),
  ...shows(
    ANOMALIES,
    both('Mean height, temperature and pressure', '高度・気温・海面気圧の平均と偏差'),
    [...MEAN_FIELDS, ...others],
    ['surface', 850, 500],
  ),
  purpose: both(
    'The ensemble-mean westerlies and height anomalies that favour warm or cold spells.',
    '高温・低温につながる偏西風の流れと高度偏差を、アンサンブル平均で見ます。',
  ),
  topics: ['height', 'temperature', 'pressure', 'anomaly', 'ensemble'],
})
const spread: Part = {
  label: both('Spread and high-anomaly probability', 'スプレッド・高偏差確率'),
  short: both('spread', 'スプレッド'),
  ...shows(
    both('500 hPa', '500hPa'),
    both('How far the members agree at 500 hPa', '500hPa高度のばらつきと高偏差確率'),
    ['heights60', 'spread', 'anomalyProbability'],
    [500],
  ),
  purpose: both(
    'How far the ensemble members agree, and so how far to trust the outlook.',
    'メンバー間のばらつきから、予報の信頼度を見積もります。',
  ),
  topics: ['height', 'ensemble', 'anomaly'],
}
const tropics: Part = {
  label: both('Tropics and mid-latitudes', '熱帯・中緯度予想図'),
  short: both('tropics', '熱帯・中緯度'),
  ...shows(
    both('Convection', '対流活動'),
    both('Velocity potential, stream function, rain', '速度ポテンシャル・流線関数・降水量'),
    ['velocityPotential', 'streamFunction', 'rainAnomaly'],
  ),
  purpose: both(
    'Tropical convection and its effect on the flow near Japan.',
    '熱帯の対流活動と、それが日本付近の流れに及ぼす影響を見ます。',
  ),
  topics: ['ensemble', 'anomaly'],
}
const timeSeries = (others: Element[] = []): Part => ({
  label: both('Time series', '各種時系列'),
  short: both('time series', '各種時系列'),
  ...shows(
    both('850 temp.', '850 気温'),
    both('Regional temperatures and circulation indices', '地域別の気温偏差と循環指数'),
    ['temperatureSeries', 'indices', 'spreadSeries', ...others],
  ),
  purpose: both(
    'When regional temperature anomalies are expected to change.',
    '地域ごとの気温の平年偏差がいつ変わるかを追います。',
  ),
  topics: ['temperature', 'ensemble', 'anomaly'],
})

/** The sheets' codes are the series' id and a digit. The id alone is no code. */
const longRange = (series: Series, range: Bilingual, schedule: Schedule, parts: Part[]): ChartEntry[] =>
  parts.map(({ label, short, ...part }, index) => ({
    ...part,
    ...coded(`${series.id.toUpperCase()}${index + 1}`),
    names: both(`${series.names.en}: ${label.en}`, `${series.names.ja}：${label.ja}`),
    shortNames: both(`${range.en}: ${short.en}`, `${range.ja} ${short.ja}`),
    pages: PAGES.agency,
    schedule,
    member: { series, label },
    readWith: parts.flatMap((_, other) => (other === index ? [] : `${series.id}${other + 1}`)),
  }))

const weekly = { pages: PAGES.numerical }

export const outlookCharts = defineFamily('outlook', [
  {
    ...weekly,
    ...coded('FEFE19'),
    names: both('Weekly ensemble forecast: surface pressure and rain', '週間アンサンブル予想図'),
    shortNames: both('Week: pressure, rain', '週間アンサンブル'),
    subtitle: both('The ensemble mean, a map a day', '日ごとの地上気圧と降水域'),
    panels: atLeads([MEAN_SURFACE], [72, 96, 120, 144, 168, 192]),
    layout: LAYOUTS.weeklySurface,
    purpose: both(
      'The pressure pattern and rain areas from 3 to 8 days ahead, a day to a map.',
      '3〜8日先の気圧配置と降水域を、1日ごとに見渡します。',
    ),
    schedule: dailyReleases([hours(23, 30)]),
    topics: ['pressure', 'rain', 'ensemble'],
    readWith: ['fzcx50', 'fxxn519', 'commentary-week'],
  },
  {
    ...weekly,
    ...coded('FZCX50'),
    names: both('Weekly forecast guidance (ensemble)', '週間予報支援図（アンサンブル）'),
    shortNames: both('Week: ensemble', '支援図（アンサンブル）'),
    ...shows(
      both('500·850', '500・850'),
      both('Vorticity, θe, rain frequency and spread', '1週間の渦度・相当温位・降水頻度'),
      ['meanVorticity', 'meanThetaE', 'clusterHeights', 'rainFrequency', 'spreadFigure', 'clusterTemperatures'],
      [850, 500],
    ),
    purpose: both(
      'The upper pattern and air masses from 3 to 8 days ahead, with the spread that shows how sure they are.',
      '3〜8日先の上空の場と気団の推移を、予想のばらつきとともに確かめます。',
    ),
    schedule: EVENING,
    topics: ['height', 'vorticity', 'thetaE', 'temperature', 'rain', 'ensemble'],
    readWith: ['fefe19', 'fxxn519', 'commentary-week'],
  },
  {
    ...weekly,
    ...coded('FXXN519'),
    names: both('Weekly forecast guidance', '週間予報支援図'),
    shortNames: both('Week: guidance', '週間予報支援図'),
    ...shows(
      both('500·850', '500・850'),
      both('500 hPa height and 850 hPa temperature', '500hPa高度と850hPa気温の推移'),
      ['fiveDayAnomaly', 'heights60', 'weeklyIsotherms', 'warmAndCold', 'latitudeTime'],
      [850, 500],
    ),
    purpose: both(
      'The long waves and low-level temperatures from 3 to 8 days ahead.',
      '3〜8日先の偏西風の波と、下層の気温の傾向をつかみます。',
    ),
    schedule: EVENING,
    topics: ['height', 'temperature', 'coldAir', 'anomaly'],
    readWith: ['fefe19', 'fzcx50', 'auxn50', 'commentary-week'],
  },
  ...longRange(
    { id: 'fcvx2', code: null, names: both('Two-week temperature outlook', '2週間気温予報資料') },
    both('2 weeks', '2週間'),
    EVENING,
    [
      analysis(['longitudeTime']),
      hemisphere(both('Northern Hemisphere and high-anomaly probability', '北半球予想図・高偏差確率'), [
        'anomalyProbability',
      ]),
      tropics,
      timeSeries(),
    ],
  ),
  ...longRange(
    { id: 'fcvx1', code: null, names: both('One-month outlook', '1か月予報資料') },
    both('Month', '1か月'),
    THURSDAYS,
    [
      analysis(),
      hemisphere(both('Northern Hemisphere forecast', '北半球予想図')),
      spread,
      timeSeries(['longitudeTime']),
      tropics,
    ],
  ),
])
