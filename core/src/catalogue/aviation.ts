// Charts for pilots.
import { both } from '../language'
import { dailyReleases, dailyRuns, everyHours, hours } from '../schedule'
import { coded, defineFamily, type ChartEntry, type Series } from './chart'
import { PAGES } from './pages'

const pages = PAGES.aviation
const THREE_HOURLY_RUNS = dailyRuns(everyHours(3), hours(2, 15))

const lowLevel: Series = { id: 'low-sigwx', code: null, names: both('Low-level SIGWX', '下層悪天予想図') }
const REGIONS = [
  { prefix: 'FBSP', name: both('Hokkaido', '北海道'), reading: 'ほっかいどう' },
  { prefix: 'FBSN', name: both('Tohoku', '東北'), reading: 'とうほく' },
  { prefix: 'FBTK', name: both('Eastern Japan', '東日本'), reading: 'ひがしにほん' },
  { prefix: 'FBOS', name: both('Western Japan', '西日本'), reading: 'にしにほん' },
  { prefix: 'FBKG', name: both('Amami', '奄美'), reading: 'あまみ' },
  { prefix: 'FBOK', name: both('Okinawa', '沖縄'), reading: 'おきなわ' },
]
const STEPS = [
  ...[3, 6, 9].map((lead) => ({ suffix: `0${lead}`, leadHours: [lead], label: both(`${lead} h`, `${lead}時間`) })),
  { suffix: '39', leadHours: [3, 6, 9], label: both('time series', '時系列') },
]
const lowLevelCharts = REGIONS.flatMap(({ prefix, name, reading }) =>
  STEPS.map(({ suffix, leadHours, label }): ChartEntry => ({
    ...coded(prefix + suffix),
    names: both(`Low-level SIGWX, ${name.en}, ${label.en}`, `下層悪天予想図（${name.ja}・${label.ja}）`),
    shortNames: both(`${name.en}, ${label.en}`, `${name.ja} ${label.ja}`),
    purpose: both(
      'Cloud, visibility, turbulence and the freezing level below FL150, for light aircraft.',
      '小型機向けに、FL150以下の雲・視程・乱気流・0℃高度を予想します。',
    ),
    pages,
    leadHours,
    schedule: dailyRuns(everyHours(3), hours(1, 30)),
    topics: ['sigwx', 'turbulence', 'icing', 'visibility', 'thunder'],
    aliases: [reading, 'vfr'],
    member: { series: lowLevel, group: name, label },
  })),
)

const aerodromes: Series = {
  id: 'qmcd98',
  code: 'QMCD98',
  names: both('Aerodrome sequential forecast', '飛行場時系列予報'),
}
const AERODROMES = [
  { icao: 'RJCC', name: both('New Chitose', '新千歳'), aliases: 'CTS Sapporo 札幌 さっぽろ しんちとせ' },
  { icao: 'RJAA', name: both('Narita', '成田'), aliases: 'NRT Tokyo 東京 とうきょう なりた' },
  { icao: 'RJTT', name: both('Haneda', '羽田'), aliases: 'HND Tokyo 東京 とうきょう はねだ' },
  { icao: 'RJGG', name: both('Chubu', '中部'), aliases: 'NGO Nagoya Centrair 名古屋 なごや ちゅうぶ セントレア' },
  { icao: 'RJBB', name: both('Kansai', '関西'), aliases: 'KIX Osaka 大阪 おおさか かんさい 関空 かんくう' },
  { icao: 'RJFF', name: both('Fukuoka', '福岡'), aliases: 'FUK ふくおか' },
  { icao: 'RJFK', name: both('Kagoshima', '鹿児島'), aliases: 'KOJ かごしま' },
  { icao: 'ROAH', name: both('Naha', '那覇'), aliases: 'OKA Okinawa 沖縄 おきなわ なは' },
]
const aerodromeCharts = AERODROMES.map(({ icao, name, aliases }): ChartEntry => ({
  id: `qmcd98-${icao.toLowerCase()}`,
  code: `QMCD98 ${icao}`,
  names: both(`${aerodromes.names.en}, ${name.en}`, `${aerodromes.names.ja}（${name.ja}）`),
  shortNames: both(`${name.en} forecast`, `${name.ja} 時系列予報`),
  purpose: both(
    `Wind, visibility, ceiling and weather at ${name.en}, hour by hour.`,
    `${name.ja}空港の風・視程・シーリング・天気を1時間ごとに確かめます。`,
  ),
  pages,
  schedule: dailyReleases(everyHours(6, hours(5, 5))),
  topics: ['wind', 'visibility', 'thunder'],
  aliases: [aliases, 'TAF airport 空港 くうこう'],
  member: { series: aerodromes, label: both(`${name.en} ${icao}`, `${name.ja} ${icao}`) },
}))

const noaa = {
  pages: PAGES.noaa,
  credit: 'noaa',
  schedule: { kind: 'interval', period: hours(6), delay: hours(0, 30) },
} satisfies Partial<ChartEntry>

export const aviationCharts = defineFamily('aviation', [
  {
    ...coded('FBJP'),
    names: both('Domestic significant weather', '国内悪天予想図'),
    shortNames: both('Domestic SIGWX', '国内悪天'),
    purpose: both(
      'Turbulence, icing, thunderstorms and jet axes over Japan at the next 00, 06, 12 or 18 UTC.',
      '次の00・06・12・18UTCに予想される乱気流・着氷・雷電・ジェット軸を確かめます。',
    ),
    pages,
    schedule: dailyReleases(everyHours(6, hours(0, 20))),
    topics: ['sigwx', 'turbulence', 'icing', 'thunder', 'jet', 'front'],
  },
  {
    ...coded('FBJP112'),
    names: both('Domestic significant weather, 12 h', '国内悪天12時間予想図'),
    shortNames: both('SIGWX, 12 h', '国内悪天12時間'),
    purpose: both(
      "The model's view of hazards to flight 12 hours ahead.",
      '12時間先の運航に影響する悪天を、数値予報で見通します。',
    ),
    pages,
    leadHours: [12],
    schedule: THREE_HOURLY_RUNS,
    topics: ['sigwx', 'turbulence', 'icing', 'jet'],
  },
  {
    ...coded('FXJP106'),
    names: both('Domestic airway cross-sections, 6 and 12 h', '国内航空路6・12時間予想断面図'),
    shortNames: both('Airway sections', '航空路断面図'),
    purpose: both(
      'Wind, temperature and shear along the main airway, for choosing a level.',
      '主要航空路に沿った風・気温・鉛直シアーから、巡航高度を選びます。',
    ),
    panels: both('6 hours above, 12 hours (FXJP112) below', '上段 6時間、下段 12時間（FXJP112）'),
    pages,
    leadHours: [6, 12],
    schedule: THREE_HOURLY_RUNS,
    topics: ['section', 'wind', 'temperature', 'jet', 'turbulence', 'tropopause'],
    aliases: ['FXJP112'],
  },
  ...lowLevelCharts,
  {
    ...coded('QYYA83'),
    names: both('National aviation weather commentary', '全国航空気象解説報'),
    shortNames: both('Aviation commentary', '航空気象解説'),
    purpose: both(
      "The forecaster's summary of bad weather at the country's aerodromes.",
      '全国の飛行場の悪天の見通しを、予報官の解説で把握します。',
    ),
    pages,
    schedule: dailyReleases(everyHours(12, hours(8))),
    topics: ['commentary'],
  },
  {
    ...coded('QGMA98'),
    names: both('SIGMET map', 'シグメット情報'),
    shortNames: both('SIGMET', 'シグメット'),
    purpose: both(
      'The areas under a SIGMET in the Fukuoka flight information region.',
      '福岡飛行情報区でシグメットが発表されている空域を確かめます。',
    ),
    pages,
    schedule: { kind: 'irregular' },
    topics: ['turbulence', 'icing', 'thunder', 'volcano', 'typhoon'],
  },
  ...aerodromeCharts,
  {
    ...noaa,
    id: 'sigwx-high-asia',
    names: both('High-level SIGWX, ICAO area E (NOAA)', '高高度悪天予想図 ICAO E領域（NOAA）'),
    shortNames: both('High-level SIGWX', '高高度悪天'),
    purpose: both(
      'Jets, turbulence and cumulonimbus on international routes over Asia.',
      'アジアの国際線の経路上のジェット気流・乱気流・積乱雲を確かめます。',
    ),
    topics: ['sigwx', 'turbulence', 'jet', 'tropopause'],
  },
  {
    ...noaa,
    id: 'wind-fl340-asia',
    names: both('Wind and temperature at FL340, ICAO area E (NOAA)', 'FL340 風・気温予想図 ICAO E領域（NOAA）'),
    shortNames: both('FL340 wind', 'FL340 風・気温'),
    purpose: both(
      'Cruising-level winds over Asia, for flight time and fuel.',
      '飛行時間と燃料の見積もりに、アジアの巡航高度の風を読み取ります。',
    ),
    levels: [250],
    topics: ['wind', 'temperature', 'jet'],
  },
])
