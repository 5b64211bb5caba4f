// Low-level significant weather, by region and by prefecture.
import { both, type Bilingual } from '../language'
import { dailyRuns, everyHours, hours } from '../schedule'
import { coded, leadLabel, type ChartEntry, type Series } from './chart'
import { prefectureLayout, regionalLayout } from './lowLevelLayouts'
import { PAGES } from './pages'
import { atLeads, plot } from './plots'

const WEATHER = plot(
  'weather',
  both('Weather', '降水・乱気流'),
  both('Rain, snow, thunder and turbulence', '雨・雪・雷・乱気流'),
  ['rainAndSnow', 'thunderstorm', 'lowTurbulence'],
)
const CLOUD = plot(
  'cloud',
  both('Cloud', '雲・視程'),
  both('Cloud, visibility and the 0 °C level', '雲・視程・0℃高度'),
  ['lowCloud', 'lowVisibility', 'freezingLevel'],
)
const PROFILES = plot(
  'aerodromes',
  both('Aerodromes', '飛行場'),
  both('Wind, temperature and cloud over each aerodrome', '各飛行場上空の風・気温・雲'),
  ['aerodromeProfiles'],
)
const DETAIL = plot('detail', both('Detail', '詳細版'), both('Low-level weather', '下層の悪天'), [
  'prefectureHazards',
  'lowCloud',
  'lowVisibility',
  'thunderArea',
  'barbs',
])
const WEATHER_OVER_CLOUD = {
  ...WEATHER,
  title: both('Weather above, cloud and visibility below', '上段 降水・雷・乱気流、下段 雲・視程'),
  elements: [...WEATHER.elements, ...CLOUD.elements],
}

const lowLevel: Series = { id: 'low-sigwx', code: null, names: both('Low-level SIGWX', '下層悪天予想図') }
const REGIONS = [
  { id: 'hokkaido', prefix: 'FBSP', names: both('Hokkaido', '北海道'), airport: 'rjcc' },
  { id: 'tohoku', prefix: 'FBSN', names: both('Tohoku', '東北'), airport: 'rjss' },
  { id: 'east', prefix: 'FBTK', names: both('East Japan', '東日本'), airport: 'rjtt' },
  { id: 'west', prefix: 'FBOS', names: both('West Japan', '西日本'), airport: 'rjff' },
  { id: 'amami', prefix: 'FBKG', names: both('Amami', '奄美'), airport: 'rjfk' },
  { id: 'okinawa', prefix: 'FBOK', names: both('Okinawa', '沖縄'), airport: 'roah' },
]
const STEPS = [
  ...[3, 6, 9].map((lead) => ({
    suffix: `0${lead}`,
    label: leadLabel([lead]),
    span: `${lead} h`,
    panels: atLeads([WEATHER, CLOUD, PROFILES], [lead]),
  })),
  {
    suffix: '39',
    label: both('time series', '時系列'),
    span: '3–9 h',
    panels: atLeads([WEATHER_OVER_CLOUD], [3, 6, 9]),
  },
]

export const regionalCharts = REGIONS.flatMap(({ id, prefix, names, airport }) =>
  STEPS.map(({ suffix, label, span, panels }): ChartEntry => {
    const isSeries = suffix === '39'
    return {
      ...coded(prefix + suffix),
      names: both(`Low-level SIGWX, ${names.en}, ${label.en}`, `下層悪天予想図（${names.ja}・${label.ja}）`),
      shortNames: both(`Low SIGWX ${names.en} ${span}`, `下層悪天 ${names.ja} ${label.ja}`),
      subtitle: both('Rain, snow, thunder, turbulence and cloud', '雨・雪・雷・乱気流・雲・視程'),
      purpose: both(
        'Rain, snow, thunder, turbulence, cloud, visibility and the 0 °C level up to FL150, for light aircraft.',
        '小型機向けに、FL150以下の雨・雪・雷・乱気流・雲・視程・0℃高度の予想を示します。',
      ),
      pages: PAGES.aviation,
      panels,
      layout: regionalLayout(prefix, suffix),
      schedule: dailyRuns(everyHours(3), hours(1, 20)),
      topics: ['sigwx', 'rain', 'snow', 'thunder', 'turbulence', 'visibility', ...(isSeries ? [] : ['wind' as const])],
      member: { series: lowLevel, group: names, label },
      place: { id, kind: 'region', names },
      step: isSeries ? null : { along: prefix, label },
      readWith: [`qmcd98-${airport}`, 'fbjp', 'aupq78', 'radar'],
    }
  }),
)

const detailed: Series = {
  id: 'low-sigwx-detail',
  code: null,
  names: both('Detailed low-level SIGWX', '下層悪天予想図（詳細版）'),
}
/** By the agency's figure number, with the regional chart to read beside it. */
const PREFECTURES: [figure: number, names: Bilingual, regional: string][] = [
  [201, both('Aomori', '青森'), 'fbsn39'],
  [202, both('Akita', '秋田'), 'fbsn39'],
  [203, both('Iwate', '岩手'), 'fbsn39'],
  [204, both('Miyagi', '宮城'), 'fbsn39'],
  [205, both('Yamagata', '山形'), 'fbsn39'],
  [206, both('Fukushima', '福島'), 'fbsn39'],
  [301, both('Ibaraki', '茨城'), 'fbtk39'],
  [302, both('Tochigi', '栃木'), 'fbtk39'],
  [501, both('Niigata', '新潟'), 'fbtk39'],
  [801, both('Fukuoka', '福岡'), 'fbos39'],
  [802, both('Oita', '大分'), 'fbos39'],
  [803, both('Nagasaki', '長崎'), 'fbos39'],
  [805, both('Saga', '佐賀'), 'fbos39'],
  [806, both('Kumamoto', '熊本'), 'fbos39'],
  [807, both('Miyazaki', '宮崎'), 'fbos39'],
  [808, both('Kagoshima', '鹿児島'), 'fbos39'],
]

export const prefectureCharts = PREFECTURES.map(([figure, names, regional]): ChartEntry => ({
  id: `lsigp-${figure}`,
  names: both(`${detailed.names.en}, ${names.en}`, `下層悪天予想図（詳細版・${names.ja}）`),
  shortNames: both(`Low SIGWX ${names.en}`, `下層悪天 詳細 ${names.ja}`),
  subtitle: both('One prefecture in detail', '府県単位に拡大した予想'),
  purpose: both(
    `Low-level weather over ${names.en} Prefecture, in more detail than on the regional chart.`,
    `${names.ja}県の下層の悪天を、地域別の図より詳しく確かめます。`,
  ),
  pages: PAGES.aviation,
  panels: atLeads([DETAIL], [2, 3, 4, 5, 6, 7, 8, 9]),
  layout: prefectureLayout(figure),
  schedule: dailyRuns(everyHours(3), hours(1, 37)),
  topics: ['sigwx', 'visibility'],
  member: { series: detailed, label: names },
  place: { id: names.en.toLowerCase(), kind: 'prefecture', names },
  readWith: [regional, 'fbjp', 'radar'],
}))
