// Guidance for the week, two weeks and a month.
import { both, type Bilingual } from '../language'
import { dailyReleases, hours, type Schedule } from '../schedule'
import { DAY } from '../time'
import { coded, defineFamily, type ChartEntry, type Series } from './chart'
import { PAGES } from './pages'

const EVENING = dailyReleases([hours(22, 30)])
// No hour is known, so the sheets are expected by the end of Thursday in Japan.
const THURSDAYS: Schedule = { kind: 'releases', period: 7 * DAY, runs: [{ at: hours(14, 59), delay: 0 }] }

type Sheet = Pick<ChartEntry, 'purpose' | 'topics' | 'levels'> & { label: Bilingual }

const analysis: Sheet = {
  label: both('Analysis', '実況解析図'),
  purpose: both(
    'The recent mean circulation and its anomalies, from which the outlook starts.',
    '予報の出発点となる、最近の平均的な循環場と平年差を確かめます。',
  ),
  levels: [500],
  topics: ['height', 'anomaly'],
}
const hemisphere: Sheet = {
  label: both('Northern Hemisphere forecast', '北半球予想図'),
  purpose: both(
    'The ensemble-mean westerlies and height anomalies that favour warm or cold spells.',
    '高温・低温につながる偏西風の流れと高度偏差を、アンサンブル平均で見ます。',
  ),
  levels: [500],
  topics: ['height', 'anomaly', 'ensemble'],
}
const spread: Sheet = {
  label: both('Spread and high-anomaly probability', 'スプレッド・高偏差確率'),
  purpose: both(
    'How far the ensemble members agree, and so how far to trust the outlook.',
    'メンバー間のばらつきから、予報の信頼度を見積もります。',
  ),
  levels: [500],
  topics: ['ensemble', 'anomaly'],
}
const tropics: Sheet = {
  label: both('Tropics and mid-latitudes', '熱帯・中緯度予想図'),
  purpose: both(
    'Tropical convection and its effect on the flow near Japan.',
    '熱帯の対流活動と、それが日本付近の流れに及ぼす影響を見ます。',
  ),
  topics: ['ensemble', 'anomaly'],
}
const timeSeries: Sheet = {
  label: both('Time series', '各種時系列'),
  purpose: both(
    'When regional temperature anomalies are expected to change.',
    '地域ごとの気温の平年差がいつ変わるかを追います。',
  ),
  topics: ['temperature', 'ensemble', 'anomaly'],
}

const longRange = (series: Series, short: Bilingual, schedule: Schedule, sheets: Sheet[]): ChartEntry[] =>
  sheets.map(({ label, ...sheet }, index) => ({
    ...sheet,
    ...coded(`${series.code}${index + 1}`),
    names: both(`${series.names.en}: ${label.en}`, `${series.names.ja}：${label.ja}`),
    shortNames: both(`${short.en}: ${label.en}`, `${short.ja} ${label.ja}`),
    pages: PAGES.agency,
    schedule,
    member: { series, label },
  }))

const weekly = { pages: PAGES.numerical, aliases: ['week medium range'] }

export const outlookCharts = defineFamily('outlook', [
  {
    ...weekly,
    ...coded('FEFE19'),
    names: both('Weekly surface pressure and rain (ensemble)', '週間地上気圧・降水量予想図（アンサンブル）'),
    shortNames: both('Week: pressure, rain', '週間 気圧・降水'),
    purpose: both(
      "The coming week's pressure pattern and rain areas, a day to a panel.",
      '向こう1週間の気圧配置と降水域を、1日1面で見渡します。',
    ),
    schedule: dailyReleases([hours(2)]),
    levels: ['surface'],
    topics: ['pressure', 'rain', 'ensemble'],
  },
  {
    ...weekly,
    ...coded('FZCX50'),
    names: both('Weekly forecast guidance (ensemble)', '週間予報支援図（アンサンブル）'),
    shortNames: both('Week: ensemble', '週間支援（アンサンブル）'),
    purpose: both(
      "The week's upper pattern and air masses, with the spread that shows how sure they are.",
      '1週間の上空の場と気団の推移を、予報のばらつきとともに確かめます。',
    ),
    schedule: EVENING,
    levels: [850, 500],
    topics: ['height', 'vorticity', 'thetaE', 'ensemble'],
  },
  {
    ...weekly,
    ...coded('FXXN519'),
    names: both('Weekly forecast guidance', '週間予報支援図'),
    shortNames: both('Week: guidance', '週間支援図'),
    purpose: both(
      "The week's long waves and low-level temperature trend.",
      '1週間の偏西風の波と、下層の気温の傾向をつかみます。',
    ),
    schedule: EVENING,
    levels: [850, 500],
    topics: ['height', 'temperature', 'anomaly'],
  },
  ...longRange(
    { id: 'fcvx2', code: 'FCVX2', names: both('Two-week temperature outlook', '2週間気温予報資料') },
    both('2 weeks', '2週間'),
    EVENING,
    [
      analysis,
      { ...hemisphere, label: both('Northern Hemisphere and high-anomaly probability', '北半球予想図・高偏差確率') },
      tropics,
      timeSeries,
    ],
  ),
  ...longRange(
    { id: 'fcvx1', code: 'FCVX1', names: both('One-month outlook', '1か月予報資料') },
    both('Month', '1か月'),
    THURSDAYS,
    [analysis, hemisphere, spread, timeSeries, tropics],
  ),
])
