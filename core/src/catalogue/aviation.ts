// Charts for pilots.
import { both, type Bilingual } from '../language'
import { dailyReleases, dailyRuns, everyHours, hours } from '../schedule'
import { aerodromeCommentaries } from './aerodromeCommentaries'
import { aerodromeCharts } from './aerodromes'
import { airAnalysisCharts } from './airAnalysis'
import { coded, defineFamily, type ChartEntry } from './chart'
import type { Element } from './elements'
import { LAYOUTS } from './layouts'
import { prefectureCharts, regionalCharts } from './lowLevel'
import { PAGES } from './pages'
import { atLeads, plot } from './plots'

const pages = PAGES.aviation
const THREE_HOURLY_RUNS = dailyRuns(everyHours(3), hours(2, 15))
const SIGWX = both('SIGWX', '悪天')

const EN_ROUTE_HAZARDS: Element[] = ['jetAxis', 'cloudArea', 'clearAirTurbulence', 'turbulence', 'thunderstorm']
const DOMESTIC_HAZARDS: Element[] = [
  ...EN_ROUTE_HAZARDS,
  'icing',
  'mountainWaves',
  'rainAndSnowSymbols',
  'freezingLines',
  'pressureSystems',
]

const commentary = (
  code: string,
  scope: Bilingual,
  subtitle: Bilingual,
  elements: Element[],
): Omit<ChartEntry, 'purpose' | 'schedule'> => ({
  ...coded(code),
  names: both(`National aviation weather commentary: ${scope.en}`, `全国航空気象解説報（${scope.ja}）`),
  shortNames: both(`Notes: ${scope.en}`, `航空解説 ${scope.ja}`),
  subtitle,
  pages,
  panels: [plot('notes', both('Notes', '解説'), subtitle, elements)],
  topics: ['commentary'],
})

const sigmet = (area: Bilingual): Pick<ChartEntry, 'pages' | 'panels' | 'schedule' | 'topics'> => ({
  pages,
  panels: [plot('sigmet', area, both('SIGMET areas', 'シグメットの対象空域'), ['sigmetAreas'])],
  schedule: { kind: 'irregular' },
  topics: ['turbulence', 'icing', 'thunder', 'volcano', 'typhoon'],
})

const sigmetArea = (code: string, area: Bilingual): ChartEntry => ({
  ...coded(code),
  ...sigmet(area),
  names: both(`SIGMET map, ${area.en}`, `シグメット情報（${area.ja}）`),
  shortNames: both(`SIGMET, ${area.en}`, `シグメット ${area.ja}`),
  subtitle: both('A closer view of the areas under a warning', '発表中の空域を拡大して表示'),
  purpose: both(
    `The areas under a SIGMET in one part of the Fukuoka flight information region: ${area.en}.`,
    `${area.ja}付近でシグメットが発表されている空域を確かめます。`,
  ),
  readWith: ['qgma98', 'fbjp', 'lightning'],
})

const noaa = {
  pages: PAGES.noaa,
  credit: 'noaa',
  schedule: { kind: 'interval', period: hours(6), delay: hours(0, 30) },
} satisfies Partial<ChartEntry>

export const aviationCharts = defineFamily('aviation', [
  {
    ...coded('FBJP'),
    names: both('Domestic significant weather', '国内悪天予想図'),
    shortNames: both('Domestic SIGWX', '国内悪天予想図'),
    subtitle: both('Turbulence, icing, mountain waves, CB, jets', '乱気流・着氷・山岳波・積乱雲・強風軸'),
    purpose: both(
      'Turbulence, icing, mountain waves, thunderstorms and jet axes over Japan at the next 00, 06, 12 or 18 UTC.',
      '次の00・06・12・18UTCに予想される乱気流・着氷・山岳波・雷電・強風軸を確かめます。',
    ),
    pages,
    panels: [
      plot('sigwx', SIGWX, both('Significant weather up to 150 hPa', '地上から150hPaまでの悪天'), [
        ...DOMESTIC_HAZARDS,
        'remarks',
      ]),
    ],
    layout: LAYOUTS.domesticSigwx,
    schedule: dailyReleases(everyHours(6, hours(0, 20))),
    topics: ['sigwx', 'turbulence', 'icing', 'mountainWave', 'thunder', 'jet', 'front'],
    readWith: ['qgma98', 'fxjp106', 'fbjp112', 'aupq35'],
  },
  {
    ...coded('FBJP112'),
    names: both('Domestic significant weather, 12 h', '国内悪天12時間予想図'),
    shortNames: both('SIGWX, 12 h', '国内悪天 12時間'),
    subtitle: both('Hazards to flight, from the model alone', '数値予報だけで作る運航向けの予想'),
    purpose: both(
      "The model's view of hazards to flight 12 hours ahead.",
      '12時間先の運航に影響する悪天を、数値予報で見通します。',
    ),
    pages,
    panels: atLeads([plot('sigwx', SIGWX, both('Significant weather', '悪天の予想'), ['modelHazards'])], [12]),
    schedule: THREE_HOURLY_RUNS,
    topics: ['sigwx', 'turbulence', 'icing', 'jet'],
    readWith: ['fbjp', 'fxjp106', 'fxfe502'],
  },
  {
    ...coded('FXJP106'),
    names: both('Domestic airway cross-sections, 6 and 12 h', '国内航空路6・12時間予想断面図'),
    shortNames: both('Airway sections', '航空路予想断面図'),
    subtitle: both('Wind, shear, θe and moist layers', '風・鉛直シアー・相当温位・湿域'),
    purpose: both(
      'Wind, shear, temperature, equivalent potential temperature and moist layers from Ishigaki to Sapporo.',
      '石垣から札幌までの風・鉛直シアー・気温・相当温位・湿域を、巡航高度の検討に使います。',
    ),
    pages,
    panels: atLeads(
      [
        plot('section', both('Section', '断面図'), both('Ishigaki to Sapporo', '石垣〜札幌の断面'), [
          'airwayThetaE',
          'airwayIsotherms',
          'airwayIsotachs',
          'airwayShear',
          'airwayMoisture',
          'tropopauseStars',
          'barbs',
          'sectionScales',
        ]),
      ],
      [6, 12],
    ),
    layout: LAYOUTS.airwaySections,
    schedule: THREE_HOURLY_RUNS,
    topics: ['section', 'wind', 'temperature', 'thetaE', 'moisture', 'shear', 'jet', 'turbulence', 'tropopause'],
    aliases: ['FXJP112'],
    readWith: ['fbjp', 'wanlc199', 'axjp140'],
  },
  ...regionalCharts,
  ...prefectureCharts,
  {
    ...commentary(
      'QYYA82',
      both('domestic airspace', '国内空域'),
      both("The forecaster's view of the air over Japan", '日本上空の悪天についての予報官の見解'),
      ['airspaceNotes', ...DOMESTIC_HAZARDS, 'letteredRemarks'],
    ),
    purpose: both(
      "The forecaster's summary of bad weather in the air over Japan.",
      '国内の空域の悪天の見通しを、予報官の解説で把握します。',
    ),
    schedule: dailyReleases(everyHours(12, hours(7, 10))),
    readWith: ['fbjp', 'qyya83', 'qyya86'],
  },
  {
    ...commentary(
      'QYYA83',
      both('en route', '航空路'),
      both('Jets, turbulence and CB in the Fukuoka FIR', '福岡FIRのジェット気流・乱気流・積乱雲'),
      ['enRouteNotes', ...EN_ROUTE_HAZARDS, 'letteredRemarks'],
    ),
    purpose: both(
      "The forecaster's summary of jets, turbulence and cumulonimbus en route in the Fukuoka FIR.",
      '福岡飛行情報区の航空路上のジェット気流・乱気流・積乱雲の見通しを、予報官の解説で把握します。',
    ),
    schedule: dailyReleases(everyHours(12, hours(7, 10))),
    topics: ['commentary', 'jet', 'turbulence', 'sigwx'],
    readWith: ['qgma98', 'sigwx-high-asia', 'qyya82'],
  },
  {
    ...commentary(
      'QYYA86',
      both('aerodromes', '飛行場'),
      both('Bad weather at airports, region by region', '空港の悪天の概況を地域ごとに'),
      ['aerodromeNotes'],
    ),
    purpose: both(
      "The forecaster's summary of bad weather at the country's aerodromes.",
      '全国の飛行場の悪天の見通しを、予報官の解説で把握します。',
    ),
    schedule: dailyReleases(everyHours(12, hours(7))),
    readWith: ['spas', 'qyya82', 'qmcd98-rjtt'],
  },
  {
    ...coded('QGMA98'),
    names: both('SIGMET map', 'シグメット情報'),
    shortNames: both('SIGMET', 'シグメット'),
    subtitle: both('Areas under a warning in the Fukuoka FIR', '福岡FIRで発表中の空域'),
    purpose: both(
      'The areas under a SIGMET in the Fukuoka flight information region.',
      '福岡飛行情報区でシグメットが発表されている空域を確かめます。',
    ),
    ...sigmet(both('FIR', '福岡FIR')),
    layout: LAYOUTS.sigmet,
    readWith: ['fbjp', 'satellite', 'lightning'],
  },
  sigmetArea('QGOA98', both('Honshu', '本州')),
  sigmetArea('QGPA98', both('Nansei Islands', '南西諸島')),
  ...aerodromeCharts,
  ...aerodromeCommentaries,
  ...airAnalysisCharts,
  {
    ...noaa,
    id: 'sigwx-high-asia',
    names: both('High-level SIGWX, ICAO area E (NOAA)', '高高度悪天予想図 ICAO E領域（NOAA）'),
    shortNames: both('High-level SIGWX', '高高度悪天'),
    subtitle: both('Jets, turbulence and CB over Asia, from NOAA', 'アジアのジェット気流・乱気流（NOAA）'),
    purpose: both(
      'Jets, turbulence and cumulonimbus on international routes over Asia.',
      'アジアの国際線の経路上のジェット気流・乱気流・積乱雲を確かめます。',
    ),
    panels: [plot('sigwx', SIGWX, both('High-level significant weather', '高高度の悪天'), ['highJet', 'highHazards'])],
    topics: ['sigwx', 'turbulence', 'jet', 'tropopause'],
    readWith: ['wind-fl340-asia', 'aupa20', 'qyya83'],
  },
  {
    ...noaa,
    id: 'wind-fl340-asia',
    names: both('Wind and temperature at FL340, ICAO area E (NOAA)', 'FL340 風・気温予想図 ICAO E領域（NOAA）'),
    shortNames: both('FL340 wind', 'FL340 風・気温'),
    subtitle: both('Cruising level over Asia, from NOAA', 'アジアの巡航高度の予想（NOAA）'),
    purpose: both(
      'Cruising-level winds over Asia, for flight time and fuel.',
      '飛行時間と燃料の見積もりに、アジアの巡航高度の風を読み取ります。',
    ),
    panels: [
      plot('250', both('FL340', 'FL340'), both('Wind and temperature', '風・気温'), ['levelWinds', 'barbs'], [250]),
    ],
    topics: ['wind', 'temperature', 'jet'],
    readWith: ['sigwx-high-asia', 'fupa252', 'aupa25'],
  },
])
