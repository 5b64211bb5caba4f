// Surface analyses and forecasts.
import { both } from '../language'
import { dailyRuns, everyHours, hours, type Schedule } from '../schedule'
import { DAY } from '../time'
import { ANALYSIS_LABEL, coded, defineFamily, leadLabel, type ChartEntry } from './chart'
import type { Element } from './elements'
import { inferredFrom, LAYOUTS } from './layouts'
import { PAGES } from './pages'
import { atLeads, plot, type Plot } from './plots'
import type { Topic } from './topics'

const TOPICS: Topic[] = ['pressure', 'front', 'typhoon']
const FRONTS: Element[] = ['warmFront', 'coldFront', 'stationaryFront', 'occludedFront']

function surfaceMap(lead: number, centres: Element[], others: Element[] = []): Plot[] {
  const title = both('Sea-level pressure and fronts', '海面気圧・前線')
  const elements: Element[] = ['isobars', ...centres, ...FRONTS, ...others]
  return atLeads([plot('surface', both('Surface', '地上'), title, elements, ['surface'])], [lead])
}

const twiceDaily = (delay00: number, delay12: number): Schedule => ({
  kind: 'runs',
  period: DAY,
  runs: [
    { at: 0, delay: delay00 },
    { at: hours(12), delay: delay12 },
  ],
})

function forecasts(lead: 24 | 48, schedule: Schedule): ChartEntry[] {
  const common = {
    code: `FSAS${lead}`,
    purpose: both(
      `Where the forecasters expect lows, highs and fronts to lie ${lead} hours after the run.`,
      `初期時刻から${lead}時間後の高・低気圧と前線の位置を、予報官の予想で確かめます。`,
    ),
    pages: PAGES.surface,
    overlayRole: 'forecast',
    schedule,
  } satisfies Partial<ChartEntry>
  const model = lead === 24 ? 'fxfe502' : 'fxfe504'
  return [
    {
      ...common,
      id: `fsas${lead}-japan`,
      names: both(`${lead}-hour surface forecast, Japan`, `${lead}時間予想天気図（日本周辺域）`),
      shortNames: both(`${lead} h forecast, Japan`, `${lead}時間予想（日本）`),
      subtitle: both('Highs, lows and fronts, labelled in Japanese', '気圧配置と前線、日本語表記'),
      panels: surfaceMap(lead, ['centresInJapanese']),
      layout: LAYOUTS.nearJapan,
      topics: TOPICS,
      step: { along: 'surface-japan', label: leadLabel([lead]) },
      readWith: ['spas', model, 'commentary-short'],
    },
    {
      ...common,
      id: `fsas${lead}`,
      names: both(`${lead}-hour surface forecast, Asia-Pacific`, `${lead}時間予想天気図（アジア太平洋域）`),
      shortNames: both(`${lead} h forecast, Asia`, `${lead}時間予想（アジア）`),
      subtitle:
        lead === 24
          ? both('Fronts, with fog, wind and ice at sea', '前線と、海上の霧・強風・海氷')
          : both('Fronts, with wind and ice at sea', '前線と、海上の強風・海氷'),
      panels: surfaceMap(
        lead,
        ['centres', 'typhoon'],
        ['strongWindBarbs', 'barbs', lead === 24 ? 'fogArea' : 'noFogForecast', 'seaIce', 'shipIcing'],
      ),
      layout: lead === 24 ? LAYOUTS.asiaSurface : inferredFrom(LAYOUTS.asiaSurface),
      topics: [...TOPICS, 'wind', 'seaIce', ...(lead === 24 ? ['fog' as const] : [])],
      step: { along: 'surface-asia', label: leadLabel([lead]) },
      readWith: ['asas', model, 'fwpn', 'sea-warnings'],
    },
  ]
}

const analysis = { pages: PAGES.surface, supportsPast: true, overlayRole: 'base' } satisfies Partial<ChartEntry>

export const surfaceCharts = defineFamily('surface', [
  {
    ...analysis,
    ...coded('SPAS'),
    names: both('Surface analysis, Japan', '実況天気図（日本周辺域）'),
    shortNames: both('Analysis, Japan', '実況（日本）'),
    subtitle: both('Isobars and fronts, seven times a day', '等圧線と前線を1日7回'),
    purpose: both(
      'The quickest view of the pressure pattern and fronts around Japan, drawn seven times a day.',
      '日本付近の気圧配置と前線を、1日7回の解析でいち早くつかみます。',
    ),
    panels: surfaceMap(0, ['centresInJapanese', 'movement']),
    layout: LAYOUTS.nearJapan,
    schedule: dailyRuns(
      everyHours(3).filter((at) => at !== hours(15)),
      hours(2, 10),
    ),
    topics: TOPICS,
    step: { along: 'surface-japan', label: ANALYSIS_LABEL },
    readWith: ['asas', 'fsas24-japan', 'satellite', 'radar'],
  },
  {
    ...analysis,
    ...coded('ASAS'),
    names: both('Surface analysis, Asia-Pacific', '実況天気図（アジア太平洋域）'),
    shortNames: both('Analysis, Asia', '実況（アジア）'),
    subtitle: both('Isobars, fronts, stations, marine warnings', '前線・地上観測・海上警報'),
    purpose: both(
      'The starting point of a forecast: isobars, fronts, station plots and marine warnings.',
      '予報の出発点として、気圧配置・前線・地上観測・海上警報を確かめます。',
    ),
    panels: surfaceMap(
      0,
      ['centres', 'typhoon', 'movement'],
      ['seaWarnings', 'galeArea', 'fogArea', 'shipIcing', 'forecastCircle', 'stationPlots', 'barbs'],
    ),
    layout: LAYOUTS.asiaSurface,
    schedule: dailyRuns(everyHours(6), hours(2, 30)),
    topics: [...TOPICS, 'wind', 'seaWarning', 'fog'],
    step: { along: 'surface-asia', label: ANALYSIS_LABEL },
    readWith: ['aupq35', 'aupq78', 'axfe578', 'fsas24', 'satellite'],
  },
  ...forecasts(24, twiceDaily(hours(5, 30), hours(6, 50))),
  ...forecasts(48, twiceDaily(hours(7, 45), hours(8, 10))),
])
